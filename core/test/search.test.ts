import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Action } from '../src/records/action';
import type { Incident } from '../src/records/incident';
import { actionMatcher, mostUrgentFirst } from '../src/search/actionFilter';
import {
  incidentFilterSchema,
  incidentMatcher,
  newestFirst,
  type IncidentFilter,
} from '../src/search/incidentFilter';
import { keepSorted } from '../src/search/keepSorted';
import { readParams } from '../src/search/params';

function incident(number: number, fields: Partial<Incident>): Incident {
  const at = `2027-01-0${number}T10:00:00.000Z`;
  return {
    id: `incident-${number}`,
    orgId: 'org',
    version: 1,
    number,
    title: 'Untitled',
    description: '',
    category: 'safety',
    nearMiss: false,
    status: 'reported',
    occurredAt: at,
    standardFields: {},
    industryFields: {},
    photoPaths: [],
    sharedWith: [],
    reporterUid: 'anna',
    createdAt: at,
    updatedAt: at,
    ...fields,
  };
}

const incidents = [
  incident(1, { title: 'Lekkage bij het CAFÉ', category: 'environment', siteId: 'north', severity: 'minor' }),
  incident(2, { title: 'Łukasz slipped', description: 'PBM’s worn, level 3', status: 'closed' }),
  incident(3, { title: 'Clamp fell', nearMiss: true, reference: 'OLD-77', status: 'actions_open' }),
  incident(4, { title: 'Night shift', occurredAt: '2027-01-04T23:30:00.000Z', reporterUid: 'bram' }),
  incident(5, { title: 'Unfinished', status: 'draft', category: undefined }),
];
const found = (filter: IncidentFilter, timeZone = 'Europe/Amsterdam') =>
  incidents
    .filter(incidentMatcher(filter, timeZone))
    .sort(newestFirst)
    .map(({ number }) => number);

describe('the incident filter', () => {
  it.each<[IncidentFilter, number[]]>([
    [{}, [5, 4, 3, 2, 1]],
    [{ q: '  cafe  LEKKAGE ' }, [1]],
    [{ q: 'cafe\u0301' }, [1]],
    [{ q: "lukasz pbm's" }, [2]],
    [{ q: 'cafe clamp' }, []],
    [{ q: '3' }, [3, 2]],
    [{ q: '#3' }, [3]],
    [{ q: '# 3' }, [3]],
    [{ q: '#' }, [5, 4, 3, 2, 1]],
    [{ q: 'old-77' }, [3]],
    [{ q: '.*' }, []],
    [{ status: 'open' }, [4, 3, 1]],
    [{ status: 'draft,closed' }, [5, 2]],
    [{ category: 'environment' }, [1]],
    [{ severity: 'minor' }, [1]],
    [{ severity: 'none', status: 'closed' }, [2]],
    [{ site: 'north' }, [1]],
    [{ nearMiss: 'true' }, [3]],
    [{ nearMiss: 'false' }, [5, 4, 2, 1]],
    [{ reporter: 'bram' }, [4]],
    [{ from: '2027-01-02', to: '2027-01-03' }, [3, 2]],
  ])('%j finds %j', (filter, numbers) => expect(found(filter)).toEqual(numbers));

  it("reads dates in the organisation's zone", () => {
    const oneDay = { from: '2027-01-04', to: '2027-01-04' };
    expect(found(oneDay, 'Europe/London')).toEqual([4]);
    expect(found(oneDay, 'Europe/Amsterdam')).toEqual([]);
  });

  it('keeps the readable part of a damaged URL, which the strict schema refuses', () => {
    const params = { category: 'environment,health', status: 'lost', from: '2027-02-30', q: '', other: 'x' };
    expect(readParams(incidentFilterSchema, params)).toEqual({ category: 'environment,health' });
    expect(incidentFilterSchema.safeParse(params).success).toBe(false);
  });
});

describe('the action filter', () => {
  const actions = [
    { id: 'later', dueDate: '2027-02-01', status: 'open', priority: 'high', ownerUid: 'anna' },
    { id: 'done', dueDate: '2026-12-01', status: 'done', priority: 'low', ownerUid: 'anna' },
    { id: 'today', dueDate: '2027-01-07', status: 'open', priority: 'low', ownerUid: 'bram' },
    { id: 'today, urgent', dueDate: '2027-01-07', status: 'open', priority: 'high', ownerUid: 'bram' },
    { id: 'late', dueDate: '2027-01-06', status: 'in_progress', priority: 'low', ownerUid: 'anna' },
  ] as Action[];

  it.each([
    [{}, ['late', 'today, urgent', 'today', 'later', 'done']],
    [{ overdue: 'true' as const }, ['late']],
    [{ owner: 'anna', status: 'open,done' }, ['later', 'done']],
  ])('%j finds %j', (filter, ids) =>
    expect(
      actions
        .filter(actionMatcher(filter, '2027-01-07'))
        .sort(mostUrgentFirst)
        .map(({ id }) => id),
    ).toEqual(ids),
  );
});

describe('keepSorted', () => {
  type Row = { id: number; rank: number };
  const byRank = (a: Row, b: Row) => a.rank - b.rank || a.id - b.id;

  it('equals a fresh sort after any run of additions, edits and deletions', () => {
    const write = fc.tuple(fc.nat(400), fc.option(fc.nat(20), { freq: 4 }));
    fc.assert(
      fc.property(fc.array(fc.array(write, { maxLength: 400, size: 'max' })), (batches) => {
        const rows = new Map<number, Row>();
        const sort = keepSorted(byRank);
        for (const batch of batches) {
          for (const [id, rank] of batch) {
            if (rank === null) rows.delete(id);
            else rows.set(id, { id, rank });
          }
          expect(sort([...rows.values()])).toEqual([...rows.values()].sort(byRank));
        }
      }),
      { seed: 7, numRuns: 50 },
    );
  });

  it('places one new record among 10,000 with a handful of comparisons', () => {
    let comparisons = 0;
    const sort = keepSorted<Row>((a, b) => (comparisons++, byRank(a, b)));
    const rows = Array.from({ length: 10_000 }, (_, id) => ({ id, rank: (id * 7919) % 10_007 }));
    sort(rows);
    comparisons = 0;
    expect(sort([...rows, { id: 10_000, rank: -1 }])[0]?.id).toBe(10_000);
    expect(comparisons).toBeLessThanOrEqual(14);
  });
});
