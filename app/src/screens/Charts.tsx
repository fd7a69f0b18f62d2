import type { CardInput } from '@incident/core/charts/card';
import { computeFigures } from '@incident/core/kpis/figures';
import type { Narrowing } from '@incident/core/kpis/filter';
import { can, scopesOf } from '@incident/core/rules/permissions';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { AppText } from '../components/kit/AppText';
import { FilterContext, ChartContext } from '../components/Charts/chartContext';
import { ChartFilters } from '../components/Charts/ChartFilters';
import { Dashboard } from '../components/Charts/Dashboard';
import { ExportSheet } from '../components/Charts/ExportSheet';
import { FilterSheet } from '../components/Charts/FilterSheet';
import { groups, type GroupName } from '../components/Charts/Groups';
import { ReportSheet } from '../components/Charts/ReportSheet';
import { TargetsSheet } from '../components/Charts/TargetsSheet';
import { useChartFilter, type ChartParams } from '../components/Charts/useChartFilter';
import { useTools } from '../components/Charts/useTools';
import { OnceSynced } from '../components/shared/OnceSynced';
import { Chip } from '../components/kit/Chip';
import { Loading } from '../components/kit/Loading';
import { PillButton } from '../components/kit/PillButton';
import { RoundButton } from '../components/kit/RoundButton';
import { Segments } from '../components/kit/Segments';
import { Screen } from '../components/shared/Screen';
import { useWide } from '../hooks/useWide';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { useFacts, usePreparedFacts } from '../store/facts';
import { useMe, useOrganisation } from '../store/records';

type Props = ScreenProps<ChartParams | undefined>;

export function Charts(props: Props) {
  const t = useText('chartScreen');
  if (usePreparedFacts()) return <ReadyCharts {...props} />;
  return (
    <Screen title={t('title')}>
      <Loading />
    </Screen>
  );
}

function ReadyCharts({ route, navigation }: Props) {
  const t = useText('chartScreen');
  const targetText = useText('targets');
  const wide = useWide();
  const me = useMe();
  const targets = useOrganisation();
  const countsSites = scopesOf(me, 'count').includes('site');
  const facts = useFacts();
  const tools = useTools(facts);
  const { filter, preset } = useChartFilter(route.params, facts.today);
  const [sheet, setSheet] = useState<'filter' | 'report' | 'export' | 'targets'>();
  const close = () => setSheet(undefined);
  const input = useMemo(
    (): CardInput => ({ facts, filter, figures: computeFigures(facts, filter), words: tools.words, targets }),
    [facts, filter, tools, targets],
  );
  // What lies below the fold is drawn after the first screenful.
  const laterInput = useDeferredValue<CardInput | null>(input, null);
  const narrow = (change: Narrowing) => navigation.setParams(change);
  const chooseQuestion = useCallback((question: string) => navigation.setParams({ question }), [navigation]);

  const names = (Object.keys(groups) as GroupName[]).filter(
    (name) => name !== 'injuries' || can(me, 'seeInjuries'),
  );
  const group = names.find((name) => name === route.params?.group) ?? 'trends';
  const Group = groups[group];

  const opens = {
    filter: { icon: 'funnel-outline', label: t('filter'), onPress: () => setSheet('filter') },
    report: { icon: 'document-text-outline', label: t('report'), onPress: () => setSheet('report') },
    targets: { icon: 'flag-outline', label: targetText('set'), onPress: () => setSheet('targets') },
  } as const;
  const setTargets = can(me, 'administer') && <PillButton variant="text" {...opens.targets} />;
  const filters = (
    <ChartFilters
      filter={filter}
      preset={preset}
      sites={countsSites ? facts.sites.filter(({ id }) => me.siteIds?.includes(id)) : facts.sites}
      onSite={(siteId) => navigation.setParams({ siteId })}
      onNarrow={narrow}
      onPeriod={(period) =>
        navigation.setParams(
          typeof period === 'string'
            ? { period, from: undefined, to: undefined }
            : { period: undefined, from: period.from, to: period.to },
        )
      }
    >
      {wide && <Chip {...opens.filter} />}
    </ChartFilters>
  );
  const actions = (
    <>
      {wide ? setTargets : <RoundButton {...opens.filter} />}
      {can(me, 'export') && (
        <>
          <RoundButton icon="share-outline" label={t('export')} onPress={() => setSheet('export')} />
          {wide ? (
            <PillButton variant="secondary" {...opens.report} />
          ) : (
            <RoundButton variant="primary" {...opens.report} />
          )}
        </>
      )}
    </>
  );

  return (
    <ChartContext value={tools}>
      <Screen title={t('title')} actions={actions} pinned={wide && filters}>
        {!wide && filters}
        <OnceSynced>
          {!can(me, 'count') && (
            <AppText variant="caption">{t(countsSites ? 'ownSites' : 'ownRecords')}</AppText>
          )}
          <Dashboard input={input} />
          <Segments
            kind="tabs"
            label={t('groups')}
            options={names.map((value) => ({ value, label: t(value) }))}
            value={group}
            onChange={(name) => navigation.setParams({ group: name })}
          />
          {laterInput && (
            <FilterContext value={laterInput.filter}>
              <Group input={laterInput} question={route.params?.question} onQuestion={chooseQuestion} />
            </FilterContext>
          )}
          {!wide && setTargets}
        </OnceSynced>
        {sheet === 'filter' && (
          <FilterSheet facts={facts} filter={filter} onChange={narrow} onClose={close} />
        )}
        {sheet === 'report' && (
          <ReportSheet facts={facts} filter={filter} startsMonthly={preset === 'last12'} onClose={close} />
        )}
        {sheet === 'export' && <ExportSheet filter={filter} onClose={close} />}
        {sheet === 'targets' && <TargetsSheet onClose={close} />}
      </Screen>
    </ChartContext>
  );
}
