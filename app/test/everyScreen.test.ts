import { randomUUID } from 'node:crypto';
import { organisationKind } from '@incident/core/kinds/organisation';
import { afterEach, expect, jest, test } from '@jest/globals';
import { launch, launchSignedIn, orgId, server, settle, uid } from './support/app';
import { phone } from './support/phone';
import type * as WholeApp from './support/wholeApp';

let close: (() => Promise<void>) | undefined;
afterEach(() => close?.());

const ids = { incident: randomUUID(), action: randomUUID(), observation: randomUUID() };

/** Leaves the phone offline, with an admin's records on it. */
async function prepare() {
  const app = await launchSignedIn();
  server.reachable = true;
  server.news = {
    members: [{ id: uid, uid, orgId, version: 2, name: 'Sam', role: 'admin', language: 'en', active: true }],
  };
  const organisation = app.currentRecords().get('organisation', orgId);
  server.news.organisations = [
    { ...organisationKind.defaults, ...organisation, departments: [], version: 2 },
  ];
  await app.syncNow();
  server.reachable = false;
  const incidentId = ids.incident;
  const create = (
    entity: Parameters<typeof app.save>[0]['entity'],
    recordId: string,
    fields: Record<string, unknown>,
  ) => app.save({ entity, recordId, fields });
  await create('incident', incidentId, {
    title: 'Clamp fell',
    category: 'safety',
    'standardFields.fullInvestigation': 'yes',
    occurredAt: new Date().toISOString(),
    lat: 51.9,
    lng: 4.48,
  });
  await create('action', ids.action, {
    incidentId,
    title: 'Fit toe boards',
    ownerUid: uid,
    dueDate: '2026-01-05',
  });
  await create('analysis', randomUUID(), { incidentId, method: 'five_why', findings: 'No toe boards' });
  await create('message', randomUUID(), { incidentId, text: 'On my way' });
  await create('observation', ids.observation, { type: 'inspection', title: 'Monthly round' });
}

async function start() {
  await launch();
  const whole = jest.requireActual<typeof WholeApp>('./support/wholeApp');
  const { act, fireEvent, Linking } = whole;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  const listening = jest.spyOn(Linking, 'addEventListener');
  const view = whole.render(whole.wholeApp);
  close = whole.cleanupAsync;
  const happen = (event: () => unknown) => act(async () => void (event(), await settle()));
  await view.findByText(/, Sam$/, {}, { timeout: 60_000 });
  return {
    whole,
    view,
    happen,
    tap: (text: string) => happen(() => fireEvent.press(view.getByText(text))),
    type: (label: string, text: string) =>
      happen(() => fireEvent.changeText(view.getByLabelText(label), text)),
    async open(path: string) {
      await happen(() => listening.mock.lastCall?.[1]({ url: `incidents://${path}` }));
      // One more turn, for the code of a lazy screen or tab.
      await happen(() => {});
    },
  };
}

test("every screen of a member opens on a phone, offline, and the lists and tabs show the phone's records", async () => {
  await prepare();
  const { whole, view, open } = await start();
  const detail = `incident/${ids.incident}`;
  const shown = {
    incidents: 'Clamp fell',
    actions: 'Fit toe boards',
    observations: 'Monthly round',
    [`observation/${ids.observation}`]: 'Raise to an incident',
    [`action?id=${ids.action}`]: 'Mark as done',
    [`${detail}?tab=overview`]: 'Close incident',
    [`${detail}?tab=standard`]: 'Next open question',
    [`${detail}?tab=investigation`]: 'Timeline',
    [`${detail}?tab=analysis`]: 'No toe boards',
    [`${detail}?tab=actions`]: 'Fit toe boards',
    [`${detail}?tab=messages`]: 'On my way',
    [`${detail}?tab=share`]: 'Colleagues',
    [`${detail}?tab=export`]: 'Export PDF',
  };
  for (const [path, text] of Object.entries(shown)) {
    await open(path);
    expect([path, view.queryAllByText(text).length > 0]).toEqual([path, true]);
  }
  for (const { path, access } of whole.screens) {
    if (access === 'signedOut') continue;
    await open(path.replace(/:\w+/, ids.incident));
    const state = [
      view.UNSAFE_queryByType(whole.Failure) && 'crashed',
      view.queryAllByRole('heading').length === 0 && 'blank',
    ];
    expect([path, state.filter(Boolean)]).toEqual([path, []]);
  }
}, 360_000);

test("a site's poster is drawn on a phone", async () => {
  await prepare();
  const [siteId, url] = [randomUUID(), 'https://incidents.example/guest/ABCD'];
  server.reachable = true;
  server.news = { sites: [{ id: siteId, orgId, version: 3, name: 'Kade Noord' }] };
  server.replies['/posters'] = {
    items: [{ id: randomUUID(), siteId, url, createdAt: '2027-01-04T09:00:00Z' }],
  };
  const { view, open } = await start();
  await open('admin/posters');
  expect(await view.findByLabelText('QR code of the poster for Kade Noord')).toBeTruthy();
  expect(view.getByDisplayValue(url)).toBeTruthy();
});

test('an observation survives a kill, and Home offers it', async () => {
  await prepare();
  const before = await start();
  await before.open('observe?type=inspection');
  await before.type('Title', 'Guardrail is loose');
  await close?.();

  const { view, tap } = await start();
  await tap('Unfinished observation');
  expect(await view.findByDisplayValue('Guardrail is loose')).toBeTruthy();
  await tap('Save');
  expect(await view.findByText('Workplace inspection')).toBeTruthy();
  expect(view.getByText('Raise to an incident')).toBeTruthy();
});

test('a question opens within an open sheet, since iOS shows no modal beside another', async () => {
  await prepare();
  const { whole, view, open, happen, tap } = await start();
  await open('admin/sites');
  await tap('Add site');
  let answer: Promise<boolean> | undefined;
  await happen(() => (answer = whole.confirm({ title: 'Sure?', confirmLabel: 'Quite sure' })));

  const [sheet] = view.UNSAFE_getAllByType(whole.Modal);
  expect(sheet?.findAllByType(whole.Modal).map(({ props }) => props['aria-label'])).toEqual([
    expect.stringMatching(/site/i),
    'Sure?',
  ]);
  await tap('Quite sure');
  expect(await answer).toBe(true);
});

test.each([
  ['an observation', 'observe?type=inspection', 'Your photo is in the observation'],
  ['an edited observation', `observe?id=${ids.observation}`, 'Your photo is in the observation'],
  ['an action', `action?id=${ids.action}`, 'Your photo was added to the action'],
  ['a message', `incident/${ids.incident}?tab=messages`, 'Your photo is in the message'],
])('the photo for %s comes back when Android ends the app behind the camera', async (_what, path, told) => {
  await prepare();
  const before = await start();
  await before.open(path);
  const addPhotos = before.view.queryByLabelText('Add photos');
  if (addPhotos) await before.happen(() => before.whole.fireEvent.press(addPhotos));
  Object.assign(phone, { killsBehindPicker: true, toPick: ['4000x3000'] });
  await before.tap('Camera');
  await close?.();

  const { view, open } = await start();
  expect(await view.findByText(told, { exact: false })).toBeTruthy();
  await open(path);
  expect(view.queryByLabelText('Remove photo 1')).not.toBeNull();
});
