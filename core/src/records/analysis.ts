import type { Attached } from './attachments';
import type { BaseRecord } from './base';

export const analysisMethods = ['what_if', 'tripod', 'storybuilder', 'five_why', 'other'] as const;
export type AnalysisMethod = (typeof analysisMethods)[number];

export interface Analysis extends BaseRecord, Attached {
  incidentId: string;
  method: AnalysisMethod;
  findings: string;
  rootCauses: string[];
  authorUid: string;
  createdAt: string;
}
