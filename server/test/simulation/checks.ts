import assert from 'node:assert/strict';
import { entities, filesOf, kindOf } from '@incident/core/kinds/kinds';
import { mediaIdOf, type QueueEntry } from '@incident/core/device/entry';
import type { HistoryEntry } from '@incident/core/sync/history';
import type { PullReply } from '@incident/core/sync/protocol';
import { markersIn } from './markers';
import { all, find, keyOf, type Json, type Snapshot } from './oracle/records';
import { sees, viewFor, viewOfRecord, withoutEmpty } from './oracle/rights';
import type { Phone } from './phone';
import { count, type Tally } from './tally';
import type { World } from './world';

/** An edit for which `save` resolved. */
export interface Saved {
  phone: Phone;
  entry: QueueEntry;
  /** The user saw it, or the record that it waited for, refused. */
  wasShownRefused?: boolean;
  /** The server had acknowledged it in an epoch that a restore ended. */
  wasLost?: boolean;
  /** Signing out cleared it from the device after the server had acknowledged it. */
  wasCleared?: boolean;
}

/** A pull holds only what its receiver may have, as it is now. */
export function checkPull(snapshot: Snapshot, member: Json, { records }: PullReply) {
  for (const entity of entities) {
    for (const record of records[kindOf(entity).collection] ?? []) {
      const stored = find(snapshot, entity, record.id);
      assert.deepEqual(
        withoutEmpty(record),
        stored && viewOfRecord(member, entity, stored, snapshot),
        `Access: a ${member.role} received more or less of this ${entity} than is theirs`,
      );
    }
  }
}

export function checkEqualsServer(phone: Phone, snapshot: Snapshot) {
  assert.deepEqual([...phone.engine.status.current.unsynced.values()], [], 'Work is still waiting at rest');
  const shown = entities.flatMap((entity) =>
    phone.list(entity).map((record) => [keyOf(entity, record.id), withoutEmpty(record)]),
  );
  try {
    assert.deepEqual(Object.fromEntries(shown), viewFor(snapshot, phone.uid));
  } catch (cause) {
    const { role } = find(snapshot, 'member', phone.uid)!;
    throw new Error(`Access: at rest a ${role}'s phone shows more or less than is theirs`, { cause });
  }
}

export interface Outcome {
  saved: readonly Saved[];
  /** The members who were staff throughout, and so could always post to any thread. */
  alwaysStaff: ReadonlySet<string>;
  /** Whatever was deleted, also if a restore undid that. */
  everDeleted: ReadonlySet<string>;
}

/** What a device rightly erased from its log is not there to be sent again after a restore. */
function mayBeForgotten({ phone, entry, wasLost, wasCleared }: Saved, { alwaysStaff, everDeleted }: Outcome) {
  const { entity, recordId, fields = {} } = entry.change;
  const wasDeleted =
    everDeleted.has(keyOf(entity, recordId)) ||
    everDeleted.has(keyOf(...(entry.parent ?? ['incident', entry.incidentId ?? ''])));
  const isPrivate =
    ['injury', 'notice', 'form', 'hours', 'review'].includes(entity) ||
    Object.keys(fields).some((field) => field.includes('.'));
  const wasWithheld = isPrivate && !alwaysStaff.has(phone.uid);
  // A step that a colleague's step overtook meanwhile needs no card the second time.
  const isStep = !entry.creates && 'status' in fields;
  return wasLost && (wasCleared || wasDeleted || wasWithheld || isStep);
}

export async function checkNothingLost({ services: { db }, mirror }: World, outcome: Outcome, tally: Tally) {
  const { records } = mirror;
  const history = (await db.selectFrom('history').select('entry').execute()).map(({ entry }) => entry).join();
  const media = new Set((await db.selectFrom('media').select('id').execute()).map(({ id }) => id));
  const notes = all(records, 'message').flatMap(({ note }) => (note?.kind === 'overwritten' ? note : []));

  for (const saved of outcome.saved) {
    const { phone, entry } = saved;
    const { change, incidentId, files = [] } = entry;
    if (saved.wasShownRefused || change.entity === 'alert' || mayBeForgotten(saved, outcome)) continue;
    const about = JSON.stringify(change);
    const result = mirror.answers.get(change.id);
    // A deletion waits unseen for a record that is not found: a restore took it away, or a demotion hid it.
    const record = find(records, change.entity, change.recordId);
    const isFound =
      record && (result || sees(find(records, 'member', phone.uid)!, change.entity, record, records));
    if (change.op === 'delete') assert(!isFound, `A deleted record is there: ${about}`);
    else
      assert(result?.status === 'applied', `A saved edit was neither applied nor shown as refused: ${about}`);

    // Deleting a record takes its history, its notes and its files along.
    if (!record || change.op === 'delete' || change.createOnly) continue;
    for (const marker of markersIn(about))
      assert((history + JSON.stringify(record)).includes(marker), `A typed value left no trace: ${about}`);
    const listed = filesOf(change.entity, record).map(mediaIdOf);
    for (const id of files.filter((file) => listed.includes(file))) {
      assert(media.has(id), `A photo never arrived: ${about}`);
      count(tally, 'a photo arrived');
    }

    for (const { field, value } of result!.overwritten ?? []) {
      const isOwnWords = record.reporterUid === phone.uid && !field.includes('.');
      if (!incidentId || !(outcome.alwaysStaff.has(phone.uid) || isOwnWords)) continue;
      const isNoted = notes.some(
        (note) =>
          note.recordId === change.recordId && note.field === field && (note.value ?? value) === value,
      );
      assert(isNoted, `Conflict: an overwritten ${field} was not noted: ${about}`);
      count(tally, 'a conflict was noted');
    }
  }
}

export async function checkNumbers({ services: { db }, mirror }: World) {
  const history = (await db.selectFrom('history').select('entry').execute()).map(
    ({ entry }) => JSON.parse(entry) as HistoryEntry,
  );
  const deleted = history.filter(({ entity, op }) => entity === 'incident' && op === 'delete');
  const numbers = [...all(mirror.records, 'incident'), ...deleted]
    .map(({ number }) => number)
    .sort((a, b) => a - b);
  assert.deepEqual(
    numbers,
    numbers.map((_, index) => index + 1),
  );
}
