import type { Box, Size } from '@incident/core/photos/marks';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import {
  fitWithin,
  JPEG_QUALITY,
  UnreadablePhoto,
  type PhotoSource,
  type PickedPhoto,
  type ShrunkPhoto,
} from './pickedPhoto';

/** The system's own photo picker needs no permission, so only the camera can be denied. */
export async function choosePhotos(source: PhotoSource, room: number): Promise<PickedPhoto[] | 'denied'> {
  if (source === 'library') {
    return photosOf(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: room > 1,
        selectionLimit: room,
      }),
    );
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  return photosOf(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
}

/** What the picker returned after Android had killed the app behind it. The system hands it over once. */
export async function takePendingPhotos(): Promise<PickedPhoto[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? photosOf(result) : [];
}

function photosOf({ assets }: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri }) => ({ shrink: (maxPixels) => shrink(uri, maxPixels) }));
}

/** Decoding turns the photo upright, and encoding the bare pixels leaves its metadata behind. */
export async function shrink(original: string, maxPixels: number): Promise<ShrunkPhoto> {
  const context = ImageManipulator.manipulate(original);
  const held: { release: () => void }[] = [context];
  try {
    // The picker's own width and height are not used: they may be zero, or those before rotation.
    const upright = await context.renderAsync().catch(() => {
      throw new UnreadablePhoto('notAnImage');
    });
    held.push(upright);
    const scaled = await context.resize(fitWithin(upright, maxPixels)).renderAsync();
    held.push(scaled);
    const { uri } = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri, bytes: new File(uri).size, release: () => [uri, original].forEach(removeFromCache) };
  } finally {
    // A 48-megapixel bitmap is too large to wait for the garbage collector.
    for (const native of held) native.release();
  }
}

/** One part of a photo at a very small size, as a data URI. */
export async function shrinkPart(photo: string, { x, y, width, height }: Box, size: Size): Promise<string> {
  const context = ImageManipulator.manipulate(photo);
  try {
    const small = await context.crop({ originX: x, originY: y, width, height }).resize(size).renderAsync();
    const { uri, base64 } = await small
      .saveAsync({ format: SaveFormat.PNG, base64: true })
      .finally(() => small.release());
    removeFromCache(uri);
    return `data:image/png;base64,${base64}`;
  } finally {
    context.release();
  }
}

function removeFromCache(uri: string) {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}
