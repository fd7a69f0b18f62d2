import type { Action } from '../records/action';
import type { Incident } from '../records/incident';
import type { Language } from '../text/languages';
import { translator } from '../text/translate';
import { actionStatusLabels, incidentStatusLabels, voidReasonLabels } from '../text/vocabulary';

/** That a report is voided takes the place of its status, wherever that is shown. */
export function describeStatus(
  { status, voidReason }: Pick<Incident, 'status' | 'voidReason'>,
  language: Language,
): string {
  if (!voidReason) return incidentStatusLabels[status][language];
  return translator('voiding', language)('voidedAs', { reason: voidReasonLabels[voidReason][language] });
}

export const describeActionStatus = (
  { status, voided }: Pick<Action, 'status' | 'voided'>,
  language: Language,
): string => (voided ? translator('voiding', language)('voided') : actionStatusLabels[status][language]);
