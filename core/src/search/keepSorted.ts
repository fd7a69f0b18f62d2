import { compareCodes } from '../text/order';

export type Order<R> = (a: R, b: R) => number;

/** Beyond this many changes at once, sorting afresh is quicker than placing each one. */
const MOST_PLACED = 200;

type Made = { id: string; createdAt: string };

export function latestMadeFirst(a: Made, b: Made): number {
  return compareCodes(b.createdAt, a.createdAt) || compareCodes(b.id, a.id);
}

function placeOf<R>(sorted: readonly R[], record: R, order: Order<R>): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (order(sorted[middle] as R, record) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The first few in that order, without sorting them all. */
export function firstOf<R>(records: readonly R[], count: number, order: Order<R>): R[] {
  const first: R[] = [];
  for (const record of records) {
    if (first.length === count && order(record, first[count - 1] as R) >= 0) continue;
    first.splice(placeOf(first, record, order), 0, record);
    if (first.length > count) first.pop();
  }
  return first;
}

/** What left and what came, by identity. Cheap while the other records keep their places. */
function difference<R>(before: readonly R[], after: readonly R[]) {
  const left = new Set<R>();
  const came = new Set<R>();
  for (let index = 0; index < Math.max(before.length, after.length); index++) {
    const old = before[index];
    const now = after[index];
    if (old === now) continue;
    if (old && !came.delete(old)) left.add(old);
    if (now && !left.delete(now)) came.add(now);
  }
  return { left, came };
}

/**
 * A sort that remembers its last result and moves only the records that changed since. Records must be
 * immutable, and `order` must never call two different records equal.
 */
export function keepSorted<R extends object>(order: Order<R>): (records: readonly R[]) => readonly R[] {
  let source: readonly R[] = [];
  let sorted: readonly R[] = [];
  return (records) => {
    if (records === source) return sorted;
    const { left, came } = difference(source, records);
    source = records;
    if (left.size + came.size > MOST_PLACED) return (sorted = [...records].sort(order));
    if (left.size + came.size === 0) return sorted;
    const next = sorted.slice();
    for (const record of left) next.splice(placeOf(next, record, order), 1);
    for (const record of came) next.splice(placeOf(next, record, order), 0, record);
    return (sorted = next);
  };
}
