// Builds the web app into dist/web. `--quick` skips minifying and compressing.
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { filesUnder, fromRoot } from './paths.mjs';
import { writeBundle } from './web/bundle.mjs';
import { firstLoad } from './web/firstLoad.mjs';
import { writeFonts } from './web/fonts.mjs';
import { writeGuestPage } from './web/guest.mjs';
import { notLoadedMessage } from './web/notLoaded.mjs';
import { writeServiceWorker } from './web/offline.mjs';

const quick = process.argv.includes('--quick');
// Built aside and then moved, so that a failed build leaves the last one in place.
const staging = fromRoot('dist/web-next');
const output = fromRoot('dist/web');

async function compress(file) {
  const content = await readFile(file);
  await Promise.all([
    promisify(zlib.gzip)(content, { level: 9 }).then((packed) => writeFile(`${file}.gz`, packed)),
    promisify(zlib.brotliCompress)(content).then((packed) => writeFile(`${file}.br`, packed)),
  ]);
}

console.log('Building the web app');
const entry = 'app/index.ts';
const first = firstLoad(fromRoot(entry));
const { script, sources } = await writeBundle(
  staging,
  { minify: !quick },
  { entry, base: '/', platforms: ['web'], publicDir: 'public', plugins: [first.plugin] },
);
const tags = script + (await writeFonts(staging, { sources, firstSources: await first.sources() }));
const page = path.join(staging, 'index.html');
await writeFile(
  page,
  (await readFile(page, 'utf8'))
    .replace('</head>', `${tags}</head>`)
    .replace('</body>', `${notLoadedMessage()}</body>`),
);
await writeServiceWorker(staging, { minify: !quick });
// After the app's worker, which would store it too.
await writeGuestPage(staging, { minify: !quick });
if (!quick)
  await Promise.all(
    filesUnder(staging)
      .filter((file) => /\.(js|css|html)$/.test(file))
      .map(compress),
  );

await rm(output, { recursive: true, force: true });
await rename(staging, output);
