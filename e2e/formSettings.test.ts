import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { DESKTOP } from './support/device';
import { button, productUnderTest, shown } from './support/product';
import { standardForm, standardTab } from './support/standardForm';

const product = productUnderTest();

async function pick(page: Page, field: RegExp, search: string, option: RegExp) {
  await page.getByRole('button', { name: field }).click();
  await page.getByRole('dialog').getByLabel('Search').fill(search);
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}

test("the organisation's settings decide what the form asks", async () => {
  const admin = await product.newOrganisation();
  const incidentId = await admin.report({ anyoneHurt: 'yes' });
  await admin.create('injury', { incidentId, treatment: 'admitted' });
  const device = await product.open(admin, { path: '/admin/organisation', width: DESKTOP });
  const { page } = device;
  await page.getByRole('radio', { name: 'VCA', exact: true }).click();
  await page.getByRole('radio', { name: 'General', exact: true }).click();
  await page.getByRole('switch', { name: /Record injury type/ }).click();
  await page.getByLabel('Name', { exact: true }).fill('Kade Infra');
  await pick(page, /Country/, 'Belg', /Belgium/);
  await pick(page, /Time zone/, 'Bruss', /Brussels/);
  await page.getByLabel('New department').fill('Roads');
  await button(page, 'Add department').click();
  await expect
    .poll(() => admin.call('GET', '/me'))
    .toMatchObject({
      organisation: {
        name: 'Kade Infra',
        standardProfile: 'vca',
        industry: 'general',
        injuryDetails: false,
        country: 'BE',
        timeZone: 'Europe/Brussels',
        departments: ['Roads'],
      },
    });
  expect(await device.accessibilityFaults()).toEqual([]);

  await page.goto(standardTab(incidentId));
  const { field, unfold, progress } = standardForm(page, 'en');
  await progress.getByText('VCA · General').waitFor();
  await field('treatment').waitFor();
  expect([await field('injuryType').count(), await page.getByTestId('flag-inspectorate').count()]).toEqual([
    0, 0,
  ]);
  await unfold('general');
  await field('department').getByRole('radio', { name: 'Roads' }).waitFor();
  await device.screenshot('standard-settings');
});

test('a written reason is not lost by closing its dialog, and clears the flag until the outcome is worse', async () => {
  const admin = await product.newOrganisation();
  const incidentId = await admin.report({ anyoneHurt: 'yes', severity: 'moderate' });
  await admin.create('injury', { incidentId, treatment: 'outpatient', permanent: 'possibly' });
  const device = await product.open(admin, { path: standardTab(incidentId), language: 'nl' });
  const { page } = device;
  const flag = page.getByTestId('flag-inspectorate');
  const reason = page.getByLabel('Waarom is een melding niet nodig?');

  await flag.getByRole('button').click();
  await page.getByRole('radio', { name: 'Niet gemeld' }).click();
  await button(page, 'Opslaan').click();
  await shown(page, 'Vul dit in.').waitFor();
  await reason.fill('De arts verwacht volledig herstel');
  await page.getByRole('dialog').getByRole('button', { name: 'Sluiten' }).click();
  await shown(page, 'Je invoer weggooien?').waitFor();
  await device.screenshot('written-reason');
  await button(page, 'Verder invullen').click();
  expect(await device.accessibilityFaults()).toEqual([]);
  await button(page, 'Opslaan').click();
  await flag.waitFor({ state: 'detached' });

  const { unfold, fill } = standardForm(page, 'nl');
  await unfold('notices');
  await shown(page, 'Niet gemeld: De arts verwacht volledig herstel').waitFor();
  await fill('person', { treatment: 'admitted' });
  await flag.getByText(/Waarschijnlijk meldingsplichtig: ziekenhuisopname/).waitFor();
});

test('a date that cannot be read stays in its field, and counts as not saved', async () => {
  const admin = await product.newOrganisation();
  const incidentId = await admin.report({ anyoneHurt: 'yes', occurredAt: '2026-01-08T10:00:00Z' });
  await admin.create('injury', { incidentId, absent: 'yes' });
  const device = await product.open(admin, { path: standardTab(incidentId), width: DESKTOP });
  const { fill, field, progress } = standardForm(device.page, 'en');
  await fill('person', { returnedOn: '31-2-2026' });
  await progress.getByText('1 answer not saved').waitFor();
  expect(await field('returnedOn').getByRole('textbox').inputValue()).toBe('31-2-2026');
  await fill('person', { returnedOn: '14-1-2026' });
  await progress.getByText('Saved', { exact: true }).waitFor();
  await field('calendarDaysLost').getByText('5', { exact: true }).waitFor();
  await field('returnedOn').getByRole('textbox').focus();
  await device.screenshot('standard-absence');
});

test('a sheet in Admin asks before it drops typed text', async () => {
  const { page } = await product.open(await product.newOrganisation(), { path: '/admin/webhooks' });
  await button(page, 'Add webhook').click();
  await page.getByLabel('Web address').fill('https://');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await button(page, 'Keep editing').click();
  expect(await page.getByLabel('Web address').inputValue()).toBe('https://');
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
});
