import type { CallableContact } from '../records/contact';
import type { IncidentStatus } from '../records/incident';

/** Reports and bytes count per poster per 24 hours: five reports and 10 MB for each of a crew of 200. */
export const posterLimits = {
  reports: 1000,
  bytes: 2 * 1024 ** 3,
  perSite: 20,
  answersPerReport: 100,
} as const;

export const posterPath = (token: string) => `/guest/${token}`;
/** The receipt follows in the fragment, which no server or proxy gets to see. */
export const receiptPath = '/guest/receipt';

export interface Poster {
  id: string;
  siteId: string;
  token: string;
  url: string;
  /** The address is reachable only from the machine that runs the server. */
  localOnly: boolean;
  createdAt: string;
  /** It has reached a limit, and takes reports and photos again from then. */
  fullUntil?: string;
}

/** All that a poster tells whoever scans it. */
export interface PosterPlace {
  organisation: string;
  site: string;
  siteId: string;
  /** Whom to call when someone is hurt. */
  contacts: CallableContact[];
}

export interface GuestMessage {
  id: string;
  from: 'team' | 'guest';
  text: string;
  createdAt: string;
}

/** All that a receipt opens. An unsafe situation has no number until it is made an incident, and no status until it is followed up. */
export interface ReceiptReply {
  number?: number;
  status?: IncidentStatus;
  /** While someone is hurt and the report is open: whether anyone has said that they are on it, and when. */
  urgent?: { seenAt?: string };
  messages: GuestMessage[];
  /** The writer's photos that the report lists and the server does not have. */
  awaitedPhotos?: string[];
}
