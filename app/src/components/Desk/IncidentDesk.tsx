import type { Incident } from '@incident/core/records/incident';
import { can } from '@incident/core/rules/permissions';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '../../i18n/useText';
import { useMe, useRecord } from '../../store/records';
import { space } from '../../theme';
import { IncidentTab, IncidentTabs } from '../IncidentDetail/IncidentTabs';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { incidentName } from '../shared/incidentName';
import { BulkBar } from './BulkBar';
import { useSorted } from './columns';
import { Pane } from './Pane';
import { Table } from './Table';
import { useIncidentColumns } from './useIncidentColumns';

type Open = { id?: string; tab?: string };
type Props = Open & {
  incidents: readonly Incident[];
  query: string;
  empty: ReactElement;
  onOpen: (open: Open) => void;
};

const nameOf = ({ number, title }: Incident) => incidentName(number, title);

export function IncidentDesk({ incidents, query, empty, id, tab, onOpen }: Props) {
  const t = useText('incidentList');
  const navigation = useNavigation();
  const investigates = can(useMe(), 'investigate');
  const sorted = useSorted(incidents, useIncidentColumns());
  const incident = useRecord('incident', id);
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  // What a filter has hidden since is not changed unseen.
  const selected = useMemo(
    () => (ids.size ? sorted.rows.filter((row) => ids.has(row.id)) : []),
    [sorted.rows, ids],
  );
  const open = (next?: string) => onOpen({ id: next, tab: next && tab });

  return (
    <Stack grow gap="sm" style={styles.desk}>
      <Row grow align="stretch">
        <Table
          {...sorted}
          {...{ query, empty, nameOf }}
          label={t('title')}
          rowTestID="incident-card"
          openId={incident?.id}
          onOpen={open}
          ticks={investigates ? { ids, onChange: setIds } : undefined}
        />
        {incident && (
          <Pane
            title={nameOf(incident)}
            id={incident.id}
            rows={sorted.rows}
            onOpen={open}
            onEnlarge={() => navigation.navigate('IncidentDetail', { id: incident.id, tab })}
          >
            <IncidentTabs incident={incident} tab={tab} onTab={(name) => onOpen({ tab: name })} />
            <IncidentTab incident={incident} tab={tab} />
          </Pane>
        )}
      </Row>
      {investigates && <BulkBar selected={selected} onSelect={(kept) => setIds(new Set(kept))} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ desk: { paddingBottom: space.sm } });
