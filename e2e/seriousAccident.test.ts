import { expect, test } from 'vitest';
import { DESKTOP, PHONE } from './support/device';
import { button, productUnderTest } from './support/product';
import { standardForm, standardTab } from './support/standardForm';

const product = productUnderTest();

test.each([
  { language: 'nl', width: PHONE },
  { language: 'en', width: DESKTOP },
] as const)(
  'a fatal accident with a second victim, in $language at $width px',
  async ({ language, width }) => {
    const admin = await product.newOrganisation();
    await admin.push({
      entity: 'organisation',
      recordId: admin.orgId,
      fields: { standardProfile: 'iso45001_vca' },
    });
    const id = await admin.report({ title: 'Scaffold collapsed', severity: 'fatal', anyoneHurt: 'yes' });
    const device = await product.open(admin, { language, width });
    const { page } = device;
    const form = standardForm(page, language);
    const { say } = form;
    const shot = (name: string) => device.screenshot(`serious-${name}-${language}`);

    await page.goto(new URL(standardTab(id), page.url()).href);
    await form.unfold('firstPerson');
    await button(page, say('Add injured person', 'Getroffene toevoegen')).click();
    await form.fill('person', { personName: 'Jan Smit', relation: 'employee' });
    await shot('person');
    await page.getByTestId('body-back-31').click();
    await page.getByTestId('body-front-55_left').click();
    await shot('body');
    await form.recordNotification('inspectorate', 'NLA-1');

    await button(page, say('Add another injured person', 'Nog een getroffene toevoegen')).click();
    await expect.poll(() => form.field('died').count()).toBe(2);
    const died = form.field('died').first();
    await died.getByTestId('proposal').scrollIntoViewIfNeeded();
    await shot('proposal');
    await died.getByRole('radio', { name: say('Yes', 'Ja'), checked: true }).click();
    await died.getByTestId('proposal').waitFor({ state: 'detached' });
    await died.getByRole('radio', { name: say('Yes', 'Ja'), checked: true }).waitFor();

    await form
      .field('relation')
      .last()
      .getByRole('radio', { name: say('Subcontractor', 'Onderaannemer') })
      .click();
    await form
      .field('permanent')
      .getByRole('radio', { name: say('Yes', 'Ja') })
      .click();
    const flag = page.getByTestId('flag-inspectorate');
    await flag.getByText(say('Who directed the work', 'Onder wiens gezag')).waitFor();
    await flag.getByRole('button').click();
    const addToEarlier = button(page, say('Yes, add it there', 'Ja, voeg het daar toe'));
    await addToEarlier.waitFor();
    await shot('notice');
    await addToEarlier.click();
    await flag.waitFor({ state: 'detached' });

    if (width === DESKTOP) {
      await page.getByTestId('form-outline').getByRole('link', { name: /^Risk/ }).click();
      await expect
        .poll(async () => (await page.getByTestId('section-risk').boundingBox())?.y)
        .toBeLessThan(300);
    }
    await form.pickRisk('Fatal, Possible', 'Dodelijk, Mogelijk');
    await shot('risk');

    await page.goto(new URL(`/incident/${id}/history`, page.url()).href);
    await page
      .getByText(say('Injured person 1 (Jan Smit) recorded', 'Getroffene 1 (Jan Smit) vastgelegd'))
      .waitFor();
    await shot('history');
  },
);
