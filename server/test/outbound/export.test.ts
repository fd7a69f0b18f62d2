import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { documentContentTypes, documentFormats } from '../../src/foundation/documents/model';
import { registerAdmin, type TestMember } from '../support/client';
import { readDocument } from '../support/documents';
import { sharedTestServer } from '../support/fixture';
import { testPhoto } from '../support/photos';
import { addAction, customForm } from './setUp';

const server = sharedTestServer();

describe.each(documentFormats)('an export to %s', (format) => {
  async function exported(member: TestMember, id: string, query = '') {
    const { status, headers, bytes } = await member.request(
      'GET',
      `/incidents/${id}/export?format=${format}${query}`,
    );
    expect([status, headers.get('content-type')]).toEqual([200, documentContentTypes[format]]);
    return readDocument(bytes, format);
  }

  it('holds the number, fields, photos, analysis findings and actions', async () => {
    const admin = await registerAdmin(server.url, {}, 'Anna de Vries');
    const id = await admin.report({
      title: 'Clamp <b>fell</b> & bounced',
      description: 'It landed beside the walkway.',
      occurredAt: '2026-07-01T06:12:00Z',
      siteId: await admin.create('site', { name: 'Site North' }),
      address: 'Kade 1, Rotterdam',
      weather: { tempC: 12, code: 3, windKmh: 18, windDirDeg: 240, source: 'auto' },
      'standardFields.directCause': 'Worn thread',
    });
    const photoIds = [randomUUID(), randomUUID(), randomUUID()];
    await admin.edit('incident', id, {}, { add: { photoPaths: photoIds.map((photo) => `media/${photo}`) } });
    for (const seed of [0, 1])
      await admin.upload('incident', id, await testPhoto({ seed }), { id: photoIds[seed] });
    await admin.create('analysis', {
      incidentId: id,
      method: 'tripod',
      findings: 'Nobody inspects returned clamps.',
    });
    await addAction(admin, id, { dueDate: '2026-07-08' });

    const { text, images } = await exported(admin, id);
    expect(images).toBe(2);
    for (const part of [
      'Incident #1',
      'Clamp <b>fell</b> & bounced',
      'It landed beside the walkway.',
      'Date and time 1 Jul 2026, 08:12',
      'Site North',
      'Kade 1, Rotterdam',
      '12 °C, overcast · SW 18 km/h (3 Bft)',
      'Direct cause Worn thread',
      '1 photo is not available on the server.',
      'Tripod',
      'Nobody inspects returned clamps.',
      'Fit toe boards Anna de Vries · 8 Jul 2026 · Overdue',
    ]) {
      expect(text).toContain(part);
    }
    expect((await exported(admin, id, '&language=nl')).text).toContain('Directe oorzaak Worn thread');
  });

  it("holds each action's evidence, and says how many photos did not fit", async () => {
    const admin = await registerAdmin(server.url);
    const id = await admin.report();
    const photoId = randomUUID();
    const actionId = await addAction(admin, id, { evidencePaths: [`media/${photoId}`] });
    await admin.upload('action', actionId, await testPhoto(), { id: photoId });
    for (let count = 0; count < 5; count++) {
      await addAction(admin, id, {
        title: 'Sort the clamps',
        evidencePaths: Array.from({ length: 10 }, () => `media/${randomUUID()}`),
      });
    }
    const { text, images } = await exported(admin, id);
    expect(images).toBe(1);
    expect(text).toMatch(
      /Evidence \d\. Fit toe boards .*9 photos are not available on the server\. 1 more photo is in the app\./,
    );
  });

  it('leaves injured persons out unless they are asked for', async () => {
    const admin = await registerAdmin(server.url);
    const id = await admin.report({ anyoneHurt: 'yes', 'standardFields.injuryType': 'fracture' });
    await admin.create('injury', { incidentId: id, personName: 'Piet Jansen', injuryType: '020' });
    const { text } = await exported(admin, id);
    expect(text).toContain('Anyone hurt Yes');
    expect(text).not.toMatch(/Piet|fracture/i);
    expect((await exported(admin, id, '&injuries=true')).text).toMatch(/Piet Jansen.*fracture/i);
  });

  it('keeps answers under their own labels after the profile or form has changed', async () => {
    const admin = await registerAdmin(server.url);
    const formId = await admin.create('form', customForm(1, 'Crane number'));
    await admin.edit('organisation', admin.orgId, { standardProfile: 'custom' });
    await admin.create('form', customForm(2, 'Hoist tag'));
    const id = await admin.report();
    await admin.edit('incident', id, {
      'standardFields.client': 'Port of Rotterdam',
      'standardFields.craneNumber': 'K-7',
      'answerForms.craneNumber': formId,
    });
    const { text } = await exported(admin, id);
    expect(text).toContain('Client Port of Rotterdam');
    expect(text).toContain('Crane number K-7');
  });

  it('leaves out an answer while its question is hidden', async () => {
    const admin = await registerAdmin(server.url);
    const id = await admin.report({ 'industryFields.atHeight': 'no', 'industryFields.fallHeight': 2.8 });
    expect((await exported(admin, id)).text).not.toMatch(/Fall height|2\.8/);
    await admin.edit('incident', id, { 'industryFields.atHeight': 'yes' });
    expect((await exported(admin, id)).text).toContain('Fall height 2.8 m');
  });

  it('prints names beyond Western European letters, and never drops a script silently', async () => {
    const admin = await registerAdmin(server.url, {}, 'Łukasz Дмитрий 王伟');
    const { text } = await exported(admin, await admin.report());
    expect(text).toContain(format === 'pdf' ? 'Łukasz Дмитрий □□' : 'Łukasz Дмитрий 王伟');
  });

  it('holds the longest texts whole, even without a space in them', async () => {
    const admin = await registerAdmin(server.url);
    const id = await admin.report({ description: 'Ø'.repeat(5000) });
    await addAction(admin, id, { description: 'Þ'.repeat(5000) });
    const { text } = await exported(admin, id);
    const inFull = text.slice(text.indexOf('What happened, in full'));
    expect([inFull.split('Ø').length - 1, inFull.split('Þ').length - 1]).toEqual([5000, 5000]);
  });
});

it('refuses a format that it does not know', async () => {
  const admin = await registerAdmin(server.url);
  const { status, body } = await admin.request('GET', `/incidents/${await admin.report()}/export?format=exe`);
  expect([status, body.error?.field]).toEqual([400, 'format']);
});
