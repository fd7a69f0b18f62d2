import type { Phrase } from '../text/languages';
import { phrase } from '../text/translate';
import { dayIn } from '../time/calendar';
import type { CaseSheet } from './caseAnswers';
import { InjurySheet } from './injuryAnswers';

type Checks<S> = ReadonlyMap<string, (sheet: S) => Phrase | false | undefined>;

const exceeds = (a: number | string | undefined, b: number | string | undefined) =>
  a !== undefined && b !== undefined && a > b;

const BEFORE_INCIDENT = phrase('contradictions', 'beforeIncident');
const IN_FUTURE = phrase('contradictions', 'inFuture');

function outsideCase(sheet: CaseSheet, day: string | undefined) {
  return (exceeds(sheet.day, day) && BEFORE_INCIDENT) || (exceeds(day, sheet.today) && IN_FUTURE);
}

const PAST_DATES = ['communicatedOn', 'toolboxOn', 'managementSignoffOn', 'effectivenessOn', 'releasedOn'];
const LISTS_WITH_NONE = ['fallProtection', 'workersInvolved', 'hazardClass', 'consequences', 'barriers'];

const CASE_CHECKS: Checks<CaseSheet> = new Map([
  ...Object.entries({
    anyoneHurt(sheet: CaseSheet) {
      if (sheet.file.incident.nearMiss && sheet.is('hurt', 'yes')) {
        return phrase('contradictions', 'nearMissWithInjury');
      }
      return (
        sheet.people.length > 0 &&
        !sheet.is('anyoneHurt', 'yes') &&
        phrase('contradictions', 'personWithoutInjury')
      );
    },
    recovered: (sheet: CaseSheet) =>
      exceeds(sheet.number('recovered'), sheet.number('quantity')) &&
      phrase('contradictions', 'moreThanReleased'),
    maxHourKg: (sheet: CaseSheet) =>
      exceeds(sheet.number('maxHourKg'), sheet.number('quantityKg')) &&
      phrase('contradictions', 'moreThanTotal'),
    sourceStoppedAt(sheet: CaseSheet) {
      const stoppedAt = sheet.text('sourceStoppedAt');
      return outsideCase(sheet, stoppedAt && dayIn(sheet.library.settings.timeZone, stoppedAt));
    },
  }),
  ...PAST_DATES.map((key) => [key, (sheet: CaseSheet) => outsideCase(sheet, sheet.text(key))] as const),
  ...LISTS_WITH_NONE.map(
    (key) =>
      [
        key,
        (sheet: CaseSheet) =>
          sheet.is(key, 'none') && sheet.codes(key).length > 1 && phrase('contradictions', 'noneWithOthers'),
      ] as const,
  ),
]);

const INJURY_CHECKS: Checks<InjurySheet> = new Map(
  Object.entries({
    diedOn: (person: InjurySheet) => outsideCase(person.incident, person.text('diedOn')),
    absenceFrom: (person: InjurySheet) =>
      exceeds(person.incident.day, person.text('absenceFrom')) && BEFORE_INCIDENT,
    returnedOn(person: InjurySheet) {
      const returnedOn = person.text('returnedOn');
      return (
        outsideCase(person.incident, returnedOn) ||
        (exceeds(person.text('absenceFrom'), returnedOn) && phrase('contradictions', 'beforeAbsence'))
      );
    },
    workDaysLost: (person: InjurySheet) =>
      person.value('returnedOn') !== undefined &&
      exceeds(person.workDaysLost, person.calendarDaysLost) &&
      phrase('contradictions', 'moreThanCalendarDays'),
  }),
);

/**
 * Why an answer does not fit the others. It is stored all the same: two people can each give a sound
 * answer offline, and either of the two may be the one to correct.
 */
export function contradictionAt(sheet: CaseSheet | InjurySheet, key: string): Phrase | undefined {
  return (
    (sheet instanceof InjurySheet ? INJURY_CHECKS.get(key)?.(sheet) : CASE_CHECKS.get(key)?.(sheet)) ||
    undefined
  );
}
