import { inquiryId } from '@incident/core/records/investigation';
import { DAY } from '@incident/core/time/calendar';
import { expect, onTestFinished, test } from 'vitest';
import { registerTeam } from '../support/client';
import { startTestServer } from '../support/server';

async function team() {
  const start = Date.parse('2127-01-06T09:00:00+01:00');
  const server = await startTestServer({ now: () => start });
  onTestFinished(server.close);
  const members = await registerTeam(server.url, { timeZone: 'Europe/Amsterdam' });
  async function pass(days) {
    await server.services.jobs.drain();
    for (let day = 0; day < days; day++) {
      server.advanceClock(DAY);
      await server.services.jobs.drain();
    }
  }
  return { ...members, pass, incidentId: await members.coordinator.report() };
}

const diary = async (member, pattern) =>
  (await member.all('alert'))
    .filter(({ kind }) => pattern.test(kind))
    .map(({ kind, createdAt }) => `${createdAt.slice(5, 10)} ${kind}`)
    .sort();

test('a deadline reminds those who may see injury data, follows a correction, and stops once the report is sent', async () => {
  const { admin, coordinator, reporter, incidentId, pass } = await team();
  const id = inquiryId(incidentId);
  await coordinator.edit('incident', incidentId, { sharedWith: [reporter.uid] });
  // Monday 6 January, so it is due on Monday the 27th.
  await coordinator.edit('inquiry', id, { incidentId, investigatedBy: 'employer', letterOn: '2127-01-06' });
  await pass(8);
  await coordinator.edit('inquiry', id, { dueOn: '2127-01-17' });
  await pass(5);
  await coordinator.edit('inquiry', id, { sentOn: '2127-01-19' });
  await pass(20);

  const told = [
    '01-13 reportDue',
    '01-14 reportDue',
    '01-15 reportDue',
    '01-17 reportDue',
    '01-18 reportLate',
  ];
  const settled = (member) => diary(member, /^report[DL]/);
  expect([await settled(admin), await settled(coordinator), await settled(reporter)]).toEqual([
    told,
    told,
    [],
  ]);
});

test('a request to sign is one line for the signer, and their signature one for whoever asked', async () => {
  const { admin, coordinator, reporter, incidentId } = await team();
  const id = await coordinator.create('signoff', { incidentId, ownerUid: reporter.uid });
  expect(await diary(reporter, /./)).toEqual(['01-06 toSign']);
  await reporter.edit('signoff', id, { signed: true });
  expect([await diary(coordinator, /sign/i), await diary(admin, /sign/i)]).toEqual([['01-06 signed'], []]);
});

test('only the signer can decline, with a reason that stays on record until they sign after all', async () => {
  const { coordinator, reporter, incidentId } = await team();
  const id = await coordinator.create('signoff', { incidentId, ownerUid: reporter.uid });
  const refusal = async (member, edit) =>
    (await member.send({ entity: 'signoff', recordId: id, ...edit })).error?.code;
  const declining = { fields: { declineReason: 'The cause is wrong' } };
  expect(await refusal(coordinator, declining)).toBe('forbidden');
  expect(await refusal(reporter, declining)).toBeUndefined();
  expect(await diary(coordinator, /sign|declined/i)).toEqual(['01-06 declined']);
  expect(await refusal(reporter, { fields: { declineReason: null } })).toBe('required');
  expect(await refusal(coordinator, { op: 'delete' })).toBe('forbidden');

  await reporter.edit('signoff', id, { signed: true });
  expect(await coordinator.find('signoff', id)).not.toHaveProperty('declineReason');
  expect(await refusal(reporter, declining)).toBe('forbidden');
});
