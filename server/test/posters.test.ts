import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@incident/core/time/calendar';
import { getDocumentProxy } from 'unpdf';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { keyClient } from './outbound/setUp';
import { Client, registerAdmin, registerTeam, testPassword } from './support/client';
import { readDocument } from './support/documents';
import { guestReport, hangPoster, receiptHolder } from './support/guest';
import { testPhoto } from './support/photos';
import { startTestServer } from './support/server';

let server;
let nobody;
beforeAll(async () => {
  server = await startTestServer();
  nobody = new Client(server.url);
});
afterAll(() => server.close());

async function site() {
  const team = await registerTeam(server.url);
  const poster = await hangPoster(team.admin);
  const send = (body, token = poster.token) => nobody.request('POST', `/guest/${token}/reports`, body);
  async function report(fields = {}) {
    const body = guestReport(fields);
    expect((await send(body)).status).toBe(200);
    return { ...body, writer: receiptHolder(server.url, body.receipt) };
  }
  const setCounts = (counts) =>
    server.services.db.updateTable('posters').set(counts).where('id', '=', poster.id).execute();
  return { ...team, poster, send, report, setCounts };
}

const refusal = ({ status, body }) => [status, body.error?.code];

describe('a report by poster', () => {
  test('is an incident at the site, numbered with the others, and coordinators hear of it', async () => {
    const { coordinator, reporter, poster, send } = await site();
    await reporter.report();
    const body = guestReport({ anyoneHurt: 'no', nearMiss: true, address: 'Gate 2' });
    expect((await send(body)).body).toEqual({ number: 2 });
    expect(await coordinator.find('incident', body.id)).toMatchObject({
      title: body.title,
      status: 'reported',
      nearMiss: true,
      address: 'Gate 2',
      siteId: poster.siteId,
      posterId: poster.id,
    });
    expect((await coordinator.all('alert')).map(({ incidentId }) => incidentId)).toContain(body.id);
    expect(await reporter.find('incident', body.id)).toBeUndefined();
  });

  test('is stored once, however often and through whichever poster it is sent', async () => {
    const { admin, poster, send } = await site();
    const body = guestReport();
    const replies = await Promise.all([send(body), send(body), send(body)]);
    const next = await admin.ok('POST', '/posters', { siteId: poster.siteId, replaces: poster.id });
    replies.push(await send({ ...body, title: 'Something else' }, next.token));
    expect(replies.map((reply) => reply.body)).toEqual(Array(4).fill({ number: 1 }));
    expect((await admin.all('incident')).map(({ title }) => title)).toEqual([body.title]);
  });

  test("never touches another's record, and does not come back once deleted", async () => {
    const { admin, send, report } = await site();
    const { writer, ...first } = await report();
    const taken = [409, 'report_id_taken'];
    expect(refusal(await send(guestReport({ id: first.id, title: 'Nothing happened' })))).toEqual(taken);
    expect(refusal(await send(guestReport({ id: await admin.report() })))).toEqual(taken);
    expect(refusal(await send(guestReport({ receipt: first.receipt })))).toEqual(taken);
    expect((await admin.find('incident', first.id)).title).toBe(first.title);

    await admin.edit('incident', first.id, {}, { op: 'delete' });
    expect((await send(first)).body).toEqual({ number: 1 });
    expect(await admin.find('incident', first.id)).toBeUndefined();
    expect(refusal(await writer.status())).toEqual([404, 'deleted']);
  });

  test('takes only what the quick report asks, and a refusal uses up nothing', async () => {
    const { admin, send } = await site();
    const id = randomUUID();
    const wrong = [
      [{ severity: 'fatal' }, 'unknown_field'],
      [{ status: 'closed' }, 'unknown_field'],
      [{ sharedWith: [admin.uid] }, 'unknown_field'],
      [{ reporterUid: admin.uid }, 'unknown_field'],
      [{ siteId: await admin.create('site', { name: 'Elsewhere' }) }, 'unknown_site'],
      [{ category: undefined }, 'required'],
      [{ title: 'x' }, 'too_short'],
      [{ lat: 123 }, 'too_big'],
      [{ occurredAt: new Date(Date.now() + DAY).toISOString() }, 'in_future'],
      [{ receipt: id }, 'invalid'],
    ];
    for (const [fields, code] of wrong)
      expect(refusal(await send(guestReport({ id, ...fields }))), code).toEqual([400, code]);
    expect((await send(guestReport({ id }))).body).toEqual({ number: 1 });
  });

  test('keeps the time of writing, corrected for a wrong clock', async () => {
    const { admin, report } = await site();
    const onPhone = (offset) => new Date(Date.now() + 3 * DAY + offset).toISOString();
    const at = onPhone(-2 * HOUR);
    const { id } = await report({ sentAt: onPhone(0), at, occurredAt: at, fromClock: true });
    const { occurredAt } = await admin.find('incident', id);
    expect(Math.abs(Date.parse(occurredAt) - (Date.now() - 2 * HOUR))).toBeLessThan(60_000);
  });

  test('gives contact details to coordinators and admins only', async () => {
    const { admin, coordinator, reporter, poster, report } = await site();
    const supervisor = await admin.invite('supervisor');
    await admin.ok('PATCH', `/members/${supervisor.uid}`, { siteIds: [poster.siteId] });
    const contactDetails = { name: 'Piotr Wójcik', company: 'Rusztowania', phone: '+48 600 100 200' };
    const { id } = await report({ contactDetails });
    await report({ contactDetails, unsafeSituation: true });
    await coordinator.edit('incident', id, {}, { add: { sharedWith: [reporter.uid] } });

    expect(await coordinator.all('incident')).toMatchObject([{ contactDetails }]);
    expect(await admin.all('observation')).toMatchObject([{ contactDetails }]);
    const key = await keyClient(admin);
    const elsewhere = [
      await supervisor.all('incident'),
      await supervisor.all('observation'),
      await reporter.all('incident'),
      (await key.ok('GET', '/api/v1/incidents')).items,
      (await key.ok('GET', '/api/v1/observations')).items,
    ];
    expect(elsewhere.map((records) => records.length)).toEqual([1, 1, 1, 1, 1]);
    expect(JSON.stringify(elsewhere)).not.toMatch(/Piotr|Rusztowania|600 100/);
    const csv = String((await coordinator.request('GET', '/exports/incidents?format=csv')).bytes);
    expect(csv).toContain('Guest, by poster');
    expect(csv).not.toContain('Piotr');
  });
});

describe('a receipt', () => {
  test('opens the number, the status and the questions for its writer, and no other message', async () => {
    const { coordinator, report } = await site();
    const [{ id, writer }, other] = [await report(), await report()];
    expect(refusal(await writer.answer('Hello'))).toEqual([409, 'no_question']);

    await coordinator.edit('incident', id, { status: 'investigating' });
    await coordinator.create('message', { incidentId: id, text: 'Probably the night shift' });
    await coordinator.create('message', { incidentId: id, text: 'Which floor?', guestReportId: id });
    const answerId = randomUUID();
    await writer.answer('The third', answerId);
    await writer.answer('The third', answerId);

    const said = (from, text) => ({ id: expect.any(String), createdAt: expect.any(String), from, text });
    expect((await writer.status()).body).toEqual({
      number: 1,
      status: 'investigating',
      messages: [said('team', 'Which floor?'), said('guest', 'The third')],
    });
    expect((await other.writer.status()).body).toEqual({ number: 2, status: 'reported', messages: [] });
    expect((await coordinator.all('message')).map(({ text }) => text)).toContain('The third');
    expect((await coordinator.all('alert')).filter(({ kind }) => kind === 'reply')).toMatchObject([
      { incidentId: id },
    ]);
  });

  test('tells whether anyone is on an injury, and not who', async () => {
    const { coordinator, report } = await site();
    const { id, writer } = await report({ anyoneHurt: 'yes' });
    expect((await writer.status()).body.urgent).toEqual({});
    await coordinator.edit('incident', id, { acknowledged: true });
    expect((await writer.status()).body.urgent).toEqual({ seenAt: expect.any(String) });
  });

  test('reads as closed once its report is voided, and then says of nobody that they are on it', async () => {
    const { coordinator, report } = await site();
    const { id, writer } = await report({ anyoneHurt: 'yes' });
    await coordinator.edit('incident', id, { voidReason: 'duplicate' });
    expect((await writer.status()).body).toEqual({ number: 1, status: 'closed', messages: [] });
  });

  test('of an unsafe situation tells that it is being dealt with, and then that it has been', async () => {
    const { coordinator, report } = await site();
    const { id, writer } = await report({ unsafeSituation: true, category: undefined });
    const action = await coordinator.create('action', {
      observationId: id,
      title: 'Fit a guardrail',
      ownerUid: coordinator.uid,
      dueDate: '2030-01-01',
    });
    expect((await writer.status()).body).toEqual({ status: 'actions_open', messages: [] });
    await coordinator.edit('action', action, { status: 'done' });
    await coordinator.edit('observation', id, { resolved: true });
    expect((await writer.status()).body).toEqual({ status: 'closed', messages: [] });
  });

  test('is written to only by those who may share', async () => {
    const { coordinator, reporter, report } = await site();
    const { id } = await report();
    await coordinator.edit('incident', id, {}, { add: { sharedWith: [reporter.uid] } });
    const fields = { incidentId: id, text: 'Who are you?', guestReportId: id };
    const { error } = await reporter.send({ entity: 'message', recordId: randomUUID(), fields });
    expect(error.code).toBe('forbidden');
  });

  test('of an unsafe situation follows the incident that is made of it', async () => {
    const { coordinator, report } = await site();
    const { id, writer } = await report({ unsafeSituation: true, category: undefined });
    expect(await coordinator.all('incident')).toEqual([]);
    expect(await coordinator.find('observation', id)).toMatchObject({ type: 'unsafe_situation' });
    expect((await writer.status()).body).toEqual({ messages: [] });

    const incidentId = await coordinator.report();
    await coordinator.edit('observation', id, { raisedIncidentId: incidentId });
    await coordinator.create('message', { incidentId, text: 'Since when?', guestReportId: id });
    expect((await writer.answer('Monday')).body).toMatchObject({
      number: 1,
      messages: [{ text: 'Since when?' }, { text: 'Monday' }],
    });
  });

  test('lets the listed photos follow, also after a withdrawal, and opens nothing else', async () => {
    const { admin, poster, report } = await site();
    const [own, others] = [randomUUID(), randomUUID()];
    const { id, writer } = await report({ photoPaths: [`media/${own}`] });
    await report({ photoPaths: [`media/${others}`] });
    const thief = await report({ photoPaths: [`media/${others}`] });
    await admin.edit('incident', id, { status: 'investigating' });
    await admin.ok('DELETE', `/posters/${poster.id}`);

    const photo = await testPhoto();
    expect((await writer.photo(own, photo)).status).toBe(200);
    expect((await admin.request('GET', `/media/${own}`)).bytes).toEqual(photo);
    expect((await writer.photo(others, photo)).status).toBe(404);
    expect((await thief.writer.photo(others, photo)).status).toBe(409);
    expect((await receiptHolder(server.url, id).status()).status).toBe(404);
    for (const path of ['/sync', `/media/${own}`, '/posters']) {
      expect((await writer.request('GET', path)).status).toBe(401);
      expect((await new Client(server.url, poster.token).request('GET', path)).status).toBe(401);
    }
  });

  test("asks for its writer's photos that the server lacks, as after a restore, and names no others", async () => {
    const { coordinator, report } = await site();
    const photoId = randomUUID();
    const { id, writer } = await report({ photoPaths: [`media/${photoId}`] });
    await coordinator.edit('incident', id, {}, { add: { photoPaths: [`media/${randomUUID()}`] } });
    const awaited = async () => (await writer.status()).body.awaitedPhotos;
    await writer.photo(photoId, await testPhoto());
    expect(await awaited()).toBeUndefined();
    await server.services.db.deleteFrom('media').where('id', '=', photoId).execute();
    expect(await awaited()).toEqual([`media/${photoId}`]);
  });

  test('takes 100 answers', async () => {
    const { admin, report } = await site();
    const { id, writer } = await report();
    await admin.create('message', { incidentId: id, text: 'Anything else?', guestReportId: id });
    await Promise.all(Array.from({ length: 100 }, () => writer.answer('More')));
    expect(refusal(await writer.answer('More'))).toEqual([400, 'too_many']);
    expect(await admin.all('message')).toHaveLength(101);
  });
});

describe('a poster', () => {
  test('tells only its organisation, its site and whom to call there', async () => {
    const { admin, poster } = await site();
    const contact = { role: 'first_aider', name: 'Els', phone: '06 12345678' };
    const id = await admin.create('contact', { ...contact, siteId: poster.siteId });
    await admin.create('contact', { ...contact, siteId: await admin.create('site', { name: 'Elsewhere' }) });
    expect(poster.url).toBe(`${server.url}/guest/${poster.token}`);
    expect(await nobody.ok('GET', `/guest/${poster.token.toLowerCase()}/place`)).toEqual({
      organisation: 'Test Bouw',
      site: 'Kade Noord',
      contacts: [{ id, ...contact }],
      siteId: poster.siteId,
    });
  });

  test.each([
    ['withdrawn', (admin, { id }) => admin.ok('DELETE', `/posters/${id}`)],
    ['replaced', (admin, { id, siteId }) => admin.ok('POST', '/posters', { siteId, replaces: id })],
    ['left without a site', (admin, { siteId }) => admin.edit('site', siteId, {}, { op: 'delete' })],
  ])('is a 404 once %s', async (_how, end) => {
    const { admin, poster, send, report } = await site();
    const { writer, ...body } = await report();
    await end(admin, poster);
    for (const sent of [body, guestReport(), {}])
      expect(refusal(await send(sent))).toEqual([404, 'not_found']);
    for (const path of ['', '/place'])
      expect((await nobody.request('GET', `/guest/${poster.token}${path}`)).status).toBe(404);
    expect((await admin.ok('GET', '/posters')).items.map(({ id }) => id)).not.toContain(poster.id);
    expect((await writer.status()).body.number).toBe(1);
  });

  test('stays when its replacement is refused', async () => {
    const { admin, poster, report } = await site();
    await admin.edit('site', poster.siteId, { archived: true });
    const reply = await admin.request('POST', '/posters', { siteId: poster.siteId, replaces: poster.id });
    expect(refusal(reply)).toEqual([400, 'site_archived']);
    await report();
  });

  test('takes a crew of 200 at once, and 1,000 reports a day', async () => {
    const { admin, poster, send, setCounts } = await site();
    const crew = Array.from({ length: 200 }, () => guestReport());
    const replies = await Promise.all(crew.map((body) => send(body)));
    expect(new Set(replies.map(({ body }) => body.number)).size).toBe(200);
    expect(replies.filter(({ status }) => status !== 200)).toEqual([]);

    await setCounts({ reports: 999 });
    expect((await send(guestReport())).status).toBe(200);
    const late = guestReport();
    expect(refusal(await send(late))).toEqual([429, 'poster_full']);
    expect((await send(crew[0])).body).toEqual(replies[0].body);
    expect((await admin.ok('GET', '/posters')).items[0].fullUntil).toBeDefined();
    const second = await admin.ok('POST', '/posters', { siteId: poster.siteId });
    expect((await send(guestReport(), second.token)).status).toBe(200);

    await setCounts({ counted_from: Date.now() - DAY });
    expect((await send(late)).body).toEqual({ number: 203 });
  });

  test('takes 2 GB of photos a day, and reports also after that', async () => {
    const { report, setCounts } = await site();
    const [first, second] = [randomUUID(), randomUUID()];
    const { writer } = await report({ photoPaths: [`media/${first}`, `media/${second}`] });
    const photo = await testPhoto();
    await setCounts({ bytes: 2 ** 31 - 1 });
    expect((await writer.photo(first, photo)).status).toBe(200);
    expect((await writer.photo(first, photo)).status).toBe(200);
    expect(refusal(await writer.photo(second, photo))).toEqual([429, 'poster_full']);
    await report();
  });

  test('prints as one A4 page in four languages, with the longest names too', async () => {
    const admin = await registerAdmin(server.url, { name: 'W'.repeat(120) });
    const poster = await hangPoster(admin, `Łódź ${'m'.repeat(115)}`);
    const { bytes } = await admin.request('GET', `/posters/${poster.id}/pdf?language=nl`);
    const pdf = await getDocumentProxy(new Uint8Array(bytes));
    expect(pdf.numPages).toBe(1);
    expect((await pdf.getPage(1)).view.map(Math.round)).toEqual([0, 0, 595, 842]);
    const { text } = await readDocument(bytes, 'pdf');
    for (const words of [
      'Łódź',
      poster.url,
      'Iets onveiligs gezien?',
      'Zgłoś',
      'Gefahr gesehen?',
      'Anonymous',
    ])
      expect(text).toContain(words);
  });
});

describe('an invite for a crew', () => {
  const join = (inviteCode) =>
    nobody.request('POST', '/auth/register', {
      inviteCode,
      name: 'Crew',
      email: `${randomUUID()}@example.com`,
      password: testPassword,
    });

  test('lets in as many reporters as it has uses, also when they join at once', async () => {
    const admin = await registerAdmin(server.url);
    const { code } = await admin.ok('POST', '/invites', { role: 'reporter', uses: 3 });
    const replies = await Promise.all(Array.from({ length: 5 }, () => join(code)));
    expect(replies.map(({ body }) => body.member?.role ?? body.error.code).sort()).toEqual([
      ...Array(2).fill('invite_used'),
      ...Array(3).fill('reporter'),
    ]);
    expect((await admin.ok('GET', '/invites')).items).toMatchObject([{ uses: 3, joined: 3 }]);
  });

  test('ends half used when its maker is no admin any more', async () => {
    const admin = await registerAdmin(server.url);
    const maker = await admin.invite('admin');
    const { code } = await maker.ok('POST', '/invites', { role: 'reporter', uses: 3 });
    await join(code);
    await admin.ok('PATCH', `/members/${maker.uid}`, { active: false });
    expect((await join(code)).body.error.code).toBe('invite_unknown');
  });

  test.each([
    ['supervisor', 2, 'uses_need_reporter'],
    ['admin', 2, 'uses_need_reporter'],
    ['reporter', 0, 'too_small'],
    ['reporter', 1001, 'too_big'],
  ])('is refused for a %s with %i uses', async (role, uses, code) => {
    const admin = await registerAdmin(server.url);
    expect(refusal(await admin.request('POST', '/invites', { role, uses }))).toEqual([400, code]);
  });
});
