import { PassThrough, Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { Cell } from '@incident/core/spreadsheet/columns';
import { withDecimalMark } from '@incident/core/text/format';
import { translator } from '@incident/core/text/translate';
import { wallClock } from '@incident/core/time/calendar';
import { stringify } from 'csv-stringify/sync';
import { chunks } from '../../foundation/db/chunks';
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

async function writeWorkbook({ language, timeZone, columns, rows }: Register, stream: PassThrough) {
  const { default: excel } = await import('exceljs');
  const workbook = new excel.stream.xlsx.WorkbookWriter({ stream, useStyles: true });
  const sheet = workbook.addWorksheet(translator('register', language)('worksheet'), {
    views: [{ state: 'frozen', ySplit: 1 }],
  });
  sheet.columns = columns.map(({ width }) => ({ width }));
  sheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: rows.length + 1, column: columns.length } };
  sheet.addRow(columns.map(({ heading }) => heading)).font = { bold: true };
  // One object for all cells, since exceljs looks styles up by identity.
  const styles = { date: { numFmt: 'yyyy-mm-dd hh:mm' }, other: {} };
  for (const part of chunks(rows)) {
    if (stream.destroyed) return;
    for (const cells of part) {
      const row = sheet.addRow(
        columns.map((_, index) => (cells[index] === '' ? undefined : plain(cells[index], timeZone))),
      );
      row.eachCell((cell) => void (cell.style = cell.value instanceof Date ? styles.date : styles.other));
      row.commit();
    }
    await setImmediate();
  }
  await workbook.commit();
}

export const spreadsheets = {
  csv: {
    contentType: 'text/csv; charset=utf-8',
    write: (register: Register) => Readable.from(csvParts(register)),
  },
  xlsx: {
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    write(register: Register): Readable {
      const stream = new PassThrough();
      writeWorkbook(register, stream).catch((error: Error) => stream.destroy(error));
      return stream;
    },
  },
};
