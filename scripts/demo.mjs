// Installs and builds whatever is out of date, then serves made-up data from a store of its own.
import { buildIfStale, installIfStale } from './freshness.mjs';

installIfStale();
buildIfStale();
const { register } = await import('tsx/esm/api');
register();
await import('../server/demo/main.ts');
