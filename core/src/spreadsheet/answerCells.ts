import { countingAnswers } from '../forms/answerEdits';
import type { CaseAnswers } from '../forms/caseAnswers';
import { labelIn } from '../forms/definition';
import type { Question } from '../records/question';
import { describeValue, markedIfUnsigned, type Wording } from '../forms/describe';
import type { Answer } from '../records/base';
import type { Language } from '../text/languages';
import type { Cell } from './columns';

export interface AnswerCell {
  key: string;
  /** The question as it read when it was answered, with its unit. */
  heading: string;
  cell: Cell;
}

export function answerHeading(question: Question, language: Language): string {
  const label = labelIn(question.label, language);
  const unit = question.type === 'money' ? '€' : question.unit;
  return unit && !label.includes(`(${unit})`) ? `${label} (${unit})` : label;
}

function cellOf(question: Question | undefined, value: Answer, wording: Wording): Cell {
  if (typeof value === 'number' && !question?.options)
    return question?.type === 'money' ? value / 100 : value;
  if (typeof value === 'string' && question?.type === 'date') return value;
  if (typeof value === 'string' && question?.type === 'datetime') return { instant: value };
  return describeValue(question, value, wording);
}

/** The answers that count, whichever form they were given on. One to a hidden question is left out. */
export function answerCells(answers: CaseAnswers, wording: Wording): AnswerCell[] {
  const { standardFields, industryFields } = countingAnswers(answers);
  return Object.entries({ ...standardFields, ...industryFields }).map(([key, value]) => {
    const question = answers.answered(key);
    const heading = question ? answerHeading(question, wording.language) : key;
    const cell = cellOf(question, value, wording);
    return {
      key,
      heading,
      cell: typeof cell === 'string' ? markedIfUnsigned(answers, key, cell, wording.language) : cell,
    };
  });
}
