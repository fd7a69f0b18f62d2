import { z } from 'zod';
import { Refusal } from '../problems';
import { lostValuesSchema } from '../records/lostValues';
import { sevesoStatuses, type Site } from '../records/site';
import { name, text, textLimits, latitude, longitude } from '../records/values';
import { allowIf, can } from '../rules/permissions';
import { fold } from '../text/fold';
import type { Kind } from './kind';

export const siteKind: Kind<Site> = {
  collection: 'sites',
  fields: {
    name,
    address: text(textLimits.address),
    lat: latitude,
    lng: longitude,
    seveso: z.enum(sevesoStatuses),
    archived: z.boolean(),
    lostValues: lostValuesSchema,
    companyInvolved: text(textLimits.name),
    client: text(textLimits.name),
    project: text(textLimits.name),
  },
  required: ['name'],
  permit: ({ actor }) => allowIf(can(actor, 'administer')),
  decide({ records, after, touched }) {
    // Only a name that is being set: two that were stored alike before can still be edited.
    const isAlike = (other: Site) => other.id !== after.id && fold(other.name) === fold(after.name);
    if (touched.includes('name') && records.list('site').some(isAlike))
      throw new Refusal('site_name_taken', { field: 'name' });
  },
  permitDelete: (_site, { actor }) => allowIf(can(actor, 'administer')),
  audience: 'everyone',
};
