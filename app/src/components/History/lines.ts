import { withQuestions, type WordedEntry } from '@incident/core/forms/answerHistory';
import type { FormLibrary } from '@incident/core/forms/library';
import { isFormStamp } from '@incident/core/kinds/checkAnswers';
import type { HistoryEntry } from '@incident/core/sync/history';

/** Messages have the thread; the rest of what hangs on an incident is bookkeeping. */
const toldEntities = [
  'incident',
  'action',
  'analysis',
  'injury',
  'notice',
  'cause',
  'moment',
  'statement',
  'document',
  'inquiry',
  'signoff',
] as const;
const bookkeeping = [
  'incidentId',
  'incidentNumber',
  'incidentTitle',
  'addressSource',
  'importId',
  'posterId',
  'contactDetails',
  'receivedAt',
  'attachmentPath',
  'grounds',
  'urgentAt',
  'acknowledged',
  'acknowledgedAt',
  'assignedBy',
  'covers',
  'effectAt',
  'signedAt',
  'declinedAt',
  'pendingClosure',
  'seenReport',
  'seenFile',
  'sawFile',
  'personNumber',
  'presumedDead',
];

export type HistoryLine = WordedEntry & { id: string; entity: (typeof toldEntities)[number] };

const isTold = (entry: WordedEntry): entry is Omit<HistoryLine, 'id'> =>
  toldEntities.some((entity) => entity === entry.entity);

/** The entries worth reading, oldest first, so that the reporter's own words lead. */
export function historyLines(entries: readonly HistoryEntry[], library: FormLibrary): HistoryLine[] {
  return withQuestions(entries, library)
    .filter(isTold)
    .map((entry) => ({
      ...entry,
      id: String(entry.version),
      changes: entry.changes
        .filter(({ field }) => !bookkeeping.includes(field) && !isFormStamp(field))
        .sort((a, b) => Number(b.field === 'title') - Number(a.field === 'title')),
    }))
    .filter(({ op, changes, overwritten }) => op !== 'update' || changes.length > 0 || overwritten);
}
