import { describeValue, questionOfField } from '@incident/core/forms/describe';
import type { FormLibrary } from '@incident/core/forms/library';
import { kindOf } from '@incident/core/kinds/kinds';
import type { Answer } from '@incident/core/records/base';
import type { AnyRecord } from '@incident/core/records/entities';
import type { Member } from '@incident/core/records/member';
import { day, instant } from '@incident/core/records/values';
import { formatDate } from '@incident/core/text/format';
import type { Language } from '@incident/core/text/languages';
import { translator } from '@incident/core/text/translate';
import { roleLabels } from '@incident/core/text/vocabulary';
import type { Block, DocumentModel, Field } from '../../foundation/documents/model';
import { readOrganisation } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { everyBundle, type Part } from './bundles';
import { labelOf, subjectOf, wordingOf } from './fields';
import { findPerson, type Found } from './find';

/** The fields in which a record says that it is a member's work. */
const OWN_WORK = ['reporterUid', 'authorUid', 'ownerUid'];

class Wording {
  constructor(
    private readonly library: FormLibrary,
    private readonly language: Language,
  ) {}

  date(value: string): string {
    const style = value.includes('T') ? 'dateTime' : 'date';
    return formatDate(value, style, this.language, this.library.settings.timeZone);
  }

  /** The answers, dates and texts of a record, but for the form of an incident, which is about the event. */
  fieldsOf({ entity, record }: Part, only = Object.keys(record)): Field[] {
    const { library, language } = this;
    return only.flatMap((field) => {
      const stored = record[field];
      if (/^(standardFields|industryFields|updatedAt|receivedAt|note)$/.test(field) || stored === undefined)
        return [];
      const question = questionOfField(library, entity, field);
      const isDate = day.safeParse(stored).success || instant.safeParse(stored).success;
      const value = question
        ? describeValue(question, stored as Answer, { language })
        : isDate
          ? this.date(stored as string)
          : (wordingOf(library, entity, field)?.textsIn(stored).join(', ') ?? '');
      return value ? { label: labelOf(library, entity, field, language), value } : [];
    });
  }

  identity({ what, part, label, excerpt }: Found): Field[] {
    if (part && what === 'member') {
      const { role = 'reporter' } = part.record as unknown as Member;
      const t = translator('fields', this.language);
      const named = this.fieldsOf(part, ['name', 'email']);
      return [...named, { label: t('role'), value: roleLabels[role][this.language] }];
    }
    if (part && what === 'guest')
      return this.fieldsOf(part, ['contactDetails', 'title', 'description', 'address', 'createdAt']);
    const isWholeRecord = part && ['injured', 'witness', 'contact'].includes(what);
    return isWholeRecord ? this.fieldsOf(part) : [{ label, value: excerpt }];
  }
}

/** The chosen findings in full, and all that a member among them wrote or was given to do. */
export async function personReport(
  { db, now }: Services,
  orgId: string,
  { name, keys, language }: { name: string; keys: string[]; language: Language },
): Promise<DocumentModel> {
  const t = translator('privacy', language);
  const { library, items } = await findPerson(db, orgId, name, language);
  const wording = new Wording(library, language);
  const wanted = new Set(keys);
  const chosen = items.filter(({ key }) => wanted.has(key));
  const section = (text: string, fields: Field[]): Block[] => [
    { type: 'heading', level: 2, text },
    { type: 'fields', fields },
  ];
  const chapter = (text: string, blocks: Block[]): Block[] =>
    blocks.length > 0 ? [{ type: 'heading', text }, ...blocks] : [];

  const identities = chosen
    .filter(({ what }) => what !== 'text')
    .flatMap((found) =>
      section([t(found.what), found.subject].filter(Boolean).join(': '), wording.identity(found)),
    );
  const texts = chosen
    .filter(({ what }) => what === 'text')
    .flatMap(({ subject, label, isEarlier, texts = [] }) =>
      section(
        subject || label,
        texts.map((value) => ({ label: isEarlier ? `${label} (${t('earlier')})` : label, value })),
      ),
    );

  const uids: unknown[] = chosen.filter(({ what }) => what === 'member').map(({ part }) => part?.record.id);
  const isTheirs = (record: AnyRecord) => OWN_WORK.some((field) => uids.includes(record[field]));
  const work: Block[] = [];
  for await (const { root, parts } of uids.length > 0 ? everyBundle(db, orgId) : []) {
    // What an investigator wrote down of others is those others' data.
    const own = parts.filter(
      ({ entity, record }) => isTheirs(record) && kindOf(entity).audience === 'involved',
    );
    const tables = own.map((part) => wording.fieldsOf(part)).filter((fields) => fields.length > 0);
    if (tables.length === 0) continue;
    work.push({ type: 'heading', level: 2, text: subjectOf(root.record) });
    work.push(...tables.map((fields): Block => ({ type: 'fields', fields })));
  }

  const organisation = await readOrganisation(db, orgId);
  return {
    kicker: t('reportKicker'),
    title: name,
    subtitle: `${organisation.name}, ${wording.date(new Date(now()).toISOString())}`,
    language,
    footer: t('reportKicker'),
    blocks: [
      { type: 'paragraph', muted: true, text: t('reportNote') },
      ...chapter(t('identity'), identities),
      ...chapter(t('ownWork'), work),
      ...chapter(t('texts'), texts),
    ],
  };
}
