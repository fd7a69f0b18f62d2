import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { HeavyWork, type Weight } from '../../src/foundation/heavyWork';

function setUp(megabytesInUse = 150) {
  const heavy = new HeavyWork();
  heavy.megabytesInUse = () => megabytesInUse;
  const started: string[] = [];
  const ends = new Map<string, () => void>();
  /** The first letter of a name is the organisation. */
  const ask = (name: string, signal?: AbortSignal, weight: Weight = 'large') =>
    heavy.run(
      weight,
      name[0]!,
      () => new Promise<void>((end) => (started.push(name), ends.set(name, end))),
      signal,
    );
  const endLatest = () => (ends.get(started.at(-1)!)!(), setImmediate());
  return { heavy, started, ask, endLatest };
}

test('large work runs one at a time, and organisations alternate', async () => {
  const { started, ask, endLatest } = setUp();
  for (const name of ['a1', 'a2', 'a3', 'a4', 'b1', 'b2']) void ask(name);
  expect(started).toEqual(['a1']);
  for (let turn = 0; turn < 5; turn++) await endLatest();
  expect(started).toEqual(['a1', 'b1', 'a2', 'b2', 'a3', 'a4']);
});

test('lighter work does not wait for large work', () => {
  const { started, ask } = setUp();
  void ask('a1');
  void ask('a2', undefined, 'medium');
  void ask('a3', undefined, 'small');
  expect(started).toEqual(['a1', 'a2', 'a3']);
});

test('when memory is short, medium and large work alternate, and small work goes on', async () => {
  const { started, ask, endLatest } = setUp(400);
  void ask('a photo', undefined, 'small');
  for (const name of ['a1', 'a2']) void ask(name);
  for (const name of ['b1', 'b2']) void ask(name, undefined, 'medium');
  void ask('b photo', undefined, 'small');
  const startedAre = (count: number) => expect.poll(() => started.length, { timeout: 30_000 }).toBe(count);
  await startedAre(3);
  expect(started).toEqual(['a photo', 'b photo', 'a1']);
  for (const count of [4, 5, 6]) await endLatest().then(() => startedAre(count));
  expect(started).toEqual(['a photo', 'b photo', 'a1', 'b1', 'a2', 'b2']);
});

test('a full line is refused with the code that devices retry, but never an organisation without work', async () => {
  const { ask } = setUp();
  for (const organisation of 'abcd') for (let count = 0; count < 8; count++) void ask(organisation + count);
  const busy = { problem: { code: 'too_many_requests', message: expect.stringContaining('server is busy') } };
  await expect(ask('a9')).rejects.toMatchObject(busy);
  void ask('e1');
  await expect(ask('e2')).rejects.toMatchObject(busy);
});

test('hanging up gives up a place in line, but not the turn of work that runs', async () => {
  const { started, ask, endLatest } = setUp();
  const hangUp = new AbortController();
  void ask('a1', hangUp.signal);
  const second = ask('b1', hangUp.signal);
  void ask('c1');
  hangUp.abort();
  await expect(second).rejects.toThrow();
  await setImmediate();
  expect(started).toEqual(['a1']);
  await endLatest();
  expect(started).toEqual(['a1', 'c1']);
});

test('work that fails ends its turn', async () => {
  const { heavy } = setUp();
  await expect(heavy.run('large', 'a', () => Promise.reject(new Error('broken')))).rejects.toThrow('broken');
  expect(await heavy.run('large', 'a', async () => 'next')).toBe('next');
});
