import { expect, test } from 'vitest';
import { newEmail, PASSWORD } from './support/accounts';
import { button, productUnderTest, shown } from './support/product';

const product = productUnderTest({ NEW_ORGANISATIONS: 'closed' });

test('a server that takes no new organisations says so, and the form keeps everything', async () => {
  const { page, screenshot } = await product.open(undefined);
  await button(page, 'Create account').click();
  await page.getByRole('radio', { name: 'New organisation' }).click();
  await page.getByLabel('Organisation name').fill('Kade Bouw');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Anna de Vries');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(newEmail());
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await button(page, 'Create account').click();
  await shown(page, 'This server takes no new organisations. Ask your admin for an invite code.').waitFor();
  await screenshot('register-closed');
  expect(await page.getByRole('textbox', { name: 'Your name' }).inputValue()).toBe('Anna de Vries');
});
