import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { testPhoto } from '../server/test/support/photos';
import { DESKTOP, PHONE } from './support/device';
import { button, productUnderTest, shown } from './support/product';
import { attach, incidentsOf, jpeg, photoWidths, tapReport, titleField } from './support/report';
import { standardForm, standardTab } from './support/standardForm';

const product = productUnderTest();
const recordsAt = async (account) => (await account.call('GET', '/sync')).records;
const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function investigated() {
  const admin = await product.newOrganisation();
  const id = await admin.report();
  const change = (fields) => admin.push({ entity: 'incident', recordId: id, fields });
  await change({ status: 'investigating', severity: 'minor' });
  return { admin, id, change, coordinator: await admin.invite('coordinator') };
}

/** A reporter with an edit open: a new title and a photo. */
async function editing(fields = {}, options = {}) {
  const admin = await product.newOrganisation();
  const reporter = await admin.invite('reporter');
  const id = await reporter.report(fields);
  const device = await product.open(reporter, options);
  await shown(device.page, 'Scaffold clamp fell').waitFor();
  await device.goOffline();
  await device.page.goto(`/report?incidentId=${id}`);
  await titleField(device.page).fill('Clamp fell from level three');
  await attach(device.page, [jpeg(await testPhoto())]);
  await expect.poll(() => photoWidths(device.page)).toEqual([320]);
  const investigate = () =>
    admin.push({ entity: 'incident', recordId: id, fields: { status: 'investigating' } });
  return { admin, reporter, id, investigate, ...device };
}

async function expectPostedWithPhoto(admin, id) {
  const { page } = await product.open(admin, { path: `/incident/${id}?tab=messages`, width: DESKTOP });
  await shown(page, 'Title: Clamp fell from level three').waitFor();
  await expect.poll(() => photoWidths(page), { timeout: 20_000 }).toEqual([320]);
  expect((await recordsAt(admin)).messages).toHaveLength(1);
}

test('a synced draft that is reported offline is not called received until it is', async () => {
  const { page, goOnline, screenshot } = await editing({ status: 'draft' });
  await tapReport(page);
  await page.getByTestId('delivery').getByText('Nobody has received this yet').waitFor();
  expect(await page.getByText('Received as number').count()).toBe(0);
  await screenshot('delivery-draft');
  await goOnline();
  await shown(page, 'Received as number 1').waitFor();
});

test.each([
  ['en', DESKTOP],
  ['nl', PHONE],
])(
  'answers that met a closed incident are noticed on the tab, and one tap sends them (%s)',
  async (language, width) => {
    const { admin, coordinator, id, change } = await investigated();
    const device = await product.open(coordinator, { path: standardTab(id), language, width });
    const { page } = device;
    const { fill, say, progress } = standardForm(page, language);
    await progress.waitFor();
    await device.goOffline();
    await fill('event', { activity: 'Hoisting', immediateAction: 'Area cleared' });
    await progress.getByText(say('not sent yet', 'nog niet verzonden')).waitFor();
    await change({ status: 'closed' });
    await device.goOnline();

    await progress.getByText(say('2 changes not saved', '2 wijzigingen niet opgeslagen')).waitFor();
    expect(await device.accessibilityFaults()).toEqual([]);
    await device.screenshot(`delivery-closed-${language}`);
    await button(page, say('Reopen and send', 'Heropenen en verzenden')).click();
    await progress.getByText(say('Saved', 'Opgeslagen'), { exact: true }).waitFor();
    expect(await incidentsOf(admin)).toMatchObject([
      { status: 'investigating', standardFields: { activity: 'Hoisting', immediateAction: 'Area cleared' } },
    ]);
  },
);

test('Overview says that an offline Close was refused, and why', async () => {
  const { admin, coordinator, id } = await investigated();
  const { page, goOffline, goOnline, screenshot } = await product.open(coordinator, {
    path: `/incident/${id}`,
  });
  await button(page, 'Close incident').waitFor();
  await goOffline();
  await button(page, 'Close incident').click();
  await button(page, 'Close anyway').click();
  await button(page, 'Reopen').waitFor();
  await admin.create('action', {
    incidentId: id,
    title: 'New clamps',
    ownerUid: admin.uid,
    dueDate: '2040-01-01',
  });
  await goOnline();
  await shown(page, 'Closing was refused').waitFor();
  await page.getByTestId('refused-step').getByText('1 action still open').waitFor();
  await screenshot('delivery-close-refused');
  await button(page, 'OK').click();
  await page.getByTestId('refused-step').waitFor({ state: 'detached' });
});

test('a refused attachment is no attachment to others, can be saved by its author, and an export warns of it', async () => {
  const { admin, coordinator, id } = await investigated();
  const device = await product.open(coordinator, { path: `/incident/${id}?tab=analysis` });
  const { page, screenshot } = device;
  await button(page, 'Add analysis').click();
  await page.getByRole('radio', { name: 'Tripod' }).click();
  await page.getByLabel('Findings').fill('Nobody checked the clamp');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles({ name: 'tripod.pdf', mimeType: 'application/pdf', buffer: Buffer.from('no PDF') });
  await shown(page, 'tripod.pdf').waitFor();
  await device.goOffline();
  await button(page, /^Save/).click();
  await openTab(page, 'Export');
  await shown(page, 'Not sent yet: Analysis').waitFor();
  await screenshot('delivery-export');
  await device.goOnline();

  await page.getByTestId('refused-notice').waitFor();
  await button(page, 'Export PDF').click();
  await shown(page, 'The file will lack your latest changes to: Analysis').waitFor();
  await screenshot('delivery-export-question');
  await button(page, 'Cancel').click();
  expect((await recordsAt(admin)).analyses.map(({ attachmentPath }) => attachmentPath)).toEqual([undefined]);

  await page.getByTestId('refused-notice').click();
  const [saved] = await Promise.all([page.waitForEvent('download'), button(page, 'Save tripod.pdf').click()]);
  expect(readFileSync(await saved.path(), 'utf8')).toBe('no PDF');
  await screenshot('delivery-attachment');
});

test('a refused photo can be seen and saved, and goes to the thread with its text', async () => {
  const { admin, id, investigate, page, goOnline, screenshot, accessibilityFaults } = await editing();
  await button(page, 'Save').click();
  await page.getByTestId('delivery').waitFor();
  await investigate();
  await goOnline();
  await page.getByTestId('refused-notice').click();
  await expect.poll(() => photoWidths(page)).toEqual([320]);
  const [saved] = await Promise.all([page.waitForEvent('download'), button(page, 'Save photo').click()]);
  expect((await sharp(await saved.path()).metadata()).width).toBe(320);
  expect(await accessibilityFaults()).toEqual([]);
  await screenshot('delivery-photo');
  await button(page, /^Post as message/).click();
  await shown(page, 'Everything has been sent').waitFor();
  await expectPostedWithPhoto(admin, id);
});

test('an unsaved edit that can no longer be applied moves from Home to the thread in one tap', async () => {
  const { admin, id, investigate, page, goOnline, screenshot } = await editing();
  await investigate();
  await goOnline();
  await button(page, 'Post as message').waitFor();
  await screenshot('delivery-stranded-form');
  await page.goto('/');
  await button(page, 'Post as message').scrollIntoViewIfNeeded();
  await screenshot('delivery-stranded');
  await button(page, 'Post as message').click();
  await page.getByTestId('unfinished-report').waitFor({ state: 'detached' });
  await expectPostedWithPhoto(admin, id);
});

test('an unsaved edit of a draft leaves Home when the draft is deleted', async () => {
  const { reporter, id, page, goOnline } = await editing({ status: 'draft' });
  await page.goto('/');
  await page.getByTestId('unfinished-report').waitFor();
  await reporter.push({ entity: 'incident', recordId: id, op: 'delete' });
  await goOnline();
  await page.getByTestId('unfinished-report').waitFor({ state: 'detached' });
});

test('a message keeps its text and photos over a reload, and is sent once', async () => {
  const { admin, coordinator, id } = await investigated();
  const { page, screenshot, accessibilityFaults } = await product.open(coordinator, {
    path: `/incident/${id}?tab=messages`,
  });
  await page.getByLabel('Write a message').fill('Seen from above');
  await button(page, 'Add photos').click();
  await attach(page, [jpeg(await testPhoto()), jpeg(await testPhoto({ seed: 2 }))]);
  await expect.poll(() => photoWidths(page)).toEqual([320, 320]);
  await screenshot('delivery-composer');
  await page.reload();
  await expect.poll(() => photoWidths(page)).toEqual([320, 320]);
  await button(page, 'Send').dblclick();
  await expect
    .poll(async () => (await recordsAt(admin)).messages)
    .toMatchObject([{ text: 'Seen from above', photoPaths: { length: 2 } }]);
  expect(await page.getByLabel('Write a message').inputValue()).toBe('');
  expect(await accessibilityFaults()).toEqual([]);
  await screenshot('delivery-bubble');
  await page.setViewportSize({ width: DESKTOP, height: 860 });
  await screenshot('delivery-bubble-wide');
});

test('a share or a deletion is called done only once the server has it', async () => {
  const { admin, id } = await investigated();
  const other = await admin.report({ title: 'Entered twice' });
  const { page, goOffline, screenshot } = await product.open(admin, { path: `/incident/${other}` });
  async function remove() {
    await button(page, 'Delete').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete', exact: true }).click();
  }
  await remove();
  await page.getByText('Deleted', { exact: true }).waitFor();
  expect(await incidentsOf(admin)).toHaveLength(1);

  await goOffline();
  await page.goto(`/incident/${id}?tab=share`);
  await button(page, /^Add a colleague/).click();
  await page.getByRole('radio', { name: 'New coordinator' }).click();
  await shown(page, 'nobody gains or loses access').waitFor();
  await screenshot('delivery-share');
  await page.goto(`/incident/${id}`);
  await remove();
  await shown(page, 'Change saved on this device, not sent yet').waitFor();
});

test.each([
  ['en', PHONE, 'Nobody has received it'],
  ['nl', DESKTOP, 'Niemand heeft het ontvangen'],
])(
  'the author of unsent text on a deleted incident learns that it is erased (%s)',
  async (language, width, told) => {
    const { admin, coordinator, id } = await investigated();
    const device = await product.open(coordinator, { path: `/incident/${id}?tab=messages`, language, width });
    const { page } = device;
    await page.getByRole('textbox').waitFor();
    await device.goOffline();
    await page.getByRole('textbox').fill('Seen from above');
    await button(page, /^(Send|Verzenden|Versturen)$/).click();
    await expect.poll(() => page.getByRole('textbox').inputValue()).toBe('');
    await admin.push({ entity: 'incident', recordId: id, op: 'delete' });
    await device.goOnline();
    await page.goto('/outbox');
    await shown(page, told).waitFor();
    await device.screenshot(`delivery-erased-${language}`);
    await page.getByTestId('refused').getByRole('button').click();
    await page.getByTestId('refused').waitFor({ state: 'detached' });
  },
);
