import { openStorage } from './storage';

// Browsers have no keychain. The origin's own storage, behind the server's content security policy, is the nearest.
const storage = openStorage('secrets');

export const readSecret = (name: string) => storage.get(name);
export const writeSecret = async (name: string, value: string) => void (await storage.write([[name, value]]));
export const removeSecret = async (name: string) => void (await storage.write([[name, null]]));
