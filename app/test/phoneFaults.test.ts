import { randomUUID } from 'node:crypto';
import { describe, expect, jest, test } from '@jest/globals';
import type { AxiosStatic } from 'axios';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { launch, launchSignedIn, server, settle, spareFiles, type App } from './support/app';
import { phone, sendFix } from './support/phone';

const report = (app: App, title: string) =>
  app.save({
    entity: 'incident',
    recordId: randomUUID(),
    fields: { title, category: 'safety', occurredAt: new Date().toISOString() },
  });

const titlesOn = (app: App) =>
  app
    .currentRecords()
    .list('incident')
    .map(({ title }) => title);

test('a position sharpens while the phone stays where it is', async () => {
  const { watchLocation } =
    jest.requireActual<typeof import('../src/device/location')>('../src/device/location');
  const told = jest.fn();
  const stop = watchLocation(told, { ask: true });
  await settle();
  sendFix(51.9, 4.48, 900);
  sendFix(51.9001, 4.48, 8);
  stop();
  expect(told).toHaveBeenCalledTimes(2);
});

test.each([
  ['write failed: ENOSPC (No space left on device)', 500e6, 'storage_full'],
  ['Het bestand kan niet worden bewaard omdat er onvoldoende ruimte is.', 4096, 'storage_full'],
  ['Permission Denial: opening provider', 500e6, 'file_not_copied'],
])('a copy that fails with "%s" and %d bytes free is refused as %s', async (message, free, code) => {
  const app = await launchSignedIn();
  const spies = [
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error(message)),
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(free),
  ];
  const failure = await app.keepFile('file:///picked.pdf').catch((error) => error);
  spies.forEach((spy) => spy.mockRestore());
  expect(failure.problem.code).toBe(code);
});

test('a report that the database does not take, with room to spare, is not blamed on a full storage', async () => {
  const app = await launchSignedIn();
  const space = jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(500e6);
  phone.storageIsFull = () => {
    throw new Error('database is locked (code 5 SQLITE_BUSY)');
  };
  const failure = await report(app, 'Clamp fell').catch((error) => error);
  phone.storageIsFull = () => false;
  space.mockRestore();
  expect(failure.problem.code).toBe('storage_failed');
});

// React Native puts the system's reason where the reply would be (`XMLHttpRequest.__didCompleteResponse`).
test.each([
  [
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
    'untrusted_certificate',
  ],
  ['The certificate for this server is invalid.', 'untrusted_certificate'],
  ['Unable to resolve host "incidents.test": No address associated with hostname', 'unreachable'],
])('a sign-in that fails with "%s" is refused as %s', async (response, code) => {
  await launch();
  const axios = jest.requireActual<AxiosStatic>('axios');
  axios.defaults.adapter = (config) =>
    Promise.reject(new axios.AxiosError('Network Error', 'ERR_NETWORK', config, { response }));
  const { createHttp } = jest.requireActual<typeof import('../src/api/http')>('../src/api/http');
  await expect(
    createHttp(() => ({ serverUrl: 'https://incidents.test' })).post('/auth/login'),
  ).rejects.toMatchObject({
    problem: { code },
  });
});

// After one failed open, `ReactDatabaseSupplier.ensureDatabase` deletes the database and opens an empty one.
(Platform.OS === 'android' ? describe : describe.skip)('when Android deletes the database', () => {
  async function launchWithoutDatabase() {
    await launch();
    phone.storage.clear();
    return launch();
  }

  test('the member is still signed in, and an unsent report is sent once', async () => {
    await report(await launchSignedIn(), 'Clamp fell');
    const app = await launchWithoutDatabase();
    expect(titlesOn(app)).toEqual(['Clamp fell']);
    server.reachable = true;
    await app.syncNow();
    await (await launchWithoutDatabase()).syncNow();
    expect(server.changes.filter(({ entity }) => entity === 'incident')).toHaveLength(1);
  });

  test('a report from before there were spare copies is safe after one start', async () => {
    await report(await launchSignedIn(), 'Clamp fell');
    spareFiles().forEach((file) => file.delete());
    phone.storage.delete('hasSpares');
    expect(titlesOn(await launchWithoutDatabase())).toEqual(['Clamp fell']);
  });

  test('a full phone says that it cannot open, and has the report once there is room', async () => {
    await report(await launchSignedIn(), 'Clamp fell');
    phone.storageIsFull = () => phone.storage.size === 0;
    const app = await launchWithoutDatabase();
    expect(app.useSession.getState().status).toBe('unreadable');
    phone.storageIsFull = () => false;
    await app.restoreSession();
    expect(titlesOn(app)).toEqual(['Clamp fell']);
  });

  test('signing out leaves no spare copy of what was sent', async () => {
    const app = await launchSignedIn();
    await report(app, 'Clamp fell');
    server.reachable = true;
    await app.syncNow();
    await app.signOut();
    expect(spareFiles().filter((file) => file.textSync().includes('Clamp fell'))).toEqual([]);
    expect((await launchWithoutDatabase()).useSession.getState().status).toBe('signedOut');
  });
});
