import type { Settings } from '../settings';
import { diskStore } from './diskStore';
import type { FileStore } from './fileStore';

export async function openFiles({ s3, DATA_DIR }: Settings): Promise<FileStore> {
  return s3 ? (await import('./s3Store')).openS3Store(s3) : diskStore(DATA_DIR);
}
