import { parentKeyOf } from '@incident/core/kinds/kinds';
import type { BaseRecord } from '@incident/core/records/base';
import type { Entity, RecordOf } from '@incident/core/records/entities';
import { editOfInput, enteredIn, withEntered, type RecordInput } from '@incident/core/changes/inputEdits';
import { useEffect, useEffectEvent, useState } from 'react';
import { newId } from '../device/ids';
import { useKept } from '../store/kept';
import { currentRecords } from '../store/records';
import { discardTyped, useHasTyped } from '../store/typing';

/** `subject` is the record being edited, or the incident or observation that a new one is for. */
export const recordInputName = (entity: Entity, subject = 'new') => `recordForm/${entity}/${subject}`;

/**
 * What is entered in the editor of one record and not saved yet. Without `record` it is for a new one, which starts
 * from `initial`. That is kept too, so a continued observation has the position where it was begun.
 */
export function useRecordInput<E extends Entity>(
  entity: E,
  record: RecordOf[E] | undefined,
  initial: Partial<RecordOf[E]>,
  subject = record?.id ?? parentKeyOf(entity, initial as BaseRecord)?.[1],
) {
  type Values = Partial<RecordOf[E]>;
  type Input = RecordInput<Values>;
  const name = recordInputName(entity, subject);
  const hasTyped = useHasTyped(name);
  const [kept, setKept] = useKept<Input>(name);
  const open = () => ({ id: record?.id ?? newId(), base: record?.version });
  const [opened, setOpened] = useState(open);
  const [isOwn, setIsOwn] = useState(false);
  // What an editor that is on its way out goes on showing.
  const [ended, setEnded] = useState<Input>();

  // A kill between saving and clearing up leaves the input of a record that exists.
  const isSpent = (input: Input) =>
    !record && input.id !== opened.id && !!currentRecords().get(entity, input.id);
  const unsaved = (input: Input | undefined) =>
    input && !isSpent(input) && (hasTyped || Object.keys(enteredIn(input)).length > 0) ? input : undefined;
  const blank: Input = { ...opened, found: {}, entered: {}, emptied: [], start: initial };
  const valuesOf = (input: Input): Values => ({ ...(record ?? input.start), ...enteredIn(input) });
  const input = ended ?? unsaved(kept) ?? blank;

  /** Takes the new values, or a function of the current ones for input that arrives in a burst. */
  function set(change: Values | ((current: Values) => Values)) {
    if (ended) return;
    setKept((current) => {
      const before = unsaved(current) ?? blank;
      if (before === blank) setIsOwn(true);
      return withEntered(before, record, typeof change === 'function' ? change(valuesOf(before)) : change);
    });
  }

  // Half a date is input too, so the version that the editor opened on is kept with it.
  const begin = useEffectEvent(() => set({}));
  useEffect(() => {
    if (hasTyped) begin();
  }, [hasTyped]);

  // A position may come in after the first keystroke.
  const start = JSON.stringify(initial);
  const follow = useEffectEvent((json: string) => {
    if (isOwn) setKept((current) => current && { ...current, start: JSON.parse(json) as Values });
  });
  useEffect(() => follow(start), [start]);

  return {
    id: input.id,
    /** The scope of the editor's typed fields. */
    name,
    input,
    hasTyped,
    values: valuesOf(input),
    isUnsaved: hasTyped || unsaved(kept) !== undefined,
    isRestored: !isOwn && input !== blank,
    edit: () => editOfInput(entity, record, input),
    set,
    /** For input that is saved or discarded. */
    end() {
      setEnded(input);
      setKept(undefined);
      discardTyped(name);
    },
    startOver() {
      setOpened(open());
      setKept(undefined);
      discardTyped(name);
    },
  };
}
