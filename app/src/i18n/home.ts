import { defineText } from '@incident/core/text/define';

export const homeText = defineText('home', {
  morning: { en: 'Good morning, {{name}}', nl: 'Goedemorgen, {{name}}' },
  afternoon: { en: 'Good afternoon, {{name}}', nl: 'Goedemiddag, {{name}}' },
  evening: { en: 'Good evening, {{name}}', nl: 'Goedenavond, {{name}}' },
  night: { en: 'Hello, {{name}}', nl: 'Hallo, {{name}}' },
  openIncidents_one: { en: 'Open incident', nl: 'Open incident' },
  openIncidents_other: { en: 'Open incidents', nl: 'Open incidenten' },
  overdueActions_one: { en: 'Overdue action', nl: 'Actie te laat' },
  overdueActions_other: { en: 'Overdue actions', nl: 'Acties te laat' },
  recent: { en: 'Recent incidents', nl: 'Recente incidenten' },
  empty: { en: 'No incidents yet', nl: 'Nog geen incidenten gemeld' },
  emptyHint: {
    en: 'Near misses count too. Reporting takes a minute and works without signal.',
    nl: 'Bijna-ongevallen tellen ook. Melden kost een minuut en werkt zonder bereik.',
  },
  reportFirst: { en: 'Make the first report', nl: 'Doe de eerste melding' },
  invite: { en: 'Invite colleagues', nl: "Collega's uitnodigen" },
  inviteHint: { en: 'With a code, a link or a QR code', nl: 'Met een code, een link of een QR-code' },
  coachMark: {
    en: 'Something happened? Tap + to report it.',
    nl: 'Iets gebeurd? Tik op + om het te melden.',
  },
  unfinishedObservation: { en: 'Unfinished observation', nl: 'Observatie nog niet af' },
  finishIt: { en: 'Continue where you stopped', nl: 'Ga verder waar je was gebleven' },
});
