import { expect, it } from 'vitest';
import { hasEmployerReport, isInspectoratesOwn, reportGaps } from '../src/investigation/reportGaps';
import { signatureOf } from '../src/investigation/signoffs';
import { openCase } from './support/forms';

const company = { address: 'Dijk 2', registrationNumber: '12345678' };

function seriousCase() {
  const fall = openCase({
    anyoneHurt: 'yes',
    severity: 'serious',
    description: 'He fell.',
    address: 'Kade 1',
  });
  const { incidentId, admin } = fall;
  const add = (entity, fields) => {
    const recordId = crypto.randomUUID();
    fall.write({ entity, recordId, fields: { incidentId, ...fields } });
    return recordId;
  };
  const answer = (standardFields) => fall.edit('incident', incidentId, { standardFields });
  const measure = (fields) =>
    add('action', { title: 'Fit rails', ownerUid: admin.uid, dueDate: '2027-02-01', ...fields });
  const gaps = (of = company) => reportGaps(fall.answers(), of, 'en').map(({ text }) => text);
  return { ...fall, add, answer, measure, gaps };
}

it('lists all that an empty file lacks, and nothing once each part is there', () => {
  const { add, answer, measure, gaps, edit, admin, answers } = seriousCase();
  expect(gaps({ address: 'Dijk 2' })).toEqual([
    "The company's address or Chamber of Commerce number",
    'The notification to the Arbeidsinspectie',
    'The injured person',
    'Answers: Work being done, What was done straight away?, Lead investigator',
    'The timeline',
    'An analysis, which gives the method',
    'The direct cause',
    'The underlying causes',
    'The link to the risk assessment (RI&E)',
    'The measures',
    'A sign-off',
  ]);

  add('injury', {
    personName: 'Piet',
    jobTitle: 'Roofer',
    relation: 'employee',
    injuryType: '020',
    treatment: 'admitted',
  });
  add('notice', { party: 'inspectorate', notifiedAt: '2027-01-07T12:00:00Z', notifiedBy: 'Anna' });
  answer({
    activity: 'Tiling',
    immediateAction: '112',
    investigator: admin.uid,
    directCause: 'No rail',
    riskAssessment: 'updated',
  });
  add('moment', { happenedAt: '2027-01-07T06:00:00Z', text: 'Rail taken off' });
  add('analysis', { method: 'tripod', findings: 'No handover' });
  measure({
    controlLevel: 'engineering',
    causeIds: ['direct', add('cause', { text: 'No rule', factor: 'procedures' })],
  });
  edit('signoff', add('signoff', { ownerUid: admin.uid }), signatureOf(answers().file, admin));
  expect(gaps()).toEqual([]);

  add('moment', { happenedAt: '2027-01-07T06:30:00Z', text: 'Rain' });
  expect(gaps()).toEqual(['A new sign-off: the file has changed since']);
});

it('names the person, cause or measure that falls short', () => {
  const { add, answer, measure, gaps } = seriousCase();
  add('injury', { personName: 'Piet', relation: 'agency', injuryType: '020', treatment: 'admitted' });
  answer({ rootCauses: ['training'] });
  measure({});
  expect(gaps()).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^Injured person 1 \(Piet\): Job, Employer/),
      'A description of the cause “Training”',
      'A measure for “Training”',
      'The cause that “Fit rails” answers',
      'The level of control of “Fit rails”',
    ]),
  );
});

it('takes no written reason for a notification, and an enclosed RI&E for the link to it', () => {
  const { add, gaps } = seriousCase();
  add('notice', { party: 'inspectorate', reason: 'Not admitted' });
  add('document', { documentType: 'risk_assessment' });
  expect(gaps()).toContain('The notification to the Arbeidsinspectie');
  expect(gaps()).not.toContain('The link to the risk assessment (RI&E)');
});

it('is offered in the Netherlands, when someone was hurt', () => {
  const offered = (anyoneHurt, country) => hasEmployerReport(openCase({ anyoneHurt }, { country }).answers());
  expect([offered('yes', 'NL'), offered('no', 'NL'), offered('yes', 'BE')]).toEqual([true, false, false]);
});

it.each([
  [{ treatment: 'admitted' }, false],
  [{ under18: 'yes' }, true],
  [{ died: 'yes' }, true],
])('knows whether the inspectorate itself investigates %o', (person, expected) => {
  const { add, answers } = seriousCase();
  add('injury', person);
  expect(isInspectoratesOwn(answers())).toBe(expected);
});
