import type { Drawing } from '@incident/core/charts/drawing';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { offerLocalFile } from './download';

/** Hands the user a PNG of a drawing. A phone takes it from the view that shows the drawing. */
export async function offerPicture(
  _drawing: Drawing,
  view: RefObject<View | null>,
  name: string,
): Promise<void> {
  // Without `useRenderInContext`, iOS gives a blank image of a view that is wider than the screen.
  const uri = await captureRef(view, { format: 'png', useRenderInContext: true });
  // iOS gives a path, Android a URL.
  await offerLocalFile(uri.startsWith('/') ? `file://${uri}` : uri, name, 'image/png').finally(() =>
    releaseCapture(uri),
  );
}
