import type { Ink } from './palette';

export const TEXTURE_TILE = 6;

/** Tiles drawn in white over a fill, so that series differ without colour vision and in print. */
export const TEXTURES = {
  rising: 'M-1 1L1 -1M0 6L6 0M5 7L7 5',
  dots: 'M2.2 3H3.8',
  falling: 'M-1 5L1 7M0 0L6 6M5 -1L7 1',
  upright: 'M3 0V6',
};
export type Texture = keyof typeof TEXTURES;
export const TEXTURE_STROKE = { width: 1.2, opacity: 0.6 };
export const DASHES = '4 4';

export interface Paint {
  fill: Ink;
  texture?: Texture;
}

export interface Shape extends Partial<Paint> {
  path: string;
  stroke?: Ink;
  strokeWidth?: number;
  dashed?: boolean;
  /** Moves the path. */
  offset?: { x: number; y: number };
}

export interface Label {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  size: number;
  anchor: 'start' | 'middle' | 'end';
  ink: Ink;
  strong?: boolean;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A chart laid out for one width, ready for any SVG renderer. */
export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
  labels: Label[];
}

export const LABEL_SIZE = 12;

/** A width that digits and month names in Inter stay within, since core cannot measure text. */
export const labelWidth = (text: string, size = LABEL_SIZE) => text.length * size * 0.68;

export const point = (x: number, y: number) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

export function boxPath({ x, y, width, height }: Box, radius = 0): string {
  const r = Math.round(Math.min(radius, width / 2, height / 2) * 10) / 10;
  const corner = (toX: number, toY: number) => (r > 0 ? `A${r} ${r} 0 0 1 ${point(toX, toY)}` : '');
  const [right, bottom] = [x + width, y + height];
  return (
    `M${point(x + r, y)}L${point(right - r, y)}${corner(right, y + r)}` +
    `L${point(right, bottom - r)}${corner(right - r, bottom)}` +
    `L${point(x + r, bottom)}${corner(x, bottom - r)}L${point(x, y + r)}${corner(x + r, y)}Z`
  );
}

export const dotPath = (x: number, y: number, radius: number) =>
  boxPath({ x: x - radius, y: y - radius, width: radius * 2, height: radius * 2 }, radius);

export const diamondPath = (x: number, y: number, r: number) =>
  `M${point(x, y - r)}L${point(x + r, y)}L${point(x, y + r)}L${point(x - r, y)}Z`;

export const texturesIn = ({ shapes }: Drawing) => [
  ...new Set(shapes.flatMap((shape) => shape.texture ?? [])),
];

export interface Placed {
  drawing: Drawing;
  x: number;
  y: number;
}

/** Several drawings as one. */
export function combine(parts: readonly Placed[], width: number): Drawing {
  return {
    width,
    height: Math.max(0, ...parts.map(({ drawing, y }) => y + drawing.height)),
    shapes: parts.flatMap(({ drawing, x, y }) =>
      drawing.shapes.map((shape) => ({
        ...shape,
        offset: { x: x + (shape.offset?.x ?? 0), y: y + (shape.offset?.y ?? 0) },
      })),
    ),
    labels: parts.flatMap(({ drawing, x, y }) =>
      drawing.labels.map((label) => ({ ...label, x: x + label.x, y: y + label.y })),
    ),
  };
}

export function drawSwatch(paint: Paint, size: number): Drawing {
  const path = boxPath({ x: 0, y: 0, width: size, height: size }, 3);
  return { width: size, height: size, shapes: [{ path, ...paint }], labels: [] };
}

/** One bar of a ranking. A count above zero always shows, however large the longest bar is. */
export function drawBar(share: number, fill: Ink, width: number, height: number): Drawing {
  const length = share > 0 ? Math.max(2, share * width) : 0;
  const path = boxPath({ x: 0, y: 0, width: length, height }, 4);
  return { width, height, shapes: length > 0 ? [{ path, fill }] : [], labels: [] };
}
