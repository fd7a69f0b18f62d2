import { randomUUID } from 'node:crypto';
import { valueAt } from '../../src/changes/fields';
import { incidentIdOf } from '../../src/kinds/kinds';
import { applyChange } from '../../src/changes/apply';
import { stampsAfter } from '../../src/changes/conflicts';

export const NOW = '2027-01-07T12:00:00.000Z';
export const minutesFromNow = (minutes) => new Date(Date.parse(NOW) + minutes * 60_000).toISOString();

/** An organisation in memory, with `applyChange` as its authority. */
export function memoryOrganisation() {
  const orgId = randomUUID();
  const stored = new Map();
  const stamps = new Map();
  const deleted = new Set();
  const history = [];
  let version = 0;
  let nextNumber = 1;

  const list = (entity) =>
    [...stored.values()].filter((row) => row.entity === entity).map((row) => row.record);
  const records = {
    get: (entity, id) => (stored.get(id)?.entity === entity ? stored.get(id).record : undefined),
    list,
    children: (entity, incidentId) =>
      list(entity).filter((record) => incidentIdOf(entity, record) === incidentId),
  };

  function write(actor, { sentAt = NOW, deviceId = actor.uid, ...edit }) {
    const change = { id: randomUUID(), op: 'put', at: NOW, recordId: randomUUID(), ...edit };
    const authority = {
      now: Date.parse(NOW),
      sentAt: Date.parse(sentAt),
      deviceId,
      nextNumber,
      isDeleted: (_entity, id) => deleted.has(id),
      hasDamagedChild: () => false,
      stampsOf: (_entity, id) => stamps.get(id),
      conflictsMetOn: () => [],
    };
    const outcome = applyChange(change, { actor, records, authority });
    for (const one of outcome.writes ?? []) {
      const { entity, id, before, after } = one;
      version += 1;
      if (!after) {
        stored.delete(id);
        deleted.add(id);
        continue;
      }
      const changes = one.fields.map((field) => ({
        field,
        from: valueAt(before, field),
        to: valueAt(after, field),
      }));
      history.push({ version, entity, recordId: id, at: outcome.at, changes });
      stamps.set(id, stampsAfter(stamps.get(id), one, { version, deviceId, at: outcome.at }, actor));
      if (!before && entity === 'incident') nextNumber += 1;
      stored.set(id, { entity, record: { ...after, version } });
    }
    return { ...outcome, record: records.get(change.entity, change.recordId) };
  }

  function join(role) {
    const uid = randomUUID();
    const fields = { name: role, role, email: `${uid}@example.com` };
    write({ uid, orgId, role, via: 'system' }, { entity: 'member', recordId: uid, fields });
    return { uid, orgId, role, via: 'app' };
  }

  const create = (actor, entity, fields, more = {}) => write(actor, { entity, fields, ...more });
  const edit = (actor, record, fields, more = {}) =>
    write(actor, {
      entity: stored.get(record.id)?.entity ?? 'incident',
      recordId: record.id,
      fields,
      ...more,
    });
  const report = (actor, fields = {}, more = {}) =>
    create(
      actor,
      'incident',
      { title: 'Clamp fell', category: 'safety', occurredAt: minutesFromNow(-30), ...fields },
      more,
    );

  return { records, history, join, create, edit, report };
}
