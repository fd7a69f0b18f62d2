import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { keep, keptNames, readKept, useKept, useKeptStore } from './kept';

// Text that was typed for a number, date or time and has not become its value. A field's name is a path, and a
// scope is any beginning of one, such as an editor.

const TYPED = 'typed/';

export const readTyped = <Typed = string>(name: string) => readKept<Typed>(TYPED + name);
export const keepTyped = (name: string, typed: unknown) => void keep(TYPED + name, typed);
export const useTyped = <Typed = string>(name: string) => useKept<Typed>(TYPED + name)[0];

/** The fields within `scope` that hold such text. */
export const typedIn = (scope: string): string[] =>
  keptNames(TYPED + scope)
    .map((name) => name.slice(TYPED.length))
    .filter((name) => name === scope || name[scope.length] === '/');

/** One of those texts, to quote. */
export const firstTypedIn = (scope: string) =>
  typedIn(scope)
    .map((name) => readTyped(name)?.trim())
    .find(Boolean);

export const useHasTyped = (scope: string) => useKeptStore(() => typedIn(scope).length > 0);

export function discardTyped(scope: string): void {
  for (const name of typedIn(scope)) keepTyped(name, undefined);
}

/** The fields in which typing is going on, each with the way to end it. */
const useTyping = create<Record<string, () => Promise<unknown>>>(() => ({}));

export const useIsTyping = (name: string) => useTyping((fields) => name in fields);
export const isTyping = (name: string) => name in useTyping.getState();

export function startTyping(name: string, end: () => Promise<unknown>): void {
  if (!isTyping(name)) useTyping.setState({ [name]: end });
}

export function stopTyping(name: string): void {
  if (isTyping(name)) useTyping.setState(({ [name]: _stopped, ...others }) => others, true);
}

/** A tap on a phone's button leaves the cursor in its field, so a button that needs the values calls this. */
export const endTyping = () => Promise.all(Object.values(useTyping.getState()).map((end) => end()));

/** The fields within `scope` that were left with text that is not saved. */
export function useUnsavedIn(scope: string): string[] {
  const typing = useTyping(
    useShallow((fields) => Object.keys(fields).filter((name) => name.startsWith(scope))),
  );
  return useKeptStore(useShallow(() => typedIn(scope).filter((name) => !typing.includes(name))));
}
