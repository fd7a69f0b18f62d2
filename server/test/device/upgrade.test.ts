import { expect, test } from 'vitest';
import { registerTeam } from '../support/client';
import { goodLink, TestDevice } from '../support/device';
import { sharedTestServer } from '../support/fixture';
import { callsOf } from './support';

const server = sharedTestServer();

test.each([
  ['0.1.0, which did not note its kinds', () => undefined],
  ['an app that knew fewer kinds', (kinds: string[]) => kinds.filter((kind) => kind !== 'site')],
])('records that were passed over by %s arrive after the upgrade', async (_app, known) => {
  const { admin, reporter } = await registerTeam(server.url);
  const site = await admin.create('site', { name: 'North quay' });
  const incident = await reporter.report();
  const phone = await TestDevice.open(reporter);
  phone.link = async (call) => {
    const reply = await call.send();
    delete (reply.body as { records: { sites?: unknown } }).records.sites;
    return reply;
  };
  await phone.sync();
  const head = JSON.parse(phone.storage.values.get('copy/head')!);
  phone.storage.values.set('copy/head', JSON.stringify({ ...head, kinds: known(head.kinds) }));

  phone.link = goodLink;
  await phone.restart();
  expect([phone.status.complete, phone.incident(incident)?.number], 'before any sync').toEqual([true, 1]);
  await phone.sync();
  expect(phone.engine.records.get('site', site)?.name).toBe('North quay');

  await phone.restart();
  await phone.sync();
  expect(callsOf(phone, 'pull').at(-1), 'only once').toContain('since=');
});
