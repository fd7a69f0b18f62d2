import type { Page } from 'playwright-core';
import { afterAll, describe, expect, test } from 'vitest';
import { firstLinkIn, startMailServer } from '../server/test/support/mailServer';
import { PASSWORD, type Account } from './support/accounts';
import { DESKTOP } from './support/device';
import { button, productUnderTest, shown } from './support/product';

const NEW_PASSWORD = 'harness clipped on twice';
const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
const pathOf = ({ pathname, search }: URL) => pathname + search;

async function chooseNewPassword(page: Page) {
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save password').click();
}

async function continueToSignIn(page: Page, { email }: Account) {
  await button(page, 'Continue').click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(NEW_PASSWORD);
  await button(page, 'Sign in').click();
  await shown(page, 'No incidents yet').waitFor();
}

async function askForLink(page: Page, email: string) {
  await button(page, 'Forgot your password?').click();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Ask for a link').click();
}

describe('without a mail server', () => {
  const product = productUnderTest();

  test('a member changes their name and password, and their other device must sign in again', async () => {
    const admin = await product.newOrganisation();
    const other = await product.open(admin, { path: '/settings/account', language: 'nl' });
    const { page, screenshot, accessibilityFaults } = await product.open(admin, { path: '/settings' });
    await page.getByRole('button', { name: admin.email }).click();
    await field(page, 'Your name').fill(' ');
    await button(page, 'Save name').click();
    await shown(page, 'Fill this in.').waitFor();
    await field(page, 'Your name').fill('Anna Bakker');
    await button(page, 'Save name').click();
    await expect
      .poll(() => field(other.page, 'Je naam').inputValue(), { timeout: 20_000 })
      .toBe('Anna Bakker');
    await other.screenshot('account-nl');

    await field(page, 'Current password').fill('not this one');
    await field(page, 'New password').fill(NEW_PASSWORD);
    await button(page, 'Change password').click();
    await shown(page, 'This is not your current password.').waitFor();
    await field(page, 'Current password').fill(PASSWORD);
    await button(page, 'Change password').click();
    await shown(page, 'Password changed.').waitFor();
    expect(await accessibilityFaults()).toEqual([]);
    await screenshot('account');
    await other.page.reload();
    await button(other.page, 'Inloggen').waitFor();
  });

  test('nothing is said to be sent, and the link from an admin works once', async () => {
    const admin = await product.newOrganisation();
    const reporter = await admin.invite('reporter', 'Sam Visser');
    const { page, screenshot } = await product.open(undefined);
    await screenshot('sign-in');
    await askForLink(page, reporter.email);
    await shown(page, 'This server cannot send e-mail. Ask your admin').waitFor();
    await screenshot('forgot');

    const desk = await product.open(admin, { path: '/admin/members', width: DESKTOP });
    await desk.page.getByTestId('member-row').filter({ hasText: 'Sam Visser' }).click();
    await button(desk.page, 'Reset password: Sam Visser').click();
    await button(desk.page, 'Make link').click();
    const link = pathOf(new URL(await field(desk.page, 'Reset link').inputValue()));
    await desk.screenshot('reset-link');
    await page.goto(link);
    await chooseNewPassword(page);
    await continueToSignIn(page, reporter);

    await page.goto(link);
    await shown(page, 'This link has expired or was already used.').waitFor();
    await screenshot('reset-used');
    await button(page, 'Continue').click();
    await shown(page, 'No incidents yet').waitFor();
  });

  test('deleting warns of unsent work, and leaves "Former member" and an action that needs an owner', async () => {
    const admin = await product.newOrganisation();
    const leaver = await admin.invite('reporter', 'Zacharias Vertrek');
    const incidentId = await leaver.report();
    await admin.create('action', {
      incidentId,
      title: 'Fit toe boards',
      ownerUid: leaver.uid,
      dueDate: '2199-01-01',
    });
    const { page, goOffline, goOnline, screenshot } = await product.open(leaver, {
      path: '/settings/account',
    });
    await field(page, 'Your name').waitFor();
    await goOffline();
    await field(page, 'Your name').fill('Zacharias Weg');
    await button(page, 'Save name').click();
    await shown(page, 'Saved').waitFor();
    await button(page, 'Delete account').click();
    await shown(page, '1 item on this device has not been sent').waitFor();
    await screenshot('delete');
    await button(page, 'Delete for good').click();
    await page
      .getByRole('alert')
      .filter({ hasText: /server/ })
      .waitFor();

    await goOnline();
    await expect
      .poll(() => leaver.call('GET', '/me'), { timeout: 20_000 })
      .toMatchObject({ member: { name: 'Zacharias Weg' } });
    await button(page, 'Delete for good').click();
    await button(page, 'Sign in').waitFor();

    const desk = (await product.open(admin, { path: `/incident/${incidentId}`, width: DESKTOP })).page;
    await shown(desk, 'Former member').waitFor();
    await desk.getByRole('tab', { name: 'Actions' }).click();
    await shown(desk, 'Needs an owner').waitFor();
    await desk.goto(`/incident/${incidentId}/history`);
    await shown(desk, 'Former member').waitFor();
    const known = await Promise.all(
      ['/sync', `/incidents/${incidentId}/history`].map((path) => admin.call('GET', path)),
    );
    expect(JSON.stringify(known)).not.toMatch(new RegExp(`Zacharias|${leaver.email}`));
  });

  test('the only admin cannot leave colleagues behind', async () => {
    const admin = await product.newOrganisation();
    await admin.invite('reporter');
    const { page } = await product.open(admin, { path: '/settings/account' });
    await button(page, 'Delete account').click();
    await button(page, 'Delete for good').click();
    await page.getByRole('alert').filter({ hasText: /admin/ }).waitFor();
  });
});

describe('with a mail server', async () => {
  const smtp = await startMailServer();
  afterAll(smtp.stop);
  const product = productUnderTest({ SMTP_URL: smtp.url });

  test('a mailed link resets the password, also in a browser that is still signed in', async () => {
    const admin = await product.newOrganisation();
    const asking = await product.open(undefined);
    await askForLink(asking.page, admin.email);
    await shown(asking.page, `If ${admin.email} has an account`).waitFor();
    await expect.poll(() => smtp.mailTo(admin), { timeout: 20_000 }).toHaveLength(1);

    const { page, accessibilityFaults } = await product.open(admin);
    await page.goto(pathOf(firstLinkIn(smtp.mailTo(admin)[0])));
    await chooseNewPassword(page);
    await shown(page, 'Your password is changed.').waitFor();
    expect(await accessibilityFaults()).toEqual([]);
    await continueToSignIn(page, admin);
  });
});
