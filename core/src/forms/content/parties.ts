import type { Sensitivity } from '../../records/base';
import type { Party } from '../../records/notice';
import type { Phrase } from '../../text/languages';
import { labelsFor } from '../../text/vocabulary';

export const partyLabels: Record<Party, Phrase> = labelsFor('party');

/** That a party was told, or why not, can betray how an injury turned out, unless it only hears of releases. */
export const partySensitivity = (party: Party): Sensitivity =>
  party === 'environment_agency' || party === 'ilt' ? 'confidential' : 'health';
