import { z } from 'zod';
import { Refusal } from '../problems';
import { categories } from '../records/incident';
import type { ReviewSubject } from '../records/review';
import { day, id } from '../records/values';
import { flagParam, joinList, splitList } from '../search/params';
import type { Day } from '../time/calendar';
import { monthOf, monthsApart, presetPeriod, type Period } from './period';

export const MAX_PERIOD_YEARS = 200;
export const MAX_PICKS = 5;

/** One answer to a pick list. */
export interface Picked {
  question: string;
  code: string;
}

// A code can be a department's name, so its commas are escaped.
export const writePicks = (picks: readonly Picked[]) =>
  joinList(picks.map(({ question, code }) => `${question}:${code.replace(/[%,]/g, encodeURIComponent)}`));

export const readPicks = (list: string | undefined): Picked[] =>
  splitList(list).map((pick) => {
    const [question = '', ...code] = pick.split(':');
    return { question, code: code.join(':').replace(/%2[5C]/gi, decodeURIComponent) };
  });

const typedName = z.string().min(1).max(500);

/** What narrows the figures to some of the incidents, wherever and whenever those happened. */
export const narrowingSchema = z.object({
  category: z.enum(categories).optional(),
  nearMiss: flagParam.optional(),
  answer: z
    .string()
    .max(1000)
    .regex(new RegExp(`^[^:,]+:[^,]+(,[^:,]+:[^,]+){0,${MAX_PICKS - 1}}$`))
    .optional()
    .describe(
      `Up to ${MAX_PICKS} of \`question:code\`, separated by commas, which must all hold: \`hazard:height\`, or \`injury.mechanism:30_height\` for an injured person`,
    ),
  company: typedName.optional().describe('The company involved, in any letter case'),
  client: typedName.optional().describe('In any letter case'),
  project: typedName.optional().describe('In any letter case'),
});
export type Narrowing = z.infer<typeof narrowingSchema>;
export const narrowingKeys = narrowingSchema.keyof().options;

/** The answers that are typed names. */
export const nameKeys = ['company', 'client', 'project'] as const;
export type NameKey = (typeof nameKeys)[number];

export const narrowingOf = (filter: Narrowing): Narrowing =>
  Object.fromEntries(narrowingKeys.flatMap((key) => (filter[key] ? [[key, filter[key]]] : [])));

export const isNarrowed = (filter: Narrowing) => narrowingKeys.some((key) => filter[key]);

/** Hours are entered per site, so a company or a project has none to divide by. */
export const lacksOwnHours = (filter: Narrowing) => nameKeys.some((key) => filter[key]);

export interface Filter extends Period, Narrowing {
  siteId?: string;
}

/** Conclusions go by whole months, so that those on "this year" stay while the days pass. */
export function reviewSubject(filter: Filter): ReviewSubject {
  const chosen = { ...(filter.siteId && { siteId: filter.siteId }), ...narrowingOf(filter) };
  return {
    firstMonth: monthOf(filter.from),
    lastMonth: monthOf(filter.to),
    ...(Object.keys(chosen).length > 0 && { selection: JSON.stringify(chosen) }),
  };
}

export const filterQuerySchema = z.object({
  from: day.optional(),
  to: day.optional(),
  siteId: id.optional(),
  ...narrowingSchema.shape,
});

/** Without `to` the period ends today, and without `from` it covers twelve months. */
export function resolveFilter(asked: Partial<Filter>, today: Day): Filter {
  const { from, to, siteId } = asked;
  const end = to ?? (from && from > today ? from : today);
  const start = from ?? presetPeriod('last12', end).from;
  if (start > end) throw new Refusal('period_reversed', { field: 'to' });
  if (monthsApart(monthOf(start), monthOf(end)) >= MAX_PERIOD_YEARS * 12) {
    throw new Refusal('period_too_long', { field: 'from', params: { max: MAX_PERIOD_YEARS } });
  }
  return { from: start, to: end, ...(siteId && { siteId }), ...narrowingOf(asked) };
}
