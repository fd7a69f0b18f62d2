/** What the engine needs from the platform. The app, the tests and the benchmark each bring their own. */

/** A key and its new value; `null` removes the key. */
export type StorageWrite = readonly [key: string, value: string | null];

/** The write goes ahead only if `key` still holds `value`. */
export interface StorageGuard {
  key: string;
  value: string | undefined;
}

/** Why a write failed, where the platform is sure that there was no room for it. */
export class OutOfSpace extends Error {}

/** Key-value storage that belongs to one account on one server. */
export interface DeviceStorage {
  /** Every entry whose key starts with `prefix`. Rejects if any of them cannot be read. */
  read(prefix: string): Promise<Map<string, string>>;
  get(key: string): Promise<string | undefined>;
  keys(prefix: string): Promise<string[]>;
  /**
   * Writes in order and resolves when all is durable. A kill may cut it short between any two entries.
   * Resolves to false, having written nothing, when the guard does not hold.
   */
  write(writes: readonly StorageWrite[], guard?: StorageGuard): Promise<boolean>;
}

export interface StoredFile {
  id: string;
  bytes: number;
  storedAt: number;
}

/** A folder of files, named by their media id. */
export interface FileFolder {
  has(id: string): Promise<boolean>;
  list(): Promise<StoredFile[]>;
  remove(id: string): Promise<void>;
}

/** Any HTTP answer, whoever gave it. `body` is parsed JSON, or else the text. */
export interface HttpReply {
  status: number;
  readonly body: unknown;
  /** The body as it came, where the platform has it. */
  readonly text?: string;
  /** The header in which a page names the one after it. */
  nextCursor?: string;
}

export interface FileUpload {
  id: string;
  entity: string;
  recordId: string;
}

export interface Transfer {
  signal: AbortSignal;
  /** Bytes so far, of `total` where that is known. */
  onProgress(done: number, total: number | undefined): void;
}

/** Signed-in HTTP. Each call rejects when no answer came, and stops when its signal aborts. */
export interface Transport {
  get(path: string, transfer: Transfer): Promise<HttpReply>;
  /** With `gzip`, the body goes compressed where the platform can do that. */
  post(path: string, json: string, transfer: Transfer, gzip?: boolean): Promise<HttpReply>;
  upload(file: FileUpload, transfer: Transfer): Promise<HttpReply>;
}

export interface DevicePorts {
  storage: DeviceStorage;
  /** The files that were added on this device. */
  files: FileFolder;
  /** Copies of others' files, which the server may ask back. */
  downloads?: FileFolder;
  transport: Transport;
  /** The device's wall clock in milliseconds. It may be wrong, and may jump. */
  now(): number;
  newId(): string;
  /** Resolves in a later turn of the event loop, so that a request can leave and a tap is answered. */
  letOthersRun(): Promise<void>;
}
