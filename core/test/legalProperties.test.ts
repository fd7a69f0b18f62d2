import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withQuestions } from '../src/forms/answerHistory';
import { completeness } from '../src/forms/completeness';
import { describeSections } from '../src/forms/describe';
import {
  describeFlag,
  likelyCovers,
  openFindings,
  openFlags,
  registerGrounds,
} from '../src/forms/legal/flags';
import { personTitle } from '../src/forms/people';
import { FactMaker } from '../src/kpis/factMaker';
import { openCase, question, sectionOf } from './support/forms';

const { constant, constantFrom, record } = fc;
const personFields = record(
  {
    personName: constantFrom('Piet', 'Ayşe', null),
    relation: constantFrom('employee', 'agency', 'subcontractor', null),
    treatment: constantFrom('first_aid', 'admitted', null),
    died: constantFrom('yes', 'no', 'unknown', null),
    permanent: constantFrom('no', 'possibly', 'yes', null),
    returnedOn: constantFrom('2027-01-11', '2027-01-19', null),
    workDaysLost: constantFrom(2, 8, null),
  },
  { requiredKeys: [] },
);
const step = fc.oneof(
  record({ does: constant('add'), fields: fc.oneof(constant({}), personFields) }),
  record({ does: constant('edit'), who: fc.nat(), fields: personFields }),
  record({ does: constant('remove'), who: fc.nat() }),
  record({
    does: constant('configure'),
    fields: record({
      standardProfile: constantFrom('iso45001', 'vca', 'iso45001_vca', 'custom'),
      industry: constantFrom('construction', 'logistics'),
    }),
  }),
  record({ does: constant('publish'), words: constantFrom('Depth', 'Trench depth', 'How deep?') }),
  record({
    does: constant('answer'),
    given: constantFrom({ depth: 4.5 }, { depth: 2 }, { lmra: 'no' }, { hazard: 'trip' }),
  }),
  record({ does: constant('classify'), severity: constantFrom('minor', 'fatal') }),
  record({ does: constant('notify'), named: fc.boolean(), isReason: fc.boolean() }),
  record({ does: constant('close') }),
);

/** Takes the step, and returns the person whom it was about. */
function take(incident, { does, who, fields, words, given, severity, named, isReason }): string | undefined {
  const answers = incident.answers();
  const isOpen = answers.file.incident.status !== 'closed';
  const id = answers.people[who % answers.people.length]?.injury.id;
  if (does === 'add') return incident.addChild('injury', fields);
  if (does === 'edit' && id) incident.edit('injury', id, fields);
  if (does === 'remove' && id) incident.remove('injury', id);
  if (does === 'configure') incident.configure(fields);
  if (does === 'publish')
    incident.publish(sectionOf(question('depth', words, { type: 'number', unit: 'm' })));
  if (does === 'answer' && isOpen && answers.placeOf(Object.keys(given)[0])) incident.answer(given);
  if (does === 'classify' && isOpen) incident.set({ severity });
  if (does === 'close' && isOpen) for (const status of ['investigating', 'closed']) incident.set({ status });
  if (does === 'notify')
    incident.addChild('notice', {
      party: 'inspectorate',
      ...(isReason
        ? { reason: 'An illness', grounds: ['admitted'] }
        : { notifiedAt: '2027-01-07T11:45:00Z', notifiedBy: 'Anna' }),
      ...(named && { covers: likelyCovers(answers, 'inspectorate') }),
    });
  return id;
}

function saidOfPeople(incident) {
  const answers = incident.answers();
  const { injuries } = new FactMaker(answers.library, answers.today).incident(answers.file);
  const open = ['inspectorate', 'agency'].flatMap((party) => openFindings(answers, party));
  return Object.fromEntries(
    answers.people.map((person) => [
      person.injury.id,
      {
        title: personTitle(person, 'en'),
        register: registerGrounds(person).map(({ code }) => code),
        flags: open.filter((finding) => finding.person === person).map(({ code }) => code),
        rates: injuries.find(({ id }) => id === person.injury.id),
        history: incident.history
          .filter(({ recordId }) => recordId === person.injury.id)
          .flatMap(({ changes }) => changes.filter(({ field }) => person.places(field))),
      },
    ]),
  );
}

function saidOfIncident(incident) {
  const answers = incident.answers();
  return {
    form: answers.form.title.en,
    completeness: completeness(answers),
    printed: describeSections(answers, { language: 'en' }),
    flags: openFlags(answers).map((flag) => describeFlag(flag, 'en')),
  };
}

const historyOf = (incident) =>
  withQuestions(incident.history, incident.answers().library)
    .filter(({ entity }) => entity === 'incident')
    .flatMap(({ changes }) => changes.map(({ field, to, toQuestion }) => [field, to, toQuestion?.label.en]));

test('no edit to one person, and no change of form, alters what is said of another person or of a closed incident', () => {
  const property = fc.property(
    constantFrom('minor', 'fatal'),
    fc.array(personFields, { maxLength: 2 }),
    fc.array(step, { minLength: 4, maxLength: 14 }),
    (severity, storedEarlier, steps) => {
      const incident = openCase({ severity });
      const earlier = storedEarlier.map((fields) => incident.addChild('injury', fields));
      for (const id of earlier) incident.forget('injury', id, 'personNumber', 'presumedDead');

      for (const taken of steps) {
        const before = {
          people: saidOfPeople(incident),
          incident: saidOfIncident(incident),
          history: historyOf(incident),
        };
        const wasClosed = incident.answers().file.incident.status === 'closed';
        const edited = take(incident, taken);
        if (taken.does === 'classify' || taken.does === 'notify') continue;

        const people = saidOfPeople(incident);
        for (const id in before.people) if (id !== edited) expect(people[id]).toEqual(before.people[id]);
        const changesForm = taken.does === 'configure' || taken.does === 'publish';
        if (changesForm) expect(historyOf(incident)).toEqual(before.history);
        if (taken.does === 'close' || (changesForm && wasClosed))
          expect(saidOfIncident(incident)).toEqual(before.incident);
      }
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 50 });
}, 60_000);
