import { canSee } from '../access/policy';
import { canSeeField } from '../access/sensitivity';
import { correctClock, instantAt } from '../kinds/clock';
import type { WriteContext, Proposal } from '../kinds/kind';
import { isEntity, kindOf, childEntitiesOf, parentKeyOf, parentOf } from '../kinds/kinds';
import { Refusal, problem, type Problem } from '../problems';
import type { BaseRecord } from '../records/base';
import type { Entity, AnyRecord } from '../records/entities';
import type { Incident } from '../records/incident';
import type { Overwritten, KeepsLostValues } from '../records/lostValues';
import { allowIf, can, type Subject } from '../rules/permissions';
import type { Change } from '../sync/protocol';
import { isNoteOnOwnAction, withoutHiddenValue } from './conflictNotes';
import { settleConflicts } from './conflicts';
import { readEdit, changedFields, blankRecord, withEdits, type FieldEdits } from './fields';
import { passOverLostValues, keepLostValues } from './lostValues';
import { judgeStep, isEarlyReopening, type Verdict } from './steps';
import type { Write } from './write';

interface Effect {
  writes: Write[];
  overwritten: Overwritten[];
  /** Why the status step was left out of a change that held more. */
  dropped?: Problem;
}

export type Outcome = ({ applied: true; at: string } & Effect) | { applied: false; error: Problem };

/**
 * The one way to change a record. The device runs it to show the result at once, the server to decide.
 * It stores nothing itself: the caller stores all of `writes`, or none.
 */
export function applyChange(change: Change, context: WriteContext): Outcome {
  try {
    if (!isEntity(change.entity)) throw new Refusal('invalid', { field: 'entity' });
    const at = correctClock(change.at, context.authority);
    if (change.op === 'delete')
      return { applied: true, at, writes: remove(change, context, at), overwritten: [] };
    return { applied: true, at, ...put(change, context, at) };
  } catch (error) {
    if (error instanceof Refusal) return { applied: false, error: error.problem };
    throw error;
  }
}

function writeOf(
  entity: Entity,
  id: string,
  before?: BaseRecord,
  after?: BaseRecord,
  fields: readonly string[] = [],
) {
  return { entity, id, before, after, fields } as Write;
}

function incidentOf(entity: Entity, record: AnyRecord, { records }: WriteContext): Incident | undefined {
  const [parent, id = ''] = parentKeyOf(entity, record) ?? [];
  return parent === 'incident' ? records.get(parent, id) : undefined;
}

const storer =
  ({ authority }: WriteContext, at: string) =>
  (entity: Entity, old: AnyRecord | undefined, record: AnyRecord, created: readonly string[] = []) => {
    const fields = old ? changedFields(kindOf(entity), old, record) : created;
    if (old && !fields.length) return [];
    // On the server's clock, so that a client that asks "what changed since?" misses nothing.
    if ('updatedAt' in record) record.updatedAt = authority ? instantAt(authority.now) : at;
    return [writeOf(entity, record.id, old, record, fields)];
  };

const alsoWriter =
  (writes: Write[], context: WriteContext, at: string) => (entity: Entity, record: BaseRecord) => {
    const old = context.records.get(entity, record.id) as AnyRecord | undefined;
    writes.push(...storer(context, at)(entity, old, record as AnyRecord));
  };

/** A record that the actor may not see is refused as if it did not exist. */
function findVisible({ entity, recordId }: Change, context: WriteContext): AnyRecord | undefined {
  const record = context.records.get(entity, recordId) as AnyRecord | undefined;
  if (!record || context.actor.via === 'system') return record;
  if (!canSee(context.actor, entity, record, parentOf(entity, record, context.records)))
    throw new Refusal('not_found');
  return record;
}

function remove(change: Change, context: WriteContext, at: string): Write[] {
  const { entity, recordId } = change;
  const record = findVisible(change, context);
  if (!record) {
    if (context.authority?.isDeleted(entity, recordId)) return [];
    throw new Refusal('not_found');
  }
  const kind = kindOf(entity);
  if (!kind.permitDelete) throw new Refusal('forbidden');
  kind.permitDelete(record, context, incidentOf(entity, record, context));
  const kept = kind.insteadOfDelete?.(record, context.actor);
  if (kept) return storer(context, at)(entity, record, kept);
  const children = childEntitiesOf(entity).flatMap((child) =>
    context.records
      .children(child, recordId)
      .filter((found) => parentKeyOf(child, found)?.[0] === entity)
      .map((found) => writeOf(child, found.id, found)),
  );
  const writes = [writeOf(entity, recordId, record), ...children];
  kind.beforeDelete?.(record, { ...context, at, alsoWrite: alsoWriter(writes, context, at) });
  return writes;
}

function requireAccessToFields(
  entity: Entity,
  { values, add, remove }: FieldEdits,
  { actor }: WriteContext,
): void {
  const { sensitiveFields, trustedFields = {} } = kindOf(entity);
  if (!sensitiveFields) return;
  // The server passes on what a guest tells of themself, though they could not read it back.
  const mayWrite = (field: string) =>
    canSeeField(actor, entity, field) || (actor.via === 'poster' && field in trustedFields);
  for (const field of values.keys()) allowIf(mayWrite(field));
  for (const [field] of add.concat(remove)) allowIf(mayWrite(field));
}

function requireVerbsOfFields(entity: Entity, { actor, after, touched, records }: Proposal<AnyRecord>): void {
  for (const field of touched) {
    const verb = kindOf(entity).guardedFields?.[field];
    if (verb) allowIf(can(actor, verb, after as Subject, parentOf(entity, after, records) as Subject));
  }
}

function requireParent(entity: Entity, proposal: Proposal<AnyRecord>): void {
  const { actor, authority, records, before, after, touched } = proposal;
  const { parent } = kindOf(entity);
  if (!parent) return;
  const fields = parent.of.map((name) => `${name}Id`);
  const [field, second] = fields.filter((name) => touched.includes(name));
  if (before && field) throw new Refusal('fixed_field', { field });
  if (before) return;
  if (second) throw new Refusal('invalid', { field: second });
  const key = parentKeyOf(entity, after);
  if (!key && !parent.optional) throw new Refusal('required', { field: fields[0] });
  if (!key) return;
  if (authority?.isDeleted(...key)) throw new Refusal('deleted', { field });
  const found = records.get(...key);
  if (found && (actor.via === 'system' || canSee(actor, key[0], found, undefined))) return;
  if (!isNoteOnOwnAction(entity, after, proposal)) throw new Refusal('not_found', { field });
}

/** Takes a status step that is not to be taken out of `values`. */
function settleStep(
  change: Change,
  before: AnyRecord | undefined,
  values: FieldEdits['values'],
  at: string,
  context: WriteContext,
): Verdict | undefined {
  const { machine, defaults } = kindOf(change.entity);
  // An import states how things stand, and takes no steps.
  if (!machine || !before || !values.has('status') || context.actor.via === 'import') return undefined;
  const to = (values.get('status') ?? defaults?.status) as string;
  const verdict = judgeStep(machine, before, to, change, at, context);
  if (verdict === 'alreadyTrue' || verdict === 'outdated') values.delete('status');
  return verdict;
}

function put(change: Change, context: WriteContext, at: string): Effect {
  const { entity, recordId } = change;
  const { actor, records, authority } = context;
  const kind = kindOf(entity);
  const before = findVisible(change, context);
  if (!before && authority?.isDeleted(entity, recordId)) throw new Refusal('deleted');
  if (!before && (change.base || change.mustExist)) throw new Refusal('not_found');
  if (before && change.createOnly) return { writes: [], overwritten: [] };

  const edits = readEdit(kind, change, actor);
  requireAccessToFields(entity, edits, context);
  kind.prepare?.(edits.values, before, change, context);
  passOverLostValues(edits.values, change, context);
  const verdict = settleStep(change, before, edits.values, at, context);

  const writes: Write[] = [];
  const start =
    before ?? Object.assign(blankRecord(kind, recordId, actor.orgId), kind.create?.(context, at, recordId));
  const propose = (): Proposal<AnyRecord> => {
    const after = withEdits(kind, start, edits);
    return {
      actor,
      records,
      authority,
      change,
      at,
      before,
      after,
      touched: changedFields(kind, start, after),
      incident: incidentOf(entity, before ?? after, context),
      alsoWrite: alsoWriter(writes, context, at),
    };
  };

  let proposal = propose();
  requireParent(entity, proposal);
  requireVerbsOfFields(entity, proposal);
  if (!(change.isRepair && actor.via === 'system')) kind.permit(proposal);
  if (verdict === 'invalid') throw new Refusal('invalid_status', { field: 'status' });

  let overwritten: Overwritten[] = [];
  if (before && authority) {
    const editor = { deviceId: authority.deviceId, at, base: change.base };
    const given = edits.values.size;
    overwritten = settleConflicts(
      kind,
      before,
      authority.stampsOf(entity, recordId),
      edits.values,
      proposal.touched,
      editor,
    );
    if (edits.values.size < given) proposal = propose();
    if (kind.fields.lostValues) keepLostValues(proposal.after as KeepsLostValues, overwritten);
  }

  const missing = kind.required?.find((field) => proposal.after[field] === undefined);
  if (missing) throw new Refusal('required', { field: missing });
  kind.decide?.(proposal);
  writes.unshift(
    ...storer(context, at)(entity, before, withoutHiddenValue(entity, proposal.after), proposal.touched),
  );
  if (verdict && verdict !== 'outdated' && isEarlyReopening(kind.machine!, start, change, at, context)) {
    const as = (status: unknown) => ({ ...proposal.after, status });
    kind.permit({
      ...proposal,
      before: as(change.from),
      after: as(change.fields?.status),
      touched: ['status'],
    });
    if (writes[0]?.id !== recordId) writes.unshift(writeOf(entity, recordId, before, proposal.after));
    writes[0]!.reopens = true;
  }
  if (verdict !== 'outdated') return { writes, overwritten };
  const dropped = problem('step_outdated', { field: 'status' });
  if (!writes.length && !overwritten.length) throw new Refusal(dropped);
  return { writes, overwritten, dropped };
}
