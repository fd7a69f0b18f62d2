import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { registerAdmin } from './support/client';
import { sharedTestServer } from './support/fixture';
import { testPhoto } from './support/photos';

const server = sharedTestServer();

async function attached(bytes: Buffer, attachmentName: string) {
  const admin = await registerAdmin(server.url);
  const id = randomUUID();
  const analysis = await admin.create('analysis', {
    incidentId: await admin.report(),
    method: 'tripod',
    findings: 'See the whiteboard',
    attachmentPath: `media/${id}`,
    attachmentName,
  });
  await admin.upload('analysis', analysis, bytes, { id });
  return admin.request('GET', `/media/${id}`);
}

test('a photo attached to an analysis keeps its size, stands upright and loses its position', async () => {
  const photo = await sharp(await testPhoto({ width: 2400, height: 1200 }))
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 55/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { width, height, exif } = await sharp((await attached(photo, 'board.jpg')).bytes).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 2400, exif: undefined });
});

test.each(['a "b" \\ c.jpg', 'two\r\nlines.jpg', '../..', '/', '100%25 😀.jpg'])(
  'an attachment named %j is still a download, byte for byte',
  async (name) => {
    const photo = await testPhoto();
    const { status, headers, bytes } = await attached(photo, name);
    expect([status, headers.get('content-disposition')?.slice(0, 10)]).toEqual([200, 'attachment']);
    expect(bytes.equals(photo)).toBe(true);
  },
);
