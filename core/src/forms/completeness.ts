import type { CaseSheet } from './caseAnswers';
import { contradictionAt } from './contradictions';
import type { Section } from '../records/question';
import type { InjurySheet } from './injuryAnswers';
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
export function isReviewDue(sheet: CaseSheet): boolean {
  if (sheet.stored('effectiveness') !== undefined || !sheet.placeOf('effectiveness')) return false;
  const due = sheet.text('effectivenessDue');
  return due !== undefined && due <= sheet.today;
}

export function sectionProgress(sheet: CaseSheet | InjurySheet, section: Section): SectionProgress {
  let total = 0;
  const open: string[] = [];
  for (const { question } of sheet.asked(section)) {
    const { key, need } = question;
    const missing = sheet.value(key) === undefined;
    const contradicts = !missing && contradictionAt(sheet, key) !== undefined;
    // The effectiveness review may follow closure, so it is missed only once it is due.
    const notYet = key === 'effectiveness' && missing && !('form' in sheet && isReviewDue(sheet));
    if (!contradicts && (!need || notYet)) continue;
    total++;
    if (missing || contradicts) open.push(key);
  }
  return { answered: total - open.length, total, open };
}

export const lacksInjuredPerson = (sheet: CaseSheet) => !sheet.people.length && sheet.is('anyoneHurt', 'yes');

export function noticeProgress(sheet: CaseSheet): Progress {
  const total = flaggedDuties(sheet).length;
  return { total, answered: total && total - openFlags(sheet).length };
}

/** Needed questions that are shown, of the form and of each injured person, and each flagged duty. */
export function completeness(sheet: CaseSheet): Progress {
  const parts = [sheet, ...sheet.people].flatMap((part) =>
    part.sections().map((section): Progress => sectionProgress(part, section)),
  );
  parts.push(noticeProgress(sheet), { answered: 0, total: lacksInjuredPerson(sheet) ? 1 : 0 });
  return {
    answered: parts.reduce((sum, { answered }) => sum + answered, 0),
    total: parts.reduce((sum, { total }) => sum + total, 0),
  };
}

/** Drafts and imported history are not expected to have a completed form. */
export function expectsForm({ file: { incident } }: CaseSheet): boolean {
  return incident.status !== 'draft' && !(incident.importId && incident.status === 'closed');
}

export function isIncomplete(sheet: CaseSheet): boolean {
  if (!expectsForm(sheet)) return false;
  return (
    [sheet, ...sheet.people].some((part) =>
      part.sections().some((section) => sectionProgress(part, section).open.length > 0),
    ) ||
    lacksInjuredPerson(sheet) ||
    openFlags(sheet).length > 0
  );
}
