import { expect, test } from 'vitest';
import { completeness } from '../src/forms/completeness';
import { publishProblems } from '../src/forms/customForm';
import type { Section } from '../src/records/question';
import { copyOfProfile, emptyDraft, moveQuestion } from '../src/forms/draft';
import { openCase, question, sectionOf } from './support/forms';

const name = { en: 'Ours', nl: '' };
const messages = (...sections: Section[]) =>
  publishProblems({ name, sections }, []).map(({ message }) => message);
const whenYes = (key: string) => ({ when: { key, is: ['yes'] } });

test.each(['iso45001', 'vca'] as const)(
  'a copy of %s can be published and asks the same',
  (standardProfile) => {
    const incident = openCase({ severity: 'serious' }, { standardProfile });
    incident.answer({ directCause: 'Wet plate', rootCauses: ['training'] });
    const before = completeness(incident.answers());
    incident.publish(...copyOfProfile(standardProfile).sections);
    expect(completeness(incident.answers())).toEqual(before);
    expect(incident.answers().codes('rootCauses')).toEqual(['training']);
  },
);

test('a circular condition names each question in the circle, and no other', () => {
  const circle = sectionOf(
    question('a', 'Wet?', whenYes('b')),
    question('b', 'Cold?', whenYes('a')),
    question('c', 'Dark?', whenYes('a')),
  );
  expect(messages(circle)).toEqual([
    '“Wet?” can never be shown: its condition leads back to itself.',
    '“Cold?” can never be shown: its condition leads back to itself.',
  ]);
  expect(() => openCase().publish(circle)).toThrow(/“Wet\?” can never be shown/);
  expect(messages({ ...sectionOf(question('a', 'Wet?')), ...whenYes('a') })).toHaveLength(1);
});

test('a condition on a retired question, or in a retired section, names both', () => {
  const dependent = question('b', 'Cold?', whenYes('a'));
  const expected = ['“Cold?” depends on “Wet?”, which is retired.'];
  expect(messages(sectionOf(question('a', 'Wet?', { retired: true }), dependent))).toEqual(expected);
  expect(
    messages({ ...sectionOf(question('a', 'Wet?')), key: 'old', retired: true }, sectionOf(dependent)),
  ).toEqual(expected);
});

test.each([
  ['form_empty', sectionOf()],
  ['form_unnamed_question', sectionOf(question('a', ' '))],
  ['form_needs_options', sectionOf(question('a', 'Pick', { type: 'one' }))],
  ['form_broken_condition', sectionOf(question('a', 'Wet?', whenYes('gone')))],
  ['form_broken_condition', sectionOf(question('a', 'Wet?', { when: { key: 'severity', is: ['yes'] } }))],
  ['form_key_taken', sectionOf(question('fallHeight', 'Height'))],
  ['form_key_taken', sectionOf(question('full', 'Full?'))],
  ['form_key_taken', sectionOf(question('lmra', 'LMRA', { type: 'text' }))],
  ['form_key_taken', sectionOf(question('a', 'Wet?'), question('a', 'Cold?'))],
  ['too_many', sectionOf(...Array.from({ length: 301 }, (_, index) => question(`q${index}`, 'Wet?')))],
])('refuses with %s', (code, section) => {
  expect(publishProblems({ name, sections: [section] }, []).map((problem) => problem.code)).toEqual([code]);
});

test('a published version never changes', () => {
  const incident = openCase();
  const recordId = incident.publish(sectionOf(question('a', 'Wet?')));
  expect(incident.attempt({ entity: 'form', recordId, fields: { revision: 9 } }).error.code).toBe(
    'fixed_field',
  );
  expect(incident.attempt({ entity: 'form', recordId, op: 'delete' }).error.code).toBe('forbidden');
});

test('a question moves within its section, and on into the next', () => {
  const sections = [
    sectionOf(question('a', 'A'), question('b', 'B')),
    { ...sectionOf(question('c', 'C')), key: 'next' },
  ];
  const once = moveQuestion({ ...emptyDraft(), sections }, 'a', 1);
  const order = (draft: typeof once) =>
    draft.sections.map(({ questions }) => questions.map(({ key }) => key).join(''));
  expect([order(once), order(moveQuestion(once, 'a', 1))]).toEqual([
    ['ba', 'c'],
    ['b', 'ac'],
  ]);
});
