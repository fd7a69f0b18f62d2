import { useSyncExternalStore } from 'react';
import { Failure } from '../components/kit/Failure';
import { Loading } from '../components/kit/Loading';
import { useProblemText } from '../i18n/useProblemText';
import { currentMe, subscribeToRecords } from '../store/records';
import { restoreSession, useSession } from '../store/session';
import { Navigation } from './Navigation';

/** Shows the screens that go with the state of the sign-in and the member's role. */
export function SessionGate() {
  const describe = useProblemText();
  const status = useSession((session) => session.status);
  const problem = useSession((session) => session.problem);
  const lapsed = useSession((session) => session.lapsed !== false);
  const role = useSyncExternalStore(subscribeToRecords, () =>
    status === 'signedIn' ? currentMe().role : undefined,
  );

  if (status === 'loading') return <Loading />;
  if (status === 'unreadable') return <Failure text={describe(problem)} onRetry={restoreSession} />;
  return <Navigation role={role} lapsed={lapsed} />;
}
