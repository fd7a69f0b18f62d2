import { hash, randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import { HOUR } from '@incident/core/time/calendar';
import axios from 'axios';
import contentDisposition from 'content-disposition';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { readDossier } from '../src/features/exports/dossier';
import { registerAdmin, registerTeam, type TestMember } from './support/client';
import { sharedTestServer } from './support/fixture';
import { testPhoto } from './support/photos';

const server = sharedTestServer();
const pdf = Buffer.from('%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n');
const heic = Buffer.concat([
  Buffer.from([0, 0, 0, 24]),
  Buffer.from('ftypheic\0\0\0\0mif1heic'),
  Buffer.alloc(64),
]);

async function storedKeys({ orgId }: TestMember) {
  const rows = await server.services.db
    .selectFrom('media')
    .select('file_key')
    .where('org_id', '=', orgId)
    .execute();
  return rows.map(({ file_key }) => file_key);
}

async function isStored(key = '') {
  const stream = await server.services.files.open(key);
  stream?.destroy();
  return stream !== undefined;
}

describe('photos', () => {
  test('a photo sent twice is stored once, and shown only to those who see its incident', async () => {
    const { admin, coordinator, reporter } = await registerTeam(server.url);
    const [id, photo] = [randomUUID(), await testPhoto()];
    const path = `media/${id}`;
    const incident = await reporter.report({ photoPaths: [path] });
    expect((await coordinator.request('GET', `/${path}`)).status).toBe(404);
    await coordinator.edit('incident', incident, { status: 'investigating' });

    const send = () => reporter.upload('incident', incident, photo, { id });
    const replies = [...(await Promise.all([send(), send()])), await send()];
    expect(replies.map(({ body }) => body)).toEqual(
      Array(3).fill({ path, bytes: photo.length, sha256: hash('sha256', photo) }),
    );
    expect(await storedKeys(admin)).toHaveLength(1);
    const shown = await coordinator.request('GET', `/${path}`);
    expect([shown.headers.get('content-type'), shown.bytes]).toEqual(['image/jpeg', photo]);

    for (const outsider of [await admin.invite('reporter'), await registerAdmin(server.url)]) {
      await outsider.report({ photoPaths: [path] });
      expect((await outsider.request('GET', `/${path}`)).status).toBe(404);
      expect((await outsider.upload('incident', incident, photo)).status).toBe(404);
    }
  });

  test('a stored photo cannot be replaced, and a reader cannot fill a slot', async () => {
    const { admin, reporter } = await registerTeam(server.url);
    const incident = await admin.report({ sharedWith: [reporter.uid] });
    const id = randomUUID();
    expect((await reporter.upload('incident', incident, await testPhoto(), { id })).status).toBe(403);
    await admin.upload('incident', incident, await testPhoto(), { id });
    expect((await admin.upload('incident', incident, await testPhoto({ seed: 1 }), { id })).status).toBe(409);
  });

  test('a path that is on its way cannot be taken for another record, nor does its file go into that one’s export', async () => {
    const { admin, reporter } = await registerTeam(server.url);
    const [id, photo] = [randomUUID(), await testPhoto()];
    const photoPaths = [`media/${id}`];
    const first = await admin.report({ photoPaths, sharedWith: [reporter.uid] });
    const second = await reporter.report({ photoPaths });
    const taken = await reporter.upload('incident', second, await testPhoto({ seed: 1 }), { id });
    expect(taken.body.error?.code).toBe('file_id_taken');

    expect((await admin.upload('incident', first, photo, { id })).status).toBe(200);
    const photosOf = async (incident: string) => [
      ...(await readDossier(server.services, admin.actor, incident, { injuryData: false })).photos.values(),
    ];
    expect([await photosOf(first), await photosOf(second)]).toEqual([[photo], [undefined]]);
  });

  test('a large photo with metadata comes back upright, at 1600 px and bare', async () => {
    const admin = await registerAdmin(server.url);
    const photo = await sharp(await testPhoto({ width: 3200, height: 2400 }))
      .withExif({ IFD0: { Make: 'Phone' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const { body } = await admin.upload('incident', await admin.report(), photo);
    expect(body.sha256).toBe(hash('sha256', photo));
    const { width, height, exif } = await sharp(
      (await admin.request('GET', `/${body.path}`)).bytes,
    ).metadata();
    expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
  });

  test.each([
    ['text named .jpg', async () => Buffer.from('not a photo'), 415, 'not_an_image'],
    ['an empty file', async () => Buffer.alloc(0), 415, 'not_an_image'],
    [
      'a drawing that can hold scripts',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      415,
      'not_an_image',
    ],
    [
      'half a photo',
      async () => (await testPhoto({ width: 1200, height: 900 })).subarray(0, 2000),
      415,
      'not_an_image',
    ],
    [
      'a photo of 400 megapixels',
      async () => {
        const photo = await testPhoto();
        // The frame header: marker, length and precision, then height and width.
        const sizeAt = photo.indexOf(Buffer.from('ffc00011', 'hex')) + 5;
        photo.writeUInt16BE(20_000, sizeAt);
        photo.writeUInt16BE(20_000, sizeAt + 2);
        return photo;
      },
      413,
      'too_many_pixels',
    ],
    ['a PDF', async () => pdf, 415, 'not_an_image'],
    ['HEIC', async () => heic, 415, 'heic_unsupported'],
    ['one byte over 10 MB', async () => Buffer.alloc(10 * 1024 * 1024 + 1), 413, 'file_too_large'],
    ['30 MB', async () => Buffer.alloc(30 * 1024 * 1024), 413, 'file_too_large'],
  ])('%s is refused', async (_name, make, status, code) => {
    const admin = await registerAdmin(server.url);
    const { body, ...reply } = await admin.upload('incident', await admin.report(), await make());
    expect([reply.status, body.error]).toMatchObject([status, { code, field: 'file' }]);
  });

  test('a JPEG that lacks only its end marker is stored whole', async () => {
    const admin = await registerAdmin(server.url);
    const photo = await testPhoto();
    const { body } = await admin.upload('incident', await admin.report(), photo.subarray(0, -2));
    expect((await admin.request('GET', `/${body.path}`)).bytes).toEqual(photo);
  });

  test('an eleventh photo is refused', async () => {
    const admin = await registerAdmin(server.url);
    const [incident, photo] = [await admin.report(), await testPhoto()];
    const replies = await Promise.all(
      Array.from({ length: 11 }, () => admin.upload('incident', incident, photo)),
    );
    expect(replies.flatMap(({ body }) => body.error?.code ?? [])).toEqual(['too_many_photos']);
  });

  test('an upload that is refused halfway leaves its connection fit for the next request', async () => {
    const { token } = await registerAdmin(server.url);
    const httpAgent = new Agent({ keepAlive: true, maxSockets: 1 });
    onTestFinished(() => httpAgent.destroy());
    const headers = { authorization: `Bearer ${token}` };
    const http = axios.create({
      baseURL: server.url,
      httpAgent,
      headers,
      proxy: false,
      validateStatus: null,
    });
    const form = new FormData();
    for (const name of ['a.jpg', 'b.jpg']) form.append('file', new Blob([Buffer.alloc(2_000_000)]), name);
    const body = new Response(form);
    const type = { 'content-type': body.headers.get('content-type') };
    const refused = await http.post('/media', Buffer.from(await body.arrayBuffer()), { headers: type });
    expect([refused.status, (await http.get('/sync')).status]).toEqual([400, 200]);
  });

  test('a malformed upload gets a 4xx', async () => {
    const admin = await registerAdmin(server.url);
    const cutShort = await admin.request('POST', '/media', '--x\r\nbroken', {
      'content-type': 'multipart/form-data; boundary=x',
    });
    const others = await Promise.all(
      [{}, new FormData()].map((body) => admin.request('POST', '/media', body)),
    );
    const wrongKind = await admin.upload('member', admin.uid, await testPhoto());
    expect([cutShort, ...others, wrongKind].map(({ status }) => status)).toEqual([400, 400, 400, 400]);
  });
});

describe('attachments', () => {
  test('an attachment is a download under its display name', async () => {
    const { coordinator, reporter } = await registerTeam(server.url);
    const [id, attachmentName] = [randomUUID(), 'tripod café (1).pdf'];
    const fields = {
      incidentId: await reporter.report(),
      method: 'tripod',
      findings: 'Barrier missing',
      attachmentName,
    };
    const analysis = await coordinator.create('analysis', { ...fields, attachmentPath: `media/${id}` });
    const page = Buffer.from('<html><script>1</script></html>');
    expect(
      (await coordinator.upload('analysis', analysis, page, { id, name: attachmentName })).body.error?.code,
    ).toBe('attachment_type');
    expect((await coordinator.upload('analysis', analysis, pdf, { id, name: id })).status).toBe(200);

    const { headers, bytes } = await reporter.request('GET', `/media/${id}`);
    expect([headers.get('content-type'), bytes]).toEqual(['application/pdf', pdf]);
    expect(contentDisposition.parse(headers.get('content-disposition') ?? '')).toMatchObject({
      type: 'attachment',
      parameters: { filename: attachmentName },
    });
  });
});

describe('removal', () => {
  test('a file goes when its record drops it, or is deleted', async () => {
    const admin = await registerAdmin(server.url);
    const ids = [randomUUID(), randomUUID()];
    const incident = await admin.report({ photoPaths: ids.map((id) => `media/${id}`) });
    for (const id of ids) await admin.upload('incident', incident, await testPhoto(), { id });
    const keys = await storedKeys(admin);
    const stillStored = async () => {
      await server.services.jobs.drain();
      return (await Promise.all(keys.map(isStored))).filter(Boolean).length;
    };

    await admin.edit('incident', incident, {}, { remove: { photoPaths: [`media/${ids[0]}`] } });
    expect(await stillStored()).toBe(1);
    await admin.send({ entity: 'incident', recordId: incident, op: 'delete' });
    expect(await stillStored()).toBe(0);
    expect((await admin.upload('incident', incident, await testPhoto())).body.error?.code).toBe('deleted');
  });

  test('a photo whose incident is deleted during the upload does not stay behind', async () => {
    const admin = await registerAdmin(server.url);
    const incident = await admin.report();
    const { files, jobs } = server.services;
    const { put } = files;
    const spy = vi.spyOn(files, 'put').mockImplementationOnce(async (key, bytes) => {
      await put(key, bytes);
      await admin.send({ entity: 'incident', recordId: incident, op: 'delete' });
    });
    expect((await admin.upload('incident', incident, await testPhoto())).status).toBe(404);
    server.advanceClock(HOUR);
    await jobs.drain();
    expect(await isStored(spy.mock.calls[0]?.[0])).toBe(false);
  });
});
