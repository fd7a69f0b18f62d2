import { initialStatus, type SyncStatus } from '@incident/core/device/status';
import type { Edit } from '@incident/core/sync/protocol';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { watchNetwork } from '../device/network';
import { useStoreInFront } from './inFront';
import { currentWorkspace, followWorkspace, useSession } from './sessionState';
import type { Workspace } from './workspace';

const useHasNetwork = create<boolean>(() => true);
const syncedListeners = new Set<() => void>();

export const currentSyncStatus = (): SyncStatus =>
  useSession.getState().workspace?.engine.status.current ?? initialStatus;

function subscribeToStatus(listener: () => void): () => void {
  return followWorkspace(({ engine }) => {
    listener();
    return engine.status.subscribe(listener);
  });
}

/** `select` must return a primitive or a part of the status, not a new object. */
export function useSyncStatus<Part>(select: (status: SyncStatus) => Part): Part {
  return useStoreInFront(subscribeToStatus, () => select(currentSyncStatus()));
}

/** The number of records with work that has not reached the server. */
export const useUnsyncedCount = () => useSyncStatus((status) => status.unsynced.size);

/** False while a large copy is still being read. Only the report form and the top of Home show meanwhile. */
export const useIsRead = () => useSyncStatus((status) => !status.reading);

/** False until the first pull has finished: an empty list is then not known to be empty. */
export const useHasSynced = () => useSyncStatus((status) => status.complete);

const isUnreachable = (status: SyncStatus) => status.failure?.code === 'unreachable';

/** False without a network, and when the server did not answer the last attempt. */
export function useOnline(): boolean {
  const hasNetwork = useHasNetwork();
  return !useSyncStatus(isUnreachable) && hasNetwork;
}

export const isOnline = () => useHasNetwork.getState() && !isUnreachable(currentSyncStatus());

/** Runs whenever the records have been brought level with the server's. Files may still be on their way. */
export function onSynced(listener: () => void): () => void {
  syncedListeners.add(listener);
  return () => void syncedListeners.delete(listener);
}

export function announceSynced(): void {
  // Apart from the sync itself, so that a listener's failure is not taken for the sync's.
  syncedListeners.forEach((listener) => void Promise.resolve().then(listener));
}

/** Resolves to whether all that could go has gone. */
export async function syncNow(): Promise<boolean> {
  return useSession.getState().workspace?.scheduler.syncNow() ?? false;
}

export async function retryRefused(key: string, corrections?: Edit['fields']): Promise<void> {
  await currentWorkspace().engine.retry(key, corrections);
  void syncNow();
}

export async function discardRefused(key: string): Promise<void> {
  await currentWorkspace().engine.discard(key);
  void syncNow();
}

/** Syncs on reconnecting and on coming to the front, until the returned function is called. */
export function driveSync(
  { engine, scheduler }: Workspace,
  onSignedOut: (code: 'unauthorized' | 'deactivated') => void,
): () => void {
  const stopWatchingStatus = engine.status.subscribe(() => {
    const code = engine.status.current.failure?.code;
    if (code === 'unauthorized' || code === 'deactivated') onSignedOut(code);
  });
  const stopWatchingNetwork = watchNetwork((isConnected) => {
    const hasReturned = isConnected && !useHasNetwork.getState();
    useHasNetwork.setState(isConnected, true);
    if (hasReturned) void syncNow();
  });
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background') scheduler.setInFront(false);
    if (state !== 'active') return;
    engine.adoptStored().catch((error) => console.warn('Could not read the work of other tabs', error));
    scheduler.setInFront(true);
  });
  if (AppState.currentState === 'background') void scheduler.syncNow();
  else scheduler.setInFront(true);

  return () => {
    stopWatchingStatus();
    stopWatchingNetwork();
    appState.remove();
  };
}
