import { hash } from 'node:crypto';
import type { FileStore } from './fileStore';
import { isWholeImage } from './inspect';
import type { MediaRow } from './tables';

export type Examined =
  { bytes: Buffer; fault?: undefined } | { bytes?: undefined; fault: 'missing' | 'damaged' };

export const fingerprintOf = (bytes: Buffer) => ({
  stored_bytes: bytes.length,
  stored_sha256: hash('sha256', bytes),
});

async function isSound(row: MediaRow, bytes: Buffer): Promise<boolean> {
  const sha256 = hash('sha256', bytes);
  if (row.stored_sha256) return sha256 === row.stored_sha256;
  // 0.1.0 noted only what it received. A file that differs is damaged, or an image that it scaled or stripped.
  if (sha256 === row.sha256) return true;
  return row.content_type.startsWith('image/') && bytes.length !== row.bytes && isWholeImage(bytes);
}

/** The only way to a stored file's bytes, so that nothing passes on a damaged one. */
export async function examineFile(files: FileStore, row: MediaRow): Promise<Examined> {
  const stream = await files.open(row.file_key);
  if (!stream) return { fault: 'missing' };
  const bytes = Buffer.concat(await stream.toArray());
  return (await isSound(row, bytes)) ? { bytes } : { fault: 'damaged' };
}

export const describeFile = (row: MediaRow, fault: string) =>
  `File media/${row.id} of ${row.entity} ${row.record_id} is ${fault} (stored as ${row.file_key})`;
