import { useText } from '../../i18n/useText';

/** Where a row stands in the file. */
export function useRowName() {
  const t = useText('imports');
  return ({ row, sheet }: { row: number; sheet?: string }) =>
    sheet === undefined ? t('row', { row }) : t('rowOfSheet', { row, sheet });
}
