import { z } from 'zod';
import type { BaseRecord } from './base';
import type { KeepsLostValues } from './lostValues';
import { text, textLimits } from './values';

export const sevesoStatuses = ['no', 'lower', 'upper'] as const;

const proposedName = text(textLimits.name).optional();

/** The answers that a site proposes, by the key of their question. */
export const siteNamesSchema = z.object({
  companyInvolved: proposedName,
  client: proposedName,
  project: proposedName,
});
export type SiteNames = z.infer<typeof siteNamesSchema>;
export const siteNameKeys = siteNamesSchema.keyof().options;

export interface Site extends BaseRecord, KeepsLostValues, SiteNames {
  name: string;
  address?: string;
  lat?: number;
  lng?: number;
  seveso?: (typeof sevesoStatuses)[number];
  /** No longer offered for new reports; old ones keep its name. */
  archived?: boolean;
}
