import { dequal } from 'dequal';
import { Refusal, problem, type Problem } from '../problems';
import type { BaseRecord } from '../records/base';
import { kindOf } from '../kinds/kinds';
import type { AnyRecord, Entity } from '../records/entities';
import { parseOrRefuse } from '../records/values';
import type { Edit } from '../sync/protocol';

/** What an editor holds. `undefined` is an emptied field. */
export type InputValues = Record<string, unknown>;

/** Every field's problem at once: the write path stops at the first, which would cost a tap per mistake. */
export function fieldProblems(entity: Entity, values: InputValues): Problem[] {
  const kind = kindOf(entity);
  return Object.entries(kind.fields).flatMap(([field, schema]) => {
    const value = values[field];
    if (value === undefined) return kind.required?.includes(field) ? problem('required', { field }) : [];
    try {
      if (schema) parseOrRefuse(schema, value, field);
      return [];
    } catch (error) {
      if (error instanceof Refusal) return error.problem;
      throw error;
    }
  });
}

/**
 * The edit that takes a record from how the editor found it to what was entered. It names nothing else,
 * and lists go as additions and removals, so that what others changed meanwhile survives.
 */
function editFrom(entity: Entity, recordId: string, found: Partial<BaseRecord>, entered: InputValues): Edit {
  const edit: Edit = { entity, recordId };
  for (const [field, value] of Object.entries(entered)) {
    const old = (found as AnyRecord)[field];
    if (kindOf(entity).lists?.[field]) {
      const [before, after] = [(old ?? []) as string[], (value ?? []) as string[]];
      edit.add = { ...edit.add, [field]: after.filter((item) => !before.includes(item)) };
      edit.remove = { ...edit.remove, [field]: before.filter((item) => !after.includes(item)) };
    } else if (value !== old) {
      edit.fields = { ...edit.fields, [field]: value ?? null };
    }
  }
  return edit;
}

/** What was entered in the editor of a record and is not saved yet. It is stored as JSON. */
export interface RecordInput<Values> {
  id: string;
  /** The version that the editor opened on. Input that release 0.1.0 kept has none. */
  base?: number;
  /** What a new record has before anything is entered. */
  start: Values;
  /** Each entered field as it was when the user first touched it. */
  found: Values;
  entered: Values;
  /** JSON has no `undefined`, which is how an editor empties a field. */
  emptied: string[];
}

export const enteredIn = <Values>({ entered, emptied }: RecordInput<Values>): Values => ({
  ...entered,
  ...Object.fromEntries(emptied.map((field) => [field])),
});

export function withEntered<Values extends object>(
  input: RecordInput<Values>,
  record: Values | undefined,
  changed: Values,
): RecordInput<Values> {
  const before = enteredIn(input);
  const untouched = Object.entries(record ?? {}).filter(([field]) => field in changed && !(field in before));
  const entered = { ...before, ...changed };
  return {
    ...input,
    found: { ...input.found, ...Object.fromEntries(untouched) },
    entered,
    emptied: Object.entries(entered).flatMap(([field, value]) => (value === undefined ? field : [])),
  };
}

/** Without a version to go by, a field that no longer is as it was found shows that someone came between. */
function baseOf(input: RecordInput<InputValues>, record: AnyRecord): number {
  // A restore from backup can leave a record at a lower version.
  if (input.base !== undefined) return Math.min(input.base, record.version);
  const isAsFound = Object.keys(enteredIn(input)).every((field) => dequal(input.found[field], record[field]));
  return isAsFound ? record.version : 0;
}

/** The edit that saves the input. Whatever others changed since it opened is a conflict, and so is noted. */
export function editOfInput(
  entity: Entity,
  record: BaseRecord | undefined,
  input: RecordInput<InputValues>,
): Edit {
  const entered = enteredIn(input);
  if (record)
    return { ...editFrom(entity, input.id, input.found, entered), base: baseOf(input, record as AnyRecord) };
  return editFrom(entity, input.id, {}, { ...input.start, ...entered });
}
