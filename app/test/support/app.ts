import type { Role } from '@incident/core/records/role';
import type { Change } from '@incident/core/sync/protocol';
import { afterEach, beforeEach, jest } from '@jest/globals';
import type { AxiosStatic, InternalAxiosRequestConfig } from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import { resetPhone } from './phone';

export const uid = '00000000-0000-4000-8000-000000000001';
export const orgId = '00000000-0000-4000-8000-000000000002';
export const TOKEN = 'token-of-this-test';

/** Takes whatever it is sent and has only the news that a test gives it. The real server meets the app in e2e/. */
export const server = {
  reachable: false,
  /** Of the member who signs in. */
  role: 'reporter' as Role,
  uid,
  /** The error that every signed-in call gets. */
  refusal: undefined as 'unauthorized' | 'deactivated' | undefined,
  changes: [] as Change[],
  /** What the next pull brings, by collection. */
  news: {} as Record<string, object[]>,
  /** What other calls get, by address. */
  replies: {} as Record<string, object>,
  uploads: [] as { content: string; authorization?: string }[],
};

function replyTo({ url = '', method, data }: InternalAxiosRequestConfig): unknown {
  if (url === '/auth/login') {
    return {
      token: TOKEN,
      member: {
        id: server.uid,
        uid: server.uid,
        orgId,
        version: 1,
        name: 'Sam',
        role: server.role,
        language: 'en',
        active: true,
      },
      organisation: {
        id: orgId,
        orgId,
        version: 1,
        name: 'Kade Bouw',
        industry: 'construction',
        timeZone: 'UTC',
        country: 'NL',
      },
    };
  }
  if (server.reachable && url in server.replies) return server.replies[url];
  if (!server.reachable || !url.startsWith('/sync')) throw new Error('Network Error');
  if (url.startsWith('/sync/gone')) return { deleted: [], withheld: [] };
  const changes: Change[] = method === 'post' ? JSON.parse(data).changes : [];
  server.changes.push(...changes);
  const watermark = { epoch: 'first', version: server.changes.length };
  return method === 'post'
    ? { results: changes.map(({ id }) => ({ id, status: 'applied' })), pushed: watermark }
    : {
        cursor: `${watermark.version}`,
        more: false,
        reset: false,
        records: server.news,
        removed: [],
        pulled: watermark,
        remaining: 0,
      };
}

async function upload(this: File, _url: string, options?: Parameters<File['upload']>[1]) {
  if (!server.reachable) throw new Error('Network Error');
  server.uploads.push({ content: this.textSync(), authorization: options?.headers?.Authorization });
  return {
    status: 200,
    headers: {},
    body: JSON.stringify({ path: `media/${options?.parameters?.id}`, bytes: this.size }),
  };
}

const load = <Module>(path: string) => jest.requireActual<Module>(`../../src/${path}`);

let stopApp: (() => Promise<void>) | undefined;

/** Ends the running app, if any, and starts one that knows only what the phone has stored. */
export async function launch() {
  await stopApp?.();
  jest.resetModules();
  const axios = jest.requireActual<AxiosStatic>('axios');
  axios.defaults.adapter = async (config) => {
    const reply = { config, status: 200, statusText: '', headers: { 'content-type': 'application/json' } };
    const code = server.reachable && config.url !== '/auth/login' && server.refusal;
    if (!code) return { ...reply, data: JSON.stringify(replyTo(config)) };
    const response = { ...reply, status: 401, data: JSON.stringify({ error: { code, message: code } }) };
    if (config.validateStatus) throw new axios.AxiosError(code, code, config, undefined, response);
    return response;
  };
  const app = {
    ...load<typeof import('../../src/store/session')>('store/session'),
    ...load<typeof import('../../src/store/records')>('store/records'),
    ...load<typeof import('../../src/store/sync')>('store/sync'),
    ...load<typeof import('../../src/store/reminders')>('store/reminders'),
    ...load<typeof import('../../src/store/media')>('store/media'),
    ...load<typeof import('../../src/store/photos')>('store/photos'),
    ...load<typeof import('../../src/store/unfinishedReports')>('store/unfinishedReports'),
    ...load<typeof import('../../src/store/unsignedReports')>('store/unsignedReports'),
    ...load<typeof import('../../src/device/photos')>('device/photos'),
  };
  const { closeWorkspace } = load<typeof import('../../src/store/workspace')>('store/workspace');
  stopApp = async () => {
    const { workspace } = app.useSession.getState();
    if (workspace) await closeWorkspace(workspace);
  };
  await app.restoreSession();
  await settle();
  return app;
}
export type App = Awaited<ReturnType<typeof launch>>;

/** The stand-ins answer without timers, so one turn of the event loop finishes all that they began. */
export const settle = () => new Promise((resolve) => setTimeout(resolve));

export async function launchSignedIn(): Promise<App> {
  const app = await launch();
  await app.setServerUrl('http://127.0.0.1');
  await app.signIn('sam@example.test', 'a password');
  await settle();
  return app;
}

export const filesIn = (directory: Directory): File[] =>
  directory.list().flatMap((entry) => (entry instanceof File ? entry : filesIn(entry)));

const documentsIn = (folder: string) =>
  filesIn(Paths.document).filter(({ uri }) => uri.includes(`/${folder}/`));

/** The photos and attachments that were added on this phone. */
export const ownFiles = () => documentsIn('media');
/** Android's second copy of what cannot be pulled again. */
export const spareFiles = () => documentsIn('spare');

export const empty = (directory: Directory) => filesIn(directory).forEach((file) => file.delete());

beforeEach(() => {
  resetPhone();
  Object.assign(server, {
    reachable: false,
    role: 'reporter',
    uid,
    refusal: undefined,
    changes: [],
    news: {},
    replies: {},
    uploads: [],
  });
  [Paths.cache, Paths.document].forEach(empty);
  jest.spyOn(File.prototype, 'upload').mockImplementation(upload);
});

afterEach(() => stopApp?.());
