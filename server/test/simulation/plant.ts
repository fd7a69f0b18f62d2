// npm run simulate:faults -- [words in a fault's name] [--processes COUNT]
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { program } from 'commander';
import { packagePath } from '../../src/foundation/packagePath';
import { FAULTS, type Fault } from './faults';
import type { Played } from './player';
import { playSeeds } from './players';
import { positive } from './positive';

/** As many as `npm test` plays. */
const SEEDS = 200;

async function isAnchored({ file, anchor }: Fault): Promise<boolean> {
  const source = existsSync(packagePath(file)) ? await readFile(packagePath(file), 'utf8') : '';
  return source.split(anchor).length === 2;
}

async function firstFailure(seeds: number, fault?: Fault): Promise<Played | undefined> {
  const stop = new AbortController();
  await playSeeds({ first: 1, seeds, processes: 1, fault, quiet: true, signal: stop.signal }, (played) => {
    if (played.reason) stop.abort(played);
  });
  return stop.signal.reason;
}

async function plantAll(faults: Fault[], processes: number): Promise<boolean> {
  const waiting = [...faults];
  const seeds: number[] = [];
  const work = async () => {
    for (let fault = waiting.shift(); fault; fault = waiting.shift()) {
      const failure = await firstFailure(SEEDS, fault);
      // A crash would show only that the fault was badly planted.
      const isCaught = failure?.reason!.startsWith(`${fault.area}:`);
      if (isCaught) seeds.push(failure!.seed);
      const found = failure
        ? `seed ${failure.seed}, ${failure.reason!.slice(0, 110)}`
        : `${SEEDS} seeds passed`;
      console.log(`${isCaught ? 'caught' : 'MISSED'}  ${fault.name}\n        ${found}`);
    }
  };
  await Promise.all(Array.from({ length: processes }, work));
  console.log(`${seeds.length} of ${faults.length} planted faults were caught.`);

  const control = await firstFailure(Math.max(1, ...seeds));
  console.log(
    control
      ? `But seed ${control.seed} fails without any: ${control.reason}`
      : 'The same seeds pass without them.',
  );
  return !control && seeds.length === faults.length;
}

program
  .name('npm run simulate:faults --')
  .argument('[words]', 'plant only the faults whose name holds this', '')
  .option('--processes <count>', 'how many to try at once', positive, availableParallelism())
  .action(async (words: string, { processes }: { processes: number }) => {
    const faults = FAULTS.filter(({ name }) => name.includes(words));
    if (!faults.length) program.error(`No fault's name holds "${words}".`);
    const stale = [];
    for (const fault of faults)
      if (!(await isAnchored(fault)))
        stale.push(`"${fault.name}": ${fault.file} must hold this exactly once: ${fault.anchor}`);
    if (stale.length)
      program.error(
        `The source has moved on. Mend these in server/test/simulation/faults.ts:\n${stale.join('\n')}`,
      );
    process.exitCode = (await plantAll(faults, processes)) ? 0 : 1;
  });

await program.parseAsync();
