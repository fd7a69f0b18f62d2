import type { Phrase } from '../text/languages';
import { phrase } from '../text/translate';
import { bodyPartOf } from './content/injury';

/** One region of the outline. `code` is an answer to "body part and side"; `part` is its ESAW number. */
export interface BodyShape {
  /** Unlike the code, it differs between front and back. */
  id: string;
  code: string;
  part: string;
  path: string;
  /** Where a tap picks it. */
  box: { x: number; y: number; width: number; height: number };
}

/** A figure from the front and from behind, with the face enlarged between them. */
export const BODY_SIZE = { width: 300, height: 356 };
const CENTRES = { front: 76, face: 150, back: 224 };
type View = keyof typeof CENTRES;
const SMALLEST_TARGET = 16;

// Paths are absolute, with x measured from the figure's centre. Of a pair, the one on our right is drawn.
const HEAD_AND_NECK = {
  11: 'M0 2C10 2 15 9 15 19C18 19 17 28 14 28C12 38 6 44 0 44C-6 44 -12 38 -14 28C-17 28 -18 19 -15 19C-15 9 -10 2 0 2Z',
  21: 'M-8 40Q0 48 8 40C8 49 10 52 20 56Q0 64 -20 56C-10 52 -8 49 -8 40Z',
};
const LIMBS = {
  51: 'M20 56C28 59 36 59 40 66C43 71 43 78 43 84L28 90C27 78 25 66 20 56Z',
  52: 'M28 90L43 84C45 96 46 108 48 119C53 130 55 144 58 158L49 161C44 149 38 137 35 124C33 112 30 102 28 90Z',
  55: 'M49 161L58 158L61 168L51 171Z',
  53: 'M51 171L61 168C65 170 70 175 72 181Q70 184 65 179L67 186L53 190C51 184 50 177 51 171Z',
  54: 'M53 190L67 186L70 200Q68 203 66 200L64 193L66 204Q63 206 62 203L60 194L61 204Q58 206 57 202Z',
  62: 'M3 182Q16 186 31 182C31 200 27 218 25 234C28 248 28 258 25 274C23 284 21 292 21 298L11 298C11 286 8 272 8 260C8 250 10 242 9 234C7 218 3 200 3 182Z',
  63: 'M11 298L21 298Q23 305 22 310L10 310Q9 305 11 298Z',
};
const REGIONS: Record<View, Record<'middle' | 'paired', Record<string, string>>> = {
  front: {
    middle: {
      ...HEAD_AND_NECK,
      42: 'M-20 56Q0 64 20 56C25 66 27 78 28 90L27 98Q0 104 -27 98L-28 90C-27 78 -25 66 -20 56Z',
      41: 'M-27 98Q0 104 27 98C26 108 24 116 23 124Q10 122 0 113Q-10 122 -23 124C-24 116 -26 108 -27 98Z',
      43: 'M-23 124Q-10 122 0 113Q10 122 23 124C23 132 25 139 27 146Q14 154 4 174L-4 174Q-14 154 -27 146C-25 139 -23 132 -23 124Z',
    },
    paired: {
      ...LIMBS,
      61: 'M27 146C30 156 32 168 31 182Q16 186 3 182L4 174Q14 154 27 146Z',
      64: 'M10 310L22 310C23 315 27 320 28 324L9 325Q9 317 10 310Z',
      65: 'M9 325L28 324C31 331 24 334 16 334C10 334 8 331 9 325Z',
    },
  },
  back: {
    middle: {
      ...HEAD_AND_NECK,
      31: 'M-20 56Q0 64 20 56C25 66 27 78 28 90C27 104 24 116 23 124C23 132 25 139 27 146Q0 156 -27 146C-25 139 -23 132 -23 124C-24 116 -27 104 -28 90C-27 78 -25 66 -20 56Z',
    },
    paired: {
      ...LIMBS,
      61: 'M0 151Q14 151 27 146C30 156 32 168 31 182Q16 186 3 182Q0 178 0 172Z',
      64: 'M10 310L22 310C23 318 28 324 27 328C24 334 10 335 9 329Q9 317 10 310Z',
    },
  },
  face: {
    middle: {
      12: 'M0 2C15 2 22 12 22 28C22 48 12 64 0 64C-12 64 -22 48 -22 28C-22 12 -15 2 0 2Z',
      15: 'M-9 48Q0 46 9 48Q0 57 -9 48Z',
    },
    paired: {
      13: 'M4 28Q10 21 17 28Q10 34 4 28Z',
      14: 'M22 26C30 22 30 40 20 43Q22 35 22 26Z',
    },
  },
};

function span(values: number[]): [start: number, length: number] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const length = Math.max(SMALLEST_TARGET, high - low);
  return [(low + high - length) / 2, length];
}

function shape(view: View, code: string, outline: string, direction: 1 | -1): BodyShape {
  const [xs, ys]: [number[], number[]] = [[], []];
  const path = outline.replace(/(-?\d+) (\d+)/g, (_point, offset: string, y: string) => {
    xs.push(CENTRES[view] + direction * Number(offset));
    ys.push(Number(y));
    return `${xs.at(-1)} ${y}`;
  });
  const [[x, width], [y, height]] = [span(xs), span(ys)];
  return { id: `${view}-${code}`, code, part: bodyPartOf(code), path, box: { x, y, width, height } };
}

function shapesOf(view: View): BodyShape[] {
  // Someone who faces us has their left on our right.
  const left = view === 'back' ? -1 : 1;
  const { middle, paired } = REGIONS[view];
  return [
    ...Object.entries(middle).map(([part, outline]) => shape(view, part, outline, 1)),
    ...Object.entries(paired).flatMap(([part, outline]) => [
      shape(view, `${part}_left`, outline, left),
      shape(view, `${part}_right`, outline, left === 1 ? -1 : 1),
    ]),
  ];
}

/** Largest first, so that a small region lies on top of its neighbours. */
export const BODY_SHAPES = (Object.keys(REGIONS) as View[])
  .flatMap(shapesOf)
  .sort(({ box: a }, { box: b }) => b.width * b.height - a.width * a.height);

/** `y` is the baseline. Both figures have their left side in the middle. */
export const BODY_CAPTIONS: { text: Phrase; x: number; y: number }[] = [
  { text: phrase('forms', 'front'), x: CENTRES.front, y: 352 },
  { text: phrase('forms', 'back'), x: CENTRES.back, y: 352 },
  { text: phrase('options', 'bodyParts.12'), x: CENTRES.face, y: 80 },
  { text: phrase('options', 'side.right'), x: 22, y: 270 },
  { text: phrase('options', 'side.left'), x: 150, y: 270 },
  { text: phrase('options', 'side.right'), x: 278, y: 270 },
];
