import { dequal } from 'dequal/lite';
import { answerMaps } from '../forms/catalogue';
import type { Answers } from '../records/base';
import type { Incident, KeptColumn } from '../records/incident';
import type { Injury } from '../records/injury';
import { rootOf } from '../records/fieldNames';
import { text } from '../records/values';
import { fold } from '../text/fold';
import { DAY } from '../time/calendar';
import { referenceKey } from './identity';
import type { Difference } from './protocol';
import type { RowRecords } from './rows';
import { ACCIDENT_CLASSES } from './targets';

export interface Imported {
  incident: Incident;
  /** In their own order. */
  people: readonly Injury[];
}

/** What was done to an imported incident other than by an import. */
export interface LaterWork {
  isEdited(recordId: string, field: string): boolean;
  /** A person was added or removed, so the row's people no longer line up with the incident's. */
  changedPeople: boolean;
  hasActions: boolean;
}

export const NO_LATER_WORK: LaterWork = { isEdited: () => false, changedPeople: false, hasActions: false };

export interface Correction {
  differences: Difference[];
  /** What to store. Each is empty where nothing may be. */
  fields: Record<string, unknown>;
  people: { id?: string; fields: Record<string, unknown> }[];
  removedPeople: Injury[];
}

/** They go along with another field, and are no difference of their own. */
const FOLLOWERS = ['formId', 'answerForms', 'keptColumns'];
/** One fact in several fields: an edit to one of them protects them all. */
const TOGETHER = [
  ['status', 'closedAt', 'voidReason'],
  ['siteId', 'address', 'lat', 'lng'],
];
/** The answers from which a person's class follows. */
const OUTCOME = ['caseClass', 'died', 'treatment', 'absent', 'workDaysLost', 'returnedOn', 'modifiedWork'];

const anyText = text(Infinity);
/** As the write path would store it, and blind to the order of picks. */
const plain = (value: unknown) =>
  Array.isArray(value) ? [...value].sort() : typeof value === 'string' ? anyText.parse(value) : value;
const isSame = (one: unknown, other: unknown) => one === other || dequal(plain(one), plain(other));

function valueIn(record: object, field: string): unknown {
  const root = rootOf(field);
  const value = (record as Record<string, unknown>)[root];
  return root === field ? value : (value as Answers | undefined)?.[field.slice(root.length + 1)];
}

const isAboutPeople = ({ category }: Pick<Incident, 'category'>) =>
  category === 'safety' || category === 'health';

/** What the row says of the incident. An empty cell says nothing, so it empties nothing. */
function statedBy({ incident: given, people, assumed, place }: RowRecords, stored: Incident) {
  const stated = new Map<string, unknown>();
  for (const [field, value] of Object.entries(given)) {
    if (value === undefined || assumed.includes(field) || FOLLOWERS.includes(field)) continue;
    if (!answerMaps.some((map) => map === field)) stated.set(field, value);
    else for (const [key, answer] of Object.entries(value as Answers)) stated.set(`${field}.${key}`, answer);
  }
  if (referenceKey(given.reference) === referenceKey(stored.reference)) stated.delete('reference');
  // A title that was taken from the description follows it, and no other does.
  if (
    assumed.includes('ownTitle') &&
    stored.description &&
    !fold(stored.description).startsWith(fold(stored.title.replace(/…$/, '')))
  )
    stated.delete('title');
  const intoDay = Date.parse(stored.occurredAt) - Date.parse(given.occurredAt);
  if (assumed.includes('time') && intoDay >= 0 && intoDay < DAY) stated.delete('occurredAt');
  else if (assumed.includes('createdAt') && stored.createdAt === stored.occurredAt)
    stated.set('createdAt', given.createdAt);
  if (stated.has('status') && given.status !== 'closed') stated.set('closedAt', undefined);
  if (stated.has('status')) stated.set('voidReason', undefined);
  const wasNoAccident =
    (given.nearMiss && !stored.nearMiss) ||
    (stated.has('category') && isAboutPeople(stored) && !isAboutPeople(given));
  if (wasNoAccident && people.length === 0 && stored.anyoneHurt === 'yes')
    stated.set('anyoneHurt', given.anyoneHurt ?? 'no');
  if (place && stored.siteId && !given.siteId) {
    // The site may have been renamed since.
    stated.delete('address');
  } else if (place && !stored.siteId && given.siteId && fold(stored.address ?? '') === fold(place)) {
    stated.set('address', given.address);
  }
  return stated;
}

/** Columns that this file lacks stay. */
function keptDifferences(stored: readonly KeptColumn[], row: RowRecords) {
  const texts = new Map(stored.map((column) => [fold(column.heading), column]));
  const differences: Difference[] = [];
  const note = (heading: string, to?: string) => {
    const from = texts.get(fold(heading))?.text;
    if (!isSame(from, to)) differences.push({ entity: 'incident', field: 'keptColumns', heading, from, to });
  };
  for (const column of row.incident.keptColumns ?? []) {
    note(column.heading, column.text);
    texts.set(fold(column.heading), column);
  }
  // Words that were kept because they could not be read go once the cell can be.
  for (const heading of texts.size > 0 ? row.readWhole : []) {
    note(heading);
    texts.delete(fold(heading));
  }
  return { differences, merged: [...texts.values()] };
}

/** A category that was corrected from "lost-time accident" to plain "accident" takes back the class that it gave. */
function peopleStatedBy(row: RowRecords, { incident, people: [stored] }: Imported): Partial<Answers>[] {
  const { unclassedBy, people } = row;
  const isTakenBack =
    unclassedBy !== undefined &&
    row.incident.anyoneHurt === 'yes' &&
    Object.hasOwn(ACCIDENT_CLASSES, stored?.caseClass ?? '') &&
    !incident.keptColumns?.some(({ heading }) => fold(heading) === fold(unclassedBy));
  return isTakenBack ? [{ caseClass: undefined, ...people[0] }, ...people.slice(1)] : people;
}

/** What no import may change or take back, since someone has worked on it in the app. */
export function protectionIn(incident: Incident, later: LaterWork) {
  const isSettled = incident.status === 'closed' && later.isEdited(incident.id, 'status');
  const people = isSettled || later.changedPeople;
  return {
    /** Who is recorded. */
    people,
    field: (field: string) =>
      isSettled ||
      (TOGETHER.find((group) => group.includes(field)) ?? [field]).some(
        (one) => later.isEdited(incident.id, one) || (one === 'status' && later.hasActions),
      ),
    answer: (personId: string, field: string) =>
      people || (OUTCOME.includes(field) ? OUTCOME : [field]).some((one) => later.isEdited(personId, one)),
    person: (person: Injury) => people || Object.keys(person).some((one) => later.isEdited(person.id, one)),
  };
}

/** What a row would change in the incident that an earlier import made of it. */
export function correctionOf(row: RowRecords, { incident, people }: Imported, later: LaterWork): Correction {
  const correction: Correction = { differences: [], fields: {}, people: [], removedPeople: [] };
  const protects = protectionIn(incident, later);
  /** Says whether the difference may be stored. */
  const note = (difference: Difference, stays: boolean) => {
    correction.differences.push(stays ? { ...difference, stays } : difference);
    return !stays;
  };

  const stated = statedBy(row, incident);
  for (const [field, to] of stated) {
    const from = valueIn(incident, field);
    if (isSame(from, to) || !note({ entity: 'incident', field, from, to }, protects.field(field))) continue;
    correction.fields[field] = to ?? null;
    const key = field.split('.')[1];
    if (!key) continue;
    correction.fields.formId = incident.formId ?? row.incident.formId;
    correction.fields[`answerForms.${key}`] = row.incident.answerForms?.[key];
  }
  const kept = keptDifferences(incident.keptColumns ?? [], row);
  for (const difference of kept.differences) {
    if (note(difference, protects.field('keptColumns'))) correction.fields.keptColumns = kept.merged;
  }

  const statedPeople = peopleStatedBy(row, { incident, people });
  statedPeople.forEach((given, index) => {
    const [stored, person] = [people[index], index + 1];
    if (!stored) {
      if (note({ entity: 'injury', person, field: 'person', to: given }, protects.people))
        correction.people.push({ fields: given });
      return;
    }
    const fields: Record<string, unknown> = {};
    for (const [field, to] of Object.entries(given)) {
      const from = valueIn(stored, field);
      const isEdited = protects.answer(stored.id, field);
      if (!isSame(from, to) && note({ entity: 'injury', person, field, from, to }, isEdited))
        fields[field] = to ?? null;
    }
    if (Object.keys(fields).length > 0) correction.people.push({ id: stored.id, fields });
  });

  const countsPeople = !row.assumed.includes('people') || stated.get('anyoneHurt') === 'no';
  for (const [index, stored] of countsPeople ? people.entries() : []) {
    if (index < statedPeople.length) continue;
    const from = { caseClass: stored.caseClass, died: stored.died };
    if (note({ entity: 'injury', person: index + 1, field: 'person', from }, protects.person(stored)))
      correction.removedPeople.push(stored);
  }
  return correction;
}
