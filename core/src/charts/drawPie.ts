import { labelWidth, point, type Drawing, type Paint } from './drawing';

export interface Slice {
  count: number;
  paint: Paint;
}

const HOLE = 0.58;
const TOTAL_SIZE = 24;

/** Where each slice starts and ends, as parts of a full turn from the top. */
function turns(slices: readonly Slice[]) {
  const total = slices.reduce((sum, slice) => sum + slice.count, 0);
  let before = 0;
  return slices.map(({ count }) => ({ start: before / total, end: (before += count) / total }));
}

/** A ring with `centreText` in its hole. */
export function drawPie(slices: readonly Slice[], size: number, centreText: string): Drawing {
  const middle = size / 2;
  const [outer, inner] = [middle - 1, middle * HOLE];
  const at = (turn: number, radius: number) =>
    point(middle + radius * Math.sin(turn * 2 * Math.PI), middle - radius * Math.cos(turn * 2 * Math.PI));
  // In thirds, since SVG draws nothing for an arc that ends where it starts.
  const arc = (from: number, to: number, radius: number) =>
    [1, 2, 3]
      .map((n) => `A${radius} ${radius} 0 0 ${to > from ? 1 : 0} ${at(from + ((to - from) * n) / 3, radius)}`)
      .join('');

  const shapes = turns(slices).map(({ start, end }, index) => ({
    ...slices[index]?.paint,
    path: `M${at(start, outer)}${arc(start, end, outer)}L${at(end, inner)}${arc(end, start, inner)}Z`,
    // An outline would hide a sliver, and cut a seam in a whole ring.
    ...(end - start > 0.01 && end - start < 1 && { stroke: 'paper' as const, strokeWidth: 1.5 }),
  }));
  const textSize = Math.min(TOTAL_SIZE, (inner * 1.8) / labelWidth(centreText, 1));
  return {
    width: size,
    height: size,
    shapes,
    labels: [
      {
        text: centreText,
        x: middle,
        y: middle + textSize * 0.36,
        size: textSize,
        anchor: 'middle',
        ink: 'heading',
        strong: true,
      },
    ],
  };
}

/** The index of the slice under a point of the drawing, or -1 off the ring. */
export function sliceAt(slices: readonly Slice[], size: number, x: number, y: number): number {
  const [across, up] = [x - size / 2, size / 2 - y];
  const distance = Math.hypot(across, up) / (size / 2);
  if (!(distance >= HOLE && distance <= 1)) return -1;
  const turn = (Math.atan2(across, up) / (2 * Math.PI) + 1) % 1;
  return turns(slices).findIndex(({ end }) => turn < end);
}
