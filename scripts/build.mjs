// Builds the server and the web app into dist. `--quick` is passed on to the web build.
import { tsImport } from 'tsx/esm/api';
import { markBuilt } from './freshness.mjs';

const startedAt = new Date();
await import('./build-server.mjs');
await tsImport('./pack-gazetteer.ts', import.meta.url);
await import('./build-web.mjs');
markBuilt(process.argv.includes('--quick') ? new Date(0) : startedAt);
