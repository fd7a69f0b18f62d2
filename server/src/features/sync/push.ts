import { Refusal } from '@incident/core/problems';
import { parseOrRefuse } from '@incident/core/records/values';
import type { Actor } from '@incident/core/rules/permissions';
import { changeSchema, type Change, type ChangeResult, type pushSchema } from '@incident/core/sync/protocol';
import type { z } from 'zod';
import type { Pushed } from '../../foundation/records/writer';
import type { Services } from '../../foundation/services';

function readChange(given: { id: string }): Change | ChangeResult {
  try {
    return parseOrRefuse(changeSchema, given) as Change;
  } catch (error) {
    if (error instanceof Refusal) return { id: given.id, status: 'rejected', error: error.problem };
    throw error;
  }
}

export async function push(
  { writer, clock }: Services,
  actor: Actor,
  body: z.output<typeof pushSchema>,
): Promise<Pushed> {
  const read = body.changes.map(readChange);
  const sentAt = Date.parse(body.sentAt);
  const serverAhead = clock.errorSeenBy(sentAt);
  const { results, pushed, fresh } = await writer.push({
    actor,
    changes: read.filter((one) => 'op' in one),
    sender: { deviceId: body.deviceId, serverAhead, clockAhead: sentAt - (clock.now() - serverAhead) },
  });
  let next = 0;
  return {
    results: read.map((one) => ('op' in one ? (results[next++] as ChangeResult) : one)),
    pushed,
    fresh,
  };
}
