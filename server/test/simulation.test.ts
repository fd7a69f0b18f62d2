import { readdir, readFile } from 'node:fs/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { simulate } from './simulation/simulate';
import { idleIn, noTally } from './simulation/tally';
import { World } from './simulation/world';

const SEEDS = 200;
const SEEDS_PER_TEST = 20;

let world: World;
const tally = noTally();
beforeAll(async () => void (world = await World.open()));
afterAll(() => world.close());

test.each(Array.from({ length: SEEDS / SEEDS_PER_TEST }, (_, index) => index * SEEDS_PER_TEST + 1))(
  `six phones under faults get what is theirs, no more, and lose nothing: ${SEEDS_PER_TEST} seeds from %i`,
  // A test that runs out of time plays on in the shared world, and so fails the next ones too.
  { timeout: 600_000 },
  async (first) => {
    for (let seed = first; seed < first + SEEDS_PER_TEST; seed++) await simulate(world, seed, tally);
  },
);

test('in those seeds every kind of record and every move took effect', () => {
  expect(idleIn(tally)).toEqual([]);
});

test('the oracle imports nothing of the product', async () => {
  const folder = new URL('simulation/oracle/', import.meta.url);
  for (const name of await readdir(folder)) {
    const source = await readFile(new URL(name, folder), 'utf8');
    expect(source.match(/(from|import\(?) ?'(?!\.\/\w+')[^']*'/g), name).toBeNull();
  }
});
