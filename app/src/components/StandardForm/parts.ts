import type { CaseAnswers } from '@incident/core/forms/caseAnswers';
import {
  lacksInjuredPerson,
  noticeProgress,
  sectionProgress,
  type SectionProgress,
} from '@incident/core/forms/completeness';
import { CLASSIFY } from '@incident/core/forms/content/core';
import { INJURY } from '@incident/core/forms/content/injury';
import type { Section } from '@incident/core/records/question';
import type { InjuryAnswers } from '@incident/core/forms/injuryAnswers';

/** One folding card of the form. */
export type Part = Card & { incidentId: string };

type Card = SectionProgress & { id: string; keys: string[] } & (
    | { kind: 'section'; section: Section; awaitsReview: boolean }
    | { kind: 'person'; person: InjuryAnswers }
    | { kind: 'firstPerson' | 'notices' }
  );

/** The key of the one button that completes a card without questions. */
export const ADD = 'add';

function questionsOf(answers: CaseAnswers | InjuryAnswers, section: Section) {
  return {
    ...sectionProgress(answers, section),
    keys: answers.asked(section).map(({ question }) => question.key),
  };
}

function peopleOf(answers: CaseAnswers): Card[] {
  if (lacksInjuredPerson(answers)) {
    return [{ kind: 'firstPerson', id: 'firstPerson', keys: [ADD], open: [ADD], answered: 0, total: 1 }];
  }
  return answers.people.map((person) => ({
    kind: 'person',
    id: person.injury.id,
    person,
    ...questionsOf(person, INJURY),
  }));
}

/** A review that is only planned has nothing open, but is not complete either. */
export function stateOf(part: Part): 'open' | 'later' | 'complete' | 'optional' {
  if (part.answered < part.total) return 'open';
  if (!part.total) return 'optional';
  return part.kind === 'section' && part.awaitsReview ? 'later' : 'complete';
}

export function partsOf(answers: CaseAnswers): Part[] {
  const parts = answers.form.sections.flatMap((section): Card[] => {
    const part: Card = {
      kind: 'section',
      id: `section-${section.key}`,
      section,
      awaitsReview:
        section.questions.some(({ key }) => key === 'effectiveness') &&
        answers.value('effectiveness') === undefined,
      ...questionsOf(answers, section),
    };
    if (section === CLASSIFY) return [part, ...peopleOf(answers)];
    return part.keys.length ? [part] : [];
  });
  const notices = noticeProgress(answers);
  const open = notices.answered < notices.total ? [ADD] : [];
  parts.push({ kind: 'notices', id: 'notices', keys: [ADD], open, ...notices });
  return parts.map((part) => ({ ...part, incidentId: answers.file.incident.id }));
}
