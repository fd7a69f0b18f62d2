import { isNumeric } from '@incident/core/forms/definition';
import { asTyped, plainNumber, readTyped } from '@incident/core/forms/typedAnswer';
import type { Answer } from '@incident/core/records/base';
import { use, useState, type ReactNode } from 'react';
import type { KeyboardTypeOptions } from 'react-native';
import { useTypedValue, type Reading } from '../../hooks/useTypedValue';
import { useLanguage } from '../../i18n/language';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { Stack } from '../kit/Stack';
import { EarlierNames } from '../Names/EarlierNames';
import { TypedField } from '../shared/typing/TypedField';
import type { ControlProps } from './control';
import { GuideContext } from './guide';

function keypadFor({ type, min, format }: ControlProps['question']): KeyboardTypeOptions {
  if (format === 'un' || (type === 'int' && min !== undefined)) return 'number-pad';
  if (type === 'money' || (type === 'number' && min !== undefined)) return 'decimal-pad';
  if (format === 'cas' || type === 'number' || type === 'int') return 'numbers-and-punctuation';
  return 'default';
}

type Props = ControlProps & { trailing?: ReactNode };

/** Text and numbers. */
export function TypedAnswer({ question, value, name, save, label, hint, error, trailing }: Props) {
  const t = useText('standard');
  const language = useLanguage();
  const describe = useProblemText();
  const guide = use(GuideContext);
  const [offering, setOffering] = useState(false);

  function read(text: string): Reading<Answer | null> {
    const reading = readTyped(question, text);
    if (reading.kind === 'answer') return reading;
    if (reading.kind === 'problem') return { fault: describe(reading.problem) };
    const choices = reading.choices.map(({ typed, value }) => ({
      label: [plainNumber(typed, language), question.unit].filter(Boolean).join(' '),
      value,
    }));
    return { fault: t('whichNumber'), choices };
  }
  const typed = useTypedValue({
    name,
    shown: asTyped(question, value, language),
    read,
    onValue: save,
    isProse: !isNumeric(question) && !question.format,
  });

  async function submit(): Promise<void> {
    if (await typed.end()) guide?.advance();
  }

  function pick(earlier: string) {
    typed.type(earlier);
    setOffering(false);
    void typed.end();
  }

  return (
    <Stack gap="xs">
      <TypedField
        onFocus={() => setOffering(true)}
        {...{ typed, label, hint, error, trailing }}
        multiline={question.type === 'long'}
        suffix={question.type === 'money' ? '€' : question.unit}
        keyboardType={keypadFor(question)}
        {...(question.type !== 'long' && { enterKeyHint: 'next', onSubmitEditing: submit })}
      />
      {offering && <EarlierNames questionKey={question.key} typed={typed.text} onPick={pick} />}
    </Stack>
  );
}
