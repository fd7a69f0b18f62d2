import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { fromRoot } from './server';

export interface Stop {
  name: string;
  path: string;
  signedOut: boolean;
}

/** The app's tables import React Native, which Node cannot load, so they are read as text. */
const source = (file: string) => readFileSync(fromRoot(`app/src/${file}`), 'utf8');

/** Every screen of the screen table and every tab of an incident, with these records in their URLs. */
export function everyStop(ids: { incident: string; action: string; observation: string }): Stop[] {
  const queries: Record<string, string> = { ActionEditor: `?id=${ids.action}`, ResetPassword: '?token=old' };
  const tabs = [...source('components/IncidentDetail/tabs.ts').matchAll(/name: '(\w+)'/g)];
  const entries = source('navigation/screens.ts').split(/^ +screen\(/m);

  return entries.slice(1).flatMap((entry) => {
    const [, name, pattern] = /^'(\w+)'.*?path: '([^']*)'/s.exec(entry) ?? [];
    if (!name || pattern === undefined) throw new Error(`No name and path in screen(${entry}`);
    const id = name.startsWith('Observation') ? ids.observation : ids.incident;
    const path = `/${pattern.replace(/:\w+/, id)}${queries[name] ?? ''}`;
    const signedOut = entry.includes("access: 'signedOut'");
    return name === 'IncidentDetail'
      ? tabs.map(([, tab]) => ({ name: `${name}-${tab}`, path: `${path}?tab=${tab}`, signedOut }))
      : { name, path, signedOut };
  });
}

/** Waits until the screen in front has its heading and no spinner. */
export async function untilDrawn(page: Page): Promise<void> {
  const nextFrames = () =>
    page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));
  await nextFrames();
  await page.locator('h1:visible').first().waitFor();
  await page.locator('[role=progressbar]:has(svg):visible').first().waitFor({ state: 'hidden' });
  await nextFrames();
}

/** Goes to a URL as the browser's Forward button would, without loading the app again. */
export async function visit(page: Page, path: string): Promise<void> {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await untilDrawn(page);
}

/** The text that sticks out of the window's sides, other than in a strip that scrolls sideways. */
export const sidewaysOverflow = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto], input, textarea, svg')].flatMap((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      if (!width || (left > -1 && right < innerWidth + 1)) return [];
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        if (['auto', 'scroll'].includes(getComputedStyle(parent).overflowX)) return [];
      }
      return element.textContent?.slice(0, 60) || element.tagName;
    }),
  );
