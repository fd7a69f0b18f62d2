import type { Readable } from 'node:stream';

/** Where the bytes of photos and attachments live. Keys are made by the server, never by a user. */
export interface FileStore {
  /** Resolves once the file would survive a power cut. A reader never sees half a file. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Undefined when there is no such file. */
  open(key: string): Promise<Readable | undefined>;
  /** The size of every file, by its key. */
  sizes(): Promise<Map<string, number>>;
  /** Removing a file that is not there is no error. */
  remove(key: string): Promise<void>;
}
