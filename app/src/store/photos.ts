import { Refusal } from '@incident/core/problems';
import { photoLimits } from '@incident/core/records/values';
import { UnreadablePhoto, type PickedPhoto } from '../device/pickedPhoto';
import { dropFile, keepFile } from './media';

export type PhotoFault = UnreadablePhoto['reason'] | 'tooLarge' | 'tooMany' | 'storageFull' | 'failed';

let latest: Promise<unknown> = Promise.resolve();

/** Resolves when no photo is being prepared, so that a quick save leaves none behind. */
export const photosSettled = () => latest;

/**
 * Shrinks and stores photos one at a time, since each takes tens of megabytes while decoded. A bad one does
 * not stop the others, or take up room. Resolves to what went wrong, each fault once.
 */
export function keepPhotos(
  picked: readonly PickedPhoto[],
  room: number,
  onKept: (path: string) => unknown,
): Promise<PhotoFault[]> {
  const result = latest.then(async () => {
    const faults = new Set<PhotoFault>();
    let left = room;
    for (const photo of picked) {
      const fault = left > 0 ? await keepPhoto(photo, onKept).catch(faultOf) : 'tooMany';
      if (fault) faults.add(fault);
      else left--;
    }
    return [...faults];
  });
  latest = result;
  return result;
}

/** Stores a marked-up photo, and only then erases its original. Resolves to whether both were done. */
export async function keepInPlaceOf(
  original: string,
  marked: PickedPhoto,
  replace: (original: string, marked: string) => unknown,
): Promise<boolean> {
  const faults = await keepPhotos([marked], 1, async (path) => {
    await replace(original, path);
    await dropFile(original);
  });
  return faults.length === 0;
}

/** The list with one photo in another's place. */
export const withReplaced = (paths: readonly string[], original: string, marked: string) =>
  paths.map((path) => (path === original ? marked : path));

async function keepPhoto(
  photo: PickedPhoto,
  onKept: (path: string) => unknown,
): Promise<PhotoFault | undefined> {
  const shrunk = await photo.shrink(photoLimits.pixels);
  try {
    if (shrunk.bytes > photoLimits.bytes) return 'tooLarge';
    await onKept(await keepFile(shrunk.uri));
    return undefined;
  } finally {
    shrunk.release();
  }
}

function faultOf(error: unknown): PhotoFault {
  if (error instanceof UnreadablePhoto) return error.reason;
  return error instanceof Refusal && error.problem.code === 'storage_full' ? 'storageFull' : 'failed';
}
