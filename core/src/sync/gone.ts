import type { Entity } from '../records/entities';

/** As many as fit an address that every proxy takes. */
export const GONE_IDS_PER_CALL = 50;

/** The reply of `GET /sync/gone`: what became of records that a device names and its copy lacks. */
export interface Gone {
  deleted: { entity: Entity; id: string }[];
  /** These exist, and did when the copy was pulled. */
  withheld: { entity: Entity; id: string }[];
}

/** The reply of `GET /sync/erased`: the fields of these records that a name was erased from. */
export interface ErasedFields {
  erased: { id: string; field: string }[];
}
