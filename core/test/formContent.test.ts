import { describe, expect, test } from 'vitest';
import { BODY_SHAPES } from '../src/forms/bodyShapes';
import { CaseAnswers } from '../src/forms/caseAnswers';
import { BUILT_IN_PLACES } from '../src/forms/catalogue';
import { completeness } from '../src/forms/completeness';
import { BODY_PART_OPTIONS, INJURY } from '../src/forms/content/injury';
import { optionsOf, testsOf } from '../src/forms/definition';
import type { Question } from '../src/records/question';
import { FormLibrary } from '../src/forms/library';
import { categories } from '../src/records/incident';
import type { Answer } from '../src/records/base';
import { industries } from '../src/records/organisation';
import { defaultSettings, openCase } from './support/forms';

const combinations = (['iso45001', 'vca', 'iso45001_vca'] as const).flatMap((standardProfile) =>
  industries.map((industry) => ({ standardProfile, industry })),
);

function dice(seed: number) {
  let state = seed;
  return <Item>(items: readonly Item[]): Item => {
    state = (state * 48271) % 2147483647;
    return items[state % items.length] as Item;
  };
}

describe.each(combinations)('$standardProfile with $industry', (settings) => {
  const library = new FormLibrary({ ...defaultSettings, ...settings }, []);
  const sections = [...library.current.sections, INJURY];
  const questions = sections.flatMap((section) => section.questions);

  test('every title, label, help text and option exists in both languages', () => {
    const wordings = [
      ...sections.map(({ title }) => title),
      ...[...questions, ...questions.flatMap(optionsOf)].flatMap(({ label, help }) => [label, help ?? label]),
    ];
    expect(wordings.length).toBeGreaterThan(500);
    expect(wordings.filter(({ en, nl }) => !en.trim() || !nl.trim())).toEqual([]);
  });

  test('conditions name options that exist', () => {
    for (const { key, is = [] } of [...sections, ...questions].flatMap(({ when }) => testsOf(when))) {
      const subject = library.question(key) ?? INJURY.questions.find((found) => found.key === key);
      if (subject) expect(optionsOf(subject).map(({ code }) => code)).toEqual(expect.arrayContaining(is));
    }
  });

  test('each question is reached by answering only what is shown', () => {
    const pick = dice(2027);
    const answerTo = (asked: Question): Answer => {
      const codes = optionsOf(asked).map(({ code }) => code);
      if (codes.length) return asked.type === 'many' ? [pick(codes)] : pick(codes);
      return asked.type === 'date'
        ? pick(['2027-01-12', '2027-01-19'])
        : asked.type === 'number' || asked.type === 'int'
          ? 3
          : 'text';
    };
    const unreached = new Set(
      sections.flatMap((section) => section.questions.map(({ key }) => `${section.key}.${key}`)),
    );
    const start = openCase();
    start.addChild('injury');
    start.addChild('action', { title: 'Fit a rail', ownerUid: start.admin.uid, dueDate: '2027-02-01' });
    const { file } = start.answers();

    for (let run = 0; run < 400 && unreached.size; run++) {
      const incident = { ...file.incident, category: pick(categories), standardFields: {} };
      const injuries = pick([[], file.injuries?.map((injury) => ({ ...injury })) ?? []]);
      const action = {
        status: pick(['open', 'done'] as const),
        controlLevel: pick(['ppe', 'eliminate'] as const),
      };
      const actions = file.actions?.map((found) => ({ ...found, ...action }));
      const site = { id: '', orgId: '', version: 1, name: 'Plant', seveso: pick(['no', 'upper'] as const) };
      for (let round = 0; round < 4; round++) {
        const answers = new CaseAnswers(library, { incident, injuries, actions, site }, '2027-01-20');
        for (const part of [answers, ...answers.people]) {
          for (const { question: asked, section } of part.sections().flatMap((found) => part.asked(found))) {
            unreached.delete(`${section.key}.${asked.key}`);
            const record =
              'injury' in part
                ? part.injury
                : section.key === 'classify'
                  ? incident
                  : incident.standardFields;
            if (part.stored(asked.key) === undefined) Object.assign(record, { [asked.key]: answerTo(asked) });
          }
        }
      }
    }
    // Construction asks for the project first, so VCA does not ask again.
    const askedElsewhere =
      settings.standardProfile !== 'iso45001' && settings.industry === 'construction' ? ['work.project'] : [];
    expect([...unreached]).toEqual(askedElsewhere);
  });

  test('a simple near miss leaves at most 14 questions to answer, or 15 for two standards', () => {
    const { answered, total } = completeness(openCase({ nearMiss: true }, settings).answers());
    expect(answered).toBe(2);
    expect(total - answered).toBeLessThanOrEqual(settings.standardProfile === 'iso45001_vca' ? 15 : 14);
  });
});

test('a key that stands in two places has one type, unit and set of options', () => {
  for (const places of BUILT_IN_PLACES.values()) {
    const shapes = places.map(({ question: { type, unit, options } }) =>
      JSON.stringify([type, unit, options]),
    );
    expect(new Set(shapes).size).toBe(1);
  }
});

test('every shape of the body map is an answer in its list', () => {
  expect(BODY_PART_OPTIONS.map(({ code }) => code)).toEqual(
    expect.arrayContaining(BODY_SHAPES.map(({ code }) => code)),
  );
});
