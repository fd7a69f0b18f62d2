import { Refusal } from '@incident/core/problems';
import { photoLimits } from '@incident/core/records/values';
import { UnreadablePhoto, type PickedPhoto } from '../device/pickedPhoto';
import { keepFile } from './media';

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
