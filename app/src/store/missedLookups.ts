import { createMissedLookups } from '@incident/core/report/lookups';
import { fetchGeoContext } from '../api/geo';
import { followWorkspace, useSession } from './sessionState';
import { isOnline, onSynced, syncNow } from './sync';

const SETTLED = 'settledLookups';
const RECHECK_MS = 30_000;

/** From now on, fetches after each sync the address and weather that the member's reports and observations missed. */
export function fetchMissedLookups(): () => void {
  return followWorkspace(({ engine, account }) => {
    const run = createMissedLookups({
      ownIncidents: () =>
        engine.records.list('incident').filter(({ reporterUid }) => reporterUid === account.member.uid),
      ownObservations: () =>
        engine.records.list('observation').filter(({ authorUid }) => authorUid === account.member.uid),
      ask: fetchGeoContext,
      save: (edit) => engine.save(edit).then(() => void syncNow()),
      readSettled: async () => (await engine.readKept<string[]>(SETTLED)) ?? [],
      writeSettled: (questions) => engine.keep(SETTLED, questions),
      now: () => Date.now(),
    });
    const attempt = () =>
      void engine.whenRead
        .then(run)
        .catch((error) => console.warn('Address and weather have to wait', error));
    // An open app with nothing to send does not sync, yet a failed source may have come back.
    const timer = setInterval(() => isOnline() && !useSession.getState().lapsed && attempt(), RECHECK_MS);
    const stopListening = onSynced(attempt);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  });
}
