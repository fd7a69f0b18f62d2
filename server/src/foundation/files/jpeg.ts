// JPEG's structure (ITU-T T.81, annex B), for what sharp can only do with all the pixels in memory.

export const markers = {
  progressiveFrame: 0xc2,
  huffmanTables: 0xc4,
  endOfImage: 0xd9,
  scan: 0xda,
  quantisationTables: 0xdb,
  restartInterval: 0xdd,
} as const;

export interface Segment {
  marker: number;
  /** With its marker, and for a scan with its data. */
  whole: Buffer;
  body: Buffer;
  /** What follows the body of a scan. */
  data: Buffer;
}

export interface Frame {
  width: number;
  height: number;
  /** `across` by `down` blocks of each make one unit of the picture. */
  components: { id: number; across: number; down: number; table: number }[];
}

const [START, END] = [Buffer.from('ffd8', 'hex'), Buffer.from('ffd9', 'hex')];
/** Cameras write a few hundred at most. */
const MOST_SEGMENTS = 10_000;

export const isRestart = (marker: number | undefined) => marker !== undefined && (marker & 0xf8) === 0xd0;
const isFrame = (marker: number) => marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);

function nextMarker(bytes: Buffer, from: number): number {
  for (let at = from; at < bytes.length - 1; at++) {
    if (bytes[at] !== 0xff) continue;
    const code = bytes[at + 1];
    if (code !== 0 && code !== 0xff && !isRestart(code)) return at;
  }
  throw new Error('The JPEG was cut short');
}

/** Up to the end of the picture: a phone may put a video or a second picture after it. */
export function* segmentsOf(bytes: Buffer): Generator<Segment> {
  for (let at = nextMarker(bytes, 2), count = 0; bytes[at + 1] !== markers.endOfImage; count++) {
    if (count > MOST_SEGMENTS) throw new Error('The JPEG has too many segments');
    const marker = bytes[at + 1]!;
    const bodyEnd = at + 2 + Math.max(2, bytes.readUInt16BE(at + 2));
    const isScan = marker === markers.scan;
    const end = isScan ? nextMarker(bytes, bodyEnd) : bodyEnd;
    const [whole, body] = [bytes.subarray(at, end), bytes.subarray(at + 4, bodyEnd)];
    yield { marker, whole, body, data: bytes.subarray(bodyEnd, end) };
    at = nextMarker(bytes, end);
  }
}

export function frameOf(bytes: Buffer): Frame & { marker: number } {
  for (const { marker, body } of segmentsOf(bytes)) {
    if (!isFrame(marker)) continue;
    const components = Array.from({ length: body.readUInt8(5) }, (_, index) => {
      const [id, sampling, table] = body.subarray(6 + 3 * index);
      return { id: id!, across: sampling! >> 4, down: sampling! & 15, table: table! };
    });
    return { marker, height: body.readUInt16BE(1), width: body.readUInt16BE(3), components };
  }
  throw new Error('The JPEG holds no picture');
}

const isNamed = ({ marker, body }: Segment, application: number, name: string) =>
  marker === 0xe0 + application && body.toString('latin1', 0, name.length) === name;

export const isColourProfile = (segment: Segment) => isNamed(segment, 2, 'ICC_PROFILE');

/** Everything but what applications add, of which only the meaning of the colours is kept. */
const isPicture = (segment: Segment) =>
  segment.marker < 0xe0 ||
  isColourProfile(segment) ||
  isNamed(segment, 0, 'JFIF') ||
  isNamed(segment, 14, 'Adobe');

/** An Exif segment with one entry: which way is up. */
function orientationSegment(orientation: number): Buffer {
  const [header, tiff, entry] = ['ffe10022457869660000', '4d4d002a000000080001', '011200030000000100'];
  return Buffer.from(`${header}${tiff}${entry}0${orientation}000000000000`, 'hex');
}

export function joinSegments(segments: readonly Segment[], orientation = 1): Buffer {
  const parts = segments.map(({ whole }) => whole);
  if (orientation > 1) parts.splice(segments[0]?.marker === 0xe0 ? 1 : 0, 0, orientationSegment(orientation));
  return Buffer.concat([START, ...parts, END]);
}

/** The same pixels, without decoding them. Of the metadata only `orientation` is left. */
export const strippedJpeg = (bytes: Buffer, orientation?: number) =>
  joinSegments([...segmentsOf(bytes)].filter(isPicture), orientation);
