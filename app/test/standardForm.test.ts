import { randomUUID } from 'node:crypto';
import { afterEach, expect, jest, test } from '@jest/globals';
import { launch, launchSignedIn, server, settle, type App } from './support/app';
import type * as Screen from './support/standardScreen';

let close: (() => Promise<void>) | undefined;
afterEach(() => close?.());

async function showForm(more: Record<string, unknown>) {
  server.role = 'coordinator';
  const app = await launchSignedIn();
  const fields = {
    title: 'Fell off a ladder',
    category: 'safety',
    occurredAt: '2026-01-08T10:00:00Z',
    ...more,
  };
  await app.save({ entity: 'incident', recordId: randomUUID(), fields });
  return show(app);
}

async function show(app: App) {
  const screen = jest.requireActual<typeof Screen>('./support/standardScreen');
  const { act, fireEvent, render } = screen;
  const view = render(screen.standardScreen);
  close = screen.cleanupAsync;
  const happen = (event: () => unknown) => act(async () => void (event(), await settle()));
  await happen(() => {});
  return {
    screen,
    view,
    happen,
    records: app.currentRecords,
    save: app.save,
    tap: (text: string) => happen(() => fireEvent.press(view.getByText(text))),
    type: (label: string | RegExp, text: string) =>
      happen(() => fireEvent.changeText(view.getByLabelText(label), text)),
    leave: (label: string | RegExp) => happen(() => fireEvent(view.getByLabelText(label), 'blur')),
  };
}

test('a phone records an injured person offline, and flags the hospital admission', async () => {
  const { view, tap, type, leave, records } = await showForm({ anyoneHurt: 'yes', severity: 'serious' });
  expect(view.queryByText(/^Check now whether this is reportable/)).not.toBeNull();
  await tap('Add injured person');
  await tap('Admitted to hospital (day admission too)');
  await tap('Wrist');
  await type('Name', 'Jan Smit');
  await leave('Name');
  expect(view.queryByText(/^Probably reportable: hospital admission/)).not.toBeNull();
  expect(records().list('injury')).toMatchObject([
    { personName: 'Jan Smit', treatment: 'admitted', bodyParts: ['55'] },
  ]);
});

test('an effectiveness review that is only planned does not read as complete', async () => {
  const planned = { severity: 'serious', 'standardFields.effectivenessDue': '2199-01-01' };
  const { screen, view } = await showForm(planned);
  const review = screen.within(view.getByTestId('section-review'));
  expect(review.getByText(/^(Not due yet|Complete)$/).props.children).toBe('Not due yet');
});

test('a number is not saved while the app is in the background, and is when its screen closes', async () => {
  const { screen, view, tap, type, happen, records } = await showForm({ 'industryFields.atHeight': 'yes' });
  const answers = () => records().list('incident')[0]?.industryFields;
  await tap('Construction');
  await type('Fall height', '2');
  await happen(() =>
    jest
      .mocked(screen.AppState.addEventListener)
      .mock.calls.forEach(([event, listener]) => event === 'change' && listener('background')),
  );
  expect(answers()).toEqual({ atHeight: 'yes' });
  await type('Fall height', '2,8');
  await happen(() => view.unmount());
  expect(answers()).toEqual({ atHeight: 'yes', fallHeight: 2.8 });
});

test('after a kill, a number that was being typed is back in its field, one tap from being saved', async () => {
  const first = await showForm({ 'industryFields.atHeight': 'yes' });
  await first.tap('Construction');
  await first.type('Fall height', '2,8');

  // The screen goes only once the app has stopped, as in a kill.
  const app = await launch();
  await close?.();
  const { view, tap, records } = await show(app);
  expect(view.getByLabelText('Fall height').props.value).toBe('2,8');
  expect(view.queryByText('1 answer not saved')).not.toBeNull();
  expect(records().list('incident')[0]?.industryFields).toEqual({ atHeight: 'yes' });
  await tap('Use this');
  expect(records().list('incident')[0]?.industryFields).toEqual({ atHeight: 'yes', fallHeight: 2.8 });
  expect(view.queryByText(/^From 2.5 m/)).not.toBeNull();
});

test('text that is no answer waits while its question is not asked', async () => {
  const { view, tap, type, leave, happen, records, save } = await showForm({
    'industryFields.atHeight': 'yes',
  });
  const recordId = records().list('incident')[0]!.id;
  const atHeight = (answer: string) =>
    happen(() => save({ entity: 'incident', recordId, fields: { 'industryFields.atHeight': answer } }));
  await tap('Construction');
  await type('Fall height', '2 to 3');
  await leave('Fall height');
  await atHeight('no');
  expect(view.queryByText('1 answer not saved')).toBeNull();
  await atHeight('yes');
  expect(view.getByLabelText('Fall height').props.value).toBe('2 to 3');
  expect(view.queryByText('1 answer not saved')).not.toBeNull();
});

test('"Next open question" unfolds its section, scrolls there and moves the screen reader', async () => {
  const { screen, view, tap, happen } = await showForm({ nearMiss: true, severity: 'minor' });
  await tap('The event');
  expect(view.queryByLabelText('Work being done')).toBeNull();
  jest
    .mocked(screen.View.prototype.measureLayout)
    .mockImplementation((_parent, found) => found(0, 500, 300, 80));
  await tap('Next open question');
  await screen.waitFor(() =>
    expect(screen.ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 500 - screen.space.xxl }),
  );
  await happen(() => {});
  expect(view.queryByLabelText('Work being done')).not.toBeNull();
  const [target, event] = jest.mocked(screen.AccessibilityInfo.sendAccessibilityEvent).mock.lastCall ?? [];
  expect({ target, event }).toMatchObject({
    target: { props: { testID: 'question-activity' } },
    event: 'focus',
  });
});
