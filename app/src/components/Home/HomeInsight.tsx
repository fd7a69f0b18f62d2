import { can, scopesOf } from '@incident/core/rules/permissions';
import { lazy, Suspense } from 'react';
import { useMe } from '../../store/records';
import { useHasSynced } from '../../store/sync';

// An extra on Home: without a connection to fetch its code, Home must still stand.
const FirstInsight = lazy(() =>
  import('../Charts/FirstInsight').then(
    (module) => ({ default: module.FirstInsight }),
    () => ({ default: () => null }),
  ),
);

/** Waits for the first sync, since half a history would give false alarms. */
export function HomeInsight() {
  const me = useMe();
  const hasSynced = useHasSynced();
  const countsAll = can(me, 'count');
  return (countsAll || scopesOf(me, 'count').includes('site')) && hasSynced ? (
    <Suspense>
      <FirstInsight isShown={countsAll} />
    </Suspense>
  ) : null;
}
