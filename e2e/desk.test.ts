import type { Locator, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { DESKTOP } from './support/device';
import { button, productUnderTest, shown } from './support/product';
import { standardForm } from './support/standardForm';

const product = productUnderTest();

const DESK = { width: DESKTOP, context: { viewport: { width: DESKTOP, height: 800 } } };
const rows = (page: Page, kind = 'incident-card') => page.getByTestId(kind).filter({ visible: true });
const pane = (page: Page) => page.getByRole('region', { name: /^#\d+/ });
const hoursAgo = (hours: number) => new Date(Date.now() - hours * 3_600_000).toISOString();

test('fifteen light reports fit the table, and are each judged and closed in at most 35 clicks', async () => {
  const admin = await product.newOrganisation();
  for (let index = 1; index <= 15; index++)
    await admin.report({ title: `Light report ${index}`, anyoneHurt: 'no', occurredAt: hoursAgo(index) });
  const { page, screenshot, accessibilityFaults } = await product.open(admin, {
    ...DESK,
    path: '/incidents?status=open',
  });
  await expect.poll(() => rows(page).count()).toBe(15);
  const [table, last] = [await page.getByRole('table').boundingBox(), await rows(page).last().boundingBox()];
  expect(last!.y + last!.height).toBeLessThanOrEqual(Math.min(800, table!.y + table!.height));

  let clicks = 0;
  const click = (target: Locator) => target.click().then(() => clicks++);
  await click(rows(page).first());
  for (let index = 1; index <= 15; index++) {
    await page.getByRole('region', { name: new RegExp(`Light report ${index}$`) }).waitFor();
    await click(pane(page).getByRole('radio', { name: 'Minor' }));
    if (index < 15) await click(button(page, 'Next'));
  }
  await click(page.getByRole('checkbox', { name: 'Select all' }));
  await screenshot('desk-pane');
  expect(await accessibilityFaults()).toEqual([]);
  await click(button(page, 'Close selected'));
  await click(button(page, 'Close 15 incidents'));
  await shown(page, '15 incidents closed').waitFor();

  expect(clicks).toBeLessThanOrEqual(35);
  const { records } = await admin.call('GET', '/sync');
  expect(records.incidents.map(({ status, severity }) => `${status} ${severity}`)).toEqual(
    Array(15).fill('closed minor'),
  );
});

test('the tables sort and follow the keyboard, and a change to a selection says which rows it refused', async () => {
  const admin = await product.newOrganisation();
  const siteId = await admin.create('site', { name: 'Quay' });
  const ids = [];
  for (const [index, title] of ['Crane', 'Anchor', 'Bolt'].entries())
    ids.push(
      await admin.report({
        title,
        anyoneHurt: 'no',
        occurredAt: hoursAgo(index + 1),
        siteId: index ? undefined : siteId,
      }),
    );
  for (const [incidentId, title] of [
    [ids[0], 'Grease the hook'],
    [ids[1], 'Replace the chain'],
  ])
    await admin.create('action', { incidentId, title, ownerUid: admin.uid, dueDate: '2199-01-01' });
  const { page, screenshot } = await product.open(admin, { ...DESK, path: '/incidents' });
  const titles = async () =>
    (await rows(page).allInnerTexts()).map((text) => /Crane|Anchor|Bolt/.exec(text)?.[0]);
  await button(page, 'Title').click();
  await expect.poll(titles).toEqual(['Anchor', 'Bolt', 'Crane']);

  await rows(page).first().focus();
  for (const key of ['Space', 'ArrowDown', 'Space', 'Enter']) await page.keyboard.press(key);
  await page.getByRole('region', { name: /Bolt/ }).waitFor();
  await button(page, 'Severity of 2 incidents: Severity').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Minor' }).click();
  await shown(page, '2 incidents changed').waitFor();
  await button(page, 'Close selected').click();
  await shown(page, 'Close 1 of 2 selected?').waitFor();
  await button(page, 'Close 1 incident').click();
  await shown(page, '1 of 2 not changed').waitFor();
  expect(await page.getByTestId('refused-row').innerText()).toMatch(/Anchor[^]*action/);
  await screenshot('desk-refused');

  await page.goto('/actions');
  const actions = () => rows(page, 'action-card').allInnerTexts();
  await page.getByRole('searchbox').fill('chain');
  await expect.poll(actions).toEqual([expect.stringContaining('Replace the chain')]);
  await page.goto(`/actions?site=${siteId}`);
  await expect.poll(actions).toEqual([expect.stringContaining('Grease the hook')]);
});

test('closing a selection does not count an incident that was already closed', async () => {
  const admin = await product.newOrganisation();
  for (const title of ['Crane', 'Anchor']) await admin.report({ title, anyoneHurt: 'no', severity: 'minor' });
  const { page } = await product.open(admin, { ...DESK, path: '/incidents' });
  await page.getByRole('checkbox', { name: 'Select #1 Crane' }).click();
  await button(page, 'Close selected').click();
  await button(page, 'Close 1 incident').click();
  await page.getByRole('toolbar').waitFor({ state: 'detached' });

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await button(page, 'Close selected').click();
  await button(page, 'Close 1 incident').click();
  await shown(page, '1 of 2 not changed').waitFor();
  expect(await page.getByTestId('refused-row').innerText()).toBe('#1 Crane\nIt was already closed.');
});

test('on a tablet, the count of a selection stays on one line, and each chart has the full width', async () => {
  const admin = await product.newOrganisation();
  await admin.report();
  const { page } = await product.open(admin, { width: 900, language: 'nl', path: '/incidents' });
  const boxOf = async (text: string) => (await shown(page, text).boundingBox())!;
  await page.getByRole('checkbox', { name: 'Selecteer #1' }).click();
  expect((await boxOf('1 geselecteerd')).height).toBeLessThan(30);

  await page.goto('/charts');
  expect((await boxOf('Per categorie')).x).toBe((await boxOf('Incidenten per maand')).x);
});

test('on a phone: an earlier name is offered, two are merged, a victim is found, and Delete offers to void', async () => {
  const admin = await product.newOrganisation();
  const named = (title: string, name: string) =>
    admin.report({ title, 'industryFields.companyInvolved': name });
  await named('Clamp fell', 'Steigerbouw Jansen');
  await named('Board slid', 'Jansen Steigers');
  const id = await admin.report({ title: 'Cut finger', anyoneHurt: 'yes' });
  await admin.create('injury', { incidentId: id, personName: 'Jan Kowalski', treatment: 'first_aid' });
  const { page, screenshot } = await product.open(admin, { path: '/admin/names' });
  await page.getByRole('button', { name: /^Jansen Steigers/ }).click();
  await page.getByRole('button', { name: /^Is the same as/ }).click();
  await page.getByRole('radio', { name: 'Steigerbouw Jansen' }).click();
  await screenshot('names-merge');
  await button(page, 'Merge').click();
  await shown(page, '2 incidents').waitFor();
  await screenshot('names');

  await page.goto(`/incident/${id}?tab=standard`);
  await standardForm(page, 'en').unfold('construction');
  const company = page.getByRole('textbox', { name: /^Company involved/ });
  await company.fill('jans');
  await screenshot('names-offered');
  await page.getByRole('group', { name: 'Named before' }).getByRole('button').click();
  await expect.poll(() => company.inputValue()).toBe('Steigerbouw Jansen');

  await page.goto('/incidents?q=kowalski');
  await rows(page).click();
  await button(page, 'Delete').click();
  await page.getByRole('radio', { name: 'Duplicate' }).click();
  await screenshot('void');
  await page.getByRole('dialog').getByRole('button', { name: 'Void report' }).click();
  await button(page, 'Restore').click();
  await button(page, 'Void report').waitFor();
});
