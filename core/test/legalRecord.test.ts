import { describe, expect, test } from 'vitest';
import { answerEdit } from '../src/forms/answerEdits';
import { withQuestions } from '../src/forms/answerHistory';
import { completeness } from '../src/forms/completeness';
import { contradictionAt } from '../src/forms/contradictions';
import { describeSections, describeValue } from '../src/forms/describe';
import { ownName, startingName } from '../src/forms/formName';
import { describeFlag, likelyCovers, openFlags, registerGrounds } from '../src/forms/legal/flags';
import { personTitle } from '../src/forms/people';
import { openCase, question, sectionOf } from './support/forms';

const flagsOf = (incident) => openFlags(incident.answers()).map((flag) => describeFlag(flag, 'en'));
const notified = { notifiedAt: '2027-01-07T11:45:00Z', notifiedBy: 'Anna' };
const notify = (incident, details: object = notified) =>
  incident.addChild('notice', {
    party: 'inspectorate',
    covers: likelyCovers(incident.answers(), 'inspectorate'),
    ...details,
  });
function close(incident, fields = {}) {
  incident.set({ status: 'investigating' });
  incident.set({ status: 'closed', ...fields });
}

describe('proposals', () => {
  test('the one who was taken to have died stays so when a second person is added', () => {
    const incident = openCase({ severity: 'fatal' });
    const [first, second] = [incident.addChild('injury'), incident.addChild('injury')];
    expect([first, second].map((id) => incident.person(id).value('died'))).toEqual(['yes', undefined]);
    expect(registerGrounds(incident.person(first)).map(({ code }) => code)).toEqual(['death']);
    expect(incident.person(first).isProposed('died')).toBe(true);

    incident.write(answerEdit(incident.person(first), 'died', 'yes'));
    expect(incident.person(first).isProposed('died')).toBe(false);
    incident.remove('injury', first);
    expect([incident.person(second).value('died'), incident.person(second).position]).toEqual([undefined, 2]);
  });

  test('of two people as release 0.1.0 stored them, neither is taken to have died, also once one is removed', () => {
    const incident = openCase({ severity: 'fatal' });
    const [first, second] = [incident.addChild('injury'), incident.addChild('injury')];
    for (const id of [first, second]) incident.forget('injury', id, 'personNumber', 'presumedDead');
    expect(incident.answers().people.map((person) => person.value('died'))).toEqual([undefined, undefined]);
    incident.remove('injury', first);
    expect([incident.person(second).value('died'), incident.person(second).position]).toEqual([undefined, 2]);
  });

  test('a proposed pick can be unticked', () => {
    const incident = openCase({ anyoneHurt: 'yes' });
    expect(incident.answers().value('involved')).toEqual(['person']);
    incident.answer({ involved: [] });
    expect(incident.answers().value('involved')).toEqual(['none']);
  });
});

describe('a notice covers the persons and outcomes that it was given for', () => {
  test.each([
    ['names them', (incident) => notify(incident)],
    [
      'was stored by release 0.1.0',
      (incident) => incident.addChild('notice', { party: 'inspectorate', ...notified }),
    ],
  ])('a death flags again after a notification that %s', (_name, record) => {
    const incident = openCase();
    const id = incident.addChild('injury', { treatment: 'outpatient', permanent: 'possibly' });
    record(incident);
    incident.edit('injury', id, { jobTitle: 'Roofer' });
    expect(flagsOf(incident)).toEqual([]);
    incident.edit('injury', id, { died: 'yes' });
    expect(flagsOf(incident)).toEqual(['Probably reportable: death. Tell the Arbeidsinspectie at once.']);
  });

  test.each([
    ['names them', (incident) => notify(incident, { reason: 'For an illness' })],
    [
      'was stored by release 0.1.0',
      (incident) =>
        incident.addChild('notice', {
          party: 'inspectorate',
          reason: 'For an illness',
          grounds: ['admitted'],
        }),
    ],
  ])('a second admission flags again after a reason that %s', (_name, record) => {
    const incident = openCase();
    incident.addChild('injury', { treatment: 'admitted', permanent: 'possibly' });
    record(incident);
    expect(flagsOf(incident)).toEqual([]);
    incident.addChild('injury', { treatment: 'admitted' });
    expect(flagsOf(incident)).toEqual([
      'Probably reportable: hospital admission (person 2). Tell the Arbeidsinspectie at once.',
    ]);
  });

  test('a notification written offline does not cover a death that its author had not seen', () => {
    const incident = openCase();
    const id = incident.addChild('injury', { treatment: 'admitted' });
    const covers = likelyCovers(incident.answers(), 'inspectorate');
    incident.edit('injury', id, { died: 'yes' });
    incident.addChild('notice', { party: 'inspectorate', covers, ...notified });
    expect(flagsOf(incident)).toHaveLength(1);
  });

  test('the lesser outcomes of a reported death raise nothing', () => {
    const incident = openCase();
    const id = incident.addChild('injury', { died: 'yes' });
    notify(incident);
    incident.edit('injury', id, { treatment: 'admitted' });
    expect(flagsOf(incident)).toEqual([]);
  });

  test('a release that turns out to go beyond the site flags again', () => {
    const incident = openCase({ category: 'environment' });
    incident.answer({ envType: 'spill', medium: ['soil'] });
    incident.addChild('notice', { party: 'environment_agency', ...notified });
    incident.answer({ offsite: 'yes' });
    expect(openFlags(incident.answers()).flatMap(({ grounds }) => grounds.map(({ code }) => code))).toEqual([
      'offsite',
    ]);
  });

  test("a subcontractor's admission asks who directed the work, also after our own was reported", () => {
    const incident = openCase();
    incident.addChild('injury', { treatment: 'admitted' });
    const id = incident.addChild('injury', { treatment: 'admitted', relation: 'subcontractor' });
    notify(incident);
    expect(flagsOf(incident)).toEqual([
      'Check now whether this is reportable: a subcontractor or third party: hospital admission (person 2). Who directed the work, and has their employer reported it?',
    ]);
    expect(registerGrounds(incident.person(id))).toEqual([]);
    notify(incident, { reason: 'Their employer did' });
    expect(flagsOf(incident)).toEqual([]);
    incident.edit('injury', id, { died: 'yes' });
    expect(flagsOf(incident)).toHaveLength(1);
  });
});

describe('a closed incident keeps the form that it showed', () => {
  const titleOf = (incident) => incident.answers().form.title.en;

  test('after one answer under another profile', () => {
    const incident = openCase({ severity: 'minor' });
    incident.configure({ standardProfile: 'iso45001' });
    incident.answer({ hazard: 'trip' });
    incident.configure({ standardProfile: 'vca' });
    incident.answer({ lmra: 'yes' });
    incident.configure({ standardProfile: 'iso45001' });
    const shown = completeness(incident.answers());
    close(incident);
    incident.configure({ standardProfile: 'vca' });
    expect([titleOf(incident), completeness(incident.answers())]).toEqual([
      'ISO 45001-style · Construction',
      shown,
    ]);
    incident.set({ status: 'investigating' });
    expect(titleOf(incident)).toBe('VCA · Construction');
  });

  test('until an action reopens it', () => {
    const incident = openCase({ severity: 'minor' });
    close(incident);
    const id = incident.addChild('action', {
      title: 'Fit a rail',
      ownerUid: incident.admin.uid,
      dueDate: '2027-02-01',
    });
    incident.configure({ industry: 'chemical' });
    incident.edit('action', id, { status: 'done' });
    incident.set({ status: 'closed' });
    expect(titleOf(incident)).toBe('VCA · Chemical');
  });

  test('on the device that closed it offline, and whatever arrives later', () => {
    const incident = openCase({ severity: 'minor' });
    incident.configure({ industry: 'chemical' });
    close(incident, { closedFormId: 'vca/construction' });
    incident.set({ formId: 'iso45001/general', closedFormId: 'iso45001/general' });
    expect(titleOf(incident)).toBe('VCA · Construction');
  });

  test.each([
    ['a switch', (incident) => incident.configure({ industry: 'chemical' })],
    ['a publication', (incident) => incident.publish(sectionOf(question('rain', 'Raining?')))],
  ])('closed without answers by release 0.1.0, after %s', (_name, change) => {
    const incident = openCase({ severity: 'minor' });
    close(incident);
    incident.forget('incident', incident.incidentId, 'closedFormId');
    change(incident);
    incident.configure({ standardProfile: 'iso45001' });
    expect(titleOf(incident)).toBe('VCA · Construction');
  });
});

describe('custom forms', () => {
  const height = (en: string, unit: string) => sectionOf(question('depth', en, { type: 'number', unit }));

  test('a published unit cannot change', () => {
    const incident = openCase();
    incident.publish(height('Depth', 'm'));
    expect(() => incident.publish(height('Depth', 'cm'))).toThrow(/unit cannot change/);
  });

  test('history keeps the words and unit that were answered', () => {
    const incident = openCase();
    incident.publish(height('Depth', 'm'));
    incident.answer({ depth: 4.5 });
    // Release 0.1.0 let a unit change.
    const reworded = incident.publish(height('Trench depth', 'm'));
    incident.stored('form', reworded).sections[0].questions[0].unit = 'cm';
    incident.answer({ depth: 460 });
    const told = withQuestions(incident.history, incident.answers().library)
      .flatMap(({ changes }) => changes.filter(({ field }) => field === 'standardFields.depth'))
      .map(({ from, to, fromQuestion, toQuestion }) => [
        toQuestion?.label.en,
        describeValue(toQuestion, to, { language: 'en' }),
        from && describeValue(fromQuestion, from, { language: 'en' }),
      ]);
    expect(told).toEqual([
      ['Depth', '4.5 m', undefined],
      ['Trench depth', '460 cm', '4.5 m'],
    ]);
  });

  test('a pick from a custom version keeps its words under the built-in question', () => {
    const incident = openCase({ severity: 'serious' });
    const options = [
      { code: 'o_1', label: { en: 'Weather', nl: '' } },
      { code: 'design', label: { en: 'Design', nl: '' } },
    ];
    incident.publish(sectionOf(question('rootCauses', 'Causes', { type: 'many', options })));
    incident.answer({ rootCauses: ['o_1'] });
    incident.configure({ standardProfile: 'vca' });
    incident.answer({ rootCauses: ['o_1', 'design'] });
    const printed = describeSections(incident.answers(), { language: 'en' }).flatMap(
      ({ answers }) => answers,
    );
    expect(printed.find(({ key }) => key === 'rootCauses')?.value).toBe('Weather, Design');
  });

  test('a name in one language replaces the starting name in the other', () => {
    expect(ownName({ en: 'Site form', nl: 'Eigen profiel' })).toEqual({ en: 'Site form', nl: '' });
    expect(ownName({ ...startingName('vca'), nl: 'Bouwplaats' })).toEqual({ en: '', nl: 'Bouwplaats' });
    expect(ownName(startingName())).toEqual({ en: 'Custom', nl: 'Eigen profiel' });
  });
});

test('two working days against a return after two weeks contradict, until it says why', () => {
  const incident = openCase();
  const id = incident.addChild('injury', { workDaysLost: 2, returnedOn: '2027-01-21' });
  const contradiction = () => contradictionAt(incident.person(id, '2027-02-01'), 'workDaysLost')?.en;
  expect(contradiction()).toMatch(/^The dates give 9 working days/);
  const grounds = () => registerGrounds(incident.person(id, '2027-02-01')).map(({ code }) => code);
  expect(grounds()).toEqual(['absence_in_doubt']);
  incident.edit('injury', id, { workDaysLost: 5 });
  expect(grounds()).toEqual(['long_absence']);
  incident.edit('injury', id, { workDaysLost: 2, returnedOn: '2027-01-13' });
  expect([contradiction(), grounds()]).toEqual([expect.stringMatching(/^The dates give 3/), []]);
  incident.edit('injury', id, { returnedOn: '2027-01-21', workDaysReason: 'Works on Mondays' });
  expect([contradiction(), grounds()]).toEqual([undefined, []]);
});

test('proposed working days skip Christmas and New Year', () => {
  const incident = openCase({ occurredAt: '2026-12-23T10:00:00Z' });
  expect(incident.person(incident.addChild('injury', { returnedOn: '2027-01-04' })).workDaysLost).toBe(5);
});

test('a person is named by number and name', () => {
  const incident = openCase();
  incident.addChild('injury');
  incident.addChild('injury', { personName: 'Piet Bos' });
  expect(incident.answers().people.map((person) => personTitle(person, 'en'))).toEqual([
    'Injured person 1',
    'Injured person 2 (Piet Bos)',
  ]);
});

test('a department is listed once, whatever its case', () => {
  const incident = openCase();
  for (const name of ['Yard', 'yard', 'Office'])
    incident.write({ entity: 'organisation', recordId: incident.admin.orgId, add: { departments: [name] } });
  expect(incident.settings.departments).toEqual(['Yard', 'Office']);
});

test('the combined profile asks what either asks, and nothing twice', () => {
  const keysOf = (standardProfile) => {
    const answers = openCase({ severity: 'serious', anyoneHurt: 'yes' }, { standardProfile }).answers();
    return answers.sections().flatMap((section) => answers.asked(section).map((place) => place.question.key));
  };
  const either = new Set([...keysOf('iso45001'), ...keysOf('vca')]);
  for (const twin of ['eventKind', 'toolboxOn']) either.delete(twin);
  expect(keysOf('iso45001_vca').sort()).toEqual([...either].sort());
});
