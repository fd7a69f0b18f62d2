import { z } from 'zod';
import type { BaseRecord } from './base';
import { derivedId } from './ids';
import type { KeepsLostValues } from './lostValues';

export const MAX_HOURS = 100_000_000;
export const hoursWorked = z.number().min(0).max(MAX_HOURS);

/** Hours worked in one month by own and hired staff: at one site, or without a site in the whole organisation. */
export interface Hours extends BaseRecord, KeepsLostValues {
  month: string;
  siteId?: string;
  /** Absent once cleared. The record stays, since a deleted id can never be used again. */
  hours?: number;
}

/** Every device derives the same id, so two people who enter the same month edit one record. */
export function hoursId(orgId: string, month: string, siteId?: string): string {
  return derivedId('hours', orgId, month, siteId ?? '');
}
