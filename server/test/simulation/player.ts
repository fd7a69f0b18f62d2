// The program that `players.ts` bundles and starts. It plays each seed that it is sent, and answers how it went.
import { simulate } from './simulate';
import { noTally, type Tally } from './tally';
import { World } from './world';

export interface Played {
  seed: number;
  tally: Tally;
  /** The first line of the innermost complaint, if the seed failed. */
  reason?: string;
  cpuSeconds: number;
}

const FAILURES_SHOWN = 3;

function reasonOf({ cause, message }: Error): string {
  const inner = cause instanceof Error && reasonOf(cause);
  return inner && !inner.startsWith('Expected values') ? inner : message.split('\n')[0]!.slice(0, 160);
}

const opening = World.open();
let failures = 0;
let counted = { user: 0, system: 0 };

process.on('message', async (seed: number) => {
  const world = await opening;
  if (process.argv.includes('--trace')) world.trace = console.error;
  const tally = noTally();
  const reason = await simulate(world, seed, tally).catch((error) => {
    if (++failures <= FAILURES_SHOWN) console.error(error);
    return reasonOf(error);
  });
  const { user, system } = process.cpuUsage(counted);
  counted = process.cpuUsage();
  process.send!({ seed, tally, reason, cpuSeconds: (user + system) / 1e6 });
});

process.once('disconnect', async () => (await opening).close());
// Ctrl-C reaches the whole group. The parent decides when to stop.
process.on('SIGINT', () => {});
