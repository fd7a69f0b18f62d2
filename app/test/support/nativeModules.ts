// Stand-ins for the system's side of each native call, after the modules' own types and sources.
import { randomUUID as mockUuid } from 'node:crypto';
import { jest } from '@jest/globals';
import type * as FileSystem from 'expo-file-system';
import type { LocationObject } from 'expo-location';
import type { DateTriggerInput, NotificationRequestInput } from 'expo-notifications';
import { phone as mockPhone } from './phone';

// Expo's own in-memory file system, loaded once so that files outlive a restart of the app.
let mockFileSystem: typeof FileSystem | undefined;
jest.mock(
  'expo-file-system',
  () => (mockFileSystem ??= jest.requireActual<typeof FileSystem>('expo-file-system')),
);

function mockCacheFile(content: string | Uint8Array) {
  const { File, Paths } = jest.requireMock<typeof FileSystem>('expo-file-system');
  const file = new File(Paths.cache, `${mockUuid()}.jpg`);
  file.write(content);
  return file.uri;
}

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key: string) => mockPhone.storage.get(key) ?? null,
  getAllKeys: async () => [...mockPhone.storage.keys()],
  multiGet: async (keys: string[]) => keys.map((key) => [key, mockPhone.storage.get(key) ?? null]),
  multiRemove: async (keys: string[]) => keys.forEach((key) => mockPhone.storage.delete(key)),
  async setItem(key: string, value: string) {
    if (mockPhone.storageIsFull()) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    mockPhone.storage.set(key, value);
  },
}));

jest.mock('expo-secure-store', () => ({
  deleteItemAsync: async (key: string) => void mockPhone.keychain.delete(key),
  async setItemAsync(key: string, value: string) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    mockPhone.keychain.set(key, value);
  },
  async getItemAsync(key: string) {
    if (!mockPhone.keychainIsReadable) throw new Error('Could not decrypt the value');
    return mockPhone.keychain.get(key) ?? null;
  },
}));

jest.mock('expo-image-picker', () => {
  const resultOf = (contents: string[]) =>
    contents.length > 0
      ? {
          canceled: false,
          assets: contents.map((content) => ({ uri: mockCacheFile(content), width: 0, height: 0 })),
        }
      : { canceled: true, assets: null };
  async function launch() {
    if (!mockPhone.killsBehindPicker) return resultOf(mockPhone.toPick.splice(0));
    mockPhone.pendingPicks = mockPhone.toPick.splice(0);
    return new Promise(() => {});
  }
  return {
    launchCameraAsync: launch,
    launchImageLibraryAsync: launch,
    requestCameraPermissionsAsync: async () => ({ granted: mockPhone.cameraAllowed }),
    getPendingResultAsync: async () =>
      mockPhone.pendingPicks.length > 0 ? resultOf(mockPhone.pendingPicks.splice(0)) : null,
  };
});

jest.mock('expo-image-manipulator', () => {
  const { File } = jest.requireMock<typeof FileSystem>('expo-file-system');
  const hold = () => (mockPhone.heldBitmaps++, () => void mockPhone.heldBitmaps--);
  function manipulate(uri: string) {
    let [width = NaN, height = NaN] = new File(uri).textSync().split('x').map(Number);
    const context = {
      release: hold(),
      crop: () => context,
      resize: (size: { width: number; height: number }) => (({ width, height } = size), context),
      async renderAsync() {
        if (!(width > 0 && height > 0)) throw new Error('Could not load the image');
        const content = mockPhone.encodedBytes
          ? new Uint8Array(mockPhone.encodedBytes)
          : `${width}x${height}`;
        return {
          width,
          height,
          release: hold(),
          saveAsync: async () => ({ uri: mockCacheFile(content), base64: 'AA==' }),
        };
      },
    };
    return context;
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg', PNG: 'png' } };
});

// As on iOS, a capture is a bare path to a file that stays until it is released.
jest.mock('react-native-view-shot', () => {
  const { File } = jest.requireMock<typeof FileSystem>('expo-file-system');
  return {
    async captureRef() {
      if (mockPhone.captureFails) throw new Error('Failed to snapshot view');
      return mockCacheFile('1600x1199').replace('file://', '');
    },
    releaseCapture(path: string) {
      const file = new File(`file://${path}`);
      if (file.exists) file.delete();
    },
  };
});

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: async () => (
    mockPhone.permissionPrompts++,
    { granted: mockPhone.locationAllowed }
  ),
  getForegroundPermissionsAsync: async () => ({ granted: mockPhone.locationAllowed }),
  hasServicesEnabledAsync: async () => mockPhone.locationSwitchedOn,
  getLastKnownPositionAsync: async () => null,
  // At high accuracy, Android tells a new position after 50 m unless asked otherwise.
  async watchPositionAsync({ distanceInterval = 50 }, tell: (fix: LocationObject) => void) {
    let last: LocationObject['coords'] | undefined;
    function watcher(fix: LocationObject) {
      const { latitude, longitude } = fix.coords;
      const metres = last
        ? Math.hypot(latitude - last.latitude, longitude - last.longitude) * 111_000
        : Infinity;
      if (metres < distanceInterval) return;
      last = fix.coords;
      tell(fix);
    }
    mockPhone.watchers.add(watcher);
    return { remove: () => mockPhone.watchers.delete(watcher) };
  },
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: mockPhone.timeZone }],
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id: string) => void mockPhone.notificationChannels.add(id),
  getPermissionsAsync: async () => ({
    granted: mockPhone.notificationPermission === 'granted',
    canAskAgain: mockPhone.notificationPermission !== 'denied',
  }),
  async requestPermissionsAsync() {
    mockPhone.notificationPrompts++;
    mockPhone.notificationPermission = mockPhone.allowsNotificationsWhenAsked ? 'granted' : 'denied';
  },
  getAllScheduledNotificationsAsync: async () => [...mockPhone.scheduled.values()],
  cancelScheduledNotificationAsync: async (id: string) => void mockPhone.scheduled.delete(id),
  // As strict as iOS: it refuses a time in the past, and keeps 64.
  async scheduleNotificationAsync(request: NotificationRequestInput & { identifier: string }) {
    if (!request.trigger || !('type' in request.trigger))
      return void mockPhone.shown.set(request.identifier, request);
    if (Number((request.trigger as DateTriggerInput).date) <= Date.now()) throw new Error('Time has passed');
    if (mockPhone.scheduled.size < 64) mockPhone.scheduled.set(request.identifier, request);
  },
  dismissNotificationAsync: async (id: string) => void mockPhone.shown.delete(id),
  getLastNotificationResponse: () => mockPhone.lastTap,
  clearLastNotificationResponse: () => void (mockPhone.lastTap = null),
  addNotificationResponseReceivedListener(listener: () => void) {
    mockPhone.tapListeners.add(listener);
    return { remove: () => mockPhone.tapListeners.delete(listener) };
  },
}));

jest.mock('expo-crypto', () => ({ randomUUID: () => mockUuid() }));
jest.mock('expo-task-manager', () => ({
  defineTask: (_name: string, task: () => Promise<number>) => (mockPhone.backgroundTask = task),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync() {},
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener: (state: { isConnected: boolean }) => void) {
    mockPhone.networkListeners.add(listener);
    return () => mockPhone.networkListeners.delete(listener);
  },
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
