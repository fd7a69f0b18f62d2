import type { FormLibrary } from '@incident/core/forms/library';
import { Mentions, nameKey } from '@incident/core/privacy/mentions';
import { wordsIn } from '@incident/core/text/nameParts';
import { privacyLimits, type Finding, type Person } from '@incident/core/privacy/protocol';
import type { AnyRecord } from '@incident/core/records/entities';
import type { Language } from '@incident/core/text/languages';
import { compareText } from '@incident/core/text/order';
import { translator } from '@incident/core/text/translate';
import type { Db } from '../../foundation/db/tables';
import { readFormLibrary } from '../../foundation/records/caseFiles';
import { findRecord, scanRecords } from '../../foundation/records/read';
import { conflictIn, everyBundle, type Bundle, type Part } from './bundles';
import { entitiesWithIdentities, identitiesIn, labelOf, subjectOf, wordingOf, type Identity } from './fields';
import { outsiderKey, readLooseTexts, readOutsiders } from './looseTexts';

type Known = Omit<Identity, 'field'>;

async function findIdentities(db: Db, orgId: string, library: FormLibrary, fits: (one: Known) => boolean) {
  const found: Known[] = [];
  for (const entity of entitiesWithIdentities)
    for await (const { records } of scanRecords(db, orgId, entity))
      for (const record of records)
        found.push(...identitiesIn(library, entity, record as never).filter(fits));
  const outsiders = await readOutsiders(db, orgId);
  return [
    ...found,
    ...outsiders.map(({ email }): Known => ({ capacity: 'outsider', name: email, details: [] })).filter(fits),
  ];
}

/** Those whose name, address or number holds every word of the query. */
export async function findPeople(db: Db, orgId: string, query: string): Promise<Person[]> {
  const wanted = wordsIn(query);
  const people = new Map<string, Person>();
  const found = await findIdentities(db, orgId, await readFormLibrary(db, orgId), ({ name, details }) => {
    const known = [name, ...details].map((text) => wordsIn(text).join('')).join(' ');
    return wanted.length > 0 && wanted.every((word) => known.includes(word));
  });
  for (const { capacity, name, details } of found) {
    const person = people.get(nameKey(name)) ?? { name, capacities: [], details: [] };
    people.set(nameKey(name), {
      name: person.name,
      capacities: [...new Set([...person.capacities, capacity])],
      details: [...new Set([...person.details, ...details])],
    });
  }
  return [...people.values()].sort((a, b) => compareText(a.name, b.name)).slice(0, privacyLimits.people);
}

/** A finding, with what an export needs of it. */
export type Found = Finding & { part?: Part; texts?: string[] };

export const keyOf = ({ entity, record }: Part, field: string) => `${entity}/${record.id}/${field}`;

/** A note of a conflict repeats an earlier value of another record, and is erased along with that. */
export function isEcho({ parts }: Bundle, part: Part, field: string): boolean {
  const conflict = field === 'note' && conflictIn(part);
  return !!conflict && parts.some(({ record }) => record.id === conflict.recordId);
}

const involves = ({ writers, parts }: Bundle, uid: string) =>
  writers.has(uid) || parts.some(({ values }) => [...values.values()].some(([now]) => now === uid));

class Search {
  readonly items: Found[] = [];
  readonly memberUids: string[] = [];
  private readonly whole: Mentions;
  private readonly inPart: Mentions;

  constructor(
    private readonly library: FormLibrary,
    private readonly name: string,
    terms: readonly string[],
    private readonly language: Language,
  ) {
    this.whole = new Mentions(terms);
    this.inPart = new Mentions(terms, { inPart: true });
  }

  read(bundle: Bundle) {
    const { library, language, items } = this;
    const { root, parts } = bundle;
    const about = {
      subject: subjectOf(root.record),
      incidentId: root.entity === 'incident' ? root.record.id : undefined,
    };
    const at = (part: Part, field: string) => ({
      ...about,
      part,
      key: keyOf(part, field),
      label: labelOf(library, part.entity, field, language),
    });

    const own = new Set<string>();
    for (const part of parts) {
      for (const { capacity, field, name, details } of identitiesIn(library, part.entity, part.record)) {
        if (nameKey(name) !== nameKey(this.name)) continue;
        own.add(keyOf(part, field));
        items.push({
          ...at(part, field),
          what: capacity,
          excerpt: [...new Set([name, ...details])].join(', '),
        });
        if (capacity === 'member') this.memberUids.push(part.record.id);
        // These records are the identity, and go whole.
        if (capacity === 'member' || capacity === 'contact') return;
        if (capacity !== 'witness' || !part.record.attachmentPath) continue;
        own.add(keyOf(part, 'attachmentName'));
        items.push({
          ...at(part, 'attachmentPath'),
          what: 'file',
          excerpt: `${part.record.attachmentName ?? ''}`,
        });
      }
    }

    // "Piet fell" is about this Piet only where he is known to have a part.
    const hasPart = own.size > 0 || this.memberUids.some((uid) => involves(bundle, uid));
    // Another member's name is theirs, whatever it contains.
    if (root.entity === 'member') return;
    for (const part of parts) {
      const others = hasPart ? identitiesIn(library, part.entity, part.record).map(({ field }) => field) : [];
      for (const [field, values] of part.values) {
        const wording = wordingOf(library, part.entity, field);
        if (!wording || (own.size > 0 && own.has(keyOf(part, field))) || isEcho(bundle, part, field))
          continue;
        const mentions = hasPart && !others.includes(field) ? this.inPart : this.whole;
        const [now = [], ...earlier] = values.map((value) => wording.textsIn(value));
        const found = this.mentionIn(now, mentions) ?? this.mentionIn(earlier.flat(), mentions, true);
        if (found) items.push({ ...at(part, field), ...found });
      }
    }
  }

  mentionIn(all: readonly string[], mentions = this.whole, isEarlier?: boolean) {
    const texts = all.filter((text) => mentions.excerptOf(text) !== undefined);
    return texts[0] === undefined
      ? undefined
      : { what: 'text' as const, texts, excerpt: mentions.excerptOf(texts[0])!, isEarlier };
  }
}

/** Every place that holds this person's identity, and every text that names them, now or in its history. */
export async function findPerson(db: Db, orgId: string, name: string, language: Language) {
  const library = await readFormLibrary(db, orgId);
  const wanted = nameKey(name);
  const same = await findIdentities(db, orgId, library, (one) => nameKey(one.name) === wanted);
  // A short internal number would be found in every other text.
  const details = same.flatMap((one) => one.details).filter((detail) => detail.length > 6);
  const terms = [...new Set([name, ...same.map((one) => one.name), ...details])].slice(
    0,
    privacyLimits.terms,
  );
  const search = new Search(library, name, terms, language);
  for await (const bundle of everyBundle(db, orgId)) search.read(bundle);

  const t = translator('privacy', language);
  const { items, memberUids } = search;
  async function about(incidentId: string | undefined) {
    const incident = incidentId && (await findRecord(db, orgId, 'incident', incidentId));
    return { incidentId, subject: incident ? subjectOf(incident as unknown as AnyRecord) : '' };
  }
  for (const { id, email, incident_id } of await readOutsiders(db, orgId)) {
    if (!terms.some((term) => term.toLowerCase() === email)) continue;
    const finding = { key: outsiderKey(id), what: 'outsider', label: t('email'), excerpt: email } as const;
    items.push({ ...finding, ...(await about(incident_id)) });
  }
  for (const { key, source, incidentId, texts } of await readLooseTexts(db, orgId)) {
    const found = search.mentionIn(texts);
    if (found) items.push({ key, label: t(source), ...found, ...(await about(incidentId)) });
  }
  items.sort((a, b) => Number(a.what === 'text') - Number(b.what === 'text'));
  return { library, terms, items, memberUids };
}
