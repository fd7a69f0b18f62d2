import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { DESKTOP } from './support/device';
import { button, openFromMenu, productUnderTest, shown } from './support/product';

const product = productUnderTest();

const cards = (page: Page) => page.getByTestId('incident-card').filter({ visible: true });
const count = (page: Page) => page.getByTestId('result-count').filter({ visible: true }).textContent();

test('filtering three incidents on environment gives exactly one, and Back and reload keep the filter', async () => {
  const admin = await product.newOrganisation();
  await admin.report({ title: 'Scaffold clamp fell', nearMiss: true });
  await admin.report({
    title: 'Diesel leak at generator',
    category: 'environment',
    description: 'About 5 litres.',
  });
  await admin.report({ title: 'Mirror broken', category: 'equipment_damage', severity: 'minor' });
  const { page, accessibilityFaults } = await product.open(admin, { path: '/incidents' });
  await expect.poll(() => count(page)).toBe('3 results');

  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Environment' }).click();
  await button(page, 'Show 1 result').click();
  await expect.poll(() => cards(page).allTextContents()).toEqual([expect.stringContaining('Diesel leak')]);
  expect(await accessibilityFaults()).toEqual([]);

  await cards(page).click();
  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.goBack();
  await expect.poll(() => count(page)).toBe('1 result');
  expect(new URL(page.url()).search).toBe('?category=environment');
  await page.reload();
  await expect.poll(() => count(page)).toBe('1 result');

  await button(page, 'Remove filter: Environment').click();
  await expect.poll(() => count(page)).toBe('3 results');
});

test('search works offline, ignores case and accents, finds a number, and says when nothing matches', async () => {
  const admin = await product.newOrganisation();
  await admin.report({ title: 'Uitgegleden bij het café' });
  await admin.report({ title: 'Ladder slid' });
  const { page, goOffline } = await product.open(admin, {
    path: '/incidents?status=nonsense',
    width: DESKTOP,
  });
  await expect.poll(() => count(page)).toBe('2 results');
  await goOffline();

  for (const [query, title] of [
    ['CAFE', 'Uitgegleden'],
    ['#2', 'Ladder slid'],
  ] as const) {
    await page.getByRole('searchbox').fill(query);
    await expect.poll(() => cards(page).allTextContents()).toEqual([expect.stringContaining(title)]);
  }
  await page.getByRole('searchbox').fill('100% & more?');
  await shown(page, 'Nothing found').waitFor();
  await page.reload();
  expect(await page.getByRole('searchbox').inputValue()).toBe('100% & more?');
  await button(page, 'Clear filters').click();
  await expect.poll(() => count(page)).toBe('2 results');
  expect(await page.getByRole('searchbox').inputValue()).toBe('');
});

test("a reporter sees their own incident only, without the coordinator's tabs", async () => {
  const admin = await product.newOrganisation();
  const [a, b] = [await admin.invite('reporter'), await admin.invite('reporter')];
  await a.report({ title: 'Reported by A', lat: 51.9055, lng: 4.4866, address: 'Kade 1' });
  const others = await b.report({ title: 'Reported by B' });
  const { page, accessibilityFaults } = await product.open(a);

  await openFromMenu(page, 'Incidents');
  await expect.poll(() => count(page)).toBe('1 result');
  await expect.poll(() => cards(page).allTextContents()).toEqual([expect.stringContaining('Reported by A')]);
  await cards(page).click();
  await shown(page, 'Received as number 1').waitFor();
  await page.getByRole('link', { name: 'Position: 51.9055° N · 4.4866° E' }).waitFor();
  expect(await page.getByRole('tab').allTextContents()).toEqual([
    'Overview',
    'Analysis',
    'Actions',
    'Messages',
  ]);
  expect(await page.getByRole('button', { name: /^(Delete|History|Start investigation)$/ }).count()).toBe(0);
  expect(await accessibilityFaults()).toEqual([]);

  await page.goto(`/incident/${others}`);
  await shown(page, 'Not available').waitFor();
});

test('a long list draws a screenful, scrolls to its oldest incident, and is still there after Back', async () => {
  const admin = await product.newOrganisation();
  await admin.push(
    ...Array.from({ length: 250 }, (_, index) => ({
      entity: 'incident' as const,
      recordId: crypto.randomUUID(),
      fields: {
        title: `Spill ${index}.`,
        category: 'environment',
        occurredAt: new Date(Date.now() - (index + 1) * 3_600_000).toISOString(),
      },
    })),
  );
  const { page } = await product.open(admin, { path: '/incidents' });
  await expect.poll(() => count(page)).toBe('250 results');
  await cards(page).first().hover();
  expect(await cards(page).count()).toBeLessThan(30);
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 20_000);
      return page.getByText('Spill 249.').isVisible();
    })
    .toBe(true);

  await page.getByText('Spill 249.').click();
  await shown(page, 'Place and weather').waitFor();
  expect(await page.getByTestId('incident-card').count()).toBeLessThan(40);
  await button(page, 'Back').click();
  await expect
    .poll(async () => (await cards(page).filter({ hasText: 'Spill 249.' }).boundingBox())?.y)
    .toSatisfy((y) => y > 0 && y < 740);
  expect(await cards(page).count()).toBeLessThan(40);
});
