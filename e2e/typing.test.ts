import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import type { Account } from './support/accounts';
import { DESKTOP } from './support/device';
import { button, productUnderTest, shown } from './support/product';
import { beginReport, tapReport, titleField } from './support/report';
import { standardForm, standardTab } from './support/standardForm';

const product = productUnderTest();

type Pulled = Record<string, Record<string, unknown>[]>;
const pulled = async (account: Account, collection: string) =>
  (await account.call<{ records: Pulled }>('GET', '/sync')).records[collection] ?? [];
const field = (page: Page, name: string | RegExp) => page.getByRole('textbox', { name, exact: true });
const year = new Date().getFullYear();

/** Key by key, and with a rest halfway that is longer than any pause after which text is saved. */
async function typeSlowly(page: Page, first: string, rest: string) {
  // A field that selects its text on focus does so from a timer, which a script can outrun.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type(first);
  await page.waitForTimeout(900);
  await page.keyboard.type(rest);
}

test('a report is not dated by the keystrokes on the way to a typo', async () => {
  const admin = await product.newOrganisation();
  const { page } = await product.open(admin);
  await beginReport(page, 'Clamp fell');
  await button(page, /^Time/).click();
  await field(page, 'Date').focus();
  await typeSlowly(page, '5-1-20', '7');
  await button(page, 'Close').click();
  await shown(page, '“5-1-207” is not used').waitFor();

  await page.reload();
  await tapReport(page);
  await button(page, 'Correct it').click();
  await button(page, /^Time/).click();
  expect(await field(page, 'Date').inputValue()).toBe('5-1-207');
  await button(page, 'Done').click();
  await shown(page, 'Enter a date as day-month-year.').waitFor();
  await button(page, 'Close').click();
  await tapReport(page);
  await button(page, 'Go on without it').click();

  await expect.poll(() => pulled(admin, 'incidents')).toHaveLength(1);
  const [incident] = await pulled(admin, 'incidents');
  expect(Date.now() - Date.parse(String(incident?.occurredAt))).toBeLessThan(600_000);
});

test('a typo leaves the day of return standing, and a day without a year follows the incident', async () => {
  const admin = await product.newOrganisation();
  const incidentId = await admin.report({ anyoneHurt: 'yes', occurredAt: '2024-12-18T10:00:00Z' });
  await admin.create('injury', {
    incidentId,
    absent: 'yes',
    absenceFrom: '2024-12-19',
    returnedOn: '2024-12-29',
  });
  const { page } = await product.open(admin, { path: standardTab(incidentId), width: DESKTOP });
  const form = standardForm(page, 'en');
  await form.unfold('person');
  const returned = form.field('returnedOn').getByRole('textbox');
  await returned.focus();
  await typeSlowly(page, '29-12-2025', '6');
  await form.fill('person', { absenceFrom: '21-12' });
  await shown(page, '1 answer not saved').waitFor();
  await expect
    .poll(() => pulled(admin, 'injuries'))
    .toMatchObject([{ absenceFrom: '2024-12-21', returnedOn: '2024-12-29' }]);

  await page.goto('/');
  await shown(page, 'An answer is not saved').click();
  await shown(page, 'It is still 29 Dec 2024.').waitFor();
  expect(await returned.inputValue()).toBe('29-12-20256');
  await button(page, 'Discard').click();
  await expect.poll(() => returned.inputValue()).toBe('29 Dec 2024');
  await shown(page, '1 answer not saved').waitFor({ state: 'hidden' });
});

test('a cost with two readings waits for its answer, also on another tab', async () => {
  const admin = await product.newOrganisation();
  const id = await admin.report({ category: 'equipment_damage', severity: 'minor' });
  const { page } = await product.open(admin, { path: standardTab(id), width: DESKTOP });
  const form = standardForm(page, 'en');
  const answers = async () => (await pulled(admin, 'incidents'))[0]?.standardFields;
  await form.fill('damage', { costEstimate: '€ 1250,-' });
  await expect.poll(answers).toEqual({ costEstimate: 125_000 });

  await form.field('costEstimate').getByRole('textbox').focus();
  await typeSlowly(page, '12.5', '00');
  await page.getByRole('tab', { name: 'Overview' }).click();
  await page.getByRole('tab', { name: 'Standard' }).click();
  await shown(page, 'Which number do you mean?').waitFor();
  expect(await answers()).toEqual({ costEstimate: 125_000 });
  await button(page, '12500').click();
  await expect.poll(answers).toEqual({ costEstimate: 1_250_000 });
});

test('hours are stored when typing ends on a number, and a closed page loses none', async () => {
  const admin = await product.newOrganisation();
  const { page } = await product.open(admin, { path: '/hours' });
  const month = field(page, /^January/);
  const stored = async () => (await pulled(admin, 'hours')).map(({ hours }) => hours);
  await month.fill('10000');
  await month.blur();
  await expect.poll(stored).toEqual([10_000]);

  await month.focus();
  await typeSlowly(page, '9', '');
  // What the field gets when its window is left: a blur, though the cursor stays.
  await month.dispatchEvent('focusout');
  await month.dispatchEvent('focusin');
  await page.waitForTimeout(100);
  await page.keyboard.type('500 uur');
  await month.blur();
  await shown(page, 'It is still 10,000.').waitFor();
  await page.reload();
  await shown(page, 'Enter one number').waitFor();
  expect([await month.inputValue(), await stored()]).toEqual(['9500 uur', [10_000]]);

  await month.focus();
  await typeSlowly(page, '9500', '');
  await page.goto('/');
  await shown(page, 'Hours worked are not saved').click();
  await button(page, 'Use this').click();
  await expect.poll(stored).toEqual([9500]);
});

test('a half-typed due date or position holds up saving, and a whole one needs no leaving', async () => {
  const admin = await product.newOrganisation();
  const incidentId = await admin.report();
  const id = await admin.create('action', {
    incidentId,
    title: 'Fit boards',
    ownerUid: admin.uid,
    dueDate: '2030-01-07',
  });
  await admin.create('site', { name: 'North', lat: 51.9, lng: 4.48 });
  const { page } = await product.open(admin, { path: `/action?id=${id}` });
  // A tap on a phone leaves the cursor in the field.
  const tap = (name: string) => button(page, name).dispatchEvent('click');

  await field(page, 'Due date').fill('8-1-203');
  await tap('Save action');
  await shown(page, 'Not saved yet: check the marked fields.').waitFor();
  await field(page, 'Due date').fill(`8-1-${year + 1}`);
  await tap('Save action');
  await shown(page, 'Say why the due date moves.').first().waitFor();
  await field(page, 'Why does the date move?').fill('Boards are late');
  await tap('Save action');
  await expect
    .poll(() => pulled(admin, 'actions'))
    .toMatchObject([{ dueDate: `${year + 1}-01-08`, dueDateReason: 'Boards are late' }]);

  await page.goto('/admin/sites');
  await button(page, 'North').click();
  await field(page, /^Latitude/).fill('519');
  await tap('Save');
  await shown(page, 'Enter 90 or less.').waitFor();
  await page.reload();
  await button(page, 'North').click();
  expect(await field(page, /^Latitude/).inputValue()).toBe('519');
  await field(page, /^Latitude/).fill('51,922');
  await tap('Save');
  await expect.poll(() => pulled(admin, 'sites')).toMatchObject([{ lat: 51.922, lng: 4.48 }]);
});

test('a notification time that lacks its hour is not recorded', async () => {
  const admin = await product.newOrganisation();
  const id = await admin.report({ anyoneHurt: 'yes', severity: 'fatal', occurredAt: '2024-12-18T10:00:00Z' });
  const { page } = await product.open(admin, { path: standardTab(id) });
  const dialog = page.getByRole('dialog');
  const open = () =>
    page
      .getByTestId(/^flag-/)
      .getByRole('button')
      .first()
      .click();
  await open();
  await dialog.getByRole('textbox').nth(0).fill('19-12');
  await dialog.getByRole('textbox').nth(1).fill('');
  await field(page, 'Reference').fill('NLA-17');
  await button(page, 'Save').click();
  await shown(page, 'Enter both a date and a time.').waitFor();

  await page.reload();
  await open();
  await dialog.getByRole('textbox').nth(1).fill('1430');
  await button(page, 'Save').click();
  await expect
    .poll(() => pulled(admin, 'notices'))
    .toMatchObject([{ notifiedAt: '2024-12-19T13:30:00.000Z', reference: 'NLA-17' }]);
});

test('text from Word keeps its words apart', async () => {
  const admin = await product.newOrganisation();
  const { page } = await product.open(admin, { width: DESKTOP });
  await beginReport(page, '');
  await titleField(page).focus();
  await page.keyboard.insertText('Clamp\vfell');
  await page.locator('textarea').last().focus();
  await page.keyboard.insertText('Ladder\vslipped\faway');
  await tapReport(page);
  await expect
    .poll(() => pulled(admin, 'incidents'))
    .toMatchObject([{ title: 'Clamp fell', description: 'Ladder\nslipped\naway' }]);
});
