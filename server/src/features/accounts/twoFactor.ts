import {
  confirmTwoFactorSchema,
  proofSchema,
  type Proof,
  type RecoveryCodes,
} from '@incident/core/accounts/twoFactor';
import { Refusal } from '@incident/core/problems';
import { mustUseTwoFactor } from '@incident/core/rules/members';
import type { Member } from '@incident/core/records/member';
import { id } from '@incident/core/records/values';
import { allowIf } from '@incident/core/rules/permissions';
import { z } from 'zod';
import type { Api } from '../../foundation/http/api';
import type { OrgWrite } from '../../foundation/records/orgWrite';
import { readOrganisation, requireRecord } from '../../foundation/records/read';
import { systemActor } from '../../foundation/records/writer';
import { OperatorError } from '../../foundation/operatorError';
import type { Services } from '../../foundation/services';
import {
  codeLimit,
  confirmAuthenticator,
  offerAuthenticator,
  removeAuthenticator,
  requireCode,
} from './authenticators';
import { requirePassword } from './passwords';
import { memberWithEmail } from './resetLinks';
import { endAllSessions, endOtherSessions } from '../../foundation/auth/sessions';
import { countAttempt, forgetAttempts } from '../../foundation/auth/throttle';

const recordTwoFactor = (write: OrgWrite, uid: string, twoFactor: boolean, byUid?: string) =>
  write.save(systemActor(write.orgId, byUid), { entity: 'member', recordId: uid, fields: { twoFactor } });

/** Or an unlocked phone would be enough to lock its member out. */
async function requireProof(services: Services, { uid, twoFactor }: Member, { password, code }: Proof) {
  await requirePassword(services, uid, password, 'password');
  if (twoFactor) await requireCode(services, uid, code);
}

/** For a member who lost their phone, which may well be signed in. */
async function clearTwoFactor(services: Services, { uid, orgId }: Member, byUid?: string) {
  await services.writer.transact(orgId, async (write) => {
    await removeAuthenticator(write.db, uid);
    await recordTwoFactor(write, uid, false, byUid);
    await endAllSessions(write.db, uid);
  });
  await forgetAttempts(services, [codeLimit(uid)]);
}

/** The operator's way back in for an only admin. */
export async function clearTwoFactorForEmail(services: Services, email: string) {
  const member = await memberWithEmail(services.db, email);
  if (!member.twoFactor) throw new OperatorError(`${email} does not use two-factor sign-in.`);
  await clearTwoFactor(services, member);
}

export function twoFactorRoutes(api: Api, services: Services) {
  const { db, writer } = services;
  const tags = ['Accounts'];
  const own = { config: { access: 'member' }, bodyLimit: 16 * 1024 } as const;

  api.post(
    '/me/two-factor',
    { ...own, schema: { tags, summary: 'Get a secret for an authenticator app', body: proofSchema } },
    async ({ session: { member }, body }) => {
      await requireProof(services, member, body);
      const { name } = await readOrganisation(db, member.orgId);
      return offerAuthenticator(services, member.uid, { issuer: name, label: member.email ?? member.name });
    },
  );

  api.post(
    '/me/two-factor/confirm',
    {
      ...own,
      schema: {
        tags,
        summary:
          'Turn two-factor sign-in on, and end the other sign-ins; only this reply holds the recovery codes',
        body: confirmTwoFactorSchema,
      },
    },
    async ({ actor: { uid, orgId }, session, body }): Promise<RecoveryCodes> => {
      const limits = [{ key: `confirm ${uid}`, max: 10 }];
      await countAttempt(services, limits);
      const recoveryCodes = await writer.transact(orgId, async (write) => {
        const codes = await confirmAuthenticator(write, uid, body.code);
        await recordTwoFactor(write, uid, true, uid);
        // They were opened with the password alone.
        await endOtherSessions(write.db, uid, session.token);
        return codes;
      });
      await forgetAttempts(services, limits);
      return { recoveryCodes };
    },
  );

  api.post(
    '/me/two-factor/off',
    { ...own, schema: { tags, summary: 'Turn two-factor sign-in off', body: proofSchema } },
    async ({ session: { member }, body }, reply) => {
      const { uid, orgId } = member;
      if (mustUseTwoFactor(member, await readOrganisation(db, orgId))) throw new Refusal('two_factor_stays');
      await requireProof(services, member, body);
      await writer.transact(orgId, async (write) => {
        await removeAuthenticator(write.db, uid);
        await recordTwoFactor(write, uid, false, uid);
      });
      return reply.code(204).send();
    },
  );

  api.delete(
    '/members/:uid/two-factor',
    {
      config: { access: 'administer' },
      schema: {
        tags: ['Members'],
        summary: "Clear a colleague's two-factor sign-in, and end their sign-ins",
        params: z.object({ uid: id }),
      },
    },
    async ({ actor, params }, reply) => {
      // An admin's own takes their password and a code.
      allowIf(params.uid !== actor.uid);
      const member = await requireRecord(db, actor.orgId, 'member', params.uid);
      if (member.twoFactor) await clearTwoFactor(services, member, actor.uid);
      return reply.code(204).send();
    },
  );
}
