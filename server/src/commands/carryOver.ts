import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { deleteAccount } from '../features/accounts/accounts';
import { eraseAgain, takeRetention } from '../features/privacy/eraseAgain';
import { revokeAgain } from '../features/accounts/revokeAgain';
import { holdsStore } from '../foundation/db/open';
import type { Db } from '../foundation/db/tables';
import { reasonOf } from '../foundation/operatorError';
import type { OrgWrite } from '../foundation/records/orgWrite';
import { listRecords } from '../foundation/records/read';
import type { Services } from '../foundation/services';
import type { Settings } from '../foundation/settings';
import { removeOrganisation } from '../features/privacy/removeOrganisation';
import { openServices } from '../openServices';
import { withStoreAsItIs } from './check';
import { databaseParts, withDatabase } from './embedded';

/** Opening a store upgrades it, so an embedded one is read from a copy. */
async function withReplaced<Value>(settings: Settings, name: string, work: (db: Db) => Promise<Value>) {
  const { DATABASE_URL, DATA_DIR } = settings;
  // Opening would make one, also in a database that is not ours.
  const open = async (store: Settings) => {
    if (!(await withStoreAsItIs(store, holdsStore))) throw new Error(`${name} holds no store`);
    return withDatabase(store, work);
  };
  const isItself = DATABASE_URL
    ? new URL(DATABASE_URL).pathname === `/${name}`
    : path.resolve(name) === path.resolve(DATA_DIR);
  if (isItself) throw new Error(`${name} is the restored store itself`);
  if (DATABASE_URL)
    return open({ ...settings, DATABASE_URL: Object.assign(new URL(DATABASE_URL), { pathname: name }).href });
  const copy = await mkdtemp(path.join(DATA_DIR, 'reading-'));
  try {
    for (const part of databaseParts(name)) await copyFile(part, path.join(copy, path.basename(part)));
    return await open({ ...settings, DATA_DIR: copy });
  } finally {
    await rm(copy, { recursive: true, force: true });
  }
}

/** How far an organisation had come. */
interface Position {
  id: string;
  epoch: string;
  seq: number;
}

const positionsIn = (db: Db) => db.selectFrom('organisations').select(['id', 'epoch', 'seq']);

/** How a store stands to the backup. Only within one epoch is it sure which of the two is the later. */
async function standingOf(db: Db, { id, epoch, seq }: Position) {
  if (await db.selectFrom('removed_organisations').select('id').where('id', '=', id).executeTakeFirst())
    return 'removed';
  const own = await positionsIn(db).where('id', '=', id).executeTakeFirst();
  if (!own) return 'absent';
  if (own.epoch !== epoch) return 'unsure';
  return own.seq < seq ? 'older' : 'later';
}

async function carryOrganisation(services: Services, inBackup: Position, replaced: Db): Promise<string[]> {
  const orgId = inBackup.id;
  const standing = await standingOf(replaced, inBackup);
  if (standing === 'removed') {
    await removeOrganisation(services, orgId);
    return [`Organisation ${orgId} was removed after the backup, and is left out`];
  }
  const left: string[] = [];
  // Each in a commit of its own, so that what is damaged or refused holds up nothing else.
  const attempt = (what: string, work: (write: OrgWrite) => Promise<void>) =>
    services.writer
      .transact(orgId, work)
      .catch((error) =>
        left.push(`Organisation ${orgId}: ${what} could not be repeated (${reasonOf(error)})`),
      );
  if (standing === 'later')
    await attempt('revocations', async (write) => {
      for (const uid of await revokeAgain(write, replaced))
        left.push(`Member ${uid} has the rights of the backup`);
    });
  else left.push(`Organisation ${orgId}: the replaced store did not follow on from this backup`);
  await attempt('erasures', (write) => eraseAgain(write, replaced));
  if (standing === 'later' || standing === 'unsure')
    await attempt('the retention period', (write) => takeRetention(write, replaced, standing === 'later'));
  const present = new Set(
    (await listRecords(services.db, orgId, 'member')).flatMap(({ uid, former }) => (former ? [] : uid)),
  );
  for (const { uid, former } of await listRecords(replaced, orgId, 'member'))
    if (former && present.has(uid))
      await attempt(`the deletion of member ${uid}`, (write) => deleteAccount(write, uid, orgId));
  return left;
}

async function carryOverTo(services: Services, replaced: Db, setAside: readonly string[]): Promise<string[]> {
  const left: string[] = [];
  // Read first, since each repeat moves its organisation on.
  const restored = new Set(await positionsIn(services.db).execute());
  const sought = new Set<Position>();
  for (const one of restored)
    if (['absent', 'unsure'].includes(await standingOf(replaced, one))) sought.add(one);

  const carryFrom = async (db: Db) => {
    for (const one of sought) {
      const standing = await standingOf(db, one);
      // One that is back since its removal was brought back on purpose.
      const isGone = standing === 'removed' && (await standingOf(replaced, one)) === 'absent';
      if (standing !== 'later' && !isGone) continue;
      left.push(...(await carryOrganisation(services, one, db)));
      sought.delete(one);
      if (isGone) restored.delete(one);
    }
  };
  for (const folder of setAside) {
    if (sought.size === 0) break;
    await withReplaced(services.settings, folder, carryFrom).catch((error) =>
      left.push(`${folder} could not be read (${reasonOf(error)})`),
    );
  }
  for (const one of restored) left.push(...(await carryOrganisation(services, one, replaced)));
  return left;
}

/**
 * Repeats in a restored store the erasures and revocations of the one that it replaces, which is a folder or, with
 * PostgreSQL, another database on that server. If that one came from a restore too, the store that followed on from
 * the backup may be among those `setAside`. Call it before `markRestore`. Gives a line for all that it could not.
 */
export async function carryOver(
  settings: Settings,
  replaced: string | undefined,
  setAside: readonly string[] = [],
): Promise<string[]> {
  if (!replaced) return ['No replaced store was read'];
  return withReplaced(settings, replaced, async (db) => {
    const services = await openServices(settings);
    return carryOverTo(services, db, setAside).finally(services.close);
  });
}
