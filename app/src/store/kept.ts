import { Refusal } from '@incident/core/problems';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { currentWorkspace, followWorkspace, useSession } from './sessionState';

// The one store for input that is not saved yet: small JSON values of the signed-in account, by name. They survive
// a reload, a kill and signing out, and so does any file whose media id they mention. A value that belongs to a
// record has that record's id in its name, and its incident's in its name or in itself, and goes with them.

interface Kept {
  values: Readonly<Record<string, unknown>>;
  /** What an earlier run left has been read. */
  loaded: boolean;
  /** The last write failed, so a kill would lose input. */
  writeFailed: boolean;
}

const empty: Kept = { values: {}, loaded: false, writeFailed: false };
export const useKeptStore = create<Kept>(() => empty);

export const readKept = <Value>(name: string) => useKeptStore.getState().values[name] as Value | undefined;

/** Every name that starts with `prefix`. */
export const keptNames = (prefix: string, { values } = useKeptStore.getState()) =>
  Object.keys(values).filter((name) => name.startsWith(prefix));

let writing: Promise<void> = Promise.resolve();
/** The newest value of each name that storage does not have yet. */
let unwritten = new Map<string, { value: unknown }>();

/**
 * Shows at once and stores at once, with no timer for a kill to beat. `undefined` removes the value. Keystrokes
 * that come during a write share the next one. Resolves when the write is over, and never rejects: see `writeFailed`.
 */
export function keep(name: string, value: unknown): Promise<void> {
  if (value === readKept(name) && useKeptStore.getState().loaded) return writing;
  useKeptStore.setState(({ values: { [name]: _replaced, ...others } }) => ({
    values: value === undefined ? others : { ...others, [name]: value },
  }));
  unwritten.set(name, { value });
  return write();
}

/** Writes all that storage lacks, so also what failed before. */
function write(): Promise<void> {
  const { engine } = currentWorkspace();
  const pending = unwritten;
  return (writing = writing.then(async () => {
    let writeFailed = false;
    for (const name of Array.from(pending.keys())) {
      const entry = pending.get(name)!;
      try {
        await engine.keep(name, entry.value);
        if (pending.get(name) === entry) pending.delete(name);
      } catch (error) {
        writeFailed ||= error instanceof Refusal && error.problem.code.startsWith('storage_');
      }
    }
    if (useKeptStore.getState().writeFailed !== writeFailed) useKeptStore.setState({ writeFailed });
  }));
}

type SetKept<Value> = (next: Value | undefined | ((current: Value | undefined) => Value | undefined)) => void;

/** Like `useState`, but kept under `name`. Set `undefined` once the input is saved or discarded. */
export function useKept<Value>(name: string): [Value | undefined, SetKept<Value>] {
  const value = useKeptStore(({ values }) => values[name] as Value | undefined);
  return [value, (next) => void keep(name, next instanceof Function ? next(readKept<Value>(name)) : next)];
}

/** Reads storage anew, in turn with the writes. What was entered meanwhile stays. */
export function reloadKept(): Promise<void> {
  const { workspace } = useSession.getState();
  return (writing = writing.then(async () => {
    const stored = await workspace?.engine
      .listKept<unknown>('')
      .catch((error) => void console.warn('Could not read the unfinished input', error));
    if (!workspace || useSession.getState().workspace !== workspace) return;
    for (const [name, { value }] of unwritten) {
      if (value === undefined) stored?.delete(name);
      else stored?.set(name, value);
    }
    useKeptStore.setState({ loaded: true, ...(stored && { values: Object.fromEntries(stored) }) });
  }));
}

/** Resolves when all that was asked of the store so far is done, its first reading included. */
export const keptSettled = () => writing;

/** Whether a restart would lose none of it, once the writes under way are done. */
export const inputIsStored = () => keptSettled().then(() => unwritten.size === 0);

followWorkspace(({ engine }) => {
  void reloadKept();
  // The record that they belong to is gone, or out of this member's sight.
  const stopFollowing = engine.onForgotten((names) => names.forEach((name) => void keep(name, undefined)));
  return () => {
    stopFollowing();
    unwritten = new Map();
    useKeptStore.setState(empty, true);
  };
});

// Another tab may have added to the input, or finished it.
AppState.addEventListener('change', (state) => state === 'active' && void reloadKept());
