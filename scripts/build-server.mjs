// Bundles the server into dist/server, or into the folder that is named.
import { bundleServer } from './bundleServer.mjs';

const folder = process.argv.slice(2).find((word) => !word.startsWith('--')) ?? 'dist/server';
await bundleServer('server/src/main.ts', folder);
