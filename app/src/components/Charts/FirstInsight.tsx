import { describeInsight } from '@incident/core/charts/insightText';
import { findInsights } from '@incident/core/kpis/insights';
import { presetPeriod } from '@incident/core/kpis/period';
import { useMemo } from 'react';
import { useDeferredFacts, usePreparedFacts } from '../../store/facts';
import { Notice } from '../kit/Notice';
import { findingIcons } from './findingIcons';
import { useTools } from './useTools';

function Insight() {
  const facts = useDeferredFacts();
  const { words, open } = useTools(facts);
  const [insight] = useMemo(() => findInsights(facts, presetPeriod('last12', facts.today)), [facts]);
  if (!insight) return null;
  return (
    <Notice
      testID="insight"
      tone={insight.rule === 'unaddressed' ? 'danger' : 'info'}
      icon={findingIcons[insight.rule]}
      text={describeInsight(insight, words)}
      onPress={() => open(insight.drill)}
    />
  );
}

/** The most pressing insight of the last twelve months. Shown or not, it has the facts ready for Charts. */
export function FirstInsight({ isShown }: { isShown: boolean }) {
  return usePreparedFacts() && isShown ? <Insight /> : null;
}
