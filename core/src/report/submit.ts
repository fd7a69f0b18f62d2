import { dequal } from 'dequal';
import { problem, Refusal, type Problem } from '../problems';
import { incidentKind } from '../kinds/incident';
import type { IncidentStatus } from '../records/incident';
import { parseOrRefuse } from '../records/values';
import type { Edit } from '../sync/protocol';
import { reportFields, type ReportInput } from './input';

type Field = (typeof reportFields)[number];
export type ReportProblems = Partial<Record<Field, Problem>>;

const observedFields: readonly Field[] = [
  'title',
  'description',
  'siteId',
  'lat',
  'lng',
  'accuracyM',
  'address',
];

function observationOf({ incidentId, values }: ReportInput): Edit {
  const given = observedFields.filter((field) => values[field] !== undefined);
  return {
    entity: 'observation',
    recordId: incidentId,
    fields: { type: 'unsafe_situation', ...Object.fromEntries(given.map((field) => [field, values[field]])) },
    ...(values.photoPaths.length > 0 && { add: { photoPaths: values.photoPaths } }),
  };
}

/** The change that saves the report. Without a `status`, an edit leaves it as it is. */
export function editOf(report: ReportInput, status?: IncidentStatus): Edit {
  if (report.unsafeSituation) return observationOf(report);
  const { incidentId, values, original, base, time } = report;
  const fields: Record<string, unknown> = status ? { status } : {};
  for (const field of reportFields) {
    if (!dequal(values[field], original?.[field])) fields[field] = values[field] ?? null;
  }
  // The write path reads each of these pairs together.
  if (fields.address) fields.addressSource = values.addressSource;
  if (fields.lat && values.accuracyM) fields.accuracyM = values.accuracyM;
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
export function problemsIn(report: ReportInput, now: number, status?: IncidentStatus): ReportProblems {
  const { values, original, time, unsafeSituation } = report;
  const problems: ReportProblems = {};
  if (status === 'reported' && !unsafeSituation && !values.category) {
    problems.category = problem('required', { field: 'category' });
  }
  for (const field of unsafeSituation ? observedFields : reportFields) {
    const schema = incidentKind.fields[field];
    try {
      if (schema && values[field] !== undefined) parseOrRefuse<unknown>(schema, values[field], field);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      problems[field] = error.problem;
    }
  }
  if (
    !unsafeSituation &&
    time === 'picked' &&
    values.occurredAt !== original?.occurredAt &&
    Date.parse(values.occurredAt) > now
  ) {
    problems.occurredAt = problem('in_future', { field: 'occurredAt' });
  }
  return problems;
}
