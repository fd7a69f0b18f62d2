import { Refusal } from '@incident/core/problems';
import { parentKeyOf } from '@incident/core/kinds/kinds';
import type { Entity, RecordOf } from '@incident/core/records/entities';
import { canSee, viewOf } from '@incident/core/access/policy';
import type { Actor } from '@incident/core/rules/permissions';
import { chunks } from '../db/chunks';
import type { Db } from '../db/tables';
import { giveWay } from '../giveWay';
import { isDamaged, recordIn } from './checksum';
import type { RecordRow } from './tables';

// Only `requireVisible` applies the access policy. The others return records whole.
// A list leaves a damaged record out. Whoever needs that very record, or all of one incident, is refused.

const ofKind = (db: Db, orgId: string, entity: Entity) =>
  db.selectFrom('records').where('org_id', '=', orgId).where('entity', '=', entity);

type Stored = Pick<RecordRow, 'data' | 'checksum'>;

function parseAll<E extends Entity>(rows: Stored[]): RecordOf[E][] {
  return rows.flatMap((row) => recordIn<RecordOf[E]>(row) ?? []);
}

function parseWhole<E extends Entity>(rows: Stored[]): RecordOf[E][] {
  if (rows.some(isDamaged)) throw new Refusal('record_damaged');
  return parseAll<E>(rows);
}

/** The kind is checked afterwards: as a condition it tempts planners to scan all of that kind. */
export async function findRows(db: Db, orgId: string, entity: Entity, ids: readonly string[]) {
  const rows = await db
    .selectFrom('records')
    .select(['entity', 'created_seq', 'data', 'checksum'])
    .where('org_id', '=', orgId)
    .where('id', 'in', ids)
    .execute();
  return rows.filter((row) => row.entity === entity);
}

export async function findRecords<E extends Entity>(
  db: Db,
  orgId: string,
  entity: E,
  ids: readonly string[],
) {
  const found: RecordOf[E][] = [];
  for (const part of chunks(ids)) found.push(...parseAll<E>(await findRows(db, orgId, entity, part)));
  return found;
}

export async function findRecord<E extends Entity>(db: Db, orgId: string, entity: E, id: string) {
  return (await findRecords(db, orgId, entity, [id])).at(0);
}

export async function requireRecord<E extends Entity>(db: Db, orgId: string, entity: E, id: string) {
  const [record] = parseWhole<E>(await findRows(db, orgId, entity, [id]));
  if (!record) throw new Refusal('not_found');
  return record;
}

export const readOrganisation = (db: Db, orgId: string) => requireRecord(db, orgId, 'organisation', orgId);

/** The record as this actor may see it, or a 404. */
export async function requireVisible<E extends Entity>(db: Db, actor: Actor, entity: E, id: string) {
  const record = await requireRecord(db, actor.orgId, entity, id);
  const key = parentKeyOf(entity, record);
  const parent = key && (await findRecord(db, actor.orgId, ...key));
  if (!canSee(actor, entity, record, parent)) throw new Refusal('not_found');
  return viewOf(actor, entity, record);
}

/** In the order in which they arrived. */
export async function listChildren<E extends Entity>(db: Db, orgId: string, entity: E, parentId: string) {
  const rows = await db
    .selectFrom('records')
    .select(['entity', 'data', 'checksum'])
    .where('parent_id', '=', parentId)
    .where('org_id', '=', orgId)
    .orderBy('created_seq')
    .execute();
  return parseWhole<E>(rows.filter((row) => row.entity === entity));
}

/** Of as many parents as one of `chunks`. */
export async function listChildrenOfAll<E extends Entity>(
  db: Db,
  orgId: string,
  entity: E,
  parentIds: readonly string[],
) {
  // By parent alone, so that no planner prefers an index of the whole organisation.
  const rows = await db
    .selectFrom('records')
    .select(['org_id', 'entity', 'data', 'checksum'])
    .where('parent_id', 'in', parentIds)
    .orderBy('created_seq')
    .execute();
  return parseAll<E>(rows.filter((row) => row.org_id === orgId && row.entity === entity));
}

/** For small collections. Use `scanRecords` for incidents and what belongs to them. */
export async function listRecords<E extends Entity>(db: Db, orgId: string, entity: E) {
  return parseAll<E>(await ofKind(db, orgId, entity).select(['data', 'checksum']).orderBy('seq').execute());
}

export interface Slice<R> {
  records: R[];
  deletedIds: string[];
  /** Pass it as `afterVersion` to go on from here, now or later. */
  version: number;
}

/**
 * Every record of a kind that was written after a version, in order of version, in slices between which
 * other requests are served. A record that changes during the scan comes again, so key them by id.
 */
export async function* scanRecords<E extends Entity>(
  db: Db,
  orgId: string,
  entity: E,
  afterVersion = 0,
  sliceSize = 1000,
): AsyncGenerator<Slice<RecordOf[E]>> {
  for (let version = afterVersion; ; await giveWay()) {
    const rows = await ofKind(db, orgId, entity)
      .select(['id', 'seq', 'data', 'checksum'])
      .where('seq', '>', version)
      .orderBy('seq')
      .limit(sliceSize)
      .execute();
    const last = rows.at(-1);
    if (!last) return;
    version = last.seq;
    yield {
      records: parseAll<E>(rows),
      deletedIds: rows.flatMap(({ id, data }) => (data ? [] : id)),
      version,
    };
    if (rows.length < sliceSize) return;
  }
}

/** A little of every record of a kind, by id, for work that cannot hold them whole. `undefined` leaves one out. */
export async function summariseRecords<E extends Entity, Summary>(
  db: Db,
  orgId: string,
  entity: E,
  summarise: (record: RecordOf[E]) => Summary | undefined,
): Promise<Map<string, Summary>> {
  const summaries = new Map<string, Summary>();
  for await (const { records, deletedIds } of scanRecords(db, orgId, entity)) {
    for (const id of deletedIds) summaries.delete(id);
    for (const record of records) {
      const summary = summarise(record);
      if (summary === undefined) summaries.delete(record.id);
      else summaries.set(record.id, summary);
    }
  }
  return summaries;
}

/** These records in this order, in slices between which other requests are served. */
export async function* readInOrder<E extends Entity>(
  db: Db,
  orgId: string,
  entity: E,
  wanted: readonly string[],
): AsyncGenerator<RecordOf[E][]> {
  for (const ids of chunks(wanted)) {
    const found = new Map((await findRecords(db, orgId, entity, ids)).map((record) => [record.id, record]));
    if (found.size > 0) yield ids.flatMap((id) => found.get(id) ?? []);
    await giveWay();
  }
}

export async function isDeleted(db: Db, orgId: string, entity: Entity, id: string): Promise<boolean> {
  return (await findRows(db, orgId, entity, [id])).at(0)?.data === null;
}
