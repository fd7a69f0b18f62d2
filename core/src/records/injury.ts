import type { BaseRecord } from './base';
import type { YesNoUnknown } from './incident';

/** One injured person. Health data: read it through an `InjuryAnswers`, which hides and derives answers. */
export interface Injury extends BaseRecord {
  incidentId: string;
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
  calendarDaysLost?: number;
  modifiedWork?: YesNoUnknown;
  restrictedDays?: number;
  /** Overrules the derived class. */
  caseClass?: string;
  caseClassReason?: string;
  createdAt: string;
}
