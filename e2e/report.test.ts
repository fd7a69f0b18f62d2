import { DAY, MINUTE } from '@incident/core/time/calendar';
import type { Page } from 'playwright-core';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startGeoStandIn } from '../server/test/support/geoStandIn';
import { testPhoto } from '../server/test/support/photos';
import { DESKTOP } from './support/device';
import { button, productUnderTest, shown } from './support/product';
import {
  attach,
  beginReport,
  chooseCategory,
  incidentsOf,
  jpeg,
  photoWidths,
  QUAY,
  tapReport,
  titleField,
} from './support/report';

const sources = await startGeoStandIn();
const product = productUnderTest({ WEATHER_URL: sources.url, GEOCODER_URL: sources.url });
beforeEach(() => sources.reset());
afterAll(() => sources.close());

const WEATHER = { tempC: 12, code: 3, windKmh: 18, windDirDeg: 240, source: 'auto' };
const sheet = (page: Page) => page.getByRole('dialog');
const dayIn = (days: number) =>
  new Date(Date.now() + days * DAY).toLocaleDateString('nl-NL', { timeZone: 'Europe/Amsterdam' });

async function correct(page: Page, fact: RegExp, label: string, text: string) {
  await button(page, fact).click();
  await sheet(page).getByLabel(label, { exact: true }).fill(text);
  await button(page, 'Done').click();
}

test('a near miss with two photos, reported offline, reaches a coordinator as number 1', async () => {
  const admin = await product.newOrganisation();
  const { page, goOffline, goOnline } = await product.open(await admin.invite('reporter'), {
    position: QUAY,
  });
  await goOffline();
  await page.reload();

  await beginReport(page, 'Scaffold clamp fell');
  await page.getByRole('radio', { name: 'Near miss' }).click();
  await attach(page, [jpeg(await testPhoto({ width: 3200, height: 2400 }))], 'Camera');
  await expect.poll(() => photoWidths(page)).toEqual([1600]);
  await attach(page, [jpeg(await testPhoto({ seed: 1 }))]);
  await expect.poll(() => photoWidths(page)).toEqual([1600, 320]);
  await shown(page, 'The address follows when you are online').waitFor();
  await tapReport(page);
  await shown(page, 'pending').waitFor();

  await page.goto('/');
  await shown(page, 'Offline · 1 unsynced item').waitFor();
  expect(await incidentsOf(admin)).toEqual([]);

  await goOnline();
  await page.getByTestId('sync-banner').waitFor({ state: 'detached' });
  await expect
    .poll(() => incidentsOf(admin))
    .toMatchObject([
      { number: 1, nearMiss: true, lat: 51.9, address: 'Kade 1, Rotterdam', weather: WEATHER },
    ]);

  const desk = await product.open(await admin.invite('coordinator'), { width: DESKTOP });
  await shown(desk.page, 'Scaffold clamp fell').click();
  await shown(desk.page, '#1').waitFor();
  await expect.poll(() => photoWidths(desk.page)).toEqual([1600, 320]);
});

test('address, weather and the nearest site fill in by themselves; three taps and a title report it', async () => {
  const admin = await product.newOrganisation();
  await admin.create('site', { name: 'Site South', lat: 51.5, lng: 4.4 });
  const siteId = await admin.create('site', { name: 'Site North', lat: 51.901, lng: 4.48 });
  const { page, accessibilityFaults } = await product.open(admin, { position: QUAY });
  await button(page, 'Report incident').first().click();
  await shown(page, 'Kade 1, Rotterdam').waitFor();
  await shown(page, '12 °C, overcast · SW 18 km/h (3 Bft)').waitFor();
  await shown(page, 'Site North').waitFor();
  await chooseCategory(page, 'Environment');
  await page.keyboard.type('Diesel leak');
  expect(await accessibilityFaults()).toEqual([]);
  await tapReport(page);
  await shown(page, 'Received as number 1').waitFor();
  expect(await incidentsOf(admin)).toMatchObject([
    { title: 'Diesel leak', category: 'environment', siteId, addressSource: 'auto', weather: WEATHER },
  ]);
});

test('with location denied, a typed address without coordinates syncs and "Location off" is noted', async () => {
  const admin = await product.newOrganisation();
  const { page } = await product.open(admin);
  await beginReport(page, 'Loose grating');
  await shown(page, 'Location off').waitFor();
  await correct(page, /^Place/, 'Address or spot', 'Gate 4, behind the silo');
  await tapReport(page);
  await shown(page, 'Received as number 1').waitFor();
  await shown(page, 'Location off').waitFor();
  const [incident] = await incidentsOf(admin);
  expect(incident).toMatchObject({
    address: 'Gate 4, behind the silo',
    addressSource: 'manual',
    locationOff: true,
  });
  expect([incident?.lat, incident?.weather, sources.requests]).toEqual([undefined, undefined, []]);
});

test('a future time and a title that is too short or long block saving, and nothing is lost', async () => {
  const admin = await product.newOrganisation();
  const { page } = await product.open(admin);
  await beginReport(page, 'ab');
  await tapReport(page);
  await shown(page, 'Use at least 3 characters.').waitFor();
  await titleField(page).fill('x'.repeat(121));
  await shown(page, 'Use at most 120 characters. This has 121.').waitFor();

  await titleField(page).fill('Ladder slid');
  await correct(page, /^Time/, 'Date', dayIn(1));
  await tapReport(page);
  await shown(page, 'This time is in the future.').waitFor();
  expect([await titleField(page).inputValue(), await incidentsOf(admin)]).toEqual(['Ladder slid', []]);

  await button(page, /^Time/).click();
  await button(page, '30 min ago').click();
  await tapReport(page);
  await shown(page, 'Received as number 1').waitFor();
  const [{ occurredAt = '', createdAt = '' } = {}] = await incidentsOf(admin);
  expect(Math.round((Date.parse(createdAt) - Date.parse(occurredAt)) / MINUTE)).toBe(30);
});

test('a report that is dated back asks whether it happened here, and gets the weather of then', async () => {
  sources.temperatureAt = (hour) => (Date.now() - hour.getTime() > DAY ? -4 : 12);
  const admin = await product.newOrganisation();
  const { page } = await product.open(admin, { position: QUAY });
  await beginReport(page, 'Slipped on ice');
  await shown(page, 'Kade 1, Rotterdam').waitFor();
  await correct(page, /^Time/, 'Date', dayIn(-3));
  await button(page, /^Place: Add the address/).waitFor();
  await page.getByRole('radio', { name: 'Yes, here' }).click();
  await shown(page, '-4 °C').waitFor();
});

test('weather typed while the source was down is never replaced', async () => {
  sources.forecast = sources.geocoder = 'fail';
  const admin = await product.newOrganisation();
  const { page, accessibilityFaults } = await product.open(admin, { position: QUAY });
  await beginReport(page, 'Sheet blew off the roof');
  await shown(page, 'The address could not be looked up yet').waitFor();
  await button(page, /^Weather.*Follows by itself/).waitFor();
  await button(page, /^Weather/).click();
  await page.getByLabel('Temperature').fill('1,2,3');
  await button(page, 'Done').click();
  await shown(page, 'Enter one number').waitFor();
  await page.getByLabel('Temperature').fill('-3,5');
  for (const name of ['Snow', '7', 'NE']) await page.getByRole('radio', { name, exact: true }).click();
  expect(await accessibilityFaults()).toEqual([]);
  await button(page, 'Done').click();
  await shown(page, '-3.5 °C, snow · NE 56 km/h (7 Bft)').waitFor();
  sources.reset();
  await tapReport(page);
  await expect
    .poll(() => incidentsOf(admin))
    .toMatchObject([{ address: 'Kade 1, Rotterdam', weather: { tempC: -3.5, code: 73, source: 'manual' } }]);
});

test('killed in mid-sentence, Home offers the report; tapped twice, it is one incident', async () => {
  const admin = await product.newOrganisation();
  const { page: first, context } = await product.open(admin);
  await beginReport(first, 'Hose burst');
  await attach(first, [jpeg(await testPhoto())]);
  await expect.poll(() => photoWidths(first)).toEqual([320]);
  await first.getByLabel('More detail').pressSequentially('Oil on the qu');
  const page = await context.newPage();
  await first.close();

  await page.goto('/');
  await button(page, 'Continue').click();
  await page.waitForURL(/\/report/);
  await page.reload();
  await expect.poll(() => photoWidths(page)).toEqual([320]);
  expect(await page.getByLabel('More detail').inputValue()).toBe('Oil on the qu');

  await page.getByLabel('More detail').fill('Oil on the quay');
  await button(page, 'Report').evaluate((element: HTMLElement) => [element.click(), element.click()]);
  await shown(page, 'Received as number 1').waitFor();
  await page.goto('/');
  await shown(page, 'Hose burst').waitFor();
  expect(await page.getByTestId('unfinished-report').count()).toBe(0);
  expect(await incidentsOf(admin)).toMatchObject([{ description: 'Oil on the quay' }]);
});

test('a form that is left waits on Home until it is discarded', async () => {
  const { page } = await product.open(await product.newOrganisation());
  await beginReport(page, 'Never mind');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await sheet(page).getByRole('button', { name: 'Discard' }).click();
  await page.getByTestId('unfinished-report').waitFor({ state: 'detached' });
});

test('a draft is finished later, and can be edited until the investigation opens', async () => {
  const admin = await product.newOrganisation();
  const { page } = await product.open(await admin.invite('reporter'));
  await beginReport(page, 'Cut hand');
  await button(page, 'Save as draft').click();
  await expect.poll(() => incidentsOf(admin)).toMatchObject([{ status: 'draft', number: 1 }]);

  await button(page, 'Edit').click();
  await page.getByRole('radio', { name: 'Yes', exact: true }).click();
  await shown(page, 'Call 112 first').waitFor();
  await tapReport(page);
  await expect.poll(() => incidentsOf(admin)).toMatchObject([{ status: 'reported', anyoneHurt: 'yes' }]);

  await button(page, 'Edit').click();
  await titleField(page).fill('Cut left hand');
  const [{ id = '' } = {}] = await incidentsOf(admin);
  await admin.push({ entity: 'incident', recordId: id, fields: { status: 'investigating' } });
  await shown(page, 'The investigation has started').waitFor();
  expect(await titleField(page).inputValue()).toBe('Cut left hand');
});

test('an edit that lay open while a colleague changed the same field notes their value in the thread', async () => {
  const admin = await product.newOrganisation();
  const reporter = await admin.invite('reporter');
  const id = await reporter.report({ title: 'Pallet fell' });
  const { page } = await product.open(reporter);
  await shown(page, 'Pallet fell').click();
  await button(page, 'Edit').click();
  await titleField(page).fill('Pallet fell in aisle 4');
  await admin.push({ entity: 'incident', recordId: id, fields: { title: 'Pallet fell off the rack' } });
  await page.getByText('Pallet fell off the rack').first().waitFor({ state: 'attached' });
  await button(page, 'Save').click();
  const thread = async () =>
    JSON.stringify((await admin.call<{ records: { messages: unknown } }>('GET', '/sync')).records.messages);
  await expect.poll(thread).toContain('Pallet fell off the rack');
  expect(await incidentsOf(admin)).toMatchObject([{ title: 'Pallet fell in aisle 4' }]);
});

test('in the room that a keyboard leaves, the title and the button are both in view', async () => {
  const viewport = { width: 320, height: 300 };
  const { page } = await product.open(await product.newOrganisation(), {
    path: '/report',
    context: { viewport },
  });
  const isOnTop = (element: Element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  };
  await chooseCategory(page);
  await expect.poll(() => titleField(page).evaluate(isOnTop)).toBe(true);
  expect(await button(page, 'Report').evaluate(isOnTop)).toBe(true);
});
