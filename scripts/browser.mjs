import { installFromDebian } from './debian.mjs';

/** Call it after the install: finding the browser needs playwright-core. */
export async function requireChromium() {
  const { tsImport } = await import('tsx/esm/api');
  const { findChromium } = await tsImport('../e2e/support/chromium.ts', import.meta.url);
  if (findChromium() || (installFromDebian('chromium') && findChromium())) return;
  console.error(
    'This needs Chromium. Install it with your package manager (`sudo apt-get install chromium`)\n' +
      'or with `npx playwright-core install chromium`, or set CHROMIUM_PATH to Chrome or Edge.',
  );
  process.exit(1);
}
