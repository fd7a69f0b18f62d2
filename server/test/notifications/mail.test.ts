import { HOUR } from '@incident/core/time/calendar';
import { expect, onTestFinished, test } from 'vitest';
import { registerTeam } from '../support/client';
import { firstLinkIn, startMailServer } from '../support/mailServer';
import { startServerProcess } from '../support/process';
import { startTestServer } from '../support/server';
import { createStore } from '../support/store';

async function mailServer() {
  const smtp = await startMailServer();
  onTestFinished(smtp.stop);
  return { smtp, env: { SMTP_URL: smtp.url, PUBLIC_URL: 'https://incidents.test' } };
}

test("mail has a number and a link in the recipient's language, and nothing that was typed", async () => {
  const { smtp, env } = await mailServer();
  const server = await startTestServer({ env });
  onTestFinished(server.close);
  const { admin, coordinator, reporter } = await registerTeam(server.url);
  await coordinator.edit('member', coordinator.uid, { language: 'nl' });
  await admin.send({ entity: 'member', recordId: admin.uid, add: { muted: ['reported'] } });
  const incidentId = await reporter.report({ title: 'Broken wrist', description: 'Wrist in plaster' });
  await coordinator.create('message', { incidentId, text: 'How is the wrist?' });
  const action = { incidentId, title: 'Ask about the wrist', ownerUid: admin.uid, dueDate: '2199-01-01' };
  const actionId = await coordinator.create('action', action);
  await server.services.jobs.drain();

  const mails = [coordinator, reporter, admin].flatMap(smtp.mailTo);
  expect(mails.map((mail) => [mail.subject, firstLinkIn(mail).href])).toEqual([
    ['Nieuwe melding: incident #1', `https://incidents.test/incident/${incidentId}`],
    ['New message: incident #1', `https://incidents.test/incident/${incidentId}?tab=messages`],
    ['New action for you: incident #1', `https://incidents.test/action?id=${actionId}`],
  ]);
  expect(JSON.stringify(smtp.received)).not.toMatch(/wrist|Test (reporter|coordinator)/i);
});

test('mail outlasts an outage and a killed server, and skips whoever lost access meanwhile', async () => {
  const { smtp, env } = await mailServer();
  const store = await createStore();
  await smtp.stop();
  const first = await startServerProcess({ ...store.env, SMTP_URL: smtp.url });
  onTestFinished(async () => void (await first.kill('SIGKILL')));
  const { admin, coordinator, reporter } = await registerTeam(first.url);
  await reporter.report();
  await admin.ok('PATCH', `/members/${coordinator.uid}`, { role: 'reporter' });
  await first.kill('SIGKILL');

  await smtp.start();
  const second = await startTestServer({ env, store });
  onTestFinished(second.close);
  for (let round = 0; round < 2; round++) {
    second.advanceClock(HOUR);
    await second.services.jobs.drain();
  }
  expect(smtp.received).toMatchObject([{ to: admin.email, subject: 'New report: incident #1' }]);
});

test('without a mail server no mail waits', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await (await registerTeam(server.url)).reporter.report();
  expect(await server.services.db.selectFrom('jobs').select('kind').execute()).toEqual([]);
});
