import { describe, expect, it } from 'vitest';
import { environmentCard, observationSiteCard } from '../../src/charts/breakdownCards';
import { choiceGroups } from '../../src/charts/choices';
import { whatChanged } from '../../src/charts/findings';
import { rateCard, rollingCard } from '../../src/charts/rateCards';
import { headlineTiles } from '../../src/charts/tiles';
import { trendCard } from '../../src/charts/trendCards';
import { wordingFor } from '../../src/charts/wording';
import { computeFigures } from '../../src/kpis/figures';
import { readPicks, writePicks } from '../../src/kpis/filter';
import { monthsFrom, presetPeriod } from '../../src/kpis/period';
import { withoutNames } from '../../src/text/withoutNames';
import { factsOf, inMonth, times, TODAY, YEAR, type Rows } from './support';

function inputOf(rows: Rows, filter = YEAR, targets = {}) {
  const facts = factsOf(rows);
  return { facts, filter, targets, figures: computeFigures(facts, filter), words: wordingFor(facts, 'en') };
}
const textsOf = (card) =>
  card.table.rows.map(({ label, cells }) => [label, ...cells.map(({ text }) => text)]);
const hoursFrom = (first: string, more = {}) =>
  monthsFrom(first, '2026-12').map((month) => ({ month, hours: 10_000, ...more }));
const lostTime = (...incidents: number[]) =>
  incidents.map((index) => ({ incidentId: `incident-${index}`, caseClass: 'lwc' }));

describe('a short period', () => {
  const incident = [
    ...inMonth('2025-12', 9),
    ...inMonth('2026-01', 2),
    ...inMonth('2026-12', 3),
    ...inMonth('2027-01', 1),
  ];

  it.each([
    ['lastMonth', ['Dec 2026']],
    ['lastQuarter', ['Oct 2026', 'Nov 2026', 'Dec 2026']],
  ])('%s is marked within twelve months, and counts only its own', (preset, marked) => {
    const input = inputOf({ incident }, presetPeriod(preset, TODAY));
    const { stacks } = trendCard(input).chart;
    expect(stacks.map(({ count }) => count)).toEqual([2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 3]);
    expect(stacks.filter(({ tick }) => tick.chosen).map(({ label }) => label)).toEqual(marked);
    expect(input.figures.incidents).toBe(3);
  });

  it('marks nothing in a whole year', () => {
    expect(trendCard(inputOf({ incident })).chart.stacks.some(({ tick }) => tick.chosen)).toBe(false);
  });
});

describe('rolling IF and targets', () => {
  const rows = {
    incident: [
      ...inMonth('2025-06', 1),
      ...inMonth('2026-03', 1, { category: 'health', industryFields: { project: 'Quay' } }),
    ],
    injury: lostTime(0, 0, 1),
    hours: hoursFrom('2025-03'),
  };

  it('divides twelve months of cases by twelve months of hours, and leaves a gap without them', () => {
    const values = inputOf(rows).figures.rollingInjuryFrequency.map(
      ({ value }) => value && Number(value.toFixed(2)),
    );
    expect(values).toEqual([null, 16.67, 25, 25, 25, ...Array(7).fill(8.33)]);
  });

  it.each([
    [8, 'IF was 8.3 over January – December 2026, above the target of 8.'],
    [9, 'IF was 8.3 over January – December 2026, within the target of 9.'],
  ])('judges a month by its last twelve, against %d', (targetInjuryFrequency, sentence) => {
    const input = inputOf(rows, presetPeriod('lastMonth', TODAY), { targetInjuryFrequency });
    expect(rollingCard(input)).toMatchObject({ note: sentence, chart: { target: targetInjuryFrequency } });
  });

  it('holds no part of the cases against the target, and gives a project no rate', () => {
    const targets = { targetInjuryFrequency: 1 };
    expect(rollingCard(inputOf(rows, { ...YEAR, category: 'health' }, targets)).chart.target).toBeUndefined();
    const project = inputOf(rows, { ...YEAR, project: 'quay' }, targets);
    expect(project.figures.rates).toMatchObject({ cases: { lostTime: 1 }, injuryFrequency: null });
    expect(rateCard(project).note).toContain('Hours are not kept per company or project');
  });

  it("does not add up the sites' hours while a filter hides the site that lacks them", () => {
    const incident = [
      ...inMonth('2026-03', 1, { siteId: 'north' }),
      ...inMonth('2026-03', 1, { siteId: 'south', category: 'health' }),
    ];
    const input = inputOf(
      { incident, hours: hoursFrom('2026-01', { siteId: 'north' }) },
      { ...YEAR, category: 'safety' },
    );
    expect(input.figures.rates).toMatchObject({ hours: null, sitesWithoutHours: ['south'] });
  });

  it('meets a target that is reached exactly', () => {
    const done = (dueDate: string) => ({
      incidentId: 'incident-0',
      dueDate,
      completedAt: '2026-07-01T10:00:00Z',
    });
    const closed = {
      incident: [{ status: 'closed', closedAt: '2026-06-25T10:00:00.000Z' }],
      action: [...times(3, done('2026-07-01')), done('2026-06-30')],
    };
    const verdicts = (targetOnTime: number, targetDaysToClose: number) =>
      headlineTiles(inputOf(closed, YEAR, { targetOnTime, targetDaysToClose })).flatMap(
        ({ target }) => target?.text ?? [],
      );
    expect(verdicts(75, 10)).toEqual(['Meets target 75%', 'Meets target 10']);
    expect(verdicts(76, 9)).toEqual(['Below target 76%', 'Above target 9']);
  });
});

it('asks more of an unusual month under a filter, since a reader can try many', () => {
  const usual = monthsFrom('2024-10', '2026-11').flatMap((month) => inMonth(month, 8));
  const highest = (filter: object) =>
    inputOf({ incident: usual }, { ...YEAR, ...filter }).figures.control.at(-1).limits.high;
  expect(highest({ category: 'safety' })).toBeGreaterThan(highest({}));
});

it.each([
  [9, 'December 2026 had 9 incidents, which is ordinary: about 8 is usual.'],
  [30, 'December 2026 had 30 incidents; about 8 is usual.'],
])('gives a month of %d one verdict', (count, sentence) => {
  const incident = monthsFrom('2024-10', '2026-12').flatMap((month) =>
    inMonth(month, month < '2026-12' ? 8 : count),
  );
  expect(
    whatChanged(inputOf({ incident }, presetPeriod('lastMonth', TODAY))).map(({ text }) => text),
  ).toEqual([sentence]);
});

it('adds up what was released per substance and unit, and says when an amount is missing', () => {
  const spill = (substance: string, quantity?: number, quantityUnit?: string) => ({
    category: 'environment',
    standardFields: { envType: 'spill', substance, quantity, quantityUnit },
  });
  const alsoLeaked = { ...spill('diesel', 2.5, 'l'), category: 'equipment_damage' };
  const incident = [
    spill('Diesel', 20, 'l'),
    { ...alsoLeaked, standardFields: { ...alsoLeaked.standardFields, alsoAffected: ['environment'] } },
    spill('Diesel', 5, 'kg'),
    spill('Paint', 1, 'l'),
    spill('Paint'),
    { category: 'environment' },
    alsoLeaked,
  ];
  expect(textsOf(environmentCard(inputOf({ incident })))).toEqual([
    ['Diesel', '3', '22.5 l + 5 kg'],
    ['Paint', '2', 'at least 1 l'],
    ['No substance named', '1', '–'],
  ]);
});

it('shows a site that has incidents and no observations', () => {
  const createdAt = '2026-05-01T10:00:00Z';
  const input = inputOf({
    site: [{ name: 'North' }, { name: 'South' }],
    incident: [{ siteId: 'site-0' }],
    observation: ['inspection', 'inspection', 'unsafe_situation'].map((type) => ({
      type,
      createdAt,
      siteId: 'site-1',
    })),
  });
  expect(textsOf(observationSiteCard(input)).map((row) => row.slice(0, 5))).toEqual([
    ['South', '3', '0', '2', '1'],
    ['North', '0', '0', '0', '0'],
  ]);
});

it('offers a fall from height at once, and takes it off with a second tap', () => {
  const rows = { incident: [{}, {}], injury: [{ incidentId: 'incident-0', mechanism: '30_height' }] };
  const fall = ({ facts, filter, words }) =>
    choiceGroups(facts, filter, words)
      .flatMap((group) => (group.leads ? group.choices() : []))
      .find(({ label }) => label === 'Fall from height');
  const narrowed = inputOf(rows, { ...YEAR, ...fall(inputOf(rows)).change });
  expect(narrowed.figures.incidents).toBe(1);
  expect(fall(narrowed)).toMatchObject({ chosen: true, change: { answer: undefined } });
});

it("keeps a department's name whole in a filter", () => {
  const picks = [
    { question: 'department', code: 'Yard, north: 100%2C' },
    { question: 'hazard', code: 'height' },
  ];
  expect(readPicks(writePicks(picks))).toEqual(picks);
});

it('takes names out of a text, and leaves the words that only look like them', () => {
  const names = ['Mark van der Wál'];
  expect(withoutNames(names, '*')("Mark's ladder: mark the wall, says Van der WAL")).toBe(
    "*'s ladder: mark the wall, says Van der *",
  );
  expect(withoutNames(names, '*', true)('mark fell')).toBe('* fell');
});
