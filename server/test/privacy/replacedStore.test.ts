import { cp } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { backUp } from '../../src/commands/backup';
import { withStoreAsItIs } from '../../src/commands/check';
import { restore } from '../../src/commands/restore';
import type { Environment } from '../../src/foundation/settings';
import { emptyStore, scratchFolder, serve, settingsOf } from '../operations/support';
import { keyClient } from '../outbound/setUp';
import { Client, registerAdmin, testPassword } from '../support/client';
import { runCommand } from '../support/process';
import { erase, findingsOf } from './support';

async function setUp() {
  const env = { DATA_DIR: await scratchFolder() };
  let server = await serve(env);
  const admin = await registerAdmin(server.url);
  async function whileStopped<Value>(work: () => Promise<Value>) {
    await server.stop();
    const value = await work();
    server = await serve(env);
    await admin.login(server.url);
    return value;
  }
  async function backup() {
    const file = path.join(await scratchFolder(), 'backup.tar.gz');
    await backUp(settingsOf(env), file);
    return file;
  }
  const putBack = (file: string, options = {}) => whileStopped(() => restore(settingsOf(env), file, options));
  const keep = (years: number | null) => admin.ok('PUT', '/privacy/retention', { years });
  return { env, admin, whileStopped, backup, putBack, keep };
}

test('a retention period that was switched off stays off', async () => {
  const { admin, backup, putBack, keep } = await setUp();
  await keep(2);
  const file = await backup();
  await keep(null);
  await putBack(file);
  expect(await admin.ok('GET', '/privacy/retention')).toEqual({ years: null });
});

test('a store that is older than the backup undoes nothing in it', async () => {
  const { env, admin, whileStopped, backup, putBack, keep } = await setUp();
  const leaver = await admin.invite('coordinator');
  await keep(2);
  const snapshot = await scratchFolder();
  await whileStopped(() => cp(env.DATA_DIR, snapshot, { recursive: true }));
  await admin.edit('member', leaver.uid, { active: false });
  await keep(10);
  const key = await keyClient(admin);
  const file = await backup();

  env.DATA_DIR = snapshot;
  const { notCarried } = await putBack(file);
  expect(await admin.find('member', leaver.uid)).toMatchObject({ active: false });
  expect(await admin.ok('GET', '/privacy/retention')).toEqual({ years: 10 });
  expect(await admin.ok('GET', '/api-keys')).toMatchObject({ items: [{ id: key.id }] });
  expect(notCarried).toEqual([expect.stringContaining('did not follow on')]);
});

test('restoring the wrong backup first costs no erasure or revocation', async () => {
  const { admin, backup, putBack } = await setUp();
  const wrong = await backup();
  const leaver = await admin.invite('coordinator');
  const incidentId = await admin.report({ title: 'Ada Lin fell', anyoneHurt: 'yes' });
  await admin.create('injury', { incidentId, personName: 'Ada Lin' });
  const [revoked, kept] = [await keyClient(admin), await keyClient(admin)];
  const right = await backup();
  await admin.edit('member', leaver.uid, { active: false });
  await admin.ok('DELETE', `/api-keys/${revoked.id}`);
  const found = await findingsOf(admin, 'Ada Lin');
  await erase(admin, found, found.items);

  await putBack(wrong);
  await putBack(right);
  expect(await admin.find('incident', incidentId)).toMatchObject({ title: '[…] fell' });
  expect(await admin.find('member', leaver.uid)).toMatchObject({ active: false });
  expect(await admin.ok('GET', '/api-keys')).toMatchObject({ items: [{ id: kept.id }] });

  // An erasure that was undone on purpose is not repeated in the backups that follow.
  await putBack(right, { asItWas: true });
  await putBack(await backup());
  expect(await admin.find('incident', incidentId)).toMatchObject({ title: 'Ada Lin fell' });
});

test('a removed organisation stays away through two restores, unless it was brought back', async () => {
  const { env, admin, backup, putBack } = await setUp();
  const wrong = await backup();
  const { email } = await registerAdmin(admin.url, { name: 'Weg BV' });
  const right = await backup();
  expect(await runCommand(['remove-organisation', email, '--confirm', 'Weg BV'], env)).toMatchObject({
    code: 0,
  });
  const signIn = async () =>
    (await new Client(admin.url).request('POST', '/auth/login', { email, password: testPassword })).status;

  await putBack(wrong);
  await putBack(right);
  expect(await signIn()).toBe(401);
  await putBack(right, { asItWas: true });
  await putBack(right);
  expect(await signIn()).toBe(200);
});

test('mark-restore refuses as the replaced store itself, and what holds no store', async () => {
  const [env, other] = [await emptyStore(), await emptyStore()];
  await (await serve(env)).stop();
  const markReplacing = ({ DATABASE_URL, DATA_DIR }: Environment) => {
    const name = DATABASE_URL ? new URL(DATABASE_URL).pathname.slice(1) : DATA_DIR!;
    return runCommand(['mark-restore', '--replaced', name], env);
  };
  expect(await markReplacing(env)).toEqual({ code: 1, output: expect.stringContaining('itself') });
  expect(await markReplacing(other)).toEqual({ code: 1, output: expect.stringContaining('holds no store') });
  expect(await withStoreAsItIs(settingsOf(other), (db) => db.introspection.getTables())).toEqual([]);
});
