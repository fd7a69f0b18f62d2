import type { CardInput } from '@incident/core/charts/card';
import { actionDimensions } from '@incident/core/kpis/dimensions';
import type { IncidentFact } from '@incident/core/kpis/facts';
import { reviewSubject } from '@incident/core/kpis/filter';
import { narrowed } from '@incident/core/kpis/narrowing';
import { trendPeriod } from '@incident/core/kpis/period';
import { graveIn, incidentsIn, openActionsIn } from '@incident/core/kpis/populations';
import type { Action } from '@incident/core/records/action';
import { severities, type Incident } from '@incident/core/records/incident';
import { memberName } from '@incident/core/records/member';
import { reviewId } from '@incident/core/records/review';
import { compareCodes, compareText } from '@incident/core/text/order';
import { translator } from '@incident/core/text/translate';
import { withoutNames } from '@incident/core/text/withoutNames';
import type { Db } from '../../foundation/db/tables';
import { findRecord, findRecords, readInOrder } from '../../foundation/records/read';

const MOST_CASES = 40;
const MOST_ACTIONS_PER_OWNER = 15;

export interface GraveCase {
  fact: IncidentFact;
  number?: number;
  status: Incident['status'];
  /** Absent where it is withheld. */
  title?: string;
}

type Overdue = Pick<Action, 'title' | 'dueDate' | 'ownerUid' | 'incidentId' | 'incidentNumber'>;

export interface Owner {
  name: string;
  overdue: number;
  /** The longest overdue. */
  actions: Pick<Action, 'title' | 'dueDate' | 'incidentNumber'>[];
}

/** What the report says in people's own words. No injured person's name is left in it. */
export interface ReviewRecords {
  conclusions?: string;
  cases: GraveCase[];
  moreCases: number;
  owners: Owner[];
  /** For other free text, such as the causes of an analysis. */
  anonymous: (text: string) => string;
}

const gravity = (severity: string | undefined) => severities.findIndex((name) => name === severity);
const worstFirst = (a: IncidentFact, b: IncidentFact) =>
  gravity(b.severity) - gravity(a.severity) ||
  gravity(b.potentialSeverity) - gravity(a.potentialSeverity) ||
  compareCodes(a.day, b.day);

/** While nobody has said whether anyone was hurt, a title is as telling as when someone was. */
const mayBeInjuryCase = ({ injuries, category, nearMiss }: IncidentFact, { anyoneHurt }: Incident) =>
  injuries.length > 0 ||
  category === 'health' ||
  (anyoneHurt ? anyoneHurt !== 'no' : category === 'safety' && !nearMiss);

export async function readReviewRecords(
  db: Db,
  orgId: string,
  { facts: all, filter, words }: CardInput,
  withTitles: boolean,
): Promise<ReviewRecords> {
  const facts = narrowed(all, filter);
  const grave = graveIn(facts, filter).sort(worstFirst);
  const listed = grave.slice(0, MOST_CASES);
  const isOverdue = actionDimensions(facts.today).overdue;
  const overdueIds = openActionsIn(facts, filter).flatMap((action) =>
    isOverdue(action) === 'true' ? action.id : [],
  );
  const overdue: Overdue[] = [];
  for await (const actions of readInOrder(db, orgId, 'action', overdueIds))
    for (const { title, dueDate, ownerUid, incidentId, incidentNumber } of actions)
      overdue.push({ title, dueDate, ownerUid, incidentId, incidentNumber });

  const parentIds = new Set(overdue.map(({ incidentId }) => incidentId));
  const mentioned = [
    // Conclusions are written afterwards, and may speak of what has happened since.
    ...incidentsIn(all, { from: trendPeriod(filter).from, to: all.today }),
    ...facts.incidents.filter(({ id }) => parentIds.has(id)),
  ];
  const injuryIds = new Set(mentioned.flatMap(({ injuries }) => injuries.map(({ id }) => id)));
  const names = new Map<string | undefined, string[]>();
  for await (const injured of readInOrder(db, orgId, 'injury', [...injuryIds]))
    for (const { incidentId, personName } of injured)
      if (personName) names.set(incidentId, [...(names.get(incidentId) ?? []), personName]);
  const mark = translator('review', words.language)('name');
  const anonymous = withoutNames([...new Set([...names.values()].flat())], mark);
  const aboutCase = (text: string, incidentId: string | undefined) =>
    anonymous(withoutNames(names.get(incidentId) ?? [], mark, true)(text));

  const incidents = await findRecords(
    db,
    orgId,
    'incident',
    listed.map(({ id }) => id),
  );
  const cases = listed.flatMap((fact): GraveCase | never[] => {
    const incident = incidents.find(({ id }) => id === fact.id);
    if (!incident) return [];
    const isShown = withTitles || !mayBeInjuryCase(fact, incident);
    const { number, status, title } = incident;
    return { fact, number, status, title: isShown ? aboutCase(title, fact.id) : undefined };
  });

  const byOwner = new Map<string, Overdue[]>();
  for (const action of overdue)
    if (!byOwner.get(action.ownerUid)?.push(action)) byOwner.set(action.ownerUid, [action]);
  const members = await findRecords(db, orgId, 'member', [...byOwner.keys()]);
  const owners = [...byOwner].map(([uid, owned]): Owner => {
    owned.sort((a, b) => compareCodes(a.dueDate, b.dueDate));
    return {
      name: memberName(
        members.find(({ id }) => id === uid),
        words.language,
      ),
      overdue: owned.length,
      actions: owned
        .slice(0, MOST_ACTIONS_PER_OWNER)
        .map(({ title, dueDate, incidentId, incidentNumber }) => ({
          title: aboutCase(title, incidentId),
          dueDate,
          incidentNumber,
        })),
    };
  });

  const review = await findRecord(db, orgId, 'review', reviewId(orgId, reviewSubject(filter)));
  return {
    conclusions: review?.conclusions && anonymous(review.conclusions),
    cases,
    moreCases: grave.length - listed.length,
    owners: owners.sort((a, b) => b.overdue - a.overdue || compareText(a.name, b.name)),
    anonymous,
  };
}
