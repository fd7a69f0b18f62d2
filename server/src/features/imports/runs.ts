import { setTimeout } from 'node:timers/promises';
import type { ImportRun, ImportStatus } from '@incident/core/imports/protocol';
import type { EarlierChoices } from '@incident/core/imports/recall';
import { Refusal } from '@incident/core/problems';
import type { Db } from '../../foundation/db/tables';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import type { Services } from '../../foundation/services';
import { giveWay } from '../../foundation/giveWay';
import type { ImportedRow, ImportRow } from './tables';

const BUSY: ImportStatus[] = ['running', 'undoing'];
const RENEW_EVERY = 2000;
/** Without a sign of life for this long, the process has died. */
const PRESUMED_DEAD_AFTER = 10_000;
const WAIT_FOR_TURN = 200;
const REMEMBERED_RUNS = 20;

export function describeRun(row: ImportRow, now: number): ImportRun {
  const died = BUSY.includes(row.status) && row.alive_at < now - PRESUMED_DEAD_AFTER;
  return {
    id: row.id,
    fileName: row.file_name,
    uid: row.uid,
    startedAt: new Date(row.started_at).toISOString(),
    status: died ? 'interrupted' : row.status,
    total: row.total,
    created: row.created,
    updated: row.updated,
  };
}

export const runsOf = (db: Db, orgId: string) =>
  db.selectFrom('imports').selectAll().where('org_id', '=', orgId);

export async function requireRun(db: Db, orgId: string, id: string): Promise<ImportRow> {
  const row = await runsOf(db, orgId).where('id', '=', id).executeTakeFirst();
  if (!row) throw new Refusal('not_found');
  return row;
}

export async function earlierChoices(db: Db, orgId: string): Promise<EarlierChoices[]> {
  const runs = await runsOf(db, orgId)
    .orderBy('started_at', 'desc')
    .orderBy('id', 'desc')
    .limit(REMEMBERED_RUNS)
    .execute();
  return runs.flatMap(({ file_name, choices }) =>
    choices ? { ...JSON.parse(choices), fileName: file_name } : [],
  );
}

/** In slices, between which other requests are served. */
export async function* importedRows(db: Db, importId: string, size: number): AsyncGenerator<ImportedRow[]> {
  for (let after = ''; ; await giveWay()) {
    const rows = await db
      .selectFrom('imported_rows')
      .selectAll()
      .where('import_id', '=', importId)
      .where('incident_id', '>', after)
      .orderBy('incident_id')
      .limit(size)
      .execute();
    const last = rows.at(-1);
    if (!last) return;
    after = last.incident_id;
    yield rows;
  }
}

/** One commit of an import or an undo. `work` gives the number of incidents that it added, or minus those it removed. */
export type Step = (work: (write: OrgWrite) => Promise<number>) => Promise<void>;

export interface Turn {
  id: string;
  orgId: string;
  /** Marks the run as busy. It is called under the organisation's lock, once no other run is. */
  begin(db: Db): Promise<unknown>;
  endsAs: ImportStatus;
  /** Aborts when the server stops. */
  signal: AbortSignal;
}

function tryToBegin({ writer }: Services, { orgId, begin }: Turn): Promise<boolean> {
  return writer.transact(orgId, async ({ db, now }) => {
    await db
      .updateTable('imports')
      .set({ status: 'interrupted' })
      .where('org_id', '=', orgId)
      .where('status', 'in', BUSY)
      .where('alive_at', '<', now - PRESUMED_DEAD_AFTER)
      .execute();
    if (await runsOf(db, orgId).where('status', 'in', BUSY).executeTakeFirst()) return false;
    await begin(db);
    return true;
  });
}

/**
 * An organisation's imports and undos take turns, across processes too, so that two at once cannot both
 * find a row to be new. A failure leaves the run `interrupted`.
 */
export async function inTurn<Result>(services: Services, turn: Turn, work: (step: Step) => Promise<Result>) {
  const { id, orgId, signal } = turn;
  const interrupted = () => new Refusal('import_interrupted');
  while (!(await tryToBegin(services, turn))) {
    if (signal.aborted) throw interrupted();
    await setTimeout(WAIT_FOR_TURN);
  }
  const whileBusy = (db: Db) => db.updateTable('imports').where('id', '=', id).where('status', 'in', BUSY);
  const renewing = setInterval(() => {
    whileBusy(services.db)
      .set({ alive_at: services.now() })
      .execute()
      .catch((error: unknown) => services.log.warn({ err: error }, 'an import could not be renewed'));
  }, RENEW_EVERY);

  const step: Step = async (commit) => {
    await giveWay();
    if (signal.aborted) throw interrupted();
    await services.writer.transact(orgId, async (write) => {
      const added = await commit(write);
      const { numUpdatedRows } = await whileBusy(write.db)
        .set((row) => ({ created: row('created', '+', added), alive_at: write.now }))
        .executeTakeFirstOrThrow();
      // Another process took this one for dead, and has had its turn.
      if (numUpdatedRows === 0n) throw interrupted();
    });
  };

  let status: ImportStatus = 'interrupted';
  try {
    const result = await work(step);
    status = turn.endsAs;
    return result;
  } finally {
    clearInterval(renewing);
    await whileBusy(services.db).set({ status }).execute();
  }
}
