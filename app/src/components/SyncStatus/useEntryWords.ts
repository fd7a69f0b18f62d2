import type { QueueEntry } from '@incident/core/device/entry';
import type { Edit } from '@incident/core/sync/protocol';
import { hasText } from '@incident/core/text/translate';
import { useFieldWords } from '../../hooks/useFieldWords';
import { useText } from '../../i18n/useText';
import { currentRecords } from '../../store/records';

export interface FieldLine {
  field: string;
  label: string;
  value: string;
  /** Free text, which the user can correct here or post to the thread. */
  isTyped: boolean;
}

const typedFields = [
  'title',
  'name',
  'description',
  'text',
  'findings',
  'workDone',
  'dueDateReason',
  'address',
];
const internalFields = [
  'incidentId',
  'observationId',
  'addressSource',
  'locationOff',
  'lat',
  'lng',
  'seenReport',
  'seenFile',
  'accuracyM',
];
/** Files are shown as themselves. */
const fileFields = ['photoPaths', 'evidencePaths', 'attachmentPath', 'attachmentName'];

export const asText = (lines: readonly FieldLine[]) =>
  lines.map(({ label, value }) => `${label}: ${value}`).join('\n');

/** Words a queued change: what it is about, and what it holds. */
export function useEntryWords() {
  const t = useText('syncStatus');
  const kinds = useText('kinds');
  const history = useText('history');
  const fields = useFieldWords();

  function kind({ change }: QueueEntry): string {
    const entity: string = change.entity;
    if (hasText('history', entity)) return history(entity);
    return kinds(hasText('kinds', entity) ? entity : 'record');
  }

  function gist({ change, creates }: QueueEntry): string {
    if (change.op === 'delete') return t('deleted');
    return t(creates ? 'created' : 'changed');
  }

  return {
    kind,
    title: (entry: QueueEntry) =>
      entry.title ?? currentRecords().get('incident', entry.incidentId ?? '')?.title ?? kind(entry),
    summary: (entry: QueueEntry, detail = gist(entry)) => `${kind(entry)} · ${detail}`,
    lines: ({ entity, fields: values, add }: Edit): FieldLine[] =>
      Object.entries({ ...values, ...add })
        .filter(([field]) => !internalFields.includes(field) && !fileFields.includes(field))
        .map(([field, value]) => ({
          field,
          label: fields.name(entity, field),
          value: fields.value(entity, field, value),
          isTyped: typeof value === 'string' && typedFields.includes(field),
        }))
        .filter(({ value }) => value !== ''),
  };
}
