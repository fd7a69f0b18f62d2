import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { generateSW } from 'workbox-build';
import { fromRoot } from '../paths.mjs';

/** The URLs that open the app. All others, such as a share page, are the server's to answer. */
async function appUrls() {
  const table = await readFile(fromRoot('app/src/navigation/screens.ts'), 'utf8');
  const firstSegments = new Set([...table.matchAll(/path: '([\w-]*)/g)].map(([, segment]) => segment));
  return new RegExp(`^/(${[...firstSegments].join('|')})([/?]|$)`);
}

/** Writes the service worker that stores the page, every chunk and every font. */
export async function writeServiceWorker(output, { minify, base = '/', pages }) {
  const { warnings } = await generateSW({
    swDest: path.join(output, 'sw.js'),
    globDirectory: output,
    globPatterns: ['**/*.{html,js,css,woff2,png,ico,webmanifest}'],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    dontCacheBustURLsMatching: /[\da-f]{16}/,
    navigateFallback: `${base}index.html`,
    navigateFallbackAllowlist: [pages ?? (await appUrls())],
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    disableDevLogs: true,
    sourcemap: false,
    mode: minify ? 'production' : 'none',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
