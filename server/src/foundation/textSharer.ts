const LONGEST_SHARED = 40;
const MOST_SHARED = 50_000;

/** A register repeats a few words, days and ids without end. This gives the one copy of each to hold on to. */
export function textSharer(copy = (text: string) => text) {
  const shared = new Map<string, string>();
  return (text: string): string => {
    if (text.length > LONGEST_SHARED) return copy(text);
    let held = shared.get(text);
    if (held === undefined) {
      if (shared.size === MOST_SHARED) shared.clear();
      shared.set((held = copy(text)), held);
    }
    return held;
  };
}
