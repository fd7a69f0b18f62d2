import type { ProblemEntry } from './entry';

export const outboundProblems = {
  invalid_url: {
    en: 'Enter a full web address that starts with https:// or http://.',
    nl: 'Vul een volledig webadres in dat begint met https:// of http://.',
  },
  private_address: {
    en: 'This address is on a private network. Whoever runs the server can allow it.',
    nl: 'Dit adres hoort bij een privénetwerk. Wie de server beheert, kan het toestaan.',
  },
  invalid_api_key: {
    status: 401,
    en: 'The API key is missing, unknown or revoked.',
    nl: 'De API-sleutel ontbreekt, is onbekend of is ingetrokken.',
  },
  idempotency_key_reused: {
    status: 422,
    en: 'This Idempotency-Key was already used for a different request.',
    nl: 'Deze Idempotency-Key is al gebruikt voor een ander verzoek.',
  },
  draft_stays_inside: {
    status: 409,
    en: 'A draft cannot be shared outside the organisation. Report it first.',
    nl: 'Een concept kun je niet buiten de organisatie delen. Meld het incident eerst.',
  },
  webhook_in_use: {
    status: 409,
    en: 'An automation rule calls this webhook. Delete that rule first.',
    nl: 'Een automatiseringsregel roept deze webhook aan. Verwijder eerst die regel.',
  },
} satisfies Record<string, ProblemEntry>;
