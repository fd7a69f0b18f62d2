import type { CaseSheet } from '../forms/caseSheet';
import { CASE_CLASS_OPTIONS, RELATION_OPTIONS } from '../forms/content/injury';
import type { Incident } from '../records/incident';
import { isOpenAction } from '../rules/status';
import type { Language, Phrase } from '../text/define';
import {
  categoryLabels,
  formerMemberLabel,
  incidentStatusLabels,
  nearMissLabel,
  severityLabels,
  yesNoUnknownLabels,
} from '../text/vocabulary';

/** A spreadsheet cell keeps its type: text is never read as a formula, and a number stays a number. */
export type Cell = string | number | { instant: string } | undefined;

export interface Row {
  incident: Incident;
  sheet: CaseSheet;
  language: Language;
  reporterName: string | undefined;
}

export interface Column {
  heading: Phrase;
  /** In characters. */
  width: number;
  cell(row: Row): Cell;
  /** It reads the injured persons, so a sheet without them has no such column. */
  injuryData?: boolean;
}

const column = (en: string, nl: string, width: number, cell: Column['cell']): Column => ({
  heading: { en, nl },
  width,
  cell,
});
const time = (instant: string | undefined) => (instant ? { instant } : undefined);
const ofInjured = (plain: Column): Column => ({
  ...plain,
  injuryData: true,
  cell: (row) => (row.sheet.people.length > 0 ? plain.cell(row) : undefined),
});

/**
 * The fixed columns of an incident spreadsheet, by the field that each holds. Headings and values are
 * in the reader's language; whatever reads such a file back should know both.
 */
export const registerColumns = {
  number: column('Number', 'Nummer', 9, ({ incident }) => incident.number),
  occurredAt: column('Occurred at', 'Datum en tijd', 17, ({ incident }) => time(incident.occurredAt)),
  title: column('Title', 'Titel', 40, ({ incident }) => incident.title),
  description: column('Description', 'Omschrijving', 50, ({ incident }) => incident.description),
  category: column(
    'Category',
    'Categorie',
    22,
    ({ incident: { category }, language }) => category && categoryLabels[category][language],
  ),
  nearMiss: column(
    nearMissLabel.en,
    nearMissLabel.nl,
    14,
    ({ incident, language }) => yesNoUnknownLabels[incident.nearMiss ? 'yes' : 'no'][language],
  ),
  anyoneHurt: column(
    'Anyone hurt',
    'Iemand gewond',
    15,
    ({ incident: { anyoneHurt }, language }) => anyoneHurt && yesNoUnknownLabels[anyoneHurt][language],
  ),
  severity: column(
    'Severity',
    'Ernst',
    11,
    ({ incident: { severity }, language }) => severity && severityLabels[severity][language],
  ),
  status: column(
    'Status',
    'Status',
    14,
    ({ incident, language }) => incidentStatusLabels[incident.status][language],
  ),
  site: column('Site', 'Locatie', 22, ({ sheet }) => sheet.file.site?.name),
  address: column('Address', 'Adres', 28, ({ incident }) => incident.address),
  lat: column('Latitude', 'Breedtegraad', 13, ({ incident }) => incident.lat),
  lng: column('Longitude', 'Lengtegraad', 13, ({ incident }) => incident.lng),
  tempC: column('Temperature (°C)', 'Temperatuur (°C)', 17, ({ incident }) => incident.weather?.tempC),
  windKmh: column('Wind (km/h)', 'Wind (km/u)', 13, ({ incident }) => incident.weather?.windKmh),
  windDirDeg: column(
    'Wind direction (°)',
    'Windrichting (°)',
    17,
    ({ incident }) => incident.weather?.windDirDeg,
  ),
  weatherCode: column('Weather code (WMO)', 'Weercode (WMO)', 19, ({ incident }) => incident.weather?.code),
  reporter: column(
    'Reporter',
    'Melder',
    20,
    ({ reporterName, language }) => reporterName ?? formerMemberLabel[language],
  ),
  reference: column('Reference', 'Kenmerk', 14, ({ incident }) => incident.reference),
  createdAt: column('Reported at', 'Gemeld op', 17, ({ incident }) => time(incident.createdAt)),
  closedAt: column('Closed at', 'Afgesloten op', 17, ({ incident }) => time(incident.closedAt)),
  actions: column('Actions', 'Acties', 9, ({ sheet }) => sheet.actions.length),
  openActions: column(
    'Open actions',
    'Open acties',
    13,
    ({ sheet }) => sheet.actions.filter(isOpenAction).length,
  ),
  injured: ofInjured(column('Injured people', 'Getroffenen', 14, ({ sheet }) => sheet.people.length)),
  caseClass: ofInjured(
    column('Case class', 'Letselklasse', 26, ({ sheet, language }) =>
      sheet.people
        .flatMap(
          ({ caseClass }) => CASE_CLASS_OPTIONS.find(({ code }) => code === caseClass)?.label[language] ?? [],
        )
        .join(', '),
    ),
  ),
  // It decides who counts for the rates.
  relation: ofInjured(
    column('Relation to us', 'Arbeidsrelatie', 22, ({ sheet, language }) => {
      const [relation, ...others] = new Set(sheet.people.map((person) => person.text('relation')));
      return others.length > 0
        ? undefined
        : RELATION_OPTIONS.find(({ code }) => code === relation)?.label[language];
    }),
  ),
  workDaysLost: ofInjured(
    column('Working days lost', 'Verzuimde werkdagen', 20, ({ sheet }) =>
      sheet.people.reduce((sum, person) => sum + (person.workDaysLost ?? 0), 0),
    ),
  ),
};
export type RegisterField = keyof typeof registerColumns;
