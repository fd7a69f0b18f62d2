import { openStorage } from '../device/storage';

type Preference = 'language' | 'coachMarkSeen' | 'remindersOffered' | 'warningsOffered' | 'warningsRaised';

/** These belong to the device, not to an account. None is worth stopping the app for. */
const storage = openStorage('preferences');
const warn = (error: unknown) => void console.warn('Preferences are not available', error);

export const readPreference = (name: Preference) => storage.get(name).catch(warn);

export const writePreference = (name: Preference, value: string) =>
  storage.write([[name, value]]).catch(warn);
