import { defineText } from '@incident/core/text/define';

export const chartScreenText = defineText('chartScreen', {
  title: { en: 'Charts', nl: 'Grafieken' },
  period: { en: 'Period', nl: 'Periode' },
  last12: { en: 'Last 12 months', nl: 'Laatste 12 maanden' },
  thisYear: { en: 'This year', nl: 'Dit jaar' },
  lastYear: { en: 'Last year', nl: 'Vorig jaar' },
  thisQuarter: { en: 'This quarter', nl: 'Dit kwartaal' },
  lastQuarter: { en: 'Last quarter', nl: 'Vorig kwartaal' },
  custom: { en: 'Custom period', nl: 'Eigen periode' },
  from: { en: 'From', nl: 'Van' },
  to: { en: 'Up to and including', nl: 'Tot en met' },
  apply: { en: 'Show', nl: 'Tonen' },
  ownRecords: {
    en: 'These figures cover your own reports.',
    nl: 'Deze cijfers gaan over je eigen meldingen.',
  },
  noIncidentsYet: {
    en: 'The charts appear as soon as the first incident is reported.',
    nl: 'De grafieken verschijnen zodra het eerste incident is gemeld.',
  },
  noIncidentsHere: {
    en: 'No incidents match this period and site. Choose another.',
    nl: 'Er zijn geen incidenten in deze periode op deze locatie. Kies een andere.',
  },
  explain: { en: 'How this is worked out: {{name}}', nl: 'Zo is dit berekend: {{name}}' },
  previousPeriod: { en: 'Previous period', nl: 'Vorige periode' },
  showTable: { en: 'Show as a table: {{name}}', nl: 'Toon als tabel: {{name}}' },
  showChart: { en: 'Show as a chart: {{name}}', nl: 'Toon als grafiek: {{name}}' },
  hint: { en: 'Select a column to open its incidents.', nl: 'Kies een kolom om de incidenten te openen.' },
  split: { en: 'Split by', nl: 'Verdelen naar' },
  question: { en: 'Question', nl: 'Vraag' },
  ofInjury: { en: 'Injured person: {{label}}', nl: 'Getroffene: {{label}}' },
  enterHours: { en: 'Enter hours worked', nl: 'Gewerkte uren invullen' },
  ratesNeedHours: {
    en: 'Enter the hours worked per month to get IF, TRIR and DART.',
    nl: 'Vul de gewerkte uren per maand in voor het IF-cijfer, TRIR en DART.',
  },
  daysLost_one: { en: '{{count}} working day lost', nl: '{{count}} verzuimdag' },
  daysLost_other: { en: '{{count}} working days lost', nl: '{{count}} verzuimdagen' },
  nobody: { en: 'Nobody in this period.', nl: 'Niemand in deze periode.' },
  export: { en: 'Export', nl: 'Exporteren' },
  pdf: { en: 'Management review (PDF)', nl: 'Directiebeoordeling (PDF)' },
  xlsx: { en: 'Incidents for Excel (XLSX)', nl: 'Incidenten voor Excel (XLSX)' },
  csv: { en: 'Incidents as CSV', nl: 'Incidenten als CSV' },
  withInjuries: { en: 'Include injury data', nl: 'Letselgegevens meenemen' },
  withInjuriesHint: {
    en: 'Injury rates, the VCA table and body parts; in a spreadsheet, the case classes and days lost. Never names.',
    nl: 'Ongevalscijfers, de VCA-tabel en lichaamsdelen; in een spreadsheet de letselklassen en verzuimdagen. Nooit namen.',
  },
  fileName: { en: 'incidents', nl: 'incidenten' },
});

export const hoursText = defineText('hours', {
  title: { en: 'Hours worked', nl: 'Gewerkte uren' },
  intro: {
    en: 'Count own and hired staff. You can paste a column from a spreadsheet into its first month. Changes are saved as you go.',
    nl: 'Tel eigen en ingehuurd personeel. Je kunt een kolom uit een spreadsheet in de eerste maand ervan plakken. Wijzigingen worden meteen opgeslagen.',
  },
  scope: { en: 'Hours of', nl: 'Uren van' },
  organisation: { en: 'Whole organisation', nl: 'Hele organisatie' },
  earlier: { en: 'Previous year', nl: 'Vorig jaar' },
  later: { en: 'Next year', nl: 'Volgend jaar' },
  unit: { en: 'h', nl: 'uur' },
  total: { en: 'Total', nl: 'Totaal' },
  fromSites: { en: 'Sites: {{hours}}', nl: 'Locaties: {{hours}}' },
  pasted_one: { en: '{{count}} month filled in.', nl: '{{count}} maand ingevuld.' },
  pasted_other: { en: '{{count}} months filled in.', nl: '{{count}} maanden ingevuld.' },
  inFuture_one: {
    en: '{{count}} value falls after this month and was left out.',
    nl: '{{count}} waarde valt na deze maand en is weggelaten.',
  },
  inFuture_other: {
    en: '{{count}} values fall after this month and were left out.',
    nl: '{{count}} waarden vallen na deze maand en zijn weggelaten.',
  },
  unsaved: { en: 'Not saved: {{months}}.', nl: 'Niet opgeslagen: {{months}}.' },
});
