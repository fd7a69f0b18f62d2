import { createInstance } from 'i18next';
import { languages, type Language, type Text } from './define';

export const i18n = createInstance({
  lng: 'en',
  supportedLngs: languages,
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // Escaping is the job of whatever shows the text: React, or the HTML templates.
  interpolation: { escapeValue: false },
});
void i18n.init();

export type TextKey<Key extends string> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;
export type TextValues = Record<string, string | number | undefined>;
export type Translate<Key extends string> = (key: TextKey<Key>, values?: TextValues) => string;

const namespaces = new Map<Text, string>();

/** Tables register on first use, so a lazily loaded screen brings its own words. */
function namespaceOf(text: Text): string {
  let namespace = namespaces.get(text);
  if (!namespace) {
    namespace = `${text.name}-${namespaces.size}`;
    namespaces.set(text, namespace);
    for (const language of languages) {
      const entries = Object.entries(text.phrases).map(([key, phrase]) => [key, phrase[language]]);
      i18n.addResourceBundle(language, namespace, Object.fromEntries(entries));
    }
  }
  return namespace;
}

export function translator<Key extends string>(text: Text<Key>, language: Language): Translate<Key> {
  const ns = namespaceOf(text);
  return (key, values) => {
    const count = typeof values?.count === 'number' ? values.count : undefined;
    // Under `replace`, a value named `lng` or `context` is not taken for an option.
    return i18n.t(key as string, { lng: language, ns, count, replace: values });
  };
}
