import sharp from 'sharp';
import { expect, test } from 'vitest';
import { prepareAttachment, preparePhoto } from '../../src/foundation/files/inspect';
import { readEighth } from '../../src/foundation/files/jpegEighth';

const [red, green, blue, white] = [
  [220, 30, 30],
  [30, 200, 30],
  [30, 30, 220],
  [240, 240, 240],
];
const position = {
  IFD0: { Make: 'Secretphone' },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 55/1 0/1' },
};

/** Red and green above, blue and white below. */
const quarters = (width: number, height: number) =>
  sharp(Buffer.from([red, green, blue, white].flat()), { raw: { width: 2, height: 2, channels: 3 } }).resize(
    width,
    height,
    { fit: 'fill', kernel: 'nearest' },
  );

/** The colour in the middle of each quarter, row by row. */
async function expectQuarters(bytes: Buffer, colours: number[][]) {
  const small = await sharp(bytes, { autoOrient: true }).resize(8, 8, { fit: 'fill' }).raw().toBuffer();
  const found = [9, 14, 49, 54].flatMap((pixel) => [...small.subarray(pixel * 3, pixel * 3 + 3)]);
  expect(Math.max(...colours.flat().map((value, at) => Math.abs(value - found[at]!)))).toBeLessThan(16);
}

test.each([
  ['4:2:0', 'srgb', false],
  ['4:4:4', 'srgb', false],
  ['4:2:0', 'srgb', true],
  ['4:4:4', 'b-w', false],
])(
  'an eighth of a progressive JPEG (%s, %s, mozjpeg %s) is the mean of each block',
  async (chromaSubsampling, space, mozjpeg) => {
    const source = await quarters(2, 2).png().toBuffer();
    const jpeg = await sharp(source)
      .resize(803, 597, { fit: 'fill', kernel: 'linear' })
      .toColourspace(space)
      .jpeg({ progressive: true, chromaSubsampling, mozjpeg })
      .toBuffer();
    const { pixels, raw } = await readEighth(jpeg);
    expect(raw).toEqual({ width: 101, height: 75, channels: 3 });
    const full = await sharp(jpeg).toColourspace('srgb').raw().toBuffer();
    let worst = 0;
    for (let y = 0; y < 74; y++)
      for (let x = 0; x < 100; x++)
        for (let channel = 0; channel < 3; channel++) {
          const middle = full[((y * 8 + 4) * 803 + x * 8 + 4) * 3 + channel]!;
          worst = Math.max(worst, Math.abs(pixels[(y * 101 + x) * 3 + channel]! - middle));
        }
    expect(worst).toBeLessThan(9);
  },
);

test('a progressive photo that would not fit in memory is taken all the same, and keeps its way up', async () => {
  // Its decoder would hold 6 bytes for each of 42 million pixels.
  const huge = await quarters(7520, 5600)
    .withExif(position)
    .withMetadata({ orientation: 6 })
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer();
  const turned = [blue, red, white, green];

  const asPhoto = await preparePhoto(huge);
  expect(asPhoto.megabytes).toBeLessThan(100);
  const photo = (await asPhoto.run()).bytes;
  const { width, height, exif } = await sharp(photo).metadata();
  expect({ width, height, exif }).toEqual({ width: 700, height: 940, exif: undefined });
  await expectQuarters(photo, turned);

  const asAttachment = await prepareAttachment(huge, 'board.jpg');
  expect(asAttachment.megabytes).toBe(0);
  const attached = (await asAttachment.run()).bytes;
  expect(await sharp(attached).metadata()).toMatchObject({ width: 7520, height: 5600, orientation: 6 });
  expect([huge, attached].map((bytes) => bytes.includes('Secretphone'))).toEqual([true, false]);

  const cut = await preparePhoto(huge.subarray(0, huge.indexOf(Buffer.from('ffda', 'hex'), 2000) + 3000));
  await expect(cut.run()).rejects.toMatchObject({ problem: { code: 'not_an_image' } });
});

test('an attached JPEG loses its metadata and what a phone put after it, and not one pixel', async () => {
  const jpeg = await quarters(640, 480).withExif(position).withIccProfile('p3').jpeg().toBuffer();
  const given = Buffer.concat([jpeg, Buffer.from('a video by Secretphone')]);
  const { bytes } = await (await prepareAttachment(given, 'board.jpg')).run();
  expect(bytes.includes('Secretphone')).toBe(false);
  expect((await sharp(bytes).metadata()).exif).toBeUndefined();
  expect((await sharp(bytes).raw().toBuffer()).equals(await sharp(jpeg).raw().toBuffer())).toBe(true);
});

test('a picture of another kind that would not fit in memory is refused, with the size that would', async () => {
  const wide = await quarters(60_000, 100).png().toBuffer();
  await expect(preparePhoto(wide)).rejects.toMatchObject({
    problem: { code: 'too_many_pixels', params: { max: 2 } },
  });
});
