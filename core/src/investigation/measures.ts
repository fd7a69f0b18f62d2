import type { CaseAnswers } from '../forms/caseAnswers';
import { effectivenessDueOf } from '../forms/derived';
import { effects, type Action, type Effect } from '../records/action';
import { dayIn, type Day } from '../time/calendar';
import { causesOf, namedCauses, type ListedCause } from './causes';
import { oldestFirst } from './timeline';

/** With a result, `on` is when it was checked. Without, it is when that is due. */
export interface EffectivenessCheck {
  result?: Effect;
  on?: Day;
  note?: string;
}

export interface Measure {
  action: Action;
  check: EffectivenessCheck;
}

/** No measures: nothing answers this cause. No cause: these measures name none. */
export interface CauseWithMeasures {
  cause?: ListedCause;
  measures: Measure[];
}

/** A measure's own check, or else the form's check of all the measures together. */
function checkOf(answers: CaseAnswers, action: Action): EffectivenessCheck {
  const { timeZone } = answers.library.settings;
  const { effect, effectAt, effectNote } = action;
  if (effect) return { result: effect, on: effectAt && dayIn(timeZone, effectAt), note: effectNote };
  const result = effects.find((code) => answers.is('effectiveness', code));
  if (result)
    return { result, on: answers.text('effectivenessOn'), note: answers.text('effectivenessEvidence') };
  return { on: answers.text('effectivenessDue') ?? effectivenessDueOf(action, timeZone) };
}

/** Each cause with its measures. A measure that answers several stands under each. */
export function measuresOf(answers: CaseAnswers): CauseWithMeasures[] {
  const causes = causesOf(answers);
  const all = oldestFirst(answers.actions).map((action) => ({ action, check: checkOf(answers, action) }));
  const answered = ({ action }: Measure) => namedCauses(causes, action.causeIds);
  const loose = all.filter((measure) => answered(measure).length === 0);
  return [
    ...causes.map((cause) => ({
      cause,
      measures: all.filter((measure) => answered(measure).includes(cause)),
    })),
    ...(loose.length ? [{ measures: loose }] : []),
  ];
}

export const causesWithoutMeasure = (answers: CaseAnswers): ListedCause[] =>
  measuresOf(answers).flatMap(({ cause, measures }) => (cause && measures.length === 0 ? cause : []));
