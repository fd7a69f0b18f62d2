import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { DEMO_PASSWORD, emailOf, type Person } from '../../server/demo/content';
import { LATEST } from '../../server/demo/latest';
import { request } from './accounts';
import { freePort, fromRoot } from './server';

type Pull = {
  more: boolean;
  cursor: string;
  records: Partial<Record<'incidents' | 'actions' | 'observations', { id: string; title: string }[]>>;
};

export const demoSignIn = (person: Person) => ({ email: emailOf(person), password: DEMO_PASSWORD });

export type Demo = Awaited<ReturnType<typeof startDemo>>;

/** Runs what `npm run demo` runs, on a free port. */
export async function startDemo() {
  const env = { PORT: String(await freePort()), HOST: '127.0.0.1' };
  const url = `http://127.0.0.1:${env.PORT}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/demo/main.ts'], {
    env,
    cwd: fromRoot(''),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill());
  // It prints its address once the data is in.
  await Promise.race([once(child.stdout, 'data'), exited]);
  if (child.exitCode !== null) throw new Error('The demo stopped while starting.');

  return {
    url,

    /** Yesterday's accident, its overdue action, and an observation. */
    async latestIds() {
      const { token } = await request<{ token: string }>(`${url}/auth/login`, 'POST', demoSignIn('reporter'));
      const pages: Pull[] = [];
      do {
        const since = pages.at(-1)?.cursor;
        pages.push(
          await request(
            `${url}/sync${since ? `?since=${encodeURIComponent(since)}` : ''}`,
            'GET',
            undefined,
            token,
          ),
        );
      } while (pages.at(-1)?.more);
      const idOf = (kind: keyof Pull['records'], title?: string) =>
        pages.flatMap(({ records }) => records[kind] ?? []).find((found) => !title || found.title === title)
          ?.id ?? '';
      return {
        incident: idOf('incidents', LATEST.accident),
        action: idOf('actions', LATEST.overdueAction),
        observation: idOf('observations'),
      };
    },

    async stop() {
      child.kill();
      await exited;
    },
  };
}
