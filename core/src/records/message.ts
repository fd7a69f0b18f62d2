import type { BaseRecord } from './base';
import type { Note } from './note';

export interface Message extends BaseRecord {
  incidentId: string;
  /** Empty for a note, and for photos alone. */
  text: string;
  /** Absent in a note, and in a message from before messages had photos. */
  photoPaths?: string[];
  note?: Note;
  /** On a question for the guest who wrote this report, and on their answers. They read no other message. */
  guestReportId?: string;
  authorUid: string;
  createdAt: string;
}
