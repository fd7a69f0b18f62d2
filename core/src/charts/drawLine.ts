import { dotPath, point, type Shape } from './drawing';
import {
  axisLabel,
  timeAxes,
  withoutOverlap,
  type FormatCount,
  type Tick,
  type TimeDrawing,
} from './timeAxes';

export interface LinePoint {
  tick: Tick;
  /** Null leaves a gap. */
  value: number | null;
}

export const TARGET_LINE = { stroke: 'alarm', strokeWidth: 1.5, dashed: true } as const;

/** A line with its latest value named, and the target across it. */
export function drawLine(
  points: readonly LinePoint[],
  target: number | undefined,
  width: number,
  format: FormatCount,
): TimeDrawing {
  const largest = Math.max(target ?? 0, ...points.map(({ value }) => value ?? 0));
  const ticks = points.map(({ tick }) => tick);
  const { step, centre, y, grid, labels, frame } = timeAxes(ticks, largest, width, format);
  const known = points.flatMap(({ value }, index) =>
    value === null ? [] : { value, x: centre(index), joined: (points[index - 1]?.value ?? null) !== null },
  );
  const across = target === undefined ? '' : `M${point(centre(-0.5), y(target))}L${point(width, y(target))}`;
  const shapes: Shape[] = [
    ...grid,
    { path: across, ...TARGET_LINE },
    {
      path: known.map(({ value, x, joined }) => `${joined ? 'L' : 'M'}${point(x, y(value))}`).join(''),
      stroke: 'primary',
      strokeWidth: 2,
    },
    {
      path: known.map(({ value, x }) => dotPath(x, y(value), Math.min(3.5, step / 3))).join(''),
      fill: 'primary',
    },
  ];
  const latest = known.slice(-1).map(({ value, x }) => ({
    ...axisLabel(format(value), x, y(value) - 8),
    ink: 'heading' as const,
    strong: true,
  }));
  return {
    ...frame,
    shapes: shapes.filter(({ path }) => path),
    labels: [...labels, ...withoutOverlap(latest, width)],
  };
}
