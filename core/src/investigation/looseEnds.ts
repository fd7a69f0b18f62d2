import type { CaseAnswers } from '../forms/caseAnswers';
import { lacksInjuredPerson, sectionProgress } from '../forms/completeness';
import { labelIn } from '../forms/definition';
import type { Wording } from '../forms/describe';
import type { InjuryAnswers } from '../forms/injuryAnswers';
import { describeFlag, openFlags } from '../forms/legal/flags';
import { personTitle } from '../forms/people';
import type { Language } from '../text/languages';
import { translator } from '../text/translate';
import { formerMemberLabel } from '../text/vocabulary';
import { causeName } from './causes';
import { deadlineOf, describeDeadline, isPending } from './deadline';
import { causesWithoutMeasure } from './measures';
import { signoffsOf } from './signoffs';

/** A file that was begun stays, also when the incident turns out lighter. */
export function hasFile(answers: CaseAnswers): boolean {
  const { moments, statements, documents, causes, signoffs } = answers.file;
  return (
    answers.is('full', 'yes') ||
    [moments, statements, documents, causes, signoffs].some((list) => list?.length)
  );
}

/** Section by section, as one line each. */
function openQuestions(answers: CaseAnswers, language: Language): string[] {
  const linesOf = (part: CaseAnswers | InjuryAnswers, title?: string) =>
    part.sections().flatMap((section) => {
      const { open } = sectionProgress(part, section);
      const labels = part
        .asked(section)
        .flatMap(({ question }) => (open.includes(question.key) ? labelIn(question.label, language) : []));
      return labels.length ? `${title ?? labelIn(section.title, language)}: ${labels.join('; ')}` : [];
    });
  return [
    ...(lacksInjuredPerson(answers) ? [translator('investigation', language)('noPerson')] : []),
    ...answers.people.flatMap((person) => linesOf(person, personTitle(person, language))),
    ...linesOf(answers),
  ];
}

/** What closing would leave open, in words. None of it stands in the way. */
export function looseEndsOf(answers: CaseAnswers, { language, memberName }: Wording) {
  const { file, library, today, actions } = answers;
  const deadline = deadlineOf(file, today);
  const lists = [
    ['openFlags', openFlags(answers).map((flag) => describeFlag(flag, language))],
    [
      'deadline',
      deadline && isPending(deadline, file.incident) ? [describeDeadline(deadline, language)] : [],
    ],
    ['unverified', actions.filter(({ status }) => status !== 'verified').map(({ title }) => title)],
    ['unanswered', causesWithoutMeasure(answers).map((cause) => causeName(library, cause, language))],
    [
      'unsigned',
      [
        ...new Set(
          signoffsOf(file).flatMap(({ signoff, state }) => (state === 'signed' ? [] : signoff.ownerUid)),
        ),
      ].map((uid) => memberName?.(uid) ?? formerMemberLabel[language]),
    ],
    ['openQuestions', openQuestions(answers, language)],
  ] as const;
  return lists.flatMap(([kind, items]) => (items.length ? { kind, items } : []));
}
