import { guestAnswerSchema, guestReportSchema } from '@incident/core/posters/guestReport';
import { receiptPath } from '@incident/core/posters/protocol';
import { Refusal } from '@incident/core/problems';
import { id, parseOrRefuse, photoLimits } from '@incident/core/records/values';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { bearerToken } from '../../foundation/http/access';
import type { Api } from '../../foundation/http/api';
import { withUpload } from '../../foundation/http/readUpload';
import type { Services } from '../../foundation/services';
import { findPoster, placeOf, requirePoster } from './posters';
import { findReceipt, openReceipt, takeAnswer, takePhoto } from './receipts';
import { takeReport } from './reports';

const tags = ['Posters'];
const config = { access: 'public' } as const;
const params = z.object({ token: z.string() });
const byReceipt = 'Send the receipt as a bearer token.';
/** Room for the longest description, with every character escaped. */
const bodyLimit = 128 * 1024;

/** The service worker shows this same page offline, whichever poster or receipt its address names. */
const sendPage = (reply: FastifyReply) =>
  reply.header('x-robots-tag', 'noindex').sendFile('guest/index.html', { etag: false, lastModified: false });

export function guestRoutes(api: Api, services: Services) {
  const { db } = services;
  api.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));

  async function receiptOf(request: FastifyRequest) {
    const receipt = await findReceipt(db, bearerToken(request) ?? '');
    if (!receipt) throw new Refusal('not_found');
    return receipt;
  }

  api.get(receiptPath, { config, schema: { hide: true } }, (_request, reply) => sendPage(reply));

  api.get('/guest/:token', { config, schema: { hide: true, params } }, async ({ params }, reply) => {
    if (params.token.includes('.')) return reply.sendFile(`guest/${params.token}`);
    // For a withdrawn poster too: the page says so, and still holds its writer's own reports.
    if (!(await findPoster(db, params.token))) reply.code(404);
    return sendPage(reply);
  });

  api.get(
    '/guest/:token/place',
    { config, schema: { tags, summary: "A poster's organisation, site and emergency contacts", params } },
    async ({ params }) => placeOf(db, await requirePoster(db, params.token)),
  );

  api.post(
    '/guest/:token/reports',
    {
      config,
      bodyLimit,
      onRequest: async ({ params }) => void (await requirePoster(db, params.token)),
      schema: {
        tags,
        summary: 'Report without an account',
        description: 'Gives `{number}`. The same `id` and `receipt` again change nothing.',
        params,
        body: guestReportSchema,
      },
    },
    ({ params, body }) => takeReport(services, params.token, body),
  );

  api.get(
    `${receiptPath}/status`,
    { config, schema: { tags, summary: "A report's number, status and questions", description: byReceipt } },
    async (request) => openReceipt(db, await receiptOf(request)),
  );

  api.post(
    `${receiptPath}/answers`,
    {
      config,
      bodyLimit,
      schema: { tags, summary: 'Answer a question', description: byReceipt, body: guestAnswerSchema },
    },
    async (request) => {
      const receipt = await receiptOf(request);
      await takeAnswer(services, receipt, request.body);
      return openReceipt(db, receipt);
    },
  );

  api.post(
    `${receiptPath}/photos`,
    {
      config,
      schema: {
        tags,
        summary: 'Upload a photo that the report lists',
        description: `${byReceipt} Multipart, with \`id\` and \`file\`. Gives \`{path, bytes, sha256}\`.`,
        consumes: ['multipart/form-data'],
      },
    },
    async (request) => {
      const receipt = await receiptOf(request);
      return withUpload(request, photoLimits.bytes, ({ fields, file }) =>
        takePhoto(services, receipt, parseOrRefuse(id, fields.id, 'id'), file),
      );
    },
  );
}
