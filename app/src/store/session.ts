import type { Registration, SignedIn } from '@incident/core/accounts/protocol';
import { problem, Refusal } from '@incident/core/problems';
import { coalesce, takeTurns } from '@incident/core/time/turns';
import { AppState } from 'react-native';
import { api } from '../api/client';
import { createHttp } from '../api/http';
import { defineBackgroundSync, scheduleBackgroundSync } from '../device/background';
import { host } from '../device/host';
import { keptSettled } from './kept';
import { rebuildReminders } from './reminders';
import { currentWorkspace, useSession } from './sessionState';
import {
  fateOf,
  forgetSignIn,
  isSameAccount,
  listEnded,
  markEnded,
  readEnded,
  readLastSignIn,
  readLiveToken,
  sessionValues,
  storeSignIn,
  type SignIn,
} from './signIns';
import { announceSynced, driveSync } from './sync';
import { offerReportsAgain, openUnsignedWorkspace } from './unsignedReports';
import { clearWorkspace, closeWorkspace, eraseWorkspace, openWorkspace, type Workspace } from './workspace';

export { useSession };

const SERVER = 'server';
const anonymous = createHttp(() => ({ serverUrl: useSession.getState().serverUrl }));
const signInOf = ({ credentials: { serverUrl }, account }: Workspace): SignIn => ({ serverUrl, account });
const open = ({ serverUrl, account }: SignIn, token?: string) =>
  openWorkspace(account, { serverUrl, token }, announceSynced);

/** Signing in, signing out and following another tab never overlap. */
const inTurn = takeTurns();
let stopDriving: (() => void) | undefined;

/** Stops syncing, once the last keystrokes are stored. */
async function closeCurrent(): Promise<void> {
  stopDriving?.();
  await keptSettled();
  const { workspace } = useSession.getState();
  if (workspace) await closeWorkspace(workspace);
}

async function enter(signIn: SignIn, token: string | undefined): Promise<void> {
  await closeCurrent();
  const workspace = await open(signIn, token);
  if (!token) return lock(workspace);
  useSession.setState({
    workspace,
    serverUrl: signIn.serverUrl,
    lapsed: false,
    deactivated: undefined,
    status: 'signedIn',
  });
  stopDriving = driveSync(workspace, (code) => {
    inTurn(() => beSignedOut(workspace, code)).catch((error) => console.warn('Could not clear up', error));
  });
  workspace.engine.whenRead.catch(showUnreadable);
  host.keepStorage();
  scheduleBackgroundSync().catch((error) => console.warn('No background sync', error));
}

/** Puts the member's work away until they sign in again, and leaves only a place for new reports. */
async function lock(workspace: Workspace): Promise<void> {
  const { credentials, account, engine } = workspace;
  const lapsed = { email: account.member.email, waiting: engine.status.current.unsynced.size };
  try {
    await clearWorkspace(workspace, { lapsed: true });
  } finally {
    // Nothing of the member's may stay on screen, whatever storage does.
    const unsigned = await openUnsignedWorkspace().catch(() => undefined);
    useSession.setState({
      status: 'signedOut',
      serverUrl: credentials.serverUrl,
      ...(unsigned && { workspace: unsigned, lapsed }),
    });
  }
}

async function beSignedOut(workspace: Workspace, code: 'unauthorized' | 'deactivated'): Promise<void> {
  const session = useSession.getState();
  if (session.workspace !== workspace || session.status !== 'signedIn') return;
  const signIn = signInOf(workspace);
  const last = await readLastSignIn();
  const token = last && (await readLiveToken(last));
  // Another tab has signed out, or in.
  if (!last || (token && token !== workspace.credentials.token)) return followStoredSignIn();
  await closeCurrent();
  // Marked first, so that the next start finishes what a kill cuts short.
  await markEnded(signIn).catch((error) => console.warn('The end of the sign-in is not stored', error));
  if (code === 'unauthorized') return lock(workspace);
  await clearForGood(workspace, { deactivated: true }).finally(() =>
    useSession.setState({ status: 'signedOut' }),
  );
}

async function clearForGood(workspace: Workspace, how: { deactivated: boolean }): Promise<void> {
  if (how.deactivated)
    useSession.setState({ deactivated: { unsent: workspace.engine.status.current.unsynced.size } });
  await clearWorkspace(workspace, how);
  await forgetSignIn(signInOf(workspace));
}

/** A member whose sign-in has ended may be deactivated later, and then their log goes too. */
export const checkEndedSignIns = coalesce(async () => {
  try {
    for (const ended of await listEnded()) {
      const fate = await fateOf(ended);
      if (!fate) continue;
      await inTurn(async () => {
        if ((await readEnded(ended))?.endedAt !== ended.endedAt) return;
        await clearForGood(await open(ended), { deactivated: fate === 'deactivated' });
        await followStoredSignIn();
      });
    }
  } catch (error) {
    console.warn('Could not check the ended sign-ins', error);
  }
});

async function restore(): Promise<void> {
  try {
    const [last, serverUrl] = await Promise.all([readLastSignIn(), sessionValues.get(SERVER)]);
    if (last) await enter(last, await readLiveToken(last));
    else useSession.setState({ status: 'signedOut', ...(serverUrl && { serverUrl }) });
    void checkEndedSignIns();
  } catch (error) {
    showUnreadable(error);
  }
}

function showUnreadable(error: unknown): void {
  restoring = undefined;
  useSession.setState({
    status: 'unreadable',
    problem: error instanceof Refusal ? error.problem : problem('storage_failed'),
  });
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
  await sessionValues.write([[SERVER, serverUrl]]);
  useSession.setState({ serverUrl });
}

async function authenticate(path: string, body: object): Promise<void> {
  const { serverUrl, lapsed } = useSession.getState();
  if (!serverUrl) throw new Refusal('required', { field: 'serverUrl' });
  const { token, member, organisation } = (await anonymous.post<SignedIn>(path, body)).data;
  if (!token) throw new Refusal('unreachable');
  const signedIn = { serverUrl, account: { member, organisation } };

  // Someone else takes over the device from a member whose sign-in had lapsed.
  const before = lapsed && (await readLastSignIn());
  if (before && !isSameAccount(before, signedIn)) await markEnded(before);

  await offerReportsAgain();
  await storeSignIn(signedIn, token);
  await enter(signedIn, token);
}

export const signIn = (email: string, password: string, code?: string) =>
  inTurn(() => authenticate('/auth/login', { email, password, code }));
export const signUp = (registration: Registration) =>
  inTurn(() => authenticate('/auth/register', registration));

/** Keeps unsent work for this account, and clears the rest from the device. Works offline. */
export const signOut = () => inTurn(leave);

async function leave(): Promise<void> {
  const { workspace, status } = useSession.getState();
  if (!workspace || status !== 'signedIn') return;
  await closeCurrent();
  await forgetSignIn(signInOf(workspace));
  await clearWorkspace(workspace);
  useSession.setState({ status: 'signedOut', deactivated: undefined });
  // Offline, the server cannot be told; the token is gone from the device all the same.
  void createHttp(() => workspace.credentials)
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
  const token = last && (await readLiveToken(last));
  const isAnother = token && token !== workspace?.credentials.token;
  if (isAnother || (last && status === 'signedIn' && (await readEnded(last)))) {
    useSession.setState({ status: 'loading' });
    await restore();
  } else if (!last && (status === 'signedIn' || lapsed)) {
    useSession.setState({ status: 'signedOut', lapsed: false });
    await closeCurrent();
  }
}

AppState.addEventListener('change', (state) => {
  if (state !== 'active') return;
  inTurn(followStoredSignIn).then(checkEndedSignIns, (error) =>
    console.warn('Could not read the sign-in', error),
  );
});

defineBackgroundSync(async () => {
  await restoreSession();
  await checkEndedSignIns();
  const { status, workspace } = useSession.getState();
  const succeeded = status !== 'signedIn' || !workspace || (await workspace.scheduler.syncNow());
  await rebuildReminders();
  return succeeded;
});
