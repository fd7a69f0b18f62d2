import { Refusal } from '../problems';
import type { Records } from '../records/entities';
import type { Member } from '../records/member';
import type { Organisation } from '../records/organisation';
import type { Role } from '../records/role';
import { can, scopesOf, type Actor } from './permissions';

export const actingRole = ({ role, awaitsTwoFactor }: Member): Role =>
  role && !awaitsTwoFactor ? role : 'reporter';

export const actorOf = (member: Member): Actor => ({
  uid: member.uid,
  orgId: member.orgId,
  role: actingRole(member),
  siteIds: member.siteIds,
  via: 'app',
});

export const mustUseTwoFactor = (member: Member, organisation: Organisation | undefined): boolean =>
  Boolean(organisation?.requireTwoFactor) && can(member, 'seeInjuries');

export function markAwaitingTwoFactor(member: Member, organisation: Organisation | undefined): Member {
  if (mustUseTwoFactor(member, organisation) && !member.twoFactor) member.awaitsTwoFactor = true;
  else delete member.awaitsTwoFactor;
  return member;
}

export const hasSites = (role: Role | undefined): boolean => scopesOf({ role }, 'see').includes('site');
export const isActiveAdmin = (member: Member | undefined): boolean =>
  member !== undefined && member.active && can(member, 'administer');

export function requireAdminRemains(before: Member | undefined, after: Member, records: Records): void {
  if (!isActiveAdmin(before) || isActiveAdmin(after)) return;
  const others = records.list('member').filter((member) => member.active && member.uid !== after.uid);
  const isLastToLeave = after.former && !others.length;
  if (!isLastToLeave && !others.some(isActiveAdmin)) throw new Refusal('last_admin');
}

/** Only these can be told of a record that is not theirs, or shared with them. */
export const isStaff = ({ role }: Pick<Member, 'role'>) => role !== 'reporter';

export const staffIn = (records: Records) => records.staff?.() ?? records.list('member').filter(isStaff);
