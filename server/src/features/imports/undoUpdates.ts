import { isDeepStrictEqual } from 'node:util';
import { INJURY } from '@incident/core/forms/content/injury';
import { protectionIn } from '@incident/core/imports/differences';
import { valueAt } from '@incident/core/changes/fields';
import { kindOf } from '@incident/core/kinds/kinds';
import { Refusal } from '@incident/core/problems';
import type { AnyRecord } from '@incident/core/records/entities';
import { rootOf } from '@incident/core/records/fieldNames';
import type { Incident } from '@incident/core/records/incident';
import type { Injury } from '@incident/core/records/injury';
import type { Actor } from '@incident/core/rules/permissions';
import { v7 } from 'uuid';
import { chunks } from '../../foundation/db/chunks';
import { recordIn } from '../../foundation/records/checksum';
import type { StoredEntry } from '../../foundation/records/history';
import type { OrgWrite, Submission, Subscriber } from '../../foundation/records/orgWrite';
import { familiesOf, importedHistory, laterWorkOn, type Family } from './corrections';
import type { UpdatedRow } from './tables';

// The earlier values are read from the history, where an erasure reaches them.

const UNTYPED = INJURY.questions.filter(({ type }) => !['text', 'long', 'person'].includes(type));

/** What is kept of a removed person, whose history goes with them. No erasure would find a typed text here. */
export const withoutTexts = (person: Injury) =>
  Object.fromEntries(
    ['personNumber', ...UNTYPED.map(({ key }) => key)].map((key) => [key, person[key as keyof Injury]]),
  );

function isWritable({ entity }: StoredEntry, field: string): boolean {
  const { fields, trustedFields, lists, maps } = kindOf(entity);
  return field in { ...fields, ...trustedFields, ...lists } || (maps?.includes(rootOf(field)) ?? false);
}

/** The values from before these entries. One that a later import changed again is not theirs to take back. */
function valuesBefore(
  record: AnyRecord,
  entries: readonly StoredEntry[],
  isProtected: (field: string) => boolean,
) {
  const values = new Map<string, unknown>();
  for (const entry of [...entries].reverse()) {
    for (const { field, from, to } of entry.changes ?? []) {
      const now = values.has(field) ? values.get(field) : valueAt(record, field);
      if (isWritable(entry, field) && !isProtected(field) && isDeepStrictEqual(now ?? null, to ?? null))
        values.set(field, from ?? null);
    }
  }
  return values;
}

function editsUndoing(update: UpdatedRow, family: Family, imported: readonly StoredEntry[]): Submission[] {
  const incident = family[0] && recordIn<Incident>(family[0]);
  if (!incident) return [];
  const protects = protectionIn(incident, laterWorkOn(family, imported));
  const own = imported.filter(({ version }) => version > update.after_version && version <= update.version);
  const edits: Submission[] = [];
  for (const { entity, id: recordId, ...row } of family) {
    const record = recordIn<AnyRecord>(row);
    const entries = own.filter((entry) => entry.entity === entity && entry.recordId === recordId);
    if (!record || entries.length === 0) continue;
    if (entries[0]?.op === 'create') {
      if (!protects.person(record as unknown as Injury)) edits.push({ entity, recordId, op: 'delete' });
      continue;
    }
    const values = valuesBefore(record, entries, (field) =>
      entity === 'incident' ? protects.field(field) : protects.answer(recordId, field),
    );
    if (values.size > 0) edits.push({ entity, recordId, fields: Object.fromEntries(values) });
  }
  for (const person of protects.people ? [] : (JSON.parse(update.removed_people) as object[]))
    edits.push({ entity: 'injury', recordId: v7(), fields: { ...person, incidentId: incident.id } });
  return edits;
}

/** Takes back some of an import's updates, but for what was edited since. Gives false once there are none left. */
export async function undoUpdates(write: OrgWrite, actor: Actor, importId: string, most: number) {
  const { db, orgId } = write;
  const updates = await db
    .selectFrom('updated_rows')
    .selectAll()
    .where('import_id', '=', importId)
    .limit(most)
    .execute();
  if (updates.length === 0) return false;
  const ids = updates.map(({ incident_id }) => incident_id);
  const families = await familiesOf(db, orgId, ids);
  const historyOf = await importedHistory(db, orgId, [...families.values()]);
  const edits = updates.flatMap((update) => {
    const family = families.get(update.incident_id) ?? [];
    return editsUndoing(update, family, historyOf(family));
  });
  // A site that was deleted since cannot be put back.
  for (const { fields } of edits) {
    const siteId = fields?.siteId;
    if (typeof siteId === 'string' && !(await write.read((records) => records.get('site', siteId))))
      fields!.siteId = null;
  }
  const refused = (await write.apply(actor, edits)).find(({ error }) => error)?.error;
  if (refused) throw new Refusal(refused);
  await db
    .deleteFrom('updated_rows')
    .where('import_id', '=', importId)
    .where('incident_id', 'in', ids)
    .execute();
  return true;
}

/** A removed person's answers go with their incident. */
export const forgetUpdatesOfDeleted: Subscriber = async ({ db, orgId }, applied) => {
  const deleted = applied.flatMap(({ writes }) =>
    writes.flatMap((write) =>
      write.entity === 'incident' && !write.after && write.before?.importId ? write.id : [],
    ),
  );
  for (const ids of chunks(deleted))
    await db.deleteFrom('updated_rows').where('org_id', '=', orgId).where('incident_id', 'in', ids).execute();
};
