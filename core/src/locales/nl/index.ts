import { nl as dates } from 'date-fns/locale/nl';
import type { Locale } from '../locale';
import options from './options.json';
import vocabulary from './vocabulary.json';
import * as words from './words';

export const nl = {
  name: 'Nederlands',
  complete: true,
  dates,
  recognised: { options, vocabulary },
  words,
} satisfies Locale;
