import sharp from 'sharp';
import type { Column, DocumentModel } from './model';

/** The look that both formats share. Lengths are in points. */
export const fontSizes = { title: 19, 1: 13, 2: 11, body: 9.5, footer: 8 };
export const A4 = { width: 595, height: 842 };
export const MARGIN = 50;
export const CELL_PADDING = 4;
export const PHOTO_GAP = 10;
const PHOTO_HEIGHT = 220;

export const fieldColumns: Column[] = [
  { label: '', weight: 2 },
  { label: '', weight: 3 },
];

export interface Size {
  width: number;
  height: number;
}

export const contentWidth = (model: DocumentModel) => (model.landscape ? A4.height : A4.width) - 2 * MARGIN;

export function columnWidths(columns: Column[], width: number): number[] {
  const total = columns.reduce((sum, { weight = 1 }) => sum + weight, 0);
  return columns.map(({ weight = 1 }) => (width * weight) / total);
}

/** Scales down, never up. */
export function fit(size: Size, maxWidth: number, maxHeight = Infinity): Size {
  const scale = Math.min(1, maxWidth / size.width, maxHeight / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

export interface PlacedPhoto extends Size {
  jpeg: Buffer;
  description: string;
}

/** Rows of two. Both formats embed a JPEG as it is, so the usual photo is never decoded. */
export async function photoRows(
  images: { bytes: Uint8Array; description: string }[],
  width: number,
): Promise<PlacedPhoto[][]> {
  const rows: PlacedPhoto[][] = [];
  for (const [index, { bytes, description }] of images.entries()) {
    const image = sharp(bytes);
    const metadata = await image.metadata();
    const jpeg =
      metadata.format === 'jpeg' && !metadata.orientation
        ? Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength)
        : await image.autoOrient().flatten({ background: 'white' }).jpeg().toBuffer();
    const size = fit(metadata.autoOrient, width / 2 - PHOTO_GAP, PHOTO_HEIGHT);
    (rows[index >> 1] ??= []).push({ jpeg, description, ...size });
  }
  return rows;
}

/** Lines without the control characters that XML forbids and fonts cannot draw. */
export function printableLines(text: string): string[] {
  return text
    .normalize('NFC')
    .split(/\r\n|[\r\n\v\f\u2028\u2029]/)
    .map((line) => line.replaceAll('\t', ' ').replace(/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, ''));
}
