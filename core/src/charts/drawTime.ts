import type { Reading, TimeChart } from './card';
import { drawColumns } from './drawColumns';
import { drawControl } from './drawControl';
import { drawLine } from './drawLine';
import type { FormatCount, Room, Tick, TimeDrawing } from './timeAxes';

export function readingsOf(chart: TimeChart): readonly (Reading & { tick: Tick })[] {
  if (chart.kind === 'columns') return chart.stacks;
  return chart.kind === 'control' ? chart.marks : chart.points;
}

export function drawTime(chart: TimeChart, room: Room, format: FormatCount): TimeDrawing {
  switch (chart.kind) {
    case 'columns':
      return drawColumns(
        chart.stacks,
        chart.series.map(({ paint }) => paint),
        room,
        format,
      );
    case 'control':
      return drawControl(chart.marks, room, format);
    case 'line':
      return drawLine(chart.points, chart.target, room, format);
  }
}
