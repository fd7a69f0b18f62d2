import type { ImportRun } from '@incident/core/imports/protocol';
import { useEffect } from 'react';
import { useFetched } from '../../api/useFetched';

const REFRESH = 700;

export const isBusy = ({ status }: ImportRun) => status === 'running' || status === 'undoing';

/** The organisation's imports. They are followed while one is busy, or while `expecting` one to be. */
export function useRuns(expecting: boolean) {
  const list = useFetched<{ items: ImportRun[] }>('/imports');
  const { data, error, reload } = list;
  const following = expecting || !!data?.items.some(isBusy);
  // Each answer sets off the next call, so that a slow server is not asked faster than it answers.
  useEffect(() => {
    if (!following || (!data && !error)) return;
    const timer = setTimeout(reload, REFRESH);
    return () => clearTimeout(timer);
  }, [following, data, error, reload]);
  return list;
}
