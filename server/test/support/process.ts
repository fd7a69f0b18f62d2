import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { packagePath } from '../../src/foundation/packagePath';
import type { Environment } from '../../src/foundation/settings';

export interface ServerProcess {
  url: string;
  pid?: number;
  /** All that it has printed so far. */
  output(): string;
  /** Resolves to the exit code, which is null when the signal itself ended it. */
  kill(signal: NodeJS.Signals): Promise<number | null>;
}

const fromSource = ['--import', 'tsx', packagePath('server/src/main.ts')];

function launch(entry: string[], args: string[], env: Environment): ChildProcess {
  return spawn(process.execPath, [...entry, ...args], {
    cwd: packagePath('.'),
    env: { PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'error', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
}

/** The server in a process of its own, on a free loopback port. */
export function startServerProcess(env: Environment, entry = fromSource): Promise<ServerProcess> {
  const child = launch(entry, [], env);
  const exited = once(child, 'close');
  let output = '';
  let url: string | undefined;
  return new Promise((resolve, reject) => {
    child.stderr?.on('data', (text) => (output += text));
    child.stdout?.on('data', (text) => {
      output += text;
      url ??= /http:\/\/127\.0\.0\.1:\d+/.exec(output)?.[0];
      if (url)
        resolve({
          url,
          pid: child.pid,
          output: () => output,
          kill: async (signal) => (child.kill(signal), (await exited)[0]),
        });
    });
    void exited.then(() => reject(new Error(`The server did not start: ${output}`)));
  });
}

export async function runCommand(args: string[], env: Environment, entry = fromSource) {
  const child = launch(entry, args, env);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (output += text));
  const [code] = await once(child, 'close');
  return { code: code as number, output };
}
