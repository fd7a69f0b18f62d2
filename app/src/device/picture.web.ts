import {
  DASHES,
  TEXTURE_STROKE,
  TEXTURE_TILE,
  TEXTURES,
  type Drawing,
  type Shape,
  type Texture,
} from '@incident/core/charts/drawing';
import { inks } from '@incident/core/charts/palette';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { fonts } from '../theme';
import { offerContent } from './download';

/** Sharp on a projector or in print. */
const SCALE = 3;
const alignments = { start: 'left', middle: 'center', end: 'right' } as const;

function surface(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: width * SCALE,
    height: height * SCALE,
  });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser cannot draw an image.');
  context.scale(SCALE, SCALE);
  return context;
}

function patternOf(texture: Texture): CanvasPattern | null {
  const tile = surface(TEXTURE_TILE, TEXTURE_TILE);
  Object.assign(tile, {
    strokeStyle: inks.paper,
    lineWidth: TEXTURE_STROKE.width,
    globalAlpha: TEXTURE_STROKE.opacity,
  });
  tile.stroke(new Path2D(TEXTURES[texture]));
  const pattern = tile.createPattern(tile.canvas, 'repeat');
  pattern?.setTransform(new DOMMatrix().scale(1 / SCALE));
  return pattern;
}

function paint(
  context: CanvasRenderingContext2D,
  { path, fill, texture, stroke, strokeWidth = 1, dashed, offset }: Shape,
) {
  const outline = new Path2D(path);
  context.save();
  context.translate(offset?.x ?? 0, offset?.y ?? 0);
  for (const fillStyle of [fill && inks[fill], texture && patternOf(texture)]) {
    if (fillStyle) Object.assign(context, { fillStyle }).fill(outline);
  }
  context.setLineDash(dashed ? DASHES.split(' ').map(Number) : []);
  if (stroke) Object.assign(context, { strokeStyle: inks[stroke], lineWidth: strokeWidth }).stroke(outline);
  context.restore();
}

/** On a canvas, since an SVG that is turned into an image loses the page's fonts. */
export async function offerPicture(
  drawing: Drawing,
  _view: RefObject<View | null>,
  name: string,
): Promise<void> {
  await document.fonts.ready;
  const context = surface(drawing.width, drawing.height);
  for (const shape of drawing.shapes) paint(context, shape);
  for (const { text, x, y, size, anchor, ink, strong } of drawing.labels) {
    const font = `${size}px "${strong ? fonts.bold : fonts.regular}", sans-serif`;
    Object.assign(context, { font, fillStyle: inks[ink], textAlign: alignments[anchor] }).fillText(
      text,
      x,
      y,
    );
  }
  const blob = await new Promise<Blob | null>((resolve) => context.canvas.toBlob(resolve, 'image/png'));
  if (!blob) throw new Error('This browser cannot draw an image.');
  await offerContent(new Uint8Array(await blob.arrayBuffer()), name, 'image/png');
}
