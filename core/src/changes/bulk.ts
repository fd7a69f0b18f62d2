import type { CaseAnswers } from '../forms/caseAnswers';
import { openFlags } from '../forms/legal/flags';
import { hasFile } from '../investigation/looseEnds';
import { describeProblem } from '../problems';
import type { Incident } from '../records/incident';
import { closingBlockers } from '../rules/status';
import type { Edit } from '../sync/protocol';
import type { Language } from '../text/languages';
import { translator } from '../text/translate';
import { closingEdit, stepEdit } from './steps';

export type BulkChange = 'close' | Pick<Incident, 'siteId' | 'category' | 'severity'>;

/** The edits that one incident of a selection takes, in order, or why it is left as it is. */
export type Plan = { edits: Edit[] } | { refusal: string };

function planClosing(answers: CaseAnswers, language: Language): Plan {
  const t = translator('desk', language);
  const { incident } = answers.file;
  if (incident.status === 'closed') return { edits: [] };
  if (incident.status === 'draft') return { refusal: t('isDraft') };
  if (incident.voidReason) return { refusal: t('isVoided') };
  // Checked first, so that a report which cannot close is not left half-way.
  const blockers = closingBlockers(incident, answers.actions).map((one) => describeProblem(one, language));
  if (blockers.length > 0) return { refusal: blockers.join(' ') };
  // Closing these is a decision of its own, taken with the incident in view.
  if (openFlags(answers).length > 0) return { refusal: t('isFlagged') };
  if (hasFile(answers)) return { refusal: t('isFull') };
  if (incident.status !== 'reported') return { edits: [closingEdit(incident, answers.form.id)] };
  const started = { ...incident, status: 'investigating' } as const;
  return { edits: [stepEdit(incident, started.status), closingEdit(started, answers.form.id)] };
}

/** The edits are those that its own screen would make, so the usual rules judge them. */
export function planFor(change: BulkChange, answers: CaseAnswers, language: Language): Plan {
  if (change === 'close') return planClosing(answers, language);
  const { id, severity } = answers.file.incident;
  // A flag may rest on the severity, and must not go with a row that was ticked by accident.
  if (severity && change.severity && change.severity !== severity && openFlags(answers).length > 0)
    return { refusal: translator('desk', language)('isFlagged') };
  return { edits: [{ entity: 'incident', recordId: id, fields: change }] };
}
