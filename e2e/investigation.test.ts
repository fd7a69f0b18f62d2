import { expect, test } from 'vitest';
import { DESKTOP, PHONE } from './support/device';
import { button, productUnderTest } from './support/product';
import { sidewaysOverflow } from './support/tour';

const product = productUnderTest();

test('a file is built offline, signed by a director, changed, and closed with a reason', async () => {
  const admin = await product.newOrganisation();
  const director = await admin.invite('reporter', 'Dora Director');
  const id = await admin.report({
    title: 'Fall through an opening',
    severity: 'serious',
    occurredAt: '2026-01-08T09:00:00Z',
  });
  await admin.push({ entity: 'incident', recordId: id, fields: { status: 'investigating' } });
  await admin.create('notice', {
    incidentId: id,
    party: 'inspectorate',
    notifiedAt: '2026-01-08T10:00:00Z',
    notifiedBy: 'Anna',
  });
  const device = await product.open(admin, { width: PHONE });
  const { page, screenshot } = device;
  const type = (label: string | RegExp, text: string) => page.getByLabel(label, { exact: true }).fill(text);
  const pick = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  async function saveSheet(name: string) {
    await screenshot(`investigation-${name}`);
    await button(page, 'Save').click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  await page.getByTestId('home-deadline').click();
  await device.goOffline();
  await button(page, 'Record who investigates').click();
  await pick('We do, as the employer');
  await type("Date of the inspector's letter", '12-1-2026');
  await page.keyboard.press('Tab');
  await saveSheet('deadline');
  await page.getByTestId('deadline').getByText('The report was due on 2 Feb 2026').waitFor();

  await button(page, 'Add to the timeline').click();
  await type('What happened', 'The cover is taken off');
  await saveSheet('moment');
  await button(page, 'Add statement').click();
  await type('Witness', 'Eva Smit');
  await button(page, 'Save').click();
  await page.getByText('Fill this in').waitFor();
  await type('Statement', 'It looked like any other sheet.');
  await saveSheet('statement');
  await button(page, 'Add document').click();
  await pick('Work permit');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles({
    name: 'permit.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
  });
  await page.getByText('permit.pdf').waitFor();
  await saveSheet('document');

  await button(page, 'Add direct cause').click();
  await page.getByRole('dialog').getByRole('textbox').fill('A loose sheet');
  await saveSheet('direct');
  await button(page, 'Find one with 5-why').click();
  await type('What went wrong?', 'He fell');
  await type(/^1\. Why/, 'The cover was off');
  await type(/^2\. And why/, 'No rule for covers');
  await pick('Procedures');
  await screenshot('investigation-chain');
  await button(page, 'Save analysis').click();
  await expect.poll(() => page.getByText('No measure answers this cause').count()).toBe(2);
  await button(page, 'Add measure for No rule for covers').click();
  await type('Title', 'Tag every cover');
  await button(page, /^Owner/).click();
  await pick(admin.name);
  await type('Due date', '1-3-2040');
  await page.getByRole('switch', { name: 'No rule for covers', checked: true }).scrollIntoViewIfNeeded();
  await screenshot('investigation-action');
  await button(page, 'Save action').click();
  await page.getByTestId('measure').waitFor();
  expect(await page.getByText('No measure answers this cause').count()).toBe(1);

  await button(page, /^Ask to sign:/).click();
  await pick('Dora Director');
  await button(page, 'Ask to sign').click();
  await page.getByText('not signed yet').waitFor();
  await screenshot('investigation-asked');
  expect([await device.accessibilityFaults(), await sidewaysOverflow(page)]).toEqual([[], []]);
  await device.goOnline();
  await expect.poll(() => page.getByText('Not sent yet').count(), { timeout: 20_000 }).toBe(0);

  const signer = await product.open(director, { width: DESKTOP, language: 'nl' });
  await signer.page.getByTestId('home-sign-request').click();
  await button(signer.page, 'Weigeren').click();
  await signer.page.getByLabel('Reden om niet te tekenen').fill('Ik wil het eerst bespreken');
  await button(signer.page, 'Opslaan').click();
  await signer.page.getByText('Geweigerd op').waitFor();
  await button(signer.page, 'Toch tekenen').click();
  await signer.screenshot('investigation-sign');
  await button(signer.page.getByRole('dialog').or(signer.page.getByRole('alertdialog')), 'Tekenen').click();
  await signer.page.getByText('Getekend op').waitFor();
  expect(await signer.page.getByRole('tab', { name: 'Onderzoek' }).count()).toBe(0);
  await page.getByText('Saw the report, the analyses and the actions only').waitFor();
  expect(await page.getByText('Changed since').count()).toBe(0);
  await button(page, 'Remove Eva Smit').click();
  await button(page, 'Delete').click();
  await page.getByText('Changed since: statements').waitFor();

  await page.getByText('Tag every cover').click();
  await button(page, 'Mark as done').click();
  await button(page, 'Mark as done').waitFor({ state: 'detached' });
  await page.goto(`/incident/${id}`);
  await button(page, 'Close incident').click();
  await page.getByTestId('loose-unverified').getByText('Tag every cover').waitFor();
  await button(page, 'Close anyway').click();
  await page.getByText('Fill this in').waitFor();
  await type('Reason for closing anyway', 'The client takes it over');
  await screenshot('investigation-close');
  await button(page, 'Close anyway').click();
  await button(page, 'Reopen').waitFor();
  await page.getByText('The client takes it over').waitFor();
});
