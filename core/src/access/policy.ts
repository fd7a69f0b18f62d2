import type { Audience } from '../kinds/kind';
import type { BaseRecord } from '../records/base';
import { kindOf } from '../kinds/kinds';
import type { AnyRecord, Entity } from '../records/entities';
import { can, ownerOf, type Subject, type Viewer } from '../rules/permissions';
import { isClearedFor, sensitivityOf } from './sensitivity';

// What reaches whom: sync, media, exports, links and the API all ask here.

/** A record that tells of a field is as sensitive as that field. */
export function audienceOf(entity: Entity, record: BaseRecord): Audience {
  const kind = kindOf(entity);
  if (kind.sharersOf?.(record as AnyRecord)) return 'confidential';
  const source = kind.tellsOf?.(record as AnyRecord);
  return (source && sensitivityOf(source.entity, source.field)) ?? kind.audience;
}

/** Whether the record is shared among others, and so not for this viewer whatever their clearance. */
export const isSharedAmongOthers = (viewer: Viewer, entity: Entity, record: BaseRecord): boolean =>
  kindOf(entity)
    .sharersOf?.(record as AnyRecord)
    ?.includes(viewer.uid) === false;

export function canSee(
  viewer: Viewer,
  entity: Entity,
  record: BaseRecord,
  parent: BaseRecord | undefined,
): boolean {
  const audience = audienceOf(entity, record);
  if (audience === 'everyone') return true;
  if (audience === 'owner') return ownerOf(record as Subject) === viewer.uid;
  if (audience === 'involved') return can(viewer, 'see', record as Subject, parent as Subject | undefined);
  return isClearedFor(viewer, audience) && !isSharedAmongOthers(viewer, entity, record);
}

const hiddenFields = (viewer: Viewer, entity: Entity): string[] =>
  Object.entries(kindOf(entity).sensitiveFields ?? {}).flatMap(([field, sensitivity]) =>
    isClearedFor(viewer, sensitivity) ? [] : field,
  );

/** False when `viewOf` gives every record of this kind back unchanged, so that stored JSON can go out as it is. */
export function needsRedaction(viewer: Viewer, entity: Entity): boolean {
  return kindOf(entity).redact !== undefined || hiddenFields(viewer, entity).length > 0;
}

/** What this viewer receives of a record that they may see. */
export function viewOf<R extends BaseRecord>(viewer: Viewer, entity: Entity, record: R): R {
  const kind = kindOf(entity);
  const view = { ...record } as AnyRecord;
  for (const field of hiddenFields(viewer, entity)) {
    if (kind.maps?.includes(field)) view[field] = {};
    else if (kind.lists?.[field]) view[field] = [];
    else delete view[field];
  }
  return (kind.redact?.(view, viewer) ?? view) as R;
}
