import type { z } from 'zod';
import { problem, type Problem } from '../problems';
import { contactDetailsSchema, type ContactDetails } from '../records/guest';
import type { Category, YesNoUnknown } from '../records/incident';
import { description, instant, problemFromIssue, text, textLimits, title } from '../records/values';
import type { ReportKind } from '../report/input';

/** What a guest is writing. Plain data, so that it can be stored after every keystroke. */
export interface Draft extends Required<ContactDetails> {
  kind: ReportKind;
  anyoneHurt?: YesNoUnknown;
  category?: Category;
  title: string;
  description: string;
  address: string;
  photoPaths: string[];
  /** When the writing began, which is what "just now" means. */
  begunAt?: string;
  /** As typed, on the phone's clock and in its zone. Absent for "just now". */
  earlier?: string;
}

export const blankDraft: Draft = {
  kind: 'incident',
  title: '',
  description: '',
  address: '',
  photoPaths: [],
  name: '',
  company: '',
  phone: '',
};

export const hasWork = (draft: Draft): boolean =>
  Boolean(draft.title.trim() || draft.description.trim() || draft.photoPaths.length);

export const isAnonymous = ({ name, company, phone }: Draft): boolean => !(name + company + phone).trim();

const checks = { title, description, address: text(textLimits.address), ...contactDetailsSchema.shape };
export type DraftField = keyof typeof checks | 'category' | 'earlier';

function problemWith(schema: z.ZodType, value: unknown, field: string): Problem | undefined {
  const [issue] = schema.safeParse(value, { reportInput: true }).error?.issues ?? [];
  return issue && problemFromIssue(issue, field);
}

function problemWithTime(earlier: string, now: number): Problem | undefined {
  const time = new Date(earlier);
  if (time.getTime() > now) return problem('in_future');
  return problemWith(instant, time.toJSON(), 'earlier');
}

/** Checked before it is queued: its writer may be gone by the time that the server could object. */
export function problemsInDraft(draft: Draft, now: number): Partial<Record<DraftField, Problem>> {
  const isEvent = draft.kind !== 'unsafeSituation';
  const found = [
    ['category', isEvent && !draft.category && problem('required')],
    ...Object.entries(checks).map(([field, schema]) => [
      field,
      problemWith(schema, draft[field as keyof typeof checks], field),
    ]),
    ['earlier', isEvent && draft.earlier !== undefined && problemWithTime(draft.earlier, now)],
  ];
  return Object.fromEntries(found.filter(([, wrong]) => wrong));
}

/** The request's body, less its ids and `sentAt`. An answer that the chosen kind hides stays behind. */
export function reportOfDraft(draft: Draft, at: string) {
  const { kind, anyoneHurt, category, earlier, begunAt = at, name, company, phone, ...written } = draft;
  const shared = { ...written, at, ...(!isAnonymous(draft) && { contactDetails: { name, company, phone } }) };
  if (kind === 'unsafeSituation') return { ...shared, unsafeSituation: true };
  return {
    ...shared,
    category,
    anyoneHurt,
    nearMiss: kind === 'nearMiss',
    occurredAt: earlier === undefined ? begunAt : new Date(earlier).toISOString(),
    fromClock: earlier === undefined,
  };
}
