import { isUtf8 } from 'node:buffer';
import { pipeline } from 'node:stream/promises';
import type { SourceRow } from '@incident/core/imports/cells';
import { HEADER_SEARCH } from '@incident/core/imports/headings';
import { importLimits } from '@incident/core/imports/protocol';
import { Refusal } from '@incident/core/problems';
import { CsvError, parse, type Options } from 'csv-parse';
import iconv from 'iconv-lite';
import { isFilled, tooManyRows, unreadable } from './limits';
import { textSharer } from '../../foundation/textSharer';

const DELIMITERS = [';', ',', '\t', '|'];
const PART_BYTES = 128 * 1024;
const LONGEST_LINE = 2_000_000;
/** As many as a spreadsheet has, empty ones included. */
const MOST_LINES = 1_048_576;

const dialect: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** The text in parts, so that it is never held beside its bytes and its cells. */
function* decode(bytes: Buffer, encoding: string): Generator<string> {
  if (!iconv.encodingExists(encoding)) throw new Refusal('invalid', { field: 'encoding' });
  const decoder = iconv.getDecoder(encoding);
  // UTF-8 can hold the replacement character in its own right.
  const mayMisfit = !isUtf8(bytes);
  let sinceLineEnd = 0;
  for (let start = 0; start < bytes.length; start += PART_BYTES) {
    const end = start + PART_BYTES;
    const text = decoder.write(bytes.subarray(start, end)) + ((end >= bytes.length && decoder.end()) || '');
    if (mayMisfit && text.includes('\uFFFD')) throw misfitIn(bytes.subarray(0, end), encoding);
    // The parser holds a whole row before it can be counted, and one of 50 million cells would fill the memory.
    sinceLineEnd = /[\r\n]/.test(text) ? 0 : sinceLineEnd + text.length;
    if (sinceLineEnd > LONGEST_LINE) throw unreadable();
    yield text;
  }
}

function misfitIn(bytes: Buffer, encoding: string): Refusal {
  const text = iconv.decode(bytes, encoding);
  const line = (text.slice(0, text.indexOf('\uFFFD')).match(/\r\n?|\n/g)?.length ?? 0) + 1;
  return new Refusal('import_encoding', {
    field: 'encoding',
    params: { encoding: encoding.toUpperCase(), line },
  });
}

async function rowsOf(parts: Iterable<string>, options: Options): Promise<SourceRow[]> {
  const [rows, share] = [[] as SourceRow[], textSharer()];
  let number = 0;
  const parser = parse({
    ...dialect,
    ...options,
    on_record(cells) {
      if (++number > MOST_LINES || rows.length > importLimits.rows + HEADER_SEARCH) throw tooManyRows();
      if (isFilled(cells)) rows.push({ number, cells: cells.map(share) });
      return null;
    },
  });
  await pipeline(parts, parser.resume()).catch((error: unknown) => {
    if (!(error instanceof CsvError)) throw error;
    throw new Refusal('import_open_quote', { field: 'file', params: { row: number + 1 } });
  });
  return rows;
}

/** The separator is the one that gives the best header. */
export async function readCsv(
  bytes: Buffer,
  encoding: string,
  scoreOf: (rows: SourceRow[]) => number,
): Promise<SourceRow[]> {
  const [sample = ''] = decode(bytes, encoding);
  const scores: number[] = [];
  for (const delimiter of DELIMITERS)
    scores.push(scoreOf(await rowsOf([sample], { delimiter, skip_records_with_error: true })));
  return rowsOf(decode(bytes, encoding), { delimiter: DELIMITERS[scores.indexOf(Math.max(...scores))] });
}
