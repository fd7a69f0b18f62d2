// The page behind a poster's QR code. It is built from the app's own parts, and must weigh far less.
// A file named `x.guest.ts` takes the place of `x.ts` in it, as `x.web.ts` does on the web.
import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fromRoot } from '../paths.mjs';
import { writeBundle } from './bundle.mjs';
import { everyday, rangesOf, writeFonts } from './fonts.mjs';
import { notLoadedMessage } from './notLoaded.mjs';
import { writeServiceWorker } from './offline.mjs';

const base = '/guest/';

/** Polish has only the catalogues of the poster and its page, so it tells which of the others to take. */
const catalogues = readdirSync(fromRoot('core/src/locales/pl')).filter(
  (file) => file.endsWith('.json') && file !== 'posterPrint.json',
);

const readJson = async (file) => JSON.parse(await readFile(file, 'utf8'));

async function wordsOfPage(file) {
  const name = path.basename(file);
  if (!catalogues.includes(name)) return {};
  const words = await readJson(file);
  if (name !== 'problems.json') return words;
  const metByGuests = await readJson(fromRoot('core/src/locales/pl', name));
  return Object.fromEntries(Object.entries(words).filter(([code]) => code in metByGuests));
}

/** Leaves out the words of other screens. All four languages stay, so that the switch works offline. */
const onlyItsWords = {
  name: 'only-its-words',
  enforce: 'pre',
  resolveId: { filter: { id: /^date-fns\/locale\// }, handler: () => '\0no-dates' },
  load: {
    filter: { id: [/^\0no-dates$/, /core\/src\/locales\/.*\.json$/] },
    async handler(id) {
      if (id === '\0no-dates') return { code: 'export default {}', syntheticNamedExports: true };
      return JSON.stringify(await wordsOfPage(id));
    },
  },
};

const germanAndPolish = rangesOf('ÄÖÜß„ĄąĆćĘęŁłŃńÓŚśŹźŻż');

export async function writeGuestPage(webApp, { minify }) {
  const output = path.join(webApp, base);
  const { script, sources } = await writeBundle(
    output,
    { minify },
    {
      entry: 'app/src/guest/index.tsx',
      base,
      platforms: ['guest', 'web'],
      publicDir: false,
      plugins: [onlyItsWords],
    },
  );
  const alphabets = [{ ranges: [...everyday, ...germanAndPolish], preload: true }];
  const fonts = await writeFonts(output, { sources, base, alphabets });
  const page = (await readFile(fromRoot('app/public/index.html'), 'utf8'))
    // It is no app to install, and leaves notches to the browser.
    .replace(/<link [^>]*>/g, '')
    .replace('viewport-fit=cover, ', '')
    .replace('</head>', `<link rel="icon" href="data:,">${script}${fonts}</head>`)
    .replace('</body>', `${notLoadedMessage()}</body>`);
  await writeFile(path.join(output, 'index.html'), page);
  await writeServiceWorker(output, { minify, base, pages: new RegExp(`^${base}\\w+(\\?|$)`) });
}
