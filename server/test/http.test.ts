import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { enforceAccess } from '../src/foundation/http/access';
import { readSettings } from '../src/foundation/settings';
import { Client, incidentFields, registerTeam } from './support/client';
import { sharedTestServer } from './support/fixture';
import { runCommand, startServerProcess } from './support/process';
import { startTestServer } from './support/server';

const webDir = await mkdtemp(path.join(tmpdir(), 'incident-web-'));
const script = 'js/app-0123456789abcdef0123456789abcdef.js';
await mkdir(path.join(webDir, 'js'));
await writeFile(path.join(webDir, 'index.html'), '<p>The app</p>');
await writeFile(path.join(webDir, `${script}.gz`), gzipSync('start()'));
afterAll(() => rm(webDir, { recursive: true }));

const server = sharedTestServer({ env: { WEB_DIR: webDir } });
const get = (address: string, headers?: Record<string, string>) =>
  new Client(server.url).request('GET', address, undefined, headers);
const asBrowser = { accept: 'text/html,*/*' };

describe('the web app', () => {
  test.each(['/', '/join?code=ABCD2345', '/incidents/12/messages', '/sites'])(
    'a browser gets it at %s',
    async (address) => {
      const { bytes, headers } = await get(address, asBrowser);
      expect([bytes.toString(), headers.get('cache-control')]).toEqual(['<p>The app</p>', 'no-cache']);
    },
  );

  test('it may show local photos, and needs no HTTPS', async () => {
    const { headers } = await get('/', asBrowser);
    expect(headers.get('content-security-policy')).toContain("img-src 'self' blob: data:");
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
    expect(headers.get('strict-transport-security')).toBeNull();
  });

  test('hashed files are sent precompressed and cached for good', async () => {
    const { bytes, headers } = await get(`/${script}`);
    expect([bytes.toString(), headers.get('content-encoding')]).toEqual(['start()', 'gzip']);
    expect(headers.get('cache-control')).toContain('immutable');
  });

  test.each([
    ['/js/gone.js', 404],
    ['/no/such/route', 404],
    ['/sites', 401],
    ['/%E0%A4%A', 400],
    ['/media/%00', 400],
    ['/..%2f..%2fpackage.json', 403],
  ])('%s is an error in the usual shape', async (address, status) => {
    expect(await get(address)).toMatchObject({ status, body: { error: { code: expect.any(String) } } });
  });
});

describe('the API', () => {
  test('it describes itself, with a page that loads nothing from elsewhere', async () => {
    const { body } = await get('/openapi.json');
    expect(body.paths).toMatchObject({
      '/sync': { post: { security: [{ session: [] }] } },
      '/auth/login': {},
    });
    const page = (await get('/docs', asBrowser)).bytes.toString();
    expect(page).toContain('swagger-ui');
    expect(page).not.toMatch(/(src|href)="(https?:)?\/\//);
  });

  test('a route that does not say who may call it stops the start', () => {
    const api = Fastify();
    enforceAccess(api, server.services);
    expect(() => api.get('/forgotten', () => 'open')).toThrow(
      'GET /forgotten does not declare config.access',
    );
  });
});

describe('starting and stopping', () => {
  test('a wrong setting is named, and an empty one is unset', () => {
    expect(() => readSettings({ PORT: 'eighty' })).toThrow(/^Setting PORT: /);
    expect(readSettings({ SMTP_URL: '', PUBLIC_URL: 'https://safety.example.com/' })).toMatchObject({
      PORT: 8080,
      HOST: '127.0.0.1',
      PUBLIC_URL: 'https://safety.example.com',
    });
  });

  test('a busy port gives one line', async () => {
    const { code, output } = await runCommand([], {
      ...server.store.env,
      PORT: String(server.services.port),
    });
    expect([code, output]).toEqual([1, expect.stringMatching(/^Port \d+ is in use[^\n]*\n$/)]);
  });

  test('SIGTERM ends it cleanly', async () => {
    const running = await startServerProcess(server.store.env);
    expect(await new Client(running.url).ok('GET', '/health')).toMatchObject({ status: 'ok' });
    expect(await running.kill('SIGTERM')).toBe(0);
  });

  test.each([
    ['format', sql`update store_info set value = '999' where name = 'format'`],
    ['migration', sql`insert into kysely_migration (name, timestamp) values ('999-future', '2099-01-01')`],
  ])('a store with a newer %s is refused', async (_name, statement) => {
    const newer = await startTestServer();
    onTestFinished(newer.close);
    await statement.execute(newer.services.db);
    await newer.stop();
    await expect(startTestServer({ store: newer.store })).rejects.toThrow('newer release');
  });
});

test('a reporter is refused the export of their own incident, and finds no other', async () => {
  const { admin, reporter } = await registerTeam(server.url);
  const statusOf = async (id: string) =>
    (await reporter.request('GET', `/incidents/${id}/export?format=pdf`)).status;
  expect([await statusOf(await reporter.report()), await statusOf(await admin.report())]).toEqual([403, 404]);
});

test('a change whose id is no UUID does not stop the others', async () => {
  const { reporter } = await registerTeam(server.url);
  const report = (id: string) => ({
    id,
    entity: 'incident' as const,
    recordId: randomUUID(),
    fields: incidentFields(),
  });
  expect(await reporter.push([report('first'), report(randomUUID())])).toMatchObject([
    { id: 'first', status: 'rejected', error: { field: 'id' } },
    { status: 'applied', number: 1 },
  ]);
});
