import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { sqliteFile } from '../../src/foundation/db/sqlite';
import { packagePath } from '../../src/foundation/packagePath';
import { emptyStore } from '../operations/support';
import { loadDump } from './postgresDump';

export const fileOf = (release: string, name: string) =>
  packagePath(`server/test/releases/${release}/${name}`);

export const readStored = (release: string, name: string) =>
  JSON.parse(readFileSync(fileOf(release, name), 'utf8'));

export const unpack = (archive: string, folder: string) =>
  execFileSync('tar', ['-xzf', archive, '-C', folder]);

/** The settings of a store as a release left it, on the database that the tests run on. Its files are on disk. */
export async function storeOf(archive: string) {
  const { DATA_DIR, DATABASE_URL } = await emptyStore();
  unpack(archive, DATA_DIR);
  if (DATABASE_URL) {
    rmSync(sqliteFile(DATA_DIR));
    await loadDump(archive, DATABASE_URL);
  }
  return { DATA_DIR, DATABASE_URL };
}
