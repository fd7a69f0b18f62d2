import { readdir, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { describeError } from '../../src/foundation/log';
import { readSettings } from '../../src/foundation/settings';
import { addWebhook, allowLoopback, keyClient } from '../outbound/setUp';
import { Client, registerAdmin, registerTeam, testPassword } from '../support/client';
import { runCommand } from '../support/process';
import { startReceiver } from '../support/receiver';
import { emptyStore, reportWithPhoto, scratchFolder, serve, serveInProcess } from './support';

describe('settings', () => {
  test.each([
    [{ PORT: 'eighty' }, 'Setting PORT: must be a whole number from 0 to 65535.'],
    [{ PORT: '70000' }, 'Setting PORT: must be a whole number from 0 to 65535.'],
    [{ NEW_ORGANISATIONS: 'no' }, 'Setting NEW_ORGANISATIONS: must be one of open, closed.'],
    [
      { PUBLIC_URL: 'safety.example.com' },
      'Setting PUBLIC_URL: must be an address such as https://example.com.',
    ],
    [{ DATABASE_URL: 'mysql://127.0.0.1/x' }, 'Setting DATABASE_URL: must be an address such as postgres://'],
    [{ TRUST_PROXY: 'true' }, 'Setting TRUST_PROXY: must list addresses'],
    [{ TRUST_PROXY: '1' }, 'Setting TRUST_PROXY: must list addresses'],
    [{ S3_BUCKET: 'photos' }, 'Setting S3_ENDPOINT: must be set'],
    [{ S3_BUCKET: 'photos', S3_ENDPOINT: 'http://127.0.0.1' }, 'Setting S3_ACCESS_KEY_ID: must be set'],
  ])('%o is refused by name', (env, message) => {
    expect(() => readSettings(env)).toThrow(message);
  });

  test('a data folder that cannot be made, or a mistyped command, gives one line', async () => {
    const DATA_DIR = path.join(await scratchFolder(), 'a file');
    await writeFile(DATA_DIR, '');
    expect(await Promise.all([runCommand([], { DATA_DIR }), runCommand(['bakcup'], { DATA_DIR })])).toEqual([
      { code: 1, output: expect.stringMatching(/^Setting DATA_DIR: [^\n]+\n$/) },
      { code: 1, output: 'There is no command bakcup. See incident-server --help.\n' },
    ]);
  });

  test.each([
    ['127.0.0.1', 200],
    ['', 429],
  ])("with TRUST_PROXY=%s, another's wrong passwords leave a member with %i", async (TRUST_PROXY, status) => {
    const { url } = await serve({ ...(await emptyStore()), TRUST_PROXY });
    const { email } = await registerAdmin(url);
    const signIn = (from: string, password: string) =>
      new Client(url).request('POST', '/auth/login', { email, password }, { 'x-forwarded-for': from });
    for (let attempt = 0; attempt < 10; attempt++) await signIn('192.0.2.1', 'mistyped again');
    expect((await signIn('192.0.2.2', testPassword)).status).toBe(status);
  });
});

test('with NEW_ORGANISATIONS=closed, only an invite lets someone in', async () => {
  const env = await emptyStore();
  const admin = await registerAdmin((await serve(env)).url);
  admin.url = (await serve({ ...env, NEW_ORGANISATIONS: 'closed' })).url;
  await expect(registerAdmin(admin.url)).rejects.toThrow(/403.*registration_closed/);
  expect((await admin.invite('reporter')).orgId).toBe(admin.orgId);
});

test('reset-password prints a link that lets an only admin back in', async () => {
  const env = { ...(await emptyStore()), PUBLIC_URL: 'https://safety.example.com' };
  const { url } = await serve(env);
  const { email } = await registerAdmin(url);
  const [known, unknown] = await Promise.all(
    [email, 'nobody@example.com'].map((address) => runCommand(['reset-password', address], env)),
  );
  expect(unknown).toEqual({ code: 1, output: 'No active member has the address nobody@example.com.\n' });
  const token = /^https:\/\/safety.example.com\/reset-password\?token=(\S+)/.exec(known?.output ?? '')?.[1];
  const [client, password] = [new Client(url), 'a new password'];
  await client.ok('POST', '/auth/reset-password', { token, password });
  expect(await client.ok('POST', '/auth/login', { email, password })).toMatchObject({ member: { email } });
});

test('pages carry the security headers, and data is never cached', async () => {
  const WEB_DIR = await scratchFolder();
  await writeFile(path.join(WEB_DIR, 'index.html'), '<p>The app</p>');
  const { url } = await serve({ ...(await emptyStore()), WEB_DIR, PUBLIC_URL: 'https://safety.example.com' });
  expect(Object.fromEntries((await new Client(url).request('GET', '/')).headers)).toMatchObject({
    'content-security-policy': expect.stringContaining("script-src 'self';"),
    'strict-transport-security': 'max-age=31536000',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'SAMEORIGIN',
  });
  const { headers } = await (await registerAdmin(url)).request('GET', '/sync');
  expect([headers.get('cache-control'), headers.get('x-content-type-options')]).toEqual([
    'no-store',
    'nosniff',
  ]);
});

test('its files are for their owner alone, and SIGTERM answers a waiting pull and leaves one database file', async () => {
  const DATA_DIR = path.join(await scratchFolder(), 'data');
  const server = await serveInProcess({ DATA_DIR });
  const admin = await registerAdmin(server.url);
  await reportWithPhoto(admin, 'Private');
  const names = ['.', ...(await readdir(DATA_DIR, { recursive: true }))];
  expect(names).toEqual(expect.arrayContaining(['incidents.db', 'incidents.db-wal', 'media']));
  for (const name of names) expect((await stat(path.join(DATA_DIR, name))).mode & 0o077, name).toBe(0);

  const { cursor } = await admin.pull();
  const waiting = admin.pull(cursor, 60);
  for (let turn = 0; turn < 5; turn++) await admin.ok('GET', '/me');
  expect(await Promise.all([server.kill('SIGTERM'), waiting])).toMatchObject([0, { cursor }]);
  expect(await readdir(DATA_DIR)).toEqual(['in-use.lock', 'incidents.db', 'media']);
});

test('the log is JSON, and holds no token, address, position, search word or incident text', async () => {
  const broken = await startReceiver((response) => void response.writeHead(500).end('Okapi'));
  const env = { ...allowLoopback, LOG_LEVEL: 'debug', WEATHER_URL: broken.url, GEOCODER_URL: broken.url };
  const server = await serveInProcess({ ...(await emptyStore()), ...env });
  const { admin, reporter } = await registerTeam(server.url);
  const stranger = new Client(server.url);
  const asBrowser = (address: string) => stranger.request('GET', address, undefined, { accept: 'text/html' });

  const webhook = await addWebhook(admin, 'incident.reported', `${broken.url}?key=Okapi`);
  const api = await keyClient(admin);
  const { code } = await admin.ok<{ code: string }>('POST', '/invites', { role: 'reporter' });
  const id = await reporter.report({ title: 'Okapi at the gate', lat: 51.91234, lng: 4.48765 });
  const { links } = await admin.ok<{ links: [{ url: string }] }>('POST', `/incidents/${id}/share`, {
    emails: ['okapi@example.com'],
  });
  const shareToken = links[0].url.split('/').at(-1);
  const reset = await admin.ok<{ url: string }>('POST', `/members/${reporter.uid}/reset-link`);
  const resetToken = reset.url.split('=').at(-1);
  for (const address of [
    `/shared/${shareToken}`,
    `/shared/${shareToken}/mistyped`,
    `/shared/${shareToken}%E0`,
    `/reset-password?token=${resetToken}`,
    `/join?code=${code}`,
    '/incidents?search=Okapi',
  ]) {
    await asBrowser(address);
  }
  await reporter.request('GET', '/geo/context?lat=51.91234&lng=4.48765');
  await api.request('GET', '/api/v1/incidents?search=Okapi');
  await admin.request('GET', `/incidents/${id}/export?format=docx`);
  await reporter.request('POST', '/sync', '{"changes": Okapi');
  await reporter.upload('incident', id, Buffer.from('Okapi'), { name: 'Okapi.jpg' });
  await stranger.request('POST', '/auth/login', { email: admin.email, password: 'Okapi mistyped' });
  await expect.poll(server.output, { timeout: 60_000 }).toContain('job failed');
  await server.kill('SIGTERM');

  const lines = server
    .output()
    .replace(`Incident reporting is running at ${server.url}\n`, '')
    .trim()
    .split('\n');
  expect(lines.map((line) => JSON.parse(line))).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ level: 'info', route: '/shared/:token', status: 200 }),
      expect.objectContaining({ route: '/sync', status: 400, uid: reporter.uid }),
      expect.objectContaining({ level: 'warn', msg: expect.stringContaining('lookup failed') }),
    ]),
  );
  const secrets = [
    admin.token,
    reporter.token,
    api.token,
    webhook.secret,
    shareToken,
    resetToken,
    code,
    testPassword,
  ];
  for (const text of [...secrets, admin.email, 'okapi', '51.91', '4.487']) {
    expect(lines.join('\n').toLowerCase()).not.toContain(text?.toLowerCase());
  }
});

test("a failure is logged without what a library's message quotes", () => {
  const quoting = [
    new SyntaxError('Unexpected token, "{"title":"Okapi\nat the gate"... is not valid JSON'),
    Object.assign(new Error('550 <okapi@example.com> is unknown'), { detail: 'Okapi' }),
    new Error('Could not reach https://example.com/shared/Okapi'),
  ].map(describeError);
  expect(JSON.stringify(quoting)).not.toMatch(/okapi/i);
  expect(quoting[1]).toMatchObject({
    message: '550 [e-mail] is unknown',
    stack: expect.stringContaining('running.test.ts'),
  });
});
