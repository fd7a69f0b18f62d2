import { rm } from 'node:fs/promises';
import { onTestFinished } from 'vitest';
import { startServer } from '../../src/server';
import { readSettings, type Environment } from '../../src/foundation/settings';
import { testPhoto } from '../support/photos';
import type { TestMember } from '../support/client';
import { startServerProcess } from '../support/process';
import { createStore, temporaryFolder } from '../support/store';

export const settingsOf = (env: Environment) => readSettings({ PORT: '0', LOG_LEVEL: 'error', ...env });

export async function scratchFolder() {
  const folder = await temporaryFolder();
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** A server with exactly these settings, whichever database the other tests run on. */
export async function serve(env: Environment, now?: () => number) {
  const server = await startServer(settingsOf(env), now);
  let stopped: Promise<void> | undefined;
  const stop = () => (stopped ??= server.close());
  onTestFinished(stop);
  return { ...server, stop };
}

export async function reportWithPhoto(member: TestMember, title: string, seed = 0) {
  const [id, photo] = [await member.report({ title }), await testPhoto({ seed })];
  const { path } = (await member.upload('incident', id, photo)).body;
  await member.edit('incident', id, {}, { add: { photoPaths: [path] } });
  return { id, path, photo };
}

export const download = async (member: TestMember, path: string) =>
  (await member.request('GET', `/${path}`)).bytes;

export async function emptyStore() {
  const store = await createStore();
  onTestFinished(store.remove);
  return store.env;
}

export async function serveInProcess(env: Environment, entry?: string[]) {
  const server = await startServerProcess(env, entry);
  onTestFinished(async () => void (await server.kill('SIGKILL')));
  return server;
}
