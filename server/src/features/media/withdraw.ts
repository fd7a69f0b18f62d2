import { entities } from '@incident/core/kinds/kinds';
import { id } from '@incident/core/records/values';
import { allowIf } from '@incident/core/rules/permissions';
import { withoutFile } from '@incident/core/device/delivery/files';
import { mediaPathOf } from '@incident/core/device/entry';
import { z } from 'zod';
import type { Capability } from '../../foundation/capability';
import { requireVisible } from '../../foundation/records/read';
import { systemActor } from '../../foundation/records/writer';
import { findClaim } from './claims';
import { findMedia, mayAddFile } from './media';
import { findReplaced } from './removal';

/** In any status, as uploads are: otherwise others would wait for a refused file for ever. */
export const withdrawalRoute: NonNullable<Capability['routes']> = (api, { writer }) => {
  api.post(
    '/media/:id/withdraw',
    {
      config: { access: 'member' },
      schema: {
        tags: ['Files'],
        summary: 'Take a file that will not come off its record',
        description:
          'A file that the server has received stays. An attachment that this one replaced comes back.',
        params: z.object({ id }),
        body: z.object({ entity: z.enum(entities), recordId: id }),
      },
    },
    async ({ actor, params, body }, reply) => {
      await writer.transact(actor.orgId, async (write) => {
        const record = await requireVisible(write.db, actor, body.entity, body.recordId);
        allowIf(mayAddFile(actor, body.entity, record, await findClaim(write.db, actor.orgId, params.id)));
        const edit = withoutFile(body.entity, record, mediaPathOf(params.id));
        if (!edit || (await findMedia(write.db, actor.orgId, params.id))) return;
        const replaced = edit.fields && (await findReplaced(write, body.recordId));
        if (replaced)
          edit.fields = { attachmentPath: mediaPathOf(replaced.id), attachmentName: replaced.name };
        await write.save(systemActor(actor.orgId, actor.uid), { ...edit, op: 'put', isRepair: true });
      });
      return reply.code(204).send();
    },
  );
};
