/** One change to one field, as the server took it. `at` is in milliseconds on the server's clock. */
export interface FieldEdit {
  version: number;
  device: string;
  at: number;
  from: unknown;
  to: unknown;
}

/** Who sends a change: `base` is the version that they saw. */
export interface Editor {
  device: string;
  at: number;
  base?: number;
}

/** A phone's clock is off by as much as it was when it sent the change. Two seconds pass for travel time. */
export function trueTime(at: string, sentAt: string, now: number): number {
  const offset = now - Date.parse(sentAt);
  return Math.min(Date.parse(at) + (Math.abs(offset) > 2000 ? offset : 0), now);
}

export const isUnseenBy = ({ device, base = 0 }: Editor, edit: FieldEdit) =>
  edit.device !== device && edit.version > base;

/** An edit made after seeing a value beats it. Otherwise the later one wins, and the other is given back. */
export function winnerOf(stored: unknown, last: FieldEdit | undefined, given: unknown, editor: Editor) {
  if (given === stored || !last || !isUnseenBy(editor, last)) return { value: given };
  return editor.at >= last.at ? { value: given, lost: stored } : { value: stored, lost: given };
}
