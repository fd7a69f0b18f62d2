import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { OrgWrite } from '../../src/foundation/records/orgWrite';
import { incidentFields, registerAdmin } from '../support/client';
import { sharedTestServer } from '../support/fixture';
import { erase, findingsOf } from './support';

const server = sharedTestServer();

test('an erasure that is cut off keeps who the person is, so that asking again finishes it', async () => {
  const admin = await registerAdmin(server.url);
  const incidentId = await admin.report();
  await admin.create('injury', { incidentId, personName: 'Ewa Kowalski' });
  const fields = incidentFields({ description: 'Seen by Ewa Kowalski.' });
  await admin.push(
    Array.from({ length: 120 }, () => ({ entity: 'incident', recordId: randomUUID(), fields })),
  );
  const found = await findingsOf(admin, 'Ewa Kowalski');
  expect(found.items).toHaveLength(121);

  const { erase: carryOn } = OrgWrite.prototype;
  let calls = 0;
  const spy = vi.spyOn(OrgWrite.prototype, 'erase').mockImplementation(function (...given) {
    return ++calls > 70 ? Promise.reject(new Error('The disk is full.')) : carryOn.apply(this, given);
  });
  const keys = found.items.map(({ key }) => key);
  expect((await admin.request('POST', '/privacy/erasures', { keys, terms: found.terms })).status).toBe(500);
  spy.mockRestore();

  const left = await findingsOf(admin, 'Ewa Kowalski');
  expect(left.items.length).toBeLessThan(121);
  expect(left.items.map(({ what }) => what)).toContain('injured');
  await erase(admin, left, left.items);
  expect((await findingsOf(admin, 'Ewa Kowalski')).items).toEqual([]);
});
