import { useUnsavedIn } from '../../store/typing';
import type { Part } from './parts';
import { answerAt, answerScope } from './typedAnswers';

/** The questions that were left with unsaved text. The text of one that is not asked waits for its return. */
export function useTypedAnswers(parts: readonly Part[]) {
  const typed = useUnsavedIn(answerScope(parts[0]?.incidentId ?? '')).map(answerAt);
  return typed.filter(({ id }) => parts.some((part) => part.keys.some((key) => `${part.id}/${key}` === id)));
}
