import { randomUUID } from 'node:crypto';
import type { Invite, SignedIn } from '@incident/core/accounts/protocol';
import { expect, test } from 'vitest';
import { Client, registerAdmin, registerTeam, testPassword } from '../support/client';
import { sharedTestServer } from '../support/fixture';

const server = sharedTestServer();

async function setUp() {
  const team = await registerTeam(server.url);
  const north = await team.admin.create('site', { name: 'North' });
  const south = await team.admin.create('site', { name: 'South' });
  return { ...team, north, south };
}

const join = ({ code }: Invite) =>
  new Client(server.url).ok<SignedIn>('POST', '/auth/register', {
    name: 'Sam',
    email: `${randomUUID()}@example.com`,
    password: testPassword,
    inviteCode: code,
  });

test('an invite gives a supervisor their sites, also when one has been deleted meanwhile', async () => {
  const { admin, north, south } = await setUp();
  const invite = await admin.ok<Invite>('POST', '/invites', {
    role: 'supervisor',
    siteIds: [north, south, north],
  });
  expect(invite.siteIds).toEqual([north, south]);
  expect((await admin.send({ entity: 'site', recordId: south, op: 'delete' })).status).toBe('applied');
  expect((await join(invite)).member).toMatchObject({ role: 'supervisor', siteIds: [north, south] });
});

test('an admin replaces the sites, and they end with the role', async () => {
  const { admin, reporter, north, south } = await setUp();
  const change = (body: object) => admin.ok('PATCH', `/members/${reporter.uid}`, body);
  expect(await change({ role: 'supervisor', siteIds: [north] })).toMatchObject({ siteIds: [north] });
  expect(await change({ siteIds: [south] })).toMatchObject({ role: 'supervisor', siteIds: [south] });
  expect(await change({ role: 'reporter' })).toMatchObject({ siteIds: [] });
  expect(await change({ role: 'supervisor' })).toMatchObject({ siteIds: [] });
});

test("another organisation's site, and sites for another role, are refused", async () => {
  const { admin, reporter, north } = await setUp();
  const foreign = await (await registerAdmin(server.url)).create('site', { name: 'Elsewhere' });
  for (const [body, code] of [
    [{ role: 'supervisor', siteIds: [north, foreign] }, 'unknown_site'],
    [{ role: 'coordinator', siteIds: [north] }, 'sites_need_supervisor'],
  ] as const) {
    const error = { code, field: 'siteIds' };
    expect((await admin.request('POST', '/invites', body)).body).toMatchObject({ error });
    expect((await admin.request('PATCH', `/members/${reporter.uid}`, body)).body).toMatchObject({ error });
  }
  expect(await reporter.ok('GET', '/me')).toMatchObject({ member: { role: 'reporter' } });
});

test('a supervisor cannot give themself a site', async () => {
  const { admin, reporter, north, south } = await setUp();
  await admin.ok('PATCH', `/members/${reporter.uid}`, { role: 'supervisor', siteIds: [north] });
  const result = await reporter.send({ entity: 'member', recordId: reporter.uid, add: { siteIds: [south] } });
  expect(result.error?.code).toBe('forbidden');
});
