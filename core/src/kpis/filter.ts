import { z } from 'zod';
import { Refusal } from '../problems';
import { day, id } from '../records/values';
import type { Day } from '../time/calendar';
import { monthOf, monthsApart, presetPeriod, type Period } from './period';

export interface Filter extends Period {
  siteId?: string;
}

export const MAX_PERIOD_YEARS = 200;

export const filterQuerySchema = z.object({
  from: day.optional(),
  to: day.optional(),
  siteId: id.optional(),
});

/** Without `to` the period ends today, and without `from` it covers twelve months. */
export function resolveFilter({ from, to, siteId }: Partial<Filter>, today: Day): Filter {
  const end = to ?? (from && from > today ? from : today);
  const start = from ?? presetPeriod('last12', end).from;
  if (start > end) throw new Refusal('period_reversed', { field: 'to' });
  if (monthsApart(monthOf(start), monthOf(end)) >= MAX_PERIOD_YEARS * 12) {
    throw new Refusal('period_too_long', { field: 'from', params: { max: MAX_PERIOD_YEARS } });
  }
  return { from: start, to: end, ...(siteId && { siteId }) };
}
