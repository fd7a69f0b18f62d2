import { defineText } from '@incident/core/text/define';

export const historyText = defineText('history', {
  incident: { en: 'Incident', nl: 'Incident' },
  action: { en: 'Action', nl: 'Actie' },
  analysis: { en: 'Analysis', nl: 'Analyse' },
  injury: { en: 'Injured person', nl: 'Getroffene' },
  notice: { en: 'Notification', nl: 'Kennisgeving' },
  create: { en: '{{record}} recorded', nl: '{{record}} vastgelegd' },
  update: { en: '{{record}} changed', nl: '{{record}} gewijzigd' },
  delete: { en: '{{record}} deleted', nl: '{{record}} verwijderd' },
  api: { en: '{{name}}, through the API', nl: '{{name}}, via de API' },
  import: { en: '{{name}}, by import', nl: '{{name}}, via een import' },
  system: { en: 'Automatic', nl: 'Automatisch' },
  app: { en: '{{name}}', nl: '{{name}}' },
  empty: { en: 'empty', nl: 'leeg' },
  was: { en: 'Was: {{value}}', nl: 'Was: {{value}}' },
  overwritten: { en: 'Overwritten in a conflict: {{value}}', nl: 'Overschreven bij een conflict: {{value}}' },
  needsConnection: {
    en: 'The history could not be fetched',
    nl: 'De geschiedenis kon niet worden opgehaald',
  },
});
