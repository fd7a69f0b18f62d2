import type { Phrase } from '../text/languages';

/** The languages in which a custom form stores its own words. */
export const labelLanguages = ['en', 'nl'] as const;
export type LabelLanguage = (typeof labelLanguages)[number];

/** A custom form's own words, or a built-in phrase, which reads the same way. */
export type Label = Record<LabelLanguage, string> & Partial<Phrase>;

export const QUESTION_TYPES = [
  'ynu',
  'one',
  'many',
  'text',
  'long',
  'number',
  'int',
  'money',
  'date',
  'datetime',
  'member',
  /** A member's uid, or a name typed in. */
  'person',
  /** Ids of other incidents. */
  'incidents',
  /** Answered on each of the incident's actions. */
  'controls',
] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

/** `key` names a question or a derived value (see forms/derived.ts). Without `is`, any answer will do. */
export type Test = { key: string; is?: string[] };
export type Condition = Test | { all: Condition[] } | { any: Condition[] };

/** Every answer is confidential. One that tells of someone's injury says so, on its question or on its option. */
type Sensitive = { sensitivity?: 'health' };

export type Option = Sensitive & { code: string; label: Label; help?: Label; retired?: boolean };

export type Question = Sensitive & {
  key: string;
  type: QuestionType;
  label: Label;
  help?: Label;
  /** The help concerns only answers of this size or more. */
  helpFrom?: number;
  options?: Option[];
  /** Counts for completeness while it is shown. */
  need?: boolean;
  when?: Condition;
  unit?: string;
  min?: number;
  max?: number;
  format?: 'cas' | 'un';
  retired?: boolean;
};

export type Section = {
  key: string;
  title: Label;
  questions: Question[];
  when?: Condition;
  retired?: boolean;
};
