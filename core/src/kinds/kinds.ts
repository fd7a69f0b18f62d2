import { actionKind, type Action } from '../records/action';
import { alertKind, type Alert } from '../records/alert';
import { analysisKind, type Analysis } from '../records/analysis';
import { hoursKind, type Hours } from '../records/hours';
import { formKind, type CustomForm } from '../records/form';
import { incidentKind, type Incident } from '../records/incident';
import { injuryKind, type Injury } from '../records/injury';
import type { BaseRecord, Kind } from './kind';
import { memberKind, type Member } from '../records/member';
import { messageKind, type Message } from '../records/message';
import { noticeKind, type Notice } from '../records/notice';
import { observationKind, type Observation } from '../records/observation';
import { organisationKind, type Organisation } from '../records/organisation';
import { siteKind, type Site } from '../records/site';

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
