import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { button, productUnderTest, shown } from './support/product';
import { fromRoot } from './support/server';

const product = productUnderTest();

async function scriptsOf(page: Page): Promise<string> {
  const paths = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => new URL(name).pathname),
  );
  return paths
    .filter((path) => path.endsWith('.js'))
    .map((path) => readFileSync(fromRoot(`dist/web${path}`), 'utf8'))
    .join();
}

test('the web app loads one language, and can still switch offline', async () => {
  const admin = await product.newOrganisation();
  const { page, goOffline } = await product.open(admin, { language: 'nl' });
  await shown(page, 'Incident melden').waitFor();
  const scripts = await scriptsOf(page);
  expect(['Recente incidenten', 'Recent incidents'].map((text) => scripts.includes(text))).toEqual([
    true,
    false,
  ]);

  await goOffline();
  await button(page, 'Instellingen').click();
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
});

test('a profile that is copied in Dutch has its English words too', async () => {
  const admin = await product.newOrganisation();
  const { page } = await product.open(admin, { path: '/admin/custom-profile', language: 'nl' });
  await button(page, 'Beginnen met een kopie van ‘VCA’').click();
  await button(page, 'Publiceren en gebruiken').click();
  const published = async () =>
    (await admin.call<{ records: { forms?: { sections: { title: object }[] }[] } }>('GET', '/sync')).records
      .forms?.[0]?.sections[0]?.title;
  await expect.poll(published).toEqual({ en: 'Work and preparation', nl: 'Werk en voorbereiding' });
});
