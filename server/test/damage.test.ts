import { randomUUID } from 'node:crypto';
import { open, readdir, rm, stat, truncate } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { sqliteFile } from '../src/foundation/db/sqlite';
import { backUp } from '../src/commands/backup';
import { checkStore } from '../src/commands/check';
import { restore } from '../src/commands/restore';
import { reportWithPhoto, scratchFolder, serve, settingsOf } from './operations/support';
import { registerTeam } from './support/client';
import { runCommand } from './support/process';
import { startTestServer } from './support/server';

const changeText = (db, id: string, from: string, to: string) =>
  sql`update records set data = replace(data, ${from}, ${to}) where id = ${id}`.execute(db);

describe.each([
  ['breaks its JSON', 'Fell 2"m'],
  ['leaves its JSON valid', 'Fell 3 m'],
])('one changed byte that %s', (_name, spoilt) => {
  test('is named, reaches nobody, is not edited over, and stops no other work', async () => {
    const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
    onTestFinished(server.close);
    const { coordinator, reporter } = await registerTeam(server.url);
    const [bad, good] = [await reporter.report({ title: 'Fell 2 m' }), await reporter.report()];
    expect(await checkStore(server.services.settings)).toEqual([]);
    await changeText(server.services.db, bad, 'Fell 2 m', spoilt);

    for (const member of [coordinator, reporter]) {
      expect((await member.all('incident')).map(({ id }) => id)).toEqual([good]);
    }
    expect(await reporter.request('GET', '/health')).toMatchObject({
      status: 200,
      body: { status: 'damaged', damaged: ['records'] },
    });
    const change = (recordId: string) => ({
      id: randomUUID(),
      entity: 'incident',
      recordId,
      op: 'put',
      at: new Date().toISOString(),
      fields: { description: 'More' },
    });
    const body = {
      deviceId: 'phone',
      sentAt: new Date().toISOString(),
      changes: [change(bad), change(good)],
    };
    expect((await reporter.request('POST', '/sync', body)).body.results).toMatchObject([
      { status: 'rejected', error: { code: 'record_damaged' } },
      { status: 'applied' },
    ]);
    const exported = await coordinator.request('GET', `/incidents/${bad}/export?format=pdf`);
    expect(exported.body.error.code).toBe('record_damaged');
    expect((await coordinator.request('GET', '/kpis')).status).toBe(200);
    expect(await checkStore(server.services.settings)).toEqual([expect.stringContaining(`incident ${bad}`)]);
  });
});

test.each(['organisation', 'member', 'site', 'action', 'alert'])(
  'a damaged %s stops nobody else from reporting',
  async (entity) => {
    const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
    onTestFinished(server.close);
    const { admin, coordinator, reporter } = await registerTeam(server.url);
    const siteId = await admin.create('site', { name: 'Yard' });
    const incidentId = await reporter.report();
    const action = { incidentId, title: 'Mend it', ownerUid: reporter.uid, dueDate: '2099-01-01' };
    const actionId = await coordinator.create('action', action);
    await server.services.jobs.drain();
    const [alert] = await coordinator.all('alert');
    const ids = {
      organisation: admin.signedIn.organisation.id,
      member: admin.uid,
      site: siteId,
      action: actionId,
      alert: alert!.id,
    };
    await changeText(server.services.db, ids[entity as keyof typeof ids], '"id"', '"id ');

    await reporter.report();
    await coordinator.create('message', { incidentId, text: 'Any news?' });
    expect(await coordinator.all('incident')).toHaveLength(2);
  },
);

test('a damaged action keeps its incident open, and its observation unresolved', async () => {
  const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  onTestFinished(server.close);
  const { admin } = await registerTeam(server.url);
  const incidentId = await admin.report({ severity: 'minor' });
  const observationId = await admin.create('observation', { type: 'unsafe_situation', title: 'Loose rail' });
  for (const parent of [{ incidentId }, { observationId }]) {
    const action = { ...parent, title: 'Mend it', ownerUid: admin.uid, dueDate: '2099-01-01' };
    await changeText(server.services.db, await admin.create('action', action), 'Mend', 'Bend');
  }
  const results = await admin.push([
    { entity: 'incident', recordId: incidentId, fields: { status: 'closed' } },
    { entity: 'observation', recordId: observationId, fields: { resolved: true } },
    { entity: 'incident', recordId: incidentId, fields: { title: 'Other work goes on' } },
  ]);
  expect(results.map(({ error }) => error?.code)).toEqual(['record_damaged', 'record_damaged', undefined]);
});

describe('the embedded store', () => {
  async function setUp() {
    const env = { DATA_DIR: await scratchFolder(), LOG_LEVEL: 'silent' };
    const server = await serve(env);
    const { admin } = await registerTeam(server.url);
    const report = await reportWithPhoto(admin, 'Fell 2 m');
    return { env, server, admin, report, backup: path.join(await scratchFolder(), 'backup.tar.gz') };
  }

  test('with a damaged record is backed up with a warning, and restored only on request', async () => {
    const { env, server, admin, report, backup } = await setUp();
    expect(await runCommand(['check'], env)).toEqual({ code: 0, output: expect.stringContaining('sound') });
    await changeText(server.services.db, report.id, 'Fell 2', 'Fell 3');
    await server.stop();
    const named = expect.stringContaining(`incident ${report.id}`);

    expect(await runCommand(['check'], env)).toEqual({ code: 2, output: named });
    expect(await runCommand(['backup', backup], env)).toEqual({ code: 2, output: named });
    await expect(restore(settingsOf(env), backup)).rejects.toThrow(`incident ${report.id}`);
    expect(await runCommand(['restore', '--accept-damage', backup], env)).toEqual({ code: 2, output: named });
    admin.url = (await serve(env)).url;
    expect((await admin.request('GET', '/health')).body).toEqual({ status: 'damaged', damaged: ['records'] });
  }, 60_000);

  test.each(['records', 'history', 'records_kind'])('with a zeroed page of %s is not ready', async (name) => {
    const { env, server, admin, backup } = await setUp();
    await server.stop();
    const database = new Database(sqliteFile(env.DATA_DIR));
    const page = database.prepare('select rootpage from sqlite_schema where name = ?').pluck().get(name);
    database.close();
    const file = await open(sqliteFile(env.DATA_DIR), 'r+');
    await file.write(Buffer.alloc(8192), 0, 8192, (Number(page) - 1) * 8192);
    await file.close();

    expect((await checkStore(settingsOf(env)))[0]).toMatch(/^The database is damaged/);
    const said = await backUp(settingsOf(env), backup).then(({ damage }) => damage.join(), String);
    expect(said).toContain('The database is damaged');
    admin.url = (await serve(env)).url;
    expect(await admin.request('GET', '/health')).toMatchObject({
      status: 503,
      body: { status: 'damaged', damaged: ['database'] },
    });
  });

  test('that is emptied or gone does not start as a new one, and a restore mends it', async () => {
    const { env, server, admin, backup } = await setUp();
    await backUp(settingsOf(env), backup);
    await server.stop();
    const file = sqliteFile(env.DATA_DIR);

    await rm(file);
    await expect(serve(env)).rejects.toThrow('is missing, but the media folder holds files');
    expect(await readdir(env.DATA_DIR)).not.toContain('incidents.db');
    await restore(settingsOf(env), backup);
    await truncate(file);
    for (const attempt of [
      () => serve(env),
      () => checkStore(settingsOf(env)),
      () => backUp(settingsOf(env), `${backup}.2`),
    ]) {
      await expect(attempt()).rejects.toThrow('is empty (0 bytes)');
    }
    expect((await stat(file)).size).toBe(0);

    await restore(settingsOf(env), backup);
    expect(await (await admin.login((await serve(env)).url)).all('incident')).toHaveLength(1);
  });
});
