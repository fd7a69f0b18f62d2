import type { BaseRecord } from '../records/base';
import type { Entity, RecordOf, AnyRecord } from '../records/entities';
import { actionKind } from './action';
import { alertKind } from './alert';
import { analysisKind } from './analysis';
import { contactKind } from './contact';
import { formKind } from './form';
import { hoursKind } from './hours';
import { incidentKind } from './incident';
import { injuryKind } from './injury';
import type { Kind } from './kind';
import { memberKind } from './member';
import { messageKind } from './message';
import { noticeKind } from './notice';
import { observationKind } from './observation';
import { organisationKind } from './organisation';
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
  message: messageKind,
  observation: observationKind,
  alert: alertKind,
  hours: hoursKind,
};

export const entities = Object.keys(kinds) as Entity[];
export const childEntities = entities.filter((entity) => kinds[entity].parent);

export function isEntity(name: string): name is Entity {
  return (entities as string[]).includes(name);
}

export function kindOf(entity: Entity): Kind<AnyRecord> {
  return kinds[entity] as unknown as Kind<AnyRecord>;
}

/** The incident that a record belongs to; an incident belongs to itself. */
export function incidentIdOf(entity: Entity, record: BaseRecord): string | undefined {
  if (entity === 'incident') return record.id;
  return kinds[entity].parent ? (record as { incidentId?: string }).incidentId : undefined;
}

export function filesOf(entity: Entity, record: BaseRecord): readonly string[] {
  return kindOf(entity).files?.(record as AnyRecord) ?? [];
}
