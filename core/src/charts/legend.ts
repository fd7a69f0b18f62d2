import type { TimeChart } from './card';
import { boxPath, diamondPath, drawSwatch, point, type Drawing, type Shape } from './drawing';
import { TARGET_LINE } from './drawLine';
import { readingsOf } from './drawTime';
import { CHOSEN } from './timeAxes';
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

const LINE = `M${point(1, MIDDLE)}L${point(SYMBOL_SIZE, MIDDLE)}`;

function marksOf(chart: TimeChart, { t, number }: Wording): LegendEntry[] {
  switch (chart.kind) {
    case 'columns':
      return chart.series.map(({ label, paint }) => ({ label, symbol: drawSwatch(paint, SYMBOL_SIZE) }));
    case 'control':
      return [
        { label: t('usualRange'), symbol: drawSwatch({ fill: 'band' }, SYMBOL_SIZE) },
        { label: t('usual'), symbol: symbol({ path: LINE, stroke: 'muted', dashed: true }) },
        {
          label: t('unusualMonth'),
          symbol: symbol({ path: diamondPath(MIDDLE, MIDDLE, MIDDLE), fill: 'alarm' }),
        },
      ];
    case 'line':
      return [
        { label: chart.label, symbol: symbol({ path: LINE, stroke: 'primary', strokeWidth: 2 }) },
        ...(chart.target === undefined
          ? []
          : [
              {
                label: t('targetAtMost', { target: number(chart.target) }),
                symbol: symbol({ path: LINE, ...TARGET_LINE }),
              },
            ]),
      ];
  }
}

export function legendOf(chart: TimeChart, words: Wording): LegendEntry[] {
  const outline = boxPath({ x: 1, y: 1, width: SYMBOL_SIZE - 2, height: SYMBOL_SIZE - 2 }, 3);
  const chosen = { label: words.t('chosenPeriod'), symbol: symbol({ path: outline, ...CHOSEN }) };
  return [...marksOf(chart, words), ...(readingsOf(chart).some(({ tick }) => tick.chosen) ? [chosen] : [])];
}
