import type { Incident } from '../../records/incident';
import type { Entity } from '../../records/entities';
import type { QueueEntry } from '../entry';
import type { SyncState, SyncStatus } from '../status';

/** What the server lacks of a record, and of all that belongs to it. Every claim in the app follows from this. */
export interface Delivery {
  /** `synced` only when the server has acknowledged every change and file. */
  state: SyncState;
  /** These go by themselves. */
  waiting: readonly QueueEntry[];
  /** These stay until the user decides. */
  refused: readonly QueueEntry[];
}

type Unsynced = SyncStatus['unsynced'];

const indexes = new WeakMap<Unsynced, Map<string, QueueEntry[]>>();

/** Every card in a list asks, so the queue is gone through once. */
function entriesById(unsynced: Unsynced): Map<string, QueueEntry[]> {
  let index = indexes.get(unsynced);
  if (index) return index;
  indexes.set(unsynced, (index = new Map()));
  for (const entry of [...unsynced.values()].flatMap(({ entries }) => entries)) {
    for (const id of new Set([entry.change.recordId, entry.incidentId ?? entry.change.recordId])) {
      if (!index.get(id)?.push(entry)) index.set(id, [entry]);
    }
  }
  return index;
}

/** One that awaits a record which a restore took away goes again by itself. */
export const needsDecision = ({ refusal, awaits }: QueueEntry) => refusal !== undefined && !awaits;

/** With `kinds`, only those kinds of record count. */
export function deliveryOf(
  { unsynced }: Pick<SyncStatus, 'unsynced'>,
  id: string,
  kinds?: readonly Entity[],
): Delivery {
  const entries = (entriesById(unsynced).get(id) ?? []).filter(
    ({ change }) => kinds?.includes(change.entity) ?? true,
  );
  const refused = entries.filter(needsDecision);
  const waiting = entries.filter((entry) => !needsDecision(entry));
  const isSending = waiting.some(({ change }) => unsynced.get(change.recordId)?.state === 'sending');
  const state = refused.length ? 'error' : isSending ? 'sending' : waiting.length ? 'local' : 'synced';
  return { state, waiting, refused };
}

/** What the server has of a report. A draft has a number too, yet alerts nobody. */
export function receiptOf(
  { id, number, status }: Pick<Incident, 'id' | 'number' | 'status'>,
  { waiting }: Delivery,
): 'nothing' | 'draft' | 'report' {
  if (number === undefined) return 'nothing';
  const reportWaits = waiting.some(
    ({ change, pushed }) => !pushed && change.recordId === id && change.fields?.status === 'reported',
  );
  return status === 'draft' || reportWaits ? 'draft' : 'report';
}

/** Whether the server has yet to hear that a colleague was given, or lost, the incident. */
export function isSharingUnsent({ waiting }: Delivery): boolean {
  return waiting.some(
    ({ change, pushed }) => !pushed && (change.add?.sharedWith ?? change.remove?.sharedWith),
  );
}

/** The status that a change asks for, if it asks for nothing else: refusing it loses no work. */
export function stepOf({ change: { fields = {}, add, remove }, creates }: QueueEntry): string | undefined {
  const isAlone =
    !creates &&
    !add &&
    !remove &&
    Object.keys(fields).every((field) => field === 'status' || field === 'closedFormId');
  return isAlone && typeof fields.status === 'string' ? fields.status : undefined;
}

/** Work that would be accepted if the incident were open. */
export const metClosedIncident = (entry: QueueEntry) =>
  entry.refusal?.code === 'incident_closed' && stepOf(entry) === undefined;
