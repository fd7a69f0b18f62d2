import { expect, test } from 'vitest';
import { editOfInput, withEntered } from '../src/changes/inputEdits';

const opened = { id: 'a', orgId: 'o', version: 7, title: 'Fit boards', controlLevel: 'ppe' };
const blank = { id: 'a', base: 7, start: {}, found: {}, entered: {}, emptied: [] };
const restored = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

test('a restored form saves against the version that it opened on, and names only what was entered', () => {
  const input = restored(
    withEntered<Record<string, unknown>>(blank, opened, { title: 'Mine', controlLevel: undefined }),
  );
  const now = { ...opened, version: 9, title: 'Theirs', priority: 'high' };
  expect(editOfInput('action', now, input)).toEqual({
    entity: 'action',
    recordId: 'a',
    base: 7,
    fields: { title: 'Mine', controlLevel: null },
  });
});

test('a form that opened before its record was pulled, or before a restore, has seen no later edit', () => {
  const input = { ...blank, entered: { title: 'Mine' } };
  expect(editOfInput('action', opened, { ...input, base: 0 }).base).toBe(0);
  expect(editOfInput('action', opened, { ...input, base: 90 }).base).toBe(7);
});

test('input that 0.1.0 kept has no version, and conflicts if its field has changed since', () => {
  const input = {
    id: 'a',
    start: {},
    found: { title: 'Fit boards' },
    entered: { title: 'Mine' },
    emptied: [],
  };
  const overtaken = { ...opened, title: 'Theirs' };
  expect(editOfInput('action', opened, input).base).toBe(7);
  expect(editOfInput('action', overtaken, input).base).toBe(0);
});
