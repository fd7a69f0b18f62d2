import { defineText } from '@incident/core/text/define';

export const formStatusText = defineText('formStatus', {
  complete: { en: 'Form complete', nl: 'Formulier compleet' },
  progress: { en: 'Form {{answered}}/{{total}}', nl: 'Formulier {{answered}}/{{total}}' },
  probable: { en: 'Probably reportable', nl: 'Waarschijnlijk meldingsplichtig' },
  check: { en: 'Check duty to report', nl: 'Controleer meldplicht' },
  inform: { en: 'Inform: {{party}}', nl: 'Informeer: {{party}}' },
  recordNotice: { en: 'Record notification', nl: 'Melding vastleggen' },
  moreFlagged_one: { en: '{{count}} more flagged incident', nl: 'Nog {{count}} incident met een signaal' },
  moreFlagged_other: {
    en: '{{count}} more flagged incidents',
    nl: 'Nog {{count}} incidenten met een signaal',
  },
  filter: { en: 'Standard form', nl: 'Standaardformulier' },
  incomplete: { en: 'Incomplete', nl: 'Onvolledig' },
  flagged: { en: 'Legal flag', nl: 'Signaal meldplicht' },
  reviewDue: { en: 'Effectiveness review due', nl: 'Effectiviteitstoets nodig' },
  register: { en: 'Accident register', nl: 'Ongevallenregister' },
});
