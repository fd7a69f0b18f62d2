import { defineText } from '@incident/core/text/define';

export const syncText = defineText('sync', {
  offline: { en: 'Offline', nl: 'Offline' },
  offlineIdle: { en: 'Offline · you can still report', nl: 'Offline · je kunt gewoon melden' },
  unsynced_one: { en: '{{count}} unsynced item', nl: '{{count}} item nog niet verzonden' },
  unsynced_other: { en: '{{count}} unsynced items', nl: '{{count}} items nog niet verzonden' },
  sending: { en: 'Sending', nl: 'Bezig met verzenden' },
  refused_one: { en: '{{count}} item was refused', nl: '{{count}} item is geweigerd' },
  refused_other: { en: '{{count}} items were refused', nl: '{{count}} items zijn geweigerd' },
  failing: { en: 'Syncing failed', nl: 'Synchroniseren is mislukt' },
  downloading: {
    en: 'Loading records: {{received}} of {{total}}. You can report meanwhile.',
    nl: 'Gegevens laden: {{received}} van {{total}}. Je kunt intussen melden.',
  },
  signInToSend: { en: 'Sign in again to sync', nl: 'Log opnieuw in om te synchroniseren' },
  lapsedTitle: { en: 'Your sign-in has ended', nl: 'Je bent niet meer ingelogd' },
  lapsedIdle: { en: 'Sign in again as {{email}}.', nl: 'Log opnieuw in als {{email}}.' },
  lapsedWaiting_one: {
    en: '{{count}} item is waiting on this device. Sign in as {{email}} to send it.',
    nl: 'Er wacht {{count}} item op dit apparaat. Log in als {{email}} om het te verzenden.',
  },
  lapsedWaiting_other: {
    en: '{{count}} items are waiting on this device. Sign in as {{email}} to send them.',
    nl: 'Er wachten {{count}} items op dit apparaat. Log in als {{email}} om ze te verzenden.',
  },
  carryOn: { en: 'Report now, sign in later', nl: 'Nu melden, later inloggen' },
  signOutTitle_one: { en: '{{count}} item has not been sent', nl: '{{count}} item is nog niet verzonden' },
  signOutTitle_other: {
    en: '{{count}} items have not been sent',
    nl: '{{count}} items zijn nog niet verzonden',
  },
  signOutText: {
    en: 'Unsent work stays on this device, hidden from others, and is sent only when you sign in here again.',
    nl: 'Niet-verzonden werk blijft op dit apparaat, onzichtbaar voor anderen, en wordt pas verzonden als je hier weer inlogt.',
  },
  signOutAnyway: { en: 'Sign out anyway', nl: 'Toch uitloggen' },
  staySignedIn: { en: 'Stay signed in', nl: 'Ingelogd blijven' },
});
