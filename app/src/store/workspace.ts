import { entities } from '@incident/core/kinds/kinds';
import type { Entity } from '@incident/core/records/entities';
import { removeUnlisted } from '@incident/core/device/housekeeping';
import { SyncEngine, type Account } from '@incident/core/device/engine';
import { Scheduler } from '@incident/core/device/scheduler';
import { homeGlance } from '@incident/core/home/glance';
import { derivedId } from '@incident/core/records/ids';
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
  const downloads = openFolder(scope, 'cache');
  const transport = createTransport(credentials, scope);
  const ports = {
    storage: openStorage(scope),
    files: ownFiles,
    downloads,
    transport,
    now: () => Date.now(),
    newId,
    letOthersRun,
  };
  const engine = await SyncEngine.open(ports, account, homeGlance);
  const scheduler = new Scheduler(engine, onSynced);
  const { records } = engine;
  async function tidy(also?: { export: boolean }) {
    try {
      await engine.whenRead;
      await removeUnlisted(downloads, records);
      if (also?.export) removeOffered();
    } catch (error) {
      console.warn('Downloads stay', error);
    }
  }
  // A kill may have come between a pull and its tidying.
  if (engine.status.current.complete) void tidy();
  const lastErasure = () => records.get('organisation', account.member.orgId)?.erasedAt;
  let erasedAt = lastErasure();
  records.subscribe((change) => {
    // An erasure may take a statement's file, and the last export may hold the name.
    if (erasedAt !== lastErasure()) void tidy({ export: true });
    erasedAt = lastErasure();
    const lostOne = (entity: Entity) => [...(change[entity] ?? [])].some((id) => !records.get(entity, id));
    // The last export may be of that incident.
    if (entities.some(lostOne)) void tidy({ export: lostOne('incident') });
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
  how?: Parameters<SyncEngine['closeAndClear']>[0],
): Promise<void> {
  scheduler.stop();
  await engine.closeAndClear(how);
  for (const { id } of await downloads.list()) await downloads.remove(id);
  removeOffered();
}

/** For an account that was deleted: its unsent work can never be sent. */
export async function eraseWorkspace({ account, credentials, ownFiles }: Workspace): Promise<void> {
  const storage = openStorage(scopeOf(credentials.serverUrl, account));
  await storage.write((await storage.keys('')).map((key) => [key, null]));
  for (const { id } of await ownFiles.list()) await ownFiles.remove(id);
}
