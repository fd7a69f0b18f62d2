import type { BaseRecord } from './base';
import type { ByPoster } from './guest';
import { derivedId } from './ids';
import type { KeepsLostValues } from './lostValues';

/** The last two arrive from companion modules, through the API. */
export const observationTypes = ['behaviour', 'inspection', 'unsafe_situation', 'deviation', 'lmra'] as const;
export type ObservationType = (typeof observationTypes)[number];

export interface Observation extends BaseRecord, KeepsLostValues, ByPoster {
  type: ObservationType;
  title: string;
  description: string;
  photoPaths: string[];
  siteId?: string;
  lat?: number;
  lng?: number;
  accuracyM?: number;
  address?: string;
  /** Its number and page in the system that sent it. */
  reference?: string;
  link?: string;
  /** The incident that a coordinator made of it. */
  raisedIncidentId?: string;
  /** Dealt with. An action that is added or opened again undoes it. */
  resolved?: boolean;
  resolvedBy?: string;
  resolvedAt?: string;
  authorUid: string;
  createdAt: string;
  updatedAt: string;
}

/** The same on every device, so that raising it twice gives one incident. It is another once that one is deleted. */
export const idForRaising = ({ id, raisedIncidentId = '' }: Observation) =>
  derivedId('raised', id, raisedIncidentId);
