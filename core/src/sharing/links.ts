import { z } from 'zod';
import type { MailOutcome } from '../mail/outcome';
import type { Incident } from '../records/incident';
import { description, email, id, text, textLimits } from '../records/values';
import { languages } from '../text/languages';

export const linkLifetimeDays = 30;

export const canShareOutside = ({ status }: Incident) => status !== 'draft';

/** The addresses in a typed or pasted list. Mail programs write one as `Vries, Piet <piet@example.com>`. */
export function addressesIn(list: string): string[] {
  const unquoted = list.replace(/"[^"]*"\s*(?=<)/g, '');
  return unquoted.split(/[;\n]/).flatMap((part) =>
    part.split(/(<[^<>]*>)/).flatMap((piece, index, pieces) => {
      if (index % 2 === 1) return piece.slice(1, -1).trim();
      const words = piece.split(/[\s,]+/).filter(Boolean);
      const isName = index < pieces.length - 1;
      return isName ? words.filter((word) => word.includes('@')) : words;
    }),
  );
}

const recipient = z
  .string()
  .max(1000)
  .overwrite((given) => /^[^<>@\r\n]*<([^<>]+)>\s*$/.exec(given)?.[1] ?? given)
  .pipe(email);

export const shareRequestSchema = z.object({
  memberUids: z.array(id).max(1000).default([]),
  emails: z.array(recipient).max(20).default([]),
  /** The sharer's own words. The report's are never taken unseen, since they may hold names. */
  title: text(textLimits.title).default(''),
  text: description.default(''),
  language: z.enum(languages).optional(),
});

export interface ShareLink {
  id: string;
  email: string;
  expiresAt: string;
  /** Absent when the sharer passes the link on. */
  mail?: MailOutcome;
}

export interface ShareReply {
  /** Only this reply holds the addresses. */
  links: (ShareLink & { url: string })[];
  /** Whether the server will try to mail them. Without a mail server the sharer passes the links on. */
  mailed: boolean;
}
