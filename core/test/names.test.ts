import { expect, test } from 'vitest';
import { asMerged, entryOf, namesInUse, namesLike } from '../src/forms/names';
import { answerSearch } from '../src/search/answerSearch';
import { incidentMatcher, withNumberFirst } from '../src/search/incidentFilter';
import { openCase } from './support/forms';

const merge = (from, into, list = 'companies') => entryOf({ list, from, into });

test('a merge shows in a closed incident and its injured person, rewrites neither, and can be undone', () => {
  const file = openCase({ severity: 'minor' });
  const id = file.addChild('injury', { relation: 'subcontractor', employer: 'steiger bv' });
  file.answer({ companyInvolved: 'Steiger BV', project: 'Steiger BV' });
  for (const status of ['investigating', 'closed']) file.set({ status });
  const stored = file.stored('incident', file.incidentId);
  const change = (how) =>
    file.write({
      entity: 'organisation',
      recordId: file.admin.orgId,
      [how]: { mergedNames: [merge('Steiger BV', 'Steiger | Co')] },
    });
  const shown = () => [
    file.answers().text('companyInvolved'),
    file.person(id).text('employer'),
    file.answers().text('project'),
  ];

  change('add');
  expect(shown()).toEqual(['Steiger | Co', 'Steiger | Co', 'Steiger BV']);
  expect(file.stored('incident', file.incidentId)).toBe(stored);
  change('remove');
  expect(shown()).toEqual(['Steiger BV', 'steiger bv', 'Steiger BV']);
});

test.each([
  ['a chain', [merge('A', 'B'), merge('B', 'C')], ['C', 'C', 'C']],
  ['a chain made backwards', [merge('B', 'C'), merge('A', 'B')], ['C', 'C', 'C']],
  ['two opposite merges', [merge('A', 'B'), merge('B', 'A')], ['B', 'B', 'c']],
  ["another list's merge", [merge('A', 'B', 'projects')], ['a', 'b', 'c']],
])('%s', (_name, mergedNames, names) => {
  expect(['a', 'b', 'c'].map((name) => asMerged({ mergedNames }, 'client', name))).toEqual(names);
});

test('earlier names are offered once each, most used first, as most people write them', () => {
  const incidents = ['kraan bv', 'Kraan BV', 'Kraan BV', 'Ankerkraan', 'Steiger'].map(
    (companyInvolved, id) => ({ id: `${id + 1}`, industryFields: { companyInvolved } }),
  );
  const names = namesInUse({ list: (entity) => (entity === 'incident' ? incidents : []) }, {}, 'companies');
  expect(names[0]).toEqual({ name: 'Kraan BV', count: 3 });
  expect(namesLike(names, 'KRA')).toEqual(['Kraan BV', 'Ankerkraan']);
});

test('a site proposes its names to a report; its next project changes nothing, and a proposal can be emptied', () => {
  const file = openCase();
  const siteId = crypto.randomUUID();
  file.edit('site', siteId, { name: 'Quay', project: 'P-24', client: 'Port' });
  file.set({ siteId });
  file.edit('site', siteId, { project: 'P-25' });
  expect([file.answers().text('project'), file.answers().isProposed('project')]).toEqual(['P-24', true]);
  file.answer({ client: null });
  expect([file.answers().text('client'), file.answers().text('project')]).toEqual([undefined, 'P-24']);
  file.set({ siteId: null });
  expect(file.answers().text('project')).toBeUndefined();
});

test.each([
  ['kowalski', true],
  ['Steiger B.V.', true],
  ['steiger bv', true],
  ['P-2407/3', true],
  ['p2407', true],
  ['"Yilmaz", clamp!', true],
  ['uitzendbureau snel', true],
  ['P-2407/4', false],
  ['yes', false],
])('searching the answers for %s: %s', (q, isFound) => {
  const file = openCase();
  file.answer({ companyInvolved: 'Steiger B.V.', project: 'P-2407/3', fullInvestigation: 'yes' });
  const injury = file.addChild('injury', { personName: 'Jan Kowalski', employer: 'Uitzendbureau Snel' });
  const statement = file.addChild('statement', {
    witnessName: 'Emre Yılmaz',
    takenOn: '2027-01-07',
    text: 'I saw it',
  });
  const {
    library,
    file: { incident },
  } = file.answers();
  const people = {
    injuries: [file.stored('injury', injury)],
    statements: [file.stored('statement', statement)],
  };
  const texts = answerSearch(library, () => undefined).textsWith(people);
  expect(incidentMatcher({ q }, 'UTC', texts)(incident)).toBe(isFound);
  expect(incidentMatcher({ q }, 'UTC')(incident)).toBe(false);
});

test.each([
  ['3', [3, 13, 1]],
  ['#3.', [3, 13, 1]],
  ['3 m', [13, 3, 1]],
])('%s lists %j', (query, numbers) => {
  expect(
    withNumberFirst([{ number: 13 }, { number: 3 }, { number: 1 }], query).map(({ number }) => number),
  ).toEqual(numbers);
});
