import { isCopyKey } from '@incident/core/device/copy';
import { derivedId } from '@incident/core/records/ids';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import type { Database } from './database';

// When AsyncStorage on Android cannot open its database, it deletes it and starts an empty one. So each value
// that cannot be pulled from the server again has a spare: a file that holds its key and value.

/** Absent from a database that is new, or that is older than the spares. */
const HAS_SPARES = 'hasSpares';

const folder = () => new Directory(Paths.document, 'spare');
const fileOf = (key: string) => new File(folder(), `${derivedId(key)}.json`);
const needsSpare = (key: string) => !isCopyKey(key.slice(key.indexOf('/') + 1));

function removeSpare(key: string): void {
  const file = needsSpare(key) ? fileOf(key) : undefined;
  if (file?.exists) file.delete();
}

/** The database has the value, so a spare that fails does not fail the save. */
function writeSpare(key: string, value: string): void {
  if (!needsSpare(key)) return;
  try {
    folder().create({ idempotent: true });
    fileOf(key).write(JSON.stringify([key, value]));
  } catch (error) {
    console.warn('No spare copy', error);
  }
}

function entryIn(json: string): [string, string] | undefined {
  try {
    return JSON.parse(json) as [string, string];
  } catch {
    // A kill cut its writing short.
    return undefined;
  }
}

async function reconcile(): Promise<void> {
  if (await AsyncStorage.getItem(HAS_SPARES)) return;
  const stored = (await AsyncStorage.getAllKeys()).filter(needsSpare);
  for (const file of folder().exists ? folder().list() : []) {
    const entry = file instanceof File && entryIn(file.textSync());
    if (entry && !stored.includes(entry[0])) await AsyncStorage.setItem(...entry);
  }
  for (const key of stored) {
    const value = await AsyncStorage.getItem(key);
    if (value !== null) writeSpare(key, value);
  }
  // A full database must still be readable. Without the mark, the next start only does this again.
  await AsyncStorage.setItem(HAS_SPARES, 'yes').catch(() => undefined);
}

const withSpares: Database = {
  ...AsyncStorage,
  async setItem(key, value) {
    await AsyncStorage.setItem(key, value);
    writeSpare(key, value);
  },
  // Spares first, so that nothing that was removed can come back.
  async multiRemove(keys) {
    keys.forEach(removeSpare);
    await AsyncStorage.multiRemove(keys);
  },
};

let opened: Promise<Database> | undefined;

/** Refills a database that was deleted. Rejects while it cannot: unsent work is never taken to be absent. */
export const openDatabase = () =>
  (opened ??= reconcile().then(
    () => withSpares,
    (error: unknown) => {
      opened = undefined;
      throw error;
    },
  ));
