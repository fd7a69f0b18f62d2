import type { Incident } from '../records/incident';
import type { Audience, BaseRecord } from '../records/kind';
import { kindOf, type AnyRecord, type Entity } from '../records/kinds';
import { rootOf } from '../sync/fields';
import { isStaff, type Actor } from './roles';

/** The one access policy: sync, media, exports, links and the API all ask here. */
export type Viewer = Pick<Actor, 'uid' | 'role'>;

/** `incident` is the record's parent, for kinds that have one. */
export function audienceOf(entity: Entity, record: BaseRecord, incident: Incident | undefined): Audience {
  return kindOf(entity).audience(record as AnyRecord, incident);
}

export function isInAudience({ roles, uids }: Audience, viewer: Viewer): boolean {
  return roles === 'everyone' || (roles === 'staff' && isStaff(viewer)) || uids.includes(viewer.uid);
}

export function canSee(
  viewer: Viewer,
  entity: Entity,
  record: BaseRecord,
  incident: Incident | undefined,
): boolean {
  return isInAudience(audienceOf(entity, record, incident), viewer);
}

export function isStaffField(entity: Entity, field: string): boolean {
  return kindOf(entity).staffFields?.includes(rootOf(field)) ?? false;
}

/** False when `viewOf` gives every record of this kind back unchanged, so that stored JSON can go out as it is. */
export function needsRedaction(viewer: Viewer, entity: Entity): boolean {
  const kind = kindOf(entity);
  return Boolean(kind.redact ?? (kind.staffFields && !isStaff(viewer)));
}

/** What this viewer receives of a record that they may see. */
export function viewOf<R extends BaseRecord>(viewer: Viewer, entity: Entity, record: R): R {
  if (!needsRedaction(viewer, entity)) return record;
  const kind = kindOf(entity);
  const view = { ...record } as AnyRecord;
  for (const field of isStaff(viewer) ? [] : (kind.staffFields ?? [])) {
    if (kind.maps?.includes(field)) view[field] = {};
    else if (kind.lists?.[field]) view[field] = [];
    else delete view[field];
  }
  return (kind.redact?.(view, viewer) ?? view) as R;
}
