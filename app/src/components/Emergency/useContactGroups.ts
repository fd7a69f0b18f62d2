import { firstToCall } from '@incident/core/records/contact';
import { useSiteOptions } from '../../hooks/useSiteOptions';
import { useText } from '../../i18n/useText';
import { useRecords } from '../../store/records';

/** The organisation's contacts, and then those of each site that has any. */
export function useContactGroups(options?: { archived: boolean }) {
  const t = useText('contacts');
  const contacts = [...useRecords('contact')].sort(firstToCall);
  return [{ value: undefined, label: t('everywhere') }, ...useSiteOptions(undefined, options)]
    .map(({ value, label }) => ({
      key: value ?? 'everywhere',
      title: label,
      contacts: contacts.filter(({ siteId }) => siteId === value),
    }))
    .filter((group) => group.contacts.length > 0);
}
