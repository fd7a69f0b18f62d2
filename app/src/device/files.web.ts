import { browserDatabase, startingWith } from './browserDatabase';
import type { MediaFolder, Shelf } from './mediaFolder';

const keyOf = (scope: string, shelf: Shelf, id: string) => `${scope}/${shelf}/${id}`;
const objectUrls = new Map<string, string>();

export async function readBlob(scope: string, shelf: Shelf, id: string): Promise<Blob | undefined> {
  const file = await (await browserDatabase()).get('files', keyOf(scope, shelf, id));
  return file && new Blob([file.content], { type: file.type });
}

export const isOutOfSpace = (error: unknown) =>
  error instanceof DOMException && error.name === 'QuotaExceededError';

export function openFolder(scope: string, shelf: Shelf): MediaFolder {
  const key = (id: string) => keyOf(scope, shelf, id);
  const change = async () =>
    (await browserDatabase()).transaction(['files', 'fileInfo'], 'readwrite', { durability: 'strict' });

  async function write(id: string, content: ArrayBuffer, type: string) {
    const transaction = await change();
    await Promise.all([
      transaction.objectStore('files').put({ content, type }, key(id)),
      transaction
        .objectStore('fileInfo')
        .put({ id, bytes: content.byteLength, storedAt: Date.now() }, key(id)),
      transaction.done,
    ]);
  }

  return {
    write,
    has: async (id) => (await (await browserDatabase()).count('fileInfo', key(id))) > 0,
    list: async () => (await browserDatabase()).getAll('fileInfo', startingWith(key(''))),

    async copyFrom(id, uri) {
      const blob = await (await fetch(uri)).blob();
      // An object URL shares the app's origin, so nothing that could run script keeps its type.
      const isInert = /^(image\/(jpeg|png|webp|gif)|application\/pdf)$/.test(blob.type);
      await write(id, await blob.arrayBuffer(), isInert ? blob.type : 'application/octet-stream');
    },

    async uri(id) {
      if (!objectUrls.has(key(id))) {
        const blob = await readBlob(scope, shelf, id);
        if (blob && !objectUrls.has(key(id))) objectUrls.set(key(id), URL.createObjectURL(blob));
      }
      return objectUrls.get(key(id));
    },

    async remove(id) {
      const transaction = await change();
      await Promise.all([
        transaction.objectStore('files').delete(key(id)),
        transaction.objectStore('fileInfo').delete(key(id)),
        transaction.done,
      ]);
      const url = objectUrls.get(key(id));
      if (url) URL.revokeObjectURL(url);
      objectUrls.delete(key(id));
    },
  };
}
