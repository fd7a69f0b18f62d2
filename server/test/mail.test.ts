import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { enqueue } from '../src/foundation/jobs/queue';
import { mailJob } from '../src/foundation/mail/mail';
import { startTestServer } from './support/server';

test('mail outlasts an outage, is not retried for an unknown address, and a subject stays one header', async () => {
  const received: string[] = [];
  let isDown = true;
  const refusal = (responseCode: number) => Object.assign(new Error('No'), { responseCode });
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('gone') ? refusal(550) : isDown ? refusal(451) : undefined),
    onData: (stream, _session, done) => void text(stream).then((mail) => (received.push(mail), done())),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((closed) => smtp.close(closed)));
  const server = await startTestServer({
    env: { SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}` },
  });
  onTestFinished(server.close);
  const { db, jobs } = server.services;
  const waiting = () => db.selectFrom('jobs').select('id').where('kind', '=', mailJob.name).execute();

  for (const to of ['anna@example.com', 'gone@example.com']) {
    await enqueue(db, mailJob, {
      to,
      subject: 'Incident 1\r\nBcc: other@example.com',
      text: 'Open the app.',
    });
  }
  await jobs.drain();
  expect(await waiting()).toHaveLength(1);

  isDown = false;
  server.advanceClock(3600_000);
  await jobs.drain();
  expect(await waiting()).toEqual([]);
  expect(received).toEqual([expect.stringContaining('To: anna@example.com')]);
  expect(received[0]).not.toMatch(/^Bcc:/m);
});
