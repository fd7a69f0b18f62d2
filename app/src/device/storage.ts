import type { DeviceStorage } from '@incident/core/device/ports';
import AsyncStorage from '@react-native-async-storage/async-storage';

/** Key-value storage whose keys are apart from those of every other `scope`. */
export function openStorage(scope: string): DeviceStorage {
  const root = `${scope}/`;

  const get = async (key: string) => (await AsyncStorage.getItem(root + key)) ?? undefined;

  async function keys(prefix: string) {
    const all = await AsyncStorage.getAllKeys();
    return all.filter((key) => key.startsWith(root + prefix)).map((key) => key.slice(root.length));
  }

  return {
    get,
    keys,

    async read(prefix) {
      const entries = new Map<string, string>();
      const wanted = (await keys(prefix)).map((key) => root + key);
      if (wanted.length === 0) return entries;
      for (const [key, value] of await AsyncStorage.multiGet(wanted)) {
        if (value === null) throw new Error(`Storage lists ${key} but cannot read it`);
        entries.set(key.slice(root.length), value);
      }
      return entries;
    },

    async write(writes, guard) {
      if (guard && (await get(guard.key)) !== guard.value) return false;
      const removals: string[] = [];
      // Values one by one: on iOS `multiSet` is not atomic and carries on after an entry has failed.
      for (const [index, [key, value]] of writes.entries()) {
        if (value !== null) await AsyncStorage.setItem(root + key, value);
        else removals.push(root + key);
        if (removals.length && writes[index + 1]?.[1] !== null)
          await AsyncStorage.multiRemove(removals.splice(0));
      }
      return true;
    },
  };
}
