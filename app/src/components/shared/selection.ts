import { createContext } from 'react';

/** The records behind a number on Charts. A list that is given one shows exactly these. */
export type Selection = { label: string; ids: ReadonlySet<string> };

/** True within a list that was opened from a number, and so needs a way back to it. */
export const OpenedFromNumber = createContext(false);
