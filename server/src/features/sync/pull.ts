import type { SentFields } from '@incident/core/sync/echo';
import { Refusal } from '@incident/core/problems';
import { requireSession, type Session } from '../../foundation/auth/sessions';
import { describeDamaged } from '../../foundation/records/checksum';
import type { Fresh } from '../../foundation/records/orgWrite';
import type { Services } from '../../foundation/services';
import { firstCursor, followAccess, readCursor, writeCursor } from './cursor';
import { withEarlyKind } from './earlyAlerts';
import { readPage } from './feed';
import { pullReply } from './pullReply';
import { startNewEpoch } from './restore';

interface Options {
  /** An empty page is held back until there is news or this aborts. */
  waiting?: AbortSignal;
  /** The push that this page answers. */
  push?: { fresh: Fresh; sent: SentFields };
  /** The app of release 0.1.0 asks. */
  isEarlyApp?: boolean;
}

/** The JSON of a `PullReply`, and its cursor if there is more. */
export async function pull(
  services: Services,
  first: Session,
  since: string | undefined,
  { waiting, push, isEarlyApp }: Options,
): Promise<{ json: Buffer; nextCursor?: string }> {
  const { db, secret, commits } = services;
  const { uid, orgId } = first.actor;
  let session = first;
  let cursor = since ? readCursor(secret, uid, since) : undefined;

  // Only this store can have signed a cursor. One from its future proves a restore that nobody marked.
  if (cursor?.epoch === session.head.epoch && Math.max(cursor.seq, cursor.floor) > session.head.version) {
    await startNewEpoch(db, orgId, cursor.epoch);
    session = await requireSession(services, session.token);
  }

  for (;;) {
    const { actor, head } = session;
    const continued = cursor?.epoch === head.epoch && followAccess(cursor, actor);
    const { rows, more, next } = await readPage(
      db,
      actor,
      continued || firstCursor(actor, head),
      head.version,
      push?.fresh,
    );
    const isEmpty = continued && rows.length === 0 && !more;
    if (!isEmpty || !waiting || !(await commits.waitForCommit(actor, next.seq, waiting))) {
      for (const { entity, id, isDamaged } of rows) {
        if (isDamaged) services.damage.report(describeDamaged({ entity, id, org_id: orgId }));
      }
      const envelope = {
        cursor: writeCursor(secret, uid, next),
        reset: Boolean(since) && !continued,
        pulled: { epoch: head.epoch, version: next.seq },
        more,
        filesWanted: services.lostFiles.markOf(orgId),
        remaining: next.remaining,
      };
      return {
        json: pullReply(actor, isEarlyApp ? rows.map(withEarlyKind) : rows, envelope, push?.sent),
        nextCursor: more ? envelope.cursor : undefined,
      };
    }
    cursor = next;
    session = await requireSession(services, session.token);
  }
}

/** The page that goes with the answer to a push, if one short page brings the device up to date. */
export async function pageAfterPush(
  services: Services,
  token: string,
  since: string | undefined,
  push: Options['push'],
): Promise<Buffer | undefined> {
  try {
    // The push may have changed the member's own role.
    const { json, nextCursor } = await pull(services, await requireSession(services, token), since, { push });
    return nextCursor ? undefined : json;
  } catch (error) {
    // The changes are stored, and must be answered. The pull that follows meets the refusal.
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}
