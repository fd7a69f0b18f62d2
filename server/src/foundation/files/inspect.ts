import path from 'node:path';
import { Refusal } from '@incident/core/problems';
import { attachmentTypes } from '@incident/core/records/attachments';
import { photoLimits } from '@incident/core/records/values';
import type { Metadata, SharpOptions } from 'sharp';
import { lanes } from '../heavyWork';
import { megabytesToRewrite, megabytesToScale } from './imageMemory';
import { frameOf, isColourProfile, joinSegments, segmentsOf, strippedJpeg } from './jpeg';
import { canReadEighth, readEighth } from './jpegEighth';

export interface Inspected {
  bytes: Buffer;
  contentType: string;
}

/** What is to become of a file. Only its header has been read, so the work can wait for a turn that fits. */
export interface Preparation {
  /** Besides the file itself. */
  megabytes: number;
  run(): Promise<Inspected>;
}

const field = 'file';
const readablePhotos = ['jpg', 'png', 'apng', 'webp', 'gif', 'avif'];
/** Room for the largest phone cameras. A small file can claim far more. */
const maxInputPixels = photoLimits.megapixels * 1_000_000;
/** What a turn leaves beside the file and its result. */
const MOST_MEGABYTES = lanes.large.megabytes - 40;
const EIGHTH_MEGABYTES = 60;

/** The formats of Office before 2007 share one container, and differ only in their extension. */
const oldOfficeExtensions = ['doc', 'xls', 'ppt'];

/** By content: a name or a declared type is only what the sender says. */
async function typeOf(bytes: Buffer) {
  const { fileTypeFromBuffer } = await import('file-type');
  return fileTypeFromBuffer(bytes).catch(() => undefined);
}

async function openImage(bytes: Buffer | Uint8ClampedArray, options?: SharpOptions) {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp(bytes, { limitInputPixels: false, failOn: 'error', autoOrient: true, ...options });
}

const tooManyPixels = (max: number) => new Refusal('too_many_pixels', { field, params: { max } });

/** The limit is applied here, before any decoding, so that the refusal can name it. */
async function readHeader(bytes: Buffer): Promise<Metadata> {
  const header = await (await openImage(bytes)).metadata();
  if (header.width * header.height > maxInputPixels) throw tooManyPixels(photoLimits.megapixels);
  return header;
}

/** The refusal names the size at which a picture of this kind would fit. */
function requireFit(megabytes: number, { width, height }: Metadata): number {
  if (megabytes <= MOST_MEGABYTES) return megabytes;
  throw tooManyPixels(Math.max(1, Math.floor((width * height * MOST_MEGABYTES) / megabytes / 1_000_000)));
}

const hasMetadata = ({ exif, xmp, iptc, comments }: Metadata) => Boolean(exif ?? xmp ?? iptc ?? comments);

/** Whatever a decoder cannot read, now or when the work runs, is refused with `code`. */
async function refusing(code: 'not_an_image' | 'attachment_type', plan: () => Promise<Preparation>) {
  const refuse = (error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal(code, { field });
  };
  const { megabytes, run } = await plan().catch(refuse);
  return { megabytes, run: () => run().catch(refuse) };
}

/** Decodes all of it, and keeps next to nothing. */
const readThrough = async (bytes: Buffer, options?: SharpOptions) =>
  (await openImage(bytes, { autoOrient: false, ...options }))
    .resize(16, 16, { fit: 'fill' })
    .raw()
    .toBuffer();

/** A decoder forgives the loss of these last bytes. */
const endings: Record<string, string> = { jpeg: 'ffd9', png: '49454e44ae426082' };

/** For an image that this server wrote, and so one in which even a warning means damage. */
export async function isWholeImage(bytes: Buffer): Promise<boolean> {
  try {
    const { format } = await readHeader(bytes);
    await readThrough(bytes, { failOn: 'warning' });
    return bytes
      .subarray(-8)
      .toString('hex')
      .endsWith(endings[format] ?? '');
  } catch {
    return false;
  }
}

const [START_OF_SCAN, END_OF_IMAGE] = [Buffer.from('ffda', 'hex'), Buffer.from('ffd9', 'hex')];

const lacksEndMarker = (bytes: Buffer, { format }: Metadata) =>
  format === 'jpeg' && bytes.lastIndexOf(END_OF_IMAGE) <= bytes.lastIndexOf(START_OF_SCAN);

/** Some cameras and apps leave a JPEG's end marker off. One that lacks more than that stays as it is, to be refused. */
async function withEndMarker(bytes: Buffer, header: Metadata): Promise<Buffer> {
  if (!lacksEndMarker(bytes, header)) return bytes;
  const mended = Buffer.concat([bytes, END_OF_IMAGE]);
  const canCheck = megabytesToScale(bytes, header) <= MOST_MEGABYTES;
  return !canCheck || (await isWholeImage(mended)) ? mended : bytes;
}

async function scaled(bytes: Buffer, pixels: number = photoLimits.pixels): Promise<Inspected> {
  const jpeg = await (
    await openImage(bytes)
  )
    .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
  return { bytes: jpeg, contentType: 'image/jpeg' };
}

/** A stored photo at a size that is still sharp across half a page. */
export const forPrint = async (bytes: Buffer) => (await scaled(bytes, 900)).bytes;

/** A plain JPEG with the colours and the way up of the large one. */
async function eighthOf(bytes: Buffer, { orientation }: Metadata): Promise<Buffer> {
  const { pixels, raw } = await readEighth(bytes);
  const small = await (await openImage(pixels, { raw })).jpeg({ quality: 95 }).toBuffer();
  return joinSegments([...[...segmentsOf(bytes)].filter(isColourProfile), ...segmentsOf(small)], orientation);
}

/** A JPEG or PNG that is upright, at most 1600 px and free of metadata. One that already is, stays byte for byte. */
export const preparePhoto = (given: Buffer): Promise<Preparation> =>
  refusing('not_an_image', async () => {
    const type = await typeOf(given);
    if (type?.ext === 'heic') throw new Refusal('heic_unsupported', { field });
    if (!type || !readablePhotos.includes(type.ext)) throw new Refusal('not_an_image', { field });

    const header = await readHeader(given);
    const megabytes = megabytesToScale(given, header);
    const isEighth = megabytes > MOST_MEGABYTES && type.ext === 'jpg' && canReadEighth(frameOf(given));
    const fits = Math.max(header.width, header.height) <= photoLimits.pixels;
    return {
      megabytes: isEighth ? EIGHTH_MEGABYTES : requireFit(megabytes, header),
      async run() {
        const bytes = await withEndMarker(given, header);
        if (isEighth) return scaled(await eighthOf(bytes, header));
        if (!fits || !['jpg', 'png'].includes(type.ext) || hasMetadata(header)) return scaled(bytes);
        // Decoding finds a file that was cut short; at this size it costs little.
        await readThrough(bytes);
        return { bytes, contentType: type.mime };
      },
    };
  });

/** At full size, since a diagram needs its detail. A photo of one still tells where it was taken. */
async function withoutMetadata(given: Buffer, contentType: string): Promise<Preparation> {
  const header = await readHeader(given);
  const { format, orientation = 1 } = header;
  const toRewrite = megabytesToRewrite(given, header);
  // A JPEG is decoded only to turn it. One that is too large for that goes on saying which way is up.
  const isRewritten =
    hasMetadata(header) && (format !== 'jpeg' || (orientation > 1 && toRewrite <= MOST_MEGABYTES));
  const toCheck = lacksEndMarker(given, header) ? megabytesToScale(given, header) : 0;
  return {
    megabytes: isRewritten ? requireFit(toRewrite, header) : Math.min(toCheck, MOST_MEGABYTES),
    async run() {
      const bytes = await withEndMarker(given, header);
      if (!hasMetadata(header)) return { bytes, contentType };
      if (!isRewritten) return { bytes: strippedJpeg(bytes, orientation), contentType };
      // To optimise its codes, libjpeg would hold the whole picture once more.
      const options = format === 'png' ? {} : { quality: 92, optimiseCoding: false };
      return { bytes: await (await openImage(bytes)).toFormat(format, options).toBuffer(), contentType };
    },
  };
}

/** Documents stay as they are. */
export const prepareAttachment = (bytes: Buffer, name: string): Promise<Preparation> =>
  refusing('attachment_type', async () => {
    const found = (await typeOf(bytes))?.ext;
    const named = path.extname(name).slice(1).toLowerCase();
    const extension = found === 'cfb' ? oldOfficeExtensions.find((old) => old === named) : found;
    const contentType = Object.entries(attachmentTypes).find(([known]) => known === extension)?.[1];
    if (!contentType) throw new Refusal('attachment_type', { field });
    if (contentType.startsWith('image/')) return withoutMetadata(bytes, contentType);
    return { megabytes: 0, run: async () => ({ bytes, contentType }) };
  });
