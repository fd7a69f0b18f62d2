import { loginSchema, memberChangeSchema, signUpSchema } from '@incident/core/accounts/protocol';
import { id } from '@incident/core/records/values';
import { viewOf } from '@incident/core/access/policy';
import { z } from 'zod';
import type { Capability } from '../../foundation/capability';
import type { Api } from '../../foundation/http/api';
import type { Services } from '../../foundation/services';
import { accountOf, deleteAccount, login, register } from './accounts';
import { clearExpired } from './expiry';
import { inviteRoutes } from './invites';
import { endWhatTheyHeld } from './leaving';
import { passwordRoutes } from './passwords';
import { resetMailJob } from './resetLinks';
import { endSession } from '../../foundation/auth/sessions';
import { accountMigrations } from './tables';
import { accountLimits, addressLimit, countAttempt, forgetAttempts } from '../../foundation/auth/throttle';
import { twoFactorRoutes } from './twoFactor';

function accountRoutes(api: Api, services: Services) {
  const tags = ['Accounts'];
  const open = { config: { access: 'public' }, bodyLimit: 16 * 1024 } as const;
  const config = { access: 'member' } as const;

  api.post(
    '/auth/register',
    {
      ...open,
      schema: { tags, summary: 'Start an organisation, or join one by invite', body: signUpSchema },
    },
    async ({ body, ip }) => {
      await countAttempt(services, [addressLimit(ip)]);
      return register(services, body);
    },
  );

  api.post(
    '/auth/login',
    { ...open, schema: { tags, summary: 'Sign in', body: loginSchema } },
    async ({ body, ip }) => {
      const limits = accountLimits(body.email, ip);
      await countAttempt(services, [addressLimit(ip), ...limits]);
      const signedIn = await login(services, body);
      await forgetAttempts(services, limits);
      return signedIn;
    },
  );

  api.post(
    '/auth/logout',
    { config, schema: { tags, summary: 'End this sign-in' } },
    async ({ session }, reply) => {
      await endSession(services.db, session.token);
      return reply.code(204).send();
    },
  );

  api.get('/me', { config, schema: { tags, summary: 'Who is signed in' } }, ({ session }) =>
    accountOf(services.db, session.member),
  );

  api.delete(
    '/me',
    { config, schema: { tags, summary: 'Delete this account; its records stay' } },
    async ({ actor }, reply) => {
      await services.writer.transact(actor.orgId, (write) => deleteAccount(write, actor.uid));
      return reply.code(204).send();
    },
  );

  api.patch(
    '/members/:uid',
    {
      config: { access: 'administer' },
      schema: {
        tags: ['Members'],
        summary: "Change a member's role or sites, or deactivate them",
        params: z.object({ uid: id }),
        body: memberChangeSchema,
      },
    },
    async ({ actor, params, body }) => {
      const edit = { entity: 'member', recordId: params.uid, mustExist: true, fields: body } as const;
      return viewOf(actor, 'member', await services.writer.save(actor, edit));
    },
  );
}

export const accounts: Capability = {
  migrations: accountMigrations,
  routes(api, services) {
    accountRoutes(api, services);
    inviteRoutes(api, services);
    passwordRoutes(api, services);
    twoFactorRoutes(api, services);
  },
  subscribers: [endWhatTheyHeld],
  jobs: [resetMailJob],
  periodic: [clearExpired],
};
