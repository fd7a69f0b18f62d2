import { entities, kinds } from '@incident/core/kinds/kinds';
import { id, mediaPath, text, title } from '@incident/core/records/values';

// The recipe of docs/architecture.md, with a kind that no other code knows of. Import it before the server.
kinds.permit = {
  collection: 'permits',
  parent: { of: ['incident', 'observation'] },
  fields: { incidentId: id, observationId: id, title, attachmentPath: mediaPath, attachmentName: text(255) },
  required: ['title'],
  permit() {},
  audience: 'involved',
  files: { attachment: true },
};
entities.push('permit');
