import type { ImportRun } from '@incident/core/imports/protocol';
import { parse } from 'csv-parse/sync';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { OrgWrite } from '../../src/foundation/records/orgWrite';
import { registerAdmin, registerTeam, type TestMember } from '../support/client';
import { sharedTestServer } from '../support/fixture';
import { startServerProcess } from '../support/process';
import { startTestServer } from '../support/server';
import { createStore } from '../support/store';
import { contentOf, importFile, lines, manyRows, sendFile, workbookOf } from './support';

vi.setConfig({ testTimeout: 120_000 });
const server = sharedTestServer();
const organisation = { timeZone: 'Europe/Amsterdam' };
const newAdmin = () => registerAdmin(server.url, organisation);
const runsOf = async (member: TestMember) =>
  (await member.ok<{ items: ImportRun[] }>('GET', '/imports')).items;
const twoRows = lines(
  'Datum;Titel;Locatie;Verzuimdagen',
  '2025-01-13;Snijwond;Hal 1;3',
  '2025-01-14;Struikelen;Hal 2;',
);

describe('rows', () => {
  test('only the given columns fill fields, and a dry run stores nothing', async () => {
    const admin = await newAdmin();
    const file = lines('Wanneer precies;Kop;Ernst', '13-1-2025;Snijwond;Licht');
    const columns = { occurredAt: 'wanneer precies', title: 'Kop' };
    expect(await importFile(admin, file, { columns, dryRun: true })).toMatchObject({
      created: 1,
      preview: [{ row: 2, title: 'Snijwond' }],
    });
    expect([await admin.all('incident'), await runsOf(admin)]).toEqual([[], []]);
    expect(await importFile(admin, file, { columns })).toMatchObject({
      created: 1,
      skipped: 0,
      problems: [],
      notes: [{ code: 'import_all_safety' }],
    });
    expect((await contentOf(admin))[0]).not.toHaveProperty('severity');
  });

  test('every problem has its row and column, and mending the file adds just those rows', async () => {
    const admin = await newAdmin();
    const start = ['Register', '', 'Datum;Titel;Soort;Ernst', '13-1-2025;Goed;Milieu;'];
    const reply = await importFile(
      admin,
      lines(...start, '31-2-2025;Val;Brand;Pittig', '1-1-2099;;;', '14-1-2025;Val; van trap;Milieu;Licht'),
    );
    expect(reply).toMatchObject({ created: 1, skipped: 3, failed: 3 });
    expect(reply.problems.map(({ row, column, code }) => `${row} ${column} ${code}`)).toEqual([
      '5 Datum import_not_a_date',
      '6 Datum import_in_future',
      '6 Titel import_no_title',
      '7 undefined import_extra_cells',
    ]);
    const words = { category: { brand: 'property_damage' }, severity: { Pittig: 'serious' } };
    const mended = lines(...start, '28-2-2025;Val;Brand;Pittig', '1-3-2025;Rook;;');
    expect(await importFile(admin, mended, { words, defaults: { category: 'health' } })).toMatchObject({
      created: 2,
      duplicates: 1,
    });
    expect(await contentOf(admin)).toMatchObject([
      {},
      { category: 'property_damage', severity: 'serious' },
      { category: 'health' },
    ]);
  });

  test('a column that is not proposed is named, and one under our own label is never passed over', async () => {
    const file = lines('Datum;Titel;Soort;Letsel;Bijna-ongeval', '2025-01-13;Val;Milieu;snijwond;misschien');
    expect(await importFile(await newAdmin(), file)).toMatchObject({
      problems: [{ row: 2, column: 'Bijna-ongeval', code: 'import_unknown_word' }],
      notes: [{ code: 'import_unused_columns', params: { headings: 'Letsel' } }],
    });
  });

  test('a lost-time accident gets its injured person, and hours are not taken for days', async () => {
    const admin = await newAdmin();
    await importFile(
      admin,
      lines(
        'Geboortedatum;Datum van het voorval;Titel;Soort;Verzuim (uren)',
        '1980-01-01;2025-01-13;Val;Ongeval met verzuim;16',
      ),
    );
    expect(await contentOf(admin)).toMatchObject([
      { occurredAt: '2025-01-12T23:00:00.000Z', category: 'safety' },
    ]);
    expect((await contentOf(admin))[0]?.people).toEqual([{ caseClass: 'lwc', bodyParts: [] }]);
  });

  test('rows swallowed by a quotation mark, and dates that a spreadsheet swapped, are pointed out', async () => {
    const admin = await newAdmin();
    const swallowing = lines(
      'Datum;Titel;Omschrijving',
      '2025-01-13;Val;"open',
      '2025-01-14;Rook;weg',
      '2025-01-15;Lek;"dicht"',
    );
    expect((await importFile(admin, swallowing, { dryRun: true })).problems).toMatchObject([
      { row: 2, code: 'import_rows_in_cell' },
    ]);
    const swapped = await workbookOf({
      Blad: [
        ['Datum', 'Titel'],
        [new Date('2025-07-01'), 'Val'],
        ['13-1-2025', 'Rook'],
      ],
    });
    expect((await importFile(admin, swapped, { dryRun: true })).notes).toMatchObject([
      {},
      { code: 'import_swapped_dates' },
    ]);
  });

  test('a row of data is not taken for the header because it holds a word that we know', async () => {
    const file = lines(
      'Dag van het voorval;Wat;Klasse',
      '13-1-25;Val;Schade',
      '14-1-25;Snijwond;Letsel',
      '15-1-25;Stoot;Schade',
    );
    expect(await importFile(await newAdmin(), file, { dryRun: true })).toMatchObject({
      headerRow: 1,
      rows: 3,
    });
  });

  test('long text is cut with a remark, and kept whole', async () => {
    const admin = await newAdmin();
    const [title, description] = ['Lange titel '.repeat(15).trim(), 'woord '.repeat(1000).trim()];
    const file = lines(
      'Datum;Titel;Omschrijving',
      `2025-01-13;${title};Kort`,
      `2025-01-14;Val;${description}`,
    );
    expect((await importFile(admin, file)).problems).toMatchObject([
      { row: 2, column: 'Titel', code: 'import_title_moved', skipped: false },
      {
        row: 3,
        column: 'Omschrijving',
        code: 'import_cut',
        params: { length: 5999, max: 5000 },
        skipped: false,
      },
    ]);
    expect(await contentOf(admin)).toMatchObject([
      { description: `${title}\n\nKort` },
      { description: expect.stringMatching(/woord…$/), keptColumns: [{ text: description }] },
    ]);
  });

  test('a status, a closing date, a reporter and root causes come from their columns', async () => {
    const { coordinator, reporter } = await registerTeam(server.url, organisation);
    const file = lines(
      'Datum;Titel;Status;Datum afgesloten;Melder;Basisoorzaken;Locatie',
      '2025-01-13 14:00;Val;Afgehandeld;2025-01-13;test reporter;Opleiding, Onderhoud;Hal 9',
      '2025-01-14;Rook;In behandeling;;Onbekende Jan;;',
    );
    const { notes, problems } = await importFile(coordinator, file);
    expect([problems, notes.map(({ code }) => code)]).toEqual([
      [],
      ['import_all_safety', 'import_unknown_sites', 'import_unknown_reporters'],
    ]);
    expect(await contentOf(coordinator)).toMatchObject([
      {
        status: 'closed',
        closedAt: '2025-01-13T13:00:00.000Z',
        address: 'Hal 9',
        standardFields: { rootCauses: ['training', 'maintenance'], fullInvestigation: 'yes' },
      },
      { status: 'investigating' },
    ]);
    expect((await reporter.all('incident')).map(({ title }) => title)).toEqual(['Val']);
  });

  test('history is marked, and tells nobody', async () => {
    const { admin, coordinator } = await registerTeam(server.url, organisation);
    const enqueued = vi.spyOn(OrgWrite.prototype, 'enqueue');
    onTestFinished(() => enqueued.mockRestore());
    const { id } = await importFile(
      admin,
      lines('Datum;Titel;Status;Ernst;Behandeling', '2025-01-13;Val van dak;Gemeld;Dodelijk;Opname'),
    );
    const [incident] = await coordinator.all('incident');
    expect(incident).toMatchObject({ importId: id, status: 'reported' });
    expect(await admin.ok('GET', `/incidents/${incident?.id}/history`)).toMatchObject({
      entries: [{ via: 'import' }, { entity: 'injury' }],
    });
    expect(await coordinator.all('alert')).toEqual([]);
    expect(enqueued).not.toHaveBeenCalled();
  });

  test('a reporter may not import, and another organisation sees no import', async () => {
    const { admin, reporter } = await registerTeam(server.url);
    const [{ id }, outsider] = [await importFile(admin, twoRows), await newAdmin()];
    expect((await sendFile(reporter, twoRows)).status).toBe(403);
    for (const method of ['GET', 'DELETE'])
      expect((await outsider.request(method, `/imports/${id}`)).status).toBe(404);
    expect(await importFile(outsider, twoRows)).toMatchObject({ created: 2 });
  });
});

describe('importing again', () => {
  const same = (count: number) => lines('Datum;Titel', ...Array<string>(count).fill('2025-01-13;Snijwond'));

  test('identical rows are all kept, once', async () => {
    const admin = await newAdmin();
    expect(await importFile(admin, same(2))).toMatchObject({ created: 2 });
    expect(await importFile(admin, same(2))).toMatchObject({ created: 0, skipped: 2, problems: [] });
    expect(await importFile(admin, same(3))).toMatchObject({ created: 1 });
    expect(await runsOf(admin)).toHaveLength(2);
  });

  test('a file that has grown adds only its new row, also after its sites were added', async () => {
    const { admin, coordinator } = await registerTeam(server.url, organisation);
    await importFile(coordinator, twoRows);
    await admin.create('site', { name: 'Hal 1' });
    const grown = lines(twoRows, '2025-01-15;Uitglijden;Hal 1;');
    expect(await importFile(coordinator, grown)).toMatchObject({ created: 1, duplicates: 2 });
  });

  test('a number that lost its leading zeros is the same row', async () => {
    const admin = await newAdmin();
    const numbered = (reference: string) => lines('Nr;Datum;Titel', `${reference};2025-01-13;Val`);
    const created = [];
    for (const reference of ['070', '70', '70.0', '7'])
      created.push((await importFile(admin, numbered(reference))).created);
    expect(created).toEqual([1, 0, 0, 1]);
  });

  test('another mapping, an edit or a deletion brings no row back', async () => {
    const admin = await newAdmin();
    await importFile(admin, twoRows, { defaults: { status: 'reported' } });
    const [first, second] = await admin.all('incident');
    await admin.edit('incident', first?.id ?? '', { title: 'Diepe snijwond' });
    await admin.send({ entity: 'incident', recordId: second?.id ?? '', op: 'delete' });
    expect(
      await importFile(admin, twoRows, { columns: { occurredAt: 'Datum', title: 'Locatie' } }),
    ).toMatchObject({ created: 0 });
    expect(await importFile(admin, twoRows.replaceAll(';', ','))).toMatchObject({ created: 0 });
  });

  test('a file that is sent twice at once comes in once', async () => {
    const admin = await newAdmin();
    const file = manyRows(900).replace('Categorie', 'Locatie');
    const replies = await Promise.all([importFile(admin, file), importFile(admin, file)]);
    expect(replies.map(({ created }) => created).sort()).toEqual([0, 900]);
    expect(await admin.all('site')).toHaveLength(1);
  });
});

describe('undoing', () => {
  test('it removes the incidents, their people and the unused sites, and the file can come in again', async () => {
    const admin = await newAdmin();
    const { id } = await importFile(admin, twoRows);
    const used = (await admin.all('site')).find(({ name }) => name === 'Hal 2');
    const kept = await admin.report({ siteId: used?.id });
    expect(await admin.ok('DELETE', `/imports/${id}`)).toMatchObject({
      status: 'undone',
      created: 0,
      total: 2,
    });
    expect([await admin.all('incident'), await admin.all('injury'), await admin.all('site')]).toMatchObject([
      [{ id: kept }],
      [],
      [used],
    ]);
    expect(await importFile(admin, twoRows)).toMatchObject({ created: 2 });
  });

  test('it warns of later work first', async () => {
    const { coordinator } = await registerTeam(server.url);
    const { id } = await importFile(coordinator, twoRows);
    const [, second] = await coordinator.all('incident');
    const [injury] = await coordinator.all('injury');
    await coordinator.edit('injury', injury?.id ?? '', { workDaysLost: 4 });
    await coordinator.edit('incident', second?.id ?? '', { status: 'investigating' });
    expect(await coordinator.request('DELETE', `/imports/${id}`)).toMatchObject({
      status: 409,
      body: { error: { code: 'import_edited', params: { count: 2 } } },
    });
    expect(await coordinator.all('incident')).toHaveLength(2);
    await coordinator.ok('DELETE', `/imports/${id}?force=true`);
    expect(await coordinator.all('incident')).toEqual([]);
  });

  test('after a crash halfway, the same file adds the rest, and the first half can be undone', async () => {
    const store = await createStore();
    const doomed = await startServerProcess(store.env);
    onTestFinished(async () => void (await doomed.kill('SIGKILL')));
    const admin = await registerAdmin(doomed.url);
    const [total, file] = [3000, manyRows(3000)];
    const cutOff = sendFile(admin, file).catch(() => 'cut off');
    await expect
      .poll(async () => (await runsOf(admin))[0]?.created ?? 0, { interval: 1, timeout: 90_000 })
      .toBeGreaterThan(0);
    await doomed.kill('SIGKILL');
    expect(await cutOff).toBe('cut off');

    const restarted = await startTestServer({ store });
    onTestFinished(() => restarted.close());
    restarted.advanceClock(60_000);
    admin.url = restarted.url;
    const [run] = await runsOf(admin);
    const stored = (await admin.all('incident')).length;
    expect(run).toMatchObject({ status: 'interrupted', total, created: stored });
    expect(await importFile(admin, file)).toMatchObject({ created: total - stored, duplicates: stored });
    await admin.ok('DELETE', `/imports/${run?.id}?force=true`);
    expect(await admin.all('incident')).toHaveLength(total - stored);
  });
});

describe.each(['csv', 'xlsx'])('our own %s export', (format) => {
  test.each(['en', 'nl'])('in %s imports again with no mapping', async (language) => {
    const [source, target] = [
      await newAdmin(),
      await registerAdmin(server.url, { ...organisation, industry: 'general' }),
    ];
    const siteId = await source.create('site', { name: '-Kade 1' });
    const incidentId = await source.report({
      title: '=1+1',
      description: "+31 6 call back\n't Hoekje",
      occurredAt: '2025-07-01T10:15:59.900Z',
      severity: 'serious',
      anyoneHurt: 'yes',
      reference: '007',
      siteId,
      lat: 51.925,
      lng: 4.125,
      weather: { tempC: -4, windKmh: 1.125, source: 'manual' },
      standardFields: {
        rootCauses: ['design', 'training'],
        likelihood: '3',
        alsoAffected: ['damage'],
        costEstimate: 125_050,
        damageCause: 'fire',
      },
      industryFields: { atHeight: 'yes', fallHeight: 2.125, project: '@P-12' },
    });
    await source.create('injury', { incidentId, treatment: 'first_aid', relation: 'subcontractor' });
    await source.create('injury', { incidentId, workDaysLost: 5, relation: 'subcontractor' });
    await source.report({ occurredAt: '2025-10-26T00:30:00Z', category: 'equipment_damage', nearMiss: true });
    const path = `/exports/incidents?format=${format}&language=${language}&injuries=true`;
    const { bytes } = await source.request('GET', path);

    expect(await importFile(source, bytes)).toMatchObject({ created: 0, duplicates: 2 });
    expect(await importFile(target, bytes)).toMatchObject({ created: 2, problems: [] });
    const [before, after] = [(await contentOf(source))[0], (await contentOf(target))[0]];
    expect(after).toMatchObject({
      ...before,
      occurredAt: '2025-07-01T10:15:59.000Z',
      createdAt: expect.any(String),
      people: [
        { caseClass: 'fac', relation: 'subcontractor' },
        { caseClass: 'lwc', workDaysLost: 5, relation: 'subcontractor' },
      ],
    });
  });
});

test('our own CSV, saved again as a workbook, is still the same register', async () => {
  const admin = await newAdmin();
  await admin.report({ title: '+31 6 call back' });
  const { bytes } = await admin.request('GET', '/exports/incidents?format=csv&language=nl');
  const workbook = await workbookOf({ Blad1: parse(bytes, { delimiter: ';', bom: true }) });
  expect(await importFile(admin, workbook)).toMatchObject({ created: 0, duplicates: 1 });
});
