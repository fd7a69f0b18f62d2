import sharp from 'sharp';

/** A plain JPEG with no metadata. Each seed gives other bytes. */
export function testPhoto({ width = 320, height = 240, seed = 0 } = {}): Promise<Buffer> {
  const background = { r: (seed * 37) % 256, g: (seed * 101) % 251, b: (seed * 13) % 241 };
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}
