import { colours } from './colours';
import type { DocumentModel } from './model';

// The few shapes that every block is made of, so that PDF and Word look alike. Lengths are in points.

export const A4 = { width: 595, height: 842 };
export const MARGIN = 46;
export const BAR_WIDTH = 3;
export const RULE_WIDTH = 0.5;
export const LINE_HEIGHT = 1.38;
/** On average, as a share of the type's size. */
const LETTER_WIDTH = 0.54;

export const contentWidth = (model: DocumentModel) => (model.landscape ? A4.height : A4.width) - 2 * MARGIN;

export const textStyles = {
  title: { size: 19, bold: true, color: colours.paper },
  heading1: { size: 13, bold: true, color: colours.title },
  heading2: { size: 10.5, bold: true, color: colours.heading },
  figure: { size: 17, bold: true, color: colours.heading },
  strong: { size: 10.5, bold: true, color: colours.heading },
  body: { size: 9.5, bold: false, color: colours.body },
  cell: { size: 9, bold: false, color: colours.body },
  small: { size: 8, bold: false, color: colours.muted },
};
export type TextStyle = keyof typeof textStyles;

export interface Size {
  width: number;
  height: number;
}

interface Spaced {
  before?: number;
  after?: number;
}

export interface Text extends Spaced {
  type: 'text';
  text: string;
  style: TextStyle;
  color?: string;
  bold?: boolean;
  align?: 'right';
}

export interface Picture extends Spaced, Size {
  type: 'picture';
  format: 'jpg' | 'png' | 'svg';
  data: Buffer;
  description: string;
  align?: 'right';
}

export interface Box {
  pieces: Piece[];
  /** Left, top, right and bottom. */
  padding?: [number, number, number, number];
  fill?: string;
  /** The colour of a bar down its left side. */
  bar?: string;
  /** The colour of a line under it. */
  rule?: string;
  centred?: boolean;
}

export interface Grid extends Spaced {
  type: 'grid';
  widths: number[];
  /** A row of one box spans the grid. */
  rows: Box[][];
  /** The first row is repeated on each page. */
  headed?: boolean;
}

export type Piece = Text | Picture | Grid | { type: 'pageBreak' };

export const isHeading = (piece: Piece) => piece.type === 'text' && piece.style.startsWith('heading');

/** A heading row or a group's: it says nothing without the row under it. */
export const leadsIn = ({ headed, widths }: Grid, row: Box[], index: number) =>
  (!!headed && index === 0) || (row.length < widths.length && !row[0]?.rule);

export const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

/** An estimate from the number of letters, for deciding what stays together on a page. */
export function roughHeight(piece: Piece, width: number): number {
  if (piece.type === 'pageBreak') return 0;
  const space = (piece.before ?? 0) + (piece.after ?? 0);
  if (piece.type === 'picture') return space + piece.height;
  if (piece.type === 'grid') return space + sum(piece.rows.map((row) => rowHeight(piece, row)));
  const { size } = textStyles[piece.style];
  const lines = piece.text
    .split('\n')
    .map(({ length }) => Math.ceil((length * size * LETTER_WIDTH) / width) || 1);
  return space + sum(lines) * size * LINE_HEIGHT;
}

export function rowHeight({ widths }: Grid, row: Box[]): number {
  const heights = row.map(({ pieces, padding: [left, top, right, bottom] = [0, 0, 0, 0] }, column) => {
    const width = (row.length === 1 ? sum(widths) : widths[column]!) - left - right;
    return top + sum(pieces.map((piece) => roughHeight(piece, width))) + bottom;
  });
  return Math.max(...heights);
}

/** A table this low is not worth splitting over two pages. */
export const staysWhole = (grid: Grid) => roughHeight(grid, 0) <= 130;

/** A row up to this high moves to the next page whole. */
export const HIGHEST_WHOLE_ROW = 240;

export function columnWidths(columns: { weight?: number }[], width: number): number[] {
  const total = sum(columns.map(({ weight = 1 }) => weight));
  return columns.map(({ weight = 1 }) => (width * weight) / total);
}

/** Scales down, never up. */
export function fit(size: Size, maxWidth: number, maxHeight = Infinity): Size {
  const scale = Math.min(1, maxWidth / size.width, maxHeight / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Lines without the control characters that XML forbids and fonts cannot draw. */
export function printableLines(text: string): string[] {
  return text
    .normalize('NFC')
    .split(/\r\n|[\r\n\v\f\u2028\u2029]/)
    .map((line) => line.replaceAll('\t', ' ').replace(/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, ''));
}
