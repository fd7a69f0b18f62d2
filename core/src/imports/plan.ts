import { describeProblem, problem, Refusal, type Problem } from '../problems';
import { dayIn } from '../time/calendar';
import { Fault, listed, quoted, textOf, type Cell, type SourceRow } from './cells';
import { columnReader } from './columns';
import {
  givenMapping,
  isOwnExport,
  proposeMapping,
  requireColumn,
  requireTarget,
  uniqueHeadings,
  type Mapping,
} from './headings';
import { importLimits, LEAVE_EMPTY, type ImportOptions, type Reading, type RowProblem } from './protocol';
import { recallChoices, type EarlierChoices } from './recall';
import type { Column, Finding } from './rowCells';
import { FALLBACK_CATEGORY, RowReader, type RowRecords } from './rows';
import { SiteChoice, type NewSite } from './sites';
import type { Setting, Target } from './targets';

/** The rows under one header, without the empty ones. */
export interface Table {
  header: SourceRow;
  rows: readonly SourceRow[];
  format: 'csv' | 'xlsx';
  sheetsRead: string[];
  /** All worksheets that hold anything. */
  sheets: string[];
}

export interface PlanContext extends Setting {
  targets: readonly Target[];
  now: number;
  mayCreateSites: boolean;
  /** Latest first. */
  earlier: readonly EarlierChoices[];
  newId(): string;
}

/** Our CSV export puts an apostrophe before text that a spreadsheet would take for a formula. Saving it as a workbook keeps that. */
const FORMULA_GUARD = /^'(?=[-=+@\t\r＝＋－＠])/;

const cellAt =
  (index: number | undefined, ownExport: boolean) =>
  ({ cells }: SourceRow): Cell => {
    const cell = cells[index ?? -1] ?? '';
    return ownExport && typeof cell === 'string' ? cell.replace(FORMULA_GUARD, '') : cell;
  };

function byTarget<Value>(targets: readonly Target[], name: string, given: Record<string, Value> = {}) {
  return new Map(
    Object.entries(given).map(([key, value]) => [requireTarget(targets, key, `${name}.${key}`), value]),
  );
}

function makeColumns(
  table: Table,
  headings: readonly string[],
  mapping: Mapping,
  options: ImportOptions,
  { targets, members, library, now }: PlanContext,
): Column[] {
  const defaults = byTarget(targets, 'defaults', options.defaults);
  const words = byTarget(targets, 'words', options.words);
  const orders = byTarget(targets, 'dateOrders', options.dateOrders);
  const ownExport = isOwnExport(headings);
  const today = dayIn(library.settings.timeZone, now);

  return targets.flatMap((target): Column[] => {
    const [index, given] = [mapping.get(target), defaults.get(target)];
    if (index === undefined && given === undefined) return [];
    const cellOf = cellAt(index, ownExport);
    const heading = headings[index ?? -1];
    const reader = columnReader({
      target,
      heading,
      rows: index === undefined ? [] : table.rows,
      cellOf,
      members,
      today,
      dateOrder: orders.get(target) ?? options.dateOrder,
      decimalMark: options.decimalMark,
      words: words.get(target),
      ungrouped: ownExport,
    });
    const fallback =
      given === undefined ? undefined : reader.read(typeof given === 'number' ? given : String(given));
    if (fallback instanceof Fault) {
      throw new Refusal(fallback.code, { field: `defaults.${target.key}`, params: fallback.params });
    }
    return [{ ...reader, target, heading, cellOf, fallback }];
  });
}

function requireEssentials(keys: readonly string[], headings: readonly string[], row: number) {
  const params = { row, headings: listed(headings) };
  if (!keys.includes('occurredAt'))
    throw new Refusal('import_needs_date', { field: 'columns.occurredAt', params });
  if (!keys.includes('title') && !keys.includes('description')) {
    throw new Refusal('import_needs_text', { field: 'columns.title', params });
  }
}

function list(
  reading: Reading,
  { number: row, sheet }: SourceRow,
  { fault: { code, params }, column, skipped }: Finding,
) {
  reading.problemCount++;
  // Remarks may take half of the list, so that they cannot crowd out the rows that were left out.
  if (reading.problems.length >= importLimits.listedProblems / (skipped ? 1 : 2)) return;
  reading.problems.push({
    row,
    sheet,
    column,
    code,
    params,
    message: describeProblem({ code, params }, 'en'),
    skipped,
  });
}

/** A misspelt heading is refused: passing it over would keep what was meant to stay out. */
function leftOutColumns(headings: readonly string[], names: readonly string[] = []): Set<number> {
  return new Set(names.map((name) => requireColumn(headings, name, 'leaveOut')));
}

/** A separator in unquoted text shifts every cell after it. */
const overflows = ({ cells }: SourceRow, width: number) =>
  cells.length > width && cells.slice(width).some((cell) => textOf(cell) !== '');

/** A quotation mark that is left open takes in all up to the next one: lines with a date and a row's separators. */
const holdsRows = ({ cells }: SourceRow, width: number) =>
  cells.some(
    (cell) =>
      typeof cell === 'string' &&
      cell.includes('\n') &&
      cell
        .split('\n')
        .slice(1)
        .some(
          (line) =>
            /\d[-/.]\d\d?[-/.]\d/.test(line) && line.split(/[;,\t|]/).length >= Math.max(width - 1, 3),
        ),
  );

/** Reads a whole table. Each row goes to `take`, oldest first, with records if it can be imported, so that the caller decides how to hold it. */
export function planImport(
  table: Table,
  options: ImportOptions,
  context: PlanContext,
  take: (row: SourceRow, index: number, records: RowRecords | undefined, problems: number) => void,
): { reading: Reading; newSites: NewSite[] } {
  const { header, rows, sheetsRead, sheets } = table;
  const { targets, library, now } = context;
  const today = dayIn(library.settings.timeZone, now);
  const headings = uniqueHeadings(header.cells);
  const mapping = options.columns
    ? givenMapping(targets, headings, options.columns)
    : proposeMapping(targets, header.cells, rows, today);
  const leftOut = leftOutColumns(headings, options.leaveOut);
  for (const [target, index] of mapping) if (leftOut.has(index)) mapping.delete(target);

  const notes: Problem[] = [];
  const unread = sheets.filter((name) => !sheetsRead.includes(name));
  if (sheetsRead.length > 1)
    notes.push(problem('import_sheets_read', { params: { sheets: listed(sheetsRead) } }));
  if (unread.length > 0) notes.push(problem('import_sheets_unread', { params: { sheets: listed(unread) } }));
  const reading: Reading = {
    sheet: sheetsRead[0],
    sheets,
    sheetsRead,
    headerRow: header.number,
    columns: headings.flatMap((heading, index) => {
      const example = rows.find(({ cells }) => textOf(cells[index] ?? ''))?.cells[index];
      if (example === undefined && !textOf(header.cells[index] ?? '')) return [];
      const target = [...mapping].find(([, at]) => at === index)?.[0].key;
      return { heading, example: example === undefined ? undefined : quoted(example), target };
    }),
    words: {},
    rows: rows.length,
    failed: 0,
    problems: [],
    problemCount: 0,
    notes,
    preview: [],
  };

  if (options.dryRun) reading.remembered = recallChoices(context.earlier, reading.columns, targets);

  const unused = reading.columns.filter(
    ({ heading, target, example }) =>
      !target && example !== undefined && !leftOut.has(headings.indexOf(heading)),
  );
  if (unused.length > 0 && !options.columns) {
    notes.push(
      problem('import_unused_columns', {
        params: { headings: listed(unused.map(({ heading }) => heading)) },
      }),
    );
  }

  if (unused.length > 0 && library.settings.injuryDetails === false)
    notes.push(problem('import_kept_injuries'));

  const keys = [...[...mapping.keys()].map(({ key }) => key), ...Object.keys(options.defaults ?? {})];
  const defaults = keys.includes('category')
    ? options.defaults
    : { ...options.defaults, category: FALLBACK_CATEGORY };
  if (defaults !== options.defaults) notes.push(problem('import_all_safety'));
  let columns: Column[];
  try {
    requireEssentials(keys, headings, header.number);
    columns = makeColumns(table, headings, mapping, { ...options, defaults }, context);
  } catch (error) {
    // A dry run still shows the columns, so that the question can be answered.
    if (!options.dryRun || !(error instanceof Refusal) || error.problem.params?.row === undefined)
      throw error;
    const { code, params, message } = error.problem;
    const column = params.column === undefined ? undefined : String(params.column);
    const problems = [{ row: Number(params.row), column, code, params, message, skipped: true }];
    const open = { question: error.problem, failed: rows.length, problems, problemCount: 1 };
    return { reading: { ...reading, ...open }, newSites: [] };
  }

  const wordsOf = (key: string) => columns.find(({ target }) => target.key === key)?.words;
  const sites = new SiteChoice(wordsOf('site'), context.sites, context.mayCreateSites, context.newId);
  notes.push(...sites.notes);
  const strangers =
    wordsOf('reporter')
      ?.all()
      .filter(({ code }) => code === undefined) ?? [];
  for (const stranger of strangers) stranger.code = LEAVE_EMPTY;
  if (strangers.length > 0)
    notes.push(problem('import_unknown_reporters', { params: { count: strangers.length } }));
  for (const { target, heading, words, dateOrder, looksSwapped } of columns) {
    if (looksSwapped && table.format === 'xlsx')
      notes.push(problem('import_swapped_dates', { params: { column: heading ?? '' } }));
    if (words && heading) reading.words[target.key] = words.listed();
    const view = reading.columns.find((column) => column.heading === heading);
    if (view && dateOrder) view.dateOrder = dateOrder;
  }

  const byKey = new Map(targets.map((target) => [target.key, target]));
  const [mapped, ownExport] = [new Set(mapping.values()), isOwnExport(headings)];
  const sources = headings.flatMap((heading, index) =>
    leftOut.has(index) ? [] : { heading, cellOf: cellAt(index, ownExport), hasTarget: mapped.has(index) },
  );
  const reader = new RowReader(columns, byKey, { library, sites, now, today, sources });
  let [first, last] = [Infinity, -Infinity];
  const oldestFirst = rows
    .map((row, index) => ({ row, index, time: reader.timeOf(row) }))
    .sort((a, b) => a.time - b.time);
  for (const { row, index } of oldestFirst) {
    const { records, findings }: ReturnType<RowReader['read']> = overflows(row, headings.length)
      ? { findings: [{ fault: new Fault('import_extra_cells'), skipped: true }] }
      : reader.read(row);
    if (table.format === 'csv' && holdsRows(row, headings.length))
      findings.push({ fault: new Fault('import_rows_in_cell'), skipped: !records });
    for (const finding of findings) list(reading, row, finding);
    take(row, index, records, findings.length);
    if (!records) reading.failed++;
    else {
      const time = Date.parse(records.incident.occurredAt);
      [first, last] = [Math.min(first, time), Math.max(last, time)];
    }
  }
  const place = ({ sheet = '' }: RowProblem) => sheetsRead.indexOf(sheet);
  reading.problems.sort((a, b) => place(a) - place(b) || a.row - b.row);
  const { timeZone } = library.settings;
  if (first <= last) reading.period = { from: dayIn(timeZone, first), to: dayIn(timeZone, last) };
  return { reading, newSites: sites.created };
}
