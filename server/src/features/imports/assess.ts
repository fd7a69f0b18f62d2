import { listed, quoted } from '@incident/core/imports/cells';
import { shorten } from '@incident/core/text/excerpt';
import {
  importLimits,
  type Difference,
  type ImportReply,
  type RowView,
} from '@incident/core/imports/protocol';
import type { RowRecords } from '@incident/core/imports/rows';
import { problem } from '@incident/core/problems';
import type { Db } from '../../foundation/db/tables';
import { giveWay } from '../../foundation/giveWay';
import { correctionsFor } from './corrections';
import { matchRows, type Matches } from './duplicates';
import { unpack } from './packing';
import type { Plan, PlannedBatch, PlannedRow, RowPlace } from './plan.worker';

export type Row = PlannedRow & RowRecords;

/** A batch's rows: those that are new, and those that an earlier import made an incident of. */
export function sortRows(batch: PlannedBatch, { byLine }: Matches) {
  const records = unpack<RowRecords>(batch.records);
  const [fresh, imported]: [Row[], (Row & { incidentId: string })[]] = [[], []];
  unpack<PlannedRow>(batch.rows).forEach((planned, index) => {
    const [row, known] = [Object.assign(planned, records[index]), byLine.get(planned.line)];
    if (!known) fresh.push(row);
    else if (known.importId) imported.push(Object.assign(row, { incidentId: known.id }));
  });
  return { fresh, imported };
}

function viewOf({ row, sheet, incident, siteName }: Row): RowView {
  const { title, occurredAt, category, severity, status, voidReason, nearMiss, reference } = incident;
  const shown = { title, occurredAt, category, severity, status, voidReason, nearMiss, reference };
  return { row, sheet, ...shown, site: siteName };
}

const LISTED_DIFFERENCES = 50;
const LONGEST_SHOWN = 1000;
const brief = (value: unknown) =>
  typeof value === 'string' && value.length > LONGEST_SHOWN ? shorten(value, LONGEST_SHOWN) : value;
const briefly = (one: Difference): Difference => ({ ...one, from: brief(one.from), to: brief(one.to) });

const keyOf = ({ row, sheet }: Pick<RowPlace, 'row' | 'sheet'>) =>
  sheet ? `${row} (${quoted(sheet)})` : String(row);

/** What importing the plan would do to the store as it stands. */
export async function assess(
  db: Db,
  orgId: string,
  plan: Plan,
): Promise<{ reply: ImportReply; matches: Matches }> {
  const { reading, options } = plan;
  const counts = { created: 0, updated: 0, changed: 0, skipped: 0, duplicates: 0 };
  const reply: ImportReply = { ...counts, updates: [], ...reading };
  const matches: Matches = reading.question
    ? { byLine: new Map(), lookalikes: [] }
    : await matchRows(db, orgId, plan, options.changedRows !== 'add');

  // What was wrong with a row that is in, and stays as it is, is no news.
  const settled = new Set<string>();
  const settle = (row: RowPlace) => {
    if (row.problems > 0) settled.add(`${row.row} ${row.sheet}`);
    reply.problemCount -= row.problems;
  };
  for (const failure of plan.failures.filter(({ line }) => matches.byLine.has(line))) {
    reply.failed--;
    settle(failure);
  }

  for (const batch of plan.batches) {
    const planned = unpack<PlannedRow>(batch.rows);
    const known = planned.filter(({ line }) => matches.byLine.has(line));
    reply.created += planned.length - known.length;
    await giveWay();
    if (known.length === 0 && reply.preview.length === importLimits.previewRows) continue;

    const { fresh, imported } = sortRows(batch, matches);
    reply.preview.push(...fresh.slice(0, importLimits.previewRows - reply.preview.length).map(viewOf));
    const corrections = await correctionsFor(db, orgId, imported);
    reply.changed += corrections.length;
    for (const { row, incident, differences } of corrections) {
      if (reply.updates.length === importLimits.listedUpdates) break;
      const shown = differences.slice(0, LISTED_DIFFERENCES).map(briefly);
      reply.updates.push({
        row: row.row,
        sheet: row.sheet,
        number: incident.number,
        title: incident.title,
        differences: shown,
      });
    }
    const corrected = new Set(corrections.map(({ row }) => row.line));
    for (const row of known) if (!corrected.has(row.line)) settle(row);
  }

  reply.problems = reply.problems.filter(({ row, sheet }) => !settled.has(`${row} ${sheet}`));
  if (options.changedRows === 'update') reply.updated = reply.changed;
  if (matches.lookalikes.length > 0) {
    const rows = listed(matches.lookalikes.sort((a, b) => a.line - b.line).map(keyOf));
    reply.notes.push(problem('import_rewritten_rows', { params: { rows } }));
  }
  return { reply: withTotals(reply), matches };
}

export function withTotals(reply: ImportReply): ImportReply {
  const skipped = reply.rows - reply.created - reply.updated;
  return { ...reply, skipped, duplicates: skipped - reply.failed };
}
