import type { Phrase } from './languages';
import { phrase, wordsOf, type TextKey } from './translate';

type Key = TextKey<'vocabulary'>;
type CodeOf<Group extends string, Entry = Key> = Entry extends `${Group}.${infer Code}` ? Code : never;

/** The words for stored codes, shared by screens, documents and mail: `categoryLabels[code][language]`. */
export function labelsFor<Group extends string>(group: Group): Record<CodeOf<Group>, Phrase> {
  const keys = Object.keys(wordsOf('vocabulary', 'en')).filter((key) => key.startsWith(`${group}.`));
  return Object.fromEntries(
    keys.map((key) => [key.slice(group.length + 1), phrase('vocabulary', key as Key)]),
  ) as Record<CodeOf<Group>, Phrase>;
}

export const categoryLabels = labelsFor('category');
export const shortCategoryLabels = { ...categoryLabels, ...labelsFor('shortCategory') };
export const severityLabels = labelsFor('severity');
export const incidentStatusLabels = labelsFor('incidentStatus');
export const voidReasonLabels = labelsFor('voidReason');
export const yesNoUnknownLabels = labelsFor('yesNoUnknown');
export const actionStatusLabels = labelsFor('actionStatus');
export const priorityLabels = labelsFor('priority');
export const controlLevelLabels = labelsFor('controlLevel');
export const analysisMethodLabels = labelsFor('analysisMethod');
export const documentTypeLabels = labelsFor('documentType');
export const investigatorLabels = labelsFor('investigator');
export const effectLabels = labelsFor('effect');
export const observationTypeLabels = labelsFor('observationType');
export const roleLabels = labelsFor('role');
export const industryLabels = labelsFor('industry');
export const standardProfileLabels = labelsFor('standardProfile');

export const triggerLabels = labelsFor('trigger');

export const nearMissLabel = phrase('vocabulary', 'nearMiss');
export const formerMemberLabel = phrase('vocabulary', 'formerMember');
export const guestLabel = phrase('vocabulary', 'guest');
