import { valueAt } from '@incident/core/changes/fields';
import type { Write } from '@incident/core/changes/write';
import type { AnyRecord, Entity } from '@incident/core/records/entities';
import { ERASED } from '@incident/core/records/erasure';
import { rootOf } from '@incident/core/records/fieldNames';
import type { Overwritten } from '@incident/core/records/lostValues';
import { chunks } from '../db/chunks';
import type { Db } from '../db/tables';
import type { StoredEntry } from './history';
import { resultSubject } from './pendingRows';

/** Gives what may stay of a value. */
export type Revision = (value: unknown) => unknown;

/** Rewrites fields of one record: their value now, and every value that they had or that lost a conflict. */
export interface Erasure {
  entity: Entity;
  id: string;
  fields: ReadonlyMap<string, Revision>;
}

/** By member, the id that takes the place of theirs. */
export type StandIns = ReadonlyMap<string, string>;

export const withStandIns = (json: string, standIns: StandIns): string =>
  [...standIns].reduce((text, [uid, standIn]) => text.replaceAll(uid, standIn), json);

function revised({ fields }: Erasure, field: string, value: unknown): unknown {
  if (value == null) return value;
  if (field === 'lostValues') return revisedLosses({ fields }, value as Overwritten[]);
  return fields.has(field) ? fields.get(field)!(value) : value;
}

function revisedLosses({ fields }: Pick<Erasure, 'fields'>, losses: Overwritten[]): Overwritten[] {
  return losses.map(({ field, value }) => ({
    field,
    value: value !== null && fields.has(field) ? (fields.get(field)!(value) ?? null) : value,
  }));
}

function erasedRecord(record: AnyRecord, erasure: Erasure, standIns: StandIns): AnyRecord {
  const after = structuredClone(record);
  for (const field of [...erasure.fields.keys(), 'lostValues']) {
    const value = revised(erasure, field, valueAt(record, field));
    const root = rootOf(field);
    if (root === field) after[field] = value;
    else (after[root] as Record<string, unknown>)[field.slice(root.length + 1)] = value;
  }
  // Through JSON, which also leaves out the fields that were emptied.
  return JSON.parse(withStandIns(JSON.stringify(after), standIns));
}

/** Its `fields` are those that the history names: the ones that now show an erasure. */
export function erasingWrite(before: AnyRecord, erasure: Erasure, standIns: StandIns): Write {
  const after = erasedRecord(before, erasure, standIns);
  const erased = [...erasure.fields.keys()];
  const fields = erased.filter((field) => {
    const json = JSON.stringify(valueAt(after, field) ?? null);
    return json.includes(ERASED) && json !== JSON.stringify(valueAt(before, field));
  });
  return { entity: erasure.entity, id: erasure.id, before, after, fields, erased } as unknown as Write;
}

function erasedEntry(entry: StoredEntry, erasure: Erasure): StoredEntry {
  return {
    ...entry,
    changes: entry.changes?.map(({ field, from, to }) => ({
      field,
      from: revised(erasure, field, from),
      to: revised(erasure, field, to),
    })),
    overwritten: entry.overwritten && revisedLosses(erasure, entry.overwritten),
  };
}

/** Takes the erased values out of the history under these incidents or other records, and out of stored results. */
export async function erasePast(
  db: Db,
  orgId: string,
  aboutSeqs: readonly number[],
  erasures: readonly Erasure[],
  standIns: StandIns,
) {
  const byRecord = new Map(erasures.map((erasure) => [`${erasure.entity} ${erasure.id}`, erasure]));
  for (const part of chunks(aboutSeqs)) {
    const rows = await db
      .selectFrom('history')
      .select(['about_seq', 'seq', 'entry'])
      .where('org_id', '=', orgId)
      .where('about_seq', 'in', part)
      .execute();
    for (const row of rows) {
      const stored: StoredEntry = JSON.parse(row.entry);
      const erasure = byRecord.get(`${stored.entity} ${stored.recordId}`);
      const entry = withStandIns(
        erasure ? JSON.stringify(erasedEntry(stored, erasure)) : row.entry,
        standIns,
      );
      if (entry === row.entry) continue;
      await db
        .updateTable('history')
        .set({ entry })
        .where('org_id', '=', orgId)
        .where('about_seq', '=', row.about_seq)
        .where('seq', '=', row.seq)
        .execute();
    }
  }

  const bySubject = new Map(erasures.map((erasure) => [resultSubject(orgId, erasure.id), erasure]));
  for (const subjects of chunks([...bySubject.keys()])) {
    const rows = await db.selectFrom('change_results').selectAll().where('subject', 'in', subjects).execute();
    for (const { id, uid, subject, overwritten } of rows) {
      const losses = revisedLosses(bySubject.get(subject!)!, JSON.parse(overwritten ?? '[]'));
      await db
        .updateTable('change_results')
        // A result is filed under its member, so with a stand-in it must not point to the record.
        .set(
          standIns.has(uid) ? { overwritten: null, subject: null } : { overwritten: JSON.stringify(losses) },
        )
        .where('org_id', '=', orgId)
        .where('id', '=', id)
        .where('uid', '=', uid)
        .execute();
    }
  }
}
