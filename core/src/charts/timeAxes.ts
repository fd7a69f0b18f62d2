import {
  boxPath,
  LABEL_SIZE,
  labelWidth,
  point,
  type Box,
  type Drawing,
  type Label,
  type Shape,
} from './drawing';

/** The name of a column on the time axis. */
export interface Tick {
  short: string;
  /** A single letter, for when the short name does not fit. */
  narrow?: string;
  /** Shown below the first column of each year. */
  year?: string;
  /** It belongs to a short period that is drawn within its trend. */
  chosen?: boolean;
}

/** A chart over time, with the area that belongs to each column. */
export interface TimeDrawing extends Drawing {
  columns: Box[];
}

/** Without a height, it follows the width. */
export interface Room {
  width: number;
  height?: number;
}

export type FormatCount = (count: number) => string;

const HEIGHT = { least: 216, most: 280, perWidth: 0.48 };
const TOP = 20;
const LINE = LABEL_SIZE + 4;
const GAP = 4;
export const CHOSEN = { stroke: 'heading', strokeWidth: 1 } as const;

/** Whole, round values from zero to just past the largest: at most four steps. */
function countTicks(largest: number): number[] {
  const top = Math.max(1, largest);
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(top / 4)));
  const step = ([1, 2, 5].find((factor) => top / (factor * magnitude) <= 4) ?? 10) * magnitude;
  return Array.from({ length: Math.ceil(top / step) + 1 }, (_, index) => index * step);
}

export const axisLabel = (text: string, x: number, y: number, anchor: Label['anchor'] = 'middle'): Label => ({
  text,
  x,
  y,
  anchor,
  size: LABEL_SIZE,
  ink: 'muted',
});

/** Keeps labels inside the drawing, and drops each one that would touch the one before it. */
export function withoutOverlap(labels: readonly Label[], width: number): Label[] {
  let taken = -GAP;
  return labels.flatMap((label) => {
    const half = labelWidth(label.text) / 2;
    const x = Math.max(half, Math.min(label.x, width - half));
    if (x - half < taken + GAP - 0.01) return [];
    taken = x + half;
    return [{ ...label, x }];
  });
}

function tickLabels(
  ticks: readonly Tick[],
  step: number,
  centre: (index: number) => number,
  width: number,
  bottom: number,
) {
  const widest = Math.max(...ticks.map((tick) => labelWidth(tick.short))) + GAP;
  const narrow = widest > step && step >= LABEL_SIZE + GAP && ticks.every((tick) => tick.narrow);
  const needed = narrow ? 1 : Math.ceil(widest / step);
  // Steps that divide a year name the same months in every year.
  const every = [1, 2, 3, 4, 6, 12].find((months) => months >= needed) ?? needed;
  const names = ticks.flatMap((tick, index) =>
    index % every === 0
      ? [axisLabel((narrow && tick.narrow) || tick.short, centre(index), bottom + LINE)]
      : [],
  );
  const years = ticks.flatMap(({ year }, index) =>
    year && year !== ticks[index - 1]?.year ? [axisLabel(year, centre(index), bottom + 2 * LINE)] : [],
  );
  // A year that starts right after the first column matters more than the one that is ending.
  const [first, second] = years;
  const crowded = first && second && second.x - first.x < labelWidth(first.text) + 2 * GAP;
  return [...withoutOverlap(names, width), ...withoutOverlap(years.slice(crowded ? 1 : 0), width)];
}

/** The grid, labels and scales that every chart over time has. */
export function timeAxes(ticks: readonly Tick[], largest: number, room: Room, format: FormatCount) {
  const { width } = room;
  const height =
    room.height ?? Math.round(Math.min(HEIGHT.most, Math.max(HEIGHT.least, width * HEIGHT.perWidth)));
  const bottom = height - 2 * LINE - GAP;
  const counts = countTicks(largest);
  const top = counts[counts.length - 1] ?? 1;
  const left = labelWidth(format(top)) + 2 * GAP;
  const step = (width - left) / ticks.length;
  const centre = (index: number) => left + (index + 0.5) * step;
  const y = (count: number) => bottom - (count / top) * (bottom - TOP);

  const lines: Shape = {
    path: counts.map((count) => `M${point(left, y(count))}L${point(width, y(count))}`).join(''),
    stroke: 'grid',
  };
  const labels = [
    ...counts.map((count) => axisLabel(format(count), left - 2 * GAP, y(count) + LABEL_SIZE / 3, 'end')),
    ...tickLabels(ticks, step, centre, width, bottom),
  ];
  const columns = ticks.map((_, index) => ({
    x: left + index * step,
    y: 0,
    width: step,
    height: bottom + LINE + GAP,
  }));
  const [first, count] = [
    columns[ticks.findIndex(({ chosen }) => chosen)],
    ticks.filter(({ chosen }) => chosen).length,
  ];
  const outline = first && boxPath({ ...first, y: 1, width: count * step - 1 }, 6);
  const grid: Shape[] = [...(outline ? [{ path: outline, ...CHOSEN }] : []), lines];
  return { step, centre, y, grid, labels, frame: { width, height, columns } };
}
