// The oracle is written from the docs. It imports nothing of the product, or a wrong rule would agree with itself.

/** A record as it travels: plain JSON. */
// oxlint-disable-next-line typescript/no-explicit-any
export type Json = Record<string, any>;

export interface Stored {
  entity: string;
  record: Json;
}

export const keyOf = (entity: string, id: string) => `${entity} ${id}`;

/** One organisation's records, by entity and id. */
export type Snapshot = Map<string, Map<string, Json>>;

export const find = (snapshot: Snapshot, entity: string, id: string | undefined) =>
  snapshot.get(entity)?.get(id ?? '');

export const all = (snapshot: Snapshot, entity: string) => [...(snapshot.get(entity)?.values() ?? [])];

export const everything = (snapshot: Snapshot): Stored[] =>
  [...snapshot.keys()]
    .sort()
    .flatMap((entity) => all(snapshot, entity).map((record) => ({ entity, record })));

export function put(snapshot: Snapshot, entity: string, id: string, record: Json | undefined) {
  const records = snapshot.get(entity) ?? new Map();
  if (record) records.set(id, record);
  else records.delete(id);
  if (records.size) snapshot.set(entity, records);
  else snapshot.delete(entity);
}

export const copyOf = (snapshot: Snapshot): Snapshot =>
  new Map([...snapshot].map(([entity, records]) => [entity, new Map(records)]));

export const actionsOf = (snapshot: Snapshot, incidentId: string) =>
  all(snapshot, 'action').filter((action) => action.incidentId === incidentId);

/** An answer in a map is `map.key`, and an empty field is `null`. */
export function valueOf(record: Json | undefined, field: string) {
  const [root, key] = field.split('.');
  const value = key ? record?.[root!]?.[key] : record?.[root!];
  return value === undefined || value === '' ? null : value;
}
