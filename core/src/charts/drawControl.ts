import type { Limits } from '../kpis/signals';
import { boxPath, diamondPath, dotPath, labelWidth, point, type Label, type Shape } from './drawing';
import {
  axisLabel,
  timeAxes,
  withoutOverlap,
  type FormatCount,
  type Room,
  type Tick,
  type TimeDrawing,
} from './timeAxes';

export interface ControlMark {
  tick: Tick;
  count: number;
  running: boolean;
  limits: Limits | null;
}

/** A line of monthly counts over their usual range. A month outside it is a labelled diamond, not just red. */
export function drawControl(marks: readonly ControlMark[], room: Room, format: FormatCount): TimeDrawing {
  const largest = Math.max(...marks.map(({ count, limits }) => Math.max(count, limits?.high ?? 0)));
  const ticks = marks.map((mark) => mark.tick);
  const { step, centre, y, grid, labels, frame } = timeAxes(ticks, largest, room, format);
  const radius = Math.min(3.5, step / 3);

  const paths = { band: '', usual: '', line: '', toRunning: '', dots: '', running: '', alarms: '' };
  const alarmLabels: Label[] = [];
  marks.forEach(({ count, running, limits }, index) => {
    const [x, left, at] = [centre(index), centre(index) - step / 2, y(count)];
    if (limits) {
      const height = y(limits.low) - y(limits.high);
      paths.band += boxPath({ x: left, y: y(limits.high), width: step, height });
      paths.usual += `${marks[index - 1]?.limits ? 'L' : 'M'}${point(left, y(limits.expected))}`;
      paths.usual += `L${point(left + step, y(limits.expected))}`;
    }
    const before = marks[index - 1];
    if (before)
      paths[running ? 'toRunning' : 'line'] += `M${point(x - step, y(before.count))}L${point(x, at)}`;
    if (limits?.signal) {
      paths.alarms += diamondPath(x, at, 7);
      const text = format(count);
      const clearOfAxis = Math.max(x, centre(0) - step / 2 + labelWidth(text) / 2);
      alarmLabels.push({ ...axisLabel(text, clearOfAxis, at - 9), ink: 'alarm', strong: true });
    } else {
      paths[running ? 'running' : 'dots'] += dotPath(x, at, radius);
    }
  });

  const shapes: Shape[] = [
    { path: paths.band, fill: 'band' },
    ...grid,
    { path: paths.usual, stroke: 'muted', dashed: true },
    { path: paths.line, stroke: 'primary', strokeWidth: 2 },
    { path: paths.toRunning, stroke: 'faint', strokeWidth: 2 },
    { path: paths.dots, fill: 'primary' },
    { path: paths.running, fill: 'paper', stroke: 'primary', strokeWidth: 1.5 },
    { path: paths.alarms, fill: 'alarm' },
  ];
  return {
    ...frame,
    shapes: shapes.filter((shape) => shape.path),
    labels: [...labels, ...withoutOverlap(alarmLabels, room.width)],
  };
}
