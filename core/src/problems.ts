import { httpStatuses } from './problems/statuses';
import type { Language } from './text/languages';
import { hasText, translator, type TextKey } from './text/translate';

export type ProblemCode = TextKey<'problems'>;

export interface Problem {
  code: ProblemCode;
  /** In English on the server. The app shows `describeProblem` instead. */
  message: string;
  /** Gives the text, where `code` has to be a general one that every release of the app acts on. */
  reason?: ProblemCode;
  field?: string;
  params?: Record<string, string | number>;
  /** Further reasons for the same refusal. */
  also?: Problem[];
}

type Details = Omit<Problem, 'code' | 'message'>;

export function describeProblem(
  found: Omit<Problem, 'message'> & { message?: string },
  language: Language,
): string {
  // A newer server may know a code that this app does not.
  const key = found.reason ?? found.code;
  if (!hasText('problems', key as string)) return found.message ?? found.code;
  const further = (found.also ?? []).map((reason) => describeProblem(reason, language));
  return [translator('problems', language)(key, found.params), ...further].join('. ');
}

export function problem(code: ProblemCode, details: Details = {}): Problem {
  return { code, message: describeProblem({ code, ...details }, 'en'), ...details };
}

export function httpStatusOf(code: ProblemCode): number {
  return httpStatuses[code] ?? 400;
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
