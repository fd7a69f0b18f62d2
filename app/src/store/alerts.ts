import { countOf, unreadThreadIn } from '@incident/core/notifications/thread';
import type { Alert } from '@incident/core/records/alert';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { save, useChildren } from './records';

export const markRead = ({ id }: Alert) => save({ entity: 'alert', recordId: id, fields: { read: true } });

/** For where reading is a side effect, and its failure is not worth a message. */
export function markReadQuietly(alert: Alert): void {
  markRead(alert).catch((error) => console.warn('The notification stays unread', error));
}

export const useUnreadMessages = (incidentId: string): number =>
  countOf(unreadThreadIn(useChildren('alert', incidentId)));

function onAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** A thread that lies open behind another screen, app or browser tab is not being read. */
export function useReadingThread(incidentId: string): void {
  const alerts = useChildren('alert', incidentId);
  const isHidden = useSyncExternalStore(onAppState, () => AppState.currentState === 'background');
  const isReading = useIsFocused() && !isHidden;
  useEffect(() => {
    if (isReading) unreadThreadIn(alerts).forEach(markReadQuietly);
  }, [alerts, isReading]);
}
