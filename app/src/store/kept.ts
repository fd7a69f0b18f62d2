import { currentWorkspace } from './sessionState';

// Small JSON values that belong to the signed-in account, such as an unfinished form. They survive signing out,
// and so does any file whose media id they mention.

export const readKept = <Value>(name: string) => currentWorkspace().engine.readKept<Value>(name);

/** Every value whose name starts with `prefix`, by name. */
export const listKept = <Value>(prefix: string) => currentWorkspace().engine.listKept<Value>(prefix);

/** `undefined` removes the value. Writes happen in the order of the calls, and of saves. Throws a `Refusal`. */
export const keep = (name: string, value: unknown) => currentWorkspace().engine.keep(name, value);
