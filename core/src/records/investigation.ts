import type { Attached } from './attachments';
import type { BaseRecord } from './base';
import { derivedId } from './ids';

interface PartOfFile extends BaseRecord {
  incidentId: string;
  authorUid: string;
  createdAt: string;
}

/** One line of the timeline. */
export interface Moment extends PartOfFile {
  happenedAt: string;
  text: string;
}

/** What a witness said: typed, attached, or both. */
export interface Statement extends PartOfFile, Attached {
  witnessName: string;
  /** Their job or company. */
  witnessRole?: string;
  takenOn: string;
  text?: string;
}

export const documentTypes = [
  'permit',
  'task_risk_analysis',
  'risk_assessment',
  'inspector_letter',
  'other',
] as const;
export type DocumentType = (typeof documentTypes)[number];

/** Its file is absent only if that never reached the server. */
export interface CaseDocument extends PartOfFile, Attached {
  documentType: DocumentType;
  title?: string;
}

/** An underlying cause. */
export interface Cause extends PartOfFile {
  text: string;
  /** An option of the form's question `rootCauses`. */
  factor: string;
}

export const investigators = ['employer', 'inspectorate', 'nobody'] as const;
export type Investigator = (typeof investigators)[number];

/** What follows a notification to the inspectorate. An incident has one. */
export interface Inquiry extends PartOfFile {
  investigatedBy: Investigator;
  /** The date on the inspector's letter. */
  letterOn?: string;
  /** Overrules the counted deadline. */
  dueOn?: string;
  sentOn?: string;
}

export const inquiryId = (incidentId: string) => derivedId(incidentId, 'inquiry');

/** A request to a member to sign, and their signature. */
export interface Signoff extends PartOfFile {
  /** Who is asked, and alone can sign. */
  ownerUid: string;
  /** The incident was shared with them for this request. */
  didShare?: true;
  signed?: true;
  signedAt?: string;
  /** Why they will not sign. They still can, which ends this. */
  declineReason?: string;
  declinedAt?: string;
  /** Fingerprints of what everyone who sees the incident can read, as it was signed. */
  seenReport?: string[];
  /** Likewise of the answers, the injured persons and the investigation file. */
  seenFile?: string[];
  /** Whether the signer's role let them read what `seenFile` stands for. */
  sawFile?: boolean;
}

export const isUnanswered = ({ signed, declineReason }: Signoff) => !signed && !declineReason;
