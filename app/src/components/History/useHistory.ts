import type { HistoryReply } from '@incident/core/sync/history';
import { useCallback, useEffect, useState } from 'react';
import { api } from '../../api/client';
import { useAttempt } from '../../hooks/useAttempt';

/** An incident's history: its first page, and each further one on request. */
export function useHistory(incidentId: string) {
  const { run, busy, error } = useAttempt();
  const [{ entries, next }, setLoaded] = useState<HistoryReply>({ entries: [] });

  const load = useCallback(
    (cursor?: string) =>
      void run(async () => {
        const path = `/incidents/${encodeURIComponent(incidentId)}/history`;
        const { data } = await api.get<HistoryReply>(path, { params: { cursor } });
        setLoaded((before) => ({ ...data, entries: [...(cursor ? before.entries : []), ...data.entries] }));
      }),
    [incidentId, run],
  );
  useEffect(() => load(), [load]);

  return { entries, hasMore: next !== undefined, busy, error, loadMore: () => load(next) };
}
