import { dayIn } from '../time/calendar';
import type { CaseSheet } from './caseSheet';
import { label } from './content/build';
import type { Label } from './definition';
import { InjurySheet } from './injurySheet';

type Checks<S> = ReadonlyMap<string, (sheet: S) => Label | false | undefined>;

const exceeds = (a: number | string | undefined, b: number | string | undefined) =>
  a !== undefined && b !== undefined && a > b;

const BEFORE_INCIDENT = label(
  'This is before the incident. Check the date.',
  'Dit is vóór het incident. Controleer de datum.',
);
const IN_FUTURE = label('This date is in the future.', 'Deze datum ligt in de toekomst.');

function outsideCase(sheet: CaseSheet, day: string | undefined) {
  return (exceeds(sheet.day, day) && BEFORE_INCIDENT) || (exceeds(day, sheet.today) && IN_FUTURE);
}

const PAST_DATES = ['communicatedOn', 'toolboxOn', 'managementSignoffOn', 'effectivenessOn', 'releasedOn'];
const LISTS_WITH_NONE = ['fallProtection', 'workersInvolved', 'hazardClass', 'consequences', 'barriers'];

const CASE_CHECKS: Checks<CaseSheet> = new Map([
  ...Object.entries({
    anyoneHurt(sheet: CaseSheet) {
      if (sheet.file.incident.nearMiss && sheet.is('hurt', 'yes')) {
        return label(
          'A near miss has no injury. Mark this as an incident, or correct who was hurt.',
          'Bij een bijna-ongeval is er geen letsel. Maak er een incident van, of pas aan wie er gewond is.',
        );
      }
      return (
        sheet.people.length > 0 &&
        !sheet.is('anyoneHurt', 'yes') &&
        label(
          'An injured person is recorded. Answer yes, or remove that person.',
          'Er is een getroffene vastgelegd. Kies ja, of verwijder de getroffene.',
        )
      );
    },
    recovered: (sheet: CaseSheet) =>
      exceeds(sheet.number('recovered'), sheet.number('quantity')) &&
      label(
        'This is more than was released. Check both amounts.',
        'Dit is meer dan er is vrijgekomen. Controleer beide hoeveelheden.',
      ),
    maxHourKg: (sheet: CaseSheet) =>
      exceeds(sheet.number('maxHourKg'), sheet.number('quantityKg')) &&
      label(
        'This is more than the total. Check both amounts.',
        'Dit is meer dan het totaal. Controleer beide hoeveelheden.',
      ),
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
          sheet.is(key, 'none') &&
          sheet.codes(key).length > 1 &&
          label('"None" does not go with another choice.', '"Geen" gaat niet samen met een andere keuze.'),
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
        (exceeds(person.text('absenceFrom'), returnedOn) &&
          label('This is before the first day absent.', 'Dit is vóór de eerste verzuimdag.'))
      );
    },
    workDaysLost: (person: InjurySheet) =>
      person.value('returnedOn') !== undefined &&
      exceeds(person.workDaysLost, person.calendarDaysLost) &&
      label('This is more than the calendar days lost.', 'Dit is meer dan het verzuim in kalenderdagen.'),
  }),
);

/**
 * Why an answer does not fit the others. It is stored all the same: two people can each give a sound
 * answer offline, and either of the two may be the one to correct.
 */
export function contradictionAt(sheet: CaseSheet | InjurySheet, key: string): Label | undefined {
  return (
    (sheet instanceof InjurySheet ? INJURY_CHECKS.get(key)?.(sheet) : CASE_CHECKS.get(key)?.(sheet)) ||
    undefined
  );
}
