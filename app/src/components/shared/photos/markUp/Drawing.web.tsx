import { boxOf, lineOf, patchesOf, type Box } from '@incident/core/photos/marks';
import { useEffect, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { encode } from '../../../../device/photos.web';
import { colors } from '../../../../theme';
import { pensFor, type DrawingProps } from './drawingProps';

function blur(context: CanvasRenderingContext2D, image: HTMLImageElement, { x, y, width, height }: Box) {
  const patches = Object.assign(document.createElement('canvas'), patchesOf({ width, height }));
  const small = patches.getContext('2d');
  if (small) small.imageSmoothingQuality = 'high';
  small?.drawImage(image, x, y, width, height, 0, 0, patches.width, patches.height);
  // Covered first, so that whatever goes wrong shows nothing of what was there.
  context.fillStyle = colors.off;
  context.fillRect(x, y, width, height);
  context.drawImage(patches, x, y, width, height);
}

/** The canvas that is shown is the one that is stored. */
export function Drawing({ uri, photo, marks, sketch, scale, ref, onLoad, onError }: DrawingProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const [image, setImage] = useState<HTMLImageElement>();
  const tell = useEffectEvent((isLoaded: boolean) => (isLoaded ? onLoad() : onError()));

  useEffect(() => {
    const loading = Object.assign(new Image(), { src: uri });
    loading.decode().then(
      () => {
        setImage(loading);
        tell(true);
      },
      () => tell(false),
    );
  }, [uri]);

  useLayoutEffect(() => {
    const context = canvas.current?.getContext('2d');
    if (!context || !image) return;
    const all = sketch ? [...marks, sketch] : marks;
    context.drawImage(image, 0, 0);
    for (const mark of all) if (mark.tool === 'blur') blur(context, image, boxOf(mark));
    for (const { color, width } of pensFor(photo)) {
      Object.assign(context, { strokeStyle: color, lineWidth: width, lineCap: 'round', lineJoin: 'round' });
      for (const mark of all) if (mark.tool !== 'blur') context.stroke(new Path2D(lineOf(mark, photo)));
    }
  }, [image, photo, marks, sketch]);

  useImperativeHandle(ref, () => ({ shrink: () => encode(canvas.current!) }));

  return (
    <canvas ref={canvas} {...photo} style={{ width: photo.width * scale, height: photo.height * scale }} />
  );
}
