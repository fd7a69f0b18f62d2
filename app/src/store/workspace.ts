import { entities } from '@incident/core/records/kinds';
import { removeUnlisted } from '@incident/core/sync/device/housekeeping';
import { SyncEngine, type Account } from '@incident/core/sync/device/engine';
import { Scheduler } from '@incident/core/sync/device/scheduler';
import { derivedId } from '@incident/core/sync/ids';
import type { Credentials } from '../api/http';
import { createTransport } from '../api/transport';
import { removeOffered } from '../device/download';
import { openFolder } from '../device/files';
import { newId } from '../device/ids';
import type { MediaFolder } from '../device/mediaFolder';
import { openStorage } from '../device/storage';

/** Everything on this device that belongs to one account on one server. */
export interface Workspace {
  account: Account;
  credentials: Credentials;
  engine: SyncEngine;
  scheduler: Scheduler;
  ownFiles: MediaFolder;
  downloads: MediaFolder;
}

const letOthersRun = () => new Promise<void>((resolve) => setTimeout(resolve));

export const scopeOf = (serverUrl: string, { member }: Account) => derivedId(serverUrl, member.uid);

export async function openWorkspace(
  account: Account,
  credentials: Credentials,
  onSynced: () => void,
): Promise<Workspace> {
  const scope = scopeOf(credentials.serverUrl, account);
  const ownFiles = openFolder(scope, 'own');
  const transport = createTransport(credentials, scope);
  const ports = {
    storage: openStorage(scope),
    files: ownFiles,
    transport,
    now: () => Date.now(),
    newId,
    letOthersRun,
  };
  const engine = await SyncEngine.open(ports, account);
  const scheduler = new Scheduler(engine, onSynced);
  const downloads = openFolder(scope, 'cache');
  const { records } = engine;
  records.subscribe((change) => {
    const lostOne = entities.some((entity) =>
      [...(change[entity] ?? [])].some((id) => !records.get(entity, id)),
    );
    if (lostOne) removeUnlisted(downloads, records).catch((error) => console.warn('Downloads stay', error));
  });
  return { account, credentials, engine, scheduler, ownFiles, downloads };
}

export async function closeWorkspace({ scheduler, engine }: Workspace): Promise<void> {
  scheduler.stop();
  await engine.close();
}

/** Closes, and leaves on the device only the work that the server may not have. */
export async function clearWorkspace(
  { scheduler, engine, downloads }: Workspace,
  lapsed: boolean,
): Promise<void> {
  scheduler.stop();
  await engine.closeAndClear({ lapsed });
  for (const { id } of await downloads.list()) await downloads.remove(id);
  removeOffered();
}

/** For an account that was deleted: its unsent work can never be sent. */
export async function eraseWorkspace({ account, credentials, ownFiles }: Workspace): Promise<void> {
  const storage = openStorage(scopeOf(credentials.serverUrl, account));
  await storage.write((await storage.keys('')).map((key) => [key, null]));
  for (const { id } of await ownFiles.list()) await ownFiles.remove(id);
}
