import { BODY_CAPTIONS, BODY_SHAPES, BODY_SIZE } from '../forms/bodyShapes';
import { LIKELIHOOD_OPTIONS } from '../forms/content/core';
import { labelIn } from '../forms/definition';
import { RISK_ROWS, riskBandLabels, riskLevel } from '../forms/risk';
import { riskCell } from '../kpis/dimensions';
import type { Datum } from './card';
import { boxPath, LABEL_SIZE, type Drawing, type Label, type Shape } from './drawing';
import { axisLabel } from './timeAxes';
import type { Wording } from './wording';

// For documents. The app shows the form's own risk matrix and body map, with counts.

const ROW = 34;
const NAMES = 80;
const GAP = 4;

export function drawRiskMatrix(cells: Record<string, Datum>, width: number, words: Wording): Drawing {
  const step = (width - NAMES) / LIKELIHOOD_OPTIONS.length;
  const centre = (column: number) => NAMES + (column + 0.5) * step;
  const bottom = RISK_ROWS.length * ROW;
  const shapes: Shape[] = [];
  const labels: Label[] = LIKELIHOOD_OPTIONS.map(({ label }, column) =>
    axisLabel(labelIn(label, words.language), centre(column), bottom + LABEL_SIZE),
  );
  RISK_ROWS.forEach((severity, row) => {
    const baseline = (row + 0.5) * ROW + 2;
    labels.push(axisLabel(words.group({ by: 'severity', is: severity }), 0, baseline, 'start'));
    LIKELIHOOD_OPTIONS.forEach(({ code }, column) => {
      const box = { x: NAMES + column * step, y: row * ROW, width: step - GAP, height: ROW - GAP };
      const level = riskLevel(severity, code) ?? 'low';
      shapes.push({ path: boxPath(box, 6), fill: level });
      labels.push(axisLabel(riskBandLabels[level][words.language], box.x + 2 * GAP, baseline, 'start'));
      const count = cells[riskCell(severity, code)]?.count;
      if (count)
        labels.push({
          ...axisLabel(words.number(count), box.x + box.width - 2 * GAP, baseline, 'end'),
          ink: 'heading',
          strong: true,
        });
    });
  });
  return { width, height: bottom + LABEL_SIZE + GAP, shapes, labels };
}

export function drawBodyMap(cells: Record<string, Datum>, words: Wording): Drawing {
  const most = Math.max(...Object.values(cells).map(({ count }) => count));
  const shapes = BODY_SHAPES.map((shape): Shape => {
    const count = cells[shape.part]?.count ?? 0;
    return {
      path: shape.path,
      fill: count === 0 ? 'band' : count > most / 2 ? 'primary' : 'faint',
      stroke: 'paper',
    };
  });
  const labels = BODY_CAPTIONS.map(({ text, x, y }) => axisLabel(text[words.language], x, y));
  return { ...BODY_SIZE, shapes, labels };
}
