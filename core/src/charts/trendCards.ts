import type { Drill } from '../kpis/drill';
import type { MonthCounts, Timeliness } from '../kpis/figures';
import { overlap, wholeMonths, wholeYear } from '../kpis/period';
import { categories, type Category } from '../records/incident';
import { observationTypes, type ObservationType } from '../records/observation';
import { observationTypeLabels, shortCategoryLabels } from '../text/vocabulary';
import { countCell, type Card, type CardInput } from './card';
import type { Paint } from './drawing';
import { monthName, monthTick } from './months';

// Each of these cards is left out when it has no data.

export const categoryPaints: Record<Category, Paint> = {
  safety: { fill: 'safety' },
  health: { fill: 'health', texture: 'rising' },
  environment: { fill: 'environment', texture: 'dots' },
  equipment_damage: { fill: 'equipment_damage' },
  property_damage: { fill: 'property_damage', texture: 'falling' },
};

const observationPaints: Record<ObservationType, Paint> = {
  behaviour: { fill: 'safety' },
  inspection: { fill: 'environment', texture: 'dots' },
  unsafe_situation: { fill: 'equipment_damage', texture: 'rising' },
  deviation: { fill: 'property_damage', texture: 'falling' },
  lmra: { fill: 'health', texture: 'upright' },
};

/** More bars than this are too thin for a phone, so the chart turns to years. */
const MAX_MONTH_COLUMNS = 36;

interface Counted<Key extends string> {
  id: string;
  of: 'incidents' | 'observations' | 'doneActions';
  months: readonly MonthCounts<Key>[];
  series: { key: Key; label: string; paint: Paint; group: Pick<Drill, 'by' | 'is'> }[];
}

function columnsCard<Key extends string>(
  input: CardInput,
  { id, of, months, series: all }: Counted<Key>,
): Card | undefined {
  const { figures, filter, words } = input;
  const { t, number } = words;
  const series = all.filter(({ key }) => months.some((month) => month[key] > 0));
  if (series.length === 0) return undefined;

  const yearly = months.length > MAX_MONTH_COLUMNS;
  const buckets = new Map<string, MonthCounts<Key>[]>();
  for (const month of months) {
    const name = yearly ? month.month.slice(0, 4) : month.month;
    buckets.set(name, [...(buckets.get(name) ?? []), month]);
  }
  const stacks = [...buckets].map(([name, bucket]) => {
    const parts = series.map(({ key }) => bucket.reduce((total, month) => total + month[key], 0));
    const count = parts.reduce((total, part) => total + part, 0);
    const label = yearly ? name : monthName(input, name);
    const named = series.flatMap((entry, index) =>
      parts[index] ? `${entry.label} ${number(parts[index])}` : [],
    );
    const period = overlap(figures.trend, yearly ? wholeYear(Number(name)) : wholeMonths(name));
    return {
      label,
      parts,
      count,
      tick: yearly ? { short: name } : monthTick(input, name),
      readout: [`${label}: ${t(`${of}Count`, { count, number: number(count) })}`, ...named].join(' · '),
      drill: { ...filter, ...period, of } satisfies Drill,
    };
  });

  return {
    id,
    title: t(yearly ? 'perYear' : 'perMonth', { what: t(of) }),
    chart: { kind: 'columns', series, stacks },
    table: {
      columns: [t(yearly ? 'year' : 'month'), t('total'), ...series.map(({ label }) => label)],
      rows: stacks.map(({ label, count, parts, drill }) => ({
        label,
        cells: [
          countCell(words, count, drill),
          ...series.map(({ group }, index) => countCell(words, parts[index] ?? 0, { ...drill, ...group })),
        ],
      })),
    },
  };
}

export const trendCard = (input: CardInput) =>
  columnsCard(input, {
    id: 'trend',
    of: 'incidents',
    months: input.figures.trend.incidents,
    series: categories.map((key) => ({
      key,
      label: shortCategoryLabels[key][input.words.language],
      paint: categoryPaints[key],
      group: { by: 'category', is: key },
    })),
  });

export function observationCard(input: CardInput): Card | undefined {
  const { figures, filter, words } = input;
  const card = columnsCard(input, {
    id: 'observations',
    of: 'observations',
    months: figures.trend.observations,
    series: observationTypes.map((key) => ({
      key,
      label: observationTypeLabels[key][words.language],
      paint: observationPaints[key],
      group: { by: 'type', is: key },
    })),
  });
  const drill: Drill = { ...filter, of: 'observations' };
  const total = { label: words.period(filter), count: figures.observations, drill };
  return card && { ...card, method: words.t('observationsNote'), asides: [total] };
}

export function doneActionsCard(input: CardInput): Card | undefined {
  const series = (key: Timeliness, paint: Paint) => {
    const group = { by: 'onTime', is: String(key === 'onTime') } as const;
    return { key, paint, group, label: input.words.group(group) };
  };
  return columnsCard(input, {
    id: 'doneActions',
    of: 'doneActions',
    months: input.figures.trend.doneActions,
    series: [series('onTime', { fill: 'primary' }), series('late', { fill: 'moderate', texture: 'rising' })],
  });
}
