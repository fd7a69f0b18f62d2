import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { testPhoto } from '../server/test/support/photos';
import { PASSWORD } from './support/accounts';
import { button, productUnderTest, shown } from './support/product';
import { attach, jpeg, photoWidths } from './support/report';

const product = productUnderTest();

test('sites, rules, keys and the own role ask or explain before they go wrong', async () => {
  const admin = await product.newOrganisation();
  await admin.invite('admin');
  const [siteId] = await Promise.all(['Kade Noord', 'Loods'].map((name) => admin.create('site', { name })));
  const effect = { type: 'action', memberUid: admin.uid, title: 'Check the effect', dueInDays: 30 };
  await admin.call('POST', '/automation-rules', { event: 'incident.closed', siteId, effect });
  const incidentId = await admin.report({ siteId });
  await admin.push(
    { entity: 'incident', recordId: incidentId, fields: { status: 'investigating', severity: 'minor' } },
    { entity: 'incident', recordId: incidentId, fields: { status: 'closed' } },
    { entity: 'site', recordId: siteId!, fields: { archived: true } },
  );
  const { page, screenshot } = await product.open(admin, { path: `/incident/${incidentId}` });
  await shown(page, 'Not closed: a rule first asks').waitFor();
  await screenshot('held-open');

  await page.goto('/admin/sites');
  await shown(page, 'Loods').click();
  await page.getByLabel('Name', { exact: true }).fill('kade noord');
  await button(page, 'Save').click();
  await shown(page, 'Another site has this name').waitFor();
  await button(page, 'Delete this site').click();
  await button(page, 'Delete').click();
  await expect.poll(() => admin.call('GET', '/sites')).toMatchObject({ items: [{ name: 'Kade Noord' }] });

  await page.goto('/admin/automation');
  await page.getByRole('switch', { name: 'On, but not working' }).waitFor();
  await screenshot('idle-rule');
  await button(page, 'Edit').click();
  await page.getByLabel('Title of the action').fill('Walk the site');
  await button(page, 'Save').click();
  await shown(page, 'Action “Walk the site”').waitFor();

  await page.goto('/admin/keys');
  await button(page, 'Create key').click();
  await page.getByLabel('Which system is it for?').fill('ERP');
  await page.keyboard.press('Enter');
  await shown(page, 'It is not shown again').waitFor();
  await page.mouse.click(180, 120);
  await button(page, 'Done').click();

  await page.goto('/admin/members');
  await page.getByTestId(`member-${admin.uid}`).getByRole('button', { name: /^Role/ }).click();
  await page.getByRole('radio', { name: /^Reporter/ }).click();
  await button(page, 'Save').click();
  await shown(page, 'Give up your own admin role?').waitFor();
  expect(await admin.call('GET', '/me')).toMatchObject({ member: { role: 'admin' } });
});

test('signing in keeps a typed address, and says at once that a link is used or an account deactivated', async () => {
  const admin = await product.newOrganisation();
  const [member, other] = [await admin.invite('reporter'), await admin.invite('reporter')];
  const { url } = await admin.call<{ url: string }>('POST', `/members/${other.uid}/reset-link`);
  const { pathname, search, searchParams } = new URL(url);
  await admin.call('POST', '/auth/reset-password', { token: searchParams.get('token'), password: PASSWORD });
  const { page, screenshot } = await product.open(member);
  await button(page, 'Report').waitFor();
  await admin.call('PATCH', `/members/${member.uid}`, { active: false });
  await shown(page, 'Your account was deactivated').waitFor();
  await screenshot('deactivated');

  await page.getByLabel(/^E-mail/).fill('sam@example.test');
  await button(page, 'Forgot your password?').click();
  await button(page, /^Back to/).waitFor();
  expect(
    await page
      .getByLabel(/^E-mail/)
      .filter({ visible: true })
      .inputValue(),
  ).toBe('sam@example.test');
  await page.goto(pathname + search);
  await page.getByRole('alert').waitFor();
  expect(await page.getByLabel(/password/i).count()).toBe(0);
});

test('a filtered list is read in order, its filters clear whole, and odd files fit', async () => {
  const admin = await product.newOrganisation();
  const titles = ['Ladder 1', 'Crane 2', 'Ladder 3', 'Crane 4', 'Crane 5'];
  const ids = [];
  for (const [index, title] of titles.entries())
    ids.push(
      await admin.report({ title, occurredAt: new Date(Date.now() - (index + 1) * 60_000).toISOString() }),
    );
  const attachment = {
    attachmentPath: `media/${randomUUID()}`,
    attachmentName: `${'Onderzoek'.repeat(12)}.pdf`,
  };
  await admin.create('analysis', {
    incidentId: ids[0],
    method: 'other',
    findings: 'See the file',
    ...attachment,
  });
  const { page, screenshot } = await product.open(admin, { path: '/incidents' });
  const read = async () => (await page.getByTestId('card-list').textContent())?.match(/(Ladder|Crane) \d/g);

  await page.getByRole('searchbox').fill('crane');
  await expect.poll(read).toEqual(['Crane 2', 'Crane 4', 'Crane 5']);
  await page.getByRole('searchbox').fill('');
  await expect.poll(read).toEqual(titles);

  await button(page, 'Filters').click();
  const from = page.getByRole('textbox', { name: 'From' });
  await from.fill('31-02-2026');
  await button(page, 'Clear filters').click();
  await expect.poll(() => from.inputValue()).toBe('');

  await page.goto(`/incident/${ids[0]}?tab=analysis`);
  const name = shown(page, 'OnderzoekOnderzoek');
  await name.scrollIntoViewIfNeeded();
  const box = (await name.boundingBox())!;
  await screenshot('long-file-name');
  expect(box.x + box.width).toBeLessThan(360);

  await page.goto('/report');
  await attach(page, [jpeg((await testPhoto()).subarray(0, -2))]);
  await expect.poll(() => photoWidths(page)).toEqual([320]);
});

test('a sheet that cannot be saved scrolls to the field at fault, at every try', async () => {
  const { page } = await product.open(await product.newOrganisation(), { path: '/admin/sites' });
  await button(page, 'Add site').click();
  const name = page.getByLabel('Name', { exact: true });
  const isInSight = () =>
    name.evaluate((field) => {
      const { x, y } = field.getBoundingClientRect();
      return document.elementFromPoint(x + 20, y + 20) === field;
    });
  for (let tries = 0; tries < 2; tries++) {
    await page.getByLabel('Project').evaluate((field) => field.scrollIntoView());
    await expect.poll(isInSight).toBe(false);
    await button(page, 'Save').click();
    await expect.poll(isInSight).toBe(true);
  }
});
