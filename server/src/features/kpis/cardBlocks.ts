import type { Card, Chart, Table } from '@incident/core/charts/card';
import { chartPicture } from '@incident/core/charts/picture';
import type { Room } from '@incident/core/charts/timeAxes';
import type { Wording } from '@incident/core/charts/wording';
import type { Block } from '../../foundation/documents/model';
import { svgOf } from './svg';

const MARGIN_LETTERS = 3;
const MOST_LETTERS = 24;
/** Headings are bold, and a word in them cannot wrap. */
const HEADING_WIDTH = 1.4;

function tableBlock({ columns, rows }: Table): Block {
  const texts = rows.map(({ label, cells }) => [label, ...cells.map(({ text }) => text)]);
  const longest = (column: number) => Math.max(...texts.map((row) => row[column]?.length ?? 0));
  return {
    type: 'table',
    columns: columns.map((label, column) => ({
      label,
      weight:
        Math.min(MOST_LETTERS, Math.max(longest(column), label.length * HEADING_WIDTH)) + MARGIN_LETTERS,
      ...(column > 0 && { align: 'right' }),
    })),
    rows: texts,
  };
}

export function chartBlock(chart: Chart, description: string, words: Wording, room?: Room): Block {
  const drawing = chartPicture(chart, words, room);
  return { type: 'svg', svg: svgOf(drawing), width: drawing.width, height: drawing.height, description };
}

/** A table stands in for the chart where there is none, or with `asTable`. */
export function cardBlocks(card: Card | undefined, words: Wording, asTable = false): Block[] {
  if (!card) return [];
  const { title, note, method, chart, table, asides = [] } = card;
  const remarks = [note, ...asides.map(({ label, count }) => `${label}: ${words.number(count)}.`), method];
  const remark = remarks.filter(Boolean).join(' ');
  const blocks: (Block | '' | undefined)[] = [
    { type: 'heading', text: title },
    chart && !asTable ? chartBlock(chart, title, words) : table && tableBlock(table),
    remark && { type: 'paragraph', text: remark, muted: true },
  ];
  return blocks.filter((block) => !!block);
}
