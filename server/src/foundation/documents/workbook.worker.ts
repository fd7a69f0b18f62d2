import { deserialize } from 'node:v8';
import writeExcelFile, { type Cell } from 'write-excel-file/node';
import { getCellAddress } from 'write-excel-file/utility';

/** Text is always stored as text, never as a formula. A date shows its time in UTC. */
export type WorksheetValue = string | number | Date | undefined;

export interface WorksheetColumn {
  heading: string;
  /** In characters. */
  width: number;
  /** Excel's format code for the column's numbers or dates, such as `0.0` or `yyyy-mm-dd`. */
  format?: string;
}

export interface PackedWorksheet {
  name: string;
  columns: WorksheetColumn[];
  /** Each holds some serialized rows. */
  parts: Uint8Array[];
}

function cellOf(value: WorksheetValue, format: string | undefined): Cell {
  // The library keys texts in a plain object, where "constructor" is taken. It drops the added character again.
  if (typeof value === 'string') return value in Object.prototype ? `${value}\0` : value;
  return format && value !== undefined ? { value, format } : value;
}

export default function write(worksheets: PackedWorksheet[]): Promise<Uint8Array> {
  const contents = worksheets.map(({ name, columns, parts }) => {
    const rows = parts.flatMap((part): WorksheetValue[][] => deserialize(part));
    const headings = columns.map(({ heading }) => ({
      value: cellOf(heading, undefined) as string,
      fontWeight: 'bold' as const,
    }));
    return {
      sheet: name,
      columns: columns.map(({ width }) => ({ width })),
      stickyRowsCount: 1,
      dateFormat: 'yyyy-mm-dd hh:mm',
      data: [headings, ...rows.map((row) => columns.map(({ format }, index) => cellOf(row[index], format)))],
    };
  });
  function addFilter(xml: string, _options: unknown, { sheetIndex }: { sheetIndex: number }) {
    const { data, columns } = contents[sheetIndex]!;
    const lastCell = getCellAddress(data.length - 1, columns.length - 1);
    return xml.replace('</sheetData>', `</sheetData><autoFilter ref="A1:${lastCell}"/>`);
  }
  const filters = { files: { transform: { 'xl/worksheets/sheet{id}.xml': { transform: addFilter } } } };
  return writeExcelFile(contents, { features: [filters] }).toBuffer();
}
