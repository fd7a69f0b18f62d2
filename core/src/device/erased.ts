import { dequal } from 'dequal/lite';
import { valueAt } from '../changes/fields';
import { ERASED } from '../records/erasure';
import type { ErasedFields } from '../sync/gone';
import type { ServerCopy } from './copy';
import type { QueueEntry } from './entry';

/** What may stay of an answered change: each erased field holds what the server has, so a restore gets no name back. */
export function afterErasure(
  entry: QueueEntry,
  erased: ErasedFields['erased'],
  records: ServerCopy['records'],
): QueueEntry {
  const { change } = entry;
  const record = records[change.entity].get(change.recordId);
  const own = erased.filter(({ id }) => id === change.recordId).map(({ field }) => field);
  if (own.length === 0) return entry;

  const next: QueueEntry = JSON.parse(JSON.stringify(entry));
  const { fields = {}, add = {}, remove = {} } = next.change;
  for (const field of own) {
    const [root = '', key = ''] = field.split('.');
    const [holder, name] =
      field in fields ? [fields, field] : [fields[root] as typeof fields | undefined, key];
    if (holder?.[name] != null) {
      const isText = typeof holder[name] === 'string' && field !== 'attachmentPath';
      holder[name] = record ? valueAt(record, field) : isText ? ERASED : undefined;
    }
    delete add[field];
    delete remove[field];
  }
  if (own.includes('attachmentPath')) next.files = next.unsentFiles = next.refusedFiles = undefined;
  if (next.title && (own.includes('title') || own.includes('name')))
    next.title = (record?.title ?? record?.name ?? ERASED) as string;
  return dequal(JSON.parse(JSON.stringify(next)), JSON.parse(JSON.stringify(entry))) ? entry : next;
}
