import { z } from 'zod';
import { id, text, textLimits } from './values';

/** What the product itself notes in a thread. It is data, so that each reader gets it in their own language. */
export const noteSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('overwritten'),
    entity: text(40, 1),
    recordId: id,
    field: text(200, 1),
    /** `null` is an empty field. Absent for a sensitive field, whose values only the history keeps. */
    value: z
      .json()
      .refine((value) => JSON.stringify(value).length <= 50_000)
      .optional(),
  }),
  z.object({
    kind: z.literal('reopened'),
    actionTitle: text(textLimits.title),
    byRule: z.literal(true).optional(),
  }),
  z.object({ kind: z.literal('renumbered'), from: z.int().positive(), to: z.int().positive() }),
]);
export type Note = z.infer<typeof noteSchema>;
