import { Refusal } from '@incident/core/problems';
import type { AnyRecord } from '@incident/core/records/entities';
import type { Actor } from '@incident/core/rules/permissions';
import { disclosedHistory } from '@incident/core/access/redaction';
import { valueAt } from '@incident/core/changes/fields';
import {
  historyPage,
  type FieldChange,
  type HistoryEntry,
  type HistoryReply,
} from '@incident/core/sync/history';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { giveWay } from '../giveWay';
import { findRows, readOrganisation } from './read';

/**
 * A creation stores only the names of its `fields`. Each first value is already kept: in the record, or as the
 * `from` of the first edit to that field. A second copy would nearly double what every report writes.
 */
export type StoredEntry = Omit<HistoryEntry, 'changes'> & {
  changes?: FieldChange[];
  fields?: readonly string[];
};

interface Subject {
  db: Db;
  orgId: string;
  aboutSeq: number;
  /** By the place of a record's creation, which the reply fills with its values. */
  recordSizes: ReadonlyMap<number, number>;
}

const rowsOf = ({ db, orgId, aboutSeq }: Subject) =>
  db.selectFrom('history').where('org_id', '=', orgId).where('about_seq', '=', aboutSeq);

/** The rows after `after`, or only those of `records`, in pages. Only their sizes are read ahead. */
async function* pagesOf(subject: Subject, after: number, records?: number[]) {
  const all = rowsOf(subject);
  const chosen = records ? all.where('record_seq', 'in', records) : all;
  const sizes = await chosen
    .select(['seq', sql<number>`octet_length(entry)`.as('size')])
    .where('seq', '>', after)
    .orderBy('seq')
    .$if(!records, (query) => query.limit(historyPage.entries + 1))
    .execute();
  const sizeAt = (index: number) => sizes[index]!.size + (subject.recordSizes.get(sizes[index]!.seq) ?? 0);
  for (let start = 0; start < sizes.length;) {
    let [end, bytes] = [start, 0];
    do bytes += sizeAt(end++);
    while (
      end < sizes.length &&
      end - start < historyPage.entries &&
      bytes + sizeAt(end) <= historyPage.bytes
    );
    const rows = await chosen
      .select(['record_seq', 'entry'])
      .where('seq', '>=', sizes[start]!.seq)
      .where('seq', '<=', sizes[end - 1]!.seq)
      .orderBy('seq')
      .execute();
    yield {
      entries: rows.map(({ record_seq, entry }) => ({
        recordSeq: record_seq,
        entry: JSON.parse(entry) as StoredEntry,
      })),
      last: end < sizes.length ? sizes[end - 1]!.seq : undefined,
    };
    start = end;
    await giveWay();
  }
}

const keyOf = (recordSeq: number, field: string) => `${recordSeq} ${field}`;

/** Of the fields of these records that were edited: the value before the first edit, on whichever page that is. */
async function firstValuesOf(subject: Subject, after: number, records: number[]) {
  const found = new Map<string, unknown>();
  if (records.length === 0) return found;
  for await (const { entries } of pagesOf(subject, after, records))
    for (const { recordSeq, entry } of entries)
      for (const { field, from } of entry.changes ?? [])
        if (!found.has(keyOf(recordSeq, field))) found.set(keyOf(recordSeq, field), from);
  return found;
}

/** One page, of the incident and all that belongs to it, oldest first. A deleted incident has one entry. */
export async function readHistory(
  db: Db,
  actor: Actor,
  incidentId: string,
  after = 0,
): Promise<HistoryReply> {
  const { orgId } = actor;
  const [incident] = await findRows(db, orgId, 'incident', [incidentId]);
  if (!incident) throw new Refusal('not_found');
  const belonging = db.selectFrom('records').where('parent_id', '=', incidentId).where('org_id', '=', orgId);
  const sized = await belonging.select(['created_seq', 'size']).execute();
  const recordSizes = new Map(sized.map(({ created_seq, size }) => [created_seq, size]));
  const subject = { db, orgId, aboutSeq: incident.created_seq, recordSizes };
  const { entries: stored = [], last } = (await pagesOf(subject, after).next()).value ?? {};

  const shown = stored.filter(
    ({ recordSeq }) => recordSeq === subject.aboutSeq || recordSizes.has(recordSeq),
  );
  const created = shown.flatMap(({ recordSeq, entry }) => (entry.fields ? recordSeq : []));
  // Records before their edits: an edit that lands between the reads is then in the history, which takes precedence.
  const children = await belonging
    .select(['created_seq', 'data'])
    .where('created_seq', 'in', [subject.aboutSeq, ...created])
    .execute();
  const current = new Map([incident, ...children].map(({ created_seq, data }) => [created_seq, data]));
  const edited = await firstValuesOf(subject, after, created);

  const entries = shown.map(({ recordSeq, entry: { fields, changes = [], ...rest } }): HistoryEntry => {
    const record: AnyRecord | undefined = fields && JSON.parse(current.get(recordSeq) ?? '{}');
    const firstValues = fields?.map((field) => {
      const key = keyOf(recordSeq, field);
      return { field, to: edited.has(key) ? edited.get(key) : valueAt(record, field) };
    });
    return { ...rest, changes: firstValues ?? changes };
  });
  const disclosed = disclosedHistory(entries, actor, await readOrganisation(db, orgId));
  return { entries: disclosed, ...(last !== undefined && { next: String(last) }) };
}
