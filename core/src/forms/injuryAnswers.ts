import type { Action } from '../records/action';
import type { Injury } from '../records/injury';
import type { Answer } from '../records/base';
import { addDays, daysBetween, type Day } from '../time/calendar';
import { workingDaysIn } from '../time/workingDays';
import type { CaseFile } from './caseFile';
import { placesOf } from './catalogue';
import type { FormLibrary } from './library';
import { asMerged } from './names';
import { INJURY } from './content/injury';
import { formulas, AnswerSet, yesIf, type Rules } from './answerSet';

/** What a person, a formula or a legal rule reads of the whole incident. */
export interface Case extends AnswerSet {
  readonly library: FormLibrary;
  readonly file: CaseFile;
  readonly today: Day;
  readonly day: Day;
  readonly people: readonly InjuryAnswers[];
  readonly actions: readonly Action[];
}

export type CaseClass = 'fat' | 'lwc' | 'rwc' | 'mtc' | 'fac';
/** Worst first. */
export const CASE_CLASSES: readonly CaseClass[] = ['fat', 'lwc', 'rwc', 'mtc', 'fac'];

export const INJURY_PLACES = placesOf([INJURY]);

/** The day of the accident is no day away. */
function firstDayAway(person: InjuryAnswers): Day | undefined {
  const from = person.text('absenceFrom');
  const dayAfter = addDays(person.incident.day, 1);
  return from && (from > dayAfter ? from : dayAfter);
}

/** An absence that still lasts counts up to yesterday, but not one from an old register. */
function daysAway(person: InjuryAnswers): number | undefined {
  const [first, end] = [firstDayAway(person), person.text('returnedOn')];
  if (!first || (end ? end < person.incident.day : person.incident.file.incident.importId)) return undefined;
  return Math.max(0, daysBetween(first, end ?? person.incident.today));
}

function derivedClass(person: InjuryAnswers): CaseClass | undefined {
  if (person.is('died', 'yes')) return 'fat';
  const backNextDay = person.value('returnedOn') && person.calendarDaysLost === 0 && !person.workDaysLost;
  if (person.is('absent', 'yes') && !backNextDay) return 'lwc';
  if (person.is('modifiedWork', 'yes')) return 'rwc';
  if (person.is('treatment', 'doctor', 'outpatient', 'admitted')) return 'mtc';
  return person.is('treatment', 'first_aid') ? 'fac' : undefined;
}

const yesIfAnyStored =
  (...keys: string[]) =>
  (person: InjuryAnswers) =>
    keys.some((key) => person.stored(key)) ? 'yes' : undefined;

const RULES: Rules<InjuryAnswers> = {
  derived: formulas({
    full: ({ incident }) => incident.value('full'),
    injuryDetail: ({ incident }) => yesIf(incident.library.settings.injuryDetails !== false),
    survived: (person) => yesIf(!person.is('died', 'yes')),
    fewerWorkDays: (person) => yesIf(Number(person.workDaysLost) < Number(person.proposal('workDaysLost'))),
    classOverridden: (person) => yesIf(person.caseClass !== derivedClass(person)),
  }),
  fixed: formulas({
    calendarDaysLost: daysAway,
    // A class that was picked while the person lived must not hide a later death.
    caseClass: (person) => (person.is('died', 'yes') ? 'fat' : undefined),
  }),
  proposed: formulas({
    died(person) {
      if (person.stored('diedOn')) return 'yes';
      const { severity } = person.incident.file.incident;
      if (severity !== 'fatal') return severity && 'no';
      return (person.injury.presumedDead ?? person.incident.people.length === 1) ? 'yes' : undefined;
    },
    absent: yesIfAnyStored('absenceFrom', 'returnedOn', 'workDaysLost', 'calendarDaysLost'),
    modifiedWork: yesIfAnyStored('restrictedDays'),
    absenceFrom: ({ incident }) => addDays(incident.day, 1),
    workDaysLost(person) {
      const [first, days] = [firstDayAway(person), person.calendarDaysLost];
      return first && days !== undefined
        ? workingDaysIn(person.incident.library.settings.country, first, days)
        : undefined;
    },
    caseClass: derivedClass,
  }),
};

/** One injured person. All of it is health data. */
export class InjuryAnswers extends AnswerSet {
  readonly injury: Injury;
  readonly incident: Case;
  /** Which of the incident's people this is, from 1. */
  readonly position: number;

  constructor(injury: Injury, incident: Case, position: number) {
    super();
    this.injury = injury;
    this.incident = incident;
    this.position = position;
  }

  protected rules() {
    return RULES;
  }

  sections() {
    return [INJURY];
  }

  places(key: string) {
    return INJURY_PLACES.get(key);
  }

  stored(key: string) {
    return asMerged(
      this.incident.library.settings,
      key,
      this.injury[key as keyof Injury] as Answer | undefined,
    );
  }

  /** None for someone who needed no treatment and lost no time. */
  get caseClass(): CaseClass | undefined {
    return this.text('caseClass') as CaseClass | undefined;
  }

  get workDaysLost(): number | undefined {
    return this.number('workDaysLost');
  }

  /** What the dates give, while a lower number stands against them without a reason. */
  get disputedWorkDays(): number | undefined {
    const isDisputed = this.is('fewerWorkDays', 'yes') && !this.value('workDaysReason');
    return isDisputed ? Number(this.proposal('workDaysLost')) : undefined;
  }

  get calendarDaysLost(): number | undefined {
    return this.number('calendarDaysLost');
  }

  /** What is not filled in yet is taken to be so, here and below. */
  get isHurtAtWork(): boolean {
    return !this.incident.is('workRelation', 'commute', 'none');
  }

  /** Hurt at work, under our direction. */
  get countsForRates(): boolean {
    return this.isHurtAtWork && !this.is('relation', 'subcontractor', 'third_party');
  }
}
