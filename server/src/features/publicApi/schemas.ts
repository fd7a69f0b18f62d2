import { actionKind } from '@incident/core/kinds/action';
import { incidentKind } from '@incident/core/kinds/incident';
import { observationKind } from '@incident/core/kinds/observation';
import { siteKind } from '@incident/core/kinds/site';
import { id, instant } from '@incident/core/records/values';
import { z } from 'zod';

type Fields = Partial<Record<string, z.ZodType>>;

/** The named fields, by the same schemas that the write path checks them with. */
function shapeOf<Given extends Fields>(fields: Given, required: (keyof Given)[], optional: (keyof Given)[]) {
  return Object.fromEntries([
    ...required.map((name) => [name, fields[name]]),
    ...optional.map((name) => [name, fields[name]?.optional()]),
  ]) as Record<string, z.ZodType>;
}

const answers = z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.array(z.string())]));
const observationFields = { ...observationKind.fields, ...observationKind.trustedFields };
const place = ['siteId', 'lat', 'lng', 'accuracyM', 'address'] as const;
const incidentDetails = [
  'description',
  'nearMiss',
  'anyoneHurt',
  'severity',
  ...place,
  'weather',
  'reference',
] as const;

const incidentShape = shapeOf(incidentKind.fields, ['title', 'category', 'occurredAt'], [...incidentDetails]);
const actionShape = shapeOf(
  actionKind.fields,
  ['incidentId', 'title', 'ownerUid', 'dueDate'],
  ['description', 'priority', 'controlLevel', 'status'],
);
const observationShape = shapeOf(
  observationFields,
  ['type', 'title'],
  ['description', ...place, 'reference', 'link'],
);

export const newIncident = z.strictObject({
  ...incidentShape,
  status: z.enum(['draft', 'reported']).optional(),
  standardFields: answers.optional(),
  industryFields: answers.optional(),
});
export const newAction = z.strictObject(actionShape);
export const newObservation = z.strictObject(observationShape);

// A reply holds the fields named here and no others, so a new stored field stays private until it is added.
const stored = { id, orgId: id, version: z.int(), createdAt: instant, updatedAt: instant };
const strings = z.array(z.string());

export const incidentReply = z.object({
  ...incidentShape,
  ...shapeOf(incidentKind.fields, ['status'], ['category', 'voidReason']),
  ...stored,
  number: z.int(),
  standardFields: answers,
  industryFields: answers,
  photoPaths: strings,
  sharedWith: strings,
  reporterUid: id,
  closedAt: instant.optional(),
});
export const actionReply = z.object({
  ...actionShape,
  ...stored,
  incidentNumber: z.int().optional(),
  voided: z.literal(true).optional().describe('Its incident is voided'),
  evidencePaths: strings,
  completedAt: instant.optional(),
});
export const observationReply = z.object({ ...observationShape, ...stored, authorUid: id });
export const siteReply = z.object({ id, ...shapeOf(siteKind.fields, ['name'], ['archived']) });
export const memberReply = z.object({ uid: id, name: z.string(), active: z.boolean() });
