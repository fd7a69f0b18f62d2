import { INJURY_PLACES } from '../forms/injuryAnswers';
import type { FormLibrary } from '../forms/library';
import { asMerged } from '../forms/names';
import type { Answer } from '../records/base';
import type { Incident } from '../records/incident';
import type { Injury } from '../records/injury';
import type { Statement } from '../records/investigation';
import type { Question } from '../records/question';
import { keptText } from './words';

export interface People {
  injuries: readonly Injury[];
  statements: readonly Statement[];
}

const statementText = keptText<Statement>(({ witnessName, witnessRole, text }) => [
  witnessName,
  witnessRole,
  text,
]);

/**
 * What a search finds beyond the report: answers, kept columns, injured persons and witnesses. It reads only the records that it is
 * given, and a device holds none that its member may not see.
 */
export function answerSearch(library: FormLibrary, memberName: (uid: string) => string | undefined) {
  const questions = new Map<string, Question | undefined>();
  function questionOf(key: string) {
    if (!questions.has(key)) questions.set(key, library.question(key));
    return questions.get(key);
  }

  /** Dates, amounts and yes or no would only be found by accident. */
  function wordsOf(key: string, answer: Answer, question: Question | undefined): (string | undefined)[] {
    return [answer].flat().flatMap((value) => {
      if (typeof value !== 'string') return [];
      switch (question?.type ?? 'text') {
        case 'text':
        case 'long':
          return [...new Set([value, asMerged(library.settings, key, value)])];
        case 'member':
        case 'person':
          return memberName(value) ?? value;
        case 'one':
        case 'many': {
          const label = question?.options?.find(({ code }) => code === value)?.label;
          return label ? [label.en, label.nl] : [];
        }
        default:
          return [];
      }
    });
  }

  const answerText = keptText<Incident>(({ siteNames, industryFields, standardFields }) =>
    Object.entries({ ...siteNames, ...industryFields, ...standardFields }).flatMap(([key, answer]) =>
      wordsOf(key, answer, questionOf(key)),
    ),
  );
  const keptColumnText = keptText<Incident>(({ keptColumns = [] }) => keptColumns.map(({ text }) => text));
  const injuryText = keptText<Injury>((injury) =>
    Object.entries(injury).flatMap(([key, answer]) => {
      const question = INJURY_PLACES.get(key)?.[0]?.question;
      return question ? wordsOf(key, answer, question) : [];
    }),
  );

  /** The texts for `incidentMatcher`. */
  function textsWith({ injuries, statements }: People) {
    const people = new Map<string, string>();
    const add = (incidentId: string, text: string) =>
      people.set(incidentId, `${people.get(incidentId) ?? ''} ${text}`);
    for (const injury of injuries) add(injury.incidentId, injuryText(injury));
    for (const statement of statements) add(statement.incidentId, statementText(statement));
    return [answerText, keptColumnText, ({ id }: Incident) => people.get(id) ?? ''];
  }
  return { answerText, textsWith };
}
