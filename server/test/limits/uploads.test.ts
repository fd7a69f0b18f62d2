import { randomUUID } from 'node:crypto';
import { describeProblem } from '@incident/core/problems';
import { DAY, HOUR } from '@incident/core/time/calendar';
import { expect, onTestFinished, test, vi } from 'vitest';
import { memberAllowance } from '../../src/features/media/allowance';
import { callsOf, statusOfFile, titlesAt } from '../device/support';
import { registerAdmin, registerTeam } from '../support/client';
import { gate, TestDevice } from '../support/device';
import { testPhoto } from '../support/photos';
import { startTestServer } from '../support/server';

async function setUp(env = {}) {
  const server = await startTestServer({ env });
  onTestFinished(server.close);
  return server;
}

test("past a member's gigabyte a day their text arrives, and their files wait on the device until tomorrow", async () => {
  const server = await setUp();
  const { coordinator, reporter } = await registerTeam(server.url);
  const [first, id, photo] = [await reporter.report(), randomUUID(), await testPhoto()];
  await memberAllowance(server.services, reporter.uid).spend(1e9 - 60_000);
  expect((await reporter.upload('incident', first, photo, { id })).status).toBe(200);
  expect(await reporter.upload('incident', first, photo)).toMatchObject({
    status: 429,
    body: { error: { code: 'too_many_requests', message: expect.stringContaining('1 GB') } },
  });
  // A repeat is no new file, and others have their own allowance.
  expect((await reporter.upload('incident', first, photo, { id })).status).toBe(200);
  expect((await coordinator.upload('incident', first, photo)).status).toBe(200);

  const device = await TestDevice.synced(reporter);
  const path = await device.takePhoto();
  await device.report({ title: 'With a photo', photoPaths: [path] });
  await device.engine.sync();
  await device.report({ title: 'After that' });
  await device.engine.sync();
  expect(await titlesAt(coordinator)).toEqual(expect.arrayContaining(['With a photo', 'After that']));
  expect(callsOf(device, 'upload')).toHaveLength(1);
  expect([device.status.unsynced.size, device.status.refused]).toEqual([1, 0]);
  expect(describeProblem(device.status.failure!, 'nl')).toContain('Je tekst komt gewoon aan');

  server.advanceClock(DAY + HOUR);
  device.clockAhead = DAY + HOUR;
  await device.sync();
  expect(await statusOfFile(coordinator, path)).toBe(200);
});

test('tries that the server failed to store use up nothing of the day', async () => {
  const server = await setUp({ LOG_LEVEL: 'silent' });
  const admin = await registerAdmin(server.url);
  const [incident, id, photo] = [await admin.report(), randomUUID(), await testPhoto()];
  await memberAllowance(server.services, admin.uid).spend(1e9 - 60_000);
  vi.spyOn(server.services.files, 'put').mockRejectedValueOnce(new Error('The bucket is away.'));
  expect((await admin.upload('incident', incident, photo, { id })).status).toBe(500);
  expect((await admin.upload('incident', incident, photo, { id })).status).toBe(200);
  expect((await admin.upload('incident', incident, photo)).status).toBe(429);
});

test('a usual photo passes large work, and a large one waits for it', async () => {
  const server = await setUp();
  const admin = await registerAdmin(server.url);
  const incident = await admin.report();
  const { heavyWork } = server.services;
  const busy = gate();
  const running = heavyWork.run('large', 'another', busy.pass);
  const asked = vi.spyOn(heavyWork, 'run');
  const { default: sharp } = await import('sharp');
  const large = await sharp(await testPhoto({ width: 4000, height: 3000 }))
    .jpeg({ progressive: true })
    .toBuffer();

  const id = randomUUID();
  const waiting = admin.upload('incident', incident, large, { id });
  await expect.poll(() => asked.mock.calls.map(([weight]) => weight), { timeout: 30_000 }).toContain('large');
  expect((await admin.upload('incident', incident, await testPhoto())).status).toBe(200);
  expect(await statusOfFile(admin, `media/${id}`)).toBe(404);
  busy.open();
  await running;
  expect((await waiting).status).toBe(200);
});

test('a device keeps a photo for which the server was too busy, and sends it again', async () => {
  const server = await setUp();
  const admin = await registerAdmin(server.url);
  const device = await TestDevice.synced(admin);
  const busy = gate();
  const line = Array.from({ length: 250 }, () =>
    server.services.heavyWork.run('small', admin.orgId, busy.pass),
  );
  const path = await device.takePhoto();
  await device.report({ photoPaths: [path] });
  await device.engine.sync();
  expect(device.status).toMatchObject({ refused: 0, failure: { reason: 'server_busy' } });
  busy.open();
  await Promise.all(line);
  await device.sync();
  expect(await statusOfFile(admin, path)).toBe(200);
});
