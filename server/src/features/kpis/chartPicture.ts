import type { Bar, Chart } from '@incident/core/charts/card';
import { drawColumns } from '@incident/core/charts/drawColumns';
import { drawControl } from '@incident/core/charts/drawControl';
import { drawBodyMap, drawRiskMatrix } from '@incident/core/charts/drawHeatMaps';
import { drawBar, drawSwatch, labelWidth, type Drawing } from '@incident/core/charts/drawing';
import { drawPie } from '@incident/core/charts/drawPie';
import { legendOf, SYMBOL_SIZE, type LegendEntry } from '@incident/core/charts/legend';
import { axisLabel } from '@incident/core/charts/timeAxes';
import type { Wording } from '@incident/core/charts/wording';
import type { Block } from '../../foundation/documents/model';
import { svgOf, type Placed } from './svg';

/** Wider than the page, which scales it down so that the labels match the body text. */
const WIDTH = 680;
const LINE = 22;
const GAP = 8;
const PIE = 150;
const NAMES = 270;
/** A picture cannot wrap a name, so a longer one is shortened. */
const NAME_LETTERS = 38;

function text(content: string, x: number, y: number, anchor: 'start' | 'end' = 'start'): Placed {
  const labels = [{ ...axisLabel(content, 0, SYMBOL_SIZE - 3, anchor), ink: 'heading' as const }];
  return { drawing: { width: 0, height: LINE, shapes: [], labels }, x, y };
}

const at = (drawing: Drawing, x = 0, y = 0): Placed => ({ drawing, x, y });

function legendRow(entries: readonly LegendEntry[], y: number): Placed[] {
  let next = 0;
  return entries.flatMap(({ label, symbol }) => {
    const x = next;
    next += SYMBOL_SIZE + labelWidth(label) + 2 * GAP;
    return [at(symbol, x, y), text(label, x + SYMBOL_SIZE + GAP / 2, y)];
  });
}

function barRows(bars: readonly Bar[], words: Wording): Placed[] {
  const longest = Math.max(1, ...bars.map(({ count }) => count));
  const room = WIDTH - NAMES - labelWidth(words.number(longest)) - GAP;
  return bars.flatMap(({ label, count, faint }, row) => {
    const letters = [...label];
    const name = letters.length > NAME_LETTERS ? `${letters.slice(0, NAME_LETTERS - 1).join('')}…` : label;
    return [
      text(name, 0, row * LINE),
      at(drawBar(count / longest, faint ? 'faint' : 'primary', room, SYMBOL_SIZE), NAMES, row * LINE),
      text(words.number(count), NAMES + (room * count) / longest + GAP, row * LINE),
    ];
  });
}

function layOut(chart: Chart, words: Wording): Placed[] {
  switch (chart.kind) {
    case 'columns':
    case 'control': {
      const drawing =
        chart.kind === 'control'
          ? drawControl(chart.marks, WIDTH, words.number)
          : drawColumns(
              chart.stacks,
              chart.series.map(({ paint }) => paint),
              WIDTH,
              words.number,
            );
      return [at(drawing), ...legendRow(legendOf(chart, words), drawing.height + GAP)];
    }
    case 'pie': {
      const [left, top] = [PIE + 4 * GAP, (PIE - chart.slices.length * LINE) / 2];
      const legend = chart.slices.flatMap(({ label, count, paint }, row) => [
        at(drawSwatch(paint, SYMBOL_SIZE), left, top + row * LINE),
        text(label, left + SYMBOL_SIZE + GAP, top + row * LINE),
        text(words.number(count), left + 200, top + row * LINE, 'end'),
        text(words.percent(count / chart.total.count), left + 260, top + row * LINE, 'end'),
      ]);
      return [at(drawPie(chart.slices, PIE, words.number(chart.total.count))), ...legend];
    }
    case 'bars':
      return barRows(chart.bars, words);
    case 'risk':
      return [at(drawRiskMatrix(chart.cells, WIDTH, words))];
    case 'body': {
      const figure = drawBodyMap(chart.cells, words);
      const parts = Object.values(chart.cells).sort((a, b) => b.count - a.count);
      const left = figure.width + 6 * GAP;
      const list = parts.flatMap(({ label, count }, row) => [
        text(label, left, row * LINE),
        text(words.number(count), left + 200, row * LINE, 'end'),
      ]);
      return [at(figure), ...list];
    }
  }
}

export function chartPicture(chart: Chart, description: string, words: Wording): Block {
  const parts = layOut(chart, words);
  const height = Math.max(...parts.map(({ drawing, y }) => y + drawing.height));
  return { type: 'svg', svg: svgOf(parts, WIDTH, height), width: WIDTH, height, description };
}
