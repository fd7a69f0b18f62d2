import { answerSchema, optionSchema } from '../forms/answerSchema';
import { INJURY, BODY_PART_OPTIONS } from '../forms/content/injury';
import type { Injury } from '../records/injury';
import { id } from '../records/values';
import { allowIf, can } from '../rules/permissions';
import type { Kind } from './kind';

const single = INJURY.questions.filter(({ type }) => type !== 'many');
const several = INJURY.questions.filter(({ type }) => type === 'many');

/** Stays editable after closing: an absence often outlasts the investigation. */
export const injuryKind: Kind<Injury> = {
  collection: 'injuries',
  parent: { of: ['incident'] },
  fields: {
    incidentId: id,
    ...Object.fromEntries(single.map((question) => [question.key, answerSchema(question)])),
  },
  lists: Object.fromEntries(
    several.map((question) => [
      question.key,
      { item: optionSchema(question), max: BODY_PART_OPTIONS.length },
    ]),
  ),
  create: (_context, at) => ({ createdAt: at }),
  permit: ({ actor }) => allowIf(can(actor, 'investigate')),
  permitDelete: (_injury, { actor }) => allowIf(can(actor, 'investigate')),
  audience: 'health',
};
