/** Tables are worked with a mouse and a keyboard, so their rows are lower than a thumb needs. */
export const table = {
  row: 36,
  /** Widths of columns. */
  tick: 36,
  number: 64,
  short: 104,
  medium: 132,
  long: 180,
  /** The least that the column which takes the rest gets. */
  main: 220,
  /** A record beside its table. */
  pane: 540,
} as const;
