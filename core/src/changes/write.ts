import type { Entity, RecordOf } from '../records/entities';

/** One record to store. No `before`: it is new. No `after`: it is deleted. The server sets `version`. */
export type Write = {
  [E in Entity]: {
    entity: E;
    id: string;
    before?: RecordOf[E];
    after?: RecordOf[E];
    fields: readonly string[];
    /** Counts as a step backwards, whatever the status was. It may be all that this write is for. */
    reopens?: boolean;
    /** The fields that a name was erased from, if only from their earlier values. */
    erased?: readonly string[];
  };
}[Entity];
