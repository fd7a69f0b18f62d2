import { plainNumber } from '@incident/core/forms/typedAnswer';
import { parseOrRefuse } from '@incident/core/records/values';
import { parseSmallNumber } from '@incident/core/text/parseNumber';
import { useLanguage } from '../i18n/language';
import { useProblemText } from '../i18n/useProblemText';
import { useTypedValue, type Reading } from './useTypedValue';

interface Options {
  name: string;
  value: number | undefined;
  schema: Parameters<typeof parseOrRefuse<number | undefined>>[0];
  onValue: (value: number | undefined) => unknown;
}

/** `useTypedValue` for a number that never reaches a thousand, such as degrees. */
export function useSmallNumber({ name, value, schema, onValue }: Options) {
  const language = useLanguage();
  const describe = useProblemText();

  function read(text: string): Reading<number | undefined> {
    try {
      const number = parseSmallNumber(text);
      return { value: number === undefined ? undefined : parseOrRefuse(schema, number) };
    } catch (refusal) {
      return { fault: describe(refusal) };
    }
  }
  return useTypedValue({
    name,
    shown: value === undefined ? '' : plainNumber(value, language),
    read,
    onValue,
  });
}
