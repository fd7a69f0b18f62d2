import { randomUUID } from 'node:crypto';
import { siteKind } from '@incident/core/kinds/site';
import { name } from '@incident/core/records/values';
import { z } from 'zod';
import type { Capability } from '../../foundation/capability';
import { listRecords } from '../../foundation/records/read';

const tags = ['Sites'];
const newSite = z
  .object(siteKind.fields as z.ZodRawShape)
  .partial()
  .extend({ name });

/** For scripts. The app reads and writes sites through sync. */
export const sites: Capability = {
  routes(api, { db, writer }) {
    api.get(
      '/sites',
      { config: { access: 'member' }, schema: { tags, summary: 'List sites' } },
      async ({ actor }) => ({
        items: await listRecords(db, actor.orgId, 'site'),
      }),
    );

    api.post(
      '/sites',
      { config: { access: 'administer' }, schema: { tags, summary: 'Add a site', body: newSite } },
      ({ actor, body }) => writer.save(actor, { entity: 'site', recordId: randomUUID(), fields: body }),
    );
  },
};
