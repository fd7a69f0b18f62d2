import { photoLimits } from '@incident/core/records/values';
import {
  fitWithin,
  JPEG_QUALITY,
  UnreadablePhoto,
  type PhotoSource,
  type PickedPhoto,
  type ShrunkPhoto,
} from './pickedPhoto';

/** Not expo-image-picker: there, one file that is no image rejects the whole selection. */
export function choosePhotos(source: PhotoSource, _room: number): Promise<PickedPhoto[] | 'denied'> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.hidden = true;
  if (source === 'camera') input.setAttribute('capture', 'environment');
  else input.multiple = true;
  // Safari sends no events from an input that is not in the document.
  document.body.append(input);

  return new Promise((resolve) => {
    const finish = () => {
      resolve(Array.from(input.files ?? [], (file) => ({ shrink: (maxPixels) => shrink(file, maxPixels) })));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

export const takePendingPhotos = async (): Promise<PickedPhoto[]> => [];

/** Some cameras and apps leave it off. */
const JPEG_END = new Uint8Array([0xff, 0xd9]);

/** Decoding turns the photo upright, and a canvas holds no metadata. */
async function shrink(file: File, maxPixels: number): Promise<ShrunkPhoto> {
  const bitmap = await createImageBitmap(file)
    .catch(() => createImageBitmap(new Blob([file, JPEG_END])))
    .catch(async () => {
      throw new UnreadablePhoto(await whyUnreadable(file));
    });
  const canvas = Object.assign(document.createElement('canvas'), fitWithin(bitmap, maxPixels));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return encode(canvas);
}

export async function encode(canvas: HTMLCanvasElement): Promise<ShrunkPhoto> {
  const jpeg = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
  );
  if (!jpeg) throw new Error('The browser could not encode the photo');
  const uri = URL.createObjectURL(jpeg);
  return { uri, bytes: jpeg.size, release: () => URL.revokeObjectURL(uri) };
}

async function whyUnreadable(file: File): Promise<UnreadablePhoto['reason']> {
  if (await isHeic(file)) return 'heic';
  // Loading reads only the size.
  const image = Object.assign(new Image(), { src: URL.createObjectURL(file) });
  await new Promise((resolve) => {
    image.addEventListener('load', resolve);
    image.addEventListener('error', resolve);
  });
  URL.revokeObjectURL(image.src);
  const megapixels = (image.naturalWidth * image.naturalHeight) / 1_000_000;
  return megapixels > photoLimits.megapixels ? 'tooManyPixels' : 'notAnImage';
}

/** By content: Windows gives such a file no type, and chat apps rename it. */
async function isHeic(file: File): Promise<boolean> {
  return /^ftyp(hei[cxms]|hev[cx]|mif1|msf1)$/.test(await file.slice(4, 12).text());
}
