import { z } from 'zod';
import type { BaseRecord, Answers } from './base';
import type { ByPoster } from './guest';
import { text } from './values';
import type { SiteNames } from './site';

export const categories = ['safety', 'health', 'environment', 'equipment_damage', 'property_damage'] as const;
export const severities = ['minor', 'moderate', 'serious', 'fatal'] as const;
export const incidentStatuses = ['draft', 'reported', 'investigating', 'actions_open', 'closed'] as const;
export const yesNoUnknown = ['yes', 'no', 'unknown'] as const;
export const voidReasons = ['duplicate', 'test', 'not_an_incident'] as const;
export const addressSources = ['auto', 'approximate', 'manual'] as const;

export type Category = (typeof categories)[number];
export type Severity = (typeof severities)[number];
export type IncidentStatus = (typeof incidentStatuses)[number];
export type VoidReason = (typeof voidReasons)[number];
export type YesNoUnknown = (typeof yesNoUnknown)[number];

/** A source, or a person, may know only some of the four values. */
export const weatherSchema = z.object({
  tempC: z.number().min(-90).max(60).optional(),
  /** WMO weather code. */
  code: z.int().min(0).max(99).optional(),
  windKmh: z.number().min(0).max(410).optional(),
  windDirDeg: z.int().min(0).max(360).optional(),
  source: z.enum(['auto', 'manual']),
});
export type Weather = z.infer<typeof weatherSchema>;

/** A spreadsheet's cell holds no more. */
export const KEPT_CHARACTERS = 32_767;

/** A cell of an old register that no field says in full. It may hold names and health data. */
export const keptColumnSchema = z.object({ heading: z.string().max(400), text: text(KEPT_CHARACTERS) });
export type KeptColumn = z.infer<typeof keptColumnSchema>;

export interface Incident extends BaseRecord, ByPoster {
  /** Absent until the server has the incident. */
  number?: number;
  title: string;
  description: string;
  /** Only a draft can lack one. */
  category?: Category;
  nearMiss: boolean;
  anyoneHurt?: YesNoUnknown;
  severity?: Severity;
  status: IncidentStatus;
  /** A voided report stays, but counts in no figure and is on nobody's list of things to do. */
  voidReason?: VoidReason;
  occurredAt: string;
  siteId?: string;
  lat?: number;
  lng?: number;
  /** How far off the device said that the position may be, in metres. */
  accuracyM?: number;
  locationOff?: boolean;
  address?: string;
  addressSource?: (typeof addressSources)[number];
  weather?: Weather;
  standardFields: Answers;
  industryFields: Answers;
  /** The form that was last filled in. */
  formId?: string;
  /** The form that it showed when it was closed. */
  closedFormId?: string;
  /** Why it was closed with loose ends. */
  closeReason?: string;
  /** After a restore: its closure, while the actions that were done by then are still on their way back. */
  pendingClosure?: { closedAt: string; closedFormId?: string; closeReason?: string };
  /** Per answer to a custom question, the id of the version that it was given on. */
  answerForms?: Answers;
  /** What its site proposed when it was placed there. A site's next project leaves it as it is. */
  siteNames?: SiteNames;
  photoPaths: string[];
  sharedWith: string[];
  /** Its number in another register or system. */
  reference?: string;
  /** The import that brought it in. */
  importId?: string;
  keptColumns?: KeptColumn[];
  reporterUid: string;
  createdAt: string;
  updatedAt: string;
  /** When the server first had it, on the server's clock. */
  receivedAt?: string;
  closedAt?: string;
  /** When the server heard that someone is hurt. Absent where that was no news, as in an import. */
  urgentAt?: string;
  /** Someone said "I'm on it", or started the investigation. The first to arrive stays. */
  acknowledged?: true;
  acknowledgedBy?: string;
  /** Absent until the server has the answer. */
  acknowledgedAt?: string;
}
