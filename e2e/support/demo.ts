import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Action } from '@incident/core/records/action';
import type { Incident } from '@incident/core/records/incident';
import type { Observation } from '@incident/core/records/observation';
import { DEMO_PASSWORD, emailOf, type Person } from '../../server/demo/content';
import { request } from './accounts';
import { freePort, fromRoot } from './server';

type Records = { incidents: Incident[]; actions: Action[]; observations: Observation[] };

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

    /** What this person's device would hold. */
    async recordsOf(person: Person): Promise<Records> {
      const { token } = await request<{ token: string }>(`${url}/auth/login`, 'POST', demoSignIn(person));
      const all: Records = { incidents: [], actions: [], observations: [] };
      let page = { more: true, cursor: '', records: {} as Partial<Records> };
      while (page.more) {
        const query = page.cursor && `?since=${encodeURIComponent(page.cursor)}`;
        page = await request(`${url}/sync${query}`, 'GET', undefined, token);
        all.incidents.push(...(page.records.incidents ?? []));
        all.actions.push(...(page.records.actions ?? []));
        all.observations.push(...(page.records.observations ?? []));
      }
      return all;
    },

    async stop() {
      child.kill();
      await exited;
    },
  };
}
