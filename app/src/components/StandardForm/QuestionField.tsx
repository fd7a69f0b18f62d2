import { helpFor, labelIn } from '@incident/core/forms/definition';
import type { Question } from '@incident/core/records/question';
import { describeValue } from '@incident/core/forms/describe';
import type { Answer } from '@incident/core/records/base';
import { use, useEffect, useState, type ComponentType } from 'react';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { useHasTyped } from '../../store/typing';
import { AppText } from '../kit/AppText';
import { Field } from '../kit/Field';
import { Stack } from '../kit/Stack';
import { BodyAnswer } from './BodyAnswer';
import type { ControlProps } from './control';
import { DateAnswer } from './DateAnswer';
import { GuideContext } from './guide';
import { LinksAnswer } from './LinksAnswer';
import { MemberAnswer } from './MemberAnswer';
import { PickAnswer } from './PickAnswer';
import { ProposalNote } from './ProposalNote';
import { SeverityAnswer } from './SeverityAnswer';
import { TypedAnswer } from './TypedAnswer';
import { useWording } from './useWording';

const controlsByKey: Partial<Record<string, ComponentType<ControlProps>>> = {
  severity: SeverityAnswer,
  bodyParts: BodyAnswer,
};

const controlsByType: Record<Question['type'], ComponentType<ControlProps>> = {
  ynu: PickAnswer,
  one: PickAnswer,
  many: PickAnswer,
  controls: PickAnswer,
  text: TypedAnswer,
  long: TypedAnswer,
  number: TypedAnswer,
  int: TypedAnswer,
  money: TypedAnswer,
  date: DateAnswer,
  datetime: DateAnswer,
  member: MemberAnswer,
  person: MemberAnswer,
  incidents: LinksAnswer,
};

type Props = Pick<ControlProps, 'name' | 'incidentDay' | 'proposed'> & {
  id: string;
  question: Question;
  value: Answer | undefined;
  stored: Answer | undefined;
  /** The proposal grows by the day, which confirming it would stop. */
  stillCounting?: boolean;
  /** Said below the field, before the question's own help. */
  note?: string;
  contradiction?: string;
  readOnly: boolean;
  onAnswer: (key: string, value: Answer | null) => Promise<unknown>;
};

export function QuestionField({
  id,
  name,
  incidentDay,
  question,
  value,
  stored,
  proposed,
  stillCounting,
  note,
  contradiction,
  readOnly,
  onAnswer,
}: Props) {
  const t = useText('standard');
  const wording = useWording();
  const describe = useProblemText();
  const guide = use(GuideContext);
  const [failure, setFailure] = useState<{ cause: unknown }>();
  const hasTyped = useHasTyped(name);

  const hasFailed = failure !== undefined;
  useEffect(() => {
    if (!hasFailed) return;
    guide?.markUnsaved(id, true);
    return () => guide?.markUnsaved(id, false);
  }, [guide, id, hasFailed]);

  async function save(answer: Answer | null): Promise<void> {
    guide?.visit(id);
    await onAnswer(question.key, answer);
    setFailure(undefined);
  }

  const give = (answer: Answer | null) =>
    save(answer).then(
      () => true,
      (cause: unknown) => {
        setFailure({ cause });
        return false;
      },
    );

  const { language } = wording;
  const label = labelIn(question.label, language);
  const error = failure ? describe(failure.cause) : contradiction;
  const help = helpFor(question, value);

  // A field with unsaved text stays, also if someone closes the incident meanwhile.
  if (readOnly && !hasTyped && !hasFailed) {
    return (
      <Field label={label} hint={note} error={error}>
        <AppText selectable color={value === undefined ? 'muted' : 'heading'}>
          {value === undefined ? t('notAnswered') : describeValue(question, value, wording)}
        </AppText>
      </Field>
    );
  }

  const hasProposal = question.key === 'fullInvestigation' || question.key === 'caseClass';
  const hint = [note, help && labelIn(help, language)].filter(Boolean).join(' ');
  const Control = controlsByKey[question.key] ?? controlsByType[question.type];
  return (
    <Stack gap="none">
      <Control
        {...{ question, value, stored, proposed, name, incidentDay, hint, error, save }}
        label={question.need || hasProposal ? label : t('optionalLabel', { label })}
        onAnswer={give}
      />
      {proposed && value !== undefined && !hasTyped && (
        <ProposalNote label={label} onConfirm={stillCounting ? undefined : () => give(value)} />
      )}
    </Stack>
  );
}
