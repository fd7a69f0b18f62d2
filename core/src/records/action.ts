import type { Attached } from './attachments';
import type { BaseRecord } from './base';
import type { KeepsLostValues } from './lostValues';

export const actionStatuses = ['open', 'in_progress', 'done', 'verified'] as const;
export const priorities = ['low', 'medium', 'high'] as const;
/** The hierarchy of controls, strongest first. */
export const controlLevels = ['eliminate', 'substitute', 'engineering', 'administrative', 'ppe'] as const;
export const effects = ['yes', 'partly', 'no'] as const;

export type Effect = (typeof effects)[number];
export type ActionStatus = (typeof actionStatuses)[number];
export type Priority = (typeof priorities)[number];
export type ControlLevel = (typeof controlLevels)[number];

export interface Action extends BaseRecord, Attached, KeepsLostValues {
  /** It belongs to one of these two. */
  incidentId?: string;
  observationId?: string;
  /** Copied from the incident or observation, for an owner who may not see it. */
  incidentNumber?: number;
  incidentTitle: string;
  /** Likewise: its incident is voided. */
  voided?: true;
  title: string;
  description: string;
  ownerUid: string;
  dueDate: string;
  /** Why the due date was last moved. The history has the earlier reasons. */
  dueDateReason?: string;
  priority: Priority;
  controlLevel?: ControlLevel;
  /** The causes that it answers, as `causesOf` names them. */
  causeIds?: string[];
  /** Whether it worked, when that was checked, and how. */
  effect?: Effect;
  effectAt?: string;
  effectNote?: string;
  status: ActionStatus;
  /** What was done, in the owner's words. */
  workDone?: string;
  evidencePaths: string[];
  authorUid: string;
  /** Who last gave it to another owner. Until then its author is the one who assigned it. */
  assignedBy?: string;
  createdAt: string;
  updatedAt: string;
  completedAt?: string;
}
