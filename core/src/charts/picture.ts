import type { Bar, Card, Chart } from './card';
import { drawBodyMap, drawRiskMatrix } from './drawHeatMaps';
import {
  boxPath,
  combine,
  drawBar,
  drawSwatch,
  LABEL_SIZE,
  labelWidth,
  type Drawing,
  type Label,
  type Placed,
} from './drawing';
import { drawPie } from './drawPie';
import { drawTime } from './drawTime';
import { legendOf, SYMBOL_SIZE, type LegendEntry } from './legend';
import { axisLabel, type Room } from './timeAxes';
import type { Wording } from './wording';

// A chart as one drawing, with its legend and names in it, for documents and images.

/** Wider than a page, which scales it down so that the labels match the body text. */
export const PICTURE_WIDTH = 680;
const LINE = 22;
const GAP = 8;
const PIE = 150;
const NAMES = 270;
/** A picture cannot wrap a name, so a longer one is shortened. */
const NAME_LETTERS = 38;
/** Running words are narrower than the digits that `labelWidth` allows for. */
const LEGEND_FIT = 0.85;

function text(content: string, x: number, y: number, anchor: 'start' | 'end' = 'start'): Placed {
  const labels = [{ ...axisLabel(content, 0, SYMBOL_SIZE - 3, anchor), ink: 'heading' as const }];
  return { drawing: { width: 0, height: LINE, shapes: [], labels }, x, y };
}

const at = (drawing: Drawing, x = 0, y = 0): Placed => ({ drawing, x, y });

function legendRows(entries: readonly LegendEntry[], top: number, width: number): Placed[] {
  const next = { x: 0, y: top };
  return entries.flatMap(({ label, symbol }) => {
    const needed = SYMBOL_SIZE + labelWidth(label) * LEGEND_FIT + 2 * GAP;
    if (next.x > 0 && next.x + needed > width) Object.assign(next, { x: 0, y: next.y + LINE });
    const { x, y } = next;
    next.x += needed;
    return [at(symbol, x, y), text(label, x + SYMBOL_SIZE + GAP / 2, y)];
  });
}

function barRows(bars: readonly Bar[], words: Wording, width: number): Placed[] {
  const longest = Math.max(1, ...bars.map(({ count }) => count));
  const room = width - NAMES - labelWidth(words.number(longest)) - GAP;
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

function layOut(chart: Chart, words: Wording, room: Room): Placed[] {
  const { width } = room;
  switch (chart.kind) {
    case 'columns':
    case 'control':
    case 'line': {
      const drawing = drawTime(chart, room, words.number);
      return [at(drawing), ...legendRows(legendOf(chart, words), drawing.height + GAP, width)];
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
      return barRows(chart.bars, words, width);
    case 'risk':
      return [at(drawRiskMatrix(chart.cells, width, words))];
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

export const chartPicture = (chart: Chart, words: Wording, room: Room = { width: PICTURE_WIDTH }): Drawing =>
  combine(layOut(chart, words, room), room.width);

const MARGIN = 28;
const TITLE_SIZE = 20;

function paragraph(content: string, style: Partial<Label> = {}): Drawing {
  const { size = LABEL_SIZE } = style;
  const lines: string[] = [];
  for (const word of content.split(/\s+/)) {
    const longer = `${lines[lines.length - 1]} ${word}`;
    if (lines.length > 0 && labelWidth(longer, size) * LEGEND_FIT <= PICTURE_WIDTH)
      lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  const labels = lines.map((line, row) => ({
    ...axisLabel(line, 0, size * (1 + row * 1.4), 'start'),
    ...style,
  }));
  return { width: PICTURE_WIDTH, height: lines.length * size * 1.4, shapes: [], labels };
}

/** A card that stands alone on white paper: it says what it shows, and of which period and filters. */
export function cardPicture(
  { title, subject, note, chart }: Card & { chart: Chart },
  caption: string,
  words: Wording,
): Drawing {
  const rows = [
    paragraph(subject ?? title, { size: TITLE_SIZE, ink: 'heading', strong: true }),
    paragraph(caption),
    ...(note ? [paragraph(note, { ink: 'heading' })] : []),
    chartPicture(chart, words),
  ];
  let y = MARGIN;
  const parts = rows.map((row) => {
    const placed = at(row, MARGIN, y);
    y += row.height + GAP;
    return placed;
  });
  const size = { width: PICTURE_WIDTH + 2 * MARGIN, height: Math.ceil(y - GAP + MARGIN) };
  const paper: Drawing = {
    ...size,
    shapes: [{ path: boxPath({ x: 0, y: 0, ...size }), fill: 'paper' }],
    labels: [],
  };
  return combine([at(paper), ...parts], size.width);
}
