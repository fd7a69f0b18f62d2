import type { BaseRecord } from './base';
import type { KeepsLostValues } from './lostValues';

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
