import { needsSignIn } from '@incident/core/device/connection';
import { useSession } from '../store/sessionState';
import { createHttp, type Credentials } from './http';

export function currentCredentials(): Credentials {
  const { workspace, serverUrl, status } = useSession.getState();
  return workspace && status === 'signedIn' ? workspace.credentials : { serverUrl };
}

/** Calls the server as the signed-in member. It throws a `Refusal`; a 401 also leads to Sign in. */
export const api = createHttp(currentCredentials, ({ problem }) => {
  // The answer may be to an earlier sign-in. A sync finds out about this one, and acts on it.
  if (needsSignIn(problem)) void useSession.getState().workspace?.scheduler.syncNow();
});
