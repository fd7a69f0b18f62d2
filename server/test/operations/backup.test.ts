import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { lockFolder } from '../../src/foundation/db/folderLock';
import { sqliteFile } from '../../src/foundation/db/sqlite';
import { mediaFolder } from '../../src/foundation/files/diskStore';
import { writeArchive } from '../../src/commands/archive';
import { backUp } from '../../src/commands/backup';
import { restore } from '../../src/commands/restore';
import { titlesAt } from '../device/support';
import { registerAdmin, registerTeam } from '../support/client';
import { TestDevice } from '../support/device';
import { runCommand } from '../support/process';
import { s3Settings } from '../support/store';
import { download, reportWithPhoto, scratchFolder, serve, settingsOf } from './support';

async function storeWithReport(more = {}) {
  const [DATA_DIR, elsewhere] = [await scratchFolder(), await scratchFolder()];
  const env = { DATA_DIR, ...more };
  const server = await serve(env);
  const admin = await registerAdmin(server.url);
  const report = await reportWithPhoto(admin, 'In the backup');
  return { env, server, admin, report, file: path.join(elsewhere, 'backup.tar.gz') };
}

test('a backup taken under writes is restored, and a device sends back what it lacked', async () => {
  const env = { DATA_DIR: await scratchFolder() };
  const file = path.join(await scratchFolder(), 'backup.tar.gz');
  const server = await serve(env);
  const { admin, reporter } = await registerTeam(server.url);
  const early = await reportWithPhoto(admin, 'In the backup');
  const phone = await TestDevice.synced(reporter);

  const photos = new Map<string, string>();
  async function reportFromPhone() {
    const photo = await phone.takePhoto();
    photos.set(await phone.report({ photoPaths: [photo] }), photo);
    await phone.sync();
  }
  let outcome: unknown;
  void runCommand(['backup', file], env).then((result) => (outcome = result));
  while (!outcome) await reportFromPhone();
  expect(outcome).toEqual({ code: 0, output: expect.stringContaining('Backed up') });
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  expect(await readdir(path.dirname(file))).toEqual(['backup.tar.gz']);
  await reportFromPhone();

  expect(await runCommand(['restore', file], env)).toEqual({
    code: 1,
    output: expect.stringMatching(
      /^The store in .* is in use\. Stop the server first; nothing was changed\.\n$/,
    ),
  });
  expect(await titlesAt(admin)).toHaveLength(photos.size + 1);
  await server.stop();
  await rm(env.DATA_DIR, { recursive: true });
  expect(await runCommand(['restore', file], env)).toEqual({
    code: 0,
    output: expect.stringContaining('Recheck'),
  });

  const { url } = await serve(env);
  admin.url = url;
  expect((await admin.request('GET', '/me')).status).toBe(401);
  await Promise.all([admin.login(url), reporter.login(url)]);
  expect((await titlesAt(admin)).length).toBeLessThanOrEqual(photos.size);
  await phone.restart();
  await phone.sync();

  expect(phone.status.unsynced.size).toBe(0);
  expect((await admin.all('incident')).map(({ id }) => id).sort()).toEqual(
    [early.id, ...photos.keys()].sort(),
  );
  expect(await download(admin, early.path)).toEqual(early.photo);
  for (const photo of photos.values()) {
    expect(await download(admin, photo)).toEqual(
      phone.files.files.get(photo.slice('media/'.length))?.content,
    );
  }
});

test('the store that a restore replaces is kept whole', async () => {
  const { env, server, admin, file } = await storeWithReport();
  await backUp(settingsOf(env), file);
  const later = await reportWithPhoto(admin, 'After the backup', 1);
  await server.stop();
  const { replaced } = await restore(settingsOf(env), file);

  admin.url = (await serve({ DATA_DIR: replaced })).url;
  expect(await download(admin, later.path)).toEqual(later.photo);
  expect(await titlesAt(await admin.login((await serve(env)).url))).toEqual(['In the backup']);
});

test('a damaged store gives one line, and a restore mends it', async () => {
  const { env, server, admin, file } = await storeWithReport();
  await backUp(settingsOf(env), file);
  await server.stop();
  await writeFile(sqliteFile(env.DATA_DIR), 'Not a database. '.repeat(1000));
  await expect(serve(env)).rejects.toThrow(
    /^Setting DATA_DIR: cannot open the store in .*: file is not a database\.$/,
  );
  await restore(settingsOf(env), file);
  expect(await titlesAt(await admin.login((await serve(env)).url))).toEqual(['In the backup']);
});

test('a damaged, foreign or newer backup is refused and costs nothing', async () => {
  const { env, server, admin, report, file } = await storeWithReport();
  const settings = settingsOf(env);
  await backUp(settings, file);
  await sql`update store_info set value = '999' where name = 'format'`.execute(server.services.db);
  await backUp(settings, `${file}.newer`);
  await sql`update store_info set value = '1' where name = 'format'`.execute(server.services.db);
  await server.stop();

  const whole = await readFile(file);
  const altered = gunzipSync(whole);
  altered.write('On', altered.indexOf('In the backup'));
  const withOriginalChecksum = Buffer.concat([gzipSync(altered).subarray(0, -8), whole.subarray(-8)]);
  async function archiveOf(entries: Record<string, string>) {
    const made = `${file}.${randomUUID()}`;
    await writeArchive(made, async (add) => {
      for (const [name, text] of Object.entries(entries)) await add(name, Buffer.from(text));
    });
    return readFile(made);
  }
  const label = (format: number) =>
    JSON.stringify({ product: 'incident-server', format, createdAt: '2027-01-01T00:00:00Z' });
  const cases: [content: Uint8Array, reason: string][] = [
    [Buffer.alloc(0), 'damaged'],
    [Buffer.from('Dear colleague'), 'not a backup'],
    [gzipSync('Dear colleague. '.repeat(100)), ''],
    [await readFile(sqliteFile(env.DATA_DIR)), 'not a backup'],
    ...[0.1, 0.5, 0.9].map((part): [Uint8Array, string] => [
      whole.subarray(0, whole.length * part),
      'damaged',
    ]),
    [whole.subarray(0, -4), 'damaged'],
    [withOriginalChecksum, 'damaged'],
    [await archiveOf({ 'holiday.jpg': 'Sea' }), 'not a backup of this product'],
    [
      await archiveOf({ 'backup.json': label(1), 'media/../notes.txt': 'Hello' }),
      'not a backup of this product',
    ],
    [await archiveOf({ 'backup.json': label(1) }), 'no database'],
    [await archiveOf({ 'backup.json': label(1), 'incidents.db': '' }), 'no database'],
    [await archiveOf({ 'backup.json': label(2) }), 'newer release'],
    [await readFile(`${file}.newer`), 'newer release'],
  ];
  const before = await readdir(env.DATA_DIR, { recursive: true });
  for (const [index, [content, reason]] of cases.entries()) {
    await writeFile(file, content);
    await expect(restore(settings, file), `case ${index}`).rejects.toThrow(
      new RegExp(`^Cannot restore .*${reason}.*\\. The store is as it was\\.$`),
    );
  }
  await expect(restore(settings, `${file}.absent`)).rejects.toThrow('no such file');

  expect(await readdir(env.DATA_DIR, { recursive: true })).toEqual(before);
  admin.url = (await serve(env)).url;
  expect(await download(admin, report.path)).toEqual(report.photo);
});

test('a backup counts the files that were lost, and lets them be sent again after a restore', async () => {
  const { env, server, admin, report, file } = await storeWithReport();
  await rm(mediaFolder(env.DATA_DIR), { recursive: true });
  expect(await backUp(settingsOf(env), file)).toEqual({
    files: 0,
    damage: [expect.stringContaining(report.path)],
  });
  await server.stop();
  await restore(settingsOf(env), file);
  await admin.login((await serve(env)).url);
  await admin.upload('incident', report.id, report.photo, { id: report.path.slice('media/'.length) });
  expect(await download(admin, report.path)).toEqual(report.photo);
});

test('a backup overwrites nothing, and needs a store and a folder', async () => {
  const { env, file } = await storeWithReport();
  await expect(backUp(settingsOf({ DATA_DIR: await scratchFolder() }), file)).rejects.toThrow(
    'There is no store',
  );
  await expect(backUp(settingsOf(env), path.join(file, 'deeper'))).rejects.toThrow(
    'Could not write the backup',
  );
  await expect(backUp(settingsOf({ ...env, DATABASE_URL: 'postgres://127.0.0.1/x' }), file)).rejects.toThrow(
    'pg_dump',
  );
  await writeFile(file, 'Last night');
  await expect(backUp(settingsOf(env), file)).rejects.toThrow('exists already');
  expect(await readFile(file, 'utf8')).toBe('Last night');
});

test('no server starts during a restore', async () => {
  const DATA_DIR = await scratchFolder();
  const unlock = lockFolder(DATA_DIR, 'alone');
  await expect(serve({ DATA_DIR })).rejects.toThrow('is being restored or moved');
  unlock();
  await serve({ DATA_DIR });
});

describe.runIf(s3Settings)('with media on S3', () => {
  test('a backup holds them, and a restore fills an empty bucket', async () => {
    const { env, server, admin, report, file } = await storeWithReport(s3Settings);
    expect(await backUp(settingsOf(env), file)).toEqual({ files: 1, damage: [] });
    await server.stop();
    const fresh = { ...env, DATA_DIR: await scratchFolder(), S3_PREFIX: `${randomUUID()}/` };
    await restore(settingsOf(fresh), file);
    expect(await download(await admin.login((await serve(fresh)).url), report.path)).toEqual(report.photo);
    expect(await readdir(fresh.DATA_DIR)).not.toContain('media');
  });
});
