import { enGB as dates } from 'date-fns/locale/en-GB';
import type { Locale } from '../locale';
import options from './options.json';
import vocabulary from './vocabulary.json';
import * as words from './words';

export const en = {
  name: 'English',
  complete: true,
  dates,
  recognised: { options, vocabulary },
  words,
} satisfies Locale;
