import type { Drill } from '../kpis/drill';
import type { Insight } from '../kpis/insights';
import { monthOf, wholeMonths, type Period } from '../kpis/period';
import { capitalise } from '../text/capitalise';
import { translator } from '../text/translate';
import type { CardInput } from './card';
import { describeInsight, usualText } from './insightText';

/** One sentence at the head of the page or the report, and the records behind it. */
export interface Finding {
  kind: Insight['rule'] | 'comparison' | 'overdue';
  text: string;
  drill: Drill;
}

const CALLS_FOR_ACTION: readonly Insight['rule'][] = ['unaddressed', 'overduePile', 'repeatedCause'];

function insightFindings({ figures, words }: CardInput, callsForAction: boolean): Finding[] {
  return figures.insights
    .filter(({ rule }) => CALLS_FOR_ACTION.includes(rule) === callsForAction)
    .map((insight) => ({ kind: insight.rule, text: describeInsight(insight, words), drill: insight.drill }));
}

/** One month says more against its usual range than against the month before. */
function comparison({ figures: { change, control }, filter, words }: CardInput): Finding[] {
  const finding = (text: string, { from, to }: Period): Finding[] => [
    { kind: 'comparison', text, drill: { ...filter, from, to, of: 'incidents' } },
  ];
  const [only] = monthOf(filter.from) === monthOf(filter.to) ? control : [];
  if (only?.limits && !only.running) {
    const { signal, expected } = only.limits;
    const month = wholeMonths(only.month);
    const values = {
      month: capitalise(words.period(month)),
      incidents: words.incidents(only.count),
      usual: usualText(expected, words),
    };
    // An unusual one has its own insight.
    return signal ? [] : finding(translator('insights', words.language)('ordinaryMonth', values), month);
  }
  if (!change) return [];
  const { now, before, verdict } = change;
  const values = {
    incidents: words.incidents(now.incidents),
    now: words.period(now),
    earlier: words.number(before.incidents),
    before: words.period(before),
  };
  return finding(words.t(verdict, values), now);
}

export const whatChanged = (input: CardInput): Finding[] => [
  ...insightFindings(input, false),
  ...comparison(input),
];

export function whatNeedsDoing(input: CardInput): Finding[] {
  const { figures, filter, words } = input;
  const found = insightFindings(input, true);
  const count = figures.overdueActions;
  if (count > 0 && !found.some(({ kind }) => kind === 'overduePile')) {
    const text = translator('insights', words.language)('overdue', { count, number: words.number(count) });
    found.push({ kind: 'overdue', text, drill: { ...filter, of: 'openActions', by: 'overdue', is: 'true' } });
  }
  return found;
}
