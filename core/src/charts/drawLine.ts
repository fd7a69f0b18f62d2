import { dotPath, labelWidth, point, type Label, type Shape } from './drawing';
import {
  axisLabel,
  timeAxes,
  withoutOverlap,
  type FormatCount,
  type Room,
  type Tick,
  type TimeDrawing,
} from './timeAxes';

export interface LinePoint {
  tick: Tick;
  /** Null leaves a gap. */
  value: number | null;
}

const LABEL_ROOM = 20;
export const TARGET_LINE = { stroke: 'alarm', strokeWidth: 1.5, dashed: true } as const;

/** A line with its latest value named, and the target across it. */
export function drawLine(
  points: readonly LinePoint[],
  target: number | undefined,
  room: Room,
  format: FormatCount,
): TimeDrawing {
  const largest = Math.max(target ?? 0, ...points.map(({ value }) => value ?? 0));
  const ticks = points.map(({ tick }) => tick);
  const { step, centre, y, grid, labels, frame } = timeAxes(ticks, largest, room, format);
  const known = points.flatMap(({ value }, index) =>
    value === null ? [] : { value, x: centre(index), joined: (points[index - 1]?.value ?? null) !== null },
  );
  const across =
    target === undefined ? '' : `M${point(centre(-0.5), y(target))}L${point(room.width, y(target))}`;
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
  // A value just under the target would be written across its line.
  const goesBelow = (value: number) =>
    target !== undefined &&
    target > value &&
    y(value) - y(target) < LABEL_ROOM &&
    y(0) - y(value) > LABEL_ROOM;
  const latest = known.slice(-1).map(({ value, x }): Label => {
    const text = format(value);
    const clearOfAxis = Math.max(x, centre(-0.5) + labelWidth(text) / 2);
    return {
      ...axisLabel(text, clearOfAxis, y(value) + (goesBelow(value) ? 17 : -8)),
      ink: 'heading',
      strong: true,
    };
  });
  return {
    ...frame,
    shapes: shapes.filter(({ path }) => path),
    labels: [...labels, ...withoutOverlap(latest, room.width)],
  };
}
