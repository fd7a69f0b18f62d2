import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm } from 'node:fs/promises';
import type { Plugin } from 'esbuild';
import { bundleServer } from '../../../scripts/bundleServer.mjs';
import { packagePath } from '../../src/foundation/packagePath';
import type { Fault } from './faults';
import type { Played } from './player';

export interface Plan {
  first: number;
  seeds: number;
  processes: number;
  /** Planted in the bundle. The source stays as it is. */
  fault?: Fault;
  trace?: boolean;
  /** Leaves out the details of a failure. */
  quiet?: boolean;
  /** No seed is begun once it has aborted. */
  signal?: AbortSignal;
}

/** Nearly all of a seed is short-lived garbage, and every core already has a process. */
const NODE_FLAGS = ['--min-semi-space-size=16', '--single-threaded-gc', '--no-flush-bytecode'];

const planting = ({ file, anchor, planted }: Fault): Plugin => ({
  name: 'plant',
  setup: (build) =>
    build.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      if (path !== packagePath(file)) return undefined;
      return { loader: 'ts', contents: (await readFile(path, 'utf8')).replace(anchor, () => planted) };
    }),
});

/** Plays from a bundle, which is quicker than the source and is not affected by edits during a long run. */
export async function playSeeds(plan: Plan, onPlayed: (played: Played) => void): Promise<void> {
  const { first, seeds, processes, fault, trace, quiet, signal } = plan;
  const folder = `dist/simulation-${randomUUID()}`;
  let next = first;
  const hasWork = () => next < first + seeds && !signal?.aborted;

  /** Resolves when there is no seed left, or when the process has died. */
  async function runPlayer() {
    const child = fork(packagePath(`${folder}/player.js`), trace ? ['--trace'] : [], {
      // Every refusal is an error with a stack, so stacks are kept only when one seed is looked into.
      execArgv: [...NODE_FLAGS, seeds === 1 ? '--enable-source-maps' : '--stack-trace-limit=0'],
      stdio: [...Array(3).fill(quiet ? 'ignore' : 'inherit'), 'ipc'],
    });
    let seed: number | undefined;
    const sendNext = () => {
      seed = hasWork() ? next++ : undefined;
      if (seed) child.send(seed);
      else child.disconnect();
    };
    child.on('message', (played: Played) => {
      onPlayed(played);
      sendNext();
    });
    sendNext();
    await once(child, 'exit');
    if (seed) onPlayed({ seed, tally: {}, reason: 'The process died', cpuSeconds: 0 });
  }

  try {
    await bundleServer('server/test/simulation/player.ts', folder, {
      sourcemap: seeds === 1,
      plugins: fault ? [planting(fault)] : [],
    });
    await Promise.all(
      Array.from({ length: processes }, async () => {
        while (hasWork()) await runPlayer();
      }),
    );
  } finally {
    await rm(packagePath(folder), { recursive: true, force: true });
  }
}
