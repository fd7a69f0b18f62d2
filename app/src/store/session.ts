import type { Registration, SignedIn } from '@incident/core/accounts/protocol';
import { problem, Refusal } from '@incident/core/problems';
import type { Account } from '@incident/core/sync/device/engine';
import { takeTurns } from '@incident/core/sync/device/turns';
import { AppState } from 'react-native';
import { api } from '../api/client';
import { createHttp } from '../api/http';
import { defineBackgroundSync, scheduleBackgroundSync } from '../device/background';
import { readSecret, removeSecret, writeSecret } from '../device/secrets';
import { openStorage } from '../device/storage';
import { rebuildReminders } from './reminders';
import { currentWorkspace, useSession } from './sessionState';
import { announceSynced, driveSync } from './sync';
import { clearWorkspace, closeWorkspace, eraseWorkspace, openWorkspace, scopeOf } from './workspace';

export { useSession };

interface LastSignIn {
  serverUrl: string;
  account: Account;
}

const SIGN_IN = 'signIn';
const SERVER = 'server';
const storage = openStorage('session');
const tokenName = ({ serverUrl, account }: LastSignIn) => `token.${scopeOf(serverUrl, account)}`;
const anonymous = createHttp(() => ({ serverUrl: useSession.getState().serverUrl }));

/** Signing in, signing out and following another tab never overlap. */
const inTurn = takeTurns();
let stopDriving: (() => void) | undefined;

async function enter({ serverUrl, account }: LastSignIn, token: string | undefined): Promise<void> {
  stopDriving?.();
  const previous = useSession.getState().workspace;
  if (previous) await closeWorkspace(previous);
  const workspace = await openWorkspace(account, { serverUrl, token }, announceSynced);
  useSession.setState({ workspace, serverUrl, lapsed: !token, status: token ? 'signedIn' : 'signedOut' });
  if (!token) return;
  // Who has lost access to the organisation keeps none of its records.
  stopDriving = driveSync(workspace, () => void signOut());
  scheduleBackgroundSync().catch((error) => console.warn('No background sync', error));
}

async function readLastSignIn(): Promise<LastSignIn | undefined> {
  const json = await storage.get(SIGN_IN);
  return json ? (JSON.parse(json) as LastSignIn) : undefined;
}

async function restore(): Promise<void> {
  try {
    const [last, serverUrl] = await Promise.all([readLastSignIn(), storage.get(SERVER)]);
    // After a phone is restored from a backup the token is gone, or cannot be decrypted. The queue is still there.
    if (last) await enter(last, await readSecret(tokenName(last)).catch(() => undefined));
    else useSession.setState({ status: 'signedOut', ...(serverUrl && { serverUrl }) });
  } catch (error) {
    restoring = undefined;
    useSession.setState({
      status: 'unreadable',
      problem: error instanceof Refusal ? error.problem : problem('storage_failed'),
    });
  }
}

let restoring: Promise<void> | undefined;

/** Opens the account that was last signed in, without the network. Call it at start, and again if `unreadable`. */
export function restoreSession(): Promise<void> {
  return (restoring ??= inTurn(restore));
}

/** Takes an address as people type it. Throws a `Refusal` for the field `serverUrl`. */
export async function setServerUrl(typed: string): Promise<void> {
  const address = typed.trim().replace(/\/+$/, '');
  const serverUrl = address.includes('://') ? address : `https://${address}`;
  if (!/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i.test(serverUrl)) {
    throw new Refusal(address ? 'invalid_url' : 'required', { field: 'serverUrl' });
  }
  await storage.write([[SERVER, serverUrl]]);
  useSession.setState({ serverUrl });
}

async function authenticate(path: string, body: object): Promise<void> {
  const { serverUrl, workspace, lapsed } = useSession.getState();
  if (!serverUrl) throw new Refusal('required', { field: 'serverUrl' });
  const { token, member, organisation } = (await anonymous.post<SignedIn>(path, body)).data;
  if (!token) throw new Refusal('unreachable');
  const signedIn = { serverUrl, account: { member, organisation } };

  // Someone else takes over the device from a member whose sign-in had lapsed.
  const before = lapsed &&
    workspace && { serverUrl: workspace.credentials.serverUrl, account: workspace.account };
  if (before && tokenName(before) !== tokenName(signedIn)) await clearWorkspace(workspace, lapsed);

  await writeSecret(tokenName(signedIn), token);
  await storage.write([[SIGN_IN, JSON.stringify(signedIn)]]);
  await enter(signedIn, token);
}

export const signIn = (email: string, password: string) =>
  inTurn(() => authenticate('/auth/login', { email, password }));
export const register = (registration: Registration) =>
  inTurn(() => authenticate('/auth/register', registration));

/** While `lapsed`: back into the app, where work is saved and waits for the next sign-in. */
export function continueWithoutSignIn(): void {
  if (useSession.getState().lapsed) useSession.setState({ status: 'signedIn' });
}

/** While `lapsed`: to the Sign in screen. */
export function askToSignIn(): void {
  if (useSession.getState().lapsed) useSession.setState({ status: 'signedOut' });
}

/** Keeps unsent work for this account, and clears the rest from the device. Works offline. */
export const signOut = () => inTurn(leave);

async function leave(): Promise<void> {
  const { workspace, lapsed } = useSession.getState();
  if (!workspace) return;
  const { credentials, account } = workspace;
  stopDriving?.();
  await storage.write([[SIGN_IN, null]]);
  await removeSecret(tokenName({ serverUrl: credentials.serverUrl, account }));
  await clearWorkspace(workspace, lapsed);
  useSession.setState({ status: 'signedOut', lapsed: false });
  // Offline, the server cannot be told; the token is gone from the device all the same.
  if (credentials.token)
    void createHttp(() => credentials)
      .post('/auth/logout')
      .catch(() => undefined);
}

export async function deleteAccount(): Promise<void> {
  const workspace = currentWorkspace();
  await api.delete('/me');
  await signOut();
  await eraseWorkspace(workspace);
}

/** Another tab may have signed out, or in, while this one was out of sight. */
async function followStoredSignIn(): Promise<void> {
  const { status, lapsed, workspace } = useSession.getState();
  if (status === 'loading' || status === 'unreadable') return;
  const last = await readLastSignIn();
  const token = last && (await readSecret(tokenName(last)));
  if (last && token && token !== workspace?.credentials.token) {
    useSession.setState({ status: 'loading' });
    await restore();
  } else if (!last && workspace && (status === 'signedIn' || lapsed)) {
    stopDriving?.();
    useSession.setState({ status: 'signedOut', lapsed: false });
    await closeWorkspace(workspace);
  }
}

AppState.addEventListener('change', (state) => {
  if (state === 'active')
    inTurn(followStoredSignIn).catch((error) => console.warn('Could not read the sign-in', error));
});

defineBackgroundSync(async () => {
  await restoreSession();
  const { status, lapsed, workspace } = useSession.getState();
  const succeeded = status !== 'signedIn' || lapsed || !workspace || (await workspace.scheduler.syncNow());
  await rebuildReminders();
  return succeeded;
});
