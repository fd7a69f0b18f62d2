import type { Cell } from '@incident/core/imports/cells';
import { importLimits, inMegabytes } from '@incident/core/imports/protocol';
import { Refusal } from '@incident/core/problems';

const over = (
  code: 'import_too_many_rows' | 'import_too_many_columns' | 'import_unpacks_too_large',
  max: number,
) => new Refusal(code, { field: 'file', params: { max } });

export const unreadable = () => new Refusal('import_unreadable', { field: 'file' });
export const tooManyRows = () => over('import_too_many_rows', importLimits.rows);
export const tooManyColumns = () => over('import_too_many_columns', importLimits.columns);
export const unpacksTooLarge = () =>
  over('import_unpacks_too_large', inMegabytes(importLimits.unpackedBytes));

export const isFilled = (cells: readonly Cell[]) =>
  cells.some((cell) => typeof cell === 'number' || /\S/.test(cell));
