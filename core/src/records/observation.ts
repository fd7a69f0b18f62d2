import { z } from 'zod';
import { requireSite } from '../kinds/references';
import { allowIf, can } from '../rules/permissions';
import { derivedId } from './ids';
import { lostValuesSchema, type KeepsLostValues } from '../changes/lostValues';
import type { BaseRecord, Kind } from '../kinds/kind';
import { description, id, instant, latitude, longitude, photoList, text, textLimits, title } from './values';

/** The last two arrive from companion modules, through the API. */
export const observationTypes = ['behaviour', 'inspection', 'unsafe_situation', 'deviation', 'lmra'] as const;
export type ObservationType = (typeof observationTypes)[number];

export interface Observation extends BaseRecord, KeepsLostValues {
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

/** The same on every device, so that raising it twice gives one incident. It is another once that one is deleted. */
export const idForRaising = ({ id, raisedIncidentId = '' }: Observation) =>
  derivedId('raised', id, raisedIncidentId);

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
    reference: text(textLimits.name),
    link: z.url({ protocol: /^https?$/ }).max(2000),
    createdAt: instant,
  },
  lists: { photoPaths: photoList },
  defaults: { description: '' },
  required: ['type', 'title'],
  create: ({ actor }, at) => ({ authorUid: actor.uid, createdAt: at, updatedAt: at }),
  guardedFields: { raisedIncidentId: 'investigate' },
  permit: ({ actor, after }) => allowIf(can(actor, 'edit', after)),
  decide: requireSite,
  permitDelete: (_observation, { actor }) => allowIf(can(actor, 'delete')),
  audience: 'involved',
  files: (observation) => observation.photoPaths,
};
