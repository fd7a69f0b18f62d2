import type { Drill } from '../kpis/drill';
import type { Facts } from '../kpis/facts';
import type { Figures } from '../kpis/figures';
import type { Filter } from '../kpis/filter';
import type { Targets } from '../records/organisation';
import type { ControlMark } from './drawControl';
import type { Stack } from './drawColumns';
import type { LinePoint } from './drawLine';
import type { Paint } from './drawing';
import type { Wording } from './wording';

/** A number, its name and the records behind it. */
export interface Datum {
  label: string;
  count: number;
  drill: Drill;
}

export interface Series extends Datum {
  paint: Paint;
}

/** A column of a chart over time, with the line that reads out its values. */
export interface Reading {
  readout: string;
  count: number;
  drill: Drill;
}

export interface Bar extends Datum {
  faint?: boolean;
  detail?: string;
}

export type TimeChart =
  | { kind: 'columns'; series: Pick<Series, 'label' | 'paint'>[]; stacks: (Stack & Reading)[] }
  | { kind: 'control'; marks: (ControlMark & Reading)[] }
  | { kind: 'line'; label: string; points: (LinePoint & Reading)[]; target?: number };

export type Chart =
  | TimeChart
  | { kind: 'pie'; slices: Series[]; total: Datum }
  | { kind: 'bars'; bars: Bar[] }
  | { kind: 'risk' | 'body'; cells: Record<string, Datum> };

export interface Cell {
  text: string;
  drill?: Drill;
}

export interface Table {
  /** In a long table whose columns look alike, what a phone shows above each cell of a row. */
  cellHeadings?: string[];
  columns: string[];
  rows: { label: string; cells: Cell[] }[];
}

/** One chart with its words and its table, for the screen and the PDF alike. */
export interface Card {
  id: string;
  title: string;
  /** What was chosen for it, for a copy that lacks the control. */
  subject?: string;
  /** What it shows, in one sentence. */
  note?: string;
  /** How that was worked out. */
  method?: string;
  chart?: Chart;
  table?: Table;
  /** What the chart leaves out. */
  asides?: Datum[];
}

export interface CardInput {
  facts: Facts;
  filter: Filter;
  figures: Figures;
  words: Wording;
  targets?: Targets;
}

export const datumOf = (words: Wording, count: number, drill: Drill): Datum => ({
  label: words.group(drill),
  count,
  drill,
});

/** A zero opens nothing. */
export const countCell = (words: Wording, count: number, drill: Drill): Cell => ({
  text: words.number(count),
  ...(count > 0 && { drill }),
});

/** A table of names and counts, with each count's share of `total`. */
export function shareTable(
  words: Wording,
  columns: [string, string],
  data: readonly Datum[],
  total: number,
): Table {
  return {
    columns: [...columns, words.t('share')],
    rows: data.map(({ label, count, drill }) => ({
      label,
      cells: [countCell(words, count, drill), { text: words.percent(count / total) }],
    })),
  };
}
