import type { CardInput } from '@incident/core/charts/card';
import { computeFigures } from '@incident/core/kpis/figures';
import { can, scopesOf } from '@incident/core/rules/permissions';
import { useDeferredValue, useMemo, useState } from 'react';
import { AppText } from '../components/kit/AppText';
import { Analysis } from '../components/Charts/Analysis';
import { ChartContext } from '../components/Charts/chartContext';
import { ChartFilters } from '../components/Charts/ChartFilters';
import { Dashboard } from '../components/Charts/Dashboard';
import { ExportSheet } from '../components/Charts/ExportSheet';
import { useChartFilter, type ChartParams } from '../components/Charts/useChartFilter';
import { useTools } from '../components/Charts/useTools';
import { OnceSynced } from '../components/shared/OnceSynced';
import { RoundButton } from '../components/kit/RoundButton';
import { Screen } from '../components/shared/Screen';
import { useWide } from '../hooks/useWide';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { useFacts } from '../store/facts';
import { useMe } from '../store/records';

export function Charts({ route, navigation }: ScreenProps<ChartParams | undefined>) {
  const t = useText('chartScreen');
  const wide = useWide();
  const me = useMe();
  const countsSites = scopesOf(me, 'count').includes('site');
  const facts = useFacts();
  const tools = useTools(facts);
  const { filter, preset } = useChartFilter(route.params, facts.today);
  const [exporting, setExporting] = useState(false);
  const input = useMemo(
    (): CardInput => ({ facts, filter, figures: computeFigures(facts, filter), words: tools.words }),
    [facts, filter, tools],
  );
  // What lies below the fold is drawn after the first screenful.
  const laterInput = useDeferredValue<CardInput | null>(input, null);

  const filters = (
    <ChartFilters
      filter={filter}
      preset={preset}
      sites={countsSites ? facts.sites.filter(({ id }) => me.siteIds?.includes(id)) : facts.sites}
      onSite={(siteId) => navigation.setParams({ siteId })}
      onPeriod={(period) =>
        navigation.setParams(
          typeof period === 'string'
            ? { period, from: undefined, to: undefined }
            : { period: undefined, from: period.from, to: period.to },
        )
      }
    />
  );
  const actions = (
    <>
      {wide && filters}
      {can(me, 'export') && (
        <RoundButton icon="share-outline" label={t('export')} onPress={() => setExporting(true)} />
      )}
    </>
  );

  return (
    <ChartContext value={tools}>
      <Screen title={t('title')} actions={actions} pinned={!wide && filters}>
        <OnceSynced>
          {!can(me, 'count') && (
            <AppText variant="caption">{t(countsSites ? 'ownSites' : 'ownRecords')}</AppText>
          )}
          <Dashboard input={input} />
          {laterInput && <Analysis input={laterInput} showsRates={can(me, 'seeInjuries')} />}
        </OnceSynced>
        {exporting && <ExportSheet filter={filter} onClose={() => setExporting(false)} />}
      </Screen>
    </ChartContext>
  );
}
