export type PhotoSource = 'camera' | 'library';

/** An upright JPEG without metadata, in a temporary place. Copy it, then release it. */
export type ShrunkPhoto = { uri: string; bytes: number; release: () => void };

export type PickedPhoto = {
  /** Rejects with `UnreadablePhoto` when the file cannot be shown as an image. */
  shrink: (maxPixels: number) => Promise<ShrunkPhoto>;
};

export class UnreadablePhoto extends Error {
  constructor(readonly reason: 'notAnImage' | 'heic' | 'tooManyPixels') {
    super(`Unreadable photo: ${reason}`);
  }
}

/** Keeps a label or a gauge legible, at a size that gets through on one bar of signal. */
export const JPEG_QUALITY = 0.7;

export function fitWithin({ width, height }: { width: number; height: number }, maxPixels: number) {
  const scale = Math.min(1, maxPixels / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
