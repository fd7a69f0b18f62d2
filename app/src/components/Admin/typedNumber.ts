import { Refusal } from '@incident/core/problems';
import { parseNumber } from '@incident/core/text/parseNumber';

/** For fields that never reach a thousand, so that `51.922` can only be a fraction. */
export function typedNumber(text: string, field: string): number | null {
  const parsed = parseNumber(text);
  if (parsed.kind === 'invalid') throw new Refusal('invalid', { field });
  if (parsed.kind === 'empty') return null;
  return parsed.kind === 'number' ? parsed.value : parsed.asDecimal;
}
