import '../support/permitKind';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { registerTeam } from '../support/client';
import { TestDevice } from '../support/device';
import { sharedTestServer } from '../support/fixture';

const server = sharedTestServer();
const observation = { type: 'unsafe_situation', title: 'Loose railing' };

test('a record follows the parent that its kind declares, from a phone to its deletion', async () => {
  const { admin, coordinator, reporter } = await registerTeam(server.url);
  const stranger = await admin.invite('reporter');
  const observationId = await reporter.create('observation', observation);
  const fields = { observationId, title: 'Hot work' };
  const [desk, phone] = [await TestDevice.synced(coordinator), await TestDevice.synced(reporter)];
  await desk.engine.save({ entity: 'permit', recordId: randomUUID(), fields });
  await desk.sync();
  await phone.sync();
  const [permit] = phone.engine.records.children('permit', observationId);
  expect(permit).toMatchObject(fields);
  await reporter.edit('permit', permit.id, { title: 'Work at height' });

  expect(await stranger.all('permit')).toEqual([]);
  const refused = await stranger.send({ entity: 'permit', recordId: randomUUID(), fields });
  expect(refused.error).toMatchObject({ code: 'not_found', field: 'observationId' });

  await admin.send({ entity: 'observation', recordId: observationId, op: 'delete' });
  await phone.sync();
  expect([await admin.all('permit'), phone.engine.records.list('permit')]).toEqual([[], []]);
});

test('it has one parent, and keeps it', async () => {
  const { admin } = await registerTeam(server.url);
  const [incidentId, observationId] = [await admin.report(), await admin.create('observation', observation)];
  const kept = await admin.create('permit', { observationId, title: 'Hot work' });
  const results = await admin.push([
    { entity: 'permit', recordId: randomUUID(), fields: { title: 'Hot work' } },
    { entity: 'permit', recordId: randomUUID(), fields: { incidentId, observationId, title: 'Hot work' } },
    { entity: 'permit', recordId: kept, fields: { incidentId } },
  ]);
  expect(results.map(({ error }) => error?.code)).toEqual(['required', 'invalid', 'fixed_field']);
});

test('it takes the attachment that its kind declares', async () => {
  const { admin, reporter } = await registerTeam(server.url);
  const observationId = await reporter.create('observation', observation);
  const file = { id: randomUUID(), name: 'permit.pdf' };
  const attached = { attachmentPath: `media/${file.id}`, attachmentName: file.name };
  const recordId = await admin.create('permit', { observationId, title: 'Hot work', ...attached });
  await admin.upload('permit', recordId, Buffer.from('%PDF-1.7\n%%EOF\n'), file);
  const reply = await reporter.request('GET', `/media/${file.id}`);
  expect(reply.headers.get('content-disposition')).toContain('permit.pdf');
});
