import type { CaseAnswers } from '../forms/caseAnswers';
import type { FormLibrary } from '../forms/library';
import type { Hours } from '../records/hours';
import type { Category, Severity } from '../records/incident';
import type { ObservationType } from '../records/observation';
import type { Site } from '../records/site';
import type { Day } from '../time/calendar';
import type { Month } from './period';

// Facts are what the figures need of each record, with every date already in the organisation's zone.
// Working them out is the costly part, so they are kept until their record changes.

/** Where an industry's form asks for the kind of work. */
export const WORK_QUESTIONS = ['workType', 'operation'];

export interface InjuryFact {
  id: string;
  incidentId: string;
  caseClass?: string;
  workDaysLost: number;
  /** Someone working under our direction, hurt at work: the hours worked cover them. */
  countsForRates: boolean;
}

export interface ActionFact {
  id: string;
  siteId?: string;
  createdOn: Day;
  dueDate: Day;
  /** Absent while the action is open. */
  completedOn?: Day;
}

export interface Release {
  substance?: string;
  quantity?: number;
  /** The code of the answer. */
  unit?: string;
}

export interface IncidentFact {
  id: string;
  day: Day;
  month: Month;
  siteId?: string;
  category?: Category;
  severity?: Severity;
  nearMiss: boolean;
  closed?: { on: Day; afterDays: number };
  /** Each once: the code of a basic risk factor, or an analysis's own words. */
  rootCauses: readonly string[];
  /** The code of an answer to one of `WORK_QUESTIONS`. */
  workType?: string;
  company?: string;
  client?: string;
  project?: string;
  /** Present where the environment was affected. */
  release?: Release;
  potentialSeverity?: string;
  likelihood?: string;
  bodyParts: readonly string[];
  injuries: readonly InjuryFact[];
  /** Someone was hurt or killed, but no injured person is recorded. */
  unrecorded?: boolean;
  actions: readonly ActionFact[];
  /** Works out any other answer when a breakdown asks for it. The server lets go of it, to save memory. */
  answers?: CaseAnswers;
  /** What the server keeps in its place: the picked codes, by question. */
  picks?: ReadonlyMap<string, readonly string[]>;
}

export interface ObservationFact {
  id: string;
  day: Day;
  siteId?: string;
  type: ObservationType;
}

/** Everything that one viewer's figures are made of. Treat it as immutable: results are cached on it. */
export interface Facts {
  today: Day;
  /** The incidents are all the viewer's own reports. Calling those unusual would teach people to report less. */
  ownReports?: boolean;
  /** Set where only these sites are seen whole. Elsewhere the incidents are the viewer's own reports. */
  ownSites?: readonly string[];
  /** Set on the facts that a filter leaves, with the number of like filters that a reader can leaf through. */
  partOf?: { whole: Facts; alternatives: number };
  /** Without drafts and voided reports. */
  incidents: readonly IncidentFact[];
  actions: readonly ActionFact[];
  observations: readonly ObservationFact[];
  hours: readonly Hours[];
  sites: readonly Site[];
  library: FormLibrary;
}

/** Works a value out once for each object. */
export function remembered<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    if (!values.has(key)) values.set(key, compute(key));
    return values.get(key) as Value;
  };
}
