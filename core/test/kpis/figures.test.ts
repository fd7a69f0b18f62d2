import { describe, expect, it } from 'vitest';
import { answerCard } from '../../src/charts/breakdownCards';
import { auditCard, rateCard } from '../../src/charts/rateCards';
import { whatChanged } from '../../src/charts/findings';
import { describeInsight } from '../../src/charts/insightText';
import { headlineTiles, injuryFrequencyTile } from '../../src/charts/tiles';
import { wordingFor } from '../../src/charts/wording';
import { FormLibrary } from '../../src/forms/library';
import { readDrill, recordsBehind, writeDrill } from '../../src/kpis/drill';
import { factReader } from '../../src/kpis/factReader';
import type { Facts } from '../../src/kpis/facts';
import { computeFigures } from '../../src/kpis/figures';
import type { Filter } from '../../src/kpis/filter';
import { findInsights } from '../../src/kpis/insights';
import { monthsFrom, monthsIn, presetPeriod, previousPeriod } from '../../src/kpis/period';
import { firstQuestion, offeredQuestions } from '../../src/kpis/questions';
import { vitalFew } from '../../src/kpis/ranking';
import { parseHours, pastedCells } from '../../src/kpis/typedHours';
import type { CustomForm } from '../../src/records/form';
import {
  coordinator,
  factsOf,
  inMonth,
  libraryIn,
  recordsOf,
  times,
  TODAY,
  YEAR,
  type Row,
  type Rows,
} from './support';

const figuresOf = (rows: Rows, filter: Filter = YEAR) => computeFigures(factsOf(rows), filter);
const inputOf = (facts: Facts, language: 'en' | 'nl' = 'en') => ({
  facts,
  filter: YEAR,
  figures: computeFigures(facts, YEAR),
  words: wordingFor(facts, language),
});
const hoursOf2026 = (total: number) => monthsIn(YEAR).map((month) => ({ month, hours: total / 12 }));
const hurt = (count: number, row: Row) => times(count, { incidentId: 'incident-0', ...row });

describe('the headline figures', () => {
  it('leaves out drafts and observations, and keeps empty months and unset severity', () => {
    const figures = figuresOf({
      incident: [{ nearMiss: true }, { severity: 'minor' }, {}, {}, { status: 'draft', nearMiss: true }],
      observation: [{ type: 'inspection', createdAt: '2026-03-01T10:00:00.000Z' }],
    });
    expect(figures).toMatchObject({
      incidents: 4,
      nearMissRatio: 0.25,
      observations: 1,
      bySeverity: { minor: 1, unset: 3 },
    });
    expect(figures.byMonth.map(({ total }) => total)).toEqual([0, 0, 0, 0, 0, 4, 0, 0, 0, 0, 0, 0]);
  });

  it("judges on time by the organisation's date, and counts verified as done", () => {
    const done = (status: string, completedAt: string) => ({
      incidentId: 'incident-0',
      status,
      completedAt,
      dueDate: '2026-07-01',
    });
    const action = [done('done', '2026-07-01T21:59:00.000Z'), done('verified', '2026-07-01T22:01:00.000Z')];
    expect(figuresOf({ incident: [{}], action })).toMatchObject({
      actionsDone: 2,
      onTimeRatio: 0.5,
      openActions: 0,
    });
  });

  it('averages days to close over what closed in the period, without imports that lack a closing date', () => {
    const closed = (createdAt: string, closedAt?: string) => ({
      status: 'closed',
      occurredAt: createdAt,
      createdAt,
      closedAt,
    });
    const incident = [
      closed('2025-12-30T12:00:00.000Z', '2026-01-03T00:00:00.000Z'),
      closed('2026-02-01T00:00:00.000Z', '2026-02-02T12:00:00.000Z'),
      closed('2026-12-01T00:00:00.000Z', '2027-01-02T00:00:00.000Z'),
      closed('2026-05-01T00:00:00.000Z'),
    ];
    expect(figuresOf({ incident })).toMatchObject({ closedIncidents: 2, averageDaysToClose: 2.5 });
  });

  it('never rounds to all or none', () => {
    const { percent } = wordingFor(factsOf({}), 'en');
    expect([0, 1 / 300, 0.25, 299 / 300, 1].map(percent)).toEqual(['0%', '<1%', '25%', '>99%', '100%']);
  });

  it('shows a dash and the reason when there is nothing to divide by', () => {
    const [, , onTime, daysToClose] = headlineTiles(inputOf(factsOf({ incident: [{}] })));
    expect([onTime?.value, onTime?.base]).toEqual(['–', 'No actions completed']);
    expect([daysToClose?.value, daysToClose?.base]).toEqual(['–', 'No incidents closed']);
  });

  it('gives a reporter their own reports and the actions they own, not what is shared with them', () => {
    const rows = {
      incident: [{ reporterUid: 'me' }, { reporterUid: 'other' }],
      action: [
        { incidentId: 'incident-1', ownerUid: 'other' },
        { incidentId: 'unseen', ownerUid: 'me' },
      ],
    };
    const facts = factsOf(rows, { viewer: { uid: 'me', role: 'reporter' } });
    expect(computeFigures(facts, YEAR)).toMatchObject({ incidents: 1, openActions: 1 });
  });

  it('redoes only the facts of an incident whose records changed', () => {
    const { read } = factReader(libraryIn(), TODAY);
    const records = recordsOf({ incident: [{}, {}] });
    const withAction = {
      ...records,
      children: recordsOf({ action: [{ incidentId: 'incident-1' }] }).children,
    };
    const [before, after] = [read(records, coordinator), read(withAction, coordinator)];
    expect(after.incidents[0]).toBe(before.incidents[0]);
    expect(after.incidents[1]?.actions).toHaveLength(1);
  });
});

describe('periods', () => {
  it.each([
    ['last12', '2026-06-01', '2027-05-20', '2025-06-01', '2026-05-20'],
    ['thisYear', '2027-01-01', '2027-05-20', '2026-01-01', '2026-05-20'],
    ['lastYear', '2026-01-01', '2026-12-31', '2025-01-01', '2025-12-31'],
    ['lastQuarter', '2027-01-01', '2027-03-31', '2026-10-01', '2026-12-31'],
    ['thisQuarter', '2027-04-01', '2027-05-20', '2027-01-01', '2027-02-20'],
  ] as const)('%s meets a like period before it', (preset, from, to, earlierFrom, earlierTo) => {
    expect(presetPeriod(preset, '2027-05-20')).toEqual({ from, to });
    expect(previousPeriod({ from, to }, '2027-05-20')).toEqual({ from: earlierFrom, to: earlierTo });
  });

  it('moves other periods back by their length, and never to a day that does not exist', () => {
    expect(previousPeriod({ from: '2026-03-10', to: '2026-03-19' }, TODAY)).toEqual({
      from: '2026-02-28',
      to: '2026-03-09',
    });
    expect(previousPeriod({ from: '2026-03-01', to: '2026-03-30' }, TODAY)).toEqual({
      from: '2026-02-01',
      to: '2026-02-28',
    });
  });
});

describe('rates', () => {
  const injury = [
    ...hurt(3, { absent: 'yes', workDaysLost: 15 }),
    ...hurt(2, { modifiedWork: 'yes' }),
    ...hurt(4, { treatment: 'doctor' }),
    ...hurt(20, { treatment: 'first_aid' }),
  ];

  it('match the worked example, counting people and not incidents', () => {
    const input = inputOf(factsOf({ incident: [{}], injury, hours: hoursOf2026(320_000) }));
    const close = (value: number, low: number, high: number) => ({
      value: expect.closeTo(value, 6),
      low: expect.closeTo(low, 2),
      high: expect.closeTo(high, 2),
    });
    expect(input.figures.rates).toMatchObject({
      injuryFrequency: close(9.375, 1.93, 27.4),
      trir: close(5.625, 2.57, 10.68),
      dart: close(3.125, 1.01, 7.29),
      daysLost: 45,
      meanAbsence: 15,
    });
    expect(injuryFrequencyTile(input)).toMatchObject({ value: '9.4', base: '3 cases in 320,000 h' });
  });

  it("turn an old register's calendar days into working days", () => {
    const { rates } = figuresOf({
      incident: [{ importId: 'old' }],
      injury: hurt(1, { calendarDaysLost: 14 }),
    });
    expect(rates).toMatchObject({ daysLost: 10, cases: { absent: 1 } });
  });

  it('say what zero cases still fit', () => {
    const { injuryFrequency } = figuresOf({ hours: hoursOf2026(320_000) }).rates;
    expect(injuryFrequency).toEqual({ value: 0, low: 0, high: expect.closeTo(11.53, 2) });
  });

  it('divide sums and never average rates', () => {
    const hours = [
      { month: '2026-06', hours: 10_000 },
      { month: '2026-07', hours: 30_000 },
    ];
    const { rates } = figuresOf(
      { incident: [{}], injury: hurt(1, { absent: 'yes' }), hours },
      { from: '2026-06-01', to: '2026-07-31' },
    );
    expect(rates.injuryFrequency?.value).toBe(25);
  });

  it('leave out subcontractors, third parties, commuting and what is not work-related', () => {
    const relations = ['employee', 'agency', 'trainee', 'self_employed', 'subcontractor', 'third_party'];
    const { rates } = figuresOf({
      incident: [
        {},
        { standardFields: { workRelation: 'commute' } },
        { standardFields: { workRelation: 'none' } },
      ],
      injury: [
        ...relations.flatMap((relation) => hurt(1, { relation, absent: 'yes' })),
        ...['incident-1', 'incident-2'].map((incidentId) => ({ incidentId, absent: 'yes' })),
      ],
    });
    expect(rates.cases.lostTime).toBe(4);
  });

  it('name the month without hours in place of a rate', () => {
    const hours = hoursOf2026(320_000).filter(({ month }) => month !== '2026-03');
    const tile = injuryFrequencyTile(inputOf(factsOf({ incident: [{}], injury, hours }), 'nl'));
    expect(tile).toMatchObject({ value: '–', base: 'Geen uren voor maart 2026' });
  });

  it('end at the last complete month while the running one has no hours', () => {
    const { rates } = figuresOf({ hours: hoursOf2026(120_000) }, presetPeriod('last12', TODAY));
    expect(rates).toMatchObject({ hours: 110_000, filter: { from: '2026-02-01', to: '2026-12-31' } });
  });

  it("take the organisation's hours before the sites', and sites only when all that had incidents are there", () => {
    const june = { from: '2026-06-01', to: '2026-06-30' };
    const at = (siteId: string | undefined, hours: number) => ({ month: '2026-06', siteId, hours });
    const hoursWith = (...hours: Row[]) =>
      figuresOf({ incident: [{ siteId: 'a' }, { siteId: 'b' }], hours }, june).rates.hours;
    expect(hoursWith(at('a', 100), at('b', 200))).toBe(300);
    expect(hoursWith(at('a', 100), at('b', 200), at(undefined, 350))).toBe(350);
    expect(hoursWith(at('a', 100))).toBeNull();
  });

  it('name a site whose hours were forgotten, until it gets a zero or is archived', () => {
    const site = [
      { id: 'a', name: 'North' },
      { id: 'b', name: 'South' },
    ];
    const hours = monthsIn(YEAR)
      .flatMap((month) => site.map(({ id }) => ({ month, siteId: id, hours: 1000 })))
      .slice(0, -1);
    expect(injuryFrequencyTile(inputOf(factsOf({ site, hours }))).base).toBe(
      'No hours for December 2026: South',
    );
    const zero = { month: '2026-12', siteId: 'b', hours: 0 };
    expect(figuresOf({ site, hours: [...hours, zero] }).rates.hours).toBe(23_000);
    expect(figuresOf({ site: [{ id: 'a' }, { id: 'b', archived: true }], hours }).rates.hours).toBe(23_000);
  });

  it('show beside a rate of zero who was hurt but is not recorded or classed yet', () => {
    const incident = [{}, { anyoneHurt: 'yes' }, { severity: 'fatal' }, { anyoneHurt: 'no' }];
    const input = inputOf(factsOf({ incident, injury: hurt(1, {}), hours: hoursOf2026(1200) }));
    expect(input.figures.rates).toMatchObject({
      injuryFrequency: { value: 0 },
      unclassified: 1,
      unrecorded: 2,
    });
    expect(
      rateCard(input).asides?.map(({ drill }) => recordsBehind(input.facts, drill).map(({ id }) => id)),
    ).toEqual([['injury-0'], ['incident-1', 'incident-2']]);
    const row = auditCard(input)?.table?.rows.find(({ label }) => label.startsWith('Someone hurt'));
    expect(row?.cells.map(({ text }) => text)).toEqual(['0', '0', '2']);
  });

  it.each([
    ['month names above a row', 'Jan\tFeb\tMrt\n100\t200\t250', ['100', '200', '250']],
    ['a named row with its total', '\tJan\tFeb\tTotaal\nUren\t100\t200\t300', ['100', '200']],
    ['a total below', 'Maand\tUren\nJan\t100\nFeb\t200\nTotaal\t300\n', ['100', '200']],
    ['a sum without a name', '1.000\n2.000\n1.500\n4.500', ['1.000', '2.000', '1.500']],
    ['a year above twelve months', `2025\n${'2100\n'.repeat(12)}`, Array(12).fill('2100')],
    ['a year before a row and its sum', `2025\t${'2100\t'.repeat(12)}25200`, Array(12).fill('2100')],
    ['a year above a few months', '2025 uren\n26.500\n27.000', ['26.500', '27.000']],
    ['hours that look like a year', '2025\n1980\n2100', ['2025', '1980', '2100']],
    ['n.v.t. in the first month', 'n.v.t.\n100\n200', ['n.v.t.', '100', '200']],
    ['a unit in the first month', '100 uur\n200', ['100 uur', '200']],
    ['two months of own, hired and all hours', 'Jan\t10\t5\t15\nFeb\t20\t6\t26', ['15', '26']],
  ])('put no pasted hours in the wrong month: %s', (_name, text, cells) => {
    expect(pastedCells(text)).toEqual(cells);
  });

  it('read hours pasted from a spreadsheet', () => {
    expect(pastedCells('Uren\r\n26.500\r\n\r\n27 100,5\r\n').map(parseHours)).toEqual([
      26_500,
      null,
      27_100.5,
    ]);
    expect(pastedCells('Jan\t26,500\nFeb\t900').map(parseHours)).toEqual([26_500, 900]);
    expect(pastedCells('100\t200')).toEqual(['100', '200']);
    expect(() => parseHours('1,2,3')).toThrow('Enter one number');
  });
});

describe('one period against the one before', () => {
  const june = { from: '2026-06-01', to: '2026-06-30' };
  const counts = (may: number, now: number) => [
    ...inMonth('2026-01', 1),
    ...inMonth('2026-05', may),
    ...inMonth('2026-06', now),
  ];
  const hoursOf = (may: number, now: number) => [
    { month: '2026-05', hours: may },
    { month: '2026-06', hours: now },
  ];

  it.each([
    [6, 0.51, 'chance'],
    [12, 0.035, 'unsure'],
    // Without a year of history, nothing tells a change from a season.
    [24, 0.00005, 'unsure'],
  ])('judges 3 against %i on equal hours', (now, pValue, verdict) => {
    expect(figuresOf({ incident: counts(3, now), hours: hoursOf(900, 900) }, june).change).toMatchObject({
      pValue: expect.closeTo(pValue, 2),
      verdict,
    });
  });

  it('sees no change when the hours rose as much as the incidents', () => {
    const incident = [
      ...monthsFrom('2025-01', '2026-05').flatMap((month) => inMonth(month, 30)),
      ...inMonth('2026-06', 90),
    ];
    expect(figuresOf({ incident }, june).change?.verdict).toBe('real');
    expect(figuresOf({ incident, hours: hoursOf(900, 2700) }, june).change).toMatchObject({
      byHours: true,
      verdict: 'chance',
    });
  });

  it('leaves out the running month and the first month of reporting', () => {
    const facts = factsOf({
      incident: monthsFrom('2025-01', '2026-12').flatMap((month) => inMonth(month, 2)),
    });
    expect(computeFigures(facts, presetPeriod('thisQuarter', TODAY)).change).toBeNull();
    expect(computeFigures(facts, { from: '2025-01-01', to: '2025-12-31' }).change).toBeNull();
    expect(computeFigures(facts, presetPeriod('last12', TODAY)).change).toEqual(
      computeFigures(facts, YEAR).change,
    );
    expect(whatChanged(inputOf(facts)).map(({ text }) => text)).toContain(
      '22 incidents in February – December 2026, against 22 in February – December 2025: chance can explain that.',
    );
  });
});

describe('where and why', () => {
  const full = (...rootCauses: string[]) => ({ severity: 'serious', standardFields: { rootCauses } });

  it('counts a root cause once per incident, in the form or in an analysis, in either language', () => {
    const { rootCauses } = figuresOf({
      incident: [full('training', 'procedures'), {}, {}],
      analysis: [
        { incidentId: 'incident-0', rootCauses: ['Opleiding', 'Worn sling'] },
        { incidentId: 'incident-1', rootCauses: ['training', 'worn  SLING'] },
      ],
    });
    expect(rootCauses).toEqual({
      groups: [
        { key: 'Worn sling', count: 2 },
        { key: 'training', count: 2 },
        { key: 'procedures', count: 1 },
      ],
      other: 0,
      unclassified: 1,
    });
  });

  it('marks the bars up to the one that crosses 80%', () => {
    const groups = [21, 16, 11, 8, 5].map((count) => ({ key: String(count), count }));
    expect(vitalFew({ groups, other: 7, unclassified: 0 })).toBe(4);
  });

  it('keeps the answer to a hidden question out of the charts until it is shown again', () => {
    const barsWith = (atHeight: string) => {
      const facts = factsOf({
        incident: [{ industryFields: { atHeight, fallHeight: 2.8, access: 'ladder' } }],
      });
      return answerCard(inputOf(facts), 'access').table?.rows.map(({ label }) => label);
    };
    expect(barsWith('no')).toEqual([]);
    expect(barsWith('yes')).toEqual(['Ladder']);
  });

  it('still breaks down by a question of an earlier profile, under its own labels', () => {
    const facts = factsOf({ incident: [{ standardFields: { hazard: 'electricity' } }] });
    expect(offeredQuestions(facts).map(({ id }) => id)).toContain('hazard');
    expect(answerCard(inputOf(facts, 'nl'), 'hazard').table?.rows[0]?.label).toBe('Elektriciteit');
  });

  it('breaks down by a question of a custom form', () => {
    const label = (en: string) => ({ en, nl: '' });
    const options = [{ code: 'night', label: label('Night shift') }];
    const questions = [{ key: 'crew', type: 'one', label: label('Crew'), options }];
    const form = {
      id: 'form',
      revision: 1,
      name: label('Ours'),
      sections: [{ key: 'own', title: label('Own'), questions }],
    };
    const library = new FormLibrary({ ...libraryIn().settings, standardProfile: 'custom' }, [
      form as CustomForm,
    ]);
    const records = recordsOf({ incident: [{ standardFields: { crew: 'night' } }, {}] });
    const facts = factReader(library, TODAY).read(records, coordinator);
    expect(firstQuestion(facts, YEAR)).toBe('crew');
    expect(answerCard(inputOf(facts, 'nl'), 'crew')).toMatchObject({
      chart: { bars: [{ label: 'Night shift', count: 1 }] },
      asides: [{ count: 1 }],
    });
  });

  it('opens on a question that has answers in view', () => {
    const earlier = { occurredAt: '2024-06-15T10:00:00.000Z', industryFields: { workType: 'lifting' } };
    const hidden = { industryFields: { atHeight: 'no', access: 'ladder' } };
    expect(firstQuestion(factsOf({ incident: [earlier, hidden] }), YEAR)).toBe('atHeight');
    expect(firstQuestion(factsOf({ incident: [earlier] }), YEAR)).toBeUndefined();
  });

  it('carries a drill-down through a URL, and ignores a damaged one', () => {
    const text = writeDrill({ ...YEAR, of: 'incidents', by: 'rootCause', is: 'a "b" & c' });
    expect(readDrill(text)?.is).toBe('a "b" & c');
    expect(readDrill(text.slice(0, -3))).toBeUndefined();
  });
});

describe('insights', () => {
  function sentences(rows: Rows, language: 'en' | 'nl' = 'en') {
    const { facts, figures, words } = inputOf(factsOf(rows), language);
    for (const { count, source, drill } of figures.insights)
      expect(recordsBehind(facts, drill)).toHaveLength(source?.count ?? count);
    return figures.insights.map((insight) => describeInsight(insight, words));
  }
  const usual = (first: string, last: string, count: number, row?: Row) =>
    monthsFrom(first, last).flatMap((month) => inMonth(month, count, row));
  const spike = [...usual('2024-01', '2026-12', 8, { category: 'health' }), ...inMonth('2026-11', 14)];
  const couldHaveKilled = { nearMiss: true, standardFields: { potentialSeverity: 'fatal' } };
  const overdue = (dueDate: string) => times(5, { incidentId: 'incident-0', dueDate });

  it('has none for a steady organisation', () => {
    expect(sentences({ incident: usual('2024-01', '2026-12', 8) })).toEqual([]);
  });

  it('names a month beyond its limit', () => {
    expect(sentences({ incident: spike })).toEqual([
      'November 2026 had 22 incidents; about 8 is usual. 14 fell under “Safety”, where less than 1 is usual.',
    ]);
    expect(sentences({ incident: spike }, 'nl')[0]).toContain(
      'November 2026 telde 22 incidenten; ongeveer 8 is gebruikelijk.',
    );
  });

  const twoSites = {
    site: [
      { id: 'a', name: 'North' },
      { id: 'b', name: 'Harbour' },
    ],
  };
  const atBoth = [
    ...usual('2024-01', '2026-12', 6, { siteId: 'a' }),
    ...usual('2024-01', '2026-12', 2, { siteId: 'b' }),
  ];

  it('names the site behind a rise, but not the largest where all rose alike', () => {
    expect(
      sentences({ ...twoSites, incident: [...atBoth, ...inMonth('2026-11', 17, { siteId: 'b' })] }),
    ).toEqual([
      'November 2026 had 25 incidents; about 8 is usual. 19 were at Harbour, where about 2 is usual.',
    ]);
    const alike = [...inMonth('2026-11', 12, { siteId: 'a' }), ...inMonth('2026-11', 4, { siteId: 'b' })];
    expect(sentences({ ...twoSites, incident: [...atBoth, ...alike] })).toEqual([
      'November 2026 had 24 incidents; about 8 is usual.',
    ]);
  });

  it('names a company in any spelling and a kind of work, unless earlier incidents were not asked', () => {
    const answered = (industryFields: Row) => ({ industryFields });
    const before = usual(
      '2024-01',
      '2026-12',
      8,
      answered({ companyInvolved: 'Own staff', workType: 'earthworks' }),
    );
    const company = ['Steiger BV', 'steiger  bv'].flatMap((name) =>
      inMonth('2026-11', 8, answered({ companyInvolved: name })),
    );
    expect(sentences({ incident: [...before, ...company] })[0]).toContain('16 involved Steiger BV');
    const lifting = inMonth('2026-11', 16, answered({ workType: 'lifting' }));
    expect(sentences({ incident: [...before, ...lifting] })[0]).toContain('16 happened during “Lifting');
    expect(sentences({ incident: [...usual('2024-01', '2026-12', 8), ...lifting] })).toEqual([
      'November 2026 had 24 incidents; about 8 is usual.',
    ]);
  });

  it('names a lasting rise that no single month shows', () => {
    expect(
      sentences({ incident: [...usual('2024-01', '2026-12', 8), ...usual('2026-07', '2026-12', 4)] }),
    ).toEqual(['A lasting rise: July – December 2026 had 72 incidents; about 48 is usual for six months.']);
  });

  it("does not take a supervisor's own reports at another site for that site's reporting", () => {
    const incident = monthsFrom('2024-06', '2026-09').flatMap((month) =>
      inMonth(month, 9, { siteId: 'site-0' }),
    );
    const rulesFor = (siteIds: string[]) => {
      const viewer = { uid: 'reporter', role: 'supervisor', siteIds } as const;
      const facts = factsOf({ incident, site: [{ name: 'North' }, { name: 'South' }] }, { viewer });
      return findInsights(facts, YEAR).map(({ rule }) => rule);
    };
    expect(rulesFor(['site-0'])).toContain('quietSite');
    expect(rulesFor(['site-1'])).not.toContain('quietSite');
  });

  it('tells a reporter what came of their reports, and nothing statistical', () => {
    const closed = { status: 'closed', closedAt: '2026-07-01T10:00:00.000Z' };
    const done = { incidentId: 'incident-1', status: 'done', completedAt: '2026-07-01T10:00:00.000Z' };
    const rows = { incident: [closed, {}, ...spike], action: [done, { incidentId: 'incident-1' }] };
    const { facts, figures, words } = inputOf(
      factsOf(rows, { viewer: { uid: 'reporter', role: 'reporter' } }),
    );
    expect(figures).toMatchObject({ control: [], change: null });
    expect(
      figures.insights.map((insight) => [
        describeInsight(insight, words),
        recordsBehind(facts, insight.drill).length,
      ]),
    ).toEqual([['2 of your reports have been followed up. 1 is closed. That led to 2 actions (1 done).', 2]]);
  });

  it('names a site whose reporting dried up, unless it is archived', () => {
    const incident = [
      ...usual('2024-01', '2026-12', 8, { siteId: 'a' }),
      ...usual('2024-01', '2026-09', 4, { siteId: 'b' }),
    ];
    const site = (archived: boolean) => [
      { id: 'a', name: 'North' },
      { id: 'b', name: 'Harbour', archived },
    ];
    expect(sentences({ incident, site: site(false) })).toEqual([
      'Harbour reported 0 incidents in three months; about 12 is usual. Has reporting stopped?',
    ]);
    expect(sentences({ incident, site: site(true) })).toEqual([]);
  });

  it('names a root cause that came back after its action was completed', () => {
    const incident = [untrainedOn('2026-06-01'), untrainedOn('2026-11-20')];
    const action = (completedAt: string) => [{ incidentId: 'incident-0', status: 'done', completedAt }];
    expect(sentences({ incident, action: action('2026-07-01T10:00:00.000Z') })[0]).toContain(
      '“Training” came back in 1 incident',
    );
    expect(sentences({ incident, action: action('2026-12-01T10:00:00.000Z') })).toEqual([]);

    function untrainedOn(day: string) {
      return {
        occurredAt: `${day}T10:00:00.000Z`,
        severity: 'serious',
        standardFields: { rootCauses: ['training'] },
      };
    }
  });

  it('names near misses that could have killed and have no action', () => {
    expect(
      sentences({ incident: times(2, couldHaveKilled), action: [{ incidentId: 'incident-0' }] }),
    ).toEqual(['1 near miss could have killed someone and has no action.']);
  });

  it('names overdue actions only while their number grows', () => {
    expect(sentences({ incident: [{}], action: overdue('2027-01-02') })).toEqual([
      '5 actions are overdue; 30 days ago it was 0.',
    ]);
    expect(sentences({ incident: [{}], action: overdue('2026-07-01') })).toEqual([]);
  });

  it("gives the API an unusual month's largest category", () => {
    expect(figuresOf({ incident: spike }).insights[0]).toMatchObject({
      mainCategory: { key: 'safety', count: 14 },
    });
  });

  it('ranks them and keeps three', () => {
    const incident = [...spike, ...inMonth('2026-02', 30), couldHaveKilled];
    const { insights } = figuresOf({ incident, action: overdue('2027-01-02') });
    expect(insights.map(({ rule }) => rule)).toEqual(['unaddressed', 'highMonth', 'overduePile']);
  });
});
