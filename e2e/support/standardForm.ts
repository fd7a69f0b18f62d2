import { BUILT_IN_PLACES } from '@incident/core/forms/catalogue';
import { INJURY } from '@incident/core/forms/content/injury';
import { labelIn, optionsOf } from '@incident/core/forms/definition';
import type { Language } from '@incident/core/text/languages';
import type { Page } from 'playwright-core';
import { button } from './product';

/** Option codes for pick lists, a member's name, `[date, time]` for an instant, and else the text to type. */
export type Answers = Record<string, string | string[]>;

export const standardTab = (incidentId: string) => `/incident/${incidentId}?tab=standard`;

/** Fills in the Standard tab by the words that a user of `language` sees. */
export function standardForm(page: Page, language: Language) {
  const say = (en: string, nl: string) => ({ en, nl })[language];
  const field = (key: string) => page.getByTestId(`question-${key}`);

  async function unfold(section: string): Promise<void> {
    const header = page.getByTestId(`section-${section}`).getByRole('heading').getByRole('button');
    if ((await header.getAttribute('aria-expanded')) === 'false') await header.click();
  }

  async function addCause(factor: string): Promise<void> {
    await button(page, say('Add underlying cause', 'Achterliggende oorzaak toevoegen')).click();
    const sheet = page.getByRole('dialog');
    await sheet.getByRole('textbox').fill('Nobody owned it');
    await sheet.getByRole('radio', { name: factor, exact: true }).click();
    await button(page, say('Save', 'Opslaan')).click();
    await sheet.waitFor({ state: 'detached' });
  }

  /** `name` is the signed-in member's own. */
  async function signAs(name: string): Promise<void> {
    await field('managementSignoff').getByRole('button').click();
    await page.getByRole('radio', { name, exact: true }).click();
    await button(page, say('Sign', 'Tekenen')).click();
    await field('managementSignoff').getByText(say('Signed on', 'Getekend op')).waitFor();
  }

  async function give(key: string, given: string | string[]): Promise<void> {
    const question =
      BUILT_IN_PLACES.get(key)?.[0]?.question ?? INJURY.questions.find((found) => found.key === key);
    if (!question) throw new Error(`There is no question ${key}.`);
    await field(key).waitFor();
    if (key === 'managementSignoff') return signAs(String(given));
    for (const [index, value] of [given].flat().entries()) {
      const option = optionsOf(question).find(({ code }) => code === value);
      const opensSheet =
        question.type === 'member' ||
        (question.type === 'one' && !(await field(key).getByRole('radio').count()));
      if (key === 'rootCauses' && option) await addCause(labelIn(option.label, language));
      else if (opensSheet) {
        await field(key).getByRole('button').click();
        await page
          .getByRole('dialog')
          .getByRole('radio', { name: option ? labelIn(option.label, language) : value, exact: true })
          .click();
      } else if (option) {
        const role = question.type === 'many' ? 'checkbox' : 'radio';
        const choice = { name: labelIn(option.label, language), exact: !option.help };
        const isChosen = field(key).getByRole(role, { ...choice, checked: true });
        await field(key).getByRole(role, choice).click();
        await isChosen.waitFor();
      } else {
        await field(key).getByRole('textbox').nth(index).fill(value);
        await field(key).getByRole('textbox').nth(index).blur();
      }
    }
  }

  return {
    say,
    field,
    unfold,
    progress: page.getByTestId('form-progress'),
    async fill(section: string, answers: Answers): Promise<void> {
      await unfold(section);
      for (const [key, value] of Object.entries(answers)) await give(key, value);
    },
    async pickRisk(en: string, nl: string): Promise<void> {
      await unfold('risk');
      await page.getByRole('radio', { name: new RegExp(`^${say(en, nl)}:`) }).click();
    },
    async recordNotification(party: string, reference: string): Promise<void> {
      await page.getByTestId(`flag-${party}`).getByRole('button').click();
      await page.getByLabel(say('Reference', 'Kenmerk'), { exact: true }).fill(reference);
      await button(page, say('Save', 'Opslaan')).click();
      await page.getByTestId(`flag-${party}`).waitFor({ state: 'detached' });
    },
    untilComplete: () =>
      page.getByTestId('form-progress').getByText(say('Complete', 'Compleet'), { exact: true }).waitFor(),
  };
}
