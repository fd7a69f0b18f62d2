import type { Mentions } from '@incident/core/privacy/mentions';
import { sql } from 'kysely';
import type { Db } from '../../foundation/db/tables';
import { mapTexts, textsIn } from './fields';

/** What people typed into rows that are no records, by the word for it in the catalogue. */
const columns = {
  linkText: { table: 'share_links', column: 'page', isJson: true },
  ruleText: { table: 'automation_rules', column: 'definition', isJson: true },
  keyText: { table: 'api_keys', column: 'label', isJson: false },
  importText: { table: 'imports', column: 'file_name', isJson: false },
} as const;

export interface LooseText {
  key: string;
  source: keyof typeof columns;
  id: string;
  incidentId?: string;
  value: unknown;
  texts: string[];
}

export async function readLooseTexts(db: Db, orgId: string): Promise<LooseText[]> {
  const found: LooseText[] = [];
  for (const source of Object.keys(columns) as LooseText['source'][]) {
    const { table, column, isJson } = columns[source];
    const { rows } = await sql<Record<string, string>>`
      select * from ${sql.table(table)} where org_id = ${orgId}`.execute(db);
    for (const { id = '', incident_id: incidentId, [column]: stored = '' } of rows) {
      const value: unknown = isJson ? JSON.parse(stored) : stored;
      found.push({ key: `${source}/${id}`, source, id, incidentId, value, texts: textsIn(value, !isJson) });
    }
  }
  return found;
}

export function maskLooseText(db: Db, loose: LooseText, mentions: Mentions) {
  const isTyped = !columns[loose.source].isJson;
  return storeLooseText(
    db,
    loose,
    mapTexts(loose.value, (text) => mentions.masked(text), isTyped),
  );
}

export async function storeLooseText(db: Db, { source, id }: LooseText, masked: unknown) {
  const { table, column, isJson } = columns[source];
  await sql`
    update ${sql.table(table)} set ${sql.ref(column)} = ${isJson ? JSON.stringify(masked) : masked}
    where id = ${id}`.execute(db);
}

/** An outsider who was sent a link is known by their address alone. */
export const readOutsiders = (db: Db, orgId: string) =>
  db.selectFrom('share_links').select(['id', 'email', 'incident_id']).where('org_id', '=', orgId).execute();

export const outsiderKey = (linkId: string) => `outsider/${linkId}`;

/** An import remembers which word meant which member. That only saves choosing again, so it goes whole. */
export async function forgetImportChoices(db: Db, orgId: string, mentions: Mentions) {
  const runs = await db.selectFrom('imports').select(['id', 'choices']).where('org_id', '=', orgId).execute();
  for (const { id, choices } of runs)
    if (choices && mentions.excerptOf(choices))
      await db.updateTable('imports').set({ choices: null }).where('id', '=', id).execute();
}
