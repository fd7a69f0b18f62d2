import { CASE_CLASS_OPTIONS, RELATION_OPTIONS } from '../forms/content/injury';
import { optionName } from '../forms/definition';
import type { InjuryAnswers } from '../forms/injuryAnswers';
import { caseSets } from '../kpis/dimensions';
import { injuryFact } from '../kpis/factMaker';
import { hoursWorked, type HoursFacts } from '../kpis/history';
import { monthOf, type Month } from '../kpis/period';
import type { Action } from '../records/action';
import type { Observation } from '../records/observation';
import type { Language } from '../text/languages';
import { translator } from '../text/translate';
import { controlLevelLabels, observationTypeLabels, priorityLabels } from '../text/vocabulary';
import type { Cell } from './columns';
import { isCounted } from '../rules/status';
import { describeActionStatus } from '../rules/statusWords';

// The worksheets that follow the incidents in a workbook. IF is the sum of "Counts for IF", times a
// million, over the sum of "Hours for the rates".

export interface Worksheet {
  name: string;
  columns: { heading: string; width: number }[];
  rows: Cell[][];
}

export interface Names {
  language: Language;
  member(uid: string): string;
  site(id: string | undefined): string | undefined;
}

type Column<Item> = [heading: string, width: number, cell: (item: Item) => Cell];

const worksheet = <Item>(name: string, items: readonly Item[], columns: Column<Item>[]): Worksheet => ({
  name,
  columns: columns.map(([heading, width]) => ({ heading, width })),
  rows: items.map((item) => columns.map(([, , cell]) => cell(item))),
});

const wordsIn = (language: Language) => ({
  t: translator('register', language),
  field: translator('fields', language),
});

export function actionWorksheet(actions: readonly Action[], { language, member }: Names): Worksheet {
  const { t, field } = wordsIn(language);
  return worksheet(t('actions'), actions, [
    [t('incident'), 10, ({ incidentNumber }) => incidentNumber],
    [t('title'), 40, ({ title }) => title],
    [t('description'), 50, ({ description }) => description],
    [field('ownerUid'), 20, ({ ownerUid }) => member(ownerUid)],
    [field('dueDate'), 12, ({ dueDate }) => dueDate],
    [field('priority'), 11, ({ priority }) => priorityLabels[priority][language]],
    [
      field('controlLevel'),
      22,
      ({ controlLevel }) => controlLevel && controlLevelLabels[controlLevel][language],
    ],
    [t('status'), 14, (action) => describeActionStatus(action, language)],
    [field('createdAt'), 17, ({ createdAt }) => ({ instant: createdAt })],
    [field('completedAt'), 17, ({ completedAt }) => completedAt && { instant: completedAt }],
  ]);
}

export function observationWorksheet(
  observations: readonly Observation[],
  { language, member, site }: Names,
): Worksheet {
  const { t, field } = wordsIn(language);
  return worksheet(t('observations'), observations, [
    [t('createdAt'), 17, ({ createdAt }) => ({ instant: createdAt })],
    [field('type'), 22, ({ type }) => observationTypeLabels[type][language]],
    [t('title'), 40, ({ title }) => title],
    [t('description'), 50, ({ description }) => description],
    [t('site'), 22, ({ siteId }) => site(siteId)],
    [t('address'), 28, ({ address }) => address],
    [t('reporter'), 20, ({ authorUid }) => member(authorUid)],
    [t('reference'), 14, ({ reference }) => reference],
  ]);
}

/** A month without usable hours keeps a row that says so: leaving it out would give too high a rate. */
export function hoursWorksheet(
  facts: HoursFacts,
  months: readonly Month[],
  siteId: string | undefined,
  { language, site }: Names,
): Worksheet {
  const { t } = wordsIn(language);
  const rows = months.flatMap((month) => {
    const entered = facts.hours.filter((entry) => entry.month === month);
    const own = entered.find((entry) => entry.siteId === siteId)?.hours;
    const atSites = siteId ? [] : entered.filter((entry) => entry.siteId && entry.hours !== undefined);
    return [
      {
        month,
        where: site(siteId) ?? t('organisation'),
        hours: own,
        used: hoursWorked(facts, month, siteId) ?? t('missing'),
      },
      ...atSites.map((entry) => ({ month, where: site(entry.siteId), hours: entry.hours, used: undefined })),
    ];
  });
  return worksheet<(typeof rows)[number]>(t('hours'), rows, [
    [t('month'), 10, ({ month }) => month],
    [t('site'), 22, ({ where }) => where],
    [t('hoursEntered'), 16, ({ hours }) => hours],
    [t('hoursForRates'), 22, ({ used }) => used],
  ]);
}

/** It holds no name. */
export function injuryWorksheet(people: readonly InjuryAnswers[], { language, site }: Names): Worksheet {
  const { t } = wordsIn(language);
  const countsIn = (classes: readonly string[]) => (person: InjuryAnswers) => {
    const { countsForRates, caseClass = '' } = injuryFact(person);
    return Number(countsForRates && classes.includes(caseClass) && isCounted(person.incident.file.incident));
  };
  return worksheet(t('injured'), people, [
    [t('incident'), 10, ({ incident }) => incident.file.incident.number],
    [t('month'), 10, ({ incident }) => monthOf(incident.day)],
    [t('site'), 22, ({ incident }) => site(incident.file.incident.siteId)],
    [t('relation'), 22, (person) => optionName(RELATION_OPTIONS, person.text('relation'), language)],
    [t('caseClass'), 26, ({ caseClass }) => optionName(CASE_CLASS_OPTIONS, caseClass, language)],
    [t('workDaysLost'), 20, ({ workDaysLost }) => workDaysLost],
    [t('countsFor', { rate: 'IF' }), 16, countsIn(caseSets.lostTime)],
    [t('countsFor', { rate: 'TRIR' }), 18, countsIn(caseSets.recordable)],
    [t('countsFor', { rate: 'DART' }), 18, countsIn(caseSets.dart)],
  ]);
}
