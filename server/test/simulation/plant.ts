// npm run simulate:faults -- [words in a fault's name] [--processes COUNT]
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { program } from 'commander';
import { packagePath } from '../../src/foundation/packagePath';
import { temporaryFolder } from '../support/store';
import { FAULTS, type Fault } from './faults';
import type { Failure } from './main';
import { positive } from './positive';

/** As many as `npm test` plays. */
const SEEDS = 200;
const COPIED = [
  'core/src',
  'core/test/support',
  'core/package.json',
  'server/src',
  'server/test',
  'bench/support',
  'package.json',
];

async function isAnchored({ file, anchor }: Fault): Promise<boolean> {
  const source = existsSync(packagePath(file)) ? await readFile(packagePath(file), 'utf8') : '';
  return source.split(anchor).length === 2;
}

/** Libraries are found one folder up, and `@incident/core` in the copy itself. */
async function copySource(folder: string): Promise<string> {
  const root = path.join(folder, 'source');
  for (const part of COPIED) await cp(packagePath(part), path.join(root, part), { recursive: true });
  await mkdir(path.join(root, 'node_modules/@incident'), { recursive: true });
  await symlink(path.join(root, 'core'), path.join(root, 'node_modules/@incident/core'), 'junction');
  await symlink(packagePath('node_modules'), path.join(folder, 'node_modules'), 'junction');
  if (existsSync(packagePath('core/node_modules')))
    await symlink(packagePath('core/node_modules'), path.join(root, 'core/node_modules'), 'junction');
  return root;
}

/** Plays seeds on a copy of the source until one fails. */
async function firstFailure(seeds: number, fault?: Fault): Promise<Failure | undefined> {
  const folder = await temporaryFolder();
  try {
    const root = await copySource(folder);
    if (fault) {
      const file = path.join(root, fault.file);
      await writeFile(
        file,
        (await readFile(file, 'utf8')).replace(fault.anchor, () => fault.planted),
      );
    }
    const command = [
      '--import',
      'tsx',
      'server/test/simulation/main.ts',
      String(seeds),
      '--processes',
      '1',
      '--bail',
    ];
    const [output, complaints] = await new Promise<string[]>((resolve) =>
      execFile(process.execPath, command, { cwd: root }, (_exit, ...streams) => resolve(streams)),
    );
    const report = output!.trim().split('\n').at(-1)!;
    if (!report.startsWith('{'))
      throw new Error(`The simulation did not run (${fault?.name ?? 'no fault'}):\n${complaints}`);
    return JSON.parse(report).failed[0];
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

async function plantAll(faults: Fault[], processes: number): Promise<boolean> {
  const waiting = [...faults];
  const seeds: number[] = [];
  const work = async () => {
    for (let fault = waiting.shift(); fault; fault = waiting.shift()) {
      const failure = await firstFailure(SEEDS, fault);
      // A crash would show only that the fault was badly planted.
      const isCaught = failure?.reason.startsWith(`${fault.area}:`);
      if (isCaught) seeds.push(failure!.seed);
      const found = failure
        ? `seed ${failure.seed}, ${failure.reason.slice(0, 110)}`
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
