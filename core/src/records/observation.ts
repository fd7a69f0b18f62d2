import { z } from 'zod';
import { requireSite } from '../rules/references';
import { allowIf, isAdmin, isStaff } from '../rules/roles';
import type { BaseRecord, Kind } from './kind';
import { description, id, instant, latitude, longitude, photoList, text, textLimits, title } from './values';

/** The last two arrive from companion modules, through the API. */
export const observationTypes = ['behaviour', 'inspection', 'unsafe_situation', 'deviation', 'lmra'] as const;
export type ObservationType = (typeof observationTypes)[number];

export interface Observation extends BaseRecord {
  type: ObservationType;
  title: string;
  description: string;
  photoPaths: string[];
  siteId?: string;
  lat?: number;
  lng?: number;
  address?: string;
  /** Its number and page in the system that sent it. */
  reference?: string;
  link?: string;
  /** The incident that a coordinator made of it. */
  raisedIncidentId?: string;
  authorUid: string;
  createdAt: string;
  updatedAt: string;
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
    address: text(textLimits.address),
    raisedIncidentId: id,
  },
  trustedFields: {
    reference: text(textLimits.name),
    link: z.url({ protocol: /^https?$/ }).max(2000),
    createdAt: instant,
  },
  lists: { photoPaths: photoList },
  defaults: { description: '' },
  required: ['type', 'title'],
  create: ({ actor }, at) => ({ authorUid: actor.uid, createdAt: at, updatedAt: at }),
  permit: ({ actor, touched }) => allowIf(isStaff(actor) || !touched.includes('raisedIncidentId')),
  decide: requireSite,
  permitDelete: (_observation, { actor }) => allowIf(isAdmin(actor)),
  audience: ({ authorUid }) => ({ roles: 'staff', uids: [authorUid] }),
  files: (observation) => observation.photoPaths,
};
