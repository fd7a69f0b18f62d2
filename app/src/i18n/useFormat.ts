import { labelIn } from '@incident/core/forms/definition';
import type { Label } from '@incident/core/records/question';
import { formatDate, formatNumber, formatPercent, type DateStyle } from '@incident/core/text/format';
import type { Phrase } from '@incident/core/text/languages';
import { useMemo } from 'react';
import type { Option } from '../components/kit/option';
import { useLanguage } from './language';

/** Dates, numbers and the shared vocabulary in the user's language. */
export function useFormat() {
  const language = useLanguage();
  return useMemo(
    () => ({
      language,
      date: (value: string | number | Date, style: DateStyle = 'date', timeZone?: string) =>
        formatDate(value, style, language, timeZone),
      number: (value: number, maximumFractionDigits?: number) =>
        formatNumber(value, language, maximumFractionDigits),
      percent: (ratio: number) => formatPercent(ratio, language),
      phrase: (label: Label) => labelIn(label, language),
      /** A table of labels, such as `categoryLabels`, as the options of a control. */
      options: <Value extends string>(labels: Record<Value, Phrase>): Option<Value>[] =>
        (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value][language] })),
    }),
    [language],
  );
}
