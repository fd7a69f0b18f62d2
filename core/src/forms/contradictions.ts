import { phraseFrom, type Phrase } from '../text/languages';
import { phrase, translator } from '../text/translate';
import { dayIn } from '../time/calendar';
import type { CaseAnswers } from './caseAnswers';
import { type Case, InjuryAnswers } from './injuryAnswers';

type Checks<S> = ReadonlyMap<string, (answers: S) => Phrase | false | undefined>;

const exceeds = (a: number | string | undefined, b: number | string | undefined) =>
  a !== undefined && b !== undefined && a > b;

const BEFORE_INCIDENT = phrase('contradictions', 'beforeIncident');
const IN_FUTURE = phrase('contradictions', 'inFuture');

function outsideCase(answers: Case, day: string | undefined) {
  return (exceeds(answers.day, day) && BEFORE_INCIDENT) || (exceeds(day, answers.today) && IN_FUTURE);
}

const PAST_DATES = ['communicatedOn', 'toolboxOn', 'managementSignoffOn', 'effectivenessOn', 'releasedOn'];
const LISTS_WITH_NONE = [
  'involved',
  'fallProtection',
  'workersInvolved',
  'hazardClass',
  'consequences',
  'barriers',
];

const CASE_CHECKS: Checks<CaseAnswers> = new Map([
  ...Object.entries({
    anyoneHurt(answers: CaseAnswers) {
      if (answers.file.incident.nearMiss && answers.is('hurt', 'yes')) {
        return phrase('contradictions', 'nearMissWithInjury');
      }
      return (
        answers.people.length > 0 &&
        !answers.is('anyoneHurt', 'yes') &&
        phrase('contradictions', 'personWithoutInjury')
      );
    },
    recovered: (answers: CaseAnswers) =>
      exceeds(answers.number('recovered'), answers.number('quantity')) &&
      phrase('contradictions', 'moreThanReleased'),
    maxHourKg: (answers: CaseAnswers) =>
      exceeds(answers.number('maxHourKg'), answers.number('quantityKg')) &&
      phrase('contradictions', 'moreThanTotal'),
    sourceStoppedAt(answers: CaseAnswers) {
      const stoppedAt = answers.text('sourceStoppedAt');
      return outsideCase(answers, stoppedAt && dayIn(answers.library.settings.timeZone, stoppedAt));
    },
  }),
  ...PAST_DATES.map(
    (key) => [key, (answers: CaseAnswers) => outsideCase(answers, answers.text(key))] as const,
  ),
  ...LISTS_WITH_NONE.map(
    (key) =>
      [
        key,
        (answers: CaseAnswers) =>
          answers.is(key, 'none') &&
          answers.codes(key).length > 1 &&
          phrase('contradictions', 'noneWithOthers'),
      ] as const,
  ),
]);

const INJURY_CHECKS: Checks<InjuryAnswers> = new Map(
  Object.entries({
    diedOn: (person: InjuryAnswers) => outsideCase(person.incident, person.text('diedOn')),
    absenceFrom: (person: InjuryAnswers) =>
      exceeds(person.incident.day, person.text('absenceFrom')) && BEFORE_INCIDENT,
    returnedOn(person: InjuryAnswers) {
      const returnedOn = person.text('returnedOn');
      return (
        outsideCase(person.incident, returnedOn) ||
        (exceeds(person.text('absenceFrom'), returnedOn) && phrase('contradictions', 'beforeAbsence'))
      );
    },
    workDaysLost(person: InjuryAnswers) {
      const count = person.disputedWorkDays;
      if (count !== undefined) {
        return phraseFrom((language) => translator('contradictions', language)('fewerThanDates', { count }));
      }
      return (
        person.value('returnedOn') !== undefined &&
        exceeds(person.workDaysLost, person.calendarDaysLost) &&
        phrase('contradictions', 'moreThanCalendarDays')
      );
    },
  }),
);

/**
 * Why an answer does not fit the others. It is stored all the same: two people can each give a sound
 * answer offline, and either of the two may be the one to correct.
 */
export function contradictionAt(answers: CaseAnswers | InjuryAnswers, key: string): Phrase | undefined {
  return (
    (answers instanceof InjuryAnswers
      ? INJURY_CHECKS.get(key)?.(answers)
      : CASE_CHECKS.get(key)?.(answers)) || undefined
  );
}
