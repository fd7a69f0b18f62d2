import type { LocationObject } from 'expo-location';
import type { NotificationRequestInput } from 'expo-notifications';

type Tap = { notification: { request: NotificationRequestInput } };

/** What a phone keeps while the app is dead, and how its system answers. */
function newPhone() {
  return {
    storage: new Map<string, string>(),
    storageIsFull: (): boolean => false,
    keychain: new Map<string, string>(),
    keychainIsReadable: true,
    networkListeners: new Set<(state: { isConnected: boolean }) => void>(),
    backgroundTask: undefined as (() => Promise<number>) | undefined,

    cameraAllowed: true,
    /** What the picker will return: a file that holds its size, such as `4000x3000`, is an image. */
    toPick: [] as string[],
    /** Android killed the app behind the picker, and hands its result to the next run. */
    killsBehindPicker: false,
    pendingPicks: [] as string[],
    encodedBytes: undefined as number | undefined,
    heldBitmaps: 0,
    captureFails: false,

    timeZone: 'Europe/Amsterdam',
    notificationPermission: 'undecided' as 'undecided' | 'granted' | 'denied',
    allowsNotificationsWhenAsked: true,
    notificationPrompts: 0,
    notificationChannels: new Set<string>(),
    scheduled: new Map<string, NotificationRequestInput>(),
    shown: new Map<string, NotificationRequestInput>(),
    lastTap: null as Tap | null,
    tapListeners: new Set<(tap: Tap) => void>(),

    locationAllowed: true,
    locationSwitchedOn: true,
    permissionPrompts: 0,
    watchers: new Set<(fix: LocationObject) => void>(),
  };
}

// On the global object, because restarting the app resets every module.
const holder = globalThis as { phone?: ReturnType<typeof newPhone> };
export const phone = (holder.phone ??= newPhone());
export const resetPhone = () => void Object.assign(phone, newPhone());

export function tapNotification(request: NotificationRequestInput): void {
  const tap = (phone.lastTap = { notification: { request } });
  phone.tapListeners.forEach((listener) => listener(tap));
}

export function sendFix(latitude: number, longitude: number, accuracy: number): void {
  const coords = {
    latitude,
    longitude,
    accuracy,
    altitude: null,
    altitudeAccuracy: null,
    heading: null,
    speed: null,
  };
  phone.watchers.forEach((watcher) => watcher({ coords, timestamp: Date.now() }));
}
