import {
  actionAgeCard,
  bodyCard,
  observationCard,
  riskCard,
  rootCauseCard,
  siteCard,
} from '@incident/core/charts/breakdownCards';
import type { Card, CardInput, Table } from '@incident/core/charts/card';
import { describeInsight } from '@incident/core/charts/insightText';
import { auditCard, rateCard } from '@incident/core/charts/rateCards';
import { headlineTiles, injuryFrequencyTile } from '@incident/core/charts/tiles';
import { controlCard, pieCard, trendCard } from '@incident/core/charts/trendCards';
import type { Wording } from '@incident/core/charts/wording';
import { formatDate } from '@incident/core/text/format';
import { translator } from '@incident/core/text/translate';
import type { Block, DocumentModel } from '../../foundation/documents/model';
import { chartPicture } from './chartPicture';

/** The other pictures print every number that their table has. */
const withTable = new Set(['trend', 'sites']);

const MARGIN_LETTERS = 3;
const MOST_LETTERS = 24;
/** Headings are bold, and a word in them cannot wrap. */
const HEADING_WIDTH = 1.4;

function tableBlock({ columns, rows }: Table): Block {
  const texts = rows.map(({ label, cells }) => [label, ...cells.map(({ text }) => text)]);
  const longest = (column: number) => Math.max(...texts.map((row) => row[column]?.length ?? 0));
  return {
    type: 'table',
    columns: columns.map((label, column) => ({
      label,
      weight:
        Math.min(MOST_LETTERS, Math.max(longest(column), label.length * HEADING_WIDTH)) + MARGIN_LETTERS,
      ...(column > 0 && { align: 'right' }),
    })),
    rows: texts,
  };
}

function cardBlocks({ id, title, note, chart, table, asides = [] }: Card, words: Wording): Block[] {
  const blocks: (Block | false | undefined)[] = [
    { type: 'heading', text: title },
    chart && chartPicture(chart, title, words),
    table && (!chart || withTable.has(id)) && tableBlock(table),
    ...asides.map(({ label, count }): Block => ({
      type: 'paragraph',
      text: `${label}: ${words.number(count)}`,
    })),
    note !== undefined && { type: 'paragraph', text: note, muted: true },
  ];
  return blocks.filter((block) => !!block);
}

/** The period's figures and charts. Without `injuryData` nothing in it derives from injured people. */
export function reviewDocument(input: CardInput, organisation: string, injuryData: boolean): DocumentModel {
  const { facts, figures, filter, words } = input;
  const { language } = words;
  const t = translator('review', language);
  const tiles = [...headlineTiles(input), ...(injuryData ? [injuryFrequencyTile(input)] : [])];
  const sentences = figures.insights.map((insight) => describeInsight(insight, words));
  if (figures.incidents === 0) sentences.push(words.t('notEnoughData'));
  if (sentences.length === 0) sentences.push(translator('insights', language)('nothing'));

  const cards = [
    ...(figures.incidents > 0
      ? [trendCard(input), pieCard(input, 'category'), pieCard(input, 'severity'), controlCard(input)]
      : []),
    ...[rootCauseCard, siteCard, riskCard, actionAgeCard, observationCard].map((card) => card(input)),
    ...(injuryData ? [rateCard, auditCard, bodyCard].map((card) => card(input)) : []),
  ];
  return {
    title: t('title'),
    subtitle: [
      organisation,
      words.period(filter),
      filter.siteId ? words.site(filter.siteId) : words.t('allSites'),
    ].join(' · '),
    language,
    footer: t('footer', { organisation, date: formatDate(facts.today, 'date', language) }),
    blocks: [
      { type: 'heading', text: t('figures') },
      tableBlock({
        columns: [words.rate('figure'), words.rate('value'), t('base'), t('previous')],
        rows: [
          [
            words.t('incidents'),
            words.number(figures.incidents),
            '',
            words.number(figures.previous.incidents),
          ],
          ...tiles.map(({ title, value, base, previous }) => [title, value, base, previous.value]),
        ].map(([label = '', ...cells]) => ({ label, cells: cells.map((text) => ({ text })) })),
      }),
      { type: 'paragraph', text: t('previousIs', { period: words.period(figures.previous) }), muted: true },
      { type: 'heading', text: t('insights') },
      ...sentences.map((text): Block => ({ type: 'paragraph', text })),
      ...cards.flatMap((card) => (card ? cardBlocks(card, words) : [])),
      { type: 'heading', text: t('formulas') },
      { type: 'fields', fields: tiles.map(({ title, formula }) => ({ label: title, value: formula })) },
    ],
  };
}
