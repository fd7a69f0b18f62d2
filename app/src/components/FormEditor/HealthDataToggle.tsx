import { BUILT_IN_PLACES } from '@incident/core/forms/catalogue';
import type { Question } from '@incident/core/records/question';
import { useText } from '../../i18n/useText';
import { Toggle } from '../kit/Toggle';

type Props = { question: Question; onChange: (sensitivity: Question['sensitivity']) => void };

/** For an organisation's own questions. One that was copied from a profile keeps the profile's sensitivity. */
export function HealthDataToggle({ question, onChange }: Props) {
  const t = useText('export');
  if (BUILT_IN_PLACES.has(question.key)) return null;
  return (
    <Toggle
      label={t('healthQuestion')}
      hint={t('healthQuestionHint')}
      value={question.sensitivity === 'health'}
      onChange={(isHealth) => onChange(isHealth ? 'health' : undefined)}
    />
  );
}
