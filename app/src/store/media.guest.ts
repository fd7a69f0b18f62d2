import { Refusal } from '@incident/core/problems';
import { useEffect, useState } from 'react';
import { isOutOfSpace, openFolder, readBlob } from '../device/files.web';
import { newId } from '../device/ids';
import type { Media } from './media';

// A guest sees only the photos that they added themself.

const SCOPE = 'guest';
const folder = openFolder(SCOPE, 'own');
const idOf = (path: string) => path.slice('media/'.length);

export async function keepFile(uri: string): Promise<string> {
  const id = newId();
  await folder.copyFrom(id, uri).catch((error: unknown) => {
    throw isOutOfSpace(error) ? new Refusal('storage_full') : error;
  });
  return `media/${id}`;
}

export const dropFile = (path: string) => folder.remove(idOf(path));

export async function readFile(path: string) {
  const content = await readBlob(SCOPE, 'own', idOf(path));
  return content && { id: idOf(path), content };
}

export function useMedia(path: string): Media {
  const [found, setFound] = useState<{ path: string; uri?: string }>();
  useEffect(() => void folder.uri(idOf(path)).then((uri) => setFound({ path, uri })), [path]);
  if (found?.path !== path) return { state: 'loading' };
  return found.uri ? { state: 'ready', uri: found.uri } : { state: 'lost' };
}
