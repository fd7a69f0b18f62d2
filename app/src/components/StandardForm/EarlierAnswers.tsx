import type { CaseAnswers } from '@incident/core/forms/caseAnswers';
import { earlierAnswers } from '@incident/core/forms/describe';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Field } from '../kit/Field';
import { useWording } from './useWording';

export function EarlierAnswers({ answers }: { answers: CaseAnswers }) {
  const t = useText('standard');
  const form = useText('forms');
  const earlier = earlierAnswers(answers, useWording());
  if (!earlier.length) return null;
  return (
    <Card title={form('earlier')} testID="earlier-answers">
      <AppText variant="caption">{t('earlierHint')}</AppText>
      {earlier.map(({ key, label, value }) => (
        <Field key={key} label={label}>
          <AppText selectable>{value}</AppText>
        </Field>
      ))}
    </Card>
  );
}
