import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { BackgroundTaskResult } from 'expo-background-task';
import { File, Paths } from 'expo-file-system';
import { filesIn, launch, launchSignedIn, server, settle } from './support/app';
import { phone } from './support/phone';

async function withWaitingReport() {
  const first = await launchSignedIn();
  const fields = { title: 'Clamp fell', category: 'safety', occurredAt: new Date().toISOString() };
  await first.save({ entity: 'incident', recordId: randomUUID(), fields });
  return launch();
}

const titlesSent = () => server.changes.map(({ fields }) => fields?.title);
const setNetwork = (isConnected: boolean) =>
  phone.networkListeners.forEach((listener) => listener({ isConnected }));

test('waiting work goes as soon as the network is back, and leaves the queue in storage', async () => {
  const app = await withWaitingReport();
  setNetwork(false);
  expect([app.isOnline(), app.currentSyncStatus().unsynced.size]).toEqual([false, 1]);
  server.reachable = true;
  setNetwork(true);
  await settle();
  expect([titlesSent(), app.isOnline()]).toEqual([['Clamp fell'], true]);
  expect([...phone.storage.keys()].filter((key) => key.includes('/queue/'))).toEqual([]);
});

test('the background task sends waiting work, and tells the system whether it could', async () => {
  await withWaitingReport();
  expect(await phone.backgroundTask?.()).toBe(BackgroundTaskResult.Failed);
  server.reachable = true;
  expect(await phone.backgroundTask?.()).toBe(BackgroundTaskResult.Success);
  expect(titlesSent()).toEqual(['Clamp fell']);
});

test('work that waits for one server is neither shown under another nor sent to it', async () => {
  const app = await withWaitingReport();
  await app.signOut();
  server.reachable = true;
  await app.setServerUrl('http://127.0.0.2');
  await app.signIn('sam@example.test', 'a password');
  await app.syncNow();
  expect([titlesSent(), app.currentRecords().list('incident')]).toEqual([[], []]);
});

test('a server address is taken as people type it, or refused beside its field', async () => {
  const app = await launch();
  await app.setServerUrl(' safety.example.test/ ');
  expect((await launch()).useSession.getState().serverUrl).toBe('https://safety.example.test');
  await expect(app.setServerUrl('ftp://example.test')).rejects.toMatchObject({
    problem: { field: 'serverUrl' },
  });
});

test('signing out clears the log of sent work', async () => {
  server.reachable = true;
  const app = await withWaitingReport();
  await app.syncNow();
  const logs = () => [...phone.storage.keys()].filter((key) => key.includes('/sent/'));
  expect(logs()).toHaveLength(1);
  await app.signOut();
  expect(logs()).toEqual([]);
});

test('signing out removes the last exported report from the cache', async () => {
  const app = await launchSignedIn();
  new File(Paths.cache, 'outgoing', 'Incident 1.pdf').create({ intermediates: true });
  expect(filesIn(Paths.cache)).toHaveLength(1);
  await app.signOut();
  expect(filesIn(Paths.cache)).toEqual([]);
});
