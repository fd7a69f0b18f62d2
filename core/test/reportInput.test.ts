import { describe, expect, test } from 'vitest';
import type { GeoContext } from '../src/geo/context';
import type { Incident } from '../src/records/incident';
import type { Site } from '../src/records/site';
import * as form from '../src/report/input';
import { createMissedLookups } from '../src/report/lookups';
import { editOf, problemsIn } from '../src/report/submit';
import { DAY, HOUR, MINUTE } from '../src/time/calendar';

const NOW = Date.parse('2027-01-06T08:00:00Z');
const quay = { lat: 51.9, lng: 4.48 };
const found: GeoContext = { address: 'Kade 1', tempC: 12, addressStatus: 'found', weatherStatus: 'found' };
const blank = form.blankReport('r1', NOW);
const lookedUp = (report: form.ReportInput) => form.withLookup(report, found);
const atQuay = lookedUp(form.withFix(blank, quay, NOW));

const incident = (fields: Partial<Incident> = {}): Incident => ({
  ...blank.values,
  ...quay,
  id: 'r1',
  orgId: 'o',
  version: 1,
  number: 1,
  title: 'Clamp fell',
  status: 'reported',
  standardFields: {},
  industryFields: {},
  sharedWith: [],
  reporterUid: 'u',
  createdAt: blank.values.occurredAt,
  updatedAt: blank.values.occurredAt,
  ...fields,
});

describe('place', () => {
  test('a late position and its lookup replace nothing that was typed', () => {
    const weather = { code: 63, source: 'manual' } as const;
    const typed = form.withValues(form.withTypedAddress(blank, 'Gate 4'), { weather });
    expect(lookedUp(form.withFix(typed, quay, NOW)).values).toMatchObject({
      ...quay,
      address: 'Gate 4',
      weather,
    });
  });

  test('a report dated back more than an hour gets the position only after a yes', () => {
    expect(form.withTime(atQuay, NOW - HOUR, 'ago').values).toMatchObject({
      ...quay,
      address: 'Kade 1',
      weather: undefined,
    });
    const yesterday = form.withTime(atQuay, NOW - DAY, 'picked');
    expect(form.isDatedBack(yesterday)).toBe(true);
    expect(yesterday.values).toMatchObject({ lat: undefined, address: undefined, weather: undefined });
    expect(form.withHappenedHere(yesterday, true).values).toMatchObject(quay);
    expect(form.withHappenedHere(yesterday, false).values.lat).toBeUndefined();
  });

  test('a report that is continued at home does not move there', () => {
    const begun = form.withValues(blank, { title: 'Clamp' });
    const continued = form.withFix(
      form.withClock(begun, NOW + 9 * HOUR),
      { lat: 52.1, lng: 5.1 },
      NOW + 9 * HOUR,
    );
    expect(continued.values).toMatchObject({ occurredAt: '2027-01-06T08:00:00.000Z', lat: undefined });
  });

  test('a position that is first found 50 minutes later is taken only after a yes', () => {
    const begun = form.withLocationOff(form.withValues(blank, { title: 'Clamp' }));
    const after = (wait: number) => form.withFix(form.withClock(begun, NOW + wait), quay, NOW + wait);
    expect(after(2 * MINUTE).values).toMatchObject({ ...quay, locationOff: undefined });
    const late = after(50 * MINUTE);
    expect([form.isFoundLate(late), late.values.lat, late.values.locationOff]).toEqual([
      true,
      undefined,
      true,
    ]);
    expect(form.withHappenedHere(late, true).values).toMatchObject({ ...quay, locationOff: undefined });
    expect(form.isFoundLate({ ...late, begunAt: undefined })).toBe(true);
  });

  test('a sharper fix from 50 minutes later does not move the report', () => {
    const begun = form.withFix(form.withValues(blank, { title: 'Clamp' }), { ...quay, accuracyM: 900 }, NOW);
    const later = form.withFix(begun, { lat: 52.1, lng: 5.1, accuracyM: 5 }, NOW + 50 * MINUTE);
    expect(editOf(later).fields).toMatchObject({ ...quay, accuracyM: 900 });
  });

  test('the address at a rough fix is approximate until a sharper one comes', () => {
    const rough = lookedUp(form.withFix(blank, { lat: 51.92, lng: 4.5, accuracyM: 3000 }, NOW));
    expect(rough.values.addressSource).toBe('approximate');
    expect(lookedUp(form.withFix(rough, { ...quay, accuracyM: 10 }, NOW)).values.addressSource).toBe('auto');
  });

  test('only an empty form starts afresh after lying idle', () => {
    expect([MINUTE, HOUR].map((idle) => form.hasLainIdle(atQuay, NOW + idle))).toEqual([false, true]);
    expect(form.hasLainIdle(form.withValues(atQuay, { title: 'C' }), NOW + HOUR)).toBe(false);
    expect(form.hasLainIdle({ ...atQuay, picking: true }, NOW + HOUR)).toBe(false);
  });

  test('the site is the one underfoot, else the last used unless that is elsewhere', () => {
    const site = (id: string, rest: Partial<Site> = {}): Site => ({
      id,
      orgId: 'o',
      version: 1,
      name: id,
      ...rest,
    });
    const others = [
      site('far', { lat: 53, lng: 6 }),
      site('unpinned'),
      site('old', { ...quay, archived: true }),
    ];
    expect(form.siteIdOf(atQuay, [...others, site('quay', { lat: 51.902, lng: 4.48 })], 'far')).toBe('quay');
    expect(form.siteIdOf(atQuay, others, 'far')).toBeUndefined();
    expect(form.siteIdOf(atQuay, others, 'unpinned')).toBe('unpinned');
    expect(form.siteIdOf(blank, others, 'far')).toBe('far');
    const rough = form.withFix(blank, { ...quay, accuracyM: 3000 }, NOW);
    expect(form.siteIdOf(rough, [site('quay', quay)])).toBeUndefined();
    expect(form.siteIdOf({ ...blank, siteChosen: true }, others, 'far')).toBeUndefined();
  });
});

describe('saving', () => {
  test('what filled itself in is not work to keep', () => {
    expect(form.hasWork(atQuay)).toBe(false);
    expect(form.hasWork(form.withValues(atQuay, { description: 'a' }))).toBe(true);
    expect(form.withClock(blank, NOW + HOUR).values.occurredAt).toBe('2027-01-06T09:00:00.000Z');
  });

  test('only a picked time is taken as true', () => {
    expect(editOf(blank).fromClock).toBe(true);
    expect(editOf(form.withTime(blank, NOW - 15 * MINUTE, 'ago')).fromClock).toBe(true);
    expect(editOf(form.withTime(blank, NOW - 15 * MINUTE, 'picked')).fromClock).toBe(false);
  });

  test('an edit sends only what changed', () => {
    const opened = form.reportOf(incident({ photoPaths: ['media/a', 'media/b'], anyoneHurt: 'no' }));
    const edited = form.withValues(opened, {
      title: 'Clamp',
      anyoneHurt: undefined,
      photoPaths: ['media/b', 'media/c'],
    });
    expect(editOf(edited)).toEqual({
      entity: 'incident',
      recordId: 'r1',
      base: 1,
      fields: { title: 'Clamp', anyoneHurt: null },
      add: { photoPaths: ['media/c'] },
      remove: { photoPaths: ['media/a'] },
    });
  });

  test('all problems show at once', () => {
    const wrong = form.withValues(form.withTime(blank, NOW + DAY, 'picked'), {
      title: 'ab',
      description: 'x'.repeat(5001),
    });
    expect(Object.values(problemsIn(wrong, NOW)).map(({ field, code }) => `${field} ${code}`)).toEqual([
      'title too_short',
      'description too_long',
      'occurredAt in_future',
    ]);
  });
});

describe('missed lookups', () => {
  function device(start: Incident, answer: () => GeoContext) {
    const state = { incident: start, now: NOW, asked: [] as string[], settled: [] as string[] };
    const restart = () =>
      createMissedLookups({
        ownIncidents: () => [state.incident],
        ownObservations: () => [],
        ask: async (_position, at) => (state.asked.push(at), answer()),
        save: async ({ fields }) => (state.incident = { ...state.incident, ...fields }),
        readSettled: async () => state.settled,
        writeSettled: async (questions) => (state.settled = questions),
        now: () => state.now,
      });
    return { state, restart };
  }

  test('are for the time of the incident, and yield to what is typed meanwhile', async () => {
    const { state, restart } = device(incident({ occurredAt: '2027-01-02T10:00:00.000Z' }), () => {
      state.incident = { ...state.incident, address: 'Gate 4', addressSource: 'manual' };
      return found;
    });
    await restart()();
    expect(state.asked).toEqual(['2027-01-02T10:00:00.000Z']);
    expect(state.incident).toMatchObject({ address: 'Gate 4', weather: { tempC: 12, source: 'auto' } });
  });

  test('end at once when there is no weather source, also after a restart', async () => {
    const { state, restart } = device(incident(), () => ({
      addressStatus: 'no_data',
      weatherStatus: 'no_source',
    }));
    await restart()();
    await restart()();
    expect(state.asked).toHaveLength(1);
  });

  test('are still made when the phone comes back weeks after the report went', async () => {
    const { state, restart } = device(incident(), () => found);
    state.now += 40 * DAY;
    await restart()();
    expect(state.incident.weather).toMatchObject({ tempC: 12, source: 'auto' });
  });

  test('do not ask for the weather of one report after another when there is no source', async () => {
    const { state, restart } = device(incident({ address: 'Gate 4' }), () => ({
      addressStatus: 'no_data',
      weatherStatus: 'no_source',
    }));
    const run = restart();
    await run();
    state.incident = incident({ id: 'another', address: 'Gate 5' });
    await run();
    expect(state.asked).toHaveLength(1);
  });

  test('back off while a source fails, and end a week after the incident was closed', async () => {
    const { state, restart } = device(incident({ closedAt: new Date(NOW).toISOString() }), () => ({
      addressStatus: 'failed',
      weatherStatus: 'failed',
    }));
    const run = restart();
    const askedAfter = async (wait: number) => ((state.now += wait), await run(), state.asked.length);
    expect([
      await askedAfter(0),
      await askedAfter(1000),
      await askedAfter(MINUTE),
      await askedAfter(8 * DAY),
    ]).toEqual([1, 1, 2, 2]);
  });
});
