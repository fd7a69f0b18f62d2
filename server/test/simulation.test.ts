import { afterAll, beforeAll, expect, test } from 'vitest';
import { noTally, simulate } from './simulation/simulate';
import { World } from './simulation/world';

const SEEDS = 200;
const SEEDS_PER_TEST = 20;

let world: World;
beforeAll(async () => void (world = await World.open()));
afterAll(() => world.close());

test.each(Array.from({ length: SEEDS / SEEDS_PER_TEST }, (_, index) => index * SEEDS_PER_TEST + 1))(
  `five devices under faults end up equal to the server and lose nothing: ${SEEDS_PER_TEST} seeds from %i`,
  // A test that runs out of time plays on in the shared world, and so fails the next ones too.
  { timeout: 600_000 },
  async (first) => {
    const tally = noTally();
    for (let seed = first; seed < first + SEEDS_PER_TEST; seed++) await simulate(world, seed, tally);
    for (const [what, count] of Object.entries(tally)) expect(count, what).toBeGreaterThan(0);
  },
);
