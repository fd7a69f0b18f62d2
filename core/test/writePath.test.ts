import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { describeProblem } from '../src/problems';
import { eventsOf } from '../../server/src/foundation/records/events';
import { viewOf } from '../src/access/policy';
import { memoryOrganisation, minutesFromNow, NOW } from './support/organisation';

let org, admin, coordinator, reporter, colleague;
beforeEach(() => {
  org = memoryOrganisation();
  [admin, coordinator, reporter, colleague] = ['admin', 'coordinator', 'reporter', 'reporter'].map(org.join);
});

const photo = () => `media/${randomUUID()}`;
const addAction = (incident, ownerUid = colleague.uid) =>
  org.create(coordinator, 'action', {
    incidentId: incident.id,
    title: 'Fit toe boards',
    ownerUid,
    dueDate: '2027-02-01',
  });
const current = (incident) => org.records.get('incident', incident.id);

describe('values', () => {
  test.each([
    [{ title: 'ab' }, 'too_short', 'title'],
    [{ title: 'x'.repeat(121) }, 'too_long', 'title'],
    [{ title: '   ' }, 'required', 'title'],
    [{ category: null }, 'required', 'category'],
    [{ occurredAt: undefined }, 'required', 'occurredAt'],
    [{ occurredAt: 'yesterday' }, 'invalid_date', 'occurredAt'],
    [{ occurredAt: minutesFromNow(24 * 60) }, 'in_future', 'occurredAt'],
    [{ lat: 123 }, 'too_big', 'lat'],
    [{ siteId: randomUUID() }, 'unknown_site', 'siteId'],
    [{ photoPaths: Array.from({ length: 11 }, photo) }, 'too_many_photos', 'photoPaths'],
    [{ photoPaths: ['../data/store'] }, 'invalid', 'photoPaths'],
    [{ constructor: 'x' }, 'unknown_field', 'constructor'],
    [{ 'standardFields.__proto__': 'x' }, 'unknown_field', 'standardFields.__proto__'],
    [{ importId: randomUUID() }, 'unknown_field', 'importId'],
  ])('refuses case %# with its code and field', (fields, code, field) => {
    expect(org.report(coordinator, fields).error).toMatchObject({ code, field });
  });

  test('counts code points, strips NUL and mends lone surrogates', () => {
    const { record } = org.report(reporter, { title: '🦺'.repeat(120), description: ' a\u0000b\ud800 ' });
    expect(record).toMatchObject({ title: '🦺'.repeat(120), description: 'ab\ufffd' });
  });

  test('a draft needs only a title, and reporting it needs a category', () => {
    const { record } = org.create(reporter, 'incident', { title: 'Loose grating', status: 'draft' });
    expect(record).toMatchObject({ number: 1, occurredAt: NOW });
    expect(org.edit(reporter, record, { status: 'reported' }).error.field).toBe('category');
  });

  test('the server keeps the fields that it owns', () => {
    const { record } = org.report(reporter, { number: 99, reporterUid: admin.uid, closedAt: NOW });
    expect([record.number, record.reporterUid, record.closedAt]).toEqual([1, reporter.uid, undefined]);
  });
});

describe('status', () => {
  test('closing names every blocker, and works once they are gone', () => {
    const incident = org.report(reporter).record;
    const action = addAction(incident).record;
    expect(current(incident).status).toBe('actions_open');

    const { error } = org.edit(coordinator, incident, { status: 'closed' });
    expect(error.message).toBe('1 action still open. Severity is not set');
    expect(describeProblem(error, 'nl')).toBe('Er staat nog 1 actie open. De ernst is nog niet ingevuld');

    expect(org.edit(colleague, action, { status: 'done' }).record.completedAt).toBe(NOW);
    const closing = org.edit(coordinator, incident, { status: 'closed', severity: 'minor' });
    expect(closing.record.closedAt).toBe(NOW);
    expect(eventsOf(closing.writes, coordinator).map((event) => event.type)).toEqual(['incident.closed']);
  });

  test('a closed incident is read-only, and a late action reopens it with a note', () => {
    const incident = org.report(reporter).record;
    org.edit(coordinator, incident, { status: 'investigating', severity: 'minor' });
    org.edit(coordinator, incident, { status: 'closed' });
    expect(org.edit(coordinator, incident, { title: 'Changed' }).error.code).toBe('incident_closed');

    addAction(incident);
    expect([current(incident).status, current(incident).closedAt]).toEqual(['actions_open', undefined]);
    expect(org.records.children('message', incident.id).map((message) => message.note.kind)).toEqual([
      'reopened',
    ]);
  });

  test('once the investigation is open, a reporter adds only looked-up address and weather', () => {
    const incident = org.report(reporter).record;
    org.edit(coordinator, incident, { status: 'investigating' });
    expect(org.edit(reporter, incident, { title: 'Changed' }).error.code).toBe('incident_locked');
    const lookedUp = { address: 'Kade 1', addressSource: 'auto', weather: { tempC: 12, source: 'auto' } };
    expect(org.edit(reporter, incident, lookedUp).record).toMatchObject(lookedUp);
  });
});

describe('access', () => {
  test("a colleague's incident does not exist for a reporter, and a shared one is read-only", () => {
    const incident = org.report(reporter).record;
    const message = { incidentId: incident.id, text: 'I saw it too' };
    expect(org.edit(colleague, incident, { title: 'Mine now' }).error.code).toBe('not_found');
    expect(org.create(colleague, 'message', message).error.code).toBe('not_found');

    org.edit(coordinator, incident, {}, { add: { sharedWith: [colleague.uid] } });
    expect(org.edit(colleague, incident, { title: 'Mine now' }).error.code).toBe('forbidden');
    expect(org.create(colleague, 'message', message).record.authorUid).toBe(colleague.uid);
  });

  test('standard answers are for staff', () => {
    const incident = org.report(reporter).record;
    const field = 'standardFields.directCause';
    expect(org.edit(reporter, incident, { [field]: 'Guess' }).error.code).toBe('forbidden');
    const answered = org.edit(coordinator, incident, { [field]: 'Worn clamp' }).record;
    expect(viewOf(reporter, 'incident', answered).standardFields).toEqual({});
  });

  test('an owner moves their action along, but cannot verify or reword it', () => {
    const action = addAction(org.report(reporter).record).record;
    expect(action).toMatchObject({ incidentNumber: 1, incidentTitle: 'Clamp fell' });
    expect(org.edit(colleague, action, { status: 'verified' }).error.code).toBe('forbidden');
    expect(org.edit(colleague, action, { dueDate: '2030-01-01' }).error.code).toBe('forbidden');
    expect(org.edit(reporter, action, { status: 'done' }).error.code).toBe('forbidden');
  });

  test('evidence outlasts a verification and a closure, and may still be added', () => {
    const incident = org.report(coordinator, { severity: 'minor' }).record;
    const action = addAction(incident).record;
    const [photo, late] = [`media/${randomUUID()}`, `media/${randomUUID()}`];
    const removal = (actor) =>
      org.edit(actor, action, {}, { remove: { evidencePaths: [photo] } }).error?.code;
    org.edit(colleague, action, { status: 'done' }, { add: { evidencePaths: [photo] } });
    org.edit(coordinator, action, { status: 'verified' });
    expect(removal(colleague)).toBe('forbidden');
    org.edit(coordinator, incident, { status: 'closed' });
    expect(removal(coordinator)).toBe('incident_closed');
    expect(org.edit(colleague, action, {}, { add: { evidencePaths: [late] } }).record.evidencePaths).toEqual([
      photo,
      late,
    ]);
  });

  test('only an admin deletes a reported incident; its children go too, and it stays deleted', () => {
    const incident = org.report(reporter).record;
    addAction(incident);
    expect(org.edit(coordinator, incident, {}, { op: 'delete' }).error.code).toBe('forbidden');
    org.edit(admin, incident, {}, { op: 'delete' });
    expect(org.records.list('action')).toEqual([]);
    expect(org.report(reporter, {}, { recordId: incident.id }).error.code).toBe('deleted');
  });

  test('the last admin stays, and nobody promotes themself', () => {
    expect(org.edit(admin, { id: admin.uid }, { role: 'reporter' }).error.code).toBe('last_admin');
    expect(org.edit(reporter, { id: reporter.uid }, { role: 'admin' }).error.code).toBe('forbidden');
  });
});

describe('conflicts and clocks', () => {
  test.each([
    ['arrives last', [-10, -5], 'Second', 'First'],
    ['arrives first', [-5, -10], 'First', 'Second'],
  ])('the later edit wins when it %s', (_order, [firstAt, secondAt], winner, loser) => {
    const incident = org.report(reporter).record;
    const base = incident.version;
    org.edit(coordinator, incident, { title: 'First' }, { base, at: minutesFromNow(firstAt) });
    const second = org.edit(
      admin,
      incident,
      { title: 'Second', nearMiss: true },
      { base, at: minutesFromNow(secondAt) },
    );
    expect(second.record).toMatchObject({ title: winner, nearMiss: true });
    expect(second.overwritten).toEqual([{ field: 'title', value: loser }]);
  });

  test('an edit made after seeing a value beats it, whatever its time', () => {
    const seen = org.edit(coordinator, org.report(reporter).record, { title: 'First' }).record;
    const next = org.edit(admin, seen, { title: 'Second' }, { base: seen.version, at: minutesFromNow(-60) });
    expect([next.record.title, next.overwritten]).toEqual(['Second', []]);
  });

  test("two people's photos both survive", () => {
    const incident = org.report(reporter).record;
    const paths = [photo(), photo()];
    org.edit(reporter, incident, {}, { base: incident.version, add: { photoPaths: [paths[0]] } });
    org.edit(admin, incident, {}, { base: incident.version, add: { photoPaths: [paths[1]] } });
    expect(current(incident).photoPaths).toEqual(paths);
  });

  test('a typed address beats a looked-up one, in either order', () => {
    const incident = org.report(reporter).record;
    const lookedUp = { address: 'Kade 1', addressSource: 'auto' };
    org.edit(reporter, incident, lookedUp, { base: incident.version });
    const typed = org.edit(
      admin,
      incident,
      { address: 'Gate 4' },
      { base: incident.version, at: minutesFromNow(-9) },
    );
    expect(typed.overwritten).toEqual([]);
    expect(org.edit(reporter, incident, lookedUp).record.address).toBe('Gate 4');
  });

  const twoDays = 2 * 24 * 60;
  test.each([
    [
      '"now" on a fast clock',
      { at: twoDays - 5, sentAt: twoDays, occurredAt: twoDays - 5, fromClock: true },
      -5,
    ],
    [
      '"now" on a slow clock',
      { at: -twoDays - 5, sentAt: -twoDays, occurredAt: -twoDays - 5, fromClock: true },
      -5,
    ],
    [
      'a true picked time on a fast clock',
      { at: twoDays, sentAt: twoDays, occurredAt: -90, fromClock: false },
      -90,
    ],
    [
      '"an hour ago" on a fast clock',
      { at: twoDays, sentAt: twoDays, occurredAt: twoDays - 60, fromClock: false },
      -60,
    ],
    [
      'a true time when the clock was put right',
      { at: twoDays, sentAt: 0, occurredAt: -90, fromClock: false },
      -90,
    ],
  ])('%s is stored as the true time', (_name, { at, sentAt, occurredAt, fromClock }, expected) => {
    const clocks = { at: minutesFromNow(at), sentAt: minutesFromNow(sentAt), fromClock };
    const { record } = org.report(reporter, { occurredAt: minutesFromNow(occurredAt) }, clocks);
    expect(record.occurredAt).toBe(minutesFromNow(expected));
  });
});
