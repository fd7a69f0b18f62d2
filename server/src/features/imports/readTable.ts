import { headerFinder } from '@incident/core/imports/headings';
import type { Table } from '@incident/core/imports/plan';
import { importLimits, type ImportOptions } from '@incident/core/imports/protocol';
import type { Target } from '@incident/core/imports/targets';
import { Refusal } from '@incident/core/problems';
import { fold } from '@incident/core/text/fold';
import { fileTypeFromBuffer } from 'file-type';
import { tooManyColumns, tooManyRows } from './limits';
import { readCsv } from './readCsv';
import { readWorkbook, type Worksheet } from './readWorkbook';

const ZIP_SIGNATURE = 'PK\u0003\u0004';
/** What people pick by mistake. `cfb` is the old .xls, and a workbook with a password. */
const NOT_A_TABLE = ['cfb', 'pdf', 'gz', 'jpg', 'png', '7z', 'rar'];

/** The file is judged by its content, not its name. Of several worksheets it takes the one with the best header. */
export async function readTable(
  bytes: Buffer,
  options: ImportOptions,
  targets: readonly Target[],
): Promise<Table> {
  const findHeader = headerFinder(targets, Object.values(options.columns ?? {}));
  const format = bytes.toString('latin1', 0, 4) === ZIP_SIGNATURE ? 'xlsx' : 'csv';
  if (format === 'csv' && NOT_A_TABLE.includes((await fileTypeFromBuffer(bytes))?.ext ?? '')) {
    throw new Refusal('import_unreadable', { field: 'file' });
  }
  const all: Worksheet[] =
    format === 'xlsx'
      ? await readWorkbook(bytes)
      : [{ rows: readCsv(bytes, options.encoding ?? 'utf-8', (rows) => findHeader(rows).score) }];

  const filled = all.filter(({ rows }) => rows.length > 0);
  const sheets = filled.flatMap(({ name }) => name ?? []);
  const wanted = filled.filter(({ name }) => !name || !options.sheet || fold(name) === fold(options.sheet));
  if (wanted.length === 0 && filled.length > 0) {
    throw new Refusal('import_no_such_sheet', { field: 'sheet', params: { sheets: sheets.join(', ') } });
  }
  const [best] = wanted
    .map((one) => ({ ...one, ...findHeader(one.rows) }))
    .filter(({ rows, index }) => rows.length > index + 1)
    .sort((a, b) => b.score - a.score);
  const header = best?.rows[best.index];
  if (!header) throw new Refusal('import_empty', { field: 'file' });
  const rows = best.rows.slice(best.index + 1);
  if (rows.length > importLimits.rows) throw tooManyRows();
  if (header.cells.length > importLimits.columns) throw tooManyColumns();
  return { header, rows, format, sheet: best.name, sheets };
}
