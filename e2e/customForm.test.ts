import { expect, test } from 'vitest';
import { DESKTOP, PHONE } from './support/device';
import { button, productUnderTest, shown } from './support/product';
import { standardForm, standardTab } from './support/standardForm';

const product = productUnderTest();

test.each([
  { language: 'en', width: DESKTOP },
  { language: 'nl', width: PHONE },
] as const)(
  'a custom form is made, filled in and reworded, in $language at $width px',
  async ({ language, width }) => {
    const admin = await product.newOrganisation({ industry: 'general' });
    const id = await admin.report({
      nearMiss: true,
      severity: 'minor',
      standardFields: {
        activity: 'Digging',
        immediateAction: 'Stopped',
        workRelation: 'at_work',
        hazard: 'machine',
      },
      'standardFields.potentialSeverity': 'minor',
      'standardFields.likelihood': '2',
      industryFields: { department: 'Roads', placeType: 'outside', routine: 'yes', bhv: 'no' },
    });
    const device = await product.open(admin, { language, width, path: '/admin/organisation' });
    const { page } = device;
    const form = standardForm(page, language);
    const { say } = form;
    const tap = (en: string, nl: string) =>
      page.getByRole('button', { name: new RegExp(`^${say(en, nl)}`) }).click();
    const choose = (en: string, nl: string) =>
      page
        .getByRole('dialog')
        .getByRole('radio', { name: say(en, nl), exact: true })
        .click();
    const [trench, depth] = [say('In a trench', 'In een sleuf'), say('Depth', 'Diepte')];
    const publish = () => tap('Publish', 'Publiceren');
    async function word(label: string, en: string, nl: string): Promise<void> {
      await page.getByLabel(`${label} (${say('English', 'Engels')})`).fill(en);
      await page.getByLabel(`${label} (${say('Dutch', 'Nederlands')})`).fill(nl);
    }
    async function showWhen(subject: string): Promise<void> {
      await tap('Add condition', 'Voorwaarde toevoegen');
      await choose(subject, subject);
    }
    const view = async (en: string, nl: string) =>
      width === PHONE && page.getByRole('tab', { name: say(en, nl) }).click();

    await shown(page, say('Time zone', 'Tijdzone')).waitFor();
    await device.screenshot(`organisation-${language}`);
    await tap('Edit the custom profile', 'Eigen profiel bewerken');
    await tap('Start empty', 'Leeg beginnen');
    await tap('Add section', 'Onderdeel toevoegen');
    await word(say('Title', 'Titel'), 'Digging', 'Graven');
    await tap('Add question', 'Vraag toevoegen');
    await word(say('Question', 'Vraag'), 'In a trench', 'In een sleuf');
    await tap('Add question', 'Vraag toevoegen');
    await word(say('Question', 'Vraag'), 'Depth', 'Diepte');
    await tap('Kind of answer', 'Soort antwoord');
    await choose('Number', 'Getal');
    await showWhen(trench);

    await view('Preview', 'Voorbeeld');
    const preview = page.getByTestId('form-preview');
    await preview.getByLabel(depth).waitFor({ state: 'detached' });
    await preview.getByRole('radio', { name: say('Yes', 'Ja') }).click();
    await preview.getByLabel(depth).waitFor();
    await view('Questions', 'Vragen');
    await device.screenshot(`form-editor-${language}`);
    expect(await device.accessibilityFaults()).toEqual([]);

    await tap(trench, trench);
    await showWhen(depth);
    await publish();
    await page
      .getByRole('alert')
      .getByText(say(`“${trench}” can never be shown`, `‘${trench}’ kan nooit`))
      .waitFor();
    await device.screenshot(`form-editor-circular-${language}`);
    await tap('Remove condition', 'Voorwaarde 1 verwijderen');
    await publish();
    await shown(page, say('Version 1,', 'Versie 1,')).waitFor();

    await page.goto(standardTab(id));
    await page
      .getByRole('radiogroup', { name: trench })
      .getByRole('radio', { name: say('Yes', 'Ja') })
      .click();
    await page.getByLabel(depth).fill('1,8');
    await page.getByLabel(depth).blur();
    await form.untilComplete();
    await page.getByTestId('earlier-answers').getByText('Machine').waitFor();

    await page.goto('/admin/custom-profile');
    await tap(trench, trench);
    await tap('Retire', 'Laten vervallen');
    await publish();
    await page
      .getByRole('alert')
      .getByText(say(`“${depth}” depends on “${trench}”`, `‘${depth}’ hangt af van ‘${trench}’`))
      .waitFor();
    await tap(depth, depth);
    await tap('Remove condition', 'Voorwaarde 1 verwijderen');
    await word(say('Question', 'Vraag'), 'Deepest point', 'Diepste punt');
    await publish();
    await shown(page, say('Version 2,', 'Versie 2,')).waitFor();

    await page.goto(standardTab(id));
    await page.getByTestId('earlier-answers').getByText(trench).waitFor();
    await tap('Digging', 'Graven');
    await shown(page, say('Answered as “Depth”: 1.8', 'Beantwoord als ‘Diepte’: 1,8')).waitFor();
    await device.screenshot(`standard-earlier-${language}`);
  },
);

test('an admin starts from a copy of VCA, and the draft survives a reload', async () => {
  const admin = await product.newOrganisation();
  const device = await product.open(admin, { width: DESKTOP, path: '/admin/custom-profile' });
  const { page } = device;
  await button(page, 'Start from a copy of VCA').click();
  await page.getByRole('button', { name: /^Client/ }).click();
  await page.getByLabel('Question (English)').fill('Principal');
  await page.getByTestId('form-preview').getByLabel('Principal').waitFor();
  await device.screenshot('form-editor-copy');
  await page.reload();
  await page.getByTestId('form-preview').getByLabel('Principal').waitFor();
  await button(page, 'Publish and use').click();
  await shown(page, 'Version 1,').waitFor();
});
