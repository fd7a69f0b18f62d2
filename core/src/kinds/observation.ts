import { z } from 'zod';
import { Refusal } from '../problems';
import { byPosterFields } from '../records/guest';
import { lostValuesSchema } from '../records/lostValues';
import { observationTypes, type Observation } from '../records/observation';
import {
  title,
  description,
  id,
  latitude,
  longitude,
  accuracy,
  text,
  textLimits,
  instant,
  photoList,
} from '../records/values';
import { allowIf, can } from '../rules/permissions';
import { openActionBlockers } from '../rules/status';
import type { Kind, Proposal } from './kind';
import { requireSite, soundActionsOf } from './references';

function decideResolved(proposal: Proposal<Observation>): void {
  const { actor, at, after } = proposal;
  if (!after.resolved) {
    delete after.resolvedBy;
    delete after.resolvedAt;
    return;
  }
  const [blocker] = openActionBlockers(soundActionsOf(proposal, after.id), 'resolved');
  if (blocker) throw new Refusal(blocker);
  after.resolvedBy = actor.uid;
  after.resolvedAt = at;
}

export const observationKind: Kind<Observation> = {
  collection: 'observations',
  fields: {
    type: z.enum(observationTypes),
    title,
    description,
    siteId: id,
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy,
    address: text(textLimits.address),
    raisedIncidentId: id,
    resolved: z.boolean(),
    lostValues: lostValuesSchema,
  },
  trustedFields: {
    ...byPosterFields,
    reference: text(textLimits.name),
    link: z.url({ protocol: /^https?$/ }).max(2000),
    createdAt: instant,
  },
  lists: { photoPaths: photoList },
  defaults: { description: '' },
  required: ['type', 'title'],
  create: ({ actor }, at) => ({ authorUid: actor.uid, createdAt: at, updatedAt: at }),
  sensitiveFields: { contactDetails: 'confidential' },
  guardedFields: { raisedIncidentId: 'investigate', resolved: 'verifyAction' },

  permit({ actor, change, before, after, touched }) {
    const onlyResolves =
      change.fields?.resolved !== undefined && touched.every((field) => field === 'resolved');
    allowIf(can(actor, 'edit', after) || (onlyResolves && can(actor, 'verifyAction', before)));
  },

  decide(proposal) {
    const { records, before, after, touched } = proposal;
    requireSite(proposal);
    if (touched.includes('resolved')) decideResolved(proposal);
    if (!before || !touched.includes('title')) return;
    for (const action of records.children('action', after.id))
      proposal.alsoWrite('action', { ...action, incidentTitle: after.title });
  },

  permitDelete: (_observation, { actor }) => allowIf(can(actor, 'delete')),
  audience: 'involved',
  files: { photos: 'photoPaths' },
};
