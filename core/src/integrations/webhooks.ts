import { z } from 'zod';
import { failWith } from '../records/values';

export const incidentEvents = ['incident.reported', 'incident.closed', 'action.overdue'] as const;
export type IncidentEvent = (typeof incidentEvents)[number];

/** `rule` subscribes to nothing: only an automation rule calls such a webhook. */
export const webhookTriggers = [...incidentEvents, 'rule'] as const;
export type WebhookTrigger = (typeof webhookTriggers)[number];

/** Of webhooks, of keys and of rules, each. */
export const maxPerOrganisation = 50;

const webAddress = z.url({ protocol: /^https?$/ });

export const newWebhookSchema = z.object({
  event: z.enum(webhookTriggers),
  url: z
    .string()
    .trim()
    .max(2000)
    .check((payload) => {
      const isValid = webAddress.safeParse(payload.value).success && !/[\s\p{Cc}]/u.test(payload.value);
      if (!isValid) failWith(payload, 'invalid_url');
    }),
});

/** Why a call got no HTTP status. */
export type CallFailure = 'timeout' | 'unreachable' | 'private_address' | 'secret_unreadable';

export interface Webhook {
  id: string;
  event: WebhookTrigger;
  url: string;
  active: boolean;
  /** Absent for one that release 0.1.0 stored. */
  authorUid?: string;
  lastCalledAt?: string;
  lastStatus?: number;
  lastFailure?: CallFailure;
}

export const isDelivered = (status: number | undefined) =>
  status !== undefined && status >= 200 && status < 300;
