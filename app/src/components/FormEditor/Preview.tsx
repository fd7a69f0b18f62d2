import { isAnswered, labelIn, optionsOf } from '@incident/core/forms/definition';
import type { Question } from '@incident/core/records/question';
import type { FormDraft } from '@incident/core/forms/draft';
import { circumstancesOf, PreviewAnswers } from '@incident/core/forms/preview';
import type { Answer, Answers } from '@incident/core/records/base';
import { memo, useState } from 'react';
import { useToday } from '../../hooks/useDates';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useOrganisation } from '../../store/records';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Chip } from '../kit/Chip';
import { Row } from '../kit/Row';
import { SelectField } from '../kit/SelectField';
import { Stack } from '../kit/Stack';
import { Questions } from '../StandardForm/Questions';

function withAnswer(given: Answers, key: string, value: Answer | null): Answers {
  const { [key]: _replaced, ...others } = given;
  return value !== null && isAnswered(value) ? { ...others, [key]: value } : others;
}

/** The draft in the fields of the Standard tab, so that conditions can be tried before publishing. */
export const Preview = memo(function Preview({ draft }: { draft: FormDraft }) {
  const t = useText('formEditor');
  const language = useLanguage();
  const [given, setGiven] = useState<Answers>({});
  const [circumstances, setCircumstances] = useState<Answers>({ full: 'yes' });
  const answers = new PreviewAnswers(draft, useOrganisation(), given, circumstances, useToday());
  const shown = draft.sections.filter((section) => answers.asked(section).length > 0);
  const tested = circumstancesOf(draft);

  function control(question: Question) {
    const { key } = question;
    const label = labelIn(question.label, language);
    const set = (value: string | null) => setCircumstances(withAnswer(circumstances, key, value));
    if (optionsOf(question)[0]?.code === 'yes') {
      const isSo = answers.is(key, 'yes');
      return (
        <Chip
          key={key}
          role="checkbox"
          label={label}
          selected={isSo}
          onPress={() => set(isSo ? 'no' : 'yes')}
        />
      );
    }
    return (
      <SelectField
        key={key}
        chip
        label={label}
        placeholder={label}
        options={optionsOf(question).map((option) => ({
          value: option.code,
          label: labelIn(option.label, language),
        }))}
        value={answers.text(key)}
        onChange={set}
        onClear={() => set(null)}
      />
    );
  }

  return (
    <Stack testID="form-preview">
      <AppText variant="caption">{t(shown.length || tested.length ? 'previewHint' : 'previewEmpty')}</AppText>
      {tested.length > 0 && <Row wrap>{tested.map(control)}</Row>}
      {shown.map((section) => (
        <Card key={section.key} gap="lg" title={labelIn(section.title, language) || t('newSection')}>
          <Questions
            partId={section.key}
            answers={answers}
            section={section}
            columns={false}
            onAnswer={async (key, value) => setGiven((before) => withAnswer(before, key, value))}
          />
        </Card>
      ))}
    </Stack>
  );
});
