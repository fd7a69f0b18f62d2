import {
  DASHES,
  TEXTURE_STROKE,
  TEXTURE_TILE,
  TEXTURES,
  texturesIn,
  type Drawing,
  type Label,
  type Shape,
} from '@incident/core/charts/drawing';
import { inks } from '@incident/core/charts/palette';
import escapeHtml from 'escape-html';

function element(
  name: string,
  attributes: Record<string, string | number | false | undefined>,
  content = '',
): string {
  const given = Object.entries(attributes).filter(([, value]) => value !== undefined && value !== false);
  return `<${name} ${given.map(([key, value]) => `${key}="${value}"`).join(' ')}>${content}</${name}>`;
}

function shapeMarkup({ path: d, fill, texture, stroke, strokeWidth, dashed, offset }: Shape): string {
  const plain = element('path', {
    d,
    fill: fill ? inks[fill] : 'none',
    stroke: stroke && inks[stroke],
    'stroke-width': strokeWidth,
    'stroke-dasharray': dashed && DASHES,
  });
  const painted = texture ? plain + element('path', { d, fill: `url(#${texture})` }) : plain;
  return offset ? element('g', { transform: `translate(${offset.x} ${offset.y})` }, painted) : painted;
}

function labelMarkup({ text, x, y, size, anchor, ink, strong }: Label): string {
  const attributes = {
    x,
    y,
    fill: inks[ink],
    'font-size': size,
    'text-anchor': anchor,
    'font-weight': strong && 'bold',
  };
  return element('text', attributes, escapeHtml(text));
}

export function svgOf(drawing: Drawing): string {
  const { width, height, shapes, labels } = drawing;
  const patterns = texturesIn(drawing).map((id) =>
    element(
      'pattern',
      { id, patternUnits: 'userSpaceOnUse', width: TEXTURE_TILE, height: TEXTURE_TILE },
      element('path', {
        d: TEXTURES[id],
        fill: 'none',
        stroke: inks.paper,
        'stroke-width': TEXTURE_STROKE.width,
        'stroke-opacity': TEXTURE_STROKE.opacity,
      }),
    ),
  );
  const frame = {
    'font-family': 'Inter, Arial, sans-serif',
    xmlns: 'http://www.w3.org/2000/svg',
    width,
    height,
    viewBox: `0 0 ${width} ${height}`,
  };
  const content = [
    element('defs', {}, patterns.join('')),
    ...shapes.map(shapeMarkup),
    ...labels.map(labelMarkup),
  ];
  return element('svg', frame, content.join(''));
}
