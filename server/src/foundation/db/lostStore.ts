import { existsSync, readdirSync, statSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { mediaFolder } from '../files/diskStore';
import { OperatorError } from '../operatorError';

/** SQLite takes an empty or absent file for a new store, which would hide that the old one is gone. */
export async function refuseLostDatabase(file: string, dataDir: string) {
  const size = () => statSync(file, { throwIfNoEntry: false })?.size;
  // Another process may be making it at this moment.
  if (size() === 0) await setTimeout(1000);
  if (size()) return;
  const media = mediaFolder(dataDir);
  const hasMedia = existsSync(media) && readdirSync(media).length > 0;
  if (size() === undefined && !hasMedia) return;
  throw new OperatorError(
    `The database ${file} is ${size() === 0 ? 'empty (0 bytes)' : 'missing'}` +
      `${hasMedia ? ', but the media folder holds files' : ''}. ` +
      'Restore a backup, or set DATA_DIR to an empty folder to start anew. Nothing was changed.',
  );
}
