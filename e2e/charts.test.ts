import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addMonths, monthOf, monthsFrom } from '@incident/core/kpis/period';
import type { Edit } from '@incident/core/sync/protocol';
import { formatDate } from '@incident/core/text/format';
import { dayIn } from '@incident/core/time/calendar';
import type { Locator, Page } from 'playwright-core';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { readDocument } from '../server/test/support/documents';
import type { Account } from './support/accounts';
import { DESKTOP } from './support/device';
import { button, openFromMenu, productUnderTest, shown } from './support/product';

const product = productUnderTest();
const thisMonth = monthOf(dayIn('Europe/Amsterdam', Date.now()));
const lastYear = Number(thisMonth.slice(0, 4)) - 1;

const incidents = (count: number, month: string, fields: object = {}): Edit[] =>
  Array.from({ length: count }, () => ({
    entity: 'incident',
    recordId: randomUUID(),
    fields: { title: 'Clamp fell', category: 'safety', occurredAt: `${month}-15T10:00:00Z`, ...fields },
  }));

const tile = (page: Page, id: string) => page.getByTestId(`tile-${id}`);
const card = (page: Page, id: string) => page.getByTestId(`chart-${id}`);
const group = (page: Page, name: string) => page.getByRole('tab', { name });
const textOf = (locator: Locator) => expect.poll(() => locator.innerText());

async function expectToOpen(page: Page, control: Locator, rows: number, position?: { x: number; y: number }) {
  await control.click({ position });
  await textOf(page.getByTestId('result-count').filter({ visible: true })).toMatch(
    new RegExp(`^${rows} result`),
  );
  await page.goBack();
}

async function fourIncidents(admin: Account): Promise<string> {
  await Promise.all([
    admin.report({ nearMiss: true }),
    admin.report(),
    admin.report({ category: 'environment' }),
  ]);
  return admin.report({
    severity: 'serious',
    'standardFields.potentialSeverity': 'fatal',
    'standardFields.likelihood': '2',
    'standardFields.rootCauses': ['training'],
  });
}

it('says "Not enough data" at first; with four incidents, one a near miss, the ratio is 25% and the pie totals 4', async () => {
  const admin = await product.newOrganisation();
  const { page, goOffline } = await product.open(admin, { context: { hasTouch: true } });
  await openFromMenu(page, 'Charts');
  await shown(page, 'Not enough data').waitFor();

  await fourIncidents(admin);
  await page.reload();
  await textOf(tile(page, 'nearMissRatio')).toMatch(/25%\s+1 of 4/);
  await goOffline();
  await page.reload();
  await textOf(page.getByTestId('pie')).toBe('4');
  await button(page, 'Total: 4 incidents').tap({ position: { x: 30, y: 30 } });
  await textOf(page.getByTestId('result-count')).toMatch(/^1 result/);
  await page.goBack();
  await page.getByRole('radio', { name: 'Severity' }).click();
  await button(page, 'Not set: 3 incidents, 75%').waitFor();
  await button(page, 'How this is worked out: Near-miss ratio').click();
  await shown(page, 'Near misses ÷ all incidents').waitFor();
});

it('opens exactly the records behind each number, and Back keeps the filters', async () => {
  const admin = await product.newOrganisation();
  const siteId = await admin.create('site', { name: 'North' });
  const incidentId = await fourIncidents(admin);
  const { uid: ownerUid } = await admin.invite('reporter');
  for (const status of ['open', 'open', 'done'])
    await admin.create('action', {
      incidentId,
      ownerUid,
      status,
      title: 'Fit a rail',
      dueDate: '2099-01-01',
    });
  await admin.create('observation', { type: 'inspection', title: 'Monthly round' });
  await admin.push(...incidents(3, `${lastYear}-01`, { siteId }), ...incidents(2, `${lastYear}-01`));
  const { page } = await product.open(admin, { width: DESKTOP, path: '/charts?period=thisYear' });

  await expectToOpen(page, tile(page, 'nearMissRatio'), 1);
  await expectToOpen(page, tile(page, 'openActions'), 2);
  await expectToOpen(page, tile(page, 'onTime'), 1);
  await expectToOpen(page, button(page, 'Total: 4 incidents'), 3, { x: 130, y: 72 });
  await expectToOpen(page, button(page, 'Environment: 1 incident, 25%'), 1);
  await expectToOpen(
    page,
    card(page, 'observations').getByRole('button', { name: /Workplace inspection 1/ }),
    1,
  );
  await group(page, 'Causes').click();
  await expectToOpen(page, card(page, 'rootCauses').getByRole('button', { name: 'Training: 1' }), 1);
  await expectToOpen(page, card(page, 'rootCauses').getByRole('button', { name: /No root cause/ }), 3);
  await expectToOpen(page, card(page, 'risk').getByRole('button', { name: /^Fatal, Unlikely/ }), 1);
  await group(page, 'Trends').click();

  await button(page, 'Period: This year').click();
  await page.getByRole('radio', { name: 'Last year' }).click();
  await button(page, 'Site: All sites').click();
  await page.getByRole('radio', { name: 'North' }).click();
  await expectToOpen(
    page,
    card(page, 'trend').getByRole('button', { name: `Jan ${lastYear}: 3 incidents` }),
    3,
  );
  await button(page, 'Period: Last year').waitFor();
  await page.reload();
  await button(page, 'Site: North').waitFor();

  await button(page, 'Period: Last year').click();
  await page.getByRole('radio', { name: 'Custom period' }).click();
  await page.getByRole('textbox', { name: 'From' }).fill(`16-1-${lastYear + 1}`);
  await button(page, 'Show').click();
  await shown(page, 'The end lies before the start.').waitFor();
  await page.getByRole('textbox', { name: 'From' }).fill(`16-1-${lastYear}`);
  await button(page, 'Show').click();
  await shown(page, 'Not enough data').waitFor();
});

it('puts a spike on Home and on Charts, readable by pointer, keyboard and table, at 320 px in Dutch', async () => {
  const admin = await product.newOrganisation();
  const spike = addMonths(thisMonth, -1);
  const usual = monthsFrom(addMonths(spike, -24), spike).flatMap((month) => incidents(8, month));
  await admin.push(...usual, ...incidents(16, spike, { category: 'equipment_damage' }));
  const { page, accessibilityFaults } = await product.open(admin, { width: 320, language: 'nl' });
  await textOf(page.getByTestId('insight')).toContain('telde 24 incidenten; ongeveer 8 is gebruikelijk');
  await page.getByTestId('insight').click();
  await textOf(page.getByTestId('result-count')).toMatch(/^16 /);

  await openFromMenu(page, 'Grafieken');
  const trend = card(page, 'trend');
  await trend.getByRole('button', { name: /: 24 incidenten/ }).hover();
  await textOf(trend.getByTestId('readout')).toContain('Veiligheid 8 · Materieel 16');
  await card(page, 'control')
    .getByRole('button', { name: /Ongewoon hoog/ })
    .focus();
  await textOf(card(page, 'control').getByTestId('readout')).toContain('Ongewoon hoog');

  const clashes = await page.locator('svg').evaluateAll((pictures) =>
    pictures.flatMap((picture) => {
      const frame = picture.getBoundingClientRect();
      const labels = [...picture.querySelectorAll('text')].map((text) => ({
        text: text.textContent,
        box: text.getBoundingClientRect(),
      }));
      const meet = (a: DOMRect, b: DOMRect) =>
        a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
      return labels
        .filter(
          ({ box }) =>
            box.left < frame.left ||
            box.right > Math.min(frame.right, innerWidth) ||
            labels.some((other) => other.box !== box && meet(box, other.box)),
        )
        .map(({ text }) => text);
    }),
  );
  expect(clashes).toEqual([]);
  expect(await accessibilityFaults()).toEqual([]);
  expect(await trend.getByRole('table', { name: 'Incidenten per maand' }).ariaSnapshot()).toContain(
    '24 8 16',
  );
  await button(page, 'Toon als tabel: Incidenten per maand').click();
  expect(await trend.getByRole('row').count()).toBe(13);
  expect(await accessibilityFaults()).toEqual([]);
});

it('turns a pasted column of hours into rates, and exports the period', async () => {
  const admin = await product.newOrganisation();
  const incidentId = await admin.report({ occurredAt: `${lastYear}-03-10T10:00:00Z` });
  for (let person = 0; person < 3; person++)
    await admin.create('injury', { incidentId, absent: 'yes', workDaysLost: 15 });
  const { page, accessibilityFaults } = await product.open(admin, { path: '/charts?period=lastYear' });

  await group(page, 'Injuries').click();
  await button(page, 'Enter hours worked').click();
  if (!thisMonth.endsWith('-01')) await button(page, 'Previous year').click();
  const field = (month: string) =>
    page.getByRole('textbox', { name: formatDate(`${lastYear}-${month}`, 'monthYear', 'en') });
  await field('01').focus();
  await page.keyboard.insertText(`${lastYear}\n${'1000\n'.repeat(12)}`);
  await button(page, 'Fill in 12 months').click();
  await textOf(page.getByTestId('hours-total')).toBe('12,000 h');
  await page.getByText('Undo').click();
  await textOf(page.getByTestId('hours-total')).toBe('0 h');
  await field('01').focus();
  await page.keyboard.insertText(`Hours\n${'26.500\n'.repeat(11)}lots\n`);
  await button(page, 'Fill in 11 months').click();
  await shown(page, `11 months filled in. Not saved: December ${lastYear}.`).waitFor();
  expect(await field('12').inputValue()).toBe('lots');
  await field('12').fill('28500');
  await page.keyboard.press('Enter');
  await textOf(page.getByTestId('hours-total')).toBe('320,000 h');
  expect(await accessibilityFaults()).toEqual([]);

  await button(page, 'Back').click();
  await textOf(tile(page, 'injuryFrequency')).toMatch(/9\.4\s+3 cases in 320,000 h/);
  await textOf(card(page, 'rates')).toContain('1.93 to 27.4');
  await tile(page, 'injuryFrequency').click();
  await expect.poll(() => page.getByTestId('injured-person').count()).toBe(3);
  await page.goBack();

  await button(page, 'Export').click();
  for (const [name, start] of [
    ['Incidents for Excel (XLSX)', 'PK'],
    ['Incidents as CSV', '\uFEFFNumber,'],
  ] as const) {
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
    expect((await readFile(await download.path(), 'utf8')).slice(0, start.length)).toBe(start);
  }
});

it('narrows every chart in two taps on a phone, keeps that, and makes an image and the monthly report of it', async () => {
  const admin = await product.newOrganisation();
  const lastMonth = addMonths(thisMonth, -1);
  const incidentId = await admin.report({ occurredAt: `${lastMonth}-10T10:00:00Z` });
  await admin.create('injury', { incidentId, mechanism: '30_height' });
  await admin.push(...incidents(3, lastMonth));
  const { page } = await product.open(admin, { path: '/charts?period=lastMonth' });
  const saved = async (control: Locator) => {
    const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
    return readFile(await download.path());
  };

  await button(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'Fall from height' }).click();
  const columns = card(page, 'trend').getByRole('button', { name: /: \d+ incident/ });
  await expect.poll(() => columns.count()).toBe(12);
  await card(page, 'trend')
    .getByRole('button', { name: /: 1 incident/ })
    .click();
  await textOf(page.getByTestId('result-count')).toMatch(/^1 result/);
  await button(page, 'Back').click();
  await textOf(tile(page, 'nearMissRatio')).toContain('0 of 1');
  await openFromMenu(page, 'Actions');
  await openFromMenu(page, 'Charts');
  await page.reload();
  await textOf(tile(page, 'nearMissRatio')).toContain('0 of 1');

  await button(page, 'Save as an image: Incidents per month').click();
  const image = await sharp(await saved(button(page, 'Save image'))).stats();
  expect(image.isOpaque && image.entropy > 0.2).toBe(true);
  await button(page, 'Close').click();

  await button(page, 'Monthly report').click();
  await page.getByRole('textbox', { name: 'Your conclusions' }).fill('Rails on every roof.');
  const { text } = await readDocument(await saved(button(page, 'Word')), 'docx');
  expect(text).toMatch(/Fall from height.*Rails on every roof/);
});
