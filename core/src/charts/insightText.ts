import { PILE, type Insight } from '../kpis/insights';
import { capitalise } from '../text/capitalise';
import { formatDate } from '../text/format';
import { translator } from '../text/translate';
import type { Wording } from './wording';

const sourceSentences = {
  site: 'atSite',
  company: 'withCompany',
  workType: 'duringWork',
  category: 'inCategory',
} as const;

export function usualText(expected: number, words: Wording): string {
  const t = translator('insights', words.language);
  return expected < 1 ? t('belowOne') : t('about', { number: words.number(expected, 0) });
}

export function describeInsight(insight: Insight, words: Wording): string {
  const t = translator('insights', words.language);
  const { count } = insight;
  const values = { count, number: words.number(count), incidents: words.incidents(count) };
  const usual = (expected: number) => usualText(expected, words);
  const sentences = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join(' ');
  const { source } = insight;
  const named =
    source &&
    t(sourceSentences[source.by], {
      number: words.number(source.count),
      name: words.group(source),
      usual: usual(source.expected),
    });
  switch (insight.rule) {
    case 'highMonth':
    case 'lowMonth': {
      const month = capitalise(formatDate(insight.month, 'monthYear', words.language));
      const numbers = { ...values, month, usual: usual(insight.expected) };
      if (insight.rule === 'lowMonth') return sentences(t('month', numbers), t('lowMonth'));
      return sentences(t(insight.running ? 'runningMonth' : 'month', numbers), named);
    }
    case 'lastingRise':
    case 'lastingFall':
      return sentences(
        t(insight.rule, { ...values, period: words.period(insight.drill), usual: usual(insight.expected) }),
        insight.rule === 'lastingFall' ? t('lowMonth') : named,
      );
    case 'outcome': {
      const { closed, actions, doneActions } = insight;
      return sentences(
        t('outcome', values),
        closed > 0 && t('outcomeClosed', { count: closed, number: words.number(closed) }),
        actions > 0 &&
          t('outcomeActions', {
            count: actions,
            number: words.number(actions),
            done: words.number(doneActions),
          }),
      );
    }
    case 'noOutcome':
      return t('noOutcome', values);
    case 'quietSite':
      return t('quietSite', { ...values, site: words.site(insight.siteId), usual: usual(insight.expected) });
    case 'unaddressed':
      return t('unaddressed', values);
    case 'overduePile':
      return t('overduePile', { ...values, before: words.number(insight.before), days: PILE.days });
    case 'repeatedCause':
      return t('repeatedCause', { ...values, cause: words.group({ by: 'rootCause', is: insight.cause }) });
  }
}
