import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { testPhoto } from '../server/test/support/photos';
import { DESKTOP, PHONE, signIn } from './support/device';
import { button, productUnderTest, shown } from './support/product';
import {
  attach,
  beginReport,
  chooseCategory,
  incidentsOf,
  jpeg,
  photoWidths,
  tapReport,
  titleField,
} from './support/report';

const product = productUnderTest();
const textOf = (page: Page) =>
  page.evaluate(() =>
    [document.body.textContent, ...[...document.querySelectorAll('input')].map(({ value }) => value)].join(),
  );

/** Gives a function that ends the page's sign-in behind its back. */
async function signInEnder(page: Page) {
  const { authorization = '' } = (await page.waitForRequest(/\/sync\?/)).headers();
  return () => fetch(`${product.url}/auth/logout`, { method: 'POST', headers: { authorization } });
}

test('after a sign-in ends there is only a blank form, and its report goes under the name that its writer chose', async () => {
  const admin = await product.newOrganisation();
  const worker = await admin.invite('reporter');
  const incidentId = await admin.report({ title: 'MARK stored' });
  const { page, context, goOffline, goOnline, screenshot, accessibilityFaults, errors } =
    await product.open(admin);
  const endSignIn = await signInEnder(page);
  await shown(page, 'MARK stored').waitFor();
  const otherTab = await context.newPage();
  await otherTab.goto(`/report?incidentId=${incidentId}`);
  await titleField(otherTab).fill('MARK edited');
  await goOffline();
  await beginReport(page, 'MARK unsent');
  await tapReport(page);
  await page.getByTestId('delivery').waitFor();
  await endSignIn();
  await goOnline();

  await shown(page, '1 item is waiting on this device').waitFor();
  await shown(otherTab, 'Your sign-in has ended').waitFor();
  expect((await textOf(page)) + (await textOf(otherTab))).not.toContain('MARK');
  await otherTab.close();
  await goOffline();
  await page.goto(`/incident/${incidentId}`);
  await shown(page, 'Your sign-in has ended').waitFor();
  await page.goto(`/report?incidentId=${incidentId}`);
  expect([await titleField(page).inputValue(), await textOf(page)]).toEqual([
    '',
    expect.not.stringContaining('MARK'),
  ]);
  await button(page, 'Back').click();

  await button(page, 'Report now, sign in later').click();
  await chooseCategory(page);
  await titleField(page).fill('Sling tore');
  await attach(page, [jpeg(await testPhoto())]);
  await expect.poll(() => photoWidths(page)).toEqual([320]);
  await page.reload();
  await expect.poll(() => photoWidths(page)).toEqual([320]);
  await screenshot('lapse-form');
  await tapReport(page);
  await shown(page, '1 report is saved on this device').waitFor();
  await screenshot('lapse-saved');
  await button(page, 'Report now, sign in later').click();
  expect(await titleField(page).inputValue()).toBe('');
  await titleField(page).fill('Left half way');
  await button(page, 'Back').click();
  await goOnline();

  await signIn(page, admin);
  await shown(page, 'Are these your reports?').waitFor();
  expect(await accessibilityFaults()).toEqual([]);
  await screenshot('lapse-yours');
  await button(page, 'Not mine').click();
  // The sheet closes once the answer is stored.
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await expect.poll(async () => (await incidentsOf(admin)).length).toBe(2);
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await shown(page, 'You have an unfinished report').waitFor();
  await screenshot('sign-out-unfinished');
  await button(page, 'Sign out anyway').click();

  await button(page, 'Nederlands').click();
  await signIn(page, worker);
  await button(page, 'Van mij, verzenden').click();
  await button(page, 'Op jouw naam').waitFor();
  await screenshot('lapse-yours-dutch');
  await page.setViewportSize({ width: DESKTOP, height: 860 });
  await screenshot('lapse-yours-wide');
  await page.setViewportSize({ width: PHONE, height: 740 });
  await button(page, 'Van mij, bewaren').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await expect
    .poll(async () => (await incidentsOf(admin)).map(({ title, reporterUid }) => [title, reporterUid]).sort())
    .toEqual([
      ['MARK stored', admin.uid],
      ['MARK unsent', admin.uid],
      ['Sling tore', worker.uid],
    ]);
  await page.goto('/');
  await shown(page, 'Left half way').waitFor();
  expect(errors).toEqual([]);
});

test('a device that had heard that its sign-in was over clears its log when the member is deactivated', async () => {
  const admin = await product.newOrganisation();
  const worker = await admin.invite('reporter');
  const { page } = await product.open(worker);
  const endSignIn = await signInEnder(page);
  const stored = () =>
    page.evaluate(async () => {
      const done = <Result>(request: IDBRequest<Result>) =>
        new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await done(indexedDB.open('incidents'));
      return (await done(database.transaction('values').objectStore('values').getAll())).join();
    });
  await beginReport(page, 'MARK sent');
  await tapReport(page);
  await expect.poll(stored, { message: 'in the log' }).toMatch(/MARK sent.*"pushed"/);
  await endSignIn();
  await page.reload();
  await shown(page, 'Your sign-in has ended').waitFor();
  expect(await stored()).toContain('MARK sent');

  await admin.call('PATCH', `/members/${worker.uid}`, { active: false });
  await page.reload();
  await expect.poll(stored).not.toContain('MARK sent');
});
