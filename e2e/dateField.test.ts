import { expect, test } from 'vitest';
import { DESKTOP, PHONE } from './support/device';
import { button, productUnderTest, shown } from './support/product';

const product = productUnderTest();

test.each([PHONE, DESKTOP])(
  'a date can be typed loosely or picked from the calendar at %i px',
  async (width) => {
    const admin = await product.newOrganisation();
    const { page, screenshot } = await product.open(admin, {
      width,
      path: `/action?incidentId=${await admin.report()}`,
    });
    const field = page.getByRole('textbox', { name: 'Due date' });

    await field.fill('31-2-2030');
    await field.blur();
    await shown(page, 'Enter a date as day-month-year.').waitFor();
    expect(await field.inputValue()).toBe('31-2-2030');
    await screenshot(`date-${width}-unreadable`);

    await field.fill('7/3/2030');
    await field.blur();
    await expect.poll(() => field.inputValue()).toBe('7 Mar 2030');

    await button(page, 'Open the calendar').click();
    const day = page.getByTestId('react-native-paper-dates-day-2030-2-20');
    await day.waitFor();
    await screenshot(`date-${width}-calendar`);
    await day.click();
    await expect.poll(() => field.inputValue()).toBe('20 Mar 2030');
  },
);
