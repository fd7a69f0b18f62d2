import type { Injury } from '../../records/injury';
import type { Records } from '../../records/entities';
import { compareCodes } from '../../text/order';
import type { Day } from '../../time/calendar';
import { caseFileOf } from '../caseFile';
import { CaseAnswers } from '../caseAnswers';
import type { InjuryAnswers } from '../injuryAnswers';
import type { FormLibrary } from '../library';
import { registerGrounds } from './flags';

export interface RegisterEntry {
  id: string;
  /** The day of the accident, in the organisation's zone. */
  day: Day;
  person: InjuryAnswers;
}

export const latestDayFirst = (a: { day: Day }, b: { day: Day }) => compareCodes(b.day, a.day);

/** One entry per injured person who belongs on the accident register, newest first. */
export const registerOf = (cases: readonly CaseAnswers[]): RegisterEntry[] =>
  cases
    .flatMap(({ people }) => people)
    .filter((person) => registerGrounds(person).length > 0)
    .map((person) => ({ id: person.injury.id, day: person.incident.day, person }))
    .sort(latestDayFirst);

/** The same, from a device's records. */
export function accidentRegister(
  injuries: readonly Injury[],
  records: Pick<Records, 'get' | 'children'>,
  library: FormLibrary,
  today: Day,
): RegisterEntry[] {
  return registerOf(
    [...new Set(injuries.map(({ incidentId }) => incidentId))]
      .flatMap((id) => records.get('incident', id) ?? [])
      .map((incident) => new CaseAnswers(library, caseFileOf(records, incident), today)),
  );
}

/** An old register seldom says when someone came back. */
export const isStillAbsent = (person: InjuryAnswers) =>
  person.is('absent', 'yes') && !person.value('returnedOn') && !person.incident.file.incident.importId;
