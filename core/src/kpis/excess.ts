import { countBy, incidentDimensions, UNSET } from './dimensions';
import type { IncidentFact } from './facts';
import { chanceOfShare } from './statistics';

/** In the order in which they are preferred when they explain equally much. */
const SOURCES = ['site', 'company', 'workType', 'category'] as const;

/** The group behind most of a rise. */
export interface Source {
  by: (typeof SOURCES)[number];
  is: string;
  count: number;
  expected: number;
}

/** For all groups together. */
const ALPHA = 0.05;
const MOST = 0.5;

/**
 * A group is named only if it holds most of the excess and its share grew by more than chance: where
 * everything tripled, the largest site holds most of the excess and yet explains nothing.
 */
export function sourceOf(
  seen: readonly IncidentFact[],
  usual: readonly IncidentFact[],
  expected: number,
): Source | undefined {
  const groups = SOURCES.flatMap((by) => {
    // Shares are of the incidents with an answer, since older ones may never have been asked.
    const [now, before] = [countBy(seen, incidentDimensions[by]), countBy(usual, incidentDimensions[by])];
    const answered = {
      now: seen.length - (now.get(UNSET) ?? 0),
      before: usual.length - (before.get(UNSET) ?? 0),
    };
    now.delete(UNSET);
    return [...now].map(([is, count]) => ({
      by,
      is,
      now: { part: count, whole: answered.now },
      before: { part: before.get(is) ?? 0, whole: answered.before },
    }));
  });
  const [best] = groups
    .filter(({ before }) => before.whole > 0)
    .map((group) => ({ ...group, expected: (expected * group.before.part) / group.before.whole }))
    .filter((group) => group.now.part - group.expected > MOST * (seen.length - expected))
    .map((group) => ({ ...group, chance: chanceOfShare(group.now, group.before) }))
    .filter(({ chance }) => chance <= ALPHA / groups.length)
    .sort((a, b) => a.chance - b.chance);
  return best && { by: best.by, is: best.is, count: best.now.part, expected: best.expected };
}
