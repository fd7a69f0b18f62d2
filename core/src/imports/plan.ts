import { describeProblem, problem, Refusal, type Problem } from '../problems';
import { dayIn } from '../time/calendar';
import { Fault, listed, quoted, textOf, type Cell, type SourceRow } from './cells';
import { columnReader } from './columns';
import {
  givenMapping,
  isOwnExport,
  proposeMapping,
  requireTarget,
  uniqueHeadings,
  type Mapping,
} from './headings';
import { importLimits, LEAVE_EMPTY, type ImportOptions, type Reading } from './protocol';
import { RowReader, type Column, type Finding, type RowRecords } from './rows';
import { SiteChoice, type NewSite } from './sites';
import type { Setting, Target } from './targets';

/** One sheet of a file, without its empty rows. */
export interface Table {
  header: SourceRow;
  rows: readonly SourceRow[];
  format: 'csv' | 'xlsx';
  sheet?: string;
  /** All sheets that hold anything. */
  sheets: string[];
}

export interface PlanContext extends Setting {
  targets: readonly Target[];
  now: number;
  mayCreateSites: boolean;
  newId(): string;
}

/** Our CSV export puts an apostrophe before text that a spreadsheet would take for a formula. Saving it as a workbook keeps that. */
const FORMULA_GUARD = /^'(?=[-=+@\t\r＝＋－＠])/;
const FALLBACK_CATEGORY = 'safety';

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
    const cellOf = ({ cells }: SourceRow): Cell => {
      const cell = cells[index ?? -1] ?? '';
      return ownExport && typeof cell === 'string' ? cell.replace(FORMULA_GUARD, '') : cell;
    };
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

function list(reading: Reading, row: number, { fault: { code, params }, column, skipped }: Finding) {
  reading.problemCount++;
  // Remarks may take half of the list, so that they cannot crowd out the rows that were left out.
  if (reading.problems.length >= importLimits.listedProblems / (skipped ? 1 : 2)) return;
  reading.problems.push({
    row,
    column,
    code,
    params,
    message: describeProblem({ code, params }, 'en'),
    skipped,
  });
}

function show(reading: Reading, row: number, { incident, siteName }: RowRecords) {
  if (reading.preview.length === importLimits.previewRows) return;
  const { title, occurredAt, category, severity, status, nearMiss, reference } = incident;
  reading.preview.push({
    row,
    title,
    occurredAt,
    category,
    severity,
    status,
    nearMiss,
    reference,
    site: siteName,
  });
}

/** A printed register repeats its header on each page. */
function withoutRepeatedHeader(table: Table): Table {
  const names = table.header.cells.map(textOf);
  const repeats = ({ cells }: SourceRow) => names.every((name, index) => textOf(cells[index] ?? '') === name);
  return { ...table, rows: table.rows.filter((row) => !repeats(row)) };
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

/** Reads a whole table. Each row that can be imported goes to `accept`, so that the caller decides how to hold it. */
export function planImport(
  whole: Table,
  options: ImportOptions,
  context: PlanContext,
  accept: (row: number, records: RowRecords) => void,
): { reading: Reading; newSites: NewSite[] } {
  const table = withoutRepeatedHeader(whole);
  const { header, rows, sheet, sheets } = table;
  const { targets, library, now } = context;
  const today = dayIn(library.settings.timeZone, now);
  const headings = uniqueHeadings(header.cells);
  const mapping = options.columns
    ? givenMapping(targets, headings, options.columns)
    : proposeMapping(targets, header.cells, rows, today);

  const notes: Problem[] = [];
  if (sheets.length > 1) notes.push(problem('import_one_sheet', { params: { sheet: sheet ?? '' } }));
  const reading: Reading = {
    sheet,
    sheets,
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

  const unused = reading.columns.filter(({ target, example }) => !target && example !== undefined);
  if (unused.length > 0 && !options.columns) {
    notes.push(
      problem('import_unused_columns', {
        params: { headings: listed(unused.map(({ heading }) => heading)) },
      }),
    );
  }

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
  const reader = new RowReader(columns, byKey, {
    library,
    sites,
    now,
    today,
    cutLongText: !!options.cutLongText,
  });
  let [first, last] = [Infinity, -Infinity];
  for (const row of rows) {
    const { records, findings }: ReturnType<RowReader['read']> = overflows(row, headings.length)
      ? { findings: [{ fault: new Fault('import_extra_cells'), skipped: true }] }
      : reader.read(row);
    if (table.format === 'csv' && holdsRows(row, headings.length))
      findings.push({ fault: new Fault('import_rows_in_cell'), skipped: !records });
    for (const finding of findings) list(reading, row.number, finding);
    if (!records) reading.failed++;
    else {
      show(reading, row.number, records);
      accept(row.number, records);
      const time = Date.parse(records.incident.occurredAt);
      [first, last] = [Math.min(first, time), Math.max(last, time)];
    }
  }
  const { timeZone } = library.settings;
  if (first <= last) reading.period = { from: dayIn(timeZone, first), to: dayIn(timeZone, last) };
  return { reading, newSites: sites.created };
}
