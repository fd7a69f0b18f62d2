import {
  bodyCard,
  environmentCard,
  riskCard,
  rootCauseCard,
  siteCard,
} from '@incident/core/charts/breakdownCards';
import type { Card, CardInput } from '@incident/core/charts/card';
import { controlCard } from '@incident/core/charts/controlCard';
import { whatChanged, whatNeedsDoing, type Finding } from '@incident/core/charts/findings';
import { PICTURE_WIDTH } from '@incident/core/charts/picture';
import { pieCard } from '@incident/core/charts/pieCard';
import { auditCard, rateCard, rollingCard } from '@incident/core/charts/rateCards';
import {
  injuryFrequencyTarget,
  latestRolling,
  rollingStanding,
  type Standing,
} from '@incident/core/charts/targets';
import { headlineTiles, injuryFrequencyTile } from '@incident/core/charts/tiles';
import { observationCard, trendCard } from '@incident/core/charts/trendCards';
import { DASH, type Wording } from '@incident/core/charts/wording';
import type { Drill } from '@incident/core/kpis/drill';
import { isNarrowed } from '@incident/core/kpis/filter';
import { monthOf } from '@incident/core/kpis/period';
import { formatDate } from '@incident/core/text/format';
import { capitalise } from '@incident/core/text/capitalise';
import { translator } from '@incident/core/text/translate';
import { incidentStatusLabels } from '@incident/core/text/vocabulary';
import { daysBetween } from '@incident/core/time/calendar';
import type { Block, DocumentModel, Letterhead, Row, Tile } from '../../foundation/documents/model';
import { cardBlocks, chartBlock } from './cardBlocks';
import type { ReviewRecords } from './reviewRecords';

const heading = (text: string, level: 1 | 2 = 1): Block => ({ type: 'heading', text, level });
const remark = (text: string): Block => ({ type: 'paragraph', text, muted: true });
const sideBySide = (...columns: Block[][]): Block[] =>
  columns.length > 1 ? [{ type: 'columns', columns: columns.map((blocks) => ({ blocks })) }] : columns.flat();
const numbered = (number: number | undefined) => (number === undefined ? DASH : `#${number}`);

/** Open actions are counted when the report is made, which can be long after its period. */
const asOfToday = (title: string, { facts, words }: CardInput) =>
  translator('review', words.language)('onDate', {
    title,
    date: formatDate(facts.today, 'date', words.language),
  });

function tile(label: string, value: string, notes: string[], target?: Standing): Tile {
  if (!target) return { label, value, note: notes.join(' · ') };
  return {
    label,
    value,
    note: [notes[0], target.text].join(' · '),
    tone: target.met ? 'success' : 'danger',
  };
}

function keyFigures(input: CardInput, injuryData: boolean): Tile[] {
  const { figures, filter, words } = input;
  const { number } = words;
  const before = (value: string) => translator('tiles', words.language)('previous', { value });
  const rolling = latestRolling(input);
  const ofPeriod = injuryFrequencyTile(input);
  const injuries = rolling
    ? tile(
        words.rate('rolling'),
        number(rolling.value),
        [
          words.rate(isNarrowed(filter) ? 'partOnly' : 'casesIn', {
            count: rolling.cases,
            number: number(rolling.cases),
            period: words.period(rolling.filter),
          }),
        ],
        rollingStanding(input),
      )
    : tile(ofPeriod.title, ofPeriod.value, [ofPeriod.base]);
  return [
    tile(words.t('incidents'), number(figures.incidents), [
      `${words.period(figures.previous)}: ${number(figures.previous.incidents)}`,
    ]),
    ...headlineTiles(input).map(({ id, title, value, base, previous, target }) =>
      id === 'openActions'
        ? tile(asOfToday(title, input), value, [base, `${previous.period}: ${previous.value}`])
        : tile(title, value, [base, before(previous.value)], target),
    ),
    ...(injuryData ? [injuries] : []),
    ...(injuryData || isNarrowed(filter)
      ? []
      : [tile(words.t('observations'), number(figures.observations), [])]),
  ];
}

/** Low enough to leave room for the longest conclusions. */
const TREND_HEIGHT = 170;

function trendPictures(input: CardInput, injuryData: boolean): Block[] {
  const cards = [trendCard(input), injuryData && rollingCard(input)].filter((card) => !!card);
  const width = cards.length > 1 ? PICTURE_WIDTH / 2 : PICTURE_WIDTH;
  return sideBySide(
    ...cards.map(({ title, chart }) =>
      chart
        ? [heading(title, 2), chartBlock(chart, title, input.words, { width, height: TREND_HEIGHT })]
        : [],
    ),
  );
}

/** It has to make sense to someone who reads no further. */
function firstPage(input: CardInput, { conclusions }: ReviewRecords, injuryData: boolean): Block[] {
  const { figures, words } = input;
  const t = translator('insights', words.language);
  const list = (findings: Finding[]): Block => ({ type: 'list', items: findings.map(({ text }) => text) });
  const [changed, toDo] = [whatChanged(input), whatNeedsDoing(input)];
  const unchanged = figures.incidents > 0 ? t('nothing') : words.t('notEnoughData');
  const review = translator('review', words.language);
  const title = review('conclusions');
  // Otherwise a page of green tiles reads as "all targets met".
  const lacksTarget = !injuryData && injuryFrequencyTarget(input) !== undefined;
  return [
    { type: 'tiles', tiles: keyFigures(input, injuryData), perRow: 3, large: true },
    ...(lacksTarget ? [remark(review('targetLeftOut'))] : []),
    ...trendPictures(input, injuryData),
    ...sideBySide(
      [heading(t('changed'), 2), changed.length > 0 ? list(changed) : remark(unchanged)],
      ...(toDo.length > 0 ? [[heading(asOfToday(t('toDo'), input), 2), list(toDo)]] : []),
    ),
    ...(conclusions ? [{ type: 'notice', title, text: conclusions, tone: 'info' } as const] : []),
  ];
}

function graveCases({ cases, moreCases }: ReviewRecords, words: Wording): Block[] {
  if (cases.length === 0) return [];
  const { language, number } = words;
  const t = translator('review', language);
  const severity = (is = '') => (is ? words.group({ by: 'severity', is }) : DASH);
  const rows = cases.map(({ fact, title, status, ...incident }): Row => {
    const done = fact.actions.filter(({ completedOn }) => completedOn).length;
    const kind = fact.nearMiss ? t('nearMiss') : words.group({ by: 'category', is: fact.category });
    const details = [formatDate(fact.day, 'date', language), fact.siteId && words.site(fact.siteId), kind];
    return [
      numbered(incident.number),
      { text: title ?? t('titleWithheld'), note: details.filter(Boolean).join(' · ') },
      severity(fact.severity),
      severity(fact.potentialSeverity),
      incidentStatusLabels[status][language],
      fact.actions.length > 0
        ? t('doneOf', { done: number(done), all: number(fact.actions.length) })
        : t('noAction'),
    ];
  });
  const columns = [
    { label: t('number'), weight: 1 },
    { label: t('incident'), weight: 4.2 },
    ...[words.t('severity'), t('couldHaveBeen'), t('status'), words.t('actions')].map((label) => ({
      label,
      weight: 1.7,
    })),
  ];
  return [
    heading(t('graveCases')),
    { type: 'table', columns, rows },
    ...(moreCases > 0 ? [remark(t('more', { number: number(moreCases) }))] : []),
  ];
}

function overdueActions({ owners }: ReviewRecords, { facts, words }: CardInput): Block[] {
  if (owners.length === 0) return [];
  const { language, number } = words;
  const t = translator('review', language);
  const rows = owners.flatMap(({ name, overdue, actions }): Row[] => [
    { group: `${name} (${number(overdue)})` },
    ...actions.map(({ title, incidentNumber, dueDate }) => [
      title,
      numbered(incidentNumber),
      formatDate(dueDate, 'date', language),
      number(daysBetween(dueDate, facts.today)),
    ]),
    ...(overdue > actions.length ? [[t('more', { number: number(overdue - actions.length) })]] : []),
  ]);
  return [
    heading(t('overdue', { date: formatDate(facts.today, 'date', language) })),
    {
      type: 'table',
      columns: [
        { label: t('action'), weight: 5 },
        { label: t('incident'), weight: 1.2 },
        { label: t('due'), weight: 1.7 },
        { label: t('daysOverdue'), weight: 1.6, align: 'right' },
      ],
      rows,
    },
  ];
}

/** A month has too few incidents for these to say much. A longer period is a management review. */
function longerPeriodCards(input: CardInput, injuryData: boolean): (Card | undefined)[] {
  const control = controlCard(input);
  return [
    ...(input.figures.incidents > 0 ? [pieCard(input, 'category'), pieCard(input, 'severity')] : []),
    control.chart && control,
    riskCard(input),
    ...(injuryData ? [auditCard(input), bodyCard(input)] : []),
  ];
}

/** People type these, and a self-employed person's company bears their name. */
const TYPED_GROUPS: readonly Drill['by'][] = ['rootCause', 'company'];

/** Without `injuryData` no figure in it derives from injured people. */
export function reviewDocument(
  given: CardInput,
  records: ReviewRecords,
  letterhead: Letterhead,
  injuryData: boolean,
): DocumentModel {
  const group: Wording['group'] = (selected) => {
    const name = given.words.group(selected);
    return TYPED_GROUPS.includes(selected.by) ? records.anonymous(name) : name;
  };
  const input = { ...given, words: { ...given.words, group } };
  const { facts, figures, filter, words } = input;
  const t = translator('review', words.language);
  const isMonthly = monthOf(filter.from) === monthOf(filter.to);
  const hasRates = figures.rates.hours !== null || Object.values(figures.rates.cases).some(Boolean);

  const details = [
    ...graveCases(records, words),
    ...overdueActions(records, input),
    ...cardBlocks(siteCard(input), words, true),
    ...[
      rootCauseCard(input),
      observationCard(input),
      environmentCard(input),
      injuryData && hasRates ? rateCard(input) : undefined,
      ...(isMonthly ? [] : longerPeriodCards(input, injuryData)),
    ].flatMap((card) => cardBlocks(card, words)),
  ];
  const formulas = [...headlineTiles(input), ...(injuryData ? [injuryFrequencyTile(input)] : [])].map(
    ({ title, formula }) => ({ label: title, value: formula }),
  );
  const method: Block[] = [heading(t('formulas')), { type: 'fields', fields: formulas }];
  return {
    letterhead,
    kicker: t(isMonthly ? 'monthly' : 'title'),
    title: capitalise(words.period(filter)),
    subtitle: words.selection(filter),
    language: words.language,
    footer: t('footer', {
      organisation: letterhead.name,
      date: formatDate(facts.today, 'date', words.language),
    }),
    blocks: [
      ...firstPage(input, records, injuryData),
      ...(details.length > 0 ? [{ type: 'pageBreak' } as const, ...details, ...method] : []),
    ],
  };
}
