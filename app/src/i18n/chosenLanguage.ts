import { Refusal } from '@incident/core/problems';
import type { Language } from '@incident/core/text/languages';
import { readPreference, writePreference } from '../store/preferences';
import { currentMe, save, subscribeToRecords } from '../store/records';
import { useSession } from '../store/sessionState';
import { asLanguage, currentLanguage, deviceLanguage, showLanguage } from './language';

const isSignedIn = () => useSession.getState().status === 'signedIn';
const saveToMember = (language: Language) =>
  save({ entity: 'member', recordId: currentMe().id, fields: { language } });
const warn = (error: unknown) => console.warn('The language is not changed', error);

/** Chosen on the way in, by whoever signs in next. */
let chosenAtTheDoor: Language | undefined;

/** The device remembers the last one only so that the next start does not begin in another. */
async function show(language: Language): Promise<void> {
  await showLanguage(language);
  void writePreference('language', currentLanguage());
}

export async function restoreLanguage(): Promise<void> {
  const last = asLanguage(await readPreference('language'));
  await showLanguage(last ?? currentLanguage()).catch(() => showLanguage('en'));
}

export async function chooseLanguage(language: Language): Promise<void> {
  await show(language).catch(() => Promise.reject(new Refusal('unreachable')));
  if (isSignedIn()) await saveToMember(language);
  else chosenAtTheDoor = language;
}

/** Shows the signed-in member's language, also when they change it on another device. Returns what stops that. */
export function followMemberLanguage(): () => void {
  let followed: Language | undefined;
  function follow() {
    if (!isSignedIn()) return void (followed = undefined);
    const own = currentMe().language;
    const chosen = chosenAtTheDoor;
    chosenAtTheDoor = undefined;
    const language = own ?? deviceLanguage();
    if (chosen && chosen !== own) saveToMember(chosen).catch(warn);
    else if (language !== followed) show(language).catch(warn);
    followed = language;
  }
  const stops = [useSession.subscribe(follow), subscribeToRecords(follow)];
  return () => stops.forEach((stop) => stop());
}
