import { CaseAnswers } from '@incident/core/forms/caseAnswers';
import { describePerson } from '@incident/core/forms/describe';
import { coversOf } from '@incident/core/forms/legal/cover';
import {
  findingsFor,
  hasLegalRules,
  registerGrounds,
  untoldOutcomes,
} from '@incident/core/forms/legal/flags';
import {
  isStillAbsent,
  latestDayFirst,
  registerOf,
  type RegisterEntry,
} from '@incident/core/forms/legal/register';
import { notificationsOf } from '@incident/core/investigation/reportGaps';
import { capitalise } from '@incident/core/text/capitalise';
import { formatDate, formatNumber } from '@incident/core/text/format';
import type { Language, Phrase } from '@incident/core/text/languages';
import { translator } from '@incident/core/text/translate';
import { yesNoUnknownLabels } from '@incident/core/text/vocabulary';
import { dayIn, type Day } from '@incident/core/time/calendar';
import { chunks } from '../../foundation/db/chunks';
import type { Block, Cell, DocumentModel, Letterhead } from '../../foundation/documents/model';
import { writeWorkbook, type WorksheetValue } from '../../foundation/documents/workbook';
import { readCaseFiles, readFormLibrary } from '../../foundation/records/caseFiles';
import { listRecords, readInOrder, summariseRecords } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { readLetterhead } from './letterhead';
import { dotted, lines, paragraph } from './telling';

export interface RegisterOptions {
  language: Language;
  year?: string;
  names: boolean;
}

/** One injured person, in words. */
function lineOf({ day, person }: RegisterEntry, { language, names }: RegisterOptions) {
  const answers = person.incident as CaseAnswers;
  const { incident, site } = answers.file;
  const described = describePerson(person, { language });
  const said = (key: string) => described.find((answer) => answer.key === key)?.value;
  const found = findingsFor(answers, 'inspectorate');
  const [notifiedAt] = notificationsOf(answers)
    .filter((notice) =>
      coversOf(notice, found).some((key) => key.endsWith(person.injury.id) || !key.includes(':')),
    )
    .map((notice) => notice.notifiedAt!)
    .sort();
  const inWords = (grounds: { label: Phrase }[]) => grounds.map(({ label }) => label[language]).join(', ');
  return {
    day,
    number: incident.number,
    title: incident.title,
    site: site?.name,
    name: names ? said('personName') : undefined,
    job: said('jobTitle'),
    relation: said('relation'),
    injury: said('injuryType'),
    bodyParts: said('bodyParts'),
    mechanism: said('mechanism'),
    grounds: capitalise(inWords(registerGrounds(person))),
    untold: inWords(untoldOutcomes(answers).filter((finding) => finding.person === person)) || undefined,
    workDays: person.workDaysLost,
    stillAbsent: isStillAbsent(person),
    notifiedOn: notifiedAt && dayIn(answers.library.settings.timeZone, notifiedAt),
    died: person.is('died', 'yes'),
    admitted: person.is('treatment', 'admitted'),
  };
}
type Line = ReturnType<typeof lineOf>;

export interface AccidentRegister extends RegisterOptions {
  letterhead: Letterhead;
  today: Day;
  hasRules: boolean;
  /** Newest first. */
  entries: Line[];
}

export async function readAccidentRegister(
  services: Services,
  orgId: string,
  options: RegisterOptions,
): Promise<AccidentRegister> {
  const { db } = services;
  const library = await readFormLibrary(db, orgId);
  const today = dayIn(library.settings.timeZone, services.now());
  const sites = await listRecords(db, orgId, 'site');
  const injuries = await summariseRecords(db, orgId, 'injury', ({ incidentId }) => incidentId);
  const entries: Line[] = [];
  for await (const incidents of readInOrder(db, orgId, 'incident', [...new Set(injuries.values())])) {
    const ofYear = incidents.filter(({ occurredAt }) =>
      dayIn(library.settings.timeZone, occurredAt).startsWith(options.year ?? ''),
    );
    const cases = (await readCaseFiles(db, orgId, ofYear, sites)).map(
      (file) => new CaseAnswers(library, file, today),
    );
    entries.push(...registerOf(cases).map((entry) => lineOf(entry, options)));
  }
  return {
    ...options,
    letterhead: await readLetterhead(services, orgId),
    today,
    hasRules: hasLegalRules(library.settings.country),
    entries: entries.sort(latestDayFirst),
  };
}

export function registerDocument(register: AccidentRegister): DocumentModel {
  const { letterhead, language, year, today, entries, hasRules } = register;
  const t = translator('accidentRegister', language);
  const report = translator('incidentReport', language);
  const title = translator('formStatus', language)('register');
  const date = (day: Day) => formatDate(day, 'date', language);
  const tile = (
    key: 'persons' | 'died' | 'admitted' | 'daysLost',
    count: (line: Line) => number | boolean,
  ) => ({
    label: t(key),
    value: formatNumber(
      entries.reduce((total, line) => total + Number(count(line)), 0),
      language,
    ),
  });
  const row = (line: Line): Cell[] => [
    { text: date(line.day), bold: true },
    { text: `#${line.number} ${line.title}`, note: line.site },
    { text: line.name ?? line.job ?? '–', note: dotted(line.name && line.job, line.relation) },
    { text: dotted(line.injury, line.bodyParts) || '–', note: line.mechanism },
    line.grounds,
    {
      text: line.workDays === undefined ? '–' : String(line.workDays),
      note: lines(line.stillAbsent && t('stillAbsent')),
    },
    {
      text: line.notifiedOn ? date(line.notifiedOn) : '–',
      note: line.untold && `${t('untold')}: ${line.untold}`,
    },
  ];
  const columns = [
    { label: t('date'), weight: 68 },
    { label: t('accident'), weight: 170 },
    { label: t('person'), weight: 115 },
    { label: t('nature'), weight: 140 },
    { label: t('grounds'), weight: 115 },
    { label: t('daysLost'), weight: 62, align: 'right' as const },
    { label: t('notifiedOn'), weight: 84, align: 'right' as const },
  ];
  const tiles = [
    tile('persons', () => 1),
    tile('died', ({ died }) => died),
    tile('admitted', ({ admitted }) => admitted),
    tile('daysLost', ({ workDays = 0 }) => workDays),
  ];
  const filled: Block[] = [
    { type: 'tiles', tiles, large: true },
    { type: 'table', columns, rows: entries.map(row) },
  ];
  const empty = hasRules ? t('empty') : translator('standard', language)('noRules');
  return {
    letterhead,
    title: dotted(title, year ?? t('allYears')),
    subtitle: hasRules ? t('explanation') : undefined,
    language,
    landscape: true,
    footer: dotted(title, letterhead.name, report('exported', { date: date(today) }), report('healthData')),
    blocks: entries.length ? filled : paragraph(empty),
  };
}

export function registerWorkbook({ language, names, entries }: AccidentRegister) {
  const t = translator('accidentRegister', language);
  const field = translator('fields', language);
  const question = translator('questions', language);
  const column = (heading: string, width: number, value: (line: Line) => WorksheetValue) => ({
    heading,
    width,
    value,
  });
  const dayColumn = (heading: string, day: (line: Line) => Day | undefined) => ({
    ...column(heading, 16, (line) => (day(line) ? new Date(day(line)!) : undefined)),
    daysOnly: true,
  });
  const columns = [
    dayColumn(t('date'), ({ day }) => day),
    column(field('number'), 11, ({ number }) => number),
    column(t('accident'), 44, ({ title }) => title),
    column(field('siteId'), 24, ({ site }) => site),
    ...(names ? [column(t('person'), 24, ({ name }) => name)] : []),
    column(question('jobTitle'), 20, ({ job }) => job),
    column(question('relation'), 24, ({ relation }) => relation),
    column(question('injuryType'), 26, ({ injury }) => injury),
    column(question('bodyParts'), 24, ({ bodyParts }) => bodyParts),
    column(question('mechanism'), 26, ({ mechanism }) => mechanism),
    column(t('grounds'), 44, ({ grounds }) => grounds),
    column(t('daysLost'), 22, ({ workDays }) => workDays),
    column(t('stillAbsent'), 20, ({ stillAbsent }) =>
      stillAbsent ? yesNoUnknownLabels.yes[language] : undefined,
    ),
    { ...dayColumn(t('notifiedOn'), ({ notifiedOn }) => notifiedOn), width: 30 },
    column(t('untold'), 30, ({ untold }) => untold),
  ];
  function* parts() {
    for (const part of chunks(entries)) yield part.map((line) => columns.map(({ value }) => value(line)));
  }
  return writeWorkbook([{ name: translator('formStatus', language)('register'), columns, parts: parts() }]);
}
