import { z } from 'zod';
import { allowIf, can } from '../rules/permissions';
import { lostValuesSchema, type KeepsLostValues } from '../changes/lostValues';
import type { BaseRecord, Kind } from '../kinds/kind';
import { latitude, longitude, name, text, textLimits } from './values';

export const sevesoStatuses = ['no', 'lower', 'upper'] as const;

export interface Site extends BaseRecord, KeepsLostValues {
  name: string;
  address?: string;
  lat?: number;
  lng?: number;
  seveso?: (typeof sevesoStatuses)[number];
  /** No longer offered for new reports; old ones keep its name. */
  archived?: boolean;
}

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
  },
  required: ['name'],
  permit: ({ actor }) => allowIf(can(actor, 'administer')),
  permitDelete: (_site, { actor }) => allowIf(can(actor, 'administer')),
  audience: 'everyone',
};
