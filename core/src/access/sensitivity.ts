import { answerMaps, BUILT_IN_PLACES } from '../forms/catalogue';
import type { Sensitivity } from '../records/base';
import { isEntity, kindOf } from '../kinds/kinds';
import { rootOf } from '../records/fieldNames';
import { can, type Verb, type Viewer } from '../rules/permissions';

const clearances: Record<Sensitivity, Verb> = { confidential: 'seeConfidential', health: 'seeInjuries' };

export const sensitivities = Object.keys(clearances) as Sensitivity[];
export const isSensitivity = (name: string): name is Sensitivity => Object.hasOwn(clearances, name);

export const isClearedFor = (viewer: Viewer, sensitivity: Sensitivity | undefined): boolean =>
  sensitivity === undefined || can(viewer, clearances[sensitivity]);

/** The fields that hold the answers to built-in questions which can tell of an injury. */
const healthAnswers = new Set(
  [...BUILT_IN_PLACES.values()]
    .flat()
    .filter(({ question }) => [question, ...(question.options ?? [])].some(({ sensitivity }) => sensitivity))
    .flatMap(({ question }) => answerMaps.map((map) => `${map}.${question.key}`)),
);

/** Undefined for a field that all who see the record may read. A field is at least as sensitive as its kind. */
export function sensitivityOf(entity: string, field: string): Sensitivity | undefined {
  if (!isEntity(entity)) return 'confidential';
  if (entity === 'incident' && healthAnswers.has(field)) return 'health';
  const { audience, sensitiveFields = {} } = kindOf(entity);
  const root = rootOf(field);
  if (Object.hasOwn(sensitiveFields, root)) return sensitiveFields[root];
  return isSensitivity(audience) ? audience : undefined;
}

export const canSeeField = (viewer: Viewer, entity: string, field: string): boolean =>
  isClearedFor(viewer, sensitivityOf(entity, field));
