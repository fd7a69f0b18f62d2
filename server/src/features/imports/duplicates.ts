import { referenceKey } from '@incident/core/imports/identity';
import { isIn } from '@incident/core/kpis/period';
import { dayIn } from '@incident/core/time/calendar';
import type { Db } from '../../foundation/db/tables';
import { listRecords, readOrganisation, scanRecords } from '../../foundation/records/read';
import { giveWay } from '../../foundation/giveWay';
import { fingerprint, likenessOf, type Likeness } from './fingerprint';
import { unpack } from './packing';
import type { Plan, PlannedRow } from './plan.worker';
import { importedRows, runsOf } from './runs';

const SLICE = 2000;

/** An incident that is in, or once was. */
export interface Known {
  id: string;
  importId?: string;
}

export interface Matches {
  /** By the row's `line`. A row that is absent is new. */
  byLine: Map<number, Known>;
  /** New rows with the reference of an imported incident. */
  lookalikes: PlannedRow[];
}

function addTo<Item>(lists: Map<string, Item[]>, key: string, item: Item) {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

async function keysOf({ batches }: Plan) {
  const [fingerprints, references] = [new Set<string>(), new Set<string>()];
  for (const batch of batches) {
    for (const { fingerprint: key, likeness } of unpack<PlannedRow>(batch.rows)) {
      fingerprints.add(key);
      if (likeness) references.add(likeness.reference);
    }
    await giveWay();
  }
  return { fingerprints, references };
}

/** Only what a row of the file could stand for, so that the memory it takes does not grow with the register. */
async function readKnown(db: Db, orgId: string, plan: Plan) {
  const { fingerprints, references } = await keysOf(plan);
  const byFingerprint = new Map<string, Known[]>();
  // The very same file is known by its lines, also under another mapping.
  const sameFile = new Map<number, Known>();
  for (const run of await runsOf(db, orgId).where('created', '>', 0).orderBy('started_at').execute()) {
    for await (const rows of importedRows(db, run.id, SLICE)) {
      for (const row of rows) {
        const known = { id: row.incident_id, importId: run.id };
        if (fingerprints.has(row.fingerprint)) addTo(byFingerprint, row.fingerprint, known);
        if (run.file_hash === plan.fileHash) sameFile.set(row.row_number, known);
      }
    }
  }

  const { timeZone } = await readOrganisation(db, orgId);
  const siteNames = new Map((await listRecords(db, orgId, 'site')).map(({ id, name }) => [id, name]));
  const byReference = new Map<string, (Known & Likeness)[]>();
  const { period } = plan.reading;
  const seen = new Set<number | undefined>();
  for await (const { records } of scanRecords(db, orgId, 'incident')) {
    for (const incident of records) {
      const { id, number, importId, siteId = '' } = incident;
      if (seen.has(number)) continue;
      seen.add(number);
      const isInPeriod = period && isIn(dayIn(timeZone, incident.occurredAt), period);
      const key = isInPeriod ? fingerprint(incident, siteNames.get(siteId), timeZone) : '';
      if (fingerprints.has(key) && (!importId || byFingerprint.get(key)?.at(-1)?.id !== id))
        addTo(byFingerprint, key, { id, importId });
      const likeness =
        importId && references.has(referenceKey(incident.reference)) && likenessOf(incident, timeZone);
      if (likeness) addTo(byReference, likeness.reference, { id, importId, ...likeness });
    }
  }
  return { byFingerprint, sameFile, byReference };
}

/**
 * Finds the incident that each row stands for: one that was imported from it, whatever has become of it since,
 * one that is the same as it, or an imported one that it corrects. No two rows get the same incident, so three
 * identical rows against two incidents add one.
 */
export async function matchRows(
  db: Db,
  orgId: string,
  plan: Plan,
  byReferenceToo: boolean,
): Promise<Matches> {
  const { byFingerprint, sameFile, byReference } = await readKnown(db, orgId, plan);
  const byLine = new Map(sameFile);
  const taken = new Set([...sameFile.values()].map(({ id }) => id));
  const isFree = ({ id }: Known) => !taken.has(id);
  const claim = ({ line }: PlannedRow, known: Known | undefined) => {
    if (!known) return false;
    taken.add(known.id);
    byLine.set(line, known);
    return true;
  };

  let numbered: PlannedRow[] = [];
  const uses = new Map<string, number>();
  for (const batch of plan.batches) {
    for (const row of unpack<PlannedRow>(batch.rows)) {
      const reference = row.likeness?.reference ?? '';
      if (byReference.has(reference)) uses.set(reference, (uses.get(reference) ?? 0) + 1);
      if (byLine.has(row.line)) continue;
      const same = byFingerprint.get(row.fingerprint) ?? [];
      while (same[0] && !isFree(same[0])) same.shift();
      if (!claim(row, same[0]) && byReference.has(reference)) numbered.push(row);
    }
    await giveWay();
  }

  // A reference alone is too little: two registers, or two years of one, can both count from 1.
  const settle = async (fits: (row: Likeness, known: Known & Likeness) => boolean) => {
    const open: PlannedRow[] = [];
    for (const [index, row] of numbered.entries()) {
      const { likeness } = row;
      const candidates = byReference.get(likeness?.reference ?? '') ?? [];
      // What thousands of rows share, such as "n/a", is no reference.
      const isMeant = (known: Known & Likeness) => !!likeness && isFree(known) && fits(likeness, known);
      if (candidates.length > SLICE || !claim(row, candidates.find(isMeant))) open.push(row);
      if (index % SLICE === 0) await giveWay();
    }
    numbered = open;
  };
  if (byReferenceToo) {
    await settle((row, known) => row.day === known.day);
    const isOnlyUse = ({ reference }: Likeness) => uses.get(reference) === 1;
    // "Cut finger" can be number 1 in two years, so the words count only within a year.
    await settle((row, known) => row.title === known.title && row.day.slice(0, 4) === known.day.slice(0, 4));
    const sameRegister = new Set([...byLine.values()].map(({ importId }) => importId));
    await settle((row, known) => isOnlyUse(row) && sameRegister.has(known.importId));
  }
  const hasFreeNamesake = ({ likeness }: PlannedRow) =>
    byReference.get(likeness?.reference ?? '')?.some(isFree);
  return { byLine, lookalikes: numbered.slice(0, SLICE).filter(hasFreeNamesake) };
}
