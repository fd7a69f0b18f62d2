import { compareText } from '@incident/core/text/order';
import type { Option } from '../components/kit/option';
import { useRecords } from '../store/records';

/** The sites in use by name, and `chosen` even if it was archived. Filters ask for the archived ones too. */
export function useSiteOptions(chosen: string | undefined, { archived = false } = {}): Option[] {
  return useRecords('site')
    .filter((site) => archived || !site.archived || site.id === chosen)
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => compareText(a.label, b.label));
}
