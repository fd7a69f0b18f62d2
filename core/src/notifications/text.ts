import { defineText, type Language } from '../text/define';
import { translator } from '../text/translate';
import type { Push } from './pushService';

const headlines = defineText('headlines', {
  reported_one: { en: 'New report', nl: 'Nieuwe melding' },
  reported_other: { en: '{{count}} new reports', nl: '{{count}} nieuwe meldingen' },
  assigned_one: { en: 'New action for you', nl: 'Nieuwe actie voor jou' },
  assigned_other: { en: '{{count}} new actions for you', nl: '{{count}} nieuwe acties voor jou' },
  overdue_one: { en: 'Your action is overdue', nl: 'Je actie is te laat' },
  overdue_other: { en: '{{count}} of your actions are overdue', nl: '{{count}} van je acties zijn te laat' },
  reply_one: { en: 'Reply to your report', nl: 'Reactie op je melding' },
  reply_other: { en: '{{count}} replies to your reports', nl: '{{count}} reacties op je meldingen' },
  closed_one: { en: 'Your report is closed', nl: 'Je melding is afgesloten' },
  closed_other: {
    en: '{{count}} of your reports are closed',
    nl: '{{count}} van je meldingen zijn afgesloten',
  },
  reopened_one: { en: 'Incident reopened', nl: 'Incident heropend' },
  reopened_other: { en: '{{count}} incidents reopened', nl: '{{count}} incidenten heropend' },
  shared_one: { en: 'Incident shared with you', nl: 'Incident met je gedeeld' },
  shared_other: { en: '{{count}} incidents shared with you', nl: '{{count}} incidenten met je gedeeld' },
  rule_one: { en: 'Needs your attention', nl: 'Vraagt je aandacht' },
  rule_other: {
    en: '{{count}} incidents need your attention',
    nl: '{{count}} incidenten vragen je aandacht',
  },
});

/** The same words under the bell, on the lock screen and in a mail's subject. */
export function headlineOf({ kind, count = 1 }: Push, language: Language): string {
  return translator(headlines, language)(kind, { count });
}
