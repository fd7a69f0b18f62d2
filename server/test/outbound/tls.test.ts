import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { Webhook } from 'standardwebhooks';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { registerAdmin, type TestMember } from '../support/client';
import { startServerProcess } from '../support/process';
import { createStore, temporaryFolder } from '../support/store';
import { addWebhook, allowLoopback, setUp } from './setUp';

const PASSWORD = 'p@ss word/1';
const patiently = { timeout: 30_000 };
let folder: string;
let certificate: { key: Buffer; cert: Buffer };

async function startSmtp({ offersTls = true } = {}) {
  const [signIns, mails]: [{ secure: boolean }[], { to: string; user: unknown; secure: boolean }[]] = [
    [],
    [],
  ];
  const smtp = new SMTPServer({
    ...certificate,
    disableReverseLookup: true,
    ...(!offersTls && { disabledCommands: ['STARTTLS'], allowInsecureAuth: true }),
    onAuth({ username, password }, { secure }, done) {
      signIns.push({ secure });
      if (username === 'mailer' && password === PASSWORD) done(null, { user: username });
      else done(new Error('Wrong password'));
    },
    onData(stream, { envelope, user, secure }, done) {
      void text(stream).then(() => (mails.push({ to: envelope.rcptTo[0]!.address, user, secure }), done()));
    },
  });
  // A client that refuses the certificate hangs up in the handshake.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((closed) => smtp.close(closed)));
  const { port } = smtp.server.address() as AddressInfo;
  const url = (password = PASSWORD) =>
    `smtp://mailer:${encodeURIComponent(password)}@127.0.0.1:${port}?requireTLS=true`;
  return { signIns, mails, url };
}

async function startHttpsReceiver() {
  const calls: { headers: Record<string, string>; body: string }[] = [];
  const server = createServer(certificate, async (request, response) => {
    calls.push({ headers: request.headers as Record<string, string>, body: await text(request) });
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { calls, url: `https://127.0.0.1:${(server.address() as AddressInfo).port}/hook` };
}

/** Node reads extra authorities only as it starts, so this is a process of its own. */
async function adminOfTrustingServer(SMTP_URL: string) {
  const store = await createStore();
  const NODE_EXTRA_CA_CERTS = path.join(folder, 'cert.pem');
  const server = await startServerProcess({ ...store.env, ...allowLoopback, SMTP_URL, NODE_EXTRA_CA_CERTS });
  onTestFinished(() => server.kill('SIGTERM').then(store.remove));
  return registerAdmin(server.url);
}

/** Mails a link, and gives a way to ask how that went. */
async function share(admin: TestMember) {
  const id = await admin.report();
  await admin.ok('POST', `/incidents/${id}/share`, { emails: ['Client <client@example.test>'] });
  return async () =>
    (await admin.ok<{ items: { mail: object }[] }>('GET', `/incidents/${id}/links`)).items[0]?.mail;
}

describe.skipIf(spawnSync('openssl', ['version']).error)('over TLS', { timeout: 120_000 }, () => {
  beforeAll(async () => {
    folder = await temporaryFolder();
    const request =
      'req -x509 -newkey rsa:2048 -nodes -days 2 -keyout key.pem -out cert.pem -subj /CN=loopback';
    execFileSync('openssl', `${request} -addext subjectAltName=IP:127.0.0.1`.split(' '), {
      cwd: folder,
      stdio: 'ignore',
    });
    const read = (name: string) => readFileSync(path.join(folder, name));
    certificate = { key: read('key.pem'), cert: read('cert.pem') };
  });
  afterAll(() => rm(folder, { recursive: true }));

  test('mail goes after STARTTLS and signing in, and a webhook gets its signed call', async () => {
    const [smtp, receiver] = [await startSmtp(), await startHttpsReceiver()];
    const admin = await adminOfTrustingServer(smtp.url());
    const { secret } = await addWebhook(admin, 'incident.reported', receiver.url);
    await expect.poll(await share(admin), patiently).toEqual({ state: 'sent' });
    expect(smtp.mails).toEqual([{ to: 'client@example.test', user: 'mailer', secure: true }]);
    expect(smtp.signIns).toEqual([{ secure: true }]);
    await expect.poll(() => receiver.calls, patiently).toHaveLength(1);
    const { body, headers } = receiver.calls[0]!;
    expect(new Webhook(secret).verify(body, headers)).toMatchObject({
      event: 'incident.reported',
      number: 1,
    });
  });

  test('a wrong password is named, and the mail waits', async () => {
    const smtp = await startSmtp();
    const outcome = await share(await adminOfTrustingServer(smtp.url('wrong')));
    await expect.poll(outcome, patiently).toEqual({ state: 'waiting', fault: 'login_refused' });
    expect(smtp.mails).toEqual([]);
  });

  test.each([
    ['whose certificate is unknown', true],
    ['that offers no STARTTLS', false],
  ])('a mail server %s gets no password', async (_name, offersTls) => {
    const smtp = await startSmtp({ offersTls });
    const { admin, settle } = await setUp({ env: { SMTP_URL: smtp.url() } });
    const outcome = await share(admin);
    await settle();
    expect(await outcome()).toEqual({ state: 'waiting', fault: 'unreachable' });
    expect(smtp.signIns).toEqual([]);
  });

  test('a receiver whose certificate is unknown gets no call', async () => {
    const receiver = await startHttpsReceiver();
    const { admin } = await setUp();
    const { id } = await addWebhook(admin, 'incident.reported', receiver.url);
    expect(await admin.ok('POST', `/webhooks/${id}/test`)).toMatchObject({ lastFailure: 'unreachable' });
    expect(receiver.calls).toEqual([]);
  });
});
