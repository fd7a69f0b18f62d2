import { randomUUID } from 'node:crypto';
import { afterEach, expect, jest, test } from '@jest/globals';
import { launchSignedIn, settle } from './support/app';
import type * as Screen from './support/chartsScreen';

const mockShared: string[] = [];
jest.mock('expo-sharing', () => ({ shareAsync: async (uri: string) => void mockShared.push(uri) }));

let close: (() => Promise<void>) | undefined;
afterEach(() => close?.());

async function showCharts(screenReader: boolean) {
  const app = await launchSignedIn();
  for (const category of ['safety', 'safety', 'safety', 'health']) {
    const fields = {
      title: 'Clamp fell',
      category,
      nearMiss: category === 'health',
      occurredAt: new Date().toISOString(),
    };
    await app.save({ entity: 'incident', recordId: randomUUID(), fields });
  }
  await app.syncNow();
  const { act, fireEvent, render, cleanupAsync, chartsScreen, AccessibilityInfo } =
    jest.requireActual<typeof Screen>('./support/chartsScreen');
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(screenReader);
  const view = render(chartsScreen);
  close = cleanupAsync;
  const happen = (event: () => unknown) => act(async () => void (event(), await settle()));
  await happen(() => {});
  const measured = view.getByTestId('chart-trend').findAll((node) => Boolean(node.props.onLayout));
  await happen(() =>
    measured.forEach((node) => node.props.onLayout({ nativeEvent: { layout: { width: 294 } } })),
  );
  return { view, happen, fireEvent };
}

test('a phone draws the charts offline, and a tap on a slice opens that slice', async () => {
  const { view, happen, fireEvent } = await showCharts(false);
  expect(view.getByText('1 of 4')).toBeTruthy();
  expect(view.getByRole('button', { name: /4 incidents · Safety 3 · Health 1$/ })).toBeTruthy();

  const ring = view.getByRole('button', { name: 'Total: 4 incidents' });
  await happen(() => {
    fireEvent(ring, 'pressIn', { nativeEvent: { locationX: 30, locationY: 30 } });
    fireEvent.press(ring);
  });
  expect(view.getByText(/"by":"category","is":"health"/)).toBeTruthy();
});

test('a phone hands a chart to the share sheet as an image', async () => {
  const { view, happen, fireEvent } = await showCharts(false);
  await happen(() => fireEvent.press(view.getByRole('button', { name: 'Save as an image: By category' })));
  await happen(() => fireEvent.press(view.getByRole('button', { name: 'Save image' })));
  expect(mockShared.map(decodeURI)).toEqual([expect.stringMatching(/By category\.png$/)]);
});

test('a screen reader gets the tables', async () => {
  const { view } = await showCharts(true);
  expect(view.queryByTestId('pie')).toBeNull();
  expect(view.getByRole('button', { name: /, Health: 1$/ })).toBeTruthy();
});
