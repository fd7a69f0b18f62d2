import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DESKTOP, signIn } from './support/device';
import { button, productUnderTest, shown } from './support/product';
import {
  attach,
  beginReport,
  incidentsOf,
  jpeg,
  photoWidths,
  QUAY,
  tapReport,
  titleField,
} from './support/report';

const product = productUnderTest();
const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const IPHONE = { width: 390, height: 844 };

test('hurt, site, category and title are in view, with nothing chosen; an unsafe situation is one tap more', async () => {
  const admin = await product.newOrganisation();
  const siteId = await admin.create('site', { name: 'Kade Noord' });
  const { page, screenshot } = await product.open(admin, { path: '/report', context: { viewport: IPHONE } });
  await button(page, /^Site/).waitFor();
  await screenshot('report-first');
  const footer = (await button(page, 'Report').boundingBox())!;
  for (const part of [
    choice(page, 'Yes'),
    button(page, /^Site/),
    choice(page, 'Property damage'),
    titleField(page),
  ]) {
    const { y, height } = (await part.boundingBox())!;
    expect([y > 0, y + height < footer.y]).toEqual([true, true]);
  }
  expect(await page.getByRole('radio', { checked: true }).allInnerTexts()).toEqual(['Incident']);

  await choice(page, 'Unsafe situation').click();
  await button(page, /^Site/).click();
  await choice(page, 'Kade Noord').click();
  await page.getByLabel('What is unsafe?').fill('Railing is loose');
  await screenshot('report-unsafe');
  await tapReport(page);
  await expect
    .poll(async () => (await admin.call('GET', '/sync')).records.observations)
    .toMatchObject([{ type: 'unsafe_situation', title: 'Railing is loose', siteId }]);
});

/** Black and white stripes, 8 px wide: detail that a blur must leave nothing of. */
function stripes(width: number, height: number) {
  const pixels = Uint8Array.from({ length: width * height }, (_, at) => ((at % width) % 16 < 8 ? 0 : 255));
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .jpeg()
    .toBuffer();
}

const filesOnDevice = (page: Page) =>
  page.evaluate(async () => {
    const keys: string[] = [];
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((done) => (request.onsuccess = () => done(request.result)));
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name!));
      if (database.objectStoreNames.contains('files'))
        keys.push(
          ...(await result(database.transaction('files').objectStore('files').getAllKeys())).map(String),
        );
    }
    return keys.map((key) => `media/${key.split('/').at(-1)}`);
  });

const drawn = (page: Page) =>
  page.waitForFunction(
    () => document.querySelector('canvas')?.getContext('2d')?.getImageData(0, 0, 1, 1).data[3],
  );

test('a blurred part is gone from the stored photo, and the original from the device', async () => {
  const admin = await product.newOrganisation();
  const device = await product.open(admin);
  const { page } = device;
  await device.goOffline();
  await beginReport(page, 'Guard removed');
  await attach(page, [jpeg(await stripes(1600, 1200))]);
  await expect.poll(() => photoWidths(page)).toEqual([1600]);
  const [original] = await filesOnDevice(page);
  await button(page, 'Photo 1 of 1').click();
  await button(page, 'Mark up').click();

  const board = (marks: number) => page.getByRole('img', { name: `The photo. Marks: ${marks}` });
  await drawn(page);
  const shownAt = (await board(0).locator('canvas').boundingBox())!;
  async function stroke(tool: string, ...points: [x: number, y: number][]) {
    await choice(page, tool).click();
    for (const [index, [x, y]] of points.entries()) {
      await page.mouse.move(shownAt.x + (x / 1600) * shownAt.width, shownAt.y + (y / 1200) * shownAt.height, {
        steps: 3,
      });
      if (index === 0) await page.mouse.down();
    }
    await page.mouse.up();
  }
  await stroke('Blur', [500, 400], [-20, -20]);
  await stroke('Arrow', [800, 200], [1400, 200]);
  await stroke('Circle', [1200, 800]);
  await stroke('Blur', [300, 900]);
  await button(page, 'Undo').click();
  await board(3).waitFor();
  expect(await device.accessibilityFaults()).toEqual([]);
  await button(page, 'Cancel').click();
  await shown(page, 'with nothing blurred').waitFor();
  await page.getByText('Cancel', { exact: true }).click();
  await button(page, 'Save').click();
  await board(3).waitFor({ state: 'detached' });
  const kept = await filesOnDevice(page);
  expect([kept.length, kept.includes(original)]).toEqual([1, false]);

  await tapReport(page);
  await device.goOnline();
  await expect.poll(() => incidentsOf(admin), { timeout: 20_000 }).toMatchObject([{ photoPaths: kept }]);
  const download = () =>
    fetch(`${product.url}/${kept[0]}`, { headers: { authorization: `Bearer ${admin.token}` } });
  await expect.poll(async () => (await download()).status).toBe(200);
  const stored = Buffer.from(await (await download()).arrayBuffer());
  async function part(left: number, top: number, width: number, height: number) {
    const { channels } = await sharp(
      await sharp(stored).extract({ left, top, width, height }).png().toBuffer(),
    ).stats();
    return { contrast: channels[1].max - channels[1].min, redness: channels[0].mean - channels[1].mean };
  }
  expect((await part(0, 0, 480, 380)).contrast).toBeLessThan(40);
  expect((await part(280, 880, 40, 40)).contrast).toBeGreaterThan(200);
  expect((await part(1000, 197, 100, 6)).redness).toBeGreaterThan(100);
  expect((await part(1190, 638, 20, 4)).redness).toBeGreaterThan(100);
});

test("marked-up evidence takes its original's place on the server", async () => {
  const admin = await product.newOrganisation();
  const id = await admin.create('action', {
    incidentId: await admin.report({}),
    title: 'Fit a guardrail',
    ownerUid: admin.uid,
    dueDate: '2030-01-01',
  });
  const { page, screenshot } = await product.open(admin, { path: `/action?id=${id}` });
  const headers = { authorization: `Bearer ${admin.token}` };
  const statusOf = async (path: string) => (await fetch(`${product.url}/${path}`, { headers })).status;
  await attach(page, [jpeg(await stripes(800, 600))]);
  await button(page, 'Photo 1 of 1').waitFor();
  const [original] = await filesOnDevice(page);
  await expect.poll(() => statusOf(original), { timeout: 20_000 }).toBe(200);
  await screenshot('evidence-markable');
  await button(page, 'Photo 1 of 1').click();
  await button(page, 'Mark up').click();
  await drawn(page);
  await choice(page, 'Blur').click();
  await page.getByRole('img', { name: 'Marks: 0' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await page.locator('canvas').waitFor({ state: 'detached' });
  const [marked] = await filesOnDevice(page);
  await expect
    .poll(() => Promise.all([original, marked].map(statusOf)), { timeout: 20_000 })
    .toEqual([404, 200]);
});

test('a guest marks up a photo with a tap of the finger', async () => {
  const admin = await product.newOrganisation();
  const { token } = await admin.call('POST', '/posters', {
    siteId: await admin.create('site', { name: 'Kade' }),
  });
  const { page } = await product.open(undefined, { path: `/guest/${token}`, context: { hasTouch: true } });
  await attach(page, [jpeg(await stripes(800, 600))]);
  await Promise.all([page.waitForResponse(/ZoomableImage/), button(page, 'Photo 1 of 1').click()]);
  const [original] = await filesOnDevice(page);
  await button(page, 'Mark up').click();
  await drawn(page);
  await page.getByRole('img', { name: 'Marks: 0' }).tap();
  await page.getByRole('img', { name: 'Marks: 1' }).waitFor();
  await button(page, 'Save').click();
  await page.locator('canvas').waitFor({ state: 'detached' });
  await page.reload();
  await expect.poll(() => photoWidths(page)).toEqual([800]);
  expect((await filesOnDevice(page)).map((path) => path === original)).toEqual([false]);
});

test("a rough fix says how rough it is, and a phone in another zone is told the report's time", async () => {
  const admin = await product.newOrganisation();
  const { page, screenshot } = await product.open(admin, {
    position: QUAY,
    context: {
      timezoneId: 'Europe/London',
      geolocation: { latitude: 51.9225, longitude: 4.4792, accuracy: 3000 },
    },
  });
  await beginReport(page, 'Diesel spill');
  await shown(page, 'Accurate to 3 km').waitFor();
  const [, promised] = /will say (\d\d:\d\d \(Amsterdam time\))/.exec(
    await button(page, /^Time/).innerText(),
  )!;
  await tapReport(page);
  await shown(page, promised).waitFor();
  await page
    .getByRole('link', { name: 'Position: 51.92° N · 4.48° E. Accurate to 3 km' })
    .scrollIntoViewIfNeeded();
  await screenshot('report-rough');
  await expect.poll(() => incidentsOf(admin)).toMatchObject([{ accuracyM: 3000 }]);
});

test("an admin sets a site's position from where they stand, but not from a rough fix", async () => {
  const admin = await product.newOrganisation();
  await admin.create('site', { name: 'Kade Noord' });
  const { page, context, screenshot } = await product.open(admin, {
    path: '/admin/sites',
    position: QUAY,
    context: { geolocation: { latitude: 52, longitude: 4, accuracy: 3000 } },
  });
  await button(page, /Kade Noord/).click();
  await button(page, 'Use where I am now').click();
  await shown(page, 'too rough for a site').waitFor();
  await context.setGeolocation({ ...QUAY, accuracy: 8 });
  await shown(page, 'Position filled in. Accurate to 8 m').waitFor();
  await screenshot('site-here');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await admin.call('GET', '/sync')).records.sites)
    .toMatchObject([{ lat: 51.9, lng: 4.48 }]);
});

test('the language goes with the member to another device, and not to the next member on this one', async () => {
  const admin = await product.newOrganisation();
  const colleague = await admin.invite('reporter');
  const desk = await product.open(admin, { width: DESKTOP });
  const { page } = await product.open(admin, { path: '/settings' });
  await choice(page, 'Nederlands').click();
  await shown(desk.page, 'Incident melden').waitFor();
  await button(page, 'Uitloggen').click();
  await signIn(page, colleague);
  await shown(page, 'Report incident').waitFor();
});

test('an invite link that is opened while signed in says so, and can still be used', async () => {
  const admin = await product.newOrganisation();
  const { code } = await admin.call('POST', '/invites', { role: 'reporter' });
  const { page } = await product.open(admin);
  await page.goto(`/join?code=${code}`);
  await button(page, 'Sign out and use it').click();
  expect(await page.getByLabel('Invite code').inputValue()).toBe(code);
});
