import { Refusal } from '../problems';
import { allowIf } from '../rules/permissions';
import type { BaseRecord, Kind } from './kind';
import { noteSchema, type Note } from './note';
import { id, text, textLimits } from './values';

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
  audience: 'involved',
  tellsOf: ({ note }) => (note?.kind === 'overwritten' ? note : undefined),
};
