import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readDocument } from '../server/test/support/documents';
import { PHONE } from './support/device';
import { button, productUnderTest } from './support/product';

const product = productUnderTest();

test("an admin follows a gap to the settings, adds a logo, and exports the employer's report and the register", async () => {
  const admin = await product.newOrganisation();
  const id = await admin.report({ title: 'Fall from a ladder', anyoneHurt: 'yes', severity: 'serious' });
  await admin.create('injury', { incidentId: id, personName: 'Piet Bos', treatment: 'admitted' });
  const { page, screenshot } = await product.open(admin, {
    width: PHONE,
    path: `/incident/${id}?tab=export`,
  });
  async function downloaded(name: string) {
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
    return readDocument(await readFile(await download.path()), 'pdf');
  }
  async function chooseLogo(name: string, buffer: Buffer) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, 'Choose a logo').click(),
    ]);
    await chooser.setFiles({ name, mimeType: 'image/png', buffer });
  }

  const companyGap = page.getByTestId('report-gap').filter({ hasText: 'Chamber of Commerce' });
  await companyGap.click();
  await chooseLogo('logo.pdf', Buffer.from('%PDF-1.4\n'));
  await page.getByText('Choose a JPEG or PNG').waitFor();
  const create = { width: 300, height: 100, channels: 3, background: 'orange' } as const;
  await chooseLogo('logo.png', await sharp({ create }).png().toBuffer());
  await button(page, 'Remove logo').waitFor();
  await page.getByLabel('Address', { exact: true }).fill('Dijk 2, Delft');
  await page.getByLabel('Chamber of Commerce number').fill('12345678');
  await page.keyboard.press('Tab');
  await screenshot('documents-letterhead');

  await page.goBack();
  await companyGap.waitFor({ state: 'detached' });
  // The logo may still be on its way.
  await expect.poll(async () => (await downloaded('Report as PDF')).images, { timeout: 20_000 }).toBe(1);
  const report = await downloaded('Report as PDF');
  expect(report.text).toMatch(/Werkgeversrapportage.*Concept.*Dijk 2, Delft.*Piet Bos/);

  await page.goto('/accident-register');
  await button(page, 'Export the register').click();
  await screenshot('documents-register');
  expect((await downloaded('PDF')).text).toContain('#1 Fall from a ladder');
});
