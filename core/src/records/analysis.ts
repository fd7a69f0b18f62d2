import type { Attached } from './attachments';
import type { BaseRecord } from './base';

export const analysisMethods = ['what_if', 'tripod', 'storybuilder', 'five_why', 'other'] as const;
export type AnalysisMethod = (typeof analysisMethods)[number];

export const MOST_WHYS = 10;

export interface Analysis extends BaseRecord, Attached {
  incidentId: string;
  method: AnalysisMethod;
  findings: string;
  /** Of a 5-why: each answers "why?" of the one before, starting from `findings`. The last is a cause. */
  whys?: string[];
  rootCauses: string[];
  authorUid: string;
  createdAt: string;
}
