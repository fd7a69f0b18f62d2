import { expect, test } from 'vitest';
import { planFor } from '../src/changes/bulk';
import { isIncomplete } from '../src/forms/completeness';
import { openFlags, registerGrounds } from '../src/forms/legal/flags';
import { reminderTimes, stageOf } from '../src/notifications/reminders';
import { isOverdue } from '../src/rules/status';
import { openCase } from './support/forms';

test('voiding takes a person off the register and the form off the list to fill in, but clears no flag', () => {
  const file = openCase({ anyoneHurt: 'yes', severity: 'serious' });
  const id = file.addChild('injury', { treatment: 'admitted' });
  const state = () => [
    openFlags(file.answers()).some(({ duty }) => duty.party === 'inspectorate'),
    registerGrounds(file.person(id)).length > 0,
    isIncomplete(file.answers()),
  ];
  file.set({ voidReason: 'duplicate' });
  expect(state()).toEqual([true, false, false]);
  file.set({ voidReason: null });
  expect(state()).toEqual([true, true, true]);
});

test('its actions, also one that arrives later, remind nobody until it is restored', () => {
  const file = openCase();
  const add = () =>
    file.addChild('action', { title: 'Fit a rail', ownerUid: file.admin.uid, dueDate: '2027-01-10' });
  const reminded = () =>
    file
      .answers()
      .actions.map((action) => [
        isOverdue(action, '2027-01-20'),
        stageOf(action, '2027-01-20'),
        reminderTimes([action], 'UTC', 0).size,
      ]);
  add();
  file.set({ voidReason: 'test' });
  add();
  expect(reminded()).toEqual([
    [false, undefined, 0],
    [false, undefined, 0],
  ]);
  file.set({ voidReason: null });
  expect(reminded()).toEqual([
    [true, 1, 1],
    [true, 1, 1],
  ]);
});

test.each([
  ['no severity', {}, /severity/i],
  ['a draft', { status: 'draft' }, /draft/],
  ['a voided report', { severity: 'minor', voidReason: 'test' }, /voided/],
  ['an open flag', { severity: 'fatal', anyoneHurt: 'yes' }, /legal flag/],
  ['a full investigation', { severity: 'serious', anyoneHurt: 'no' }, /full investigation/],
])('closing a selection passes over %s', (_name, fields, reason) => {
  expect(planFor('close', openCase(fields).answers(), 'en')).toEqual({
    refusal: expect.stringMatching(reason),
  });
});

test('closing a selection takes a light report through both steps', () => {
  const file = openCase({ severity: 'minor', anyoneHurt: 'no' });
  for (const edit of planFor('close', file.answers(), 'en').edits) file.write(edit);
  expect(file.answers().file.incident).toMatchObject({ status: 'closed', closedFormId: 'vca/construction' });
});

test('a selection does not lower the severity that a legal flag rests on', () => {
  const answers = openCase({ severity: 'fatal', anyoneHurt: 'yes' }).answers();
  expect(planFor({ severity: 'minor' }, answers, 'en')).toHaveProperty('refusal');
  expect(planFor({ category: 'health' }, answers, 'en')).toHaveProperty('edits');
});
