import type { Attached } from './attachments';
import type { BaseRecord } from './base';

export const industries = ['construction', 'chemical', 'logistics', 'general'] as const;
export const standardProfiles = ['iso45001', 'vca', 'iso45001_vca', 'custom'] as const;
export type Industry = (typeof industries)[number];
export type StandardProfile = (typeof standardProfiles)[number];

export const defaultTimeZone = 'Europe/Amsterdam';

/** What the organisation aims for. Reporters do not receive them. */
export interface Targets {
  /** At most, over twelve months. */
  targetInjuryFrequency?: number;
  /** At least this percentage of actions. */
  targetOnTime?: number;
  /** At most, on average. */
  targetDaysToClose?: number;
}

export const targetLimits = { targetInjuryFrequency: 999, targetOnTime: 100, targetDaysToClose: 999 };

/** Its `id` is the `orgId` of every record in it. Its attachment is its logo. */
export interface Organisation extends BaseRecord, Attached, Targets {
  name: string;
  address?: string;
  /** At the Chamber of Commerce. */
  registrationNumber?: string;
  industry: Industry;
  timeZone: string;
  /** ISO 3166-1 alpha-2. It picks the legal rules. */
  country: string;
  /** Reporters do not receive it. */
  standardProfile?: StandardProfile;
  /** The form before its first change. An incident that release 0.1.0 closed without an answer keeps it. */
  firstFormId?: string;
  departments: string[];
  /** Spellings of companies and projects that an admin merged, oldest first: see `forms/names.ts`. */
  mergedNames?: string[];
  /** Whether injury type and body part are recorded. Reporters do not receive it. */
  injuryDetails?: boolean;
  /** Of everyone who sees injury data. */
  requireTwoFactor?: boolean;
  /** When a name was last erased. Devices then go through the earlier values that they hold. */
  erasedAt?: string;
  /** Holds made-up data, and says so on screen. */
  demo?: boolean;
  createdAt: string;
}

export type FormSettings = Pick<
  Organisation,
  | 'industry'
  | 'standardProfile'
  | 'firstFormId'
  | 'departments'
  | 'mergedNames'
  | 'injuryDetails'
  | 'country'
  | 'timeZone'
>;
