import { isNarrowed } from '../kpis/filter';
import { translator } from '../text/translate';
import type { CardInput } from './card';
import type { Wording } from './wording';

/** A figure against its target. */
export interface Standing {
  met: boolean;
  text: string;
}

function against(
  words: Wording,
  bound: 'atMost' | 'atLeast',
  value?: number | null,
  target?: number,
): Standing | undefined {
  if (typeof value !== 'number' || target === undefined) return undefined;
  const met = bound === 'atMost' ? value <= target : value >= target;
  const t = translator('targets', words.language);
  return { met, text: t(`${bound}${met ? 'Met' : 'Missed'}`, { target: words.number(target, 2) }) };
}

/** The target is for all cases together, so a part of them is not held against it. */
export const injuryFrequencyTarget = ({ filter, targets }: CardInput) =>
  isNarrowed(filter) ? undefined : targets?.targetInjuryFrequency;

export const latestRolling = ({ figures }: CardInput) =>
  [...figures.rollingInjuryFrequency].reverse().find(({ value }) => value !== null);

/** One month has too few cases for a verdict, so it is the last twelve with hours that are judged. */
export const rollingStanding = (input: CardInput) =>
  against(input.words, 'atMost', latestRolling(input)?.value, injuryFrequencyTarget(input));

export const onTimeStanding = ({ figures: { actionsOnTime, actionsDone }, words, targets }: CardInput) =>
  against(
    words,
    'atLeast',
    actionsDone > 0 ? (actionsOnTime * 100) / actionsDone : null,
    targets?.targetOnTime,
  );

export const daysToCloseStanding = ({ figures, words, targets }: CardInput) =>
  against(words, 'atMost', figures.averageDaysToClose, targets?.targetDaysToClose);
