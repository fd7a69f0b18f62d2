import type * as Translate from '@incident/core/text/translate';
import { expect, jest, test } from '@jest/globals';

test('an engine without Intl.PluralRules, as Hermes is, still finds the Polish plurals', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.requireActual('../src/i18n/language');
  const { i18n } = jest.requireActual<typeof Translate>('@incident/core/text/translate');
  i18n.addResourceBundle('pl', 'test', { file_one: 'plik', file_few: 'pliki', file_many: 'plików' });
  const words = [1, 2, 5, 22].map((count) => i18n.t('file', { lng: 'pl', ns: 'test', count }));
  expect(words).toEqual(['plik', 'pliki', 'plików', 'pliki']);
});
