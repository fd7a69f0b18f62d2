import type { Incident } from '@incident/core/records/incident';
import { can } from '@incident/core/rules/permissions';
import { readParams } from '@incident/core/search/params';
import { lazy, Suspense, useCallback, useMemo, useState } from 'react';
import { useWorksOffline } from '../../device/host';
import { useDates } from '../../hooks/useDates';
import { useWide } from '../../hooks/useWide';
import { useText } from '../../i18n/useText';
import type { ScreenProps } from '../../navigation/screenProps';
import { useMe } from '../../store/records';
import { discardTyped } from '../../store/typing';
import { AppText } from '../kit/AppText';
import { CardList } from '../shared/CardList';
import { EmptyState } from '../kit/EmptyState';
import { FilterChip } from '../kit/FilterChip';
import { IncidentCard } from '../shared/IncidentCard';
import { lazyComponent } from '../kit/lazyComponent';
import { NoMatch } from '../kit/NoMatch';
import { ResultCount } from '../kit/ResultCount';
import { RoundButton } from '../kit/RoundButton';
import { Row } from '../kit/Row';
import { Screen } from '../shared/Screen';
import { Segments } from '../kit/Segments';
import type { Selection } from '../shared/selection';
import { Stack } from '../kit/Stack';
import { FILTER_SCOPE, listFilterSchema, noFilter, useMatches, type ListFilter } from './listFilter';
import { SearchBox } from './SearchBox';
import { statusSegments, useFilterChips } from './useFilterChips';

const FilterSheet = lazy(() => import('./FilterSheet'));
const ExportListSheet = lazy(() => import('./ExportListSheet'));
const IncidentDesk = lazyComponent(async () => (await import('../Desk/IncidentDesk')).IncidentDesk);

/** `id` and `tab` say what is open beside the table. */
export type IncidentsProps = ScreenProps<
  Partial<Record<keyof ListFilter | 'drill' | 'id' | 'tab', string>> | undefined
>;
type Props = IncidentsProps & { selection?: Selection };

export function IncidentList({ route, navigation, selection }: Props) {
  const t = useText('incidentList');
  const worksOffline = useWorksOffline();
  const list = useText('list');
  const field = useText('fields');
  const dates = useDates();
  const me = useMe();
  const [filtering, setFiltering] = useState(false);
  const [exporting, setExporting] = useState(false);
  const wide = useWide();
  const { id, tab, ...asked } = route.params ?? {};
  // As a text, which stays equal while the pane goes from one incident to the next.
  const query = JSON.stringify(asked);
  const filter = useMemo(() => readParams(listFilterSchema, JSON.parse(query)), [query]);
  const matches = useMatches(filter, selection?.ids);
  const chips = [
    ...(selection ? [{ name: 'drill', label: selection.label }] : []),
    ...useFilterChips(filter),
  ];
  const search = useCallback((q: string) => navigation.setParams({ q: q || undefined }), [navigation]);

  const renderCard = useCallback(
    (incident: Incident, previous: Incident | undefined) => {
      const day = dates.dayOf(incident.occurredAt);
      return (
        <Stack gap="sm">
          {day !== (previous && dates.dayOf(previous.occurredAt)) && (
            <AppText variant="label" color="muted" role="heading" aria-level={2}>
              {dates.heading(day)}
            </AppText>
          )}
          <IncidentCard incident={incident} grouped />
        </Stack>
      );
    },
    [dates],
  );

  const segments = (
    <Segments
      label={field('status')}
      options={Object.entries(statusSegments).map(([value, name]) => ({ value, label: t(name) }))}
      value={filter.status ?? 'all'}
      onChange={(status) => navigation.setParams({ status: status === 'all' ? undefined : status })}
    />
  );
  const controls = (
    <>
      <Row>
        <Stack grow>
          <SearchBox
            query={filter.q ?? ''}
            hint={t(can(me, 'seeConfidential') ? 'searchAnswersHint' : 'searchHint')}
            onSearch={search}
          />
        </Stack>
        {wide && segments}
        <RoundButton
          icon="options-outline"
          label={list('filters')}
          variant={chips.length ? 'primary' : 'outline'}
          onPress={() => setFiltering(true)}
        />
        {can(me, 'export') && (
          <RoundButton icon="share-outline" label={t('export')} onPress={() => setExporting(true)} />
        )}
      </Row>
      {!wide && segments}
    </>
  );
  const chipRow = (
    <Row wrap>
      {chips.map(({ name, label }) => (
        <FilterChip key={name} label={label} onRemove={() => navigation.setParams({ [name]: undefined })} />
      ))}
    </Row>
  );
  function clearFilters() {
    discardTyped(FILTER_SCOPE);
    navigation.setParams({ ...noFilter, drill: undefined });
  }
  const empty =
    selection || Object.keys(filter).length ? (
      <NoMatch onClear={clearFilters} />
    ) : (
      <EmptyState
        icon="documents-outline"
        title={t('empty')}
        text={t(worksOffline ? 'emptyHint' : 'emptyHintOnline')}
        action={{ label: t('report'), icon: 'add', onPress: () => navigation.navigate('QuickReport') }}
      />
    );

  return (
    <Screen
      title={t('title')}
      actions={
        <>
          <ResultCount count={matches.length} />
          {can(me, 'import') && (
            <RoundButton
              icon="download-outline"
              label={t('import')}
              onPress={() => navigation.navigate('Import')}
            />
          )}
        </>
      }
      pinned={controls}
      scroll={false}
      width="desk"
    >
      {wide && chips.length > 0 && chipRow}
      {wide ? (
        <IncidentDesk
          incidents={matches}
          {...{ query, empty, id, tab }}
          onOpen={(open) => navigation.setParams(open)}
        />
      ) : (
        <CardList
          records={matches}
          renderCard={renderCard}
          query={query}
          header={chips.length ? chipRow : undefined}
          empty={empty}
        />
      )}
      {exporting && (
        <Suspense>
          <ExportListSheet filter={filter} listed={matches.length} onClose={() => setExporting(false)} />
        </Suspense>
      )}
      {filtering && (
        <Suspense>
          <FilterSheet
            filter={filter}
            count={matches.length}
            onChange={(changed) => navigation.setParams(changed)}
            onClose={() => setFiltering(false)}
          />
        </Suspense>
      )}
    </Screen>
  );
}
