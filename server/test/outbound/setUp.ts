import { addDays, dayIn } from '@incident/core/time/calendar';
import { onTestFinished } from 'vitest';
import { findOverdueActions } from '../../src/features/overdue/capability';
import { Client, registerTeam, type TestMember } from '../support/client';
import { startTestServer, type TestServerOptions } from '../support/server';

/** Lets webhooks reach the receivers that tests start. */
export const allowLoopback = { WEBHOOK_ALLOWED_HOSTS: '127.0.0.1' };

export const daysFromToday = (days: number) => addDays(dayIn('Europe/Amsterdam', Date.now()), days);

/** A server of its own with one team, for a test that moves the clock or restarts. */
export async function setUp(options: TestServerOptions = {}) {
  const server = await startTestServer({ env: allowLoopback, ...options });
  onTestFinished(() => server.close());
  return {
    server,
    ...(await registerTeam(server.url)),
    /** Moves the clock, and then does all that has fallen due. */
    async settle(milliseconds = 0) {
      server.advanceClock(milliseconds);
      await findOverdueActions.run(server.services);
      await server.services.jobs.drain();
    },
  };
}

export const addWebhook = (admin: TestMember, event: string, url: string) =>
  admin.ok<{ id: string; secret: string }>('POST', '/webhooks', { event, url });

export async function keyClient(admin: TestMember) {
  const { id, key } = await admin.ok<{ id: string; key: string }>('POST', '/api-keys', { label: 'ERP' });
  return Object.assign(new Client(admin.url, key), { id });
}

export const addAction = (member: TestMember, incidentId: string, fields: object = {}) =>
  member.create('action', {
    incidentId,
    title: 'Fit toe boards',
    ownerUid: member.uid,
    dueDate: daysFromToday(7),
    ...fields,
  });

export async function closeIncident(member: TestMember, id: string) {
  await member.edit('incident', id, { status: 'investigating', severity: 'minor' });
  await member.edit('incident', id, { status: 'closed' });
}

export const customForm = (revision: number, label: string) => ({
  revision,
  name: { en: 'Own form', nl: 'Eigen formulier' },
  sections: [
    {
      key: 'own',
      title: { en: 'Own questions', nl: 'Eigen vragen' },
      questions: [{ key: 'craneNumber', type: 'text', label: { en: label, nl: label } }],
    },
  ],
});
