import type { Alert } from '../records/alert';
import type { Records } from '../records/entities';
import type { Incident } from '../records/incident';
import { actorOf, staffIn } from '../rules/members';
import { can } from '../rules/permissions';

/**
 * Who follows an incident's thread: its reporter, those who wrote in it and those who handle the incident.
 * As long as no coordinator is among them, all coordinators do.
 */
export function followersOf(incident: Incident, records: Records): string[] {
  const { id, reporterUid, acknowledgedBy } = incident;
  const involved = new Set([
    reporterUid,
    ...(acknowledgedBy ? [acknowledgedBy] : []),
    ...records.children('message', id).flatMap(({ note, authorUid }) => (note ? [] : authorUid)),
    ...records.children('analysis', id).map(({ authorUid }) => authorUid),
    ...records.children('action', id).flatMap((action) => [action.authorUid, action.ownerUid]),
  ]);
  const coordinators = staffIn(records).flatMap((member) =>
    member.active && can(actorOf(member), 'investigate', incident) ? member.uid : [],
  );
  return [...involved, ...(coordinators.some((uid) => involved.has(uid)) ? [] : coordinators)];
}

/** Of a member's alerts on one incident, those that stand for messages they have yet to read. */
export const unreadThreadIn = (alerts: readonly Alert[]): Alert[] =>
  alerts.filter(({ kind, read }) => kind === 'reply' && !read);

export const countOf = (news: readonly Pick<Alert, 'count'>[]): number =>
  news.reduce((sum, { count = 1 }) => sum + count, 0);
