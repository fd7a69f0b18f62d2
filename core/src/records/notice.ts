import type { BaseRecord } from './base';

export const parties = [
  'inspectorate',
  'environment_agency',
  'ilt',
  'client',
  'agency',
  'insurer',
  'works_council',
  'police',
] as const;
export type Party = (typeof parties)[number];

/** That a party was told (`notifiedAt`, `notifiedBy`), or the written `reason` why not. */
export interface Notice extends BaseRecord {
  incidentId: string;
  party: Party;
  notifiedAt?: string;
  notifiedBy?: string;
  reference?: string;
  reason?: string;
  /** The outcomes that it was given for: `<ground>`, or `<ground>:<id of the injured person>`. */
  covers?: string[];
  /** Without `covers`: the grounds that the reason answers. */
  grounds: string[];
  authorUid: string;
  createdAt: string;
}
