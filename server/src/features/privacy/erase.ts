import { wholeFileOf } from '@incident/core/forms/caseFile';
import { filePrints, reportPrints } from '@incident/core/investigation/fingerprints';
import { kindOf, parentKeyOf } from '@incident/core/kinds/kinds';
import { Mentions, nameKey } from '@incident/core/privacy/mentions';
import { Refusal } from '@incident/core/problems';
import type { Entity } from '@incident/core/records/entities';
import type { Note } from '@incident/core/records/note';
import { allowIf, type Actor } from '@incident/core/rules/permissions';
import { readFormLibrary } from '../../foundation/records/caseFiles';
import type { Erasure, Revision, StandIns } from '../../foundation/records/erasure';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import { deleteAccount } from '../accounts/accounts';
import { webhookJob } from '../webhooks/delivery';
import { conflictIn, readBundles, type Bundle, type Part } from './bundles';
import { attachmentErased, erasedWhole, identitiesIn, wordingOf, type Identity } from './fields';
import { keyOf } from './find';
import { forgetImportChoices, maskLooseText, outsiderKey, readLooseTexts, readOutsiders } from './looseTexts';

/** Per record of a bundle, what becomes of which field. */
export type Plan = Map<Part, Map<string, Revision>>;

export function addTo(plan: Plan, part: Part, ...revisions: [field: string, revision: Revision][]) {
  plan.set(part, new Map([...(plan.get(part) ?? []), ...revisions]));
}

/** The copies that other records hold: a title on its actions, and a value that lost in the thread. */
function addEchoes(plan: Plan, { parts }: Bundle) {
  const roots = parts.filter(({ entity }) => !kindOf(entity).parent);
  for (const part of parts) {
    const parent = roots.find(({ record }) => record.id === parentKeyOf(part.entity, part.record)?.[1]);
    const title = parent && plan.get(parent)?.get('title');
    if (title && part.values.has('incidentTitle')) addTo(plan, part, ['incidentTitle', title]);
    const conflict = conflictIn(part);
    const subject = parts.find(({ record }) => record.id === conflict?.recordId);
    const revise = conflict?.value != null && subject && plan.get(subject)?.get(conflict.field);
    if (revise) addTo(plan, part, ['note', (note) => ({ ...(note as Note), value: revise(conflict.value) })]);
  }
}

const printsOf = (write: OrgWrite, incidentId: string) =>
  write.read((records) => {
    const incident = records.get('incident', incidentId);
    const file = incident && wholeFileOf(records, incident);
    return file ? [...reportPrints(file), ...filePrints(file)] : [];
  });

/** The name under which a file was uploaded, and the title in a call that waits for its webhook. */
async function eraseFromRows({ db, orgId }: OrgWrite, { id, fields }: Erasure) {
  const [fileName, title] = [fields.get('attachmentName'), fields.get('title')];
  const ofRecord = db.selectFrom('media').select(['id', 'name']).where('record_id', '=', id);
  for (const file of fileName ? await ofRecord.where('org_id', '=', orgId).execute() : []) {
    const name = String(fileName?.(file.name) ?? '');
    await db
      .updateTable('media')
      .set({ name })
      .where('id', '=', file.id)
      .where('org_id', '=', orgId)
      .execute();
  }
  if (!title) return;
  const calls = await db
    .selectFrom('jobs')
    .select(['id', 'payload'])
    .where('about_id', '=', id)
    .where('org_id', '=', orgId)
    .where('kind', '=', webhookJob.name)
    .execute();
  for (const call of calls) {
    const waiting = JSON.parse(call.payload);
    const body = JSON.parse(waiting.body);
    const payload = JSON.stringify({
      ...waiting,
      body: JSON.stringify({ ...body, title: title(body.title) }),
    });
    await db.updateTable('jobs').set({ payload }).where('id', '=', call.id).execute();
  }
}

export async function carryOut(
  write: OrgWrite,
  actor: Actor,
  bundle: Bundle,
  plan: Plan,
  standIns?: StandIns,
) {
  addEchoes(plan, bundle);
  const erasures = [...plan].map(([{ entity, record }, fields]) => ({ entity, id: record.id, fields }));
  const signatures = bundle.parts.filter(({ entity, record }) => entity === 'signoff' && record.signed);
  const before = signatures.length > 0 ? await printsOf(write, bundle.root.record.id) : [];
  await write.erase(actor, erasures, standIns);
  for (const erasure of erasures) await eraseFromRows(write, erasure);
  if (signatures.length === 0) return;

  // What was signed has lost a name and is otherwise the same, so a signature that held still holds.
  const after = await printsOf(write, bundle.root.record.id);
  const reprint: Revision = (prints) =>
    (prints as string[]).map((print) => after[before.indexOf(print)] ?? print);
  const fields = new Map([
    ['seenReport', reprint],
    ['seenFile', reprint],
  ]);
  await write.erase(
    actor,
    signatures.map(({ entity, record }) => ({ entity, id: record.id, fields })),
  );
}

async function removeWhole(write: OrgWrite, actor: Actor, entity: Entity, recordId: string) {
  if (entity === 'member') {
    // Their own account is deleted in Settings, which also signs them out.
    allowIf(recordId !== actor.uid);
    return deleteAccount(write, recordId, actor.uid);
  }
  const [result] = await write.apply(actor, [{ entity, recordId, op: 'delete' }]);
  if (result?.error) throw new Refusal(result.error);
}

/** Erases the findings with these keys. What is gone already is passed over, so a repeat does no harm. */
export async function eraseFindings(write: OrgWrite, actor: Actor, keys: readonly string[], terms: string[]) {
  const { db, orgId } = write;
  const chosen = new Set(keys);
  const library = await readFormLibrary(db, orgId);
  const mentions = new Mentions(terms, { inPart: true });
  // Asked again under the lock: the field may hold someone else by now.
  const isTheirs = ({ name }: Identity) => terms.some((term) => nameKey(term) === nameKey(name));
  const ids = keys.flatMap((key) => key.split('/')[1] ?? []);

  for (const bundle of await readBundles(db, orgId, ids)) {
    const plan: Plan = new Map();
    for (const part of bundle.parts) {
      const { entity, record, values } = part;
      const isChosen = (field: string) => chosen.has(keyOf(part, field));
      const own = identitiesIn(library, entity, record).filter(isTheirs);
      if ((entity === 'member' || entity === 'contact') && own.length > 0 && isChosen('name')) {
        await removeWhole(write, actor, entity, record.id);
        continue;
      }
      for (const field of entity === 'member' ? [] : [...values.keys()].filter(isChosen)) {
        const wording = wordingOf(library, entity, field);
        if (own.some((identity) => identity.field === field)) addTo(plan, part, [field, erasedWhole]);
        else if (entity === 'statement' && field === 'attachmentPath') addTo(plan, part, ...attachmentErased);
        else if (wording) addTo(plan, part, [field, wording.masking(mentions)]);
      }
      // A statement's file may stay, but not under the witness's name.
      if (plan.get(part)?.has('witnessName') && record.attachmentName && !isChosen('attachmentPath'))
        addTo(plan, part, ['attachmentName', (name) => mentions.masked(name as string)]);
    }
    if (plan.size > 0) await carryOut(write, actor, bundle, plan);
  }

  await forgetImportChoices(db, orgId, mentions);
  for (const text of await readLooseTexts(db, orgId))
    if (chosen.has(text.key)) await maskLooseText(db, text, mentions);
  for (const { id } of await readOutsiders(db, orgId)) {
    if (!chosen.has(outsiderKey(id))) continue;
    await db.deleteFrom('share_links').where('id', '=', id).execute();
    await db.deleteFrom('jobs').where('id', '=', id).execute();
  }
}
