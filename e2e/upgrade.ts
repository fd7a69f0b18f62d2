// Run by `npm run test:upgrade`. Release 0.1.0 works offline in Chromium, and its server is upgraded meanwhile.
import type { PullReply } from '@incident/core/sync/protocol';
import type { Browser, Page } from 'playwright-core';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { guestReport } from '../server/test/support/guest';
import { testPhoto } from '../server/test/support/photos';
import { createStore, postgresUrl } from '../server/test/support/store';
import { foundOrganisation, request, type Account } from './support/accounts';
import { launchChromium } from './support/chromium';
import { DESKTOP, openDevice, PHONE, type Device } from './support/device';
import { button, shown } from './support/product';
import { attach, beginReport, incidentsOf, jpeg, photoWidths, tapReport, titleField } from './support/report';
import { freePort, startServer } from './support/server';

let browser: Browser;
beforeAll(async () => void (browser = await launchChromium()));
afterAll(() => browser.close());

const textbox = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const recordsOf = async (account: Account) => (await account.call<PullReply>('GET', '/sync')).records;

/** Photos are told apart by their width. */
async function addPhoto(page: Page, width: number) {
  await attach(page, [jpeg(await testPhoto({ width }))]);
  await expect.poll(() => photoWidths(page)).toContain(width);
}

/** In 0.1.0, which has a category chosen already. */
async function beginOldReport(page: Page, title: string) {
  await page.goto('/report');
  await titleField(page).fill(title);
}

async function send(page: Page) {
  await tapReport(page);
  await page.getByTestId('delivery').waitFor();
}

async function workAsReporter({ page }: Device, { ladder }) {
  await beginOldReport(page, 'Sling tore');
  await addPhoto(page, 301);
  await addPhoto(page, 302);
  await send(page);

  await page.goto(`/report?incidentId=${ladder}`);
  await titleField(page).fill('Ladder slid on a wet plate');
  await button(page, /^Save/).click();
  await page.getByTestId('delivery').waitFor();
  await page.getByRole('tab', { name: 'Messages' }).click();
  await textbox(page, 'Write a message').fill('It had no rubber feet');
  await button(page, 'Send').click();
  await expect.poll(() => textbox(page, 'Write a message').inputValue()).toBe('');

  await page.goto('/');
  await page.getByTestId('my-action').click();
  await addPhoto(page, 303);
  await button(page, 'Mark as done').click();
  await button(page, 'Open again').waitFor();

  await page.goto('/observe');
  await textbox(page, 'Title').fill('Exit is blocked');
  await addPhoto(page, 304);
  await button(page, 'Save').click();
  await button(page, 'Save').waitFor({ state: 'hidden' });

  await beginOldReport(page, 'Still being typed');
  await addPhoto(page, 305);
}

async function workAsAdmin({ page }: Device, { fall, dent }) {
  const question = (key: string) => page.getByTestId(`question-${key}`);
  const unfold = async (section: string) => {
    const header = page.getByTestId(`section-${section}`).getByRole('heading').getByRole('button');
    if ((await header.getAttribute('aria-expanded')) === 'false') await header.click();
  };
  const answer = async (section: string, key: string, text: string) => {
    await unfold(section);
    await question(key).getByRole('textbox').fill(text);
    await question(key).getByRole('textbox').blur();
  };

  await page.goto(`/incident/${dent}`);
  await button(page, 'Start investigation').click();
  await page.getByRole('radio', { name: 'Minor' }).click();
  await button(page, 'Close incident').click();
  await button(page, 'Close anyway').click();
  await button(page, 'Reopen').waitFor();

  await page.goto(`/incident/${fall}`);
  await button(page, 'Start investigation').click();
  await page.getByRole('radio', { name: 'Serious' }).click();
  await page.getByRole('tab', { name: /^Standard/ }).click();
  await unfold('firstPerson');
  await button(page, 'Add injured person').click();
  await answer('person', 'personName', 'Jan Smit');
  await answer('event', 'activity', 'Fitting a gutter');
  await answer('construction', 'project', 'P-204');
  await page.getByRole('tab', { name: 'Analysis' }).click();
  await button(page, 'Add analysis').click();
  await textbox(page, 'Findings').fill('No toe boards');
}

const workOnBoth = async (phone: Device, desk: Device, ids) =>
  void (await Promise.all([workAsReporter(phone, ids), workAsAdmin(desk, ids)]));

/** Leaves a reporter's phone and an admin's desk offline on 0.1.0, with their work in hand, and the server upgraded. */
async function upgradeUnder(onPostgres: boolean, work: typeof workOnBoth) {
  const store = await createStore();
  const { DATA_DIR, DATABASE_URL } = store.env;
  const settings = { PORT: String(await freePort()), DATA_DIR, ...(onPostgres && { DATABASE_URL }) };
  let server = await startServer(settings, process.env.OLD_RELEASE);
  onTestFinished(() => server.stop().then(store.remove));

  const admin = await foundOrganisation(server.url);
  const reporter = await admin.invite('reporter', 'Rik Melder');
  const ladder = await reporter.report({ title: 'Ladder slid' });
  const fall = await admin.report({ title: 'Fall from the scaffold', anyoneHurt: 'yes' });
  const dent = await admin.report({ title: 'Dent in the van' });
  const roof = await admin.report({ title: 'Loose roof plate' });
  const action = await admin.create('action', {
    incidentId: roof,
    title: 'Fix the plate',
    ownerUid: reporter.uid,
    dueDate: '2099-01-07',
  });
  const ids = { ladder, fall, dent, roof, action };

  const phone = await openDevice(browser, server.url, reporter, { width: PHONE });
  const desk = await openDevice(browser, server.url, admin, { width: DESKTOP });
  const devices = [phone, desk];
  onTestFinished(async ({ task }) => {
    for (const [index, device] of devices.entries()) {
      if (task.result?.state === 'fail') {
        console.error(device.errors);
        await device.screenshot(`failed-upgrade-${task.id}-${index}`);
      }
      await device.close();
    }
  });
  for (const device of devices) {
    await shown(device.page, 'Ladder slid').waitFor();
    await device.goOffline();
  }
  await work(phone, desk, ids);
  expect(await incidentsOf(admin)).toHaveLength(4);

  await server.stop();
  server = await startServer(settings);

  const widthsOf = (paths: string[]) =>
    Promise.all(
      paths.map(async (path) => {
        const headers = { authorization: `Bearer ${admin.token}` };
        const reply = await fetch(`${server.url}/${path}`, { headers });
        return reply.ok && (await sharp(await reply.arrayBuffer()).metadata()).width;
      }),
    );
  return { admin, reporter, phone, desk, devices, ids, widthsOf, url: server.url };
}

type Upgraded = Awaited<ReturnType<typeof upgradeUnder>>;

async function expectArrived({ admin, ids, widthsOf }: Upgraded) {
  const onServer = async () => {
    const { incidents, actions, observations, injuries, messages } = await recordsOf(admin);
    const byId = (id: string) => incidents.find((incident) => incident.id === id);
    const slings = incidents.filter(({ title }) => title === 'Sling tore');
    const photos = [slings[0]?.photoPaths, actions[0].evidencePaths, observations[0]?.photoPaths];
    return {
      incidents: [byId(ids.ladder), byId(ids.fall), byId(ids.dent), ...slings],
      photos: await Promise.all(photos.map((paths) => widthsOf(paths ?? []))),
      ...{ actions, observations, injuries, messages },
    };
  };
  await expect.poll(onServer).toMatchObject({
    incidents: [
      { title: 'Ladder slid on a wet plate' },
      {
        status: 'investigating',
        severity: 'serious',
        standardFields: { activity: 'Fitting a gutter' },
        industryFields: { project: 'P-204' },
      },
      { status: 'closed', severity: 'minor' },
      { number: 5, status: 'reported' },
    ],
    photos: [[301, 302], [303], [304]],
    actions: [{ status: 'done' }],
    observations: [{ title: 'Exit is blocked' }],
    injuries: [{ incidentId: ids.fall, personName: 'Jan Smit' }],
    messages: [{ incidentId: ids.ladder, text: 'It had no rubber feet' }],
  });
}

async function expectNothingWaiting({ devices }: Upgraded) {
  for (const { page, errors } of devices) {
    await page.goto('/outbox');
    await shown(page, 'Everything has been sent').waitFor();
    expect(errors).toEqual([]);
  }
}

const scriptOf = (page: Page) => page.locator('script[src]').first().getAttribute('src');

/** As a browser does on a visit. The page stays the old one until it is opened again. */
const updateServiceWorker = (page: Page) =>
  page.evaluate(async () => {
    const changed = new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = resolve));
    await (await navigator.serviceWorker.ready).update();
    await changed;
  });

async function reopenAsNewApp({ page }: Device) {
  const old = await scriptOf(page);
  await updateServiceWorker(page);
  await page.goto('/');
  expect(await scriptOf(page)).not.toBe(old);
}

/** Within the page, since opening an address would also fetch the new service worker. */
const goTo = (page: Page, path: string) =>
  page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

/** A supervisor, a guest's urgent report, a cause, and an action on an observation. */
async function browseNewRecords({ admin, reporter, phone, desk, url }: Upgraded) {
  await admin.invite('supervisor', 'Sam Voorman');
  const siteId = await admin.create('site', { name: 'Kade Noord' });
  const { token } = await admin.call<{ token: string }>('POST', '/posters', { siteId });
  const byGuest = guestReport({ title: 'Cut by a steel strap', anyoneHurt: 'yes' });
  await request(`${url}/guest/${token}/reports`, 'POST', byGuest);
  await admin.create('cause', { incidentId: byGuest.id, text: 'No gloves', factor: 'training' });
  const observationId = await admin.create('observation', { type: 'inspection', title: 'Exit is blocked' });
  const action = { observationId, title: 'Clear the exit', ownerUid: reporter.uid, dueDate: '2099-01-07' };
  const actionId = await admin.create('action', action);

  for (const [{ page }, path, text] of [
    [desk, '/', 'Cut by a steel strap'],
    [desk, `/incident/${byGuest.id}`, 'Start investigation'],
    [desk, '/notifications', 'Cut by a steel strap'],
    [desk, '/admin/members', 'Sam Voorman'],
    [phone, '/', 'Clear the exit'],
    [phone, '/notifications', 'Clear the exit'],
    [phone, `/action?id=${actionId}`, 'Mark as done'],
  ] as const) {
    await goTo(page, path);
    await shown(page, text).waitFor();
  }
}

async function finishOpenForms({ admin, phone, desk, ids, widthsOf }: Upgraded) {
  await phone.page.goto('/');
  await button(phone.page, /^Continue/).click();
  await expect.poll(() => photoWidths(phone.page)).toEqual([305]);
  await send(phone.page);
  const finished = async () => (await incidentsOf(admin)).find(({ title }) => title === 'Still being typed');
  await expect.poll(async () => widthsOf((await finished())?.photoPaths ?? [])).toEqual([305]);

  await desk.page.goto(`/incident/${ids.fall}/analysis`);
  await expect.poll(() => textbox(desk.page, 'Findings').inputValue()).toBe('No toe boards');
}

describe.each(['SQLite', ...(postgresUrl ? ['PostgreSQL'] : [])])('on %s', (database) => {
  const upgrade = (work = workOnBoth) => upgradeUnder(database === 'PostgreSQL', work);

  test('the old page sends its work to the new server, and the new app has its unfinished forms', async () => {
    const upgraded = await upgrade();
    const { devices } = upgraded;
    for (const device of devices) await device.goOnline();
    await expectArrived(upgraded);

    for (const device of devices) await reopenAsNewApp(device);
    await finishOpenForms(upgraded);
    await expectNothingWaiting(upgraded);
  });

  test('an old tab and a new one share a device, and neither loses a report', async () => {
    const upgraded = await upgrade();
    const { admin, phone, desk } = upgraded;
    await Promise.all([phone.goOnline(), desk.goOnline()]);
    await expectArrived(upgraded);
    await updateServiceWorker(phone.page);
    const newTab = await phone.context.newPage();
    await newTab.goto('/');
    expect(await scriptOf(newTab)).not.toBe(await scriptOf(phone.page));
    await beginReport(newTab, 'From the new tab');
    await send(newTab);
    await shown(newTab, /number 6/).waitFor();

    await phone.page.bringToFront();
    await tapReport(phone.page);
    const titles = async () => (await incidentsOf(admin)).map(({ title }) => title);
    await expect.poll(titles).toEqual(expect.arrayContaining(['From the new tab', 'Still being typed']));
    await phone.page.close();
    await newTab.goto('/');
    for (const title of ['From the new tab', 'Still being typed']) await shown(newTab, title).waitFor();
    expect(phone.errors).toEqual([]);
  });

  test('the old page shows what only the new server makes', async () => {
    const upgraded = await upgrade(async () => {});
    for (const device of upgraded.devices) await device.goOnline();
    await browseNewRecords(upgraded);
    expect(upgraded.devices.flatMap(({ errors }) => errors)).toEqual([]);
  });

  test('the new app sends the work that the old one left', async () => {
    const upgraded = await upgrade();
    const { admin, devices, phone } = upgraded;
    const isCall = ({ pathname }: URL) => /^\/(sync|media)/.test(pathname);
    for (const device of devices) {
      await device.context.route(isCall, (route) => route.abort());
      await device.goOnline();
      await reopenAsNewApp(device);
    }
    await shown(phone.page, 'Sling tore').waitFor();
    expect(await incidentsOf(admin)).toHaveLength(4);

    for (const { context, page } of devices) {
      await context.unroute(isCall);
      await page.reload();
    }
    await expectArrived(upgraded);
    await finishOpenForms(upgraded);
    await expectNothingWaiting(upgraded);
  });
});
