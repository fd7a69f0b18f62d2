/** At most `max` characters, ending in an ellipsis, after a whole word where it can. */
export function shorten(text: string, max: number): string {
  const start = Array.from(text.slice(0, max * 2))
    .slice(0, max - 1)
    .join('');
  const lastSpace = start.lastIndexOf(' ');
  return `${lastSpace > start.length - 30 && lastSpace > 10 ? start.slice(0, lastSpace) : start}…`;
}

/** On one line, and shortened if need be. */
export function excerpt(text: string, max: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return line.length > max ? shorten(line, max) : line;
}
