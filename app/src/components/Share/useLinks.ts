import type { ShareLink } from '@incident/core/sharing/links';
import { useEffect } from 'react';
import { useFetched } from '../../api/useFetched';

const REFRESH_MILLISECONDS = 2000;

/** An incident's live links. They are fetched again for as long as a mail waits. */
export function useLinks(incidentId: string) {
  const { data, error, reload } = useFetched<{ items: ShareLink[] }>(`/incidents/${incidentId}/links`);
  const items = data?.items ?? [];
  const isWaiting = items.some(({ mail }) => mail?.state === 'waiting');

  // Each reply sets the next timer, so that calls cannot pile up on a slow link.
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(reload, REFRESH_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [data, isWaiting, reload]);

  return { items, error, reload };
}
