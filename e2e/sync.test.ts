import { randomUUID } from 'node:crypto';
import type { Message } from '@incident/core/records/message';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { testPhoto } from '../server/test/support/photos';
import type { Account } from './support/accounts';
import { DESKTOP, PHONE, signIn } from './support/device';
import { button, productUnderTest, shown } from './support/product';
import { attach, beginReport, incidentsOf, jpeg, photoWidths, tapReport, titleField } from './support/report';

const product = productUnderTest();
const titlesAt = async (account: Account) => (await incidentsOf(account)).map(({ title }) => title);

async function report(page: Page, title: string) {
  await beginReport(page, title);
  await tapReport(page);
  await page.getByTestId('delivery').waitFor();
  await page.goto('/');
}

/** A reporter's offline edit of an incident whose investigation opened meanwhile. */
async function withRefusedEdit(width: number) {
  const admin = await product.newOrganisation();
  const reporter = await admin.invite('reporter');
  const recordId = await reporter.report();
  const device = await product.open(reporter, { width });
  const { page } = device;
  await shown(page, 'Scaffold clamp fell').waitFor();
  await device.goOffline();
  await page.goto(`/report?incidentId=${recordId}`);
  await titleField(page).fill('Clamp fell from the third level');
  await button(page, /^Save/).click();
  await page.getByTestId('delivery').waitFor();
  await admin.push({ entity: 'incident', recordId, fields: { status: 'investigating' } });
  await device.goOnline();
  await page.goto('/');
  await shown(page, '1 item was refused').click();
  await shown(page, 'The investigation has started').waitFor();
  return { admin, ...device };
}

test('a refused edit is shown with its reason and its text, which goes to the thread in one tap', async () => {
  const { admin, page, screenshot, accessibilityFaults } = await withRefusedEdit(PHONE);
  expect(await accessibilityFaults()).toEqual([]);
  await screenshot('sync-refused');
  await button(page, /^Post as message/).click();
  await shown(page, 'Everything has been sent').waitFor();
  const { records } = await admin.call<{ records: { messages: Message[] } }>('GET', '/sync');
  expect(records.messages.map(({ text }) => text)).toEqual(['Title: Clamp fell from the third level']);
});

test('what other words can mend is corrected and sent again', async () => {
  const admin = await product.newOrganisation();
  const { page, screenshot, goOffline, goOnline } = await product.open(admin, { path: '/admin/sites' });
  await button(page, 'Add site').click();
  await goOffline();
  const name = page.getByRole('dialog').getByRole('textbox', { name: 'Name', exact: true });
  await name.fill('Quay');
  await button(page, 'Save').click();
  await name.waitFor({ state: 'detached' });
  await admin.create('site', { name: 'Quay' });
  await goOnline();
  await page.goto('/outbox');
  await button(page, /^Edit:/).click();
  await name.fill(' ');
  await button(page, 'Send again').click();
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await screenshot('sync-correcting');
  await name.fill('Quay North');
  await button(page, 'Send again').click();
  await shown(page, 'Everything has been sent').waitFor();
  const { records } = await admin.call('GET', '/sync');
  expect(records.sites.map((site) => site.name)).toEqual(['Quay', 'Quay North']);
});

test('a refused edit that no words can mend is discarded, in Dutch too', async () => {
  const { page, screenshot } = await withRefusedEdit(DESKTOP);
  expect(await button(page, /^Edit:/).count()).toBe(0);

  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Nederlands' }).click();
  await button(page, 'Synchronisatie').click();
  await shown(page, 'Wacht op jouw keuze').waitFor();
  await screenshot('sync-refused-wide');
  await page.setViewportSize({ width: PHONE, height: 740 });
  await screenshot('sync-refused-dutch');
  await button(page, /^Weggooien:/).click();
  await button(page, 'Weggooien').click();
  await shown(page, 'Alles is verzonden').waitFor();
});

test('a colleague sees a report arrive by itself, its photo on its way, and then also offline', async () => {
  const admin = await product.newOrganisation();
  const phone = await product.open(await admin.invite('reporter'));
  const desk = await product.open(admin, { width: DESKTOP });
  let letThrough = () => {};
  const held = new Promise<void>((resolve) => (letThrough = resolve));
  await phone.context.route('**/media', (route) => held.then(() => route.continue()));

  await beginReport(phone.page, 'Sling tore');
  await attach(phone.page, [jpeg(await testPhoto())]);
  await expect.poll(() => photoWidths(phone.page)).toEqual([320]);
  await tapReport(phone.page);
  await button(phone.page, 'Back').click();
  await shown(phone.page, '1 unsynced item').click();
  await shown(phone.page, 'Text received · 1 file to go').waitFor();
  await phone.page.getByRole('progressbar', { name: 'Sending files' }).waitFor();
  await phone.screenshot('sync-uploading');

  await shown(desk.page, 'Sling tore').click();
  await shown(desk.page, /on its way/i).waitFor();
  letThrough();
  await expect.poll(() => photoWidths(desk.page)).toEqual([320]);
  await shown(phone.page, 'Everything has been sent').waitFor();
  await desk.goOffline();
  await desk.page.reload();
  await expect.poll(() => photoWidths(desk.page)).toEqual([320]);
});

test('who signs in after another member sees and sends nothing of theirs; it goes when they return', async () => {
  const admin = await product.newOrganisation();
  const [first, second] = [await admin.invite('reporter'), await admin.invite('reporter')];
  await first.report({ title: 'First’s old report' });
  const { page, goOffline, goOnline, screenshot } = await product.open(first);
  await shown(page, 'First’s old report').waitFor();
  await goOffline();
  await report(page, 'First’s unsent report');
  await shown(page, 'Offline · 1 unsynced item').waitFor();
  await screenshot('sync-offline');
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await shown(page, '1 item has not been sent').waitFor();
  await screenshot('sync-sign-out');
  await button(page, 'Sign out anyway').click();
  await button(page, 'Sign in').waitFor();
  await goOnline();

  await signIn(page, second);
  await page.goto('/');
  await shown(page, 'No incidents yet').waitFor();
  await report(page, 'Second’s report');
  await expect.poll(() => titlesAt(admin)).toEqual(['First’s old report', 'Second’s report']);
  // The number shows once the device has stored the answer; until then, signing out would warn.
  await shown(page, '#2').waitFor();
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await signIn(page, first);
  await expect.poll(() => titlesAt(first)).toEqual(['First’s old report', 'First’s unsent report']);
});

test('two tabs that both report offline lose nothing when one is closed', async () => {
  const admin = await product.newOrganisation();
  const { page, context, goOffline, goOnline } = await product.open(admin);
  await shown(page, 'No incidents yet').waitFor();
  await goOffline();
  const other = await context.newPage();
  await other.goto('/');
  await report(other, 'From the other tab');
  await report(page, 'From this tab');
  await goOnline();
  await admin.report({ title: 'From a colleague' });
  for (const tab of [page, other]) {
    for (const title of ['From the other tab', 'From this tab', 'From a colleague'])
      await shown(tab, title).waitFor();
  }
  await other.close();
  expect(await titlesAt(admin)).toHaveLength(3);
});

test('a member who is deactivated is signed out, and their device keeps no records', async () => {
  const admin = await product.newOrganisation();
  const coordinator = await admin.invite('coordinator');
  const title = `Confidential ${randomUUID()}`;
  await admin.report({ title });
  const { page } = await product.open(coordinator);
  const stored = () =>
    page.evaluate(
      () =>
        new Promise<string>((resolve) => {
          const opening = indexedDB.open('incidents');
          opening.onsuccess = () => {
            const all = opening.result.transaction('values').objectStore('values').getAll();
            all.onsuccess = () => resolve(all.result.join());
          };
        }),
    );
  await expect.poll(stored).toContain(title);
  await admin.call('PATCH', `/members/${coordinator.uid}`, { active: false });
  await button(page, 'Sign in').waitFor();
  expect(await stored()).not.toContain(title);
});

test('the browser gzips a long report, and the server reads it at the first try', async () => {
  const admin = await product.newOrganisation();
  const { page } = await product.open(admin);
  const pushes: unknown[] = [];
  page.on('response', (reply) => {
    const request = reply.request();
    if (request.method() === 'POST' && request.url().endsWith('/sync'))
      pushes.push([request.headers()['content-encoding'], reply.status()]);
  });
  const description = 'Łukasz zag olie op de kade. '.repeat(170).trim();
  await beginReport(page, 'Oil on the quay');
  await page.getByLabel('More detail').fill(description);
  await tapReport(page);
  await expect.poll(() => incidentsOf(admin)).toMatchObject([{ description }]);
  await expect.poll(() => pushes).toContainEqual(['gzip', 200]);
});
