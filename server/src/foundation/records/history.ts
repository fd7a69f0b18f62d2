import { Refusal } from '@incident/core/problems';
import type { AnyRecord } from '@incident/core/records/entities';
import type { Actor } from '@incident/core/rules/permissions';
import { disclosedHistory } from '@incident/core/access/redaction';
import { valueAt } from '@incident/core/changes/fields';
import type { FieldChange, HistoryEntry } from '@incident/core/sync/history';
import type { Db } from '../db/tables';
import { findRows, readOrganisation } from './read';

/**
 * A creation stores only the names of its `fields`. Each first value is already kept: in the record, or as the
 * `from` of the first edit to that field. A second copy would nearly double what every report writes.
 */
export type StoredEntry = Omit<HistoryEntry, 'changes'> & {
  changes?: FieldChange[];
  fields?: readonly string[];
};

/** Of the incident and all that belongs to it, oldest first. A deleted incident has one entry. */
export async function readHistory(db: Db, actor: Actor, incidentId: string): Promise<HistoryEntry[]> {
  const { orgId } = actor;
  const [incident] = await findRows(db, orgId, 'incident', [incidentId]);
  if (!incident) throw new Refusal('not_found');
  // Records first: an edit that lands between the reads is then in the history, which takes precedence.
  const children = await db
    .selectFrom('records')
    .select(['created_seq', 'data'])
    .where('parent_id', '=', incidentId)
    .where('org_id', '=', orgId)
    .execute();
  const current = new Map([incident, ...children].map(({ created_seq, data }) => [created_seq, data]));
  const rows = await db
    .selectFrom('history')
    .select(['record_seq', 'entry'])
    .where('org_id', '=', orgId)
    .where('about_seq', '=', incident.created_seq)
    .orderBy('seq', 'desc')
    .execute();

  const earliest = new Map<string, unknown>();
  const entries: HistoryEntry[] = [];
  for (const { record_seq, entry } of rows) {
    if (!current.has(record_seq)) continue;
    const { fields, changes = [], ...rest }: StoredEntry = JSON.parse(entry);
    for (const { field, from } of changes) earliest.set(`${record_seq} ${field}`, from);
    const record: AnyRecord | undefined = fields && JSON.parse(current.get(record_seq) ?? '{}');
    const firstValues = fields?.map((field) => {
      const key = `${record_seq} ${field}`;
      return { field, to: earliest.has(key) ? earliest.get(key) : valueAt(record, field) };
    });
    entries.push({ ...rest, changes: firstValues ?? changes });
  }
  return disclosedHistory(entries.reverse(), actor, await readOrganisation(db, orgId));
}
