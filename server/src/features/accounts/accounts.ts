import { randomUUID } from 'node:crypto';
import type { Login, Registration, SignedIn } from '@incident/core/accounts/protocol';
import { Refusal } from '@incident/core/problems';
import { actorOf } from '@incident/core/rules/members';
import type { Member } from '@incident/core/records/member';
import type { Role } from '@incident/core/records/role';
import { viewOf } from '@incident/core/access/policy';
import { DAY } from '@incident/core/time/calendar';
import { countAttempt, spend } from '../../foundation/auth/throttle';
import type { Db } from '../../foundation/db/tables';
import { noteIfFirst } from '../../foundation/mail/allowance';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import { readOrganisation, requireRecord } from '../../foundation/records/read';
import { systemActor } from '../../foundation/records/writer';
import type { Services } from '../../foundation/services';
import { removeAuthenticator, requireCode } from './authenticators';
import { countUse, requireOpenInvite, sitesOf } from './invites';
import { hashChosenPassword, passwordMatches } from '../../foundation/auth/secrets';
import { startSession } from '../../foundation/auth/sessions';

export async function accountOf(db: Db, member: Member): Promise<Omit<SignedIn, 'token'>> {
  const actor = actorOf(member);
  return {
    member: viewOf(actor, 'member', member),
    organisation: viewOf(actor, 'organisation', await readOrganisation(db, member.orgId)),
  };
}

export async function signIn(db: Db, member: Member, now: number): Promise<SignedIn> {
  return { token: await startSession(db, member, now), ...(await accountOf(db, member)) };
}

export type NewMember = Pick<Registration, 'email' | 'name' | 'language'> & {
  role: Role;
  siteIds?: string[];
  passwordHash: string;
};

export async function addMember(write: OrgWrite, { passwordHash, ...fields }: NewMember): Promise<SignedIn> {
  const { db, orgId } = write;
  const uid = randomUUID();
  const account = await db
    .insertInto('accounts')
    .values({ uid, org_id: orgId, email: fields.email, password_hash: passwordHash })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('uid')
    .executeTakeFirst();
  if (!account) throw new Refusal('email_taken', { field: 'email' });
  const member = await write.save(systemActor(orgId, uid), { entity: 'member', recordId: uid, fields });
  await write.flush();
  return signIn(db, member, write.context.clock.latest());
}

export async function register(services: Services, registration: Registration): Promise<SignedIn> {
  const { db, writer, clock, settings } = services;
  const { organisation, inviteCode, password, ...person } = registration;
  if (organisation && inviteCode) throw new Refusal('invalid', { field: 'inviteCode' });

  if (inviteCode) {
    const { org_id } = await requireOpenInvite(db, inviteCode, clock.latest());
    const passwordHash = await hashChosenPassword(password);
    return writer.transact(org_id, async (write) => {
      // Again under the lock: two people may have typed the same code.
      const invite = await requireOpenInvite(write.db, inviteCode, clock.latest());
      const rights = { role: invite.role, siteIds: sitesOf(invite) ?? [] };
      const joined = await addMember(write, { ...person, ...rights, passwordHash });
      await countUse(write.db, invite, joined.member.uid);
      return joined;
    });
  }

  if (!organisation) throw new Refusal('required', { field: 'organisation' });
  if (settings.NEW_ORGANISATIONS === 'closed') throw new Refusal('registration_closed');
  const passwordHash = await hashChosenPassword(password);
  const started = { key: 'new organisations', max: settings.ORGANISATIONS_PER_DAY, window: DAY };
  await countAttempt(services, [started], 'organisation_limit');
  const orgId = randomUUID();
  try {
    return await writer.createOrganisation(orgId, async (write) => {
      await write.save(systemActor(orgId), { entity: 'organisation', recordId: orgId, fields: organisation });
      await noteIfFirst(write.db, orgId);
      return addMember(write, { ...person, role: 'admin', passwordHash });
    });
  } catch (error) {
    // An address that is taken has started no organisation.
    await spend(services, started, -1);
    throw error;
  }
}

export async function login(services: Services, { email, password, code }: Login): Promise<SignedIn> {
  const { db, clock } = services;
  const account = await db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
  const matches = await passwordMatches(account?.password_hash, password);
  if (!account || !matches) throw new Refusal('wrong_credentials', { field: 'password' });
  const member = await requireRecord(db, account.org_id, 'member', account.uid);
  if (!member.active) throw new Refusal('deactivated');
  if (member.twoFactor) await requireCode(services, member.uid, code);
  return signIn(db, member, clock.latest());
}

/**
 * The member's records stay with the organisation; their name and address go, from the history too.
 * Their other devices are answered `deactivated` from now on, which makes them clear their copy.
 */
export async function deleteAccount(write: OrgWrite, uid: string, byUid = uid): Promise<void> {
  const fields = { former: true, active: false, name: null, email: null, pushToken: null, twoFactor: null };
  await write.save(systemActor(write.orgId, byUid), {
    entity: 'member',
    recordId: uid,
    mustExist: true,
    fields,
  });
  await write.forgetHistory('member', uid);
  await write.db.deleteFrom('accounts').where('uid', '=', uid).execute();
  await removeAuthenticator(write.db, uid);
}
