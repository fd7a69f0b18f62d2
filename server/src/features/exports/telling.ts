import { describeSections, type DescribedSection } from '@incident/core/forms/describe';
import { measuresOf } from '@incident/core/investigation/measures';
import { memberName, writerName } from '@incident/core/records/member';
import { formatDate, type DateStyle } from '@incident/core/text/format';
import type { Language } from '@incident/core/text/languages';
import { translator } from '@incident/core/text/translate';
import type { Block, Field } from '../../foundation/documents/model';
import type { Dossier } from './dossier';

/** A dossier, with the words of one language. */
export function tellingOf(dossier: Dossier, language: Language) {
  const { organisation, answers, members, related } = dossier;
  const memberOf = (uid: string) => members.find((member) => member.uid === uid);
  const sections: DescribedSection[] = describeSections(answers, {
    language,
    memberName(uid) {
      const member = memberOf(uid);
      return member && memberName(member, language);
    },
    incidentName(id) {
      const other = related.find((candidate) => candidate.id === id);
      return other && `#${other.number} ${other.title}`;
    },
  });
  return {
    ...dossier,
    file: answers.file,
    language,
    sections,
    /** In the order of the causes that they answer, which gives them their numbers. */
    actions: [
      ...new Set(measuresOf(answers).flatMap(({ measures }) => measures.map(({ action }) => action))),
    ],
    t: translator('incidentReport', language),
    investigation: translator('investigation', language),
    nameOf: (uid: string) => writerName(uid, memberOf(uid), language),
    date: (value: string, style: DateStyle = 'date') =>
      formatDate(value, style, language, organisation.timeZone),
  };
}
export type Telling = ReturnType<typeof tellingOf>;

type Part = string | false | undefined;
export const lines = (...parts: Part[]) => parts.filter(Boolean).join('\n');
export const dotted = (...parts: Part[]) => parts.filter(Boolean).join(' · ');

export const paragraph = (text: Part, muted?: boolean): Block[] =>
  text ? [{ type: 'paragraph', text, muted }] : [];

export const fieldsOf = (fields: Field[]): Block[] => (fields.length ? [{ type: 'fields', fields }] : []);

/** A heading with nothing under it is left out. */
export const section = (text: string, blocks: Block[], level?: 2): Block[] =>
  blocks.length ? [{ type: 'heading', text, level }, ...blocks] : [];
