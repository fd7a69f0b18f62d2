import { defineText } from '@incident/core/text/define';

export const exportText = defineText('export', {
  title: { en: 'Export the report', nl: 'Rapport exporteren' },
  contents: {
    en: 'The report holds the details, form answers, photos, analyses and actions.',
    nl: "Het rapport bevat de gegevens, antwoorden, foto's, analyses en acties.",
  },
  injuries: { en: 'Include injured persons', nl: 'Getroffenen opnemen' },
  injuriesHint: {
    en: 'This is health data. Include it only for those who need it.',
    nl: 'Dit zijn gezondheidsgegevens. Neem ze alleen op voor wie ze nodig heeft.',
  },
  pdf: { en: 'Export PDF', nl: 'PDF exporteren' },
  docx: { en: 'Export Word', nl: 'Word exporteren' },
  failed: { en: 'The export failed', nl: 'Exporteren is mislukt' },
  pending: {
    en: 'This report has not reached the server yet. Connect, wait for its number and try again.',
    nl: 'Deze melding is nog niet verzonden. Maak verbinding, wacht op het nummer en probeer het opnieuw.',
  },
  unsent: {
    en: 'Some changes have not been sent yet, and will be missing from the file.',
    nl: 'Sommige wijzigingen zijn nog niet verzonden en ontbreken in het bestand.',
  },
});

export const shareText = defineText('share', {
  members: { en: 'Colleagues', nl: "Collega's" },
  membersHint: {
    en: 'Coordinators and admins see every incident. Anyone you add can read this one and its messages.',
    nl: 'Coördinatoren en beheerders zien elk incident. Wie je toevoegt, kan dit incident en de berichten lezen.',
  },
  addMember: { en: 'Add a colleague', nl: 'Collega toevoegen' },
  stopSharing: { en: 'Stop sharing with {{name}}', nl: 'Niet meer delen met {{name}}' },

  externals: { en: 'People outside the organisation', nl: 'Mensen buiten de organisatie' },
  emails: { en: 'E-mail addresses', nl: 'E-mailadressen' },
  emailsHint: { en: 'Separate them with commas.', nl: "Zet er komma's tussen." },
  text: { en: 'What happened', nl: 'Wat is er gebeurd' },
  textHint: { en: 'Take out names and injury details.', nl: 'Haal namen en gegevens over letsel eruit.' },
  preview: { en: 'Preview and share', nl: 'Bekijken en delen' },
  previewTitle: { en: 'This is what they will see', nl: 'Dit krijgen ze te zien' },
  lifetime: {
    en: 'Each gets a read-only link that works for {{days}} days.',
    nl: 'Ieder krijgt een link om te lezen, die {{days}} dagen werkt.',
  },
  share: { en: 'Share', nl: 'Delen' },
  copy: { en: 'Copy: {{label}}', nl: 'Kopiëren: {{label}}' },
  waitForSync: {
    en: 'You can make a link once your changes to this incident have been sent.',
    nl: 'Je kunt een link maken zodra je wijzigingen in dit incident zijn verzonden.',
  },
  linksReady: { en: 'The links are ready', nl: 'De links staan klaar' },
  mailed: { en: 'The e-mails are on their way.', nl: 'De e-mails zijn onderweg.' },
  notMailed: {
    en: 'No e-mail was sent, as this server has no mail set up. Pass each link on yourself: it is shown only now.',
    nl: 'Er is geen e-mail verstuurd, want op deze server is geen e-mail ingesteld. Stuur elke link zelf door: je ziet hem alleen nu.',
  },
  validUntil: { en: 'Works until {{date}}', nl: 'Werkt tot {{date}}' },
  revoke: { en: 'Revoke', nl: 'Intrekken' },
  revokeQuestion: { en: 'Revoke the link for {{email}}?', nl: 'De link voor {{email}} intrekken?' },
});
