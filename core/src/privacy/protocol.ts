import { z } from 'zod';
import { text } from '../records/values';
import { languages } from '../text/languages';

/** In what capacity the records hold someone. `named` is a name typed as an answer, such as a supervisor's. */
export const capacities = ['member', 'injured', 'witness', 'guest', 'contact', 'named', 'outsider'] as const;
export type Capacity = (typeof capacities)[number];

export const privacyLimits = { people: 30, places: 5000, terms: 100, listed: 50, years: 100 } as const;

const personName = text(254, 2);
const language = z.enum(languages).default('en');
const keys = z.array(z.string().max(300)).min(1).max(privacyLimits.places);

export const peopleQuerySchema = z.strictObject({ query: personName });
export const findingsQuerySchema = z.strictObject({ name: personName, language });
export const personExportSchema = z.strictObject({ name: personName, keys, language });
export const erasureSchema = z.strictObject({
  keys,
  terms: z.array(personName).min(1).max(privacyLimits.terms),
});
export const retentionYears = z.int().min(1).max(privacyLimits.years);
export const retentionSchema = z.strictObject({ years: retentionYears.nullable() });

export interface Person {
  name: string;
  capacities: Capacity[];
  /** E-mail addresses and phone numbers, which tell namesakes apart. */
  details: string[];
}

/** One field that holds a person's identity or names them, or a statement that is attached in their name. */
export interface Finding {
  key: string;
  what: Capacity | 'file' | 'text';
  /** The field's name, in the language that was asked for. */
  label: string;
  excerpt: string;
  /** Of the incident or other record that it is part of. */
  subject: string;
  incidentId?: string;
  /** Only an earlier value, in the history or a note of a conflict, names them. */
  isEarlier?: boolean;
}

export interface Findings {
  /** The names, addresses and numbers that were looked for. An erasure takes them back. */
  terms: string[];
  items: Finding[];
  /** There are more than one request takes. They show once these are erased. */
  more: boolean;
}

export interface Retention {
  /** Null while it is off. */
  years: number | null;
}

export interface RetentionPreview {
  closedBefore: string;
  incidents: number;
  /** Each person counts once per incident. */
  people: Partial<Record<Capacity, number>>;
  files: number;
  /** The most recently closed of them. */
  latest: { id: string; subject: string; closedAt: string }[];
}
