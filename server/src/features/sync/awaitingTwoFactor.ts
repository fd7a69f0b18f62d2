import { problem, type ProblemCode } from '@incident/core/problems';
import type { Member } from '@incident/core/records/member';
import type { PushReply } from '@incident/core/sync/protocol';

const lackOfRights: readonly ProblemCode[] = ['forbidden', 'not_found'];

/** Work that a member did before two-factor sign-in was required of them is refused with the way to get it sent. */
export function explainAwaiting({ awaitsTwoFactor }: Member, reply: PushReply): PushReply {
  if (!awaitsTwoFactor) return reply;
  const results = reply.results.map((result) =>
    result.error && lackOfRights.includes(result.error.code)
      ? { ...result, error: problem('two_factor_required') }
      : result,
  );
  return { ...reply, results };
}
