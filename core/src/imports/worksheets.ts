import { fold } from '../text/fold';
import { textOf, type Cell, type SourceRow } from './cells';
import { uniqueHeadings } from './headings';

export interface HeadedRows {
  name?: string;
  header: SourceRow;
  rows: readonly SourceRow[];
}

const namesOf = ({ header }: HeadedRows) =>
  new Set(header.cells.map((cell) => fold(textOf(cell))).filter(Boolean));

/** In any order, and also where a later year has gained a column or two. */
export function haveSameHeader(one: HeadedRows, other: HeadedRows): boolean {
  const [ours, theirs] = [namesOf(one), namesOf(other)];
  const shared = [...ours].filter((name) => theirs.has(name)).length;
  const isPartOfIt = shared === Math.min(ours.size, theirs.size);
  return shared / Math.max(ours.size, theirs.size) >= (isPartOfIt ? 2 / 3 : 4 / 5);
}

/** A printed register repeats its header on each page. */
export function withoutRepeatedHeader({ header, rows }: HeadedRows): SourceRow[] {
  const names = header.cells.map(textOf);
  return rows.filter(({ cells }) => names.some((name, index) => textOf(cells[index] ?? '') !== name));
}

/** The rows of all, under one header that has every column. Each row remembers its worksheet. */
export function joinWorksheets([first, ...others]: [HeadedRows, ...HeadedRows[]]): HeadedRows {
  if (others.length === 0) return first;
  const header: Cell[] = [];
  const places = new Map<string, number>();
  const rows = [first, ...others].flatMap((worksheet) => {
    const moves = uniqueHeadings(worksheet.header.cells).map((heading, index) => {
      const key = fold(heading);
      if (!places.has(key)) places.set(key, header.push(worksheet.header.cells[index] ?? '') - 1);
      return places.get(key) ?? index;
    });
    return worksheet.rows.map(({ number, cells }) => {
      const moved = Array<Cell>(header.length).fill('');
      moves.forEach((to, from) => (moved[to] = cells[from] ?? ''));
      return { number, sheet: worksheet.name, cells: moved };
    });
  });
  return { header: { number: first.header.number, cells: header }, rows };
}
