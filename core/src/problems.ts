import { catalogue } from './problems/catalogue';
import type { ProblemEntry } from './problems/entry';
import { defineText, type Language } from './text/define';
import { translator, type TextKey } from './text/translate';

export const problemText = defineText('problems', catalogue);
export type ProblemCode = TextKey<keyof typeof catalogue>;

export interface Problem {
  code: ProblemCode;
  /** In English. The app shows `describeProblem` instead. */
  message: string;
  field?: string;
  params?: Record<string, string | number>;
  /** Further reasons for the same refusal. */
  also?: Problem[];
}

type Details = Omit<Problem, 'code' | 'message'>;

function entryOf(code: string): ProblemEntry | undefined {
  const entries: Record<string, ProblemEntry> = catalogue;
  return entries[code] ?? entries[`${code}_other`];
}

export function describeProblem(
  found: Omit<Problem, 'message'> & { message?: string },
  language: Language,
): string {
  // A newer server may know a code that this app does not.
  if (!entryOf(found.code)) return found.message ?? found.code;
  const further = (found.also ?? []).map((reason) => describeProblem(reason, language));
  return [translator(problemText, language)(found.code, found.params), ...further].join('. ');
}

export function problem(code: ProblemCode, details: Details = {}): Problem {
  return { code, message: describeProblem({ code, ...details }, 'en'), ...details };
}

export function httpStatusOf(code: ProblemCode): number {
  return entryOf(code)?.status ?? 400;
}

export class Refusal extends Error {
  readonly problem: Problem;

  constructor(reason: Problem | ProblemCode, details?: Details) {
    const found = typeof reason === 'string' ? problem(reason, details) : reason;
    super(found.message);
    this.name = 'Refusal';
    this.problem = found;
  }
}
