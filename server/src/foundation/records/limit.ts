import { maxPerOrganisation } from '@incident/core/integrations/webhooks';
import { Refusal } from '@incident/core/problems';
import type { OrgWrite } from './orgWrite';

/** Bounds the work that one event can cause. Under the organisation's lock, so the count holds until the insert. */
export async function requireRoom(
  { db, orgId }: OrgWrite,
  table: 'webhooks' | 'automation_rules' | 'api_keys',
) {
  const rows = await db.selectFrom(table).select('id').where('org_id', '=', orgId).execute();
  if (rows.length >= maxPerOrganisation)
    throw new Refusal('too_many', { params: { max: maxPerOrganisation } });
}
