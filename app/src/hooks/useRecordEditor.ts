import type { Entity, RecordOf } from '@incident/core/records/entities';
import { fieldProblems } from '@incident/core/changes/inputEdits';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { confirm } from '../components/kit/confirm';
import { useProblemText } from '../i18n/useProblemText';
import { useText } from '../i18n/useText';
import { save } from '../store/records';
import { useUnsavedIn } from '../store/typing';
import { useAfterTyping } from './useAfterTyping';
import { useAttempt } from './useAttempt';
import { useRecordInput } from './useRecordInput';

/** Asks before the screen closes on unsaved input. Call the result once there is nothing left to lose. */
function useLeaveQuestion(unsaved: boolean, onLeave: () => void): () => void {
  const t = useText('editor');
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const question = { title: t('leave'), confirmLabel: t('discard'), cancelLabel: t('stay'), danger: true };
    if (!released.current && !(await confirm(question))) return;
    onLeave();
    navigation.dispatch(data.action);
  });
  return () => (released.current = true);
}

/** An editor for one record. Without `record` it makes a new one, starting from `initial`. */
export function useRecordEditor<E extends Entity>(
  entity: E,
  record: RecordOf[E] | undefined,
  initial: Partial<RecordOf[E]>,
  /** A last look at valid values. It gives further fields to save, or nothing to stay in the editor. */
  beforeSave: (values: Partial<RecordOf[E]>) => Promise<object | undefined> = async () => ({}),
) {
  type Values = Partial<RecordOf[E]>;
  const t = useText('editor');
  const describe = useProblemText();
  const attempt = useAttempt();
  const { id, values, set, ...kept } = useRecordInput(entity, record, initial);
  const [submitted, setSubmitted] = useState(false);
  const isLeft = useUnsavedIn(kept.name).length > 0;
  const release = useLeaveQuestion(kept.isUnsaved, kept.end);

  const problems = submitted ? fieldProblems(entity, values) : [];

  async function store(onSaved: (id: string) => void) {
    setSubmitted(true);
    if (fieldProblems(entity, values).length) return;
    const [edit, further] = [kept.edit(), await beforeSave(values)];
    if (!further || !(await attempt.run(() => save({ ...edit, fields: { ...edit.fields, ...further } }))))
      return;
    kept.end();
    release();
    onSaved(id);
  }

  const submit = useAfterTyping(kept.name, store, () => setSubmitted(true));

  return {
    values,
    /** The `name` for a date or number field. */
    nameOf: (field: keyof Values & string) => `${kept.name}/${field}`,
    /** The input, and the name that it is kept under. */
    kept: { name: kept.name, input: kept.input },
    set,
    submit,
    isRestored: kept.isRestored,
    startOver: kept.startOver,
    busy: attempt.busy,
    /** Belongs beside the save button, where it is seen even if the field has scrolled away. */
    error: problems.length || (submitted && isLeft) ? t('checkFields') : attempt.error,
    errorFor(field: keyof Values & string) {
      const problem = problems.find((candidate) => candidate.field === field);
      return problem && describe(problem);
    },
  };
}
