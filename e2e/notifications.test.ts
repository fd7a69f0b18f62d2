import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { DESKTOP } from './support/device';
import { button, productUnderTest, shown } from './support/product';

const product = productUnderTest();
const cards = (page: Page) => page.getByTestId('alert-card').filter({ visible: true });

test('the bell counts what is new, a tap opens the record, and reading works offline', async () => {
  const admin = await product.newOrganisation();
  const reporter = await admin.invite('reporter');
  const incidentId = await reporter.report();
  const { page, goOffline, screenshot, accessibilityFaults } = await product.open(reporter);
  await button(page, 'Notifications').click();
  await shown(page, 'No notifications').waitFor();
  await button(page, 'Back').click();

  await admin.create('action', {
    incidentId,
    title: 'Fit toe boards',
    ownerUid: reporter.uid,
    dueDate: '2199-01-01',
  });
  await admin.create('message', { incidentId, text: 'Thanks, we are on it' });
  await button(page, 'Notifications, 2 unread').waitFor();
  await screenshot('bell-home');
  await button(page, 'Notifications, 2 unread').click();
  await expect
    .poll(() => cards(page).allInnerTexts())
    .toEqual([
      expect.stringMatching(/New message\s+#1 Scaffold clamp fell/),
      expect.stringMatching(/New action for you\s+Fit toe boards/),
    ]);
  expect(await accessibilityFaults()).toEqual([]);

  await goOffline();
  await cards(page).first().click();
  await shown(page, 'Thanks, we are on it').waitFor();
  await button(page, 'Back').click();
  await shown(page, '1 unread').waitFor();
  await screenshot('bell-list');
  await page.getByRole('textbox', { name: 'Search' }).fill('toe');
  await expect.poll(() => cards(page).count()).toBe(1);
  await button(page, 'Mark all as read').click();
  await shown(page, 'All read').waitFor();
  await button(page, 'Clear all').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Clear all' }).click();
  await shown(page, 'No notifications').waitFor();
});

test('a kind that is switched off in Settings no longer rings the bell', async () => {
  const admin = await product.newOrganisation();
  const coordinator = await admin.invite('coordinator');
  const { page, screenshot } = await product.open(coordinator, {
    path: '/settings',
    language: 'nl',
    width: DESKTOP,
  });
  await page.getByRole('switch', { name: 'Nieuwe meldingen' }).click();
  await expect.poll(() => coordinator.call('GET', '/me')).toMatchObject({ member: { muted: ['reported'] } });
  await screenshot('settings-wide');

  const incidentId = await admin.report();
  await admin.create('action', {
    incidentId,
    title: 'Kantplanken plaatsen',
    ownerUid: coordinator.uid,
    dueDate: '2199-01-01',
  });
  await page.goto('/notifications');
  await expect
    .poll(() => cards(page).allInnerTexts())
    .toEqual([expect.stringContaining('Nieuwe actie voor jou')]);
  await screenshot('bell-wide');
  await cards(page).click();
  await page.waitForURL(/\/action\?id=/);
});
