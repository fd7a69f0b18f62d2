import { sql, type Migration } from 'kysely';
import type { Db } from '../db/tables';
import { checksumOf } from './checksum';

// The rules of store 1 are spelled out here, so that a later change to the policy cannot change this step.

const formField = /^(standardFields|industryFields|answerForms|formId)(\.|$)/;

/** The channel of a conflict note that told the whole thread of a field which only staff may see. */
function channelOfNote({ entity, field }: { entity: string; field: string }) {
  if (entity === 'injury' || entity === 'notice') return 'health';
  const isOpen = ['incident', 'action', 'analysis'].includes(entity) && !formField.test(field);
  return isOpen ? undefined : 'confidential';
}

async function addColumnsAndGrants({ schema }: Db) {
  await schema.alterTable('records').addColumn('about_seq', 'bigint').execute();
  await schema.alterTable('records').addColumn('checksum', 'integer').execute();
  await schema.dropIndex('records_feed').execute();
  await schema
    .createTable('grants')
    .addColumn('org_id', 'text', (column) => column.notNull())
    .addColumn('about_seq', 'bigint', (column) => column.notNull())
    .addColumn('holder', 'text', (column) => column.notNull())
    .addColumn('record_seq', 'bigint', (column) => column.notNull())
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .addColumn('live', 'integer', (column) => column.notNull())
    .addPrimaryKeyConstraint('grants_key', ['org_id', 'about_seq', 'holder', 'record_seq'])
    .execute();
}

async function fileUnderChannels(db: Db) {
  await sql`update records set audience = 'health' where entity in ('injury', 'notice')`.execute(db);
  await sql`update records set audience = 'confidential' where entity in ('form', 'hours')`.execute(db);
  await sql`update records set audience = 'involved', about_seq = coalesce(
      (select p.created_seq from records p
        where p.org_id = records.org_id and p.id = records.parent_id and p.entity || '' = 'incident'),
      created_seq)
    where audience = 'staff'`.execute(db);
  // Without it, each alert would be compared with every other. It goes with its table.
  await db.schema.createIndex('record_access_id').on('record_access').column('id').execute();
  await sql`update records set audience = coalesce(
      (select min('member:' || a.uid) from record_access a
        where a.id = records.id and a.record_seq = records.created_seq and a.audience = 'none'),
      audience)
    where entity = 'alert'`.execute(db);
}

/** A row per member per message becomes one per incident. Rows that ended stay, for devices that have not heard. */
async function grantToMembers(db: Db) {
  await sql`insert into grants (org_id, about_seq, holder, record_seq, seq, live)
    select r.org_id, r.about_seq, 'member:' || a.uid, r.created_seq, a.seq, a.visible
    from record_access a
    join records m on m.entity = 'member' and m.id = a.uid
    join records r on r.org_id = m.org_id and r.id = a.id and r.entity = a.entity
    where a.entity in ('incident', 'observation') or (a.entity = 'action'
      and (a.visible = 0 or r.data like '%"ownerUid":"' || a.uid || '"%'))`.execute(db);
  await db.schema.dropTable('record_access').execute();
}

async function* storedRecords(db: Db) {
  for (let after = ['', '', '']; ;) {
    const rows = await db
      .selectFrom('records')
      .select(['org_id', 'id', 'entity', 'seq', 'created_seq', 'data'])
      .where(sql<boolean>`(org_id, id, entity) > (${sql.join(after)})`)
      .where('data', 'is not', null)
      .orderBy('org_id')
      .orderBy('id')
      .orderBy('entity')
      .limit(500)
      .$narrowType<{ data: string }>()
      .execute();
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    after = [last.org_id, last.id, last.entity];
  }
}

/** A record that cannot be read gets no checksum, so that `check` names it. */
function parse(data: string) {
  try {
    return JSON.parse(data) as { status?: string; siteId?: string; note?: Record<string, string> };
  } catch {
    return undefined;
  }
}

/** A new sequence number, so that the devices which hold the note hear that it is gone. */
async function withdrawNote(db: Db, orgId: string, id: string, audience: 'health' | 'confidential') {
  const { seq } = await db
    .updateTable('organisations')
    .set((eb) => ({ seq: eb('seq', '+', 1) }))
    .where('id', '=', orgId)
    .returning('seq')
    .executeTakeFirstOrThrow();
  await db
    .updateTable('records')
    .set({ audience, seq })
    .where((eb) => eb.and({ org_id: orgId, id, entity: 'message' }))
    .execute();
}

async function readEveryRecord(db: Db) {
  for await (const rows of storedRecords(db)) {
    const checksums = [];
    const grants = [];
    for (const { org_id, id, entity, seq, created_seq, data } of rows) {
      const record = parse(data);
      if (!record) continue;
      checksums.push(sql`(${org_id}, ${id}, ${entity}, cast(${checksumOf(data)} as integer))`);
      const { siteId, status, note } = record;
      if (siteId && status !== 'draft' && (entity === 'incident' || entity === 'observation')) {
        const holder = `site:${siteId}` as const;
        grants.push({
          org_id,
          about_seq: created_seq,
          holder,
          record_seq: created_seq,
          seq,
          live: 1 as const,
        });
      }
      const channel =
        note?.kind === 'overwritten' && channelOfNote({ entity: note.entity!, field: note.field! });
      if (channel) await withdrawNote(db, org_id, id, channel);
    }
    if (grants.length > 0) await db.insertInto('grants').values(grants).execute();
    if (checksums.length === 0) continue;
    await sql`update records set checksum = v.column4 from (values ${sql.join(checksums)}) v
      where records.org_id = v.column1 and records.id = v.column2 and records.entity = v.column3`.execute(db);
  }
}

async function addIndexes({ schema }: Db) {
  await schema
    .createIndex('records_feed')
    .on('records')
    .columns(['audience', 'org_id', 'seq', 'size', 'about_seq', 'created_seq'])
    .execute();
  await schema
    .createIndex('records_about')
    .on('records')
    .columns(['about_seq', 'org_id', 'created_seq'])
    .where(sql.ref('about_seq'), 'is not', null)
    .execute();
  await schema.createIndex('grants_feed').on('grants').columns(['holder', 'org_id', 'seq']).execute();
}

export const grantsMigration: Migration = {
  async up(db: Db) {
    await addColumnsAndGrants(db);
    await fileUnderChannels(db);
    await grantToMembers(db);
    await readEveryRecord(db);
    await addIndexes(db);
  },
};
