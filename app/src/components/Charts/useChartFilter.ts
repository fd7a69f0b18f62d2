import { filterQuerySchema, resolveFilter, type Filter } from '@incident/core/kpis/filter';
import { periodPresets, presetPeriod, type PeriodPreset } from '@incident/core/kpis/period';
import { readParams } from '@incident/core/search/params';
import type { Day } from '@incident/core/time/calendar';
import { useMemo } from 'react';

export type ChartParams = Partial<Record<keyof Filter | 'period' | 'group' | 'question', string>>;

/** The filter in the URL. What cannot be read is left out, and the period falls back to the last twelve months. */
export function useChartFilter(params: ChartParams = {}, today: Day) {
  const preset = periodPresets.find((name) => name === params.period) ?? 'last12';
  // As text, so that the figures are not worked out again when another parameter changes.
  const text = JSON.stringify(readParams(filterQuerySchema, params));
  return useMemo((): { filter: Filter; preset?: PeriodPreset } => {
    const asked = JSON.parse(text) as Partial<Filter>;
    const byPreset = { preset, filter: resolveFilter({ ...asked, ...presetPeriod(preset, today) }, today) };
    try {
      return asked.from && asked.to ? { filter: resolveFilter(asked, today) } : byPreset;
    } catch {
      return byPreset;
    }
  }, [preset, text, today]);
}
