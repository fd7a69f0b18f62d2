// Installs and builds whatever is out of date, then serves.
import { buildIfStale, installIfStale } from './freshness.mjs';

installIfStale();
buildIfStale();
await import('../dist/server/main.js');
