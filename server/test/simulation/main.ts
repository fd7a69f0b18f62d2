// npm run simulate -- [seeds] [--first SEED] [--processes COUNT] [--bail] [--trace]
import { availableParallelism } from 'node:os';
import { program } from 'commander';
import { playSeeds } from './players';
import { positive } from './positive';
import type { Tally } from './tally';

interface Options {
  first: number;
  processes: number;
  bail?: boolean;
  trace?: boolean;
}

/** Fewer seeds may miss a rare move by chance. */
const SEEDS_FOR_EVERY_MOVE = 100;
const SEEDS_PER_LINE = 500;

async function run(seeds: number, { bail, ...options }: Options) {
  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop.abort());
  const failed: { seed: number; reason: string }[] = [];
  const tally: Tally = {};
  const ahead = new Set<number>();
  let [played, cpuSeconds] = [0, 0];

  await playSeeds({ ...options, seeds, signal: stop.signal }, ({ seed, reason, ...result }) => {
    for (const [what, times] of Object.entries(result.tally)) tally[what] = (tally[what] ?? 0) + times;
    cpuSeconds += result.cpuSeconds;
    if (reason) {
      failed.push({ seed, reason });
      console.log(`Seed ${seed} failed: ${reason}`);
      if (bail) stop.abort();
    }
    // Counted without gaps, so that the last line of a run that was killed says where to go on.
    for (ahead.add(seed); ahead.delete(options.first + played);) {
      if (++played % SEEDS_PER_LINE) continue;
      const range = `${options.first} to ${options.first + played - 1}`;
      console.log(`Played seeds ${range}: ${failed.length} failed, ${cpuSeconds.toFixed(1)} s of CPU`);
    }
  });

  const neverTookEffect = Object.keys(tally).filter((what) => !tally[what]);
  console.log(JSON.stringify({ seeds: played, failed, neverTookEffect, tally }));
  const wasIdle = played >= SEEDS_FOR_EVERY_MOVE && neverTookEffect.length > 0;
  process.exitCode = failed.length || wasIdle || played < seeds ? 1 : 0;
}

await program
  .name('npm run simulate --')
  .argument('[seeds]', 'how many seeds to play', positive, 200)
  .option('--first <seed>', 'the seed to start at', positive, 1)
  .option('--processes <count>', 'how many processes share them', positive, availableParallelism())
  .option('--bail', 'stop at the first failure')
  .option('--trace', 'print every request and reply')
  .action(run)
  .parseAsync();
