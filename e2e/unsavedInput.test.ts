import type { Action } from '@incident/core/records/action';
import type { Observation } from '@incident/core/records/observation';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { testPhoto } from '../server/test/support/photos';
import type { Account } from './support/accounts';
import { DESKTOP } from './support/device';
import { button, productUnderTest, shown } from './support/product';
import { attach, jpeg, photoWidths, QUAY } from './support/report';

const product = productUnderTest();

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const recordsOf = async (account: Account) =>
  (await account.call<{ records: { actions?: Action[]; observations?: Observation[] } }>('GET', '/sync'))
    .records;

test('an observation survives a closed app with its photo and place, and gets its address', async () => {
  const admin = await product.newOrganisation();
  const position = { lat: QUAY.latitude, lng: QUAY.longitude };
  const siteId = await admin.create('site', {
    name: 'Site North',
    address: 'Kade 1, Rotterdam',
    ...position,
  });
  const { page, context } = await product.open(admin, { path: '/observe?type=inspection', position: QUAY });
  await shown(page, 'Site North').waitFor();
  await field(page, 'Title').fill('Guardrail is loose');
  await attach(page, [jpeg(await testPhoto())]);
  await expect.poll(() => photoWidths(page)).toHaveLength(1);

  await context.setGeolocation({ latitude: 53.2, longitude: 6.57 });
  await page.goto('/');
  await shown(page, 'Unfinished observation').click();
  await shown(page, 'This is what you had not saved yet.').waitFor();
  await button(page, 'Save').click();

  await expect
    .poll(async () => (await recordsOf(admin)).observations)
    .toMatchObject([
      {
        type: 'inspection',
        title: 'Guardrail is loose',
        siteId,
        address: 'Kade 1, Rotterdam',
        photoPaths: [expect.any(String)],
        ...position,
      },
    ]);
  await button(page, 'Back').click();
  await shown(page, 'No incidents yet').waitFor();
  await shown(page, 'Unfinished observation').waitFor({ state: 'hidden' });
});

test('an analysis comes back after a reload, and is gone once discarded', async () => {
  const admin = await product.newOrganisation();
  const path = `/incident/${await admin.report()}/analysis`;
  const { page } = await product.open(admin, { path, width: DESKTOP });
  await field(page, 'Findings').fill('No toe boards');
  await page.getByRole('radio', { name: 'Tripod' }).click();
  await page.reload();
  await expect.poll(() => field(page, 'Findings').inputValue()).toBe('No toe boards');
  expect(await page.getByRole('navigation').locator('[aria-current=page]').innerText()).toContain(
    'Incidents',
  );

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await page.getByTestId('incident-card').click();
  await page.getByRole('tab', { name: 'Analysis' }).click();
  await button(page, 'Add analysis').click();
  await page.getByRole('radio', { name: 'Storybuilder' }).click();
  expect(await field(page, 'Findings').inputValue()).toBe('');
});

test('an edit of an action outlasts a colleague closing the incident', async () => {
  const admin = await product.newOrganisation();
  const incidentId = await admin.report({ severity: 'minor' });
  const id = await admin.create('action', {
    incidentId,
    title: 'Fit boards',
    ownerUid: admin.uid,
    dueDate: '2030-01-07',
  });
  const { page } = await product.open(await admin.invite('coordinator'), { path: `/action?id=${id}` });
  await field(page, 'Title').fill('Fit toe boards on every level');

  await admin.push(
    { entity: 'action', recordId: id, fields: { status: 'done' } },
    { entity: 'incident', recordId: incidentId, fields: { status: 'closed' } },
  );
  await button(page, 'Reopen incident').click();
  await button(page, 'Reopen incident').waitFor({ state: 'detached' });
  await button(page, 'Save action').click();
  await expect
    .poll(async () => (await recordsOf(admin)).actions)
    .toMatchObject([{ title: 'Fit toe boards on every level' }]);
});

const threadOf = async (account: Account) =>
  JSON.stringify(
    (await account.call<{ records: { messages?: object[] } }>('GET', '/sync')).records.messages ?? [],
  );

test("a form that lay open, also over a reload, notes the colleague's text that it replaces", async () => {
  const admin = await product.newOrganisation();
  const incidentId = await admin.report();
  const id = await admin.create('analysis', { incidentId, method: 'tripod', findings: 'First look' });
  const { page } = await product.open(await admin.invite('coordinator'), {
    path: `/incident/${incidentId}/analysis?id=${id}`,
  });
  await field(page, 'Findings').fill('No toe boards');
  await admin.push({
    entity: 'analysis',
    recordId: id,
    fields: { findings: 'The clamp was worn', method: 'five_why' },
  });
  await page.getByRole('radio', { name: '5-why', checked: true }).waitFor();

  await page.reload();
  await shown(page, 'This is what you had not saved yet.').waitFor();
  await page.getByRole('radio', { name: '5-why', checked: true }).waitFor();
  await button(page, /^Save/).click();
  await expect.poll(() => threadOf(admin)).toContain('The clamp was worn');
});

/** Puts values in the signed-in account's storage, behind the app's back. */
const putKept = (page: Page, values: Record<string, string>) =>
  page.evaluate(async (kept) => {
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const transaction = (await result(indexedDB.open('incidents'))).transaction('values', 'readwrite');
    const store = transaction.objectStore('values');
    const keys = (await result(store.getAllKeys())).map(String);
    const scope = keys.find((key) => key.endsWith('/device'))?.split('/')[0];
    for (const [name, json] of Object.entries(kept)) store.put(json, `${scope}/kept/${name}`);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, values);

test('what release 0.1.0 kept of an action, an observation and a custom form is still there', async () => {
  const admin = await product.newOrganisation();
  const incidentId = await admin.report();
  const action = {
    incidentId,
    title: 'Fit boards',
    ownerUid: admin.uid,
    dueDate: '2030-01-07',
    controlLevel: 'ppe',
  };
  const id = await admin.create('action', action);
  await admin.push({ entity: 'action', recordId: id, fields: { title: 'Fit a net' } });
  const { page } = await product.open(admin);
  await page.getByTestId('incident-card').waitFor();
  await putKept(page, {
    [`recordForm/action/${id}`]: `{"id":"${id}","found":{"controlLevel":"ppe","title":"Fit boards"},"entered":{"title":"Fit toe boards"},"start":{"incidentId":"${incidentId}","priority":"medium"},"emptied":["controlLevel"]}`,
    'recordForm/observation/new':
      '{"id":"5b0c8f0e-6d0a-4c55-9a55-0d1f6c1b7a11","found":{},"entered":{"title":"Guardrail is loose"},"start":{"type":"inspection","lat":51.9,"lng":4.48},"emptied":[]}',
    customFormDraft: '{"draft":{"name":{"en":"Our own form","nl":"Eigen formulier"},"sections":[]}}',
  });

  await page.reload();
  await shown(page, 'Guardrail is loose').click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await recordsOf(admin)).observations)
    .toMatchObject([{ title: 'Guardrail is loose', type: 'inspection', lat: 51.9 }]);

  await page.goto(`/action?id=${id}`);
  await shown(page, 'This is what you had not saved yet.').waitFor();
  await button(page, 'Save action').click();
  await expect.poll(() => threadOf(admin)).toContain('Fit a net');
  const [saved] = (await recordsOf(admin)).actions ?? [];
  expect([saved?.title, saved?.controlLevel]).toEqual(['Fit toe boards', undefined]);

  await page.goto('/admin/custom-profile');
  await expect.poll(() => page.getByRole('textbox').first().inputValue()).toBe('Our own form');
});
