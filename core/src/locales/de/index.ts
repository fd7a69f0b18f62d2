import type { Locale } from '../locale';
import * as words from './words';

/** The poster and its page only. */
export const de = { name: 'Deutsch', complete: false, words } satisfies Locale;
