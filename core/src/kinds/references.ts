import { Refusal } from '../problems';
import type { Proposal, WriteContext } from './kind';

// Only the server checks references: a device may not have pulled the member or site yet.

export function requireMembers(
  { authority, records }: Proposal<unknown>,
  field: string,
  uids: readonly string[],
): void {
  if (authority && uids.some((uid) => !records.get('member', uid)))
    throw new Refusal('unknown_member', { field });
}

/** A site that was deleted while the phone was offline is dropped, so that the report still arrives. */
export function requireSite({ authority, records, after, touched }: Proposal<{ siteId?: string }>): void {
  if (!authority || !after.siteId || !touched.includes('siteId') || records.get('site', after.siteId)) return;
  if (!authority.isDeleted('site', after.siteId)) throw new Refusal('unknown_site', { field: 'siteId' });
  delete after.siteId;
}

/** The actions that a closing rests on. Nobody can tell whether a damaged one was done. */
export function soundActionsOf({ records, authority }: WriteContext, parentId: string) {
  if (authority?.hasDamagedChild('action', parentId)) throw new Refusal('record_damaged');
  return records.children('action', parentId);
}
