import { defineText } from '@incident/core/text/define';

export const inviteText = defineText('invite', {
  title: { en: 'Invite colleagues', nl: "Collega's uitnodigen" },
  role: { en: 'Role', nl: 'Rol' },
  reporter: {
    en: 'Reports incidents and sees their own reports.',
    nl: 'Meldt incidenten en ziet de eigen meldingen.',
  },
  supervisor: {
    en: 'Also sees what is reported at their sites, and adds and verifies actions there. No injury data.',
    nl: 'Ziet ook wat op de eigen locaties is gemeld, en voegt daar acties toe en controleert ze. Geen letselgegevens.',
  },
  coordinator: {
    en: 'Sees every incident, investigates and assigns actions.',
    nl: 'Ziet alle incidenten, onderzoekt ze en wijst acties toe.',
  },
  admin: {
    en: 'Does all that a coordinator does, and manages members and settings.',
    nl: 'Kan alles wat een coördinator kan, en beheert gebruikers en instellingen.',
  },
  create: { en: 'Create invite', nl: 'Uitnodiging maken' },
  another: { en: 'Create another invite', nl: 'Nog een uitnodiging maken' },
  scan: { en: 'Let your colleague scan this', nl: 'Laat je collega dit scannen' },
  qr: { en: 'QR code of the invite link', nl: 'QR-code van de uitnodigingslink' },
  validity: {
    en: '{{role}} · for one person · until {{date}}',
    nl: '{{role}} · voor één persoon · tot {{date}}',
  },
  copyCode: { en: 'Copy code', nl: 'Code kopiëren' },
  copyLink: { en: 'Copy link', nl: 'Link kopiëren' },
  copyFailed: { en: 'Select the text and copy it yourself.', nl: 'Selecteer de tekst en kopieer die zelf.' },
  localOnly: { en: 'This link only works on this machine', nl: 'Deze link werkt alleen op deze computer' },
  localOnlyHint: {
    en: 'To let phones in, start the server with "npm run phone", or set PUBLIC_URL to an address that they can reach.',
    nl: 'Start de server met "npm run phone" om telefoons toe te laten, of zet PUBLIC_URL op een adres dat zij kunnen bereiken.',
  },
  plainHttp: {
    en: "This address has no HTTPS. The installed app works with it, but a phone's browser needs HTTPS for offline use and GPS.",
    nl: 'Dit adres heeft geen HTTPS. De geïnstalleerde app werkt ermee, maar de browser van een telefoon heeft HTTPS nodig voor offline gebruik en gps.',
  },
});
