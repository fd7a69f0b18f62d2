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

export async function saveHours({ month, siteId }: Cell, hours: number | null): Promise<void> {
  const recordId = hoursId(currentOrganisation().id, month, siteId);
  if (hours === (currentRecords().get('hours', recordId)?.hours ?? null)) return;
  await save({ entity: 'hours', recordId, fields: { month, hours, ...(siteId && { siteId }) } });
}
