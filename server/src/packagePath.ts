import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/**
 * A path from the root of the package. This module sits two folders deep both as source (`server/src`)
 * and in the bundle (`dist/server`, which is flat), so one expression serves both.
 */
export function packagePath(relative: string): string {
  return fileURLToPath(new URL(`../../${relative}`, import.meta.url));
}

export const readVersion = (): string =>
  JSON.parse(readFileSync(packagePath('package.json'), 'utf8')).version;
