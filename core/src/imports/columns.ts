import { answerSchema } from '../forms/answerSchema';
import { isNumeric, isPickList } from '../forms/definition';
import { Refusal } from '../problems';
import { incidentKind } from '../kinds/incident';
import { weatherSchema } from '../records/incident';
import type { Answer } from '../records/base';
import { problemFromIssue } from '../records/values';
import { fold } from '../text/fold';
import { addDays, type Day } from '../time/calendar';
import type { z } from 'zod';
import { Fault, meansNothing, quoted, textOf, type Cell, type SourceRow } from './cells';
import { parseMoment, parseTimeCell, timeAmongWords } from './dates';
import { decimalMarkShown, lastMark, parseNumberCell } from './numbers';
import { dateOrders, LEAVE_EMPTY, type DateOrder, type DecimalMark } from './protocol';
import { isHeadcount, type Setting, type Target } from './targets';
import { isNameList, Words, yesOrNo } from './words';

/** A date as its cell had it. The row decides its time and zone. */
export interface Dated {
  day: Day;
  time?: number;
  offset?: number;
}

export type Value = Answer | Dated;

/** One column with all its cells, since how one of them reads can depend on the others. */
export interface ColumnSource {
  target: Target;
  heading: string | undefined;
  rows: readonly SourceRow[];
  cellOf(row: SourceRow): Cell;
  members: Setting['members'];
  today: Day;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  words?: Record<string, string>;
  /** Our own export never groups thousands. */
  ungrouped: boolean;
}

export interface ColumnReader {
  read(cell: Cell): Value | Fault | undefined;
  /** The cell says more than its value does, so its words are kept too. */
  isRough?(cell: Cell): boolean;
  dateOrder?: DateOrder;
  /** A spreadsheet seems to have turned round the day and month of the dates that it could read. */
  looksSwapped?: boolean;
  words?: Words;
}

const weather = weatherSchema.shape;
const OWN_SCHEMAS: Record<string, z.ZodType | undefined> = {
  ...incidentKind.fields,
  ...weather,
  weatherCode: weather.code,
};

/** The rule by which the write path will judge this value. */
export function check({ key, question }: Target, value: Answer): Answer | Fault {
  const schema = OWN_SCHEMAS[key] ?? answerSchema(question);
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data as Answer;
  const [issue] = parsed.error.issues;
  const found = issue && problemFromIssue(issue);
  return new Fault(found?.code ?? 'invalid', found?.params);
}

/** Dates with a time hardly repeat, and would fill the memory. */
const MOST_REMEMBERED = 20_000;

/** Dates and words repeat, and are slow to read. */
function remembered<Result>(work: (cell: Cell) => Result): (cell: Cell) => Result {
  const results = new Map<Cell, Result>();
  return (cell) => {
    if (results.size > MOST_REMEMBERED) results.clear();
    if (!results.has(cell)) results.set(cell, work(cell));
    return results.get(cell) as Result;
  };
}

const unless = (cell: Cell, code: Fault['code']) =>
  meansNothing(textOf(cell)) ? undefined : new Fault(code, { value: quoted(cell) });

function ask(code: Fault['code'], field: string, source: ColumnSource, row: SourceRow, more = {}): Refusal {
  const { heading = '', target, cellOf } = source;
  const params = {
    row: row.number,
    column: heading,
    value: quoted(cellOf(row)),
    target: target.key,
    ...more,
  };
  return new Refusal(code, { field, params });
}

/** A few dates that were mistyped must not rule out that the year comes first. */
const YEAR_FIRST_SHARE = 0.75;

function dateReader(source: ColumnSource): ColumnReader {
  const { rows, cellOf, today } = source;
  const parse = remembered((cell) => parseMoment(cell, today));
  const proof: Partial<Record<DateOrder, SourceRow>> = {};
  let doubtful: SourceRow | undefined;
  const converted: Day[] = [];
  const latest = source.target.key === 'occurredAt' ? today : addDays(today, 366);
  const yearFirst: { of: number; fit: number; example?: SourceRow } = { of: 0, fit: 0 };
  for (const row of rows) {
    const { days, numeric } = parse(cellOf(row)) ?? {};
    if (numeric) yearFirst.of++;
    if (numeric && days?.ymd && days.ymd <= latest) {
      yearFirst.fit++;
      if (days.ymd !== days.dmy) yearFirst.example ??= row;
    }
    if (days?.dmy && String(cellOf(row)).startsWith(days.dmy)) converted.push(days.dmy);
    if (!days || days.dmy === days.mdy) continue;
    if (days.dmy && days.mdy) doubtful ??= row;
    else proof[days.dmy ? 'dmy' : 'mdy'] ??= row;
  }
  const mayBeYearFirst = yearFirst.fit >= yearFirst.of * YEAR_FIRST_SHARE ? yearFirst.example : undefined;
  if (!source.dateOrder && mayBeYearFirst)
    throw ask('import_year_order', 'dateOrder', source, mayBeYearFirst);
  if (!source.dateOrder && proof.dmy && proof.mdy) {
    const other = { otherRow: proof.mdy.number, other: quoted(cellOf(proof.mdy)) };
    throw ask('import_mixed_dates', 'dateOrder', source, proof.dmy, other);
  }
  const shown = dateOrders.find((order) => proof[order]);
  const order = source.dateOrder ?? shown;
  if (!order && doubtful) throw ask('import_date_order', 'dateOrder', source, doubtful);
  return {
    dateOrder: shown || doubtful || mayBeYearFirst ? order : undefined,
    isRough: (cell) => !!parse(cell)?.rough,
    looksSwapped:
      !!shown && !doubtful && converted.length > 0 && converted.every((day) => day.slice(8) <= '12'),
    read(cell) {
      const moment = parse(cell);
      if (!moment) return unless(cell, 'import_not_a_date');
      const day = moment.days[order ?? 'dmy'];
      return day
        ? { day, time: moment.time, offset: moment.offset }
        : unless(cell, 'import_other_date_order');
    },
  };
}

function numberReader(source: ColumnSource): ColumnReader {
  const { target, rows, cellOf } = source;
  const isMoney = target.question.type === 'money';
  const parse = (cell: Cell) => parseNumberCell(target.question, cell);
  const settle = (value: number) => {
    const cents = Math.round(value * 100);
    if (isMoney && Math.abs(cents - value * 100) > 1e-3) return new Fault('two_decimals');
    return check(target, isMoney ? cents : value);
  };
  /** Of the two readings of `1.250`, those that the question allows. No sum of money has three decimals. */
  const readings = ({ asDecimal, asThousands }: { asDecimal: number; asThousands: number }) =>
    source.ungrouped
      ? [asDecimal]
      : (isMoney ? [asThousands] : [asDecimal, asThousands]).filter((one) => !(settle(one) instanceof Fault));

  const shown = new Set<DecimalMark | undefined>();
  let doubtful: SourceRow | undefined;
  for (const row of rows) {
    const cell = cellOf(row);
    if (typeof cell === 'number' || !lastMark(cell)) continue;
    const parsed = parse(cell);
    if (parsed.kind === 'number') shown.add(decimalMarkShown(cell, parsed.value));
    else if (parsed.kind === 'ambiguous' && !doubtful && readings(parsed).length > 1) doubtful = row;
  }
  const mark = source.decimalMark ?? (shown.size === 1 ? [...shown][0] : undefined);
  if (!mark && doubtful) throw ask('import_decimal_mark', 'decimalMark', source, doubtful);

  /** The 4 in "ca. 4" or "4 (slightly)". */
  const headsAmongWords = (cell: Cell) =>
    isHeadcount(target) && parse(cell).kind === 'invalid'
      ? /^[^\d#]*(\d+)\D*$/.exec(textOf(cell))?.[1]
      : undefined;

  return {
    isRough: (cell) => headsAmongWords(cell) !== undefined,
    read(cell) {
      const heads = headsAmongWords(cell);
      if (heads) return settle(Number(heads));
      const parsed = parse(cell);
      if (parsed.kind === 'number') return settle(parsed.value);
      if (parsed.kind !== 'ambiguous') {
        const answer = isHeadcount(target) ? yesOrNo(textOf(cell)) : undefined;
        return answer ? Number(answer === 'yes') : unless(cell, 'import_not_a_number');
      }
      if (!mark) return settle(readings(parsed)[0] ?? parsed.asDecimal);
      return settle(lastMark(textOf(cell)) === mark ? parsed.asDecimal : parsed.asThousands);
    },
  };
}

function wordReader({ target, rows, cellOf, words: chosen }: ColumnSource): ColumnReader {
  const words = new Words(target, chosen);
  const entriesOf = remembered((cell) => {
    const text = textOf(cell);
    return text ? words.split(text).map((word) => words.entry(word)) : [];
  });
  for (const row of rows) for (const entry of entriesOf(cellOf(row))) entry.rows++;
  return {
    words,
    read(cell) {
      const entries = entriesOf(cell);
      // The row looks a name up itself: one that we lack does not cost the row.
      if (isNameList(target)) return entries[0]?.word;
      const unknown = entries.find(({ code }) => code === undefined);
      if (unknown) return new Fault('import_unknown_word', { value: quoted(unknown.word) });
      const codes = entries.flatMap(({ code }) => (code === undefined || code === LEAVE_EMPTY ? [] : code));
      return target.question.type === 'many' && codes.length > 0 ? codes : codes[0];
    },
  };
}

/** Its length is the row's business, which may move or cut the text. */
function textReader({ target: { question }, members }: ColumnSource): ColumnReader {
  const namesMember = question.type === 'member' || question.type === 'person';
  const uids = new Map(namesMember ? members.map(({ id, name }) => [fold(name), id]) : []);
  return {
    read(cell) {
      const text = textOf(cell);
      if (question.format && meansNothing(text)) return undefined;
      // A spreadsheet drops the leading zeros of a UN number.
      if (question.format === 'un') return text.replace(/^un\s*/i, '').padStart(4, '0');
      return (namesMember && uids.get(fold(text))) || text || undefined;
    },
  };
}

/** Throws a `Refusal` that asks, where the cells leave open how they are to be read. */
export function columnReader(source: ColumnSource): ColumnReader {
  const { key, question } = source.target;
  if (key === 'time') {
    const exact = remembered((cell) => parseTimeCell(cell, source.today));
    return {
      read: (cell) => exact(cell) ?? timeAmongWords(cell) ?? unless(cell, 'import_not_a_time'),
      isRough: (cell) => exact(cell) === undefined && timeAmongWords(cell) !== undefined,
    };
  }
  if (question.type === 'date' || question.type === 'datetime') return dateReader(source);
  if (isNumeric(question)) return numberReader(source);
  return isPickList(question) ? wordReader(source) : textReader(source);
}
