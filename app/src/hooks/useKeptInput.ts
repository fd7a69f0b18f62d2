import type { Entity, RecordOf } from '@incident/core/records/kinds';
import { useEffect, useRef, useState } from 'react';
import { currentRecords } from '../store/records';
import { readInput, writeInput, type Input } from '../store/recordForms';
import { newId } from '../device/ids';

/**
 * A form's unsaved input, stored on the device as it changes, so that a reload or a kill loses nothing.
 * `start` is what a new record has before anything is entered; it is stored too, so a continued
 * observation keeps the position where it was begun.
 */
export function useKeptInput<E extends Entity>(
  entity: E,
  recordId: string | undefined,
  start: Partial<RecordOf[E]>,
) {
  type Held = Input<Partial<RecordOf[E]>>;
  const blank = (): Held => ({ id: recordId ?? newId(), found: {}, entered: {} });
  const [input, setInput] = useState(blank);
  const ended = useRef(false);
  const parentId = 'incidentId' in start ? String(start.incidentId) : undefined;
  const subject = recordId ?? parentId;
  const isUnsaved = Object.keys(input.entered).length > 0;
  const base = input.start ?? start;

  useEffect(() => {
    void readInput<Partial<RecordOf[E]>>(entity, subject).then((kept) => {
      // A kill between saving and clearing up leaves the input of a record that exists.
      if (!kept || (!recordId && currentRecords().get(entity, kept.id))) return;
      setInput((held) => (Object.keys(held.entered).length ? held : kept));
    });
  }, [entity, subject, recordId]);

  const baseAsText = JSON.stringify(base);
  useEffect(() => {
    if (isUnsaved && !ended.current) writeInput(entity, subject, { ...input, start: JSON.parse(baseAsText) });
  }, [entity, subject, input, isUnsaved, baseAsText]);

  return {
    ...input,
    base,
    isUnsaved,
    isRestored: input.start !== undefined,
    setInput,
    /** For input that is saved or discarded. */
    end() {
      ended.current = true;
      writeInput(entity, subject, undefined);
    },
    startOver() {
      setInput(blank());
      writeInput(entity, subject, undefined);
    },
  };
}
