import type { Phrase } from '@incident/core/text/define';
import { formatDate, formatNumber, formatPercent, type DateStyle } from '@incident/core/text/format';
import { useMemo } from 'react';
import type { Option } from '../components/option';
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
      phrase: (phrase: Phrase) => phrase[language],
      /** A table of labels, such as `categoryLabels`, as the options of a control. */
      options: <Value extends string>(labels: Record<Value, Phrase>): Option<Value>[] =>
        (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value][language] })),
    }),
    [language],
  );
}
