import type { ProblemEntry } from './entry';

export const statusProblems = {
  incident_locked: {
    status: 409,
    en: 'The investigation has started, so the report can no longer be edited. Add a message instead.',
    nl: 'Het onderzoek is gestart, dus de melding kan niet meer worden gewijzigd. Stuur een bericht.',
  },
  incident_closed: {
    status: 409,
    en: 'This incident is closed. A coordinator can reopen it.',
    nl: 'Dit incident is afgesloten. Een coördinator kan het heropenen.',
  },
  incident_is_draft: {
    status: 409,
    en: 'This is still a draft. Report it first.',
    nl: 'Dit is nog een concept. Meld het eerst.',
  },
  invalid_status: {
    status: 409,
    en: 'The incident cannot go to this status from where it is now.',
    nl: 'Het incident kan vanuit de huidige status niet naar deze status.',
  },
  step_outdated: {
    status: 409,
    en: 'A colleague changed the status before your step arrived, so it stays as they left it.',
    nl: 'Een collega heeft de status gewijzigd voordat jouw stap binnenkwam. De status blijft daarom zoals die is.',
  },
  actions_still_open_one: {
    status: 409,
    en: '{{count}} action still open',
    nl: 'Er staat nog {{count}} actie open',
  },
  actions_still_open_other: {
    status: 409,
    en: '{{count}} actions still open',
    nl: 'Er staan nog {{count}} acties open',
  },
  severity_missing: { status: 409, en: 'Severity is not set', nl: 'De ernst is nog niet ingevuld' },
} satisfies Record<string, ProblemEntry>;
