import type { CaseAnswers } from '../forms/caseAnswers';
import { CASE_CLASS_OPTIONS, RELATION_OPTIONS } from '../forms/content/injury';
import { optionName } from '../forms/definition';
import type { Incident } from '../records/incident';
import { hasKnownTime } from '../rules/occurrence';
import { isToDo } from '../rules/status';
import type { Language, Phrase } from '../text/languages';
import { phrase, type TextKey } from '../text/translate';
import { categoryLabels, formerMemberLabel, severityLabels, yesNoUnknownLabels } from '../text/vocabulary';
import { describeStatus } from '../rules/statusWords';

/** A spreadsheet cell keeps its type: text is never read as a formula, and a number stays a number. */
export type Cell = string | number | { instant: string } | undefined;

export interface Row {
  incident: Incident;
  answers: CaseAnswers;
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

const column = (key: TextKey<'register'>, width: number, cell: Column['cell']): Column => ({
  heading: phrase('register', key),
  width,
  cell,
});
const time = (instant: string | undefined) => (instant ? { instant } : undefined);
const ofInjured = (plain: Column): Column => ({
  ...plain,
  injuryData: true,
  cell: (row) => (row.answers.people.length > 0 ? plain.cell(row) : undefined),
});

/**
 * The fixed columns of an incident spreadsheet, by the field that each holds. Headings and values are
 * in the reader's language; whatever reads such a file back should know them all.
 */
export const spreadsheetColumns = {
  number: column('number', 9, ({ incident }) => incident.number),
  occurredAt: column('occurredAt', 17, ({ incident, answers }) =>
    hasKnownTime(incident, answers.library.settings.timeZone) ? time(incident.occurredAt) : answers.day,
  ),
  title: column('title', 40, ({ incident }) => incident.title),
  description: column('description', 50, ({ incident }) => incident.description),
  category: column(
    'category',
    22,
    ({ incident: { category }, language }) => category && categoryLabels[category][language],
  ),
  nearMiss: column(
    'nearMiss',
    14,
    ({ incident, language }) => yesNoUnknownLabels[incident.nearMiss ? 'yes' : 'no'][language],
  ),
  anyoneHurt: column(
    'anyoneHurt',
    15,
    ({ incident: { anyoneHurt }, language }) => anyoneHurt && yesNoUnknownLabels[anyoneHurt][language],
  ),
  severity: column(
    'severity',
    11,
    ({ incident: { severity }, language }) => severity && severityLabels[severity][language],
  ),
  status: column('status', 14, ({ incident, language }) => describeStatus(incident, language)),
  site: column('site', 22, ({ answers }) => answers.file.site?.name),
  address: column('address', 28, ({ incident }) => incident.address),
  lat: column('lat', 13, ({ incident }) => incident.lat),
  lng: column('lng', 13, ({ incident }) => incident.lng),
  tempC: column('tempC', 17, ({ incident }) => incident.weather?.tempC),
  windKmh: column('windKmh', 13, ({ incident }) => incident.weather?.windKmh),
  windDirDeg: column('windDirDeg', 17, ({ incident }) => incident.weather?.windDirDeg),
  weatherCode: column('weatherCode', 19, ({ incident }) => incident.weather?.code),
  reporter: column(
    'reporter',
    20,
    ({ reporterName, language }) => reporterName ?? formerMemberLabel[language],
  ),
  reference: column('reference', 14, ({ incident }) => incident.reference),
  createdAt: column('createdAt', 17, ({ incident }) => time(incident.createdAt)),
  closedAt: column('closedAt', 17, ({ incident }) => time(incident.closedAt)),
  actions: column('actions', 9, ({ answers }) => answers.actions.length),
  openActions: column('openActions', 13, ({ answers }) => answers.actions.filter(isToDo).length),
  injured: ofInjured(column('injured', 14, ({ answers }) => answers.people.length)),
  caseClass: ofInjured(
    column('caseClass', 26, ({ answers, language }) =>
      answers.people
        .flatMap(({ caseClass }) => optionName(CASE_CLASS_OPTIONS, caseClass, language) ?? [])
        .join(', '),
    ),
  ),
  // It decides who counts for the rates.
  relation: ofInjured(
    column('relation', 22, ({ answers, language }) => {
      const [relation, ...others] = new Set(answers.people.map((person) => person.text('relation')));
      return others.length > 0 ? undefined : optionName(RELATION_OPTIONS, relation, language);
    }),
  ),
  workDaysLost: ofInjured(
    column('workDaysLost', 20, ({ answers }) =>
      answers.people.reduce((sum, person) => sum + (person.workDaysLost ?? 0), 0),
    ),
  ),
  // Nobody knows what an old register's own columns hold.
  keptColumns: {
    ...column('keptColumns', 50, ({ incident }) =>
      incident.keptColumns?.map(({ heading, text }) => `${heading}: ${text}`).join('\n'),
    ),
    injuryData: true,
  },
};
export type SpreadsheetField = keyof typeof spreadsheetColumns;
