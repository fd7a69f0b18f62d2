import { z } from 'zod';
import { observationTypes } from '../records/observation';
import {
  actionDimensions,
  caseSetDimension,
  groupsOf,
  incidentDimensions,
  UNSET,
  type Dimension,
} from './dimensions';
import type { Facts, IncidentFact } from './facts';
import { filterQuerySchema } from './filter';
import { narrowed } from './narrowing';
import {
  casesIn,
  closedIn,
  doneActionsIn,
  environmentalIn,
  followedUpIn,
  incidentsIn,
  observationsIn,
  openActionsIn,
  repeatsIn,
  unaddressedIn,
  unrecordedIn,
} from './populations';
import { answerDimension } from './questions';

/** The kind of record in each population. */
export const drillTargets = {
  incidents: 'incident',
  nearMisses: 'incident',
  closed: 'incident',
  environmental: 'incident',
  unaddressed: 'incident',
  unrecorded: 'incident',
  repeats: 'incident',
  followedUp: 'incident',
  openActions: 'action',
  doneActions: 'action',
  observations: 'observation',
  cases: 'injury',
} as const;
export type Population = keyof typeof drillTargets;

const drillSchema = filterQuerySchema.required({ from: true, to: true }).extend({
  of: z.enum(Object.keys(drillTargets) as Population[]),
  by: z
    .enum([
      'category',
      'severity',
      'site',
      'workType',
      'company',
      'substance',
      'rootCause',
      'risk',
      'bodyPart',
      'answer',
      'overdue',
      'onTime',
      'age',
      'type',
      'caseSet',
    ])
    .optional(),
  /** With `of: 'observations'`. */
  type: z.enum(observationTypes).optional(),
  /** With `by: 'answer'`. */
  question: z.string().optional(),
  /** Keeps the records in this group. */
  is: z.string().optional(),
  /** Keeps the records in any group but these: the "other" bar. */
  besides: z.array(z.string()).optional(),
});

/** Selects the records behind one number. It is plain data, so it survives a reload in a URL. */
export type Drill = z.infer<typeof drillSchema>;

export const writeDrill = (drill: Drill) => JSON.stringify(drill);

export function readDrill(text: string): Drill | undefined {
  try {
    return drillSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

function narrow<Fact>(
  facts: readonly Fact[],
  dimensions: Partial<Record<string, Dimension<Fact>>>,
  { by, is, besides = [] }: Drill,
) {
  if (!by) return facts;
  const dimension = dimensions[by];
  if (!dimension) return [];
  const wanted = (group: string) =>
    is === undefined ? group !== UNSET && !besides.includes(group) : group === is;
  return facts.filter((fact) => groupsOf(fact, dimension).some(wanted));
}

export function recordsBehind(all: Facts, drill: Drill): readonly { id: string }[] {
  const facts = narrowed(all, drill);
  const incidents = (found: readonly IncidentFact[]) =>
    narrow(found, { ...incidentDimensions, answer: answerDimension(drill.question ?? '') }, drill);
  switch (drill.of) {
    case 'incidents':
      return incidents(incidentsIn(facts, drill));
    case 'nearMisses':
      return incidents(incidentsIn(facts, drill).filter((incident) => incident.nearMiss));
    case 'closed':
      return incidents(closedIn(facts, drill));
    case 'environmental':
      return incidents(environmentalIn(facts, drill));
    case 'unaddressed':
      return incidents(unaddressedIn(facts, drill));
    case 'unrecorded':
      return incidents(unrecordedIn(facts, drill));
    case 'repeats':
      return incidents(repeatsIn(facts, drill));
    case 'followedUp':
      return incidents(followedUpIn(facts, drill));
    case 'openActions':
      return narrow(openActionsIn(facts, drill), actionDimensions(facts.today), drill);
    case 'doneActions':
      return narrow(doneActionsIn(facts, drill), actionDimensions(facts.today), drill);
    case 'observations':
      return narrow(
        observationsIn(facts, drill).filter(({ type }) => !drill.type || type === drill.type),
        { type: ({ type }) => type, site: ({ siteId }) => siteId },
        drill,
      );
    case 'cases':
      return narrow(casesIn(facts, drill), { caseSet: caseSetDimension }, drill);
  }
}
