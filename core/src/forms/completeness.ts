import type { CaseAnswers } from './caseAnswers';
import { contradictionAt } from './contradictions';
import type { Section } from '../records/question';
import { isCounted } from '../rules/status';
import type { InjuryAnswers } from './injuryAnswers';
import { flaggedDuties, openFlags } from './legal/flags';

export interface Progress {
  answered: number;
  total: number;
}

export interface SectionProgress extends Progress {
  /** The keys that are needed and unanswered, or that contradict another answer. */
  open: string[];
}

/** The day for the effectiveness check has come, the actions are done, and nobody has recorded it. */
export function isReviewDue(answers: CaseAnswers): boolean {
  if (answers.file.incident.voidReason) return false;
  if (answers.stored('effectiveness') !== undefined || !answers.placeOf('effectiveness')) return false;
  const due = answers.text('effectivenessDue');
  return due !== undefined && due <= answers.today;
}

export function sectionProgress(answers: CaseAnswers | InjuryAnswers, section: Section): SectionProgress {
  let total = 0;
  const open: string[] = [];
  for (const { question } of answers.asked(section)) {
    const { key, need } = question;
    const missing = answers.value(key) === undefined;
    const contradicts = !missing && contradictionAt(answers, key) !== undefined;
    // The effectiveness review may follow closure, so it is missed only once it is due.
    const notYet = key === 'effectiveness' && missing && !('form' in answers && isReviewDue(answers));
    if (!contradicts && (!need || notYet)) continue;
    total++;
    if (missing || contradicts) open.push(key);
  }
  return { answered: total - open.length, total, open };
}

export const lacksInjuredPerson = (answers: CaseAnswers) =>
  !answers.people.length && answers.is('anyoneHurt', 'yes');

export function noticeProgress(answers: CaseAnswers): Progress {
  const total = flaggedDuties(answers).length;
  return { total, answered: total && total - openFlags(answers).length };
}

/** Needed questions that are shown, of the form and of each injured person, and each flagged duty. */
export function completeness(answers: CaseAnswers): Progress {
  const parts = [answers, ...answers.people].flatMap((part) =>
    part.sections().map((section): Progress => sectionProgress(part, section)),
  );
  parts.push(noticeProgress(answers), { answered: 0, total: lacksInjuredPerson(answers) ? 1 : 0 });
  return {
    answered: parts.reduce((sum, { answered }) => sum + answered, 0),
    total: parts.reduce((sum, { total }) => sum + total, 0),
  };
}

/** Drafts, voided reports and imported history are not expected to have a completed form. */
export function expectsForm({ file: { incident } }: CaseAnswers): boolean {
  return isCounted(incident) && !(incident.importId && incident.status === 'closed');
}

export function isIncomplete(answers: CaseAnswers): boolean {
  if (!expectsForm(answers)) return false;
  return (
    [answers, ...answers.people].some((part) =>
      part.sections().some((section) => sectionProgress(part, section).open.length > 0),
    ) ||
    lacksInjuredPerson(answers) ||
    openFlags(answers).length > 0
  );
}
