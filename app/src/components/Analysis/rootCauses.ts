import { ROOT_CAUSE_OPTIONS } from '@incident/core/forms/content/core';
import { optionName } from '@incident/core/forms/definition';
import type { Language } from '@incident/core/text/languages';

/** A cause that is not on the form's list, such as one that an integration sent, reads as it was written. */
export function rootCauseName(code: string, language: Language): string {
  return optionName(ROOT_CAUSE_OPTIONS, code, language) ?? code;
}

export function rootCauseOptions(chosen: readonly string[], language: Language) {
  const codes = new Set([...ROOT_CAUSE_OPTIONS.map(({ code }) => code), ...chosen]);
  return [...codes].map((value) => ({ value, label: rootCauseName(value, language) }));
}
