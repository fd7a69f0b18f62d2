import { existsSync, readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { button, productUnderTest, shown } from './support/product';
import { signIn } from './support/device';
import { fromRoot } from './support/server';

const BUDGET_BYTES = 600_000;
const product = productUnderTest();

test('signing in and reaching the report form loads under 600 kB gzipped', async ({ skip }) => {
  if (!existsSync(fromRoot('dist/web/index.html.gz'))) skip('A --quick build is not minified.');
  const reporter = await (await product.newOrganisation()).invite('reporter');
  await reporter.report({ title: 'Loose cable' });
  const { page } = await product.open(undefined);
  await signIn(page, reporter);
  await shown(page, 'Loose cable').waitFor();
  await button(page, 'Report incident').click();
  await page.getByRole('heading', { name: 'Report incident' }).waitFor();

  const requested = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => new URL(name).pathname),
  );
  const files = [...new Set(['/index.html', ...requested])]
    .map((path) => fromRoot(`dist/web${path}`))
    .filter((file) => existsSync(file));
  const bytes = files.reduce((sum, file) => sum + gzipSync(readFileSync(file), { level: 9 }).length, 0);
  expect(files.filter((file) => file.endsWith('.woff2'))).toHaveLength(4);
  expect(bytes).toBeLessThan(BUDGET_BYTES);
});
