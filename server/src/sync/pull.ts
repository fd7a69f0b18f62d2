import { entities, kindOf, type Entity } from '@incident/core/records/kinds';
import { needsRedaction, viewOf } from '@incident/core/rules/policy';
import { can, type Actor } from '@incident/core/rules/permissions';
import type { PullReply } from '@incident/core/sync/protocol';
import { requireSession, type Session } from '../accounts/sessions';
import type { Services } from '../services';
import { readCursor, writeCursor, type Cursor } from './cursor';
import { readPage, type Page } from './feed';
import { startNewEpoch } from './restore';

/** A new role changes what every record shows, so the device goes through them all again. */
function forRole(cursor: Cursor, { uid, role }: Actor): Cursor {
  if (cursor.role === role) return cursor;
  const { epoch, seq, floor, staffUntil } = cursor;
  return {
    epoch,
    role,
    seq: 0,
    floor: Math.max(floor, seq),
    staffUntil: can({ uid, role: cursor.role }, 'see') ? Math.max(staffUntil, seq) : staffUntil,
  };
}

const comma = Buffer.from(',');
const openings = entities.map((entity, index) =>
  Buffer.from(`${index === 0 ? ',"records":{' : '],'}"${kindOf(entity).collection}":[`),
);
const closing = Buffer.from(']}}');

/** Stored JSON goes out as it is wherever the policy hides nothing: parsing it would cost more than all the rest. */
function render(
  actor: Actor,
  { rows, more, remaining }: Page,
  { cursor, reset, pulled }: Pick<PullReply, 'cursor' | 'reset' | 'pulled'>,
): Buffer {
  const collections = new Map<Entity, Buffer[]>();
  const removed: PullReply['removed'] = [];
  for (const row of rows) {
    const { entity } = row;
    if ('removedId' in row) {
      removed.push({ entity, id: row.removedId });
      continue;
    }
    const json = needsRedaction(actor, entity)
      ? Buffer.from(JSON.stringify(viewOf(actor, entity, JSON.parse(row.json.toString()))))
      : row.json;
    const collection = collections.get(entity);
    if (collection) collection.push(comma, json);
    else collections.set(entity, [json]);
  }

  const envelope: Omit<PullReply, 'records'> = { cursor, reset, pulled, more, remaining, removed };
  const parts: Buffer[] = [Buffer.from(JSON.stringify(envelope).slice(0, -1))];
  entities.forEach((entity, index) => parts.push(openings[index]!, ...(collections.get(entity) ?? [])));
  parts.push(closing);
  return Buffer.concat(parts);
}

/** The JSON of a `PullReply`. With `patience`, an empty one is held back until there is news or the signal aborts. */
export async function pull(
  services: Services,
  first: Session,
  since: string | undefined,
  patience?: AbortSignal,
): Promise<Buffer> {
  const { db, secret, commits } = services;
  const { uid, orgId } = first.actor;
  let session = first;
  let known = since ? readCursor(secret, uid, since) : undefined;

  // Only this store can have signed a cursor. One from its future proves a restore that nobody marked.
  if (known?.epoch === session.head.epoch && Math.max(known.seq, known.floor) > session.head.version) {
    await startNewEpoch(db, orgId, known.epoch);
    session = await requireSession(services, session.token);
  }

  for (;;) {
    const { actor, head } = session;
    const continued = known?.epoch === head.epoch ? known : undefined;
    const from = continued
      ? forRole(continued, actor)
      : { epoch: head.epoch, role: actor.role, seq: 0, floor: head.version, staffUntil: 0 };
    const page = await readPage(db, actor, from, head.version);
    known = page.more ? { ...from, seq: page.seq } : { ...from, seq: page.seq, floor: 0, staffUntil: 0 };

    const isEmpty = continued && page.rows.length === 0 && !page.more;
    if (!isEmpty || !patience || !(await commits.waitForCommit(actor, page.seq, patience))) {
      return render(actor, page, {
        cursor: writeCursor(secret, uid, known),
        reset: Boolean(since) && !continued,
        pulled: { epoch: head.epoch, version: page.seq },
      });
    }
    session = await requireSession(services, session.token);
  }
}
