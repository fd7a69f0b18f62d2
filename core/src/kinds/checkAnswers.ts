import { Refusal } from '../problems';
import type { Incident } from '../records/incident';
import type { Proposal } from './kind';
import { parseOrRefuse } from '../records/values';
import { answerSchema } from '../forms/answerSchema';
import { answerMaps, BUILT_IN_PLACES } from '../forms/catalogue';
import type { Question } from '../records/question';

/** These only say which form an answer was given on, and what it proposed. */
export const isFormStamp = (field: string) =>
  field === 'formId' || field === 'closedFormId' || field === 'siteNames' || field.startsWith('answerForms.');

/**
 * An answer must fit its question in any form that the organisation has had, not just today's: it may have
 * been given offline, before the admin's edit. A key that no form knows is kept as it came.
 */
export function checkAnswers({ after, touched, records }: Proposal<Incident>): void {
  for (const field of touched) {
    if (!field.includes('.')) continue;
    const [root, key = ''] = field.split('.');
    const map = answerMaps.find((name) => name === root);
    const value = map && after[map][key];
    if (!map || value === undefined) continue;
    // `quantity` is the environment block's. Kept here, an amount of dangerous goods would raise no flag.
    if (field === 'industryFields.quantity') throw new Refusal('industry_quantity', { field });

    const fits = (question: Question) => answerSchema(question).safeParse(value).success;
    let question = BUILT_IN_PLACES.get(key)?.[0]?.question;
    if (!question || !fits(question)) {
      const custom = records
        .list('form')
        .flatMap(({ sections }) =>
          sections.flatMap(({ questions }) => questions.filter((found) => found.key === key)),
        );
      question = custom.find(fits) ?? question ?? custom[0];
    }
    if (question) after[map][key] = parseOrRefuse(answerSchema(question), value, field);
  }
}
