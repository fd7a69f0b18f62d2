import { PILE, type Insight } from '../kpis/insights';
import { capitalise } from '../text/capitalise';
import { defineText } from '../text/define';
import { formatDate } from '../text/format';
import { translator } from '../text/translate';
import type { Wording } from './wording';

export const insightText = defineText('insights', {
  month: {
    en: '{{month}} had {{incidents}}; {{usual}} is usual.',
    nl: '{{month}} telde {{incidents}}; {{usual}} is gebruikelijk.',
  },
  runningMonth: {
    en: '{{month}} already has {{incidents}}; {{usual}} is usual for a whole month.',
    nl: '{{month}} telt al {{incidents}}; {{usual}} is gebruikelijk voor een hele maand.',
  },
  about: { en: 'about {{number}}', nl: 'ongeveer {{number}}' },
  belowOne: { en: 'less than 1', nl: 'minder dan 1' },
  mainCategory: {
    en: '{{number}} were {{category}}.',
    nl: 'Daarvan vielen er {{number}} onder {{category}}.',
  },
  lowMonth: { en: 'Check that everything was reported.', nl: 'Ga na of alles is gemeld.' },
  quietSite: {
    en: '{{site}} reported {{incidents}} in three months; {{usual}} is usual. Has reporting stopped?',
    nl: '{{site}} meldde in drie maanden {{incidents}}; {{usual}} is gebruikelijk. Wordt er nog gemeld?',
  },
  unaddressed_one: {
    en: '1 near miss could have killed someone and has no action.',
    nl: '1 bijna-ongeval had dodelijk kunnen aflopen en heeft geen actie.',
  },
  unaddressed_other: {
    en: '{{number}} near misses could have killed someone and have no action.',
    nl: '{{number}} bijna-ongevallen hadden dodelijk kunnen aflopen en hebben geen actie.',
  },
  overduePile: {
    en: '{{number}} actions are overdue; {{days}} days ago it was {{before}}.',
    nl: '{{number}} acties zijn te laat; {{days}} dagen geleden waren het er {{before}}.',
  },
  repeatedCause: {
    en: 'The root cause “{{cause}}” came back in {{incidents}} after the actions against it were completed.',
    nl: 'De basisoorzaak ‘{{cause}}’ keerde terug bij {{incidents}}, nadat de acties ertegen waren afgerond.',
  },
  nothing: { en: 'Nothing stands out in this period.', nl: 'In deze periode valt niets op.' },
});

export function describeInsight(insight: Insight, words: Wording): string {
  const t = translator(insightText, words.language);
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
