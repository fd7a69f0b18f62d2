import { defineText } from '@incident/core/text/define';

export const actionText = defineText('actions', {
  title: { en: 'Actions', nl: 'Acties' },
  action: { en: 'Action', nl: 'Actie' },
  whose: { en: 'Whose actions', nl: 'Wiens acties' },
  mine: { en: 'My actions', nl: 'Mijn acties' },
  everyones: { en: "Everyone's", nl: 'Van iedereen' },
  anyOwner: { en: 'Any owner', nl: 'Elke actiehouder' },
  anyStatus: { en: 'Any status', nl: 'Elke status' },
  toDo: { en: 'To do', nl: 'Te doen' },
  overdue: { en: 'Overdue', nl: 'Te laat' },
  needsOwner: { en: 'Needs an owner', nl: 'Actiehouder nodig' },
  highPriority: { en: 'High priority', nl: 'Hoge prioriteit' },
  due: { en: 'Due {{day}}', nl: 'Uiterlijk {{day}}' },
  nothingToDo: { en: 'No open actions', nl: 'Geen open acties' },
  nothingToDoHint: {
    en: 'Actions that are assigned to you appear here.',
    nl: 'Acties die aan jou worden toegewezen, zie je hier.',
  },
  addHint: { en: 'Actions are added on an incident.', nl: 'Acties voeg je toe bij een incident.' },
  none: { en: 'No actions yet', nl: 'Nog geen acties' },
  noneHint: {
    en: 'An action says who will prevent a repeat, and by when.',
    nl: 'Een actie legt vast wie herhaling voorkomt, en wanneer.',
  },
  progress: { en: '{{done}} of {{total}} done', nl: '{{done}} van {{total}} gereed' },
  add: { en: 'Add action', nl: 'Actie toevoegen' },
  new: { en: 'New action', nl: 'Nieuwe actie' },
  save: { en: 'Save action', nl: 'Actie opslaan' },
  controlHint: {
    en: 'Strongest first. Optional.',
    nl: 'De sterkste staat voorop. Niet verplicht.',
  },
  start: { en: 'Start', nl: 'Starten' },
  markDone: { en: 'Mark as done', nl: 'Gereed melden' },
  verify: { en: 'Verify', nl: 'Markeren als gecontroleerd' },
  reopen: { en: 'Open again', nl: 'Opnieuw openen' },
  reopenTitle: { en: 'Open this action again?', nl: 'Deze actie opnieuw openen?' },
  reopenHint: {
    en: 'Its incident is closed, and will be reopened too. The coordinators are told.',
    nl: 'Het incident is afgesloten en wordt dan ook heropend. De coördinatoren krijgen bericht.',
  },
  reopenUnseenHint: {
    en: 'If its incident has been closed, that is reopened too, and the coordinators are told.',
    nl: 'Is het incident al afgesloten, dan wordt het ook heropend en krijgen de coördinatoren bericht.',
  },
  addToClosedTitle: { en: 'Reopen the incident?', nl: 'Het incident heropenen?' },
  addToClosedHint: {
    en: 'This incident has been closed. Saving a new action reopens it, and the coordinators are told.',
    nl: 'Dit incident is inmiddels afgesloten. Met een nieuwe actie heropen je het, en krijgen de coördinatoren bericht.',
  },
  addToClosed: { en: 'Save and reopen', nl: 'Opslaan en heropenen' },
  deleteTitle: { en: 'Delete this action?', nl: 'Deze actie verwijderen?' },
  deleteHint: {
    en: 'Its evidence goes too. This cannot be undone.',
    nl: 'Het bewijs verdwijnt ook. Dit kun je niet terugdraaien.',
  },
});

export const noteText = defineText('notes', {
  source: { en: 'Noted by the device of {{name}}', nl: 'Genoteerd door het apparaat van {{name}}' },
});

export const analysisText = defineText('analysis', {
  none: { en: 'No analysis yet', nl: 'Nog geen analyse' },
  noneHint: {
    en: 'An analysis records why this could happen.',
    nl: 'Een analyse legt vast waarom dit kon gebeuren.',
  },
  add: { en: 'Add analysis', nl: 'Analyse toevoegen' },
  new: { en: 'New analysis', nl: 'Nieuwe analyse' },
  edit: { en: 'Edit analysis', nl: 'Analyse bewerken' },
  save: { en: 'Save analysis', nl: 'Analyse opslaan' },
  audience: {
    en: 'Everyone who can see the incident can read this, the reporter too.',
    nl: 'Iedereen die het incident kan zien, kan dit lezen, ook de melder.',
  },
  attach: { en: 'Choose a file', nl: 'Kies een bestand' },
  attachHint: {
    en: 'A PDF, Office file or image of up to {{max}} MB.',
    nl: 'Een pdf, Office-bestand of afbeelding van hoogstens {{max}} MB.',
  },
  removeAttachment: { en: 'Remove attachment', nl: 'Bijlage verwijderen' },
  open: { en: 'Open {{name}}', nl: '{{name}} openen' },
  onItsWay: {
    en: 'This file has not reached the server yet. Try again later.',
    nl: 'Dit bestand staat nog niet op de server. Probeer het later opnieuw.',
  },
  deleteTitle: { en: 'Delete this analysis?', nl: 'Deze analyse verwijderen?' },
  deleteHint: {
    en: 'Its attachment goes too. This cannot be undone.',
    nl: 'De bijlage verdwijnt ook. Dit kun je niet terugdraaien.',
  },
});

export const observationText = defineText('observations', {
  title: { en: 'Observations', nl: 'Observaties' },
  observation: { en: 'Observation', nl: 'Observatie' },
  behaviour: { en: 'Observations', nl: 'Observaties' },
  inspection: { en: 'Inspections', nl: 'Inspecties' },
  deviation: { en: 'Deviations', nl: 'Afwijkingen' },
  lmra: { en: 'LMRAs', nl: "LMRA's" },
  unsafe_situation: { en: 'Unsafe situations', nl: 'Onveilige situaties' },
  drafts: { en: 'Drafts', nl: 'Concepten' },
  allTypes: { en: 'All types', nl: 'Alle soorten' },
  none: { en: 'Nothing recorded yet', nl: 'Nog niets vastgelegd' },
  noneHint: {
    en: 'Record what you see before it becomes an incident.',
    nl: 'Leg vast wat je ziet, voordat het een incident wordt.',
  },
  add: { en: 'Record what you see', nl: 'Vastleggen wat je ziet' },
  new: { en: 'New observation', nl: 'Nieuwe observatie' },
  edit: { en: 'Edit observation', nl: 'Observatie bewerken' },
  save: { en: 'Save', nl: 'Opslaan' },
  author: { en: 'Recorded by', nl: 'Vastgelegd door' },
  noSite: { en: 'No site', nl: 'Geen locatie' },
  searching: { en: 'Finding your position…', nl: 'Je positie wordt bepaald…' },
  found: {
    en: 'Your position is saved with it. Leave this empty to have its address looked up.',
    nl: 'Je positie wordt mee opgeslagen. Laat dit leeg om het adres te laten opzoeken.',
  },
  off: { en: 'Location off. You can type the address.', nl: 'Locatie staat uit. Je kunt het adres typen.' },
  unavailable: {
    en: 'No position found. You can type the address.',
    nl: 'Geen positie gevonden. Je kunt het adres typen.',
  },
  source: { en: 'Open in the system that sent it', nl: 'Openen in het bronsysteem' },
  raise: { en: 'Raise to an incident', nl: 'Omzetten naar een incident' },
  raiseHint: {
    en: 'The incident gets its title, description, photos, time and place.',
    nl: "Het incident krijgt de titel, omschrijving, foto's, tijd en plaats.",
  },
  raiseConfirm: { en: 'Report incident', nl: 'Incident melden' },
  photosLeft_one: {
    en: '{{count}} photo could not be fetched. It stays with the observation.',
    nl: '{{count}} foto kon niet worden opgehaald en blijft bij de observatie.',
  },
  photosLeft_other: {
    en: '{{count}} photos could not be fetched. They stay with the observation.',
    nl: "{{count}} foto's konden niet worden opgehaald en blijven bij de observatie.",
  },
  raisedAlready: { en: 'A colleague has raised this already.', nl: 'Een collega heeft dit al omgezet.' },
  raised: { en: 'Raised to an incident', nl: 'Omgezet naar een incident' },
  deleteTitle: { en: 'Delete this observation?', nl: 'Deze observatie verwijderen?' },
  deleteHint: {
    en: 'Its photos go too. This cannot be undone.',
    nl: "De foto's verdwijnen ook. Dit kun je niet terugdraaien.",
  },
});

export const formText = defineText('recordForm', {
  leave: { en: 'Discard what you entered?', nl: 'Je invoer weggooien?' },
  discard: { en: 'Discard', nl: 'Weggooien' },
  restored: { en: 'This is what you had not saved yet.', nl: 'Dit had je nog niet opgeslagen.' },
  startOver: { en: 'Start over', nl: 'Opnieuw beginnen' },
  closed: {
    en: 'This incident is closed. Reopen it to save your changes.',
    nl: 'Dit incident is afgesloten. Heropen het om je wijzigingen op te slaan.',
  },
  reopen: { en: 'Reopen incident', nl: 'Incident heropenen' },
  clearNote: { en: 'Remove this note', nl: 'Deze notitie verwijderen' },
  stay: { en: 'Keep editing', nl: 'Verder invullen' },
  checkFields: {
    en: 'Not saved yet: check the marked fields.',
    nl: 'Nog niet opgeslagen: controleer de gemarkeerde velden.',
  },
});
