import { defineText } from '@incident/core/text/define';

export const detailText = defineText('incidentDetail', {
  incident: { en: 'Incident', nl: 'Incident' },
  sections: { en: 'Sections', nl: 'Onderdelen' },
  overview: { en: 'Overview', nl: 'Overzicht' },
  standard: { en: 'Standard', nl: 'Norm' },
  analysis: { en: 'Analysis', nl: 'Analyse' },
  actions: { en: 'Actions', nl: 'Acties' },
  messages: { en: 'Messages', nl: 'Berichten' },
  share: { en: 'Share', nl: 'Delen' },
  export: { en: 'Export', nl: 'Exporteren' },

  missing: { en: 'Not available', nl: 'Niet beschikbaar' },
  missingHint: {
    en: 'It was deleted, you have no access to it, or it has not reached this device yet.',
    nl: 'Het is verwijderd, je hebt er geen toegang toe, of het staat nog niet op dit apparaat.',
  },
  toHome: { en: 'Go to Home', nl: 'Naar Start' },

  draft: { en: 'This is a draft', nl: 'Dit is een concept' },
  draftHint: {
    en: 'Nobody is alerted until it is reported.',
    nl: 'Niemand krijgt bericht tot het is gemeld.',
  },
  finishDraft: { en: 'Finish and report', nl: 'Afmaken en melden' },

  place: { en: 'Place and weather', nl: 'Plaats en weer' },
  approximate: { en: 'Approximate', nl: 'Bij benadering' },
  automatic: { en: 'Captured automatically', nl: 'Automatisch vastgelegd' },
  typed: { en: 'Entered by hand', nl: 'Zelf ingevuld' },
  notRecorded: { en: 'Not recorded', nl: 'Niet vastgelegd' },
  pin: { en: 'Position: {{position}}', nl: 'Positie: {{position}}' },
  south: { en: 'S', nl: 'Z' },
  east: { en: 'E', nl: 'O' },
  edit: { en: 'Edit', nl: 'Bewerken' },
  history: { en: 'History', nl: 'Geschiedenis' },
  delete: { en: 'Delete', nl: 'Verwijderen' },
  deleteDraft: { en: 'Delete this draft?', nl: 'Dit concept verwijderen?' },
  deleteIncident: { en: 'Delete this incident?', nl: 'Dit incident verwijderen?' },
  deleteHint: {
    en: 'Its photos, actions, analyses, messages and injury records go too, for everyone. This cannot be undone.',
    nl: "De foto's, acties, analyses, berichten en letselgegevens verdwijnen ook, voor iedereen. Dit kun je niet terugdraaien.",
  },
  deleted: { en: 'Deleted', nl: 'Verwijderd' },

  followUp: { en: 'Follow-up', nl: 'Opvolging' },
  investigate: { en: 'Start investigation', nl: 'Onderzoek starten' },
  close: { en: 'Close incident', nl: 'Incident afsluiten' },
  reopen: { en: 'Reopen', nl: 'Heropenen' },
  blocked: { en: 'This incident cannot be closed yet', nl: 'Dit incident kan nog niet worden afgesloten' },
  seeActions: { en: 'See the actions', nl: 'Bekijk de acties' },
  closeIncomplete: { en: 'Close with open questions?', nl: 'Afsluiten met open vragen?' },
  closeIncompleteHint_one: {
    en: '{{count}} question on the Standard tab has no answer yet.',
    nl: 'Op het tabblad Norm heeft {{count}} vraag nog geen antwoord.',
  },
  closeIncompleteHint_other: {
    en: '{{count}} questions on the Standard tab have no answer yet.',
    nl: 'Op het tabblad Norm hebben {{count}} vragen nog geen antwoord.',
  },
  closeAnyway: { en: 'Close anyway', nl: 'Toch afsluiten' },
});
