import type { FormLibrary } from '@incident/core/forms/library';
import { factReader } from '@incident/core/kpis/factReader';
import type { Facts } from '@incident/core/kpis/facts';
import type { Incident } from '@incident/core/records/incident';
import type { Day } from '@incident/core/time/calendar';
import { useDeferredValue } from 'react';
import { useToday } from '../hooks/useDates';
import { useFormLibrary } from './forms';
import { usePrepared } from './prepared';
import { currentMe, currentRecords, useSelectedInFront } from './records';

const sources = [
  'incident',
  'action',
  'analysis',
  'cause',
  'injury',
  'notice',
  'observation',
  'hours',
  'site',
] as const;

interface Cache {
  today: Day;
  reader: ReturnType<typeof factReader>;
  prepare: (incident: Incident) => unknown;
  last?: { inputs: unknown[]; read: () => Facts };
}

/** Shared by every screen that shows figures, and dropped with the account's form library. */
const caches = new WeakMap<FormLibrary, Cache>();

function cacheFor(library: FormLibrary, today: Day): Cache {
  let cache = caches.get(library);
  if (cache?.today !== today) {
    const reader = factReader(library, today);
    cache = { today, reader, prepare: (incident) => reader.prepare(currentRecords(), incident) };
    caches.set(library, cache);
  }
  return cache;
}

/** Gives the facts, and is the same function until a record changes. */
function currentReading(cache: Cache): () => Facts {
  const [records, me] = [currentRecords(), currentMe()];
  const inputs = [me, ...sources.map((entity) => records.list(entity))];
  if (!cache.last?.inputs.every((input, index) => input === inputs[index])) {
    let facts: Facts | undefined;
    cache.last = { inputs, read: () => (facts ??= cache.reader.read(records, me)) };
  }
  return cache.last.read;
}

function useReading(): () => Facts {
  const cache = cacheFor(useFormLibrary(), useToday());
  return useSelectedInFront(() => currentReading(cache));
}

/** The same object until a record changes. A screen in the background catches up when it returns. */
export const useFacts = (): Facts => useReading()();

/** As `useFacts`, but after a change the screen is first drawn with the facts that it had. */
export const useDeferredFacts = (): Facts => useDeferredValue(useReading())();

/** Works the facts out ahead. True once `useFacts` is cheap. */
export function usePreparedFacts(): boolean {
  return usePrepared(cacheFor(useFormLibrary(), useToday()).prepare);
}
