import { reminderTimes } from '@incident/core/notifications/reminders';
import { coalesce } from '@incident/core/time/turns';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { create } from 'zustand';
import type { PushPermission } from '../device/devicePush';
import { pushService } from '../device/push';
import { currentMe, currentOrganisation, currentRecords, save, subscribeToRecords } from './records';
import { useSession } from './sessionState';
import { onSynced } from './sync';
import { matchWarnings, pressingAlerts } from './warnings';

export const usePushPermission = create<PushPermission>(() => 'unavailable');

function wantedTimes(): Map<string, number> {
  const { uid, muted } = currentMe();
  if (muted?.includes('overdue')) return new Map();
  const mine = currentRecords()
    .list('action')
    .filter(({ ownerUid }) => ownerUid === uid);
  return reminderTimes(mine, getCalendars()[0].timeZone ?? currentOrganisation().timeZone, Date.now());
}

async function rebuild(): Promise<void> {
  const permission = await pushService.permission();
  usePushPermission.setState(permission, true);
  await useSession.getState().workspace?.engine.whenRead;
  const { status } = useSession.getState();
  // Until the records are open it is not known what is due, and the reminders stay as they are.
  if (status === 'loading' || status === 'unreadable') return;
  const isOn = permission === 'granted' && status === 'signedIn';
  const times = isOn ? [...wantedTimes()] : [];
  await Promise.all([
    matchWarnings(isOn ? pressingAlerts() : []),
    pushService.cancelAll(),
    ...times.map(([id, at]) => pushService.schedule(id, at)),
  ]);
}

/** Brings the device's notifications in line with the member's open actions and the urgent reports. */
export const rebuildReminders = coalesce(() =>
  rebuild().catch((error) => console.warn('No reminders', error)),
);

/** Coming to the front may bring another time zone, or a permission that was changed in the system's settings. */
export function keepRemindersCurrent(): () => void {
  const appState = AppState.addEventListener('change', (state) => state === 'active' && rebuildReminders());
  const stops = [
    onSynced(rebuildReminders),
    subscribeToRecords(({ action, member }) => (action || member) && rebuildReminders()),
    useSession.subscribe(rebuildReminders),
    () => appState.remove(),
  ];
  void rebuildReminders();
  return () => stops.forEach((stop) => stop());
}

/** Has the system ask for permission. Call it only on a tap that asks for reminders. */
export async function switchOnReminders(): Promise<void> {
  const pushToken = await pushService.register();
  await rebuildReminders();
  await save({ entity: 'member', recordId: currentMe().uid, fields: { pushToken } });
}
