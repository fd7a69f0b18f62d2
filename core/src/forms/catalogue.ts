import type { Industry } from '../records/organisation';
import { DAMAGE, ENVIRONMENT } from './content/blocks';
import { CHEMICAL } from './content/chemical';
import { CONSTRUCTION } from './content/construction';
import { CLASSIFY, EVENT, INVESTIGATION, RISK } from './content/core';
import { GENERAL } from './content/general';
import { ISO_PROFILE } from './content/iso';
import { ISO_AND_VCA_PROFILE } from './content/isoAndVca';
import { LOGISTICS } from './content/logistics';
import { VCA_PROFILE } from './content/vca';
import type { Question, Section } from '../records/question';

export const BUILT_IN_PROFILES = {
  iso45001: ISO_PROFILE,
  vca: VCA_PROFILE,
  iso45001_vca: ISO_AND_VCA_PROFILE,
};
export type BuiltInProfile = keyof typeof BUILT_IN_PROFILES;

export const INDUSTRY_SETS: Record<Industry, Section> = {
  construction: CONSTRUCTION,
  chemical: CHEMICAL,
  logistics: LOGISTICS,
  general: GENERAL,
};

export const answerMaps = ['standardFields', 'industryFields'] as const;
export type AnswerMap = (typeof answerMaps)[number];

/** A question in its section. A key can stand in several places; it is asked in the first that is shown. */
export interface Place {
  question: Question;
  section: Section;
}
export type Places = ReadonlyMap<string, readonly Place[]>;

export function placesOf(sections: readonly Section[]): Places {
  const places = new Map<string, Place[]>();
  for (const section of sections) {
    for (const question of section.questions) {
      if (section.retired || question.retired) continue;
      places.set(question.key, [...(places.get(question.key) ?? []), { question, section }]);
    }
  }
  return places;
}

/** A form is the core, the blocks, an industry set and a profile. */
export function composeSections(industrySets: readonly Section[], profile: readonly Section[]): Section[] {
  return [CLASSIFY, EVENT, RISK, ENVIRONMENT, DAMAGE, ...industrySets, INVESTIGATION, ...profile];
}

export const BUILT_IN_PLACES = placesOf(
  composeSections(Object.values(INDUSTRY_SETS), [...ISO_PROFILE, ...VCA_PROFILE]),
);

/** Where a new answer to this question goes. */
export function mapOf({ section }: Place): AnswerMap {
  return Object.hasOwn(INDUSTRY_SETS, section.key) ? 'industryFields' : 'standardFields';
}

export const isIncidentField = (key: string) => key === 'severity' || key === 'anyoneHurt';
