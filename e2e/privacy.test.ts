import { expect, test } from 'vitest';
import { DESKTOP } from './support/device';
import { button, productUnderTest, shown } from './support/product';

const product = productUnderTest();

test('an admin finds a person, exports, erases, and deals with the texts that are left', async () => {
  const admin = await product.newOrganisation();
  await admin.invite('reporter', 'Piet Qwarkstra');
  const incidentId = await admin.report({ title: 'Piet fell from the ladder' });
  await admin.create('injury', { incidentId, personName: 'Piet Qwarkstra' });
  await admin.create('message', { incidentId, text: 'Qwarkstra is back at work on Monday.' });
  const { page, screenshot, accessibilityFaults } = await product.open(admin, { path: '/admin/privacy' });

  await page.getByLabel('Name, e-mail address or phone number').fill('qwark');
  await page.keyboard.press('Enter');
  await shown(page, 'Member · Injured person').waitFor();
  await screenshot('privacy-search');
  await shown(page, 'Piet Qwarkstra').click();
  await shown(page, 'Texts that name them (2)').waitFor();
  await screenshot('privacy-person');
  expect(await accessibilityFaults()).toEqual([]);
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export as Word document').click(),
  ]);
  expect(file.suggestedFilename()).toMatch(/\.docx$/);

  async function erase() {
    await button(page, 'Erase').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Erase', exact: true }).click();
  }
  await erase();
  await shown(page, 'Texts that still name them (2)').waitFor();
  await button(page, /^Choose all/).click();
  await screenshot('privacy-left');
  await erase();
  await shown(page, 'No record or text holds this name any more.').waitFor();
  expect(JSON.stringify(await admin.call('GET', '/sync'))).not.toMatch(/Piet|Qwarkstra/);
});

test('a retention period shows what it will erase before it is switched on', async () => {
  const admin = await product.newOrganisation();
  const recordId = await admin.report();
  await admin.create('injury', { incidentId: recordId, personName: 'Piet Qwarkstra' });
  await admin.push({ entity: 'incident', recordId, fields: { status: 'investigating', severity: 'minor' } });
  const closing = {
    entity: 'incident',
    recordId,
    fields: { status: 'closed' },
    at: '2020-03-02T10:00:00Z',
  } as const;
  await admin.push(closing);
  const { page, screenshot } = await product.open(admin, {
    path: '/admin/privacy',
    language: 'nl',
    width: DESKTOP,
  });

  await button(page, 'Termijn instellen').click();
  await page.getByLabel('Jaren na het afsluiten').fill('5');
  await button(page, 'Tonen wat dit wist').click();
  await shown(page, 'Uit 1 incident').waitFor();
  await screenshot('retention-nl');
  expect(await admin.call('GET', '/privacy/retention')).toEqual({ years: null });
  await button(page, 'Aanzetten').click();
  await button(page, 'Aanzetten en wissen').click();
  await shown(page, 'Namen verdwijnen 5 jaar na het afsluiten').waitFor();
  await expect.poll(async () => JSON.stringify(await admin.call('GET', '/sync'))).not.toContain('Qwarkstra');
});
