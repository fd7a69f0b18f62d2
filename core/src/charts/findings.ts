import type { Drill } from '../kpis/drill';
import type { Insight } from '../kpis/insights';
import { translator } from '../text/translate';
import type { CardInput } from './card';
import { describeInsight } from './insightText';
import { daysToCloseVerdict, onTimeVerdict, rollingVerdict } from './targets';

/** One sentence at the head of the page or the report, and the records behind it. */
export interface Finding {
  kind: Insight['rule'] | 'comparison' | 'overdue' | 'target';
  text: string;
  drill: Drill;
}

const CALLS_FOR_ACTION: readonly Insight['rule'][] = ['unaddressed', 'overduePile', 'repeatedCause'];

function insightFindings({ figures, words }: CardInput, callsForAction: boolean): Finding[] {
  return figures.insights
    .filter(({ rule }) => CALLS_FOR_ACTION.includes(rule) === callsForAction)
    .map((insight) => ({ kind: insight.rule, text: describeInsight(insight, words), drill: insight.drill }));
}

function comparison({ figures: { change }, filter, words }: CardInput): Finding[] {
  if (!change) return [];
  const { now, before, verdict } = change;
  const text = words.t(verdict, {
    incidents: words.incidents(now.incidents),
    now: words.period(now),
    earlier: words.number(before.incidents),
    before: words.period(before),
  });
  return [{ kind: 'comparison', text, drill: { ...filter, from: now.from, to: now.to, of: 'incidents' } }];
}

export const whatChanged = (input: CardInput): Finding[] => [
  ...insightFindings(input, false),
  ...comparison(input),
];

/** Without `injuryData` it says nothing that derives from injured people. */
export function whatNeedsDoing(input: CardInput, injuryData: boolean): Finding[] {
  const { figures, filter, words } = input;
  const found = insightFindings(input, true);
  const count = figures.overdueActions;
  if (count > 0 && !found.some(({ kind }) => kind === 'overduePile')) {
    const text = translator('insights', words.language)('overdue', { count, number: words.number(count) });
    found.push({ kind: 'overdue', text, drill: { ...filter, of: 'openActions', by: 'overdue', is: 'true' } });
  }
  for (const verdict of [
    injuryData && rollingVerdict(input),
    onTimeVerdict(input),
    daysToCloseVerdict(input),
  ]) {
    if (verdict && verdict.met === false)
      found.push({ kind: 'target', text: verdict.sentence, drill: verdict.drill });
  }
  return found;
}
