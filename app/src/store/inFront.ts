import {
  createContext,
  useCallback,
  useContext,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';

/** False inside a screen that lies behind another. */
export const InFront = createContext(true);

/** Aborts when the screen leaves the front, which draws nothing again. Its return brings a new signal. */
export const Visit = createContext<AbortSignal | undefined>(undefined);

export function useVisit(inFront: boolean): AbortSignal {
  const [visit, setVisit] = useState(() => new AbortController());
  if (inFront && visit.signal.aborted) setVisit(new AbortController());
  useLayoutEffect(() => {
    if (!inFront) visit.abort();
  }, [inFront, visit]);
  return visit.signal;
}

const postponed = new Set<() => void>();
let bursts = 0;

/** For many saves in a row: lists and counts are drawn when all are done, and not after each. */
export async function drawnOnce<Result>(burst: () => Promise<Result>): Promise<Result> {
  bursts++;
  try {
    return await burst();
  } finally {
    bursts--;
    for (const listener of postponed) listener();
    postponed.clear();
  }
}

/** `useSyncExternalStore`, but a screen in the background ignores changes, and catches up when it returns. */
export function useStoreInFront<Value>(
  subscribe: (listener: () => void) => () => void,
  select: () => Value,
): Value {
  const visit = useContext(Visit);
  const follow = useCallback(
    (listener: () => void) =>
      subscribe(() => visit?.aborted || (bursts ? postponed.add(listener) : listener())),
    [subscribe, visit],
  );
  return useSyncExternalStore(follow, select);
}
