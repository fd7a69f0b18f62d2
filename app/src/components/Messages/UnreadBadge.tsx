import { useText } from '../../i18n/useText';
import { useUnreadMessages } from '../../store/alerts';
import { Badge } from '../kit/Badge';

export function UnreadBadge({ incidentId }: { incidentId: string }) {
  const t = useText('list');
  const count = useUnreadMessages(incidentId);
  return count > 0 && <Badge tone="warning" icon="chatbubble" label={t('unreadMessages', { count })} />;
}
