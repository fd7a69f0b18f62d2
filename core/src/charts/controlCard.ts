import type { Drill } from '../kpis/drill';
import { wholeMonths } from '../kpis/period';
import { countCell, type Card, type CardInput } from './card';
import { monthName, monthTick } from './months';
import { DASH } from './wording';

export function controlCard(input: CardInput): Card {
  const { figures, filter, words } = input;
  const { t, number } = words;
  const points = figures.trend.control;
  const card = { id: 'control', title: t('control') };
  if (!points.some(({ limits }) => limits))
    return { ...card, note: t('noBaselineYet'), method: t('tooLittleHistory') };

  const marks = points.map((point) => {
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
      tick: monthTick(input, month),
      readout: readout.join(' · '),
    };
  });
  const unusual = marks.flatMap(({ label, limits }) => (limits?.signal ? label : []));
  return {
    ...card,
    note:
      unusual.length > 0
        ? t('unusualMonths', { count: unusual.length, months: unusual.join(', ') })
        : t('noUnusualMonth'),
    method: [
      t('controlNote'),
      t('controlMethod'),
      ...(marks.some(({ limits }) => limits?.byHours) ? [t('controlByHours')] : []),
    ].join(' '),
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
