import { z } from 'zod';
import { answerSchema, optionSchema } from '../forms/answerSchema';
import { INJURY, BODY_PART_OPTIONS } from '../forms/content/injury';
import type { Injury } from '../records/injury';
import { id } from '../records/values';
import { allowIf, can } from '../rules/permissions';
import { keepNotices, keepPeople } from './keepShown';
import type { Kind } from './kind';

const single = INJURY.questions.filter(({ type }) => type !== 'many');
const several = INJURY.questions.filter(({ type }) => type === 'many');

/** Stays editable after closing: an absence often outlasts the investigation. */
export const injuryKind: Kind<Injury> = {
  collection: 'injuries',
  parent: { of: ['incident'] },
  fields: {
    incidentId: id,
    personNumber: z.int().min(1).max(100_000),
    presumedDead: z.boolean(),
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
  decide(proposal) {
    const { before, after } = proposal;
    keepNotices(proposal, after.incidentId);
    const others = before ? [] : keepPeople(proposal, after.incidentId);
    if (others.length === 0) return;
    after.presumedDead ??= false;
    const taken = others.map(({ personNumber = 0 }) => personNumber);
    if (!after.personNumber || taken.includes(after.personNumber))
      after.personNumber = Math.max(...taken) + 1;
  },
  beforeDelete({ id: leaving, incidentId }, consequences) {
    keepNotices(consequences, incidentId);
    keepPeople(consequences, incidentId, leaving);
  },
  permitDelete: (_injury, { actor }) => allowIf(can(actor, 'investigate')),
  audience: 'health',
};
