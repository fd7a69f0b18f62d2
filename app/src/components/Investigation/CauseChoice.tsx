import { causeName, causesOf, namedCauses } from '@incident/core/investigation/causes';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useCaseAnswers } from '../../store/forms';
import { Field } from '../kit/Field';
import { Toggle } from '../kit/Toggle';
import type { TabProps } from '../shared/tabProps';

type Props = TabProps & { value: readonly string[] | undefined; onChange: (causeIds: string[]) => void };

/** Which causes an action answers. Nothing, while the incident has none. */
export function CauseChoice({ incident, value, onChange }: Props) {
  const field = useText('fields');
  const language = useLanguage();
  const answers = useCaseAnswers(incident);
  const causes = causesOf(answers);
  const chosen = namedCauses(causes, value).map(({ id }) => id);
  if (!causes.length) return null;
  return (
    <Field label={field('causeIds')}>
      {causes.map((cause) => (
        <Toggle
          key={cause.id}
          label={causeName(answers.library, cause, language)}
          value={chosen.includes(cause.id)}
          onChange={(isOn) => onChange(isOn ? [...chosen, cause.id] : chosen.filter((id) => id !== cause.id))}
        />
      ))}
    </Field>
  );
}
