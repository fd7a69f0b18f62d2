import { dequal } from 'dequal/lite';
import { z } from 'zod';
import type { Kind, ListRule } from '../kinds/kind';
import { Refusal } from '../problems';
import type { Answers } from '../records/base';
import type { AnyRecord } from '../records/entities';
import { rootOf } from '../records/fieldNames';
import { text, textLimits, parseOrRefuse } from '../records/values';
import type { Actor } from '../rules/permissions';
import { syncLimits, type Edit } from '../sync/protocol';

type AnyKind = Kind<AnyRecord>;

/** An edit with its values validated and cleaned. */
export interface FieldEdits {
  /** `null` clears. */
  values: Map<string, unknown>;
  add: [field: string, items: string[]][];
  remove: [field: string, items: string[]][];
}

/** A client that sends a whole record back loses nothing by it: what the server owns is passed over. */
const ownedFields = new Set(
  `id uid orgId version number reporterUid authorUid incidentNumber incidentTitle syncState
   createdAt updatedAt receivedAt closedAt completedAt urgentAt acknowledgedBy acknowledgedAt assignedBy
   resolvedBy resolvedAt effectAt signedAt declinedAt sawFile pendingClosure`.split(/\s+/),
);

const MAX_ANSWERS = 1000;
const answerKey = /^[A-Za-z][\w-]{0,79}$/;
const pickList: ListRule = { item: text(textLimits.name, 1), max: 200 };
const answer = z.union([z.number(), z.boolean(), z.array(pickList.item).max(pickList.max)]);
const answerText = text(textLimits.description);

function own<Value>(table: Partial<Record<string, Value>> | undefined, key: string): Value | undefined {
  return table && Object.hasOwn(table, key) ? table[key] : undefined;
}

export function valueAt(record: AnyRecord | undefined, field: string): unknown {
  const root = rootOf(field);
  const value = own(record, root);
  return root === field ? value : own(value as Answers | undefined, field.slice(root.length + 1));
}

function isAnswerField(kind: AnyKind, field: string): boolean {
  const root = rootOf(field);
  const key = field.slice(root.length + 1);
  return Boolean(kind.maps?.includes(root)) && answerKey.test(key) && !(key in Object.prototype);
}

function unknownField(field: string): Refusal {
  const name = field.slice(0, 100);
  return new Refusal('unknown_field', { field: name, params: { name } });
}

function listRuleOf(kind: AnyKind, field: string): ListRule {
  const rule = isAnswerField(kind, field) ? pickList : own(kind.lists, field);
  if (!rule) throw unknownField(field);
  return rule;
}

function requireRoom({ max, whenFull = 'too_many' }: ListRule, items: unknown[], field: string): void {
  if (items.length > max) throw new Refusal(whenFull, { field, params: { max } });
}

function readItems(kind: AnyKind, field: string, items: unknown): string[] {
  const rule = listRuleOf(kind, field);
  if (!Array.isArray(items)) throw new Refusal('invalid', { field });
  const distinct = [...new Set(items)];
  requireRoom(rule, distinct, field);
  return distinct.map((item) => parseOrRefuse(rule.item, item, field));
}

function readValue(
  kind: AnyKind,
  actor: Actor,
  field: string,
  value: unknown,
  values: Map<string, unknown>,
): void {
  const schema =
    own(kind.fields, field) ?? (actor.via === 'app' ? undefined : own(kind.trustedFields, field));
  let parsed: unknown = null;
  if (schema) {
    if (value !== null) parsed = parseOrRefuse(schema, value, field);
  } else if (ownedFields.has(field)) {
    return;
  } else if (kind.maps?.includes(field)) {
    if (typeof value !== 'object' || !value || Array.isArray(value)) throw new Refusal('invalid', { field });
    return readValues(kind, actor, value, values, `${field}.`);
  } else if (isAnswerField(kind, field)) {
    if (value !== null)
      parsed = parseOrRefuse<unknown>(typeof value === 'string' ? answerText : answer, value, field);
  } else {
    parsed = readItems(kind, field, value ?? []);
  }
  values.set(field, parsed === '' ? null : parsed);
}

function readValues(
  kind: AnyKind,
  actor: Actor,
  given: object,
  values: Map<string, unknown>,
  prefix = '',
): void {
  const entries = Object.entries(given);
  if (entries.length > syncLimits.fieldsPerChange) {
    throw new Refusal('too_many', { params: { max: syncLimits.fieldsPerChange } });
  }
  for (const [field, value] of entries)
    if (value !== undefined) readValue(kind, actor, prefix + field, value, values);
}

export function readEdit(kind: AnyKind, edit: Edit, actor: Actor): FieldEdits {
  const values = new Map<string, unknown>();
  readValues(kind, actor, edit.fields ?? {}, values);
  const readLists = (lists: Edit['add'] = {}): FieldEdits['add'] =>
    Object.entries(lists).map(([field, items]) => [field, readItems(kind, field, items)]);
  return { values, add: readLists(edit.add), remove: readLists(edit.remove) };
}

export function blankRecord(kind: AnyKind, id: string, orgId: string): AnyRecord {
  const record: AnyRecord = Object.assign({ id, orgId, version: 0 }, kind.defaults);
  for (const list in kind.lists) record[list] = [];
  for (const map of kind.maps ?? []) record[map] = {};
  return record;
}

/** A copy of the record with the edits made. The original, and its lists and maps, stay as they were. */
export function withEdits(
  kind: AnyKind,
  original: AnyRecord,
  { values, add, remove }: FieldEdits,
): AnyRecord {
  // Not a spread, which in Node 20 gives every copy that gains a key a hidden class of its own.
  const record = Object.assign({}, original);
  const set = (field: string, value: unknown) => {
    const root = rootOf(field);
    if (root === field) {
      const next = value ?? kind.defaults?.[field];
      if (next === undefined) delete record[field];
      else record[field] = next;
      return;
    }
    if (record[root] === original[root]) record[root] = { ...(original[root] as Answers) };
    const answers = record[root] as Record<string, unknown>;
    const key = field.slice(root.length + 1);
    if (value === null || (Array.isArray(value) && !value.length)) delete answers[key];
    else answers[key] = value;
  };
  const itemsAt = (field: string) => {
    const items = valueAt(record, field);
    return Array.isArray(items) ? (items as string[]) : [];
  };

  for (const [field, value] of values) set(field, value);
  for (const [field, items] of remove)
    set(
      field,
      itemsAt(field).filter((item) => !items.includes(item)),
    );
  for (const [field, items] of add) {
    const merged = [...new Set([...itemsAt(field), ...items])];
    requireRoom(listRuleOf(kind, field), merged, field);
    set(field, merged);
  }
  for (const map of kind.maps ?? []) {
    if (record[map] !== original[map] && Object.keys(record[map] as Answers).length > MAX_ANSWERS) {
      throw new Refusal('too_many', { field: map, params: { max: MAX_ANSWERS } });
    }
  }
  return record;
}

function differingKeys(before: Record<string, unknown>, after: Record<string, unknown>): string[] {
  const keys: string[] = [];
  for (const key in after) if (!dequal(before[key], after[key])) keys.push(key);
  for (const key in before) if (!(key in after)) keys.push(key);
  return keys;
}

/** The fields whose values differ, with each answer in a map as a field of its own. */
export function changedFields(kind: AnyKind, before: AnyRecord, after: AnyRecord): string[] {
  const fields: string[] = [];
  for (const field of differingKeys(before, after)) {
    if (kind.maps?.includes(field)) {
      const keys = differingKeys(before[field] as Answers, after[field] as Answers);
      fields.push(...keys.map((key) => `${field}.${key}`));
    } else if (field !== 'version' && field !== 'updatedAt') fields.push(field);
  }
  return fields;
}
