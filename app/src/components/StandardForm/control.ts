import type { Question } from '@incident/core/records/question';
import type { Answer } from '@incident/core/records/base';
import type { Day } from '@incident/core/time/calendar';
import type { FieldProps } from '../kit/Field';

/** What every control for one answer takes. */
export type ControlProps = FieldProps & {
  question: Question;
  /** The answer that counts, which may be a proposal. */
  value: Answer | undefined;
  /** The value is a proposal. */
  proposed: boolean;
  /** What the record holds. */
  stored: Answer | undefined;
  /** `null` clears. Resolves to whether it was saved; if not, `error` says why. */
  onAnswer: (value: Answer | null) => Promise<boolean>;
  /** For a control that shows a failure itself: it throws in place of setting `error`. */
  save: (value: Answer | null) => Promise<unknown>;
  /** What typed text is kept under until it is an answer. */
  name: string;
  incidentDay: Day;
};

export const textOf = (value: Answer | undefined) => (value === undefined ? undefined : String(value));
export const codesOf = (value: Answer | undefined) => (value === undefined ? [] : [value].flat().map(String));
