// Anyone can start an organisation and name any address, as a member's or an outsider's. So what a stranger could
// send comes out of one allowance for the whole server, which established organisations do not draw on.

import { DAY } from '@incident/core/time/calendar';
import { leftOf, spend, type Limit } from '../auth/throttle';
import type { Db } from '../db/tables';
import { findRecord } from '../records/read';
import type { Services } from '../services';

const ESTABLISHED_AFTER = 14 * DAY;
/** This part of an allowance is kept for each organisation's first mails of the day. */
const RESERVE = 1 / 4;
const FIRST_MAILS = 20;

/** Call it when an organisation has been added. The first on a server is its operator's, and established at once. */
export async function noteIfFirst(db: Db, orgId: string) {
  const other = await db
    .selectFrom('organisations')
    .select('id')
    .where('id', '!=', orgId)
    .limit(1)
    .executeTakeFirst();
  if (other) return;
  await db
    .insertInto('store_info')
    .values({ name: 'first organisation', value: orgId })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value: orgId }))
    .execute();
}

async function isEstablished({ db, now }: Services, orgId: string): Promise<boolean> {
  const first = await db
    .selectFrom('store_info')
    .select('value')
    .where('name', '=', 'first organisation')
    .executeTakeFirst();
  if (first?.value === orgId) return true;
  const organisation = await findRecord(db, orgId, 'organisation', orgId);
  return organisation !== undefined && now() - Date.parse(organisation.createdAt) >= ESTABLISHED_AFTER;
}

/** What one mail draws on. Nothing for an established organisation's mail to its members, or on a closed server. */
export async function allowanceFor(services: Services, orgId: string | undefined, toOutsider = false) {
  const { NEW_ORGANISATIONS, MAIL_PER_DAY: max } = services.settings;
  if (!orgId || NEW_ORGANISATIONS === 'closed') return undefined;
  const established = await isEstablished(services, orgId);
  if (established && !toOutsider) return undefined;

  const shared: Limit = {
    key: `mail of ${established ? 'established' : 'new'} organisations`,
    max,
    window: DAY,
  };
  const own: Limit = { key: `first mails ${orgId}`, max: FIRST_MAILS, window: DAY };
  const kept = (await leftOf(services, own)) > 0 ? 0 : max * RESERVE;
  return {
    isUsedUp: (await leftOf(services, shared)) <= kept,
    async spend() {
      for (const limit of [shared, own]) await spend(services, limit);
    },
  };
}
