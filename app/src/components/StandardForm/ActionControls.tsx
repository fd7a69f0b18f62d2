import { labelIn } from '@incident/core/forms/definition';
import type { Question } from '@incident/core/records/question';
import type { Action } from '@incident/core/records/action';
import { controlLevelLabels } from '@incident/core/text/vocabulary';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../i18n/useFormat';
import { save } from '../../store/records';
import { ChoiceChips } from '../kit/ChoiceChips';
import { Field } from '../kit/Field';

type Props = {
  question: Question;
  actions: readonly Action[];
  readOnly: boolean;
};

/** The level of control is stored on each action, so the action editor shows the same answer. */
export function ActionControls({ question, actions, readOnly }: Props) {
  const { language, options } = useFormat();
  const attempt = useAttempt();
  return (
    <Field
      label={labelIn(question.label, language)}
      hint={question.help && labelIn(question.help, language)}
      error={attempt.error}
    >
      {actions.map(({ id, title, controlLevel }) => (
        <ChoiceChips
          key={id}
          label={`“${title}”`}
          options={options(controlLevelLabels)}
          value={controlLevel}
          disabled={readOnly}
          onChange={(level) =>
            attempt.run(() => save({ entity: 'action', recordId: id, fields: { controlLevel: level } }))
          }
        />
      ))}
    </Field>
  );
}
