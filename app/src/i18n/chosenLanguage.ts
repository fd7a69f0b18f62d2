import type { Language } from '@incident/core/text/define';
import { readPreference, writePreference } from '../store/preferences';
import { asLanguage, showLanguage } from './language';

/** Until someone chooses, the app follows the device. */
export async function restoreLanguage(): Promise<void> {
  const chosen = asLanguage(await readPreference('language'));
  if (chosen) showLanguage(chosen);
}

export function chooseLanguage(language: Language): void {
  showLanguage(language);
  void writePreference('language', language);
}
