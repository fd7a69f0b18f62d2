/** Excel's number for 1 January 1970. */
export const UNIX_EPOCH_SERIAL = 25_569;

/** A, B, … Z, AA, from 0. */
export const columnLetters = (index: number): string =>
  (index >= 26 ? columnLetters(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

/** The column of an address such as `AB12`, from 0. */
export function columnIndex(address: string): number {
  let column = 0;
  for (let at = 0; address.charCodeAt(at) >= 65; at++) column = column * 26 + address.charCodeAt(at) - 64;
  return column - 1;
}
