import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from './fileStore';

/** A new name is durable only once the folder that holds it has been flushed. Windows has no such call. */
export async function flushFolder(folder: string) {
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

function unlessAbsent(error: unknown): undefined {
  if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
}

export const mediaFolder = (dataDir: string) => path.join(dataDir, 'media');

export function diskStore(dataDir: string): FileStore {
  const root = mediaFolder(dataDir);
  const fileOf = (key: string) => path.join(root, key.slice(0, 2), key);

  return {
    async put(key, bytes) {
      const file = fileOf(key);
      const folder = path.dirname(file);
      if (await mkdir(folder, { recursive: true, mode: 0o700 })) {
        await Promise.all([root, dataDir].map(flushFolder));
      }
      const unfinished = `${file}.${randomUUID()}.part`;
      try {
        await writeFile(unfinished, bytes, { mode: 0o600, flush: true });
        await rename(unfinished, file);
      } catch (error) {
        await rm(unfinished, { force: true });
        throw error;
      }
      await flushFolder(folder);
    },

    open: (key) => open(fileOf(key)).then((file) => file.createReadStream(), unlessAbsent),

    async sizes() {
      const sizes = new Map<string, number>();
      for (const name of (await readdir(root, { recursive: true }).catch(unlessAbsent)) ?? []) {
        const found = await stat(path.join(root, name)).catch(unlessAbsent);
        if (found?.isFile()) sizes.set(path.basename(name), found.size);
      }
      return sizes;
    },

    remove: (key) => rm(fileOf(key), { force: true }),
  };
}
