import type { Parts } from './parts';
import type { FileFolder } from './ports';
import { KEEP_SENT } from './queue';

/** Where screens keep their small values, such as an unfinished form. */
export const KEPT = 'kept/';

/** Removes the device's own files that are older than `time`, unless a change or an unfinished form holds them. */
async function removeFilesBefore(time: number, { ports, queue }: Parts): Promise<void> {
  const old = (await ports.files.list()).filter(({ storedAt }) => storedAt < time);
  if (!old.length) return;
  // Read in the order in which a file moves on, so that it is not missed on its way. Storage, not memory,
  // knows the work of other tabs.
  const holders: string[] = [];
  for (const prefix of [KEPT, ...queue.prefixes])
    holders.push(...(await ports.storage.read(prefix)).values());
  for (const { id } of old) if (!holders.some((value) => value.includes(id))) await ports.files.remove(id);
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

/** Removes the oldest downloads until the folder fits the budget. The newest always stays. */
export async function trimToBudget(cache: FileFolder, budgetBytes: number): Promise<void> {
  const files = (await cache.list()).sort((a, b) => b.storedAt - a.storedAt);
  let bytes = 0;
  for (const file of files) {
    bytes += file.bytes;
    if (bytes > budgetBytes && file !== files[0]) await cache.remove(file.id);
  }
}
