const escaped = (character: string) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/**
 * A record's JSON in ASCII. It reaches devices as it is stored, and one "Ł" would make a whole page a string of
 * two bytes a character there, which is slower to decode, parse and store.
 */
export const storedJsonOf = (record: object) =>
  Buffer.from(JSON.stringify(record).replace(/[\u0080-\uffff]/g, escaped), 'latin1');
