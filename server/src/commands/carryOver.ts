import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { deleteAccount } from '../features/accounts/accounts';
import { eraseAgain } from '../features/privacy/eraseAgain';
import { revokeAgain } from '../features/accounts/revokeAgain';
import type { Db } from '../foundation/db/tables';
import { reasonOf } from '../foundation/operatorError';
import type { OrgWrite } from '../foundation/records/orgWrite';
import { listRecords } from '../foundation/records/read';
import type { Services } from '../foundation/services';
import type { Settings } from '../foundation/settings';
import { removeOrganisation } from '../features/privacy/removeOrganisation';
import { openServices } from '../openServices';
import { databaseParts, requireEmbeddedStore, withDatabase } from './embedded';

/** Opening a store upgrades it, so an embedded one is read from a copy. */
async function withReplaced<Value>(settings: Settings, name: string, work: (db: Db) => Promise<Value>) {
  if (settings.DATABASE_URL) {
    const url = Object.assign(new URL(settings.DATABASE_URL), { pathname: name });
    return withDatabase({ ...settings, DATABASE_URL: url.href }, work);
  }
  await requireEmbeddedStore({ ...settings, DATA_DIR: name });
  const copy = await mkdtemp(path.join(settings.DATA_DIR, 'reading-'));
  try {
    for (const part of databaseParts(name)) await copyFile(part, path.join(copy, path.basename(part)));
    return await withDatabase({ ...settings, DATA_DIR: copy }, work);
  } finally {
    await rm(copy, { recursive: true, force: true });
  }
}

async function carryOverTo(services: Services, replaced: Db): Promise<string[]> {
  const left: string[] = [];
  const epochsIn = async (db: Db) =>
    new Map((await db.selectFrom('organisations').selectAll().execute()).map((row) => [row.id, row.epoch]));
  const later = await epochsIn(replaced);
  const removed = await replaced.selectFrom('removed_organisations').select('id').execute();

  for (const [orgId, epoch] of await epochsIn(services.db)) {
    // Each in a commit of its own, so that what is damaged or refused holds up nothing else.
    const attempt = (what: string, work: (write: OrgWrite) => Promise<void>) =>
      services.writer
        .transact(orgId, work)
        .catch((error) =>
          left.push(`Organisation ${orgId}: ${what} could not be repeated (${reasonOf(error)})`),
        );
    if (removed.some(({ id }) => id === orgId)) {
      await removeOrganisation(services, orgId);
      left.push(`Organisation ${orgId} was removed after the backup, and is left out`);
      continue;
    }
    // Only within one epoch is the replaced store sure to be the later one, so that what it lacks was revoked.
    if (later.get(orgId) === epoch)
      await attempt('revocations', async (write) => {
        for (const uid of await revokeAgain(write, replaced))
          left.push(`Member ${uid} has the rights of the backup`);
      });
    else left.push(`Organisation ${orgId}: the replaced store did not follow on from this backup`);
    await attempt('erasures', (write) => eraseAgain(write, replaced));
    const present = new Set(
      (await listRecords(services.db, orgId, 'member')).flatMap(({ uid, former }) => (former ? [] : uid)),
    );
    for (const { uid, former } of await listRecords(replaced, orgId, 'member'))
      if (former && present.has(uid))
        await attempt(`the deletion of member ${uid}`, (write) => deleteAccount(write, uid, orgId));
  }
  return left;
}

/**
 * Repeats in a restored store the erasures and revocations of the one that it replaces, which is a folder or, with
 * PostgreSQL, another database on that server. Call it before `markRestore`. Gives a line for all that it could not.
 */
export async function carryOver(settings: Settings, replaced: string | undefined): Promise<string[]> {
  if (!replaced) return ['No replaced store was read'];
  return withReplaced(settings, replaced, async (db) => {
    const services = await openServices(settings);
    return carryOverTo(services, db).finally(services.close);
  });
}
