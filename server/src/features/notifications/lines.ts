import { isClearedFor } from '@incident/core/access/sensitivity';
import type { AddressedPush } from '@incident/core/notifications/audience';
import { countOf } from '@incident/core/notifications/thread';
import type { Records } from '@incident/core/records/entities';
import { derivedId } from '@incident/core/records/ids';
import { actorOf } from '@incident/core/rules/members';
import type { Edit } from '@incident/core/sync/protocol';

export interface Notification extends AddressedPush {
  /** Names what happened. One cause tells a member once. */
  cause: string;
}

/** More of one kind for one member in one commit become a single line with a count. */
const MOST_SEPARATE = 5;
/** Higher, since a thread without a line of its own is not marked as unread. */
const MOST_THREADS = 25;
/** For more coordinators than this, a line is stored once for all of them. */
const MOST_COPIES = 10;

type Group = [Notification, ...Notification[]];

function groupsAcrossMembers(
  notifications: readonly Notification[],
  keyOf: (one: Notification) => string,
): Group[] {
  const groups = new Map<string, Group>();
  for (const one of notifications) {
    const key = `${one.kind} ${keyOf(one)}`;
    if (!groups.get(key)?.push(one)) groups.set(key, [one]);
  }
  return [...groups.values()];
}

const groupsOf = (notifications: readonly Notification[], keyOf: (one: Notification) => string) =>
  groupsAcrossMembers(notifications, (one) => `${one.recipientUid} ${keyOf(one)}`);

const defined = (fields: object) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

/** The lines under the bell: one for a cause, one for a thread, and one for too many of a kind. */
export function linesOf(notifications: readonly Notification[]): Notification[] {
  const distinct = groupsOf(notifications, ({ cause }) => cause).map(([first]) => first);
  const lines = groupsOf(distinct, (one) => (one.kind === 'reply' && one.incidentId) || one.cause).map(
    (group) => (group.length > 1 ? { ...group[0], count: group.length } : group[0]),
  );
  return groupsOf(lines, () => '').flatMap((group) => {
    const [{ recipientUid, kind, cause }] = group;
    if (group.length <= (kind === 'reply' ? MOST_THREADS : MOST_SEPARATE)) return group;
    return { recipientUid, kind, count: countOf(group), cause: `${cause} and ${group.length - 1} more` };
  });
}

interface LineEdit {
  edit: Edit;
  rings: boolean;
}

/** A thread keeps one line for each member. While that is unread it counts on, and does not ring again. */
function editOf({ cause, ...push }: Notification, records: Records, now: number): LineEdit {
  const { recipientUid, kind, incidentId } = push;
  const alerts = kind === 'reply' && incidentId ? records.children('alert', incidentId) : [];
  const own = alerts.filter((alert) => alert.kind === kind && alert.recipientUid === recipientUid);
  const unread = own.find(({ read }) => !read);
  const line = unread ?? own[0];
  if (!line) {
    const fields = defined(push);
    const recordId = derivedId('alert', cause, kind, recipientUid);
    return { edit: { entity: 'alert', recordId, fields }, rings: true };
  }
  const count = unread ? countOf([unread, push]) : (push.count ?? null);
  const fields = { count, read: false, createdAt: new Date(now).toISOString() };
  return { edit: { entity: 'alert', recordId: line.id, fields }, rings: !unread };
}

function sharedEditOf(lines: Group, orgId: string): LineEdit {
  const [{ cause, ...push }] = lines;
  const readers = Object.fromEntries(lines.map(({ recipientUid }) => [recipientUid, false]));
  const fields = defined({ ...push, recipientUid: orgId, readers });
  const recordId = derivedId('alert', cause, push.kind, orgId);
  return { edit: { entity: 'alert', recordId, fields, createOnly: true }, rings: true };
}

/** What to store for these lines. A thread's line is never shared, since each member's counts by itself. */
export function editsOf(
  lines: readonly Notification[],
  records: Records,
  orgId: string,
  now: number,
): LineEdit[] {
  const mayShare = ({ kind, recipientUid }: Notification) => {
    const member = records.get('member', recipientUid);
    return kind !== 'reply' && member !== undefined && isClearedFor(actorOf(member), 'confidential');
  };
  const shared = groupsAcrossMembers(lines.filter(mayShare), ({ cause }) => cause).filter(
    (group) => group.length > MOST_COPIES,
  );
  const isShared = new Set(shared.flat());
  return [
    ...shared.map((group) => sharedEditOf(group, orgId)),
    ...lines.flatMap((line) => (isShared.has(line) ? [] : editOf(line, records, now))),
  ];
}
