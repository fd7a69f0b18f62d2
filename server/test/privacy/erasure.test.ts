import { wholeFileOf } from '@incident/core/forms/caseFile';
import { signatureOf, signoffsOf } from '@incident/core/investigation/signoffs';
import { reviewId } from '@incident/core/records/review';
import { describe, expect, test } from 'vitest';
import { addAction, setUp } from '../outbound/setUp';
import { registerAdmin } from '../support/client';
import { TestDevice } from '../support/device';
import { readDocument } from '../support/documents';
import { allOn, erase, filesWith, findingsOf, tablesWith } from './support';
import { MARKER, NAME, plant } from './person';

describe('a privacy request', () => {
  test('finds a person in every capacity, and exports what concerns them', async () => {
    const { admin, leaver } = await plant();
    const { items: people } = await admin.ok<{ items: { capacities: string[] }[] }>(
      'POST',
      '/privacy/people',
      { query: 'qwark' },
    );
    expect(people.map(({ capacities }) => capacities.sort())).toEqual([
      ['contact', 'guest', 'injured', 'member', 'named', 'witness'],
    ]);

    const { items } = await findingsOf(admin, NAME);
    const texts = items.filter(({ what }) => what === 'text');
    expect(texts.map(({ label, isEarlier }) => (isEarlier ? `${label}, earlier` : label)).sort()).toEqual([
      'Description, earlier',
      'Message',
      'Text of a shared link',
      'Title',
      'Witnesses',
    ]);
    const keys = items.map(({ key }) => key);
    const { text } = await readDocument(
      (await admin.request('POST', '/privacy/export', { name: NAME, keys })).bytes,
      'docx',
    );
    for (const part of [
      leaver.email,
      'Saw it at the gate',
      'Hijs BV',
      'Is QWARKSTRA back at work?',
      '2 Mar 2026',
    ])
      expect(text).toContain(part);
  });

  test('leaves the name nowhere in the store or on a device, and the figures as they were', async () => {
    const { server, admin, leaver, phone, desk, id, settle } = await plant();
    expect(await tablesWith(server, MARKER)).toEqual([
      'change_results',
      'history',
      'jobs',
      'records',
      'share_links',
    ]);
    expect(await server.services.db.selectFrom('media').select('id').execute()).toHaveLength(1);
    const figures = await admin.ok('GET', '/kpis');

    const found = await findingsOf(admin, NAME);
    await erase(
      admin,
      found,
      found.items.filter(({ what }) => what !== 'text'),
    );
    const left = await findingsOf(admin, NAME);
    expect(left.items.map(({ what }) => what)).toEqual(['text', 'text', 'text']);
    await erase(
      admin,
      found,
      found.items.filter(({ what }) => what === 'text'),
    );
    await settle();

    expect(await tablesWith(server, MARKER)).toEqual([]);
    expect(await tablesWith(server, new RegExp(leaver.email))).toEqual([]);
    expect(await admin.ok('GET', '/kpis')).toEqual(figures);
    expect(await admin.find('incident', id)).toMatchObject({
      status: 'closed',
      title: '[…] fell',
      standardFields: { witnesses: '[…], Ada Lin' },
    });
    expect(await admin.all('injury')).toMatchObject([{ personName: '[…]', treatment: 'doctor' }]);
    expect((await leaver.request('GET', '/me')).body.error?.code).toBe('deactivated');
    for (const device of [phone, desk]) {
      expect(allOn(device)).toMatch(MARKER);
      await device.sync();
      expect(allOn(device)).not.toMatch(MARKER);
    }
    expect(allOn(phone)).toContain('Another matter');
    await server.stop();
    expect(await filesWith(server, MARKER)).toEqual([]);
  });

  test('is not undone by a device that typed the name before and syncs after', async () => {
    const { server, admin, coordinator } = await setUp();
    const injuryId = await admin.create('injury', { incidentId: await admin.report(), personName: NAME });
    const phone = await TestDevice.synced(coordinator);
    const found = await findingsOf(admin, NAME);
    await erase(admin, found, found.items);
    await phone.edit('injury', injuryId, { personName: `${NAME} jr`, jobTitle: 'Rigger' });
    await phone.sync();
    expect(await admin.all('injury')).toMatchObject([{ personName: '[…]', jobTitle: 'Rigger' }]);
    expect(await tablesWith(server, MARKER)).toEqual([]);
    expect(allOn(phone)).not.toMatch(MARKER);
  });

  test('spares a namesake who is not chosen, another organisation, and a code that reads like the name', async () => {
    const { server, admin } = await setUp();
    const other = await registerAdmin(server.url);
    const [id, otherId] = [
      await admin.report({ severity: 'minor' }),
      await other.report({ title: 'Minor fell' }),
    ];
    const chosen = await admin.create('injury', { incidentId: id, personName: 'Minor' });
    await admin.create('injury', { incidentId: await admin.report(), personName: 'Minor' });
    const found = await findingsOf(admin, 'Minor');
    expect(found.items.map(({ what }) => what)).toEqual(['injured', 'injured']);
    const keys = [`injury/${chosen}/personName`, `incident/${id}/severity`, `incident/${otherId}/title`];
    await admin.ok('POST', '/privacy/erasures', { terms: found.terms, keys });
    expect((await admin.all('injury')).map(({ personName }) => personName).sort()).toEqual(['Minor', '[…]']);
    expect((await admin.find('incident', id))?.severity).toBe('minor');
    expect((await other.find('incident', otherId))?.title).toBe('Minor fell');
  });

  test('leaves a signature standing, and notes who erased in the history', async () => {
    const { admin } = await setUp();
    const id = await admin.report({ title: `${NAME} fell` });
    await admin.create('injury', { incidentId: id, personName: NAME });
    const desk = await TestDevice.synced(admin);
    const file = () => wholeFileOf(desk.engine.records, desk.incident(id)!);
    await desk.create('signoff', {
      incidentId: id,
      ownerUid: admin.uid,
      ...signatureOf(file(), admin.actor),
    });
    await desk.sync();
    const found = await findingsOf(admin, NAME);
    await erase(admin, found, found.items);
    await desk.sync();
    expect(signoffsOf(file())).toMatchObject([{ state: 'signed' }]);
    const { entries } = await admin.ok<{ entries: object[] }>('GET', `/incidents/${id}/history`);
    expect(entries.at(-1)).toMatchObject({
      uid: admin.uid,
      changes: [{ field: 'personName', from: '[…]', to: '[…]' }],
    });
  });

  test('reaches the extra columns of an import, which a second import does not bring back', async () => {
    const { server, admin } = await setUp();
    const form = new FormData();
    const options = {
      columns: { occurredAt: 'Date', title: 'Title', reference: 'Ref' },
      defaults: { category: 'safety' },
    };
    form.set('options', JSON.stringify(options));
    form.set(
      'file',
      new Blob([`Ref,Date,Title,Foreman\n7,2024-03-15,Pallet fell,${NAME}\n`]),
      'register.csv',
    );
    await admin.ok('POST', '/imports', form);
    const found = await findingsOf(admin, NAME);
    expect(found.items).toHaveLength(1);
    await erase(admin, found, found.items);
    await admin.ok('POST', '/imports', form);
    expect(await admin.all('incident')).toMatchObject([
      { keptColumns: [{ heading: 'Foreman', text: '[…]' }] },
    ]);
    expect(await tablesWith(server, MARKER)).toEqual([]);
  });

  test("does not delete the admin's own account", async () => {
    const { admin } = await setUp();
    await admin.invite('admin', 'Second');
    const { terms, items } = await findingsOf(admin, 'Test admin');
    expect((await admin.request('POST', '/privacy/erasures', { terms, keys: [items[0]!.key] })).status).toBe(
      403,
    );
  });
});

test('a name is found and erased in a period’s conclusions and in what was written on an action', async () => {
  const { server, admin, reporter } = await setUp();
  const period = { firstMonth: '2026-02', lastMonth: '2026-02' };
  await admin.edit('review', reviewId(admin.orgId, period), { ...period, conclusions: `${NAME} is back.` });
  const actionId = await addAction(admin, await reporter.report(), { ownerUid: admin.uid });
  await admin.edit('action', actionId, {
    workDone: `Instructed ${NAME}`,
    dueDate: '2099-01-01',
    dueDateReason: `${NAME} is ill`,
  });
  const found = await findingsOf(admin, NAME);
  expect(found.items.map(({ label, subject }) => [label, subject]).sort()).toEqual([
    ['Conclusions', '2026-02'],
    ['What was done', expect.stringMatching(/^#1 /)],
    ['Why the date moved', expect.stringMatching(/^#1 /)],
  ]);
  await erase(admin, found, found.items);
  expect(await tablesWith(server, MARKER)).toEqual([]);
});
