// Installs what the tests need, and runs every check.
import { requireChromium } from './browser.mjs';
import { buildIfStale, installIfStale, runScript } from './freshness.mjs';

installIfStale();
await requireChromium();
runScript('lint');
runScript('typecheck');
buildIfStale();
runScript('test:native');
runScript('test:node');
runScript('test:postgres');
runScript('test:browser');
