import { defineText } from '@incident/core/text/define';

export const syncStatusText = defineText('syncStatus', {
  title: { en: 'Sync status', nl: 'Synchronisatie' },
  allSent: { en: 'Everything has been sent', nl: 'Alles is verzonden' },
  lastSuccess: { en: 'Last synced {{time}}', nl: 'Laatst gesynchroniseerd op {{time}}' },
  never: { en: 'Not synced yet', nl: 'Nog niet gesynchroniseerd' },
  offline: {
    en: 'No connection. Your work is saved on this device and goes by itself once you are back online.',
    nl: 'Geen verbinding. Je werk staat op dit apparaat en wordt vanzelf verzonden zodra je weer online bent.',
  },
  syncNow: { en: 'Sync now', nl: 'Nu synchroniseren' },
  refusedHeading: { en: 'Needs your decision', nl: 'Wacht op jouw keuze' },
  waitingHeading: { en: 'Waiting to be sent', nl: 'Wacht op verzending' },
  more_one: { en: 'And {{count}} more', nl: 'En nog {{count}}' },
  more_other: { en: 'And {{count}} more', nl: 'En nog {{count}}' },

  created: { en: 'New', nl: 'Nieuw' },
  changed: { en: 'Changed', nl: 'Gewijzigd' },
  deleted: { en: 'Deleted', nl: 'Verwijderd' },
  file: { en: 'Photo or file', nl: 'Foto of bestand' },
  textArrived: { en: 'Text received', nl: 'Tekst ontvangen' },
  filesLeft_one: { en: '{{count}} file to go', nl: 'nog {{count}} bestand' },
  filesLeft_other: { en: '{{count}} files to go', nl: 'nog {{count}} bestanden' },
  uploading: { en: 'Sending files', nl: 'Bestanden verzenden' },
  awaits: {
    en: 'The server was restored from a backup. This goes by itself once a colleague’s device has sent again what it belongs to.',
    nl: 'De server is hersteld vanuit een back-up. Dit gaat vanzelf zodra het apparaat van een collega opnieuw heeft verzonden waar het bij hoort.',
  },

  editTitle: { en: 'Edit and send again', nl: 'Bewerken en opnieuw verzenden' },
  sendAgain: { en: 'Send again', nl: 'Opnieuw verzenden' },
  post: { en: 'Post as message', nl: 'Als bericht plaatsen' },
  posted: { en: 'Posted in the messages', nl: 'Bij de berichten geplaatst' },
  savePhoto_one: { en: 'Save photo', nl: 'Foto bewaren' },
  savePhoto_other: { en: 'Save photo {{number}}', nl: 'Foto {{number}} bewaren' },
  saveFile: { en: 'Save {{name}}', nl: '{{name}} bewaren' },
  erased: {
    en: 'What this belonged to was deleted before it arrived. Nobody has received it, and its text and files have been erased from this device too.',
    nl: 'Waar dit bij hoorde, is verwijderd voordat het binnenkwam. Niemand heeft het ontvangen, en de tekst en bestanden zijn ook van dit apparaat gewist.',
  },
  copy: { en: 'Copy text', nl: 'Tekst kopiëren' },
  discard: { en: 'Discard', nl: 'Weggooien' },
  discardTitle: { en: 'Discard this for good?', nl: 'Dit definitief weggooien?' },
  discardText: { en: 'It is on this device only.', nl: 'Het staat alleen op dit apparaat.' },
  discardNewText: {
    en: 'It is on this device only. Its photos, and all that you added to it, go too.',
    nl: "Het staat alleen op dit apparaat. De foto's, en alles wat je eraan hebt toegevoegd, verdwijnen ook.",
  },
});

/** The kinds of record that the history has no name for. */
export const kindText = defineText('kinds', {
  observation: { en: 'Observation', nl: 'Observatie' },
  message: { en: 'Message', nl: 'Bericht' },
  site: { en: 'Site', nl: 'Locatie' },
  member: { en: 'Member', nl: 'Gebruiker' },
  organisation: { en: 'Organisation', nl: 'Organisatie' },
  form: { en: 'Form', nl: 'Formulier' },
  hours: { en: 'Hours worked', nl: 'Gewerkte uren' },
  record: { en: 'Record', nl: 'Item' },
});
