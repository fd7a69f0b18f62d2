import { filterQuerySchema, resolveFilter, type Filter } from '@incident/core/kpis/filter';
import { periodPresets, presetPeriod, type PeriodPreset } from '@incident/core/kpis/period';
import { readParams } from '@incident/core/search/params';
import type { Day } from '@incident/core/time/calendar';
import { useMemo } from 'react';

export type ChartParams = { period?: string; from?: string; to?: string; siteId?: string };

/** The filter in the URL. One that cannot be read falls back to the last twelve months. */
export function useChartFilter({ period, from, to, siteId }: ChartParams = {}, today: Day) {
  return useMemo((): { filter: Filter; preset?: PeriodPreset } => {
    const asked = readParams(filterQuerySchema, { from, to, siteId });
    const preset = periodPresets.find((name) => name === period) ?? 'last12';
    const byPreset = { preset, filter: resolveFilter({ ...asked, ...presetPeriod(preset, today) }, today) };
    try {
      return asked.from && asked.to ? { filter: resolveFilter(asked, today) } : byPreset;
    } catch {
      return byPreset;
    }
  }, [period, from, to, siteId, today]);
}
