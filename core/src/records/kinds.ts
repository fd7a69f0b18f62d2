import { actionKind, type Action } from './action';
import { alertKind, type Alert } from './alert';
import { analysisKind, type Analysis } from './analysis';
import { hoursKind, type Hours } from './hours';
import { formKind, type CustomForm } from './form';
import { incidentKind, type Incident } from './incident';
import { injuryKind, type Injury } from './injury';
import type { BaseRecord, Kind } from './kind';
import { memberKind, type Member } from './member';
import { messageKind, type Message } from './message';
import { noticeKind, type Notice } from './notice';
import { observationKind, type Observation } from './observation';
import { organisationKind, type Organisation } from './organisation';
import { siteKind, type Site } from './site';

export interface RecordOf {
  organisation: Organisation;
  member: Member;
  site: Site;
  form: CustomForm;
  incident: Incident;
  injury: Injury;
  notice: Notice;
  action: Action;
  analysis: Analysis;
  message: Message;
  observation: Observation;
  alert: Alert;
  hours: Hours;
}

export type Entity = keyof RecordOf;

/** Every kind of record. One that is listed here is validated, synced, merged and guarded. */
export const kinds: { [E in Entity]: Kind<RecordOf[E]> } = {
  organisation: organisationKind,
  member: memberKind,
  site: siteKind,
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

/** A record of any kind, for code that treats them all alike. */
export type AnyRecord = BaseRecord & Record<string, unknown>;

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
