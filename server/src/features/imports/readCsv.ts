import { isUtf8 } from 'node:buffer';
import type { SourceRow } from '@incident/core/imports/cells';
import { HEADER_SEARCH } from '@incident/core/imports/headings';
import { importLimits } from '@incident/core/imports/protocol';
import { Refusal } from '@incident/core/problems';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { isFilled, tooManyRows } from './limits';

const DELIMITERS = [';', ',', '\t', '|'];
const SAMPLE_LENGTH = 128 * 1024;
const LONGEST_LINE = 2_000_000;
/** As many as a spreadsheet has, empty ones included. */
const MOST_LINES = 1_048_576;

const dialect: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

function decode(bytes: Buffer, encoding: string): string {
  if (!iconv.encodingExists(encoding)) throw new Refusal('invalid', { field: 'encoding' });
  const text = iconv.decode(bytes, encoding);
  const misfit = text.indexOf('\uFFFD');
  // UTF-8 can hold the replacement character in its own right.
  if (misfit < 0 || isUtf8(bytes)) return text;
  const line = text.slice(0, misfit).split(/\r\n?|\n/).length;
  throw new Refusal('import_encoding', {
    field: 'encoding',
    params: { encoding: encoding.toUpperCase(), line },
  });
}

/** The parser holds a whole row before it can be counted, and one of 50 million cells would fill the memory. */
function requireLines(text: string) {
  for (let start = 0; start + LONGEST_LINE < text.length; start += LONGEST_LINE) {
    if (!/[\r\n]/.test(text.slice(start, start + LONGEST_LINE)))
      throw new Refusal('import_unreadable', { field: 'file' });
  }
}

function rowsOf(text: string, options: Options): SourceRow[] {
  const rows: SourceRow[] = [];
  let number = 0;
  try {
    parse(text, {
      ...dialect,
      ...options,
      on_record(cells) {
        if (++number > MOST_LINES || rows.length > importLimits.rows + HEADER_SEARCH) throw tooManyRows();
        if (isFilled(cells)) rows.push({ number, cells });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Refusal('import_open_quote', { field: 'file', params: { row: number + 1 } });
  }
  return rows;
}

/** The separator is the one that gives the best header. */
export function readCsv(
  bytes: Buffer,
  encoding: string,
  scoreOf: (rows: SourceRow[]) => number,
): SourceRow[] {
  const text = decode(bytes, encoding);
  requireLines(text);
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) =>
    scoreOf(rowsOf(sample, { delimiter, to_line: 10 * HEADER_SEARCH, skip_records_with_error: true })),
  );
  return rowsOf(text, { delimiter: DELIMITERS[scores.indexOf(Math.max(...scores))] });
}
