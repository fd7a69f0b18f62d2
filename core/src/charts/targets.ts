import type { Drill } from '../kpis/drill';
import { isNarrowed } from '../kpis/filter';
import { translator } from '../text/translate';
import type { CardInput } from './card';

/** A figure against its target. */
export interface Verdict {
  /** Absent without a target. */
  met?: boolean;
  /** For a tile, which shows the figure itself. */
  short: string;
  sentence: string;
  /** The records to look at. */
  drill: Drill;
}

/** The target is for all cases together, so a part of them is not held against it. */
export const injuryFrequencyTarget = ({ filter, targets }: CardInput) =>
  isNarrowed(filter) ? undefined : targets?.targetInjuryFrequency;

export const latestRolling = ({ figures }: CardInput) =>
  [...figures.rollingInjuryFrequency].reverse().find(({ value }) => value !== null);

const outcome = (met: boolean) => (met ? 'Met' : 'Missed');

/** One month has too few cases for a verdict, so it is the last twelve with hours that are judged. */
export function rollingVerdict(input: CardInput): Verdict | undefined {
  const { words } = input;
  const t = translator('targets', words.language);
  const { value, filter } = latestRolling(input) ?? {};
  if (typeof value !== 'number' || !filter) return undefined;
  const target = injuryFrequencyTarget(input);
  const values = {
    value: words.number(value),
    period: words.period(filter),
    target: words.number(target ?? null),
  };
  const drill: Drill = { ...filter, of: 'cases', by: 'caseSet', is: 'lostTime' };
  if (target === undefined) return { short: t('rolling', values), sentence: t('frequency', values), drill };
  const met = value <= target;
  return {
    met,
    short: t(`atMost${outcome(met)}`, values),
    sentence: t(`frequency${outcome(met)}`, values),
    drill,
  };
}

export function onTimeVerdict({ figures, filter, words, targets }: CardInput): Verdict | undefined {
  const target = targets?.targetOnTime;
  if (target === undefined || figures.actionsDone === 0) return undefined;
  const t = translator('targets', words.language);
  const percentage = (figures.actionsOnTime * 100) / figures.actionsDone;
  const met = percentage >= target;
  const values = { value: words.number(percentage), target: words.number(target) };
  const drill: Drill = { ...filter, of: 'doneActions', by: 'onTime', is: 'false' };
  return { met, short: t(`atLeast${outcome(met)}`, values), sentence: t('onTime', values), drill };
}

export function daysToCloseVerdict({ figures, filter, words, targets }: CardInput): Verdict | undefined {
  const [value, target] = [figures.averageDaysToClose, targets?.targetDaysToClose];
  if (target === undefined || value === null) return undefined;
  const t = translator('targets', words.language);
  const met = value <= target;
  const values = { value: words.number(value), target: words.number(target) };
  const drill: Drill = { ...filter, of: 'closed' };
  return { met, short: t(`atMost${outcome(met)}`, values), sentence: t('daysToClose', values), drill };
}
