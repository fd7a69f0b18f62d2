import { isNumeric } from '@incident/core/forms/definition';
import { asTyped, plainNumber, readNumber, readTyped, type Reading } from '@incident/core/forms/typedAnswer';
import type { Answer } from '@incident/core/records/kind';
import { use, useRef, useState, type ReactNode } from 'react';
import type { KeyboardTypeOptions } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { standardText } from '../../i18n/standard';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { TextField } from '../TextField';
import type { ControlProps } from './control';
import { GuideContext } from './guide';
import { useSaveAfterPause } from './useSaveAfterPause';

function keypadFor({ type, min, format }: ControlProps['question']): KeyboardTypeOptions {
  if (format === 'un' || (type === 'int' && min !== undefined)) return 'number-pad';
  if (type === 'money' || (type === 'number' && min !== undefined)) return 'decimal-pad';
  if (format === 'cas' || type === 'number' || type === 'int') return 'numbers-and-punctuation';
  return 'default';
}

/** Text and numbers. What cannot be saved stays in the field, with the reason below it. */
export function TypedAnswer({
  question,
  value,
  stored,
  onAnswer,
  onUnsaved,
  error,
  ...field
}: ControlProps & { trailing?: ReactNode }) {
  const t = useText(standardText);
  const language = useLanguage();
  const describe = useProblemText();
  const [draft, setDraft] = useState<string>();
  const [doubt, setDoubt] = useState<Exclude<Reading, { kind: 'answer' }>>();
  const edit = useRef<{ before: Answer | undefined; hasSaved: boolean; isSaved: boolean }>(undefined);
  const saveAfterPause = useSaveAfterPause();
  const guide = use(GuideContext);
  const focused = useRef(false);

  /** The field goes back to showing the record, and so to showing other people's edits. */
  function finish(): void {
    if (focused.current || !edit.current?.isSaved) return;
    edit.current = undefined;
    setDraft(undefined);
  }

  async function give(reading: Reading): Promise<void> {
    const current = edit.current;
    if (!current) return;
    setDoubt(reading.kind === 'answer' ? undefined : reading);
    onUnsaved(reading.kind !== 'answer');
    if (reading.kind === 'answer') {
      current.hasSaved = true;
      current.isSaved = await onAnswer(reading.value);
      finish();
    } else if (isNumeric(question) && current.hasSaved) {
      // A pause after "1,2" saved 1.2. That is not what "1,2,3" means.
      await onAnswer(current.before ?? null);
    }
  }

  function show(text: string): void {
    edit.current = { before: stored, hasSaved: false, ...edit.current, isSaved: false };
    setDraft(text);
  }

  async function submit(): Promise<void> {
    saveAfterPause.cancel();
    if (draft !== undefined) await give(readTyped(question, draft));
    if (edit.current?.isSaved !== false) guide?.advance();
  }

  const doubtText = doubt && (doubt.kind === 'ambiguous' ? t('whichNumber') : describe(doubt.problem));
  return (
    <Stack gap="sm">
      <TextField
        {...field}
        error={doubtText ?? error}
        value={draft ?? asTyped(question, value, language)}
        multiline={question.type === 'long'}
        suffix={question.type === 'money' ? '€' : question.unit}
        keyboardType={keypadFor(question)}
        autoComplete="off"
        {...(question.type !== 'long' && { enterKeyHint: 'next', onSubmitEditing: submit })}
        onChangeText={(text) => {
          show(text);
          saveAfterPause(() => give(readTyped(question, text)));
        }}
        onFocus={() => (focused.current = true)}
        onBlur={() => {
          focused.current = false;
          saveAfterPause.flush();
          finish();
        }}
      />
      {doubt?.kind === 'ambiguous' && (
        <Row wrap role="group" aria-label={t('whichNumber')}>
          {doubt.numbers.map((number) => (
            <Chip
              key={number}
              label={[plainNumber(number, language), question.unit].filter(Boolean).join(' ')}
              onPress={() => {
                show(plainNumber(number, language));
                void give(readNumber(question, number));
              }}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}
