import sharp from 'sharp';
import { fit, type Picture } from './layout';
import type { Photo } from './model';

const PHOTO_HEIGHT = 200;
const LOGO = { width: 150, height: 38 };
/** Pixels per point: sharp in print. */
const LOGO_DENSITY = 5;

/** Both formats embed a JPEG as it is, so the usual photo is never decoded. */
export async function photoPicture(
  { bytes, description }: Photo,
  width: number,
  height = PHOTO_HEIGHT,
): Promise<Picture> {
  const image = sharp(bytes);
  const metadata = await image.metadata();
  const data =
    metadata.format === 'jpeg' && !metadata.orientation
      ? Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength)
      : await image.autoOrient().flatten({ background: 'white' }).jpeg().toBuffer();
  return {
    type: 'picture',
    format: 'jpg',
    data,
    description,
    ...fit(metadata.autoOrient, width, height),
  };
}

/** Nothing for a file that cannot be read: no report should fail over its logo. */
export async function logoPicture(bytes: Uint8Array, description: string): Promise<Picture | undefined> {
  try {
    const { data, info } = await sharp(bytes)
      .autoOrient()
      .resize(LOGO.width * LOGO_DENSITY, LOGO.height * LOGO_DENSITY, { fit: 'inside' })
      .flatten({ background: 'white' })
      .png()
      .toBuffer({ resolveWithObject: true });
    return { type: 'picture', format: 'png', data, description, ...fit(info, LOGO.width, LOGO.height) };
  } catch {
    return undefined;
  }
}
