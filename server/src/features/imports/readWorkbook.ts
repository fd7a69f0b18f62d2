import type { Cell, SourceRow } from '@incident/core/imports/cells';
import { HEADER_SEARCH } from '@incident/core/imports/headings';
import { importLimits } from '@incident/core/imports/protocol';
import { Refusal } from '@incident/core/problems';
import { columnIndex, UNIX_EPOCH_SERIAL } from '@incident/core/spreadsheet/addresses';
import { DAY } from '@incident/core/time/calendar';
import { format } from 'numfmt';
import { isFilled, tooManyRows, unreadable } from './limits';
import { readContents, TextGatherer, type Contents } from './workbookContents';
import { openParts, type Attributes, type XmlListener } from './workbookParts';

export interface Worksheet {
  name?: string;
  rows: SourceRow[];
}

/** A merged range: its first column, from 0, and the numbers of its first and last row. */
interface Merge {
  column: number;
  from: number;
  to: number;
}

/** A cell that holds only a time lies on day zero of either of Excel's calendars. */
const DAY_ZERO = ['1899-12-30', '1899-12-31', '1904-01-01'];
const DAYS_FROM_1900_TO_1904 = 1462;
/** As many as a spreadsheet has. */
const MOST_COLUMNS = 16_384;

/** A date cell has no zone, so its clock time is taken as UTC. */
function dateCell(time: number): Cell {
  const date = new Date(Math.round(time / 1000) * 1000);
  if (Number.isNaN(date.getTime())) return '#';
  const [day = '', clock = ''] = date.toISOString().split(/[T.]/);
  if (DAY_ZERO.includes(day)) return clock;
  return clock === '00:00:00' ? day : [day, clock].join(' ');
}

function broken(what: string): never {
  throw new Error(`The worksheet has ${what}.`);
}

/** Keeps only the filled rows. */
class WorksheetReader implements XmlListener {
  private readonly rows: { number: number; cells: Cell[] }[] = [];
  private readonly merges: Merge[] = [];
  private readonly gatherer = new TextGatherer();
  private width = 0;
  private number = 0;
  private cells: Cell[] = [];
  private column = -1;
  private type?: string;
  private style = 0;

  constructor(private readonly contents: Contents) {}

  open(name: string, attribute: Attributes) {
    if (name === 'c') this.openCell(attribute);
    else if (name === 'row') this.openRow(Number(attribute('r') ?? this.number + 1));
    else if (name === 'mergeCell') this.addMerge(attribute('ref') ?? '');
    else this.gatherer.open(name);
  }

  text(text: string) {
    this.gatherer.text(text);
  }

  close(name: string) {
    if (name === 'c') this.closeCell();
    else if (name === 'row') this.closeRow();
    else this.gatherer.close(name);
  }

  private openRow(number: number) {
    if (!(number > this.number)) broken('rows out of order');
    [this.number, this.cells, this.column] = [number, [], -1];
  }

  private openCell(attribute: Attributes) {
    const address = attribute('r');
    const column = address ? columnIndex(address) : this.column + 1;
    if (column <= this.column || column >= MOST_COLUMNS) broken('a cell out of place');
    [this.column, this.type, this.style] = [column, attribute('t'), Number(attribute('s') ?? 0)];
  }

  private value(): Cell {
    const { type, gatherer, contents } = this;
    if (type === 'inlineStr' || type === 'str') return gatherer.takeText();
    const written = gatherer.take();
    if (written === '' || type === 'e') return '';
    if (type === 's') return contents.sharedTexts[Number(written)] ?? broken('a text that is not there');
    if (type === 'b') return String(written === '1' || written === 'true');
    if (type === 'd') return dateCell(Date.parse(/T[\d:.]+$/.test(written) ? `${written}Z` : written));
    const number = Number(written);
    if (!Number.isFinite(number)) broken('a number that is none');
    const shown = contents.shownAs[this.style];
    if (shown === 'duration') return format('[hh]:mm:ss', number);
    if (shown !== 'date') return number;
    return dateCell((number + (contents.date1904 ? DAYS_FROM_1900_TO_1904 : 0) - UNIX_EPOCH_SERIAL) * DAY);
  }

  private closeCell() {
    const value = this.value();
    if (value !== '') put(this.cells, this.column, value);
  }

  private closeRow() {
    if (!isFilled(this.cells)) return;
    this.width = Math.max(this.width, this.cells.length);
    // The copy has no room to spare.
    const count = this.rows.push({ number: this.number, cells: this.cells.slice() });
    if (count > importLimits.rows + HEADER_SEARCH) throw tooManyRows();
  }

  private addMerge(range: string) {
    const [from = 0, to = 0] = range.match(/\d+/g)?.map(Number) ?? [];
    if (to > from) this.merges.push({ column: columnIndex(range), from, to });
  }

  /** A merged cell holds for all its rows. A row with nothing of its own is only the lower half of the one above. */
  private spreadMerges() {
    const { rows } = this;
    const reached = new Map<number, number>();
    let first = 0;
    for (const { column, from, to } of this.merges.sort((a, b) => a.from - b.from)) {
      while ((rows[first]?.number ?? from) < from) first++;
      const value = rows[first]?.number === from ? rows[first]?.cells[column] : undefined;
      if (value === undefined) continue;
      // Ranges that overlap are not walked twice.
      let next = Math.max(first + 1, reached.get(column) ?? 0);
      for (let row; (row = rows[next]) && row.number <= to; next++) put(row.cells, column, value);
      reached.set(column, next);
    }
  }

  /** Any of the first rows can be the header, which must reach over columns that have no heading. */
  finish(): SourceRow[] {
    this.spreadMerges();
    for (const { cells } of this.rows.slice(0, HEADER_SEARCH))
      while (cells.length < this.width) cells.push('');
    return this.rows;
  }
}

function put(cells: Cell[], column: number, value: Cell) {
  while (cells.length < column) cells.push('');
  cells[column] = value;
}

/** As a stream: libraries that read a workbook hold all of its XML, which takes several times the room of its cells. */
export async function readWorkbook(bytes: Buffer): Promise<Worksheet[]> {
  try {
    const read = await openParts(bytes);
    const contents = await readContents(read);
    const worksheets: Worksheet[] = [];
    for (const { name, path } of contents.worksheets) {
      const reader = new WorksheetReader(contents);
      await read(path, reader);
      worksheets.push({ name, rows: reader.finish() });
    }
    return worksheets;
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}
