import type { CallableContact } from '@incident/core/records/contact';
import { useText } from '../../i18n/useText';

export function useContactTitle(): (contact: CallableContact) => string {
  const t = useText('emergency');
  return ({ role, name }) => [role !== 'other' && t(role), name].filter(Boolean).join(' · ');
}
