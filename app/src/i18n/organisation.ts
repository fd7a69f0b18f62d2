import { defineText } from '@incident/core/text/define';

export const organisationText = defineText('organisation', {
  title: { en: 'Organisation and form', nl: 'Organisatie en formulier' },
  organisation: { en: 'Organisation', nl: 'Organisatie' },
  name: { en: 'Name', nl: 'Naam' },
  country: { en: 'Country', nl: 'Land' },
  hasRules: {
    en: 'Incidents are checked against the duties to report of this country.',
    nl: 'Incidenten worden getoetst aan de meldplichten van dit land.',
  },
  timeZone: { en: 'Time zone', nl: 'Tijdzone' },
  timeZoneHint: {
    en: 'Decides what "today" is for due dates, months and days lost.',
    nl: 'Bepaalt wat ‘vandaag’ is voor deadlines, maanden en verzuimdagen.',
  },
  form: { en: 'Standard form', nl: 'Standaardformulier' },
  switchHint: {
    en: 'Open incidents switch at once; closed ones keep their form. No answer is lost.',
    nl: 'Lopende incidenten gaan direct over; afgesloten incidenten houden hun formulier. Er gaat geen antwoord verloren.',
  },
  profile: { en: 'Standard profile', nl: 'Normprofiel' },
  noCustomForm: {
    en: 'No custom profile is published yet, so only the core and industry questions are asked.',
    nl: 'Er is nog geen eigen profiel gepubliceerd, dus alleen de kern- en branchevragen worden gesteld.',
  },
  editCustom: { en: 'Edit the custom profile', nl: 'Eigen profiel bewerken' },
  industry: { en: 'Industry field set', nl: 'Branchevragen' },
  injuryDetails: {
    en: 'Record injury type and body part',
    nl: 'Aard van het letsel en lichaamsdeel vastleggen',
  },
  injuryDetailsHint: {
    en: 'This is health data. Switched off, it is not asked, and earlier answers reach no chart or export.',
    nl: 'Dit zijn gezondheidsgegevens. Staat dit uit, dan wordt er niet naar gevraagd en komen eerdere antwoorden in geen grafiek of export.',
  },
  departments: { en: 'Departments', nl: 'Afdelingen' },
  departmentsHint: {
    en: 'The general field set offers these as a pick list.',
    nl: 'De algemene branchevragen bieden deze als keuzelijst aan.',
  },
  newDepartment: { en: 'New department', nl: 'Nieuwe afdeling' },
  addDepartment: { en: 'Add department', nl: 'Afdeling toevoegen' },
  removeDepartment: { en: 'Remove {{name}}', nl: '{{name}} verwijderen' },
});
