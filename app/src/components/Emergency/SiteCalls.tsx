import { contactsFor } from '@incident/core/records/contact';
import { useRecords } from '../../store/records';
import { EmergencyCalls } from './EmergencyCalls';

/** The contacts of a site and of the organisation, from the device's own copy. */
export function SiteCalls({ siteId }: { siteId: string | undefined }) {
  return <EmergencyCalls contacts={contactsFor(useRecords('contact'), siteId)} />;
}
