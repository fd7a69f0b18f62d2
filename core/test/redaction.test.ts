import { describe, expect, test } from 'vitest';
import { countingAnswers } from '../src/forms/answerEdits';
import { describeSections } from '../src/forms/describe';
import { copyOfProfile } from '../src/forms/draft';
import { disclosedCase, holdsInjuryData } from '../src/access/redaction';
import { sensitivityOf } from '../src/access/sensitivity';
import { startingWords } from '../src/sharing/summary';
import { openCase, question, sectionOf } from './support/forms';

type Case = ReturnType<typeof openCase>;

const disclosed = (incident: Case, injuryData = false) => disclosedCase(incident.answers(), { injuryData });
const answersLeft = (incident: Case, injuryData = false) => {
  const { standardFields, industryFields } = countingAnswers(disclosed(incident, injuryData));
  return { ...standardFields, ...industryFields };
};
const text = (incident: Case, injuryData = false) =>
  JSON.stringify(describeSections(disclosed(incident, injuryData), { language: 'en' }));
const told = { notifiedAt: '2027-01-07T10:00:00Z', notifiedBy: 'Anna' };

describe('a case without injury data', () => {
  test('has no injured person, and no answer that follows from one', () => {
    const incident = openCase();
    incident.addChild('injury', { personName: 'Jan', absent: 'yes' });
    incident.answer({ modifiedWorkOffered: 'declined', lmra: 'yes', ppe: 'not_worn' });
    expect(answersLeft(incident)).toEqual({ lmra: 'yes', ppe: 'not_worn' });
    expect(text(incident)).not.toMatch(/Jan"|Lost-time|Declined/);
    expect(text(incident, true)).toMatch(/Lost-time accident.*Declined.*"Jan"/);
  });

  test.each([
    ['an absence', { absent: 'yes' }],
    ['an admission', { treatment: 'admitted' }],
    ['a permanent injury', { permanent: 'yes' }],
    ['a death', { died: 'yes' }],
  ])('reads the same after %s as after a scratch that was investigated in full', (_name, outcome) => {
    const [scratch, worse] = [openCase(), openCase()];
    scratch.addChild('injury', { treatment: 'first_aid' });
    scratch.answer({ fullInvestigation: 'yes' });
    worse.addChild('injury', { relation: 'agency', ...outcome });
    for (const party of ['inspectorate', 'agency', 'insurer']) worse.addChild('notice', { party, ...told });
    for (const incident of [scratch, worse]) incident.answer({ rootCauses: ['training'] });
    expect(text(worse)).toContain('Training');
    expect([text(worse), answersLeft(worse)]).toEqual([text(scratch), answersLeft(scratch)]);
  });

  test('keeps only the notifications that concern a release', () => {
    const incident = openCase();
    incident.addChild('notice', { party: 'environment_agency', reason: 'Only rainwater' });
    expect([text(incident).includes('Only rainwater'), holdsInjuryData(incident.answers())]).toEqual([
      true,
      false,
    ]);
    incident.addChild('notice', { party: 'inspectorate', reason: 'Only a bruise' });
    expect([text(incident).includes('Only a bruise'), holdsInjuryData(incident.answers())]).toEqual([
      false,
      true,
    ]);
  });

  test('leaves out a sensitive option, and proposes nothing in its place', () => {
    const incident = openCase({ category: 'equipment_damage' }, { industry: 'general' });
    incident.answer({ bhv: 'yes' });
    incident.answer({ vcaClass: 'unsafe', services: ['police'] });
    expect(answersLeft(incident)).toEqual({ bhv: 'yes', vcaClass: 'unsafe', services: ['police'] });
    incident.answer({ vcaClass: 'lost_time', services: ['police', 'ambulance'] });
    expect([answersLeft(incident), holdsInjuryData(incident.answers())]).toEqual([{ bhv: 'yes' }, true]);
    expect(text(incident)).not.toContain('Incident class');
  });

  test('does so in a copy of the profile too', () => {
    const incident = openCase({ anyoneHurt: 'yes' });
    incident.publish(...copyOfProfile('vca').sections);
    incident.answer({ vcaClass: 'lost_time', lmra: 'no' });
    expect(answersLeft(incident)).toEqual({ lmra: 'no' });
  });

  test('leaves out custom questions that only an absence brings up', () => {
    const incident = openCase();
    incident.publish(
      sectionOf(
        question('visited', 'Visited at home', { when: { key: 'cannotDoOwnWork', is: ['yes'] } }),
        question('flowers', 'Brought flowers', { when: { key: 'visited' } }),
        question('atWork', 'Seen at work', { when: { key: 'cannotDoOwnWork', is: ['no'] } }),
        question('rain', 'Rain'),
      ),
    );
    incident.answer({ atWork: 'yes' });
    incident.addChild('injury', { modifiedWork: 'yes' });
    incident.answer({ visited: 'yes', flowers: 'yes', rain: 'no' });
    expect(answersLeft(incident)).toEqual({ rain: 'no' });
    expect(answersLeft(incident, true)).toEqual({ visited: 'yes', flowers: 'yes', rain: 'no' });
  });

  test('leaves out a custom question that is marked as health data, with earlier answers and follow-ups', () => {
    const incident = openCase();
    const followUp = question('cast', 'In a cast', { when: { key: 'xray' } });
    incident.publish(sectionOf(question('xray', 'X-ray taken'), followUp));
    incident.answer({ xray: 'yes', cast: 'yes' });
    expect(answersLeft(incident)).toEqual({ xray: 'yes', cast: 'yes' });
    incident.publish(sectionOf(question('xray', 'X-ray taken', { sensitivity: 'health' }), followUp));
    expect([answersLeft(incident), answersLeft(incident, true)]).toEqual([{}, { xray: 'yes', cast: 'yes' }]);
  });
});

test('a switched-off answer that another system put among the standard fields is in no export', () => {
  const incident = openCase({ 'standardFields.injuryType': 'fracture', 'standardFields.treatment': 'cast' });
  expect([answersLeft(incident), answersLeft(incident, true)]).toEqual([
    {},
    { injuryType: 'fracture', treatment: 'cast' },
  ]);
  incident.settings.injuryDetails = false;
  expect(answersLeft(incident, true)).toEqual({ treatment: 'cast' });
});

test.each([
  ['standardFields.modifiedWorkOffered', 'health'],
  ['standardFields.vcaClass', 'health'],
  ['industryFields.aftercare', 'health'],
  ['standardFields.lmra', 'confidential'],
])('notes and history on %s are %s', (field, sensitivity) => {
  expect(sensitivityOf('incident', field)).toBe(sensitivity);
});

describe("a share starts from the report's own words", () => {
  const words = { title: 'Piet dropped a clamp', description: 'It fell six metres.' };
  const none = { title: '', text: '' };

  test.each([{ anyoneHurt: 'no' }, { nearMiss: true }])('with %j', (fields) => {
    expect(startingWords(openCase({ ...words, ...fields }).answers())).toEqual({
      title: words.title,
      text: words.description,
    });
  });

  test.each([
    {},
    { anyoneHurt: 'yes' },
    { anyoneHurt: 'unknown' },
    { anyoneHurt: 'no', category: 'health' },
    { anyoneHurt: 'no', severity: 'fatal' },
  ])('not with %j', (fields) => {
    expect(startingWords(openCase({ ...words, ...fields }).answers())).toEqual(none);
  });

  test('not with an injured person, whatever the reporter said', () => {
    const incident = openCase({ ...words, anyoneHurt: 'no' });
    incident.addChild('injury');
    expect(startingWords(incident.answers())).toEqual(none);
  });
});
