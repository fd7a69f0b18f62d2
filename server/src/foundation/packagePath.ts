import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const runsFromSource = new URL(import.meta.url).pathname.endsWith('.ts');

/** Seen from `server/src/foundation`, or from `dist/server`, which is flat. */
const root = new URL(runsFromSource ? '../../../' : '../../', import.meta.url);

/** A path from the root of the package. */
export const packagePath = (relative: string) => fileURLToPath(new URL(relative, root));

export const readVersion = (): string =>
  JSON.parse(readFileSync(packagePath('package.json'), 'utf8')).version;
