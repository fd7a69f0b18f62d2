import type { WebhookTrigger } from '@incident/core/integrations/webhooks';
import { defineText, type Phrase } from '@incident/core/text/define';

export const triggerLabels: Record<WebhookTrigger, Phrase> = {
  'incident.reported': { en: 'Incident reported', nl: 'Incident gemeld' },
  'incident.closed': { en: 'Incident closed', nl: 'Incident afgesloten' },
  'action.overdue': { en: 'Action overdue', nl: 'Actie te laat' },
  rule: { en: 'Only through a rule', nl: 'Alleen via een regel' },
};

export const integrationsText = defineText('integrations', {
  active: { en: 'Active', nl: 'Actief' },
  when: { en: 'When', nl: 'Wanneer' },
  shownOnce: {
    en: 'Copy it now and keep it safe. It is not shown again.',
    nl: 'Kopieer deze nu en bewaar hem veilig. Je ziet hem hierna niet meer.',
  },

  webhooks: { en: 'Webhooks', nl: 'Webhooks' },
  addWebhook: { en: 'Add webhook', nl: 'Webhook toevoegen' },
  noWebhooks: { en: 'No webhooks yet', nl: 'Nog geen webhooks' },
  webhooksPurpose: {
    en: 'A webhook tells another system when an incident is reported or closed, or an action is overdue.',
    nl: 'Een webhook laat een ander systeem weten dat een incident is gemeld of afgesloten, of dat een actie te laat is.',
  },
  url: { en: 'Web address', nl: 'Webadres' },
  secret: { en: 'Signing secret', nl: 'Geheime sleutel' },
  test: { en: 'Send test', nl: 'Test sturen' },
  neverCalled: { en: 'Not called yet', nl: 'Nog niet aangeroepen' },
  delivered: { en: 'Delivered ({{status}})', nl: 'Afgeleverd ({{status}})' },
  refused: { en: 'Failed ({{status}})', nl: 'Mislukt ({{status}})' },
  timeout: { en: 'No answer in time', nl: 'Geen antwoord op tijd' },
  unreachable: { en: 'Not reachable', nl: 'Niet bereikbaar' },
  private_address: { en: 'Private address refused', nl: 'Privéadres geweigerd' },
  deleteWebhook: { en: 'Delete this webhook?', nl: 'Deze webhook verwijderen?' },

  keys: { en: 'API keys', nl: 'API-sleutels' },
  key: { en: 'API key', nl: 'API-sleutel' },
  addKey: { en: 'Create key', nl: 'Sleutel maken' },
  noKeys: { en: 'No API keys yet', nl: 'Nog geen API-sleutels' },
  keysPurpose: {
    en: 'With a key, another system can read and create incidents, actions and observations.',
    nl: 'Met een sleutel kan een ander systeem incidenten, acties en observaties lezen en aanmaken.',
  },
  label: { en: 'Which system is it for?', nl: 'Voor welk systeem is de sleutel?' },
  keyAuthor: {
    en: 'What it creates is recorded under your name.',
    nl: 'Wat ermee wordt aangemaakt, komt op jouw naam te staan.',
  },
  created: { en: 'Created {{date}}', nl: 'Gemaakt op {{date}}' },
  lastUsed: { en: 'last used {{date}}', nl: 'laatst gebruikt op {{date}}' },
  neverUsed: { en: 'never used', nl: 'nog niet gebruikt' },
  revokeQuestion: { en: 'Revoke “{{label}}”?', nl: '“{{label}}” intrekken?' },
  revokeEffect: {
    en: 'The system that uses this key loses access at once.',
    nl: 'Het systeem dat deze sleutel gebruikt, heeft direct geen toegang meer.',
  },
  reference: { en: 'API reference', nl: 'API-documentatie' },

  rules: { en: 'Automation', nl: 'Automatisering' },
  addRule: { en: 'Add rule', nl: 'Regel toevoegen' },
  noRules: { en: 'No rules yet', nl: 'Nog geen regels' },
  rulesPurpose: {
    en: 'A rule notifies someone, creates an action or calls a webhook when something happens.',
    nl: 'Een regel stuurt een notificatie, maakt een actie of roept een webhook aan als er iets gebeurt.',
  },
  category: { en: 'Only this category', nl: 'Alleen deze categorie' },
  severity: { en: 'Only this severity', nl: 'Alleen deze ernst' },
  severityHint: {
    en: 'A new report often has no severity yet, and then does not match.',
    nl: 'Een nieuwe melding heeft vaak nog geen ernst, en telt dan niet mee.',
  },
  site: { en: 'Only this site', nl: 'Alleen deze locatie' },
  any: { en: 'Any', nl: 'Alle' },
  effect: { en: 'Then', nl: 'Dan' },
  notify: { en: 'Notify a member', nl: 'Notificatie sturen' },
  action: { en: 'Create an action', nl: 'Actie aanmaken' },
  webhook: { en: 'Call a webhook', nl: 'Webhook aanroepen' },
  recipient: { en: 'Member', nl: 'Gebruiker' },
  reach_none: {
    en: '{{name}} cannot see these incidents, and hears only of one that they reported or that is shared with them.',
    nl: '{{name}} kan deze incidenten niet zien, en hoort alleen van een eigen melding of een gedeeld incident.',
  },
  reach_sites: {
    en: '{{name}} hears only of incidents at their own sites.',
    nl: '{{name}} hoort alleen van incidenten op de eigen locaties.',
  },
  owner: { en: 'Action owner', nl: 'Actiehouder' },
  actionTitle: { en: 'Title of the action', nl: 'Titel van de actie' },
  dueInDays: { en: 'Due after (days)', nl: 'Uiterlijk na (dagen)' },
  priority: { en: 'Priority', nl: 'Prioriteit' },
  reopens: { en: 'A new action reopens the incident.', nl: 'Een nieuwe actie heropent het incident.' },
  whichWebhook: { en: 'Webhook', nl: 'Webhook' },
  addWebhookFirst: { en: 'Add one under Webhooks first.', nl: 'Voeg er eerst een toe onder Webhooks.' },
  notifies: { en: 'Notify {{name}}', nl: 'Notificatie aan {{name}}' },
  createsAction_one: {
    en: 'Action “{{title}}” for {{name}}, due after {{count}} day',
    nl: 'Actie “{{title}}” voor {{name}}, uiterlijk na {{count}} dag',
  },
  createsAction_other: {
    en: 'Action “{{title}}” for {{name}}, due after {{count}} days',
    nl: 'Actie “{{title}}” voor {{name}}, uiterlijk na {{count}} dagen',
  },
  calls: { en: 'Call {{url}}', nl: '{{url}} aanroepen' },
  deleteRule: { en: 'Delete this rule?', nl: 'Deze regel verwijderen?' },
  memberGone: {
    en: 'This member is no longer active, so the rule does nothing.',
    nl: 'Deze gebruiker is niet meer actief, dus de regel doet niets.',
  },
});
