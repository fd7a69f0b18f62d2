import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { codeAt } from '../server/test/support/authenticator';
import { PASSWORD, type Account } from './support/accounts';
import { DESKTOP } from './support/device';
import { button, productUnderTest, shown } from './support/product';

const product = productUnderTest();
const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

async function enrol(account: Account) {
  const { key } = await account.call<{ key: string }>('POST', '/me/two-factor', { password: PASSWORD });
  const code = codeAt(key, Date.now());
  const confirmed = await account.call<{ recoveryCodes: string[] }>('POST', '/me/two-factor/confirm', {
    code,
  });
  return { key, ...confirmed };
}

async function askedForCode(page: Page, { email }: Account) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await field(page, 'Code').waitFor();
}

test('an admin signs in with a code and requires it, and a coordinator sets it up to get their records back', async () => {
  const admin = await product.newOrganisation();
  const coordinator = await admin.invite('coordinator', 'Bram Smit');
  await admin.report({ title: 'Fall from the scaffold' });
  const phone = await product.open(coordinator, { language: 'nl' });
  await shown(phone.page, 'Fall from the scaffold').waitFor();

  const { key } = await enrol(admin);
  const desk = await product.open(undefined, { width: DESKTOP });
  await askedForCode(desk.page, admin);
  await field(desk.page, 'Code').fill('12345');
  await button(desk.page, 'Sign in').click();
  await shown(desk.page, 'This code is wrong').waitFor();
  await desk.screenshot('sign-in-code');
  await field(desk.page, 'Code').fill(codeAt(key, Date.now() + 30_000));
  await button(desk.page, 'Sign in').click();
  await shown(desk.page, 'Fall from the scaffold').waitFor();
  await desk.page.goto('/admin/organisation');
  await desk.page.getByRole('switch', { name: 'Require it for injury data' }).click();
  await shown(desk.page, 'Not set up yet: Bram Smit').waitFor();
  await desk.screenshot('two-factor-required');

  const { page, screenshot, accessibilityFaults } = phone;
  await shown(page, 'Stel tweestapsverificatie in').waitFor();
  await shown(page, 'Fall from the scaffold').waitFor({ state: 'hidden' });
  await screenshot('two-factor-awaited-nl');
  await shown(page, 'Stel tweestapsverificatie in').click();
  await button(page, 'Instellen').click();
  await field(page, 'Wachtwoord').fill(PASSWORD);
  await screenshot('two-factor-password-nl');
  await button(page, 'Verder').click();
  const typedKey = await page.getByRole('dialog').getByTestId('authenticator-key').innerText();
  expect(await accessibilityFaults()).toEqual([]);
  await screenshot('two-factor-scan-nl');
  await field(page, 'Code').fill(codeAt(typedKey, Date.now()));
  await button(page, 'Aanzetten').click();
  // The codes stay in view while the role comes back.
  await page.getByText('Staat aan.').waitFor({ state: 'attached' });
  const [recoveryCode] = (await page.getByTestId('recovery-codes').innerText()).split('\n');
  await screenshot('two-factor-codes-nl');
  await button(page, 'Ik heb ze bewaard').click();
  await screenshot('two-factor-on-nl');
  await page.goto('/');
  await shown(page, 'Fall from the scaffold').waitFor();

  const spare = await product.open(undefined);
  await askedForCode(spare.page, coordinator);
  await button(spare.page, 'Use a recovery code').click();
  await field(spare.page, 'Recovery code').fill(recoveryCode!);
  await spare.screenshot('sign-in-recovery');
  await spare.page.keyboard.press('Enter');
  await shown(spare.page, 'Fall from the scaffold').waitFor();

  await desk.page.goto('/admin/members');
  await desk.page.getByTestId('member-row').filter({ hasText: 'Bram Smit' }).click();
  await button(desk.page, 'Clear two-factor: Bram Smit').click();
  await button(desk.page, 'Clear two-factor').click();
  await shown(desk.page, 'Must set up two-factor').waitFor();
  await desk.screenshot('two-factor-cleared');
});
