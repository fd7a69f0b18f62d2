import { Refusal, type Problem } from '@incident/core/problems';
import { create } from 'zustand';
import { defaultServerUrl } from '../device/defaultServer';
import type { Workspace } from './workspace';

export interface Session {
  /** `unreadable`: the device's storage could not be opened; `problem` says why. */
  status: 'loading' | 'signedOut' | 'signedIn' | 'unreadable';
  problem?: Problem;
  /**
   * While `signedOut`: the server has ended this member's sign-in, and so many of their records wait to be sent.
   * `workspace` is then not theirs, but the one for reports without a name.
   */
  lapsed: false | { email: string | undefined; waiting: number };
  /** While `signedOut`: the member was deactivated, and so many of their records were never sent. */
  deactivated?: { unsent: number };
  /** What Sign in passes on to Forgot password. */
  typedEmail?: string;
  serverUrl: string;
  /** After signing out it stays, closed, for the screens that are on their way out. */
  workspace?: Workspace;
}

export const useSession = create<Session>(() => ({
  status: 'loading',
  lapsed: false,
  serverUrl: defaultServerUrl,
}));

export function currentWorkspace(): Workspace {
  const { workspace } = useSession.getState();
  if (!workspace) throw new Refusal('unauthorized');
  return workspace;
}

/** Keeps `subscribe` attached to whichever workspace is open, now or later. */
export function followWorkspace(subscribe: (workspace: Workspace) => () => void): () => void {
  const attach = ({ workspace }: Session) => workspace && subscribe(workspace);
  let detach = attach(useSession.getState());
  const stop = useSession.subscribe((session, previous) => {
    if (session.workspace === previous.workspace) return;
    detach?.();
    detach = attach(session);
  });
  return () => {
    stop();
    detach?.();
  };
}
