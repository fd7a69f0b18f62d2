import { Refusal } from '../problems';
import type { Message } from '../records/message';
import { noteSchema } from '../records/note';
import { id, text, textLimits, photoList } from '../records/values';
import { allowIf } from '../rules/permissions';
import type { Proposal, Kind } from './kind';
import { isTrueNote } from './trueNotes';

/** What was said stands. Its author can only add photos, which is how a refused one is offered again. */
function permitMessage(proposal: Proposal<Message>): void {
  const { actor, before, after, touched } = proposal;
  if (!before) return allowIf(isTrueNote(proposal));
  if (!touched.length) return;
  const keepsPhotos = (before.photoPaths ?? []).every((path) => after.photoPaths?.includes(path));
  allowIf(before.authorUid === actor.uid && keepsPhotos && touched.every((field) => field === 'photoPaths'));
}

export const messageKind: Kind<Message> = {
  collection: 'messages',
  parent: { of: ['incident'] },
  fields: { incidentId: id, text: text(textLimits.message), note: noteSchema, guestReportId: id },
  guardedFields: { guestReportId: 'share' },
  lists: { photoPaths: photoList },
  defaults: { text: '' },
  create: ({ actor }, at) => ({ authorUid: actor.uid, createdAt: at }),
  permit: permitMessage,
  decide({ before, after }) {
    const isEmpty = !after.text && !after.note && !after.photoPaths?.length;
    if (!before && isEmpty) throw new Refusal('required', { field: 'text' });
  },
  files: { photos: 'photoPaths', fromAuthorOnly: true },
  audience: 'involved',
  tellsOf: ({ note }) => (note?.kind === 'overwritten' ? note : undefined),
};
