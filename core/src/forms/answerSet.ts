import type { Answer } from '../records/base';
import type { Place } from './catalogue';
import { holds, isAnswered } from './definition';
import type { Section } from '../records/question';

export type Formulas<S> = ReadonlyMap<string, (answers: S) => Answer | undefined>;

export const formulas = <S>(table: Record<string, (answers: S) => Answer | undefined>): Formulas<S> =>
  new Map(Object.entries(table));

export const yesIf = (isSo: boolean) => (isSo ? 'yes' : 'no');

export interface Rules<S> {
  /** What conditions can test beside answers. */
  derived: Formulas<S>;
  /** Answers that follow from others, and cannot be overruled. */
  fixed: Formulas<S>;
  /** Answers that stand until someone gives another. */
  proposed: Formulas<S>;
}

/**
 * The answers of one record, seen through a form. Like a spreadsheet it works a value out when it is first
 * asked for, so a chart that needs one answer does not pay for the whole form.
 */
export abstract class AnswerSet {
  private readonly values = new Map<string, Answer | undefined>();

  protected abstract rules(): Rules<this>;
  abstract sections(): readonly Section[];
  /** Where the form asks for this key. */
  abstract places(key: string): readonly Place[] | undefined;
  /** What the record holds, shown or not. */
  abstract stored(key: string): Answer | undefined;

  /** The answer that counts: none while its question is hidden. */
  value(key: string): Answer | undefined {
    if (this.values.has(key)) return this.values.get(key);
    // Set first, so that conditions that refer to each other end as "hidden".
    this.values.set(key, undefined);
    const value = this.workOut(key);
    this.values.set(key, value);
    return value;
  }

  private workOut(key: string): Answer | undefined {
    const { derived, fixed, proposed } = this.rules();
    const derive = derived.get(key);
    if (derive) return derive(this);
    const stored = this.stored(key);
    const given = isAnswered(stored) ? stored : undefined;
    if (given === undefined && !fixed.has(key) && !proposed.has(key)) return undefined;
    if (this.placeOf(key)) return fixed.get(key)?.(this) ?? given ?? proposed.get(key)?.(this);
    return given !== undefined && this.countsUnasked(key) ? given : undefined;
  }

  /** Whether a stored answer counts although this form does not show its question. */
  protected countsUnasked(_key: string): boolean {
    return false;
  }

  isShown({ question, section }: Place): boolean {
    const valueOf = (key: string) => this.value(key);
    return holds(section.when, valueOf) && holds(question.when, valueOf);
  }

  /** Where this key is asked now, if anywhere. */
  placeOf(key: string): Place | undefined {
    return this.places(key)?.find((place) => this.isShown(place));
  }

  /** The shown questions of a section, without those that an earlier section asks. */
  asked(section: Section): Place[] {
    return section.questions.flatMap(({ key }) => {
      const place = this.placeOf(key);
      return place?.section === section ? [place] : [];
    });
  }

  isFixed(key: string): boolean {
    return this.rules().fixed.get(key)?.(this) !== undefined;
  }

  /** What the other answers suggest, whether or not another was given. */
  proposal(key: string): Answer | undefined {
    return this.rules().proposed.get(key)?.(this);
  }

  /** The answer counts, but nobody has given or confirmed it. */
  isProposed(key: string): boolean {
    return this.value(key) !== undefined && !isAnswered(this.stored(key)) && !this.isFixed(key);
  }

  is(key: string, ...codes: string[]): boolean {
    return holds({ key, is: codes }, (name) => this.value(name));
  }

  text(key: string): string | undefined {
    const value = this.value(key);
    return typeof value === 'string' ? value : undefined;
  }

  number(key: string): number | undefined {
    const value = this.value(key);
    return typeof value === 'number' ? value : undefined;
  }

  /** The picked codes of a pick list: none, one or several. */
  codes(key: string): string[] {
    const value = this.value(key);
    if (value === undefined) return [];
    return Array.isArray(value) ? value : [String(value)];
  }
}
