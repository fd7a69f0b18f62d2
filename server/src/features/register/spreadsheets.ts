import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { Cell } from '@incident/core/spreadsheet/columns';
import { withDecimalMark } from '@incident/core/text/format';
import { translator } from '@incident/core/text/translate';
import { wallClock } from '@incident/core/time/calendar';
import { stringify } from 'csv-stringify/sync';
import { chunks } from '../../foundation/db/chunks';
import { workbookType, writeWorkbook } from '../../foundation/documents/workbook';
import type { Register } from './readRegister';

/** A spreadsheet knows no zones, so it gets the time on the organisation's clocks, in whole seconds. */
const plain = (cell: Cell, timeZone: string) =>
  typeof cell === 'object' ? wallClock(timeZone, cell.instant.replace(/\.\d+Z$/, 'Z')) : cell;

/** Excel reads a CSV by its own locale: in Dutch that means semicolons and decimal commas. */
async function* csvParts({ language, timeZone, columns, rows }: Register) {
  const delimiter = translator('formats', language)('csvSeparator');
  const write = (lines: unknown[][]) =>
    stringify(lines, {
      delimiter,
      record_delimiter: 'windows',
      quoted_match: /[\r\n]/,
      escape_formulas: true,
      cast: {
        number: (value) => withDecimalMark(String(value), language),
        date: (value) => value.toISOString().slice(0, 19).replace('T', ' '),
      },
    });
  // The byte order mark tells Excel that this is UTF-8.
  yield `\uFEFF${write([columns.map(({ heading }) => heading)])}`;
  for (const part of chunks(rows)) {
    yield write(part.map((row) => columns.map((_, index) => plain(row[index], timeZone))));
    await setImmediate();
  }
}

export const spreadsheets = {
  csv: {
    contentType: 'text/csv; charset=utf-8',
    write: (register: Register) => Readable.from(csvParts(register)),
  },
  xlsx: {
    contentType: workbookType,
    write: async ({ language, timeZone, columns, rows, further }: Register) =>
      writeWorkbook(
        [{ name: translator('register', language)('worksheet'), columns, rows }, ...(await further())],
        (row) => row.map((cell) => plain(cell, timeZone)),
      ),
  },
};
