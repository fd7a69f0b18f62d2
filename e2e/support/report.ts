import type { Incident } from '@incident/core/records/incident';
import type { Page } from 'playwright-core';
import type { Account } from './accounts';
import { button } from './product';

export const QUAY = { latitude: 51.9, longitude: 4.48 };

export const titleField = (page: Page) => page.getByLabel('What happened?');

export const chooseCategory = (page: Page, name = 'Safety') =>
  page.getByRole('radio', { name, exact: true }).click();

export async function beginReport(page: Page, title: string) {
  await button(page, 'Report incident').first().click();
  await chooseCategory(page);
  await titleField(page).fill(title);
}

export const tapReport = (page: Page) => button(page, 'Report').click();

type Upload = { name: string; mimeType: string; buffer: Buffer };

export const jpeg = (buffer: Buffer): Upload => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

export async function attach(page: Page, files: Upload[], source: 'Camera' | 'Library' = 'Library') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, source).click()]);
  await chooser.setFiles(files);
}

/** The pixel widths of the thumbnails that have really loaded. */
export const photoWidths = (page: Page) =>
  page
    .getByRole('button', { name: /^Photo \d+ of \d+$/ })
    .locator('img')
    .evaluateAll((images) => images.map((image) => (image as HTMLImageElement).naturalWidth));

export async function incidentsOf(account: Account): Promise<Incident[]> {
  return (await account.call<{ records: { incidents: Incident[] } }>('GET', '/sync')).records.incidents;
}
