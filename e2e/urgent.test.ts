import { expect, test } from 'vitest';
import { DESKTOP } from './support/device';
import { button, productUnderTest, shown } from './support/product';

const product = productUnderTest();
const visible = (page, testId: string) => page.getByTestId(testId).filter({ visible: true });
const field = (page, name: string) => page.getByRole('textbox', { name, exact: true });

test('an injury stands apart until someone is on it, and its reporter sees who, with numbers to call meanwhile', async () => {
  const admin = await product.newOrganisation();
  const reporter = await admin.invite('reporter');
  const coordinator = await admin.invite('coordinator', 'Anna de Vries');
  const siteId = await admin.create('site', { name: 'Merwehaven' });
  await admin.create('contact', { siteId, role: 'gate', phone: '010 123 45 67' });

  const office = await product.open(admin, { path: '/admin/contacts' });
  await button(office.page, 'Add contact').click();
  await field(office.page, 'Phone number').fill('ask Bram');
  await button(office.page, 'Save').click();
  await shown(office.page, /Enter a phone number/).waitFor();
  await office.screenshot('urgent-contact-sheet');
  await field(office.page, 'Name (optional)').fill('Bram Smit');
  await field(office.page, 'Phone number').fill('06 1234 5678');
  await button(office.page, 'Save').click();
  await shown(office.page, 'First aider · Bram Smit').waitFor();
  await office.screenshot('urgent-contacts');

  const id = await reporter.report({ title: 'Fell from the ladder', anyoneHurt: 'yes', siteId });
  const phone = await product.open(reporter, { path: `/incident/${id}` });
  await shown(phone.page, 'Nobody has seen this yet').waitFor();
  await button(phone.page, 'Call Gate, 010 123 45 67').waitFor();
  await button(phone.page, 'Call First aider · Bram Smit, 06 1234 5678').waitFor();
  await phone.screenshot('urgent-reporter');

  const { page, screenshot, accessibilityFaults, goOffline, goOnline } = await product.open(coordinator, {
    language: 'nl',
  });
  await visible(page, 'urgent-report').waitFor();
  await expect.poll(() => visible(page, 'incident-card').innerText()).toContain('Spoed');
  expect(await accessibilityFaults()).toEqual([]);
  await screenshot('urgent-home');
  await button(page, /^Notificaties, 1 ongelezen. Spoed/).click();
  await shown(page, 'Notificaties').waitFor();
  await screenshot('urgent-bell');
  await goOffline();
  await button(page, /^Ik pak het op/).dblclick();
  await shown(page, /Nog niet verzonden: de melder/).waitFor();
  await goOnline();
  await shown(phone.page, 'Anna de Vries has seen it and is on it').waitFor();
  await phone.screenshot('urgent-answered');

  for (const text of ['He is awake', 'The ambulance is here'])
    await reporter.create('message', { incidentId: id, text });
  await page.goto('/incidents');
  await expect
    .poll(() => visible(page, 'incident-card').innerText())
    .toMatch(/^(?!.*Spoed).*2 nieuwe berichten/s);
  await screenshot('urgent-unread');
  await visible(page, 'incident-card').click();
  await screenshot('urgent-unread-tab');
  await page.getByRole('tab', { name: 'Berichten 2' }).click();
  await page.getByRole('tab', { name: 'Berichten', exact: true }).waitFor();
});

test('an unsafe situation gets an action, which its owner accounts for and its assigner verifies', async () => {
  const admin = await product.newOrganisation();
  const owner = await admin.invite('reporter', 'Piet Bakker');
  await owner.create('observation', { type: 'unsafe_situation', title: 'Open edge on level 3' });
  const { page, screenshot } = await product.open(admin, { path: '/notifications', width: DESKTOP });
  await shown(page, 'Unsafe situation reported').click();
  await button(page, 'Add action').click();
  await field(page, 'Title').fill('Fit a rail');
  await button(page, /^Owner/).click();
  await page.getByRole('dialog').getByText('Piet Bakker').click();
  await field(page, 'Due date').fill('7-1-2020');
  await button(page, 'Save action').click();
  await button(page, 'Keep this date').click();
  await button(page, 'Mark as resolved').click();
  await shown(page, '1 action still open').waitFor();
  await screenshot('unsafe-open');

  const phone = await product.open(owner, { language: 'nl' });
  await visible(phone.page, 'my-action').click();
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    button(phone.page, 'Kies een bestand').click(),
  ]);
  await chooser.setFiles({
    name: 'keuring.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
  });
  await button(phone.page, 'Bijlage openen').waitFor();
  await field(phone.page, 'Wat is er gedaan').fill('Leuning geplaatst');
  await phone.screenshot('unsafe-owner');
  await button(phone.page, 'Gereed melden').click();

  await page.goto('/actions');
  await shown(page, 'For you to verify').click();
  await expect.poll(() => field(page, 'What was done').inputValue()).toBe('Leuning geplaatst');
  await screenshot('unsafe-verify');
  await button(page, 'Verify').click();
  await button(page, /^Open edge on level 3/).click();
  await button(page, 'Mark as resolved').click();
  await shown(page, 'Resolved').waitFor();
  await screenshot('unsafe-resolved');
});
