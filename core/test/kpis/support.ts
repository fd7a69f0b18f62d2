import { FormLibrary } from '../../src/forms/library';
import { factReader } from '../../src/kpis/factReader';
import type { Facts } from '../../src/kpis/facts';
import type { Records, Entity } from '../../src/records/entities';
import type { Viewer } from '../../src/rules/permissions';

export const TODAY = '2027-01-07';
export const YEAR = { from: '2026-01-01', to: '2026-12-31' };
export const coordinator: Viewer = { uid: 'coordinator', role: 'coordinator' };

export type Row = Record<string, unknown>;
export type Rows = Partial<Record<Entity, Row[]>>;

const defaults: Rows = {
  incident: [
    {
      title: 'Clamp fell',
      category: 'safety',
      nearMiss: false,
      status: 'reported',
      standardFields: {},
      industryFields: {},
      reporterUid: 'reporter',
      occurredAt: '2026-06-15T10:00:00.000Z',
      createdAt: '2026-06-15T10:00:00.000Z',
    },
  ],
  action: [{ status: 'open', dueDate: '2027-06-01', createdAt: '2026-06-15T10:00:00.000Z' }],
  injury: [{ bodyParts: [], createdAt: '2026-06-15T10:00:00.000Z' }],
};

/** Stored records from the fields that matter to a test. */
export function recordsOf(rows: Rows): Records {
  const lists = new Map(
    Object.entries(rows).map(([entity, list]) => [
      entity,
      list.map((row, index): Row => ({
        id: `${entity}-${index}`,
        ...defaults[entity as Entity]?.[0],
        ...row,
      })),
    ]),
  );
  const list = (entity: Entity) => lists.get(entity) ?? [];
  return {
    list,
    get: (entity: Entity, id: string) => list(entity).find((row) => row.id === id),
    children: (entity: Entity, incidentId: string) =>
      list(entity).filter((row) => row.incidentId === incidentId),
  } as unknown as Records;
}

export const libraryIn = (timeZone = 'Europe/Amsterdam') =>
  new FormLibrary(
    { industry: 'construction', standardProfile: 'vca', country: 'NL', departments: [], timeZone },
    [],
  );

export function factsOf(
  rows: Rows,
  { timeZone = 'Europe/Amsterdam', today = TODAY, viewer = coordinator } = {},
): Facts {
  return factReader(libraryIn(timeZone), today).read(recordsOf(rows), viewer);
}

export const times = (count: number, row: Row = {}): Row[] => Array.from({ length: count }, () => row);
export const inMonth = (month: string, count: number, row: Row = {}) =>
  times(count, { occurredAt: `${month}-05T10:00:00.000Z`, ...row });
