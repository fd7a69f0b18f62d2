import type { Attached } from '../records/attachments';
import type { BaseRecord } from '../records/base';
import type { Entity, RecordOf, AnyRecord, RecordKey, Records } from '../records/entities';
import { actionKind } from './action';
import { alertKind } from './alert';
import { analysisKind } from './analysis';
import { contactKind } from './contact';
import { formKind } from './form';
import { hoursKind } from './hours';
import { incidentKind } from './incident';
import { injuryKind } from './injury';
import { causeKind, documentKind, inquiryKind, momentKind, statementKind } from './investigation';
import type { Kind } from './kind';
import { memberKind } from './member';
import { messageKind } from './message';
import { noticeKind } from './notice';
import { observationKind } from './observation';
import { organisationKind } from './organisation';
import { reviewKind } from './review';
import { signoffKind } from './signoff';
import { siteKind } from './site';

/** Every kind of record. One that is listed here is validated, synced, merged and guarded. */
export const kinds: { [E in Entity]: Kind<RecordOf[E]> } = {
  organisation: organisationKind,
  member: memberKind,
  site: siteKind,
  contact: contactKind,
  form: formKind,
  incident: incidentKind,
  injury: injuryKind,
  notice: noticeKind,
  action: actionKind,
  analysis: analysisKind,
  cause: causeKind,
  moment: momentKind,
  statement: statementKind,
  document: documentKind,
  inquiry: inquiryKind,
  signoff: signoffKind,
  message: messageKind,
  observation: observationKind,
  alert: alertKind,
  hours: hoursKind,
  review: reviewKind,
};

export const entities = Object.keys(kinds) as Entity[];
export const childEntitiesOf = (parent: Entity) =>
  entities.filter((entity) => kinds[entity].parent?.of.includes(parent));

export function isEntity(name: string): name is Entity {
  return (entities as string[]).includes(name);
}

export function kindOf(entity: Entity): Kind<AnyRecord> {
  return kinds[entity] as unknown as Kind<AnyRecord>;
}

export function parentKeyOf(entity: Entity, record: BaseRecord): RecordKey | undefined {
  for (const parent of kinds[entity].parent?.of ?? []) {
    const id = (record as AnyRecord)[`${parent}Id`];
    if (typeof id === 'string') return [parent, id];
  }
  return undefined;
}

export function parentOf(
  entity: Entity,
  record: BaseRecord,
  records: Pick<Records, 'get'>,
): BaseRecord | undefined {
  const key = parentKeyOf(entity, record);
  return key && records.get(...key);
}

/** The incident that a record belongs to; an incident belongs to itself. */
export function incidentIdOf(entity: Entity, record: BaseRecord): string | undefined {
  const [root, id] = parentKeyOf(entity, record) ?? [entity, record.id];
  return root === 'incident' ? id : undefined;
}

export const takesAttachments = (entity: Entity) => kinds[entity].files?.attachment === true;

/** Where a kind takes photos too, only the file that the record names as its attachment is one. */
export const isAttachment = (entity: Entity, record: BaseRecord, path: string): boolean =>
  takesAttachments(entity) && (!kinds[entity].files?.photos || (record as Attached).attachmentPath === path);

/** The media paths that the record lists. */
export function filesOf(entity: Entity, record: BaseRecord): readonly string[] {
  const { photos, attachment } = kinds[entity].files ?? {};
  const paths = (photos && ((record as AnyRecord)[photos] as string[] | undefined)) || [];
  const attached = attachment && (record as Attached).attachmentPath;
  return attached ? [...paths, attached] : paths;
}
