import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createAdmission } from '../../src/features/imports/admission';

test('large imports take turns, and one too many is refused', async () => {
  const admit = createAdmission();
  const [first, second] = [admit('a'), admit('a')];
  expect(() => admit('a')).toThrow(/busy/);
  const third = admit('b');
  expect(() => admit('c')).toThrow(/busy/);

  const started: string[] = [];
  void first.turn().then(() => started.push('first'));
  void second.turn();
  void third.turn().then(() => started.push('third'));
  // Giving up a place in the line must not let the next one past the one who is busy.
  second.leave();
  await setImmediate();
  expect(started).toEqual(['first']);
  admit('c');
  first.leave();
  await setImmediate();
  expect(started).toEqual(['first', 'third']);
});
