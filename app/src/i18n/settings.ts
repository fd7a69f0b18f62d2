import { defineText } from '@incident/core/text/define';

export const settingsText = defineText('settings', {
  language: { en: 'Language', nl: 'Taal' },
  server: { en: 'Server', nl: 'Server' },
  adminHint: {
    en: 'Members, sites, forms and integrations',
    nl: 'Gebruikers, locaties, formulieren en koppelingen',
  },
  needsHttps: {
    en: 'This address has no HTTPS, so this browser cannot reopen the app offline or use GPS. Ask your admin for an https:// address, or use the installed app.',
    nl: 'Dit adres heeft geen HTTPS. Daardoor kan deze browser de app niet offline openen en geen gps gebruiken. Vraag je beheerder om een https://-adres, of gebruik de geïnstalleerde app.',
  },
  signOut: { en: 'Sign out', nl: 'Uitloggen' },
});
