import { entities, kindOf } from '@incident/core/kinds/kinds';
import type { Actor } from '@incident/core/rules/permissions';
import { needsRedaction, viewOf } from '@incident/core/access/policy';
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
): Buffer {
  const removed = rows.filter(({ json }) => !json).map(({ entity, id }) => ({ entity, id }));
  const parts: Buffer[] = [Buffer.from(JSON.stringify({ ...envelope, removed }).slice(0, -1))];
  entities.forEach((entity, index) => {
    const stored = rows.filter((row) => row.entity === entity && row.json && !row.isDamaged);
    const isRedacted = stored.length > 0 && needsRedaction(actor, entity);
    parts.push(openings[index]!);
    stored.forEach(({ json }, place) => {
      if (place > 0) parts.push(comma);
      parts.push(
        isRedacted ? Buffer.from(JSON.stringify(viewOf(actor, entity, JSON.parse(String(json))))) : json!,
      );
    });
  });
  parts.push(closing);
  return Buffer.concat(parts);
}
