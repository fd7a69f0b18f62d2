import { headerFinder } from '@incident/core/imports/headings';
import type { Table } from '@incident/core/imports/plan';
import { importLimits, type ImportOptions } from '@incident/core/imports/protocol';
import type { Target } from '@incident/core/imports/targets';
import { haveSameHeader, joinWorksheets, withoutRepeatedHeader } from '@incident/core/imports/worksheets';
import { Refusal } from '@incident/core/problems';
import { fold } from '@incident/core/text/fold';
import { fileTypeFromBuffer } from 'file-type';
import { tooManyColumns, tooManyRows, unreadable } from './limits';
import { readCsv } from './readCsv';
import { readWorkbook, type Worksheet } from './readWorkbook';

const ZIP_SIGNATURE = 'PK\u0003\u0004';
/** What people pick by mistake. `cfb` is the old .xls, and a workbook with a password. */
const NOT_A_TABLE = ['cfb', 'pdf', 'gz', 'jpg', 'png', '7z', 'rar'];

/** The file is judged by its content, not its name. Of several worksheets it takes all that share the best header. */
export async function readTable(
  bytes: Buffer,
  options: ImportOptions,
  targets: readonly Target[],
): Promise<Table> {
  const findHeader = headerFinder(targets, Object.values(options.columns ?? {}));
  const format = bytes.toString('latin1', 0, 4) === ZIP_SIGNATURE ? 'xlsx' : 'csv';
  if (format === 'csv' && NOT_A_TABLE.includes((await fileTypeFromBuffer(bytes))?.ext ?? '')) {
    throw unreadable();
  }
  const all: Worksheet[] =
    format === 'xlsx'
      ? await readWorkbook(bytes)
      : [{ rows: await readCsv(bytes, options.encoding ?? 'utf-8', (rows) => findHeader(rows).score) }];

  const filled = all.filter(({ rows }) => rows.length > 0);
  const sheets = filled.flatMap(({ name }) => name ?? []);
  const wanted = filled.filter(({ name }) => !name || !options.sheet || fold(name) === fold(options.sheet));
  if (wanted.length === 0 && filled.length > 0) {
    throw new Refusal('import_no_such_sheet', { field: 'sheet', params: { sheets: sheets.join(', ') } });
  }
  const headed = wanted.flatMap(({ name, rows: all }) => {
    const { index, score } = findHeader(all);
    const header = all[index];
    const rows = header ? withoutRepeatedHeader({ header, rows: all.slice(index + 1) }) : [];
    return header && rows.length > 0 ? { name, header, rows, score } : [];
  });
  const [best] = [...headed].sort((a, b) => b.score - a.score);
  const read = headed.filter((one) => one === best || (best && haveSameHeader(one, best)));
  const [first, ...others] = read;
  if (!first) throw new Refusal('import_empty', { field: 'file' });
  if (read.reduce((sum, { rows }) => sum + rows.length, 0) > importLimits.rows) throw tooManyRows();
  const { header, rows } = joinWorksheets([first, ...others]);
  if (header.cells.length > importLimits.columns) throw tooManyColumns();
  return { header, rows, format, sheetsRead: read.flatMap(({ name }) => name ?? []), sheets };
}
