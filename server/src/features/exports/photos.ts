import type { Block, Photo } from '../../foundation/documents/model';
import { paragraph, type Telling } from './telling';

/** Those that the server has, numbered so that a reader can refer to one. */
export const photosAt = ({ photos, t }: Telling, paths: readonly string[]): Photo[] =>
  paths
    .flatMap((path) => photos.get(path) ?? [])
    .map((bytes, index) => {
      const description = t('photo', { number: index + 1 });
      return { bytes, description, caption: description };
    });

/** Without the first `shown`, which stand elsewhere. It says how many it could not print. */
export function gallery(telling: Telling, paths: readonly string[], shown = 0): Block[] {
  const read = paths.filter((path) => telling.photos.has(path));
  const images = photosAt(telling, read);
  const note = (key: 'photosMissing' | 'photosLeftOut', count: number) =>
    paragraph(count > 0 && telling.t(key, { count }), true);
  return [
    ...(images.length > shown ? [{ type: 'images' as const, images: images.slice(shown) }] : []),
    ...note('photosMissing', read.length - images.length),
    ...note('photosLeftOut', paths.length - read.length),
  ];
}
