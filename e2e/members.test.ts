import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { startReceiver } from '../server/test/support/receiver';
import { DESKTOP } from './support/device';
import { button, productUnderTest, shown } from './support/product';

const product = productUnderTest({ WEBHOOK_ALLOWED_HOSTS: '127.0.0.1' });
const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

test('a supervisor gets their sites on the invite, and in Members', async () => {
  const admin = await product.newOrganisation();
  const north = await admin.create('site', { name: 'Kade Noord' });
  const south = await admin.create('site', { name: 'Zuiderbrug' });
  const sam = await admin.invite('reporter', 'Sam Visser');
  const { page, screenshot, accessibilityFaults } = await product.open(admin, { path: '/admin/members' });

  await button(page, 'Role: Reporter').click();
  await page.getByRole('radio', { name: 'Site supervisor' }).click();
  await inDialog(page, 'Save').click();
  await shown(page, 'Choose at least one site.').waitFor();
  await page.getByRole('checkbox', { name: 'Kade Noord' }).click();
  expect(await accessibilityFaults()).toEqual([]);
  await screenshot('member-role');
  await inDialog(page, 'Save').click();
  await expect
    .poll(() => sam.call('GET', '/me'), { timeout: 20_000 })
    .toMatchObject({ member: { role: 'supervisor', siteIds: [north] } });

  await button(page, 'Role: Site supervisor').click();
  await page.getByRole('checkbox', { name: 'Kade Noord' }).click();
  await page.getByRole('checkbox', { name: 'Zuiderbrug' }).click();
  await inDialog(page, 'Save').click();
  await expect
    .poll(() => sam.call('GET', '/me'), { timeout: 20_000 })
    .toMatchObject({ member: { siteIds: [south] } });
  await screenshot('members-supervisor');

  const desk = await product.open(admin, { path: '/admin/members', width: DESKTOP, language: 'nl' });
  await button(desk.page, 'Iemand uitnodigen').click();
  await desk.page.getByRole('radio', { name: 'Uitvoerder' }).click();
  await desk.page.getByRole('checkbox', { name: 'Kade Noord' }).click();
  await desk.screenshot('invite-supervisor-nl');
  await button(desk.page, 'Uitnodiging maken').click();
  await shown(desk.page, 'Laat je collega dit scannen').waitFor();
  const { items } = await admin.call<{ items: object[] }>('GET', '/invites');
  expect(items[0]).toMatchObject({ role: 'supervisor', siteIds: [north] });
});

test('deactivating or demoting an admin revokes the keys and webhooks that are chosen', async () => {
  const admin = await product.newOrganisation();
  const [bram, cas] = [await admin.invite('admin', 'Bram Smit'), await admin.invite('admin', 'Cas Mol')];
  const { url } = await startReceiver();
  await admin.call('POST', '/api-keys', { label: 'Intranet' });
  await cas.call('POST', '/api-keys', { label: 'Planning' });
  for (const label of ['Power BI', 'Payroll']) await bram.call('POST', '/api-keys', { label });
  await bram.call('POST', '/webhooks', { event: 'incident.closed', url: `${url}/unused` });
  const { id } = await bram.call<{ id: string }>('POST', '/webhooks', { event: 'rule', url });
  await bram.call('POST', '/automation-rules', {
    event: 'incident.closed',
    effect: { type: 'webhook', webhookId: id },
  });

  const { page, screenshot, accessibilityFaults } = await product.open(admin, { path: '/admin/members' });
  await button(page, 'Deactivate: Bram Smit').click();
  await page.getByRole('dialog').getByRole('switch', { name: 'Revoke Payroll' }).click();
  expect(await page.getByRole('switch').count()).toBe(4);
  expect(await accessibilityFaults()).toEqual([]);
  await screenshot('deactivate-admin');
  await inDialog(page, 'Deactivate').click();
  await expect
    .poll(() => bram.call('GET', '/me').catch(String), { timeout: 20_000 })
    .toContain('deactivated');
  expect(await admin.call('GET', '/webhooks')).toMatchObject({ items: [{ id, active: false }] });

  const desk = await product.open(cas, { path: '/admin/members', width: DESKTOP, language: 'nl' });
  await desk.page.getByTestId('member-row').filter({ hasText: cas.name }).click();
  await desk.page.getByTestId(`member-${cas.uid}`).getByRole('button', { name: 'Rol: Beheerder' }).click();
  await desk.page.getByRole('radio', { name: 'Melder' }).click();
  await desk.page.getByRole('switch', { name: 'Planning' }).waitFor();
  await desk.screenshot('demote-admin-nl');
  await inDialog(desk.page, 'Opslaan').click();
  await button(desk.page, 'Rol opgeven').click();
  await expect
    .poll(() => cas.call('GET', '/me'), { timeout: 20_000 })
    .toMatchObject({ member: { role: 'reporter' } });
  expect(await admin.call('GET', '/api-keys')).toMatchObject({
    items: [{ label: 'Intranet' }, { label: 'Payroll' }],
  });
  await page.goto('/admin/keys');
  await shown(page, 'Made by Bram Smit, who is no longer an admin').waitFor();
  await screenshot('keys-of-former-admin');
});
