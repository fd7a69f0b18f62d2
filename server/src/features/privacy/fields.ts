import { questionOfField } from '@incident/core/forms/describe';
import { labelIn } from '@incident/core/forms/definition';
import type { FormLibrary } from '@incident/core/forms/library';
import { nameListOf } from '@incident/core/forms/names';
import { kindOf } from '@incident/core/kinds/kinds';
import { remembered } from '@incident/core/kpis/facts';
import type { Mentions } from '@incident/core/privacy/mentions';
import type { Capacity } from '@incident/core/privacy/protocol';
import type { AnyRecord, Entity } from '@incident/core/records/entities';
import { ERASED } from '@incident/core/records/erasure';
import type { ContactDetails } from '@incident/core/records/guest';
import type { Language } from '@incident/core/text/languages';
import { hasText, translator } from '@incident/core/text/translate';
import { z } from 'zod';
import type { Revision } from '../../foundation/records/erasure';

// Which fields say who someone is, and which are free text. A new text field needs no entry here.

const identityFields: Partial<Record<Entity, Record<string, Capacity>>> = {
  member: { name: 'member' },
  injury: { personName: 'injured' },
  statement: { witnessName: 'witness' },
  incident: { contactDetails: 'guest' },
  observation: { contactDetails: 'guest' },
  contact: { name: 'contact' },
  notice: { notifiedBy: 'named' },
};

export const entitiesWithIdentities = Object.keys(identityFields) as Entity[];

export const holdsIdentity = (entity: string, field: string) =>
  identityFields[entity as Entity]?.[field] !== undefined;

/** Asked of every text in a register, where a schema would build an error for each. */
const isId = (text: string) => z.regexes.guid.test(text);

export interface Identity {
  capacity: Capacity;
  field: string;
  name: string;
  /** An e-mail address or a phone number. */
  details: string[];
}

function identityAt(record: AnyRecord, field: string, capacity: Capacity, value: unknown): Identity[] {
  const given = capacity === 'guest' ? (value as ContactDetails | undefined) : undefined;
  const details = [given?.phone, record.email, record.phone].filter((detail) => !!detail) as string[];
  const name = (given ? given.name : (value as string | undefined)) || details[0] || given?.company;
  const isKnown = typeof name === 'string' && name !== ERASED && !isId(name);
  return isKnown ? [{ capacity, field, name, details }] : [];
}

export function identitiesIn(library: FormLibrary, entity: Entity, record: AnyRecord): Identity[] {
  const fixed = Object.entries(identityFields[entity] ?? {}).flatMap(([field, capacity]) =>
    identityAt(record, field, capacity, record[field]),
  );
  const answered = (kindOf(entity).maps ?? []).flatMap((map) =>
    Object.entries(record[map] ?? {}).flatMap(([key, answer]) =>
      questionOfField(library, entity, `${map}.${key}`)?.type === 'person'
        ? identityAt(record, `${map}.${key}`, 'named', answer)
        : [],
    ),
  );
  return [...fixed, ...answered];
}

/** For a field that holds an identity and nothing else. */
export const erasedWhole: Revision = (value) => {
  // An import's extra columns keep their headings.
  if (Array.isArray(value)) return value.map((column) => ({ ...column, text: ERASED }));
  return typeof value === 'string' ? ERASED : { name: ERASED };
};

export const attachmentErased: [string, Revision][] = [
  ['attachmentPath', () => undefined],
  ['attachmentName', () => undefined],
];

/** `incidentTitle` is a copy, and follows the title. */
const NO_WORDING =
  /^(id|uid|timeZone|country|pushToken|factor|covers|grounds|seenReport|seenFile|incidentTitle|answerForms\..*)$|^[^.]*(Ids?|Uid|At|Paths?)$/;
/** Fields of several parts, each of them typed. */
const TYPED_PARTS = ['contactDetails', 'keptColumns', 'whys'];
const CODE = /^[a-z\d_:./-]+$/;

/** Whether people type this field. In any other, a word in lower case is a code, such as `minor`. */
function isTyped(library: FormLibrary, entity: Entity, field: string): boolean {
  const question = questionOfField(library, entity, field);
  if (question) return ['text', 'long', 'person'].includes(question.type);
  const { fields, trustedFields, lists, maps } = kindOf(entity);
  const schema = fields[field] ?? trustedFields?.[field] ?? lists?.[field]?.item;
  if (!schema) return maps?.some((map) => field.startsWith(`${map}.`)) ?? false;
  return TYPED_PARTS.includes(field) || schema.meta()?.maxLength !== undefined;
}

/** A copy of the value, with each text in it passed through `revise`. */
export function mapTexts(value: unknown, revise: (text: string) => string, isTyped = false): unknown {
  if (typeof value === 'string') {
    const isCode = isId(value) || (!isTyped && CODE.test(value));
    return isCode ? value : revise(value);
  }
  if (Array.isArray(value)) return value.map((item) => mapTexts(item, revise, isTyped));
  if (typeof value !== 'object' || !value) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, mapTexts(item, revise, isTyped)]),
  );
}

export function textsIn(value: unknown, isTyped = false): string[] {
  const texts: string[] = [];
  mapTexts(value, (text) => (texts.push(text), text), isTyped);
  return texts;
}

function findWording(library: FormLibrary, entity: Entity, field: string) {
  if (NO_WORDING.test(field)) return undefined;
  const typed = isTyped(library, entity, field);
  return {
    textsIn: (value: unknown) => textsIn(value, typed),
    masking:
      (mentions: Mentions): Revision =>
      (value) =>
        mapTexts(value, (text) => mentions.masked(text), typed),
  };
}

type Wordings = Map<string, ReturnType<typeof findWording>>;
const wordings = remembered((_library: FormLibrary): Partial<Record<Entity, Wordings>> => ({}));

/** Reads and rewrites the free text in one field. Undefined for a field that holds none. */
export function wordingOf(library: FormLibrary, entity: Entity, field: string) {
  const known: Wordings = (wordings(library)[entity] ??= new Map());
  if (!known.has(field)) known.set(field, findWording(library, entity, field));
  return known.get(field);
}

/** Whether the field names a company, a place or a choice, by which incidents are counted. */
export function namesAGroup(library: FormLibrary, entity: Entity, field: string): boolean {
  const question = questionOfField(library, entity, field);
  if (!question) return ['address', 'siteNames', 'rootCauses'].includes(field);
  return nameListOf(question.key) !== undefined || question.type === 'one' || question.type === 'many';
}

export function labelOf(library: FormLibrary, entity: Entity, field: string, language: Language): string {
  const question = questionOfField(library, entity, field);
  if (question) return labelIn(question.label, language);
  const [root = '', key] = field.split('.');
  const known = [`${entity}.${field}`, field, root].find((name) => hasText('fields', name));
  if (known && hasText('fields', known)) return translator('fields', language)(known);
  return key ?? translator('privacy', language)(field === 'email' ? 'email' : 'otherText');
}

/** "#12 Pallet fell from the rack", the name of a site, or the months of a report. */
export function subjectOf({ number, title, name, firstMonth, lastMonth }: AnyRecord): string {
  if (firstMonth) return [...new Set([firstMonth, lastMonth])].join(' – ');
  return [number && `#${number}`, title ?? (typeof name === 'string' ? name : '')].filter(Boolean).join(' ');
}
