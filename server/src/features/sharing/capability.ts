import { Refusal } from '@incident/core/problems';
import { id } from '@incident/core/records/values';
import { shareRequestSchema } from '@incident/core/sharing/links';
import { z } from 'zod';
import { hashToken } from '../../foundation/auth/secrets';
import { countAttempt } from '../../foundation/auth/throttle';
import type { Capability } from '../../foundation/capability';
import { readMailSource } from '../../foundation/mail/failures';
import { mailMigrations } from '../../foundation/mail/tables';
import { requireVisible } from '../../foundation/records/read';
import { clearExpiredLinks, createLinks, describeLink, dropLinksOfDeleted, endLink } from './links';
import { linkMailJob } from './mail';
import { gonePage, pageHeaders, summaryPage } from './page';
import { sharingMigrations } from './tables';

const tags = ['Sharing'];
const config = { access: 'share' } as const;
const params = z.object({ id });
/** Anyone can start an organisation, and must not get a mail cannon with it. */
const mailingsPerQuarterHour = 50;

export const sharing: Capability = {
  migrations: { ...mailMigrations, ...sharingMigrations },
  subscribers: [dropLinksOfDeleted],
  jobs: [linkMailJob],
  periodic: [clearExpiredLinks],

  routes(api, services) {
    const { db, writer, settings } = services;
    const liveLinks = () => db.selectFrom('share_links').where('expires_at', '>', services.clock.latest());

    api.post(
      '/incidents/:id/share',
      {
        config,
        schema: {
          tags,
          summary: 'Share with members, and by link with outsiders',
          params,
          body: shareRequestSchema,
        },
      },
      async ({ actor, session, params, body }) => {
        if (settings.SMTP_URL && body.emails.length > 0) {
          await countAttempt(services, [{ key: `share ${actor.orgId}`, max: mailingsPerQuarterHour }]);
        }
        return writer.transact(actor.orgId, async (write) => {
          const incident = await requireVisible(write.db, actor, 'incident', params.id);
          await write.save(actor, {
            entity: 'incident',
            recordId: incident.id,
            add: { sharedWith: body.memberUids },
          });
          return createLinks(write, incident, {
            ...body,
            language: body.language ?? session.member.language ?? 'en',
          });
        });
      },
    );

    api.get(
      '/incidents/:id/links',
      { config, schema: { tags, summary: 'List the links that still work', params } },
      async ({ actor, params }) => {
        await requireVisible(db, actor, 'incident', params.id);
        const rows = await liveLinks()
          .selectAll()
          .where('incident_id', '=', params.id)
          .where('org_id', '=', actor.orgId)
          .orderBy('expires_at')
          .orderBy('email')
          .execute();
        return { items: rows.map(describeLink) };
      },
    );

    api.delete(
      '/incidents/:id/links/:linkId',
      { config, schema: { tags, summary: 'Revoke a link', params: params.extend({ linkId: id }) } },
      async ({ actor, params }, reply) => {
        const link = { id: params.linkId, incident_id: params.id, org_id: actor.orgId };
        if (!(await endLink(db, link))) throw new Refusal('not_found');
        return reply.code(204).send();
      },
    );

    api.get(
      '/shared/:token',
      {
        config: { access: 'public' },
        schema: {
          tags,
          summary: 'The read-only page behind a link',
          params: z.object({ token: z.string() }),
        },
      },
      async ({ params }, reply) => {
        const link = await liveLinks()
          .select('page')
          .where('token_hash', '=', hashToken(params.token))
          .executeTakeFirst();
        reply.headers(pageHeaders);
        return link ? summaryPage(JSON.parse(link.page)) : reply.code(404).send(gonePage());
      },
    );

    api.get(
      '/mail/source',
      {
        config: { access: 'administer' },
        schema: { tags, summary: 'Whether a mail server is set, and its last failure' },
      },
      ({ actor }) => readMailSource(services, actor.orgId),
    );
  },
};
