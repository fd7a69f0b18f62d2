import { cpSync, mkdtempSync } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { signIn } from './support/device';
import { button, openFromMenu, productUnderTest, shown } from './support/product';
import { beginReport, titleField } from './support/report';
import { fromRoot } from './support/server';

// A copy of the web build, to take files from and to upgrade.
const web = mkdtempSync(path.join(tmpdir(), 'incident-web-'));
const assets = path.join(web, 'assets');
const product = productUnderTest(() => {
  cpSync(fromRoot('dist/web'), web, { recursive: true, filter: (file) => !/\.(gz|br)$/.test(file) });
  return { WEB_DIR: web };
});
afterAll(() => rm(web, { recursive: true, force: true }));

/** Makes requests for a file fail, until the returned function is called. */
async function withhold(file: string) {
  await rename(file, `${file}.away`);
  return () => rename(`${file}.away`, file);
}

/** Gives every script another name, as a new release does. */
async function upgrade() {
  const renamed = (text: string) => text.replace(/-[\da-f]{8}([\da-f]{8}\.js)/g, '-00000000$1');
  const scripts = (await readdir(assets)).filter((name) => name.endsWith('.js'));
  for (const name of [...scripts.map((script) => `assets/${script}`), 'index.html', 'sw.js']) {
    const code = renamed(await readFile(path.join(web, name), 'utf8'));
    await rm(path.join(web, name));
    await writeFile(path.join(web, renamed(name)), code.replace(/(revision"?: ?")\w/g, '$1x'));
  }
}

const scriptNamed = async (start: string) =>
  path.join(
    assets,
    (await readdir(assets)).find((name) => name.startsWith(start))!,
  );

test('after a failed request on the first visit, offline use is promised only once it is real', async () => {
  const giveBack = await withhold(await scriptNamed('Import-'));
  const admin = await product.newOrganisation();
  const { page, goOffline } = await product.open(undefined);
  await page.evaluate(() => {
    navigator.storage.persist = async () => Boolean((document.body.dataset.asked = 'yes'));
  });
  await signIn(page, admin);
  await shown(page, /Reporting takes a minute\.$/).waitFor();
  expect(await page.locator('body').getAttribute('data-asked'), 'persistent storage').toBe('yes');
  // The first try has failed once the browser has dropped its registration.
  await expect
    .poll(() => page.evaluate(async () => !(await navigator.serviceWorker.getRegistration())))
    .toBe(true);
  expect(await page.getByText('without signal').count()).toBe(0);

  await giveBack();
  await shown(page, 'works without signal').waitFor({ timeout: 70_000 });
  await goOffline();
  await page.reload();
  await shown(page, 'Offline · you can still report').waitFor();
});

test('when the main script fails, the page says so and offers another try', async () => {
  const [, main] = /type="module" src="([^"]+)"/.exec(await readFile(path.join(web, 'index.html'), 'utf8'))!;
  const giveBack = await withhold(path.join(web, main!));
  const { page, screenshot, errors } = await product.open(undefined);
  await shown(page, 'The app has not loaded yet').waitFor();
  await shown(page, 'De app is nog niet geladen').waitFor();
  await screenshot('not-loaded');
  expect(errors).toEqual([]);

  await giveBack();
  await page.getByRole('link', { name: 'Try again' }).click();
  await button(page, 'Sign in').waitFor();
  expect(await page.getByText('The app has not loaded yet').count()).toBe(0);
});

test('a tab that stays open across an upgrade moves to the new version, and keeps what was typed', async () => {
  const { page, errors } = await product.open(await product.newOrganisation());
  await shown(page, 'works without signal').waitFor();
  await beginReport(page, 'Clamp fell');
  await page.goBack();

  await upgrade();
  await page.evaluate(async () => {
    const replaced = new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = resolve));
    document.dispatchEvent(new Event('visibilitychange'));
    await replaced;
  });
  await page
    .context()
    .newCDPSession(page)
    .then((session) => session.send('Network.clearBrowserCache'));
  await openFromMenu(page, 'Charts');
  await shown(page, 'Not enough data').waitFor();
  expect(await page.locator('script[type=module]').getAttribute('src')).toContain('-00000000');
  expect(errors.splice(0).filter((error) => !error.includes('dynamically imported module'))).toEqual([]);

  await openFromMenu(page, 'Home');
  await button(page, 'Continue').click();
  expect(await titleField(page).inputValue()).toBe('Clamp fell');
});
