import { z } from 'zod';
import { Refusal } from '../problems';
import { incidentAudience } from '../rules/audiences';
import { allowIf } from '../rules/roles';
import type { BaseRecord, Kind } from './kind';
import { id, text, textLimits } from './values';

/** What the product itself notes in a thread. It is data, so that each reader gets it in their own language. */
const noteSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('overwritten'),
    entity: text(40, 1),
    recordId: id,
    field: text(200, 1),
    /** `null` is an empty field. Absent when some readers of the thread may not see the value. */
    value: z
      .json()
      .refine((value) => JSON.stringify(value).length <= 50_000)
      .optional(),
  }),
  z.object({ kind: z.literal('reopened'), actionTitle: text(textLimits.title) }),
  z.object({ kind: z.literal('renumbered'), from: z.int().positive(), to: z.int().positive() }),
]);
export type Note = z.infer<typeof noteSchema>;

export interface Message extends BaseRecord {
  incidentId: string;
  /** Empty for a note. */
  text: string;
  note?: Note;
  authorUid: string;
  createdAt: string;
}

export const messageKind: Kind<Message> = {
  collection: 'messages',
  parent: 'required',
  fields: { incidentId: id, text: text(textLimits.message), note: noteSchema },
  defaults: { text: '' },
  create: ({ actor }, at) => ({ authorUid: actor.uid, createdAt: at }),
  permit: ({ before, touched }) => allowIf(!before || !touched.length),
  decide({ after }) {
    if (!after.text && !after.note) throw new Refusal('required', { field: 'text' });
  },
  audience: (_message, incident) => incidentAudience(incident),
};
