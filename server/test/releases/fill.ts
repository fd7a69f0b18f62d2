import { hash, randomUUID } from 'node:crypto';
import { blankReport, withValues } from '@incident/core/report/input';
import { hoursId } from '@incident/core/records/hours';
import { derivedId } from '@incident/core/records/ids';
import type { Entity } from '@incident/core/records/entities';
import { inquiryId } from '@incident/core/records/investigation';
import { reviewId } from '@incident/core/records/review';
import { addAction, customForm, daysFromToday } from '../outbound/setUp';
import { erase, findingsOf } from '../privacy/support';
import { codeAt } from '../support/authenticator';
import { Client, testPassword, type TestMember } from '../support/client';
import { TestDevice } from '../support/device';
import { guestReport, receiptHolder } from '../support/guest';
import { testPhoto } from '../support/photos';
import type { StoredDevice } from './stored';

/** An incident with all that belongs to it, an import and a deletion. Gives the files' hashes. */
export async function fillStore(admin: TestMember, reporter: TestMember) {
  const siteId = await admin.create('site', { name: 'Kade 1' });
  await admin.create('form', customForm(1, 'Crane number'));
  await admin.edit('hours', hoursId(admin.orgId, '2026-06'), { month: '2026-06', hours: 3200 });
  const [photoId, attachmentId] = [randomUUID(), randomUUID()];
  const incidentId = await reporter.report({
    title: 'Łukasz fell from a ladder',
    occurredAt: '2026-06-15T08:30:00Z',
    siteId,
    lat: 51.9,
    lng: 4.48,
    address: 'Kade 1, Rotterdam',
    weather: { tempC: -3.5, code: 3, windKmh: 18, windDirDeg: 240, source: 'manual' },
    photoPaths: [`media/${photoId}`],
  });
  await admin.edit('incident', incidentId, {
    status: 'investigating',
    severity: 'serious',
    'standardFields.directCause': 'Worn rung',
    'industryFields.atHeight': 'yes',
    'industryFields.fallHeight': 2.8,
  });
  await admin.create('injury', { incidentId, personName: 'Łukasz', absent: 'yes', workDaysLost: 4 });
  await admin.create('notice', { incidentId, party: 'inspectorate', reason: 'No hospital stay' });
  const analysis = await admin.create('analysis', {
    incidentId,
    method: 'tripod',
    findings: 'Nobody inspects the ladders.',
    rootCauses: ['training'],
    attachmentPath: `media/${attachmentId}`,
    attachmentName: 'tripod café.pdf',
  });
  await addAction(admin, incidentId, { ownerUid: reporter.uid, dueDate: daysFromToday(-1) });
  await admin.create('message', { incidentId, text: 'Which ladder?' });
  await reporter.create('observation', { type: 'unsafe_situation', title: 'Blocked exit' });
  await admin.send({ entity: 'incident', recordId: await admin.report(), op: 'delete' });

  const register = new FormData();
  const options = { columns: { occurredAt: 'Date', title: 'Title' }, defaults: { category: 'environment' } };
  register.set('options', JSON.stringify(options));
  register.set('file', new Blob(['Date,Title\n2026-03-14,Diesel spill\n']), 'register.csv');
  await admin.ok('POST', '/imports', register);

  const photo = await testPhoto({ width: 32, height: 24 });
  const attachment = Buffer.from('%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n');
  await reporter.upload('incident', incidentId, photo, { id: photoId });
  await admin.upload('analysis', analysis, attachment, { id: attachmentId });
  const files = {
    [`media/${photoId}`]: hash('sha256', photo),
    [`media/${attachmentId}`]: hash('sha256', attachment),
  };
  return { incidentId, siteId, files };
}

/** The investigation of that incident, and what the organisation keeps around it. */
export async function fillInvestigation(admin: TestMember, incidentId: string, siteId: string) {
  const add = (entity: Entity, fields: object) => admin.create(entity, { incidentId, ...fields });
  await add('cause', { text: 'No inspection plan', factor: 'procedures' });
  await add('moment', { happenedAt: '2026-06-15T08:25:00Z', text: 'Climbed with a gutter section' });
  await add('statement', {
    witnessName: 'Eva Bos',
    takenOn: '2026-06-16',
    text: 'Joost Kramer held the ladder.',
  });
  await add('document', { documentType: 'permit', title: 'Roof permit' });
  await admin.edit('inquiry', inquiryId(incidentId), {
    incidentId,
    investigatedBy: 'employer',
    letterOn: '2026-06-17',
  });
  const period = { firstMonth: '2026-01', lastMonth: '2026-06' };
  await admin.edit('review', reviewId(admin.orgId, period), {
    ...period,
    conclusions: 'Ladders are the main risk.',
  });
  await admin.create('contact', { siteId, role: 'first_aider', name: 'Fen de Wit', phone: '010 123 4567' });

  const found = await findingsOf(admin, 'Joost Kramer');
  await erase(admin, found, found.items);
  await admin.ok('PUT', '/privacy/retention', { years: 40 });
  await admin.edit('signoff', await add('signoff', { ownerUid: admin.uid }), { signed: true });
}

/** A supervisor, a coordinator with an authenticator, and a guest whose report has a question and an answer. */
export async function fillPeople(admin: TestMember, siteId: string) {
  const supervisor = await admin.invite('supervisor');
  await admin.ok('PATCH', `/members/${supervisor.uid}`, { siteIds: [siteId] });

  const coordinator = await admin.invite('coordinator');
  const { key } = await coordinator.ok('POST', '/me/two-factor', { password: testPassword });
  const { recoveryCodes } = await coordinator.ok('POST', '/me/two-factor/confirm', {
    code: codeAt(key, Date.now()),
  });

  const { token: posterToken } = await admin.ok('POST', '/posters', { siteId });
  const report = guestReport({ title: 'Cut by a steel strap', anyoneHurt: 'yes' });
  await new Client(admin.url).ok('POST', `/guest/${posterToken}/reports`, report);
  await supervisor.edit('incident', report.id, { acknowledged: true });
  await admin.create('message', { incidentId: report.id, guestReportId: report.id, text: 'Which pallet?' });
  await receiptHolder(admin.url, report.receipt).answer('The one at gate 2');

  return {
    supervisor: supervisor.signedIn,
    twoFactor: { email: coordinator.email, key, recoveryCode: recoveryCodes[0] },
    posterToken,
    receipt: report.receipt,
  };
}

export async function fillDevice(reporter: TestMember): Promise<StoredDevice> {
  const phone = await TestDevice.synced(reporter);
  const synced = await phone.report({ title: 'In the copy' });
  await phone.sync();

  await phone.edit('incident', synced, { description: 'Edited offline' });
  const queued = await phone.report({ title: 'In the queue', photoPaths: [await phone.takePhoto()] });
  const unfinished = randomUUID();
  const form = withValues(blankReport(unfinished, Date.now()), {
    title: 'Still being typed',
    photoPaths: [await phone.takePhoto()],
  });
  await phone.engine.keep(`reportForm/${unfinished}`, form);
  await phone.engine.close();

  const serverUrl = 'http://127.0.0.1';
  const files = [...phone.files.files].map(([id, { content, storedAt }]) => [
    id,
    { content: Buffer.from(content).toString('base64'), storedAt },
  ]);
  return {
    serverUrl,
    signedIn: reporter.signedIn,
    scope: derivedId(serverUrl, reporter.uid),
    storage: Object.fromEntries(phone.storage.values),
    files: Object.fromEntries(files),
    ids: { synced, queued, unfinished },
  };
}
