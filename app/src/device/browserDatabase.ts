import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface Stores extends DBSchema {
  values: { key: string; value: string };
  // Bytes, not a Blob: Safari refuses to store Blobs in private windows.
  files: { key: string; value: { content: ArrayBuffer; type: string } };
  fileInfo: { key: string; value: { id: string; bytes: number; storedAt: number } };
}

let opened: Promise<IDBPDatabase<Stores>> | undefined;

/** The web app's IndexedDB database, which all its tabs share. */
export function browserDatabase(): Promise<IDBPDatabase<Stores>> {
  opened ??= openDB<Stores>('incidents', 1, {
    upgrade(database) {
      database.createObjectStore('values');
      database.createObjectStore('files');
      database.createObjectStore('fileInfo');
    },
    terminated() {
      opened = undefined;
    },
  });
  return opened;
}

export const startingWith = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);
