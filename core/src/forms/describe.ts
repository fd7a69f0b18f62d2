import type { Answer } from '../records/base';
import type { Notice } from '../records/notice';
import { formatDate, formatNumber } from '../text/format';
import type { Language } from '../text/languages';
import { translator } from '../text/translate';
import { formerMemberLabel } from '../text/vocabulary';
import { answerSchema } from './answerSchema';
import type { CaseAnswers } from './caseAnswers';
import { answerMaps, type Place } from './catalogue';
import { CLASSIFY } from './content/core';
import { INJURY } from './content/injury';
import { partyLabels } from './content/parties';
import { labelIn, optionsOf } from './definition';
import type { Question } from '../records/question';
import type { InjuryAnswers } from './injuryAnswers';
import type { FormLibrary } from './library';

export interface Wording {
  language: Language;
  timeZone?: string;
  memberName?(uid: string): string | undefined;
  incidentName?(id: string): string | undefined;
}

export interface DescribedAnswer {
  key: string;
  label: string;
  value: string;
}

export interface DescribedSection {
  title: string;
  answers: DescribedAnswer[];
}

const UID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

function formatMoney(cents: number, language: Language): string {
  const euros = formatNumber(Math.floor(cents / 100), language, 0);
  const rest = String(cents % 100).padStart(2, '0');
  return translator('formats', language)('money', { euros, cents: rest });
}

function describeItem(
  question: Question | undefined,
  value: string | number | boolean,
  wording: Wording,
): string {
  const { language } = wording;
  if (typeof value === 'number') {
    if (question?.type === 'money') return formatMoney(value, language);
    return [formatNumber(value, language, 10), question?.unit].filter(Boolean).join(' ');
  }
  const code = String(value);
  switch (question?.type) {
    case 'date':
    case 'datetime':
      if (!answerSchema(question).safeParse(code).success) return code;
      return formatDate(code, question.type === 'date' ? 'date' : 'dateTime', language, wording.timeZone);
    case 'member':
    case 'person':
      return UID.test(code) ? (wording.memberName?.(code) ?? formerMemberLabel[language]) : code;
    case 'incidents':
      return wording.incidentName?.(code) ?? translator('forms', language)('unavailable');
    default: {
      const option = question && optionsOf(question).find((found) => found.code === code);
      return option ? labelIn(option.label, language) : code;
    }
  }
}

export function describeValue(question: Question | undefined, value: Answer, wording: Wording): string {
  const items = [value].flat().map((item) => describeItem(question, item, wording));
  return items.join(items.some((item) => item.includes(',')) ? '; ' : ', ');
}

/** The question behind a changed field of an incident (`standardFields.x`) or of an injured person. */
export function questionOfField(library: FormLibrary, entity: string, field: string): Question | undefined {
  if (entity === 'injury') return INJURY.questions.find(({ key }) => key === field);
  const [root, key = ''] = field.split('.');
  return answerMaps.some((map) => map === root) ? library.question(key) : undefined;
}

/** The question as it read when the stored answer was given. */
export function questionAsAnswered(answers: CaseAnswers, { question }: Place): Question {
  const { key } = question;
  const isVersioned = answers.form.custom || answers.file.incident.answerForms?.[key];
  const isGiven = answers.stored(key) !== undefined && !answers.isFixed(key);
  return (isVersioned && isGiven && answers.answered(key)) || answers.library.withEveryOption(question);
}

function describeAnswer(
  key: string,
  question: Question | undefined,
  value: Answer | undefined,
  wording: Wording,
) {
  if (value === undefined) return [];
  const label = question ? labelIn(question.label, wording.language) : key;
  return [{ key, label, value: describeValue(question, value, wording) }];
}

/** A name under "Seen by management" is a fact only if that person signed the file as it stands. */
export function markedIfUnsigned(
  answers: CaseAnswers,
  key: string,
  text: string,
  language: Language,
): string {
  if (key !== 'managementSignoff') return text;
  const t = translator('investigation', language);
  if (!answers.placeOf(key) || !answers.isFixed(key)) return `${text} (${t('entered')})`;
  const last = answers.signoffs().findLast(({ signoff }) => signoff.signed);
  return last?.state === 'changed' ? `${text} (${t('outdated')})` : text;
}

const markUnsigned =
  (answers: CaseAnswers, { language }: Wording) =>
  (answer: DescribedAnswer) => ({
    ...answer,
    value: markedIfUnsigned(answers, answer.key, answer.value, language),
  });

/** Answers that count but that today's form does not ask for, under the labels they were given to. */
export function earlierAnswers(answers: CaseAnswers, wording: Wording): DescribedAnswer[] {
  const keys = new Set(answerMaps.flatMap((map) => Object.keys(answers.file.incident[map] ?? {})));
  return [...keys]
    .flatMap((key) =>
      answers.placeOf(key) ? [] : describeAnswer(key, answers.answered(key), answers.mapValue(key), wording),
    )
    .map(markUnsigned(answers, wording));
}

export function describeNotice(notice: Notice, { language, timeZone }: Wording): string {
  const t = translator('forms', language);
  const { notifiedAt, notifiedBy, reference, reason } = notice;
  if (!notifiedAt) return t('notNotified', { reason });
  const made = t('notified', {
    when: formatDate(notifiedAt, 'dateTime', language, timeZone),
    by: notifiedBy,
  });
  return reference ? `${made}, ${t('reference', { reference })}` : made;
}

export function describePerson(person: InjuryAnswers, wording: Wording): DescribedAnswer[] {
  return person
    .asked(INJURY)
    .flatMap(({ question }) => describeAnswer(question.key, question, person.value(question.key), wording));
}

/** Everything that counts, as labelled text. Severity and "anyone hurt" are the incident's own, and left out. */
export function describeSections(answers: CaseAnswers, given: Wording): DescribedSection[] {
  const wording = { timeZone: answers.library.settings.timeZone, ...given };
  const t = translator('forms', wording.language);

  const asked = answers.form.sections
    .filter((section) => section !== CLASSIFY)
    .map((section) => ({
      title: labelIn(section.title, wording.language),
      answers: answers
        .asked(section)
        .flatMap((place) => {
          const { key } = place.question;
          if (key === 'fullInvestigation') return [];
          return describeAnswer(key, questionAsAnswered(answers, place), answers.value(key), wording);
        })
        .map(markUnsigned(answers, wording)),
    }));
  const people = answers.people.map((person) => ({
    title: t('person', { number: person.position }),
    answers: describePerson(person, wording),
  }));
  const notices = (answers.file.notices ?? []).map((notice) => ({
    key: notice.id,
    label: partyLabels[notice.party][wording.language],
    value: describeNotice(notice, wording),
  }));

  return [
    ...asked,
    { title: t('earlier'), answers: earlierAnswers(answers, wording) },
    ...people,
    { title: t('notices'), answers: notices },
  ].filter(({ answers }) => answers.length > 0);
}
