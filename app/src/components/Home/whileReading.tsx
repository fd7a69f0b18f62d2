import type { ComponentType } from 'react';
import { useIsRead, useSyncStatus } from '../../store/sync';
import { Loading } from '../kit/Loading';

/** For a section that would be wrong with only a part of the copy. */
export const onceRead = (Section: ComponentType) =>
  function OnceRead() {
    return useIsRead() && <Section />;
  };

/** For a section that the glance provides for, unless unsent work may have changed what it holds. */
export const atAGlance = (Section: ComponentType) =>
  function AtAGlance() {
    return useSyncStatus(({ reading }) => !reading || !!reading.counts) && <Section />;
  };

/** Stands where flags and deadlines may yet appear. */
export function StillReading() {
  return !useIsRead() && <Loading />;
}
