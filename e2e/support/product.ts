import type { Browser, Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { foundOrganisation, type Account, type OrganisationOptions } from './accounts';
import { launchChromium } from './chromium';
import { openDevice, type Device, type DeviceOptions } from './device';
import { startServer, type RunningServer } from './server';

type Settings = Record<string, string>;

/**
 * Gives a test file one server and one browser. Each test founds its own organisation, and fails if
 * one of its pages had an error.
 */
export function productUnderTest(settings?: Settings | (() => Settings | Promise<Settings>)) {
  let server: RunningServer;
  let browser: Browser;
  const devices: Device[] = [];

  beforeAll(async () => {
    server = await startServer(typeof settings === 'function' ? await settings() : settings);
    browser = await launchChromium();
  });

  afterEach(async ({ task }) => {
    const opened = devices.splice(0);
    const errors = opened.flatMap((device) => device.errors);
    for (const [index, device] of opened.entries()) {
      if (task.result?.state === 'fail' && !device.page.isClosed()) {
        await device.screenshot(`failed-${task.name.replace(/\W+/g, '-').slice(0, 60)}-${index}`);
      }
      await device.close();
    }
    expect(errors).toEqual([]);
  });

  afterAll(async () => {
    await browser?.close();
    await server?.stop();
  });

  return {
    get url() {
      return server.url;
    },
    newOrganisation: (options?: OrganisationOptions) => foundOrganisation(server.url, options),
    async open(account: Account | undefined, options?: DeviceOptions) {
      const device = await openDevice(browser, server.url, account, options);
      devices.push(device);
      return device;
    },
  };
}

/** Finds text on the screen in front: those behind it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Goes somewhere by the bottom bar or the sidebar. */
export const openFromMenu = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('button', { name, exact: true }).click();
