import type { Incident } from '@incident/core/records/incident';
import { can } from '@incident/core/rules/permissions';
import { awaitsAnswerFrom } from '@incident/core/rules/urgency';
import { shortCategoryLabels } from '@incident/core/text/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDates } from '../../hooks/useDates';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useMe, useRecord } from '../../store/records';
import { useIsRead } from '../../store/sync';
import { categoryColors, colors } from '../../theme';
import { AccentCard } from '../kit/AccentCard';
import { UnreadBadge } from '../Messages/UnreadBadge';
import { UrgentBadge } from '../Urgent/UrgentBadge';
import { IncidentBadges } from './IncidentBadges';
import { FormBadges } from './FormBadges';
import { SyncBadge } from './SyncBadge';

type Props = {
  incident: Incident;
  /** Under a day heading: shows the description, and the time alone. */
  grouped?: boolean;
};

export const IncidentCard = memo(function IncidentCard({ incident, grouped }: Props) {
  const { id, number, category, occurredAt } = incident;
  const t = useText('list');
  const language = useLanguage();
  const dates = useDates();
  const navigation = useNavigation();
  const me = useMe();
  // A form's state follows from other records too.
  const showsForm = useIsRead() && can(me, 'investigate');
  const site = useRecord('site', incident.siteId);
  return (
    <AccentCard
      testID="incident-card"
      accent={category ? categoryColors[category] : colors.fieldBorder}
      urgent={awaitsAnswerFrom(me, incident)}
      title={incident.title}
      excerpt={grouped ? incident.description : undefined}
      meta={[
        number ? `#${number}` : t('pending'),
        category && shortCategoryLabels[category][language],
        dates.hasTime(incident)
          ? (grouped ? dates.time : dates.brief)(occurredAt)
          : !grouped && dates.short(dates.dayOf(occurredAt)),
        site?.name,
      ]}
      onPress={() => navigation.navigate('IncidentDetail', { id })}
    >
      <UrgentBadge incident={incident} />
      <UnreadBadge incidentId={id} />
      <SyncBadge entity="incident" id={id} />
      <IncidentBadges incident={incident} />
      {showsForm && <FormBadges incident={incident} />}
    </AccentCard>
  );
});
