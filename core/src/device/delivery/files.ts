import type { BaseRecord } from '../../records/base';
import { kindOf } from '../../kinds/kinds';
import type { AnyRecord, Entity } from '../../records/entities';
import { mediaPathOf, type QueueEntry } from '../entry';
import type { Change, Edit } from '../../sync/protocol';

/** The edit that takes a file off its record, if the record lists it. */
export function withoutFile(entity: Entity, record: BaseRecord, path: string): Edit | undefined {
  const target = { entity, recordId: record.id };
  const values = record as AnyRecord;
  if (values.attachmentPath === path)
    return { ...target, fields: { attachmentPath: null, attachmentName: null } };
  const list = Object.keys(kindOf(entity).lists ?? {}).find((field) =>
    (values[field] as string[] | undefined)?.includes(path),
  );
  return list === undefined ? undefined : { ...target, remove: { [list]: [path] } };
}

/** The edit that lists these files of a change again, and repeats nothing else of it. */
export function withFilesAgain({ entity, recordId, fields = {}, add }: Change, paths: string[]): Edit {
  const { attachmentPath, attachmentName } = fields;
  if (attachmentPath) return { entity, recordId, fields: { attachmentPath, attachmentName } };
  const lists = Object.entries({ ...fields, ...add }).filter(
    ([, items]) => Array.isArray(items) && paths.some((path) => items.includes(path)),
  );
  return { entity, recordId, add: Object.fromEntries(lists.map(([field]) => [field, paths])) };
}

export interface HeldFiles {
  photos: string[];
  attachment?: { path: string; name?: string };
}

/** The files of a refused entry, which only this device has. */
export function heldFiles({ change, pushed, files, refusedFiles }: QueueEntry): HeldFiles {
  const paths = ((pushed ? refusedFiles : files) ?? []).map(mediaPathOf);
  const path = paths.find((held) => held === change.fields?.attachmentPath);
  return {
    photos: paths.filter((held) => held !== path),
    ...(path && { attachment: { path, name: change.fields?.attachmentName as string | undefined } }),
  };
}
