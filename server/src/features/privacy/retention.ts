import { isDeepStrictEqual } from 'node:util';
import type { FormLibrary } from '@incident/core/forms/library';
import { mediaIdOf } from '@incident/core/device/entry';
import { entities, filesOf } from '@incident/core/kinds/kinds';
import { Mentions } from '@incident/core/privacy/mentions';
import { privacyLimits, type Capacity, type RetentionPreview } from '@incident/core/privacy/protocol';
import type { Action } from '@incident/core/records/action';
import { isOpenAction } from '@incident/core/rules/status';
import { derivedId } from '@incident/core/records/ids';
import type { Incident } from '@incident/core/records/incident';
import type { Member } from '@incident/core/records/member';
import { compareCodes } from '@incident/core/text/order';
import { chunks } from '../../foundation/db/chunks';
import type { Db } from '../../foundation/db/tables';
import type { JobKind, PeriodicTask } from '../../foundation/jobs/job';
import { enqueue } from '../../foundation/jobs/queue';
import { readFormLibrary } from '../../foundation/records/caseFiles';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import { listRecords, scanRecords } from '../../foundation/records/read';
import { systemActor } from '../../foundation/records/writer';
import type { Services } from '../../foundation/services';
import { giveWay } from '../../foundation/giveWay';
import { readBundles, type Bundle } from './bundles';
import { addTo, carryOut, type Plan } from './erase';
import { attachmentErased, erasedWhole, identitiesIn, namesAGroup, subjectOf, wordingOf } from './fields';
import { isEcho } from './find';

/** Reports wait for the lock no longer than this many take. */
const INCIDENTS_PER_COMMIT = 20;
const ROWS_AT_ONCE = 2000;
const ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi;

/** They hold names that the product does not know as such, or did before they were emptied. */
const HOLD_NAMES = ['standardFields.witnesses', 'keptColumns', 'personName'];

/** An imported incident may lack the day on which it was closed. Nobody closes a voided one. */
const closedAtOf = ({ status, closedAt, occurredAt, updatedAt }: Incident) =>
  status === 'closed' ? (closedAt ?? occurredAt) : updatedAt;
const isExpired = (incident: Incident, before: string) =>
  (incident.status === 'closed' || !!incident.voidReason) && closedAtOf(incident) < before;

function yearsBefore(now: number, years: number): string {
  const date = new Date(now);
  date.setUTCFullYear(date.getUTCFullYear() - years);
  return date.toISOString();
}

async function findExpired(db: Db, orgId: string, before: string) {
  const closedAt = new Map<string, string>();
  for await (const { records } of scanRecords(db, orgId, 'incident'))
    for (const one of records) if (isExpired(one, before)) closedAt.set(one.id, closedAtOf(one));
  return [...closedAt].sort((a, b) => compareCodes(b[1], a[1])).map(([id, at]) => ({ id, closedAt: at }));
}

/** By incident, the observations that were raised to it. They hold the same words, and its poster contact. */
type Sources = ReadonlyMap<string, string[]>;

async function findSources(db: Db, orgId: string): Promise<Sources> {
  const sources = new Map<string, string[]>();
  for await (const { records } of scanRecords(db, orgId, 'observation'))
    for (const { id, raisedIncidentId: incidentId } of records)
      if (incidentId) sources.set(incidentId, [...(sources.get(incidentId) ?? []), id]);
  return sources;
}

/** An observation that still has work to do keeps its own people until that is done. */
const hasWork = ({ parts }: Bundle) =>
  parts.some(({ entity, record }) => entity === 'action' && isOpenAction(record as unknown as Action));

function withSources(incident: Bundle, sources: readonly Bundle[]): Bundle {
  const whole = [incident, ...sources];
  return {
    root: incident.root,
    parts: whole.flatMap(({ parts }) => parts),
    writers: new Set(whole.flatMap(({ writers }) => [...writers])),
  };
}

function addTexts(plan: Plan, library: FormLibrary, bundle: Bundle, terms: string[], bystanders?: string[]) {
  const whole = new Mentions(terms, { bystanders });
  const inPart = new Mentions(terms, { bystanders, inPart: true });
  for (const part of bundle.parts) {
    const identities = identitiesIn(library, part.entity, part.record);
    for (const [field, values] of part.values) {
      const wording = wordingOf(library, part.entity, field);
      if (!wording || plan.get(part)?.has(field) || isEcho(bundle, part, field)) continue;
      // Those go whole, when their turn comes.
      if (identities.some((identity) => identity.field === field)) continue;
      // Nobody looks on, and the firm Jansen Bouw is not Piet Jansen.
      const mentions = namesAGroup(library, part.entity, field) ? whole : inPart;
      const texts = values.flatMap((value) => wording.textsIn(value));
      const isLeft = (value: unknown) => value != null && !isDeepStrictEqual(value, erasedWhole(value));
      if (HOLD_NAMES.includes(field) && values.some(isLeft)) addTo(plan, part, [field, erasedWhole]);
      else if (texts.some((text) => mentions.excerptOf(text)))
        addTo(plan, part, [field, wording.masking(mentions)]);
    }
  }
  return plan;
}

/** What one incident loses. Each member gives way to a stand-in, so that two signatures remain two. */
function planFor(library: FormLibrary, members: readonly Member[], bundle: Bundle) {
  const { root, parts, writers } = bundle;
  const plan: Plan = new Map();
  const named = new Set(JSON.stringify(parts.map(({ values }) => [...values.values()])).match(ID));
  const involved = members.filter(({ uid }) => writers.has(uid) || named.has(uid));
  const standIns = new Map(
    involved.map(({ uid }, index) => [uid, derivedId('stand-in', root.record.id, index)]),
  );
  const people: Capacity[] = involved.map(() => 'member');
  const bystanders = involved.flatMap(({ name, email = '' }) => [name, email]);
  const terms: string[] = [];
  let files = 0;

  for (const part of parts) {
    for (const { capacity, field, name, details } of identitiesIn(library, part.entity, part.record)) {
      people.push(capacity);
      const earlier = (part.values.get(field) ?? []).filter((value) => typeof value === 'string');
      terms.push(name, ...details, ...earlier.filter((value) => !standIns.has(value)));
      addTo(plan, part, [field, erasedWhole]);
    }
    if (part.entity === 'statement' && part.record.attachmentPath) {
      files++;
      addTo(plan, part, ...attachmentErased);
    }
  }

  if (standIns.size > 0) for (const part of parts) addTo(plan, part);
  addTexts(plan, library, bundle, terms, bystanders);
  if ((root.record.sharedWith as string[]).length > 0) addTo(plan, root, ['sharedWith', () => []]);
  return { plan, standIns, people, files, terms };
}

async function plansFor(db: Db, orgId: string, ids: readonly string[], before: string, sources: Sources) {
  const [library, members] = [await readFormLibrary(db, orgId), await listRecords(db, orgId, 'member')];
  const bundles = await readBundles(
    db,
    orgId,
    ids.flatMap((id) => [id, ...(sources.get(id) ?? [])]),
  );
  return bundles
    .filter(({ root }) => root.entity === 'incident' && isExpired(root.record as unknown as Incident, before))
    .map((incident) => {
      const raised = bundles.filter(({ root }) => root.record.raisedIncidentId === incident.root.record.id);
      const bundle = withSources(
        incident,
        raised.filter((one) => !hasWork(one)),
      );
      const { terms, ...planned } = planFor(library, members, bundle);
      // By the time that their work is done, nothing knows these names any more.
      const waiting = raised
        .filter(hasWork)
        .map((one) => ({ bundle: one, plan: addTexts(new Map(), library, one, terms) }));
      return { bundle, waiting, ...planned };
    })
    .filter(({ plan }) => plan.size > 0);
}

/** What a sweep would do now. It changes nothing. */
export async function previewRetention({ db, clock }: Services, orgId: string, years: number) {
  const closedBefore = yearsBefore(clock.earliest(), years);
  const preview: RetentionPreview = { closedBefore, incidents: 0, people: {}, files: 0, latest: [] };
  const sources = await findSources(db, orgId);
  for (const expired of chunks(await findExpired(db, orgId, closedBefore), 100)) {
    const ids = expired.map(({ id }) => id);
    const plans = await plansFor(db, orgId, ids, closedBefore, sources);
    for (const { id, closedAt } of expired) {
      const planned = plans.find(({ bundle }) => bundle.root.record.id === id);
      if (!planned) continue;
      preview.incidents++;
      preview.files += planned.files;
      for (const capacity of planned.people) preview.people[capacity] = (preview.people[capacity] ?? 0) + 1;
      if (preview.latest.length < privacyLimits.listed)
        preview.latest.push({ id, subject: subjectOf(planned.bundle.root.record), closedAt });
    }
    await giveWay();
  }
  return preview;
}

export const readRetention = (db: Db, orgId: string) =>
  db.selectFrom('retention').selectAll().where('org_id', '=', orgId).executeTakeFirst();

async function expire(write: OrgWrite, ids: readonly string[], before: string, sources: Sources) {
  const { db, orgId } = write;
  for (const { bundle, plan, standIns, waiting } of await plansFor(db, orgId, ids, before, sources)) {
    await carryOut(write, systemActor(orgId), bundle, plan, standIns);
    for (const one of waiting)
      if (one.plan.size > 0) await carryOut(write, systemActor(orgId), one.bundle, one.plan);
    const paths = bundle.parts.flatMap(({ entity, record }) => filesOf(entity, record));
    for (const fileIds of chunks(paths.map(mediaIdOf)))
      await db
        .updateTable('media_claims')
        .set({ listed_by: null })
        .where('id', 'in', fileIds)
        .where('org_id', '=', orgId)
        .execute();
  }
  await db
    .deleteFrom('share_links')
    .where('org_id', '=', orgId)
    .where('incident_id', 'in', ids)
    .where('expires_at', '<=', write.context.clock.earliest())
    .execute();
}

/** The incidents of which anything was written after this version. */
async function changedSince(db: Db, orgId: string, version: number): Promise<Set<string>> {
  const ids = new Set<string>();
  for (const entity of entities) {
    for (let after = version; ; await giveWay()) {
      const rows = await db
        .selectFrom('records')
        .select(['id', 'parent_id', 'seq'])
        .where('entity', '=', entity)
        .where('org_id', '=', orgId)
        .where('seq', '>', after)
        .orderBy('seq')
        .limit(ROWS_AT_ONCE)
        .execute();
      for (const { id, parent_id } of rows) ids.add(parent_id ?? id);
      if (rows.length < ROWS_AT_ONCE) break;
      after = rows.at(-1)!.seq;
    }
  }
  return ids;
}

async function sweep({ db, clock, writer }: Services, orgId: string) {
  const retention = await readRetention(db, orgId);
  if (!retention) return;
  const { years, swept_before, swept_seq } = retention;
  // By the earliest that the time can be: a clock that jumps ahead must erase nothing.
  const before = yearsBefore(clock.earliest(), years);
  const { seq } = await db
    .selectFrom('organisations')
    .select('seq')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  // Before the first sweep all are due anyway.
  const changedIds = swept_before ? await changedSince(db, orgId, swept_seq) : new Set();
  const sources = await findSources(db, orgId);
  const hasChanged = (id: string) => [id, ...(sources.get(id) ?? [])].some((one) => changedIds.has(one));
  const due = (await findExpired(db, orgId, before))
    .filter(({ id, closedAt }) => closedAt >= swept_before || hasChanged(id))
    .map(({ id }) => id);

  for (const ids of chunks(due, INCIDENTS_PER_COMMIT)) {
    const goesOn = await writer.transact(orgId, async (write) => {
      // An admin who sees a mistake can still stop it.
      if ((await readRetention(write.db, orgId))?.years !== years) return false;
      await expire(write, ids, before, sources);
      return true;
    });
    if (!goesOn) return;
    await giveWay();
  }
  await db
    .updateTable('retention')
    .set({ swept_before: before, swept_seq: seq })
    .where('org_id', '=', orgId)
    .where('years', '=', years)
    .execute();
}

export const retentionJob: JobKind<{ orgId: string }> = {
  name: 'retention',
  retryAfterSeconds: [60, 600],
  concurrency: 1,
  run: (services, { orgId }) => sweep(services, orgId),
};

export const dailyRetention: PeriodicTask = {
  name: 'start retention',
  everySeconds: 24 * 3600,
  async run({ db, jobs }) {
    for (const { org_id: orgId } of await db.selectFrom('retention').select('org_id').execute())
      await enqueue(db, retentionJob, { orgId }, { id: `retention ${orgId}`, orgId });
    jobs.wake();
  },
};

export async function setRetention(write: OrgWrite, years: number | null) {
  const { db, orgId } = write;
  await db.deleteFrom('retention').where('org_id', '=', orgId).execute();
  if (years === null) return;
  await db.insertInto('retention').values({ org_id: orgId, years, swept_before: '', swept_seq: 0 }).execute();
  write.enqueue(retentionJob, { orgId });
}
