import type { Stamps } from './stamps';

/** Stands where a name was. It reads the same in every language, and leaves a needed answer answered. */
export const ERASED = '[…]';

const PREFIX = 'erased:';

/** The key under which a field's erasure is stamped. Later edits leave that stamp alone. */
export const erasedKey = (field: string) => PREFIX + field;

export const erasuresIn = (stamps: Stamps) =>
  Object.entries(stamps).flatMap(([key, { at }]) =>
    key.startsWith(PREFIX) ? { field: key.slice(PREFIX.length), at } : [],
  );
