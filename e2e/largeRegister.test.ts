import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { button, openFromMenu, productUnderTest, shown } from './support/product';

const product = productUnderTest();

/** The engine pauses between its reads with a timer that names no delay. These now wait for `letRead`. */
function holdReading() {
  const [timer, held] = [window.setTimeout, [] as (() => void)[]];
  const holding = (...call: Parameters<typeof timer>) =>
    call.length === 1 ? held.push(call[0] as () => void) : timer(...call);
  function letRead() {
    window.setTimeout = timer;
    held.forEach((goOn) => goOn());
  }
  Object.assign(window, { setTimeout: holding, letRead });
}

test('Home and the report form work while a large copy is read, and no list shows a part of it', async () => {
  const admin = await product.newOrganisation();
  await admin.push(
    ...Array.from({ length: 1200 }, (_, index) => ({
      entity: 'incident',
      recordId: randomUUID(),
      fields: {
        title: `Clamp ${index} fell`,
        description: 'A load shifted on the forks. '.repeat(30),
        category: 'safety',
        occurredAt: new Date(Date.UTC(2022, 0, 1 + index)).toISOString(),
      },
    })),
  );
  const device = await product.open(admin);
  const { page } = device;
  await button(page, '1,200 Open incidents').waitFor();
  // It listens for news once all is stored.
  await Promise.all([page.waitForRequest(/wait=/), page.reload()]);

  await page.addInitScript(holdReading);
  await page.reload();
  await button(page, '1,200 Open incidents').waitFor();
  await shown(page, 'Clamp 1199 fell').waitFor();
  await device.screenshot('home-while-reading');
  const loading = page.getByRole('progressbar', { name: 'Loading' });
  expect(await loading.count()).toBe(1);

  await openFromMenu(page, 'Incidents');
  await loading.waitFor();
  expect(await page.getByTestId('result-count').count()).toBe(0);

  await openFromMenu(page, 'Report');
  await page.getByRole('radio', { name: 'Safety' }).click();
  await page.getByRole('textbox', { name: 'What happened?' }).fill('Typed early');
  await button(page, 'Report').click();
  await shown(page, 'Saved on this device').waitFor();
  await device.screenshot('saved-while-reading');
  await page.evaluate('letRead()');
  await shown(page, 'Received as number 1201').waitFor();
  await button(page, 'Back').click();
  await shown(page, '1,201 results').waitFor();

  // Opened directly, Charts works its figures out in slices first.
  await page.goto('/charts?from=2022-01-01&to=2022-12-31');
  await page.evaluate('letRead()');
  await page.getByTestId('tile-nearMissRatio').getByText('0 of 365').waitFor();
  expect(device.errors).toEqual([]);
});
