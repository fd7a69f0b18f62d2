import { describe, expect, test } from 'vitest';
import { viewOf } from '../src/access/policy';
import { disclosedCase, holdsInjuryData } from '../src/access/redaction';
import { countingAnswers } from '../src/forms/answerEdits';
import { describeSections } from '../src/forms/describe';
import { causesOf, untickEdits } from '../src/investigation/causes';
import { deadlineIn, deadlineOf, isPending, reminderOf } from '../src/investigation/deadline';
import { looseEndsOf } from '../src/investigation/looseEnds';
import { causesWithoutMeasure, measuresOf } from '../src/investigation/measures';
import { enteredSignoff, signatureOf, signoffsOf, standing } from '../src/investigation/signoffs';
import { timelineOf } from '../src/investigation/timeline';
import { inquiryId } from '../src/records/investigation';
import { openCase } from './support/forms';
import { minutesFromNow } from './support/organisation';

function seriousCase() {
  const incident = openCase({ severity: 'serious' });
  incident.set({ status: 'investigating' });
  const addAction = (title, more = {}) =>
    incident.addChild('action', { title, ownerUid: incident.admin.uid, dueDate: '2027-02-01', ...more });
  return Object.assign(incident, { addAction });
}
const notified = { party: 'inspectorate', notifiedAt: minutesFromNow(-10), notifiedBy: 'Anna' };

test('the timeline sets what was written down between the incident and its notifications', () => {
  const incident = seriousCase();
  incident.addChild('notice', notified);
  incident.addChild('notice', { party: 'police', reason: 'No crime' });
  incident.addChild('moment', { happenedAt: minutesFromNow(-20), text: 'Ambulance' });
  incident.addChild('moment', { happenedAt: minutesFromNow(-90), text: 'Cover taken off' });
  expect(
    timelineOf(incident.answers().file).map(({ moment, notice }) => moment?.text ?? notice?.party),
  ).toEqual(['Cover taken off', undefined, 'Ambulance', 'inspectorate']);
});

test('a closed file takes a late letter, the sending and an effectiveness check, and nothing else', () => {
  const incident = seriousCase();
  const path = () => `media/${crypto.randomUUID()}`;
  const statement = incident.addChild('statement', {
    witnessName: 'Eva',
    takenOn: '2027-01-07',
    text: 'I saw it',
  });
  const permit = incident.addChild('document', { documentType: 'permit', attachmentPath: path() });
  const action = incident.addAction('Fit mesh', { status: 'done' });
  incident.set({ status: 'closed', closeReason: 'The rest is with the client' });
  const refusal = (entity, recordId, fields) => incident.attempt({ entity, recordId, fields }).error?.code;

  expect(refusal('statement', statement, { text: 'I did not' })).toBe('incident_closed');
  expect(refusal('document', permit, { attachmentPath: path() })).toBe('incident_closed');
  expect(refusal('action', action, { causeIds: ['direct'] })).toBe('incident_closed');
  expect(refusal('incident', incident.incidentId, { closeReason: 'Another' })).toBe('incident_closed');
  incident.addChild('document', { documentType: 'inspector_letter', attachmentPath: path() });
  incident.edit('inquiry', inquiryId(incident.incidentId), {
    incidentId: incident.incidentId,
    investigatedBy: 'nobody',
  });
  incident.edit('action', action, { effect: 'partly' });

  expect(incident.answers().file.incident.closeReason).toBe('The rest is with the client');
  incident.set({ status: 'investigating' });
  expect(incident.answers().file.incident.closeReason).toBeUndefined();
});

test('a new action that reopens the incident ends the reason for closing it', () => {
  const incident = seriousCase();
  incident.set({ status: 'closed', closeReason: 'No measure is needed' });
  incident.edit('action', incident.addAction('Fit mesh'), { status: 'done' });
  incident.set({ status: 'closed' });
  expect(incident.answers().file.incident.closeReason).toBeUndefined();
});

test('a case without injury data holds no timeline, statement or reason for closing', () => {
  const incident = seriousCase();
  incident.addChild('moment', { happenedAt: minutesFromNow(-20), text: 'SECRET' });
  incident.addChild('statement', { witnessName: 'SECRET', takenOn: '2027-01-07', text: 'SECRET' });
  incident.set({ status: 'closed', closeReason: 'SECRET' });
  expect(holdsInjuryData(incident.answers())).toBe(true);
  expect(JSON.stringify(disclosedCase(incident.answers(), { injuryData: false }).file)).not.toContain(
    'SECRET',
  );
});

describe('causes', () => {
  const listed = (incident) =>
    causesOf(incident.answers()).map(({ source, text, factor }) => [source, text, factor]);

  test('come from the form, the file and a 5-why, and answer the form once', () => {
    const incident = seriousCase();
    incident.answer({ directCause: 'Loose sheet' });
    incident.addChild('cause', { text: 'No talk', factor: 'communication' });
    incident.addChild('analysis', {
      method: 'five_why',
      findings: 'He fell',
      whys: ['Loose', 'No rule'],
      rootCauses: ['procedures'],
    });
    expect(listed(incident)).toEqual([
      ['direct', 'Loose sheet', undefined],
      ['chain', 'No rule', 'procedures'],
      ['cause', 'No talk', 'communication'],
    ]);
    incident.addChild('analysis', {
      method: 'other',
      findings: 'From an integration',
      rootCauses: ['Worn sling'],
    });
    expect(countingAnswers(incident.answers()).standardFields.rootCauses).toEqual([
      'communication',
      'procedures',
    ]);
  });

  test('that were ticked in both places show once, keep their measure when described, and can be removed', () => {
    const incident = seriousCase();
    incident.answer({ rootCauses: ['training', 'design'] });
    incident.addChild('analysis', { method: 'five_why', findings: 'Plain text', rootCauses: ['training'] });
    expect(listed(incident)).toEqual([
      ['ticked', undefined, 'training'],
      ['ticked', undefined, 'design'],
    ]);

    incident.addAction('Redraw it', { causeIds: ['factor:design'] });
    incident.addChild('cause', { text: 'No anchor was drawn', factor: 'design' });
    expect(causesWithoutMeasure(incident.answers()).map(({ factor }) => factor)).toEqual(['training']);
    untickEdits(incident.answers(), 'training').forEach(incident.write);
    expect(listed(incident)).toEqual([['cause', 'No anchor was drawn', 'design']]);
  });

  test('stand in one table with their measures, also when one is removed', () => {
    const incident = seriousCase();
    incident.answer({ directCause: 'Loose sheet' });
    const [talk, gone] = ['No talk', 'Mistaken'].map((text) =>
      incident.addChild('cause', { text, factor: 'design' }),
    );
    const mesh = incident.addAction('Fit mesh', { causeIds: ['direct', talk] });
    incident.addAction('Orphan', { causeIds: [gone] });
    incident.remove('cause', gone);
    const table = () =>
      measuresOf(incident.answers()).map(({ cause, measures }) => [
        cause?.text,
        measures.map(({ action, check }) => [action.title, check]),
      ]);
    // 90 days after 1 February.
    const due = { on: '2027-05-02' };
    expect(table()).toEqual([
      ['Loose sheet', [['Fit mesh', due]]],
      ['No talk', [['Fit mesh', due]]],
      [undefined, [['Orphan', due]]],
    ]);
    incident.edit('action', mesh, { effect: 'no' });
    expect(table()[0][1]).toEqual([['Fit mesh', { result: 'no', on: '2027-01-07' }]]);
  });
});

describe('the deadline', () => {
  test('asks who investigates after a notification, and not after a reason', () => {
    const incident = seriousCase();
    const deadline = () => deadlineOf(incident.answers().file, '2027-01-20');
    incident.addChild('notice', { party: 'inspectorate', reason: 'Not admitted' });
    incident.addChild('notice', { ...notified, party: 'police' });
    expect(deadline()).toBeUndefined();
    incident.addChild('notice', notified);
    expect(deadline()).toEqual({ state: 'ask' });
    expect(isPending(deadline(), { status: 'closed' })).toBe(false);
  });

  // 2027: Good Friday is 26 March and Easter Monday 29 March.
  test.each([
    [{ letterOn: '2027-01-11' }, '2027-01-29', { dueOn: '2027-02-01', workingDaysLeft: 1, isLate: false }],
    [{ letterOn: '2027-01-09' }, '2027-01-29', { dueOn: '2027-01-29', workingDaysLeft: 0, isLate: false }],
    [{ letterOn: '2027-03-15' }, '2027-03-15', { dueOn: '2027-04-07', workingDaysLeft: 15 }],
    [{ letterOn: '2027-01-11', dueOn: '2027-01-25' }, '2027-01-26', { dueOn: '2027-01-25', isLate: true }],
    [{ letterOn: '2027-01-11', sentOn: '2027-02-03' }, '2027-03-01', { state: 'sent' }],
    [{ letterOn: '2027-01-11', investigatedBy: 'inspectorate' }, '2027-03-01', { state: 'inspectorate' }],
    [{}, '2027-03-01', { state: 'awaitsLetter' }],
  ])('of %j on %s', (terms, today, expected) => {
    expect(deadlineIn({ investigatedBy: 'employer', ...terms }, today)).toMatchObject(expected);
  });

  test('reminds at ten, five and two working days, on the day, and then weekly', () => {
    const days = Array.from({ length: 32 }, (_, index) =>
      new Date(Date.UTC(2027, 0, 11 + index)).toISOString().slice(0, 10),
    );
    const names = days.map((day) =>
      JSON.stringify(
        reminderOf(deadlineIn({ investigatedBy: 'employer', letterOn: '2027-01-11' }, day), day),
      ),
    );
    expect(
      days.filter((_, index) => index > 0 && names[index] !== names[index - 1]).map((day) => day.slice(5)),
    ).toEqual(['01-18', '01-25', '01-28', '02-01', '02-02', '02-09']);
  });
});

describe('a sign-off', () => {
  function asked(role = 'reporter') {
    const incident = seriousCase();
    const director = incident.join(role);
    const recordId = incident.addChild('signoff', { ownerUid: director.uid });
    const signAs = (actor, fields = signatureOf(incident.answers().file, actor)) =>
      incident.attempt({ entity: 'signoff', recordId, fields }, actor).error?.code;
    const states = () =>
      signoffsOf(incident.answers().file).map(({ state, changed }) => [state, ...changed].join(' '));
    return { incident, director, recordId, signAs, states };
  }
  const printed = (incident) =>
    describeSections(incident.answers(), {
      language: 'en',
      memberName: (uid) => incident.stored('member', uid).name,
    })
      .flatMap(({ answers }) => answers)
      .find(({ key }) => key === 'managementSignoff')?.value;

  test('is given by the person named and nobody else, who then sees the incident but not its file', () => {
    const { incident, director, recordId, signAs, states } = asked();
    expect(incident.answers().file.incident.sharedWith).toEqual([director.uid]);
    expect([signAs(incident.admin), signAs({ ...director, via: 'api' })]).toEqual(['forbidden', 'forbidden']);
    expect(() => incident.addChild('signoff', { ownerUid: director.uid, signed: true })).toThrow();
    expect([states(), printed(incident)]).toEqual([['asked'], undefined]);

    expect(signAs(director)).toBeUndefined();
    expect([states(), printed(incident)]).toEqual([['signed'], 'reporter']);
    const seen = viewOf(director, 'signoff', incident.stored('signoff', recordId));
    expect([seen.sawFile, seen.seenFile]).toEqual([false, undefined]);
    expect(() => incident.remove('signoff', recordId)).toThrow();
  });

  test('shows what changed since, but not progress, closing or a change that was undone', () => {
    const { incident, director, signAs, states } = asked();
    const action = incident.addAction('Fit mesh');
    const moment = incident.addChild('moment', { happenedAt: minutesFromNow(-40), text: 'Cover off' });
    signAs(director);
    incident.edit('action', action, { status: 'done', effect: 'yes' });
    incident.set({ status: 'closed' });
    incident.set({ status: 'investigating' });
    expect(states()).toEqual(['signed']);
    incident.answer({ directCause: 'Something else' });
    expect(states()).toEqual(['changed answers']);
    incident.answer({ directCause: null });
    expect(states()).toEqual(['signed']);
    incident.remove('moment', moment);
    incident.edit('action', action, { dueDate: '2027-06-01' });
    expect(states()).toEqual(['changed measures timeline']);
  });

  test('is outdated by a photo, another address or a notification that goes, also among the answers', () => {
    const { incident, director, signAs, states } = asked();
    const notice = incident.addChild('notice', notified);
    incident.addChild('injury', { treatment: 'admitted' });
    signAs(director);
    const withoutInjuries = () => disclosedCase(incident.answers(), { injuryData: false });
    expect(printed({ stored: incident.stored, answers: withoutInjuries })).toBe('reporter');

    incident.set({ address: 'Kade 2' });
    const photoPaths = [`media/${crypto.randomUUID()}`];
    incident.write({ entity: 'incident', recordId: incident.incidentId, add: { photoPaths } });
    incident.remove('notice', notice);
    expect(states()).toEqual(['changed report photos notices']);
    expect(printed(incident)).toBe('reporter (Signed an earlier version)');
  });

  test('that is withdrawn ends the sharing that it began, and no other', () => {
    const { incident, director, recordId } = asked();
    const sharedWith = () => incident.answers().file.incident.sharedWith;
    const again = incident.addChild('signoff', { ownerUid: director.uid });
    incident.remove('signoff', recordId);
    expect(sharedWith()).toEqual([director.uid]);
    incident.remove('signoff', again);
    expect(sharedWith()).toEqual([]);

    incident.write({
      entity: 'incident',
      recordId: incident.incidentId,
      add: { sharedWith: [director.uid] },
    });
    incident.remove('signoff', incident.addChild('signoff', { ownerUid: director.uid }));
    expect(sharedWith()).toEqual([director.uid]);
  });

  test('made offline is for what the device showed, and signing twice does not renew it', () => {
    const { incident, director, signAs, states } = asked('coordinator');
    const offline = signatureOf(incident.answers().file, director);
    incident.addChild('cause', { text: 'Found meanwhile', factor: 'design' });
    signAs(director, offline);
    signAs(director);
    expect(states()).toEqual(['changed causes']);
  });

  test('that was only typed in stays, and is marked', () => {
    const incident = seriousCase();
    incident.answer({ managementSignoff: incident.admin.uid, managementSignoffOn: '2027-01-07' });
    expect(enteredSignoff(incident.answers().file)).toEqual({ uid: incident.admin.uid, on: '2027-01-07' });
    expect(printed(incident)).toBe('admin (Entered by someone else, not signed)');
  });
});

test('closing lists open flags, unverified actions, causes without a measure and unanswered questions', () => {
  const incident = seriousCase();
  incident.addChild('injury', { personName: 'Jan', relation: 'employee', treatment: 'admitted' });
  incident.answer({ directCause: 'Loose sheet' });
  incident.addAction('Only done', { status: 'done' });
  incident.addAction('Verified', { status: 'verified' });
  const ends = Object.fromEntries(
    looseEndsOf(incident.answers(), { language: 'en' }).map(({ kind, items }) => [kind, items]),
  );
  expect(ends).toMatchObject({
    openFlags: [expect.stringContaining('Arbeidsinspectie')],
    unverified: ['Only done'],
    unanswered: ['Loose sheet'],
    openQuestions: expect.arrayContaining(['Causes: Root causes']),
  });
});

test('asking again hides no refusal, and a signature ends it', () => {
  const request = (id, day, more) => ({
    id,
    ownerUid: 'dora',
    createdAt: `2027-01-0${day}T09:00:00Z`,
    ...more,
  });
  const declined = request('declined', 1, { declineReason: 'The cause is wrong' });
  const shown = (...all) => standing(all).map(({ id }) => id);
  expect(shown(declined, request('again', 2))).toEqual(['declined', 'again']);
  expect(shown(declined, request('again', 2, { signed: true }))).toEqual(['again']);
});
