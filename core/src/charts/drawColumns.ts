import { boxPath, labelWidth, type Label, type Paint } from './drawing';
import { axisLabel, timeAxes, type FormatCount, type Room, type Tick, type TimeDrawing } from './timeAxes';

export interface Stack {
  tick: Tick;
  count: number;
  /** One count per series, bottom first. */
  parts: number[];
}

const WIDEST_BAR = 36;

export function drawColumns(
  stacks: readonly Stack[],
  series: readonly Paint[],
  room: Room,
  format: FormatCount,
): TimeDrawing {
  const largest = Math.max(...stacks.map((stack) => stack.count));
  const ticks = stacks.map((stack) => stack.tick);
  const { step, centre, y, grid, labels, frame } = timeAxes(ticks, largest, room, format);
  const bar = Math.min(WIDEST_BAR, step * 0.7);

  const paths = series.map(() => '');
  stacks.forEach(({ parts }, column) => {
    let below = 0;
    parts.forEach((count, index) => {
      if (count === 0) return;
      const height = y(below) - y(below + count);
      const gap = below > 0 && height > 3 ? 1 : 0;
      below += count;
      paths[index] += boxPath(
        { x: centre(column) - bar / 2, y: y(below), width: bar, height: height - gap },
        2,
      );
    });
  });

  const totalsFit = labelWidth(format(largest)) <= step;
  const totals = (totalsFit ? stacks : []).map(({ count }, column): Label => ({
    ...axisLabel(format(count), centre(column), y(count) - 5),
    ...(count > 0 && { ink: 'heading', strong: true }),
  }));
  const bars = series
    .map((paint, index) => ({ ...paint, path: paths[index] ?? '' }))
    .filter(({ path }) => path);
  return { ...frame, shapes: [...grid, ...bars], labels: [...labels, ...totals] };
}
