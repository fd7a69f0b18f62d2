import type { FileFolder } from '@incident/core/device/ports';

/** `own` holds what was added on this device and is never emptied by the system; `cache` holds downloads. */
export type Shelf = 'own' | 'cache';

export interface MediaFolder extends FileFolder {
  /** Copies the file that a picker's URI points to. */
  copyFrom(id: string, uri: string): Promise<void>;
  write(id: string, content: ArrayBuffer, type: string): Promise<void>;
  /** Where an `Image` finds the file, or `undefined` when it is not here. Valid for this run of the app only. */
  uri(id: string): Promise<string | undefined>;
}
