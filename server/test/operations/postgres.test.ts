import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import type { Db, Tables } from '../../src/foundation/db/tables';
import { withDatabase } from '../../src/commands/embedded';
import { moveToPostgres, moveToS3 } from '../../src/commands/move';
import { titlesAt } from '../device/support';
import { Client, incidentFields, registerAdmin, registerTeam } from '../support/client';
import { TestDevice } from '../support/device';
import { runCommand } from '../support/process';
import { startTestServer } from '../support/server';
import { postgresUrl, s3Settings } from '../support/store';
import { download, emptyStore, reportWithPhoto, scratchFolder, serve, settingsOf } from './support';

async function everyRow(db: Db) {
  const tables: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db
      .selectFrom(name as keyof Tables)
      .selectAll()
      .execute();
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}

describe.runIf(postgresUrl)('PostgreSQL', () => {
  test('an embedded store moves there row for row, and devices notice nothing', async () => {
    const target = await emptyStore();
    const embedded = { DATA_DIR: target.DATA_DIR };
    const before = await serve(embedded);
    const { admin, reporter } = await registerTeam(before.url);
    const report = await reportWithPhoto(reporter, 'Łukasz’ ladder 🪜');
    for (let batch = 0; batch < 3; batch++) {
      const incident = () =>
        ({ entity: 'incident', recordId: randomUUID(), fields: incidentFields() }) as const;
      await admin.push(Array.from({ length: 400 }, incident));
    }
    const { cursor } = await reporter.pull();
    await expect(moveToPostgres(settingsOf(target))).rejects.toThrow('Stop the server first');
    await before.stop();

    expect(await runCommand(['move-to-postgres'], target)).toMatchObject({ code: 0 });
    expect(await withDatabase(settingsOf(target), everyRow)).toEqual(
      await withDatabase(settingsOf(embedded), everyRow),
    );
    await expect(moveToPostgres(settingsOf(target))).rejects.toThrow('holds organisations already');

    if (s3Settings) await rm(target.DATA_DIR, { recursive: true });
    admin.url = reporter.url = (await serve(target)).url;
    expect(await reporter.pull(cursor)).toMatchObject({ reset: false, cursor });
    expect(await download(admin, report.path)).toEqual(report.photo);
    expect((await reporter.find('incident', await reporter.report()))?.number).toBe(1202);
  });

  test('after pg_dump, pg_restore and mark-restore, a device sends back what the dump lacked', async () => {
    const tool = (name: string, ...args: string[]) =>
      promisify(execFile)(path.join(process.env.TEST_POSTGRES_PROGRAMS ?? '', name), args);
    const [live, restored] = [await emptyStore(), await emptyStore()];
    const dump = path.join(await scratchFolder(), 'incidents.dump');
    const server = await serve(live);
    const admin = await registerAdmin(server.url);
    const phone = await TestDevice.synced(admin);
    await phone.report({ title: 'In the dump' });
    await phone.sync();
    await tool('pg_dump', '--format=custom', `--file=${dump}`, `${live.DATABASE_URL}`);
    await phone.report({ title: 'After the dump' });
    await phone.sync();
    await server.stop();

    await tool('pg_restore', '--no-owner', '--single-transaction', `--dbname=${restored.DATABASE_URL}`, dump);
    expect(await runCommand(['mark-restore'], restored)).toMatchObject({ code: 0 });
    await admin.login((await serve(restored)).url);
    expect(await titlesAt(admin)).toEqual(['In the dump']);
    await phone.restart();
    await phone.sync();
    expect(await titlesAt(admin)).toEqual(['In the dump', 'After the dump']);
  });

  test('without its database a server is alive but not ready', async () => {
    const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
    onTestFinished(server.close);
    const statusOf = async (route: string) => (await new Client(server.url).request('GET', route)).status;
    expect(await statusOf('/health')).toBe(200);
    await server.store.remove();
    expect([await statusOf('/health'), await statusOf('/health/live')]).toEqual([503, 200]);
  });

  test('a wrong password gives one line, which does not repeat it', async () => {
    const DATABASE_URL = Object.assign(new URL(`${postgresUrl}`), {
      pathname: 'absent',
      password: 'guess-1234',
    }).href;
    const { code, output } = await runCommand([], { DATA_DIR: await scratchFolder(), DATABASE_URL });
    expect([code, output]).toEqual([1, expect.stringMatching(/^Setting DATABASE_URL: cannot open .*\n$/)]);
    expect(output).not.toContain('guess-1234');
  });
});

describe.runIf(s3Settings)('S3', () => {
  test('the media move there on their own', async () => {
    const DATA_DIR = await scratchFolder();
    const admin = await registerAdmin((await serve({ DATA_DIR })).url);
    const report = await reportWithPhoto(admin, 'On disk');
    const env = { DATA_DIR, ...s3Settings };
    admin.url = (await serve(env)).url;
    expect((await admin.request('GET', `/${report.path}`)).status).toBe(404);
    expect(await moveToS3(settingsOf(env))).toEqual({ files: 1, damage: [] });
    expect(await download(admin, report.path)).toEqual(report.photo);
  });

  test.each([{ S3_BUCKET: 'absent' }, { S3_SECRET_ACCESS_KEY: 'mistyped' }])(
    '%o gives one line',
    async (wrong) => {
      const { code, output } = await runCommand([], {
        DATA_DIR: await scratchFolder(),
        ...s3Settings,
        ...wrong,
      });
      expect([code, output]).toEqual([
        1,
        expect.stringMatching(/^Settings S3_\*: cannot use the bucket .*\n$/),
      ]);
    },
  );
});
