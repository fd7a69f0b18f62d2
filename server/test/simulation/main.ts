// npm run simulate -- [seeds] [--first SEED] [--processes COUNT] [--bail] [--trace]
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import { positive } from './positive';
import { simulate } from './simulate';
import { idleIn, noTally, type Tally } from './tally';
import { World } from './world';

export interface Failure {
  seed: number;
  /** The first line of the innermost complaint. */
  reason: string;
}

interface Report {
  tally: Tally;
  failed: Failure[];
}

interface Options {
  first: number;
  processes: number;
  bail?: boolean;
  trace?: boolean;
}

const FAILURES_SHOWN = 3;
/** Fewer seeds may miss a rare move by chance. */
const SEEDS_FOR_EVERY_MOVE = 100;

function reasonOf({ cause, message }: Error): string {
  const inner = cause instanceof Error && reasonOf(cause);
  return inner && !inner.startsWith('Expected values') ? inner : message.split('\n')[0]!.slice(0, 160);
}

async function playHere(count: number, { first, bail, trace }: Options): Promise<Report> {
  const world = await World.open();
  if (trace) world.trace = console.error;
  const tally = noTally();
  const failed: Failure[] = [];
  for (let seed = first; seed < first + count && !(bail && failed.length); seed++) {
    await simulate(world, seed, tally).catch((error) => {
      if (failed.push({ seed, reason: reasonOf(error) }) <= FAILURES_SHOWN) console.error(error);
    });
    if (seed % 500 === 0) console.log(`Played seed ${seed}`);
  }
  await world.close();
  return { tally, failed };
}

async function playElsewhere(count: number, { first, bail, trace }: Options): Promise<Report> {
  const flags = [bail && '--bail', trace && '--trace'].filter((flag) => typeof flag === 'string');
  const child = fork(fileURLToPath(import.meta.url), [String(count), '--first', String(first), ...flags]);
  let report: Report | undefined;
  child.once('message', (message: Report) => (report = message));
  await once(child, 'close');
  if (!report) throw new Error(`The process that began at seed ${first} died.`);
  return report;
}

program
  .name('npm run simulate --')
  .argument('[seeds]', 'how many seeds to play', positive, 200)
  .option('--first <seed>', 'the seed to start at', positive, 1)
  .option('--processes <count>', 'how many processes share them', positive, availableParallelism())
  .option('--bail', 'stop each process at its first failure')
  .option('--trace', 'print every request and reply')
  .action(async (seeds: number, options: Options) => {
    const { first, processes } = options;
    if (process.send) return void process.send(await playHere(seeds, options), () => process.disconnect());
    const share = Math.ceil(seeds / processes);
    const starts = Array.from({ length: Math.ceil(seeds / share) }, (_, index) => index * share);
    const reports = await Promise.all(
      starts.map((start) =>
        playElsewhere(Math.min(share, seeds - start), { ...options, first: first + start }),
      ),
    );
    const failed = reports.flatMap((report) => report.failed);
    const tally = noTally();
    for (const report of reports) for (const what in tally) tally[what]! += report.tally[what]!;
    const neverTookEffect = idleIn(tally);
    console.log(JSON.stringify({ seeds, failed, neverTookEffect, tally }));
    process.exitCode = failed.length || (seeds >= SEEDS_FOR_EVERY_MOVE && neverTookEffect.length) ? 1 : 0;
  });

await program.parseAsync();
