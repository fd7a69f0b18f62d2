import { attachmentLimits } from '@incident/core/records/attachments';
import { entities, takesAttachments } from '@incident/core/kinds/kinds';
import { mediaLimits } from '@incident/core/sync/media';
import { id, parseOrRefuse, photoLimits, text } from '@incident/core/records/values';
import contentDisposition from 'content-disposition';
import { z } from 'zod';
import type { Capability } from '../../foundation/capability';
import { sendSpooled } from '../../foundation/documents/sendSpooled';
import { whileAsked } from '../../foundation/heavyWork';
import { fileTooLarge, withUpload } from '../../foundation/http/readUpload';
import { memberAllowance } from './allowance';
import { claimListedFiles } from './claims';
import { openMedia, storeUpload } from './media';
import { removeDroppedFiles, removeFileJob } from './removal';
import { mediaMigrations } from '../../foundation/files/tables';
import { wantedAmong } from './wanted';
import { withdrawalRoute } from './withdraw';

const tags = ['Files'];
const uploadFields = z.object({ id, entity: z.enum(entities), recordId: id });
const fileName = text(1000);
const USUAL_PHOTO_BYTES = 1024 * 1024;

export const media: Capability = {
  migrations: mediaMigrations,
  subscribers: [claimListedFiles, removeDroppedFiles],
  jobs: [removeFileJob],

  routes(api, services) {
    const config = { access: 'member' } as const;
    withdrawalRoute(api, services);

    api.post(
      '/media',
      {
        config,
        schema: {
          tags,
          summary: 'Upload a photo or an attachment for a record that the server has',
          description:
            'Multipart, with `id`, `entity`, `recordId` and `file`. Gives `{path, bytes, sha256}`. After a 429, send it again later.',
          consumes: ['multipart/form-data'],
        },
      },
      (request, reply) =>
        withUpload(request, Math.max(photoLimits.bytes, attachmentLimits.bytes), ({ fields, file }) => {
          const { actor } = request;
          const target = parseOrRefuse(uploadFields, fields);
          const limit = takesAttachments(target.entity) ? attachmentLimits.bytes : photoLimits.bytes;
          if (file.size > limit) throw fileTooLarge(limit);
          const upload = { ...target, file: { ...file, name: parseOrRefuse(fileName, file.name, 'file') } };
          return storeUpload(services, actor, upload, {
            allowance: memberAllowance(services, actor.uid),
            signal: whileAsked(reply),
          });
        }),
    );

    api.post(
      '/media/wanted',
      {
        config,
        schema: {
          tags,
          summary: 'Ask which of these files the server has lost',
          description: 'Gives `{files: [{id, entity, recordId}]}`. Upload those again.',
          body: z.object({ ids: z.array(id).max(mediaLimits.offeredAtOnce) }),
        },
      },
      async ({ actor, body }) => ({ files: await wantedAmong(services.db, actor, body.ids) }),
    );

    api.get(
      '/media/:id',
      { config, compress: false, schema: { tags, summary: 'Download a file', params: z.object({ id }) } },
      async ({ actor, params }, reply) => {
        const { read, size, contentType, downloadAs } = await openMedia(services, actor, params.id);
        if (downloadAs) {
          const fallback = downloadAs.replace(/[^ -~]/g, '_');
          reply.header('content-disposition', contentDisposition(downloadAs, { fallback }));
        }
        if (size <= USUAL_PHOTO_BYTES) return reply.type(contentType).send(await read());
        // A file is checked whole before any of it leaves, and must not stay in memory while a slow link takes it.
        return sendSpooled(reply, { type: contentType }, (spool) =>
          services.heavyWork.run(
            'small',
            actor.orgId,
            async () => spool.fill([await read()]),
            whileAsked(reply),
          ),
        );
      },
    );
  },
};
