import path from 'node:path';
import { Refusal } from '@incident/core/problems';
import { attachmentTypes } from '@incident/core/records/attachments';
import { photoLimits } from '@incident/core/records/values';

export interface Inspected {
  bytes: Buffer;
  contentType: string;
}

const field = 'file';
const readablePhotos = ['jpg', 'png', 'apng', 'webp', 'gif', 'avif'];
/** Room for the largest phone cameras. A small file can claim far more. */
const maxInputPixels = photoLimits.megapixels * 1_000_000;

/** The formats of Office before 2007 share one container, and differ only in their extension. */
const oldOfficeExtensions = ['doc', 'xls', 'ppt'];

/** By content: a name or a declared type is only what the sender says. */
async function typeOf(bytes: Buffer) {
  const { fileTypeFromBuffer } = await import('file-type');
  return fileTypeFromBuffer(bytes).catch(() => undefined);
}

async function openImage(bytes: Buffer) {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // The limit is applied here, from the header and before any decoding, so that the refusal can name it.
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error', autoOrient: true });
  const { format, width, height, exif, xmp, iptc, comments } = await image.metadata();
  if (width * height > maxInputPixels)
    throw new Refusal('too_many_pixels', { field, params: { max: photoLimits.megapixels } });
  return { image, format, width, height, hasMetadata: Boolean(exif ?? xmp ?? iptc ?? comments) };
}

const [START_OF_SCAN, END_OF_IMAGE] = [Buffer.from('ffda', 'hex'), Buffer.from('ffd9', 'hex')];

/** Some cameras and apps leave a JPEG's end marker off. One that lacks more than that stays as it is, to be refused. */
async function withEndMarker(bytes: Buffer, extension: string | undefined): Promise<Buffer> {
  if (extension !== 'jpg' || bytes.lastIndexOf(END_OF_IMAGE) > bytes.lastIndexOf(START_OF_SCAN)) return bytes;
  const mended = Buffer.concat([bytes, END_OF_IMAGE]);
  return (await isWholeImage(mended)) ? mended : bytes;
}

/** A JPEG or PNG that is upright, at most 1600 px and free of metadata. One that already is, stays byte for byte. */
export async function preparePhoto(given: Buffer): Promise<Inspected> {
  const type = await typeOf(given);
  if (type?.ext === 'heic') throw new Refusal('heic_unsupported', { field });
  if (!type || !readablePhotos.includes(type.ext)) throw new Refusal('not_an_image', { field });

  const bytes = await withEndMarker(given, type.ext);
  try {
    const { image, width, height, hasMetadata } = await openImage(bytes);
    const fits = Math.max(width, height) <= photoLimits.pixels;
    if (fits && ['jpg', 'png'].includes(type.ext) && !hasMetadata) {
      // Decoding finds a file that was cut short; at this size it costs little.
      await image.resize(16, 16, { fit: 'fill' }).raw().toBuffer();
      return { bytes, contentType: type.mime };
    }
    const scaled = await image
      .resize(photoLimits.pixels, photoLimits.pixels, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
    return { bytes: scaled, contentType: 'image/jpeg' };
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('not_an_image', { field });
  }
}

/** A decoder forgives the loss of these last bytes. */
const endings: Record<string, string> = { jpeg: 'ffd9', png: '49454e44ae426082' };

/** For an image that this server wrote, and so one in which even a warning means damage. */
export async function isWholeImage(bytes: Buffer): Promise<boolean> {
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(bytes, { limitInputPixels: maxInputPixels, failOn: 'warning' });
    const { format } = await image.metadata();
    await image.stats();
    return bytes
      .subarray(-8)
      .toString('hex')
      .endsWith(endings[format] ?? '');
  } catch {
    return false;
  }
}

/** At full size, since a diagram needs its detail. A photo of one still tells where it was taken. */
async function withoutMetadata(bytes: Buffer): Promise<Buffer> {
  try {
    const { image, hasMetadata, format } = await openImage(bytes);
    if (!hasMetadata) return bytes;
    return await image.toFormat(format, format === 'png' ? {} : { quality: 92 }).toBuffer();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('attachment_type', { field });
  }
}

/** Documents stay as they are. */
export async function prepareAttachment(bytes: Buffer, name: string): Promise<Inspected> {
  const found = (await typeOf(bytes))?.ext;
  const named = path.extname(name).slice(1).toLowerCase();
  const extension = found === 'cfb' ? oldOfficeExtensions.find((old) => old === named) : found;
  const contentType = Object.entries(attachmentTypes).find(([known]) => known === extension)?.[1];
  if (!contentType) throw new Refusal('attachment_type', { field });
  return {
    bytes: contentType.startsWith('image/')
      ? await withoutMetadata(await withEndMarker(bytes, found))
      : bytes,
    contentType,
  };
}
