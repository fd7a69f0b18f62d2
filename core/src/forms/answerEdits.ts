import type { Answer, Answers } from '../records/base';
import type { Incident } from '../records/incident';
import type { Edit } from '../sync/protocol';
import type { CaseAnswers } from './caseAnswers';
import { answerMaps, isIncidentField, mapOf, type AnswerMap } from './catalogue';
import { InjuryAnswers } from './injuryAnswers';
import { placesOfCustom } from './library';

/** Answered in the investigation file, and so not stored with the rest. */
const FROM_FILE = ['rootCauses', 'managementSignoff', 'managementSignoffOn'];

/** The given answers that count now: none whose question is hidden. */
export function countingAnswers(answers: CaseAnswers): Record<AnswerMap, Answers> {
  const counting = (map: AnswerMap, more: string[] = []) =>
    Object.fromEntries(
      [...Object.keys(answers.file.incident[map] ?? {}), ...more].flatMap((key) => {
        const value = answers.mapValue(key);
        return value === undefined ? [] : [[key, value]];
      }),
    );
  return {
    standardFields: counting('standardFields', FROM_FILE),
    industryFields: counting('industryFields'),
  };
}

function editOf(
  field: string,
  stored: Answer | undefined,
  value: Answer | null,
): Pick<Edit, 'fields' | 'add' | 'remove'> {
  if (!Array.isArray(value)) return { fields: { [field]: value } };
  // Picks go in and out one by one, so that two people's picks both survive.
  const before = Array.isArray(stored) ? stored : [];
  const [add, remove] = [
    value.filter((code) => !before.includes(code)),
    before.filter((code) => !value.includes(code)),
  ];
  return {
    ...(add.length > 0 && { add: { [field]: add } }),
    ...(remove.length > 0 && { remove: { [field]: remove } }),
  };
}

/** Emptying a name that the site proposed must not bring the proposal back. */
function refusingSiteName({ siteNames = {} }: Incident, key: string) {
  const others = Object.entries(siteNames).filter(([name]) => name !== key);
  return Object.hasOwn(siteNames, key) && { siteNames: Object.fromEntries(others) };
}

/** The edit that gives (or with `null` clears) one answer, and notes which form it was given on. */
export function answerEdit(answers: CaseAnswers | InjuryAnswers, key: string, given: Answer | null): Edit {
  // Storing no picks would bring the proposed ones back.
  const value = Array.isArray(given) && !given.length && answers.proposal(key) ? ['none'] : given;
  const stored = answers.stored(key);
  if (answers instanceof InjuryAnswers)
    return { entity: 'injury', recordId: answers.injury.id, ...editOf(key, stored, value) };

  const { form, file } = answers;
  const { incident } = file;
  const target = { entity: 'incident', recordId: incident.id } as const;
  if (isIncidentField(key)) return { ...target, fields: { [key]: value } };

  const place = answers.placeOf(key) ?? answers.origin(key)[0];
  const [held, heldTwice] = answerMaps.filter((map) => Object.hasOwn(incident[map], key));
  const edit = editOf(`${held ?? (place ? mapOf(place) : 'standardFields')}.${key}`, stored, value);
  const version =
    value !== null && form.custom && placesOfCustom(form.custom).has(key) ? form.custom.id : undefined;
  return {
    ...target,
    ...edit,
    fields: {
      ...edit.fields,
      ...(value === null && refusingSiteName(incident, key)),
      ...(heldTwice && { [`${heldTwice}.${key}`]: null }),
      ...(incident.formId !== form.id && { formId: form.id }),
      ...(incident.answerForms?.[key] !== version && { [`answerForms.${key}`]: version ?? null }),
    },
  };
}
