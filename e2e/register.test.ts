import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { newEmail, PASSWORD } from './support/accounts';
import { button, productUnderTest, shown } from './support/product';

const product = productUnderTest();

async function fillAccount(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(newEmail());
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
}

const invalidFields = (page: Page) =>
  page.locator('input[aria-invalid=true]').evaluateAll((inputs) => inputs.map((input) => input.ariaLabel));

test('an admin founds an organisation and invites a worker, who joins by the link', async () => {
  const { page, screenshot } = await product.open(undefined);
  await button(page, 'Create account').click();
  await page.getByRole('radio', { name: 'New organisation' }).click();
  await page.getByLabel('Organisation name').fill('Kade Bouw');
  await page.getByRole('radio', { name: 'Construction' }).click();
  await fillAccount(page, 'Anna de Vries');
  await screenshot('register-organisation');
  await button(page, 'Create account').click();

  await page.getByRole('button', { name: 'Invite colleagues' }).click();
  await button(page, 'Create invite').click();
  await page.getByRole('img', { name: 'QR code of the invite link' }).waitFor();
  await shown(page, 'This link only works on this machine').waitFor();
  await screenshot('invite-created');
  await button(page, 'Copy code').click();
  await shown(page, 'Copied').waitFor();
  await screenshot('invite-copied');
  const link = new URL(await shown(page, /\/join\?code=/).innerText());
  expect(link.origin).toBe(product.url);

  const worker = await product.open(undefined, { path: link.pathname + link.search });
  expect(await worker.page.getByLabel('Invite code').inputValue()).toBe(link.searchParams.get('code'));
  await fillAccount(worker.page, 'Bram Jansen');
  await button(worker.page, 'Create account').click();
  await shown(worker.page, /, Bram$/).waitFor();
  await button(worker.page, 'Settings').click();
  await shown(worker.page, 'Kade Bouw').waitFor();
});

test('a wrong or used invite code is refused beside its field, and the form keeps everything', async () => {
  const admin = await product.newOrganisation();
  const invite = () => admin.call<{ code: string }>('POST', '/invites', { role: 'reporter' });
  const { code: used } = await invite();
  await admin.call('POST', '/auth/register', {
    email: newEmail(),
    password: PASSWORD,
    name: 'Cor',
    inviteCode: used,
  });

  const { page } = await product.open(undefined, { path: '/join' });
  await fillAccount(page, 'Bram Jansen');
  for (const code of ['ABCDEFGH', used]) {
    await page.getByLabel('Invite code').fill(code);
    await button(page, 'Create account').click();
    await expect.poll(() => invalidFields(page)).toEqual(['Invite code']);
    expect(await page.getByRole('alert').innerText()).toMatch(/code/);
    expect(await page.getByLabel('Your name').inputValue()).toBe('Bram Jansen');
  }

  await page.getByLabel('Invite code').fill(`${product.url}/join?code=${(await invite()).code}`);
  await button(page, 'Create account').click();
  await shown(page, 'No incidents yet').waitFor();
});

test('a Dutch device is told in Dutch that the password is wrong', async () => {
  const admin = await product.newOrganisation();
  const { page } = await product.open(undefined, { language: 'nl' });
  await page.getByLabel('E-mail').fill(admin.email);
  await page.getByLabel('Wachtwoord', { exact: true }).fill('not the password');
  await page.keyboard.press('Enter');
  expect(await page.getByRole('alert').innerText()).toMatch(/wachtwoord/);
  expect(await page.getByLabel('E-mail').inputValue()).toBe(admin.email);
});
