import { defineText } from '@incident/core/text/define';

export const membersText = defineText('members', {
  roleOf: { en: 'Role of {{name}}', nl: 'Rol van {{name}}' },
  sites: { en: 'Their sites', nl: 'Eigen locaties' },
  pickSite: { en: 'Choose at least one site.', nl: 'Kies minstens één locatie.' },
  addSitesFirst: {
    en: 'A supervisor needs a site. Add one first, under Sites in Admin.',
    nl: 'Een uitvoerder heeft een locatie nodig. Voeg die eerst toe, onder Locaties bij Beheer.',
  },
  noSites: {
    en: 'No sites, so they see only what a reporter sees.',
    nl: 'Geen locaties, en ziet dus alleen wat een melder ziet.',
  },

  invitesEnd: {
    en: 'Unused invites and reset links from this admin stop working.',
    nl: 'Ongebruikte uitnodigingen en herstellinks van deze beheerder werken dan niet meer.',
  },
  integrations: { en: 'Keys and webhooks', nl: 'Sleutels en webhooks' },
  revoke: { en: 'Revoke {{title}}', nl: '{{title}} intrekken' },
  integrationsHint: {
    en: 'What you do not revoke keeps working, also for whoever has a copy.',
    nl: 'Wat je niet intrekt, blijft werken, ook voor wie er een kopie van heeft.',
  },
  key: { en: 'API key, made by {{name}}', nl: 'API-sleutel, gemaakt door {{name}}' },
  webhook: { en: 'Webhook, made by {{name}}', nl: 'Webhook, gemaakt door {{name}}' },
  webhookOfUnknown: { en: 'Webhook, maker not known', nl: 'Webhook, maker onbekend' },
  notChecked: {
    en: 'The keys and webhooks of this admin could not be fetched, and keep working. Check them in Admin later.',
    nl: 'De sleutels en webhooks van deze beheerder zijn niet opgehaald en blijven werken. Kijk ze later na bij Beheer.',
  },
  madeBy: { en: 'Made by {{name}}', nl: 'Gemaakt door {{name}}' },
  madeByFormerAdmin: {
    en: 'Made by {{name}}, who is no longer an admin',
    nl: 'Gemaakt door {{name}}, die geen beheerder meer is',
  },
});
