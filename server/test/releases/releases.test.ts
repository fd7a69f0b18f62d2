import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import type { Entity } from '@incident/core/records/entities';
import { DAY } from '@incident/core/time/calendar';
import Database from 'better-sqlite3';
import { describe, expect, test } from 'vitest';
import { MemoryFiles, MemoryStorage } from '../../../core/test/support/memoryPorts';
import { sqliteFile } from '../../src/foundation/db/sqlite';
import { checkStore } from '../../src/commands/check';
import { moveToPostgres, moveToS3 } from '../../src/commands/move';
import { restore } from '../../src/commands/restore';
import { packagePath, readVersion } from '../../src/foundation/packagePath';
import { download, emptyStore, scratchFolder, serve, settingsOf } from '../operations/support';
import { Client, TestMember, testPassword } from '../support/client';
import { TestDevice } from '../support/device';
import { readDocument } from '../support/documents';
import { postgresUrl, s3Settings } from '../support/store';
import { fileOf, readStored, storeOf, unpack } from './open';
import type { Expected, StoredDevice } from './stored';

const root = packagePath('server/test/releases');
const releases = readdirSync(root).filter((name) => /^\d+\.\d+\.\d+$/.test(name));

test('this release has its stores among them', () => expect(releases).toContain(readVersion()));

describe.each(releases)('what release %s stored', (release) => {
  const expected: Expected = readStored(release, 'expected.json');
  const device: StoredDevice = readStored(release, 'device.json');
  // The day after, so that no sign-in, invite or link has expired.
  const clockAhead = expected.writtenAt + DAY - Date.now();
  const now = () => Date.now() + clockAhead;

  const archive = fileOf(release, 'data.tar.gz');
  const serveStored = async () => serve(await storeOf(archive), now);

  /** A later release may add fields, and may lose none. */
  async function expectWhole(admin: TestMember) {
    for (const [entity, records] of Object.entries(expected.records)) {
      // Reminders fall due as the server starts.
      const isOld = ({ id }) => entity !== 'alert' || records.some((stored) => stored.id === id);
      expect((await admin.all(entity as Entity)).filter(isOld), entity).toMatchObject(records);
    }
    for (const [address, body] of Object.entries(expected.replies)) {
      expect(await admin.ok('GET', address), address).toMatchObject(body);
    }
    for (const [file, sha256] of Object.entries(expected.files)) {
      expect(hash('sha256', await download(admin, file)), file).toBe(sha256);
    }
  }

  test('the server store opens whole, and its sign-ins, cursors, keys, links and invites still work', async () => {
    const { url, services } = await serveStored();
    const admin = new TestMember(url, expected.admin);
    await expectWhole(admin);
    expect(await admin.pull(expected.cursor)).toMatchObject({ reset: false, removed: [] });
    expect(await admin.ok('GET', '/kpis?from=2026-01-01&to=2026-06-30')).toMatchObject({ incidents: 2 });
    expect((await new Client(url, expected.apiKey).request('GET', '/api/v1/incidents')).status).toBe(200);
    expect(String((await new Client(url).request('GET', expected.sharePath)).bytes)).toContain(
      '<h1>Incident #1 · Safety</h1>',
    );
    expect(await services.db.selectFrom('webhooks').select('secret').execute()).toEqual([
      { secret: expected.webhookSecret },
    ]);
    const newcomer = { name: 'New', email: 'new@example.com', password: testPassword };
    expect(
      await new Client(url).ok('POST', '/auth/register', { ...newcomer, inviteCode: expected.inviteCode }),
    ).toMatchObject({ member: { role: 'coordinator', orgId: admin.orgId } });
  });

  test('the fall from the ladder is there, as it was entered', async () => {
    const admin = new TestMember((await serveStored()).url, expected.admin);
    const fall = (await admin.all('incident')).find(({ number }) => number === 1)!;
    expect(fall).toMatchObject({
      title: 'Łukasz fell from a ladder',
      status: 'actions_open',
      severity: 'serious',
      occurredAt: '2026-06-15T08:30:00.000Z',
      weather: { tempC: -3.5, windKmh: 18 },
      standardFields: { directCause: 'Worn rung' },
      industryFields: { atHeight: 'yes', fallHeight: 2.8 },
    });
    const incidentId = fall.id;
    expect(await admin.all('injury')).toMatchObject([{ incidentId, personName: 'Łukasz', workDaysLost: 4 }]);
    expect(await admin.all('notice')).toMatchObject([{ incidentId, reason: 'No hospital stay' }]);
    expect(await admin.all('analysis')).toMatchObject([{ incidentId, attachmentName: 'tripod café.pdf' }]);
    expect(await admin.all('hours')).toMatchObject([{ month: '2026-06', hours: 3200 }]);
    const exported = await admin.request('GET', `/incidents/${incidentId}/export?format=docx`);
    expect((await readDocument(exported.bytes, 'docx')).text).toContain('Nobody inspects the ladders.');
  });

  test('`check` finds it sound, before the upgrade and after', async () => {
    const env = await storeOf(archive);
    expect(await checkStore(settingsOf(env))).toEqual([]);
    await (await serve(env, now)).stop();
    expect(await checkStore(settingsOf(env))).toEqual([]);
  });

  test.runIf(postgresUrl || s3Settings)('the embedded store moves to PostgreSQL or S3 whole', async () => {
    const env = await emptyStore();
    unpack(archive, env.DATA_DIR);
    await (postgresUrl ? moveToPostgres : moveToS3)(settingsOf(env));
    await expectWhole(new TestMember((await serve(env, now)).url, expected.admin));
  });

  test('its backup restores whole, and its passwords still work', async () => {
    const env = await emptyStore();
    await restore(settingsOf({ DATA_DIR: env.DATA_DIR }), fileOf(release, 'backup.tar.gz'));
    if (postgresUrl) await moveToPostgres(settingsOf(env));
    else if (s3Settings) await moveToS3(settingsOf(env));
    await expectWhole(await new TestMember((await serve(env, now)).url, expected.admin).login());
  });

  test('the device store opens whole, and its unsent work arrives', async () => {
    const { url } = await serveStored();
    const files = new MemoryFiles();
    for (const [id, { content, storedAt }] of Object.entries(device.files)) {
      files.files.set(id, { content: Buffer.from(content, 'base64'), storedAt });
    }
    const storage = new MemoryStorage(new Map(Object.entries(device.storage)));
    const phone = await TestDevice.open(new TestMember(url, device.signedIn), storage, files);
    phone.clockAhead = clockAhead;
    const { synced, queued, unfinished } = device.ids;
    expect(phone.incident(synced)).toMatchObject({
      number: 4,
      title: 'In the copy',
      description: 'Edited offline',
    });
    expect(phone.incident(queued)).toMatchObject({ title: 'In the queue' });
    expect(phone.status.unsynced.size).toBe(2);

    await phone.sync();
    expect(phone.status.unsynced.size).toBe(0);
    const admin = new TestMember(url, expected.admin);
    expect(await admin.find('incident', synced)).toMatchObject({ description: 'Edited offline' });
    const arrived = await admin.find('incident', queued);
    expect(arrived).toMatchObject({
      number: Math.max(...expected.records.incident!.map(({ number }) => number)) + 1,
      title: 'In the queue',
    });
    const [sent = '', inForm = ''] = Object.keys(device.files);
    expect(arrived?.photoPaths).toEqual([`media/${sent}`]);
    expect((await download(admin, `media/${sent}`)).toString('base64')).toBe(device.files[sent]?.content);
    expect(await phone.engine.readKept(`reportForm/${unfinished}`)).toMatchObject({
      values: { title: 'Still being typed', photoPaths: [`media/${inForm}`] },
    });
    expect(await files.has(inForm)).toBe(true);
  });

  test.each([
    ['format', "update store_info set value = '999' where name = 'format'"],
    ['migration', "insert into kysely_migration values ('999-future', '2099-01-01')"],
  ])('with a newer %s, the server store is refused and keeps every byte', async (_name, statement) => {
    const DATA_DIR = await scratchFolder();
    unpack(archive, DATA_DIR);
    new Database(sqliteFile(DATA_DIR)).exec(statement).close();
    const fingerprint = () => hash('sha256', readFileSync(sqliteFile(DATA_DIR)));
    const before = fingerprint();
    await expect(serve({ DATA_DIR })).rejects.toThrow('written by a newer release');
    expect(fingerprint()).toBe(before);
  });
});
