import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { BUILT_IN_PLACES } from '../src/forms/catalogue';
import { INJURY } from '../src/forms/content/injury';
import { CONDITION_SUBJECTS } from '../src/forms/customForm';
import { optionsOf } from '../src/forms/definition';
import { copyOfProfile } from '../src/forms/draft';
import { languageCodes, locales } from '../src/text/languages';
import { i18n, translator } from '../src/text/translate';

const folder = new URL('../src/locales/', import.meta.url);
const PLURAL = /_(zero|one|two|few|many|other)$/;

function filesOf(language: string): Record<string, Record<string, string>> {
  const names = readdirSync(new URL(language, folder)).filter((name) => name.endsWith('.json'));
  return Object.fromEntries(
    names.map((name) => [
      name.slice(0, -5),
      JSON.parse(readFileSync(new URL(`${language}/${name}`, folder), 'utf8')),
    ]),
  );
}

const entriesOf = (language: string) =>
  new Map(
    Object.entries(filesOf(language)).flatMap(([namespace, catalogue]) =>
      Object.entries(catalogue).map(([key, text]) => [`${namespace}:${key}`, text] as const),
    ),
  );
const placeholders = (text: string) => [...new Set(text.match(/{{.*?}}/g))].sort().join();
const english = entriesOf('en');
/** A code such as `too_many` only looks like one. */
const isPlural = (key: string) =>
  PLURAL.test(key) && ['_one', '_other'].some((form) => english.has(key.replace(PLURAL, form)));

test('every folder is a registered language', () => {
  const folders = readdirSync(folder).filter((name) => !name.endsWith('.ts'));
  expect(folders.sort()).toEqual([...languageCodes].sort());
  expect(english.size).toBeGreaterThan(2000);
});

describe.each(languageCodes)('%s', (language) => {
  const entries = entriesOf(language);

  test('every file is loaded', () => {
    expect(i18n.getDataByLanguage(language)).toEqual(filesOf(language));
  });

  test('every phrase is known in English, with the same placeholders', () => {
    const wrong = [...entries].filter(([key, text]) => {
      const original = english.get(key) ?? english.get(key.replace(PLURAL, '_other'));
      return !text.trim() || original === undefined || placeholders(text) !== placeholders(original);
    });
    expect(wrong).toEqual([]);
  });

  test('no phrase or plural form is missing', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = [...(locales[language].complete ? english : entries).keys()].flatMap((key) =>
      isPlural(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    expect(wanted.filter((key) => !entries.has(key))).toEqual([]);
  });
});

test('every key that the form derives has its words', () => {
  const places = [...BUILT_IN_PLACES.values()].flat();
  const questions = [...places.map(({ question }) => question), ...INJURY.questions, ...CONDITION_SUBJECTS];
  const shown = [
    ...[INJURY, ...places.map(({ section }) => section)].map(({ title }) => title),
    ...[...questions, ...questions.flatMap(optionsOf)].flatMap(({ label, help }) => [label, help ?? label]),
  ].map((label) => label.en);
  const known = new Set(english.values());
  // What is left is a class number, or a body part with its side.
  expect(shown.filter((text) => !known.has(text) && !/^[\d.]+$| \((left|right)\)$/.test(text))).toEqual([]);
});

test('a copied profile holds its own words, in both stored languages', () => {
  const { name, sections } = copyOfProfile('vca');
  expect(name).toEqual({ en: 'VCA (our own)', nl: 'VCA (eigen versie)' });
  expect(Object.getOwnPropertyDescriptors(sections[0]?.title)).toMatchObject({
    en: { value: 'Work and preparation' },
    nl: { value: 'Werk en voorbereiding' },
  });
});

test('a language that lacks a phrase falls back on English', () => {
  expect(translator('sync', 'xx' as never)('refused', { count: 5 })).toBe('5 items were refused');
});
