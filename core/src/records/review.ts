import type { BaseRecord } from './base';
import { derivedId } from './ids';
import type { KeepsLostValues } from './lostValues';

/** They have to leave room for the figures on the report's first page. */
export const MAX_CONCLUSIONS = 1000;

/** What a report is about. */
export interface ReviewSubject {
  firstMonth: string;
  lastMonth: string;
  /** The site and the other filters. Absent for the whole organisation. */
  selection?: string;
}

/** A coordinator's own words in the report on one period. */
export interface Review extends BaseRecord, ReviewSubject, KeepsLostValues {
  conclusions?: string;
}

/** Every device derives the same id, so two people who write about the same period edit one record. */
export function reviewId(orgId: string, { firstMonth, lastMonth, selection = '' }: ReviewSubject): string {
  return derivedId('review', orgId, firstMonth, lastMonth, selection);
}
