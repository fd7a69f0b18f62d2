import { describe, expect, test } from 'vitest';
import { DESKTOP, PHONE, signIn } from './support/device';
import { button, openFromMenu, productUnderTest, shown } from './support/product';

const product = productUnderTest();

describe('acceptance', () => {
  test('1: a new admin sees "No incidents yet" and the report button', async () => {
    const { page } = await product.open(await product.newOrganisation());
    await shown(page, 'No incidents yet').waitFor();
    await button(page, 'Report incident').click();
    await expect.poll(() => new URL(page.url()).pathname).toBe('/report');
  });

  test('12: switching to Dutch changes the labels and leaves the data', async () => {
    const admin = await product.newOrganisation();
    await admin.report({ title: 'Open trench near the gate' });
    const { page } = await product.open(admin);
    await shown(page, 'Recent incidents').waitFor();

    await button(page, 'Settings').click();
    await page.getByRole('radio', { name: 'Nederlands' }).click();
    await page.getByRole('heading', { name: 'Instellingen' }).waitFor();
    await button(page, 'Terug').click();
    await shown(page, 'Recente incidenten').waitFor();
    const text = await page.locator('body').innerText();
    for (const dutch of ['Incident melden', 'Open incident', 'Veiligheid', 'Gemeld', 'Acties'])
      expect(text).toContain(dutch);
    expect(text).not.toMatch(/Report|Safety|Charts|Overdue|Good /);
    expect(text).toContain('Open trench near the gate');
    expect(await page.locator('html').getAttribute('lang')).toBe('nl');

    await page.reload();
    await shown(page, 'Recente incidenten').waitFor();
    const languageOnServer = async () =>
      (await admin.call<{ records: { members: { language: string }[] } }>('GET', '/sync')).records.members[0]
        ?.language;
    await expect.poll(languageOnServer).toBe('nl');
  });
});

test('the app reopens offline, also on a screen that was never visited', async () => {
  const admin = await product.newOrganisation();
  await admin.report({ title: 'Diesel leak at generator' });
  const { page, goOffline } = await product.open(admin);
  await shown(page, 'Diesel leak at generator').waitFor();

  await goOffline();
  await page.reload();
  await shown(page, 'Diesel leak at generator').waitFor();
  await page.goto('/settings');
  await button(page, 'Sign out').waitFor();
});

test('a bookmark is followed after signing in, and Back retraces the way', async () => {
  const { page } = await product.open(await product.newOrganisation(), {
    path: '/incidents',
    width: DESKTOP,
  });
  const heading = (name: string) => page.getByRole('heading', { name, level: 1, exact: true }).waitFor();
  await heading('Incidents');
  await openFromMenu(page, 'Actions');
  await openFromMenu(page, 'Settings');
  await heading('Settings');
  expect(new URL(page.url()).pathname).toBe('/settings');
  expect(await page.title()).toBe('Settings');

  await page.goBack();
  await expect.poll(() => new URL(page.url()).pathname).toBe('/actions');
  await page.goBack();
  await heading('Incidents');
  await page.reload();
  await heading('Incidents');
});

test("a reporter who opens an admin's address lands on Home", async () => {
  const reporter = await (await product.newOrganisation()).invite('reporter');
  const { page } = await product.open(reporter, { width: DESKTOP });
  for (const path of ['/invite', '/no-such-screen']) {
    await page.goto(path);
    await shown(page, 'No incidents yet').waitFor();
  }
  expect(await page.getByRole('button', { name: /Admin|Invite/ }).count()).toBe(0);
});

test('signing out returns to Sign in, and signing in again to Home', async () => {
  const admin = await product.newOrganisation();
  const { page } = await product.open(admin, { path: '/settings' });
  await button(page, 'Sign out').click();
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
  await signIn(page, admin);
  await shown(page, 'No incidents yet').waitFor();
});

test.each([
  [PHONE, 'nl'],
  [DESKTOP, 'en'],
] as const)('axe finds nothing serious at %i px in %s', async (width, language) => {
  const admin = await product.newOrganisation();
  await admin.report();
  const visitor = await product.open(undefined, { width, language });
  const member = await product.open(admin, { width, language });
  const visits = [
    [visitor, 'sign-in'],
    [visitor, 'join'],
    [member, ''],
    [member, 'invite'],
    [member, 'settings'],
  ] as const;
  for (const [device, path] of visits) {
    await device.page.goto(`/${path}`);
    await device.page.getByRole('heading', { level: 1 }).waitFor();
    await device.screenshot(`shell-${width}-${path || 'home'}`);
    expect(await device.accessibilityFaults(), path).toEqual([]);
  }
});

test("the browser's Back takes a sheet or a question away with its screen", async () => {
  const admin = await product.newOrganisation();
  await (await admin.invite('reporter')).report();
  const { page } = await product.open(admin);
  const dialog = page.getByRole('dialog');
  async function goBackUnderDialog() {
    await dialog.waitFor();
    await page.goBack();
    await shown(page, 'Recent incidents').waitFor();
    await expect.poll(() => dialog.count()).toBe(0);
  }

  await openFromMenu(page, 'Charts');
  await button(page, 'Filter').click();
  await goBackUnderDialog();

  await button(page, /^Notifications/).click();
  await button(page, /^Clear/).click();
  await goBackUnderDialog();
});
