import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { fromRoot } from '../paths.mjs';

const require = createRequire(fromRoot('app/package.json'));
const CACHE = fromRoot('node_modules/.cache/fonts');
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SUBSET = { targetFormat: 'woff2', noHinting: true, keepFeatures: ['kern', 'tnum', 'ccmp', 'mark'] };

const textFaces = {
  'Inter-Regular': '400Regular',
  'Inter-SemiBold': '600SemiBold',
  'Inter-Bold': '700Bold',
};

const latin = [
  [0x20, 0x7e],
  [0xa0, 0xff],
  [0x2009, 0x2026],
  [0x202f, 0x203a],
  [0x20ac, 0x20ac],
  [0x2190, 0x2193],
  [0x2212, 0x2212],
  [0x2264, 0x2265],
];

export const rangesOf = (characters) =>
  [...characters].map((character) => Array(2).fill(character.codePointAt(0)));

/** What English and Dutch need, and most names. */
export const everyday = [[0x20, 0x7e], [0xe0, 0xff], ...rangesOf('\u00a0°·×É–—‘’“”•…\u202f€')];

/** Browsers fetch a face only once a page shows one of its characters, and try the last declared first. */
const allAlphabets = [
  {
    ranges: [
      [0x100, 0x24f],
      [0x370, 0x4ff],
      [0x1e00, 0x1eff],
    ],
  },
  { ranges: latin },
  { ranges: everyday, preload: true },
];

const charactersIn = (ranges) =>
  ranges
    .map(([first, last]) =>
      String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, i) => first + i)),
    )
    .join('');

/** By name, the code points of the icons that these files quote. */
export async function iconsIn(sources) {
  const glyphs = require(`${ICONS}/glyphmaps/Ionicons.json`);
  const used = {};
  for (const file of sources) {
    if (file.endsWith('.json')) continue;
    for (const [, word] of (await readFile(file, 'utf8')).matchAll(/['"]([a-z\d-]+)(?=['"])/g)) {
      if (Object.hasOwn(glyphs, word)) used[word] = glyphs[word];
    }
  }
  return used;
}

async function writeSubset(output, family, source, characters) {
  const font = await readFile(require.resolve(source));
  const name = `${family}.${createHash('md5')
    .update(font)
    .update(characters + JSON.stringify(SUBSET))
    .digest('hex')}.woff2`;
  const cached = path.join(CACHE, name);
  if (!existsSync(cached)) await writeFile(cached, await subsetFont(font, characters, SUBSET));
  await copyFile(cached, path.join(output, 'assets/fonts', name));
  return `assets/fonts/${name}`;
}

/** Writes the fonts, cut down to what the app shows, and returns the HTML that declares them. */
export async function writeFonts(
  output,
  { sources, firstSources = sources, base = '/', alphabets = allAlphabets },
) {
  await mkdir(CACHE, { recursive: true });
  await mkdir(path.join(output, 'assets/fonts'), { recursive: true });
  const rules = [];
  const preloads = [];

  async function declare(family, source, characters, descriptors, preload) {
    const url = base + (await writeSubset(output, family, source, characters));
    rules.push(`@font-face{font-family:${family};src:url(${url});${descriptors}}`);
    if (preload) preloads.push(`<link rel="preload" as="font" type="font/woff2" crossorigin href="${url}">`);
  }

  for (const [family, weight] of Object.entries(textFaces)) {
    for (const { ranges, preload } of alphabets) {
      const covered = ranges.map((range) => `U+${range.map((code) => code.toString(16)).join('-')}`);
      const source = `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
      await declare(
        family,
        source,
        charactersIn(ranges),
        `font-display:swap;unicode-range:${covered}`,
        preload,
      );
    }
  }
  const iconsOf = async (files) => Object.values(await iconsIn(files)).sort((a, b) => a - b);
  const first = await iconsOf(firstSources.filter((file) => file.startsWith(fromRoot('app'))));
  const later = (await iconsOf(sources)).filter((code) => !first.includes(code));
  for (const icons of [first, later].filter(({ length }) => length)) {
    await declare(
      'AppIcons',
      `${ICONS}/Fonts/Ionicons.ttf`,
      String.fromCodePoint(...icons),
      `font-display:block;unicode-range:${icons.map((code) => `U+${code.toString(16)}`)}`,
      icons === first,
    );
  }
  return `${preloads.join('')}<style>${rules.join('')}</style>`;
}
