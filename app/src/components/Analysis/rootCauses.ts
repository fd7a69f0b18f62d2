import { ROOT_CAUSE_OPTIONS } from '@incident/core/forms/content/core';
import { rootCauseName } from '@incident/core/forms/describe';
import type { Language } from '@incident/core/text/languages';

export function rootCauseOptions(chosen: readonly string[], language: Language) {
  const codes = new Set([...ROOT_CAUSE_OPTIONS.map(({ code }) => code), ...chosen]);
  return [...codes].map((value) => ({ value, label: rootCauseName(value, language) }));
}
