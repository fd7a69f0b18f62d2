import { isDelivered } from '@incident/core/integrations/webhooks';
import { unseal } from '../../foundation/auth/sealing';
import { statement } from '../../foundation/db/statement';
import type { JobKind } from '../../foundation/jobs/job';
import type { OrgWrite, Subscriber } from '../../foundation/records/orgWrite';
import type { Services } from '../../foundation/services';
import { callWebhook, type CallResult } from './call';
import { firedEventsIn, messageIdOf, type FiredEvent } from './firedEvents';
import type { WebhookRow } from './tables';

/** Calls a webhook once, and notes the outcome for Admin. */
export async function deliver(
  { db, settings, now }: Services,
  webhook: WebhookRow,
  message: { messageId: string; body: string },
  stopping?: AbortSignal,
): Promise<WebhookRow> {
  const secret = unseal(settings, webhook.secret);
  const { status, failure }: CallResult = secret
    ? await callWebhook({ ...webhook, ...message, secret }, settings.WEBHOOK_ALLOWED_HOSTS, stopping)
    : { failure: 'secret_unreadable' };
  const outcome = { last_called_at: now(), last_status: status ?? null, last_failure: failure ?? null };
  await db.updateTable('webhooks').set(outcome).where('id', '=', webhook.id).execute();
  return { ...webhook, ...outcome };
}

export const webhookJob: JobKind<{ webhookId: string; body: string }> = {
  name: 'webhook',
  retryAfterSeconds: [5, 60, 900],
  // A call that waits costs only a socket. Slow receivers fill their own lanes, and leave room for the others.
  concurrency: 1000,

  async run(services, { webhookId, body }, { jobId, signal }) {
    const webhook = await services.db
      .selectFrom('webhooks')
      .selectAll()
      .where('id', '=', webhookId)
      .executeTakeFirst();
    if (!webhook?.active) return;
    const outcome = await deliver(services, webhook, { messageId: jobId, body }, signal);
    if (!isDelivered(outcome.last_status ?? undefined)) {
      throw new Error(`Webhook ${webhookId}: ${outcome.last_status ?? outcome.last_failure}`);
    }
  },
};

export function queueCall(write: OrgWrite, webhookId: string, fired: FiredEvent) {
  const { id: incidentId, orgId, number, title, status, occurredAt } = fired.incident;
  const body = JSON.stringify({
    event: fired.event,
    orgId,
    incidentId,
    number,
    title,
    status,
    occurredAt,
  });
  write.enqueue(
    webhookJob,
    { webhookId, body },
    { id: messageIdOf(fired, webhookId), aboutId: incidentId, lane: webhookId },
  );
}

const findActive = statement(({ orgId }: { orgId: string }, db) =>
  db.selectFrom('webhooks').select(['id', 'event']).where('org_id', '=', orgId).where('active', '=', 1),
);

export const callSubscribedWebhooks: Subscriber = async (write, applied) => {
  const firedEvents = await firedEventsIn(write, applied);
  if (firedEvents.length === 0) return;
  const webhooks = await findActive(write.db, { orgId: write.orgId });
  for (const fired of firedEvents) {
    for (const { id, event } of webhooks) if (event === fired.event) queueCall(write, id, fired);
  }
};
