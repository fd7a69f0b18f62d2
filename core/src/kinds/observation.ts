import { z } from 'zod';
import { byPosterFields } from '../records/guest';
import { lostValuesSchema } from '../records/lostValues';
import { observationTypes, type Observation } from '../records/observation';
import {
  title,
  description,
  id,
  latitude,
  longitude,
  text,
  textLimits,
  instant,
  photoList,
} from '../records/values';
import { allowIf, can } from '../rules/permissions';
import type { Kind } from './kind';
import { requireSite } from './references';

export const observationKind: Kind<Observation> = {
  collection: 'observations',
  fields: {
    type: z.enum(observationTypes),
    title,
    description,
    siteId: id,
    lat: latitude,
    lng: longitude,
    address: text(textLimits.address),
    raisedIncidentId: id,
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
  guardedFields: { raisedIncidentId: 'investigate' },
  permit: ({ actor, after }) => allowIf(can(actor, 'edit', after)),
  decide: requireSite,
  permitDelete: (_observation, { actor }) => allowIf(can(actor, 'delete')),
  audience: 'involved',
  files: { photos: 'photoPaths' },
};
