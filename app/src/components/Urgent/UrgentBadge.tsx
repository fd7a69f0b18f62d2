import type { Incident } from '@incident/core/records/incident';
import { awaitsAnswerFrom, isUrgent } from '@incident/core/rules/urgency';
import { useText } from '../../i18n/useText';
import { useMe } from '../../store/records';
import { Badge } from '../kit/Badge';

export function UrgentBadge({ incident }: { incident: Incident }) {
  const t = useText('urgent');
  const me = useMe();
  if (awaitsAnswerFrom(me, incident)) return <Badge tone="danger" icon="medkit" label={t('badge')} />;
  return isUrgent(incident) && <Badge tone="warning" icon="eye-off-outline" label={t('notSeenBadge')} />;
}
