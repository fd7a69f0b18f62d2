import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { freePorts } from '../../scripts/freePort.mjs';

export const fromRoot = (file: string) => fileURLToPath(new URL(`../../${file}`, import.meta.url));

export interface RunningServer {
  url: string;
  dataDir: string;
  stop(): Promise<void>;
}

export async function freePort(): Promise<number> {
  const [port] = await freePorts(1);
  return port;
}

const isHealthy = (url: string) =>
  fetch(`${url}/health`).then(
    (reply) => reply.ok,
    () => false,
  );

/** Runs the built product on an empty store. It gets `settings` and none of the caller's own. */
export async function startServer(
  settings: Record<string, string> = {},
  root = fromRoot(''),
): Promise<RunningServer> {
  const main = path.join(root, 'dist/server/main.js');
  if (!existsSync(main) || !existsSync(path.join(root, 'dist/web/index.html'))) {
    throw new Error('Nothing is built yet. Run `npm run build` first.');
  }
  const scratch = await mkdtemp(path.join(tmpdir(), 'incident-e2e-'));
  const env = {
    PORT: String(await freePort()),
    HOST: '127.0.0.1',
    DATA_DIR: scratch,
    LOG_LEVEL: 'error',
    ...settings,
  };
  const url = `http://127.0.0.1:${env.PORT}`;
  const child = spawn(process.execPath, [main], {
    env,
    cwd: scratch,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);

  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || child.signalCode) throw new Error('The server stopped while starting.');
    await sleep(50);
  }
  return {
    url,
    dataDir: env.DATA_DIR,
    async stop() {
      process.off('exit', kill);
      kill();
      await exited;
      await rm(scratch, { recursive: true, force: true });
    },
  };
}
