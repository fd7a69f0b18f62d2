import { CaseAnswers } from '@incident/core/forms/caseAnswers';
import type { Place } from '@incident/core/forms/catalogue';
import { contradictionAt } from '@incident/core/forms/contradictions';
import { isPickList, labelIn } from '@incident/core/forms/definition';
import type { Question, Section } from '@incident/core/records/question';
import { describeValue, questionAsAnswered } from '@incident/core/forms/describe';
import type { InjuryAnswers } from '@incident/core/forms/injuryAnswers';
import type { Answer } from '@incident/core/records/base';
import { staysOpenAfterClosing } from '@incident/core/kinds/incidentEdits';
import { describeWind } from '@incident/core/weather/describe';
import { memo, useCallback, useLayoutEffect, useRef, type ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useText } from '../../i18n/useText';
import { size, space } from '../../theme';
import { CausesAnswer } from '../Investigation/CausesAnswer';
import { Signoffs } from '../Investigation/Signoffs';
import { Field } from '../kit/Field';
import { ActionControls } from './ActionControls';
import { Anchor } from './Anchor';
import { MOST_CHIPS } from './PickAnswer';
import { QuestionField } from './QuestionField';
import { RiskAnswer } from './RiskAnswer';
import { answerName } from './typedAnswers';
import { useWording } from './useWording';

const NARROW_TYPES: Question['type'][] = [
  'ynu',
  'text',
  'number',
  'int',
  'money',
  'date',
  'member',
  'person',
];

const OWN_LAYOUT = ['severity', 'bodyParts'];

/** A few chips, or a list that opens in a sheet. */
const isShortList = ({ type, options = [] }: Question) =>
  type === 'one' && (options.length <= 3 || options.length > MOST_CHIPS);
const isNarrow = (question: Question) => NARROW_TYPES.includes(question.type) || isShortList(question);

type Props = {
  partId: string;
  answers: CaseAnswers | InjuryAnswers;
  section: Section;
  /** Puts short fields two or three to a line. */
  columns: boolean;
  onAnswer: (key: string, value: Answer | null) => Promise<unknown>;
};

/** Memoised: an answer redraws its own field, not the form. */
const AnchoredField = memo(function AnchoredField({
  testID,
  style,
  ...field
}: ComponentProps<typeof QuestionField> & Pick<ViewProps, 'testID' | 'style'>) {
  return (
    <Anchor id={field.id} {...{ testID, style }}>
      <QuestionField {...field} />
    </Anchor>
  );
});

/** The questions that one section asks now. */
export function Questions({ partId, answers, section, columns, onAnswer: give }: Props) {
  const t = useText('standard');
  const wording = useWording();
  const inThirds = useWindowDimensions().width >= size.desk;
  const { language } = wording;
  // A handler that never changes lets the fields skip a redraw.
  const latest = useRef(give);
  useLayoutEffect(() => {
    latest.current = give;
  });
  const onAnswer = useCallback((key: string, value: Answer | null) => latest.current(key, value), []);

  const caseAnswers = answers instanceof CaseAnswers ? answers : undefined;
  const isLocked = (key: string) =>
    caseAnswers?.file.incident.status === 'closed' && !staysOpenAfterClosing(`standardFields.${key}`);

  function noteFor(place: Place): string | undefined {
    const { question } = place;
    const { key, help } = question;
    const value = answers.value(key);
    if (answers.isFixed(key)) return help ? labelIn(help, language) : t('derived');
    const weather = caseAnswers?.file.incident.weather;
    if (key === 'loadKg' && weather?.windKmh !== undefined)
      return t('wind', { wind: describeWind(weather, language) });

    const asAnswered = caseAnswers ? questionAsAnswered(caseAnswers, place) : question;
    if (asAnswered === question || value === undefined) return undefined;
    const [then, now] = [asAnswered, question].map((version) => ({
      label: labelIn(version.label, language),
      value: describeValue(version, value, wording),
    }));
    return then?.label === now?.label && then?.value === now?.value ? undefined : t('answeredAs', then);
  }

  function widthOf(question: Question) {
    if (!columns || OWN_LAYOUT.includes(question.key)) return styles.whole;
    if (isNarrow(question)) return inThirds ? styles.third : styles.half;
    return inThirds && isPickList(question) ? styles.twoThirds : styles.whole;
  }

  function control(place: Place) {
    const { question } = place;
    const { key, type } = question;
    const id = `${partId}/${key}`;
    const slot = { id, testID: `question-${key}`, style: styles.whole };
    // The risk matrix asks for it together with the outcome.
    if (key === 'likelihood') return null;
    if (key === 'potentialSeverity') {
      return (
        <Anchor key={key} {...slot}>
          <Anchor id={`${partId}/likelihood`}>
            <RiskAnswer
              severity={answers.text(key)}
              likelihood={answers.text('likelihood')}
              readOnly={isLocked(key)}
              onAnswer={onAnswer}
            />
          </Anchor>
        </Anchor>
      );
    }
    if (key === 'rootCauses' && caseAnswers) {
      return (
        <Anchor key={key} {...slot}>
          <CausesAnswer answers={caseAnswers} question={question} />
        </Anchor>
      );
    }
    // A signature brings its own date.
    if (key === 'managementSignoffOn') return null;
    if (key === 'managementSignoff' && caseAnswers) {
      return (
        <Anchor key={key} {...slot}>
          <Anchor id={`${partId}/managementSignoffOn`}>
            <Field label={labelIn(question.label, language)}>
              <Signoffs answers={caseAnswers} />
            </Field>
          </Anchor>
        </Anchor>
      );
    }
    if (type === 'controls') {
      return (
        <Anchor key={key} {...slot}>
          <ActionControls question={question} actions={caseAnswers?.actions ?? []} readOnly={isLocked(key)} />
        </Anchor>
      );
    }
    return (
      <AnchoredField
        key={key}
        {...{ ...slot, onAnswer }}
        question={caseAnswers?.library.withEveryOption(question) ?? question}
        style={widthOf(question)}
        name={answerName(answers, partId, place)}
        incidentDay={(answers instanceof CaseAnswers ? answers : answers.incident).day}
        value={answers.value(key)}
        stored={answers.stored(key)}
        proposed={answers.isProposed(key)}
        stillCounting={key === 'workDaysLost' && answers.value('returnedOn') === undefined}
        note={noteFor(place)}
        contradiction={contradictionAt(answers, key)?.[language]}
        readOnly={isLocked(key) || answers.isFixed(key)}
      />
    );
  }

  return <View style={styles.grid}>{answers.asked(section).map(control)}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: '3%', rowGap: space.lg },
  whole: { width: '100%' },
  half: { width: '48.4%' },
  twoThirds: { width: '65.4%' },
  third: { width: '31.2%' },
});
