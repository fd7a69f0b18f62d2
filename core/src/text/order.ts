let collator: Intl.Collator | undefined;

/** Alphabetical order. Use this for `localeCompare`, for which Hermes builds a collator at every call. */
export const compareText = (a: string, b: string): number => (collator ??= new Intl.Collator()).compare(a, b);

/** For ids, days and instants, which sort by their characters. */
export const compareCodes = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
