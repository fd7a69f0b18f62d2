import { afterEach, expect, jest, test } from '@jest/globals';
import { launch, settle } from './support/app';
import type * as WholeApp from './support/wholeApp';

let close: (() => void) | undefined;
afterEach(() => close?.());

async function start(link: string | null = null) {
  const app = await launch();
  const { act, cleanup, fireEvent, render, wholeApp, Linking } =
    jest.requireActual<typeof WholeApp>('./support/wholeApp');
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  const view = render(wholeApp);
  close = cleanup;
  const happen = (event: () => unknown) => act(async () => void (event(), await settle()));
  await view.findByLabelText('Server address', {}, { timeout: 60_000 });
  return {
    app,
    view,
    tap: (name: string) => happen(() => fireEvent.press(view.getByRole('button', { name }))),
    type: (label: string, text: string) =>
      happen(() => fireEvent.changeText(view.getByLabelText(label), text)),
    valueOf: (label: string): unknown => view.getByLabelText(label).props.value,
  };
}

test('a phone asks for the server, signs in, and has the "+" lead to a report', async () => {
  const { app, view, tap, type } = await start();
  await type('E-mail', 'sam@example.test');
  await type('Password', 'a password');
  await tap('Sign in');
  expect(view.getByText('Fill this in.')).toBeTruthy();

  await type('Server address', 'incidents.test/');
  await tap('Sign in');
  expect(app.useSession.getState().serverUrl).toBe('https://incidents.test');
  expect(view.getByText(/, Sam$/)).toBeTruthy();
  await tap('Report');
  expect(view.getByLabelText('What happened?')).toBeTruthy();
});

test("an invite link opens registration with the code and the server's address", async () => {
  const { valueOf } = await start('incidents://join?code=K7M2P9QX&server=https%3A%2F%2Fincidents.test');
  expect([valueOf('Invite code'), valueOf('Server address')]).toEqual(['K7M2P9QX', 'https://incidents.test']);
});

test('a pasted invite link fills in both as well', async () => {
  const { type, valueOf } = await start('incidents://join');
  await type('Invite code', 'https://incidents.test/join?code=K7M2P9QX');
  expect([valueOf('Invite code'), valueOf('Server address')]).toEqual(['K7M2P9QX', 'https://incidents.test']);
});
