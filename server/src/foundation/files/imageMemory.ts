// What sharp will need for an image, in megabytes, judged from its header. The figures are measured, and rounded up.

import type { Metadata } from 'sharp';
import { frameOf } from './jpeg';

const MEGABYTE = 1024 * 1024;
/** The working space of any image, with a result of 1600 px. */
const WORKING_MEGABYTES = 15;
/** Per pixel, for the formats whose decoder holds the whole frame. */
const frameBytes: Record<string, number> = { webp: 5, gif: 7, heif: 19 };
const WEBP_ENCODER_BYTES = 20;
/** A PNG streams through this many rows. Without shrinking as it is read, so does a JPEG through a third. */
const ROWS_HELD = 3000;

const sampleBytes = ({ depth }: Metadata) => (depth === 'uchar' ? 1 : 2);
const rowBytes = (header: Metadata) => header.width * header.channels * sampleBytes(header);

/** Two bytes a coefficient, and colour may have fewer of those than light. */
function coefficientBytes(bytes: Buffer): number {
  const { width, height, components } = frameOf(bytes);
  const most = (side: 'across' | 'down') => Math.max(...components.map((one) => one[side]));
  const blocks = components.reduce((sum, { across, down }) => sum + across * down, 0);
  return (2 * width * height * blocks) / (most('across') * most('down'));
}

function bytesToRead(bytes: Buffer, header: Metadata): number {
  const { format, width, height, isProgressive } = header;
  if (format === 'jpeg') return isProgressive ? coefficientBytes(bytes) : 0;
  if (format === 'png') return rowBytes(header) * (ROWS_HELD + (isProgressive ? height : 0));
  return width * height * frameBytes[format]! * sampleBytes(header);
}

export const megabytesToScale = (bytes: Buffer, header: Metadata) =>
  WORKING_MEGABYTES + bytesToRead(bytes, header) / MEGABYTE;

export function megabytesToRewrite(bytes: Buffer, header: Metadata): number {
  const { format, width, height, orientation = 1 } = header;
  const rows = (orientation > 1 ? height : 0) + (format === 'jpeg' ? ROWS_HELD / 3 : 0);
  const encoder = format === 'webp' ? width * height * WEBP_ENCODER_BYTES : 0;
  return megabytesToScale(bytes, header) + (rows * rowBytes(header) + encoder) / MEGABYTE;
}
