import type { Entity } from '@incident/core/records/kinds';
import { keep, readKept } from './kept';

/** What was entered in the form of an action, analysis or observation and is not saved yet. */
export interface Input<Values> {
  id: string;
  /** Each entered field as it was when the user first touched it. */
  found: Values;
  entered: Values;
  /** What the form began with. Only stored input has it. */
  start?: Values;
}

/** JSON has no `undefined`, which is how a form empties a field. */
type Stored<Values> = Input<Values> & { emptied: string[] };

/** `subject` is the record being edited, or the incident that a new one is for. */
const nameOf = (entity: Entity, subject = 'new') => `recordForm/${entity}/${subject}`;

// The form itself still holds the input, and saving it reports a store that is full.
const warn = (error: unknown) => void console.warn('Unsaved input is not kept', error);

/** A read waits for it, or Home would offer what was discarded a moment ago. */
let lastWrite: Promise<void> = Promise.resolve();

export async function readInput<Values>(
  entity: Entity,
  subject?: string,
): Promise<Input<Values> | undefined> {
  await lastWrite;
  const stored = await readKept<Stored<Values>>(nameOf(entity, subject)).catch(warn);
  if (!stored) return undefined;
  const { emptied, entered, ...input } = stored;
  return { ...input, entered: { ...entered, ...Object.fromEntries(emptied.map((field) => [field])) } };
}

export function writeInput(entity: Entity, subject: string | undefined, input: Input<object> | undefined) {
  const emptied = Object.entries(input?.entered ?? {}).flatMap(([field, value]) =>
    value === undefined ? field : [],
  );
  lastWrite = keep(nameOf(entity, subject), input && { ...input, emptied }).catch(warn);
}
