import { answerSchema, optionSchema } from '../forms/answerSchema';
import { BODY_PART_OPTIONS, INJURY } from '../forms/content/injury';
import { allowIf, can } from '../rules/permissions';
import type { YesNoUnknown } from './incident';
import type { BaseRecord, Kind } from '../kinds/kind';
import { id } from './values';

/** One injured person. Health data: read it through an `InjurySheet`, which hides and derives answers. */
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

const single = INJURY.questions.filter(({ type }) => type !== 'many');
const several = INJURY.questions.filter(({ type }) => type === 'many');

/** Stays editable after closing: an absence often outlasts the investigation. */
export const injuryKind: Kind<Injury> = {
  collection: 'injuries',
  parent: 'required',
  fields: {
    incidentId: id,
    ...Object.fromEntries(single.map((question) => [question.key, answerSchema(question)])),
  },
  lists: Object.fromEntries(
    several.map((question) => [
      question.key,
      { item: optionSchema(question), max: BODY_PART_OPTIONS.length },
    ]),
  ),
  create: (_context, at) => ({ createdAt: at }),
  permit: ({ actor }) => allowIf(can(actor, 'investigate')),
  permitDelete: (_injury, { actor }) => allowIf(can(actor, 'investigate')),
  audience: 'health',
};
