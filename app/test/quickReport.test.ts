import { afterEach, expect, jest, test } from '@jest/globals';
import { launch, launchSignedIn, ownFiles, settle, type App } from './support/app';
import { phone, sendFix } from './support/phone';
import type * as Screen from './support/reportScreen';

let close: (() => Promise<void>) | undefined;
afterEach(() => close?.());

async function show(launching: () => Promise<App>) {
  await close?.();
  const app = await launching();
  const { act, fireEvent, render, reportScreen, cleanupAsync, AppState, Image, Linking } =
    jest.requireActual<typeof Screen>('./support/reportScreen');
  const view = render(reportScreen);
  close = cleanupAsync;
  const happen = (event: () => unknown) => act(async () => void (event(), await settle()));
  await happen(() => {});
  return {
    app,
    view,
    happen,
    AppState,
    Linking,
    Image,
    incidents: () => app.currentRecords().list('incident'),
    tap: (name: string | RegExp) => happen(() => fireEvent.press(view.getByRole('button', { name }))),
    tapText: (text: string) => happen(() => fireEvent.press(view.getByText(text))),
    type: (label: string, text: string) =>
      happen(() => fireEvent.changeText(view.getByLabelText(label), text)),
  };
}

async function beginReport(title = 'Clamp fell') {
  const user = await show(launchSignedIn);
  await user.tap('New report');
  await user.tapText('Safety');
  await user.type('What happened?', title);
  return user;
}

test('three taps and a title make a report, with no network and no position', async () => {
  const { tap, view, incidents } = await beginReport();
  await tap('Report');
  expect(view.queryByText('The saved incident')).not.toBeNull();
  expect(incidents()).toMatchObject([{ title: 'Clamp fell', category: 'safety', status: 'reported' }]);
  expect(phone.watchers.size).toBe(0);
});

test('a report needs a category of its own choosing, and a draft does not', async () => {
  const { tap, type, view, incidents } = await show(launchSignedIn);
  await tap('New report');
  await type('What happened?', 'Diesel spill');
  await tap('Report');
  expect([!!view.queryByText('Choose a category.'), incidents()]).toEqual([true, []]);
  await tap('Save as draft');
  expect(incidents().map(({ status, category }) => [status, category])).toEqual([['draft', undefined]]);
});

test('what was begun as an incident can go as an unsafe situation, with its photo and position', async () => {
  const { app, tap, tapText, happen, view, incidents } = await beginReport('Loose railing');
  phone.toPick = ['4000x3000'];
  await tap('Library');
  await happen(() => sendFix(51.9, 4.48, 10));
  await tapText('Unsafe situation');
  await tap('Report');
  expect(app.currentRecords().list('observation')).toMatchObject([
    { type: 'unsafe_situation', title: 'Loose railing', lat: 51.9, photoPaths: [expect.any(String)] },
  ]);
  await tapText('The saved incident');
  expect([incidents(), view.queryByText('Unfinished report'), ownFiles().length]).toEqual([[], null, 1]);
});

test('Done takes a time and a temperature that still have the cursor in them', async () => {
  const { tap, type, view, incidents } = await beginReport();
  await tap(/^Time/);
  await type('Date', '5-1-2026');
  await type('Time', '1430');
  await tap('Done');
  await tap(/^Weather/);
  await view.findByLabelText('Temperature', {}, { timeout: 20_000 });
  await type('Temperature', '3,5');
  await tap(/below zero/);
  await tap('Done');
  await tap('Report');
  expect(incidents()).toMatchObject([
    { occurredAt: new Date(2026, 0, 5, 14, 30).toISOString(), weather: { tempC: -3.5 } },
  ]);
});

test('a late position replaces no typed address, and lands on no other report', async () => {
  const { tap, tapText, type, happen, incidents } = await beginReport('First');
  await tap('Report');
  await tapText('The saved incident');
  await tap('New report');
  await tapText('Health');
  await type('What happened?', 'Second');
  await tap(/^Place/);
  await type('Address or spot', 'Gate 4');
  await tap('Done');
  await happen(() => sendFix(51.95, 4.4, 900));
  await happen(() => sendFix(51.9, 4.48, 10));
  expect(phone.watchers.size).toBe(0);
  await tap('Report');
  expect(
    incidents()
      .map(({ title, lat, address }) => [title, lat, address])
      .sort(),
  ).toEqual([
    ['First', undefined, undefined],
    ['Second', 51.9, 'Gate 4'],
  ]);
});

test('denied location and camera are explained, link to settings, and block nothing', async () => {
  Object.assign(phone, { locationAllowed: false, cameraAllowed: false });
  const { tap, view, happen, incidents, Linking } = await beginReport();
  expect(view.queryByText('Location off')).not.toBeNull();
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  await tap('Camera');
  await happen(() => {});
  expect(view.queryByText(/may not use the camera/)).not.toBeNull();
  await tap('Report');
  expect(incidents()).toMatchObject([{ locationOff: true }]);
});

test('location that is switched on in settings is picked up without asking again', async () => {
  phone.locationSwitchedOn = false;
  const { tap, happen, incidents, AppState } = await beginReport();
  phone.locationSwitchedOn = true;
  await happen(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'));
  await happen(() => sendFix(51.9, 4.48, 10));
  await tap('Report');
  expect([incidents()[0]?.lat, incidents()[0]?.locationOff, phone.permissionPrompts]).toEqual([
    51.9,
    undefined,
    1,
  ]);
});

test('a marked-up photo takes the place of its original, which stays only if the capture fails', async () => {
  const { tap, tapText, happen, view, incidents, Image } = await beginReport();
  jest.spyOn(Image, 'getSize').mockImplementation(async (_uri, tell) => tell?.(1600, 1200) as never);
  phone.toPick = ['4000x3000'];
  await tap('Library');
  await tap('Photo 1 of 1');
  await view.findByText('Mark up', {}, { timeout: 60_000 });
  await tap('Mark up');
  const board = await view.findByLabelText('The photo. Marks: 0', {}, { timeout: 60_000 });
  await happen(() => board.props.onLayout({ nativeEvent: { layout: { width: 400, height: 500 } } }));
  await happen(() => view.getByTestId('drawn-photo').props.onLoad());
  await tapText('Blur');
  const touch = { nativeEvent: { locationX: 200, locationY: 250, pageX: 200, pageY: 350 } };
  await happen(() => (board.props.onResponderGrant(touch), board.props.onResponderRelease(touch)));
  expect(view.getAllByTestId('blur')).toHaveLength(1);

  const contents = () => ownFiles().map((file) => file.textSync());
  phone.captureFails = true;
  await tap('Save');
  expect([!!view.queryByText(/nothing is blurred yet/), contents()]).toEqual([true, ['1600x1200']]);
  phone.captureFails = false;
  await tap('Save');
  await tap('Report');
  expect([contents(), phone.heldBitmaps]).toEqual([['1600x1199'], 0]);
  expect(incidents()[0]?.photoPaths).toEqual([`media/${ownFiles()[0]?.name.replace('.media', '')}`]);
});

test('killed behind the camera, even an empty form comes back with the photo, once', async () => {
  const first = await show(launchSignedIn);
  await first.tap('New report');
  Object.assign(phone, { killsBehindPicker: true, toPick: ['4000x3000'] });
  await first.tap('Camera');

  await show(launch);
  const { tap, tapText, type, view, incidents } = await show(launch);
  expect(view.queryByText(/1 photo/)).not.toBeNull();
  await tap('Continue');
  await tapText('Safety');
  await type('What happened?', 'Clamp fell');
  await tap('Report');
  expect(incidents().map(({ photoPaths }) => photoPaths.length)).toEqual([1]);
});

test('the photo also comes back when Android ended only the screens', async () => {
  const first = await beginReport();
  Object.assign(phone, { killsBehindPicker: true, toPick: ['4000x3000'] });
  await first.tap('Camera');
  const { view } = await show(async () => first.app);
  expect(view.queryByText(/1 photo/)).not.toBeNull();
});

test('with the storage full nothing is "saved", the form stays, and it can go without photos', async () => {
  const { tap, view, incidents } = await beginReport();
  phone.toPick = ['4000x3000'];
  await tap('Library');
  phone.storageIsFull = () => ownFiles().length > 0;
  await tap('Report');
  expect(view.queryByText(/Not saved: the storage on this device is full/)).not.toBeNull();
  expect([view.getByLabelText('What happened?').props.value, incidents()]).toEqual(['Clamp fell', []]);
  await tap('Remove the photos and save');
  expect(incidents()).toMatchObject([{ title: 'Clamp fell', photoPaths: [] }]);
});
