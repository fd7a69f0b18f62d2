import { readFile } from 'node:fs/promises';
import { addDays, dayIn } from '@incident/core/time/calendar';
import type { Page } from 'playwright-core';
import { afterAll, describe, expect, test } from 'vitest';
import { Client } from '../server/test/support/client';
import { readDocument } from '../server/test/support/documents';
import { startMailServer } from '../server/test/support/mailServer';
import { startReceiver } from '../server/test/support/receiver';
import { DESKTOP } from './support/device';
import { button, productUnderTest, shown } from './support/product';

const product = productUnderTest({ WEBHOOK_ALLOWED_HOSTS: '127.0.0.1' });

const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

async function choose(page: Page, field: RegExp, option: string) {
  await page.getByRole('button', { name: field }).last().click();
  await page.getByRole('dialog').last().getByText(option, { exact: true }).click();
}

test('an export downloads, and offers another try when offline', async () => {
  const admin = await product.newOrganisation();
  const id = await admin.report();
  await admin.create('analysis', {
    incidentId: id,
    method: 'tripod',
    findings: 'Worn clamps are not sorted out.',
  });
  const device = await product.open(admin, { path: `/incident/${id}?tab=export` });
  const { page } = device;
  await button(page, 'Export PDF').waitFor();

  await device.goOffline();
  await button(page, 'Export PDF').click();
  await shown(page, 'The export failed').waitFor();
  await device.screenshot('export');
  expect(await device.accessibilityFaults()).toEqual([]);

  await device.goOnline();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Try again').click()]);
  expect(download.suggestedFilename()).toBe('incident-1.pdf');
  const { text } = await readDocument(await readFile(await download.path()), 'pdf');
  expect(text).toMatch(/Incident #1.*Worn clamps are not sorted out/);
});

test('a coordinator shares with a colleague, previews a link for an outsider and revokes it', async () => {
  const admin = await product.newOrganisation();
  const colleague = await admin.invite('reporter', 'Bram Smit');
  const id = await admin.report({
    title: 'Piet broke a toe',
    description: 'It fell on Piet.',
    anyoneHurt: 'yes',
  });
  const device = await product.open(admin, { path: `/incident/${id}?tab=share` });
  const { page } = device;

  const [title, text] = [page.getByLabel('Title', { exact: true }), page.getByLabel('What happened')];
  const words = async () => [await title.inputValue(), await text.inputValue()];

  expect(await words()).toEqual(['', '']);
  await page.getByLabel('E-mail addresses').fill('client@');
  await button(page, 'Preview and share').click();
  await shown(page, 'Enter a valid e-mail address.').waitFor();
  await page.getByLabel('E-mail addresses').fill('client@example.test');
  await title.fill('Falling load');
  await text.fill('It fell beside a worker.');
  await page.getByRole('tab', { name: 'Export' }).click();
  await page.getByRole('tab', { name: 'Share' }).click();
  expect(await words()).toEqual(['Falling load', 'It fell beside a worker.']);
  await page.reload();
  await expect.poll(words).toEqual(['Falling load', 'It fell beside a worker.']);
  await button(page, 'Preview and share').click();
  await shown(page, 'Incident #1 · Kade Bouw').waitFor();
  await device.screenshot('share-preview');
  await inDialog(page, 'Share').click();
  await shown(page, /No e-mail was sent/).waitFor();
  const url = await page.getByRole('textbox', { name: 'client@example.test' }).inputValue();
  await inDialog(page, 'Done').click();

  await choose(page, /Add a colleague/, 'Bram Smit');
  await expect.poll(async () => JSON.stringify(await colleague.call('GET', '/sync'))).toContain(id);
  await device.screenshot('share');
  expect(await device.accessibilityFaults()).toEqual([]);

  const outsider = await product.open(undefined, { path: url });
  await shown(outsider.page, 'It fell beside a worker.').waitFor();
  expect(await outsider.page.content()).not.toContain('Piet');
  await outsider.screenshot('share-page');
  expect(await outsider.accessibilityFaults()).toEqual([]);

  await button(page, 'Revoke: client@example.test').click();
  await inDialog(page, 'Revoke').click();
  await expect.poll(async () => (await fetch(url)).status).toBe(404);
});

describe('with a mail server', async () => {
  const smtp = await startMailServer();
  afterAll(smtp.stop);
  const mailing = productUnderTest({ SMTP_URL: smtp.url });

  test('each address says what became of its mail, and Admin shows the failure', async () => {
    const admin = await mailing.newOrganisation();
    const { page } = await mailing.open(admin, { path: `/incident/${await admin.report()}?tab=share` });
    await smtp.stop();
    await page.getByLabel('E-mail addresses').fill('client@example.test, gone@example.test');
    await button(page, 'Preview and share').click();
    await inDialog(page, 'Share').click();
    const sheet = page.getByRole('dialog');
    await sheet
      .getByText(/could not be reached.*tried again/)
      .nth(1)
      .waitFor();
    expect(await sheet.getByText('E-mail waiting').count()).toBe(2);

    await smtp.start();
    await sheet.getByText('E-mail sent').waitFor({ timeout: 60_000 });
    await sheet.getByText('E-mail failed').waitFor();
    await page.goto('/admin');
    await shown(page, /Last failure: .* refused the address/).waitFor();
  });
});

test('a rule says so when the member whom it notifies cannot see its incidents', async () => {
  const admin = await product.newOrganisation();
  const reporter = await admin.invite('reporter', 'Bram Smit');
  for (const memberUid of [reporter.uid, admin.uid]) {
    await admin.call('POST', '/automation-rules', {
      event: 'incident.reported',
      effect: { type: 'notify', memberUid },
    });
  }
  const { page } = await product.open(admin, { path: '/admin/automation' });
  await shown(page, /Bram Smit cannot see these incidents/).waitFor();
  expect(await page.getByText(/cannot see these incidents/).count()).toBe(1);
});

test('an overdue action logs one webhook call in Admin', async () => {
  const admin = await product.newOrganisation();
  const receiver = await startReceiver();
  const device = await product.open(admin, { path: '/admin/webhooks' });
  const { page } = device;
  await button(page, 'Add webhook').click();
  await page.getByRole('radio', { name: 'Action overdue' }).click();
  await page.getByLabel('Web address').fill('nonsense');
  await inDialog(page, 'Save').click();
  await shown(page, /Enter a full web address/).waitFor();
  await page.getByLabel('Web address').fill(receiver.url);
  await inDialog(page, 'Save').click();
  expect(await page.getByRole('textbox', { name: 'Signing secret' }).inputValue()).toMatch(/^whsec_/);
  await device.screenshot('webhook-secret');
  await inDialog(page, 'Done').click();

  const dueDate = addDays(dayIn('Europe/Amsterdam', Date.now()), -1);
  await admin.create('action', {
    incidentId: await admin.report(),
    title: 'Fit toe boards',
    ownerUid: admin.uid,
    dueDate,
  });
  await shown(page, 'Delivered (200)').waitFor();
  expect(receiver.calls).toHaveLength(1);
  await device.screenshot('webhooks');
  expect(await device.accessibilityFaults()).toEqual([]);
  await button(page, 'Send test').click();
  await expect.poll(() => receiver.calls.length).toBe(2);
});

test('an admin manages members and sites', async () => {
  const admin = await product.newOrganisation();
  const colleague = await admin.invite('reporter', 'Bram Smit');
  const device = await product.open(admin, { path: '/admin', width: DESKTOP });
  const { page } = device;
  await shown(page, 'You pass links on yourself.').waitFor();
  await device.screenshot('admin');
  expect(await device.accessibilityFaults()).toEqual([]);

  await button(page, 'Sites').click();
  await button(page, 'Add site').click();
  await page.getByLabel('Name').fill('Site North');
  await page.getByLabel(/Latitude/).fill('123');
  await page.getByLabel(/Longitude/).fill('4.487');
  await inDialog(page, 'Save').click();
  await shown(page, 'Enter 90 or less.').waitFor();
  await page.getByLabel(/Latitude/).fill('51,905');
  await inDialog(page, 'Save').click();
  await expect
    .poll(() => admin.call('GET', '/sites'))
    .toMatchObject({ items: [{ name: 'Site North', lat: 51.905, lng: 4.487 }] });

  await page.goBack();
  await button(page, 'Members and roles').click();
  await page.getByTestId('member-row').filter({ hasText: 'Bram Smit' }).click();
  await choose(page, /Reporter/, 'Safety coordinator');
  await inDialog(page, 'Save').click();
  await expect.poll(() => colleague.call('GET', '/me')).toMatchObject({ member: { role: 'coordinator' } });
  await device.screenshot('members');
  await button(page, 'Deactivate: Bram Smit').click();
  await inDialog(page, 'Deactivate').click();
  await expect.poll(() => colleague.call('GET', '/me').catch(String)).toContain('401');
});

test('an admin makes a rule and a key, in Dutch', async () => {
  const admin = await product.newOrganisation();
  const device = await product.open(admin, { path: '/admin', language: 'nl' });
  const { page } = device;
  await button(page, 'Automatisering').click();
  await button(page, 'Regel toevoegen').click();
  await choose(page, /Alleen deze categorie/, 'Milieu');
  await page.getByRole('radio', { name: 'Actie aanmaken' }).click();
  await choose(page, /Actiehouder/, admin.name);
  await page.getByLabel('Titel van de actie').fill('Bodem bemonsteren');
  await device.screenshot('rule-form');
  await inDialog(page, 'Opslaan').click();
  await shown(page, /Actie “Bodem bemonsteren” voor Anna de Vries, uiterlijk na 7 dagen/).waitFor();
  await device.screenshot('rules');
  expect(await device.accessibilityFaults()).toEqual([]);
  await admin.report({ category: 'environment' });

  await page.goBack();
  await button(page, 'API-sleutels').click();
  await button(page, 'Sleutel maken').click();
  await page.getByLabel(/Voor welk systeem/).fill('Planning');
  await inDialog(page, 'Opslaan').click();
  const key = await page.getByRole('textbox', { name: 'API-sleutel' }).inputValue();
  const read = () => fetch(`${product.url}/api/v1/actions`, { headers: { authorization: `Bearer ${key}` } });
  expect(await (await read()).json()).toMatchObject({ items: [{ title: 'Bodem bemonsteren' }] });
  await inDialog(page, 'Klaar').click();
  await button(page, 'Intrekken: Planning').waitFor();
  await device.screenshot('keys');
  await button(page, 'Intrekken: Planning').click();
  await inDialog(page, 'Intrekken').click();
  await shown(page, 'Nog geen API-sleutels').waitFor();
  expect((await read()).status).toBe(401);
});

test('a deviation from a companion module counts on Home, and the API reference opens', async () => {
  const admin = await product.newOrganisation();
  const { key } = await admin.call<{ key: string }>('POST', '/api-keys', { label: 'Quality' });
  await new Client(product.url, key).ok('POST', '/api/v1/observations', {
    type: 'deviation',
    title: 'Wrong bolts',
  });
  const { page } = await product.open(admin);
  await page.getByRole('button', { name: /Deviations.*1|1.*Deviations/ }).click();
  await shown(page, 'Wrong bolts').waitFor();

  await page.goto('/docs');
  await shown(page, 'List incidents, in order of last change').waitFor();
});
