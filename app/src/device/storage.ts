import { OutOfSpace, type DeviceStorage } from '@incident/core/device/ports';
import { openDatabase } from './database';
import { isOutOfSpace } from './files';

function nameCause(error: unknown): never {
  throw isOutOfSpace(error) ? new OutOfSpace(String(error)) : error;
}

/** Key-value storage whose keys are apart from those of every other `scope`. */
export function openStorage(scope: string): DeviceStorage {
  const root = `${scope}/`;

  const get = async (key: string) => (await (await openDatabase()).getItem(root + key)) ?? undefined;

  async function keys(prefix: string) {
    const all = await (await openDatabase()).getAllKeys();
    return all.filter((key) => key.startsWith(root + prefix)).map((key) => key.slice(root.length));
  }

  return {
    get,
    keys,

    async read(prefix) {
      const entries = new Map<string, string>();
      const wanted = (await keys(prefix)).map((key) => root + key);
      if (wanted.length === 0) return entries;
      for (const [key, value] of await (await openDatabase()).multiGet(wanted)) {
        if (value === null) throw new Error(`Storage lists ${key} but cannot read it`);
        entries.set(key.slice(root.length), value);
      }
      return entries;
    },

    async write(writes, guard) {
      if (guard && (await get(guard.key)) !== guard.value) return false;
      const database = await openDatabase();
      const removals: string[] = [];
      // Values one by one: on iOS `multiSet` is not atomic and carries on after an entry has failed.
      for (const [index, [key, value]] of writes.entries()) {
        if (value !== null) await database.setItem(root + key, value).catch(nameCause);
        else removals.push(root + key);
        if (removals.length && writes[index + 1]?.[1] !== null)
          await database.multiRemove(removals.splice(0)).catch(nameCause);
      }
      return true;
    },
  };
}
