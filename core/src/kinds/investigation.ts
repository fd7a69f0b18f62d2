import { z } from 'zod';
import { Refusal } from '../problems';
import type { Incident } from '../records/incident';
import {
  documentTypes,
  inquiryId,
  investigators,
  type CaseDocument,
  type Cause,
  type Inquiry,
  type Moment,
  type Statement,
} from '../records/investigation';
import { day, id, instant, mediaPath, name, text, textLimits } from '../records/values';
import { allowIf, can, type Actor } from '../rules/permissions';
import { requireNotClosed } from '../rules/status';
import type { Kind, Proposal, WriteContext } from './kind';

function permitWork(actor: Actor, incident: Incident | undefined): void {
  allowIf(can(actor, 'investigate'));
  requireNotClosed(incident);
}

/** Investigators write it, until the incident is closed. */
export const partOfFile = {
  parent: { of: ['incident'] },
  create: ({ actor }: WriteContext, at: string) => ({ authorUid: actor.uid, createdAt: at }),
  permit: ({ actor, incident }: Proposal<unknown>) => permitWork(actor, incident),
  permitDelete: (_record: unknown, { actor }: WriteContext, incident: Incident | undefined) =>
    permitWork(actor, incident),
} as const;

export const attachmentFields = { attachmentPath: mediaPath, attachmentName: text(255) };

export const momentKind: Kind<Moment> = {
  ...partOfFile,
  collection: 'moments',
  fields: { incidentId: id, happenedAt: instant, text: text(textLimits.message, 1) },
  required: ['happenedAt', 'text'],
  audience: 'health',
};

export const statementKind: Kind<Statement> = {
  ...partOfFile,
  collection: 'statements',
  fields: {
    incidentId: id,
    witnessName: name,
    witnessRole: text(textLimits.name),
    takenOn: day,
    text: text(20_000),
    ...attachmentFields,
  },
  required: ['witnessName', 'takenOn'],
  decide({ before, after }) {
    if (!before && !after.text && !after.attachmentPath) throw new Refusal('required', { field: 'text' });
  },
  audience: 'health',
  files: { attachment: true },
};

export const documentKind: Kind<CaseDocument> = {
  ...partOfFile,
  collection: 'documents',
  fields: {
    incidentId: id,
    documentType: z.enum(documentTypes),
    title: text(textLimits.title),
    ...attachmentFields,
  },
  required: ['documentType'],
  // A letter may come after closing. What the closure rested on stays as it was.
  permit: ({ actor, before, incident }) => permitWork(actor, before?.attachmentPath ? incident : undefined),
  audience: 'health',
  files: { attachment: true },
};

export const causeKind: Kind<Cause> = {
  ...partOfFile,
  collection: 'causes',
  fields: { incidentId: id, text: text(textLimits.message, 1), factor: text(textLimits.address, 1) },
  required: ['text', 'factor'],
  audience: 'confidential',
};

/** Stays editable after closing: the report may be sent later. */
export const inquiryKind: Kind<Inquiry> = {
  collection: 'inquiries',
  parent: partOfFile.parent,
  fields: { incidentId: id, investigatedBy: z.enum(investigators), letterOn: day, dueOn: day, sentOn: day },
  required: ['investigatedBy'],
  create: partOfFile.create,
  permit: ({ actor }) => allowIf(can(actor, 'investigate')),
  decide({ after }) {
    if (after.id !== inquiryId(after.incidentId)) throw new Refusal('invalid', { field: 'recordId' });
  },
  audience: 'health',
};
