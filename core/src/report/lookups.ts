import type { GeoContext } from '../geo/context';
import type { Position } from '../geo/distance';
import type { Incident } from '../records/incident';
import type { Edit } from '../sync/protocol';
import { DAY, HOUR, MINUTE } from '../time/calendar';
import { isWorthRetrying, lookedUpFields, needsLookup, positionIn } from './place';

export interface LookupPorts {
  /** The incidents that this member reported, as they stand at the moment of the call. */
  ownIncidents(): readonly Incident[];
  /** Rejects when the server gave no answer. */
  ask(position: Position, at: string): Promise<GeoContext>;
  save(edit: Edit): Promise<unknown>;
  /** The questions that have had their final answer, kept across restarts. */
  readSettled(): Promise<string[]>;
  writeSettled(questions: string[]): Promise<unknown>;
  now(): number;
}

/** Counted from when the server last heard of the incident, so weeks offline cost nothing. */
const GIVE_UP_AFTER = 7 * DAY;
const FIRST_PAUSE = MINUTE / 2;

const questionOf = ({ id, lat, lng, occurredAt }: Incident) => [id, lat, lng, occurredAt].join(' ');

/** Returns the step, to be run after each sync, that fetches the address and weather that reports missed. */
export function createMissedLookups(ports: LookupPorts): () => Promise<void> {
  const retries = new Map<string, { pause: number; due: number }>();

  // Waits for the number: only then has the server put `occurredAt` on a true clock.
  const waiting = () =>
    ports
      .ownIncidents()
      .filter((incident) => needsLookup(incident) && incident.number !== undefined && !incident.importId)
      .filter((incident) => ports.now() - Date.parse(incident.updatedAt) < GIVE_UP_AFTER);

  /** Resolves to whether the answer was final. */
  async function lookUp(incident: Incident, position: Position): Promise<boolean> {
    const context = await ports.ask(position, incident.occurredAt);
    // While we waited, someone may have typed an address, changed the time or deleted the incident.
    const current = ports.ownIncidents().find((other) => questionOf(other) === questionOf(incident));
    if (!current) return true;
    const fields = lookedUpFields(current, context);
    if (Object.keys(fields).length > 0)
      await ports.save({ entity: 'incident', recordId: current.id, fields });
    return !isWorthRetrying(current, context);
  }

  async function run() {
    const incidents = waiting();
    if (incidents.length === 0) return;
    const stillOpen = new Set(incidents.map(questionOf));
    const settled = new Set((await ports.readSettled()).filter((question) => stillOpen.has(question)));

    for (const incident of incidents) {
      const question = questionOf(incident);
      const position = positionIn(incident);
      const retry = retries.get(question);
      if (!position || settled.has(question) || (retry && retry.due > ports.now())) continue;
      if (await lookUp(incident, position)) {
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
