import { Refusal, problem, type Problem } from '../problems';
import type { BaseRecord } from '../records/kind';
import { kindOf, type AnyRecord, type Entity } from '../records/kinds';
import { parseOrRefuse } from '../records/values';
import type { Edit } from './protocol';

/** What a form holds. `undefined` is an emptied field. */
export type FormValues = Record<string, unknown>;

/** Every field's problem at once: the write path stops at the first, which would cost a tap per mistake. */
export function fieldProblems(entity: Entity, values: FormValues): Problem[] {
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
 * The edit that takes a record from how the form found it to what was entered. It names nothing else,
 * and lists go as additions and removals, so that what others changed meanwhile survives.
 */
export function editFrom(
  entity: Entity,
  recordId: string,
  found: Partial<BaseRecord>,
  entered: FormValues,
): Edit {
  const edit: Edit = { entity, recordId };
  for (const [field, value] of Object.entries(entered)) {
    const old = (found as AnyRecord)[field];
    if (kindOf(entity).lists?.[field]) {
      const [before, after] = [(old ?? []) as string[], value as string[]];
      edit.add = { ...edit.add, [field]: after.filter((item) => !before.includes(item)) };
      edit.remove = { ...edit.remove, [field]: before.filter((item) => !after.includes(item)) };
    } else if (value !== old) {
      edit.fields = { ...edit.fields, [field]: value ?? null };
    }
  }
  return edit;
}
