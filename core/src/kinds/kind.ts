import type { z } from 'zod';
import type { ProblemCode } from '../problems';
import type { Sensitivity, BaseRecord } from '../records/base';
import type { Entity, Records, RecordOf } from '../records/entities';
import type { Incident } from '../records/incident';
import type { Overwritten } from '../records/lostValues';
import type { Stamps } from '../records/stamps';
import type { Machine } from '../rules/machines';
import type { Actor, Verb, Viewer } from '../rules/permissions';
import type { Change } from '../sync/protocol';

/** What only the server knows. Without it, the write path gives the device's preview. */
export interface Authority {
  now: number;
  /** The device's clock when it sent the change. Absent for changes made on the server. */
  sentAt?: number;
  deviceId: string;
  /** The number for the next new incident. It is used up only if the change is applied. */
  nextNumber: number;
  isDeleted(entity: Entity, id: string): boolean;
  /** Such a record is missing from its parent's `children`. */
  hasDamagedChild(entity: Entity, parentId: string): boolean;
  stampsOf(entity: Entity, id: string): Stamps | undefined;
  /** The conflicts that the actor's own changes to this record have met. */
  conflictsMetOn(recordId: string): (Overwritten & { changeId: string })[];
}

export interface WriteContext {
  actor: Actor;
  records: Records;
  authority?: Authority;
}

/** A change in progress, as a kind's rules see it. */
export interface Proposal<R> extends WriteContext {
  change: Change;
  /** When the change was made, on the corrected clock. */
  at: string;
  before: R | undefined;
  /** The record as it will be stored. `decide` may set derived fields on it. */
  after: R;
  /** The fields whose value differs; an answer in a map is `map.key`. */
  touched: readonly string[];
  /** The parent, if that is an incident. A device may lack it, when its user only owns an action on the incident. */
  incident: Incident | undefined;
  /** Stores another record as a consequence, in the same transaction. */
  alsoWrite<E extends Entity>(entity: E, record: RecordOf[E]): void;
}

/**
 * Who receives a record: the whole organisation, those whose verb `see` reaches it, only its owner,
 * or those who are cleared for its sensitivity.
 */
export type Audience = 'everyone' | 'involved' | 'owner' | Sensitivity;

export interface ListRule {
  item: z.ZodType<string>;
  max: number;
  whenFull?: ProblemCode;
}

type Field<R> = keyof R & string;
type Schemas<R> = { [F in Field<R>]?: z.ZodType<NonNullable<R[F]>> };

/** What a rule needs to store other records along with a change. */
export type Consequences = Pick<Proposal<unknown>, 'actor' | 'records' | 'at' | 'alsoWrite'>;

/** All that sync needs to know about one kind of record. Rules refuse by throwing a `Refusal`. */
export interface Kind<R extends BaseRecord> {
  /** Its name in a pull. */
  collection: string;
  /**
   * Belongs to one record of one of these kinds, which it names in `<kind>Id`. It is seen by those who see that
   * record, and deleted with it. A parent has no parent itself.
   */
  parent?: { of: readonly Entity[]; optional?: true };
  fields: Schemas<R>;
  /** Fields that only the server's own writers may set: accounts, imports, the API. */
  trustedFields?: Schemas<R>;
  /** Lists merge through `add` and `remove`. */
  lists?: { [F in Field<R>]?: ListRule };
  /** Maps of answers, in which each key is a field of its own. */
  maps?: readonly Field<R>[];
  /** What a new record starts with, and what clearing the field gives. */
  defaults?: Partial<R>;
  required?: readonly Field<R>[];
  /** Fields that only those who are cleared for them see and write. */
  sensitiveFields?: { [F in Field<R>]?: Sensitivity };
  /** Fields that take a verb of their own to change. */
  guardedFields?: { [F in Field<R>]?: Verb };
  /** How `status` moves. It is then no value that the last writer sets, but a step that is judged. */
  machine?: Machine;
  /** The fields that the server fills in on a new record. */
  create?(context: WriteContext, at: string, id: string): Partial<R>;
  /** Adjusts the incoming values (`null` clears) before they are compared with the record. */
  prepare?(values: Map<string, unknown>, before: R | undefined, change: Change, context: WriteContext): void;
  /** Whether the stored value was filled in by a machine, and so gives way without a conflict. */
  isAutomatic?(record: R, field: string): boolean;
  /** May this actor make this change? Sees the whole change, also the fields that go on to lose a conflict. */
  permit(proposal: Proposal<R>): void;
  /** Checks the outcome, derives fields and writes consequences. */
  decide?(proposal: Proposal<R>): void;
  /** Absent: records of this kind cannot be deleted. */
  permitDelete?(record: R, context: WriteContext, incident: Incident | undefined): void;
  /** Writes the consequences of a deletion. */
  beforeDelete?(record: R, consequences: Consequences): void;
  /** What stays of a shared record that one member deletes. Undefined: nothing. */
  insteadOfDelete?(record: R, actor: Actor): R | undefined;
  audience: Audience;
  /** The members who share this record in place of one each. It reaches only them, while cleared for `confidential`. */
  sharersOf?(record: R): readonly string[] | undefined;
  /** The field of another record that this one gives away, and whose sensitivity it inherits. */
  tellsOf?(record: R): { entity: string; field: string } | undefined;
  /** Narrows the record for one viewer, beyond `sensitiveFields`. */
  redact?(record: R, viewer: Viewer): R;
  /** A list of photos, one document in `attachmentPath` and `attachmentName`, or both. Whoever may edit, or has `verb`, may upload. */
  files?: { photos?: Field<R>; attachment?: true; pictureOnly?: true; fromAuthorOnly?: true; verb?: Verb };
}
