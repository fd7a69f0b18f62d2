// The web app is bundled by Vite. Phones get Metro's bundle, with other transforms and some library modules left
// out. Metro's web export is the nearest to that which a browser can run.
import { mkdtempSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { expo } from './support/expo';
import { openFromMenu, productUnderTest, shown } from './support/product';
import { beginReport, incidentsOf, tapReport } from './support/report';
import { standardForm, standardTab } from './support/standardForm';

const output = mkdtempSync(path.join(tmpdir(), 'incident-metro-'));

beforeAll(async () => {
  // Hermes' compiler has no build for Linux on Arm.
  const bytecode = process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await expo(['export', '-p', 'ios', '-p', 'android', '-p', 'web', '--output-dir', output, ...bytecode]);
}, 900_000);
afterAll(() => rm(output, { recursive: true, force: true }));

const product = productUnderTest({ WEB_DIR: output });

test.for(['ios', 'android'])('Metro bundles the app for %s', async (platform) => {
  const { fileMetadata } = JSON.parse(await readFile(path.join(output, 'metadata.json'), 'utf8'));
  const { bundle, assets } = fileMetadata[platform] as { bundle: string; assets: { ext: string }[] };
  const code = await readFile(path.join(output, bundle));
  expect(code.includes('No incidents yet')).toBe(true);
  expect(code.includes('hasSpares'), 'spare copies are for Android').toBe(platform === 'android');
  expect(
    assets.filter(({ ext }) => ext === 'ttf'),
    'three weights of Inter, and Ionicons',
  ).toHaveLength(4);
});

test('Metro’s bundle reports offline, fills in the form and draws the charts', async () => {
  const admin = await product.newOrganisation();
  const device = await product.open(admin);
  const { page } = device;
  expect(await page.locator('script[src^="/_expo/"]').count()).toBeGreaterThan(0);

  // A phone has all its code on board. This export has chunks, and no service worker to keep them.
  await page.route('**/_expo/**', (route) =>
    route.fulfill({ path: path.join(output, new URL(route.request().url()).pathname) }),
  );
  device.cable.unplug();
  await device.context.setOffline(true);
  await beginReport(page, 'Clamp fell');
  await tapReport(page);
  await shown(page, 'Overview').waitFor();
  expect(await incidentsOf(admin)).toEqual([]);
  await device.goOnline();
  await expect.poll(() => incidentsOf(admin)).toMatchObject([{ title: 'Clamp fell', status: 'reported' }]);

  const [incident] = await incidentsOf(admin);
  await page.goto(standardTab(incident!.id));
  const form = standardForm(page, 'en');
  await form.fill('classify', { severity: 'serious' });
  await form.fill('event', { activity: 'Fitting a gutter' });
  await expect
    .poll(() => incidentsOf(admin))
    .toMatchObject([{ severity: 'serious', standardFields: { activity: 'Fitting a gutter' } }]);

  await Promise.all([admin.report({ nearMiss: true }), admin.report(), admin.report()]);
  await page.goto('/');
  await openFromMenu(page, 'Charts');
  await expect.poll(() => page.getByTestId('tile-nearMissRatio').innerText()).toMatch(/25%\s+1 of 4/);
  await page.getByTestId('pie').first().waitFor();
});
