import { lineWidthOn, type Mark, type Size } from '@incident/core/photos/marks';
import type { Ref } from 'react';
import type { PickedPhoto } from '../../../../device/pickedPhoto';
import { colors } from '../../../../theme';

export type DrawingProps = {
  uri: string;
  photo: Size;
  marks: readonly Mark[];
  /** The mark under the finger. */
  sketch?: Mark;
  /** Points on the screen per pixel of the photo. */
  scale: number;
  /** Gives what is shown as a new photo, at full size. */
  ref: Ref<PickedPhoto>;
  /** Until the photo shows, a drawing would be stored without it. */
  onLoad: () => void;
  onError: () => void;
};

/** A line is drawn twice, so that it stands out on any ground. */
export const pensFor = (photo: Size) => [
  { color: colors.onPrimary, width: 1.8 * lineWidthOn(photo) },
  { color: colors.mark, width: lineWidthOn(photo) },
];
