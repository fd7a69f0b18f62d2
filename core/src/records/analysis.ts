import type { BaseRecord } from './base';

export const analysisMethods = ['what_if', 'tripod', 'storybuilder', 'five_why', 'other'] as const;
export type AnalysisMethod = (typeof analysisMethods)[number];

export interface Analysis extends BaseRecord {
  incidentId: string;
  method: AnalysisMethod;
  findings: string;
  rootCauses: string[];
  attachmentPath?: string;
  attachmentName?: string;
  authorUid: string;
  createdAt: string;
}
