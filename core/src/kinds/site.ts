import { z } from 'zod';
import { lostValuesSchema } from '../records/lostValues';
import { sevesoStatuses, type Site } from '../records/site';
import { name, text, textLimits, latitude, longitude } from '../records/values';
import { allowIf, can } from '../rules/permissions';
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
  permitDelete: (_site, { actor }) => allowIf(can(actor, 'administer')),
  audience: 'everyone',
};
