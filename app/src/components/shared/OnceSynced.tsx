import type { ReactNode } from 'react';
import { useHasSynced, useOnline } from '../../store/sync';
import { Loading } from '../kit/Loading';

/** Holds back "there is nothing" while the first sync may still bring something. */
export function OnceSynced({ children }: { children: ReactNode }) {
  const hasSynced = useHasSynced();
  const online = useOnline();
  return hasSynced || !online ? children : <Loading />;
}
