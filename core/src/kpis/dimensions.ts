import { addDays, type Day } from '../time/calendar';
import type { ActionFact, IncidentFact, InjuryFact } from './facts';

/**
 * The groups that a record falls in. Figures count with these and drill-downs select with them,
 * which is why a number always matches the list behind it.
 */
export type Dimension<Fact> = (fact: Fact) => string | readonly string[] | undefined;

/** The group of records that have no value. */
export const UNSET = '';

function oneOrSeveral<Fact>(fact: Fact, dimension: Dimension<Fact>) {
  const groups = dimension(fact);
  return groups?.length ? groups : UNSET;
}

export function groupsOf<Fact>(fact: Fact, dimension: Dimension<Fact>): readonly string[] {
  const groups = oneOrSeveral(fact, dimension);
  return typeof groups === 'string' ? [groups] : groups;
}

export function countBy<Fact>(facts: readonly Fact[], dimension: Dimension<Fact>): Map<string, number> {
  const counts = new Map<string, number>();
  const count = (group: string) => counts.set(group, (counts.get(group) ?? 0) + 1);
  for (const fact of facts) {
    const groups = oneOrSeveral(fact, dimension);
    if (typeof groups === 'string') count(groups);
    else groups.forEach(count);
  }
  return counts;
}

export const riskCell = (severity: string, likelihood: string) => `${severity}:${likelihood}`;

export const incidentDimensions = {
  category: (incident) => incident.category,
  severity: (incident) => incident.severity,
  site: (incident) => incident.siteId,
  workType: (incident) => incident.workType,
  company: (incident) => incident.company,
  client: (incident) => incident.client,
  project: (incident) => incident.project,
  substance: (incident) => incident.release?.substance,
  rootCause: (incident) => incident.rootCauses,
  risk: ({ potentialSeverity, likelihood }) =>
    potentialSeverity && likelihood && riskCell(potentialSeverity, likelihood),
  bodyPart: (incident) => incident.bodyParts,
} satisfies Record<string, Dimension<IncidentFact>>;

/** Each with its last day. */
export const actionAges = { week: 7, month: 30, quarter: 90, older: Infinity };
export type ActionAge = keyof typeof actionAges;
export const actionAgeNames = Object.keys(actionAges) as ActionAge[];

export function actionDimensions(today: Day) {
  const firstDays = Object.values(actionAges).map((days) => (days < Infinity ? addDays(today, -days) : ''));
  return {
    overdue: (action) => String(action.dueDate < today),
    onTime: ({ completedOn, dueDate }) => String(completedOn !== undefined && completedOn <= dueDate),
    age: ({ createdOn }) => actionAgeNames[firstDays.findIndex((day) => createdOn >= day)],
  } satisfies Record<string, Dimension<ActionFact>>;
}

export const overdueCount = (open: readonly ActionFact[], today: Day) =>
  countBy(open, actionDimensions(today).overdue).get('true') ?? 0;

/** The case classes that each figure counts. */
export const caseSets = {
  lostTime: ['fat', 'lwc'],
  recordable: ['fat', 'lwc', 'rwc', 'mtc'],
  dart: ['lwc', 'rwc'],
  fatal: ['fat'],
  absent: ['lwc'],
  modifiedWork: ['rwc'],
  medicalTreatment: ['mtc'],
  firstAid: ['fac'],
};
export type CaseSet = keyof typeof caseSets;
export const caseSetNames = Object.keys(caseSets) as CaseSet[];

export const caseSetDimension: Dimension<InjuryFact> = ({ caseClass = UNSET }) =>
  caseSetNames.filter((name) => caseSets[name].includes(caseClass));
