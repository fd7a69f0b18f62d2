import { PILE, type Insight } from '../kpis/insights';
import { capitalise } from '../text/capitalise';
import { formatDate } from '../text/format';
import { translator } from '../text/translate';
import type { Wording } from './wording';

export function describeInsight(insight: Insight, words: Wording): string {
  const t = translator('insights', words.language);
  const { count } = insight;
  const values = { count, number: words.number(count), incidents: words.incidents(count) };
  const usual = (expected: number) =>
    expected < 1 ? t('belowOne') : t('about', { number: words.number(expected, 0) });
  switch (insight.rule) {
    case 'highMonth':
    case 'lowMonth': {
      const month = capitalise(formatDate(insight.month, 'monthYear', words.language));
      const numbers = { ...values, month, usual: usual(insight.expected) };
      if (insight.rule === 'lowMonth') return `${t('month', numbers)} ${t('lowMonth')}`;
      const sentence = t(insight.running ? 'runningMonth' : 'month', numbers);
      const main = insight.mainCategory;
      if (!main || main.count < 2) return sentence;
      const category = words.group({ by: 'category', is: main.key }).toLowerCase();
      return `${sentence} ${t('mainCategory', { number: words.number(main.count), category })}`;
    }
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
