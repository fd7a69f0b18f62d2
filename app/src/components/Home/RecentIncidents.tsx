import { recentIncidents } from '@incident/core/home/glance';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useWorksOffline } from '../../device/host';
import { useText } from '../../i18n/useText';
import { useRecords } from '../../store/records';
import { Card } from '../kit/Card';
import { EmptyState } from '../kit/EmptyState';
import { IncidentCard } from '../shared/IncidentCard';
import { OnceSynced } from '../shared/OnceSynced';
import { SectionHeading } from '../kit/SectionHeading';

export function RecentIncidents() {
  const t = useText('home');
  const worksOffline = useWorksOffline();
  const common = useText('common');
  const navigation = useNavigation();
  const incidents = useRecords('incident');
  const recent = useMemo(() => recentIncidents(incidents), [incidents]);

  if (recent.length === 0) {
    return (
      <OnceSynced>
        <Card>
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('empty')}
            text={t(worksOffline ? 'emptyHint' : 'emptyHintOnline')}
            action={{ label: t('reportFirst'), onPress: () => navigation.navigate('QuickReport') }}
          />
        </Card>
      </OnceSynced>
    );
  }
  return (
    <>
      <SectionHeading
        title={t('recent')}
        action={{ label: common('seeAll'), onPress: () => navigation.navigate('Incidents') }}
      />
      {recent.map((incident) => (
        <IncidentCard key={incident.id} incident={incident} />
      ))}
    </>
  );
}
