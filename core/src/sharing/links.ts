import { z } from 'zod';
import { description, email, id } from '../records/values';
import { languages } from '../text/define';

export const linkLifetimeDays = 30;

export const shareRequestSchema = z.object({
  memberUids: z.array(id).max(1000).default([]),
  emails: z.array(email).max(20).default([]),
  /** The sharer's own account. The report's description is never taken unseen, since it may hold names. */
  text: description.default(''),
  language: z.enum(languages).optional(),
});

export interface ShareLink {
  id: string;
  email: string;
  expiresAt: string;
}

export interface ShareReply {
  /** Only this reply holds the addresses. */
  links: (ShareLink & { url: string })[];
  /** False without a mail server: the sharer then passes the links on. */
  mailed: boolean;
}
