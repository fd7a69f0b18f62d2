import { entities, kindOf } from '@incident/core/kinds/kinds';
import type { BaseRecord } from '@incident/core/records/base';
import type { Entity } from '@incident/core/records/entities';
import type { Actor } from '@incident/core/rules/permissions';
import { isSharedAmongOthers, needsRedaction, viewOf } from '@incident/core/access/policy';
import { leaveOutEcho, type SentFields } from '@incident/core/sync/echo';
import type { PullReply } from '@incident/core/sync/protocol';
import type { FeedRow } from './feed';

const comma = Buffer.from(',');
const openings = entities.map((entity, index) =>
  Buffer.from(`${index === 0 ? '{"records":{' : '],'}"${kindOf(entity).collection}":[`),
);

/** Stored JSON goes out as it is wherever the policy hides nothing: parsing it would cost more than all the rest. */
export function pullReply(
  actor: Actor,
  rows: readonly FeedRow[],
  envelope: Omit<PullReply, 'records' | 'removed'>,
  sent?: SentFields,
): Buffer {
  const removed: PullReply['removed'] = [];
  const stored = new Map<Entity, Buffer[]>(entities.map((entity) => [entity, []]));
  for (const { entity, id, json, isDamaged } of rows) {
    if (!json) removed.push(...id.split(',').map((one) => ({ entity, id: one })));
    else if (!isDamaged) stored.get(entity)?.push(comma, json);
  }

  function shown(entity: Entity): Buffer[] {
    const list = stored.get(entity)!.slice(1);
    const isRedacted = needsRedaction(actor, entity);
    if (list.length === 0 || !(isRedacted || sent)) return list;
    const records = (JSON.parse(`[${Buffer.concat(list)}]`) as BaseRecord[]).flatMap((record) => {
      if (!isSharedAmongOthers(actor, entity, record))
        return isRedacted ? viewOf(actor, entity, record) : record;
      removed.push({ entity, id: record.id });
      return [];
    });
    if (sent) for (const record of records) leaveOutEcho(record, sent);
    return [Buffer.from(JSON.stringify(records).slice(1, -1))];
  }

  const parts = entities.flatMap((entity, index) => [openings[index]!, ...shown(entity)]);
  return Buffer.concat([...parts, Buffer.from(`]},${JSON.stringify({ ...envelope, removed }).slice(1)}`)]);
}
