import { readFile } from 'node:fs/promises';
import { addDays, dayIn } from '@incident/core/time/calendar';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DESKTOP } from './support/device';
import { button, openFromMenu, productUnderTest, shown } from './support/product';

const product = productUnderTest();

const inDays = (days: number) => addDays(dayIn('Europe/Amsterdam', Date.now()), days);
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const actionCards = (page: Page) => page.getByTestId('action-card').filter({ visible: true });

async function chooseFile(
  page: Page,
  control: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, control).click()]);
  await chooser.setFiles(file);
}

async function addPhoto(page: Page) {
  const buffer = await sharp({ create: { width: 80, height: 60, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  await chooseFile(page, 'Library', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await seePhoto(page);
}

const seePhoto = (page: Page) => button(page, 'Photo 1 of 1').locator('img').waitFor({ state: 'attached' });

async function closeIncident(page: Page) {
  await button(page, 'Close incident').click();
  await button(page, 'Close anyway').click();
  await button(page, 'Reopen').waitFor();
}

test('closing is refused with every blocker named, and succeeds once they are gone', async () => {
  const admin = await product.newOrganisation();
  const coordinator = await admin.invite('coordinator');
  const incidentId = await admin.report();
  await admin.create('action', {
    incidentId,
    title: 'Fit toe boards',
    ownerUid: admin.uid,
    dueDate: inDays(7),
  });
  const { page, accessibilityFaults } = await product.open(coordinator, { path: `/incident/${incidentId}` });

  await button(page, 'Close incident').click();
  await shown(page, /1 action still open\s+Severity is not set/).waitFor();
  await button(page, 'See the actions').click();
  await actionCards(page).click();
  await button(page, 'Mark as done').click();
  await button(page, 'Verify').waitFor();
  expect(await accessibilityFaults()).toEqual([]);
  await button(page, 'Back').click();
  await openTab(page, 'Overview');
  await page.getByRole('radio', { name: 'Minor' }).click();
  await closeIncident(page);
  await shown(page, 'Closed on').waitFor();

  await button(page, 'Reopen').click();
  await shown(page, 'Investigating').waitFor();
});

test('My actions lists an action due yesterday first, with an overdue badge', async () => {
  const admin = await product.newOrganisation();
  const [owner, leaver] = [await admin.invite('coordinator'), await admin.invite('reporter')];
  const action = { incidentId: await admin.report(), ownerUid: owner.uid };
  await admin.create('action', { ...action, title: 'Due today', dueDate: inDays(0), priority: 'high' });
  await admin.create('action', { ...action, title: 'Due yesterday', dueDate: inDays(-1), priority: 'low' });
  await admin.create('action', { ...action, title: 'Long done', dueDate: inDays(-9), status: 'done' });
  await admin.create('action', { ...action, title: 'Left behind', dueDate: inDays(3), ownerUid: leaver.uid });
  await leaver.call('DELETE', '/me');
  const { page, accessibilityFaults } = await product.open(owner);
  const listed = () => actionCards(page).allTextContents();
  const mine = [
    expect.stringMatching(/^Due yesterday.*Overdue/),
    expect.stringMatching(/^Due today(?!.*Overdue)/),
  ];

  await expect.poll(() => page.getByTestId('my-action').allTextContents()).toEqual(mine);
  await openFromMenu(page, 'Actions');
  await shown(page, '2 results').waitFor();
  await expect.poll(listed).toEqual(mine);
  expect(await accessibilityFaults()).toEqual([]);

  await page.getByRole('radio', { name: "Everyone's" }).click();
  await expect
    .poll(listed)
    .toContainEqual(expect.stringMatching(/^Left behind.*Needs an owner.*Former member/));
  await page.getByRole('checkbox', { name: 'Overdue' }).click();
  await expect.poll(listed).toEqual(mine.slice(0, 1));
});

test('a report reaches closure through a reporter, a coordinator and an owner who cannot see it', async () => {
  const admin = await product.newOrganisation();
  const reporter = (await product.open(await admin.invite('reporter', 'Rik Melder'))).page;
  const owner = await product.open(await admin.invite('reporter', 'Olga Nowak'));
  const { page } = await product.open(await admin.invite('coordinator', 'Carla Smit'), {
    width: DESKTOP,
    path: '/incidents',
  });

  await button(reporter, 'Report incident').first().click();
  await reporter.getByRole('radio', { name: 'Safety' }).click();
  await field(reporter, 'What happened?').fill('Ladder slid on wet plate');
  await button(reporter, 'Report').click();
  await shown(reporter, 'Received as number 1').waitFor();

  await page.getByTestId('incident-card').filter({ visible: true }).click();
  await button(page, 'Start investigation').click();
  await page.getByRole('radio', { name: 'Moderate' }).click();
  await button(reporter, 'Edit').waitFor({ state: 'detached' });

  await openTab(page, 'Actions');
  await button(page, 'Add action').click();
  await field(page, 'Title').fill('Fit anti-slip feet');
  await button(page, 'Save action').click();
  await expect.poll(() => page.getByText('Fill this in.').count()).toBe(2);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, /^Owner/).click();
  await page.getByRole('dialog').getByText('Olga Nowak').click();
  await field(page, 'Due date').fill(inDays(5));
  await button(page, 'Save action').click();
  await shown(page, '0 of 1 done').waitFor();

  await owner.page.getByTestId('my-action').click();
  await shown(owner.page, '#1 Ladder slid on wet plate').waitFor();
  expect(await button(owner.page, /Ladder slid/).count()).toBe(0);
  await owner.goOffline();
  await addPhoto(owner.page);
  await button(owner.page, 'Mark as done').click();
  await button(owner.page, 'Open again').waitFor();
  expect(await button(owner.page, 'Verify').count()).toBe(0);
  await owner.goOnline();

  await shown(page, '1 of 1 done').waitFor();
  await actionCards(page).click();
  await seePhoto(page);
  await button(page, 'Verify').click();
  await button(page, 'Back').click();
  await openTab(page, 'Messages');
  await field(page, 'Write a message').fill('Thanks, Rik. The ladders have new feet.');
  await button(page, 'Send').click();
  await openTab(page, 'Overview');
  await closeIncident(page);

  await shown(reporter, 'Closed on').waitFor();
  await openTab(reporter, 'Messages');
  await shown(reporter, 'The ladders have new feet.').waitFor();

  await expect.poll(() => page.getByText('Not sent yet').count()).toBe(0);
  await button(page, 'History').click();
  await expect
    .poll(() => page.getByTestId('history-entry').allTextContents())
    .toEqual(
      expect.arrayContaining([
        expect.stringMatching(/Incident recordedRik Melder.*Title: Ladder slid on wet plate/),
        expect.stringMatching(/Carla Smit.*Status: InvestigatingWas: Reported/),
      ]),
    );
});

test('an overwritten value is noted once, in the language of each reader', async () => {
  const admin = await product.newOrganisation();
  const reporter = await admin.invite('reporter');
  const id = await reporter.report();
  const english = await product.open(admin, { path: `/incident/${id}` });
  const dutch = await product.open(reporter, { path: `/incident/${id}?tab=messages`, language: 'nl' });
  await english.page.getByRole('radio', { name: 'Minor' }).waitFor();

  await english.goOffline();
  await english.page.getByRole('radio', { name: 'Minor' }).click();
  await english.page.getByRole('radio', { name: 'Minor', checked: true }).waitFor();
  await admin.push({ entity: 'incident', recordId: id, fields: { severity: 'serious' } });
  await english.goOnline();
  await openTab(english.page, 'Messages');

  const notes = (page: Page) => page.getByTestId('thread-note').allTextContents();
  await expect
    .poll(() => notes(english.page))
    .toEqual([expect.stringMatching(/^Severity was changed on two devices.*“Minor”/)]);
  await expect
    .poll(() => notes(dutch.page))
    .toEqual([expect.stringMatching(/^Ernst is op twee apparaten gewijzigd.*“Licht”/)]);

  const long = 'a'.repeat(2001);
  await field(dutch.page, 'Schrijf een bericht').fill(long);
  await button(dutch.page, 'Versturen').click();
  await shown(dutch.page, 'Gebruik hoogstens 2000 tekens. Dit zijn er 2001.').waitFor();
  await openTab(dutch.page, 'Overzicht');
  await openTab(dutch.page, 'Berichten');
  expect(await field(dutch.page, 'Schrijf een bericht').inputValue()).toBe(long);
  expect(await dutch.accessibilityFaults()).toEqual([]);
});

test('an attachment with accents, spaces and brackets in its name uploads and keeps that name', async () => {
  const admin = await product.newOrganisation();
  const reporter = await admin.invite('reporter');
  const path = `/incident/${await reporter.report()}?tab=analysis`;
  const { page, goOffline, goOnline, accessibilityFaults } = await product.open(admin, { path });
  const pdf = {
    name: 'tripod café (1).pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
  };

  await button(page, 'Add analysis').click();
  await goOffline();
  await page.getByRole('radio', { name: 'Tripod' }).click();
  await field(page, 'Findings').fill('Nobody owned the inspection.');
  await chooseFile(page, 'Choose a file', { ...pdf, name: 'notes.txt' });
  await shown(page, 'Attach a PDF, an Office file or an image.').waitFor();
  await chooseFile(page, 'Choose a file', { ...pdf, buffer: Buffer.alloc(10 * 1024 * 1024 + 1) });
  await shown(page, 'This file is larger than 10 MB.').waitFor();
  await chooseFile(page, 'Choose a file', pdf);
  await shown(page, pdf.name).waitFor();
  expect(await accessibilityFaults()).toEqual([]);
  await button(page, 'Save analysis').click();
  await shown(page, 'Not sent yet').waitFor();
  await goOnline();
  await expect.poll(() => page.getByText('Not sent yet').count()).toBe(0);

  const reader = (await product.open(reporter, { path })).page;
  await expect
    .poll(() => reader.getByTestId('analysis-card').textContent())
    .toMatch(/Tripod.*Nobody owned the inspection/);
  const [download] = await Promise.all([
    reader.waitForEvent('download'),
    button(reader, `Open ${pdf.name}`).click(),
  ]);
  expect(download.suggestedFilename()).toBe(pdf.name);
  expect(await readFile(await download.path())).toEqual(pdf.buffer);
});

test('an unsafe situation is recorded offline, counts on Home, and becomes an incident that an admin deletes', async () => {
  const admin = await product.newOrganisation();
  const worker = await product.open(await admin.invite('reporter'), {
    position: { latitude: 51.9, longitude: 4.5 },
  });
  await worker.goOffline();
  await button(worker.page, '0 Unsafe situations').click();
  await button(worker.page, 'Record what you see').click();
  await field(worker.page, 'Title').fill('Open floor hatch');
  await addPhoto(worker.page);
  await shown(worker.page, 'Your position is saved with it.').waitFor();
  await button(worker.page, 'Save').click();
  await shown(worker.page, '51.9° N · 4.5° E').waitFor();
  expect(await worker.accessibilityFaults()).toEqual([]);
  await worker.goOnline();

  const { page } = await product.open(admin);
  await button(page, '1 Unsafe situations').click();
  await page.getByTestId('observation-card').click();
  await seePhoto(page);
  await button(page, 'Raise to an incident').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Report incident' }).click();
  await shown(page, 'Received as number 1').waitFor();
  await seePhoto(page);
  await button(page, 'Original observation').waitFor();
  await shown(worker.page, 'Raised to an incident').waitFor();

  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await button(page, 'Raise to an incident').waitFor();
  await seePhoto(page);
});
