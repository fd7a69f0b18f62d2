// libjpeg holds all of a progressive JPEG while it reads, at any scale: 600 MB or more at 200 megapixels. But the
// first scans give the mean of each block of 8 by 8 pixels, and those are the picture at an eighth of its width.
// This reads only those (ITU-T T.81, G.1.2.1).

import { giveWay } from '../giveWay';
import { frameOf, isRestart, markers, segmentsOf, type Frame, type Segment } from './jpeg';

const BLOCK = 8;
const LONGEST_CODE = 16;
const ROWS_PER_SLICE = 32;

/** By code, with a 1 before it to tell its length: the number of bits that follow. */
type HuffmanTable = Map<number, number>;
type Plane = Frame['components'][number] & { means: Int16Array; stride: number };

class Bits {
  private at = 0;
  private byte = 0;
  private left = 0;

  constructor(private readonly data: Buffer) {}

  next(): number {
    if (this.left === 0) {
      this.byte = this.data.readUInt8(this.at);
      this.at += this.byte === 0xff ? 2 : 1;
      this.left = 8;
    }
    return (this.byte >> --this.left) & 1;
  }

  restart() {
    while (!(this.data.readUInt8(this.at) === 0xff && isRestart(this.data[this.at + 1]))) this.at++;
    this.at += 2;
    this.left = 0;
  }

  difference(table: HuffmanTable): number {
    let size: number | undefined;
    for (let code = 1; size === undefined; size = table.get(code)) {
      if (code >> LONGEST_CODE) throw new Error('The JPEG holds an unknown code');
      code = (code << 1) | this.next();
    }
    let value = 0;
    for (let count = 0; count < size; count++) value = (value << 1) | this.next();
    return size > 0 && value < 1 << (size - 1) ? value - (1 << size) + 1 : value;
  }
}

class Reader {
  readonly planes: Plane[];
  /** The pixels that one unit covers, in blocks. */
  readonly unit: { across: number; down: number };
  /** What a mean is multiplied by, per quantisation table. */
  readonly steps: number[] = [];
  private readonly tables: HuffmanTable[] = [];
  private restartInterval = 0;

  constructor(private readonly frame: Frame) {
    const most = (side: 'across' | 'down') => Math.max(...frame.components.map((one) => one[side]));
    this.unit = { across: most('across'), down: most('down') };
    const { columns, rows } = this.gridOf({ across: 1, down: 1 });
    this.planes = frame.components.map((one) => {
      const stride = columns * one.across;
      return { ...one, stride, means: new Int16Array(stride * rows * one.down) };
    });
  }

  private gridOf({ across, down }: Reader['unit']) {
    return {
      columns: Math.ceil((this.frame.width * across) / (this.unit.across * BLOCK)),
      rows: Math.ceil((this.frame.height * down) / (this.unit.down * BLOCK)),
    };
  }

  async take(segment: Segment) {
    const { marker, body } = segment;
    if (marker === markers.restartInterval) this.restartInterval = body.readUInt16BE();
    else if (marker === markers.quantisationTables) this.takeSteps(body);
    else if (marker === markers.huffmanTables) this.takeTables(body);
    else if (marker === markers.scan && body.at(-3) === 0) await this.takeMeans(segment);
  }

  private takeSteps(body: Buffer) {
    for (let at = 0; at < body.length;) {
      const bytesEach = 1 + (body[at]! >> 4);
      this.steps[body[at]! & 15] = body.readUIntBE(at + 1, bytesEach);
      at += 1 + 64 * bytesEach;
    }
  }

  private takeTables(body: Buffer) {
    for (let at = 0; at < body.length;) {
      const table: HuffmanTable = (this.tables[body[at]!] = new Map());
      const counts = body.subarray(at + 1, (at += 1 + LONGEST_CODE));
      let code = 1;
      for (const count of counts) {
        code <<= 1;
        for (let index = 0; index < count; index++) table.set(code++, body.readUInt8(at++));
      }
    }
  }

  private async takeMeans({ body, data }: Segment) {
    const [isRefining, shift] = [body.at(-1)! >> 4 > 0, body.at(-1)! & 15];
    const isAlone = body[0] === 1;
    const parts = Array.from({ length: body[0]! }, (_, index) => {
      const plane = this.planes.find(({ id }) => id === body[1 + 2 * index])!;
      const { across, down } = isAlone ? { across: 1, down: 1 } : plane;
      return { plane, across, down, table: this.tables[body[2 + 2 * index]! >> 4]!, last: 0 };
    });
    const { columns, rows } = this.gridOf(isAlone ? parts[0]!.plane : { across: 1, down: 1 });
    const bits = new Bits(data);
    for (let row = 0, done = 0; row < rows; row++) {
      for (let column = 0; column < columns; column++, done++) {
        const restarts = done > 0 && this.restartInterval > 0 && done % this.restartInterval === 0;
        if (restarts) bits.restart();
        for (const part of parts) {
          const { plane, across, down, table } = part;
          if (restarts) part.last = 0;
          for (let y = row * down; y < (row + 1) * down; y++)
            for (let x = column * across; x < (column + 1) * across; x++)
              plane.means[y * plane.stride + x]! |=
                (isRefining ? bits.next() : (part.last += bits.difference(table))) << shift;
        }
      }
      if (row % ROWS_PER_SLICE === 0) await giveWay();
    }
  }
}

export const canReadEighth = ({ marker, components }: ReturnType<typeof frameOf>) =>
  marker === markers.progressiveFrame && [1, 3].includes(components.length);

/** A progressive JPEG in grey or YCbCr at an eighth of its width and height, as RGB. Throws on a damaged file. */
export async function readEighth(bytes: Buffer) {
  const frame = frameOf(bytes);
  const reader = new Reader(frame);
  for (const segment of segmentsOf(bytes)) await reader.take(segment);

  const { planes, unit, steps } = reader;
  const valueAt = (plane: Plane | undefined, x: number, y: number) => {
    if (!plane) return 0;
    const [column, row] = [((x * plane.across) / unit.across) | 0, ((y * plane.down) / unit.down) | 0];
    return (plane.means[row * plane.stride + column]! * steps[plane.table]!) / BLOCK;
  };
  const [width, height] = [Math.ceil(frame.width / BLOCK), Math.ceil(frame.height / BLOCK)];
  const pixels = new Uint8ClampedArray(width * height * 3);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const light = valueAt(planes[0], x, y) + 128;
      const blue = valueAt(planes[1], x, y);
      const red = valueAt(planes[2], x, y);
      pixels[at++] = light + 1.402 * red;
      pixels[at++] = light - 0.344136 * blue - 0.714136 * red;
      pixels[at++] = light + 1.772 * blue;
    }
    if (y % ROWS_PER_SLICE === 0) await giveWay();
  }
  return { pixels, raw: { width, height, channels: 3 as const } };
}
