import { describe, expect, test } from 'vitest';
import { answerEdit, countingAnswers } from '../src/forms/answerEdits';
import { completeness, isIncomplete, isReviewDue } from '../src/forms/completeness';
import { contradictionAt } from '../src/forms/contradictions';
import { helpFor } from '../src/forms/definition';
import type { Question } from '../src/records/question';
import { describeSections, earlierAnswers } from '../src/forms/describe';
import { asTyped, readTyped } from '../src/forms/typedAnswer';
import { openCase, question, sectionOf } from './support/forms';

const english = { language: 'en' } as const;

describe('hidden answers', () => {
  test('a fall height stops counting when work at height becomes no, and returns on yes', () => {
    const incident = openCase();
    incident.answer({ atHeight: 'yes', fallHeight: 2.8, access: 'scaffold', scaffoldTag: 'no' });
    incident.answer({ atHeight: 'no' });
    expect(countingAnswers(incident.answers()).industryFields).toEqual({ atHeight: 'no' });
    expect(JSON.stringify(describeSections(incident.answers(), english))).not.toContain('2.8');

    incident.answer({ atHeight: 'yes' });
    expect(countingAnswers(incident.answers()).industryFields).toEqual({
      atHeight: 'yes',
      fallHeight: 2.8,
      access: 'scaffold',
      scaffoldTag: 'no',
    });
  });

  test('stay hidden after the organisation changes industry', () => {
    const incident = openCase();
    incident.answer({ atHeight: 'yes', fallHeight: 2.8 });
    incident.answer({ atHeight: 'no' });
    incident.settings.industry = 'logistics';
    expect(earlierAnswers(incident.answers(), english)).toEqual([
      { key: 'atHeight', label: 'Work at height', value: 'No' },
    ]);
  });

  test('the admin switch hides injury type and body part', () => {
    const incident = openCase();
    const id = incident.addChild('injury', { injuryType: '020', bodyParts: ['55_left'] });
    expect(incident.person(id).codes('bodyParts')).toEqual(['55_left']);
    incident.settings.injuryDetails = false;
    expect([incident.person(id).value('injuryType'), incident.person(id).value('bodyParts')]).toEqual([
      undefined,
      undefined,
    ]);
  });
});

describe('answers outlive forms', () => {
  test('an answer made offline under VCA arrives after the switch to ISO, under its own label', () => {
    const incident = openCase();
    const offline = answerEdit(incident.answers(), 'lmra', 'no');
    incident.settings.standardProfile = 'iso45001';
    incident.write(offline);
    expect(earlierAnswers(incident.answers(), { language: 'nl' })).toEqual([
      { key: 'lmra', label: 'LMRA uitgevoerd', value: 'Nee' },
    ]);
  });

  test('a reworded question and a retired option keep their old words for old answers', () => {
    const option = (code: string, en: string, retired?: boolean) => ({
      code,
      label: { en, nl: '' },
      retired,
    });
    const incident = openCase();
    incident.publish(
      sectionOf(
        question('tool', 'Tool used', { type: 'one', options: [option('saw', 'Saw')] }),
        question('rain', 'Raining?'),
      ),
    );
    const offline = [
      answerEdit(incident.answers(), 'tool', 'saw'),
      answerEdit(incident.answers(), 'rain', 'yes'),
    ];
    const options = [option('saw', 'Chainsaw', true), option('drill', 'Drill')];
    incident.publish(
      sectionOf(
        question('tool', 'Power tool', { type: 'one', options }),
        question('rain', 'Wet?', { retired: true }),
      ),
    );
    offline.forEach(incident.write);

    expect(describeSections(incident.answers(), english)).toEqual([
      { title: 'Own', answers: [{ key: 'tool', label: 'Tool used', value: 'Saw' }] },
      { title: 'Answers from an earlier form', answers: [{ key: 'rain', label: 'Raining?', value: 'Yes' }] },
    ]);
    incident.answer({ tool: 'drill' });
    expect(describeSections(incident.answers(), english)[0]?.answers).toEqual([
      { key: 'tool', label: 'Power tool', value: 'Drill' },
    ]);
  });

  test('a closed incident keeps the form that it was filled in on', () => {
    const incident = openCase({ severity: 'minor' });
    incident.answer({ lmra: 'yes' });
    incident.set({ status: 'investigating' });
    incident.set({ status: 'closed' });
    const before = completeness(incident.answers());
    Object.assign(incident.settings, { standardProfile: 'iso45001', industry: 'chemical' });
    expect(incident.answers().form.title.en).toBe('VCA · Construction');
    expect(completeness(incident.answers())).toEqual(before);
  });
});

describe('nothing known is asked twice', () => {
  test('the substance is asked once, and the amount carries over', () => {
    const incident = openCase({ category: 'environment' }, { industry: 'chemical' });
    incident.answer({ envType: 'spill', substance: 'Acetone', quantity: 40, quantityUnit: 'kg' });
    const answers = incident.answers();
    const asked = answers.form.sections
      .flatMap((section) => answers.asked(section))
      .map((place) => place.question.key);
    expect(asked.filter((key) => key === 'substance')).toHaveLength(1);
    expect([answers.value('lopc'), answers.value('quantityKg'), answers.value('vcaClass')]).toEqual([
      'yes',
      40,
      'environment',
    ]);
  });

  test('a serious potential outcome, or the coordinator, opens the full investigation', () => {
    const incident = openCase({ nearMiss: true });
    const isFull = () => incident.answers().placeOf('rootCauses') !== undefined;
    expect(isFull()).toBe(false);
    incident.answer({ fullInvestigation: 'yes' });
    expect(isFull()).toBe(true);
    incident.answer({ fullInvestigation: 'no', potentialSeverity: 'fatal' });
    expect(isFull()).toBe(true);
  });

  test('the effectiveness review falls due 90 days after the last action, and may follow closure', () => {
    const incident = openCase({ severity: 'serious' }, { standardProfile: 'iso45001' });
    const action = {
      title: 'New instruction',
      ownerUid: incident.admin.uid,
      dueDate: '2027-02-01',
      controlLevel: 'ppe',
    };
    const recordId = incident.addChild('action', action);
    expect(incident.answers().placeOf('whyNotHigher')).toBeDefined();
    incident.write({ entity: 'action', recordId, fields: { status: 'done' } });
    incident.set({ status: 'closed' });

    expect(incident.answers().value('effectivenessDue')).toBe('2027-04-07');
    expect([
      isReviewDue(incident.answers('2027-04-06')),
      isReviewDue(incident.answers('2027-04-07')),
    ]).toEqual([false, true]);
    expect(completeness(incident.answers('2027-04-07')).total).toBe(
      completeness(incident.answers('2027-04-06')).total + 1,
    );
    incident.answer({ effectiveness: 'yes' });
    expect(isReviewDue(incident.answers('2027-04-07'))).toBe(false);
    expect(incident.attempt(answerEdit(incident.answers(), 'directCause', 'Late')).error.code).toBe(
      'incident_closed',
    );
  });

  test('drafts are never incomplete', () => {
    expect([
      isIncomplete(openCase({ status: 'draft' }).answers()),
      isIncomplete(openCase().answers()),
    ]).toEqual([false, true]);
  });
});

describe('bad input', () => {
  const asked = (key: string) => openCase().answers().library.question(key) as Question;
  const read = (subject: Question, text: string) => {
    const reading = readTyped(subject, text);
    return reading.kind === 'problem'
      ? reading.problem.code
      : reading.kind === 'answer'
        ? reading.value
        : reading.choices.map(({ value }) => value);
  };

  test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    ['-3,5', -3.5],
    ['1,2,3', 'not_a_number'],
    ['12 m', 'not_a_number'],
    ['1.250', [1.25, 1250]],
    ['', null],
  ])('the typed number %j reads as %j', (text, expected) => {
    expect(read(question('temperature', 'Temperature', { type: 'number' }), text)).toEqual(expected);
  });

  test.each([
    ['cas', '7732-18-5', '7732-18-5'],
    ['cas', '7732-18-4', 'cas_check_digit'],
    ['cas', '7732185', 'cas_format'],
    ['unNumber', '0081', '0081'],
    ['unNumber', '81', 'un_number'],
    ['fallHeight', '-1', 'too_small'],
    ['complaints', '2,5', 'whole_number'],
    ['costEstimate', '1.250,10', 125010],
    ['costEstimate', '0,1234', 'two_decimals'],
  ])('%s %j reads as %j', (key, text, expected) => {
    expect(read(asked(key), text)).toBe(expected);
  });

  test('the hint on fall protection comes from 2.5 m', () => {
    expect([undefined, 2.49, 2.5].map((height) => helpFor(asked('fallHeight'), height)?.en)).toEqual([
      undefined,
      undefined,
      'From 2.5 m, fall protection is always required.',
    ]);
  });

  test('a return to work is flagged until its day has come', () => {
    const incident = openCase();
    const id = incident.addChild('injury', { returnedOn: '2027-02-01' });
    expect(
      ['2027-01-31', '2027-02-01'].map(
        (today) => contradictionAt(incident.person(id, today), 'returnedOn')?.en,
      ),
    ).toEqual(['This date is in the future.', undefined]);
  });

  test('money is shown as it would be typed', () => {
    expect([asTyped(asked('costEstimate'), 125010, 'nl'), asTyped(asked('costEstimate'), 500, 'en')]).toEqual(
      ['1250,10', '5'],
    );
  });

  test('answers that contradict each other are stored, flagged at the field and count as open', () => {
    const incident = openCase({ category: 'environment' });
    incident.answer({ envType: 'spill', quantity: 10, recovered: 8 });
    const before = completeness(incident.answers());
    incident.answer({ quantity: 5 });
    expect(contradictionAt(incident.answers(), 'recovered')?.en).toMatch(/more than was released/);
    expect(completeness(incident.answers())).toEqual({ ...before, total: before.total + 1 });
  });

  test('a near miss with an injury, and a return before the accident, are flagged', () => {
    const incident = openCase({ nearMiss: true });
    const id = incident.addChild('injury', { absent: 'yes', returnedOn: '2027-01-05' });
    expect(contradictionAt(incident.answers(), 'anyoneHurt')?.nl).toMatch(/bijna-ongeval is er geen letsel/);
    expect(contradictionAt(incident.person(id), 'returnedOn')?.en).toMatch(/before the incident/);
    expect(incident.person(id).workDaysLost).toBeUndefined();
  });
});
