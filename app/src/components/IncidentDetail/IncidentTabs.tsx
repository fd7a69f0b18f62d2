import { can } from '@incident/core/rules/permissions';
import { Suspense } from 'react';
import { useText } from '../../i18n/useText';
import { useUnreadMessages } from '../../store/alerts';
import { useMe } from '../../store/records';
import { Loading } from '../kit/Loading';
import { Segments } from '../kit/Segments';
import type { TabProps } from '../shared/tabProps';
import { RefusedNotice } from './RefusedNotice';
import { tabs } from './tabs';

type Props = TabProps & { tab: string | undefined };

function useTabs({ incident, tab }: Props) {
  const me = useMe();
  const offered = tabs.filter((one) => !('verb' in one) || can(me, one.verb, incident));
  return { offered, ...(offered.find(({ name }) => name === tab) ?? tabs[0]) };
}

export function IncidentTabs({ incident, tab, onTab }: Props & { onTab: (tab: string) => void }) {
  const t = useText('incidentDetail');
  const unread = useUnreadMessages(incident.id);
  const { offered, name } = useTabs({ incident, tab });
  return (
    <>
      <Segments
        kind="tabs"
        label={t('sections')}
        options={offered.map((one) => ({
          value: one.name,
          label: t(one.name),
          count: one.name === 'messages' ? unread : 0,
        }))}
        value={name}
        onChange={onTab}
      />
      {/* The thread needs its room for the keyboard, and marks a refused message itself. */}
      {name !== 'messages' && <RefusedNotice incident={incident} />}
    </>
  );
}

export function IncidentTab({ incident, tab }: Props) {
  const { name, Content } = useTabs({ incident, tab });
  return (
    <Suspense key={`${incident.id}/${name}`} fallback={<Loading />}>
      <Content incident={incident} />
    </Suspense>
  );
}
