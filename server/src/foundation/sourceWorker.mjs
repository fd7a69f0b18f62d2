// Starts a TypeScript worker when the server runs from source: threads do not inherit the loader.
import { pathToFileURL } from 'node:url';
import { workerData } from 'piscina';
import { register } from 'tsx/esm/api';

register();
const worker = await import(pathToFileURL(workerData).href);

export default worker.default;
