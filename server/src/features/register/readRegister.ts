import { guestUid } from '@incident/core/records/guest';
import { formerMemberLabel, guestLabel } from '@incident/core/text/vocabulary';
import { setImmediate } from 'node:timers/promises';
import { CaseAnswers } from '@incident/core/forms/caseAnswers';
import type { Wording } from '@incident/core/forms/describe';
import type { Incident } from '@incident/core/records/incident';
import { answerCells } from '@incident/core/spreadsheet/answerCells';
import { spreadsheetColumns, type Cell } from '@incident/core/spreadsheet/columns';
import {
  actionWorksheet,
  hoursWorksheet,
  injuryWorksheet,
  observationWorksheet,
  type Names,
  type Worksheet,
} from '@incident/core/spreadsheet/worksheets';
import { isIn, monthOf, monthsFrom } from '@incident/core/kpis/period';
import type { Action } from '@incident/core/records/action';
import { latestMadeFirst } from '@incident/core/search/keepSorted';
import { disclosedCase } from '@incident/core/access/redaction';
import { isCounted } from '@incident/core/rules/status';
import { answerSearch } from '@incident/core/search/answerSearch';
import { incidentMatcher, newestFirst, type IncidentFilter } from '@incident/core/search/incidentFilter';
import type { Language } from '@incident/core/text/languages';
import { dayIn } from '@incident/core/time/calendar';
import { chunks } from '../../foundation/db/chunks';
import { readCaseFiles, readFormLibrary } from '../../foundation/records/caseFiles';
import { listRecords, scanRecords } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';

export interface Register {
  language: Language;
  timeZone: string;
  columns: { heading: string; width: number }[];
  /** Newest first. A row may be shorter than the headings. */
  rows: Cell[][];
  /** The worksheets that follow the incidents in a workbook. */
  further(): Promise<Worksheet[]>;
}

const ANSWER_WIDTH = 24;

/** The incidents that pass a filter, with a column for each question that one of them answers. */
export async function readRegister(
  { db, now }: Services,
  orgId: string,
  filter: IncidentFilter,
  { language, injuryData }: { language: Language; injuryData: boolean },
): Promise<Register> {
  const library = await readFormLibrary(db, orgId);
  const { timeZone } = library.settings;
  const today = dayIn(timeZone, now());
  const sites = await listRecords(db, orgId, 'site');
  const names = new Map((await listRecords(db, orgId, 'member')).map(({ id, name }) => [id, name]));
  names.set(guestUid, guestLabel[language]);
  const search = answerSearch(library, (uid) => names.get(uid));
  const people = filter.q && {
    injuries: await listRecords(db, orgId, 'injury'),
    statements: await listRecords(db, orgId, 'statement'),
  };
  const matches = incidentMatcher(filter, timeZone, people ? search.textsWith(people) : []);
  const fixed = Object.values(spreadsheetColumns).filter((column) => injuryData || !column.injuryData);
  const columns = fixed.map(({ heading, width }) => ({ heading: heading[language], width }));

  const numbers = new Map<string, number | undefined>();
  const answerColumns = new Map<string, number>();
  const wording: Wording = {
    language,
    timeZone,
    memberName: (uid) => names.get(uid),
    incidentName: (id) => (numbers.has(id) ? `#${numbers.get(id)}` : undefined),
  };

  const named: Names = {
    language,
    member: (uid) => names.get(uid) ?? formerMemberLabel[language],
    site: (siteId) => sites.find(({ id }) => id === siteId)?.name,
  };

  const wanted = new Map<string, Incident>();
  const counted = new Map<string, Pick<Incident, 'siteId'> & { month: string }>();
  for await (const { records, deletedIds } of scanRecords(db, orgId, 'incident')) {
    for (const id of deletedIds) [wanted, counted].forEach((found) => found.delete(id));
    for (const incident of records) {
      numbers.set(incident.id, incident.number);
      const { siteId, occurredAt } = incident;
      if (isCounted(incident))
        counted.set(incident.id, { siteId, month: monthOf(dayIn(timeZone, occurredAt)) });
      if (matches(incident)) wanted.set(incident.id, incident);
      else wanted.delete(incident.id);
    }
  }

  const rows: Cell[][] = [];
  const actions: Action[] = [];
  const injuries = injuryWorksheet([], named);
  for (const incidents of chunks([...wanted.values()].sort(newestFirst))) {
    for (const file of await readCaseFiles(db, orgId, incidents, sites)) {
      const answers = disclosedCase(new CaseAnswers(library, file, today), { injuryData });
      const row = {
        incident: file.incident,
        answers,
        language,
        reporterName: names.get(file.incident.reporterUid),
      };
      const cells = fixed.map((column) => column.cell(row));
      for (const { key, heading, cell } of answerCells(answers, wording)) {
        const id = `${key} ${heading}`;
        const index = answerColumns.get(id) ?? columns.push({ heading, width: ANSWER_WIDTH }) - 1;
        answerColumns.set(id, index);
        cells[index] = cell;
      }
      rows.push(cells);
      actions.push(...answers.actions.map((action) => ({ ...action, incidentNumber: file.incident.number })));
      if (answers.people.length > 0) injuries.rows.push(...injuryWorksheet(answers.people, named).rows);
    }
    await setImmediate();
  }

  /** Of the filter, only the period and the site bear on hours, and on observations with their actions. */
  async function further(): Promise<Worksheet[]> {
    const { from = '', to = today, site } = filter;
    const observations = (await listRecords(db, orgId, 'observation'))
      .filter(
        ({ createdAt, siteId }) =>
          isIn(dayIn(timeZone, createdAt), { from, to }) && (!site || siteId === site),
      )
      .sort(latestMadeFirst);
    const observed = new Set<string | undefined>(observations.map(({ id }) => id));
    const onObservations = (observed.size > 0 ? await listRecords(db, orgId, 'action') : []).filter(
      ({ observationId }) => observed.has(observationId),
    );
    const facts = { sites, hours: await listRecords(db, orgId, 'hours'), incidents: [...counted.values()] };
    const [first] = [...facts.hours, ...facts.incidents].map(({ month }) => month).sort();
    const start = from ? monthOf(from) : first;
    const months = start ? monthsFrom(start, monthOf(to < today ? to : today)) : [];
    return [
      actionWorksheet([...actions, ...onObservations], named),
      observationWorksheet(observations, named),
      hoursWorksheet(facts, months, site, named),
      ...(injuryData ? [injuries] : []),
    ];
  }
  return { language, timeZone, columns, rows, further };
}
