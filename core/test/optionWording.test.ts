import { expect, onTestFinished, test, vi } from 'vitest';
import { AnswerSet } from '../src/forms/answerSet';
import { CaseAnswers } from '../src/forms/caseAnswers';
import { BUILT_IN_PLACES } from '../src/forms/catalogue';
import { INJURY } from '../src/forms/content/injury';
import { optionsOf } from '../src/forms/definition';
import { describeSections } from '../src/forms/describe';
import { answerCells } from '../src/spreadsheet/answerCells';
import { openCase } from './support/forms';

/** The incident's own fields, the choice of form, and what is answered on the actions. */
const PRINTED_ELSEWHERE = ['severity', 'anyoneHurt', 'fullInvestigation', 'controlLevel'];

test.each(['en', 'nl'] as const)(
  'every option is printed in words and never as its code, in %s',
  (language) => {
    const everyQuestionShown = vi.spyOn(AnswerSet.prototype, 'isShown').mockReturnValue(true);
    onTestFinished(() => everyQuestionShown.mockRestore());
    const { library, file, today } = openCase().answers();
    const questions = [
      ...[...BUILT_IN_PLACES.values()].map(([place]) => place.question),
      ...INJURY.questions,
    ];
    let checked = 0;

    for (const question of questions.filter(({ key }) => !PRINTED_ELSEWHERE.includes(key))) {
      for (const { code, label } of optionsOf(question)) {
        const given = { [question.key]: question.type === 'many' ? [code] : code };
        const ofPerson = INJURY.questions.includes(question);
        const answers = new CaseAnswers(
          library,
          ofPerson
            ? { ...file, injuries: [{ id: 'one', createdAt: '', ...given }] }
            : { incident: { ...file.incident, standardFields: given } },
          today,
        );
        const printed = describeSections(answers, { language }).flatMap((section) => section.answers);
        const words = [printed.find(({ key }) => key === question.key)?.value];
        if (!ofPerson) words.push(answerCells(answers, { language })[0].cell);
        expect(new Set(words)).toEqual(new Set([label[language]]));
        // Neither a code nor the key of a missing phrase.
        expect(words[0]).not.toMatch(new RegExp(`_|^${question.key}\\.`));
        checked++;
      }
    }
    expect(checked).toBeGreaterThan(400);
  },
);
