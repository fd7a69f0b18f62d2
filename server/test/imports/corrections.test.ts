import { describe, expect, test, vi } from 'vitest';
import { registerAdmin, registerTeam } from '../support/client';
import { sharedTestServer } from '../support/fixture';
import { sample, testWithSamples } from './samples';
import { contentOf, importFile, lines } from './support';

vi.setConfig({ testTimeout: 120_000 });
const server = sharedTestServer();
const organisation = { timeZone: 'Europe/Amsterdam' };
const newAdmin = () => registerAdmin(server.url, organisation);
const update = { changedRows: 'update' } as const;
const byNumber = async (member) => (await member.all('incident')).sort((a, b) => a.number - b.number);

describe('a corrected register', () => {
  testWithSamples('offers its changed rows as updates, and previews the new one', async () => {
    const [first, second] = [sample('register-v1.csv'), sample('register-v2.csv')];
    const admin = await newAdmin();
    await importFile(admin, first);
    const offer = await importFile(admin, second, { dryRun: true });
    expect(offer).toMatchObject({ created: 1, changed: 2, updated: 0, failed: 0, preview: [{ row: 4 }] });
    expect(
      offer.updates.map(({ differences }) => differences.map(({ field, from, to }) => [field, from, to])),
    ).toEqual([
      [
        ['title', 'Hand beknled in hek', 'Hand bekneld in hek'],
        ['description', 'Hand beknled in hek', 'Hand bekneld in hek'],
        ['status', 'reported', 'closed'],
      ],
      [
        ['keptColumns', 'Ongeval', undefined],
        ['person', undefined, { caseClass: 'lwc' }],
      ],
    ]);

    expect(await importFile(admin, second)).toMatchObject({ created: 1, updated: 0, skipped: 2 });
    expect((await contentOf(admin))[0]).toMatchObject({ title: 'Hand beknled in hek' });
    expect(await importFile(admin, second, update)).toMatchObject({ created: 0, updated: 2, skipped: 1 });
    expect(await contentOf(admin)).toMatchObject([
      { title: 'Hand bekneld in hek', status: 'closed' },
      { status: 'reported', people: [{ caseClass: 'lwc' }] },
      { nearMiss: true },
    ]);
    expect(await importFile(admin, second, update)).toMatchObject({ changed: 0, duplicates: 3 });
    // What an import changed, another may change again.
    expect(await importFile(admin, first, update)).toMatchObject({ created: 0, updated: 2 });
    expect((await contentOf(admin))[0]).toMatchObject({ title: 'Hand beknled in hek', status: 'reported' });
  });

  test('never overwrites what was edited in the app', async () => {
    const admin = await newAdmin();
    const file = (...rows) => lines('Nr;Datum;Omschrijving;Soort;Status', ...rows);
    await importFile(
      admin,
      file('8;2025-02-13;Duim gekneud;Ongeval;Open', '9;2025-02-14;Uitgegleden;Ongeval;Open'),
    );
    const second = file(
      '8;2025-02-13;Duim gekneusd;Ongeval;Gesloten',
      '9;2025-02-14;Uitgegleden;Verzuim;Open',
    );
    const [thumb, slip] = await byNumber(admin);
    await admin.edit('incident', thumb.id, { title: 'Duim onder hamer', status: 'investigating' });
    await admin.create('injury', { incidentId: slip.id, treatment: 'first_aid' });
    const { updates } = await importFile(admin, second, update);
    expect(updates[0].differences.filter(({ stays }) => stays).map(({ field }) => field)).toEqual([
      'title',
      'status',
    ]);
    const [one, two] = await contentOf(admin);
    expect(one).toMatchObject({
      title: 'Duim onder hamer',
      description: 'Duim gekneusd',
      status: 'investigating',
    });
    expect(two.people).toEqual([{ treatment: 'first_aid', bodyParts: [] }]);
  });

  test('leaves alone an incident that was closed in the app, and a class whose grounds were edited', async () => {
    const admin = await newAdmin();
    const file = (title, kind) =>
      lines(
        'Nr;Datum;Titel;Soort;Status;Ernst',
        `1;2025-01-13;${title};Milieu;Lopend;Licht`,
        `2;2025-01-14;Val;${kind};Open;`,
      );
    await importFile(admin, file('Lek', 'Aangepast werk'));
    await admin.edit('incident', (await byNumber(admin))[0].id, { status: 'closed' });
    await admin.edit('injury', (await admin.all('injury'))[0].id, { treatment: 'doctor' });
    expect(await importFile(admin, file('Olielek', 'Verzuim'), update)).toMatchObject({
      created: 0,
      changed: 0,
    });
  });

  test('corrects a closed incident and its count of injured, and an empty cell empties nothing', async () => {
    const admin = await newAdmin();
    const file = (row) => lines('Nr;Datum;Titel;Gewonden;Ernst;Status', row);
    await importFile(admin, file('7;2025-01-13;Val;3;Ernstig;Gesloten'));
    expect(await importFile(admin, file('7;2025-01-15;Val;1;;'), update)).toMatchObject({
      created: 0,
      updated: 1,
    });
    expect(await contentOf(admin)).toMatchObject([
      { occurredAt: '2025-01-14T23:00:00.000Z', severity: 'serious', status: 'closed', people: [{}] },
    ]);
  });

  test('takes back the class of an accident that turned out to have no lost time', async () => {
    const admin = await newAdmin();
    const file = (kind) => lines('Nr;Datum;Titel;Soort', `1;2025-01-13;Val;${kind}`);
    await importFile(admin, file('Verzuimongeval'));
    expect(await importFile(admin, file('Ongeval zonder verzuim'), update)).toMatchObject({ updated: 1 });
    const [{ anyoneHurt, people }] = await contentOf(admin);
    expect([anyoneHurt, people.map(({ caseClass }) => caseClass)]).toEqual(['yes', [undefined]]);
    expect(await importFile(admin, file('Ongeval zonder verzuim'), update)).toMatchObject({ changed: 0 });

    // A class that did not come from the category is not its to take back.
    await admin.edit('injury', (await admin.all('injury'))[0].id, { caseClass: 'rwc' });
    await importFile(admin, file('Ongeval'), update);
    expect(await admin.all('injury')).toMatchObject([{ caseClass: 'rwc' }]);
  });

  test('an accident that was only damage no longer has someone hurt, and keeps a time that the row lacks', async () => {
    const admin = await newAdmin();
    const file = (time, kind) => lines('Nr;Datum;Tijd;Titel;Soort', `1;2025-01-13;${time};Val;${kind}`);
    await importFile(admin, file('14:30', 'Verzuimongeval'));
    await importFile(admin, file('', 'Schade'), update);
    expect(await contentOf(admin)).toMatchObject([
      { occurredAt: '2025-01-13T13:30:00.000Z', category: 'property_damage', anyoneHurt: 'no', people: [] },
    ]);
  });

  test('an empty title cell leaves the title, unless that came from the description', async () => {
    const admin = await newAdmin();
    const file = (title, text) =>
      lines('Nr;Datum;Titel;Omschrijving', `1;2025-01-13;${title};Hij viel`, `2;2025-01-14;;${text}`);
    await importFile(admin, file('Val van trap', 'Olie gelkt'));
    await importFile(admin, file('', 'Olie gelekt'), update);
    expect((await contentOf(admin)).map(({ title }) => title)).toEqual(['Val van trap', 'Olie gelekt']);
  });

  test('voids and restores, unless that was decided in the app', async () => {
    const admin = await newAdmin();
    const file = (status) => lines('Nr;Datum;Titel;Status', `1;2025-01-13;Val;${status}`);
    const after = async (status) => {
      await importFile(admin, file(status), update);
      return (await admin.all('incident')).map((one) => [one.status, one.voidReason]);
    };
    expect(await after('Voided: Duplicate')).toEqual([['closed', 'duplicate']]);
    expect(await after('Open')).toEqual([['reported', undefined]]);
    expect(await after('Voided: Duplicate')).toEqual([['reported', 'duplicate']]);
    await admin.edit('incident', (await admin.all('incident'))[0].id, { voidReason: 'test' });
    expect(await after('Open')).toEqual([['reported', 'test']]);
  });

  test('links a site that was added afterwards', async () => {
    const { admin, coordinator } = await registerTeam(server.url, organisation);
    const file = lines('Datum;Titel;Locatie', '2025-01-13;Val;Hal 1');
    await importFile(coordinator, file);
    await admin.create('site', { name: 'Hal 1' });
    expect(await importFile(coordinator, file, update)).toMatchObject({ created: 0, updated: 1 });
    const [incident] = await contentOf(coordinator);
    expect([incident.site, incident.address]).toEqual(['Hal 1', undefined]);
  });

  test('a number that another year uses too is no correction, unless the rest shows it to be the same register', async () => {
    const admin = await newAdmin();
    const file = (...rows) => lines('Nr;Datum;Titel', ...rows);
    const ask = (content, options = {}) => importFile(admin, content, { ...options, dryRun: true });
    await importFile(admin, file('1;2024-01-13;Snijwond', '2;2024-02-13;Lek'));
    expect(await ask(file('1;2025-01-20;Snijwond', '2;2025-03-01;Rook'))).toMatchObject({
      created: 2,
      changed: 0,
      notes: [{}, { code: 'import_rewritten_rows', params: { rows: '2, 3' } }],
    });
    const rewritten = file('1;2024-01-13;Snijwond', '2;2024-02-14;Olie gelekt');
    expect(await ask(rewritten)).toMatchObject({ created: 0, changed: 1 });
    expect(await ask(rewritten, { changedRows: 'add' })).toMatchObject({ created: 1, changed: 0 });
  });
});

describe('a second import', () => {
  test('is offered the choices of the first, as far as they apply', async () => {
    const admin = await newAdmin();
    const siteId = await admin.create('site', { name: 'Kade' });
    const columns = { occurredAt: 'Dag', title: 'Wat', severity: 'Ernst', site: 'Waar' };
    const words = { severity: { Pittig: 'serious' }, site: { K: siteId, Elders: '' } };
    await importFile(admin, lines('Dag;Wat;Ernst;Waar', '2025-01-13;Val;Pittig;K'), { columns, words });
    const ask = async (file) => (await importFile(admin, file, { dryRun: true })).remembered?.options;
    expect(await ask(lines('Dag;Wat;Ernst;Waar;Status', '2025-01-14;Lek;Pittig;K;Open'))).toEqual({
      columns: { ...columns, status: 'Status' },
      words: { severity: { Pittig: 'serious' }, site: { K: siteId } },
    });
    expect(await ask(lines('Datum;Titel;Ernst', '2025-01-14;Lek;Pittig'))).toBeUndefined();
  });

  test('does not call a row that is in left out, or remark on it again', async () => {
    const admin = await newAdmin();
    const file = lines('Datum;Titel;Ernst', '13-1-2025;Val;Pittig', '2-2-2025;Lek;Pittig');
    await importFile(admin, file);
    expect(await importFile(admin, file, { dateOrder: 'mdy', dryRun: true })).toMatchObject({
      failed: 0,
      duplicates: 2,
      problems: [],
      problemCount: 0,
    });
  });

  test('makes undoing the first ask, until it is undone itself', async () => {
    const admin = await newAdmin();
    const file = lines('Datum;Titel', '2025-01-13;Val');
    const earlier = await importFile(admin, file);
    const later = await importFile(admin, lines(file, '2025-01-14;Lek'));
    expect(await admin.request('DELETE', `/imports/${earlier.id}`)).toMatchObject({
      status: 409,
      body: { error: { code: 'import_relied_on' } },
    });
    for (const { id } of [later, earlier]) await admin.ok('DELETE', `/imports/${id}`);
    expect(await admin.all('incident')).toEqual([]);
  });
});

describe('undoing an import that updated', () => {
  const file = (...rows) => lines('Nr;Datum;Omschrijving;Soort;Status;Locatie', ...rows);
  const first = file(
    '1;2025-02-13;Duim gekneud;Ongeval;Open;Kade',
    '2;2025-02-14;Uitgegleden;Verzuimongeval;Gesloten;Kade',
    '3;2025-02-15;Hand bekneld;Verzuimongeval;Open;Kade',
  );
  const second = file(
    '1;2025-02-13;Duim gekneusd;Verzuimongeval;Gesloten;Loods',
    '2;2025-02-14;Uitgegleden;Bijna-ongeval;Open;Kade',
    '3;2025-02-15;Hand bekneld;Ongeval;Open;Kade',
  );

  test('gives back the values, the injured persons, the sites and the figures', async () => {
    const admin = await newAdmin();
    const state = async () => ({
      content: await contentOf(admin),
      sites: (await admin.all('site')).map(({ name }) => name),
      figures: await admin.ok('GET', '/kpis?from=2025-01-01&to=2025-12-31'),
    });
    await importFile(admin, first);
    const before = await state();
    const { id, updated } = await importFile(admin, second, update);
    expect([updated, (await contentOf(admin)).map(({ people }) => people.length)]).toEqual([3, [1, 0, 1]]);
    await admin.ok('DELETE', `/imports/${id}`);
    expect(await state()).toEqual(before);
  });

  test('leaves what was edited or imported since, and keeps nothing of a deleted incident', async () => {
    const admin = await newAdmin();
    await importFile(admin, first);
    const { id } = await importFile(admin, second, update);
    const [thumb, slip, hand] = await byNumber(admin);
    const person = (await admin.all('injury')).find(({ incidentId }) => incidentId === hand.id);
    await admin.edit('injury', person.id, { treatment: 'first_aid' });
    await importFile(admin, file('1;2025-02-13;Duim gebroken;Verzuimongeval;Gesloten;Loods'), update);
    await admin.send({ entity: 'incident', recordId: slip.id, op: 'delete' });
    const kept = server.services.db.selectFrom('updated_rows').selectAll();
    expect(await kept.where('incident_id', '=', slip.id).execute()).toEqual([]);

    await admin.ok('DELETE', `/imports/${id}`);
    expect(await admin.find('incident', thumb.id)).toMatchObject({
      title: 'Duim gebroken',
      status: 'reported',
    });
    const people = await admin.all('injury');
    expect(people.map(({ caseClass, treatment }) => [caseClass, treatment])).toEqual([
      [undefined, 'first_aid'],
    ]);
  });
});
