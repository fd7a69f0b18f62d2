import { describeProblem, Refusal, type Problem } from '@incident/core/problems';
import { translator } from '@incident/core/text/translate';
import { useCallback } from 'react';
import { useLanguage } from './language';

const isProblem = (value: unknown): value is Problem =>
  typeof value === 'object' && value !== null && !(value instanceof Error) && 'code' in value;

export function problemIn(failure: unknown): Problem | undefined {
  if (failure instanceof Refusal) return failure.problem;
  return isProblem(failure) ? failure : undefined;
}

/** Words a `Problem`, a `Refusal` or anything else that was thrown. */
export function useProblemText() {
  const language = useLanguage();
  return useCallback(
    (failure: unknown): string => {
      const problem = problemIn(failure);
      return problem ? describeProblem(problem, language) : translator('common', language)('unexpected');
    },
    [language],
  );
}
