import type { Answer, Answers } from '../records/kind';
import type { Edit } from '../sync/protocol';
import type { CaseSheet } from './caseSheet';
import { answerMaps, isIncidentField, mapOf, type AnswerMap } from './catalogue';
import { testsOf } from './definition';
import { INJURY_PLACES, InjurySheet } from './injurySheet';
import { placesOfCustom } from './library';

const ACCIDENT_CLASSES = ['fatal', 'lost_time', 'restricted', 'no_lost_time'];

/** Whether this answer tells something about an injured person, by its value or by being asked at all. */
export function isInjuryDerived(sheet: CaseSheet, key: string, seen = new Set<string>()): boolean {
  if (key === 'vcaClass') return sheet.is(key, ...ACCIDENT_CLASSES);
  // Another system may put a person's answers among the incident's.
  if (key === 'cannotDoOwnWork' || key === 'modifiedWorkOffered' || INJURY_PLACES.has(key)) return true;
  if (!sheet.library.versions.length || seen.has(key)) return false;
  seen.add(key);
  return [...(sheet.places(key) ?? []), ...sheet.origin(key)]
    .flatMap(({ section, question }) => [...testsOf(section.when), ...testsOf(question.when)])
    .some((test) => isInjuryDerived(sheet, test.key, seen));
}

/** The stored answers that count now: none whose question is hidden, and no health data unless asked for. */
export function countingAnswers(sheet: CaseSheet, { injuryData = false } = {}): Record<AnswerMap, Answers> {
  const counting = (map: AnswerMap) =>
    Object.fromEntries(
      Object.keys(sheet.file.incident[map] ?? {}).flatMap((key) => {
        const value = sheet.mapValue(key);
        return value === undefined || (!injuryData && isInjuryDerived(sheet, key)) ? [] : [[key, value]];
      }),
    );
  return { standardFields: counting('standardFields'), industryFields: counting('industryFields') };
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

/** The edit that gives (or with `null` clears) one answer, and notes which form it was given on. */
export function answerEdit(sheet: CaseSheet | InjurySheet, key: string, value: Answer | null): Edit {
  const stored = sheet.stored(key);
  if (sheet instanceof InjurySheet)
    return { entity: 'injury', recordId: sheet.injury.id, ...editOf(key, stored, value) };

  const { form, file } = sheet;
  const { incident } = file;
  const target = { entity: 'incident', recordId: incident.id } as const;
  if (isIncidentField(key)) return { ...target, fields: { [key]: value } };

  const place = sheet.placeOf(key) ?? sheet.origin(key)[0];
  const [held, heldTwice] = answerMaps.filter((map) => Object.hasOwn(incident[map], key));
  const edit = editOf(`${held ?? (place ? mapOf(place) : 'standardFields')}.${key}`, stored, value);
  const version =
    value !== null && form.custom && placesOfCustom(form.custom).has(key) ? form.custom.id : undefined;
  return {
    ...target,
    ...edit,
    fields: {
      ...edit.fields,
      ...(heldTwice && { [`${heldTwice}.${key}`]: null }),
      ...(incident.formId !== form.id && { formId: form.id }),
      ...(incident.answerForms?.[key] !== version && { [`answerForms.${key}`]: version ?? null }),
    },
  };
}
