// npm run simulate -- [seeds] [--first SEED] [--processes COUNT]
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { InvalidArgumentError, program } from 'commander';
import { noTally, simulate } from './simulate';
import { World } from './world';

interface Report {
  tally: Record<string, number>;
  failed: number[];
}

const FAILURES_SHOWN = 3;

function positive(text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Give a whole number from 1.');
  return Number(text);
}

async function playHere(first: number, count: number): Promise<Report> {
  const world = await World.open();
  const tally = noTally();
  const failed: number[] = [];
  for (let seed = first; seed < first + count; seed++) {
    await simulate(world, seed, tally).catch((error) => {
      if (failed.push(seed) <= FAILURES_SHOWN) console.error(error);
    });
    if (seed % 500 === 0) console.log(`Played seed ${seed}`);
  }
  await world.close();
  return { tally, failed };
}

async function playElsewhere(first: number, count: number): Promise<Report> {
  const child = fork(fileURLToPath(import.meta.url), [String(count), '--first', String(first)]);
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
  .action(async (seeds: number, { first, processes }: { first: number; processes: number }) => {
    if (process.send) return void process.send(await playHere(first, seeds), () => process.disconnect());
    const share = Math.ceil(seeds / processes);
    const starts = Array.from({ length: Math.ceil(seeds / share) }, (_, index) => index * share);
    const reports = await Promise.all(
      starts.map((start) => playElsewhere(first + start, Math.min(share, seeds - start))),
    );
    const failed = reports.flatMap((report) => report.failed);
    const totals = Object.keys(noTally()).map((name) => [
      name,
      reports.reduce((sum, { tally }) => sum + tally[name]!, 0),
    ]);
    console.log(JSON.stringify({ seeds, failed, ...Object.fromEntries(totals) }));
    process.exitCode = failed.length ? 1 : 0;
  });

await program.parseAsync();
