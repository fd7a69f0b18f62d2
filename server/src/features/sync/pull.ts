import { requireSession, type Session } from '../../foundation/auth/sessions';
import { describeDamaged } from '../../foundation/records/checksum';
import type { Services } from '../../foundation/services';
import { firstCursor, followAccess, readCursor, writeCursor } from './cursor';
import { readPage } from './feed';
import { pullReply } from './pullReply';
import { startNewEpoch } from './restore';

/** The JSON of a `PullReply`. With `waiting`, an empty one is held back until there is news or the signal aborts. */
export async function pull(
  services: Services,
  first: Session,
  since: string | undefined,
  waiting?: AbortSignal,
): Promise<Buffer> {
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
    );
    const isEmpty = continued && rows.length === 0 && !more;
    if (!isEmpty || !waiting || !(await commits.waitForCommit(actor, next.seq, waiting))) {
      for (const { entity, id, isDamaged } of rows) {
        if (isDamaged) services.damage.report(describeDamaged({ entity, id, org_id: orgId }));
      }
      return pullReply(actor, rows, {
        cursor: writeCursor(secret, uid, next),
        reset: Boolean(since) && !continued,
        pulled: { epoch: head.epoch, version: next.seq },
        more,
        filesWanted: services.lostFiles.markOf(orgId),
        remaining: next.remaining,
      });
    }
    cursor = next;
    session = await requireSession(services, session.token);
  }
}
