export interface BaseRecord {
  id: string;
  orgId: string;
  /** The organisation's sequence number at the last write; 0 until the server has the record. */
  version: number;
}

export type Answer = string | number | boolean | string[];
export type Answers = Record<string, Answer>;

/** `health` is what tells of someone's injury. */
export type Sensitivity = 'confidential' | 'health';
