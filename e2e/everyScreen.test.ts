import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { LATEST } from '../server/demo/latest';
import { launchChromium } from './support/chromium';
import { demoSignIn, startDemo, type Demo } from './support/demo';
import { DESKTOP, openDevice, PHONE, signIn } from './support/device';
import { shown } from './support/product';
import { everyStop, sidewaysOverflow, untilDrawn, visit, type Stop } from './support/tour';

let demo: Demo;
let browser: Browser;
let stops: Stop[];

beforeAll(async () => {
  [demo, browser] = await Promise.all([startDemo(), launchChromium()]);
  stops = everyStop(await demo.latestIds());
});

afterAll(async () => {
  await browser?.close();
  await demo?.stop();
});

// Dutch has the longer words, so it gets the narrower window.
test.concurrent.for([
  { width: PHONE, language: 'nl' },
  { width: DESKTOP, language: 'en' },
] as const)(
  'every screen opens at $width px in $language, fits the window and satisfies axe',
  { timeout: 360_000 },
  async (options) => {
    const device = await openDevice(browser, demo.url, undefined, options);
    const { page } = device;
    const faults: string[] = [];

    async function inspect({ name, path }: Stop) {
      // A screen that is refused or unknown leads elsewhere, and would pass unseen.
      const [opened, asked] = [page.url(), path].map((url) => new URL(url, demo.url).pathname);
      const found = [
        ...(opened === asked ? [] : [`led to ${opened}`]),
        ...(await sidewaysOverflow(page)).map((text) => `sticks out: ${text}`),
        ...(await device.accessibilityFaults()),
        ...device.errors.splice(0),
      ];
      faults.push(...found.map((fault) => `${name}: ${fault}`));
    }

    for (const stop of stops.filter(({ signedOut }) => signedOut)) {
      await page.goto(stop.path);
      await untilDrawn(page);
      await inspect(stop);
    }
    await page.goto('/');
    await signIn(page, demoSignIn('admin'));
    await shown(page, LATEST.nearMiss).waitFor();
    for (const stop of stops.filter(({ signedOut }) => !signedOut)) {
      await visit(page, stop.path);
      await inspect(stop);
    }

    await device.close();
    expect(stops.map(({ name }) => name)).toEqual(
      expect.arrayContaining(['SignIn', 'IncidentDetail-export', 'ApiKeys']),
    );
    expect(faults).toEqual([]);
  },
);
