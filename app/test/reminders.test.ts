import { addDays } from '@incident/core/time/calendar';
import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import type { DateTriggerInput, NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';
import { launch, launchSignedIn, orgId, server, settle, uid, type App } from './support/app';
import { phone, tapNotification } from './support/phone';
import type * as WholeApp from './support/wholeApp';

const NOW = Date.parse('2027-03-20T12:00:00Z');
const idOf = (index: number) => `00000000-0000-4000-9000-${String(index).padStart(12, '0')}`;

const sam = { id: uid, uid, orgId, version: 1, name: 'Sam', role: 'reporter', language: 'en', active: true };

const action = (index: number, dueDate: string, rest: object = {}) => ({
  id: idOf(index),
  orgId,
  version: 2,
  incidentId: idOf(999),
  incidentTitle: 'Broken wrist',
  title: `Fit guard ${index}`,
  description: '',
  ownerUid: uid,
  authorUid: uid,
  dueDate,
  priority: 'medium',
  status: 'open',
  evidencePaths: [],
  createdAt: '2027-03-01T08:00:00.000Z',
  updatedAt: '2027-03-01T08:00:00.000Z',
  ...rest,
});

async function receive(app: App, actions: object[]) {
  Object.assign(server, { reachable: true, news: { actions, members: [sam] } });
  await app.syncNow();
  Object.assign(server, { reachable: false, news: {} });
  await settle();
}

const timeOf = ({ trigger }: NotificationRequestInput) =>
  new Date((trigger as DateTriggerInput).date).toISOString();
const reminders = () => [...phone.scheduled.values()].map((one) => [timeOf(one), one.content.title]);

let close: (() => void) | undefined;
beforeEach(() => void jest.spyOn(Date, 'now').mockReturnValue(NOW));
afterEach(() => close?.());

describe('scheduling', () => {
  async function start(actions: object[]) {
    phone.notificationPermission = 'granted';
    const app = await launchSignedIn();
    close = app.keepRemindersCurrent();
    await receive(app, actions);
    return app;
  }

  test("a reminder is for 08:00 in the device's zone, names nothing, and follows the device to another zone", async () => {
    const app = await start([action(1, '2027-03-28'), action(2, '2027-03-28', { ownerUid: idOf(500) })]);
    expect(reminders()).toEqual([['2027-03-29T06:00:00.000Z', 'Your action is overdue']]);
    expect(JSON.stringify([...phone.scheduled.values()])).not.toMatch(/wrist|guard/);
    expect([...phone.notificationChannels]).toEqual(Platform.OS === 'android' ? ['reminders'] : []);

    phone.timeZone = 'America/Curacao';
    await receive(app, []);
    expect(reminders()).toEqual([['2027-03-29T12:00:00.000Z', 'Your action is overdue']]);
  });

  test('100 open actions stay under the 64 that iOS keeps: per morning, soonest first, rebuilt on sync', async () => {
    const dueDateOf = (index: number) => addDays('2027-04-01', Math.max(0, index - 19));
    const actions = Array.from({ length: 100 }, (_, index) => action(index, dueDateOf(index))).reverse();
    const app = await start(actions);
    expect(reminders()).toHaveLength(60);
    expect(reminders()[0]).toEqual(['2027-04-02T06:00:00.000Z', '20 of your actions are overdue']);
    expect(reminders().at(-1)?.[0]).toBe('2027-05-31T06:00:00.000Z');

    await receive(
      app,
      actions.slice(-20).map((one) => ({ ...one, version: 3, status: 'done' })),
    );
    const times = reminders().map(([time]) => time);
    expect([times.length, times[0], times.at(-1)]).toEqual([
      60,
      '2027-04-03T06:00:00.000Z',
      '2027-06-01T06:00:00.000Z',
    ]);
  });

  test('finishing an action offline, the toggle and signing out each take reminders away', async () => {
    const app = await start([action(1, '2027-04-01'), action(2, '2027-04-02')]);
    const countAfter = async (step: Promise<unknown>) => (await step, await settle(), phone.scheduled.size);
    const muted = { muted: ['overdue'] };
    expect(
      await countAfter(app.save({ entity: 'action', recordId: idOf(1), fields: { status: 'done' } })),
    ).toBe(1);
    expect(await countAfter(app.save({ entity: 'member', recordId: uid, add: muted }))).toBe(0);
    expect(await countAfter(app.save({ entity: 'member', recordId: uid, remove: muted }))).toBe(1);
    expect(await countAfter(app.signOut())).toBe(0);
  });
});

test('a background sync warns of an injury once, again if nobody answers, and not after an answer', async () => {
  const [incidentId, createdAt] = [idOf(999), '2027-03-20T11:50:00.000Z'];
  const base = { orgId, version: 2, createdAt };
  const incident = {
    ...base,
    id: incidentId,
    title: 'Broken wrist',
    status: 'reported',
    urgentAt: createdAt,
  };
  const report = { ...incident, reporterUid: idOf(500), sharedWith: [], photoPaths: [] };
  const alert = (index: number, kind: string) => ({
    ...base,
    id: idOf(index),
    recipientUid: uid,
    kind,
    incidentId,
  });
  async function shownAfter(news: object) {
    Object.assign(server, { reachable: true, news });
    await launch();
    await phone.backgroundTask?.();
    return [...phone.shown.values()].map(({ content }) => content.title);
  }
  phone.notificationPermission = 'granted';
  await launchSignedIn();

  const members = [{ ...sam, version: 2, role: 'coordinator' }];
  const alerts = [alert(1, 'urgent'), alert(2, 'reported')];
  expect(await shownAfter({ members, incidents: [report], alerts })).toEqual(['Urgent: someone is hurt']);
  expect(JSON.stringify([...phone.shown.values()])).not.toMatch(/wrist/);
  expect([...phone.notificationChannels]).toEqual(Platform.OS === 'android' ? ['urgent'] : []);
  phone.shown.clear();
  expect(await shownAfter({})).toEqual([]);
  expect(await shownAfter({ alerts: [alert(3, 'unanswered')] })).toEqual([
    'Still no answer: someone is hurt',
  ]);
  expect(await shownAfter({ incidents: [{ ...report, version: 3, acknowledged: true }] })).toEqual([]);
});

describe('on screen', () => {
  async function show() {
    const app = await launch();
    const { act, cleanup, fireEvent, render, wholeApp, Linking } =
      jest.requireActual<typeof WholeApp>('./support/wholeApp');
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
    const view = render(wholeApp);
    close = cleanup;
    const happen = (event: () => unknown) => act(async () => void (await event(), await settle()));
    return {
      app,
      view,
      happen,
      find: (text: string | RegExp) => view.findAllByText(text, {}, { timeout: 60_000 }),
      tap: (name: string) => happen(() => fireEvent.press(view.getByRole('button', { name }))),
    };
  }

  const tapOn = (data: Record<string, unknown>) => tapNotification({ content: { data }, trigger: null });
  const withAction = async () =>
    receive(await launchSignedIn(), [action(1, '2027-04-01', { description: 'On the circular saw' })]);

  test('permission is asked on a tap, once there is an action to be reminded of', async () => {
    await launchSignedIn();
    const { app, view, happen, find, tap } = await show();
    await find(/, Sam$/);
    expect(view.queryByText('Turn on reminders')).toBeNull();
    await happen(() => receive(app, [action(1, '2027-04-01')]));
    expect([phone.notificationPrompts, phone.scheduled.size]).toEqual([0, 0]);

    await tap('Turn on reminders');
    expect([phone.notificationPrompts, phone.scheduled.size]).toEqual([1, 1]);
    expect(app.currentMe().pushToken ?? '').toBe('');
    expect(view.queryByText('Turn on reminders')).toBeNull();
  });

  test('after a refusal, Settings leads to the settings of the system', async () => {
    phone.allowsNotificationsWhenAsked = false;
    await withAction();
    const { find, tap } = await show();
    await find('Turn on reminders');
    await tap('Turn on reminders');
    await tap('Settings');
    await find('Open settings');
    expect(phone.scheduled.size).toBe(0);
  });

  test('a tap that starts the app opens the action, and is used up', async () => {
    await withAction();
    tapOn({ actionId: idOf(1) });
    await (await show()).find('On the circular saw');
    expect(phone.lastTap).toBeNull();
  });

  test('a tap waits for the sign-in', async () => {
    const { app, happen, find } = await show();
    await find('Server address');
    await happen(() => tapOn({ actionId: idOf(1) }));
    await happen(() =>
      app.setServerUrl('http://127.0.0.1').then(() => app.signIn('sam@example.test', 'a password')),
    );
    await happen(() => receive(app, [action(1, '2027-04-01', { description: 'On the circular saw' })]));
    await find('On the circular saw');
  });

  test("a tap on a morning's group, with the app open, lists the overdue actions", async () => {
    await withAction();
    const { view, happen, find } = await show();
    await find(/, Sam$/);
    await happen(() => tapOn({}));
    expect(
      await view.findByRole('checkbox', { name: 'Overdue', checked: true }, { timeout: 60_000 }),
    ).toBeTruthy();
  });
});
