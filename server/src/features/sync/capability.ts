import { id } from '@incident/core/records/values';
import { sentFieldsOf } from '@incident/core/sync/echo';
import type { HistoryReply } from '@incident/core/sync/history';
import { cursorSchema, NEXT_CURSOR_HEADER, pushSchema, syncLimits } from '@incident/core/sync/protocol';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { explainAwaiting } from './awaitingTwoFactor';
import { isEarlyToken } from '../../foundation/auth/tokens';
import type { Capability } from '../../foundation/capability';
import { readHistory } from '../../foundation/records/history';
import { goneRoute } from './gone';
import { pageAfterPush, pull } from './pull';
import { push } from './push';

const tags = ['Sync'];
const maxWaitSeconds = 60;
/** nginx refuses a reply whose headers pass 4 kB, and a cursor names every site of a supervisor. */
const longestHeader = 2000;
const jsonType = 'application/json; charset=utf-8';

const pullQuery = z.object({
  since: cursorSchema
    .optional()
    .describe('The cursor of the last reply. Without it, the pull starts at the beginning.'),
  wait: z.coerce
    .number()
    .min(0)
    .max(maxWaitSeconds)
    .optional()
    .describe('Seconds to wait for news when there is none.'),
  alerts: z
    .literal('all')
    .optional()
    .describe('Without it, a sign-in from 0.1.0 hears news as the kinds of alert that it knew.'),
});

/** Aborts after that many seconds, or when the device hangs up. */
function patience(reply: FastifyReply, seconds: number): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), seconds * 1000);
  reply.raw.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}

export const sync: Capability = {
  routes(api, services) {
    const config = { access: 'member' } as const;
    goneRoute(api, services);

    api.post(
      '/sync',
      {
        config,
        bodyLimit: syncLimits.bodyBytes,
        schema: {
          tags,
          summary: 'Push changes',
          description:
            'A change is `{id, entity, recordId, op, at, base?, fields?, add?, remove?}`. ' +
            'Each applies whole or not at all, and once however often it is sent. ' +
            'The body may be gzipped. With `pull`, the reply also has the `page` that `GET /sync` would give next, ' +
            'unless that is long. In it, a field that is `null` has the text that the first change to that record sent.',
          body: pushSchema,
        },
      },
      async ({ actor, session, body }, reply) => {
        const { fresh, ...pushed } = await push(services, actor, body);
        const answer = explainAwaiting(session.member, pushed);
        const page =
          body.pull &&
          (await pageAfterPush(services, session.token, body.pull.since, {
            fresh,
            sent: sentFieldsOf(body.changes),
          }));
        if (!page) return answer;
        const opening = `${JSON.stringify(answer).slice(0, -1)},"page":`;
        return reply.type(jsonType).send(Buffer.concat([Buffer.from(opening), page, Buffer.from('}')]));
      },
    );

    api.get(
      '/sync',
      { config, schema: { tags, summary: 'Pull what changed, for this role', querystring: pullQuery } },
      async ({ session, query }, reply) => {
        const waiting = query.wait ? patience(reply, query.wait) : undefined;
        const isEarlyApp = !!query.since && !query.alerts && isEarlyToken(session.token);
        const { json, nextCursor } = await pull(services, session, query.since, { waiting, isEarlyApp });
        if (nextCursor && nextCursor.length <= longestHeader) reply.header(NEXT_CURSOR_HEADER, nextCursor);
        return reply.type(jsonType).send(json);
      },
    );

    api.get(
      '/incidents/:id/history',
      {
        config: { access: 'seeConfidential' },
        schema: {
          tags: ['Incidents'],
          summary: 'Who changed what and when',
          description:
            'Gives `{entries, next}`, oldest first. While there is a `next`, pass it as `cursor` for more.',
          params: z.object({ id }),
          querystring: z.object({
            cursor: z
              .string()
              .regex(/^\d{1,15}$/)
              .optional(),
          }),
        },
      },
      ({ actor, params, query }): Promise<HistoryReply> =>
        readHistory(services.db, actor, params.id, Number(query.cursor ?? 0)),
    );
  },
};
