import type { Locale } from '../locale';
import * as words from './words';

/** The poster and its page only. */
export const pl = { name: 'Polski', complete: false, words } satisfies Locale;
