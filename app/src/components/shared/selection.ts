/** The records behind a number on Charts. A list that is given one shows exactly these. */
export type Selection = { label: string; ids: ReadonlySet<string> };
