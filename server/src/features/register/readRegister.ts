import { guestUid } from '@incident/core/records/guest';
import { guestLabel } from '@incident/core/text/vocabulary';
import { setImmediate } from 'node:timers/promises';
import { CaseAnswers } from '@incident/core/forms/caseAnswers';
import type { Wording } from '@incident/core/forms/describe';
import type { Incident } from '@incident/core/records/incident';
import { answerCells } from '@incident/core/spreadsheet/answerCells';
import { spreadsheetColumns, type Cell } from '@incident/core/spreadsheet/columns';
import { disclosedCase } from '@incident/core/access/redaction';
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
  const matches = incidentMatcher(filter, timeZone);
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

  const wanted = new Map<string, Incident>();
  for await (const { records, deletedIds } of scanRecords(db, orgId, 'incident')) {
    for (const id of deletedIds) wanted.delete(id);
    for (const incident of records) {
      numbers.set(incident.id, incident.number);
      if (matches(incident)) wanted.set(incident.id, incident);
      else wanted.delete(incident.id);
    }
  }

  const rows: Cell[][] = [];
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
    }
    await setImmediate();
  }
  return { language, timeZone, columns, rows };
}
