import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { Client, registerAdmin } from './support/client';
import { guestReport, hangPoster, receiptHolder } from './support/guest';
import { testPhoto } from './support/photos';
import { startServerProcess } from './support/process';
import { temporaryFolder } from './support/store';

test('nothing that is stored or logged identifies an anonymous writer, even one who is signed in', async () => {
  const DATA_DIR = await temporaryFolder();
  const server = await startServerProcess({ DATA_DIR, LOG_LEVEL: 'debug', TRUST_PROXY: '127.0.0.1' });
  onTestFinished(() => server.kill('SIGKILL').then(() => rm(DATA_DIR, { recursive: true })));
  const admin = await registerAdmin(server.url);
  const member = await admin.invite('reporter');
  const { token } = await hangPoster(admin);

  const headers = {
    'x-forwarded-for': '198.51.100.77',
    'user-agent': 'Fonofon9',
    'accept-language': 'pl-PL',
  };
  const photoId = randomUUID();
  const body = guestReport({ photoPaths: [`media/${photoId}`], contactDetails: { name: ' ', phone: '' } });
  const send = (report) =>
    new Client(server.url, member.token).request('POST', `/guest/${token}/reports`, report, headers);
  expect((await send({ ...body, title: '' })).status).toBe(400);
  expect((await send(body)).status).toBe(200);

  const writer = receiptHolder(server.url, body.receipt, headers);
  const exif = { IFD0: { Artist: 'Kowalski' } };
  const photo = await sharp(await testPhoto())
    .withExif(exif)
    .toBuffer();
  expect(photo.includes('Kowalski')).toBe(true);
  expect((await writer.photo(photoId, photo, 'marek-selfie.jpg')).status).toBe(200);
  await admin.create('message', { incidentId: body.id, text: 'Where?', guestReportId: body.id });
  expect((await writer.answer('At the gate')).status).toBe(200);

  const incident = await admin.find('incident', body.id);
  expect(incident).not.toHaveProperty('contactDetails');
  const history = await admin.ok('GET', `/incidents/${body.id}/history`);
  expect(JSON.stringify([incident, history])).not.toContain(member.uid);
  await server.kill('SIGTERM');

  const files = (await readdir(DATA_DIR, { recursive: true, withFileTypes: true })).filter((one) =>
    one.isFile(),
  );
  const stored = Buffer.concat(
    await Promise.all(files.map((one) => readFile(path.join(one.parentPath, one.name)))),
  );
  expect(stored.includes('At the gate')).toBe(true);
  const guestLines = server
    .output()
    .split('\n')
    .filter((line) => line.includes('/guest/'));
  expect(guestLines).toHaveLength(4);
  expect(guestLines.join()).not.toMatch(/uid|orgId|127\.0\.0\.1/);
  for (const trace of [...Object.values(headers), 'Kowalski', 'marek', body.receipt]) {
    expect(stored.includes(trace), trace).toBe(false);
    expect(server.output()).not.toContain(trace);
  }
});
