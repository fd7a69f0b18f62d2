import { bodyPartOf } from './content/injury';

/** A rounded rectangle. `code` is an answer to "body part and side"; `part` is its ESAW number. */
export interface BodyShape {
  code: string;
  part: string;
  x: number;
  y: number;
  width: number;
  height: number;
  radius: number;
}

/** A figure seen from the front, with the face enlarged and the back beside it. */
export const BODY_SIZE = { width: 300, height: 330 };
const FRONT_CENTRE = 100;
const INSET_CENTRE = 250;

function shape(
  code: string,
  centre: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): BodyShape {
  return { code, part: bodyPartOf(code), x: centre - width / 2, y, width, height, radius };
}

/** The figure faces us, so its right side is on our left. */
function pair(
  part: string,
  centre: number,
  offset: number,
  ...box: [number, number, number, number]
): BodyShape[] {
  return [shape(`${part}_right`, centre - offset, ...box), shape(`${part}_left`, centre + offset, ...box)];
}

/** In drawing order: later shapes lie on top. */
export const BODY_SHAPES: BodyShape[] = [
  shape('11', FRONT_CENTRE, 2, 40, 44, 20),
  shape('21', FRONT_CENTRE, 48, 22, 14, 5),
  shape('42', FRONT_CENTRE, 64, 60, 32, 8),
  shape('41', FRONT_CENTRE, 98, 58, 24, 6),
  shape('43', FRONT_CENTRE, 124, 56, 32, 6),
  ...pair('51', FRONT_CENTRE, 45, 64, 26, 26, 12),
  ...pair('52', FRONT_CENTRE, 48, 92, 22, 58, 10),
  ...pair('55', FRONT_CENTRE, 50, 152, 20, 14, 5),
  ...pair('53', FRONT_CENTRE, 52, 168, 26, 24, 8),
  ...pair('54', FRONT_CENTRE, 52, 194, 26, 16, 7),
  ...pair('61', FRONT_CENTRE, 16, 158, 30, 26, 9),
  ...pair('62', FRONT_CENTRE, 16, 186, 27, 90, 12),
  ...pair('63', FRONT_CENTRE, 16, 278, 22, 14, 5),
  ...pair('64', FRONT_CENTRE, 18, 294, 30, 18, 7),
  ...pair('65', FRONT_CENTRE, 18, 314, 30, 14, 6),
  ...pair('14', INSET_CENTRE, 40, 44, 16, 28, 8),
  shape('12', INSET_CENTRE, 14, 62, 88, 30),
  ...pair('13', INSET_CENTRE, 14, 38, 22, 16, 8),
  shape('15', INSET_CENTRE, 72, 28, 14, 7),
  shape('31', INSET_CENTRE, 150, 60, 92, 12),
];

/** Where the two insets get their captions. */
export const BODY_CAPTIONS = [
  { part: '12', x: INSET_CENTRE, y: 120 },
  { part: '31', x: INSET_CENTRE, y: 260 },
];
