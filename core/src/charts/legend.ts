import type { TimeChart } from './card';
import { diamondPath, drawSwatch, point, type Drawing, type Shape } from './drawing';
import type { Wording } from './wording';

export interface LegendEntry {
  label: string;
  symbol: Drawing;
}

export const SYMBOL_SIZE = 14;
const MIDDLE = SYMBOL_SIZE / 2;
const symbol = (shape: Shape): Drawing => ({
  width: SYMBOL_SIZE,
  height: SYMBOL_SIZE,
  shapes: [shape],
  labels: [],
});

export function legendOf(chart: TimeChart, { t }: Wording): LegendEntry[] {
  if (chart.kind === 'columns') {
    return chart.series.map(({ label, paint }) => ({ label, symbol: drawSwatch(paint, SYMBOL_SIZE) }));
  }
  const line = `M${point(1, MIDDLE)}L${point(SYMBOL_SIZE, MIDDLE)}`;
  return [
    { label: t('usualRange'), symbol: drawSwatch({ fill: 'band' }, SYMBOL_SIZE) },
    { label: t('usual'), symbol: symbol({ path: line, stroke: 'muted', dashed: true }) },
    {
      label: t('unusualMonth'),
      symbol: symbol({ path: diamondPath(MIDDLE, MIDDLE, MIDDLE), fill: 'alarm' }),
    },
  ];
}
