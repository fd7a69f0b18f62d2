import assert from 'node:assert/strict';
import { entities, filesOf, kindOf } from '@incident/core/records/kinds';
import type { Member } from '@incident/core/records/member';
import { can } from '@incident/core/rules/permissions';
import { mediaIdOf, type QueueEntry } from '@incident/core/sync/device/entry';
import type { HttpReply } from '@incident/core/sync/device/ports';
import type { HistoryEntry } from '@incident/core/sync/history';
import { conflictNote } from '@incident/core/sync/notes';
import type { Overwritten, PullReply } from '@incident/core/sync/protocol';
import { SECRET, TYPED } from './edits';
import type { Call } from './network';
import type { Phone } from './phone';
import { keyOf, viewFor, type Snapshot, type World } from './world';

/** An edit for which `save` resolved. */
export interface Saved {
  phone: Phone;
  entry: QueueEntry;
  /** The user saw it, or the record that it waited for, refused. */
  wasShownRefused?: boolean;
  /** Signing out cleared it from the device after the server had acknowledged it. */
  wasCleared?: boolean;
}

/** No device receives what it may not see, and nothing makes the server fail. */
export async function checkReply(
  world: World,
  { uid, request }: Call,
  { status, body }: HttpReply,
  sender: Member,
) {
  assert(status < 500, `${request.method} ${request.url} answered ${status}`);
  if (status !== 200) return;
  const { records = {} } = body as Partial<PullReply>;
  const received = entities.flatMap((entity) =>
    (records[kindOf(entity).collection] ?? []).map((record) => ({ entity, record })),
  );
  assert(
    can(sender, 'investigate') || !JSON.stringify(body).includes(SECRET),
    'A reporter received a value that is for staff only',
  );
  if (!received.length) return;

  const snapshot = await world.snapshot();
  const allowed = viewFor(snapshot, uid);
  for (const { entity, record } of received) {
    assert.deepEqual(
      record,
      allowed.get(keyOf(entity, record.id)),
      `A device received a ${entity} that it may not see like this`,
    );
  }
}

export function checkEqualsServer(phone: Phone, snapshot: Snapshot) {
  const { records, status } = phone.engine;
  assert.deepEqual([...status.current.unsynced.values()], [], 'Work is still waiting at rest');
  const shown = entities.flatMap((entity) =>
    records.list(entity).map((record) => [keyOf(entity, record.id), record] as const),
  );
  assert.deepEqual(Object.fromEntries(shown), Object.fromEntries(viewFor(snapshot, phone.uid)));
}

export interface Outcome {
  snapshot: Snapshot;
  saved: readonly Saved[];
  wasRestored: boolean;
  /** The members who were staff throughout, and so could always post to any thread. */
  alwaysStaff: ReadonlySet<string>;
}

/** Returns how many values lost a conflict. */
export async function checkNothingLost(
  { services: { db } }: World,
  { snapshot, saved, wasRestored, alwaysStaff }: Outcome,
) {
  const results = new Map(
    (await db.selectFrom('change_results').selectAll().execute()).map((row) => [row.id, row]),
  );
  const history = (await db.selectFrom('history').select('entry').execute()).map(({ entry }) => entry).join();
  const media = new Set((await db.selectFrom('media').select('id').execute()).map(({ id }) => id));
  let conflicts = 0;

  for (const { phone, entry, wasShownRefused, wasCleared } of saved) {
    if (wasShownRefused || (wasCleared && wasRestored)) continue;
    const { change, incidentId, files = [] } = entry;
    const about = JSON.stringify(change);
    const result = results.get(change.id);
    assert(
      result && JSON.parse(result.result).status === 'applied',
      `A saved edit was neither applied nor shown as refused: ${about}`,
    );

    // Deleting a record takes its history, its notes and its files along.
    const record = snapshot.get(keyOf(change.entity, change.recordId))?.record;
    if (!record) continue;
    assert(change.op !== 'delete', `A deleted record is back: ${about}`);
    for (const value of Object.values(change.fields ?? {})) {
      assert(
        !TYPED.test(String(value)) || (history + JSON.stringify(record)).includes(`"${value}"`),
        `A typed value left no trace: ${about}`,
      );
    }
    const listed = filesOf(change.entity, record).map(mediaIdOf);
    for (const id of files) assert(media.has(id) || !listed.includes(id), `A photo never arrived: ${about}`);

    for (const lost of JSON.parse(result.overwritten ?? '[]') as Overwritten[]) {
      conflicts++;
      const isOwnWords = record.reporterUid === phone.uid && !lost.field.includes('.');
      if (!incidentId || change.entity === 'injury' || !(alwaysStaff.has(phone.uid) || isOwnWords)) continue;
      const { recordId } = conflictNote(change, lost, incidentId, change.at);
      assert(
        snapshot.has(keyOf('message', recordId)),
        `An overwritten ${lost.field} was not noted: ${about}`,
      );
    }
  }
  return conflicts;
}

export async function checkNumbers({ services: { db } }: World, { snapshot }: Outcome) {
  const history = (await db.selectFrom('history').select('entry').execute()).map(
    ({ entry }) => JSON.parse(entry) as HistoryEntry,
  );
  const numbers = [
    ...[...snapshot.values()].flatMap(({ entity, record }) =>
      entity === 'incident' ? [record.number as number] : [],
    ),
    ...history.flatMap(({ entity, op, number }) =>
      entity === 'incident' && op === 'delete' ? [number!] : [],
    ),
  ].sort((a, b) => a - b);
  assert.deepEqual(
    numbers,
    numbers.map((_, index) => index + 1),
  );
}
