import { defineText } from '@incident/core/text/define';

export const settingsText = defineText('settings', {
  language: { en: 'Language', nl: 'Taal' },
  server: { en: 'Server', nl: 'Server' },
  needsHttps: {
    en: 'This address has no HTTPS, so this browser cannot reopen the app offline or use GPS. Ask your admin for an https:// address, or use the installed app.',
    nl: 'Dit adres heeft geen HTTPS. Daardoor kan deze browser de app niet offline openen en geen gps gebruiken. Vraag je beheerder om een https://-adres, of gebruik de geïnstalleerde app.',
  },
  signOut: { en: 'Sign out', nl: 'Uitloggen' },
  signOutTitle: { en: 'Sign out now?', nl: 'Nu uitloggen?' },
  unsent_one: {
    en: '1 item has not been sent. It stays on this device and is sent when you sign in again.',
    nl: '1 item is nog niet verzonden. Het blijft op dit apparaat en wordt verzonden als je weer inlogt.',
  },
  unsent_other: {
    en: '{{count}} items have not been sent. They stay on this device and are sent when you sign in again.',
    nl: '{{count}} items zijn nog niet verzonden. Ze blijven op dit apparaat en worden verzonden als je weer inlogt.',
  },
});
