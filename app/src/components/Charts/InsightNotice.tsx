import { describeInsight } from '@incident/core/charts/insightText';
import type { Insight } from '@incident/core/kpis/insights';
import type { IconName } from '../kit/Icon';
import { Notice } from '../kit/Notice';
import type { ChartTools } from './chartContext';

const icons: Record<Insight['rule'], IconName> = {
  highMonth: 'trending-up-outline',
  lowMonth: 'trending-down-outline',
  lastingRise: 'trending-up-outline',
  lastingFall: 'trending-down-outline',
  outcome: 'checkmark-done-outline',
  noOutcome: 'hourglass-outline',
  quietSite: 'volume-mute-outline',
  unaddressed: 'alert-circle-outline',
  overduePile: 'time-outline',
  repeatedCause: 'repeat-outline',
};

type Props = ChartTools & { insight: Insight };

export function InsightNotice({ insight, words, open }: Props) {
  return (
    <Notice
      testID="insight"
      tone={insight.rule === 'unaddressed' ? 'danger' : 'info'}
      icon={icons[insight.rule]}
      text={describeInsight(insight, words)}
      onPress={() => open(insight.drill)}
    />
  );
}
