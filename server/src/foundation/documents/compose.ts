import { chunks } from '../db/chunks';
import { colours, tones } from './colours';
import {
  A4,
  MARGIN,
  columnWidths,
  contentWidth,
  fit,
  roughHeight,
  sum,
  type Box,
  type Grid,
  type Piece,
  type Text,
} from './layout';
import type { Block, Cell, DocumentModel, Letterhead, Tile } from './model';
import { logoPicture, photoPicture } from './pictures';

type BlockOf<T extends Block['type']> = Extract<Block, { type: T }>;

const GAP = 8;
const GUTTER = 18;
const CELL: Box['padding'] = [5, 3.5, 5, 3.5];
const PANEL: Box['padding'] = [9, 7, 8, 7];

const text = (words: string | undefined, style: Text['style'], look: Partial<Text> = {}): Text[] =>
  words ? [{ type: 'text', text: words, style, ...look }] : [];

const grid = (widths: number[], rows: Box[][], look: Partial<Grid> = {}): Piece[] =>
  rows.length ? [{ type: 'grid', widths, rows, after: GAP, ...look }] : [];

function cell(content: Cell = '', look: Partial<Text> = {}): Text[] {
  if (typeof content === 'string') return text(content, 'cell', look);
  const { tone, bold } = content;
  return [
    ...text(content.text, 'cell', {
      ...look,
      ...(bold && { bold }),
      ...(tone && { color: tones[tone].ink }),
    }),
    ...text(content.note, 'small', { align: look.align }),
  ];
}

function table({ columns, rows }: BlockOf<'table'>, width: number): Piece[] {
  const header = columns.map(({ label, align }): Box => ({
    pieces: text(label, 'small', { align, bold: true, color: colours.heading }),
    padding: CELL,
    rule: colours.heading,
  }));
  const body = rows.map((row): Box[] =>
    'group' in row
      ? [{ pieces: cell(row.group, { bold: true }), padding: CELL, fill: colours.shade }]
      : columns.slice(0, row.length === 1 ? 1 : undefined).map(({ align }, index) => ({
          pieces: cell(row[index], { align }),
          padding: CELL,
          rule: colours.rule,
        })),
  );
  return grid(columnWidths(columns, width), [header, ...body], { headed: true });
}

const fields = (block: BlockOf<'fields'>, width: number) =>
  grid(
    columnWidths([{ weight: 2 }, { weight: 3 }], width),
    block.fields.map(({ label, value }) => [
      { pieces: cell(label, { color: colours.muted }), padding: [0, 3, 8, 3], rule: colours.rule },
      { pieces: cell(value), padding: [0, 3, 0, 3], rule: colours.rule },
    ]),
  );

function list({ items, numbered }: BlockOf<'list'>, width: number) {
  const indent = numbered ? 18 : 11;
  const rows = items.map((item, index): Box[] => [
    { pieces: cell(numbered ? `${index + 1}.` : '•', { bold: true, color: colours.title }) },
    { pieces: cell(item), padding: [0, 0, 0, 4] },
  ]);
  return grid([indent, width - indent], rows, { after: GAP / 2 });
}

const timeline = ({ entries }: BlockOf<'timeline'>, width: number) =>
  grid(
    [86, width - 86],
    entries.map(({ when, what, marked }) => [
      { pieces: cell(when, { align: 'right', bold: true }), padding: [0, 4, 10, 4] },
      {
        pieces: cell(what, { bold: marked }),
        padding: [10, 4, 4, 4],
        bar: marked ? colours.danger : colours.rule,
        fill: marked ? tones.danger.fill : undefined,
      },
    ]),
  );

function tiles({ tiles: all, perRow = 4, large }: BlockOf<'tiles'>, width: number) {
  const box = ({ label, value, note, tone }: Tile): Box => ({
    pieces: [
      ...text(label, 'small'),
      ...text(value, large ? 'figure' : 'strong', { color: tone && tones[tone].ink }),
      ...text(note, 'small'),
    ],
    padding: PANEL,
    fill: tones[tone ?? 'info'].fill,
  });
  const places = Array.from({ length: Math.min(perRow, all.length) }, () => ({}));
  const rows = [...chunks(all, perRow)];
  return rows.flatMap((row, at) => {
    const boxes = places.map((_, index): Box => ({
      ...(row[index] ? box(row[index]) : { pieces: [] }),
      bar: index > 0 ? colours.paper : undefined,
    }));
    return grid(columnWidths(places, width), [boxes], { after: at < rows.length - 1 ? 3 : GAP });
  });
}

/** Each side is composed for the width that the gutters leave it. */
async function sideBySide<Side extends { weight?: number }>(
  sides: Side[],
  width: number,
  compose: (side: Side, room: number) => Promise<Piece[]>,
  look: Partial<Grid>,
) {
  const rooms = columnWidths(sides, width - GUTTER * (sides.length - 1));
  const gutter = (index: number) => (index < sides.length - 1 ? GUTTER : 0);
  const boxes: Box[] = [];
  for (const [index, side] of sides.entries())
    boxes.push({ pieces: await compose(side, rooms[index]!), padding: [0, 0, gutter(index), 0] });
  return grid(
    rooms.map((room, index) => room + gutter(index)),
    [boxes],
    look,
  );
}

async function images({ images: all, perRow = 2, maxHeight }: BlockOf<'images'>, width: number) {
  const pieces: Piece[] = [];
  for (const row of chunks(all, perRow)) {
    const places = Array.from({ length: perRow }, (_, index) => ({ weight: 1, photo: row[index] }));
    const drawn = await sideBySide(
      places,
      width,
      async ({ photo }, room) =>
        photo
          ? [await photoPicture(photo, room, maxHeight), ...text(photo.caption, 'small', { before: 2 })]
          : [],
      {},
    );
    pieces.push(...drawn);
  }
  return pieces;
}

function composeBlock(block: Block, width: number): Piece[] | Promise<Piece[]> {
  switch (block.type) {
    case 'heading':
      return block.level === 2
        ? text(block.text, 'heading2', { before: 6, after: 3 })
        : text(block.text, 'heading1', { before: 10, after: 4 });
    case 'paragraph':
      return text(block.text, block.muted ? 'small' : 'body', { after: 6 });
    case 'pageBreak':
      return [block];
    case 'coverEnd':
      return [];
    case 'notice': {
      const { fill, ink } = tones[block.tone ?? 'info'];
      const pieces = [...text(block.title, 'cell', { bold: true, color: ink }), ...text(block.text, 'cell')];
      return grid([width], [[{ pieces, padding: PANEL, fill, bar: ink }]]);
    }
    case 'list':
      return list(block, width);
    case 'tiles':
      return tiles(block, width);
    case 'fields':
      return fields(block, width);
    case 'table':
      return table(block, width);
    case 'timeline':
      return timeline(block, width);
    case 'images':
      return images(block, width);
    case 'svg': {
      const { svg, description } = block;
      return [
        {
          type: 'picture',
          format: 'svg',
          data: Buffer.from(svg),
          description,
          ...fit(block, width),
          after: GAP,
        },
      ];
    }
    case 'columns':
      return sideBySide(block.columns, width, ({ blocks }, room) => inColumn(blocks, room), {
        before: GAP,
        after: 0,
      });
  }
}

async function composeAll(blocks: Block[], width: number): Promise<Piece[]> {
  const pieces: Piece[] = [];
  for (const block of blocks) pieces.push(...(await composeBlock(block, width)));
  return pieces;
}

/** Neighbouring columns start level, whether with a heading or a picture. */
async function inColumn(blocks: Block[], width: number): Promise<Piece[]> {
  const pieces = await composeAll(blocks, width);
  return pieces.map((piece, index) => (index === 0 ? { ...piece, before: 0 } : piece));
}

async function letterhead({ name, logo }: Letterhead, width: number): Promise<Piece[]> {
  const picture = logo && (await logoPicture(logo, name));
  const boxes: Box[] = [
    { pieces: text(name, 'strong'), centred: true },
    { pieces: picture ? [{ ...picture, align: 'right' }] : [], centred: true },
  ];
  return grid(columnWidths([{ weight: 2 }, {}], width), [boxes], { after: 10 });
}

/** The look of a document, decided once for both formats. */
export async function compose(model: DocumentModel): Promise<Piece[]> {
  const width = contentWidth(model);
  const band: Box = {
    pieces: [
      ...text(model.kicker, 'cell', {
        bold: true,
        color: colours.onNavy,
      }),
      ...text(model.title, 'title'),
      ...text(model.subtitle, 'body', { color: colours.onNavy }),
    ],
    padding: [16, 14, 16, 14],
    fill: colours.heading,
  };
  const end = model.blocks.findIndex(({ type }) => type === 'coverEnd') + 1;
  const cover = [
    ...(model.letterhead ? await letterhead(model.letterhead, width) : []),
    ...grid([width], [[band]], { after: model.blocks[0]?.type === 'tiles' ? 3 : GAP }),
    ...(await composeAll(model.blocks.slice(0, end), width)),
  ];
  const filled = sum(cover.map((piece) => roughHeight(piece, width))) / (A4.height - 2 * MARGIN);
  if (filled > 0.55 && filled < 1.05) cover.push({ type: 'pageBreak' });
  return [...cover, ...(await composeAll(model.blocks.slice(end), width))];
}
