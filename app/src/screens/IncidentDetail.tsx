import { IncidentBadges } from '../components/shared/IncidentBadges';
import { IncidentTab, IncidentTabs } from '../components/IncidentDetail/IncidentTabs';
import { incidentName } from '../components/shared/incidentName';
import { MissingRecord } from '../components/shared/MissingRecord';
import { Screen } from '../components/shared/Screen';
import { useWide } from '../hooks/useWide';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { useRecord } from '../store/records';

export function IncidentDetail({ route, navigation }: ScreenProps<{ id: string; tab?: string }>) {
  const t = useText('incidentDetail');
  const wide = useWide();
  const { id, tab } = route.params;
  const incident = useRecord('incident', id);
  if (!incident) return <MissingRecord title={t('incident')} />;

  return (
    <Screen
      title={incidentName(incident.number, incident.title)}
      actions={wide && <IncidentBadges incident={incident} />}
      width="desk"
      scroll={false}
      pinned={
        <IncidentTabs incident={incident} tab={tab} onTab={(name) => navigation.setParams({ tab: name })} />
      }
    >
      <IncidentTab incident={incident} tab={tab} />
    </Screen>
  );
}
