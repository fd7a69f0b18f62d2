import { UNSET } from '../kpis/dimensions';
import type { Drill } from '../kpis/drill';
import type { MonthCounts } from '../kpis/figures';
import { monthOf, overlap, wholeMonths, wholeYear, type Month } from '../kpis/period';
import { categories, severities, type Category, type Severity } from '../records/incident';
import { formatDate } from '../text/format';
import type { Language } from '../text/languages';
import { shortCategoryLabels } from '../text/vocabulary';
import { countCell, datumOf, shareTable, type Card, type CardInput, type Datum, type Series } from './card';
import type { Paint } from './drawing';
import type { Tick } from './timeAxes';
import { DASH } from './wording';

const categoryPaints: Record<Category, Paint> = {
  safety: { fill: 'safety' },
  health: { fill: 'health', texture: 'rising' },
  environment: { fill: 'environment', texture: 'dots' },
  equipment_damage: { fill: 'equipment_damage' },
  property_damage: { fill: 'property_damage', texture: 'falling' },
};

const severityPaints: Record<Severity, Paint> = {
  minor: { fill: 'minor', texture: 'dots' },
  moderate: { fill: 'moderate' },
  serious: { fill: 'serious', texture: 'rising' },
  fatal: { fill: 'fatal' },
};

/** More bars than this are too thin for a phone, so the chart turns to years. */
const MAX_MONTH_COLUMNS = 36;

const monthTick = (month: Month, language: Language): Tick => ({
  short: formatDate(month, 'shortMonth', language),
  narrow: formatDate(month, 'monthLetter', language),
  year: month.slice(0, 4),
});

function monthName({ facts, words }: CardInput, month: Month): string {
  const name = `${formatDate(month, 'shortMonth', words.language)} ${month.slice(0, 4)}`;
  return month === monthOf(facts.today) ? words.t('soFar', { name }) : name;
}

function categorySeries({ figures, filter, words }: CardInput) {
  return categories
    .filter((category) => figures.byCategory[category] > 0)
    .map((category) => ({
      category,
      label: shortCategoryLabels[category][words.language],
      count: figures.byCategory[category],
      paint: categoryPaints[category],
      drill: { ...filter, of: 'incidents', by: 'category', is: category } satisfies Drill,
    }));
}

export function trendCard(input: CardInput): Card {
  const { figures, filter, words } = input;
  const { t, number } = words;
  const yearly = figures.byMonth.length > MAX_MONTH_COLUMNS;
  const buckets = new Map<string, MonthCounts<Category>[]>();
  for (const month of figures.byMonth) {
    const key = yearly ? month.month.slice(0, 4) : month.month;
    buckets.set(key, [...(buckets.get(key) ?? []), month]);
  }

  const series = categorySeries(input);
  const stacks = [...buckets].map(([key, months]) => {
    const sum = (field: Category | 'total') => months.reduce((total, month) => total + month[field], 0);
    const label = yearly ? key : monthName(input, key);
    const parts = series.map(({ category }) => sum(category));
    const named = series.flatMap((entry, index) =>
      parts[index] ? `${entry.label} ${number(parts[index])}` : [],
    );
    const period = overlap(filter, yearly ? wholeYear(Number(key)) : wholeMonths(key));
    return {
      label,
      parts,
      count: sum('total'),
      tick: yearly ? { short: key } : monthTick(key, words.language),
      readout: [`${label}: ${words.incidents(sum('total'))}`, ...named].join(' · '),
      drill: { ...filter, ...period, of: 'incidents' } satisfies Drill,
    };
  });

  return {
    id: 'trend',
    title: t(yearly ? 'perYear' : 'perMonth'),
    chart: { kind: 'columns', series, stacks },
    table: {
      columns: [t(yearly ? 'year' : 'month'), t('total'), ...series.map(({ label }) => label)],
      rows: stacks.map(({ label, count, parts, drill }) => ({
        label,
        cells: [
          countCell(words, count, drill),
          ...series.map(({ category }, index) =>
            countCell(words, parts[index] ?? 0, { ...drill, by: 'category', is: category }),
          ),
        ],
      })),
    },
  };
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

function changeSentences({ figures: { change }, words }: CardInput): string[] {
  if (!change) return [];
  const { t, number, period } = words;
  const { now, before } = change;
  return [
    t('compared', {
      number: number(now.incidents),
      now: period(now),
      earlier: number(before.incidents),
      before: period(before),
    }),
    ...(change.byHours ? [t('comparedByHours')] : []),
    t(change.verdict),
  ];
}

export function controlCard(input: CardInput): Card {
  const { figures, filter, words } = input;
  const { t, number } = words;
  const card = { id: 'control', title: t('control') };
  const sentences = (...parts: (string | false)[]) =>
    [...parts, ...changeSentences(input)].filter(Boolean).join(' ');
  if (!figures.control.some(({ limits }) => limits))
    return { ...card, note: sentences(t('tooLittleHistory')) };

  const marks = figures.control.map((point) => {
    const { month, count, limits } = point;
    const label = monthName(input, month);
    const range = limits ? t('range', { low: number(limits.low), high: number(limits.high) }) : DASH;
    const verdict = t(limits ? (limits.signal ?? 'ordinary') : 'noBaseline');
    const readout = [
      `${label}: ${words.incidents(count)}`,
      verdict,
      ...(limits ? [t('usualIs', { range })] : []),
    ];
    const drill: Drill = { ...filter, ...wholeMonths(month), of: 'incidents' };
    return {
      ...point,
      label,
      range,
      verdict,
      drill,
      tick: monthTick(month, words.language),
      readout: readout.join(' · '),
    };
  });
  return {
    ...card,
    note: sentences(t('controlNote'), marks.some(({ limits }) => limits?.byHours) && t('controlByHours')),
    chart: { kind: 'control', marks },
    table: {
      columns: [t('month'), t('incidents'), t('usual'), t('usualRange'), t('verdict')],
      rows: marks.map(({ label, count, limits, range, verdict, drill }) => ({
        label,
        cells: [
          countCell(words, count, drill),
          { text: number(limits?.expected ?? null) },
          { text: range },
          { text: verdict },
        ],
      })),
    },
  };
}
