import type { CaseFile } from '../forms/caseFile';
import type { Incident } from '../records/incident';
import type { Inquiry } from '../records/investigation';
import { formatDate } from '../text/format';
import type { Language } from '../text/languages';
import { translator } from '../text/translate';
import { addDays, daysBetween, type Day } from '../time/calendar';
import { addWorkingDays, workingDaysIn } from '../time/workingDays';

/** The term that the Arbeidsinspectie gives an employer for the report with its improvement plan. */
export const REPORT_TERM_WORKING_DAYS = 15;
const COUNTRY = 'NL';

export type Deadline =
  /** The inspectorate was notified, and nobody has said who investigates. */
  | { state: 'ask' }
  | { state: 'inspectorate' | 'nobody' }
  | { state: 'awaitsLetter' }
  /** `workingDaysLeft` leaves today out, and is 0 once `isLate`. */
  | { state: 'running'; dueOn: Day; workingDaysLeft: number; isLate: boolean }
  | { state: 'sent'; sentOn: Day; dueOn?: Day };

export const countedDueDay = (letterOn: Day) => addWorkingDays(COUNTRY, letterOn, REPORT_TERM_WORKING_DAYS);

type Terms = Pick<Inquiry, 'investigatedBy' | 'letterOn' | 'dueOn' | 'sentOn'>;

export function deadlineIn({ investigatedBy, letterOn, dueOn: given, sentOn }: Terms, today: Day): Deadline {
  if (investigatedBy !== 'employer') return { state: investigatedBy };
  const dueOn = given ?? (letterOn && countedDueDay(letterOn));
  if (sentOn) return { state: 'sent', sentOn, dueOn };
  if (!dueOn) return { state: 'awaitsLetter' };
  const days = Math.max(0, daysBetween(today, dueOn));
  const workingDaysLeft = workingDaysIn(COUNTRY, addDays(today, 1), days);
  return { state: 'running', dueOn, workingDaysLeft, isLate: dueOn < today };
}

/** Nothing, while the inspectorate has not been notified. */
export function deadlineOf(
  { inquiries: [inquiry] = [], notices = [] }: CaseFile,
  today: Day,
): Deadline | undefined {
  if (inquiry) return deadlineIn(inquiry, today);
  return notices.some(({ party, notifiedAt }) => party === 'inspectorate' && notifiedAt)
    ? { state: 'ask' }
    : undefined;
}

/** Whether it still waits for someone. Closing ends the question who investigates, but no term. */
export const isPending = ({ state }: Deadline, { status }: Pick<Incident, 'status'>) =>
  state === 'running' || state === 'awaitsLetter' || (state === 'ask' && status !== 'closed');

export function describeDeadline(deadline: Deadline, language: Language): string {
  const t = translator('investigation', language);
  if (deadline.state === 'sent') return t('sent', { date: formatDate(deadline.sentOn, 'date', language) });
  if (deadline.state !== 'running') return t(deadline.state);
  const { dueOn, workingDaysLeft: count, isLate } = deadline;
  const date = formatDate(dueOn, 'date', language);
  return isLate ? t('late', { date }) : count === 0 ? t('lastDay', { date }) : t('running', { date, count });
}

/** Working days left at which to remind. */
const REMINDERS = [0, 2, 5, 10];

/** Names the reminder that applies. It changes when a new one is due, which is each week once the report is late. */
export function reminderOf(deadline: Deadline, today: Day): { isLate: boolean; name: string } | undefined {
  if (deadline.state !== 'running') return undefined;
  const { dueOn, isLate, workingDaysLeft } = deadline;
  const stage = isLate
    ? Math.floor((daysBetween(dueOn, today) - 1) / 7)
    : REMINDERS.find((days) => workingDaysLeft <= days);
  return stage === undefined ? undefined : { isLate, name: `${dueOn} ${stage}` };
}
