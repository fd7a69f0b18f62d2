import type { CaseSheet } from '@incident/core/forms/caseAnswers';
import { earlierAnswers } from '@incident/core/forms/describe';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Field } from '../kit/Field';
import { useWording } from './useWording';

export function EarlierAnswers({ sheet }: { sheet: CaseSheet }) {
  const t = useText('standard');
  const form = useText('forms');
  const answers = earlierAnswers(sheet, useWording());
  if (!answers.length) return null;
  return (
    <Card title={form('earlier')} testID="earlier-answers">
      <AppText variant="caption">{t('earlierHint')}</AppText>
      {answers.map(({ key, label, value }) => (
        <Field key={key} label={label}>
          <AppText selectable>{value}</AppText>
        </Field>
      ))}
    </Card>
  );
}
