import * as SecureStore from 'expo-secure-store';

// Background sync runs while the phone is locked. A token never moves to another phone with a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = async (name: string) =>
  (await SecureStore.getItemAsync(name, options)) ?? undefined;
export const writeSecret = (name: string, value: string) => SecureStore.setItemAsync(name, value, options);
export const removeSecret = (name: string) => SecureStore.deleteItemAsync(name, options);
