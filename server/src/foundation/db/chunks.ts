/** Splits rows or keys so that one statement stays far below both databases' limits on parameters. */
export function chunks<Item>(items: readonly Item[], size = 250): Item[][] {
  const parts: Item[][] = [];
  for (let start = 0; start < items.length; start += size) parts.push(items.slice(start, start + size));
  return parts;
}
