import type { Month } from '@incident/core/kpis/period';
import { hoursId } from '@incident/core/records/hours';
import { currentOrganisation, currentRecords, save } from '../../store/records';

export interface Cell {
  month: Month;
  siteId: string | undefined;
}

/** The scope of all hours that were typed and are not saved. */
export const HOURS = 'hours';

export const cellName = ({ month, siteId }: Cell) => [HOURS, month, siteId].filter(Boolean).join('/');

export function cellAt(name: string): Cell {
  const [, month = '', siteId] = name.split('/');
  return { month, siteId };
}

const idOf = ({ month, siteId }: Cell) => hoursId(currentOrganisation().id, month, siteId);

export const savedHours = (cell: Cell) => currentRecords().get('hours', idOf(cell))?.hours ?? null;

export async function saveHours(cell: Cell, hours: number | null): Promise<void> {
  if (hours === savedHours(cell)) return;
  const { month, siteId } = cell;
  await save({ entity: 'hours', recordId: idOf(cell), fields: { month, hours, ...(siteId && { siteId }) } });
}
