import type { Section } from '../../records/question';
import { ISO_PROFILE } from './iso';
import { VCA_PROFILE } from './vca';

/** VCA's incident class tells the kind of event, and ISO's "outcome shared through" the toolbox meeting. */
const ASKED_OTHERWISE = ['eventKind', 'toolboxOn'];
/** From what happened to whether the measures worked. */
const ORDER = ['work', 'hazard', 'causes', 'measures', 'followUp', 'review'];

function together(sections: readonly Section[]): Section[] {
  const asked = new Set(ASKED_OTHERWISE);
  const merged = new Map<string, Section>();
  for (const section of sections) {
    const fresh = section.questions.filter(({ key }) => !asked.has(key));
    for (const { key } of fresh) asked.add(key);
    merged.set(section.key, {
      ...section,
      questions: [...(merged.get(section.key)?.questions ?? []), ...fresh],
    });
  }
  return [...merged.values()].sort((a, b) => ORDER.indexOf(a.key) - ORDER.indexOf(b.key));
}

export const ISO_AND_VCA_PROFILE = together([...ISO_PROFILE, ...VCA_PROFILE]);
