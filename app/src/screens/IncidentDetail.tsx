import { can } from '@incident/core/rules/permissions';
import { Suspense } from 'react';
import { IncidentBadges } from '../components/shared/IncidentBadges';
import { RefusedNotice } from '../components/IncidentDetail/RefusedNotice';
import { tabs } from '../components/IncidentDetail/tabs';
import { incidentName } from '../components/shared/incidentName';
import { Loading } from '../components/kit/Loading';
import { MissingRecord } from '../components/shared/MissingRecord';
import { Screen } from '../components/shared/Screen';
import { Segments } from '../components/kit/Segments';
import { useWide } from '../hooks/useWide';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { useUnreadMessages } from '../store/alerts';
import { useMe, useRecord } from '../store/records';

export function IncidentDetail({ route, navigation }: ScreenProps<{ id: string; tab?: string }>) {
  const t = useText('incidentDetail');
  const me = useMe();
  const wide = useWide();
  const incident = useRecord('incident', route.params.id);
  const unread = useUnreadMessages(route.params.id);
  if (!incident) return <MissingRecord title={t('incident')} />;

  const offered = tabs.filter((tab) => !('verb' in tab) || can(me, tab.verb, incident));
  const { name, Content } = offered.find((tab) => tab.name === route.params.tab) ?? tabs[0];
  return (
    <Screen
      title={incidentName(incident.number, incident.title)}
      actions={wide && <IncidentBadges incident={incident} />}
      width="desk"
      scroll={false}
      pinned={
        <>
          <Segments
            kind="tabs"
            label={t('sections')}
            options={offered.map((tab) => ({
              value: tab.name,
              label: t(tab.name),
              count: tab.name === 'messages' ? unread : 0,
            }))}
            value={name}
            onChange={(tab) => navigation.setParams({ tab })}
          />
          {/* The thread needs its room for the keyboard, and marks a refused message itself. */}
          {name !== 'messages' && <RefusedNotice incident={incident} />}
        </>
      }
    >
      <Suspense key={`${incident.id}/${name}`} fallback={<Loading />}>
        <Content incident={incident} />
      </Suspense>
    </Screen>
  );
}
