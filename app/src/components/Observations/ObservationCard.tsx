import type { Observation } from '@incident/core/records/observation';
import { observationTypeLabels } from '@incident/core/text/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDates } from '../../hooks/useDates';
import { useMemberName } from '../../hooks/useMembers';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useRecord } from '../../store/records';
import { colors } from '../../theme';
import { AccentCard } from '../kit/AccentCard';
import { Badge } from '../kit/Badge';
import { SyncBadge } from '../shared/SyncBadge';
import { observationIcons } from './types';

export const ObservationCard = memo(function ObservationCard({ observation }: { observation: Observation }) {
  const { id, type } = observation;
  const t = useText('observations');
  const language = useLanguage();
  const dates = useDates();
  const navigation = useNavigation();
  const author = useMemberName(observation.authorUid);
  const site = useRecord('site', observation.siteId);
  return (
    <AccentCard
      testID="observation-card"
      accent={colors.primary}
      title={observation.title}
      excerpt={observation.description}
      meta={[dates.recent(observation.createdAt), site?.name, author]}
      onPress={() => navigation.navigate('ObservationDetail', { id })}
    >
      <SyncBadge entity="observation" id={id} />
      <Badge icon={observationIcons[type]} label={observationTypeLabels[type][language]} />
      {observation.resolved && <Badge tone="success" label={t('resolved')} />}
      {observation.raisedIncidentId && <Badge tone="neutral" label={t('raised')} />}
    </AccentCard>
  );
});
