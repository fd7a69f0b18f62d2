import { labelIn } from '@incident/core/forms/definition';
import { causesOf } from '@incident/core/investigation/causes';
import type { Question } from '@incident/core/records/question';
import { useLanguage } from '../../i18n/language';
import { Field } from '../kit/Field';
import { Stack } from '../kit/Stack';
import { AddCause } from './AddCause';
import { CauseRow } from './CauseRow';
import type { FileProps } from './props';

/** The form's question for root causes shows the causes of the file, so that nothing is asked twice. */
export function CausesAnswer({ answers, question: { label, help } }: FileProps & { question: Question }) {
  const language = useLanguage();
  return (
    <Field label={labelIn(label, language)} hint={help && labelIn(help, language)}>
      <Stack gap="lg">
        {causesOf(answers).map(
          (cause) => cause.source !== 'direct' && <CauseRow key={cause.id} {...{ answers, cause }} />,
        )}
        <AddCause answers={answers} />
      </Stack>
    </Field>
  );
}
