import { useFormat } from '../../i18n/useFormat';

/** The values for a phrase with a plural and a number that may run into the thousands. */
export function useCounted() {
  const format = useFormat();
  return (count: number) => ({ count, number: format.number(count) });
}
