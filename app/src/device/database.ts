import AsyncStorage from '@react-native-async-storage/async-storage';

export type Database = Pick<
  typeof AsyncStorage,
  'getItem' | 'getAllKeys' | 'multiGet' | 'setItem' | 'multiRemove'
>;

/** The phone's key-value store. Android has its own version of this file. */
export const openDatabase = async (): Promise<Database> => AsyncStorage;
