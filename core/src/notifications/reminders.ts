import type { Action } from '../records/action';
import { isToDo } from '../rules/status';
import { addDays, dayIn, daysBetween, instantIn, type Day } from '../time/calendar';

const REMINDER_HOUR = 8;

/** iOS keeps 64 scheduled notifications and silently drops the rest. */
export const MOST_MORNINGS = 60;

export const morningOf = (timeZone: string, day: Day) => instantIn(timeZone, day, REMINDER_HOUR);

const DAYS_OF_NOTICE = 2;
const WEEK = 7;

/** `soon` on the last days up to the due date, and after it the number of whole weeks that the action is late. */
export function stageOf(
  action: Pick<Action, 'status' | 'dueDate' | 'voided'>,
  today: Day,
): 'soon' | number | undefined {
  const late = daysBetween(action.dueDate, today);
  if (!isToDo(action) || late < -DAYS_OF_NOTICE) return undefined;
  return late > 0 ? Math.floor(late / WEEK) : 'soon';
}

/** When to remind of each open action: the morning after it is due, or else the next morning to come. */
export function reminderTimes(
  actions: readonly Pick<Action, 'id' | 'status' | 'dueDate' | 'voided'>[],
  timeZone: string,
  now: number,
): Map<string, number> {
  const today = dayIn(timeZone, now);
  const next = morningOf(timeZone, today) > now ? today : addDays(today, 1);
  const mornings = new Map<Day, number>();
  const times = new Map<string, number>();
  for (const { id, dueDate } of actions.filter(isToDo)) {
    const day = dueDate < next ? next : addDays(dueDate, 1);
    const at = mornings.get(day) ?? morningOf(timeZone, day);
    mornings.set(day, at);
    times.set(id, at);
  }
  return times;
}

export interface Morning {
  at: number;
  actionIds: string[];
}

/** One entry per time, soonest first. */
export function byMorning(times: ReadonlyMap<string, number>): Morning[] {
  const mornings = new Map<number, Morning>();
  for (const [actionId, at] of times) {
    const morning = mornings.get(at) ?? { at, actionIds: [] };
    morning.actionIds.push(actionId);
    mornings.set(at, morning);
  }
  return [...mornings.values()].sort((a, b) => a.at - b.at);
}
