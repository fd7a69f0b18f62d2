import type { Notice } from '../../records/notice';
import type { Finding } from './duty';

const keyOf = (code: string, person: Finding['person']) => (person ? `${code}:${person.injury.id}` : code);

/** How a notice names what it covers: a ground, and the person whom it is about. */
export const coverKey = ({ code, person }: Finding) => keyOf(code, person);

/**
 * A notice that names nothing, as release 0.1.0 stored them, covers what is found until that next changes: all of
 * it if it is a notification, and else the grounds of its reason, with the doubts that a probable one hid.
 */
export function coversOf(notice: Notice, found: readonly Finding[]): string[] {
  if (notice.covers) return notice.covers;
  const isNamed = ({ code }: Finding) => notice.grounds.includes(code);
  const hidDoubts = found.some((finding) => finding.level === 'probable' && isNamed(finding));
  return found
    .filter((finding) => notice.notifiedAt || isNamed(finding) || (hidDoubts && finding.level === 'check'))
    .map(coverKey);
}

export function uncovered(found: readonly Finding[], notices: readonly Notice[]): Finding[] {
  const covered = new Set(notices.flatMap((notice) => coversOf(notice, found)));
  return found.filter(
    ({ code, impliedBy = [], person }) =>
      ![code, ...impliedBy].some((named) => covered.has(keyOf(named, person))),
  );
}
