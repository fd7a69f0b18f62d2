import { existsSync, readdirSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));

export const fromRoot = (...parts) => path.join(root, ...parts);

/** For what is slow to fetch or build, and is shared by every checkout. */
export const cachePath = (name) =>
  path.join(process.env.XDG_CACHE_HOME || path.join(homedir(), '.cache'), 'incident-server', name);

export function filesUnder(folder) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** The first of `folders`, or else of the PATH, that holds the program. */
export function folderWith(program, ...folders) {
  const candidates = [...folders, ...(process.env.PATH ?? '').split(path.delimiter)];
  return candidates.find((folder) => existsSync(path.join(folder, program)));
}
