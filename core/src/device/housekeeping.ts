import type { Records } from '../records/entities';
import { entities, filesOf } from '../kinds/kinds';
import type { ServerCopy } from './copy';
import { mediaPathOf } from './entry';
import type { Parts } from './parts';
import type { DeviceStorage, FileFolder } from './ports';
import { KEEP_SENT } from './queue';

/** Where screens keep their small values, such as an unfinished report. */
export const KEPT = 'kept/';

/** The copy can be pulled again, so it gives way when storage has no room for anything else. */
export function makingRoom(storage: DeviceStorage, copy: ServerCopy): DeviceStorage {
  return {
    get: (key) => storage.get(key),
    keys: (prefix) => storage.keys(prefix),
    read: (prefix) => storage.read(prefix),
    write: (writes) =>
      storage.write(writes).catch(() => copy.giveUpStorage().then(() => storage.write(writes))),
  };
}

/** The ids of records and files that a stored key or value names. */
export const idsIn = (text: string): string[] =>
  text.match(/[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi) ?? [];

/** Removes these of the device's own files, unless a change or an unfinished report holds them. */
export async function removeUnheld(ids: readonly string[], { ports, queue }: Parts): Promise<void> {
  if (!ids.length) return;
  // Read in the order in which a file moves on, so that it is not missed on its way. Storage, not memory,
  // knows the work of other tabs.
  const holders: string[] = [];
  for (const prefix of [KEPT, ...queue.prefixes])
    holders.push(...(await ports.storage.read(prefix)).values());
  for (const id of ids) if (!holders.some((value) => value.includes(id))) await ports.files.remove(id);
}

async function removeFilesBefore(time: number, parts: Parts): Promise<void> {
  const old = (await parts.ports.files.list()).filter(({ storedAt }) => storedAt < time);
  await removeUnheld(
    old.map(({ id }) => id),
    parts,
  );
}

export async function forgetOldWork(parts: Parts): Promise<void> {
  const time = parts.ports.now() - KEEP_SENT;
  await parts.queue.forgetSentBefore(time);
  await removeFilesBefore(time, parts);
}

/** Leaves only what has not reached the server. */
export async function clearAllButUnsent(parts: Parts): Promise<void> {
  await parts.copy.giveUpStorage();
  await parts.queue.retire((entry) => entry.pushed !== undefined && !entry.unsentFiles?.length);
  await parts.queue.forgetSentBefore(Infinity);
  await removeFilesBefore(Infinity, parts);
}

/** Unfinished input quotes the records that it is about. */
export async function removeAllKept({ ports: { storage } }: Parts): Promise<void> {
  await storage.write((await storage.keys(KEPT)).map((key) => [key, null]));
}

/** Removes the downloads of records that were deleted, or that the member may no longer see. */
export async function removeUnlisted(cache: FileFolder, records: Records): Promise<void> {
  const files = await cache.list();
  if (!files.length) return;
  const listed = new Set(
    entities.flatMap((entity) => records.list(entity).flatMap((record) => filesOf(entity, record))),
  );
  for (const { id } of files) if (!listed.has(mediaPathOf(id))) await cache.remove(id);
}

/** Removes the oldest downloads until the folder fits the budget. The newest always stays. */
export async function trimToBudget(cache: FileFolder, budgetBytes: number): Promise<void> {
  const files = (await cache.list()).sort((a, b) => b.storedAt - a.storedAt);
  let bytes = 0;
  for (const file of files) {
    bytes += file.bytes;
    if (bytes > budgetBytes && file !== files[0]) await cache.remove(file.id);
  }
}
