import { fieldProblems } from '@incident/core/changes/inputEdits';
import type { Problem } from '@incident/core/problems';
import type { Entity, RecordOf } from '@incident/core/records/entities';
import { useState } from 'react';
import { useAfterTyping } from '../../hooks/useAfterTyping';
import { useAttempt } from '../../hooks/useAttempt';
import { useRecordInput } from '../../hooks/useRecordInput';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { save } from '../../store/records';

type Options<Values> = {
  /** What a new record starts with. */
  initial: Values;
  /** For a new record whose id follows from its incident. */
  id?: string;
  /** Tells apart the inputs of several new records of one incident. */
  subject?: string;
  /** What the sheet asks beyond the record's own rules. */
  check?: (values: Values) => (Problem | false | undefined)[];
  onClose: () => void;
};

/** The input of one record in a sheet. Spread `sheet` over an `EditorSheet`. */
export function useSheetEditor<E extends Entity>(
  entity: E,
  record: RecordOf[E] | undefined,
  { initial, id, subject, check, onClose }: Options<Partial<RecordOf[E]>>,
) {
  const t = useText('editor');
  const describe = useProblemText();
  const attempt = useAttempt();
  const input = useRecordInput(entity, record, initial, subject);
  const [submitted, setSubmitted] = useState(false);
  const { values } = input;
  const problems = [...fieldProblems(entity, values), ...(check?.(values) ?? []).flatMap((one) => one || [])];

  function close(): void {
    input.end();
    onClose();
  }

  async function store(): Promise<void> {
    setSubmitted(true);
    if (problems.length) return;
    if (await attempt.run(() => save({ ...input.edit(), ...(id && { recordId: id }) }))) close();
  }
  const onSave = useAfterTyping(input.name, store, () => setSubmitted(true));

  function errorFor(field: keyof RecordOf[E] & string) {
    const problem = submitted && problems.find((one) => one.field === field);
    return problem ? describe(problem) : undefined;
  }

  return {
    ...input,
    errorFor,
    /** The props of the `TextField` for a field. */
    textOf: (field: keyof RecordOf[E] & string) => ({
      value: String(values[field] ?? ''),
      error: errorFor(field),
      onChangeText: (text: string) => input.set({ [field]: text } as Partial<RecordOf[E]>),
    }),
    /** The props of the date or time field for a field. */
    pickedOf: (field: keyof RecordOf[E] & string) => ({
      name: `${input.name}/${field}`,
      value: values[field] as string | undefined,
      error: errorFor(field),
      onChange: (value: string | undefined) => input.set({ [field]: value } as Partial<RecordOf[E]>),
    }),
    sheet: {
      edited: input.isUnsaved,
      busy: attempt.busy,
      error: submitted && problems.length ? t('checkFields') : attempt.error,
      onSave,
      onClose: close,
    },
  };
}
