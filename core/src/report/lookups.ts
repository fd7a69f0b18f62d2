import type { GeoContext } from '../geo/context';
import type { Position } from '../geo/distance';
import type { Incident } from '../records/incident';
import type { Observation } from '../records/observation';
import type { Edit } from '../sync/protocol';
import { DAY, HOUR, MINUTE } from '../time/calendar';
import { isWorthRetrying, lookedUpFields, needsLookup, positionIn } from './place';

export interface LookupPorts {
  /** The incidents that this member reported, as they stand at the moment of the call. */
  ownIncidents(): readonly Incident[];
  ownObservations(): readonly Observation[];
  /** Rejects when the server gave no answer. */
  ask(position: Position, at: string): Promise<GeoContext>;
  save(edit: Edit): Promise<unknown>;
  /** The questions that have had their final answer, kept across restarts. */
  readSettled(): Promise<string[]>;
  writeSettled(questions: string[]): Promise<unknown>;
  now(): number;
}

/** Counted from closing. An open incident is never too old: its reporter may have been offline for weeks. */
const GIVE_UP_AFTER = 7 * DAY;
const FIRST_PAUSE = MINUTE / 2;

type Located = Incident | Observation;

const isIncident = (record: Located): record is Incident => 'reporterUid' in record;
const timeOf = (record: Located) => (isIncident(record) ? record.occurredAt : record.createdAt);
const questionOf = (record: Located) => [record.id, record.lat, record.lng, timeOf(record)].join(' ');

// An incident waits for its number: only then has the server put `occurredAt` on a true clock.
const isWaiting = (record: Located) =>
  isIncident(record)
    ? needsLookup(record) && record.number !== undefined && !record.importId
    : positionIn(record) !== undefined && !record.address;

/** Returns the step, to be run after each sync, that fetches the address and weather that reports missed. */
export function createMissedLookups(ports: LookupPorts): () => Promise<void> {
  const retries = new Map<string, { pause: number; due: number }>();
  /** Once the server has said so, a report that lacks only its weather is not worth a request. */
  let lacksWeatherSource = false;

  const own = () => [...ports.ownIncidents(), ...ports.ownObservations()];
  const isLongClosed = (record: Located) =>
    isIncident(record) && !!record.closedAt && ports.now() - Date.parse(record.closedAt) > GIVE_UP_AFTER;
  const waiting = () => own().filter((record) => isWaiting(record) && !isLongClosed(record));

  /** Resolves to whether the answer was final. */
  async function lookUp(record: Located, position: Position): Promise<boolean> {
    const context = await ports.ask(position, timeOf(record));
    lacksWeatherSource = context.weatherStatus === 'no_source';
    // While we waited, someone may have typed an address, changed the time or deleted the record.
    const current = own().find((other) => questionOf(other) === questionOf(record));
    if (!current) return true;
    const fields = lookedUpFields(current, context);
    if (!isIncident(current)) {
      // An observation has no weather.
      const { address } = fields;
      if (address) await ports.save({ entity: 'observation', recordId: current.id, fields: { address } });
      return context.addressStatus !== 'failed';
    }
    if (Object.keys(fields).length > 0)
      await ports.save({ entity: 'incident', recordId: current.id, fields });
    return !isWorthRetrying(current, context);
  }

  async function run() {
    const records = waiting();
    if (records.length === 0) return;
    const stillOpen = new Set(records.map(questionOf));
    const settled = new Set((await ports.readSettled()).filter((question) => stillOpen.has(question)));

    for (const record of records) {
      const question = questionOf(record);
      const position = positionIn(record);
      const retry = retries.get(question);
      if (!position || settled.has(question) || (retry && retry.due > ports.now())) continue;
      if (lacksWeatherSource && record.address) continue;
      if (await lookUp(record, position)) {
        await ports.writeSettled([...settled.add(question)]);
      } else {
        const pause = Math.min(retry ? retry.pause * 2 : FIRST_PAUSE, HOUR);
        retries.set(question, { pause, due: ports.now() + pause });
      }
    }
  }

  let running: Promise<void> | undefined;
  return () => (running ??= run().finally(() => (running = undefined)));
}
