import type { CaseSheet } from '@incident/core/forms/caseAnswers';
import {
  lacksInjuredPerson,
  noticeProgress,
  sectionProgress,
  type SectionProgress,
} from '@incident/core/forms/completeness';
import { CLASSIFY } from '@incident/core/forms/content/core';
import { INJURY } from '@incident/core/forms/content/injury';
import type { Section } from '@incident/core/records/question';
import type { InjurySheet } from '@incident/core/forms/injuryAnswers';

/** One folding card of the form. */
export type Part = Card & { incidentId: string };

type Card = SectionProgress & { id: string; keys: string[] } & (
    | { kind: 'section'; section: Section }
    | { kind: 'person'; person: InjurySheet; number: number }
    | { kind: 'firstPerson' | 'notices' }
  );

/** The key of the one button that completes a card without questions. */
export const ADD = 'add';

function questionsOf(sheet: CaseSheet | InjurySheet, section: Section) {
  return {
    ...sectionProgress(sheet, section),
    keys: sheet.asked(section).map(({ question }) => question.key),
  };
}

function peopleOf(sheet: CaseSheet): Card[] {
  if (lacksInjuredPerson(sheet)) {
    return [{ kind: 'firstPerson', id: 'firstPerson', keys: [ADD], open: [ADD], answered: 0, total: 1 }];
  }
  return sheet.people.map((person, index) => ({
    kind: 'person',
    id: person.injury.id,
    person,
    number: index + 1,
    ...questionsOf(person, INJURY),
  }));
}

export function partsOf(sheet: CaseSheet): Part[] {
  const parts = sheet.form.sections.flatMap((section): Card[] => {
    const part: Card = {
      kind: 'section',
      id: `section-${section.key}`,
      section,
      ...questionsOf(sheet, section),
    };
    if (section === CLASSIFY) return [part, ...peopleOf(sheet)];
    return part.keys.length ? [part] : [];
  });
  const notices = noticeProgress(sheet);
  const open = notices.answered < notices.total ? [ADD] : [];
  parts.push({ kind: 'notices', id: 'notices', keys: [ADD], open, ...notices });
  return parts.map((part) => ({ ...part, incidentId: sheet.file.incident.id }));
}
