import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { registerTeam } from './support/client';
import { sharedTestServer } from './support/fixture';
import { testPhoto } from './support/photos';

const server = sharedTestServer();

test("a reporter can neither withdraw nor supply a coordinator's photo that is on its way, only their own", async () => {
  const { coordinator, reporter } = await registerTeam(server.url);
  const [own, theirs] = [randomUUID(), randomUUID()];
  const recordId = await reporter.report({ photoPaths: [`media/${own}`] });
  const add = { photoPaths: [`media/${theirs}`] };
  await coordinator.edit('incident', recordId, { status: 'investigating' }, { add });
  const withdraw = async (id) =>
    (await reporter.request('POST', `/media/${id}/withdraw`, { entity: 'incident', recordId })).status;
  const upload = async (member) =>
    (await member.upload('incident', recordId, await testPhoto(), { id: theirs })).status;

  expect([await withdraw(theirs), await upload(reporter), await withdraw(own)]).toEqual([403, 403, 204]);
  expect((await coordinator.find('incident', recordId)).photoPaths).toEqual([`media/${theirs}`]);
  expect(await upload(coordinator)).toBe(200);
});
