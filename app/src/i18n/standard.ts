import { defineText } from '@incident/core/text/define';

export const standardText = defineText('standard', {
  answered: { en: '{{answered}} of {{total}} answered', nl: '{{answered}} van {{total}} beantwoord' },
  nextOpen: { en: 'Next open question', nl: 'Volgende open vraag' },
  continue: { en: 'Continue', nl: 'Verder' },
  complete: { en: 'Complete', nl: 'Compleet' },
  open: { en: '{{count}} open', nl: '{{count}} open' },
  optional: { en: 'Optional', nl: 'Optioneel' },
  optionalLabel: { en: '{{label}} (optional)', nl: '{{label}} (optioneel)' },
  savesItself: { en: 'Saves as you go', nl: 'Slaat direct op' },
  unsaved_one: { en: '{{count}} answer not saved', nl: '{{count}} antwoord niet opgeslagen' },
  unsaved_other: { en: '{{count}} answers not saved', nl: '{{count}} antwoorden niet opgeslagen' },
  closed: {
    en: 'This incident is closed. Injured persons, notifications and the effectiveness review can still be updated.',
    nl: 'Dit incident is afgesloten. Getroffenen, meldingen aan instanties en de effectiviteitstoets kun je nog bijwerken.',
  },
  asReported: { en: 'As reported', nl: 'Zoals gemeld' },
  notAnswered: { en: 'Not answered', nl: 'Niet beantwoord' },
  derived: { en: 'Follows from other answers.', nl: 'Volgt uit andere antwoorden.' },
  proposed: { en: 'Filled in from other answers.', nl: 'Ingevuld op basis van andere antwoorden.' },
  answeredAs: { en: 'Answered as “{{label}}”: {{value}}', nl: 'Beantwoord als ‘{{label}}’: {{value}}' },
  earlierHint: {
    en: 'The form has changed since these were given. They still count in charts and exports.',
    nl: 'Het formulier is sindsdien gewijzigd. Deze antwoorden tellen nog mee in grafieken en exports.',
  },

  kind: { en: 'Incident or near miss', nl: 'Incident of bijna-ongeval' },
  incident: { en: 'Incident', nl: 'Incident' },
  riskMatrix: {
    en: 'Worst credible outcome and chance of recurrence',
    nl: 'Potentiële ernst en kans op herhaling',
  },
  riskHint: { en: 'Choose the cell that fits.', nl: 'Kies het vak dat past.' },
  sideOf: { en: 'Side: {{part}}', nl: 'Zijde: {{part}}' },
  wind: { en: 'Wind at the time: {{wind}}', nl: 'Wind op dat moment: {{wind}}' },
  pickMember: { en: 'Choose a colleague: {{label}}', nl: 'Kies een collega: {{label}}' },
  linkIncident: { en: 'Link an incident', nl: 'Incident koppelen' },
  unlink: { en: 'Remove link: {{name}}', nl: 'Koppeling verwijderen: {{name}}' },
  dateOf: { en: '{{label}}: date', nl: '{{label}}: datum' },
  timeOf: { en: '{{label}}: time', nl: '{{label}}: tijd' },
  dateAndTime: { en: 'Enter both a date and a time.', nl: 'Vul een datum én een tijd in.' },
  whichNumber: { en: 'Which number do you mean?', nl: 'Welk getal bedoel je?' },

  addPerson: { en: 'Add injured person', nl: 'Getroffene toevoegen' },
  addAnotherPerson: { en: 'Add another injured person', nl: 'Nog een getroffene toevoegen' },
  personHint: {
    en: 'Record each person apart. Only coordinators and admins see these details.',
    nl: 'Leg iedere getroffene apart vast. Alleen coördinatoren en beheerders zien deze gegevens.',
  },
  removePerson: { en: 'Remove this person', nl: 'Deze getroffene verwijderen' },
  removePersonQuestion: { en: 'Remove this injured person?', nl: 'Deze getroffene verwijderen?' },
  removePersonHint: {
    en: 'Their details are deleted and no longer count in the injury rates.',
    nl: 'De gegevens worden verwijderd en tellen niet meer mee in de ongevalscijfers.',
  },
  onRegister: {
    en: 'Goes on the accident register: {{grounds}}.',
    nl: 'Komt in het ongevallenregister: {{grounds}}.',
  },

  noRules: {
    en: 'The app has no legal rules for your country. Check yourself whom you have to tell.',
    nl: 'De app kent geen wettelijke regels voor jouw land. Ga zelf na bij wie je moet melden.',
  },
  noticeHint: {
    en: 'The app tells nobody itself. Record here whom you have told.',
    nl: 'De app meldt zelf niets. Leg hier vast bij wie je het hebt gemeld.',
  },
  noticeKind: { en: 'Was this party told?', nl: 'Is het bij deze partij gemeld?' },
  wasNotified: { en: 'Notified', nl: 'Gemeld' },
  wasNotNotified: { en: 'Not notified', nl: 'Niet gemeld' },
  party: { en: 'Party', nl: 'Partij' },
  notifiedAt: { en: 'Notified on', nl: 'Gemeld op' },
  notifiedBy: { en: 'Notified by', nl: 'Gemeld door' },
  reference: { en: 'Reference', nl: 'Kenmerk' },
  referenceHint: {
    en: 'Their case number, or whom you spoke to.',
    nl: 'Het zaaknummer, of met wie je hebt gesproken.',
  },
  reason: { en: 'Why is no notification needed?', nl: 'Waarom is een melding niet nodig?' },
  reasonHint: {
    en: 'The flag returns if the answers give a new ground.',
    nl: 'Het signaal komt terug als de antwoorden een nieuwe grond geven.',
  },
  basis: { en: 'Basis: {{source}}', nl: 'Grondslag: {{source}}' },
  removeNotice: { en: 'Remove: {{party}}', nl: 'Verwijderen: {{party}}' },
  removeNoticeQuestion: { en: 'Remove this entry?', nl: 'Deze vastlegging verwijderen?' },
  removeNoticeHint: {
    en: 'A flag that it cleared returns.',
    nl: 'Een signaal dat hiermee was afgehandeld, komt terug.',
  },
});
