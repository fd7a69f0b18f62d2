import { expect, jest, test } from '@jest/globals';
import type * as Kept from '../src/store/kept';
import { launch, launchSignedIn } from './support/app';
import { phone } from './support/phone';

const store = () => jest.requireActual<typeof Kept>('../src/store/kept');

test('of a burst of keystrokes the last is what a restart finds, and a removal is for good', async () => {
  await launchSignedIn();
  for (const text of ['9', '95', '950']) void store().keep('first', text);
  void store().keep('second', 'sent');
  await store().keep('second', undefined);
  await launch();
  expect([store().readKept('first'), store().readKept('second')]).toEqual(['950', undefined]);
});

test('input that found the storage full stays in view, and is stored once there is room', async () => {
  await launchSignedIn();
  const { keep, readKept, reloadKept, useKeptStore } = store();
  phone.storageIsFull = () => true;
  await keep('first', 'A long text');
  await reloadKept();
  expect([readKept('first'), useKeptStore.getState().writeFailed]).toEqual(['A long text', true]);

  phone.storageIsFull = () => false;
  await keep('second', 'Another');
  expect(useKeptStore.getState().writeFailed).toBe(false);
  await launch();
  expect(store().readKept('first')).toBe('A long text');
});
