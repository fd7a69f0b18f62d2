import { withDecimalMark } from '@incident/core/text/format';
import type { Language } from '@incident/core/text/languages';
import { translator } from '@incident/core/text/translate';
import { stringify } from 'csv-stringify/sync';
import { workbookType, writeWorkbook } from '../../foundation/documents/workbook';
import type { Register } from './readRegister';

/** Excel reads a CSV by its own locale: in Dutch that means semicolons and decimal commas. */
async function* writeCsv({ incidents: { columns, parts } }: Register, language: Language) {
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
  for await (const rows of parts) yield write(rows.map((row) => columns.map((_, index) => row[index])));
}

export const spreadsheets = {
  csv: { type: 'text/csv; charset=utf-8', write: writeCsv },
  xlsx: {
    type: workbookType,
    async *write({ incidents, further }: Register) {
      yield* writeWorkbook([incidents, ...(await further())]);
    },
  },
};
