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
  healthQuestion: { en: 'Health data', nl: 'Gezondheidsgegevens' },
  healthQuestionHint: {
    en: 'The answer stays out of the API, and out of exports unless injured persons are included.',
    nl: 'Het antwoord blijft buiten de API, en buiten exports tenzij getroffenen worden opgenomen.',
  },
  pdf: { en: 'Export PDF', nl: 'PDF exporteren' },
  docx: { en: 'Export Word', nl: 'Word exporteren' },
  failed: { en: 'The export failed', nl: 'Exporteren is mislukt' },
  pending: {
    en: 'This report has not reached the server yet. Connect, wait for its number and try again.',
    nl: 'Deze melding is nog niet verzonden. Maak verbinding, wacht op het nummer en probeer het opnieuw.',
  },
});

export const mailText = defineText('mail', {
  waiting: { en: 'E-mail waiting', nl: 'E-mail wacht' },
  sent: { en: 'E-mail sent', nl: 'E-mail verstuurd' },
  failed: { en: 'E-mail failed', nl: 'E-mail mislukt' },
  unreachable: { en: 'The mail server could not be reached.', nl: 'De mailserver was niet bereikbaar.' },
  login_refused: {
    en: 'The mail server refused the user name or password.',
    nl: 'De mailserver weigerde de gebruikersnaam of het wachtwoord.',
  },
  address_refused: { en: 'The mail server refused the address.', nl: 'De mailserver weigerde het adres.' },
  mail_refused: { en: 'The mail server refused the e-mail.', nl: 'De mailserver weigerde de e-mail.' },
  willRetry: { en: 'It will be tried again.', nl: 'Het wordt opnieuw geprobeerd.' },
  shareAgain: { en: 'Check the address and share again.', nl: 'Controleer het adres en deel opnieuw.' },
  lastFailure: { en: 'Last failure: {{when}}. {{fault}}', nl: 'Laatste fout: {{when}}. {{fault}}' },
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
  title: { en: 'Title', nl: 'Titel' },
  titleHint: {
    en: 'Without one, they see the number and category.',
    nl: 'Zonder titel zien ze het nummer en de categorie.',
  },
  text: { en: 'What happened', nl: 'Wat is er gebeurd' },
  textHint: {
    en: 'Write it without names or injury details.',
    nl: 'Schrijf het zonder namen of gegevens over letsel.',
  },
  replaces: {
    en: 'The earlier link for {{emails}} stops working.',
    nl: 'De eerdere link voor {{emails}} werkt dan niet meer.',
  },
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
  shownOnce: {
    en: 'You can also pass a link on yourself. It is shown only now.',
    nl: 'Je kunt een link ook zelf doorsturen. Je ziet hem alleen nu.',
  },
  notMailed: {
    en: 'No e-mail was sent, as this server has no mail set up. Pass each link on yourself: it is shown only now.',
    nl: 'Er is geen e-mail verstuurd, want op deze server is geen e-mail ingesteld. Stuur elke link zelf door: je ziet hem alleen nu.',
  },
  validUntil: { en: 'Works until {{date}}', nl: 'Werkt tot {{date}}' },
  revoke: { en: 'Revoke', nl: 'Intrekken' },
  revokeQuestion: { en: 'Revoke the link for {{email}}?', nl: 'De link voor {{email}} intrekken?' },
});
