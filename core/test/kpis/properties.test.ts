import fc from 'fast-check';
import { expect, it } from 'vitest';
import * as breakdowns from '../../src/charts/breakdownCards';
import type { Card, CardInput, Datum } from '../../src/charts/card';
import { drawColumns } from '../../src/charts/drawColumns';
import { drawControl } from '../../src/charts/drawControl';
import { drawLine } from '../../src/charts/drawLine';
import { labelWidth, type Label } from '../../src/charts/drawing';
import { controlCard } from '../../src/charts/controlCard';
import { pieCard } from '../../src/charts/pieCard';
import { auditCard, rateCard, rollingCard } from '../../src/charts/rateCards';
import { headlineTiles, injuryFrequencyTile } from '../../src/charts/tiles';
import { doneActionsCard, observationCard, trendCard } from '../../src/charts/trendCards';
import { wordingFor } from '../../src/charts/wording';
import { readDrill, recordsBehind, writeDrill } from '../../src/kpis/drill';
import { computeFigures } from '../../src/kpis/figures';
import { addMonths, monthsFrom } from '../../src/kpis/period';
import { categories, severities } from '../../src/records/incident';
import { formatDate, formatNumber } from '../../src/text/format';
import { factsOf, TODAY } from './support';

const runs = { seed: 45_001, numRuns: 120 };
const HOUR = 3_600_000;
const SITES = Array.from({ length: 16 }, (_, index) => `00000000-0000-4000-8000-0000000000${10 + index}`);
const optional = <T>(value: fc.Arbitrary<T>) => fc.option(value, { nil: undefined, freq: 3 });

// Month ends and the nights on which clocks change, in both hemispheres.
const edges = [
  '2025-01-01',
  '2026-01-01',
  '2026-03-08',
  '2026-03-29',
  '2026-04-01',
  '2026-04-05',
  '2026-09-06',
  '2026-10-04',
  '2026-10-25',
  '2026-11-01',
  '2027-01-01',
];
const edge = fc.constantFrom(...edges);
const instant = fc
  .tuple(edge, fc.integer({ min: -60, max: 60 }), fc.constantFrom(0, -1))
  .map(([day, quarters, ms]) => new Date(Date.parse(day) + (quarters * HOUR) / 4 + ms).toISOString());
const day = fc
  .tuple(edge, fc.constantFrom(0, -24))
  .map(([at, hours]) => new Date(Date.parse(at) + hours * HOUR).toISOString().slice(0, 10));
const incidentId = fc.nat(30).map((index) => `incident-${index}`);

const narrowing = fc.oneof(
  fc.constant({}),
  fc.record(
    {
      category: fc.constant('environment'),
      nearMiss: fc.constantFrom('true', 'false'),
      answer: fc.constant('fallProtection:net'),
      company: fc.constant('ACME'),
    },
    { requiredKeys: [] },
  ),
);

const organisation = fc.record({
  timeZone: fc.constantFrom(
    'Europe/Amsterdam',
    'America/New_York',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Asia/Kathmandu',
  ),
  filter: fc
    .tuple(day, day, fc.constantFrom(undefined, undefined, SITES[0]), narrowing)
    .map(([a, b, siteId, more]) => ({ from: a < b ? a : b, to: a < b ? b : a, siteId, ...more })),
  incident: fc.array(
    fc.record({
      occurredAt: instant,
      createdAt: fc.constant('2024-06-01T00:00:00.000Z'),
      closedAt: instant,
      status: fc.constantFrom('draft', 'reported', 'actions_open', 'closed'),
      category: fc.constantFrom(...categories),
      severity: optional(fc.constantFrom(...severities)),
      nearMiss: fc.boolean(),
      siteId: optional(fc.oneof(fc.constant(SITES[0]), fc.constantFrom(...SITES))),
      standardFields: fc.record(
        { potentialSeverity: fc.constantFrom(...severities), likelihood: fc.constantFrom('1', '3') },
        { requiredKeys: [] },
      ),
      industryFields: fc.record({
        companyInvolved: fc.constantFrom('Acme', 'acme', 'Brick'),
        atHeight: fc.constantFrom('yes', 'no'),
        fallProtection: fc.subarray(['net', 'harness']),
      }),
    }),
    { maxLength: 90, size: 'max' },
  ),
  action: fc.array(
    fc.record({ incidentId, dueDate: day, createdAt: instant, completedAt: optional(instant) }),
    { maxLength: 40, size: 'max' },
  ),
  analysis: fc.array(fc.record({ incidentId, rootCauses: fc.subarray([...'abcdefghijklmnop', 'other']) })),
  injury: fc.array(
    fc.record({
      incidentId,
      bodyParts: fc.subarray(['53_left', '53_right', '11']),
      caseClass: optional(fc.constantFrom('fat', 'lwc', 'rwc', 'mtc', 'fac')),
    }),
  ),
  observation: fc.array(
    fc.record({
      createdAt: instant,
      type: fc.constantFrom('behaviour', 'lmra'),
      siteId: optional(fc.constantFrom(...SITES)),
    }),
    { size: 'medium' },
  ),
  hours: fc.constant(monthsFrom('2025-01', '2026-12').map((month) => ({ month, hours: 1000 }))),
});

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

it('agrees with a naive count in every time zone and across clock changes', () => {
  fc.assert(
    fc.property(organisation, ({ timeZone, filter, ...rows }) => {
      const calendar = new Intl.DateTimeFormat('en-CA', { timeZone });
      const dayOf = (at: string) => calendar.format(new Date(at));
      const within = (at: string | undefined) => !!at && dayOf(at) >= filter.from && dayOf(at) <= filter.to;
      const counted = rows.incident
        .map((incident, index) => ({ ...incident, id: `incident-${index}` }))
        .filter(({ status, siteId }) => status !== 'draft' && (!filter.siteId || siteId === filter.siteId))
        .filter(({ category }) => !filter.category || category === filter.category)
        .filter(({ nearMiss }) => !filter.nearMiss || nearMiss === (filter.nearMiss === 'true'))
        .filter(({ industryFields: given }) => !filter.company || given.companyInvolved !== 'Brick')
        .filter(
          ({ industryFields: given }) =>
            !filter.answer || (given.atHeight === 'yes' && given.fallProtection.includes('net')),
        );
      const occurred = counted.filter(({ occurredAt }) => within(occurredAt));
      const closed = counted.filter(({ status, closedAt }) => status === 'closed' && within(closedAt));
      const actions = rows.action.filter((action) => counted.some(({ id }) => id === action.incidentId));
      const done = actions.filter(({ completedAt }) => within(completedAt));
      const open = actions.filter(({ completedAt }) => !completedAt);
      const share = (part: number, whole: unknown[]) =>
        whole.length ? expect.closeTo(part / whole.length, 9) : null;

      const figures = computeFigures(factsOf(rows, { timeZone }), filter);
      expect(figures).toMatchObject({
        incidents: occurred.length,
        nearMissRatio: share(occurred.filter(({ nearMiss }) => nearMiss).length, occurred),
        openActions: open.length,
        overdueActions: open.filter(({ dueDate }) => dueDate < TODAY).length,
        onTimeRatio: share(
          done.filter(({ completedAt, dueDate }) => dayOf(completedAt ?? '') <= dueDate).length,
          done,
        ),
        averageDaysToClose: share(
          sum(closed.map((one) => Date.parse(one.closedAt) - Date.parse(one.createdAt))) / 24 / HOUR,
          closed,
        ),
      });
      for (const month of figures.byMonth) {
        const inMonth = occurred.filter(({ occurredAt }) => dayOf(occurredAt).startsWith(month.month));
        for (const name of categories)
          expect(month[name]).toBe(inMonth.filter(({ category }) => category === name).length);
      }
      const { byCategory, bySeverity, byMonth, bySite } = figures;
      const slices = [
        Object.values(byCategory),
        Object.values(bySeverity),
        byMonth.map(({ total }) => total),
        bySite.map(({ incidents }) => incidents),
      ];
      expect(slices.map(sum)).toEqual(slices.map(() => occurred.length));
    }),
    runs,
  );
});

function numbersOn({ chart, table, asides = [] }: Card): Omit<Datum, 'label'>[] {
  const cells = (table?.rows ?? []).flatMap((row) => row.cells);
  const drawn = Object.values(chart ?? {}).flatMap((part) =>
    typeof part !== 'object' ? [] : 'drill' in part ? part : Object.values(part).filter((one) => one.drill),
  );
  return [
    ...cells.flatMap(({ text, drill }) => (drill ? { count: Number(text), drill } : [])),
    ...asides,
    ...drawn,
  ];
}

it('opens exactly as many records as each number says', () => {
  fc.assert(
    fc.property(organisation, ({ timeZone, filter, ...rows }) => {
      const facts = factsOf(rows, { timeZone });
      const input: CardInput = {
        facts,
        filter,
        figures: computeFigures(facts, filter),
        words: wordingFor(facts, 'en'),
      };
      const cards = [
        ...[trendCard, observationCard, doneActionsCard, controlCard, rateCard, rollingCard, auditCard].map(
          (card) => card(input),
        ),
        ...Object.values(breakdowns).map((card) => card(input, 'fallProtection')),
        breakdowns.answerCard(input, 'injury.bodyParts'),
        pieCard(input, 'category'),
        pieCard(input, 'severity'),
      ];
      const tiles = [...headlineTiles(input), injuryFrequencyTile(input)];
      const numbers = [
        ...cards.flatMap((card) => (card ? numbersOn(card) : [])),
        ...tiles.flatMap(({ parts }) => parts),
        ...input.figures.insights.map(({ count, source, drill }) => ({
          count: source?.count ?? count,
          drill,
        })),
      ];
      for (const { count, drill } of numbers) {
        const fromUrl = readDrill(writeDrill(drill));
        const ids = new Set(fromUrl && recordsBehind(facts, fromUrl).map(({ id }) => id));
        expect(ids.size, writeDrill(drill)).toBe(count);
      }
    }),
    runs,
  );
});

function boxOf({ text, x, y, size, anchor }: Label) {
  const width = labelWidth(text, size);
  const left = x - width * { start: 0, middle: 0.5, end: 1 }[anchor];
  return { left, right: left + width, top: y - size * 0.75, bottom: y };
}

it('draws no label over another or outside the chart, at any size and count', () => {
  const counts = fc
    .constantFrom(1, 9, 120, 50_000)
    .chain((max) => fc.array(fc.nat(max), { minLength: 1, maxLength: 36, size: 'max' }));
  fc.assert(
    fc.property(
      counts,
      fc.integer({ min: 250, max: 1100 }),
      fc.constantFrom('en', 'nl'),
      fc.nat(11),
      (values, width, language, start) => {
        const months = monthsFrom(addMonths('2024-01', start), '2030-01');
        const marks = values.map((count, index) => {
          const month = months[index] ?? '';
          const tick = {
            short: formatDate(month, 'shortMonth', language),
            narrow: month.slice(-1),
            year: month.slice(0, 4),
          };
          const limits = {
            low: 0,
            high: 5,
            expected: 2,
            byHours: false,
            signal: count > 5 ? ('high' as const) : null,
          };
          return { count, tick, limits, parts: [count], running: false };
        });
        const format = (count: number) => formatNumber(count, language);
        for (const drawing of [
          drawColumns(marks, [{ fill: 'safety' }], { width }, format),
          drawControl(marks, { width }, format),
          drawLine(
            marks.map(({ tick, count }) => ({ tick, value: count })),
            4,
            { width },
            format,
          ),
        ]) {
          const boxes = drawing.labels.map(boxOf);
          expect(
            boxes.filter(
              (box) =>
                box.left < -0.01 || box.right > width + 0.01 || box.top < 0 || box.bottom > drawing.height,
            ),
          ).toEqual([]);
          const touching = boxes.filter((a) =>
            boxes.some(
              (b) =>
                a !== b &&
                a.left < b.right - 0.01 &&
                b.left < a.right - 0.01 &&
                a.top < b.bottom &&
                b.top < a.bottom,
            ),
          );
          expect(touching).toEqual([]);
        }
      },
    ),
    { ...runs, numRuns: 400 },
  );
});
