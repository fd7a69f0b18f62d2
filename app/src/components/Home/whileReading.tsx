import type { ComponentType } from 'react';
import { useIsRead, useSyncStatus } from '../../store/sync';
import { Loading } from '../kit/Loading';

/** For a section that would be wrong with only a part of the copy. */
export const onceRead = (Section: ComponentType) =>
  function OnceRead() {
    return useIsRead() && <Section />;
  };

/** For a section that judges every incident. It does so in slices when it appears, but at once for those that follow. */
export const onceDownloaded = (Section: ComponentType) =>
  function OnceDownloaded() {
    return (
      useSyncStatus(({ reading, complete, download }) => !reading && (complete || !download)) && <Section />
    );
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
