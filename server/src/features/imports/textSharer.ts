const LONGEST_SHARED = 40;
const MOST_SHARED = 50_000;

/** Most cells of a register repeat a few words. Held once, they leave room for a table of the largest size. */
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
