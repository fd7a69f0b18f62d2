import { z } from 'zod';
import { priorities } from '../records/action';
import { categories, severities, yesNoUnknown, type Incident } from '../records/incident';
import { id, title } from '../records/values';
import { can, type Viewer } from '../rules/permissions';
import { incidentEvents, type IncidentEvent } from './webhooks';

export const effectTypes = ['notify', 'action', 'webhook'] as const;

const effectSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('notify'), memberUid: id }),
  z.strictObject({
    type: z.literal('action'),
    memberUid: id,
    title,
    dueInDays: z.int().min(0).max(365),
    priority: z.enum(priorities).default('medium'),
  }),
  z.strictObject({ type: z.literal('webhook'), webhookId: id }),
]);

// Strict, since a misspelt condition would make the rule fire on everything.
export const newRuleSchema = z.strictObject({
  event: z.enum(incidentEvents),
  category: z.enum(categories).optional(),
  severity: z.enum(severities).optional(),
  anyoneHurt: z.enum(yesNoUnknown).optional(),
  siteId: id.optional(),
  effect: effectSchema,
});

export type Effect = z.output<typeof effectSchema>;
export type NewRule = z.output<typeof newRuleSchema>;
export type Rule = NewRule & { id: string; active: boolean; authorUid: string };

const conditions = ['category', 'severity', 'anyoneHurt', 'siteId'] as const;

/** A condition that is not set holds for every incident. */
export function ruleApplies(rule: NewRule, event: IncidentEvent, incident: Incident): boolean {
  return rule.event === event && conditions.every((field) => !rule[field] || rule[field] === incident[field]);
}

/** Which of a rule's incidents a member sees, apart from those that they report or are given. */
export function incidentsSeenBy(
  { siteId }: Pick<NewRule, 'siteId'>,
  member: Viewer,
): 'all' | 'sites' | 'none' {
  const seesSite = (site: string | undefined) => can(member, 'see', { siteId: site });
  if (seesSite(siteId)) return 'all';
  return !siteId && member.siteIds?.some(seesSite) ? 'sites' : 'none';
}
