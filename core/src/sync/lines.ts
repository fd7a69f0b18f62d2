import type { PullReply } from './protocol';

// In a page, each record stands between two line breaks. JSON holds none of its own, so a device can store a
// record as it came, instead of writing it out again.

/** For the server. */
export const AROUND_RECORD = '\n';

/** By collection, the JSON of each record. */
export type RecordTexts = Partial<Record<string, readonly string[]>>;

/** For the device. It is empty for a page that is laid out otherwise, as an older server's is. */
export function recordTextsIn(text: string, { records }: PullReply): RecordTexts {
  const lines = text.split(AROUND_RECORD);
  let count = 0;
  const texts = Object.entries(records).map(([name, list]) => [name, list.map(() => lines[2 * count++ + 1])]);
  return lines.length === 2 * count + 1 ? Object.fromEntries(texts) : {};
}
