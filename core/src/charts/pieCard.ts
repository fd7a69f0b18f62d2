import { UNSET } from '../kpis/dimensions';
import { categories, severities, type Severity } from '../records/incident';
import { shortCategoryLabels } from '../text/vocabulary';
import { datumOf, shareTable, type Card, type CardInput, type Datum, type Series } from './card';
import type { Paint } from './drawing';
import { categoryPaints } from './trendCards';

const severityPaints: Record<Severity, Paint> = {
  minor: { fill: 'minor', texture: 'dots' },
  moderate: { fill: 'moderate' },
  serious: { fill: 'serious', texture: 'rising' },
  fatal: { fill: 'fatal' },
};

function categorySeries({ figures, filter, words }: CardInput): Series[] {
  return categories
    .filter((category) => figures.byCategory[category] > 0)
    .map((category) => ({
      label: shortCategoryLabels[category][words.language],
      count: figures.byCategory[category],
      paint: categoryPaints[category],
      drill: { ...filter, of: 'incidents', by: 'category', is: category },
    }));
}

function severitySeries({ figures, filter, words }: CardInput): Series[] {
  const slice = (is: string, count: number, paint: Paint) => ({
    ...datumOf(words, count, { ...filter, of: 'incidents', by: 'severity', is }),
    paint,
  });
  return [
    ...severities.map((severity) => slice(severity, figures.bySeverity[severity], severityPaints[severity])),
    slice(UNSET, figures.bySeverity.unset, { fill: 'faint', texture: 'upright' }),
  ].filter(({ count }) => count > 0);
}

export type PieSplit = 'category' | 'severity';

export function pieCard(input: CardInput, split: PieSplit): Card {
  const { figures, filter, words } = input;
  const slices = split === 'category' ? categorySeries(input) : severitySeries(input);
  const total: Datum = {
    label: words.t('total'),
    count: figures.incidents,
    drill: { ...filter, of: 'incidents' },
  };
  return {
    id: 'pie',
    title: words.t(split === 'category' ? 'byCategory' : 'bySeverity'),
    chart: { kind: 'pie', slices, total },
    table: shareTable(words, [words.t(split), words.t('incidents')], [...slices, total], total.count),
  };
}
