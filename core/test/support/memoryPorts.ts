import type { DeviceStorage, FileFolder, StorageGuard, StorageWrite } from '../../src/device/ports';

/** Storage that, like AsyncStorage, writes entry by entry and can fail between any two. */
export class MemoryStorage implements DeviceStorage {
  /** Runs before each entry is written. Throwing fails the write at that point. */
  beforeWrite: (write: StorageWrite) => void = () => undefined;

  constructor(readonly values = new Map<string, string>()) {}

  async get(key: string) {
    return this.values.get(key);
  }

  async keys(prefix: string) {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix));
  }

  async read(prefix: string) {
    return new Map([...this.values].filter(([key]) => key.startsWith(prefix)));
  }

  async write(writes: readonly StorageWrite[], guard?: StorageGuard) {
    if (guard && this.values.get(guard.key) !== guard.value) return false;
    for (const write of writes) {
      this.beforeWrite(write);
      const [key, value] = write;
      if (value === null) this.values.delete(key);
      else this.values.set(key, value);
    }
    return true;
  }
}

export class MemoryFiles implements FileFolder {
  readonly files = new Map<string, { content: Uint8Array; storedAt: number }>();

  async has(id: string) {
    return this.files.has(id);
  }

  async list() {
    return [...this.files].map(([id, { content, storedAt }]) => ({ id, bytes: content.length, storedAt }));
  }

  async remove(id: string) {
    this.files.delete(id);
  }
}
