import type { Sensitivity } from '../records/kind';
import { isEntity, kindOf } from '../records/kinds';
import { rootOf } from '../sync/fields';
import { can, type Verb, type Viewer } from './permissions';

const clearances: Record<Sensitivity, Verb> = { confidential: 'seeConfidential', health: 'seeInjuries' };

export const sensitivities = Object.keys(clearances) as Sensitivity[];
export const isSensitivity = (name: string): name is Sensitivity => Object.hasOwn(clearances, name);

export const isClearedFor = (viewer: Viewer, sensitivity: Sensitivity | undefined): boolean =>
  sensitivity === undefined || can(viewer, clearances[sensitivity]);

/** Undefined for a field that all who see the record may read. A field is at least as sensitive as its kind. */
export function sensitivityOf(entity: string, field: string): Sensitivity | undefined {
  if (!isEntity(entity)) return 'confidential';
  const { audience, sensitiveFields = {} } = kindOf(entity);
  const root = rootOf(field);
  if (Object.hasOwn(sensitiveFields, root)) return sensitiveFields[root];
  return isSensitivity(audience) ? audience : undefined;
}

export const canSeeField = (viewer: Viewer, entity: string, field: string): boolean =>
  isClearedFor(viewer, sensitivityOf(entity, field));
