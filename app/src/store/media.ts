import { Refusal } from '@incident/core/problems';
import { problemIn, withStallTimeout } from '@incident/core/device/connection';
import { mediaIdOf, mediaPathOf } from '@incident/core/device/entry';
import { trimToBudget } from '@incident/core/device/housekeeping';
import { useEffect, useState } from 'react';
import { download, type Download } from '../api/transport';
import { isOutOfSpace } from '../device/files';
import { newId } from '../device/ids';
import { currentWorkspace, useSession } from './sessionState';
import type { Workspace } from './workspace';

/** For downloads. What was added on this device lives elsewhere, and is never evicted. */
const CACHE_BYTES = 200 * 1024 * 1024;
const FIRST_RETRY = 2000;
const LONGEST_RETRY = 15_000;

/** `onItsWay`: the record lists the file, but the server does not have it yet. `lost`: it had it once. */
export type Media =
  { state: 'ready'; uri: string } | { state: 'loading' | 'onItsWay' | 'lost' | 'offline'; uri?: undefined };

/** Copies a picked file to where it is safe. It is sent once a saved record lists the returned path. */
export async function keepFile(uri: string): Promise<string> {
  const id = newId();
  try {
    await currentWorkspace().ownFiles.copyFrom(id, uri);
  } catch (error) {
    throw new Refusal(isOutOfSpace(error) ? 'storage_full' : 'file_not_copied');
  }
  return mediaPathOf(id);
}

/** For a kept file that no saved record lists. */
export const dropFile = (path: string) => currentWorkspace().ownFiles.remove(mediaIdOf(path));

async function find(workspace: Workspace, path: string): Promise<Media> {
  const { ownFiles, downloads, credentials } = workspace;
  const id = mediaIdOf(path);
  let uri = (await ownFiles.uri(id)) ?? (await downloads.uri(id));
  if (!uri) {
    const reply = await withStallTimeout((progress) => download(credentials, `/${path}`, progress));
    const problem = reply.status === 404 ? problemIn(reply) : undefined;
    if (problem) return { state: problem.code === 'file_missing' ? 'lost' : 'onItsWay' };
    if (reply.status !== 200) return { state: 'offline' };
    // The downloads were cleared meanwhile, and must stay so.
    if (currentWorkspace() !== workspace || useSession.getState().status !== 'signedIn')
      return { state: 'offline' };
    const { content, type } = reply.body as Download;
    await downloads.write(id, content, type);
    await trimToBudget(downloads, CACHE_BYTES);
    uri = await downloads.uri(id);
  }
  return uri ? { state: 'ready', uri } : { state: 'offline' };
}

const searches = new Map<string, Promise<Media>>();

/** The file from this device, or else downloaded once. */
function loadMedia(path: string): Promise<Media> {
  let search = searches.get(path);
  if (!search) {
    search = find(currentWorkspace(), path)
      .catch((): Media => ({ state: 'offline' }))
      .finally(() => searches.delete(path));
    searches.set(path, search);
  }
  return search;
}

/** The file's local URI. Throws a `Refusal`: `not_found` while it is on its way, `file_missing` or `unreachable`. */
export async function fetchMedia(path: string): Promise<string> {
  const { state, uri } = await loadMedia(path);
  if (state === 'lost') throw new Refusal('file_missing');
  if (uri === undefined) throw new Refusal(state === 'onItsWay' ? 'not_found' : 'unreachable');
  return uri;
}

const loading: Media = { state: 'loading' };

/** Keeps trying for as long as the file is on screen and not there. */
export function useMedia(path: string): Media {
  const [found, setFound] = useState<{ path: string; media: Media }>();
  useEffect(() => {
    let isShown = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function look(delay: number) {
      const media = await loadMedia(path);
      if (!isShown) return;
      setFound({ path, media });
      if (!media.uri) timer = setTimeout(() => void look(Math.min(delay * 1.5, LONGEST_RETRY)), delay);
    }
    void look(FIRST_RETRY);
    return () => {
      isShown = false;
      clearTimeout(timer);
    };
  }, [path]);
  return found?.path === path ? found.media : loading;
}
