import type { CardInput } from '@incident/core/charts/card';
import { headlineTiles, injuryFrequencyTile } from '@incident/core/charts/tiles';
import { pieCard, trendCard, type PieSplit } from '@incident/core/charts/trendCards';
import { memo, useState } from 'react';
import { useLargeText } from '../../hooks/useLargeText';
import { useWide } from '../../hooks/useWide';
import { useText } from '../../i18n/useText';
import { Card } from '../kit/Card';
import { EmptyState } from '../kit/EmptyState';
import { Notice } from '../kit/Notice';
import { Segments } from '../kit/Segments';
import { Stack } from '../kit/Stack';
import { ChartCard } from './ChartCard';
import { useChartTools } from './chartContext';
import { Grid } from './Grid';
import { InsightNotice } from './InsightNotice';
import { KpiTile } from './KpiTile';

type Props = { input: CardInput };

/** What the screen leads with: the tiles, the insights and the two main charts. */
export const Dashboard = memo(function Dashboard({ input }: Props) {
  const t = useText('chartScreen');
  const insights = useText('insights');
  const tools = useChartTools();
  const wide = useWide();
  const narrow = useLargeText() ? [1] : [1, 1];
  const [split, setSplit] = useState<PieSplit>('category');
  const { facts, figures, words } = input;
  const tiles = [
    ...headlineTiles(input),
    ...(wide && facts.hours.length > 0 ? [injuryFrequencyTile(input)] : []),
  ];
  const splits = (['category', 'severity'] as const).map((value) => ({ value, label: words.t(value) }));
  const hasIncidents = figures.incidents > 0;
  const notices = figures.insights.map((insight, index) => (
    <InsightNotice key={index} insight={insight} {...tools} />
  ));
  // On a phone, more than one would push the charts off the first screen.
  const leading = wide ? notices.length : 1;

  return (
    <>
      {(hasIncidents || facts.incidents.length + facts.actions.length > 0) && (
        <Grid
          weights={wide ? tiles.map(() => 1) : narrow}
          items={tiles.map((tile) => (
            <KpiTile key={tile.id} tile={tile} />
          ))}
        />
      )}
      {(hasIncidents || figures.insights.length > 0) && (
        <Stack gap="sm">
          {notices.slice(0, leading)}
          {figures.insights.length === 0 && (
            <Notice tone="neutral" icon="checkmark-circle-outline" text={insights('nothing')} />
          )}
        </Stack>
      )}
      {hasIncidents ? (
        <Grid
          weights={wide ? [3, 2] : [1]}
          items={[
            <ChartCard key="trend" card={trendCard(input)} />,
            <ChartCard
              key="pie"
              card={pieCard(input, split)}
              footer={<Segments label={t('split')} options={splits} value={split} onChange={setSplit} />}
            />,
          ]}
        />
      ) : (
        <Card>
          <EmptyState
            icon="bar-chart-outline"
            title={words.t('notEnoughData')}
            text={t(facts.incidents.length > 0 ? 'noIncidentsHere' : 'noIncidentsYet')}
          />
        </Card>
      )}
      {notices.slice(leading)}
    </>
  );
});
