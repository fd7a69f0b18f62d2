import { dequal } from 'dequal';
import { problem, Refusal, type Problem } from '../problems';
import { incidentKind } from '../kinds/incident';
import type { IncidentStatus } from '../records/incident';
import { parseOrRefuse } from '../records/values';
import type { Edit } from '../sync/protocol';
import { reportFields, type ReportInput } from './input';

type Field = (typeof reportFields)[number];
export type ReportProblems = Partial<Record<Field, Problem>>;

/** The change that saves the report. Without a `status`, an edit leaves it as it is. */
export function editOf(
  { incidentId, values, original, base, time }: ReportInput,
  status?: IncidentStatus,
): Edit {
  const fields: Record<string, unknown> = status ? { status } : {};
  for (const field of reportFields) {
    if (!dequal(values[field], original?.[field])) fields[field] = values[field] ?? null;
  }
  // The write path reads each of these pairs together.
  if (fields.address) fields.addressSource = values.addressSource;
  if (fields.occurredAt && values.weather?.source === 'auto') fields.weather = values.weather;

  const had = original?.photoPaths ?? [];
  const added = values.photoPaths.filter((path) => !had.includes(path));
  const removed = had.filter((path) => !values.photoPaths.includes(path));
  return {
    entity: 'incident',
    recordId: incidentId,
    fields,
    ...(base !== undefined && { base }),
    ...(added.length > 0 && { add: { photoPaths: added } }),
    ...(removed.length > 0 && { remove: { photoPaths: removed } }),
    ...('occurredAt' in fields && { fromClock: time !== 'picked' }),
  };
}

/** Every field's problem at once, by the record's own schemas; the write path stops at the first. */
export function problemsIn({ values, original, time }: ReportInput, now: number): ReportProblems {
  const problems: ReportProblems = {};
  for (const field of reportFields) {
    const schema = incidentKind.fields[field];
    try {
      if (schema && values[field] !== undefined) parseOrRefuse<unknown>(schema, values[field], field);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      problems[field] = error.problem;
    }
  }
  if (
    time === 'picked' &&
    values.occurredAt !== original?.occurredAt &&
    Date.parse(values.occurredAt) > now
  ) {
    problems.occurredAt = problem('in_future', { field: 'occurredAt' });
  }
  return problems;
}
