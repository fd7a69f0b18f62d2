import type { Language } from '../text/languages';
import { translator } from '../text/translate';
import type { Push } from './pushService';

/** The same words under the bell, on the lock screen and in a mail's subject. */
export function headlineOf({ kind, count = 1 }: Push, language: Language): string {
  return translator('headlines', language)(kind, { count });
}
