import { expect, test } from 'vitest';
import { caseFileOf, isUpToDate, wholeFileOf } from '../src/forms/caseFile';
import { recordsOf } from './kpis/support';

const incidentId = 'incident-0';
const rows = { incident: [{ siteId: 'site-0' }], site: [{ name: 'Quay' }], injury: [{ incidentId }] };
const records = recordsOf(rows);
const incident = records.get('incident', incidentId)!;

/** The same records, but for those of one kind. */
function withOther(kind, list) {
  const other = recordsOf({ [kind]: list });
  const sourceOf = (entity) => (entity === kind ? other : records);
  return {
    get: (entity, id) => sourceOf(entity).get(entity, id),
    children: (entity, id) => sourceOf(entity).children(entity, id),
  };
}

test('a file is outdated by another site, and by a changed, added or removed record that it holds', () => {
  const file = caseFileOf(records, incident);
  expect(isUpToDate(file, records)).toBe(true);
  expect(isUpToDate(file, withOther('site', [{ name: 'Quay North' }]))).toBe(false);
  expect(isUpToDate(file, withOther('injury', [{ incidentId, died: 'yes' }]))).toBe(false);
  expect(isUpToDate(file, withOther('injury', []))).toBe(false);
  expect(isUpToDate(file, withOther('notice', [{ incidentId }]))).toBe(false);
});

test('a statement outdates only the whole file', () => {
  const withStatement = withOther('statement', [{ incidentId }]);
  expect(isUpToDate(caseFileOf(records, incident), withStatement)).toBe(true);
  expect(isUpToDate(wholeFileOf(records, incident), withStatement)).toBe(false);
});
