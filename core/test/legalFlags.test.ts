import { describe, expect, test } from 'vitest';
import { CaseAnswers } from '../src/forms/caseAnswers';
import { describeFlag, openFlags, registerGrounds } from '../src/forms/legal/flags';
import { openCase } from './support/forms';

type Case = ReturnType<typeof openCase>;
const flagsOf = (incident: Case) =>
  openFlags(incident.answers()).map(({ duty, level }) => `${duty.party} ${level}`);

describe('absence after an accident on Thursday 7 January 2027', () => {
  test.each([
    ['2027-01-08', 0, 0, 'fac', false],
    ['2027-01-13', 3, 5, 'lwc', false],
    ['2027-01-14', 4, 6, 'lwc', true],
    ['2027-02-08', 21, 31, 'lwc', true],
  ])(
    'back on %s is %i working and %i calendar days',
    (returnedOn, working, calendar, caseClass, onRegister) => {
      const incident = openCase();
      const person = incident.person(
        incident.addChild('injury', { treatment: 'first_aid', absent: 'yes', returnedOn }),
      );
      expect([person.workDaysLost, person.calendarDaysLost, person.caseClass]).toEqual([
        working,
        calendar,
        caseClass,
      ]);
      expect([person.countsForRates, registerGrounds(person).length > 0]).toEqual([true, onRegister]);
    },
  );

  test('a running absence grows by the day, and an own count of working days wins', () => {
    const incident = openCase();
    const id = incident.addChild('injury', { absent: 'yes', absenceFrom: '2027-01-07' });
    expect(['2027-01-13', '2027-01-14'].map((today) => incident.person(id, today).workDaysLost)).toEqual([
      3, 4,
    ]);
    incident.write({ entity: 'injury', recordId: id, fields: { workDaysLost: 2 } });
    expect(registerGrounds(incident.person(id))).toEqual([]);
  });

  test('the day of the accident is the one in the organisation', () => {
    const incident = openCase({ occurredAt: '2027-01-06T23:30:00Z' });
    expect(incident.person(incident.addChild('injury', { returnedOn: '2027-01-13' })).calendarDaysLost).toBe(
      5,
    );
  });
});

test.each([
  [{ died: 'yes', absent: 'yes' }, 'fat', 'fatal'],
  [{ absent: 'yes', modifiedWork: 'yes' }, 'lwc', 'lost_time'],
  [{ modifiedWork: 'yes', treatment: 'doctor' }, 'rwc', 'restricted'],
  [{ treatment: 'outpatient' }, 'mtc', 'no_lost_time'],
  [{ treatment: 'none' }, undefined, 'no_lost_time'],
  [{ treatment: 'doctor', caseClass: 'fac' }, 'fac', 'no_lost_time'],
])('%j is case class %s', (fields, caseClass, vcaClass) => {
  const incident = openCase();
  const person = incident.person(incident.addChild('injury', fields));
  expect([person.caseClass, incident.answers().value('vcaClass')]).toEqual([caseClass, vcaClass]);
  expect(person.placeOf('caseClassReason') !== undefined).toBe('caseClass' in fields);
});

test('a class that was picked earlier does not hide a death', () => {
  const incident = openCase();
  const person = incident.person(incident.addChild('injury', { caseClass: 'mtc', died: 'yes' }));
  expect([person.caseClass, person.placeOf('caseClassReason')]).toEqual(['fat', undefined]);
});

describe('flags in the Netherlands', () => {
  test('a fatal incident stays flagged while none of its injured persons is marked as dead', () => {
    const incident = openCase({ severity: 'fatal' });
    incident.addChild('injury', { treatment: 'first_aid', died: 'no' });
    incident.addChild('injury', { treatment: 'outpatient' });
    expect(openFlags(incident.answers()).map((flag) => describeFlag(flag, 'en'))).toEqual([
      'Probably reportable: classed as fatal. Tell the Arbeidsinspectie at once.',
    ]);
  });

  test('an imported incident is flagged once someone works on its form', () => {
    const { library, file, today } = openCase({ anyoneHurt: 'yes' }).answers();
    const flags = (formId?: string) =>
      openFlags(
        new CaseAnswers(library, { incident: { ...file.incident, importId: 'import', formId } }, today),
      );
    expect([flags().length, flags(library.current.id).length]).toEqual([0, 1]);
  });

  test.each([
    [{ treatment: 'admitted' }, ['inspectorate probable']],
    [{ treatment: 'outpatient', permanent: 'no' }, []],
    [{ treatment: 'doctor', permanent: 'yes' }, ['inspectorate probable']],
    [{ treatment: 'doctor', permanent: 'possibly' }, ['inspectorate check']],
    [{ died: 'yes' }, ['inspectorate probable']],
    [{}, ['inspectorate check']],
    [{ treatment: 'admitted', relation: 'subcontractor' }, ['inspectorate check']],
    [{ treatment: 'first_aid', relation: 'agency' }, ['agency probable']],
  ])('an injured person with %j raises %j', (fields, expected) => {
    const incident = openCase();
    incident.addChild('injury', fields);
    expect(flagsOf(incident)).toEqual(expected);
  });

  test('hurt without an injured person says check now; commuting, drafts and other countries raise nothing', () => {
    const incident = openCase({ anyoneHurt: 'yes' });
    expect(flagsOf(incident)).toEqual(['inspectorate check']);
    incident.addChild('injury', { treatment: 'admitted' });
    expect(openFlags(incident.answers()).map((flag) => describeFlag(flag, 'en'))).toEqual([
      'Probably reportable: hospital admission. Tell the Arbeidsinspectie at once.',
    ]);
    incident.answer({ workRelation: 'commute' });
    expect(flagsOf(incident)).toEqual([]);
    expect(flagsOf(openCase({ anyoneHurt: 'yes', status: 'draft' }))).toEqual([]);
    expect(flagsOf(openCase({ anyoneHurt: 'yes' }, { country: 'BE' }))).toEqual([]);
  });

  test('a release to the sewer, and dangerous goods lost while unloading', () => {
    const incident = openCase({ category: 'environment' }, { industry: 'logistics' });
    incident.answer({ envType: 'spill', medium: ['bund'], offsite: 'no' });
    expect(flagsOf(incident)).toEqual([]);
    incident.answer({ medium: ['bund', 'sewer'], operation: 'unloading', adr: 'yes' });
    expect(flagsOf(incident)).toEqual(['environment_agency probable', 'ilt check']);
    incident.answer({ quantity: 20, quantityUnit: 'l' });
    expect(flagsOf(incident)).toEqual(['environment_agency probable', 'ilt probable']);
  });

  test('a written reason covers its own grounds only; a notification to that party clears the flag', () => {
    const incident = openCase();
    const recordId = incident.addChild('injury', { treatment: 'outpatient', permanent: 'possibly' });
    incident.addChild('notice', {
      party: 'inspectorate',
      reason: 'Full recovery expected',
      grounds: ['possibly_permanent'],
    });
    expect(flagsOf(incident)).toEqual([]);

    incident.write({ entity: 'injury', recordId, fields: { treatment: 'admitted' } });
    const notified = { notifiedAt: '2027-01-07T11:45:00Z', notifiedBy: 'Anna' };
    incident.addChild('notice', { party: 'insurer', ...notified });
    expect(flagsOf(incident)).toEqual(['inspectorate probable']);
    expect(() => incident.addChild('notice', { party: 'inspectorate' })).toThrow(/^reason/);
    incident.addChild('notice', { party: 'inspectorate', ...notified });
    expect(flagsOf(incident)).toEqual([]);
  });
});
