import type { BaseRecord } from './base';
import type { YesNoUnknown } from './incident';

/** One injured person. Health data: read it through an `InjuryAnswers`, which hides and derives answers. */
export interface Injury extends BaseRecord {
  incidentId: string;
  /** Given once the incident has had several people, and kept when one of them is removed. */
  personNumber?: number;
  /** Was the only person of a fatal incident when another was added, so that their death is still proposed. */
  presumedDead?: boolean;
  personName?: string;
  jobTitle?: string;
  relation?: string;
  employer?: string;
  under18?: YesNoUnknown;
  experience?: string;
  injuryType?: string;
  bodyParts: string[];
  mechanism?: string;
  agent?: string;
  treatment?: string;
  died?: YesNoUnknown;
  diedOn?: string;
  permanent?: string;
  absent?: YesNoUnknown;
  absenceFrom?: string;
  returnedOn?: string;
  workDaysLost?: number;
  workDaysReason?: string;
  calendarDaysLost?: number;
  modifiedWork?: YesNoUnknown;
  restrictedDays?: number;
  /** Overrules the derived class. */
  caseClass?: string;
  caseClassReason?: string;
  createdAt: string;
}
