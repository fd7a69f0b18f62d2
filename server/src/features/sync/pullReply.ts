import { entities, kindOf } from '@incident/core/kinds/kinds';
import type { BaseRecord } from '@incident/core/records/base';
import type { Entity } from '@incident/core/records/entities';
import type { Actor } from '@incident/core/rules/permissions';
import { isSharedAmongOthers, needsRedaction, viewOf } from '@incident/core/access/policy';
import { withoutEcho, type SentFields } from '@incident/core/sync/echo';
import { AROUND_RECORD } from '@incident/core/sync/lines';
import type { PullReply } from '@incident/core/sync/protocol';
import type { FeedRow } from './feed';

const around = Buffer.from(AROUND_RECORD);
const between = `${AROUND_RECORD},${AROUND_RECORD}`;
const comma = Buffer.from(between);
const openings = entities.map((entity, index) =>
  Buffer.from(`${index === 0 ? '{"records":{' : '],'}"${kindOf(entity).collection}":[`),
);

/** A page without news lists only the collections that the protocol names, however many kinds there come to be. */
const noRecords = {
  incidents: [],
  actions: [],
  analyses: [],
  messages: [],
  observations: [],
  members: [],
  sites: [],
};

/** Stored JSON goes out as it is wherever the policy hides nothing: parsing it would cost more than all the rest. */
export function pullReply(
  actor: Actor,
  rows: readonly FeedRow[],
  envelope: Omit<PullReply, 'records' | 'removed'>,
  sent?: SentFields,
): Buffer {
  const removed: PullReply['removed'] = [];
  if (rows.length === 0) return Buffer.from(JSON.stringify({ records: noRecords, ...envelope, removed }));
  const stored = new Map<Entity, Buffer[]>(entities.map((entity) => [entity, []]));
  const inMemory = new Map<Entity, BaseRecord[]>(entities.map((entity) => [entity, []]));
  for (const { entity, id, json, record, isDamaged } of rows) {
    if (record) inMemory.get(entity)?.push(record);
    else if (!json) removed.push(...id.split(',').map((one) => ({ entity, id: one })));
    else if (!isDamaged) stored.get(entity)?.push(comma, json);
  }

  function shown(entity: Entity): Buffer[] {
    let [list, records] = [stored.get(entity)!, inMemory.get(entity)!];
    if (list.length + records.length > 0 && needsRedaction(actor, entity)) {
      const all = [...(JSON.parse(`[${Buffer.concat(list.slice(1))}]`) as BaseRecord[]), ...records];
      [list, records] = [[], []];
      for (const record of all) {
        if (isSharedAmongOthers(actor, entity, record)) removed.push({ entity, id: record.id });
        else records.push(viewOf(actor, entity, record));
      }
    }
    if (sent) records = records.map((record) => withoutEcho(record, sent));
    if (records.length > 0)
      list.push(comma, Buffer.from(records.map((record) => JSON.stringify(record)).join(between)));
    return list.length > 0 ? [around, ...list.slice(1), around] : [];
  }

  const parts = entities.flatMap((entity, index) => [openings[index]!, ...shown(entity)]);
  return Buffer.concat([...parts, Buffer.from(`]},${JSON.stringify({ ...envelope, removed }).slice(1)}`)]);
}
