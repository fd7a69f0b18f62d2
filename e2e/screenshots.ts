// Run by `npm run screenshots`.
import { mkdir } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import type { GeoContext } from '@incident/core/geo/context';
import type { Page } from 'playwright-core';
import sharp, { type Sharp } from 'sharp';
import { sites, type Person } from '../server/demo/content';
import { LATEST } from '../server/demo/latest';
import { drawPicture } from '../server/demo/pictures';
import { launchChromium } from './support/chromium';
import { demoSignIn, startDemo } from './support/demo';
import { DESKTOP, openDevice, type Device } from './support/device';
import { shown } from './support/product';
import { attach, chooseCategory, jpeg, photoWidths, tapReport, titleField } from './support/report';
import { fromRoot } from './support/server';
import { standardTab } from './support/standardForm';
import { visit } from './support/tour';

const PHONE = { width: 393, height: 852 };
const SCALE = 1.5;
const [GAP, CORNER] = [16 * SCALE, 20 * SCALE];
const BACKDROP = '#DCE3EC';
/** Charts measure themselves and photos load after the screen is drawn. */
const SETTLE_MS = 1500;

/** The demo has no weather source, so the report form gets this answer. */
const surroundings: GeoContext = {
  address: 'Kade 1, Rotterdam',
  addressStatus: 'found',
  weatherStatus: 'found',
  tempC: 12,
  code: 3,
  windKmh: 18,
  windDirDeg: 240,
};

const [demo, browser] = await Promise.all([startDemo(), launchChromium()]);

const devices: Device[] = [];

async function open(person: Person, viewport = PHONE): Promise<Page> {
  const [site] = sites;
  const device = await openDevice(browser, demo.url, demoSignIn(person), {
    position: site && { latitude: site.lat, longitude: site.lng },
    context: { viewport, deviceScaleFactor: viewport === PHONE ? SCALE : 1, serviceWorkers: 'block' },
  });
  devices.push(device);
  const { page, context } = device;
  await context.route('**/geo/context?*', (route) => route.fulfill({ json: surroundings }));
  await shown(page, LATEST.accident).waitFor();
  // The first run's coach mark is shown once.
  await page.reload();
  await shown(page, LATEST.accident).waitFor();
  await page.mouse.move(0, 0);
  return page;
}

async function shoot(page: Page, path?: string): Promise<Buffer> {
  if (path) await visit(page, path);
  await sleep(SETTLE_MS);
  return page.screenshot({ animations: 'disabled' });
}

const write = (name: string, image: Sharp) =>
  image.png({ palette: true, dither: 0.4 }).toFile(fromRoot(`docs/images/${name}.png`));

async function writePhones(name: string, shots: Buffer[]) {
  const { width, height } = await sharp(shots[0]).metadata();
  const frame = Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect x="-${CORNER}" y="-${CORNER}"
      width="${width + 2 * CORNER}" height="${height + 2 * CORNER}" rx="${2 * CORNER}" fill="none" stroke="${BACKDROP}" stroke-width="${2 * CORNER}"/></svg>`,
  );
  const layers = shots.flatMap((shot, index) =>
    [shot, frame].map((input) => ({ input, left: GAP + index * (width + GAP), top: GAP })),
  );
  const size = { width: GAP + shots.length * (width + GAP), height: height + 2 * GAP };
  await write(name, sharp({ create: { ...size, channels: 3, background: BACKDROP } }).composite(layers));
}

try {
  await mkdir(fromRoot('docs/images'), { recursive: true });
  const ids = await demo.latestIds();
  const detail = `/incident/${ids.incident}`;

  const desk = await open('coordinator', { width: DESKTOP, height: 860 });
  await write('charts', sharp(await shoot(desk, '/charts')));
  await write('standard-form', sharp(await shoot(desk, standardTab(ids.incident))));

  const coordinator = await open('coordinator');
  const list = await shoot(coordinator, '/incidents');
  const standard = await shoot(coordinator, standardTab(ids.incident));
  const charts = await shoot(coordinator, '/charts');
  await writePhones('coordinator', [
    await shoot(coordinator, '/'),
    await shoot(coordinator, `${detail}?tab=overview`),
    await shoot(coordinator, `${detail}?tab=analysis`),
    await shoot(coordinator, `${detail}?tab=actions`),
  ]);

  const admin = await open('admin');
  await writePhones('admin', [
    await shoot(admin, '/admin'),
    await shoot(admin, '/admin/organisation'),
    await shoot(admin, '/admin/sites'),
    await shoot(admin, '/admin/members'),
  ]);

  const reporter = await open('reporter');
  const home = await shoot(reporter);
  const thread = await shoot(reporter, `${detail}?tab=messages`);
  await writePhones('action-owner', [
    await shoot(reporter, '/actions'),
    await shoot(reporter, `/action?id=${ids.action}`),
  ]);
  await visit(reporter, '/');
  await visit(reporter, '/report');
  await reporter.getByRole('radio', { name: 'Near miss' }).click();
  await chooseCategory(reporter);
  await titleField(reporter).fill('Loose board on level 2');
  await attach(reporter, [jpeg(await drawPicture('scaffold'))]);
  while ((await photoWidths(reporter)).length === 0) await sleep(100);
  await shown(reporter, /12 °C/).waitFor();
  const report = await shoot(reporter);
  await reporter.context().setOffline(true);
  await tapReport(reporter);
  await reporter.getByTestId('delivery').waitFor();
  await writePhones('reporter', [home, report, await shoot(reporter), thread]);

  await writePhones('overview', [home, report, list, standard, charts]);
} finally {
  for (const device of devices) await device.close();
  await browser.close();
  await demo.stop();
}
