import { entities, kindOf } from '@incident/core/kinds/kinds';
import type { BaseRecord } from '@incident/core/records/base';
import type { Actor } from '@incident/core/rules/permissions';
import { needsRedaction, viewOf } from '@incident/core/access/policy';
import { leaveOutEcho, type SentFields } from '@incident/core/sync/echo';
import type { PullReply } from '@incident/core/sync/protocol';
import type { FeedRow } from './feed';

const comma = Buffer.from(',');
const openings = entities.map((entity, index) =>
  Buffer.from(`${index === 0 ? ',"records":{' : '],'}"${kindOf(entity).collection}":[`),
);
const closing = Buffer.from(']}}');

/** Stored JSON goes out as it is wherever the policy hides nothing: parsing it would cost more than all the rest. */
export function pullReply(
  actor: Actor,
  rows: readonly FeedRow[],
  envelope: Omit<PullReply, 'records' | 'removed'>,
  sent?: SentFields,
): Buffer {
  const removed = rows.filter(({ json }) => !json).map(({ entity, id }) => ({ entity, id }));
  const parts: Buffer[] = [Buffer.from(JSON.stringify({ ...envelope, removed }).slice(0, -1))];
  entities.forEach((entity, index) => {
    const stored = rows.filter((row) => row.entity === entity && row.json && !row.isDamaged);
    const isRedacted = stored.length > 0 && needsRedaction(actor, entity);
    parts.push(openings[index]!);
    const list = stored.flatMap(({ json }, place) => (place > 0 ? [comma, json!] : json!));
    if (isRedacted || (sent && stored.length > 0)) {
      const records: BaseRecord[] = JSON.parse(`[${Buffer.concat(list)}]`);
      const shown = isRedacted ? records.map((record) => viewOf(actor, entity, record)) : records;
      if (sent) for (const record of shown) leaveOutEcho(record, sent);
      parts.push(Buffer.from(JSON.stringify(shown).slice(1, -1)));
    } else parts.push(...list);
  });
  parts.push(closing);
  return Buffer.concat(parts);
}
