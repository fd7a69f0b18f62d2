import { disclosedCase } from '@incident/core/access/redaction';
import { CaseAnswers } from '@incident/core/forms/caseAnswers';
import type { Wording } from '@incident/core/forms/describe';
import { isIn, monthOf, monthsFrom } from '@incident/core/kpis/period';
import { guestUid } from '@incident/core/records/guest';
import { isCounted } from '@incident/core/rules/status';
import { answerSearch } from '@incident/core/search/answerSearch';
import { incidentMatcher, newestFirst, type IncidentFilter } from '@incident/core/search/incidentFilter';
import { latestMadeFirst } from '@incident/core/search/keepSorted';
import { answerCells } from '@incident/core/spreadsheet/answerCells';
import { spreadsheetColumns, type Cell } from '@incident/core/spreadsheet/columns';
import {
  actionWorksheet,
  hoursWorksheet,
  injuryWorksheet,
  observationWorksheet,
  type Names,
  type Worksheet as Cells,
} from '@incident/core/spreadsheet/worksheets';
import type { Language } from '@incident/core/text/languages';
import { translator } from '@incident/core/text/translate';
import { formerMemberLabel, guestLabel } from '@incident/core/text/vocabulary';
import { dayIn, wallClock } from '@incident/core/time/calendar';
import { SpooledRows } from '../../foundation/documents/spooledRows';
import type { Worksheet } from '../../foundation/documents/workbook';
import type { Spool } from '../../foundation/files/spool';
import { serverBusy } from '../../foundation/heavyWork';
import { readCaseFiles, readFormLibrary } from '../../foundation/records/caseFiles';
import { listChildrenOfAll, listRecords, readInOrder, summariseRecords } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { textSharer } from '../../foundation/textSharer';

export interface Register {
  /** Newest first. */
  incidents: Worksheet;
  /** The worksheets that follow it in a workbook. */
  further(): Promise<Worksheet[]>;
}

interface Options {
  language: Language;
  injuryData: boolean;
  /** Holds the rows until the last one has shown which columns there are. */
  spool: Spool;
  /** Aborts when nobody waits for the file any more. */
  signal: AbortSignal;
}

const ANSWER_WIDTH = 24;
const idsOf = (records: readonly { id: string }[]) => records.map(({ id }) => id);

/** The incidents that pass a filter, with a column for each question that one of them answers. */
export async function readRegister(
  { db, now }: Services,
  orgId: string,
  filter: IncidentFilter,
  { language, injuryData, spool, signal }: Options,
): Promise<Register> {
  const library = await readFormLibrary(db, orgId);
  const { timeZone } = library.settings;
  const today = dayIn(timeZone, now());
  const sites = await listRecords(db, orgId, 'site');
  const siteNames = new Map<string | undefined, string>(sites.map(({ id, name }) => [id, name]));
  const names = new Map((await listRecords(db, orgId, 'member')).map(({ id, name }) => [id, name]));
  names.set(guestUid, guestLabel[language]);
  const named: Names = {
    language,
    member: (uid) => names.get(uid) ?? formerMemberLabel[language],
    site: (id) => siteNames.get(id),
  };

  /** A spreadsheet knows no zones, so it gets the time on the organisation's clocks, in whole seconds. */
  const plain = (cell: Cell) =>
    typeof cell === 'object' ? wallClock(timeZone, cell.instant.replace(/\.\d+Z$/, 'Z')) : cell;
  function spooled({ name, columns }: Omit<Cells, 'rows'>) {
    const parts = new SpooledRows(spool);
    const add = ({ rows }: Pick<Cells, 'rows'>) => parts.add(rows.map((row) => row.map(plain)));
    return { name, columns, parts, add };
  }

  // Words are looked for later, with the people of each incident at hand.
  const mayMatch = incidentMatcher({ ...filter, q: undefined }, timeZone);
  const share = textSharer();
  const all = await summariseRecords(db, orgId, 'incident', (incident) => {
    const { id, number, occurredAt, createdAt } = incident;
    const [month, counts] = [share(monthOf(dayIn(timeZone, occurredAt))), isCounted(incident)];
    const siteId = incident.siteId && share(incident.siteId);
    return { id, number, occurredAt, createdAt, siteId, month, counts, wanted: mayMatch(incident) };
  });
  const wording: Wording = {
    language,
    timeZone,
    memberName: (uid) => names.get(uid),
    incidentName: (id) => (all.has(id) ? `#${all.get(id)?.number}` : undefined),
  };

  const fixed = Object.values(spreadsheetColumns).filter((column) => injuryData || !column.injuryData);
  const columns = fixed.map(({ heading, width }) => ({ heading: heading[language], width }));
  const answerColumns = new Map<string, number>();
  function rowOf(answers: CaseAnswers): Cell[] {
    const { incident } = answers.file;
    const row = { incident, answers, language, reporterName: names.get(incident.reporterUid) };
    const cells = fixed.map((column) => column.cell(row));
    for (const { key, heading, cell } of answerCells(answers, wording)) {
      const id = `${key} ${heading}`;
      const index = answerColumns.get(id) ?? columns.push({ heading, width: ANSWER_WIDTH }) - 1;
      answerColumns.set(id, index);
      cells[index] = cell;
    }
    return cells;
  }

  const incidents = spooled({ name: translator('register', language)('worksheet'), columns });
  const actions = spooled(actionWorksheet([], named));
  const injuries = spooled(injuryWorksheet([], named));
  const search = answerSearch(library, (uid) => names.get(uid));
  const wanted = [...all.values()].filter((incident) => incident.wanted).sort(newestFirst);
  for await (const part of readInOrder(db, orgId, 'incident', idsOf(wanted))) {
    if (signal.aborted) throw serverBusy();
    const files = await readCaseFiles(db, orgId, part, sites);
    const people = filter.q && {
      injuries: files.flatMap((file) => file.injuries),
      statements: files.flatMap((file) => file.statements),
    };
    const matches = incidentMatcher(filter, timeZone, people ? search.textsWith(people) : []);
    const cases = files
      .filter(({ incident }) => matches(incident))
      .map((file) => disclosedCase(new CaseAnswers(library, file, today), { injuryData }));
    const theirActions = cases.flatMap(({ actions: own, file }) =>
      own.map((action) => ({ ...action, incidentNumber: file.incident.number })),
    );
    await incidents.add({ rows: cases.map(rowOf) });
    await actions.add(actionWorksheet(theirActions, named));
    await injuries.add(
      injuryWorksheet(
        cases.flatMap((answers) => answers.people),
        named,
      ),
    );
  }

  // Of the filter, only the period and the site bear on hours, and on observations with their actions.
  const { from = '', to = today, site } = filter;

  async function readObservations() {
    const observed = await summariseRecords(db, orgId, 'observation', ({ id, createdAt, siteId }) =>
      isIn(dayIn(timeZone, createdAt), { from, to }) && (!site || siteId === site)
        ? { id, createdAt }
        : undefined,
    );
    const observations = spooled(observationWorksheet([], named));
    const ids = idsOf([...observed.values()].sort(latestMadeFirst));
    for await (const part of readInOrder(db, orgId, 'observation', ids)) {
      await observations.add(observationWorksheet(part, named));
      await actions.add(actionWorksheet(await listChildrenOfAll(db, orgId, 'action', idsOf(part)), named));
    }
    return observations;
  }

  async function readHours() {
    const counted = [...all.values()].filter(({ counts }) => counts);
    const facts = { sites, hours: await listRecords(db, orgId, 'hours'), incidents: counted };
    const [first] = [...new Set([...facts.hours, ...counted].map(({ month }) => month))].sort();
    const start = from ? monthOf(from) : first;
    const months = start ? monthsFrom(start, monthOf(to < today ? to : today)) : [];
    const cells = hoursWorksheet(facts, months, site, named);
    const hours = spooled(cells);
    await hours.add(cells);
    return hours;
  }

  return {
    incidents,
    further: async () => [
      actions,
      await readObservations(),
      await readHours(),
      ...(injuryData ? [injuries] : []),
    ],
  };
}
