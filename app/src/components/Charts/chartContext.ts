import type { Wording } from '@incident/core/charts/wording';
import type { Drill } from '@incident/core/kpis/drill';
import { createContext, use } from 'react';

export interface ChartTools {
  words: Wording;
  /** Shows the records behind a number. */
  open: (drill: Drill) => void;
}

export const ChartContext = createContext<ChartTools | undefined>(undefined);

export function useChartTools(): ChartTools {
  const tools = use(ChartContext);
  if (!tools) throw new Error('Charts must be drawn inside a ChartContext.');
  return tools;
}
