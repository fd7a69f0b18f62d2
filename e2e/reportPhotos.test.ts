import { existsSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { testPhoto } from '../server/test/support/photos';
import type { Account } from './support/accounts';
import { button, productUnderTest, shown } from './support/product';
import { attach, beginReport, incidentsOf, jpeg, photoWidths, tapReport, titleField } from './support/report';
import { fromRoot } from './support/server';

const product = productUnderTest();

async function openForm() {
  const admin = await product.newOrganisation();
  const device = await product.open(admin);
  await beginReport(device.page, 'Cracked sling');
  return { admin, ...device };
}

async function storedPhoto(account: Account) {
  const download = async () => {
    const path = (await incidentsOf(account))[0]?.photoPaths[0] ?? 'media/none';
    return fetch(`${product.url}/${path}`, { headers: { authorization: `Bearer ${account.token}` } });
  };
  await expect.poll(async () => (await download()).status).toBe(200);
  const { width, height, exif } = await sharp(await (await download()).arrayBuffer()).metadata();
  return { width, height, exif };
}

test('a sideways photo is stored upright, scaled and without metadata, and zooms full screen', async () => {
  const { admin, page, accessibilityFaults } = await openForm();
  const sideways = sharp(await testPhoto({ width: 4000, height: 3000 })).withMetadata({ orientation: 6 });
  await attach(page, [jpeg(await sideways.toBuffer())]);
  await expect.poll(() => photoWidths(page)).toEqual([1200]);

  await button(page, 'Photo 1 of 1').click();
  const full = page.getByRole('dialog').getByRole('img', { name: 'Photo 1 of 1' });
  await full.waitFor();
  expect(await accessibilityFaults()).toEqual([]);
  // The plain photo shows first, and a double tap does nothing until the zoom has loaded.
  await page.getByTestId('zoomable').dblclick({ delay: 30 });
  await expect.poll(async () => (await full.boundingBox())?.width).toBe(900);

  const touch = await page.context().newCDPSession(page);
  const fingers = (apart: number) => [
    { x: 180 - apart, y: 400, id: 1 },
    { x: 180 + apart, y: 400, id: 2 },
  ];
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(150) });
  for (let apart = 140; apart >= 20; apart -= 10) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(apart) });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await full.boundingBox())?.width).toBe(360);
  await button(page, 'Close').click();

  await tapReport(page);
  expect(await storedPhoto(admin)).toEqual({ width: 1200, height: 1600, exif: undefined });
});

test('a file that is no image, a HEIC and an eleventh photo each get a message; the rest stays', async () => {
  const { page } = await openForm();
  const photo = jpeg(await testPhoto());
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  await attach(page, [
    jpeg(Buffer.from('plain text')),
    photo,
    { name: 'IMG_1.HEIC', mimeType: 'image/heic', buffer: heic },
  ]);
  await shown(page, 'This file is not a photo').waitFor();
  await shown(page, 'This browser cannot read HEIC photos').waitFor();

  await attach(page, Array(10).fill(photo));
  await shown(page, 'You can add up to 10 photos.').waitFor();
  await expect.poll(() => photoWidths(page)).toHaveLength(10);
  await button(page, 'Remove photo 3').click();
  await button(page, 'Remove').click();
  await expect.poll(() => photoWidths(page)).toHaveLength(9);
  expect(await titleField(page).inputValue()).toBe('Cracked sling');
});

const samples = fromRoot('../shared/data/photos');

test.skipIf(!existsSync(samples))(
  'real phone photos (skipped when the public test files are absent)',
  async () => {
    const { admin, page } = await openForm();
    await attach(
      page,
      ['iphone-rotated.heic', 'android-with-gps.jpg'].map((name) => jpeg(readFileSync(`${samples}/${name}`))),
    );
    await shown(page, 'This browser cannot read HEIC photos').waitFor();
    await tapReport(page);
    expect(await storedPhoto(admin)).toEqual({ width: 1600, height: 686, exif: undefined });
  },
);
