import { photoLimits } from '@incident/core/records/values';
import { Directory, File, Paths } from 'expo-file-system';
import type { MediaFolder, Shelf } from './mediaFolder';

// React Native on iOS appends ".png" to a file URL that has no extension.
const EXTENSION = '.media';

// Worked out on each use, and never stored: iOS moves the documents folder when the app is updated.
const directoryOf = (scope: string, shelf: Shelf) =>
  new Directory(shelf === 'own' ? Paths.document : Paths.cache, 'media', scope);

export const mediaFile = (scope: string, shelf: Shelf, id: string) =>
  new File(directoryOf(scope, shelf), id + EXTENSION);

/** Android names the cause. iOS words it in the user's language, so there the free space must tell. */
export const isOutOfSpace = (error: unknown) =>
  /ENOSPC|disk is full/.test(String(error)) || Paths.availableDiskSpace < photoLimits.bytes;

export function openFolder(scope: string, shelf: Shelf): MediaFolder {
  const fileOf = (id: string) => mediaFile(scope, shelf, id);

  /** A file gets its real name only when it is whole. */
  async function add(id: string, fill: (file: File) => void | Promise<void>) {
    const directory = directoryOf(scope, shelf);
    directory.create({ intermediates: true, idempotent: true });
    const partial = fileOf(`${id}-partial`);
    await fill(partial);
    await partial.move(fileOf(id), { overwrite: true });
  }

  return {
    has: async (id) => fileOf(id).exists,
    copyFrom: (id, uri) => add(id, (file) => new File(uri).copy(file, { overwrite: true })),
    write: (id, content) => add(id, (file) => file.write(new Uint8Array(content))),

    async uri(id) {
      const file = fileOf(id);
      return file.exists ? file.uri : undefined;
    },

    async list() {
      const directory = directoryOf(scope, shelf);
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          id: file.name.slice(0, -EXTENSION.length),
          bytes: file.size,
          storedAt: file.lastModified ?? Date.now(),
        }));
    },

    async remove(id) {
      const file = fileOf(id);
      if (file.exists) file.delete();
    },
  };
}
