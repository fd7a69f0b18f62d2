import { findInsights } from '@incident/core/kpis/insights';
import { presetPeriod } from '@incident/core/kpis/period';
import { useMemo } from 'react';
import { useFacts, usePreparedFacts } from '../../store/facts';
import { InsightNotice } from './InsightNotice';
import { useTools } from './useTools';

function Insight() {
  const facts = useFacts();
  const tools = useTools(facts);
  const [insight] = useMemo(() => findInsights(facts, presetPeriod('last12', facts.today)), [facts]);
  return insight ? <InsightNotice insight={insight} {...tools} /> : null;
}

/** The most pressing insight of the last twelve months. */
export function FirstInsight() {
  return usePreparedFacts() ? <Insight /> : null;
}
