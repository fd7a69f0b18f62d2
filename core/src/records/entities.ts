import type { Action } from './action';
import type { Alert } from './alert';
import type { Analysis } from './analysis';
import type { BaseRecord } from './base';
import type { Contact } from './contact';
import type { CustomForm } from './form';
import type { Hours } from './hours';
import type { Incident } from './incident';
import type { Injury } from './injury';
import type { CaseDocument, Cause, Inquiry, Moment, Signoff, Statement } from './investigation';
import type { Member } from './member';
import type { Message } from './message';
import type { Notice } from './notice';
import type { Observation } from './observation';
import type { Organisation } from './organisation';
import type { Review } from './review';
import type { Site } from './site';

export interface RecordOf {
  organisation: Organisation;
  member: Member;
  site: Site;
  contact: Contact;
  form: CustomForm;
  incident: Incident;
  injury: Injury;
  notice: Notice;
  action: Action;
  analysis: Analysis;
  cause: Cause;
  moment: Moment;
  statement: Statement;
  document: CaseDocument;
  inquiry: Inquiry;
  signoff: Signoff;
  message: Message;
  observation: Observation;
  alert: Alert;
  hours: Hours;
  review: Review;
}

export type Entity = keyof RecordOf;
export type RecordKey = readonly [entity: Entity, id: string];

/** A record of any kind, for code that treats them all alike. */
export type AnyRecord = BaseRecord & Record<string, unknown>;

/** One organisation's records, as far as the holder knows them. */
export interface Records {
  get<E extends Entity>(entity: E, id: string): RecordOf[E] | undefined;
  children<E extends Entity>(entity: E, parentId: string): readonly RecordOf[E][];
  /** The write path asks this only of the small collections: members, sites and forms. */
  list<E extends Entity>(entity: E): readonly RecordOf[E][];
  /** For `staffIn`, where reading every member is costly. */
  staff?(): readonly RecordOf['member'][];
}
