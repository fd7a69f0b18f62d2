import { signatureOf } from '@incident/core/investigation/signoffs';
import { inquiryId } from '@incident/core/records/investigation';
import { randomUUID } from 'node:crypto';
import readXlsxFile from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { documentFormats, type DocumentFormat } from '../../src/foundation/documents/model';
import { readCaseFiles } from '../../src/foundation/records/caseFiles';
import { addAction } from '../outbound/setUp';
import { registerAdmin, registerTeam, type TestMember } from '../support/client';
import { readDocument, readFirstPage } from '../support/documents';
import { sharedTestServer } from '../support/fixture';
import { testPhoto } from '../support/photos';

const server = sharedTestServer();

async function exported(member: TestMember, id: string, query = '', format: DocumentFormat = 'pdf') {
  const { status, bytes } = await member.request('GET', `/incidents/${id}/export?format=${format}${query}`);
  expect(status).toBe(200);
  return { ...(await readDocument(bytes, format)), bytes };
}

async function sign(member: TestMember, id: string) {
  const request = await member.create('signoff', { incidentId: id, ownerUid: member.uid });
  const [file] = await readCaseFiles(
    server.services.db,
    member.orgId,
    [(await member.find('incident', id))!],
    [],
  );
  await member.edit('signoff', request, signatureOf(file!, { uid: member.uid, role: 'admin' })!);
}

/** A fall with all that the employer's report asks for. */
async function finishedCase() {
  const admin = await registerAdmin(server.url, {}, 'Anna de Vries');
  await admin.edit('organisation', admin.orgId, { address: 'Dijk 2, Delft', registrationNumber: '12345678' });
  const incidentId = await admin.report({
    title: 'Fall from a scaffold',
    description: 'A roofer stepped off the end of the deck.',
    address: 'Kade 1',
    occurredAt: '2026-07-01T06:12:00Z',
    anyoneHurt: 'yes',
    severity: 'serious',
    standardFields: {
      activity: 'Carrying tiles',
      immediateAction: 'Called 112',
      investigator: admin.uid,
      directCause: 'No end rail',
      riskAssessment: 'risk_missing',
      riskAssessmentText: 'Altering scaffolds is added',
      alsoAffected: ['damage'],
      claimRef: 'CLAIM-9',
    },
  });
  const add = (entity: Parameters<TestMember['create']>[0], fields: object) =>
    admin.create(entity, { incidentId, ...fields });
  await add('injury', {
    personName: 'Piet Bos',
    jobTitle: 'Roofer',
    relation: 'employee',
    injuryType: '020',
    treatment: 'admitted',
  });
  await add('notice', {
    party: 'inspectorate',
    notifiedAt: '2026-07-01T08:00:00Z',
    notifiedBy: 'Anna',
    reference: 'NLA-77',
  });
  await admin.edit('inquiry', inquiryId(incidentId), {
    incidentId,
    investigatedBy: 'employer',
    letterOn: '2026-07-03',
  });
  await add('moment', { happenedAt: '2026-07-01T05:30:00Z', text: 'The rail is taken off' });
  await add('statement', { witnessName: 'Hassan', takenOn: '2026-07-02', text: 'I shouted.' });
  await add('analysis', { method: 'tripod', findings: 'The handover failed.' });
  const cause = await add('cause', {
    text: 'Anyone may alter a scaffold',
    factor: 'error_enforcing_conditions',
  });
  await addAction(admin, incidentId, {
    title: 'Lock the rails',
    controlLevel: 'engineering',
    causeIds: ['direct', cause],
    dueDate: '2099-01-05',
  });
  await sign(admin, incidentId);
  return { admin, id: incidentId, add };
}

describe('the report', () => {
  it('tells the story on its first page', async () => {
    const { admin, id } = await finishedCase();
    const page = await readFirstPage((await exported(admin, id)).bytes);
    for (const part of [
      'Test Bouw',
      'Fall from a scaffold',
      'stepped off the end',
      'Kade 1',
      'Severity Serious',
      'No end rail',
      'Anyone may alter a scaffold',
      'Lock the rails',
      'Signed in their own account Anna de Vries',
    ])
      expect(page).toContain(part);
  });

  it('does not give the day on which a measure was done for that of its verification', async () => {
    const { admin, id } = await finishedCase();
    await addAction(admin, id, { title: 'Tag the scaffold', status: 'verified' });
    expect((await exported(admin, id)).text).toMatch(/Verified Done on \d/);
  });

  it('holds the timeline and statements only with injury data', async () => {
    const { admin, id } = await finishedCase();
    expect((await exported(admin, id)).text).not.toMatch(/rail is taken off|Hassan|Piet|NLA-77/);
    expect((await exported(admin, id, '&injuries=true')).text).toMatch(
      /rail is taken off.*Piet.*NLA-77.*Hassan/,
    );
  });

  it('says so when the file changed after signing, or when a name was only typed in', async () => {
    const { admin, id, add } = await finishedCase();
    await add('moment', { happenedAt: '2026-07-01T05:45:00Z', text: 'Rain' });
    const director = await admin.invite('coordinator', 'Dirk Smit');
    await admin.edit('incident', id, { 'standardFields.managementSignoff': director.uid });
    const { text } = await exported(admin, id);
    expect(text).toContain('Signed an earlier version Anna de Vries');
    expect(text).toMatch(/not signed Dirk Smit/);
    expect(text).not.toContain('Signed in their own account');
  });
});

describe.each(documentFormats)("the employer's report as %s", (format) => {
  const forInspector = (member: TestMember, id: string) =>
    exported(member, id, '&layout=inspectorate&language=nl', format);

  it('holds each part, in order, and claims no approval', async () => {
    const { admin, id } = await finishedCase();
    const { text } = await forInspector(admin, id);
    const parts = [
      'Werkgeversrapportage met verbeterplan',
      'NLA-77',
      'Uiterlijk 24 jul 2026',
      'geen goedkeuring',
      'Dijk 2, Delft',
      'KvK-nummer 12345678',
      'Piet Bos',
      'Functie Roofer',
      'Eigen medewerker',
      'Carrying tiles',
      '07:30',
      'The rail is taken off',
      'Methode Tripod',
      'Directe oorzaak No end rail',
      'Anyone may alter a scaffold Omgevingsfactoren',
      'Risico ontbrak',
      'Altering scaffolds is added',
      '7. Verbeterplan',
      'Lock the rails Technisch Anna de Vries 5 jan 2099',
      'Getekend in eigen account',
      'I shouted.',
    ];
    expect(text).toMatch(new RegExp(parts.join('.*')));
    expect(text).not.toMatch(/Concept|Niet vastgelegd|CLAIM-9|error_enforcing/);
  });

  it('is marked as a draft while parts are missing', async () => {
    const admin = await registerAdmin(server.url);
    const { text } = await forInspector(admin, await admin.report({ anyoneHurt: 'yes' }));
    expect(text).toMatch(
      /Concept: er staan nog \d+ punten open.*KvK-nummer Niet vastgelegd.*Tijdlijn Niet vastgelegd/,
    );
  });
});

it('does not let the notification of an admission pass for that of a later death', async () => {
  const { admin, id, add } = await finishedCase();
  const second = await add('injury', { relation: 'employee', treatment: 'admitted' });
  await add('notice', { party: 'inspectorate', notifiedAt: '2026-07-01T09:00:00Z', notifiedBy: 'Anna' });
  const gaps = async () =>
    Number(
      /(\d+) punten open/.exec((await exported(admin, id, '&layout=inspectorate&language=nl')).text)![1],
    );
  const register = async () =>
    (await readDocument((await admin.request('GET', '/exports/accident-register?format=pdf')).bytes, 'pdf'))
      .text;
  const before = await gaps();
  expect(await register()).not.toContain('Not notified');
  await admin.edit('injury', second, { died: 'yes' });
  expect(await gaps()).toBe(before + 1);
  expect((await register()).match(/Not notified: death/g)).toHaveLength(1);
});

it("gives no employer's report without injury data, nor to a reporter", async () => {
  const { admin, reporter } = await registerTeam(server.url);
  const path = `/incidents/${await reporter.report()}/export?format=pdf&layout=inspectorate`;
  expect((await admin.request('GET', `${path}&injuries=false`)).status).toBe(400);
  expect((await reporter.request('GET', path)).status).toBe(403);
});

describe('the logo', () => {
  async function listLogo(admin: TestMember) {
    const id = randomUUID();
    await admin.edit('organisation', admin.orgId, {
      attachmentPath: `media/${id}`,
      attachmentName: 'logo.png',
    });
    return { id, name: 'logo.png' };
  }

  it('is printed from when it has arrived until it is removed', async () => {
    const admin = await registerAdmin(server.url);
    const id = await admin.report();
    const pictures = () =>
      Promise.all(documentFormats.map(async (format) => (await exported(admin, id, '', format)).images));
    const file = await listLogo(admin);
    expect(await pictures()).toEqual([0, 0]);
    await admin.upload('organisation', admin.orgId, await testPhoto(), file);
    expect(await pictures()).toEqual([1, 1]);
    await admin.edit('organisation', admin.orgId, { attachmentPath: null, attachmentName: null });
    expect(await pictures()).toEqual([0, 0]);
  });

  it('must be a picture, from an admin', async () => {
    const { admin, coordinator } = await registerTeam(server.url);
    const file = await listLogo(admin);
    expect((await coordinator.upload('organisation', admin.orgId, await testPhoto(), file)).status).toBe(403);
    const { body } = await admin.upload('organisation', admin.orgId, Buffer.from('%PDF-1.4\n'), file);
    expect(body.error?.code).toBe('not_an_image');
  });
});

describe('the accident register', () => {
  async function withAccidents() {
    const team = await registerTeam(server.url);
    const { admin } = team;
    async function accident(title: string, occurredAt: string, person: object) {
      const incidentId = await admin.report({ title, occurredAt, anyoneHurt: 'yes' });
      await admin.create('injury', { incidentId, relation: 'employee', injuryType: '020', ...person });
      return incidentId;
    }
    // New Year's night: still 2025 in UTC.
    const fall = await accident('=Fall', '2025-12-31T23:30:00Z', {
      personName: 'Piet Bos',
      treatment: 'admitted',
    });
    await admin.create('notice', {
      incidentId: fall,
      party: 'inspectorate',
      notifiedAt: '2026-01-02T09:00:00Z',
      notifiedBy: 'Anna',
    });
    await admin.create('injury', {
      incidentId: fall,
      personName: 'Found later',
      relation: 'employee',
      permanent: 'yes',
    });
    await accident('Trip', '2025-03-03T09:00:00Z', { absent: 'yes', returnedOn: '2025-03-10' });
    await accident('Scratch', '2026-02-02T09:00:00Z', { treatment: 'first_aid' });
    const copy = await accident('Copy', '2026-01-01T09:00:00Z', { treatment: 'admitted' });
    await admin.edit('incident', copy, { voidReason: 'duplicate' });
    const get = (query: string, member = admin) =>
      member.request('GET', `/exports/accident-register?${query}`);
    return { ...team, get };
  }

  it('lists who belongs on it as a PDF, by year, and with names only if asked', async () => {
    const { get } = await withAccidents();
    const read = async (query = '') =>
      (await readDocument((await get(`format=pdf${query}`)).bytes, 'pdf')).text;
    const all = await read();
    expect(all).toMatch(/Injured persons 3 .*1 Jan 2026 #1 =Fall.*Fracture.*3 Mar 2025 #2 Trip/);
    expect(all).not.toMatch(/Scratch|Copy|Piet/);
    expect(await read('&year=2025')).not.toContain('Fall');
    expect(await read('&names=true')).toContain('Piet Bos');
    expect(await read('&year=2020')).toContain('No accidents on the register');
  });

  it('gives a workbook with real dates and numbers, and a notification only beside whom it covered', async () => {
    const { get } = await withAccidents();
    const [{ data }] = await readXlsxFile(Buffer.from((await get('format=xlsx&names=true')).bytes));
    const [headings, ...rows] = data;
    const cells = (...names: string[]) =>
      rows.map((row) => names.map((name) => row[headings!.indexOf(name)]));
    expect(cells('Date', 'Accident', 'Injured person', 'Working days lost', 'Inspectorate notified')).toEqual(
      [
        [new Date('2026-01-01'), '=Fall', 'Piet Bos', null, new Date('2026-01-02')],
        [new Date('2026-01-01'), '=Fall', 'Found later', null, null],
        [new Date('2025-03-03'), 'Trip', null, 4, null],
      ],
    );
  });

  it('is closed to a reporter, and refuses a year that is none', async () => {
    const { get, reporter } = await withAccidents();
    expect((await get('format=pdf', reporter)).status).toBe(403);
    expect((await get('format=pdf&year=26')).status).toBe(400);
  });
});
