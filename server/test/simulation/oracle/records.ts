// The oracle is written from the docs. It imports nothing of the product, or a wrong rule would agree with itself.

/** A record as it travels: plain JSON. */
// oxlint-disable-next-line typescript/no-explicit-any
export type Json = Record<string, any>;

export interface Stored {
  entity: string;
  record: Json;
}

/** One organisation's records, by `keyOf`. */
export type Snapshot = ReadonlyMap<string, Stored>;

export const keyOf = (entity: string, id: string) => `${entity} ${id}`;

export const find = (snapshot: Snapshot, entity: string, id: string | undefined) =>
  snapshot.get(keyOf(entity, id ?? ''))?.record;

export const all = (snapshot: Snapshot, entity: string) =>
  [...snapshot.values()].flatMap((stored) => (stored.entity === entity ? [stored.record] : []));

export const actionsOf = (snapshot: Snapshot, incidentId: string) =>
  all(snapshot, 'action').filter((action) => action.incidentId === incidentId);

/** An answer in a map is `map.key`, and an empty field is `null`. */
export function valueOf(record: Json | undefined, field: string) {
  const [root, key] = field.split('.');
  const value = key ? record?.[root!]?.[key] : record?.[root!];
  return value === undefined || value === '' ? null : value;
}
