import { existsSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { DESKTOP, PHONE } from './support/device';
import { button, productUnderTest, shown } from './support/product';
import { fromRoot } from './support/server';

const product = productUnderTest();

const register = [
  'Ongevallenregister 2025',
  'Nr;Datum;Wat;Soort;Ernst;Locatie;Verzuimdagen',
  'A-17;7-1-2025 14:30;Val van ladder bij het café;Ongeval;Pittig;Kade Noord;12',
  'A-18;3-2-2025;Olie gelekt uit de kraan;Milieu;Licht;Werf Zuid;',
  'A-19;volgt;Pallet viel uit de stelling;Bijna-ongeval;;Kade Noord;',
].join('\r\n');

async function chooseFile(page: Page, label: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name: 'register.csv', mimeType: 'text/csv', buffer });
}

async function pick(page: Page, field: string, option: string | RegExp) {
  await page.getByRole('button', { name: `${field}: ` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).first().click();
}

test('a coordinator settles encoding, columns, dates and words, imports, and undoes it', async () => {
  const coordinator = await (await product.newOrganisation()).invite('coordinator');
  const { page, screenshot, accessibilityFaults } = await product.open(coordinator, {
    path: '/incidents',
    width: DESKTOP,
  });
  await button(page, 'Import a register').click();
  await chooseFile(page, 'Choose a file', Buffer.from(register, 'latin1'));
  await shown(page, /Line 3 has characters that do not fit/).waitFor();
  await pick(page, 'Encoding', /Windows-1252/);
  await shown(page, /Choose the column with the title/).waitFor();
  await pick(page, 'Wat', /^Title$/);
  await page.getByRole('radio', { name: 'Day first' }).click();
  await shown(page, '“Pittig” is not known').waitFor();
  await screenshot('import-check-desktop');
  await pick(page, 'Pittig', 'Serious');
  await button(page, 'Import 2 incidents').waitFor();
  await shown(page, 'Row 5 · Datum').scrollIntoViewIfNeeded();
  await screenshot('import-problems-desktop');
  expect(await accessibilityFaults()).toEqual([]);
  await button(page, 'Import 2 incidents').click();

  await button(page, 'See the incidents').click();
  await page.getByRole('searchbox').fill('a-17');
  await expect
    .poll(() => page.getByText('Olie gelekt uit de kraan').filter({ visible: true }).count())
    .toBe(0);
  for (const text of ['Val van ladder bij het café', 'Serious']) await shown(page, text).waitFor();

  await button(page, 'Import a register').click();
  await button(page, 'Undo the import of register.csv').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Undo' }).click();
  await shown(page, 'Undone').waitFor();
  expect(await coordinator.call('GET', '/kpis?from=2025-01-01&to=2025-12-31')).toMatchObject({
    incidents: 0,
  });
});

test('an admin imports on a phone, in Dutch, and lands on charts of that period', async () => {
  const admin = await product.newOrganisation();
  const { page, screenshot } = await product.open(admin, { path: '/admin', width: PHONE, language: 'nl' });
  await button(page, 'Register importeren').click();
  await button(page, 'Kies een bestand').waitFor();
  await screenshot('import-start-phone');
  await chooseFile(
    page,
    'Kies een bestand',
    Buffer.from(register.replace('Wat', 'Onderwerp').replace('volgt', '23-3-2025')),
  );
  const start = button(page, '3 incidenten importeren');
  await start.waitFor();
  await screenshot('import-check-phone');
  await shown(page, 'Jouw woorden').evaluate((heading) => heading.scrollIntoView());
  await screenshot('import-words-phone');
  await shown(page, '2 locaties zijn nieuw').scrollIntoViewIfNeeded();
  await screenshot('import-preview-phone');
  await start.click();
  await shown(page, '3 incidenten geïmporteerd').waitFor();
  await screenshot('import-result-phone');
  await button(page, 'Bekijk de grafieken').click();
  await shown(page, '33%').waitFor();
});

test('a corrected register is offered as updates, under the choices that were made before', async () => {
  const admin = await product.newOrganisation();
  const { page, screenshot } = await product.open(admin, { path: '/import', width: PHONE, language: 'nl' });
  const file = (...rows: string[]) =>
    Buffer.from(['Nr;Datum;Tijd;Wat;Soort;Status;Ploeg', ...rows].join('\n'));
  await chooseFile(page, 'Kies een bestand', file('1;24-03-15;ochtend;Hand beknled;Ongeval;Open;Nachtploeg'));
  await pick(page, 'Wat', /^Titel$/);
  await page.getByRole('radio', { name: 'Jaar eerst' }).click();
  await button(page, '1 incident importeren').click();
  await button(page, 'Nog een bestand importeren').click();

  const corrected = '1;24-03-15;ochtend;Hand bekneld;Ongeval met verzuim;Gesloten;Nachtploeg';
  await chooseFile(page, 'Kies een bestand', file(corrected, '2;25-01-20;;Diesel gemorst;Milieu;Open;Dag'));
  await shown(page, 'Hand beknled → Hand bekneld').waitFor();
  await screenshot('import-remembered-phone');
  await page.getByRole('radio', { name: 'Bijwerken' }).click();
  const start = button(page, '1 importeren en 1 bijwerken');
  await start.waitFor();
  await shown(page, 'Gewijzigde rijen').evaluate((heading) => heading.scrollIntoView());
  await screenshot('import-updates-phone');
  await start.click();
  await button(page, 'Bekijk de incidenten').click();
  await page.getByRole('searchbox').fill('nachtploeg');
  await expect.poll(() => page.getByText('Diesel gemorst').filter({ visible: true }).count()).toBe(0);
  await shown(page, 'Hand bekneld').click();
  await shown(page, /^Geïmporteerd$/).waitFor();
  await shown(page, 'ochtend').scrollIntoViewIfNeeded();
  await screenshot('import-kept-phone');
  const midnights = page.getByText('00:00').filter({ visible: true });
  expect(await midnights.count()).toBe(0);
  await page.goto(new URL('/incidents', page.url()).href);
  await shown(page, 'Diesel gemorst').click();
  await button(page, 'Bewerken').click();
  await shown(page, 'Melding bewerken').waitFor();
  await screenshot('import-edit-phone');
  expect(await midnights.count()).toBe(0);
});

const osha = fromRoot('../shared/data/registers/osha-severe-injuries.csv.gz');

test.skipIf(!existsSync(osha))(
  "OSHA's register can be listed and charted (skipped where the file is absent)",
  async () => {
    const { page, screenshot } = await product.open(await product.newOrganisation(), {
      path: '/import',
      width: DESKTOP,
    });
    page.setDefaultTimeout(60_000);
    await chooseFile(page, 'Choose a file', gunzipSync(readFileSync(osha)));
    await pick(page, 'Encoding', /Windows-1252/);
    await button(page, 'Import 21,578 incidents').waitFor();
    await screenshot('import-osha-check');
    await button(page, 'Import 21,578 incidents').click();
    await shown(page, /[1-9][\d,]* of 21,578 imported/).waitFor();
    await screenshot('import-osha-progress');
    await button(page, 'See the charts').click();
    await shown(page, /21,?578/).waitFor();
    await screenshot('import-osha-charts');
    await page.goto(new URL('/incidents?from=2016-08-01&to=2016-08-31', page.url()).href);
    await shown(page, /1,?072/).waitFor();
    await screenshot('import-osha-list');
  },
  300_000,
);
