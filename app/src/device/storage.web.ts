import { OutOfSpace, type DeviceStorage } from '@incident/core/device/ports';
import { browserDatabase, startingWith } from './browserDatabase';
import { isOutOfSpace } from './files.web';

/** Each call is one transaction, so a second tab never sees or makes half a write. */
export function openStorage(scope: string): DeviceStorage {
  const root = `${scope}/`;
  const withoutRoot = (key: string) => key.slice(root.length);

  return {
    get: async (key) => (await browserDatabase()).get('values', root + key),

    async keys(prefix) {
      const keys = await (await browserDatabase()).getAllKeys('values', startingWith(root + prefix));
      return keys.map(withoutRoot);
    },

    async read(prefix) {
      const { store } = (await browserDatabase()).transaction('values');
      const range = startingWith(root + prefix);
      const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
      return new Map(keys.map((key, index) => [withoutRoot(key), values[index]!]));
    },

    async write(writes, guard) {
      const database = await browserDatabase();
      const { store, done } = database.transaction('values', 'readwrite', { durability: 'strict' });
      if (guard && (await store.get(root + guard.key)) !== guard.value) return false;
      await Promise.all([
        done,
        ...writes.map(([key, value]) =>
          value === null ? store.delete(root + key) : store.put(value, root + key),
        ),
      ]).catch((error: unknown) => {
        // Requests that were still waiting only hear that their transaction was aborted.
        throw isOutOfSpace(store.transaction.error ?? error) ? new OutOfSpace(String(error)) : error;
      });
      return true;
    },
  };
}
