import type { Wording } from '@incident/core/charts/wording';
import type { Drill } from '@incident/core/kpis/drill';
import type { Filter } from '@incident/core/kpis/filter';
import { createContext, use } from 'react';

export interface ChartTools {
  words: Wording;
  /** Shows the records behind a number. */
  open: (drill: Drill) => void;
}

export const ChartContext = createContext<ChartTools | undefined>(undefined);

/** The filter that the cards within were made with. */
export const FilterContext = createContext<Filter | undefined>(undefined);

export function useChartTools(): ChartTools {
  const tools = use(ChartContext);
  if (!tools) throw new Error('Charts must be drawn inside a ChartContext.');
  return tools;
}
