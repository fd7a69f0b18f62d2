import { LIKELIHOOD_OPTIONS } from '../forms/content/core';
import { labelIn } from '../forms/definition';
import { RISK_ROWS } from '../forms/risk';
import { actionAgeNames, riskCell, UNSET } from '../kpis/dimensions';
import type { Drill } from '../kpis/drill';
import type { SubstanceFigures } from '../kpis/environment';
import { narrowed } from '../kpis/narrowing';
import { incidentsIn } from '../kpis/populations';
import { answerDimension, questionOf } from '../kpis/questions';
import { largestFirst, rank, vitalFew, type Ranking } from '../kpis/ranking';
import { observationTypes } from '../records/observation';
import { observationTypeLabels, severityLabels } from '../text/vocabulary';
import { countCell, datumOf, shareTable, type Bar, type Card, type CardInput, type Datum } from './card';
import { DASH, type Wording } from './wording';

// Each of these cards is left out when it has no data.

const MAX_ANSWERS = 12;
const MAX_SITE_BARS = 12;

function rankedBars(words: Wording, { groups, other }: Ranking, base: Drill): Bar[] {
  const bars: Bar[] = groups.map(({ key, count }) => datumOf(words, count, { ...base, is: key }));
  const besides = groups.map(({ key }) => key);
  return other > 0 ? [...bars, { ...datumOf(words, other, { ...base, besides }), faint: true }] : bars;
}

const unclassified = (words: Wording, ranking: Ranking, base: Drill) =>
  ranking.unclassified > 0 ? [datumOf(words, ranking.unclassified, { ...base, is: UNSET })] : [];

export function rootCauseCard({ figures: { rootCauses }, filter, words }: CardInput): Card | undefined {
  const { t } = words;
  const base: Drill = { ...filter, of: 'incidents', by: 'rootCause' };
  const vital = vitalFew(rootCauses);
  const bars = rankedBars(words, rootCauses, base).map((bar, index) => ({ ...bar, faint: index >= vital }));
  const [first] = bars;
  if (!first) return undefined;
  const total = bars.reduce((sum, bar) => sum + bar.count, 0);
  let reached = 0;
  return {
    id: 'rootCauses',
    title: t('rootCauses'),
    note: t('mostCommonCause', { name: first.label, incidents: words.incidents(first.count) }),
    method: t('vitalFew'),
    chart: { kind: 'bars', bars },
    asides: unclassified(words, rootCauses, base),
    table: {
      columns: [t('rootCause'), t('incidents'), t('cumulative')],
      rows: bars.map(({ label, count, drill }) => ({
        label,
        cells: [countCell(words, count, drill), { text: words.percent((reached += count) / total) }],
      })),
    },
  };
}

export function answerCard({ facts, filter, words }: CardInput, question: string): Card {
  const { t } = words;
  const incidents = incidentsIn(narrowed(facts, filter), filter);
  const ranking = rank(incidents, answerDimension(question), MAX_ANSWERS);
  const base: Drill = { ...filter, of: 'incidents', by: 'answer', question };
  const bars = rankedBars(words, ranking, base);
  return {
    id: 'answers',
    title: t('byQuestion'),
    subject: words.question(question),
    note: questionOf(facts.library, question)?.type === 'many' ? t('severalAnswers') : undefined,
    chart: { kind: 'bars', bars },
    asides: unclassified(words, ranking, base),
    table: shareTable(words, [t('answer'), t('incidents')], bars, incidents.length - ranking.unclassified),
  };
}

/** The first sites, then the others as one bar, then what has no site. */
function fewSiteBars(words: Wording, bars: readonly Bar[]): Bar[] {
  const sites = bars.filter(({ faint }) => !faint);
  const shown = sites.slice(0, MAX_SITE_BARS);
  const rest = sites.slice(MAX_SITE_BARS).reduce((sum, { count }) => sum + count, 0);
  const besides = shown.flatMap(({ drill }) => drill.is ?? []);
  const other = shown[0] && rest > 0 && datumOf(words, rest, { ...shown[0].drill, is: undefined, besides });
  return [...shown, ...(other ? [{ ...other, faint: true }] : []), ...bars.filter(({ faint }) => faint)];
}

export function siteCard({ figures: { bySite }, filter, words }: CardInput): Card | undefined {
  if (bySite.length < 2 || !bySite.some(({ incidents }) => incidents > 0)) return undefined;
  const { t, number } = words;
  const drillOf = (siteId: string | null): Drill => ({
    ...filter,
    of: 'incidents',
    by: 'site',
    is: siteId ?? UNSET,
  });
  const withHours = bySite.some((site) => site.per100000Hours !== null);
  const bars = bySite.map(({ siteId, incidents, per100000Hours }): Bar => ({
    ...datumOf(words, incidents, drillOf(siteId)),
    faint: siteId === null,
    detail: per100000Hours === null ? undefined : t('sitePerHours', { rate: number(per100000Hours) }),
  }));
  return {
    id: 'sites',
    title: t('sites'),
    method: t('sitesNote'),
    chart: { kind: 'bars', bars: fewSiteBars(words, bars) },
    table: {
      columns: [t('site'), t('incidents'), t('nearMisses'), ...(withHours ? [t('perHours')] : [])],
      rows: bySite.map(({ siteId, incidents, nearMisses, per100000Hours }) => ({
        label: words.site(siteId ?? UNSET),
        cells: [
          countCell(words, incidents, drillOf(siteId)),
          countCell(words, nearMisses, { ...drillOf(siteId), of: 'nearMisses' }),
          ...(withHours ? [{ text: number(per100000Hours) }] : []),
        ],
      })),
    },
  };
}

function cellsOf(words: Wording, counts: Record<string, number>, base: Drill): Record<string, Datum> {
  return Object.fromEntries(
    Object.entries(counts).map(([is, count]) => [is, datumOf(words, count, { ...base, is })]),
  );
}

export function riskCard({ figures: { byRisk }, filter, words }: CardInput): Card | undefined {
  if (Object.keys(byRisk).length === 0) return undefined;
  const { t, language } = words;
  const base: Drill = { ...filter, of: 'incidents', by: 'risk' };
  return {
    id: 'risk',
    title: t('risk'),
    note: t('riskNote'),
    chart: { kind: 'risk', cells: cellsOf(words, byRisk, base) },
    table: {
      columns: [t('outcome'), ...LIKELIHOOD_OPTIONS.map(({ label }) => labelIn(label, language))],
      rows: RISK_ROWS.map((severity) => ({
        label: severityLabels[severity][language],
        cells: LIKELIHOOD_OPTIONS.map(({ code }) => riskCell(severity, code)).map((is) =>
          countCell(words, byRisk[is] ?? 0, { ...base, is }),
        ),
      })),
    },
  };
}

export function bodyCard({ figures: { byBodyPart }, filter, words }: CardInput): Card | undefined {
  const base: Drill = { ...filter, of: 'incidents', by: 'bodyPart' };
  const parts = largestFirst(new Map(Object.entries(byBodyPart)));
  if (parts.length === 0) return undefined;
  return {
    id: 'body',
    title: words.t('body'),
    chart: { kind: 'body', cells: cellsOf(words, byBodyPart, base) },
    table: {
      columns: [words.t('bodyPart'), words.t('incidents')],
      rows: parts.map(({ key: is, count }) => ({
        label: words.group({ by: 'bodyPart', is }),
        cells: [countCell(words, count, { ...base, is })],
      })),
    },
  };
}

export function actionAgeCard({ figures, filter, words }: CardInput): Card | undefined {
  if (figures.openActions === 0) return undefined;
  const bars = actionAgeNames.map((is) =>
    datumOf(words, figures.openActionsByAge[is], { ...filter, of: 'openActions', by: 'age', is }),
  );
  return {
    id: 'actionAge',
    title: words.t('actionAge'),
    chart: { kind: 'bars', bars },
    table: shareTable(words, [words.t('age'), words.t('actions')], bars, figures.openActions),
  };
}

export function observationSiteCard({ figures: { bySite }, filter, words }: CardInput): Card | undefined {
  const { t, number, language } = words;
  const sites = bySite
    .map(({ siteId, observations }) => ({
      ...datumOf(
        words,
        observationTypes.reduce((sum, type) => sum + observations[type], 0),
        { ...filter, of: 'observations', by: 'site', is: siteId ?? UNSET },
      ),
      faint: siteId === null,
      observations,
    }))
    .sort((a, b) => Number(a.faint) - Number(b.faint) || b.count - a.count);
  if (sites.length < 2 || !sites.some(({ count }) => count > 0)) return undefined;
  const bars = sites.map(({ observations: { unsafe_situation: unsafe }, ...bar }): Bar => ({
    ...bar,
    detail: unsafe > 0 ? t('unsafeCount', { count: unsafe, number: number(unsafe) }) : undefined,
  }));
  return {
    id: 'observationSites',
    title: t('observationSites'),
    method: t('observationsNote'),
    chart: { kind: 'bars', bars: fewSiteBars(words, bars) },
    table: {
      columns: [
        t('site'),
        t('total'),
        ...observationTypes.map((type) => observationTypeLabels[type][language]),
      ],
      rows: sites.map(({ label, count, drill, observations }) => ({
        label,
        cells: [
          countCell(words, count, drill),
          ...observationTypes.map((type) => countCell(words, observations[type], { ...drill, type })),
        ],
      })),
    },
  };
}

export function environmentCard({ figures: { environment }, filter, words }: CardInput): Card | undefined {
  const { incidents: count, bySubstance } = environment;
  if (count === 0) return undefined;
  const { t, number } = words;
  const drill: Drill = { ...filter, of: 'environmental' };
  const amountOf = ({ amounts, withoutAmount }: SubstanceFigures) => {
    const known = Object.entries(amounts).map(
      ([is, amount]) => `${number(amount, 3)} ${is === 'm3' ? 'm³' : is}`,
    );
    if (known.length === 0) return DASH;
    return withoutAmount > 0 ? t('atLeast', { amount: known.join(' + ') }) : known.join(' + ');
  };
  return {
    id: 'environment',
    title: t('environmental'),
    method: t('environmentMethod'),
    asides: [{ label: t('total'), count, drill }],
    ...(bySubstance.some(({ substance, amounts }) => substance || Object.keys(amounts).length > 0) && {
      table: {
        columns: [t('substance'), t('incidents'), t('amount')],
        rows: bySubstance.map((group) => {
          const selected: Drill = { ...drill, by: 'substance', is: group.substance ?? UNSET };
          return {
            label: words.group(selected),
            cells: [countCell(words, group.incidents, selected), { text: amountOf(group) }],
          };
        }),
      },
    }),
  };
}
