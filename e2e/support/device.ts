import { createRequire } from 'node:module';
import path from 'node:path';
import type { Language } from '@incident/core/text/languages';
import type axeCore from 'axe-core';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { PASSWORD, type Account } from './accounts';
import { layCable } from './cable';
import { fromRoot } from './server';

export const PHONE = 360;
export const DESKTOP = 1280;

export interface DeviceOptions {
  /** The screen to open, such as `/incidents`. */
  path?: string;
  width?: number;
  language?: Language;
  /** Grants location access at this position. Without it, access is denied. */
  position?: { latitude: number; longitude: number };
  /** Milliseconds to wait for anything on the page. */
  timeout?: number;
  context?: BrowserContextOptions;
}

export type Device = Awaited<ReturnType<typeof openDevice>>;

const signInLabels = {
  email: /^E-mail/,
  password: /^(Password|Wachtwoord)$/,
  submit: /^(Sign in|Inloggen)$/,
};

type SignIn = Pick<Account, 'email'> & { password?: string };

export async function signIn(page: Page, { email, password = PASSWORD }: SignIn) {
  await page.getByLabel(signInLabels.email).fill(email);
  await page.getByLabel(signInLabels.password).fill(password);
  await page.getByRole('button', { name: signInLabels.submit }).click();
  await page.getByLabel(signInLabels.password).waitFor({ state: 'detached' });
}

/** A browser profile of its own, on a connection of its own, signed in as `account` if there is one. */
export async function openDevice(
  browser: Browser,
  serverUrl: string,
  account: SignIn | undefined,
  options: DeviceOptions = {},
) {
  const { width = PHONE, language, position } = options;
  const cable = await layCable(serverUrl);
  const context = await browser.newContext({
    baseURL: cable.url,
    viewport: { width, height: width < 900 ? 740 : 860 },
    locale: language === 'nl' ? 'nl-NL' : 'en-GB',
    timezoneId: 'Europe/Amsterdam',
    geolocation: position,
    permissions: position ? ['geolocation'] : [],
    ...options.context,
  });
  context.setDefaultTimeout(options.timeout ?? 20_000);
  const errors: string[] = [];
  context.on('weberror', (failure) => errors.push(failure.error().stack ?? failure.error().message));
  context.on('console', (message) => {
    // A refused or cut request is logged by the browser itself, and is no fault of the page.
    if (
      message.type() === 'error' &&
      !/Failed to load resource|net::ERR_|when fetching the script/.test(message.text())
    )
      errors.push(message.text());
  });

  const page = await context.newPage();
  await page.goto(options.path ?? '/');
  if (account) await signIn(page, account);

  return {
    page,
    context,
    cable,
    /** Uncaught errors and `console.error` lines so far. */
    errors,

    /** Cuts the network, once the service worker holds the whole app. */
    async goOffline() {
      await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
      cable.unplug();
      await context.setOffline(true);
    },

    async goOnline() {
      cable.plugIn();
      await context.setOffline(false);
    },

    /** Writes `<name>.png` to SCREENSHOT_DIR, or else to test-results. */
    async screenshot(name: string) {
      await page.evaluate(() => document.fonts.ready.then(() => {}));
      const folder = process.env.SCREENSHOT_DIR ?? fromRoot('test-results');
      await page.screenshot({ path: path.join(folder, `${name}.png`), animations: 'disabled' });
    },

    /** What axe rates serious or critical on the screen as it is now. */
    async accessibilityFaults(): Promise<string[]> {
      // react-native-web gives a modal its role only when it has faded in.
      await page.waitForFunction(() => {
        const topmost = [...document.querySelectorAll('[aria-modal]')].at(-1);
        return !topmost || topmost.role === 'dialog';
      });
      await page.evaluate((createRequire(import.meta.url)('axe-core') as typeof axeCore).source);
      const { violations } = await page.evaluate(async () => {
        // Contrast is misread halfway through a fade.
        for (const animation of document.getAnimations()) {
          if (animation.effect?.getTiming().iterations !== Infinity) animation.finish();
        }
        return (window as unknown as { axe: typeof axeCore }).axe.run({ resultTypes: ['violations'] });
      });
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
    },

    async close() {
      await context.close();
      cable.remove();
    },
  };
}
