import { isDeepStrictEqual } from 'node:util';
import { ERASED, erasedKey, erasuresIn } from '@incident/core/records/erasure';
import { chunks } from '../../foundation/db/chunks';
import type { Db } from '../../foundation/db/tables';
import type { Revision } from '../../foundation/records/erasure';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import { isDeleted, listRecords } from '../../foundation/records/read';
import { systemActor } from '../../foundation/records/writer';
import { readBundles } from './bundles';
import { addTo, carryOut, type Plan } from './erase';
import { erasedWhole, mapTexts, textsIn } from './fields';
import { readLooseTexts, storeLooseText } from './looseTexts';
import { readRetention, setRetention } from './retention';

// No list of erased names is kept. The store that a backup replaces still shows what each erasure left.

const RECORDS_AT_ONCE = 100;
/** The fingerprints of a signature follow from what was signed, and sharing from the retention period. */
const FOLLOWERS = ['seenReport', 'seenFile', 'sharedWith'];

function isMaskOf(text: string, masked: string): boolean {
  const [first = '', ...rest] = masked.split(ERASED);
  const last = rest.pop();
  if (last === undefined || !text.startsWith(first) || !text.endsWith(last)) return false;
  let at = first.length;
  for (const part of rest) {
    const found = text.indexOf(part, at);
    if (found < 0) return false;
    at = found + part.length;
  }
  return at <= text.length - last.length;
}

/** Gives for each value of a field the one that its erasure left: `left` has the present and all earlier ones. */
function revisionTo(field: string, left: readonly unknown[]): Revision {
  const isLeft = (value: unknown) => left.some((one) => isDeepStrictEqual(one, value));
  const texts = textsIn(left, true).sort((a, b) => b.length - a.length);
  const maskOf = (text: string) => (texts.includes(text) ? text : texts.find((one) => isMaskOf(text, one)));
  return (value) => {
    if (isLeft(value)) return value;
    if (field.startsWith('attachment')) return maskOf(String(value));
    if (typeof value === 'object' && isLeft(erasedWhole(value))) return erasedWhole(value);
    return mapTexts(value, (text) => maskOf(text) ?? text, true);
  };
}

/** By record, the fields that were erased and when. */
async function erasuresOf(db: Db, orgId: string) {
  const rows = await db
    .selectFrom('records')
    .select(['id', 'stamps'])
    .where('org_id', '=', orgId)
    .where('stamps', 'like', `%"${erasedKey('')}%`)
    .execute();
  return new Map(rows.map(({ id, stamps }) => [id, erasuresIn(JSON.parse(stamps!))]));
}

async function eraseFields(write: OrgWrite, replaced: Db) {
  const { db, orgId } = write;
  const [erased, inBackup] = [await erasuresOf(replaced, orgId), await erasuresOf(db, orgId)];
  const undoneIn = (id: string) =>
    (erased.get(id) ?? [])
      .filter(({ field, at }) => !inBackup.get(id)?.some((one) => one.field === field && one.at >= at))
      .flatMap(({ field }) => (FOLLOWERS.includes(field) ? [] : field));
  const ids = [...erased.keys()].filter((id) => undoneIn(id).length > 0);
  for (const some of chunks(ids, RECORDS_AT_ONCE)) {
    const left = (await readBundles(replaced, orgId, some)).flatMap(({ parts }) => parts);
    for (const bundle of await readBundles(db, orgId, some)) {
      const plan: Plan = new Map();
      for (const part of bundle.parts.filter(({ record }) => some.includes(record.id))) {
        const later = left.find(
          ({ entity, record }) => entity === part.entity && record.id === part.record.id,
        );
        for (const field of later ? undoneIn(part.record.id) : [])
          addTo(plan, part, [field, revisionTo(field, later?.values.get(field) ?? [])]);
      }
      if (plan.size > 0) await carryOut(write, systemActor(orgId), bundle, plan);
    }
  }
}

async function eraseRows({ db, orgId }: OrgWrite, replaced: Db) {
  for (const text of await readLooseTexts(replaced, orgId))
    if (text.texts.some((one) => one.includes(ERASED))) await storeLooseText(db, text, text.value);
  const forgotten = replaced.selectFrom('imports').select('id').where('choices', 'is', null);
  for (const { id } of await forgotten.where('org_id', '=', orgId).execute())
    await db.updateTable('imports').set({ choices: null }).where('id', '=', id).execute();
}

/** Erases from a restored organisation whoever was erased in the store that it replaces. */
export async function eraseAgain(write: OrgWrite, replaced: Db) {
  const { db, orgId } = write;
  await eraseFields(write, replaced);
  await eraseRows(write, replaced);
  for (const { id: recordId } of await listRecords(db, orgId, 'contact'))
    if (await isDeleted(replaced, orgId, 'contact', recordId))
      await write.apply(systemActor(orgId), [{ entity: 'contact', recordId, op: 'delete' }]);
}

/** A period erases for good, so only a store that is known to be the later one may shorten it. */
export async function takeRetention(write: OrgWrite, replaced: Db, isLater: boolean) {
  const yearsIn = async (db: Db) => (await readRetention(db, write.orgId))?.years ?? Infinity;
  const years = Math.max(await yearsIn(replaced), isLater ? 0 : await yearsIn(write.db));
  await setRetention(write, Number.isFinite(years) ? years : null);
}
