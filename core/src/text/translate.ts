import { createInstance, type ResourceLanguage, type TFunction } from 'i18next';
import type { en } from '../locales';
import { languageCodes, languages, locales, phraseFrom, type LanguageCode, type Phrase } from './languages';

type Catalogues = (typeof en)['words'] & (typeof en)['recognised'];
type WithoutPlural<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

export type Namespace = keyof Catalogues;
export type TextKey<Name extends Namespace> = WithoutPlural<keyof Catalogues[Name] & string>;
export type TextValues = Record<string, string | number | undefined>;
export type Translate<Name extends Namespace> = (key: TextKey<Name>, values?: TextValues) => string;

type Loader = { load(all: boolean): Promise<ResourceLanguage>[] };
const isLoader = (words: object): words is Loader => 'load' in words;

function bundled(code: LanguageCode): ResourceLanguage {
  const { recognised, words } = locales[code];
  return { ...recognised, ...(!isLoader(words) && words) };
}

/** English first. The web app may hold only another language, which then stands in. */
const fallbacks = [...new Set<LanguageCode>(['en', ...languages])];

export const i18n = createInstance({
  lng: 'en',
  fallbackLng: fallbacks,
  resources: Object.fromEntries(languageCodes.map((code) => [code, bundled(code)])),
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // Escaping is the job of whatever shows the text: React, or the HTML templates.
  interpolation: { escapeValue: false },
});
void i18n.init();

const loaded = new Set<LanguageCode>();
let needsAll = false;

/** Only the web app has anything to fetch. The server and the phones carry every language. */
export async function loadLanguage(code: LanguageCode): Promise<void> {
  const { complete, words } = locales[code];
  const all = needsAll;
  const [parts] = await Promise.all([
    Promise.all(isLoader(words) ? words.load(all) : []),
    complete || loadLanguage('en'),
  ]);
  for (const [namespace, catalogue] of parts.flatMap((part) => Object.entries(part)))
    i18n.addResourceBundle(code, namespace, catalogue);
  if (all !== needsAll) await loadLanguage(code);
  loaded.add(code);
}

/** The web build puts this around all code that is fetched after the first load (scripts/web/firstLoad.mjs). */
export async function withAllWords<Code>(code: Promise<Code>): Promise<Code> {
  needsAll = true;
  return (await Promise.all([code, ...[...loaded].map(loadLanguage)]))[0];
}

/** Under `replace`, a value named `lng` or `context` is not taken for an option. */
export function withPlainValues<Name extends Namespace>(t: TFunction<string>): Translate<Name> {
  return (key, values) =>
    t(key as string, {
      count: typeof values?.count === 'number' ? values.count : undefined,
      replace: values,
    });
}

export const translator = <Name extends Namespace>(namespace: Name, language: LanguageCode) =>
  withPlainValues<Name>(i18n.getFixedT<string>(language, namespace));

const catalogueOf = (namespace: Namespace, code: LanguageCode) =>
  (i18n.store.data[code]?.[namespace] ?? {}) as Record<string, string>;

/** A whole catalogue, for lists such as the countries. */
export const wordsOf = (namespace: Namespace, language: LanguageCode): Record<string, string> => ({
  ...catalogueOf(namespace, 'en'),
  ...catalogueOf(namespace, language),
});

/** For a key that comes from data. */
export function hasText<Name extends Namespace>(namespace: Name, key: string): key is TextKey<Name> {
  return fallbacks.some((code) =>
    [key, `${key}_other`].some((form) => Object.hasOwn(catalogueOf(namespace, code), form)),
  );
}

/** An entry without placeholders, for data that is declared before any language is known. */
export function phrase<Name extends Namespace>(namespace: Name, key: TextKey<Name>): Phrase {
  return phraseFrom(
    (language) => catalogueOf(namespace, language)[key] ?? translator(namespace, language)(key),
  );
}
