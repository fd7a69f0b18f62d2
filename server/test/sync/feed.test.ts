import { randomUUID } from 'node:crypto';
import type { BaseRecord } from '@incident/core/records/base';
import { entities, incidentIdOf, kindOf } from '@incident/core/kinds/kinds';
import { roles } from '@incident/core/records/role';
import { canSee, viewOf } from '@incident/core/access/policy';
import type { Edit } from '@incident/core/sync/protocol';
import { randomLcg } from 'd3-random';
import { expect, test } from 'vitest';
import { actorOf } from '@incident/core/rules/members';
import { listRecords, requireRecord } from '../../src/foundation/records/read';
import { pageLimits } from '../../src/features/sync/feed';
import { incidentFields, registerTeam, type TestMember } from '../support/client';
import { sharedTestServer } from '../support/fixture';
import { Replica } from '../support/replica';

const server = sharedTestServer();
// Tiny pages, so that shares, deletions and role changes fall between the pages of one sweep.
Object.assign(pageLimits, { records: 3 });

/** What the policy says, worked out from the records alone and not from the feeds. */
async function expectedView({ orgId, uid }: TestMember) {
  const { db } = server.services;
  const viewer = actorOf(await requireRecord(db, orgId, 'member', uid));
  const incidents = await listRecords(db, orgId, 'incident');
  const view = new Map<string, BaseRecord>();
  for (const entity of entities) {
    for (const record of await listRecords(db, orgId, entity)) {
      const parent = incidents.find(({ id }) => id === incidentIdOf(entity, record));
      if (canSee(viewer, entity, record, parent))
        view.set(`${kindOf(entity).collection}/${record.id}`, viewOf(viewer, entity, record));
    }
  }
  return view;
}

test.each(Array.from({ length: 8 }, (_, index) => index + 1))(
  'a copy ends equal to the policy, whatever happens between pages (seed %i)',
  async (seed) => {
    const random = randomLcg(seed);
    const pick = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)] as Item;
    const { admin, coordinator, reporter } = await registerTeam(server.url);
    const members = [coordinator, reporter];
    const devices = members.map((member) => new Replica(member));
    const incidents = [await admin.report()];
    const actions: string[] = [randomUUID()];
    const fresh = (ids: string[]) => ids[ids.push(randomUUID()) - 1] as string;
    const someone = () => pick(members).uid;

    const sites = [randomUUID(), randomUUID(), randomUUID()];
    await admin.push(sites.map((recordId) => ({ entity: 'site', recordId, fields: { name: recordId } })));
    const someSites = () => sites.filter(() => random() < 0.5);

    const edits: (() => Edit)[] = [
      () => ({ entity: 'incident', recordId: pick(incidents), fields: { siteId: pick([...sites, null]) } }),
      () => ({ entity: 'incident', recordId: pick(incidents), fields: { siteId: pick(sites) } }),
      () => ({ entity: 'member', recordId: someone(), fields: { role: 'supervisor', siteIds: someSites() } }),
      () => ({ entity: 'injury', recordId: randomUUID(), fields: { incidentId: pick(incidents) } }),
      () => ({ entity: 'incident', recordId: pick(incidents), add: { sharedWith: [someone()] } }),
      () => ({ entity: 'incident', recordId: pick(incidents), remove: { sharedWith: [someone()] } }),
      () => ({
        entity: 'incident',
        recordId: pick(incidents),
        fields: { 'standardFields.directCause': `${random()}` },
      }),
      () => ({
        entity: 'message',
        recordId: randomUUID(),
        fields: { incidentId: pick(incidents), text: 'Noted' },
      }),
      () => ({
        entity: 'action',
        recordId: fresh(actions),
        fields: { incidentId: pick(incidents), title: 'Fix it', ownerUid: someone(), dueDate: '2099-01-01' },
      }),
      () => ({ entity: 'action', recordId: pick(actions), fields: { ownerUid: someone() } }),
      () => ({ entity: 'member', recordId: someone(), fields: { role: pick(roles) } }),
      () =>
        random() < 0.5
          ? { entity: 'action', recordId: pick(actions), op: 'delete' }
          : { entity: 'incident', recordId: pick(incidents), op: 'delete' },
    ];

    for (let step = 1; step <= 120; step++) {
      if (random() < 0.15)
        await pick([admin, ...members]).send({
          entity: 'incident',
          recordId: fresh(incidents),
          fields: incidentFields(),
        });
      else await admin.push(Array.from({ length: 1 + Math.floor(random() * 3) }, () => pick(edits)()));
      await pick(devices).pullPage();
      if (step % 20 > 0) continue;
      for (const device of devices) {
        await device.catchUp();
        expect(device.records).toEqual(await expectedView(device.member));
      }
    }
  },
);
