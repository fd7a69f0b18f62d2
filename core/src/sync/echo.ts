import type { BaseRecord } from '../records/base';
import type { PullReply } from './protocol';

// The page that answers a push need not repeat the texts of that push. No record holds `null`, so in such a
// page it stands for "as you sent it".

type Fields = Record<string, unknown>;
export type SentFields = ReadonlyMap<unknown, Fields | undefined>;

/** By record id, the first `fields` that were sent. */
export function sentFieldsOf(
  changes: readonly { id: string; recordId?: unknown; fields?: unknown }[],
): SentFields {
  const sent = new Map<unknown, Fields | undefined>();
  for (const { recordId, fields } of changes) {
    if (!sent.has(recordId) && typeof fields === 'object') sent.set(recordId, fields as Fields);
  }
  return sent;
}

/** For the server. */
export function withoutEcho(record: BaseRecord, sent: SentFields): BaseRecord {
  const [shorter, fields] = [{ ...record } as BaseRecord & Fields, sent.get(record.id)];
  for (const field in fields) {
    const isEcho = typeof fields[field] === 'string' && shorter[field] === fields[field];
    if (isEcho && field !== 'id') shorter[field] = null;
  }
  return shorter;
}

/** For the device. Makes the page what a pull would have given. */
export function fillInEcho({ records }: PullReply, sent: SentFields): void {
  for (const record of Object.values(records).flat()) {
    const [received, fields] = [record as unknown as Fields, sent.get(record.id)];
    for (const field in fields) if (received[field] === null) received[field] = fields[field];
  }
}
