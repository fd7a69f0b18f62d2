// Redraws the pictures in docs/images from the demo.
import { requireChromium } from './browser.mjs';
import { buildIfStale, installIfStale, run } from './freshness.mjs';

installIfStale();
await requireChromium();
buildIfStale();
run(process.execPath, ['--import', 'tsx', 'e2e/screenshots.ts']);
