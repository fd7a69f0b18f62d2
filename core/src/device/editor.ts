import { problem, Refusal, type Problem } from '../problems';
import type { Attached } from '../records/attachments';
import type { Incident } from '../records/incident';
import type { BaseRecord } from '../records/base';
import { filesOf, incidentIdOf, isEntity, parentKeyOf } from '../kinds/kinds';
import type { AnyRecord } from '../records/entities';
import { parseOrRefuse } from '../records/values';
import type { Write } from '../changes/write';
import { metClosedIncident, needsDecision, stepOf } from './delivery/delivery';
import { withFilesAgain, withoutFile } from './delivery/files';
import { changeSchema, type Change, type Edit } from '../sync/protocol';
import { stepEdit } from '../changes/steps';
import { belongsTo, isRefusedChange, jsonOfChange, mediaIdOf, mediaPathOf, type QueueEntry } from './entry';
import { instantNow, type Parts } from './parts';
import { OutOfSpace } from './ports';
import { takeTurns } from '../time/turns';

/** At three bytes a character, this stays under the 2 MB that Android can read back. */
const ENTRY_CHARACTERS = 600_000;

const attachmentOf = (record: object | undefined) => (record as Attached | undefined)?.attachmentPath;

function filesAddedBy({ entity, before, after }: Write): string[] {
  const had = before ? filesOf(entity, before) : [];
  return (after ? filesOf(entity, after) : []).filter((path) => !had.includes(path)).map(mediaIdOf);
}

function withoutRefusedFiles({ refusal, refusedFiles = [], ...entry }: QueueEntry): QueueEntry {
  const others = (ids?: string[]) => ids?.filter((id) => !refusedFiles.includes(id));
  return { ...entry, files: others(entry.files), unsentFiles: others(entry.unsentFiles) };
}

async function orRefuse(write: Promise<unknown>): Promise<void> {
  try {
    await write;
  } catch (error) {
    throw new Refusal(error instanceof OutOfSpace ? 'storage_full' : 'storage_failed');
  }
}

/** Turns the user's edits into queue entries, and carries out their decisions on refused ones. */
export class Editor {
  private readonly inTurn = takeTurns();

  constructor(private readonly parts: Parts) {}

  private changeFor(edit: Edit): Change {
    const { view, ports } = this.parts;
    const seen = isEntity(edit.entity) ? view.get(edit.entity, edit.recordId) : undefined;
    return {
      ...edit,
      id: ports.newId(),
      op: edit.op ?? 'put',
      at: instantNow(ports),
      ...(seen && { mustExist: true }),
      ...(seen?.version && { base: edit.base ?? seen.version }),
    };
  }

  check(edit: Edit): Problem | undefined {
    const outcome = this.parts.view.preview(this.changeFor(edit));
    return outcome.applied ? undefined : outcome.error;
  }

  save(edit: Edit): Promise<void> {
    return this.inTurn(() => this.enqueue(edit));
  }

  private async enqueue(edit: Edit): Promise<void> {
    const { queue, view, copy, board } = this.parts;
    const change = this.changeFor(edit);
    parseOrRefuse(changeSchema, change);
    const outcome = view.preview(change);
    if (!outcome.applied) throw new Refusal(outcome.error);
    const [write] = outcome.writes;
    if (!write) return;

    const refusedCreation = write.before?.version === 0 ? this.refusedCreationOf(edit.recordId) : undefined;
    if (refusedCreation && change.op === 'delete') return this.drop(refusedCreation);

    const record = (write.after ?? write.before) as BaseRecord as AnyRecord;
    const incidentId = incidentIdOf(write.entity, record);
    const parent = parentKeyOf(write.entity, record);
    const isFromBeforeRestore =
      copy.isUnconfirmed(write.entity, write.id) || (parent && copy.isUnconfirmed(...parent));
    const files = filesAddedBy(write);
    const replaces = attachmentOf(write.before);
    const entry: QueueEntry = {
      key: queue.nextKey(change.id),
      // What a restart would read, and sharing nothing with the caller.
      change: JSON.parse(JSON.stringify(change)) as Change,
      creates: !write.before,
      incidentId,
      ...(parent && !incidentId && { parent }),
      title: (record.title ?? record.name) as string | undefined,
      epoch: isFromBeforeRestore ? undefined : copy.epoch,
      ...(files.length && { files, unsentFiles: files, replaces }),
    };
    if (jsonOfChange(entry.change).length > ENTRY_CHARACTERS) throw new Refusal('too_large');
    await orRefuse(queue.append(entry));
    view.add(entry);
    board.post();

    if (write.before) await this.overtake(entry);

    const field = refusedCreation?.refusal?.field;
    if (field && edit.fields && field in edit.fields)
      await this.renew(refusedCreation, { [field]: edit.fields[field] });
  }

  /**
   * The user has changed a field again whose earlier change was refused. An earlier step needs no more telling.
   * An earlier value stays, but must no longer go along with all the rest and undo the newer one.
   */
  private async overtake({ change: { recordId, fields = {} } }: QueueEntry): Promise<void> {
    const earlier = this.parts.queue.entries.filter(
      (entry) =>
        needsDecision(entry) &&
        !entry.creates &&
        entry.change.recordId === recordId &&
        Object.keys(entry.change.fields ?? {}).some((field) => field in fields),
    );
    const values = earlier
      .filter(metClosedIncident)
      .map((entry) => ({ ...entry, refusal: problem('changed_since') }));
    const steps = earlier.filter(stepOf);
    if (values.length || steps.length) await this.commit(values, steps);
  }

  private refusedCreationOf(recordId: string): QueueEntry | undefined {
    return this.parts.queue.entries.find(
      (entry) => entry.creates && entry.change.recordId === recordId && isRefusedChange(entry),
    );
  }

  keep(key: string, json: string | null): Promise<void> {
    return this.inTurn(() => orRefuse(this.parts.ports.storage.write([[key, json]])));
  }

  retry(key: string, corrections?: Edit['fields']): Promise<void> {
    return this.withRefused(key, (entry) =>
      entry.pushed ? this.renewFiles(entry) : this.renew(entry, corrections),
    );
  }

  discard(key: string): Promise<void> {
    return this.withRefused(key, (entry) => (entry.pushed ? this.dropFiles(entry) : this.drop(entry)));
  }

  /** Reopens the incident if it is closed, and offers again all that was refused because it was. */
  reopenAndRetry(incidentId: string): Promise<void> {
    return this.inTurn(async () => {
      const { queue, copy, ports } = this.parts;
      const unsent = queue.entries.filter((entry) => !entry.pushed && belongsTo(entry, incidentId));
      if (!unsent.some(metClosedIncident)) return;
      const incident = copy.records.incident.get(incidentId) as Incident | undefined;
      const reopening =
        incident?.status === 'closed' ? [this.entryFor(stepEdit(incident, 'investigating'), incidentId)] : [];

      // All of it moves behind the reopening, in its order. The user has not gone over these values,
      // so each keeps its time and base: a colleague's later answer stands, and the loss is noted.
      const moved = unsent.map((entry) => {
        const { refusal, ...rest } = entry;
        const again = metClosedIncident(entry)
          ? { ...rest, change: { ...entry.change, id: ports.newId() } }
          : entry;
        return { ...again, key: queue.nextKey(again.change.id) };
      });
      await this.commit([...reopening, ...moved], unsent);
    });
  }

  private withRefused(key: string, task: (entry: QueueEntry) => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      const entry = this.parts.queue.get(key);
      if (entry?.refusal) await task(entry);
    });
  }

  private async renew(
    { refusal, refusedFiles, awaits, ...entry }: QueueEntry,
    corrections?: Edit['fields'],
  ): Promise<void> {
    const { view, copy, ports } = this.parts;
    const { change } = entry;
    const renewed = {
      ...change,
      id: ports.newId(),
      fields: change.fields && { ...change.fields, ...corrections },
    };
    if (corrections) {
      const outcome = view.preview(renewed);
      if (!outcome.applied && outcome.error.field && outcome.error.field in corrections) {
        throw new Refusal(outcome.error);
      }
    }
    if (entry.creates) return this.commit([{ ...entry, change: renewed }]);
    // The user asks for this again having seen the record as it is now, so it is a new edit.
    const base = view.get(change.entity, change.recordId)?.version || undefined;
    const again = { ...renewed, base, resent: undefined, at: instantNow(ports) };
    const key = this.parts.queue.nextKey(again.id);
    return this.commit([{ ...entry, key, epoch: awaits ? entry.epoch : copy.epoch, change: again }], [entry]);
  }

  /** Without the record that they wait for, its edits and children have nowhere to go. */
  private drop(entry: QueueEntry): Promise<void> {
    const { recordId } = entry.change;
    const isDependant = (other: QueueEntry) => other !== entry && !other.pushed && belongsTo(other, recordId);
    const dependants = entry.creates ? this.parts.queue.entries.filter(isDependant) : [];
    return this.commit([], [...dependants, entry]);
  }

  /** A refused file is taken off its record, so it has to be listed again. */
  private async renewFiles(entry: QueueEntry): Promise<void> {
    const { view } = this.parts;
    const { change, incidentId, title, replaces, refusedFiles: files = [] } = entry;
    const attached = change.fields?.attachmentPath && attachmentOf(view.get(change.entity, change.recordId));
    if (attached && attached !== change.fields?.attachmentPath && attached !== replaces)
      throw new Refusal('file_replaced');
    const again = this.entryFor(withFilesAgain(change, files.map(mediaPathOf)), incidentId);
    await this.commit([{ ...again, title, replaces, files, unsentFiles: files }, withoutRefusedFiles(entry)]);
  }

  /** For an edit that only the server is to judge. */
  private entryFor(edit: Edit, incidentId: string | undefined): QueueEntry {
    const { queue, copy } = this.parts;
    const change = { ...this.changeFor(edit), mustExist: true };
    return { key: queue.nextKey(change.id), change, creates: false, incidentId, epoch: copy.epoch };
  }

  private async dropFiles(entry: QueueEntry): Promise<void> {
    await this.commit([withoutRefusedFiles(entry)]);
    // The server has put the old attachment back, though this copy may not show that yet.
    if (entry.replaces) return;
    // What an older app or server refused is still listed, and others wait for it.
    const { entity, recordId } = entry.change;
    for (const id of entry.refusedFiles ?? []) {
      const record = this.parts.view.get(entity, recordId);
      const edit = record && withoutFile(entity, record, mediaPathOf(id));
      if (edit && !this.check(edit)) await this.enqueue(edit);
    }
  }

  private async commit(entries: QueueEntry[], removed?: QueueEntry[]): Promise<void> {
    const { queue, view, board } = this.parts;
    await orRefuse(queue.update(entries, removed));
    view.rebase([], queue.entries);
    board.post();
  }
}
