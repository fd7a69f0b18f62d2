import { Refusal } from '@incident/core/problems';
import type { Language } from '@incident/core/text/languages';
import { readPreference, writePreference } from '../store/preferences';
import { asLanguage, currentLanguage, showLanguage } from './language';

/** Until someone chooses, the app follows the device. */
export async function restoreLanguage(): Promise<void> {
  const chosen = asLanguage(await readPreference('language'));
  await showLanguage(chosen ?? currentLanguage()).catch(() => showLanguage('en'));
}

export async function chooseLanguage(language: Language): Promise<void> {
  await showLanguage(language).catch(() => Promise.reject(new Refusal('unreachable')));
  void writePreference('language', currentLanguage());
}
