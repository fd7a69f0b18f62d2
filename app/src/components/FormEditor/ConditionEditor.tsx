import { CONDITION_SUBJECTS, formLimits } from '@incident/core/forms/customForm';
import { labelIn, optionsOf } from '@incident/core/forms/definition';
import type { Condition, Test } from '@incident/core/records/question';
import { conditionFrom, conditionParts, type FormDraft } from '@incident/core/forms/draft';
import { useState } from 'react';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Chip } from '../kit/Chip';
import { ChoiceChips } from '../kit/ChoiceChips';
import { Field } from '../kit/Field';
import { OptionSheet } from '../kit/OptionSheet';
import { RoundButton } from '../kit/RoundButton';
import { Row } from '../kit/Row';
import { Segments } from '../kit/Segments';
import { Stack } from '../kit/Stack';

type Props = {
  draft: FormDraft;
  /** The question that the condition belongs to. */
  ownKey?: string;
  when: Condition | undefined;
  onChange: (when: Condition | undefined) => void;
};

export function ConditionEditor({ draft, ownKey, when, onChange }: Props) {
  const t = useText('formEditor');
  const language = useLanguage();
  const [adding, setAdding] = useState(false);
  const { match, tests } = conditionParts(when);
  const subjects = [...draft.sections.flatMap(({ questions }) => questions), ...CONDITION_SUBJECTS];
  const nameOf = (key: string) => {
    const subject = subjects.find((found) => found.key === key);
    return (subject && labelIn(subject.label, language)) || t('newQuestion');
  };
  const optionsFor = (key: string) => subjects.filter((found) => found.key === key).flatMap(optionsOf);
  const replace = (test: Test, ...others: Test[]) =>
    onChange(
      conditionFrom(
        match,
        tests.flatMap((found) => (found === test ? others : found)),
      ),
    );

  function add(key: string): void {
    const isYesOrNo = optionsFor(key).some(({ code }) => code === 'yes');
    onChange(conditionFrom(match, [...tests, isYesOrNo ? { key, is: ['yes'] } : { key }]));
  }

  return (
    <Field label={t('showWhen')}>
      {tests.length === 0 && <AppText variant="caption">{t('always')}</AppText>}
      {tests.length > 1 && (
        <Segments
          label={t('showWhen')}
          options={(['all', 'any'] as const).map((value) => ({ value, label: t(value) }))}
          value={match}
          onChange={(picked) => onChange(conditionFrom(picked, tests))}
        />
      )}
      {tests.map((test, index) => (
        <Stack key={index} gap="none">
          <Row>
            <AppText color="heading" grow>
              {nameOf(test.key)}
            </AppText>
            <RoundButton
              variant="plain"
              icon="close"
              label={t('removeCondition', { number: index + 1 })}
              onPress={() => replace(test)}
            />
          </Row>
          <ChoiceChips
            many
            hideLabel
            label={`${t('answerIs')}: ${nameOf(test.key)}`}
            hint={test.is ? undefined : t('anyAnswer')}
            options={optionsFor(test.key)
              .filter(({ code, retired }) => !retired || test.is?.includes(code))
              .map(({ code, label }) => ({ value: code, label: labelIn(label, language) }))}
            value={test.is ?? []}
            onChange={(picked) => {
              const is = picked.filter((code) => optionsFor(test.key).some((option) => option.code === code));
              replace(test, { key: test.key, ...(is.length > 0 && { is }) });
            }}
          />
        </Stack>
      ))}
      {tests.length < formLimits.tests && (
        <Row>
          <Chip icon="add" label={t('addCondition')} onPress={() => setAdding(true)} />
        </Row>
      )}
      {adding && (
        <OptionSheet
          title={t('showWhen')}
          options={subjects
            .filter(({ key, retired }) => key !== ownKey && !retired)
            .map(({ key }) => ({ value: key, label: nameOf(key) }))}
          value={undefined}
          onChange={add}
          onClose={() => setAdding(false)}
        />
      )}
    </Field>
  );
}
